import {randomUUID} from 'node:crypto';

import {configureStore} from '@reduxjs/toolkit';

import {createArchivesStandIn} from '../../dev/standIns/archives.js';
import {createBlobSource} from '../../dev/standIns/blobSource.js';
import {createFilesStandIn} from '../../dev/standIns/files.js';
import {createIncomingFilesStandIn} from '../../dev/standIns/incomingFiles.js';
import {encodeBatteryFile} from '../../src/database/batteryFile.js';
import {AUTOSAVE_KEY, BATTERY_KEY, SAVE_REASON} from '../../src/database/saveEntry.js';
import {createSaveStore} from '../../src/database/saveStore.js';
import {createSessionClient} from '../../src/lib/session/sessionClient.js';
import {exportBatterySave, setGameCover} from '../../src/reducers/gameDetails.js';
import {deleteGame, selectAllGames} from '../../src/reducers/games.js';
import {
    cancelImports,
    importFiles,
    pickAndImportFiles,
    pickAndImportSave,
    reimportGame,
    selectImportResults,
    watchIncomingFiles,
} from '../../src/reducers/imports.js';
import {rootReducer} from '../../src/reducers/index.js';
import {readBatterySave} from '../../src/reducers/saves.js';
import {areBytesEqual, createNoise} from '../importing/builders/bytes.js';
import {buildGbFile, buildGbaFile} from '../importing/builders/games.js';

const SAVE = createNoise(8192, 3);
const OTHER_SAVE = createNoise(8192, 4);

let files;
let services;
let store;
let game;

const createSource = (name, bytes) => createBlobSource(files, name, new Blob([bytes]));

const getGames = () => selectAllGames(store.getState());

const dispatchWithPickedFile = (thunk, bytes) => {
    services.picker.pickFiles.mockResolvedValue([createSource('picked', bytes)]);

    return store.dispatch(thunk);
};

/** The save store does not look inside a state, so any whole save file serves. */
const writeAutosave = () => services.saveStore.writeSave(game.id, AUTOSAVE_KEY, {...encodeBatteryFile(SAVE), screenshotBase64: 'AQID'});

beforeEach(async () => {
    files = createFilesStandIn();
    services = {
        files,
        archives: createArchivesStandIn({files}),
        incomingFiles: createIncomingFilesStandIn({files}),
        saveStore: createSaveStore({files, createId: randomUUID}),
        session: createSessionClient(),
        createId: randomUUID,
        flushRecords: async () => {},
        notify: jest.fn(),
        picker: {pickFiles: jest.fn()},
        share: {shareFile: jest.fn()},
    };
    store = configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({thunk: {extraArgument: services}, immutableCheck: false, serializableCheck: false}),
    });
    await store.dispatch(importFiles([createSource('Moss Hollow.gb', buildGbFile())]));
    [game] = getGames();
    await dispatchWithPickedFile(pickAndImportSave(game.id), SAVE);
    services.notify.mockClear();
});

describe('an imported save', () => {
    it('sends the old one to the history', async () => {
        await dispatchWithPickedFile(pickAndImportSave(game.id), OTHER_SAVE);

        expect(await services.saveStore.listHistory(game.id)).toContainEqual(
            expect.objectContaining({reason: SAVE_REASON.BEFORE_IMPORT, contentId: encodeBatteryFile(SAVE).contentId}),
        );
    });

    it('retires the autosave, so that the game boots cold', async () => {
        await writeAutosave();
        await dispatchWithPickedFile(pickAndImportSave(game.id), OTHER_SAVE);

        expect(await services.saveStore.listSaves(game.id)).toMatchObject([{key: BATTERY_KEY}]);
    });

    it('changes nothing when it is refused', async () => {
        await dispatchWithPickedFile(pickAndImportSave(game.id), new Uint8Array(8192));

        expect(areBytesEqual(await store.dispatch(readBatterySave(game.id)), SAVE)).toBe(true);
    });
});

describe('exportBatterySave', () => {
    it('leaves no temporary file when sharing fails', async () => {
        services.share.shareFile.mockRejectedValue(new Error('No activity'));

        await expect(store.dispatch(exportBatterySave(game.id))).rejects.toThrow('No activity');
        expect(await files.list('tmp')).toEqual([]);
    });
});

describe('reimportGame', () => {
    beforeEach(() => files.remove(game.filePath));

    it('resolves to true for the same file, and keeps the save', async () => {
        expect(await dispatchWithPickedFile(reimportGame(game.id), buildGbFile())).toBe(true);
        expect(areBytesEqual(await store.dispatch(readBatterySave(game.id)), SAVE)).toBe(true);
    });

    it('resolves to false for another game', async () => {
        expect(await dispatchWithPickedFile(reimportGame(game.id), buildGbaFile())).toBe(false);
    });
});

describe('a cover', () => {
    beforeEach(async () => {
        const {entry} = await writeAutosave();

        await store.dispatch(setGameCover(game.id, entry.screenshotPath));
    });

    it('outlives the state that it came from', async () => {
        await services.saveStore.deleteSave(game.id, AUTOSAVE_KEY);

        expect(await files.readBase64(getGames()[0].coverPath)).toBe('AQID');
    });

    it('has its file removed when it is replaced', async () => {
        const {coverPath} = getGames()[0];

        await store.dispatch(setGameCover(game.id, null));

        expect(await files.exists(coverPath)).toBe(false);
    });

    it('is deleted with its game, as are the saves', async () => {
        await store.dispatch(deleteGame(game.id));

        expect(await files.list('games')).toEqual([]);
    });
});

describe('import batches', () => {
    const importAdvanceGame = () => store.dispatch(importFiles([createSource('Snowline.gba', buildGbaFile())]));

    it('add one game when two copies arrive at once', async () => {
        expect(await Promise.all([importAdvanceGame(), importAdvanceGame()])).toMatchObject([[{status: 'imported'}], [{status: 'duplicate'}]]);
    });

    it('are all cancelled together', async () => {
        const batches = [importAdvanceGame(), importAdvanceGame()];

        store.dispatch(cancelImports());

        expect(await Promise.all(batches)).toMatchObject([[{status: 'cancelled'}], [{status: 'cancelled'}]]);
    });

    it('show nothing when the picker is cancelled', async () => {
        services.picker.pickFiles.mockResolvedValue([]);
        await store.dispatch(pickAndImportFiles());

        expect([...services.notify.mock.calls, ...selectImportResults(store.getState())]).toEqual([]);
    });

    it('name a full disk as the cause', async () => {
        files.options.set({isDiskFull: true});

        expect(await importAdvanceGame()).toMatchObject([{advice: expect.stringContaining('out of storage')}]);
    });

    it('start after the file of a killed import is removed', async () => {
        await files.writeBytes('games/killed/game.rom', buildGbaFile());
        store.dispatch(watchIncomingFiles());
        await importAdvanceGame();

        expect(await files.exists('games/killed')).toBe(false);
    });
});
