import {encodeEnlargedPngInSteps} from './enlargedPng.js';
import {quantizePictureInSteps} from './quantizePicture.js';

// Image components smooth what they scale, so screenshots are enlarged beforehand to keep their pixels sharp.
const SCREENSHOT_SCALE = 3;

const MAX_PALETTE_LENGTH = 256;

/** Returns the PNG of `{width, height, rgbaPixels}` as base64. */
export function* encodeScreenshotInSteps(picture) {
    return yield* encodeEnlargedPngInSteps(yield* quantizePictureInSteps(picture, MAX_PALETTE_LENGTH), SCREENSHOT_SCALE);
}
