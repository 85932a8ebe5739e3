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
import {completeTransfer, getTransferStart, hasTransferEnded} from './transfer.js';

// The processor's access to video RAM, OAM and palette RAM, which the video unit locks while it reads them.

const PALETTE_INDEX = {ADDRESS: 0x3f, AUTO_INCREMENT: 0x80};
const OBJECT_PALETTE_OFFSET = 0x40;

/** Past the transfer, the line is completed here, so that the caller can change what it was drawn from. */
const isLockedByTransfer = (machine, time, lockDelay, unlockDelay) => {
    const position = syncLine(machine, time);

    limitStableTicks(machine, 0);

    if (machine.video[VIDEO.LINE] >= SCREEN_HEIGHT || position < getTransferStart(machine) + lockDelay) {
        return false;
    }

    if (!hasTransferEnded(machine, position - unlockDelay)) {
        return true;
    }

    if (!machine.video[VIDEO.IS_TRANSFER_DONE]) {
        completeTransfer(machine);
    }

    return false;
};

const isLockedByScan = (machine, time, startPosition, endPosition) => {
    const {video} = machine;
    const position = syncLine(machine, time);

    return isLcdOn(machine) && video[VIDEO.LINE] < SCREEN_HEIGHT && !video[VIDEO.IS_FIRST_LINE] && position >= startPosition && position < endPosition;
};

export const isVideoRamReadable = (machine, time) => !isLockedByTransfer(machine, time, machine.timing.vramReadLock, machine.timing.transferEndRead);

/** Returns whether writes are sure to land for `tickCount` ticks from `time`. The span must be shorter than the scan. */
export const isVideoRamWritableFor = (machine, time, tickCount) => {
    const {transferEndRead, vramWriteLock} = machine.timing;

    return !isLockedByTransfer(machine, time, vramWriteLock - tickCount, transferEndRead);
};

export const writeVideoRam = (machine, address, value, time) => {
    if (!isLockedByTransfer(machine, time, machine.timing.vramWriteLock, machine.timing.transferEndRead)) {
        machine.videoRam[getVideoRamIndex(machine, address)] = value;
    }
};

/** Color hardware has 24 more bytes behind OAM, mirrored over the rest of the page. */
const getOamIndex = (lowByte) => (lowByte < OAM_BYTE_LENGTH ? lowByte : lowByte & 0xe7);

export const readOam = (machine, lowByte, time) => {
    const {oamReadLock, transferEndRead, oamTransferLock} = machine.timing;

    if (isLockedByTransfer(machine, time, oamTransferLock, transferEndRead) || isLockedByScan(machine, time, oamReadLock, TRANSFER_START + oamTransferLock)) {
        corruptOamByRead(machine, time);

        return OPEN_BUS;
    }

    return machine.oam[getOamIndex(lowByte)];
};

export const writeOam = (machine, lowByte, value, time) => {
    const {oamTransferLock, oamWriteGap, oamWriteLock, transferEndRead} = machine.timing;

    if (isLockedByTransfer(machine, time, oamTransferLock, transferEndRead) || isLockedByScan(machine, time, oamWriteLock, TRANSFER_START + oamWriteGap)) {
        corruptOamByWrite(machine, time);
    } else if (lowByte < OAM_BYTE_LENGTH || machine.isColor) {
        commitScan(machine, syncLine(machine, time));
        machine.oam[getOamIndex(lowByte)] = value;
        invalidateObjectBands(machine);
    }
};

const isPaletteLocked = (machine, time) => isLockedByTransfer(machine, time, machine.timing.paletteLock, machine.timing.paletteUnlock);

/** Each data port follows its index port. */
const getPaletteIndex = ({io}, dataPort) => (dataPort === IO.OCPD ? OBJECT_PALETTE_OFFSET : 0) + (io[dataPort - 1] & PALETTE_INDEX.ADDRESS);

export const readPaletteData = (machine, time, port) => (isPaletteLocked(machine, time) ? OPEN_BUS : machine.paletteRam[getPaletteIndex(machine, port)]);

/** The index advances even when the write is blocked. */
export const writePaletteData = (machine, value, time, port) => {
    const {io} = machine;
    const index = getPaletteIndex(machine, port);

    if (!isPaletteLocked(machine, time)) {
        machine.paletteRam[index] = value;
        machine.screen.stalePalettes |= 1 << (index >> 3);
    }

    if (io[port - 1] & PALETTE_INDEX.AUTO_INCREMENT) {
        io[port - 1] = (io[port - 1] & ~PALETTE_INDEX.ADDRESS) | ((index + 1) & PALETTE_INDEX.ADDRESS);
    }
};
