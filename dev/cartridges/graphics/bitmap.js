/** Creates a bitmap of palette indexes, `{width, height, pixels}`, from `getColorIndex(x, y)`. */
export const paintBitmap = (width, height, getColorIndex) => ({
    width,
    height,
    pixels: new Uint8Array(width * height).map((_, offset) => getColorIndex(offset % width, Math.floor(offset / width))),
});

/** Returns 0 outside the bitmap. */
export const getPixel = ({width, height, pixels}, x, y) => (x >= 0 && x < width && y >= 0 && y < height ? pixels[y * width + x] : 0);

export const cropBitmap = (bitmap, left, top, width, height) => paintBitmap(width, height, (x, y) => getPixel(bitmap, left + x, top + y));

const parseRows = (rows, legend) =>
    paintBitmap(rows[0].length, rows.length, (x, y) => {
        if (rows[y].length !== rows[0].length || !legend.includes(rows[y][x])) {
            throw new Error(`Text art row ${y + 1} is "${rows[y]}", expected ${rows[0].length} characters from "${legend}"`);
        }

        return legend.indexOf(rows[y][x]);
    });

/** Parses text art with one or more bitmaps side by side, separated by spaces. A character's position in `legend` is its palette index. */
export const parseBitmaps = (art, legend) => {
    const lines = art
        .trim()
        .split('\n')
        .map((line) => line.trim().split(/ +/));

    return lines[0].map((_, index) =>
        parseRows(
            lines.map((line) => line[index] ?? ''),
            legend,
        ),
    );
};
