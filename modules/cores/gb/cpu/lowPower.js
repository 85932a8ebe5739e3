import {readBus} from '../bus/bus.js';
import * as CPU_MODE from '../constants/cpuMode.js';
import * as IO from '../constants/io.js';
import * as KEY1 from '../constants/key1.js';
import {syncOamDma} from '../dma/oamDma.js';
import {abortRequestedVramDma, pauseVramDma, resumeVramDma} from '../dma/vramDma.js';
import {runEventsBefore} from '../events.js';
import * as CPU from '../fields/cpu.js';
import * as PAIR from '../fields/pair.js';
import * as TIME from '../fields/time.js';
import * as VRAM_DMA from '../fields/vramDma.js';
import {getPendingInterrupts} from '../interrupts.js';
import {isSelectedKeyHeld} from '../joypad.js';
import {isDoubleSpeed, resetDivider, switchSpeed} from '../systemClock.js';
import {NEVER} from '../timing.js';

const SPEED_SWITCH_CYCLES = 0x8001;

/** Latches the next opcode, as the last cycle of every instruction does. */
export const prefetchOpcode = (machine) => {
    const {cpu} = machine;

    if (!cpu[CPU.HAS_PREFETCH]) {
        cpu[CPU.PREFETCHED_OPCODE] = readBus(machine, machine.pairs[PAIR.PC], machine.times[TIME.NOW]);
        cpu[CPU.HAS_PREFETCH] = 1;
    }
};

/** OAM DMA runs on the processor's clock, so it is brought up to date on both sides of a mode change. */
const changeMode = (machine, mode) => {
    syncOamDma(machine, machine.times[TIME.NOW]);
    machine.cpu[CPU.MODE] = mode;
    syncOamDma(machine, machine.times[TIME.NOW]);
};

const suspendCpu = (machine, mode) => {
    machine.times[TIME.NOW] += machine.timing.cycle;
    changeMode(machine, mode);
};

/** Returns whether an interrupt is pending in the cycle that follows HALT or STOP. */
const sampleOnEntry = (machine) => {
    pauseVramDma(machine, machine.times[TIME.NOW]);
    runEventsBefore(machine, machine.times[TIME.NOW] + machine.timing.interruptSample);

    return getPendingInterrupts(machine) !== 0;
};

const enterHalt = (machine) => {
    const isInterruptPending = sampleOnEntry(machine);

    // The halt bug: the next opcode is fetched, but PC is not incremented.
    if (isInterruptPending || machine.vramDma[VRAM_DMA.IS_REQUESTED]) {
        prefetchOpcode(machine);
        machine.pairs[PAIR.PC]--;
    }

    if (isInterruptPending) {
        machine.cpu[CPU.MODE] = CPU_MODE.RUNNING;
    } else {
        suspendCpu(machine, CPU_MODE.HALTED);
    }
};

const enterStop = (machine) => {
    const {times} = machine;

    // STOP skips the byte after it unless an interrupt is pending. A waiting VRAM DMA leaves that byte latched as the next opcode.
    if (!sampleOnEntry(machine)) {
        if (machine.vramDma[VRAM_DMA.IS_REQUESTED]) {
            prefetchOpcode(machine);
        } else {
            machine.pairs[PAIR.PC]++;
        }
    }

    // Hardware skips the switch while a selected key is held, which hangs a game that is started with a finger on a button.
    if (machine.io[IO.KEY1] & KEY1.SWITCH_ARMED) {
        suspendCpu(machine, CPU_MODE.HALTED);
        switchSpeed(machine, times[TIME.NOW]);
        times[TIME.HALT_END] = times[TIME.NOW] + SPEED_SWITCH_CYCLES * machine.timing.cycle;

        if (isDoubleSpeed(machine)) {
            abortRequestedVramDma(machine);
        }
    } else if (isSelectedKeyHeld(machine)) {
        suspendCpu(machine, CPU_MODE.HALTED);
    } else {
        resetDivider(machine, times[TIME.NOW]);
        suspendCpu(machine, CPU_MODE.STOPPED);
    }
};

const shouldWake = (machine) => {
    switch (machine.cpu[CPU.MODE]) {
        case CPU_MODE.HALTED:
            return getPendingInterrupts(machine) !== 0 || machine.times[TIME.NOW] >= machine.times[TIME.HALT_END];
        case CPU_MODE.STOPPED:
            return isSelectedKeyHeld(machine);
        default:
            return false;
    }
};

const waitForWake = (machine, endTime) => {
    const {times, timing} = machine;

    runEventsBefore(machine, times[TIME.NOW] + timing.haltSample);

    if (shouldWake(machine)) {
        times[TIME.HALT_END] = NEVER;
        changeMode(machine, CPU_MODE.RUNNING);
        resumeVramDma(machine, times[TIME.NOW]);
    } else if (!machine.hasFrameEnded) {
        const tickCount = Math.min(machine.nextEventTime - timing.haltSample + 1, times[TIME.HALT_END], endTime) - times[TIME.NOW];

        times[TIME.NOW] += (Math.max(tickCount, 1) + timing.cycle - 1) & -timing.cycle;
    }
};

/** Advances a processor that is not running: into its low-power mode, to the next event, or out of the mode. */
export const stepLowPowerMode = (machine, endTime) => {
    switch (machine.cpu[CPU.MODE]) {
        case CPU_MODE.ENTERING_HALT:
            enterHalt(machine);
            break;
        case CPU_MODE.ENTERING_STOP:
            enterStop(machine);
            break;
        default:
            waitForWake(machine, endTime);
    }
};
