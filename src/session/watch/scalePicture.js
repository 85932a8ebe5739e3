const ROWS_PER_STEP = 32;
const WEIGHT_SCALE = 256;
const RED_BLUE_MASK = 0x00ff00ff;
const GREEN_MASK = 0x0000ff00;

/** Returns the blend of two RGBA colors, without alpha. `secondWeight` is out of WEIGHT_SCALE. */
const blendColors = (first, second, secondWeight) => {
    const firstWeight = WEIGHT_SCALE - secondWeight;
    const redBlue = ((first & RED_BLUE_MASK) * firstWeight + (second & RED_BLUE_MASK) * secondWeight) >>> 8;
    const green = ((first & GREEN_MASK) * firstWeight + (second & GREEN_MASK) * secondWeight) >>> 8;

    return (redBlue & RED_BLUE_MASK) | (green & GREEN_MASK);
};

/** For each target index, the first of the two source pixels around its center, and the weight of the second. */
const listSamples = (sourceLength, targetLength) =>
    Array.from({length: targetLength}, (_, targetIndex) => {
        const position = ((targetIndex + 0.5) * sourceLength) / targetLength - 0.5;

        return {index: Math.floor(position), weight: Math.round((position % 1) * WEIGHT_SCALE)};
    });

const scaleRow = ({width, rgbaPixels}, rowSample, columnSamples, targetRow) => {
    for (let column = 0; column < targetRow.length; column++) {
        const {index, weight} = columnSamples[column];
        const offset = rowSample.index * width + index;
        const upperColor = blendColors(rgbaPixels[offset], rgbaPixels[offset + 1], weight);
        const lowerColor = blendColors(rgbaPixels[offset + width], rgbaPixels[offset + width + 1], weight);

        targetRow[column] = blendColors(upperColor, lowerColor, rowSample.weight);
    }
};

/** Shrinks `picture` bilinearly by a `scale` from 0.5 to 1. Every source pixel contributes, so a one-pixel stroke of text fades but never vanishes. */
export function* scalePictureInSteps(picture, scale) {
    if (scale === 1) {
        return picture;
    }

    const width = Math.round(picture.width * scale);
    const height = Math.round(picture.height * scale);
    const rgbaPixels = new Uint32Array(width * height);
    const columnSamples = listSamples(picture.width, width);

    for (const [row, rowSample] of listSamples(picture.height, height).entries()) {
        scaleRow(picture, rowSample, columnSamples, rgbaPixels.subarray(row * width, (row + 1) * width));

        if ((row + 1) % ROWS_PER_STEP === 0) {
            yield;
        }
    }

    return {width, height, rgbaPixels};
}
