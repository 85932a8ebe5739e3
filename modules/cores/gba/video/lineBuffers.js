import {SCREEN_WIDTH} from './registers.js';

// One tile of padding on each side lets painters write whole tile rows without clipping.
const PADDING = 8;
const STRIDE = SCREEN_WIDTH + 2 * PADDING;

/** Index of the leftmost visible pixel of each line buffer. */
export const BUFFER = Object.freeze({
    /** The line as composed so far. */
    OUTPUT: PADDING,
    /** One layer on its own. Bit 15 marks an opaque pixel, and whoever reads the buffer clears it. */
    SCRATCH: PADDING + STRIDE,
    /** The top pixels before color effects. Bit 15 marks a second target of alpha blending. */
    UNBLENDED: PADDING + 2 * STRIDE,
});

/** ANDed with each painted pixel, to keep or clear its bit 15. */
export const PIXEL_MASK = Object.freeze({FLAGGED: 0xffff, COLOR_ONLY: 0x7fff});

/** Views of the 16-bit line buffers. Most loops move two pixels at a time, through `pairs` if aligned and `unalignedPairs` if not. */
export const createLineBuffers = () => {
    const pixels = new Uint16Array(Object.keys(BUFFER).length * STRIDE);

    return {
        pixels,
        pairs: new Int32Array(pixels.buffer),
        unalignedPairs: new DataView(pixels.buffer),
        outputLine: pixels.subarray(BUFFER.OUTPUT, BUFFER.OUTPUT + SCREEN_WIDTH),
    };
};
