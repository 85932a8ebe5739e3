import {createGamepadFeature} from '../../src/session/gamepadFeature.js';
import {startSession} from '../../src/session/startSession.js';
import {createWarmUpFeature} from '../../src/session/warmUpFeature.js';
import {createCore} from '../cores/index.js';
import {createAudioSink} from './audioSink.js';
import {createDisplay} from './display.js';
import {createKeyboardFeature} from './keyboardFeature.js';

// These ticks span the time that loading took, and the first layout and paint of the picture.
const SKIPPED_TICK_COUNT_AFTER_LOAD = 3;

const audioSink = createAudioSink();

const {session, runTick, receiveMessage} = startSession(
    {
        createCore,
        audioSink,
        display: createDisplay(),
        getTime: () => performance.now(),
        getWallTime: Date.now,
        getGamepads: () => navigator.getGamepads?.() ?? [],
        isHidden: () => document.hidden,
        yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve)),
        postMessage: (text) => window.ReactNativeWebView.postMessage(text),
    },
    [createKeyboardFeature, createGamepadFeature, createWarmUpFeature],
);

// The web view dispatches messages on window on iOS, and on document on Android.
window.addEventListener('message', (event) => receiveMessage(event.data));
document.addEventListener('message', (event) => receiveMessage(event.data));

// The app cannot reach the page from the background, so the page pauses, and thereby saves, by itself.
document.addEventListener('visibilitychange', () => {
    if (document.hidden) {
        session.commands.pause();
        session.emit('hide');
        audioSink.close();
    }
});

let previousTimestamp = null;
let remainingSkippedTickCount = 0;

session.on('gameLoad', () => {
    remainingSkippedTickCount = SKIPPED_TICK_COUNT_AFTER_LOAD;
});

const handleAnimationFrame = (timestamp) => {
    requestAnimationFrame(handleAnimationFrame);

    if (remainingSkippedTickCount > 0) {
        remainingSkippedTickCount--;
    } else {
        runTick(timestamp - (previousTimestamp ?? timestamp), timestamp);
    }

    previousTimestamp = timestamp;
};

requestAnimationFrame(handleAnimationFrame);
