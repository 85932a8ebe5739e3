export const TAP_COUNT = 16;

/** Positions are fixed-point sample indexes. With 15 fraction bits a dot is exactly 375 units, so the rate never drifts. */
export const FRACTION_BITS = 15;
export const POSITIONS_PER_SAMPLE = 1 << FRACTION_BITS;

const PHASE_BITS = 8;
const PHASE_COUNT = 1 << PHASE_BITS;
const CENTER_TAP = TAP_COUNT / 2 - 1;

/** In cycles per sample. The transition band ends before the frequencies that would alias below 20 kHz. */
const CUTOFF = 0.44;
const KAISER_BETA = 6.5;
const BESSEL_TERM_COUNT = 20;

/** The modified Bessel function of the first kind and order zero, from its power series. */
const computeBessel = (x) => {
    let sum = 1;
    let term = 1;

    for (let k = 1; k < BESSEL_TERM_COUNT; k++) {
        term *= (x * x) / (4 * k * k);
        sum += term;
    }

    return sum;
};

/** The running integral of a Kaiser-windowed sinc, from 0 to 1, at PHASE_COUNT points per sample. */
const computeStepResponse = () => {
    const halfWidth = (TAP_COUNT - 1) / 2;
    const pointCount = (TAP_COUNT - 1) * PHASE_COUNT;
    const integral = new Float64Array(pointCount + 1);

    for (let point = 0; point < pointCount; point++) {
        const distance = (point + 0.5) / PHASE_COUNT - halfWidth;
        const windowGain = computeBessel(KAISER_BETA * Math.sqrt(1 - (distance / halfWidth) ** 2));

        integral[point + 1] = integral[point] + (windowGain * Math.sin(2 * Math.PI * CUTOFF * distance)) / distance;
    }

    return integral.map((value) => value / integral[pointCount]);
};

const computeStepKernel = () => {
    const response = computeStepResponse();
    const getResponse = (point) => response[Math.max(0, Math.min(point, response.length - 1))];

    return Float32Array.from({length: PHASE_COUNT * TAP_COUNT}, (_, index) => {
        const point = (index % TAP_COUNT) * PHASE_COUNT - Math.floor(index / TAP_COUNT);

        return getResponse(point + PHASE_COUNT) - getResponse(point);
    });
};

/** For each sub-sample phase, the sample-to-sample differences of a band-limited unit step. Each row sums to 1. */
const STEP_KERNEL = computeStepKernel();

export const addBandLimitedDelta = (deltas, position, amplitude) => {
    const endIndex = (position >> FRACTION_BITS) + TAP_COUNT;
    let kernelIndex = ((position >> (FRACTION_BITS - PHASE_BITS)) & (PHASE_COUNT - 1)) * TAP_COUNT;

    // The hottest loop of audible frames, unrolled by four.
    for (let index = position >> FRACTION_BITS; index < endIndex; index += 4, kernelIndex += 4) {
        deltas[index] += amplitude * STEP_KERNEL[kernelIndex];
        deltas[index + 1] += amplitude * STEP_KERNEL[kernelIndex + 1];
        deltas[index + 2] += amplitude * STEP_KERNEL[kernelIndex + 2];
        deltas[index + 3] += amplitude * STEP_KERNEL[kernelIndex + 3];
    }
};

/** A two-tap step with the same delay as the band-limited one. */
export const addInterpolatedDelta = (deltas, position, amplitude) => {
    const sampleIndex = (position >> FRACTION_BITS) + CENTER_TAP;
    const lateAmplitude = (amplitude * (position & (POSITIONS_PER_SAMPLE - 1))) / POSITIONS_PER_SAMPLE;

    deltas[sampleIndex] += amplitude - lateAmplitude;
    deltas[sampleIndex + 1] += lateAmplitude;
};
