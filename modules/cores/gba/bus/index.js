import {defineFieldPart, defineFields} from '../../shared/machineState.js';
import {CLOCK} from '../scheduler.js';
import {ROM_PAGE_SIZE, getRegion} from './memoryMap.js';
import {
    END_BURST_OPERATION,
    INTERNAL_OPERATION,
    getAccessOperation,
    getFetchOperation,
    getJumpOperation,
    getResumeOperation,
    getTransitionCycles,
    getTransitionState,
} from './timing.js';

export const BUS = defineFields(['STATE']);
export const BUS_STATE_PARTS = {bus: defineFieldPart(BUS)};

const {NOW, DEADLINE, DMA_REQUESTS} = CLOCK;
const {STATE} = BUS;
const PAGE_OFFSET_MASK = ROM_PAGE_SIZE - 1;

/** The CPU's timed accesses. DMA takes the bus between any two of them, so `runDma` can be called in the middle of an instruction. */
export const createBus = ({clock, bus: fields}, {timingTable, memory, scheduler, runDma}) => {
    const {read, write, readOpcode} = memory;

    /** What the last instruction's timing depended on. The translator specializes code to it. */
    const trace = {dataAddress: 0, multiplierRoundCount: 0};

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
        if (clock[NOW] >= clock[DEADLINE]) {
            yieldToDma();
        }

        spendCycles(operation);
    };

    const runDataAccess = (address, byteCount, isSequential) => {
        trace.dataAddress = address;
        runOperation(getAccessOperation(getRegion(address), byteCount, isSequential && (address & PAGE_OFFSET_MASK) >= byteCount));
    };

    const load = (address, byteCount, isSequential) => {
        runDataAccess(address, byteCount, isSequential);

        return read(address, byteCount);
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
        load,
        idle,
        getTransition: (operation) => timingTable[operation + fields[STATE]],

        store: (address, value, byteCount, isSequential) => {
            runDataAccess(address, byteCount, isSequential);
            write(address, value, byteCount);
        },

        /** The bus stays locked between the read and the write. */
        swap: (address, value, byteCount) => {
            const oldValue = load(address, byteCount, false);

            spendCycles(getAccessOperation(getRegion(address), byteCount, false));
            write(address, value, byteCount);

            return oldValue;
        },

        idleForMultiplier: (roundCount, extraCycleCount) => {
            trace.multiplierRoundCount = roundCount;
            idle(roundCount + extraCycleCount);
        },

        fetch: (address, byteCount) => {
            if ((address & PAGE_OFFSET_MASK) === 0) {
                spendCycles(END_BURST_OPERATION);
            }

            runOperation(getFetchOperation(byteCount));

            return readOpcode(address, byteCount);
        },

        fetchTarget: (address, byteCount, continuesPrefetch) => {
            const isBuffered = continuesPrefetch && (address & PAGE_OFFSET_MASK) !== 0;

            runOperation(isBuffered ? getResumeOperation(byteCount) : getJumpOperation(getRegion(address), byteCount));

            return readOpcode(address, byteCount);
        },
    };
};
