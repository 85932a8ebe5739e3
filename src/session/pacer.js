import {FRAME_DURATION_MS} from '../interfaces/core.js';

/** A longer tick has missed a display frame. */
export const LATE_TICK_MS = FRAME_DURATION_MS * 1.5;

// A longer gap is a stall, and catching up on it would lurch.
const MAX_CATCH_UP_MS = 100;

// Holding a steady cadence within this error keeps timestamp jitter from alternating 0 and 2 frames.
const TOLERANCE_FRAMES = 0.75;

// The estimate of the display's period rises slowly, so that late ticks are not taken for a slower display.
const MAX_PERIOD_RISE_MS = 1;

/** Converts elapsed time to whole emulated frames, whatever the display's refresh rate. */
export const createPacer = () => {
    let pendingFrameCount = 0;
    let tickPeriodMs = Infinity;

    const takeDueFrameCount = (elapsedMs, speed) => {
        const elapsedFrames = (Math.min(elapsedMs, MAX_CATCH_UP_MS) / FRAME_DURATION_MS) * speed;
        const steadyFrameCount = Math.round(elapsedFrames);

        pendingFrameCount += elapsedFrames;
        tickPeriodMs = Math.max(FRAME_DURATION_MS, Math.min(elapsedMs, tickPeriodMs + MAX_PERIOD_RISE_MS));

        const frameCount = Math.abs(pendingFrameCount - steadyFrameCount) < TOLERANCE_FRAMES ? steadyFrameCount : Math.max(0, Math.round(pendingFrameCount));

        pendingFrameCount -= frameCount;

        return frameCount;
    };

    return {takeDueFrameCount, getTickPeriodMs: () => tickPeriodMs};
};
