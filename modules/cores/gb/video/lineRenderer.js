import {io, lineObjects, machine, oam, video} from '../activeMachine.js';
import * as ATTRIBUTE from '../constants/attribute.js';
import * as IO from '../constants/io.js';
import * as LCDC from '../constants/lcdc.js';
import * as VIDEO from '../fields/video.js';
import {FIRST_VISIBLE_PIXEL, LAST_PIXEL, SCREEN_WIDTH} from './geometry.js';
import {getObjectIndex, getObjectRow, getObjectX, selectLineObjects} from './objectScan.js';
import {detectStalePalettes, getObjectPalette, refreshPalettes} from './palettes.js';
import {SECOND_BANK, getMapRowIndex, getObjectRowIndex, getTileRowIndex, readObjectAttributes} from './tiles.js';
import {isWindowOnLine} from './window.js';

// Draws, a tile at a time, a line during which no register changed. X is in pixel counter units throughout.

/** Room for a tile at any 8-bit X, so that no store needs a bounds check. */
const BUFFER_LENGTH = 0x100 + 8;
const MIRRORED = 0x100;
const HAS_PRIORITY = 0x10000;
const WINDOW_SLOT = 32;

/** A bit plane spread over every other bit, so that two planes interleave into eight colors with the leftmost on top. */
const SPREAD_PLANES = Uint16Array.from({length: 2 * MIRRORED}, (_, index) =>
    [0, 1, 2, 3, 4, 5, 6, 7].reduce((spread, bit) => spread | (((index >> bit) & 1) << (2 * (index & MIRRORED ? 7 - bit : bit))), 0),
);

// Kept current by `refreshPalettes`.
const colors = new Uint16Array(16 * 4);
const colorPairs = new Int32Array(16 * 16);

// Scratch memory, unused between calls.
const linePixels = new Uint16Array(BUFFER_LENGTH);
const lineView = new DataView(linePixels.buffer);
const visiblePixels = linePixels.subarray(FIRST_VISIBLE_PIXEL, FIRST_VISIBLE_PIXEL + SCREEN_WIDTH);
const tileRows = new Int32Array(2 * WINDOW_SLOT);
const objectRanks = new Uint8Array(BUFFER_LENGTH);
const coveredPixels = new Uint16Array(BUFFER_LENGTH);

const readTileRow = (videoRam, rowIndex, attributes) => {
    const tableOffset = attributes & ATTRIBUTE.FLIP_X ? MIRRORED : 0;

    return SPREAD_PLANES[tableOffset + videoRam[rowIndex]] | (SPREAD_PLANES[tableOffset + videoRam[rowIndex + 1]] << 1);
};

/** Draws map entries from `firstColumn` on, and keeps their colors in `tileRows` from `firstSlot` on for object priority. */
const drawTiles = (mapRowIndex, firstColumn, y, startX, endX, firstSlot) => {
    const {isColorMode, videoRam} = machine;
    const isUnsigned = (io[IO.LCDC] & LCDC.UNSIGNED_TILES) !== 0;
    const tileCount = (endX - startX + 7) >> 3;

    for (let count = 0; count < tileCount; count++) {
        const byteOffset = ((startX + count * 8) & 0xff) * 2;
        const mapIndex = mapRowIndex + ((firstColumn + count) & 31);
        const attributes = isColorMode ? videoRam[SECOND_BANK + mapIndex] : 0;
        const row = readTileRow(videoRam, getTileRowIndex(isUnsigned, videoRam[mapIndex], attributes, y), attributes);
        const pairOffset = (attributes & ATTRIBUTE.COLOR_PALETTE) << 4;

        lineView.setInt32(byteOffset, colorPairs[pairOffset | (row >> 12)], true);
        lineView.setInt32(byteOffset + 4, colorPairs[pairOffset | ((row >> 8) & 15)], true);
        lineView.setInt32(byteOffset + 8, colorPairs[pairOffset | ((row >> 4) & 15)], true);
        lineView.setInt32(byteOffset + 12, colorPairs[pairOffset | (row & 15)], true);
        tileRows[firstSlot + count] = attributes & ATTRIBUTE.PRIORITY ? row | HAS_PRIORITY : row;
    }
};

/** `layerX` counts pixels from the start of slot 0 of `tileRows`. */
const isTileInFront = (layerX, isObjectBehind) => {
    const row = tileRows[layerX >> 3];

    return (isObjectBehind || row >= HAS_PRIORITY) && ((row << (2 * (layerX & 7))) & 0xc000) !== 0;
};

const drawObjects = (count, backgroundX, windowX) => {
    const {isColorMode, videoRam} = machine;
    const isTall = (io[IO.LCDC] & LCDC.TALL_OBJECTS) !== 0;
    const canTilesCover = (io[IO.LCDC] & LCDC.BACKGROUND_ENABLE) !== 0;

    objectRanks.fill(0);

    for (let index = 0; index < count && getObjectX(lineObjects[index]) <= LAST_PIXEL; index++) {
        const object = lineObjects[index];
        const oamIndex = getObjectIndex(object) * 4;
        const attributes = readObjectAttributes(oamIndex + 3);
        const isBehind = (attributes & ATTRIBUTE.PRIORITY) !== 0;
        const colorOffset = getObjectPalette(attributes) * 4;
        const rank = 0xff - (isColorMode ? oamIndex : index);
        let row = readTileRow(videoRam, getObjectRowIndex(isTall, oam[oamIndex + 2], attributes, getObjectRow(object)), attributes);

        for (let x = getObjectX(object) + 7; row !== 0; x--, row >>= 2) {
            if ((row & 3) !== 0 && rank > objectRanks[x]) {
                const isHidden = canTilesCover && isTileInFront(x < windowX ? x - backgroundX : WINDOW_SLOT * 8 + x - windowX, isBehind);

                // A hidden object still displaces objects of lower rank, which uncovers the tile again.
                if (objectRanks[x] === 0) {
                    coveredPixels[x] = linePixels[x];
                }

                linePixels[x] = isHidden ? coveredPixels[x] : colors[colorOffset + (row & 3)];
                objectRanks[x] = rank;
            }
        }
    }
};

export const drawLine = () => {
    const {screen} = machine;
    const control = io[IO.LCDC];
    const y = video[VIDEO.LINE] + io[IO.SCY];
    const backgroundX = FIRST_VISIBLE_PIXEL - (io[IO.SCX] & 7);
    const windowX = isWindowOnLine() ? io[IO.WX] + 1 : LAST_PIXEL + 1;
    const windowRow = video[VIDEO.WINDOW_ROW];
    const objectCount = control & LCDC.OBJECT_ENABLE ? selectLineObjects() : 0;

    if (detectStalePalettes()) {
        refreshPalettes(colors, colorPairs);
    }

    if (machine.isColorMode || control & LCDC.BACKGROUND_ENABLE) {
        drawTiles(getMapRowIndex(control & LCDC.BACKGROUND_MAP, y), io[IO.SCX] >> 3, y, backgroundX, windowX, 0);
        drawTiles(getMapRowIndex(control & LCDC.WINDOW_MAP, windowRow), 0, windowRow, windowX, LAST_PIXEL + 1, WINDOW_SLOT);
    } else {
        linePixels.fill(colors[0]);
    }

    if (objectCount > 0) {
        drawObjects(objectCount, backgroundX, windowX);
    }

    screen.backPixels.set(visiblePixels, video[VIDEO.LINE] * SCREEN_WIDTH);
};
