import {createHash} from 'node:crypto';

const SYSTEMS = ['gb', 'gbc', 'gba'];

/** Presses the button whose name starts with `buttonName`, and chooses the files of `bytesByName` in the dialog that it opens. */
export const pickFiles = async (page, buttonName, bytesByName) => {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByRole('button', {name: new RegExp(`^${buttonName}`)}).click()]);

    await fileChooser.setFiles(Object.entries(bytesByName).map(([name, bytes]) => ({name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes)})));
};

export const getGameCards = (page) => page.getByRole('button', {name: /^Play ./});

/** Stores a record, with no file, for each of `games`, which need only a title. */
export const addGameRecords = (page, games) =>
    page.evaluate(
        (records) => {
            records.forEach((record) => window.cartwheel.store.dispatch({type: 'games/gameAdded', payload: record}));

            return window.cartwheel.services.flushRecords();
        },
        games.map((game, index) => ({
            id: `record-${index}`,
            system: SYSTEMS[index % SYSTEMS.length],
            fileHash: createHash('sha1').update(game.title).digest('hex'),
            filePath: `games/record-${index}/game.rom`,
            sizeBytes: 0x8000,
            coverPath: null,
            addedAt: index,
            lastPlayedAt: null,
            ...game,
        })),
    );
