import {createAsyncThunk, createSelector, createSlice} from '@reduxjs/toolkit';
import {decodeBatteryFile, encodeBatteryFile} from '../database/batteryFile.js';
import {AUTOSAVE_KEY, BATTERY_KEY, SAVE_REASON, getKeySlot, getSlotKey} from '../database/saveEntry.js';
import {gameRemoved, gameUpdated} from './games.js';
import {runWithGameStopped} from './session.js';
import {selectSyncRecords} from './syncLedger.js';

const createBatterySaveRecord = (gameId, {path, updatedAt, contentId}) => ({gameId, path, updatedAt, contentId});

const createSaveStateRecord = (gameId, {id, key, path, screenshotPath, updatedAt, contentId, reason}) => ({
    id,
    gameId,
    slot: getKeySlot(key),
    statePath: path,
    screenshotPath,
    createdAt: updatedAt,
    contentId,
    isConflict: reason === SAVE_REASON.CONFLICT,
});

/** Rebuilds a game's records from its save files, which are the source of truth. It runs after every change to them. */
export const refreshSaves = createAsyncThunk('saves/refresh', async (gameId, {dispatch, extra: {saveStore}}) => {
    const [entries, history] = await Promise.all([saveStore.listSaves(gameId), saveStore.listHistory(gameId)]);
    const batteryEntry = entries.find(({key}) => key === BATTERY_KEY);
    const autosaveEntry = entries.find(({key}) => key === AUTOSAVE_KEY);

    dispatch(gameUpdated({id: gameId, changes: {previewPath: autosaveEntry?.screenshotPath ?? null}}));

    return {
        battery: batteryEntry ? createBatterySaveRecord(gameId, batteryEntry) : null,
        states: entries.filter((entry) => entry !== batteryEntry).map((entry) => createSaveStateRecord(gameId, entry)),
        history,
    };
});

// Thunks that carry file contents are plain functions, which keeps those contents out of Redux actions.

/** Retires slot 0 too, so that the game boots cold from the new save. */
const replaceBatterySave =
    (gameId, {base64, contentId}, reason) =>
    (dispatch, _getState, {saveStore}) =>
        dispatch(
            runWithGameStopped(gameId, async () => {
                await saveStore.writeSave(gameId, BATTERY_KEY, {base64, contentId}, {archiveReason: reason});
                await saveStore.deleteSave(gameId, AUTOSAVE_KEY, reason);
            }),
        );

export const importBatterySave = ({gameId, bytes}) => replaceBatterySave(gameId, encodeBatteryFile(bytes), SAVE_REASON.BEFORE_IMPORT);

/** Resolves to the plain .sav, or to null. */
export const readBatterySave =
    (gameId) =>
    async (_dispatch, _getState, {saveStore}) => {
        const save = await saveStore.readSave(gameId, BATTERY_KEY);

        return save && decodeBatteryFile(save.base64);
    };

/** Resolves to the history entry that `restoreHistoryEntry` takes to undo it. */
export const deleteSlot =
    ({gameId, slot}) =>
    (_dispatch, _getState, {saveStore}) =>
        saveStore.deleteSave(gameId, getSlotKey(slot));

/** Puts a history entry back under its key. What it replaces goes to the history. */
export const restoreHistoryEntry =
    ({gameId, entry}) =>
    async (dispatch, _getState, {saveStore}) => {
        const save = await saveStore.readEntry(entry);

        if (entry.key === BATTERY_KEY) {
            await dispatch(replaceBatterySave(gameId, save, SAVE_REASON.BEFORE_RESTORE));
        } else {
            await saveStore.writeSave(gameId, entry.key, save, {archiveReason: SAVE_REASON.OVERWRITTEN});
        }
    };

const savesSlice = createSlice({
    name: 'saves',
    initialState: {},
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(refreshSaves.fulfilled, (state, {meta, payload}) => {
                state[meta.arg] = payload;
            })
            .addCase(gameRemoved, (state, {payload: gameId}) => {
                delete state[gameId];
            }),
});

export const savesReducer = savesSlice.reducer;

const addSyncedAt = (save, syncRecord) => ({...save, syncedAt: syncRecord?.version?.contentId === save.contentId ? syncRecord.syncedAt : null});

/** Returns `{battery, states, history}`, or undefined before the first `refreshSaves`. */
export const selectGameSaves = createSelector(
    [(state, gameId) => state.saves[gameId], selectSyncRecords],
    (saves, syncRecords) =>
        saves && {
            battery: saves.battery && addSyncedAt(saves.battery, syncRecords[BATTERY_KEY]),
            states: saves.states.map((saveState) => addSyncedAt(saveState, syncRecords[getSlotKey(saveState.slot)])),
            history: saves.history,
        },
);
