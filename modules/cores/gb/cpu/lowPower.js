import {readBus} from '../bus/bus.js';
import {syncOamDma} from '../dma/oamDma.js';
import {pauseVramDma, resumeVramDma} from '../dma/vramDma.js';
import {runEventsBefore} from '../events.js';
import {getPendingInterrupts} from '../interrupts.js';
import {isSelectedKeyHeld} from '../joypad.js';
import {IO, KEY1} from '../registers.js';
import {CPU, CPU_MODE, PAIR, TIME} from '../state.js';
import {resetDivider, switchSpeed} from '../systemClock.js';
import {NEVER} from '../timing.js';

const SPEED_SWITCH_CYCLES = 0x8000;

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

const suspendCpu = (machine, mode, endTime) => {
    const {times, timing} = machine;

    pauseVramDma(machine, times[TIME.NOW]);
    times[TIME.NOW] += timing.haltMinimum * timing.cycle;
    times[TIME.HALT_END] = endTime;
    changeMode(machine, mode);
};

const enterHalt = (machine) => {
    runEventsBefore(machine, machine.times[TIME.NOW] + machine.timing.haltEntrySample);

    if (getPendingInterrupts(machine) === 0) {
        suspendCpu(machine, CPU_MODE.HALTED, NEVER);

        return;
    }

    // The halt bug: the next opcode is fetched, but PC is not incremented.
    prefetchOpcode(machine);
    machine.pairs[PAIR.PC]--;
    machine.cpu[CPU.MODE] = CPU_MODE.RUNNING;
};

const enterStop = (machine) => {
    const {times} = machine;

    runEventsBefore(machine, times[TIME.NOW] + machine.timing.haltEntrySample);

    // STOP skips the byte after it unless an interrupt is pending.
    if (getPendingInterrupts(machine) === 0) {
        machine.pairs[PAIR.PC]++;
    }

    if (isSelectedKeyHeld(machine)) {
        suspendCpu(machine, CPU_MODE.HALTED, NEVER);
    } else if (machine.io[IO.KEY1] & KEY1.SWITCH_ARMED) {
        times[TIME.NOW] += machine.timing.speedSwitchReset * machine.timing.cycle;
        syncOamDma(machine, times[TIME.NOW]);
        switchSpeed(machine, times[TIME.NOW]);
        suspendCpu(machine, CPU_MODE.HALTED, times[TIME.NOW] + (SPEED_SWITCH_CYCLES + machine.timing.speedSwitchPause) * machine.timing.cycle);
    } else {
        resetDivider(machine, times[TIME.NOW]);
        suspendCpu(machine, CPU_MODE.STOPPED, NEVER);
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

        times[TIME.NOW] += (tickCount + timing.cycle - 1) & -timing.cycle;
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
