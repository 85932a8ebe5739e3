import {DOTS_PER_SECOND} from '../../../modules/cores/shared/sound/clock.js';
import {SAMPLE_RATE} from '../../../modules/cores/shared/sound/stepSynthesizer.js';
import {computeMean, computePeak, computeRms, createSpectrum, measurePitch, sliceSeconds} from './signalAnalysis.js';
import {GB_FRAME_DOTS, SQUARE_WAVE_BANK, createGbHarness} from './soundHarness.js';

/** Half the span of one channel at full volume. */
const FULL_AMPLITUDE = 3360;

const getPulseHertz = (frequency) => 131072 / (2048 - frequency);

const playPulse = ({frequency = 1920, ...registers} = {}) => {
    const harness = createGbHarness();

    harness.write({NR11: 0x80, NR12: 0xf0, ...registers});
    harness.write({NR13: frequency & 0xff, NR14: 0x80 | (frequency >> 8)});

    return harness;
};

const playWave = ({frequency = 1920, ...registers} = {}) => {
    const harness = createGbHarness();

    harness.writeWaveRam(SQUARE_WAVE_BANK);
    harness.write({NR30: 0x80, NR32: 0x20, ...registers, NR33: frequency & 0xff, NR34: 0x80 | (frequency >> 8)});

    return harness;
};

const playNoise = (NR43) => {
    const harness = createGbHarness();

    harness.write({NR42: 0xf0, NR43, NR44: 0x80});

    return harness;
};

describe('pitch', () => {
    test.each([1046, 1750, 2000])('a pulse channel at frequency value %i plays 131072 / (2048 - value) Hz', (frequency) => {
        expect(measurePitch(playPulse({frequency}).recordSettled(0.2).left)).toBeCloseTo(getPulseHertz(frequency), 1);
    });

    test('the wave channel plays an octave below a pulse channel', () => {
        expect(measurePitch(playWave({frequency: 1750}).recordSettled(0.2).left)).toBeCloseTo(getPulseHertz(1750) / 2, 1);
    });

    test('short-mode noise repeats every 127 steps', () => {
        const getAmplitude = createSpectrum(playNoise(0x0c).recordSettled(0.2).left);
        const repeatHertz = 65536 / 127;

        expect(getAmplitude(repeatHertz)).toBeGreaterThan(100 * getAmplitude(1.5 * repeatHertz));
    });

    test('a sweep step lowers the frequency value by the shifted value', () => {
        const {left} = playPulse({frequency: 1920, NR10: 0x7c}).record(0.11);

        expect(measurePitch(sliceSeconds(left, 0.06, 0.1))).toBeCloseTo(getPulseHertz(1920 - (1920 >> 4)), 0);
    });

    test('the sample count does not drift from 48,000 a second', () => {
        const harness = createGbHarness();

        harness.advance(200 * GB_FRAME_DOTS);

        expect(harness.left).toHaveLength(Math.floor((200 * GB_FRAME_DOTS * SAMPLE_RATE) / DOTS_PER_SECOND));
    });
});

describe('level', () => {
    const measureLevel = (harness) => computeRms(harness.recordSettled(0.1).left) / FULL_AMPLITUDE;

    test.each([15, 8, 1])('a pulse at volume %i is proportionally loud', (volume) => {
        expect(measureLevel(playPulse({NR12: volume << 4})) / (volume / 15)).toBeCloseTo(1, 1);
    });

    test.each([
        [0, 0.125],
        [1, 0.25],
        [2, 0.5],
        [3, 0.75],
    ])('duty %i is high for %f of the time', (duty, expectedRatio) => {
        const {left} = playPulse({frequency: 1750, NR11: duty << 6}).recordSettled(0.3);
        const midpoint = (Math.max(...left) + Math.min(...left)) / 2;

        expect(computeMean(left.map((sample) => (sample > midpoint ? 1 : 0)))).toBeCloseTo(expectedRatio, 2);
    });

    test.each([
        [0x00, 0],
        [0x20, 15],
        [0x40, 7],
        [0x60, 3],
        [0xa0, 15],
    ])('NR32 = %i shifts a wave sample of 15 to %i', (NR32, expectedOutput) => {
        expect(measureLevel(playWave({NR32})) * 15).toBeCloseTo(expectedOutput, 0);
    });

    test('the master volume scales the output in eighths', () => {
        expect(measureLevel(playPulse({NR50: 0x11}))).toBeCloseTo(2 / 8, 2);
    });

    test.each([
        [0x00, 524288],
        [0x03, 87381],
        [0x04, 65536],
        [0x05, 52429],
    ])('white noise at NR43 = %i has the spectral density of %i steps a second', (NR43, stepRate) => {
        const measureDensity = (harness) => {
            const getAmplitude = createSpectrum(harness.recordSettled(0.1).left);

            return computeRms(Array.from({length: 300}, (_, index) => getAmplitude(500 + index * 15)));
        };

        expect(measureDensity(playNoise(NR43)) / measureDensity(playNoise(0x07)) / Math.sqrt(37449 / stepRate)).toBeCloseTo(1, 0.5);
    });

    test('four channels at full volume do not clip', () => {
        const harness = playWave({frequency: 1984});

        harness.write({NR11: 0xc0, NR12: 0xf0, NR13: 0x80, NR14: 0x87, NR21: 0xc0, NR22: 0xf0, NR23: 0x80, NR24: 0x87, NR42: 0xf0, NR43: 0x21, NR44: 0x80});

        const peak = computePeak(harness.record(0.3).left);

        expect(peak).toBeGreaterThan(20000);
        expect(peak).toBeLessThan(32767);
    });

    test('master volume writes play samples through a silent channel whose DAC is enabled', () => {
        const harness = playPulse({NR12: 0x08});

        for (let halfCycle = 0; halfCycle < 400; halfCycle++) {
            harness.write({NR50: halfCycle & 1 ? 0x77 : 0x00});
            harness.advance(2048);
        }

        expect(measurePitch(sliceSeconds(harness.left, 0.1))).toBeCloseTo(1024, 0);
    });
});

