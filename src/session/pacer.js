import {FRAME_DURATION_MS} from '../interfaces/core.js';

// A longer gap is a stall, and catching up on it would lurch.
const MAX_CATCH_UP_MS = 100;

// Holding a steady cadence within this error keeps timestamp jitter from alternating 0 and 2 frames.
const TOLERANCE_FRAMES = 0.75;

/** Converts elapsed time to whole emulated frames, whatever the display's refresh rate. */
export const createPacer = () => {
    let pendingFrameCount = 0;

    const takeDueFrameCount = (elapsedMs, speed) => {
        const elapsedFrames = (Math.min(elapsedMs, MAX_CATCH_UP_MS) / FRAME_DURATION_MS) * speed;
        const steadyFrameCount = Math.round(elapsedFrames);

        pendingFrameCount += elapsedFrames;

        const frameCount = Math.abs(pendingFrameCount - steadyFrameCount) < TOLERANCE_FRAMES ? steadyFrameCount : Math.max(0, Math.round(pendingFrameCount));

        pendingFrameCount -= frameCount;

        return frameCount;
    };

    return {takeDueFrameCount};
};
