import {MONOCHROME_PALETTES} from './palettes.js';

export const COLOR_COUNT = 0x8000;
const CHANNEL_MAX = 31;
const DISPLAY_GAMMA = 2.2;

// The original panels leak each primary into the others, and games were drawn over-saturated (on the Advance, also over-bright) to compensate.
const PANEL_CROSSTALK = [
    [0.82, 0.14, 0.04],
    [0.06, 0.78, 0.16],
    [0.08, 0.14, 0.78],
];
const PANEL_GAMMA = {gbc: 2.2, gba: 2.7};

const getChannels = (color) => [color & CHANNEL_MAX, (color >> 5) & CHANNEL_MAX, color >> 10];

const packRgba = ([red, green, blue]) => (0xff000000 | (blue << 16) | (green << 8) | red) >>> 0;

const parseHexColor = (hexColor) => [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));

const convertRawColor = (color) => getChannels(color).map((level) => Math.round((level * 255) / CHANNEL_MAX));

const createPaletteConverter = (paletteId) => {
    const shades = MONOCHROME_PALETTES.find(({id}) => id === paletteId).shades.map(parseHexColor);

    return (color) => shades[Math.round(((color & CHANNEL_MAX) * 3) / CHANNEL_MAX)];
};

const createPanelConverter = (system) => {
    const linearLevels = Array.from({length: CHANNEL_MAX + 1}, (_, level) => (level / CHANNEL_MAX) ** PANEL_GAMMA[system]);

    return (color) => {
        const [red, green, blue] = getChannels(color).map((level) => linearLevels[level]);

        return PANEL_CROSSTALK.map((weights) => Math.round(255 * (weights[0] * red + weights[1] * green + weights[2] * blue) ** (1 / DISPLAY_GAMMA)));
    };
};

const createConverter = (system, {monochromePalette, colorCorrection}) => {
    if (system === 'gb') {
        return createPaletteConverter(monochromePalette);
    }

    return colorCorrection ? createPanelConverter(system) : convertRawColor;
};

/** Maps each 15-bit pixel value of a core to little-endian RGBA. */
export const createColorTable = (system, settings) => {
    const convertColor = createConverter(system, settings);

    return new Uint32Array(COLOR_COUNT).map((_, color) => packRgba(convertColor(color)));
};
