import {SAMPLE_RATE} from '../../../modules/cores/shared/sound/stepSynthesizer.js';

export const computeMean = (signal) => signal.reduce((sum, value) => sum + value, 0) / signal.length;

export const computeRms = (signal) => Math.sqrt(computeMean(signal.map((value) => value * value)));

export const computePeak = (signal) => signal.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);

export const sliceSeconds = (signal, start, end = Infinity) => signal.slice(Math.round(start * SAMPLE_RATE), Math.round(end * SAMPLE_RATE));

/** The frequency in hertz, from the rising zero crossings. */
export const measurePitch = (signal) => {
    const crossings = signal.flatMap((value, index) => (signal[index - 1] < 0 && value >= 0 ? [index - value / (value - signal[index - 1])] : []));

    return ((crossings.length - 1) * SAMPLE_RATE) / (crossings.at(-1) - crossings[0]);
};

/** Returns a function that gives the amplitude of the sine component at a frequency, from a Blackman-windowed Goertzel filter. */
export const createSpectrum = (signal) => {
    const weights = signal.map((_, index) => {
        const angle = (2 * Math.PI * index) / signal.length;

        return 0.42 - 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle);
    });
    const weightSum = computeMean(weights) * weights.length;

    return (hertz) => {
        const coefficient = 2 * Math.cos((2 * Math.PI * hertz) / SAMPLE_RATE);
        let current = 0;
        let previous = 0;

        for (let index = 0; index < signal.length; index++) {
            const next = signal[index] * weights[index] + coefficient * current - previous;

            previous = current;
            current = next;
        }

        return (2 * Math.sqrt(current * current + previous * previous - coefficient * current * previous)) / weightSum;
    };
};
