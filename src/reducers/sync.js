import {createSlice} from '@reduxjs/toolkit';
import {isFeatureUnlocked} from '../lib/pro/limits.js';
import {createConflictNotice} from '../lib/sync/describeSync.js';
import {createSyncEngine} from '../lib/sync/syncEngine.js';
import {createSyncScheduler} from '../lib/sync/syncScheduler.js';
import {selectIsPro} from './entitlement.js';
import {selectAllGames, selectGame} from './games.js';
import {selectSession} from './session.js';
import {selectSettings, updateSettings} from './settings.js';
import {selectSyncRecords, syncRecordUpdated} from './syncLedger.js';

const syncSlice = createSlice({
    name: 'sync',
    initialState: {hasAccount: true, uploadCount: 0, downloadCount: 0, missingGameCount: 0, error: null},
    reducers: {
        syncStatusUpdated: (state, {payload: changes}) => ({...state, ...changes}),
    },
});

const {syncStatusUpdated} = syncSlice.actions;

export const syncReducer = syncSlice.reducer;

export const selectSyncStatus = (state) => state.sync;

export const selectIsSyncOn = (state) => selectSettings(state).syncEnabled && state.sync.hasAccount && isFeatureUnlocked('sync', selectIsPro(state));

const createStoreEngine = ({dispatch, getState}, {cloud, files, flushRecords, notify, saveStore}) => {
    const setRecord = async (gameId, key, record) => {
        if (!selectGame(getState(), gameId)) {
            throw new Error(`Game ${gameId} was deleted while it was syncing`);
        }

        dispatch(syncRecordUpdated({gameId, key, record}));
        await flushRecords();
    };

    return createSyncEngine({
        cloud,
        files,
        saveStore,
        ledger: {getRecords: (gameId) => selectSyncRecords(getState(), gameId), setRecord},
        getGames: () => selectAllGames(getState()),
        isGameOpen: (gameId) => selectSession(getState()).gameId === gameId,
        onConflict: (conflict) => notify(createConflictNotice(conflict)),
        now: Date.now,
    });
};

/** Resolves to whether the pass succeeded. */
const runSyncPass =
    (engine) =>
    async (dispatch, getState, {cloud}) => {
        try {
            dispatch(syncStatusUpdated({hasAccount: await cloud.hasAccount()}));

            if (selectIsSyncOn(getState())) {
                const {error, ...waitingCounts} = await engine.runPass();

                dispatch(syncStatusUpdated(waitingCounts));

                if (error) {
                    throw error;
                }

                if (waitingCounts.uploadCount === 0) {
                    dispatch(updateSettings({lastSyncAt: Date.now()}));
                }
            }

            dispatch(syncStatusUpdated({error: null}));

            return true;
        } catch ({code, message}) {
            dispatch(syncStatusUpdated({error: {code, message}}));

            return false;
        }
    };

/** Keeps saves in sync for the life of the app, and returns the scheduler. Nothing polls: every pass follows an event or a failure. */
export const startSync = (store, services) => {
    const engine = createStoreEngine(store, services);
    const scheduler = createSyncScheduler(() => store.dispatch(runSyncPass(engine)));
    let previousConditions;

    const handleStateChange = () => {
        const state = store.getState();
        const conditions = [selectIsSyncOn(state), selectAllGames(state).length, selectSession(state).gameId].join();

        if (conditions !== previousConditions) {
            previousConditions = conditions;
            scheduler.requestPassWithoutBackoff();
        }
    };

    store.subscribe(handleStateChange);
    services.saveStore.subscribe(() => scheduler.requestPass());
    services.cloud.subscribe(scheduler.requestPassWithoutBackoff);
    handleStateChange();

    return scheduler;
};
