import {
    add,
    isAtLeastUnsigned,
    isLessUnsigned,
    multiply,
    multiplyHighSigned,
    multiplyHighUnsigned,
    or,
    shiftRightSigned,
    xor,
} from '../../codegen/expressions.js';
import {setResultFlags} from './alu.js';

/** The multiplier array consumes 8 bits a cycle, and stops early once the remaining bits are only sign or zero extension. */
const describeRoundCount = (cpu, multiplier, isSigned) => {
    const magnitude = isSigned ? cpu.evaluate(xor(multiplier, shiftRightSigned(multiplier, 31))) : multiplier;

    return cpu.evaluate([8, 16, 24].reduce((count, bit) => add(isAtLeastUnsigned(magnitude, 1 << bit), count), 1));
};

/** `addend` is a value, or null for MUL. */
export const describeMultiply = (cpu, {destination, multiplicand, multiplier, addend, setsFlags}) => {
    cpu.idleForMultiplier(describeRoundCount(cpu, multiplier, true), addend === null ? 0 : 1);

    const result = cpu.evaluate(add(multiply(multiplicand, multiplier), addend ?? 0));

    if (setsFlags) {
        setResultFlags(cpu, result, result);
    }

    cpu.setRegister(destination, result);
};

export const describeLongMultiply = (cpu, {lowRegister, highRegister, multiplicand, multiplier, isSigned, accumulates, setsFlags}) => {
    const lowAddend = accumulates ? cpu.getRegister(lowRegister) : 0;
    const highAddend = accumulates ? cpu.getRegister(highRegister) : 0;

    cpu.idleForMultiplier(describeRoundCount(cpu, multiplier, isSigned), accumulates ? 2 : 1);

    const low = cpu.evaluate(add(multiply(multiplicand, multiplier), lowAddend));
    const highProduct = (isSigned ? multiplyHighSigned : multiplyHighUnsigned)(multiplicand, multiplier);
    const high = cpu.evaluate(accumulates ? add(add(highProduct, highAddend), isLessUnsigned(low, lowAddend)) : highProduct);

    if (setsFlags) {
        setResultFlags(cpu, high, or(high, low));
    }

    cpu.setRegister(lowRegister, low);
    cpu.setRegister(highRegister, high);
};
