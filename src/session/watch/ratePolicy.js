import {FRAME_DURATION_MS} from '../../interfaces/core.js';

/** Every third frame: about 20 pictures a second. */
export const MIN_PICTURE_INTERVAL_MS = 3 * FRAME_DURATION_MS;

// The rest of the bandwidth drains any queue that an overestimate has caused.
const LINK_UTILIZATION = 0.85;

// As bandwidth falls, pictures shrink to hold the smooth rate. At READABLE_BYTE_BUDGET they stop shrinking, and the rate falls instead.
const SMOOTH_INTERVAL_MS = 1000 / 17;
const READABLE_BYTE_BUDGET = 3400;

// A still picture is likely to be text that is being read, and its transfer delays no other picture.
const STILL_BUDGET_FACTOR = 2;

export const getPictureIntervalMs = (byteLength, bytesPerMs) => Math.max(MIN_PICTURE_INTERVAL_MS, byteLength / (bytesPerMs * LINK_UTILIZATION));

export const getByteBudget = (bytesPerMs, isStill) =>
    Math.max(READABLE_BYTE_BUDGET, bytesPerMs * LINK_UTILIZATION * SMOOTH_INTERVAL_MS) * (isStill ? STILL_BUDGET_FACTOR : 1);
