import {NO_FIFO_REQUEST} from '../../../modules/cores/gba/sound/index.js';
import {computeMean, computePeak, computeRms, createSpectrum, measurePitch} from './signalAnalysis.js';
import {GBA_CYCLES_PER_SECOND, GBA_OFFSET, SQUARE_WAVE_BANK, createGbaHarness} from './soundHarness.js';

/** Output units per step of the 10-bit DAC. */
const DAC_STEP = 48;
const TONE_AMPLITUDE = 120 * DAC_STEP;
const FIFO_A_BOTH_SIDES = 0x0300;
const FIFO_A_FULL_VOLUME = 0x0004;

const createSine = (amplitude, samplesPerCycle) => (index) => Math.round(amplitude * Math.sin((2 * Math.PI * index) / samplesPerCycle));

const playSamples = ({getSample = createSine(100, 32), period = 512, ...registers} = {}) => {
    const harness = createGbaHarness();

    harness.write({SOUNDCNT_H: FIFO_A_BOTH_SIDES | FIFO_A_FULL_VOLUME, ...registers});
    harness.streamSamples(0, getSample);
    harness.startTimer(0, period);

    return harness;
};

describe('sample channels', () => {
    test.each([1254, 798, 512, 256])('a timer period of %i cycles sets the sample rate', (period) => {
        expect(measurePitch(playSamples({period}).recordSettled(0.2).left)).toBeCloseTo(GBA_CYCLES_PER_SECOND / period / 32, 0);
    });

    test.each([
        [4, FIFO_A_FULL_VOLUME],
        [2, 0],
    ])('a sample step is %i DAC steps with volume bits %i', (dacSteps, volumeBits) => {
        const {left} = playSamples({SOUNDCNT_H: FIFO_A_BOTH_SIDES | volumeBits}).recordSettled(0.1);

        expect(createSpectrum(left)(1024) / (100 * DAC_STEP)).toBeCloseTo(dacSteps, 1);
    });

    test('each FIFO has its own timer and side', () => {
        const harness = playSamples({SOUNDCNT_H: 0x520c});

        harness.streamSamples(1, createSine(100, 32));
        harness.startTimer(1, 1024);

        const {left, right} = harness.recordSettled(0.2);

        expect([left, right].map((signal) => Math.round(measurePitch(signal)))).toEqual([1024, 512]);
    });

    test('samples with an offset produce no DC', () => {
        const {left} = playSamples({getSample: (index) => 60 + createSine(30, 16)(index)}).recordSettled(0.5);

        expect(Math.abs(computeMean(left))).toBeLessThan(5);
    });

    test('a SOUNDBIAS of 0 clips the negative half of the signal', () => {
        const {left} = playSamples({SOUNDBIAS: 0}).recordSettled(0.05);

        expect(Math.min(...left)).toBe(0);
        expect(Math.max(...left)).toBeGreaterThan(390 * DAC_STEP);
    });

    test('clearing the master enable silences them', () => {
        const harness = playSamples();

        harness.record(0.05);
        harness.write({SOUNDCNT_X: 0});

        expect(computePeak(harness.recordSettled(0.05).left)).toBe(0);
    });
});

