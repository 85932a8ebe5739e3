import {getBaseName, getTitleFromFileName, hasGameExtension} from './fileNames.js';
import {installGame} from './gameFiles.js';
import {ImportError, throwIfAborted} from './importError.js';
import {installSave, readSaveFile} from './saves/installSave.js';
import {createFailureOutcome, walkSources} from './walkSources.js';

const isSameName = (first, second) => first.toLowerCase() === second.toLowerCase();

/** Prefers a game file of the same name in the save's directory, then one anywhere in the batch, then a library game with that title. */
const findGameForSave = (save, batchGames, libraryGames) => {
    const sameNameGames = batchGames.filter((game) => isSameName(getBaseName(game.name), getBaseName(save.name)));
    const candidates = [
        sameNameGames.filter((game) => game.directory === save.directory),
        sameNameGames,
        libraryGames.filter((game) => isSameName(game.title, getTitleFromFileName(save.name))),
    ].find((games) => games.length > 0);

    if (!candidates) {
        throw new ImportError('saveWithoutGame');
    }

    if (candidates.some((game) => game.id !== candidates[0].id)) {
        throw new ImportError('saveAmbiguous');
    }

    return libraryGames.find((game) => game.id === candidates[0].id);
};

/** Replaces the `pendingSave` of each result with the outcome of importing it. */
const importPendingSaves = async (context, results, batchGames) => {
    const updatedGameIds = new Set();
    const finalResults = [];

    const importSave = async (save) => {
        throwIfAborted(context.signal);

        const game = findGameForSave(save, batchGames, context.library.getGames());

        if (updatedGameIds.has(game.id)) {
            throw new ImportError('saveRepeated');
        }

        const outcome = await installSave(context, game, save.bytes);

        updatedGameIds.add(game.id);

        return outcome;
    };

    for (const {pendingSave, ...result} of results) {
        finalResults.push(pendingSave ? {...result, ...(await importSave(pendingSave).catch(createFailureOutcome))} : result);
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
        if (kind === 'save') {
            return {pendingSave: {name, directory, bytes: await readSaveFile(context.files, file)}};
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

    return importPendingSaves(context, results, batchGames);
};
