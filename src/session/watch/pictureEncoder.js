import base64Codec from 'base64-js';
import {FRAME_HEADER_LENGTH, MAX_MESSAGE_LENGTH} from '../../lib/watch/protocol.js';
import {encodePalettePngInSteps} from '../picture/palettePng.js';
import {quantizePictureInSteps} from '../picture/quantizePicture.js';
import {scalePictureInSteps} from './scalePicture.js';

/** Best first. Colors go before pixels, because text needs few colors and is illegible below two thirds of its size. The last level always fits a message. */
export const QUALITY_LEVELS = [
    {scale: 1, colorCount: 128},
    {scale: 1, colorCount: 32},
    {scale: 1, colorCount: 16},
    {scale: 1, colorCount: 8},
    {scale: 1, colorCount: 4},
    {scale: 3 / 4, colorCount: 4},
    {scale: 2 / 3, colorCount: 4},
];

// A better level must fit with room to spare, or the quality would alternate.
const UPGRADE_BUDGET_FRACTION = 0.85;

/** Returns `{png, width, height, colorCount}`, where `png` is base64. */
export function* encodeAtLevelInSteps(picture, {scale, colorCount}) {
    const reduced = yield* quantizePictureInSteps(yield* scalePictureInSteps(picture, scale), colorCount);
    const bytes = yield* encodePalettePngInSteps(reduced);

    return {png: base64Codec.fromByteArray(bytes), width: reduced.width, height: reduced.height, colorCount: reduced.palette.length};
}

/** The smallest scale of a level that still fills `displayWidth` pixels. */
const findMaxScale = (picture, displayWidth) => Math.min(1, ...QUALITY_LEVELS.map(({scale}) => scale).filter((scale) => scale * picture.width >= displayWidth));

/**
 * Encodes at the first level from `firstLevelIndex` whose base64 fits `byteBudget`, or else at the last one. Adds `levelIndex` to the result.
 * `currentLevelIndex` is the level of the picture on the watch.
 */
export function* encodeWithinBudgetInSteps(picture, {byteBudget, displayWidth, firstLevelIndex = 0, currentLevelIndex = 0}) {
    const maxLength = Math.min(byteBudget, MAX_MESSAGE_LENGTH) - FRAME_HEADER_LENGTH;
    const maxScale = findMaxScale(picture, displayWidth);

    for (let levelIndex = firstLevelIndex; ; levelIndex++) {
        const {scale, colorCount} = QUALITY_LEVELS[levelIndex];
        const encoded = yield* encodeAtLevelInSteps(picture, {scale: Math.min(scale, maxScale), colorCount});
        const budgetFraction = levelIndex < currentLevelIndex ? UPGRADE_BUDGET_FRACTION : 1;

        if (encoded.png.length <= maxLength * budgetFraction || levelIndex === QUALITY_LEVELS.length - 1) {
            return {...encoded, levelIndex};
        }

        yield;
    }
}
