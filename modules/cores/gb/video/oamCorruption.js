import {machine, oam, oamDma, video} from '../activeMachine.js';
import * as OAM_DMA from '../fields/oamDma.js';
import * as VIDEO from '../fields/video.js';
import {SCREEN_HEIGHT} from './geometry.js';
import {syncLine} from './lineCounter.js';
import {invalidateObjectBands} from './objectBands.js';

// On monochrome hardware, putting an OAM address on the bus during the scan mixes the row being scanned with the one before it.

const ROW_BYTE_LENGTH = 8;
const ROW_COUNT = 20;
const THIRD_WORD = 4;

/** Returns the row that the scan is reading, or 0, which cannot be corrupted. */
const getScannedRow = (time) => {
    const row = (syncLine(time) - machine.timing.oamReadLock) >> 3;
    const isScanning = video[VIDEO.LINE] < SCREEN_HEIGHT && !video[VIDEO.IS_FIRST_LINE] && !oamDma[OAM_DMA.IS_ACTIVE];

    return !machine.isColor && isScanning && row > 0 && row < ROW_COUNT ? row : 0;
};

const corruptRow = (time, mixBytes) => {
    const start = getScannedRow(time) * ROW_BYTE_LENGTH;
    const previous = start - ROW_BYTE_LENGTH;

    if (start === 0) {
        return;
    }

    for (let byte = 0; byte < 2; byte++) {
        oam[start + byte] = mixBytes(oam[start + byte], oam[previous + byte], oam[previous + THIRD_WORD + byte]);
    }

    oam.copyWithin(start + 2, previous + 2, start);
    invalidateObjectBands();
};

const mixForWrite = (current, first, third) => ((current ^ third) & (first ^ third)) ^ third;

const mixForRead = (current, first, third) => first | (current & third);

export const corruptOamByWrite = (time) => corruptRow(time, mixForWrite);

export const corruptOamByRead = (time) => corruptRow(time, mixForRead);

/** The extra damage of a read whose address is stepped in the same cycle. The ordinary read corruption follows it. */
export const corruptOamBySteppedRead = (time) => {
    const row = getScannedRow(time);
    const start = row * ROW_BYTE_LENGTH;
    const previous = start - ROW_BYTE_LENGTH;
    const earlier = previous - ROW_BYTE_LENGTH;

    if (row < 4 || row === ROW_COUNT - 1) {
        return;
    }

    for (let byte = 0; byte < 2; byte++) {
        const anyBits = oam[earlier + byte] | oam[start + byte] | oam[previous + THIRD_WORD + byte];
        const commonBits = oam[earlier + byte] & oam[start + byte] & oam[previous + THIRD_WORD + byte];

        oam[previous + byte] = (oam[previous + byte] & anyBits) | commonBits;
    }

    oam.copyWithin(start, previous, start);
    oam.copyWithin(earlier, previous, start);
};
