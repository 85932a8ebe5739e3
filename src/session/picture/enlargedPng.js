import base64Codec from 'base64-js';
import {encodePalettePngInSteps} from './palettePng.js';

/** Returns the PNG, as base64, of `{width, height, palette, indexes}` enlarged by the integer `scale`. */
export function* encodeEnlargedPngInSteps(picture, scale) {
    return base64Codec.fromByteArray(yield* encodePalettePngInSteps(picture, scale));
}
