import {SCREEN_SIZES} from '../../interfaces/core.js';

// docs/watch.md describes the protocol. watch/watchos/Messages.swift mirrors this file.
export const PROTOCOL_VERSION = 1;
export const STREAM_STATE = {PLAYING: 'playing', PAUSED: 'paused', STOPPED: 'stopped'};

/** Messages are ASCII, so a length in characters is a length in bytes. */
export const MAX_MESSAGE_LENGTH = 64_000;

/** An upper bound on a frame message without its `png`. */
export const FRAME_HEADER_LENGTH = 160;

export const KEEPALIVE_INTERVAL_MS = 500;
export const CONNECTION_TIMEOUT_MS = 2500;

/** The watch repeats its input at this interval, and the phone releases every button after INPUT_TIMEOUT_MS without any. */
export const INPUT_REPEAT_INTERVAL_MS = 80;
export const INPUT_TIMEOUT_MS = 400;
export const MAX_MASK_COUNT = 8;

const isUnsignedInteger = (value) => Number.isSafeInteger(value) && value >= 0;

const isValidFrame = ({state, system, sequence, inputSequence, png = ''}) =>
    state === STREAM_STATE.STOPPED ||
    (Object.values(STREAM_STATE).includes(state) &&
        Object.keys(SCREEN_SIZES).includes(system) &&
        [sequence, inputSequence].every(isUnsignedInteger) &&
        typeof png === 'string');

const isValidInput = ({sequence, masks, frameSequence, pictureSequence, ackDelayMs, pictureWidth}) =>
    Array.isArray(masks) &&
    masks.length > 0 &&
    masks.length <= MAX_MASK_COUNT &&
    [sequence, frameSequence, pictureSequence, ackDelayMs, pictureWidth, ...masks].every(isUnsignedInteger);

const parseMessage = (text, isValid) => {
    try {
        const {version, ...message} = JSON.parse(text);

        return version === PROTOCOL_VERSION && typeof message.streamId === 'string' && isValid(message) ? message : null;
    } catch {
        return null;
    }
};

const createTextListener = (isValid, listener) => (text) => {
    const message = parseMessage(text, isValid);

    if (message) {
        listener(message);
    }
};

export const serializeMessage = (message) => JSON.stringify({version: PROTOCOL_VERSION, ...message});

/** Returns `sendFrame` and `onInput` on a `transport` of strings, `{send(text), subscribe(listener)}`. */
export const createPhoneEndpoint = (transport) => ({
    sendFrame: (frame) => transport.send(serializeMessage(frame)),
    onInput: (listener) => transport.subscribe(createTextListener(isValidInput, listener)),
});

/** Returns `sendInput` and `onFrame` on the watch's `transport`. */
export const createWatchEndpoint = (transport) => ({
    sendInput: (input) => transport.send(serializeMessage(input)),
    onFrame: (listener) => transport.subscribe(createTextListener(isValidFrame, listener)),
});
