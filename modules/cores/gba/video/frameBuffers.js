import {SCREEN_HEIGHT, SCREEN_WIDTH} from './registers.js';

const createFrame = () => {
    const pixels = new Uint16Array(SCREEN_WIDTH * SCREEN_HEIGHT);

    return {pixels, lines: Array.from({length: SCREEN_HEIGHT}, (_, line) => pixels.subarray(line * SCREEN_WIDTH, (line + 1) * SCREEN_WIDTH))};
};

/** The last complete picture, and the one being drawn. */
export const createFrameBuffers = () => {
    let frontFrame = createFrame();
    let backFrame = createFrame();

    // For each line, the only frame that has its latest pixels, or null if both have them.
    const latestFrames = new Array(SCREEN_HEIGHT).fill(null);

    return {
        getPixels: () => frontFrame.pixels,

        fill: (color) => {
            frontFrame.pixels.fill(color);
            backFrame.pixels.fill(color);
        },

        storeLine: (line, pixels) => {
            backFrame.lines[line].set(pixels);
            latestFrames[line] = backFrame;
        },

        repeatLine: (line) => {
            if (latestFrames[line] === frontFrame) {
                backFrame.lines[line].set(frontFrame.lines[line]);
                latestFrames[line] = null;
            }
        },

        swap: () => {
            const completedFrame = backFrame;

            backFrame = frontFrame;
            frontFrame = completedFrame;
        },
    };
};
