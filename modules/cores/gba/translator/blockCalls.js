import {defineFields} from '../../shared/machineState.js';
import {add, subtract} from '../codegen/expressions.js';
import {addToField, callFunction, createLocal, loadField, returnValue, runAll, runFunction, setLocal, storeField} from '../codegen/statements.js';
import {REGISTER} from '../cpu/registers.js';
import {CLOCK, IMMEDIATELY, NEVER} from '../scheduler.js';

const {LR, PC} = REGISTER;
const {NOW, DEADLINE} = CLOCK;

/** The workspace's `lastRead` lets a polling loop repeat a device read without a call, until the value can change. */
export const LAST_READ = defineFields(['PROGRAM_COUNTER', 'ADDRESS', 'VALUE', 'END_TIME']);

const {PROGRAM_COUNTER, ADDRESS, VALUE, END_TIME} = LAST_READ;

/** A region imports each of the functions below under its name without the suffix. */
export const BLOCK_CALL_NAMES = ['readDevice', 'writeDevice', 'drawPendingLines', 'writeStatus', 'restoreStatus'];

/** Describes the functions that translated code calls. A block adds its cycles to the clock only when it ends, so `cycleCount` says how far it has come. */
export const describeBlockCalls = ({registers, clock}, {lastRead, stableUntil, interruptReturnAddress}, runIfInterruptDueAt) => {
    const runAtCycle = (cycleCount, statement) => runAll([addToField(clock, NOW, cycleCount), statement, addToField(clock, NOW, subtract(0, cycleCount))]);

    /** An interrupt that has just been unmasked stops translated code at the next block. */
    const checkInterrupt = (cycleCount) => runIfInterruptDueAt(add(loadField(clock, NOW), cycleCount), [storeField(clock, DEADLINE, IMMEDIATELY)]);

    return {
        readDeviceInBlock: (address, byteCount, programCounter, cycleCount) => {
            const value = createLocal();

            return [
                storeField(registers, PC, programCounter),
                storeField(stableUntil, 0, NEVER),
                runAtCycle(cycleCount, setLocal(value, callFunction('readDevice', address, byteCount))),
                storeField(lastRead, PROGRAM_COUNTER, programCounter),
                storeField(lastRead, ADDRESS, address),
                storeField(lastRead, VALUE, value),
                storeField(lastRead, END_TIME, loadField(stableUntil, 0)),
                returnValue(value),
            ];
        },

        writeDeviceInBlock: (address, value, byteCount, programCounter, cycleCount) => [
            storeField(registers, PC, programCounter),
            runAtCycle(cycleCount, runFunction('writeDevice', address, value, byteCount)),
            storeField(lastRead, END_TIME, IMMEDIATELY),
        ],

        drawPendingLinesInBlock: (cycleCount) => [runAtCycle(cycleCount, runFunction('drawPendingLines'))],
        writeStatusInBlock: (value, mask, cycleCount) => [runFunction('writeStatus', value, mask), checkInterrupt(cycleCount)],

        // The refill that follows is not counted, which can only make the code stop when it need not.
        restoreStatusInBlock: (cycleCount) => [
            storeField(interruptReturnAddress, 0, subtract(loadField(registers, LR), 4)),
            runFunction('restoreStatus'),
            checkInterrupt(cycleCount),
        ],
    };
};
