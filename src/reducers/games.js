import {createAsyncThunk, createSelector, createSlice} from '@reduxjs/toolkit';
import {getGameDirectory} from '../interfaces/files.js';

const gamesSlice = createSlice({
    name: 'games',
    initialState: {},
    reducers: {
        gameAdded: (state, {payload: game}) => {
            state[game.id] = game;
        },
        gameUpdated: (state, {payload: {id, changes}}) => {
            if (state[id]) {
                Object.assign(state[id], changes);
            }
        },
        gameRemoved: (state, {payload: gameId}) => {
            delete state[gameId];
        },
    },
});

export const {gameAdded, gameUpdated, gameRemoved} = gamesSlice.actions;
export const gamesReducer = gamesSlice.reducer;

export const selectGame = (state, gameId) => state.games[gameId];

export const selectAllGames = createSelector([(state) => state.games], (games) => Object.values(games));

/** Fulfils once the record is stored. If it cannot be, the addition is rolled back. */
export const addGame = createAsyncThunk('games/add', async (game, {dispatch, extra: {flushRecords}}) => {
    dispatch(gameAdded(game));

    try {
        await flushRecords();
    } catch (error) {
        dispatch(gameRemoved(game.id));
        throw error;
    }
});

export const updateGame = createAsyncThunk('games/update', async ({id, changes}, {dispatch, extra: {flushRecords}}) => {
    dispatch(gameUpdated({id, changes}));
    await flushRecords();
});

/** Files go first: an interrupted deletion leaves a record that can be deleted again, not files that nothing lists. */
export const deleteGame = createAsyncThunk('games/delete', async (gameId, {dispatch, getState, extra: {files, flushRecords}}) => {
    // Sync writes nothing for a game whose ROM is gone.
    await files.remove(selectGame(getState(), gameId).filePath);
    await files.remove(getGameDirectory(gameId));
    dispatch(gameRemoved(gameId));
    await flushRecords();
});
