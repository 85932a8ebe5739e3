// Cycle costs exclude the dispatcher. Those of Div, Sqrt and ArcTan are fitted to the mGBA suite's hardware measurements.
const DIVISION_BASE_CYCLES = 12;
const DIVISION_CYCLES_PER_BIT = 13;
const OPERAND_SWAP_CYCLES = 3;
const SQUARE_ROOT_BASE_CYCLES = 16;
const SQUARE_ROOT_STEP_CYCLES = 6;
const ARC_TANGENT_CYCLES = 54;
const QUADRANT_CYCLES = 40;

// Hastings' odd polynomial for the arc tangent, scaled by 2^17 / pi, highest power first.
const ARC_TANGENT_COEFFICIENTS = [0x00a9, 0x0390, 0x091c, 0x0fb6, 0x16aa, 0x2081, 0x3651, 0xa2f9];
const TANGENT_FRACTION_BITS = 14;
const QUARTER_TURN = 0x4000;
const HALF_TURN = 0x8000;
const ARC_TANGENT_2_R3 = 0x170;

/** Shift-and-subtract division takes one step for each bit of the quotient. */
const getDivisionCycles = (quotient) => DIVISION_CYCLES_PER_BIT * Math.max(32 - Math.clz32(Math.abs(quotient)), 1);

/** Each call reads and writes r0-r3 in `registers`, and returns its cycle count. */
export const createArithmeticCalls = (registers) => {
    // On hardware a zero denominator gives these results for numerators of -1, 0 and 1, and hangs for any other.
    const divideOperands = (numerator, denominator) => {
        const quotient = denominator === 0 ? Math.sign(numerator) || 1 : (numerator / denominator) | 0;

        registers[0] = quotient;
        registers[1] = numerator - Math.imul(quotient, denominator);
        registers[3] = Math.abs(quotient);

        return DIVISION_BASE_CYCLES + getDivisionCycles(quotient);
    };

    /** Newton's method from a power of two, because the cycle count depends on its steps. */
    const computeSquareRoot = () => {
        const square = registers[0] >>> 0;
        let cycles = SQUARE_ROOT_BASE_CYCLES;
        let nextEstimate = 1;
        let estimate;

        for (let remaining = square; nextEstimate < remaining; remaining >>>= 1) {
            nextEstimate <<= 1;
            cycles += SQUARE_ROOT_STEP_CYCLES;
        }

        do {
            estimate = nextEstimate;

            const quotient = estimate === 0 ? 0 : Math.floor(square / estimate);

            nextEstimate = (estimate + quotient) >> 1;
            cycles += SQUARE_ROOT_STEP_CYCLES + getDivisionCycles(quotient);
        } while (nextEstimate < estimate);

        registers[0] = estimate;

        return cycles;
    };

    /** Products wrap at 32 bits as on hardware, which matters for tangents beyond 1. */
    const computeArcTangent = () => {
        const tangent = registers[0];
        const negatedSquare = -(Math.imul(tangent, tangent) >> TANGENT_FRACTION_BITS);
        let sum = 0;

        for (const coefficient of ARC_TANGENT_COEFFICIENTS) {
            sum = (Math.imul(sum, negatedSquare) >> TANGENT_FRACTION_BITS) + coefficient;
        }

        registers[0] = Math.imul(tangent, sum) >> 16;
        registers[1] = negatedSquare;
        registers[3] = sum;

        return ARC_TANGENT_CYCLES;
    };

    const computeArcTangent2 = () => {
        const x = registers[0];
        const y = registers[1];
        const horizontalAngle = x < 0 ? HALF_TURN : 0;
        const verticalAngle = y < 0 ? HALF_TURN + QUARTER_TURN : QUARTER_TURN;
        let cycles = QUADRANT_CYCLES;
        let angle = y === 0 ? horizontalAngle : verticalAngle;

        if (x !== 0 && y !== 0) {
            // The angle is measured from the nearer axis, where the polynomial is accurate.
            const isNearHorizontal = Math.abs(x) >= Math.abs(y);

            cycles += isNearHorizontal ? divideOperands(y << TANGENT_FRACTION_BITS, x) : divideOperands(x << TANGENT_FRACTION_BITS, y);
            cycles += computeArcTangent();
            angle = isNearHorizontal ? horizontalAngle + registers[0] : verticalAngle - registers[0];
        }

        registers[0] = angle & 0xffff;
        registers[3] = ARC_TANGENT_2_R3;

        return cycles;
    };

    return {
        divide: () => divideOperands(registers[0], registers[1]),
        divideSwapped: () => OPERAND_SWAP_CYCLES + divideOperands(registers[1], registers[0]),
        computeSquareRoot,
        computeArcTangent,
        computeArcTangent2,
    };
};
