import {CONNECTION_TIMEOUT_MS, INPUT_TIMEOUT_MS, MAX_MASK_COUNT, STREAM_STATE} from './protocol.js';

export const FACE_STATE = {WAITING: 'waiting', DISCONNECTED: 'disconnected', PLAYING: STREAM_STATE.PLAYING, PAUSED: STREAM_STATE.PAUSED};
export const WAITING_VIEW = {state: FACE_STATE.WAITING, system: null, png: null};

// A phone that has been silent for this long has stopped, and its stop message was lost.
export const STREAM_EXPIRY_MS = 60_000;

/**
 * The watch's side of the protocol. It reports what to show through `onViewChange({state, system, png})`.
 * `getPictureWidth(system)` returns the picture's width on this watch, in pixels. Call `runTick` every INPUT_REPEAT_INTERVAL_MS.
 */
export const createWatchClient = ({sendInput, getTime, getPictureWidth, onViewChange}) => {
    let view = WAITING_VIEW;
    let stream = null;
    let stoppedStreamId = null;
    let heldMask = 0;
    let maskChanges = [];

    const updateView = (changes) => {
        if (Object.keys(changes).some((name) => changes[name] !== view[name])) {
            view = {...view, ...changes};
            onViewChange(view);
        }
    };

    // Recent changes are repeated, so that a tap survives a lost message. An older one would arrive too late to be useful.
    const listRecentMasks = () => maskChanges.filter(({time}) => getTime() - time < INPUT_TIMEOUT_MS).map(({mask}) => mask);

    const sendState = () => {
        const recentMasks = listRecentMasks();

        sendInput({
            streamId: stream.id,
            sequence: stream.inputSequence,
            masks: recentMasks.length > 0 ? recentMasks : [heldMask],
            frameSequence: stream.frameSequence,
            pictureSequence: stream.pictureSequence,
            ackDelayMs: Math.round(getTime() - stream.frameTime),
            pictureWidth: getPictureWidth(view.system),
        });
    };

    const leaveStream = () => {
        stream = null;
        updateView(WAITING_VIEW);
    };

    const receiveFrame = ({streamId, state, system, sequence, inputSequence, png}) => {
        if (state === STREAM_STATE.STOPPED) {
            stoppedStreamId = streamId;
        }

        if (streamId === stoppedStreamId) {
            if (streamId === stream?.id) {
                leaveStream();
            }

            return;
        }

        if (streamId !== stream?.id) {
            // Continuing from the phone's `inputSequence` lets a relaunched watch app rejoin a running stream.
            stream = {id: streamId, inputSequence, frameSequence: 0, pictureSequence: 0, frameTime: getTime()};
            maskChanges = [];
            updateView({system, png: null});
        }

        if (sequence > stream.frameSequence) {
            Object.assign(stream, {frameSequence: sequence, pictureSequence: png ? sequence : stream.pictureSequence, frameTime: getTime()});
            sendState();
            updateView({state, png: png ?? view.png});
        }
    };

    /** `mask` holds BUTTON bits and COMMAND.REWIND. */
    const setButtons = (mask) => {
        const isChanged = mask !== heldMask;

        heldMask = mask;

        if (isChanged && stream) {
            maskChanges = [...maskChanges, {mask, time: getTime()}].slice(-MAX_MASK_COUNT);
            stream.inputSequence++;
            sendState();
        }
    };

    const runTick = () => {
        if (!stream) {
            return;
        }

        const silenceMs = getTime() - stream.frameTime;

        if (silenceMs > STREAM_EXPIRY_MS) {
            leaveStream();
        } else if (silenceMs > CONNECTION_TIMEOUT_MS) {
            updateView({state: FACE_STATE.DISCONNECTED});
        } else if (heldMask !== 0 || listRecentMasks().length > 0) {
            sendState();
        }
    };

    return {receiveFrame, setButtons, runTick};
};
