import {io, machine, oam, paletteRam, video} from '../activeMachine.js';
import {getVideoRamIndex} from '../bus/memoryMap.js';
import * as IO from '../constants/io.js';
import {OAM_BYTE_LENGTH, OPEN_BUS} from '../constants/memory.js';
import {limitStableTicks} from '../cpu/pollingLoop.js';
import * as VIDEO from '../fields/video.js';
import {SCREEN_HEIGHT, TRANSFER_START} from './geometry.js';
import {isLcdOn, syncLine} from './lineCounter.js';
import {corruptOamByRead, corruptOamByWrite} from './oamCorruption.js';
import {invalidateObjectBands} from './objectBands.js';
import {commitScan} from './objectScan.js';
import {invalidatePalettes} from './palettes.js';
import {completeTransfer, getTransferStart, hasTransferEnded} from './transfer.js';

// The processor's access to video RAM, OAM and palette RAM, which the video unit locks while it reads them.

const PALETTE_INDEX = {ADDRESS: 0x3f, AUTO_INCREMENT: 0x80};
const OBJECT_PALETTE_OFFSET = 0x40;

/** Past the transfer, the line is completed here, so that the caller can change what it was drawn from. */
const isLockedByTransfer = (time, lockDelay, unlockDelay) => {
    const position = syncLine(time);

    limitStableTicks(0);

    if (video[VIDEO.LINE] >= SCREEN_HEIGHT || position < getTransferStart() + lockDelay) {
        return false;
    }

    if (!hasTransferEnded(position - unlockDelay)) {
        return true;
    }

    if (!video[VIDEO.IS_TRANSFER_DONE]) {
        completeTransfer();
    }

    return false;
};

const isLockedByScan = (time, startPosition, endPosition) => {
    const position = syncLine(time);

    return isLcdOn() && video[VIDEO.LINE] < SCREEN_HEIGHT && !video[VIDEO.IS_FIRST_LINE] && position >= startPosition && position < endPosition;
};

export const isVideoRamReadable = (time) => !isLockedByTransfer(time, machine.timing.vramReadLock, machine.timing.transferEndRead);

/** Returns whether writes are sure to land for `tickCount` ticks from `time`. The span must be shorter than the scan. */
export const isVideoRamWritableFor = (time, tickCount) => {
    const {transferEndRead, vramWriteLock} = machine.timing;

    return !isLockedByTransfer(time, vramWriteLock - tickCount, transferEndRead);
};

export const writeVideoRam = (address, value, time) => {
    if (!isLockedByTransfer(time, machine.timing.vramWriteLock, machine.timing.transferEndRead)) {
        machine.videoRam[getVideoRamIndex(address)] = value;
    }
};

/** Color hardware has 24 more bytes behind OAM, mirrored over the rest of the page. */
const getOamIndex = (lowByte) => (lowByte < OAM_BYTE_LENGTH ? lowByte : lowByte & 0xe7);

export const readOam = (lowByte, time) => {
    const {oamReadLock, transferEndRead, oamTransferLock} = machine.timing;

    if (isLockedByTransfer(time, oamTransferLock, transferEndRead) || isLockedByScan(time, oamReadLock, TRANSFER_START + oamTransferLock)) {
        corruptOamByRead(time);

        return OPEN_BUS;
    }

    return oam[getOamIndex(lowByte)];
};

export const writeOam = (lowByte, value, time) => {
    const {oamTransferLock, oamWriteGap, oamWriteLock, transferEndRead} = machine.timing;

    if (isLockedByTransfer(time, oamTransferLock, transferEndRead) || isLockedByScan(time, oamWriteLock, TRANSFER_START + oamWriteGap)) {
        corruptOamByWrite(time);
    } else if (lowByte < OAM_BYTE_LENGTH || machine.isColor) {
        commitScan(syncLine(time));
        oam[getOamIndex(lowByte)] = value;
        invalidateObjectBands();
    }
};

const isPaletteLocked = (time) => isLockedByTransfer(time, machine.timing.paletteLock, machine.timing.paletteUnlock);

/** Each data port follows its index port. */
const getPaletteIndex = (dataPort) => (dataPort === IO.OCPD ? OBJECT_PALETTE_OFFSET : 0) + (io[dataPort - 1] & PALETTE_INDEX.ADDRESS);

export const readPaletteData = (time, port) => (isPaletteLocked(time) ? OPEN_BUS : paletteRam[getPaletteIndex(port)]);

/** The index advances even when the write is blocked. */
export const writePaletteData = (value, time, port) => {
    const index = getPaletteIndex(port);

    if (!isPaletteLocked(time)) {
        paletteRam[index] = value;
        invalidatePalettes(1 << (index >> 3));
    }

    if (io[port - 1] & PALETTE_INDEX.AUTO_INCREMENT) {
        io[port - 1] = (io[port - 1] & ~PALETTE_INDEX.ADDRESS) | ((index + 1) & PALETTE_INDEX.ADDRESS);
    }
};
