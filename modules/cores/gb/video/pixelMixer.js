import {machine} from '../activeMachine.js';
import * as ATTRIBUTE from '../constants/attribute.js';
import * as SIGNAL from '../constants/signal.js';
import {LEFTMOST_BIT, TILE_WIDTH} from './geometry.js';
import {getPixelAttributes, getPixelColor} from './objectFetcher.js';
import {getObjectPalette, resolveColor} from './palettes.js';
import {getPlaneColor} from './tiles.js';

/** Scratch memory: the pixels of the background palette that `pipeline.tileColorsKey` identifies. */
const tileColors = new Uint16Array(4);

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

const selectTileColors = (pipeline, palette, shades) => {
    const key = (palette << 8) | shades;

    if (key !== pipeline.tileColorsKey) {
        pipeline.tileColorsKey = key;

        for (let color = 0; color < tileColors.length; color++) {
            tileColors[color] = resolveColor(palette, color, shades);
        }
    }
};

/** Draws the eight pixels in the shift registers, from `firstPixel` on. No input of the mixer may change among them. */
export const mixTile = (pipeline, firstPixel) => {
    const {highPlane, lowPlane, signals} = pipeline;
    const pixels = machine.screen.backPixels;
    const firstIndex = pipeline.pixelOffset + firstPixel;

    if (firstPixel < pipeline.objectEndPixel || !(machine.isColorMode || signals[SIGNAL.BACKGROUND_ENABLE] !== 0)) {
        for (let offset = 0; offset < TILE_WIDTH; offset++) {
            pixels[firstIndex + offset] = mixPixel(pipeline, firstPixel + offset, LEFTMOST_BIT - offset);
        }

        return;
    }

    selectTileColors(pipeline, pipeline.attributes & ATTRIBUTE.COLOR_PALETTE, signals[SIGNAL.BACKGROUND_PALETTE]);

    // Each of these has the colors of every other pixel, in pairs of bits.
    const evenColors = ((lowPlane >> 1) & 0x55) | (highPlane & 0xaa);
    const oddColors = (lowPlane & 0x55) | ((highPlane << 1) & 0xaa);

    for (let offset = 0; offset < TILE_WIDTH; offset += 2) {
        pixels[firstIndex + offset] = tileColors[(evenColors >> (6 - offset)) & 3];
        pixels[firstIndex + offset + 1] = tileColors[(oddColors >> (6 - offset)) & 3];
    }
};
