export const INPUT_DELAY_FRAMES = {MIN: 2, MAX: 8};

const WINDOW_FRAME_COUNT = 15;
const MAX_STALLS_PER_WINDOW = 1;
const STABLE_WINDOW_COUNT = 20;

/** Chooses how many frames ahead the buttons are sent: more while the peer's buttons keep arriving late, and fewer after five seconds on time. */
export const createInputDelay = () => {
    let delayFrames = INPUT_DELAY_FRAMES.MIN;
    let frameCount = 0;
    let stallCount = 0;
    let stableWindowCount = 0;

    const endWindow = () => {
        stableWindowCount = stallCount === 0 ? stableWindowCount + 1 : 0;

        if (stallCount > MAX_STALLS_PER_WINDOW) {
            delayFrames = Math.min(delayFrames + 1, INPUT_DELAY_FRAMES.MAX);
        } else if (stableWindowCount === STABLE_WINDOW_COUNT) {
            delayFrames = Math.max(delayFrames - 1, INPUT_DELAY_FRAMES.MIN);
            stableWindowCount = 0;
        }

        stallCount = 0;
    };

    const recordFrame = (hasStalled) => {
        stallCount += hasStalled ? 1 : 0;

        if (++frameCount % WINDOW_FRAME_COUNT === 0) {
            endWindow();
        }
    };

    return {recordFrame, getFrameCount: () => delayFrames};
};
