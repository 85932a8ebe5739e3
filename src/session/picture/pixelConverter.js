import {SCREEN_SIZES} from '../../interfaces/core.js';
import {COLOR_COUNT} from './colorTable.js';

const MAX_PIXEL_COUNT = SCREEN_SIZES.gba.width * SCREEN_SIZES.gba.height;

/** Holds the picture on show as a core's pixels and as RGBA. The arrays are never replaced, because engines index a constant array twice as fast. */
export const createPixelConverter = () => {
    const colorTable = new Uint32Array(COLOR_COUNT);
    const shownPixels = new Uint16Array(MAX_PIXEL_COUNT);
    const rgbaPixels = new Uint32Array(MAX_PIXEL_COUNT);

    /** Every screen has a multiple of four pixels. */
    const convertPixels = (pixels) => {
        const pixelCount = pixels.length | 0;

        shownPixels.set(pixels);

        for (let index = 0; index < pixelCount; index += 4) {
            rgbaPixels[index] = colorTable[shownPixels[index]];
            rgbaPixels[index + 1] = colorTable[shownPixels[index + 1]];
            rgbaPixels[index + 2] = colorTable[shownPixels[index + 2]];
            rgbaPixels[index + 3] = colorTable[shownPixels[index + 3]];
        }
    };

    /** Like `convertPixels`, but each RGBA pixel is the mean of the new picture and the previous one. */
    const blendPixels = (pixels) => {
        for (let index = 0; index < pixels.length; index++) {
            const current = colorTable[pixels[index]];
            const previous = colorTable[shownPixels[index]];

            // Averages four bytes at once: the shared bits, plus half of the differing ones.
            rgbaPixels[index] = (current & previous) + (((current ^ previous) & 0xfefefefe) >>> 1);
        }

        shownPixels.set(pixels);
    };

    return {
        convertPixels,
        blendPixels,
        setColorTable: (table) => colorTable.set(table),

        /** Clears the picture, and returns the views of one with `pixelCount` pixels. */
        startBlank: (pixelCount) => ({pixels: shownPixels.fill(0).subarray(0, pixelCount), rgbaPixels: rgbaPixels.subarray(0, pixelCount)}),
    };
};
