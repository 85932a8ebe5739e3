import {cpu, events, io, machine, times, vramDma} from '../activeMachine.js';
import {getVideoRamIndex, readMemory} from '../bus/memoryMap.js';
import * as ADDRESS from '../constants/address.js';
import * as CPU_MODE from '../constants/cpuMode.js';
import * as IO from '../constants/io.js';
import {OPEN_BUS} from '../constants/memory.js';
import {directMemory, readOffsets} from '../cpu/sharedMemory.js';
import * as CPU from '../fields/cpu.js';
import * as EVENT from '../fields/event.js';
import * as TIME from '../fields/time.js';
import * as VRAM_DMA from '../fields/vramDma.js';
import {interruptExecution} from '../scheduler.js';
import {isInHorizontalBlank, scheduleVramDmaRequest} from '../video/horizontalBlank.js';
import {isLcdOn} from '../video/lineCounter.js';
import {isVideoRamWritableFor, writeVideoRam} from '../video/memoryAccess.js';

const BLOCK_BYTE_LENGTH = 16;
const TICKS_PER_BYTE = 4;
const HDMA5 = {BLOCK_COUNT: 0x7f, PER_LINE: 0x80, INACTIVE: 0x80, FINISHED: 0xff};

const requestTransfer = () => {
    vramDma[VRAM_DMA.IS_REQUESTED] = 1;
    interruptExecution();
};

export const writeVramDmaAddress = (value, time, port) => {
    const field = port < IO.HDMA3 ? VRAM_DMA.SOURCE : VRAM_DMA.DESTINATION;
    const isHighByte = port === IO.HDMA1 || port === IO.HDMA3;

    vramDma[field] = isHighByte ? (value << 8) | (vramDma[field] & 0xff) : (vramDma[field] & 0xff00) | (value & 0xf0);
};

export const handleVramDmaEvent = (time) => {
    if (cpu[CPU.MODE] < CPU_MODE.HALTED && isInHorizontalBlank(time)) {
        requestTransfer();
    }

    scheduleVramDmaRequest(time + 1);
};

/** Handles a request that is due before `time`, and returns whether the picture is in horizontal blank just before it. */
const sampleHorizontalBlank = (time) => {
    while (events[EVENT.VRAM_DMA] < time) {
        handleVramDmaEvent(events[EVENT.VRAM_DMA]);
    }

    return isInHorizontalBlank(time - 1);
};

export const writeVramDmaControl = (value, time) => {
    const writeTime = time + machine.timing.vramDmaWrite;
    const isBlank = sampleHorizontalBlank(writeTime) || !isLcdOn();
    const isPerLine = (value & HDMA5.PER_LINE) !== 0;
    const wasPerLine = vramDma[VRAM_DMA.IS_PER_LINE] === 1;

    io[IO.HDMA5] = (value & HDMA5.BLOCK_COUNT) | (wasPerLine && !isPerLine ? HDMA5.INACTIVE : 0);
    vramDma[VRAM_DMA.IS_PER_LINE] = isPerLine ? 1 : 0;

    if (!wasPerLine && (!isPerLine || isBlank)) {
        requestTransfer();
    }

    scheduleVramDmaRequest(writeTime);
};

/** Switching the display off looks like the start of a horizontal blank. */
export const triggerVramDmaOnDisable = (time) => {
    if (vramDma[VRAM_DMA.IS_PER_LINE] && !sampleHorizontalBlank(time + machine.timing.vramDmaWrite)) {
        requestTransfer();
    }
};

export const pauseVramDma = (time) => {
    if (vramDma[VRAM_DMA.IS_PER_LINE]) {
        vramDma[VRAM_DMA.WAS_BLANK_AT_HALT] = sampleHorizontalBlank(time + machine.timing.vramDmaHalt) ? 1 : 0;
    }
};

/** The edge detector is not clocked during a halt: on waking, it compares the blank signal with its value before the halt. */
export const resumeVramDma = (time) => {
    if (vramDma[VRAM_DMA.IS_PER_LINE]) {
        const wakeTime = time + machine.timing.vramDmaWake;

        if (!vramDma[VRAM_DMA.WAS_BLANK_AT_HALT] && isInHorizontalBlank(wakeTime - 1)) {
            requestTransfer();
        }

        scheduleVramDmaRequest(wakeTime);
    }
};

const readSource = (address, time) => {
    const isReadable = address < ADDRESS.VIDEO_RAM || (address >= ADDRESS.CARTRIDGE_RAM && address < ADDRESS.ECHO_RAM);

    return isReadable ? readMemory(address, time) : OPEN_BUS;
};

const copyBlock = () => {
    const source = vramDma[VRAM_DMA.SOURCE];
    const directIndex = source + readOffsets[source >> 12];
    const targetIndex = getVideoRamIndex(vramDma[VRAM_DMA.DESTINATION]);
    const startTime = times[TIME.NOW] + TICKS_PER_BYTE;
    const isUnlocked = isVideoRamWritableFor(startTime, BLOCK_BYTE_LENGTH * TICKS_PER_BYTE);

    for (let index = 0; index < BLOCK_BYTE_LENGTH; index++) {
        const time = startTime + index * TICKS_PER_BYTE;
        const value = directIndex >= 0 ? directMemory[directIndex + index] : readSource(source + index, time);

        if (isUnlocked) {
            machine.videoRam[targetIndex + index] = value;
        } else {
            writeVideoRam(targetIndex + index, value, time);
        }
    }

    times[TIME.NOW] += BLOCK_BYTE_LENGTH * TICKS_PER_BYTE;
    vramDma[VRAM_DMA.SOURCE] = (vramDma[VRAM_DMA.SOURCE] + BLOCK_BYTE_LENGTH) & 0xffff;
    vramDma[VRAM_DMA.DESTINATION] = (vramDma[VRAM_DMA.DESTINATION] + BLOCK_BYTE_LENGTH) & 0xffff;
};

const stopLineRequests = () => {
    vramDma[VRAM_DMA.IS_PER_LINE] = 0;
    scheduleVramDmaRequest(times[TIME.NOW]);
};

/** Copies one block while the processor stalls. A general-purpose transfer keeps its request until the last block. */
export const runVramDma = () => {
    copyBlock();
    io[IO.HDMA5] = (io[IO.HDMA5] - 1) | (io[IO.HDMA5] & HDMA5.INACTIVE) | (vramDma[VRAM_DMA.DESTINATION] === 0 ? HDMA5.INACTIVE : 0);

    const isFinished = (io[IO.HDMA5] & HDMA5.INACTIVE) !== 0;

    if (isFinished || vramDma[VRAM_DMA.IS_PER_LINE]) {
        vramDma[VRAM_DMA.IS_REQUESTED] = 0;
        times[TIME.NOW] += machine.timing.cycle;
    }

    if (isFinished) {
        stopLineRequests();
    }
};

/** A block that is waiting at the switch to double speed is copied during the pause. It is not counted, and the transfer stops. */
export const abortRequestedVramDma = () => {
    if (vramDma[VRAM_DMA.IS_REQUESTED]) {
        copyBlock();
        io[IO.HDMA5] |= HDMA5.INACTIVE;
        vramDma[VRAM_DMA.IS_REQUESTED] = 0;
        stopLineRequests();
    }
};
