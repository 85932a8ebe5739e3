import {defineFieldPart, defineFields} from '../../shared/machineState.js';
import {CLOCK} from '../scheduler.js';
import {getTransitionCycles, getTransitionState} from './timing.js';

export const BUS = defineFields(['STATE']);
export const BUS_STATE_PARTS = {bus: defineFieldPart(BUS)};

const {NOW, DMA_REQUESTS} = CLOCK;
const {STATE} = BUS;

/** The arbiter between the CPU and DMA. DMA takes the bus between any two of the CPU's accesses, so `runDma` can be called in the middle of an instruction. */
export const createBus = ({clock, bus: fields}, {timingTable, memory, scheduler, interrupts, runDma, drawPendingLines}) => {
    const getTransition = (operation) => timingTable[operation + fields[STATE]];

    /** Returns whether a transfer ran. */
    const yieldToDma = () => {
        scheduler.runDueEvents();

        if (clock[DMA_REQUESTS] === 0) {
            return false;
        }

        runDma();

        return true;
    };

    return {
        getTransition,
        yieldToDma,

        spendCycles: (operation) => {
            const transition = getTransition(operation);

            clock[NOW] += getTransitionCycles(transition);
            fields[STATE] = getTransitionState(transition);
        },

        /** What the code generated from cpuPort.js and devicePort.js calls. Each returns a number. */
        hostFunctions: {
            readBus: memory.read,
            readBusOpcode: memory.readOpcode,

            writeBus: (address, value, byteCount) => {
                memory.write(address, value, byteCount);

                return 0;
            },

            signalPendingFlags: () => {
                interrupts.signalPendingFlags(clock[NOW]);

                return 0;
            },

            drawPendingLines: () => {
                drawPendingLines();

                return 0;
            },

            yieldToDma: () => (yieldToDma() ? 1 : 0),

            waitForBus: () => {
                const startTime = clock[NOW];

                if (yieldToDma()) {
                    interrupts.handleCpuStall(startTime);
                }

                return 0;
            },
        },
    };
};
