import {and, isAtLeast, isEqual, isLess, isNotEqual, or, shiftLeft, shiftRight, xor} from '../../codegen/expressions.js';
import {REGISTER} from '../registers.js';

const {NEGATIVE, NONZERO, CARRY, OVERFLOW} = REGISTER;

export const CONDITION_ALWAYS = 14;

const isNonzero = (cpu) => isNotEqual(cpu.getRegister(NONZERO), 0);
const isGreaterOrEqual = (cpu) => isAtLeast(xor(cpu.getRegister(NEGATIVE), cpu.getRegister(OVERFLOW)), 0);

/** EQ, CS, MI, VS, HI, GE, GT and AL. Each odd condition code is the opposite of the even one before it. */
const EVEN_CONDITIONS = [
    (cpu) => isEqual(cpu.getRegister(NONZERO), 0),
    (cpu) => cpu.getRegister(CARRY),
    (cpu) => isLess(cpu.getRegister(NEGATIVE), 0),
    (cpu) => isLess(cpu.getRegister(OVERFLOW), 0),
    (cpu) => and(cpu.getRegister(CARRY), isNonzero(cpu)),
    isGreaterOrEqual,
    (cpu) => and(isNonzero(cpu), isGreaterOrEqual(cpu)),
    () => 1,
];

export const describeCondition = (cpu, conditionCode) => {
    const isMet = EVEN_CONDITIONS[conditionCode >> 1](cpu);

    return conditionCode & 1 ? isEqual(isMet, 0) : isMet;
};

/** For a `conditionCode` that is an expression. Computing every condition is cheaper than branching on the code. */
export const describeVariableCondition = (cpu, conditionCode) => {
    const evenResults = EVEN_CONDITIONS.reduce((results, describe, index) => or(shiftLeft(describe(cpu), index), results), 0);

    return and(xor(shiftRight(evenResults, shiftRight(conditionCode, 1)), conditionCode), 1);
};
