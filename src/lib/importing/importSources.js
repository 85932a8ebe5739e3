import {getTitleFromFileName, hasGameExtension, hasSameBaseName} from './fileNames.js';
import {installGame} from './gameFiles.js';
import {ImportError, createFailureOutcome, throwIfAborted} from './importError.js';
import {attachClockFiles} from './saves/attachClockFiles.js';
import {installSave, readSaveFile} from './saves/installSave.js';
import {walkSources} from './walkSources.js';

/** Prefers a game file of the same name in the save's directory, then one anywhere in the batch, then a library game with that title. */
const findGameForSave = (save, batchGames, libraryGames) => {
    const sameNameGames = batchGames.filter((game) => hasSameBaseName(game.name, save.name));
    const candidates = [
        sameNameGames.filter((game) => game.directory === save.directory),
        sameNameGames,
        libraryGames.filter((game) => game.title.toLowerCase() === getTitleFromFileName(save.name).toLowerCase()),
    ].find((games) => games.length > 0);

    if (!candidates) {
        throw new ImportError('saveWithoutGame');
    }

    if (candidates.some((game) => game.id !== candidates[0].id)) {
        throw new ImportError('saveAmbiguous');
    }

    return libraryGames.find((game) => game.id === candidates[0].id);
};

/** Replaces the `pendingFile` of each result with the outcome of importing it. */
const importPendingSaves = async (context, results, batchGames) => {
    const updatedGameIds = new Set();
    const finalResults = [];

    const importSave = async (save) => {
        throwIfAborted(context.signal);

        const game = findGameForSave(save, batchGames, context.library.getGames());

        if (updatedGameIds.has(game.id)) {
            throw new ImportError('saveRepeated');
        }

        const outcome = await installSave(context, game, save);

        updatedGameIds.add(game.id);

        return outcome;
    };

    for (const {pendingFile, ...result} of results) {
        finalResults.push(pendingFile ? {...result, ...(await importSave(pendingFile).catch(createFailureOutcome))} : result);
    }

    return finalResults;
};

/**
 * Imports games, zips, and the saves that come with them. `context` is `{files, archives, createId, library, signal, onProgress}`,
 * where `library` is `{getGames(), addGame(game), importBatterySave(gameId, bytes)}`.
 * Resolves to one result per file, whose `status` is 'imported', 'duplicate', 'repaired', 'saveImported', 'failed' or 'cancelled'.
 */
export const importSources = async (context, sources) => {
    const batchGames = [];

    const visitFile = async (file) => {
        const {kind, name, directory} = file;

        // Saves wait until the end of the batch, because their game may come after them.
        if (kind === 'save' || kind === 'clock') {
            return {pendingFile: {kind, name, directory, bytes: await readSaveFile(context.files, file)}};
        }

        if (kind !== 'game') {
            throw new ImportError(kind === 'patch' ? 'patchWithoutGame' : 'unsupportedFile');
        }

        const outcome = await installGame(context, file, {title: getTitleFromFileName(name)});

        batchGames.push({id: outcome.gameId, name, directory});

        return outcome;
    };

    const isRelevantEntry = (file) => file.kind !== 'unknown' || hasGameExtension(file.name);
    const results = await walkSources(context, sources, {expectedKind: 'game', isRelevantEntry, visitFile});

    return importPendingSaves(context, attachClockFiles(results), batchGames);
};
