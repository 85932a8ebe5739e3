const LONG_WIDTH = 15;
const SHORT_WIDTH = 7;
const SHORT_FEEDBACK_BIT = 1 << (SHORT_WIDTH - 1);

/** After this many short-mode steps, the upper bits hold nothing but earlier feedback. */
const SHORT_MODE_SETTLING_STEPS = LONG_WIDTH - SHORT_WIDTH;

/** Shifts the 15-bit register `stepCount` times at once. `stepCount` is at most 14. */
export const stepLongLfsr = (lfsr, stepCount) => {
    const feedback = ~(lfsr ^ (lfsr >> 1)) & ((1 << stepCount) - 1);

    return (lfsr >> stepCount) | (feedback << (LONG_WIDTH - stepCount));
};

export const stepLfsr = (lfsr, isShort) => {
    const shifted = stepLongLfsr(lfsr, 1);

    return isShort ? (shifted & ~SHORT_FEEDBACK_BIT) | ((shifted >> SHORT_MODE_SETTLING_STEPS) & SHORT_FEEDBACK_BIT) : shifted;
};

/** The register's values in order, and the position of each. The cycle holds every `width`-bit value but all ones. */
const createSequence = (width) => {
    const period = (1 << width) - 1;
    const values = new Uint16Array(period);
    const positions = new Uint16Array(period);
    let lfsr = 0;

    for (let step = 0; step < period + SHORT_MODE_SETTLING_STEPS; step++) {
        values[step % period] = lfsr;
        positions[lfsr & period] = step % period;
        lfsr = stepLfsr(lfsr, width === SHORT_WIDTH);
    }

    return {period, values, positions};
};

const LONG_SEQUENCE = createSequence(LONG_WIDTH);
const SHORT_SEQUENCE = createSequence(SHORT_WIDTH);
const LOCKED_LFSR = LONG_SEQUENCE.period;

/** The register's value after `stepCount` steps, in constant time. */
export const jumpLfsr = (lfsr, isShort, stepCount) => {
    if (stepCount < SHORT_MODE_SETTLING_STEPS) {
        let result = lfsr;

        for (let step = 0; step < stepCount; step++) {
            result = stepLfsr(result, isShort);
        }

        return result;
    }

    const {period, values, positions} = isShort ? SHORT_SEQUENCE : LONG_SEQUENCE;
    const activeBits = lfsr & period;

    return activeBits === period ? LOCKED_LFSR : values[(positions[activeBits] + stepCount) % period];
};
