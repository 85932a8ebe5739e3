import {cpu, io, machine, pairs, serial, times, vramDma} from '../activeMachine.js';
import {writeBus} from '../bus/bus.js';
import * as CPU_MODE from '../constants/cpuMode.js';
import * as IO from '../constants/io.js';
import {pauseVramDma, runVramDma} from '../dma/vramDma.js';
import {runEventsBefore} from '../events.js';
import * as CPU from '../fields/cpu.js';
import * as PAIR from '../fields/pair.js';
import * as SERIAL from '../fields/serial.js';
import * as TIME from '../fields/time.js';
import * as VRAM_DMA from '../fields/vramDma.js';
import {getPendingInterrupts} from '../interrupts.js';
import {createBusPaths} from './busPaths.js';
import {interpret} from './interpreter.js';
import {enterHalt, enterStop, prefetchOpcode, waitForWake} from './lowPower.js';
import {deadline, directMemory, writeOffsets} from './sharedMemory.js';

const FIRST_VECTOR = 0x40;
const VECTOR_BYTE_LENGTH = 8;
const BUS_PATHS = createBusPaths();

const pushByte = (value, time) => {
    const address = (pairs[PAIR.SP] - 1) & 0xffff;
    const directIndex = address + writeOffsets[address >> 12];

    pairs[PAIR.SP] = address;

    if (directIndex >= 0) {
        directMemory[directIndex] = value;
    } else {
        writeBus(address, value, time);
    }
};

/** Takes five cycles. The vector is chosen between the two pushes, so a push onto IE can cancel it and jump to 0. */
const dispatchInterrupt = () => {
    const {timing} = machine;
    const lowPushTime = times[TIME.NOW] + 4 * timing.cycle;
    let pending = 0;

    // A loop, so that engines compile one copy of the push and of the event loop.
    for (let shift = 8; shift >= 0; shift -= 8) {
        const isHighByte = shift !== 0;

        pushByte((pairs[PAIR.PC] >> shift) & 0xff, isHighByte ? lowPushTime - timing.cycle : lowPushTime);
        runEventsBefore(lowPushTime + (isHighByte ? timing.interruptSample : timing.acknowledge));

        if (isHighByte) {
            pending = getPendingInterrupts();
        }
    }

    const interrupt = pending & -pending;

    io[IO.IF] &= ~interrupt;
    pairs[PAIR.PC] = interrupt === 0 ? 0 : FIRST_VECTOR + (31 - Math.clz32(interrupt)) * VECTOR_BYTE_LENGTH;
    cpu[CPU.IME] = 0;
    cpu[CPU.IS_ENABLE_PENDING] = 0;
    cpu[CPU.HAS_PREFETCH] = 0;
    times[TIME.NOW] = lowPushTime + timing.cycle;
};

const runInstructions = (endTime) => {
    deadline[0] = Math.min(endTime, machine.nextEventTime - machine.timing.interruptSample + 1);

    // EI lets one more instruction run before an interrupt can be taken.
    if (cpu[CPU.IS_ENABLE_PENDING]) {
        cpu[CPU.IS_ENABLE_PENDING] = 0;
        cpu[CPU.IME] = 1;

        if (getPendingInterrupts() !== 0) {
            deadline[0] = times[TIME.NOW];
        }
    }

    interpret(BUS_PATHS, machine.timing.cycleShift);
};

/**
 * Runs the due events, then takes one step: of a low-power mode, of VRAM DMA, into an interrupt handler, or through instructions.
 * Written inside the loop of `runCpu`, this takes JavaScriptCore three times as long to compile.
 */
const stepCpu = (endTime) => {
    const mode = cpu[CPU.MODE];
    const isEntering = mode === CPU_MODE.ENTERING_HALT || mode === CPU_MODE.ENTERING_STOP;
    const isSuspended = mode !== CPU_MODE.RUNNING && !isEntering;
    const sampleTime = times[TIME.NOW] + (isSuspended ? machine.timing.haltSample : machine.timing.interruptSample);
    const isEventDue = machine.nextEventTime < sampleTime;

    if (isEntering) {
        pauseVramDma(times[TIME.NOW]);
    }

    // One call serves every mode, because engines compile a copy of the event loop for each call site.
    runEventsBefore(sampleTime);

    if (isSuspended) {
        waitForWake(endTime);
    } else if (mode === CPU_MODE.ENTERING_HALT) {
        enterHalt();
    } else if (mode === CPU_MODE.ENTERING_STOP) {
        enterStop();
    } else if (isEventDue) {
        // An event may have ended the frame, so `runCpu` tests its conditions again.
        return;
    } else if (vramDma[VRAM_DMA.IS_REQUESTED]) {
        prefetchOpcode();
        runVramDma();
    } else if (cpu[CPU.IME] && getPendingInterrupts() !== 0) {
        dispatchInterrupt();
    } else {
        runInstructions(endTime);
    }
};

/** Runs to the first instruction boundary at or after `endTime`, the end of the frame, or a wait for the link peer. */
export const runCpu = (endTime) => {
    while (times[TIME.NOW] < endTime && !machine.hasFrameEnded && !serial[SERIAL.IS_WAITING]) {
        stepCpu(endTime);
    }
};
