import {createResampler} from './resampler.js';

const INITIAL_LATENCY_SECONDS = 0.08;
const MAX_LATENCY_SECONDS = 0.16;
const LATENCY_STEP_SECONDS = 0.02;
const LOW_LEVEL_SECONDS = 0.07;

// Each call of the sink is costly on a slow device, so at the maximum latency frames are gathered into a batch while this much sound is scheduled.
const BATCHING_LEVEL_SECONDS = 0.075;
const BATCH_SECONDS = 0.045;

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
    let bufferedCount = 0;
    let averageLevelError = 0;
    let isSkipping = false;
    let underrunCount = 0;

    const dropSamples = (sampleCount) => {
        channels.forEach(({buffer}) => buffer.copyWithin(0, sampleCount, bufferedCount));
        bufferedCount -= sampleCount;
    };

    const playSamples = (sampleCount) => {
        if (sampleCount > 0) {
            sink.play(channels[0].buffer.subarray(0, sampleCount), channels[1].buffer.subarray(0, sampleCount), writePosition);
            writePosition += sampleCount;
            dropSamples(sampleCount);
        }
    };

    const getPlayableCount = () => bufferedCount - FADE_SAMPLE_COUNT;

    /** Blends the held-back samples into the FADE_SAMPLE_COUNT samples that follow them. */
    const crossfade = () => {
        for (const {buffer} of channels) {
            for (let index = 0; index < FADE_SAMPLE_COUNT; index++) {
                const weight = index / FADE_SAMPLE_COUNT;

                buffer[FADE_SAMPLE_COUNT + index] = buffer[index] * (1 - weight) + buffer[FADE_SAMPLE_COUNT + index] * weight;
            }
        }

        dropSamples(FADE_SAMPLE_COUNT);
    };

    const startFromSilence = (playPosition) => {
        if (writePosition !== null) {
            underrunCount++;
            latencySeconds = Math.min(latencySeconds + LATENCY_STEP_SECONDS, MAX_LATENCY_SECONDS);
        }

        writePosition = playPosition + Math.round(latencySeconds * sink.sampleRate);
        averageLevelError = 0;
        isSkipping = false;
        bufferedCount = FADE_SAMPLE_COUNT;
        channels.forEach(({buffer}) => buffer.fill(0, 0, FADE_SAMPLE_COUNT));
    };

    const appendSamples = (samples, step) => {
        [bufferedCount] = channels.map(({resampler, buffer}) => resampler.resample(samples, step, buffer, bufferedCount));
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

        const scheduledSeconds = (writePosition - playPosition) / sink.sampleRate;
        const excessSeconds = scheduledSeconds + getPlayableCount() / sink.sampleRate - latencySeconds;
        const wasSkipping = isSkipping;

        isSkipping = excessSeconds > (wasSkipping ? 0 : EXCERPT_SECONDS);

        if (!isSkipping) {
            averageLevelError += (excessSeconds / latencySeconds - averageLevelError) * LEVEL_SMOOTHING;
            appendSamples(samples, (sampleRate / sink.sampleRate) * (1 + averageLevelError * MAX_RATE_CORRECTION));

            if (isStarting || wasSkipping) {
                crossfade();
            }
        }

        const canWait = latencySeconds === MAX_LATENCY_SECONDS && scheduledSeconds >= BATCHING_LEVEL_SECONDS;

        if (isSkipping || !canWait || getPlayableCount() >= BATCH_SECONDS * sink.sampleRate) {
            playSamples(getPlayableCount());
        }
    };

    const fadeOut = () => {
        if (writePosition === null) {
            return;
        }

        playSamples(getPlayableCount());
        bufferedCount = FADE_SAMPLE_COUNT * 2;
        channels.forEach(({buffer}) => buffer.fill(0, FADE_SAMPLE_COUNT, bufferedCount));
        crossfade();
        playSamples(bufferedCount);
        writePosition = null;
    };

    /** Queues as much sound as is allowed from the next start on, which rides out longer stalls. */
    const maximizeLatency = () => {
        latencySeconds = MAX_LATENCY_SECONDS;
    };

    const isRunningLow = () => writePosition !== null && writePosition + getPlayableCount() - sink.getPosition() < LOW_LEVEL_SECONDS * sink.sampleRate;

    return {pushSamples, fadeOut, isRunningLow, maximizeLatency, getUnderrunCount: () => underrunCount};
};
