import {GAMES_DIRECTORY, getGameDirectory} from '../../interfaces/files.js';
import {ImportError, throwIfAborted} from './importError.js';
import {MAX_GAME_BYTES} from './limits.js';

const GAME_FILE_NAME = 'game.rom';

const assertPlayable = ({size, header}) => {
    if (size > MAX_GAME_BYTES[header.system]) {
        throw new ImportError('gameTooLarge', {size});
    }

    if (header.cartridgeType?.mapper === null) {
        throw new ImportError('unsupportedCartridge', {name: header.cartridgeType.name});
    }
};

const isGameFileIntact = async (files, game) => (await files.exists(game.filePath)) && (await files.hashSha1(game.filePath)) === game.fileHash;

export const assertGameFileExists = async (files, game) => {
    if (!(await files.exists(game.filePath))) {
        throw new ImportError('gameFileMissing', {filePath: game.filePath});
    }
};

export const createGameOutcome = (status, game) => ({status, gameId: game.id, title: game.title});

/** Moves `file`, which has the hash of `game`, to the game's path. The record and the saves stay as they are. */
export const restoreGameFile = async (files, file, game) => {
    await files.remove(game.filePath);
    await files.move(file.path, game.filePath);

    return createGameOutcome('repaired', game);
};

/** Moves the temporary `file` of kind 'game' into the library, unless a game with its hash is already there. */
export const installGame = async ({files, createId, library, signal}, file, {title, overrides = {}}) => {
    assertPlayable(file);

    const fileHash = await files.hashSha1(file.path);
    const existingGame = library.getGames().find((game) => game.fileHash === fileHash);

    throwIfAborted(signal);

    if (existingGame) {
        return (await isGameFileIntact(files, existingGame)) ? createGameOutcome('duplicate', existingGame) : restoreGameFile(files, file, existingGame);
    }

    const id = createId();
    const game = {
        id,
        title: title || file.header.title || 'Untitled game',
        system: file.header.system,
        fileHash,
        filePath: `${getGameDirectory(id)}/${GAME_FILE_NAME}`,
        sizeBytes: file.size,
        coverPath: null,
        addedAt: Date.now(),
        lastPlayedAt: null,
        aiProgressPath: null,
        previewPath: null,
        overrides,
    };

    // The record is written last, so that it never points at a file that is not whole.
    try {
        await files.move(file.path, game.filePath);
        await library.addGame(game);
    } catch (error) {
        await files.remove(getGameDirectory(id));
        throw error;
    }

    return createGameOutcome('imported', game);
};

/**
 * Removes what an import leaves when it is killed between moving the file and writing the record.
 * A directory that holds anything but the game file stays: it has saves, whatever became of its record.
 */
export const removeOrphanedGameFiles = async ({files, library}) => {
    const gameIds = new Set(library.getGames().map((game) => game.id));
    const orphanedIds = (await files.list(GAMES_DIRECTORY)).filter((id) => !gameIds.has(id));

    for (const directory of orphanedIds.map(getGameDirectory)) {
        if ((await files.list(directory)).every((name) => name === GAME_FILE_NAME)) {
            await files.remove(directory);
        }
    }
};
