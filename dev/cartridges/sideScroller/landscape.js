/** The width of a background map. Every shape here repeats at this distance. */
export const LAYER_WIDTH = 256;

const DITHER_MATRIX = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];

/** Returns an ordered-dither threshold between 0 and 1. */
export const getDitherThreshold = (x, y) => (DITHER_MATRIX[(y & 3) * 4 + (x & 3)] + 0.5) / DITHER_MATRIX.length;

/** Returns the signed distance from `centerX` to `x`, the short way round the layer. */
const getWrappedOffset = (x, centerX) => ((x - centerX + LAYER_WIDTH * 1.5) % LAYER_WIDTH) - LAYER_WIDTH / 2;

/** Sums sine waves, each `[cycles across the layer, amplitude, phase]`. */
export const sumWaves = (x, waves) =>
    waves.reduce((sum, [cycles, amplitude, phase]) => sum + amplitude * Math.sin((2 * Math.PI * cycles * x) / LAYER_WIDTH + phase), 0);

export const isInCircle = (x, y, [centerX, centerY, radius]) => getWrappedOffset(x, centerX) ** 2 + (y - centerY) ** 2 < radius ** 2;

/** Returns whether a pixel is in a pine whose tip is at `[tipX, tipY]` and whose tiers are `tierHeight` tall. */
export const isInPine = (x, y, [tipX, tipY], tierHeight) => {
    const depth = y - tipY;

    return depth >= 0 && Math.abs(getWrappedOffset(x, tipX)) <= depth * 0.22 + (depth % tierHeight) * 0.45;
};

/**
 * Finds the first of `peaks`, each `[x, y, slope]`, that covers a pixel. Returns null for sky, or the pixel's distance below the
 * slope (`depth`) and the summit (`drop`), and whether it is right of the jagged line that runs down from the summit.
 */
export const findMountain = (x, y, peaks) => {
    for (const [peakX, peakY, slope] of peaks) {
        const offset = getWrappedOffset(x, peakX);
        const drop = y - peakY;
        const roughness =
            sumWaves(offset, [
                [17, 0.9, peakX],
                [37, 0.4, peakY],
            ]) * Math.min(1, Math.abs(offset) / 6);
        const depth = drop - Math.abs(offset) * slope + roughness;

        if (depth >= 0) {
            return {depth, drop, isRightFace: offset > (Math.abs(((drop + 3) % 12) - 6) - 3) * 0.8 - drop * 0.25};
        }
    }

    return null;
};