describe('envelope and length', () => {
    const measureVolume = (signal, seconds) => createSpectrum(sliceSeconds(signal, seconds, seconds + 0.02))(1024) / ((4 / Math.PI) * (FULL_AMPLITUDE / 15));
    const measureVolumes = (NR12, stepCount) => {
        const {left} = playPulse({NR12}).record(stepCount / 32);

        return Array.from({length: stepCount}, (_, step) => Math.round(measureVolume(left, step / 32 + 0.005)));
    };

    test('a decreasing envelope steps every pace / 64 s and stays at 0', () => {
        expect(measureVolumes(0x42, 7)).toEqual([4, 3, 2, 1, 0, 0, 0]);
    });

    test('an increasing envelope stays at 15', () => {
        expect(measureVolumes(0xca, 6)).toEqual([12, 13, 14, 15, 15, 15]);
    });

    test('the length counter ends a note after (64 - length) / 256 s', () => {
        const harness = playPulse({NR11: 0x80 | 32});

        harness.write({NR14: 0x47});

        const {left} = harness.record(0.2);

        expect([0.1, 0.126].map((seconds) => Math.round(measureVolume(left, seconds)))).toEqual([15, 0]);
    });
});

describe('stereo', () => {
    test.each([
        ['left', 'right', 0x10],
        ['right', 'left', 0x01],
    ])('a channel routed to the %s is absent from the %s', (routedSide, silentSide, NR51) => {
        const output = playPulse({NR51}).recordSettled(0.1);

        expect(computeRms(output[routedSide]) / FULL_AMPLITUDE).toBeCloseTo(1, 1);
        expect(computePeak(output[silentSide])).toBe(0);
    });

    test('each side has its own master volume', () => {
        const {left, right} = playPulse({NR50: 0x73}).recordSettled(0.1);

        expect(computeRms(left) / computeRms(right)).toBeCloseTo(2, 2);
    });
});

describe('signal quality', () => {
    test('an asymmetric waveform has no DC offset', () => {
        expect(Math.abs(computeMean(playPulse({NR11: 0xc0}).recordSettled(0.5).left))).toBeLessThan(5);
    });

    test('the output returns to exact silence after a note', () => {
        const harness = playPulse({NR12: 0xf1});

        harness.record(0.3);

        expect(computePeak(harness.recordSettled(0.1).left)).toBe(0);
    });

    test.each([1987, 2019, 2037])('aliases of a pulse at frequency value %i are 50 dB below the fundamental', (frequency) => {
        const fundamental = getPulseHertz(frequency);
        const getAmplitude = createSpectrum(playPulse({frequency, NR11: 0x00}).recordSettled(0.1).left);
        const isHarmonic = (hertz) => Math.abs(hertz - Math.round(hertz / fundamental) * fundamental) < 100;
        const probes = Array.from({length: 2000}, (_, index) => index * 10).filter((hertz) => !isHarmonic(hertz));

        expect(20 * Math.log10(computePeak(probes.map(getAmplitude)) / getAmplitude(fundamental))).toBeLessThan(-50);
    });

    test.each([
        ['pulse', playPulse],
        ['wave', playWave],
    ])('an ultrasonic %s is silent', (_, playChannel) => {
        expect(computePeak(playChannel({frequency: 2047}).recordSettled(0.1).left)).toBe(0);
    });

    describe('when the level changes outside audible frames', () => {
        const holdHighLevel = (harness) => {
            harness.writeWaveRam(Array(16).fill(0xff));
            harness.write({NR30: 0x80, NR32: 0x20, NR34: 0x87});
            harness.record(0.2);
        };

        test('enabling audio does not click', () => {
            const harness = createGbHarness();

            harness.setAudioEnabled(false);
            holdHighLevel(harness);
            harness.setAudioEnabled(true);

            expect(computePeak(harness.record(0.05).left)).toBe(0);
            expect(harness.read('PCM34')).toBe(15);
        });

        test('loading a state does not click', () => {
            const harness = createGbHarness();
            const silentSnapshot = harness.state.createSnapshot();

            holdHighLevel(harness);
            harness.state.restoreSnapshot(silentSnapshot);
            harness.setAudioEnabled(true);
            harness.write({NR30: 0x00});

            expect(computePeak(harness.record(0.05).left)).toBe(0);
        });
    });
});
