import {FRAME_DURATION_MS} from '../../interfaces/core.js';
import {INPUT_TIMEOUT_MS, MAX_MASK_COUNT} from '../../lib/watch/protocol.js';

// A radio delivers messages in bursts. Spacing a button's changes keeps a double tap from collapsing into one press.
const MIN_CHANGE_INTERVAL_MS = 2.5 * FRAME_DURATION_MS;

/** Turns the watch's input messages, which can be lost, repeated or reordered, into one mask for each display tick. */
export const createInputReceiver = (getTime) => {
    let sequence = 0;
    let receiveTime = -Infinity;
    let pendingMasks = [];
    let latestMask = 0;
    let appliedMask = 0;
    // The buttons that changed recently, and how much longer they must keep their state.
    let lockedMask = 0;
    let remainingLockMs = 0;

    const receiveInput = (input) => {
        if (input.sequence < sequence) {
            return;
        }

        const unseenMasks = input.masks.slice(Math.max(0, input.masks.length - (input.sequence - sequence)));

        pendingMasks = [...pendingMasks, ...unseenMasks].slice(-MAX_MASK_COUNT);
        latestMask = input.masks[input.masks.length - 1];
        sequence = input.sequence;
        receiveTime = getTime();
    };

    /** Returns false if `mask` changes a locked button. */
    const tryApplyMask = (mask) => {
        const changedMask = mask ^ appliedMask;

        if (changedMask & lockedMask) {
            return false;
        }

        if (changedMask !== 0) {
            appliedMask = mask;
            lockedMask |= changedMask;
            remainingLockMs = MIN_CHANGE_INTERVAL_MS;
        }

        return true;
    };

    /** Returns the mask for a tick that emulates `elapsedMs`. */
    const takeMask = (elapsedMs) => {
        if (remainingLockMs <= 0) {
            lockedMask = 0;
        }

        while (pendingMasks.length > 0 && tryApplyMask(pendingMasks[0])) {
            pendingMasks.shift();
        }

        if (pendingMasks.length === 0) {
            tryApplyMask(getTime() - receiveTime > INPUT_TIMEOUT_MS ? 0 : latestMask);
        }

        remainingLockMs -= elapsedMs;

        return appliedMask;
    };

    return {receiveInput, takeMask, getSequence: () => sequence};
};
