import {and, extractBits, isEqual, multiply, or, select, shiftLeft, shiftRight, xor} from '../../codegen/expressions.js';
import {EXCEPTION_MODES, FLAG_BIT, MODE, REGISTER, STATUS} from '../registers.js';

const {SAVED_STATUS, NEGATIVE, NONZERO, CARRY, OVERFLOW, THUMB, CONTROL} = REGISTER;
const FIELD_BIT = {CONTROL: 0, FLAGS: 3};
const FIELD_MASK = {CONTROL: 0xff, FLAGS: 0xf0000000 | 0};
const EXCEPTION_MODE_SET = EXCEPTION_MODES.reduce((modes, mode) => modes | (1 << mode), 0);

/** The bits that MSR writes for its `fields` operand. */
export const describeFieldMask = (fields) =>
    or(select(extractBits(fields, FIELD_BIT.CONTROL), FIELD_MASK.CONTROL, 0), select(extractBits(fields, FIELD_BIT.FLAGS), FIELD_MASK.FLAGS, 0));

export const describeCurrentStatus = (cpu) =>
    [
        shiftLeft(shiftRight(cpu.getRegister(NEGATIVE), 31), FLAG_BIT.NEGATIVE),
        shiftLeft(isEqual(cpu.getRegister(NONZERO), 0), FLAG_BIT.ZERO),
        shiftLeft(cpu.getRegister(CARRY), FLAG_BIT.CARRY),
        shiftLeft(shiftRight(cpu.getRegister(OVERFLOW), 31), FLAG_BIT.OVERFLOW),
        multiply(cpu.getRegister(THUMB), STATUS.THUMB),
    ].reduce((status, bits) => or(status, bits), cpu.getRegister(CONTROL));

/** User and System mode have no SPSR, and read the CPSR in its place. */
export const describeSavedStatus = (cpu) =>
    select(extractBits(EXCEPTION_MODE_SET, cpu.getRegister(CONTROL)), or(cpu.getRegister(SAVED_STATUS), MODE.USER), describeCurrentStatus(cpu));

export const describeSavedStatusWrite = (cpu, value, mask) => {
    const oldValue = cpu.getRegister(SAVED_STATUS);

    cpu.setRegister(SAVED_STATUS, xor(oldValue, and(xor(oldValue, value), mask)));
};

export const describeStatusWrite = (cpu, value, mask) => cpu.callSystem('writeStatus', value, mask);
