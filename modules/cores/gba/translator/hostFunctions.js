import {defineFields} from '../../shared/machineState.js';
import {REGISTER} from '../cpu/registers.js';
import {CLOCK, IMMEDIATELY, NEVER} from '../scheduler.js';

const {PC} = REGISTER;
const {NOW} = CLOCK;

/** The workspace's `lastRead` lets a polling loop repeat a device read without a call, until the value can change. */
export const LAST_READ = defineFields(['PROGRAM_COUNTER', 'ADDRESS', 'VALUE', 'END_TIME']);

const {PROGRAM_COUNTER, ADDRESS, VALUE, END_TIME} = LAST_READ;

/** The JavaScript that translated code calls. A block adds its cycles to the clock only when it ends, so `cycleCount` says how far it has come. */
export const createHostFunctions = ({registers, clock}, {memory, stability, workspace: {lastRead}, drawPendingLines}) => ({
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
});
