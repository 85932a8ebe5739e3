import {io, machine, paletteColors} from '../activeMachine.js';
import * as ATTRIBUTE from '../constants/attribute.js';
import * as IO from '../constants/io.js';

export const WHITE = 0x7fff;

/** Palettes 0 to 7 color the background, and 8 to 15 the objects. */
export const FIRST_OBJECT_PALETTE = 8;
export const ALL_PALETTES = 0xffff;

const GRAYS = Uint16Array.of(WHITE, 0x56b5, 0x294a, 0x0000);

let stalePalettes = ALL_PALETTES;
let previousShades = 0;

export const getObjectPalette = (attributes) =>
    FIRST_OBJECT_PALETTE + (machine.isColorMode ? attributes & ATTRIBUTE.COLOR_PALETTE : (attributes & ATTRIBUTE.MONOCHROME_PALETTE) >> 4);

/** Returns the pixel for `color` of `palette`. Monochrome games first map the color through `shades`: BGP, OBP0 or OBP1. */
export const resolveColor = (palette, color, shades) => {
    const shade = machine.isColorMode ? color : (shades >> (color * 2)) & 3;

    return machine.isColor ? paletteColors[palette * 4 + shade] & WHITE : GRAYS[shade];
};

export const invalidatePalettes = (paletteMask) => {
    stalePalettes |= paletteMask;
};

/** BGP, OBP0 and OBP1 are compared with their previous values, because writes to them are not seen while the video unit is unobserved. */
export const detectStalePalettes = () => {
    const shades = io[IO.BGP] | (io[IO.OBP0] << 8) | (io[IO.OBP1] << 16);
    const changedBits = shades ^ previousShades;

    if (changedBits !== 0) {
        invalidatePalettes((changedBits & 0xff ? 1 : 0) | (changedBits >> 8 ? 3 << FIRST_OBJECT_PALETTE : 0));
        previousShades = shades;
    }

    return stalePalettes !== 0;
};

/** Rebuilds the line renderer's tables for the palettes that changed: single pixels, and every pair of adjacent pixels. */
export const refreshPalettes = (colors, colorPairs) => {
    while (stalePalettes !== 0) {
        const palette = 31 - Math.clz32(stalePalettes);
        const shades = io[palette < FIRST_OBJECT_PALETTE ? IO.BGP : IO.OBP0 + (palette & 1)];

        for (let color = 0; color < 4; color++) {
            colors[palette * 4 + color] = resolveColor(palette, color, shades);
        }

        for (let pair = 0; pair < 16; pair++) {
            colorPairs[palette * 16 + pair] = colors[palette * 4 + (pair >> 2)] | (colors[palette * 4 + (pair & 3)] << 16);
        }

        stalePalettes ^= 1 << palette;
    }
};
