import {io, lineObjects, oam, oamDma, scannedObjects, video} from '../activeMachine.js';
import * as IO from '../constants/io.js';
import * as LCDC from '../constants/lcdc.js';
import * as OAM_DMA from '../fields/oamDma.js';
import * as VIDEO from '../fields/video.js';
import {MAX_LINE_OBJECTS, SCAN_START} from './geometry.js';
import {ALL_OBJECTS_BAND, OBJECT_COUNT, bandCounts, bandIndexes, refreshObjectBands} from './objectBands.js';

const TICKS_PER_OBJECT = 4;
const OBJECT_Y_OFFSET = 16;

// A selected object packs its X, its OAM index and its row, so that numeric order is fetch order.
export const getObjectX = (object) => object >> 16;
export const getObjectIndex = (object) => (object >> 8) & 0xff;
export const getObjectRow = (object) => object & 0x0f;

const readCoordinates = (index) => oam[index * 4] | (oam[index * 4 + 1] << 8);

/**
 * Fills `lineObjects`, in fetch order, with the current line's objects below `endIndex`, and returns their count.
 * The scan and the sort are one function, which is too large for engines to inline into each caller.
 */
const scanObjects = (endIndex) => {
    const height = io[IO.LCDC] & LCDC.TALL_OBJECTS ? 16 : 8;
    const y = video[VIDEO.LINE] + OBJECT_Y_OFFSET;
    const isDmaActive = oamDma[OAM_DMA.IS_ACTIVE] === 1;
    const latch = video[VIDEO.SCAN_LATCH];
    const startIndex = video[VIDEO.SCAN_INDEX];
    const band = isDmaActive ? ALL_OBJECTS_BAND : y >> 3;
    let count = video[VIDEO.SCAN_COUNT];

    refreshObjectBands();

    for (let slot = 0; slot < bandCounts[band] && count < MAX_LINE_OBJECTS; slot++) {
        const index = bandIndexes[band * OBJECT_COUNT + slot];

        // While DMA holds OAM, the scan keeps seeing the last pair of bytes that it read.
        const coordinates = isDmaActive ? latch : readCoordinates(index);
        const row = y - (coordinates & 0xff);

        if (row >= 0 && row < height && index >= startIndex && index < endIndex) {
            lineObjects[count++] = ((coordinates >> 8) << 16) | (index << 8) | row;
        }
    }

    for (let sortedCount = 0; sortedCount < count; sortedCount++) {
        const object = sortedCount < video[VIDEO.SCAN_COUNT] ? scannedObjects[sortedCount] : lineObjects[sortedCount];
        let index = sortedCount;

        for (; index > 0 && lineObjects[index - 1] > object; index--) {
            lineObjects[index] = lineObjects[index - 1];
        }

        lineObjects[index] = object;
    }

    return count;
};

/** Copies `count` entries of `lineObjects` to the state, which holds them in OAM order. */
const storeScannedObjects = (count) => {
    for (let slot = 0; slot < count; slot++) {
        let rank = 0;

        for (let otherSlot = 0; otherSlot < count; otherSlot++) {
            rank += getObjectIndex(lineObjects[otherSlot]) < getObjectIndex(lineObjects[slot]) ? 1 : 0;
        }

        scannedObjects[rank] = lineObjects[slot];
    }

    video[VIDEO.SCAN_COUNT] = count;
};

/** Fixes the result of the scan up to `position`, before one of its inputs changes. */
export const commitScan = (position) => {
    const endIndex = Math.min(Math.ceil((position - SCAN_START) / TICKS_PER_OBJECT) | 0, OBJECT_COUNT);

    if (!video[VIDEO.IS_TRANSFER_DONE] && endIndex > video[VIDEO.SCAN_INDEX]) {
        storeScannedObjects(scanObjects(endIndex));
        video[VIDEO.SCAN_INDEX] = endIndex;
    }
};

/** Records the last pair of bytes that the scan read, as DMA takes OAM from it. */
export const latchScanBytes = () => {
    video[VIDEO.SCAN_LATCH] = readCoordinates((video[VIDEO.SCAN_INDEX] || OBJECT_COUNT) - 1);
};

/** The first line after the display is enabled has no scan. */
export const skipScan = () => {
    video[VIDEO.SCAN_INDEX] = OBJECT_COUNT;
};

/** Scans the whole of OAM. */
export const selectLineObjects = () => scanObjects(OBJECT_COUNT);