describe('DMA requests', () => {
    const queueWords = (wordCount) => {
        const harness = createGbaHarness();

        for (let index = 0; index < wordCount; index++) {
            harness.sound.writeWord(GBA_OFFSET.FIFO_A, 0, 0);
        }

        harness.startTimer(0, 100);

        return harness;
    };

    test('a streaming FIFO requests once per 16 samples', () => {
        const harness = playSamples();

        harness.finishFrame();

        const times = harness.requestTimes.slice(2);

        expect(new Set(times.slice(1).map((time, index) => time - times[index]))).toEqual(new Set([16 * 512]));
    });

    test.each([
        [3, 1],
        [4, 2],
        [7, 14],
        [8, 1],
    ])('a FIFO given %i words requests at overflow %i', (wordCount, overflowNumber) => {
        expect(queueWords(wordCount).sound.getNextFifoRequestTime(1)).toBe(overflowNumber * 100);
    });

    test('the reset bit empties a FIFO', () => {
        const harness = queueWords(7);

        harness.write({SOUNDCNT_H: 0x0800});

        expect(harness.sound.getNextFifoRequestTime(1)).toBe(100);
    });

    test('a request is taken once', () => {
        const {sound} = queueWords(7);

        expect([sound.takeFifoRequests(150), sound.takeFifoRequests(160)]).toEqual([0b10, 0]);
    });

    test('a refill cancels a pending request', () => {
        const {sound} = queueWords(3);

        [0, 1].forEach(() => sound.writeWord(GBA_OFFSET.FIFO_A, 0, 150));

        expect(sound.takeFifoRequests(160) & 1).toBe(0);
    });

    test.each([0, 2 ** 42])('a timer period of %d schedules no request', (period) => {
        const harness = queueWords(7);

        harness.startTimer(0, period);

        expect(harness.sound.getNextFifoRequestTime()).toBe(NO_FIFO_REQUEST);
    });
});

describe('tone channels', () => {
    const playPulse = (registers) => {
        const harness = createGbaHarness();

        harness.write({...registers, SOUND2CNT_L: 0xf080, SOUND2CNT_H: 0x8000 | 1920});

        return harness.recordSettled(0.1).left;
    };

    const playWave = (banks, registers) => {
        const harness = createGbaHarness();

        harness.writeWaveRam(banks[1]);
        harness.write({SOUND3CNT_L: 0x40});
        harness.writeWaveRam(banks[0]);
        harness.write({SOUND3CNT_L: 0x80, SOUND3CNT_H: 0x2000, ...registers, SOUND3CNT_X: 0x8000 | 1920});

        return harness.recordSettled(0.1).left;
    };

    test('a pulse has the same pitch as on the monochrome machine', () => {
        expect(measurePitch(playPulse())).toBeCloseTo(1024, 1);
    });

    test.each([
        [0, 0.25],
        [1, 0.5],
        [2, 1],
    ])('tone volume %i scales them by %f', (SOUNDCNT_H, expectedRatio) => {
        expect(computeRms(playPulse({SOUNDCNT_H})) / TONE_AMPLITUDE).toBeCloseTo(expectedRatio, 1);
    });

    test.each([
        [0x80, 512],
        [0xc0, 4096],
    ])('SOUND3CNT_L = %i plays the selected wave bank', (SOUND3CNT_L, expectedHertz) => {
        const banks = [SQUARE_WAVE_BANK, Array(8).fill([0xff, 0x00]).flat()];

        expect(measurePitch(playWave(banks, {SOUND3CNT_L}))).toBeCloseTo(expectedHertz, 0);
    });

    test('two-bank mode plays 64 samples', () => {
        expect(measurePitch(playWave([Array(16).fill(0xff), Array(16).fill(0)], {SOUND3CNT_L: 0xa0}))).toBeCloseTo(256, 0);
    });

    test('the forced wave volume is 75%', () => {
        expect(computeRms(playWave([SQUARE_WAVE_BANK, []], {SOUND3CNT_H: 0x8000})) / TONE_AMPLITUDE).toBeCloseTo(0.75, 1);
    });
});

test.each([
    ['SOUND1CNT_L', 0x007f],
    ['SOUND1CNT_H', 0xffc0],
    ['SOUND1CNT_X', 0x4000],
    ['SOUND3CNT_L', 0x00e0],
    ['SOUND3CNT_H', 0xe000],
    ['SOUND4CNT_L', 0xff00],
    ['SOUND4CNT_H', 0x40ff],
    ['SOUNDCNT_L', 0xff77],
    ['SOUNDCNT_H', 0x770f],
    ['SOUNDCNT_X', 0x0080],
    ['SOUNDBIAS', 0xc3fe],
])('%s returns only its readable bits', (name, expectedValue) => {
    const harness = createGbaHarness();

    harness.write({[name]: 0xffff});

    expect(harness.read(name)).toBe(expectedValue);
});
