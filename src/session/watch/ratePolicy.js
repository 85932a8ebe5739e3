import {FRAME_DURATION_MS} from '../../interfaces/core.js';

/** Every third frame: about 20 pictures a second. */
export const MIN_PICTURE_INTERVAL_MS = 3 * FRAME_DURATION_MS;

// The rest of the bandwidth drains any queue that an overestimate has caused.
const LINK_UTILIZATION = 0.85;

// As bandwidth falls, pictures shrink to READABLE_BYTE_BUDGET at the smooth rate. Then the rate falls to the playable one, and then they shrink again.
const SMOOTH_INTERVAL_MS = 1000 / 18;
const PLAYABLE_INTERVAL_MS = 1000 / 5;
const READABLE_BYTE_BUDGET = 3400;

// A still picture is the one that gets read, and holds up no other.
const STILL_BUDGET_FACTOR = 2;

export const getPictureIntervalMs = (byteLength, bytesPerMs) => Math.max(MIN_PICTURE_INTERVAL_MS, byteLength / (bytesPerMs * LINK_UTILIZATION));

export const getByteBudget = (bytesPerMs, isStill) => {
    const usableBytesPerMs = bytesPerMs * LINK_UTILIZATION;
    const byteBudget = Math.max(usableBytesPerMs * SMOOTH_INTERVAL_MS, Math.min(READABLE_BYTE_BUDGET, usableBytesPerMs * PLAYABLE_INTERVAL_MS));

    return isStill ? byteBudget * STILL_BUDGET_FACTOR : byteBudget;
};
