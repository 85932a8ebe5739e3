// The 32-bit integer expressions in which instructions are described. An expression is a number or a node.
// Operators fold constants, so a description specializes itself to whichever opcode bits are known.

export const isConstant = (expression) => typeof expression === 'number';

export const createNode = (kind, first = null, second = null, third = null) => ({kind, first, second, third});

/** Operations that JavaScript has no operator for. Generated JavaScript calls them by name. */
export const INTEGER_FUNCTIONS = {
    rotateRight: (value, amount) => (value >>> amount) | (value << -amount),
    countBits: (value) => {
        let count = 0;

        for (let remainingBits = value; remainingBits !== 0; remainingBits &= remainingBits - 1) {
            count++;
        }

        return count;
    },
    // The product's rounding error is far below 2^32, so removing the exact low word and rounding gives the exact high word.
    multiplyHighSigned: (left, right) => Math.round((left * right - (Math.imul(left, right) >>> 0)) / 2 ** 32) | 0,
    multiplyHighUnsigned: (left, right) => INTEGER_FUNCTIONS.multiplyHighSigned(left >>> 0, right >>> 0),
};

/** `rightIdentity` is the right operand, if any, that leaves the left one unchanged. */
const defineOperator = (kind, evaluate, rightIdentity) => (left, right) => {
    if (isConstant(left) && isConstant(right)) {
        return evaluate(left | 0, right | 0) | 0;
    }

    return right === rightIdentity ? left : createNode(kind, left, right);
};

export const add = defineOperator('add', (left, right) => left + right, 0);
export const subtract = defineOperator('subtract', (left, right) => left - right, 0);
export const multiply = defineOperator('multiply', Math.imul, 1);
export const divideUnsigned = defineOperator('divideUnsigned', (left, right) => (left >>> 0) / (right >>> 0), 1);
export const multiplyHighSigned = defineOperator('multiplyHighSigned', INTEGER_FUNCTIONS.multiplyHighSigned);
export const multiplyHighUnsigned = defineOperator('multiplyHighUnsigned', INTEGER_FUNCTIONS.multiplyHighUnsigned);
export const and = defineOperator('and', (left, right) => left & right, -1);
export const or = defineOperator('or', (left, right) => left | right, 0);
export const xor = defineOperator('xor', (left, right) => left ^ right, 0);

// Shift amounts are taken modulo 32, as in both JavaScript and WebAssembly.
export const shiftLeft = defineOperator('shiftLeft', (value, amount) => value << amount, 0);
export const shiftRight = defineOperator('shiftRight', (value, amount) => value >>> amount, 0);
export const shiftRightSigned = defineOperator('shiftRightSigned', (value, amount) => value >> amount, 0);
export const rotateRight = defineOperator('rotateRight', INTEGER_FUNCTIONS.rotateRight, 0);

// Comparisons give 0 or 1.
export const isEqual = defineOperator('isEqual', (left, right) => left === right);
export const isNotEqual = defineOperator('isNotEqual', (left, right) => left !== right);
export const isLess = defineOperator('isLess', (left, right) => left < right);
export const isAtLeast = defineOperator('isAtLeast', (left, right) => left >= right);
export const isLessUnsigned = defineOperator('isLessUnsigned', (left, right) => left >>> 0 < right >>> 0);
export const isAtLeastUnsigned = defineOperator('isAtLeastUnsigned', (left, right) => left >>> 0 >= right >>> 0);

export const select = (condition, whenTrue, whenFalse) => {
    if (isConstant(condition)) {
        return condition ? whenTrue : whenFalse;
    }

    return createNode('select', condition, whenTrue, whenFalse);
};

/** Like `select`, but a constant `condition` keeps the other operand from being described at all. */
export const selectLazily = (condition, getWhenTrue, getWhenFalse) => {
    if (isConstant(condition)) {
        return condition ? getWhenTrue() : getWhenFalse();
    }

    return select(condition, getWhenTrue(), getWhenFalse());
};

export const countBits = (value) => (isConstant(value) ? INTEGER_FUNCTIONS.countBits(value) : createNode('countBits', value));

export const invert = (value) => xor(value, -1);

export const extractBits = (value, lowBit, bitCount = 1) => and(shiftRight(value, lowBit), (1 << bitCount) - 1);

export const extendSign = (value, bitCount) => shiftRightSigned(shiftLeft(value, 32 - bitCount), 32 - bitCount);
