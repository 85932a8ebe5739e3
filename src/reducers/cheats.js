import {createSlice} from '@reduxjs/toolkit';
import {gameRemoved} from './games.js';

const NO_CHEATS = [];

const getGameRecord = (state, gameId) => {
    state[gameId] ??= {entries: [], hasArchivedSave: false};

    return state[gameId];
};

/** One record a game. Its `entries` are Cheats, `{id, gameId, name, format, lines, enabled}`, in the order in which they are decoded. */
const cheatsSlice = createSlice({
    name: 'cheats',
    initialState: {},
    reducers: {
        cheatInserted: (state, {payload: {cheat, index}}) => {
            getGameRecord(state, cheat.gameId).entries.splice(index, 0, cheat);
        },
        cheatUpdated: (state, {payload: {gameId, id, changes}}) => {
            const cheat = state[gameId]?.entries.find((entry) => entry.id === id);

            if (cheat) {
                Object.assign(cheat, changes);
            }
        },
        cheatRemoved: (state, {payload: {gameId, id}}) => {
            const record = getGameRecord(state, gameId);

            record.entries = record.entries.filter((entry) => entry.id !== id);
        },
        saveArchived: (state, {payload: gameId}) => {
            getGameRecord(state, gameId).hasArchivedSave = true;
        },
    },
    extraReducers: (builder) =>
        builder.addCase(gameRemoved, (state, {payload: gameId}) => {
            delete state[gameId];
        }),
});

export const {cheatInserted, cheatUpdated, cheatRemoved, saveArchived} = cheatsSlice.actions;
export const cheatsReducer = cheatsSlice.reducer;

export const selectGameCheats = (state, gameId) => state.cheats[gameId]?.entries ?? NO_CHEATS;

export const selectHasArchivedSave = (state, gameId) => state.cheats[gameId]?.hasArchivedSave ?? false;
