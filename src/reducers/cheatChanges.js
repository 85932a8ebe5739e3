import {createAsyncThunk} from '@reduxjs/toolkit';
import {AUTOSAVE_KEY, BATTERY_KEY, SAVE_REASON} from '../database/saveEntry.js';
import {findInsertionIndex} from '../lib/cheats/decodeCheats.js';
import {cheatInserted, cheatRemoved, cheatUpdated, saveArchived, selectGameCheats, selectHasArchivedSave} from './cheats.js';
import {selectGame} from './games.js';
import {pauseAndSave, selectIsGameLoaded} from './session.js';

/** A cheat can corrupt a save, so no cheat runs in a game before its progress has been copied to the history once. */
const archiveSaveOnce =
    (gameId) =>
    async (dispatch, getState, {saveStore}) => {
        if (selectHasArchivedSave(getState(), gameId)) {
            return;
        }

        if (selectIsGameLoaded(getState(), gameId)) {
            await dispatch(pauseAndSave());
        }

        await saveStore.archiveSave(gameId, BATTERY_KEY, SAVE_REASON.BEFORE_CHEAT);
        // For a game with no battery, the autosave is the only progress.
        await saveStore.archiveSave(gameId, AUTOSAVE_KEY, SAVE_REASON.BEFORE_CHEAT);
        dispatch(saveArchived(gameId));
    };

/** Adds a cheat, turned on. Fulfils once it is stored; if it cannot be, the addition is rolled back. */
export const addCheat = createAsyncThunk('cheats/add', async ({gameId, name, format, lines}, {dispatch, getState, extra: {createId, flushRecords}}) => {
    const cheat = {id: createId(), gameId, name, format, lines, enabled: true};

    await dispatch(archiveSaveOnce(gameId));
    dispatch(cheatInserted({cheat, index: findInsertionIndex(selectGame(getState(), gameId).system, selectGameCheats(getState(), gameId), cheat)}));

    try {
        await flushRecords();
    } catch (error) {
        dispatch(cheatRemoved(cheat));
        throw error;
    }
});

export const updateCheat = createAsyncThunk('cheats/update', async ({gameId, id, changes}, {dispatch, extra: {flushRecords}}) => {
    if (changes.enabled) {
        await dispatch(archiveSaveOnce(gameId));
    }

    dispatch(cheatUpdated({gameId, id, changes}));
    await flushRecords();
});
