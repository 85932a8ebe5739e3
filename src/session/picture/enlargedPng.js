import base64Codec from 'base64-js';
import {encodePalettePngInSteps} from './palettePng.js';

// Repeated pixels compress quickly.
const STEP_BYTE_LENGTH = 16 * 1024;

const enlargeRow = (sourceRow, targetRow, scale) => {
    for (let column = 0; column < targetRow.length; column++) {
        targetRow[column] = sourceRow[Math.floor(column / scale)];
    }
};

/** Returns the PNG, as base64, of `{width, height, palette, indexes}` enlarged by the integer `scale`. */
export function* encodeEnlargedPngInSteps(picture, scale) {
    const width = picture.width * scale;
    const height = picture.height * scale;
    const indexes = new Uint8Array(width * height);
    const enlargedRow = new Uint8Array(width);

    for (let row = 0; row < picture.height; row++) {
        enlargeRow(picture.indexes.subarray(row * picture.width), enlargedRow, scale);

        for (let copyIndex = 0; copyIndex < scale; copyIndex++) {
            indexes.set(enlargedRow, (row * scale + copyIndex) * width);
        }

        yield;
    }

    return base64Codec.fromByteArray(yield* encodePalettePngInSteps({width, height, palette: picture.palette, indexes}, STEP_BYTE_LENGTH));
}
