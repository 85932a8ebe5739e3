import {createSlice} from '@reduxjs/toolkit';
import {gameRemoved} from './games.js';

const NO_RECORDS = {};

/** What this device and the cloud last agreed on: `{[gameId]: {[key]: record}}`. src/lib/sync/saveReplica.js describes a record. */
const syncLedgerSlice = createSlice({
    name: 'syncLedger',
    initialState: {},
    reducers: {
        syncRecordUpdated: (state, {payload: {gameId, key, record}}) => {
            state[gameId] = {...state[gameId], [key]: record};
        },
    },
    extraReducers: (builder) =>
        builder.addCase(gameRemoved, (state, {payload: gameId}) => {
            delete state[gameId];
        }),
});

export const {syncRecordUpdated} = syncLedgerSlice.actions;
export const syncLedgerReducer = syncLedgerSlice.reducer;

export const selectSyncRecords = (state, gameId) => state.syncLedger[gameId] ?? NO_RECORDS;
