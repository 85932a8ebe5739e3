import {getNoteFrequency} from '../music.js';
import {getNoise} from '../noise.js';

const CPU_CLOCK_HZ = 2 ** 24;
const CYCLES_PER_FRAME = 280896;
// A whole number of samples fits in a frame, so a sample can be restarted by counting frames.
const SAMPLES_PER_FRAME = 176;
const CYCLES_PER_SAMPLE = CYCLES_PER_FRAME / SAMPLES_PER_FRAME;
const SAMPLE_RATE = CPU_CLOCK_HZ / CYCLES_PER_SAMPLE;
const CHIME_FRAME_COUNT = 24;
const CHIME_NOTE_GAP_SECONDS = 0.06;

const getSine = (cycleCount) => Math.sin(2 * Math.PI * cycleCount);
const getWhiteNoise = (time) => getNoise(Math.round(time * SAMPLE_RATE)) * 2 - 1;
const getBell = (frequency, time) => (time < 0 ? 0 : getSine(frequency * time) * Math.exp(-14 * time));

const getKick = (time) => 0.6 * getSine(50 * time + 3 * (1 - Math.exp(-40 * time))) * Math.exp(-22 * time);
const getSnare = (time) => (0.3 * getWhiteNoise(time) + 0.2 * getSine(190 * time)) * Math.exp(-26 * time);
const getHiHat = (time) => 0.14 * getWhiteNoise(time) * Math.exp(-80 * time);

const DRUM_PATTERN = [getKick, getHiHat, getSnare, getHiHat, getKick, getKick, getSnare, getHiHat];

/** Renders `getLevel(sampleIndex)` as 8-bit samples, then a frame of silence for the DMA channel to read ahead into. */
const renderSample = (frameCount, getLevel) =>
    Int8Array.from({length: (frameCount + 1) * SAMPLES_PER_FRAME}, (_, index) =>
        index < frameCount * SAMPLES_PER_FRAME ? Math.round(getLevel(index) * 127) : 0,
    );

/** Synthesizes one bar of drums and the coin's chime. */
export const buildSamples = (framesPerStep) => {
    const samplesPerStep = framesPerStep * SAMPLES_PER_FRAME;
    const [firstFrequency, secondFrequency] = ['E6', 'A6'].map(getNoteFrequency);
    const getDrumLevel = (index) => DRUM_PATTERN[Math.floor(index / samplesPerStep)]((index % samplesPerStep) / SAMPLE_RATE);
    const getChimeLevel = (index) =>
        0.3 * (getBell(firstFrequency, index / SAMPLE_RATE) + getBell(secondFrequency, index / SAMPLE_RATE - CHIME_NOTE_GAP_SECONDS));

    return {
        constants: {CYCLES_PER_SAMPLE, CHIME_FRAME_COUNT, DRUM_STEP_COUNT: DRUM_PATTERN.length},
        binaries: {drumSample: renderSample(DRUM_PATTERN.length * framesPerStep, getDrumLevel), chimeSample: renderSample(CHIME_FRAME_COUNT, getChimeLevel)},
    };
};
