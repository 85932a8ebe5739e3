import {concatBytes} from '@noble/hashes/utils.js';

// An image on paper is a Uint8Array of shades from 0 (blank) to 3 (black), STRIP_WIDTH to a row.

export const STRIP_WIDTH = 160;

/** Longer strips are cut, because a phone may fail to decode a taller image. */
export const MAX_STRIP_ROW_COUNT = 4096;

/** The color of each shade, as 0xRRGGBB. */
export const SHADE_COLORS = [0xffffff, 0xaaaaaa, 0x555555, 0x000000];

const TILE_SIZE = 8;
const TILE_BYTE_LENGTH = 16;
const TILE_ROW_BYTE_LENGTH = (STRIP_WIDTH / TILE_SIZE) * TILE_BYTE_LENGTH;

/** Returns the shades of the whole tile rows in `tileBytes`. `palette` holds two bits of shade for each color index. */
export const renderTiles = (tileBytes, palette) => {
    const rowCount = Math.floor(tileBytes.length / TILE_ROW_BYTE_LENGTH) * TILE_SIZE;
    const shades = new Uint8Array(rowCount * STRIP_WIDTH);

    for (let y = 0; y < rowCount; y++) {
        for (let x = 0; x < STRIP_WIDTH; x++) {
            const offset = Math.floor(y / TILE_SIZE) * TILE_ROW_BYTE_LENGTH + Math.floor(x / TILE_SIZE) * TILE_BYTE_LENGTH + (y % TILE_SIZE) * 2;
            const bit = TILE_SIZE - 1 - (x % TILE_SIZE);
            const colorIndex = ((tileBytes[offset] >> bit) & 1) | (((tileBytes[offset + 1] >> bit) & 1) << 1);

            shades[y * STRIP_WIDTH + x] = (palette >> (colorIndex * 2)) & 0b11;
        }
    }

    return shades;
};

/** Joins printed parts into strips for `onStrip({shades, replacesPrevious})`. A strip that grows after `flushStrip` replaces what was flushed. */
export const createPaperRoll = (onStrip) => {
    let parts = [];
    let flushedPartCount = 0;

    const flushStrip = () => {
        if (parts.length > flushedPartCount) {
            onStrip({shades: concatBytes(...parts), replacesPrevious: flushedPartCount > 0});
            flushedPartCount = parts.length;
        }
    };

    const cutStrip = () => {
        flushStrip();
        parts = [];
        flushedPartCount = 0;
    };

    const appendPart = (shades) => {
        if (parts.reduce((length, part) => length + part.length, shades.length) > MAX_STRIP_ROW_COUNT * STRIP_WIDTH) {
            cutStrip();
        }

        if (shades.length > 0) {
            parts.push(shades);
        }
    };

    return {appendPart, flushStrip, cutStrip, hasOpenStrip: () => parts.length > 0};
};
