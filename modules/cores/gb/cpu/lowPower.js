import {cpu, io, machine, pairs, times, vramDma} from '../activeMachine.js';
import {readBus} from '../bus/bus.js';
import * as CPU_MODE from '../constants/cpuMode.js';
import * as IO from '../constants/io.js';
import * as KEY1 from '../constants/key1.js';
import {syncOamDma} from '../dma/oamDma.js';
import {abortRequestedVramDma, resumeVramDma} from '../dma/vramDma.js';
import * as CPU from '../fields/cpu.js';
import * as PAIR from '../fields/pair.js';
import * as TIME from '../fields/time.js';
import * as VRAM_DMA from '../fields/vramDma.js';
import {getPendingInterrupts} from '../interrupts.js';
import {isSelectedKeyHeld} from '../joypad.js';
import {isDoubleSpeed, resetDivider, switchSpeed} from '../systemClock.js';
import {NEVER} from '../timing.js';

// `runCpu` runs the events up to the sample of the interrupt flags before it calls `enterHalt`, `enterStop` or `waitForWake`.

const SPEED_SWITCH_CYCLES = 0x8001;

/** Latches the next opcode, as the last cycle of every instruction does. */
export const prefetchOpcode = () => {
    if (!cpu[CPU.HAS_PREFETCH]) {
        cpu[CPU.PREFETCHED_OPCODE] = readBus(pairs[PAIR.PC], times[TIME.NOW]);
        cpu[CPU.HAS_PREFETCH] = 1;
    }
};

/** OAM DMA runs on the processor's clock, so it is brought up to date on both sides of a mode change. */
const changeMode = (mode) => {
    syncOamDma(times[TIME.NOW]);
    cpu[CPU.MODE] = mode;
    syncOamDma(times[TIME.NOW]);
};

const suspendCpu = (mode) => {
    times[TIME.NOW] += machine.timing.cycle;
    changeMode(mode);
};

export const enterHalt = () => {
    const isInterruptPending = getPendingInterrupts() !== 0;

    // The halt bug: the next opcode is fetched, but PC is not incremented.
    if (isInterruptPending || vramDma[VRAM_DMA.IS_REQUESTED]) {
        prefetchOpcode();
        pairs[PAIR.PC]--;
    }

    if (isInterruptPending) {
        cpu[CPU.MODE] = CPU_MODE.RUNNING;
    } else {
        suspendCpu(CPU_MODE.HALTED);
    }
};

export const enterStop = () => {
    // STOP skips the byte after it unless an interrupt is pending. A waiting VRAM DMA leaves that byte latched as the next opcode.
    if (getPendingInterrupts() === 0) {
        if (vramDma[VRAM_DMA.IS_REQUESTED]) {
            prefetchOpcode();
        } else {
            pairs[PAIR.PC]++;
        }
    }

    // Hardware skips the switch while a selected key is held, which hangs a game that is started with a finger on a button.
    if (io[IO.KEY1] & KEY1.SWITCH_ARMED) {
        suspendCpu(CPU_MODE.HALTED);
        switchSpeed(times[TIME.NOW]);
        times[TIME.HALT_END] = times[TIME.NOW] + SPEED_SWITCH_CYCLES * machine.timing.cycle;

        if (isDoubleSpeed()) {
            abortRequestedVramDma();
        }
    } else if (isSelectedKeyHeld()) {
        suspendCpu(CPU_MODE.HALTED);
    } else {
        resetDivider(times[TIME.NOW]);
        suspendCpu(CPU_MODE.STOPPED);
    }
};

const shouldWake = () => {
    switch (cpu[CPU.MODE]) {
        case CPU_MODE.HALTED:
            return getPendingInterrupts() !== 0 || times[TIME.NOW] >= times[TIME.HALT_END];
        case CPU_MODE.STOPPED:
            return isSelectedKeyHeld();
        default:
            return false;
    }
};

/** Advances a suspended processor to the next event, or out of its low-power mode. */
export const waitForWake = (endTime) => {
    const {timing} = machine;

    if (shouldWake()) {
        times[TIME.HALT_END] = NEVER;
        changeMode(CPU_MODE.RUNNING);
        resumeVramDma(times[TIME.NOW]);
    } else if (!machine.hasFrameEnded) {
        const tickCount = Math.min(machine.nextEventTime - timing.haltSample + 1, times[TIME.HALT_END], endTime) - times[TIME.NOW];

        times[TIME.NOW] += (Math.max(tickCount, 1) + timing.cycle - 1) & -timing.cycle;
    }
};
