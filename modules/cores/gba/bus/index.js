import {defineFieldPart, defineFields} from '../../shared/machineState.js';
import {CLOCK} from '../scheduler.js';
import {getRegion, isPageStart} from './memoryMap.js';
import {
    END_BURST_OPERATION,
    INTERNAL_OPERATION,
    getAccessOperation,
    getFetchOperation,
    getTargetOperation,
    getTransitionCycles,
    getTransitionState,
} from './timing.js';

export const BUS = defineFields(['STATE']);
export const BUS_STATE_PARTS = {bus: defineFieldPart(BUS)};

const {NOW, DEADLINE, DMA_REQUESTS} = CLOCK;
const {STATE} = BUS;

/** The CPU's timed accesses. DMA takes the bus between any two of them, so `runDma` can be called in the middle of an instruction. */
export const createBus = ({clock, bus: fields}, {timingTable, memory, scheduler, interrupts, runDma}) => {
    const {read, write, readOpcode} = memory;

    /** What timing has depended on, for the translator: a bit for each region accessed, or for the count of multiplier rounds. */
    const trace = {variants: 0};

    const spendCycles = (operation) => {
        const transition = timingTable[operation + fields[STATE]];

        clock[NOW] += getTransitionCycles(transition);
        fields[STATE] = getTransitionState(transition);
    };

    /** Returns whether a transfer ran. */
    const yieldToDma = () => {
        scheduler.runDueEvents();

        if (clock[DMA_REQUESTS] === 0) {
            return false;
        }

        runDma();

        return true;
    };

    const runOperation = (operation) => {
        const startTime = clock[NOW];

        if (startTime >= clock[DEADLINE] && yieldToDma()) {
            interrupts.handleCpuStall(startTime);
        }

        spendCycles(operation);
    };

    /** Returns the value loaded. As two small functions, this would be compiled again into every handler that calls it. */
    const accessData = (address, byteCount, isSequential, isStore, value) => {
        const region = getRegion(address);

        trace.variants |= 1 << region;
        runOperation(getAccessOperation(region, byteCount, isSequential && !isPageStart(address & -byteCount)));

        if (isStore) {
            write(address, value, byteCount);
        }

        return isStore ? 0 : read(address, byteCount);
    };

    /** Internal cycles do not need the bus, so they complete while a transfer runs. */
    const idle = (cycleCount) => {
        for (let cycle = 0; cycle < cycleCount; cycle++) {
            if (clock[NOW] >= clock[DEADLINE] && yieldToDma()) {
                return;
            }

            spendCycles(INTERNAL_OPERATION);
        }
    };

    return {
        trace,
        spendCycles,
        yieldToDma,
        accessData,
        idle,
        getTransition: (operation) => timingTable[operation + fields[STATE]],

        /** SWP keeps DMA off the bus between its read and its write. */
        storeLocked: (address, value, byteCount) => {
            spendCycles(getAccessOperation(getRegion(address), byteCount, false));
            write(address, value, byteCount);
        },

        idleForMultiplier: (roundCount, extraCycleCount) => {
            trace.variants |= 1 << roundCount;
            idle(roundCount + extraCycleCount);
        },

        fetch: (address, byteCount) => {
            if (isPageStart(address)) {
                spendCycles(END_BURST_OPERATION);
            }

            runOperation(getFetchOperation(byteCount));

            return readOpcode(address, byteCount);
        },

        fetchTarget: (address, byteCount, continuesPrefetch) => {
            runOperation(getTargetOperation(address, byteCount, continuesPrefetch));

            return readOpcode(address, byteCount);
        },
    };
};
