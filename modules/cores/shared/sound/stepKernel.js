export const TAP_COUNT = 16;
export const PHASE_BITS = 8;
export const PHASE_COUNT = 1 << PHASE_BITS;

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
export const STEP_KERNEL = computeStepKernel();
