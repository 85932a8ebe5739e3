import {createSlice} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';

import {describeResult} from '../lib/importing/describeResults.js';
import {removeOrphanedGameFiles} from '../lib/importing/gameFiles.js';
import {importPatchForGame, importSaveForGame, repairGame} from '../lib/importing/importForGame.js';
import {importSources} from '../lib/importing/importSources.js';
import {addGame, selectAllGames, selectGame} from './games.js';
import {importBatterySave} from './saves.js';

const PROGRESS_INTERVAL_MS = 100;

// Batches run one at a time, so that two copies of a game cannot both pass the duplicate check.
const batchMutex = new Mutex();
const batchControllers = new Set();

const importsSlice = createSlice({
    name: 'imports',
    initialState: {progress: null, results: []},
    reducers: {
        importProgressed: (state, {payload: progress}) => {
            state.progress = progress;
        },
        importEnded: (state, {payload: results}) => {
            state.progress = null;
            state.results.push(...results);
        },
        dismissImportResults: (state) => {
            state.results = [];
        },
    },
});

const {importProgressed, importEnded} = importsSlice.actions;

export const {dismissImportResults} = importsSlice.actions;
export const importsReducer = importsSlice.reducer;

/** Returns `{fileName, fraction}`, or null when no import is running. */
export const selectImportProgress = (state) => state.imports.progress;
export const selectImportResults = (state) => state.imports.results;

const createLibrary = (dispatch, getState) => ({
    getGames: () => selectAllGames(getState()),
    addGame: (game) => dispatch(addGame(game)).unwrap(),
    importBatterySave: (gameId, bytes) => dispatch(importBatterySave({gameId, bytes})),
});

const createProgressReporter = (dispatch) => {
    let lastReport = {};

    return (progress) => {
        if (progress.fileName !== lastReport.fileName || Date.now() - lastReport.timeMs >= PROGRESS_INTERVAL_MS) {
            lastReport = {fileName: progress.fileName, timeMs: Date.now()};
            dispatch(importProgressed(progress));
        }
    };
};

/** Runs `importBatch(context)` and resolves to its results. A single result that needs no action is a toast; the sheet lists any other. */
const runBatch =
    (importBatch) =>
    (dispatch, getState, {files, archives, createId, notify}) => {
        const controller = new AbortController();
        const library = createLibrary(dispatch, getState);

        batchControllers.add(controller);

        return batchMutex.runExclusive(async () => {
            const results = await importBatch({files, archives, createId, library, signal: controller.signal, onProgress: createProgressReporter(dispatch)});
            const isToast = results.length === 1 && results[0].status !== 'failed' && selectImportResults(getState()).length === 0;

            batchControllers.delete(controller);
            dispatch(importEnded(isToast ? [] : results));

            if (isToast) {
                notify(describeResult(results[0]));
            }

            return results;
        });
    };

const pickSources =
    (options) =>
    (_dispatch, _getState, {picker, notify}) =>
        picker.pickFiles(options).catch((error) => {
            notify({tone: 'error', title: "Couldn't open your files", message: error.message});

            return [];
        });

export const importFiles = (sources) => runBatch((context) => importSources(context, sources));

export const pickAndImportFiles = () => async (dispatch) => dispatch(importFiles(await dispatch(pickSources({allowMultiple: true}))));

const pickAndImportForGame = (gameId, importForGame) => async (dispatch, getState) => {
    const game = selectGame(getState(), gameId);
    const [source] = await dispatch(pickSources({allowMultiple: false}));

    return source ? dispatch(runBatch((context) => importForGame(context, source, game))) : [];
};

export const pickAndImportSave = (gameId) => pickAndImportForGame(gameId, importSaveForGame);

export const pickAndApplyPatch = (gameId) => pickAndImportForGame(gameId, importPatchForGame);

/** Asks for the missing file of a game. Resolves to true once it is back. */
export const reimportGame = (gameId) => async (dispatch) => {
    const results = await dispatch(pickAndImportForGame(gameId, repairGame));

    return results.some((result) => result.status === 'repaired');
};

/** Cancels the running batch and those that wait for it. */
export const cancelImports = () => () => batchControllers.forEach((controller) => controller.abort());

/** Cleans up after an import that was killed, and imports the files that other apps open with this one. Returns the function that stops it. */
export const watchIncomingFiles =
    () =>
    (dispatch, getState, {files, incomingFiles}) => {
        batchMutex
            .runExclusive(() => removeOrphanedGameFiles({files, library: createLibrary(dispatch, getState)}))
            .catch((error) => console.warn(`Removing orphaned game files failed: ${error.message}`));

        return incomingFiles.subscribe((sources) => dispatch(importFiles(sources)));
    };
