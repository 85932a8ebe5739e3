// Colors that agree in the top five bits of each channel, the consoles' own precision, share a histogram bin.
const BIN_COUNT = 1 << 15;
const COMPARISONS_PER_STEP = 16_384;

// Area counts for little, so a few pixels of contrasting text outrank one more shade of a large background.
const AREA_EXPONENT = 0.25;

// Scratch tables, each used within a single step.
const pixelCounts = new Uint16Array(BIN_COUNT);
const paletteIndexes = new Uint8Array(BIN_COUNT);

const getBin = (color) => ((color >> 3) & 0x001f) | ((color >> 6) & 0x03e0) | ((color >> 9) & 0x7c00);

/** Squared distance, with the channels weighted roughly as the eye weighs them. */
const getColorDistance = (first, second) => {
    const red = (first & 0xff) - (second & 0xff);
    const green = ((first >> 8) & 0xff) - ((second >> 8) & 0xff);
    const blue = ((first >> 16) & 0xff) - ((second >> 16) & 0xff);

    return 3 * red * red + 4 * green * green + 2 * blue * blue;
};

const createHistogram = (rgbaPixels) => {
    const colors = [];

    pixelCounts.fill(0);

    for (let index = 0; index < rgbaPixels.length; index++) {
        if (pixelCounts[getBin(rgbaPixels[index])]++ === 0) {
            colors.push(rgbaPixels[index] & 0xffffff);
        }
    }

    return colors.map((color) => ({color, weight: pixelCounts[getBin(color)] ** AREA_EXPONENT, error: Infinity, paletteIndex: 0}));
};

/** Maps to the last color of `palette` the entries that are nearest to it. Returns the entry with the largest weighted error, or null if all are exact. */
const assignNewestColor = (histogram, palette) => {
    const paletteIndex = palette.length - 1;
    let worstEntry = null;
    let worstScore = 0;

    for (const entry of histogram) {
        const distance = getColorDistance(entry.color, palette[paletteIndex]);

        if (distance < entry.error) {
            entry.error = distance;
            entry.paletteIndex = paletteIndex;
        }

        if (entry.error * entry.weight > worstScore) {
            worstEntry = entry;
            worstScore = entry.error * entry.weight;
        }
    }

    return worstEntry;
};

const mapPixels = (rgbaPixels, histogram) => {
    const indexes = new Uint8Array(rgbaPixels.length);

    for (const {color, paletteIndex} of histogram) {
        paletteIndexes[getBin(color)] = paletteIndex;
    }

    for (let index = 0; index < indexes.length; index++) {
        indexes[index] = paletteIndexes[getBin(rgbaPixels[index])];
    }

    return indexes;
};

/**
 * Returns `{width, height, palette, indexes}` with at most `maxColorCount` colors, chosen by weighted farthest-point selection.
 * They are the picture's own colors and not averages, so flat areas do not shimmer from frame to frame.
 */
export function* quantizePictureInSteps({width, height, rgbaPixels}, maxColorCount) {
    const histogram = createHistogram(rgbaPixels);
    const colorsPerStep = Math.ceil(COMPARISONS_PER_STEP / histogram.length);
    const palette = [];
    let nextEntry = histogram.reduce((heaviest, entry) => (entry.weight > heaviest.weight ? entry : heaviest));

    while (nextEntry && palette.length < maxColorCount) {
        if (palette.length % colorsPerStep === 0) {
            yield;
        }

        palette.push(nextEntry.color);
        nextEntry = assignNewestColor(histogram, palette);
    }

    return {width, height, palette, indexes: mapPixels(rgbaPixels, histogram)};
}
