import {createAsyncThunk, createSlice} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {DAMAGED_SAVE} from '../database/saveFile.js';
import {readProgressFile, removeOtherProgressFiles, writeProgressFile} from '../lib/ai/progressFiles.js';
import {isFeatureUnlocked} from '../lib/pro/limits.js';
import {describeStorageError} from '../lib/text/describeStorageError.js';
import {selectIsPro} from './entitlement.js';
import {selectGame, updateGame} from './games.js';

export const AGENT_STATUS = {LOADING: 'loading', READY: 'ready', FAILED: 'failed'};

const INITIAL_STATE = {status: AGENT_STATUS.LOADING, isFast: false, buttons: 0, stepCount: 0, placeCount: 0, rewardPoints: [], reachedSpeed: null};

// A read or a reset waits for the write before it.
const storageMutex = new Mutex();

/** Stores `base64` as the game's progress, or with null deletes it. The previous file stays until the record names the new one. */
const replaceProgress = (gameId, base64) => (dispatch, _getState, services) =>
    storageMutex.runExclusive(async () => {
        const aiProgressPath = base64 === null ? null : await writeProgressFile(services, gameId, base64);

        await dispatch(updateGame({id: gameId, changes: {aiProgressPath}})).unwrap();
        await removeOtherProgressFiles(services.files, gameId, aiProgressPath);
    });

export const resetAgent =
    (gameId) =>
    async (dispatch, _getState, {session}) => {
        await session.call('resetAgent');
        await dispatch(replaceProgress(gameId, null));
    };

/** Hands the loaded game's stored progress to the page. */
export const loadAgent = createAsyncThunk('aiPlay/loadAgent', async (gameId, {dispatch, getState, extra: {files, notify, session}}) => {
    try {
        await session.call('loadAgent', await storageMutex.runExclusive(() => readProgressFile(files, selectGame(getState(), gameId))));
    } catch (error) {
        if (error.code !== DAMAGED_SAVE) {
            throw error;
        }

        await dispatch(resetAgent(gameId));
        notify({tone: 'warning', title: "The AI's progress can't be read", message: 'It starts afresh. Your own saves are safe.'});
    }
});

const aiPlaySlice = createSlice({
    name: 'aiPlay',
    initialState: INITIAL_STATE,
    reducers: {
        aiPlayUpdated: (state, {payload: changes}) => ({...state, ...changes}),
    },
    extraReducers: (builder) =>
        builder
            .addCase(loadAgent.pending, ({isFast}) => ({...INITIAL_STATE, isFast}))
            .addCase(loadAgent.fulfilled, (state) => ({...state, status: AGENT_STATUS.READY}))
            .addCase(loadAgent.rejected, (state) => ({...state, status: AGENT_STATUS.FAILED})),
});

const {aiPlayUpdated} = aiPlaySlice.actions;

export const aiPlayReducer = aiPlaySlice.reducer;

export const selectAiPlay = (state) => state.aiPlay;

export const selectIsAiPlayUnlocked = (state) => isFeatureUnlocked('aiPlay', selectIsPro(state));

export const setTrainingFast =
    (isFast) =>
    (dispatch, _getState, {session}) => {
        dispatch(aiPlayUpdated({isFast, reachedSpeed: null}));
        session.send('setAgentFast', isFast);
    };

export const startAgent =
    () =>
    (_dispatch, getState, {session}) => {
        session.send('setAgentFast', selectAiPlay(getState()).isFast);

        return session.call('startAgent');
    };

/** Mirrors the agent's figures, and stores the progress that the page pushes. */
export const connectAiPlay =
    () =>
    (dispatch, _getState, {notify, session}) => {
        const reportSaveFailure = (error) => notify({tone: 'error', title: "The AI's progress couldn't be saved", message: describeStorageError(error)});

        session.on('agentReport', (report) => dispatch(aiPlayUpdated(report)));
        session.on('agentProgress', ({gameId, base64}) => dispatch(replaceProgress(gameId, base64)).catch(reportSaveFailure));
        session.on('agentFailure', () => notify({tone: 'error', title: "The AI's copy of the game stopped", message: 'Your own game is as you left it.'}));
    };
