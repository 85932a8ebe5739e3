const parseChannels = (color) => color.match(/[\da-f]{2}/gi).map((digits) => parseInt(digits, 16));

const encodeChannels = (channels) => channels.reduceRight((value, channel) => (value << 5) | Math.round((channel * 31) / 255), 0);

/** Encodes '#rrggbb' as the 15-bit color of both color systems. */
export const encodeColor = (color) => encodeChannels(parseChannels(color));

/** Encodes lists of '#rrggbb', padding each to `paletteSize` colors. */
export const encodePalettes = (palettes, paletteSize) => {
    const encodedColors = new Uint16Array(palettes.length * paletteSize);

    palettes.forEach((colors, index) => encodedColors.set(colors.map(encodeColor), index * paletteSize));

    return encodedColors;
};

/** Encodes the color at `position`, from 0 to 1, of a gradient through the evenly spaced `colors`. */
export const encodeGradientColor = (colors, position) => {
    const scaledPosition = Math.min(position, 1) * (colors.length - 1);
    const start = parseChannels(colors[Math.floor(scaledPosition)]);
    const end = parseChannels(colors[Math.ceil(scaledPosition)]);

    return encodeChannels(start.map((channel, index) => channel + (end[index] - channel) * (scaledPosition % 1)));
};
