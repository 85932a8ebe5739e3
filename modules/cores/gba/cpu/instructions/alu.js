import {defineFields} from '../../../shared/machineState.js';
import {add, and, invert, isAtLeastUnsigned, isLessUnsigned, or, select, subtract, xor} from '../../codegen/expressions.js';
import {REGISTER} from '../registers.js';

const {NEGATIVE, NONZERO, CARRY, OVERFLOW} = REGISTER;

export const ALU = defineFields(['AND', 'EOR', 'SUB', 'RSB', 'ADD', 'ADC', 'SBC', 'RSC', 'TST', 'TEQ', 'CMP', 'CMN', 'ORR', 'MOV', 'BIC', 'MVN']);

const describeLogic = (cpu, value) => ({result: cpu.evaluate(value), carry: null, overflow: null});

const describeAddition = (cpu, left, right) => {
    const result = cpu.evaluate(add(left, right));

    return {result, carry: isLessUnsigned(result, right), overflow: and(xor(result, left), xor(result, right))};
};

const describeSubtraction = (cpu, left, right) => {
    const result = cpu.evaluate(subtract(left, right));

    return {result, carry: isAtLeastUnsigned(left, right), overflow: and(xor(left, right), xor(left, result))};
};

const describeAdditionWithCarry = (cpu, left, right) => {
    const carryIn = cpu.evaluate(cpu.getRegister(CARRY));
    const result = cpu.evaluate(add(add(left, right), carryIn));

    return {
        result,
        carry: select(carryIn, isAtLeastUnsigned(left, result), isLessUnsigned(result, left)),
        overflow: and(xor(result, left), xor(result, right)),
    };
};

const OPERATIONS = {
    [ALU.AND]: (cpu, left, right) => describeLogic(cpu, and(left, right)),
    [ALU.EOR]: (cpu, left, right) => describeLogic(cpu, xor(left, right)),
    [ALU.SUB]: describeSubtraction,
    [ALU.RSB]: (cpu, left, right) => describeSubtraction(cpu, right, left),
    [ALU.ADD]: describeAddition,
    [ALU.ADC]: describeAdditionWithCarry,
    [ALU.SBC]: (cpu, left, right) => describeAdditionWithCarry(cpu, left, invert(right)),
    [ALU.RSC]: (cpu, left, right) => describeAdditionWithCarry(cpu, right, invert(left)),
    [ALU.ORR]: (cpu, left, right) => describeLogic(cpu, or(left, right)),
    [ALU.MOV]: (cpu, left, right) => describeLogic(cpu, right),
    [ALU.BIC]: (cpu, left, right) => describeLogic(cpu, and(left, invert(right))),
    [ALU.MVN]: (cpu, left, right) => describeLogic(cpu, invert(right)),
};

/** A comparison sets the flags of another operation and discards its result. */
const COMPARISONS = {[ALU.TST]: ALU.AND, [ALU.TEQ]: ALU.EOR, [ALU.CMP]: ALU.SUB, [ALU.CMN]: ALU.ADD};

export const hasLeftOperand = (operation) => operation !== ALU.MOV && operation !== ALU.MVN;

export const setResultFlags = (cpu, signWord, nonzeroWord) => {
    cpu.setRegister(NEGATIVE, signWord);
    cpu.setRegister(NONZERO, nonzeroWord);
};

/** `left` is a value, and `operand` comes from the shifter. */
export const describeAluOperation = (cpu, {operation, destination, left, operand, setsFlags}) => {
    const {result, carry, overflow} = OPERATIONS[COMPARISONS[operation] ?? operation](cpu, left, setsFlags ? cpu.evaluate(operand.value) : operand.value);

    if (setsFlags) {
        if (carry !== null) {
            cpu.setRegister(CARRY, carry);
            cpu.setRegister(OVERFLOW, overflow);
        } else if (operand.getCarry) {
            cpu.setRegister(CARRY, operand.getCarry());
        }

        setResultFlags(cpu, result, result);
    }

    if (!(operation in COMPARISONS)) {
        cpu.setRegister(destination, result);
    }
};
