import {DOTS_PER_SECOND} from './clock.js';
import {FRACTION_BITS, POSITIONS_PER_SAMPLE, TAP_COUNT, addBandLimitedDelta, addInterpolatedDelta} from './stepKernel.js';

export const SAMPLE_RATE = 48000;

const POSITIONS_PER_DOT = (SAMPLE_RATE * POSITIONS_PER_SAMPLE) / DOTS_PER_SECOND;
const MAX_SAMPLE_COUNT = 8192;

/** The taps of a step can extend into the next frame. */
const FRAMES_PER_STEP = 2;

const HIGH_PASS_HERTZ = 20;
const INTEGRATOR_DECAY = Math.exp((-2 * Math.PI * HIGH_PASS_HERTZ) / SAMPLE_RATE);
const SILENCE_THRESHOLD = 1e-3;
const INT16_MIN = -32768;
const INT16_MAX = 32767;

/** A decaying integrator would reach denormal numbers, which are slow on some processors. */
const flushToZero = (value) => (Math.abs(value) < SILENCE_THRESHOLD ? 0 : value);

/**
 * Converts amplitude steps, in any order within a frame, to interleaved 16-bit stereo. Steps are stored as differences,
 * and the integrator that sums them decays, which is the DC-blocking filter. Nothing here is machine state.
 */
export const createStepSynthesizer = () => {
    const [leftDeltas, rightDeltas, centerDeltas] = [0, 1, 2].map(() => new Float64Array(MAX_SAMPLE_COUNT + TAP_COUNT));
    const integrators = new Float64Array(2);
    const samples = new Int16Array(MAX_SAMPLE_COUNT * 2);
    const sampleViewsByCount = new Map();
    let isEnabled = false;
    let dirtyFrameCount = 0;
    let startTime = 0;
    let startPosition = 0;
    let minimumSample = INT16_MIN;
    let maximumSample = INT16_MAX;

    const getPosition = (time) => (Math.imul(time - startTime, POSITIONS_PER_DOT) + startPosition) | 0;

    const addStep = (time, leftAmplitude, rightAmplitude) => {
        const position = getPosition(time);

        dirtyFrameCount = FRAMES_PER_STEP;

        if (leftAmplitude === rightAmplitude) {
            addBandLimitedDelta(centerDeltas, position, leftAmplitude);

            return;
        }

        if (leftAmplitude !== 0) {
            addBandLimitedDelta(leftDeltas, position, leftAmplitude);
        }

        if (rightAmplitude !== 0) {
            addBandLimitedDelta(rightDeltas, position, rightAmplitude);
        }
    };

    /** A cheaper `addStep` for white noise, whose aliases are also white noise. */
    const addNoiseStep = (time, leftAmplitude, rightAmplitude) => {
        const position = getPosition(time);

        dirtyFrameCount = FRAMES_PER_STEP;
        addInterpolatedDelta(leftDeltas, position, leftAmplitude);
        addInterpolatedDelta(rightDeltas, position, rightAmplitude);
    };

    const integrateDeltas = (sampleCount, minimum, maximum) => {
        let left = integrators[0];
        let right = integrators[1];

        for (let index = 0; index < sampleCount; index++) {
            left = left * INTEGRATOR_DECAY + (leftDeltas[index] + centerDeltas[index]);
            right = right * INTEGRATOR_DECAY + (rightDeltas[index] + centerDeltas[index]);
            samples[index * 2] = Math.max(minimum, Math.min(left | 0, maximum));
            samples[index * 2 + 1] = Math.max(minimum, Math.min(right | 0, maximum));
        }

        integrators[0] = flushToZero(left);
        integrators[1] = flushToZero(right);
    };

    /** Keeps the taps that extend past the end of the frame for the next one. */
    const discardDeltas = (deltas, sampleCount) => {
        deltas.copyWithin(0, sampleCount, sampleCount + TAP_COUNT);
        deltas.fill(0, TAP_COUNT, sampleCount + TAP_COUNT);
    };

    const renderSamples = (sampleCount) => {
        if (dirtyFrameCount === 0 && integrators[0] === 0 && integrators[1] === 0) {
            samples.fill(0, 0, sampleCount * 2);

            return;
        }

        integrateDeltas(sampleCount, minimumSample, maximumSample);
        discardDeltas(leftDeltas, sampleCount);
        discardDeltas(rightDeltas, sampleCount);
        discardDeltas(centerDeltas, sampleCount);

        if (dirtyFrameCount !== 0 && sampleCount >= TAP_COUNT) {
            dirtyFrameCount--;
        }
    };

    const getSampleView = (sampleCount) => {
        if (!sampleViewsByCount.has(sampleCount)) {
            sampleViewsByCount.set(sampleCount, samples.subarray(0, sampleCount * 2));
        }

        return sampleViewsByCount.get(sampleCount);
    };

    const noSamples = getSampleView(0);

    /** Drops the sound that is still decaying in the filters. */
    const reset = () => {
        [leftDeltas, rightDeltas, centerDeltas, integrators].forEach((values) => values.fill(0));
        startPosition = 0;
    };

    const beginFrame = (time, isAudioEnabled) => {
        startTime = time;
        isEnabled = isAudioEnabled;
    };

    const endFrame = (time) => {
        if (!isEnabled) {
            return noSamples;
        }

        const endPosition = getPosition(time);
        // A state loaded in the middle of a frame can move `time` anywhere.
        const sampleCount = Math.max(0, Math.min(endPosition >> FRACTION_BITS, MAX_SAMPLE_COUNT));

        renderSamples(sampleCount);
        startPosition = endPosition & (POSITIONS_PER_SAMPLE - 1);
        isEnabled = false;

        return getSampleView(sampleCount);
    };

    const setClippingRange = (minimum, maximum) => {
        minimumSample = Math.max(minimum, INT16_MIN);
        maximumSample = Math.min(maximum, INT16_MAX);
    };

    return {reset, addStep, addNoiseStep, beginFrame, endFrame, setClippingRange};
};
