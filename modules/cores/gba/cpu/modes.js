import {add, and, extractBits, invert, isEqual, multiply, or, select, shiftLeft, shiftRightSigned} from '../codegen/expressions.js';
import {callFunction, createLocal, createLocals, loadField, returnValue, runFunction, runIf, setLocal, storeField} from '../codegen/statements.js';
import {describeCurrentStatus, describeSavedStatus} from './instructions/status.js';
import {BANKED_MODES, BANK_LENGTH, FLAG_BIT, MODE, REGISTER, STATUS, VECTOR} from './registers.js';

const {R8, R9, R10, R11, R12, SP, LR, SAVED_STATUS, NEGATIVE, NONZERO, CARRY, OVERFLOW, THUMB, CONTROL} = REGISTER;
const CONTROL_MASK = STATUS.MODE | STATUS.FIQ_DISABLE | STATUS.IRQ_DISABLE;
const CONTROL_FIELD_MASK = 0xff;
const USER_BANK = BANKED_MODES.indexOf(MODE.USER);
const FIQ_BANK = BANKED_MODES.indexOf(MODE.FIQ);

/** A nibble for each value of a mode's low three bits, in one word for the modes without bit 3 and one for those with it. */
const packBanks = (modeBit3) => BANKED_MODES.reduce((word, mode, bank) => ((mode & 8) === modeBit3 ? word | (bank << ((mode & 7) * 4)) : word), 0);

// The shift amount wraps at 32, so only the mode's low three bits choose the nibble.
const describeBank = (control) => extractBits(select(and(control, 8), packBanks(8), packBanks(0)), shiftLeft(control, 2), 4);

/** Only FIQ mode has its own r8 to r12. */
const getBankedIndex = (bank, register) =>
    add(multiply(register >= SP ? bank : select(isEqual(bank, FIQ_BANK), FIQ_BANK, USER_BANK), BANK_LENGTH), register - R8);

/** Describes the functions that write the status registers, switch register banks and enter exceptions. Instructions reach them through `callSystem`. */
export const describeModeFunctions = ({registers, bankedRegisters, savedStatuses}, pipeline) => {
    const getRegister = (register) => loadField(registers, register);
    const setRegister = (register, value) => storeField(registers, register, value);
    const isInMode = (mode) => isEqual(and(getRegister(CONTROL), STATUS.MODE), mode);
    const currentBank = describeBank(getRegister(CONTROL));
    const currentStatus = describeCurrentStatus({getRegister});
    const savedStatus = describeSavedStatus({getRegister});

    const switchBank = (oldBank, newBank) => {
        const swapRegister = (register) => [
            storeField(bankedRegisters, getBankedIndex(oldBank, register), getRegister(register)),
            setRegister(register, loadField(bankedRegisters, getBankedIndex(newBank, register))),
        ];

        return [
            storeField(savedStatuses, oldBank, getRegister(SAVED_STATUS)),
            setRegister(SAVED_STATUS, loadField(savedStatuses, newBank)),
            runIf(or(isEqual(oldBank, FIQ_BANK), isEqual(newBank, FIQ_BANK)), [R8, R9, R10, R11, R12].flatMap(swapRegister)),
            ...[SP, LR].flatMap(swapRegister),
        ];
    };

    const setCurrentStatus = (expression) => {
        const value = createLocal();

        return [
            setLocal(value, expression),
            setRegister(NEGATIVE, shiftRightSigned(value, FLAG_BIT.NEGATIVE)),
            setRegister(NONZERO, extractBits(invert(value), FLAG_BIT.ZERO)),
            setRegister(CARRY, extractBits(value, FLAG_BIT.CARRY)),
            setRegister(OVERFLOW, shiftLeft(extractBits(value, FLAG_BIT.OVERFLOW), 31)),
            setRegister(THUMB, select(and(value, STATUS.THUMB), 1, 0)),
            runFunction('setControl', value),
        ];
    };

    return {
        getCurrentStatus: () => [returnValue(currentStatus)],
        getSavedStatus: () => [returnValue(savedStatus)],
        setCurrentStatus,
        switchBank,
        enterUserBank: () => [runFunction('switchBank', currentBank, USER_BANK)],
        leaveUserBank: () => [runFunction('switchBank', USER_BANK, currentBank)],

        /** Sets the mode and the interrupt masks. The ARM7TDMI has no 26-bit modes, so bit 4 is always set. */
        setControl: (control) => {
            const [oldBank, newBank] = createLocals(2);

            return [
                setLocal(oldBank, currentBank),
                setRegister(CONTROL, or(and(control, CONTROL_MASK), MODE.USER)),
                setLocal(newBank, describeBank(control)),
                ...switchBank(oldBank, newBank),
            ];
        },

        writeStatus: (value, mask) => [
            setLocal(mask, and(mask, select(isInMode(MODE.USER), ~CONTROL_FIELD_MASK, ~STATUS.THUMB))),
            ...setCurrentStatus(or(and(currentStatus, invert(mask)), and(value, mask))),
        ],

        restoreStatus: () => setCurrentStatus(savedStatus),

        enterException: (vector, mode, returnAddress) => {
            const oldStatus = createLocal();

            return [
                setLocal(oldStatus, currentStatus),
                runFunction('setControl', or(and(oldStatus, STATUS.FIQ_DISABLE), or(mode, STATUS.IRQ_DISABLE))),
                setRegister(SAVED_STATUS, oldStatus),
                setRegister(LR, returnAddress),
                setRegister(THUMB, 0),
                runFunction('jump', vector),
            ];
        },

        raiseSoftwareInterrupt: () => [runFunction('enterException', VECTOR.SOFTWARE_INTERRUPT, MODE.SUPERVISOR, pipeline.nextAddress)],

        raiseUndefined: () => [
            runIf(isEqual(callFunction('runBiosRoutine'), 0), [runFunction('enterException', VECTOR.UNDEFINED, MODE.UNDEFINED, pipeline.nextAddress)]),
        ],

        /** The interrupt takes the place of the next instruction, whose fetch cycle still happens. */
        enterInterrupt: () => {
            const returnAddress = createLocal();

            return [
                setLocal(returnAddress, add(pipeline.nextAddress, 4)),
                pipeline.runForCurrentSize((size) => [pipeline.advance(size)]),
                runFunction('enterException', VECTOR.IRQ, MODE.IRQ, returnAddress),
            ];
        },
    };
};
