import {cpu, io, machine, oam, oamDma, times, workRam} from '../activeMachine.js';
import {updateBusSharing} from '../bus/directAccess.js';
import {getWorkRamIndex, readMemory} from '../bus/memoryMap.js';
import * as ADDRESS from '../constants/address.js';
import * as CPU_MODE from '../constants/cpuMode.js';
import * as DIRECT_INDEX from '../constants/directIndex.js';
import * as IO from '../constants/io.js';
import {OAM_BYTE_LENGTH, OPEN_BUS} from '../constants/memory.js';
import {directMemory} from '../cpu/sharedMemory.js';
import * as CPU from '../fields/cpu.js';
import * as EVENT from '../fields/event.js';
import * as OAM_DMA from '../fields/oamDma.js';
import * as TIME from '../fields/time.js';
import {scheduleEvent} from '../scheduler.js';
import {NEVER} from '../timing.js';
import {prepareScanChange} from '../video/control.js';
import {syncVideo} from '../video/lineCounter.js';
import {invalidateObjectBands} from '../video/objectBands.js';
import {latchScanBytes} from '../video/objectScan.js';

const START_DELAY_CYCLES = 2;
const BUS = {CARTRIDGE: 0, VIDEO: 1, WORK_RAM: 2};

/** Only color hardware gives work RAM a bus of its own. */
const getBus = (address) => {
    if (address >= ADDRESS.VIDEO_RAM && address < ADDRESS.CARTRIDGE_RAM) {
        return BUS.VIDEO;
    }

    return machine.isColor && address >= ADDRESS.WORK_RAM ? BUS.WORK_RAM : BUS.CARTRIDGE;
};

const isSourceUnmapped = () => machine.isColor && oamDma[OAM_DMA.SOURCE] >= ADDRESS.ECHO_RAM;

const getSourceBus = () => (isSourceUnmapped() ? BUS.CARTRIDGE : getBus(oamDma[OAM_DMA.SOURCE]));

const readSource = (index, time) => (isSourceUnmapped() ? OPEN_BUS : readMemory(oamDma[OAM_DMA.SOURCE] + index, time));

const isPaused = () => cpu[CPU.MODE] === CPU_MODE.HALTED || cpu[CPU.MODE] === CPU_MODE.STOPPED;

const copyBytes = (startIndex, endIndex, time) => {
    const source = oamDma[OAM_DMA.SOURCE];

    if (source >= ADDRESS.WORK_RAM && source < ADDRESS.ECHO_RAM) {
        const sourceIndex = DIRECT_INDEX.WORK_RAM + getWorkRamIndex(source);

        directMemory.copyWithin(DIRECT_INDEX.OAM + startIndex, sourceIndex + startIndex, sourceIndex + endIndex);
    } else {
        for (let index = startIndex; index < endIndex; index++) {
            oam[index] = readSource(index, time);
        }
    }

    invalidateObjectBands();
};

/** Copies one byte for each cycle that has ended by `time`. */
const advanceTransfer = (time) => {
    const {timing} = machine;

    if (!oamDma[OAM_DMA.IS_ACTIVE] || time <= times[TIME.OAM_DMA_SYNC]) {
        return;
    }

    if (isPaused()) {
        times[TIME.OAM_DMA_SYNC] = time;

        return;
    }

    const startIndex = oamDma[OAM_DMA.INDEX];
    const endIndex = Math.min(startIndex + ((time - times[TIME.OAM_DMA_SYNC]) >> timing.cycleShift), OAM_BYTE_LENGTH);

    copyBytes(startIndex, endIndex, time);
    oamDma[OAM_DMA.INDEX] = endIndex;
    times[TIME.OAM_DMA_SYNC] += (endIndex - startIndex) * timing.cycle;

    const position = syncVideo(times[TIME.OAM_DMA_SYNC]);

    if (endIndex === OAM_BYTE_LENGTH) {
        prepareScanChange(position + timing.scanDmaEnd);
        oamDma[OAM_DMA.IS_ACTIVE] = 0;
    }
};

