const reverseBytes = (word) => (word << 24) | ((word & 0xff00) << 8) | ((word >> 8) & 0xff00) | (word >>> 24);

const reverseNibbles = (word) => reverseBytes(((word & 0x0f0f0f0f) << 4) | ((word >> 4) & 0x0f0f0f0f));

const hasZeroNibble = (word) => ((word - 0x11111111) & ~word & 0x88888888) !== 0;

const hasZeroByte = (word) => ((word - 0x01010101) & ~word & 0x80808080) !== 0;

/**
 * Paints the 8-pixel tile row at word `rowIndex` of VRAM to `position` in the line buffers, leaving the pixels under color 0 as they are.
 * Rows are passed by index because Chromium allocates an argument that does not fit in 31 bits.
 */
export const createTilePainter = ({vramWords}, {pixels, unalignedPairs}, {colors, colorPairs}) => {
    const transparencyMasks = Int32Array.from({length: 256}, (_, byte) => (byte & 0x0f ? 0 : 0xffff) | (byte & 0xf0 ? 0 : 0xffff0000));

    const paintRow16Colors = (position, rowIndex, isFlipped, bank, pixelMask) => {
        const row = isFlipped ? reverseNibbles(vramWords[rowIndex]) : vramWords[rowIndex];
        const pairMask = pixelMask | (pixelMask << 16);
        const firstPair = bank << 8;
        const byteOffset = position << 1;

        if (hasZeroNibble(row)) {
            for (let remaining = row, offset = byteOffset; remaining !== 0; remaining >>>= 8, offset += 4) {
                const byte = remaining & 0xff;
                const uncovered = unalignedPairs.getInt32(offset, true) & transparencyMasks[byte];

                unalignedPairs.setInt32(offset, uncovered | (colorPairs[firstPair | byte] & pairMask), true);
            }
        } else {
            unalignedPairs.setInt32(byteOffset, colorPairs[firstPair | (row & 0xff)] & pairMask, true);
            unalignedPairs.setInt32(byteOffset + 4, colorPairs[firstPair | ((row >> 8) & 0xff)] & pairMask, true);
            unalignedPairs.setInt32(byteOffset + 8, colorPairs[firstPair | ((row >> 16) & 0xff)] & pairMask, true);
            unalignedPairs.setInt32(byteOffset + 12, colorPairs[firstPair | (row >>> 24)] & pairMask, true);
        }
    };

    const paintPixel = (position, firstColor, colorIndex, pixelMask) => {
        if (colorIndex !== 0) {
            pixels[position] = colors[firstColor | colorIndex] & pixelMask;
        }
    };

    const getColorPair = (firstColor, halfword) => colors[firstColor | (halfword & 0xff)] | (colors[firstColor | (halfword >> 8)] << 16);

    const paintRow256Colors = (position, rowIndex, isFlipped, firstColor, pixelMask) => {
        const pairMask = pixelMask | (pixelMask << 16);

        for (let half = 0; half < 2; half++) {
            const word = isFlipped ? reverseBytes(vramWords[rowIndex + 1 - half]) : vramWords[rowIndex + half];
            const start = position + half * 4;

            if (hasZeroByte(word)) {
                paintPixel(start, firstColor, word & 0xff, pixelMask);
                paintPixel(start + 1, firstColor, (word >> 8) & 0xff, pixelMask);
                paintPixel(start + 2, firstColor, (word >> 16) & 0xff, pixelMask);
                paintPixel(start + 3, firstColor, word >>> 24, pixelMask);
            } else {
                unalignedPairs.setInt32(start << 1, getColorPair(firstColor, word & 0xffff) & pairMask, true);
                unalignedPairs.setInt32((start << 1) + 4, getColorPair(firstColor, word >>> 16) & pairMask, true);
            }
        }
    };

    return {paintRow16Colors, paintRow256Colors};
};
