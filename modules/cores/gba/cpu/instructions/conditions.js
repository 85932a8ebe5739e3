import {and, isAtLeast, isEqual, isLess, isNotEqual, xor} from '../expressions.js';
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

const FLAG_REGISTERS = [NEGATIVE, NONZERO, CARRY, OVERFLOW];
const FLAG_VALUES = [-1, 1, 1, -1];

/** For each condition code, a bit for each of the 16 combinations of FLAG_REGISTERS. Constant flags fold the description to its result. */
const TRUTH_TABLES = Uint16Array.from({length: 16}, (_, conditionCode) => {
    let table = 0;

    for (let combination = 0; combination < 16; combination++) {
        const getRegister = (register) => FLAG_VALUES[FLAG_REGISTERS.indexOf(register)] * ((combination >> FLAG_REGISTERS.indexOf(register)) & 1);

        table |= describeCondition({getRegister}, conditionCode) << combination;
    }

    return table;
});

export const isConditionMet = (registers, conditionCode) => {
    const combination = (registers[NEGATIVE] >>> 31) | (registers[NONZERO] === 0 ? 0 : 2) | (registers[CARRY] << 2) | ((registers[OVERFLOW] >>> 31) << 3);

    return ((TRUTH_TABLES[conditionCode] >> combination) & 1) === 1;
};
