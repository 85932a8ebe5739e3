import {createNanoEvents} from 'nanoevents';
import {GRAY_CAMERA_FRAME} from '../interfaces/camera.js';
import {DEFAULT_SETTINGS} from '../lib/settings/defaults.js';
import {createAudioQueue} from './audio/audioQueue.js';
import {createIdleQueue} from './idleQueue.js';
import {createInputMixer} from './inputMixer.js';
import {createPicture} from './picture/picture.js';
import {SESSION_STATE, deriveSessionState, isPlayingState} from './sessionState.js';

const INITIAL_STATUS = {error: null, isLoaded: false, isPaused: false, isRewinding: false, isAiPlaying: false, isLinked: false, speed: 1};

/**
 * The state that the frame loop and the features share. docs/architecture.md lists the members of `host`.
 *
 * Events: `coreCreate(core)`, `gameLoad`, `gameUnload`, `stateChange(state, previousState)`, `frame(frame)` after each emulated frame of the
 * player's game, and `tickStart(elapsedMs)` and `tickEnd(elapsedMs, {displayTime, startTime})` around each display tick, in every state.
 */
export const createSession = (host) => {
    const emitter = createNanoEvents();
    let status = {...INITIAL_STATUS, state: SESSION_STATE.LOADING};

    const runLocalFrame = (frameOptions) => {
        session.game.core.setInput(session.input.takeFrameMask());

        return session.game.core.runFrame(frameOptions);
    };

    const updateStatus = (changes) => {
        const previousState = status.state;
        const state = deriveSessionState({...status, ...changes});

        status = {...status, ...changes, state};
        host.notifyApp('status', {state, speed: status.speed, isLinked: status.isLinked, error: status.error});

        if (state === previousState) {
            return;
        }

        if (state !== SESSION_STATE.RUNNING && state !== SESSION_STATE.FAST_FORWARD) {
            session.audio.fadeOut();
        }

        if (!isPlayingState(state) || !isPlayingState(previousState)) {
            session.input.releaseAll();
        }

        emitter.emit('stateChange', state, previousState);
    };

    const applySettings = (settings) => {
        session.settings = settings;
        host.audioSink.configure(settings);

        if (session.game) {
            session.game.rewindBuffer.configure(settings);
            session.picture.configure(session.game.system, settings);
        }
    };

    /** Both ends of a link run with the cheats that they agreed on, so a change waits until the link ends. */
    const applyCheats = () => {
        if (!status.isLinked) {
            session.game.core.setCheats(session.game.cheats);
        }
    };

    const connectAccessory = () => session.game.core.setLinkPeer(session.hooks.getAccessoryPeer());

    const setGame = (game) => {
        if (session.game) {
            emitter.emit('gameUnload');
        }

        session.game = game;
        updateStatus(INITIAL_STATUS);

        if (game) {
            applySettings(session.settings);
            connectAccessory();
        }
    };

    /** The picture is not part of a snapshot, so one silent, unplugged frame is run to draw it, and then undone. */
    const restoreSnapshot = (snapshot) => {
        const {core} = session.game;

        core.loadState(snapshot);
        core.setLinkPeer(null);
        session.picture.presentPixels(core.runFrame({video: true, audio: false}).pixels);
        connectAccessory();
        core.loadState(snapshot);
        session.game.revision++;
        emitter.emit('snapshotRestore');
    };

    const assertTimelineUnlocked = () => {
        if (status.isLinked || status.isAiPlaying) {
            throw new Error('States cannot be loaded while linked or during AI Play');
        }
    };

    const session = {
        host,
        game: null,
        settings: DEFAULT_SETTINGS,
        commands: {},
        input: createInputMixer(),
        idleQueue: createIdleQueue(host.getTime),
        audio: createAudioQueue(host.audioSink),
        picture: createPicture(host.display),
        /** Features replace these to take part in emulation. */
        hooks: {runFrame: runLocalFrame, getWallTime: host.getWallTime, getAccessoryPeer: () => null, getCameraFrame: () => GRAY_CAMERA_FRAME},
        notifyApp: host.notifyApp,
        callApp: host.callApp,
        on: (eventName, listener) => emitter.on(eventName, listener),
        emit: (eventName, ...parameters) => emitter.emit(eventName, ...parameters),
        getState: () => status.state,
        getStatus: () => status,
        updateStatus,
        reportError: ({message}) => updateStatus({error: {message}}),
        applySettings,
        applyCheats,
        connectAccessory,
        setGame,
        runLocalFrame,
        restoreSnapshot,
        assertTimelineUnlocked,
    };

    return session;
};
