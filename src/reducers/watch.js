import {createSlice} from '@reduxjs/toolkit';
import {isFeatureUnlocked} from '../lib/pro/limits.js';
import {entitlementVerified, selectIsPro} from './entitlement.js';
import {sessionClosed} from './session.js';

const STOPPED_STATE = {isStreaming: false, report: null};

const applyStop = (state) => ({...state, ...STOPPED_STATE});

/** `status` is a WATCH_STATUS, or null before the first `refreshWatchStatus`. `report` is the page's last `watchReport`. */
const watchSlice = createSlice({
    name: 'watch',
    initialState: {status: null, ...STOPPED_STATE},
    reducers: {
        watchStatusChanged: (state, {payload: status}) => ({...state, status}),
        watchReportReceived: (state, {payload: report}) => ({...state, report}),
        streamingStarted: (state) => ({...state, isStreaming: true, report: null}),
        streamingStopped: applyStop,
    },
    extraReducers: (builder) =>
        builder
            .addCase(sessionClosed, applyStop)
            .addCase(entitlementVerified, (state, {payload: {pro}}) => (isFeatureUnlocked('watch', pro) ? state : applyStop(state))),
});

const {watchStatusChanged, streamingStarted, streamingStopped} = watchSlice.actions;

export const {watchReportReceived} = watchSlice.actions;
export const watchReducer = watchSlice.reducer;

export const selectWatch = (state) => state.watch;
export const selectIsWatchUnlocked = (state) => isFeatureUnlocked('watch', selectIsPro(state));
export const selectIsStreaming = (state) => state.watch.isStreaming;
export const selectIsWatchConnected = (state) => state.watch.isStreaming && state.watch.report?.isConnected === true;

export const refreshWatchStatus =
    () =>
    async (dispatch, getState, {watch}) => {
        const status = await watch.pair();

        if (status !== selectWatch(getState()).status) {
            dispatch(watchStatusChanged(status));
        }
    };

export const startStreaming =
    () =>
    (dispatch, getState, {session}) => {
        if (selectIsWatchUnlocked(getState())) {
            dispatch(streamingStarted());
            session.send('resume');
            // Only a focused web view receives a gamepad.
            session.requestFocus();
        }
    };

export const stopStreaming =
    () =>
    (dispatch, _getState, {session}) => {
        dispatch(streamingStopped());
        session.send('pause');
    };