const runOamDma = (time) => {
    const {timing} = machine;
    const startTime = times[TIME.OAM_DMA_START];

    // An active transfer continues until its replacement starts.
    if (startTime <= time) {
        advanceTransfer(startTime);
        prepareScanChange(syncVideo(startTime));

        if (!oamDma[OAM_DMA.IS_ACTIVE]) {
            latchScanBytes();
        }

        oamDma[OAM_DMA.IS_ACTIVE] = 1;
        oamDma[OAM_DMA.SOURCE] = io[IO.DMA] << 8;
        oamDma[OAM_DMA.INDEX] = 0;
        times[TIME.OAM_DMA_SYNC] = startTime;
        times[TIME.OAM_DMA_START] = NEVER;
    }

    advanceTransfer(time);
    updateBusSharing();

    const isRunning = oamDma[OAM_DMA.IS_ACTIVE] && !isPaused();
    const endTime = isRunning ? times[TIME.OAM_DMA_SYNC] + (OAM_BYTE_LENGTH - oamDma[OAM_DMA.INDEX]) * timing.cycle : NEVER;

    scheduleEvent(EVENT.OAM_DMA, Math.min(times[TIME.OAM_DMA_START], endTime));
};

export const syncOamDma = (time) => {
    if (machine.isBusShared) {
        runOamDma(time);
    }
};

export const startOamDma = (value, time) => {
    io[IO.DMA] = value;
    times[TIME.OAM_DMA_START] = time + START_DELAY_CYCLES * machine.timing.cycle;
    runOamDma(time);
};

/** Returns whether a running transfer disturbs the processor's access to `address`, which is below the ports. */
export const hasDmaConflict = (address) => {
    if (!oamDma[OAM_DMA.IS_ACTIVE]) {
        return false;
    }

    const bus = getBus(address);
    const sourceBus = getSourceBus();

    return address >= ADDRESS.OAM || bus === sourceBus || (bus === BUS.WORK_RAM && sourceBus === BUS.CARTRIDGE);
};

/** A transfer from the cartridge still drives the address line that selects the half of work RAM. */
const getRedirectedIndex = (address) => getWorkRamIndex((oamDma[OAM_DMA.SOURCE] & 0x1000) | (address & 0x0fff));

/** Completes the byte that is being copied in the cycle at `time`, and returns its OAM index. */
const finishCurrentByte = (time) => {
    const index = oamDma[OAM_DMA.INDEX];

    syncOamDma(time + machine.timing.cycle);
    invalidateObjectBands();

    return index;
};

/** The transfer drives the address lines, so the processor reads the byte that is being copied. */
export const readDuringDma = (address, time) => {
    const sourceBus = getSourceBus();

    if (address >= ADDRESS.OAM) {
        return OPEN_BUS;
    }

    if (getBus(address) !== sourceBus) {
        return workRam[getRedirectedIndex(address)];
    }

    const index = finishCurrentByte(time);
    const value = oam[index];

    if (machine.isColor && sourceBus === BUS.VIDEO) {
        oam[index] = 0;
    }

    return value;
};

/** The processor drives the data lines, so its byte reaches OAM and not its own address. */
export const writeDuringDma = (address, value, time) => {
    const {isColor} = machine;
    const sourceBus = getSourceBus();
    const isFromWorkRam = oamDma[OAM_DMA.SOURCE] >= ADDRESS.WORK_RAM;

    if (address >= ADDRESS.OAM) {
        return;
    }

    if (getBus(address) !== sourceBus) {
        workRam[getRedirectedIndex(address)] = value;

        return;
    }

    const index = finishCurrentByte(time);

    if (!isColor) {
        oam[index] = isFromWorkRam ? oam[index] & value : value;
    } else if (sourceBus !== BUS.WORK_RAM) {
        oam[index] = sourceBus === BUS.VIDEO ? 0 : value;
    }
};
