// The barrel shifter. An operand is `{value, getCarry}`, and `getCarry` is null when the C flag is left alone.
import {
    and,
    extractBits,
    isEqual,
    isLess,
    or,
    rotateRight,
    select,
    selectLazily,
    shiftLeft,
    shiftRight,
    shiftRightSigned,
    subtract,
} from '../../codegen/expressions.js';
import {REGISTER} from '../registers.js';

export const SHIFT = {LSL: 0, LSR: 1, ASR: 2, ROR: 3};

const limitAmount = (amount) => select(isLess(amount, 32), amount, 31);

/** The result for amounts 0 to 255, and the carry for amounts 1 to 255, in the order of SHIFT. */
const SHIFTS = [
    {
        getValue: (value, amount) => select(isLess(amount, 32), shiftLeft(value, amount), 0),
        getCarry: (value, amount) => select(isLess(amount, 33), extractBits(value, subtract(32, amount)), 0),
    },
    {
        getValue: (value, amount) => select(isLess(amount, 32), shiftRight(value, amount), 0),
        getCarry: (value, amount) => select(isLess(amount, 33), extractBits(value, subtract(amount, 1)), 0),
    },
    {
        getValue: (value, amount) => shiftRightSigned(value, limitAmount(amount)),
        getCarry: (value, amount) => extractBits(value, limitAmount(subtract(amount, 1))),
    },
    {
        getValue: rotateRight,
        getCarry: (value, amount) => extractBits(value, subtract(amount, 1)),
    },
];

export const createUnshiftedOperand = (value) => ({value, getCarry: null});

export const describeShift = (cpu, type, value, amount) => ({
    value: SHIFTS[type].getValue(value, amount),
    getCarry: () =>
        selectLazily(
            isEqual(amount, 0),
            () => cpu.getRegister(REGISTER.CARRY),
            () => SHIFTS[type].getCarry(value, amount),
        ),
});

/** Reading the amount from a register takes an internal cycle. */
export const describeShiftByRegister = (cpu, type, value, amountRegister) => {
    const amount = cpu.evaluate(and(cpu.getRegister(amountRegister), 0xff));

    cpu.idle(1);

    return describeShift(cpu, type, value, amount);
};

/** An `amount` of 0 encodes LSR #32, ASR #32 and RRX. */
export const describeShiftByImmediate = (cpu, type, value, amount) => {
    const isAmountZero = isEqual(amount, 0);

    if (type !== SHIFT.ROR) {
        return describeShift(cpu, type, value, type === SHIFT.LSL ? amount : cpu.evaluate(select(isAmountZero, 32, amount)));
    }

    const rotateThroughCarry = () => or(shiftLeft(cpu.getRegister(REGISTER.CARRY), 31), shiftRight(value, 1));

    return {
        value: selectLazily(isAmountZero, rotateThroughCarry, () => rotateRight(value, amount)),
        getCarry: () => SHIFTS[SHIFT.ROR].getCarry(value, select(isAmountZero, 1, amount)),
    };
};
