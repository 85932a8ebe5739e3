// The columns of a line in which an affine coordinate lies within an image, so that painters need not test each pixel.
// The coordinate is `start + column * step`, with 8 fraction bits, and `size` is the image's extent in pixels.
import {SCREEN_WIDTH} from './registers.js';

/** `step` is not negative. */
const countColumnsBelow = (limit, start, step) => {
    if (start >= limit) {
        return 0;
    }

    return start + step * SCREEN_WIDTH < limit ? SCREEN_WIDTH : ((limit - start + step - 1) / step) | 0;
};

/** A decreasing coordinate is measured from the opposite edge. */
const getRisingStart = (start, step, size) => (step < 0 ? (size << 8) - 1 - start : start);

export const getSpanStart = (start, step, size) => countColumnsBelow(0, getRisingStart(start, step, size), Math.abs(step));

export const getSpanEnd = (start, step, size) => countColumnsBelow(size << 8, getRisingStart(start, step, size), Math.abs(step));
