import {ALL_BUTTONS_MASK, COMMAND} from '../../lib/controls/buttons.js';
import {clamp} from '../../lib/math/clamp.js';
import {STREAM_STATE} from '../../lib/watch/protocol.js';
import {isPlayingState} from '../sessionState.js';
import {createInputReceiver} from './inputReceiver.js';
import {createStreamer} from './streamer.js';

// Encoding gets what emulation has left of the tick's first TICK_BUDGET_MS, within these limits.
const TICK_BUDGET_MS = 10;
const ENCODING_SLICE_MS = {min: 0.75, max: 4};

const REPORT_INTERVAL_MS = 1000;

const startInput = (session) => {
    const receiver = createInputReceiver(session.host.getTime);
    let publishedMask = 0;

    const publishMask = (mask) => {
        const changedMask = mask ^ publishedMask;

        publishedMask = mask;

        if (changedMask & ALL_BUTTONS_MASK) {
            session.input.setButtons('watch', mask & ALL_BUTTONS_MASK);
        }

        if (changedMask & COMMAND.REWIND) {
            session.commands.setRewinding((mask & COMMAND.REWIND) !== 0);
        }
    };

    const unsubscribe = session.on('tickStart', (elapsedMs) => {
        const mask = receiver.takeMask(elapsedMs);

        publishMask(isPlayingState(session.getState()) ? mask : 0);
    });

    const stop = () => {
        unsubscribe();
        publishMask(0);
    };

    return {...receiver, stop};
};

/** Returns a function that notifies the app of `watchReport` each second, and as soon as the connection comes or goes. */
const createReporter = (session, streamer) => {
    let previous = {time: session.host.getTime(), shownCount: 0, isConnected: false};

    return () => {
        const time = session.host.getTime();
        const isConnected = streamer.isConnected();
        const isDue = time - previous.time >= REPORT_INTERVAL_MS;

        if (isDue || isConnected !== previous.isConnected) {
            const {shownCount, ...statistics} = streamer.getStatistics();
            const frameRate = isDue ? Math.round(((shownCount - previous.shownCount) * 1000) / (time - previous.time)) : null;

            previous = {time, shownCount, isConnected};
            session.notifyApp('watchReport', {...statistics, isConnected, frameRate});
        }
    };
};

const startStream = (session, {streamId, system}) => {
    const {getTime} = session.host;
    const input = startInput(session);

    const sendFrame = (frame) => {
        const state = isPlayingState(session.getState()) ? STREAM_STATE.PLAYING : STREAM_STATE.PAUSED;

        session.notifyApp('watchFrame', {streamId, state, system, inputSequence: input.getSequence(), ...frame});
    };

    // During AI Play the picture is not of the player's game.
    const getPicture = () => (session.getStatus().isAiPlaying ? null : session.picture.getCurrent());
    const streamer = createStreamer({getTime, getPicture, sendFrame});
    const reportIfDue = createReporter(session, streamer);

    const stopFunctions = [
        input.stop,
        session.on('tickEnd', (_elapsedMs, {startTime}) => {
            streamer.runTick(getTime() + clamp(startTime + TICK_BUDGET_MS - getTime(), ENCODING_SLICE_MS.min, ENCODING_SLICE_MS.max));
            reportIfDue();
        }),
    ];

    const receiveInput = (message) => {
        if (message.streamId === streamId) {
            input.receiveInput(message);
            streamer.receiveAck(message);
        }
    };

    return {receiveInput, stop: () => stopFunctions.forEach((stop) => stop())};
};

/** Streams the picture to a watch through the app's `watchFrame` event, and plays the game from the watch's input. */
export const createWatchFeature = (session) => {
    let stream = null;

    const stopWatchStream = () => {
        stream?.stop();
        stream = null;
    };

    const startWatchStream = (options) => {
        stopWatchStream();
        stream = startStream(session, options);
    };

    return {
        startWatchStream,
        stopWatchStream,
        receiveWatchInput: (message) => stream?.receiveInput(message),
    };
};
