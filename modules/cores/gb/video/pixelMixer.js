import {ATTRIBUTE} from '../registers.js';
import {SIGNAL} from './lineWrites.js';
import {getPixelAttributes, getPixelColor} from './objectFetcher.js';
import {getObjectPalette, resolveColor} from './palettes.js';
import {getPlaneColor} from './tiles.js';

const {BACKGROUND_ENABLE, BACKGROUND_PALETTE, OBJECT_MIX, OBJECT_PALETTE_0} = SIGNAL;

/** Returns the color at the head of the background and object shift registers. */
export const mixPixel = (machine, pipeline, pixel) => {
    const {attributes, signals} = pipeline;
    const objectPixel = pipeline.objectPixels[pixel];

    // In a color game this bit does not hide the background: it only takes away its priority.
    const isBackgroundEnabled = signals[BACKGROUND_ENABLE] !== 0;
    const color = isBackgroundEnabled || machine.isColorMode ? getPlaneColor(pipeline.lowPlane, pipeline.highPlane, 7) : 0;

    if (objectPixel !== 0 && signals[OBJECT_MIX] !== 0) {
        const objectAttributes = getPixelAttributes(objectPixel);

        if (color === 0 || !isBackgroundEnabled || !((attributes | objectAttributes) & ATTRIBUTE.PRIORITY)) {
            const palette = getObjectPalette(machine, objectAttributes);

            return resolveColor(machine, palette, getPixelColor(objectPixel), signals[OBJECT_PALETTE_0 + (palette & 1)]);
        }
    }

    return resolveColor(machine, attributes & ATTRIBUTE.COLOR_PALETTE, color, signals[BACKGROUND_PALETTE]);
};
