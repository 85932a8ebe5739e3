import {SOUND_STATE_PARTS, createSound} from '../../../modules/cores/gb/sound/index.js';
import {createMachineState} from '../../../modules/cores/shared/machineState.js';
import {SEQUENCER_PERIOD} from '../../../modules/cores/shared/sound/frameSequencer.js';
import {GB_ADDRESS, GB_FRAME_DOTS, createGbHarness} from './soundHarness.js';

const COUNTING_WAVE = Array.from({length: 16}, (_, index) => 0x10 + index);
const ONE_TICK_NOTE = {NR21: 0x3f, NR22: 0xf0, NR24: 0xc0};

const getActiveChannels = (harness) => harness.read('NR52') & 0x0f;

describe('after boot', () => {
    const bootSound = () => {
        const sound = createSound(createMachineState('gb', SOUND_STATE_PARTS).views, {isColor: false});

        sound.powerOn(0, 0xabcc);

        return sound;
    };

    test('the registers hold the values that the boot ROM leaves', () => {
        const sound = bootSound();
        const values = Array.from({length: 0x17}, (_, index) => sound.readRegister(GB_ADDRESS.NR10 + index, 0));

        expect(Buffer.from(values).toString('hex')).toBe('80bff3ffbfff3f00ffbf7fff9fffbfffff0000bf77f3f1');
    });

    test('the output is silent', () => {
        const sound = bootSound();

        sound.beginFrame(0, true);

        expect(new Set(sound.endFrame(GB_FRAME_DOTS))).toEqual(new Set([0]));
    });
});

describe('master enable', () => {
    test('disabling sound clears the registers and blocks writes', () => {
        const harness = createGbHarness();

        harness.write({NR52: 0, NR12: 0xf0});

        expect(['NR12', 'NR50', 'NR52'].map(harness.read)).toEqual([0, 0, 0x70]);
    });

    test.each([
        [false, 0b00],
        [true, 0b10],
    ])('a length written while disabled counts only on the monochrome machine (isColor: %s)', (isColor, expectedChannels) => {
        const harness = createGbHarness({isColor});

        harness.write({NR52: 0, NR21: 0x3f});
        harness.write({NR52: 0x80, NR22: 0xf0, NR24: 0xc0});
        harness.advance(SEQUENCER_PERIOD);

        expect(getActiveChannels(harness)).toBe(expectedChannels);
    });
});

describe('frame sequencer', () => {
    test.each([
        [SEQUENCER_PERIOD / 2 - 4, 0b10],
        [SEQUENCER_PERIOD / 2, 0b00],
    ])('a divider reset ticks it only if the divider bit is set (at dot %i)', (time, expectedChannels) => {
        const harness = createGbHarness();

        harness.write(ONE_TICK_NOTE);
        harness.advance(time);
        harness.sound.resetDivider(time);

        expect(getActiveChannels(harness)).toBe(expectedChannels);
    });

    test('a switch to double speed delays its ticks by one cycle', () => {
        const harness = createGbHarness();

        harness.write(ONE_TICK_NOTE);
        harness.sound.switchSpeed(0, true);
        harness.advance(SEQUENCER_PERIOD);
        expect(getActiveChannels(harness)).toBe(0b10);
        harness.advance(2);
        expect(getActiveChannels(harness)).toBe(0);
    });

    test('enabling a length counter while its clock is high counts a tick', () => {
        const harness = createGbHarness();

        harness.write({...ONE_TICK_NOTE, NR24: 0x80});
        harness.advance(SEQUENCER_PERIOD);
        harness.write({NR24: 0x40});

        expect(getActiveChannels(harness)).toBe(0);
    });
});

describe('channel control', () => {
    test('disabling a DAC stops its channel', () => {
        const harness = createGbHarness();

        harness.write({NR12: 0xf0, NR14: 0x80, NR42: 0xf0, NR44: 0x80});
        harness.write({NR12: 0x07});

        expect(getActiveChannels(harness)).toBe(0b1000);
    });

    test('a sweep overflow stops the channel once the calculation has finished', () => {
        const harness = createGbHarness();

        harness.write({NR10: 0x11, NR12: 0xf0, NR14: 0x87});
        expect(getActiveChannels(harness)).toBe(1);
        harness.advance(16);
        expect(getActiveChannels(harness)).toBe(0);
    });

    test('leaving subtraction mode after a sweep calculation stops the channel', () => {
        const harness = createGbHarness();

        harness.write({NR10: 0x19, NR12: 0xf0, NR14: 0x81});
        harness.write({NR10: 0x11});

        expect(getActiveChannels(harness)).toBe(0);
    });

    test('writing 0x08 to a held increasing envelope increments the volume', () => {
        const harness = createGbHarness();

        harness.write({NR11: 0xc0, NR12: 0x58, NR14: 0x80});
        harness.advance(10000);
        harness.write({NR12: 0x08});

        expect(harness.read('PCM12')).toBe(6);
    });
});

describe('wave RAM while the channel plays', () => {
    /** Sample n is fetched at dot 6 + 6n. */
    const playUntil = (time, isColor) => {
        const harness = createGbHarness({isColor});

        harness.writeWaveRam(COUNTING_WAVE);
        harness.write({NR30: 0x80, NR33: 0xfd, NR34: 0x87});
        harness.advance(time);

        return harness;
    };

    test('the color machine reads the byte being played', () => {
        expect(playUntil(32, true).read('WAVE_RAM')).toBe(COUNTING_WAVE[2]);
    });

    test('the monochrome machine reads it only during a fetch', () => {
        expect([32, 36].map((time) => playUntil(time, false).read('WAVE_RAM'))).toEqual([0xff, COUNTING_WAVE[2]]);
    });

    test('on the monochrome machine, a trigger at a fetch copies that row to the start', () => {
        const harness = playUntil(64, false);

        harness.write({NR34: 0x87, NR30: 0x00});

        expect(harness.read('WAVE_RAM')).toBe(COUNTING_WAVE[4]);
    });
});
