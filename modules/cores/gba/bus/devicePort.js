import {add, and, isEqual, isLess, isLessUnsigned, isNotEqual, or, shiftLeft, shiftRight, subtract} from '../codegen/expressions.js';
import {callFunction, createLocal, loadField, returnValue, runAll, runFunction, runIf, setLocal, storeField} from '../codegen/statements.js';
import {DISPSTAT, LAST_DISPLAY_REGISTER, VCOUNT, describeLineRead} from '../display/index.js';
import {describeLoggedWrite} from '../display/registerLog.js';
import {IE, IME, describeInterruptRegisters} from '../interrupts.js';
import {CLOCK, IMMEDIATELY} from '../scheduler.js';
import {IO_START} from './memoryMap.js';

const HALFWORD_MASK = 0xffff;

const isInterruptRegister = (offset) => isEqual(and(offset, ~((IE ^ IME) | 3)), IE);

/**
 * Describes the functions through which the CPU accesses anything but plain memory. Interrupt handlers use the interrupt controller,
 * VCOUNT and the picture's registers on every line, so those are served in generated code. The rest go to the host functions `readBus` and `writeBus`.
 */
export const describeDevicePort = (views, workspace) => {
    const {clock} = views;
    const interruptRegisters = describeInterruptRegisters(views, workspace);

    // After the deadline, the host must first run the events that are due.
    const isBeforeDeadline = isLess(loadField(clock, CLOCK.NOW), loadField(clock, CLOCK.DEADLINE));

    /** Bytes are left to the host. `describeAccess` gets the aligned offset into I/O memory. */
    const runIfDirect = (address, byteCount, describeAccess) => {
        const offset = createLocal();
        const statements = [setLocal(offset, and(subtract(address, IO_START), subtract(0, byteCount))), ...describeAccess(offset)];

        return runIf(isBeforeDeadline, [runIf(isNotEqual(byteCount, 1), statements)]);
    };

    const readDevice = (address, byteCount) => {
        const readRegister = (offset) => callFunction('readInterruptRegister', offset);

        return [
            runIf(isEqual(address, IO_START + VCOUNT), [runIf(and(isBeforeDeadline, isNotEqual(byteCount, 4)), describeLineRead(views, workspace))]),
            runIfDirect(address, byteCount, (offset) => [
                runIf(isInterruptRegister(offset), [
                    runIf(isEqual(byteCount, 4), [returnValue(or(readRegister(offset), shiftLeft(readRegister(add(offset, 2)), 16)))]),
                    ...interruptRegisters.readInterruptRegister(offset),
                ]),
            ]),
            returnValue(callFunction('readBus', address, byteCount)),
        ];
    };

    const writeDevice = (address, value, byteCount) => {
        const writeHalfwords = (offset, describeWrite) => [
            storeField(workspace.stableUntil, 0, IMMEDIATELY),
            runAll(describeWrite(offset, value)),
            runIf(isEqual(byteCount, 4), describeWrite(add(offset, 2), shiftRight(value, 16))),
            returnValue(0),
        ];
        const writeInterruptRegister = (offset, halfword) => interruptRegisters.writeInterruptRegister(offset, halfword, HALFWORD_MASK);
        const writePictureRegister = (offset, halfword) => describeLoggedWrite(views, workspace, offset, halfword);

        return [
            runIfDirect(address, byteCount, (offset) => [
                runIf(isInterruptRegister(offset), writeHalfwords(offset, writeInterruptRegister)),
                runIf(isLessUnsigned(or(offset, subtract(byteCount, 1)), LAST_DISPLAY_REGISTER + 2), [
                    runIf(isNotEqual(and(offset, ~3), DISPSTAT), writeHalfwords(offset, writePictureRegister)),
                ]),
            ]),
            runFunction('writeBus', address, value, byteCount),
        ];
    };

    return {...interruptRegisters, readDevice, writeDevice};
};
