import {defineFields} from '../../shared/machineState.js';
import {REGISTER} from '../cpu/registers.js';
import {CLOCK, IMMEDIATELY, NEVER} from '../scheduler.js';

const {LR, PC} = REGISTER;
const {NOW, DEADLINE} = CLOCK;

/** The import index of each JavaScript function that translated code calls. */
export const HOST_FUNCTION = defineFields(['readDevice', 'writeDevice', 'drawPendingLines', 'writeStatus', 'restoreStatus']);

/** The workspace's `lastRead` lets a polling loop repeat a device read without a call, until the value can change. */
export const LAST_READ = defineFields(['PROGRAM_COUNTER', 'ADDRESS', 'VALUE', 'END_TIME']);

const {PROGRAM_COUNTER, ADDRESS, VALUE, END_TIME} = LAST_READ;

/** A block adds its cycles to the clock only when it ends, so `cycleCount` says how far it has come. Every function returns a number. */
export const createHostFunctions = ({registers, clock}, {cpu: {system}, memory, stability, workspace: {lastRead}, isInterruptDue, drawPendingLines}) => {
    let interruptReturnAddress = 0;

    /** An interrupt that has just been unmasked stops translated code at the next block. */
    const checkInterrupt = (cycleCount) => {
        clock[NOW] += cycleCount;

        if (isInterruptDue()) {
            clock[DEADLINE] = IMMEDIATELY;
        }

        clock[NOW] -= cycleCount;

        return 0;
    };

    const functions = {
        readDevice: (address, byteCount, programCounter, cycleCount) => {
            registers[PC] = programCounter;
            clock[NOW] += cycleCount;
            stability.reset(NEVER);
            lastRead[VALUE] = memory.read(address, byteCount);
            lastRead[PROGRAM_COUNTER] = programCounter;
            lastRead[ADDRESS] = address;
            lastRead[END_TIME] = stability.getEndTime();
            clock[NOW] -= cycleCount;

            return lastRead[VALUE];
        },

        writeDevice: (address, value, byteCount, programCounter, cycleCount) => {
            registers[PC] = programCounter;
            clock[NOW] += cycleCount;
            memory.write(address, value, byteCount);
            lastRead[END_TIME] = IMMEDIATELY;
            clock[NOW] -= cycleCount;

            return 0;
        },

        drawPendingLines: (cycleCount) => {
            clock[NOW] += cycleCount;
            drawPendingLines();
            clock[NOW] -= cycleCount;

            return 0;
        },

        writeStatus: (value, mask, cycleCount) => {
            system.writeStatus(value, mask);

            return checkInterrupt(cycleCount);
        },

        // The refill that follows is not counted, which can only make the code stop when it need not.
        restoreStatus: (cycleCount) => {
            interruptReturnAddress = (registers[LR] - 4) | 0;
            system.restoreStatus();

            return checkInterrupt(cycleCount);
        },
    };

    return {
        functions: Object.fromEntries(Object.keys(HOST_FUNCTION).map((name) => [name, functions[name]])),
        isInterruptReturnAddress: (address) => address === interruptReturnAddress,

        forgetLastRead: () => {
            lastRead[END_TIME] = IMMEDIATELY;
        },
    };
};
