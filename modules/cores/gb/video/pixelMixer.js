import {machine} from '../activeMachine.js';
import * as ATTRIBUTE from '../constants/attribute.js';
import * as SIGNAL from '../constants/signal.js';
import {LEFTMOST_BIT, TILE_WIDTH} from './geometry.js';
import {getPixelAttributes, getPixelColor} from './objectFetcher.js';
import {getObjectPalette, resolveColor} from './palettes.js';
import {getPlaneColor} from './tiles.js';

/** Returns the color of `pixel`, whose background is at `bit` of the shift registers. */
export const mixPixel = (pipeline, pixel, bit) => {
    const {attributes, signals} = pipeline;
    const objectPixel = pipeline.objectPixels[pixel];

    // In a color game this bit does not hide the background: it only takes away its priority.
    const isBackgroundEnabled = signals[SIGNAL.BACKGROUND_ENABLE] !== 0;
    const color = isBackgroundEnabled || machine.isColorMode ? getPlaneColor(pipeline.lowPlane, pipeline.highPlane, bit) : 0;

    if (objectPixel !== 0 && signals[SIGNAL.OBJECT_MIX] !== 0) {
        const objectAttributes = getPixelAttributes(objectPixel);

        if (color === 0 || !isBackgroundEnabled || !((attributes | objectAttributes) & ATTRIBUTE.PRIORITY)) {
            const palette = getObjectPalette(objectAttributes);

            return resolveColor(palette, getPixelColor(objectPixel), signals[SIGNAL.OBJECT_PALETTE_0 + (palette & 1)]);
        }
    }

    return resolveColor(attributes & ATTRIBUTE.COLOR_PALETTE, color, signals[SIGNAL.BACKGROUND_PALETTE]);
};

/** Draws the eight pixels in the shift registers, from `firstPixel` on. No input of the mixer may change among them. */
export const mixTile = (pipeline, firstPixel) => {
    const {highPlane, lowPlane, objectPixels, pixelOffset, signals} = pipeline;
    const pixels = machine.screen.backPixels;
    const palette = pipeline.attributes & ATTRIBUTE.COLOR_PALETTE;
    const shades = signals[SIGNAL.BACKGROUND_PALETTE];
    const isBackgroundVisible = machine.isColorMode || signals[SIGNAL.BACKGROUND_ENABLE] !== 0;

    for (let pixel = firstPixel; pixel < firstPixel + TILE_WIDTH; pixel++) {
        const bit = LEFTMOST_BIT - (pixel - firstPixel);

        pixels[pixelOffset + pixel] =
            isBackgroundVisible && objectPixels[pixel] === 0
                ? resolveColor(palette, getPlaneColor(lowPlane, highPlane, bit), shades)
                : mixPixel(pipeline, pixel, bit);
    }
};
