import {removeOppositeDirections} from '../lib/controls/buttons.js';

// Games that run at 20 or 30 frames a second poll the buttons only that often.
const MIN_PRESS_FRAME_COUNT = 3;
const TURBO_HALF_PERIOD_FRAMES = 3;

/** Merges named input sources (touch, keyboard, gamepad, watch) into one button mask for each emulated frame. */
export const createInputMixer = () => {
    const sources = new Map();
    const recentPressMasks = new Uint16Array(MIN_PRESS_FRAME_COUNT);
    let heldMask = 0;
    let turboMask = 0;
    let frameIndex = 0;

    const setButtons = (sourceName, mask, sourceTurboMask = 0) => {
        const previousHeldMask = heldMask;

        sources.set(sourceName, {mask, turboMask: sourceTurboMask});
        heldMask = 0;
        turboMask = 0;

        for (const source of sources.values()) {
            heldMask |= source.mask;
            turboMask |= source.turboMask;
        }

        recentPressMasks[frameIndex % MIN_PRESS_FRAME_COUNT] |= heldMask & ~previousHeldMask;
    };

    /** Returns the mask for the next emulated frame, and advances by that frame. */
    const takeFrameMask = () => {
        const isTurboPhaseOn = Math.floor(frameIndex / TURBO_HALF_PERIOD_FRAMES) % 2 === 0;
        let mask = isTurboPhaseOn ? heldMask | turboMask : heldMask;

        for (let index = 0; index < MIN_PRESS_FRAME_COUNT; index++) {
            mask |= recentPressMasks[index];
        }

        frameIndex++;
        recentPressMasks[frameIndex % MIN_PRESS_FRAME_COUNT] = 0;

        return removeOppositeDirections(mask);
    };

    const releaseAll = () => {
        sources.clear();
        recentPressMasks.fill(0);
        heldMask = 0;
        turboMask = 0;
    };

    return {setButtons, takeFrameMask, releaseAll};
};
