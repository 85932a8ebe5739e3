import {createSlice} from '@reduxjs/toolkit';
import {SAVE_REASON} from '../database/saveEntry.js';
import {loadGame} from '../lib/session/loadGame.js';
import {PAGE_DISCONNECTED} from '../lib/session/sessionClient.js';
import {describeStorageError} from '../lib/text/describeStorageError.js';
import {formatDateTime} from '../lib/text/formatTime.js';
import {SESSION_STATE} from '../session/sessionState.js';
import {selectGameCheats} from './cheats.js';
import {gameUpdated, selectGame} from './games.js';
import {selectSettings} from './settings.js';

/** `gameId` is set while a Player is open. `pictureRect` is set while a screen above the Player shows the picture in its own layout. */
const INITIAL_STATE = {gameId: null, state: SESSION_STATE.LOADING, speed: 1, isLinked: false, error: null, pictureRect: null};

const LOAD_FAILURE_NOTICE = {tone: 'error', title: "State can't be loaded"};

const sessionSlice = createSlice({
    name: 'session',
    initialState: INITIAL_STATE,
    reducers: {
        sessionOpened: (_state, {payload: gameId}) => ({...INITIAL_STATE, gameId}),
        sessionUpdated: (state, {payload: changes}) => ({...state, ...changes}),
        sessionClosed: () => INITIAL_STATE,
    },
});

export const {sessionOpened, sessionUpdated, sessionClosed} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

export const selectSession = (state) => state.session;

export const selectIsGameLoaded = ({session}, gameId) =>
    session.gameId === gameId && session.state !== SESSION_STATE.LOADING && session.state !== SESSION_STATE.ERROR;

/** Stores what the page saves, and mirrors its status. */
export const connectSession =
    () =>
    (dispatch, _getState, {notify, saveStore, session}) => {
        session.setHandler('writeSave', ({gameId, key, save, options}) => saveStore.writeSave(gameId, key, save, options));
        session.setHandler('addHistoryEntry', ({gameId, key, save, reason}) => saveStore.addHistoryEntry(gameId, key, save, reason));
        session.on('status', (status) => dispatch(sessionUpdated(status)));
        session.on('saveFailure', (error) =>
            notify({tone: 'error', title: "Your game couldn't be saved", message: `${describeStorageError(error)} Earlier saves are safe.`}),
        );
    };

const loadSave =
    ({base64}) =>
    async (_dispatch, _getState, {notify, session}) => {
        await session.call('loadState', base64);
        notify({tone: 'success', title: 'State loaded', action: {label: 'Undo', onPress: () => session.send('undoLoadState')}});
    };

/** Loads the state of `entry` into the open game, and offers Undo. Rejects with DAMAGED_SAVE, leaving the game as it was. */
export const loadEntry =
    (entry) =>
    (dispatch, _getState, {saveStore, session}) =>
        session.loadMutex.runExclusive(async () => dispatch(loadSave(await saveStore.readEntry({...entry, screenshotPath: null}))));

const reportBoot =
    ({isBatteryDamaged, isAutosaveDamaged, supersededEntry}) =>
    (dispatch, _getState, {notify}) => {
        if (isBatteryDamaged) {
            notify({tone: 'error', title: "Your in-game save can't be read", message: 'Earlier copies are in Save history.'});
        } else if (isAutosaveDamaged) {
            notify({tone: 'warning', title: "The autosave can't be loaded", message: 'The game started from your in-game save.'});
        } else if (supersededEntry) {
            notify({
                title: 'Started from your in-game save',
                message: `It changed after the last autosave (${formatDateTime(supersededEntry.updatedAt)}).`,
                action: {label: 'Load autosave', onPress: () => dispatch(loadEntry(supersededEntry)).catch(() => notify(LOAD_FAILURE_NOTICE))},
            });
        }
    };

const bootGame =
    (gameId, {isColdBoot = false, startsPaused = false, initialEntry} = {}) =>
    async (dispatch, getState, services) => {
        const game = selectGame(getState(), gameId);
        const cheats = selectGameCheats(getState(), gameId);
        const session = services.session.bindToCurrentPage();

        // The player can leave while a load waits its turn.
        if (selectSession(getState()).gameId !== gameId) {
            return;
        }

        try {
            await session.call('applySettings', selectSettings(getState()));

            // Read first, because booting can move slot 0 to the history.
            const initialSave = initialEntry && (await services.saveStore.readEntry(initialEntry));

            dispatch(reportBoot(await loadGame({...services, session}, {game, cheats, isColdBoot, startsPaused})));
            dispatch(gameUpdated({id: gameId, changes: {lastPlayedAt: Date.now()}}));

            if (initialSave) {
                await dispatch(loadSave(initialSave)).catch(() => services.notify(LOAD_FAILURE_NOTICE));
            }
        } catch ({code, message}) {
            if (code !== PAGE_DISCONNECTED) {
                dispatch(sessionUpdated({state: SESSION_STATE.ERROR, error: {code, message}}));
            }
        }
    };

/** Loads a game into the connected page. A failure puts the session in the error state. */
export const openGame =
    (gameId, options) =>
    (dispatch, _getState, {session}) => {
        dispatch(sessionOpened(gameId));

        return session.loadMutex.runExclusive(() => dispatch(bootGame(gameId, options)));
    };

/** Resolves once the game is paused and its progress is stored. */
export const pauseAndSave =
    () =>
    async (_dispatch, _getState, {session}) => {
        await session.call('pause');
        await session.call('autosave');
    };

const reloadGame =
    (gameId, operation, bootOptions) =>
    (dispatch, getState, {session}) =>
        session.loadMutex.runExclusive(async () => {
            if (!selectIsGameLoaded(getState(), gameId)) {
                return operation();
            }

            await dispatch(pauseAndSave());
            await session.call('unloadGame');

            return operation().finally(() => dispatch(bootGame(gameId, bootOptions)));
        });

export const restartGame =
    (gameId) =>
    async (dispatch, _getState, {session}) => {
        await session.call('archiveState', SAVE_REASON.BEFORE_RESTART);
        await dispatch(reloadGame(gameId, async () => {}, {isColdBoot: true}));
    };

/** Runs `operation` with `gameId` unloaded, so that a running game cannot overwrite the saves that it writes. */
export const runWithGameStopped = (gameId, operation) => reloadGame(gameId, operation, {startsPaused: true});
