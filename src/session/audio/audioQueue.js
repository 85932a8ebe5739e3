import {createResampler} from './resampler.js';

const INITIAL_LATENCY_SECONDS = 0.08;
const MAX_LATENCY_SECONDS = 0.16;
const LATENCY_STEP_SECONDS = 0.02;

// In fast forward, excerpts of about this length play at normal pitch, and the rest is skipped.
const EXCERPT_SECONDS = 0.06;

// The display and audio clocks drift apart. A rate correction of at most 0.5% is inaudible.
const MAX_RATE_CORRECTION = 0.005;
const LEVEL_SMOOTHING = 0.02;

const FADE_SAMPLE_COUNT = 192;
const BUFFER_SAMPLE_COUNT = 16384;

/**
 * Turns the core's samples into gapless output, whatever the speed.
 * `sink` is `{sampleRate, getPosition(), play(left, right, position)}`, with positions in samples. Its position is null while it cannot play.
 * The last FADE_SAMPLE_COUNT samples are always held back, so that any cut can be faded.
 */
export const createAudioQueue = (sink) => {
    const channels = [0, 1].map((channelIndex) => ({resampler: createResampler(channelIndex), buffer: new Float32Array(BUFFER_SAMPLE_COUNT)}));
    let latencySeconds = INITIAL_LATENCY_SECONDS;
    let writePosition = null;
    let averageLevelError = 0;
    let isSkipping = false;
    let underrunCount = 0;

    const playRange = (startIndex, endIndex) => {
        sink.play(channels[0].buffer.subarray(startIndex, endIndex), channels[1].buffer.subarray(startIndex, endIndex), writePosition);
        writePosition += endIndex - startIndex;
    };

    /** Blends the held-back samples into the FADE_SAMPLE_COUNT samples that follow them. */
    const crossfade = () => {
        for (const {buffer} of channels) {
            for (let index = 0; index < FADE_SAMPLE_COUNT; index++) {
                const weight = index / FADE_SAMPLE_COUNT;

                buffer[FADE_SAMPLE_COUNT + index] = buffer[index] * (1 - weight) + buffer[FADE_SAMPLE_COUNT + index] * weight;
            }
        }
    };

    const startFromSilence = (playPosition) => {
        if (writePosition !== null) {
            underrunCount++;
            latencySeconds = Math.min(latencySeconds + LATENCY_STEP_SECONDS, MAX_LATENCY_SECONDS);
        }

        writePosition = playPosition + Math.round(latencySeconds * sink.sampleRate);
        averageLevelError = 0;
        isSkipping = false;
        channels.forEach(({buffer}) => buffer.fill(0, 0, FADE_SAMPLE_COUNT));
    };

    const appendSamples = (samples, step, isDiscontinuous) => {
        const [endIndex] = channels.map(({resampler, buffer}) => resampler.resample(samples, step, buffer, FADE_SAMPLE_COUNT));

        if (isDiscontinuous) {
            crossfade();
        }

        const startIndex = isDiscontinuous ? FADE_SAMPLE_COUNT : 0;
        const heldBackIndex = endIndex - FADE_SAMPLE_COUNT;

        if (heldBackIndex > startIndex) {
            playRange(startIndex, heldBackIndex);
        }

        channels.forEach(({buffer}) => buffer.copyWithin(0, heldBackIndex, endIndex));
    };

    const pushSamples = (samples, sampleRate) => {
        const playPosition = sink.getPosition();

        if (playPosition === null) {
            writePosition = null;

            return;
        }

        const isStarting = writePosition === null || writePosition < playPosition;

        if (isStarting) {
            startFromSilence(playPosition);
        }

        const excessSeconds = (writePosition - playPosition) / sink.sampleRate - latencySeconds;
        const wasSkipping = isSkipping;

        isSkipping = excessSeconds > (wasSkipping ? 0 : EXCERPT_SECONDS);

        if (!isSkipping) {
            averageLevelError += (excessSeconds / latencySeconds - averageLevelError) * LEVEL_SMOOTHING;
            appendSamples(samples, (sampleRate / sink.sampleRate) * (1 + averageLevelError * MAX_RATE_CORRECTION), isStarting || wasSkipping);
        }
    };

    const fadeOut = () => {
        if (writePosition === null) {
            return;
        }

        channels.forEach(({buffer}) => buffer.fill(0, FADE_SAMPLE_COUNT, FADE_SAMPLE_COUNT * 2));
        crossfade();
        playRange(FADE_SAMPLE_COUNT, FADE_SAMPLE_COUNT * 2);
        writePosition = null;
    };

    return {pushSamples, fadeOut, getUnderrunCount: () => underrunCount};
};
