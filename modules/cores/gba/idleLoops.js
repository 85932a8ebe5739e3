import {BUS} from './bus/index.js';
import {REGISTER} from './cpu/registers.js';
import {CLOCK, IMMEDIATELY} from './scheduler.js';
import {RECORD} from './translator/profile.js';

const {SP, PC} = REGISTER;
const {NOW, DEADLINE} = CLOCK;
const {STATE} = BUS;
const {IS_IDLE_LOOP} = RECORD;
const MAX_LOOP_INSTRUCTION_COUNT = 48;

/** After a polled value changes, one iteration may straddle the change, and the next still finds the old value in a register. */
const MAX_UNSETTLED_ITERATION_COUNT = 3;

/** A known loop is forgotten after this many visits in a row at which it was not idle. */
const MAX_FAILURE_COUNT = 64;

/**
 * Skips polling loops. If an iteration changes nothing and returns to the state in which it began, every further one is the same
 * until an event or a change in what it reads. Only whole iterations are skipped, so the machine ends exactly as if it had run them.
 * A loop is remembered, and kept from the translator, once `minSkippedCount` iterations are skipped in one go.
 */
export const createIdleLoops = ({registers, clock, bus: busFields}, {cpu, stability, profile, isInterruptDue, minSkippedCount, handleLoopFound}) => {
    const startRegisters = new Int32Array(registers.length);
    let failureCount = 0;

    // The lowest address in the loop's outermost function. A function that the loop calls may be shared with busy code.
    let headAddress = 0;
    let headStackPointer = 0;

    const trackHead = () => {
        const address = cpu.pipeline.getNextAddress();

        if (registers[SP] > headStackPointer || (registers[SP] === headStackPointer && address < headAddress)) {
            headAddress = address;
            headStackPointer = registers[SP];
        }
    };

    /** Returns whether execution came back to where it began without changing memory or a device. */
    const runIteration = () => {
        const startCounter = registers[PC];

        stability.reset(clock[DEADLINE]);
        headStackPointer = registers[SP];
        headAddress = cpu.pipeline.getNextAddress();

        for (let count = 0; count < MAX_LOOP_INSTRUCTION_COUNT; count++) {
            cpu.step();

            if (stability.getEndTime() === IMMEDIATELY || clock[NOW] >= clock[DEADLINE] || isInterruptDue()) {
                return false;
            }

            if (registers[PC] === startCounter) {
                return true;
            }

            trackHead();
        }

        return false;
    };

    /** Also records the registers for the next iteration. */
    const areRegistersUnchanged = () => {
        let differences = 0;

        for (let index = 0; index < startRegisters.length; index++) {
            differences |= startRegisters[index] ^ registers[index];
            startRegisters[index] = registers[index];
        }

        return differences === 0;
    };

    const rememberLoop = () => {
        if (!(profile.getRecord(headAddress) & IS_IDLE_LOOP)) {
            profile.setFlags(headAddress, IS_IDLE_LOOP);
            handleLoopFound(headAddress);
        }
    };

    /** Executes at least one instruction, and goes on for as long as the code is an idle loop. Returns whether it was. */
    const probe = () => {
        let isIdle = false;

        startRegisters.set(registers);

        for (let unsettledCount = 0; unsettledCount < MAX_UNSETTLED_ITERATION_COUNT; unsettledCount++) {
            const startTime = clock[NOW];
            const startBusState = busFields[STATE];

            if (!runIteration()) {
                break;
            }

            if (areRegistersUnchanged() && busFields[STATE] === startBusState && clock[NOW] < stability.getEndTime()) {
                const period = clock[NOW] - startTime;
                const skippedCount = ((stability.getEndTime() - 1 - clock[NOW]) / period) | 0;

                clock[NOW] += skippedCount * period;

                if (skippedCount >= minSkippedCount) {
                    rememberLoop();
                    isIdle = true;
                    unsettledCount = -1;
                }
            }
        }

        return isIdle;
    };

    return {
        probe,
        isKnownLoop: (address) => (profile.getRecord(address) & IS_IDLE_LOOP) !== 0,

        runKnownLoop: (address) => {
            failureCount = probe() ? 0 : failureCount + 1;

            if (failureCount === MAX_FAILURE_COUNT) {
                failureCount = 0;
                profile.clearFlags(address, IS_IDLE_LOOP);
            }
        },
    };
};
