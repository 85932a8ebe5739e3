import {BIOS_CALL} from '../../../../modules/cores/gba/bios/calls/index.js';
import {IO_ADDRESS} from '../../../../modules/cores/gba/bios/calls/ioAddresses.js';
import {DESTINATION, EMPTY_FUNCTION_ADDRESS, SOURCE, createBios} from './fixtures.js';

test.each([
    [0, 0x4000],
    [7, 0x4200],
])('SoundBias with %i sets the level and keeps the resolution', (parameter, expected) => {
    const bios = createBios();

    bios.bus.write16(IO_ADDRESS.SOUNDBIAS, 0x4100);
    bios.runCall(BIOS_CALL.SOUND_BIAS, parameter);

    expect(bios.bus.read16(IO_ADDRESS.SOUNDBIAS)).toBe(expected);
});

test.each([
    ['its own key', 60, 0, 10000],
    ['an octave higher', 72, 0, 20000],
    ['a semitone higher', 61, 0, 10594],
    ['half a semitone higher', 60, 128, 10297],
])('MidiKey2Freq gives the rate of a 10 kHz wave at %s', (_, key, fraction, expected) => {
    const bios = createBios();

    bios.bus.write32(SOURCE + 4, 10000 * 1024);
    bios.runCall(BIOS_CALL.MIDI_KEY_TO_FREQUENCY, SOURCE, key, fraction);

    expect(bios.registers[0]).toBe(expected);
});

test('SoundGetJumpList writes 36 callable addresses', () => {
    const bios = createBios();

    bios.runCall(BIOS_CALL.SOUND_GET_JUMP_LIST, DESTINATION);

    expect([0, 35, 36].map((index) => bios.bus.read32(DESTINATION + index * 4))).toEqual([EMPTY_FUNCTION_ADDRESS, EMPTY_FUNCTION_ADDRESS, 0]);
});

describe('sound driver', () => {
    const AREA = 0x03000000;
    const FIRST_CHANNEL = AREA + 20;
    const DEFAULT_RATE = 13379;
    const SAMPLES_PER_FRAME = 224;
    const RING_FRAMES = 7;

    const startDriver = () => {
        const bios = createBios();

        bios.runCall(BIOS_CALL.SOUND_DRIVER_INIT, AREA);

        return bios;
    };

    const startNote = ({samples = [100], isLooped = true, frequency = DEFAULT_RATE, volumes = [255, 255], envelope = [255, 0, 255, 0]} = {}) => {
        const bios = startDriver();

        bios.writeHalfwords(SOURCE, [0, isLooped ? 0x4000 : 0, 0, 0, 0, 0, samples.length, 0]);
        bios.writeBytes(SOURCE + 16, [...samples, isLooped ? samples[0] : 0]);
        bios.writeBytes(FIRST_CHANNEL, [0x80, 0, ...volumes, ...envelope]);
        bios.bus.write32(FIRST_CHANNEL + 12, frequency);
        bios.bus.write32(FIRST_CHANNEL + 16, SOURCE);

        return bios;
    };

    const runFrames = (bios, frameCount) => {
        for (let frame = 0; frame < frameCount; frame++) {
            bios.runCall(BIOS_CALL.SOUND_DRIVER_MAIN);
            bios.runCall(BIOS_CALL.SOUND_DRIVER_VSYNC);
        }
    };

    /** The first samples that the DMA channel plays in frame `frameIndex`. */
    const readOutput = (bios, frameIndex, count, sourceRegister = IO_ADDRESS.DMA1SAD) =>
        bios.readBytes(bios.bus.read32(sourceRegister) + frameIndex * SAMPLES_PER_FRAME, count);

    test('SoundDriverInit starts timer 0 at the default rate', () => {
        const {bus} = startDriver();

        expect([Math.round(2 ** 24 / (0x10000 - bus.read16(IO_ADDRESS.TM0CNT_L))), bus.read16(IO_ADDRESS.TM0CNT_H)]).toEqual([DEFAULT_RATE, 0x80]);
    });

    test('SoundDriverMode changes the rate', () => {
        const bios = startDriver();

        bios.runCall(BIOS_CALL.SOUND_DRIVER_MODE, 12 << 16);

        expect(Math.round(2 ** 24 / (0x10000 - bios.bus.read16(IO_ADDRESS.TM0CNT_L)))).toBe(42048);
    });

    test('a note has a volume for each side', () => {
        const bios = startNote({volumes: [255, 64]});

        runFrames(bios, 1);

        expect([readOutput(bios, 1, 1), readOutput(bios, 1, 1, IO_ADDRESS.DMA2SAD)]).toEqual([[99], [24]]);
    });

    test('a looped wave is interpolated to the frequency of its note', () => {
        const bios = startNote({samples: [1, 101], frequency: Math.ceil(DEFAULT_RATE / 2)});

        runFrames(bios, 1);

        expect(readOutput(bios, 1, 6)).toEqual([0, 50, 99, 49, 0, 50]);
    });

    test('a wave without a loop stops its channel at the end', () => {
        const bios = startNote({samples: [100, 100], isLooped: false});

        runFrames(bios, 1);

        expect([readOutput(bios, 1, 3), bios.bus.read8(FIRST_CHANNEL)]).toEqual([[99, 99, 0], 0]);
    });

    test('the envelope rises, then decays to the sustain level', () => {
        const bios = startNote({envelope: [128, 128, 100, 0]});

        runFrames(bios, 5);

        expect([1, 2, 3, 4, 5].flatMap((frameIndex) => readOutput(bios, frameIndex, 1))).toEqual([49, 99, 49, 38, 38]);
    });

    test('key-off releases the note', () => {
        const bios = startNote({envelope: [255, 0, 255, 64]});

        runFrames(bios, 1);
        bios.bus.write8(FIRST_CHANNEL, bios.bus.read8(FIRST_CHANNEL) | 0x40);
        runFrames(bios, 4);

        expect([readOutput(bios, 2, 1), bios.bus.read8(FIRST_CHANNEL)]).toEqual([[24], 0]);
    });

    test('reverb repeats a sound one turn of the ring later', () => {
        const bios = startNote({isLooped: false});

        bios.runCall(BIOS_CALL.SOUND_DRIVER_MODE, 0x80 | 64);
        runFrames(bios, RING_FRAMES + 1);

        expect(readOutput(bios, 1, 1)).toEqual([49]);
    });

    test('SoundChannelClear silences every channel', () => {
        const bios = startNote();

        bios.runCall(BIOS_CALL.SOUND_CHANNEL_CLEAR);
        runFrames(bios, 1);

        expect(readOutput(bios, 1, 1)).toEqual([0]);
    });

    test('SoundDriverVSync restarts DMA once for each turn of the ring', () => {
        const bios = startDriver();
        const write16 = jest.spyOn(bios.bus, 'write16');

        runFrames(bios, 2 * RING_FRAMES);

        expect(write16.mock.calls.filter(([address]) => address === IO_ADDRESS.DMA1CNT_H).map(([, value]) => value)).toEqual([0, 0xb600, 0, 0xb600]);
    });

    test('DMA stays off from SoundDriverVSyncOff until SoundDriverVSyncOn', () => {
        const bios = startDriver();

        bios.runCall(BIOS_CALL.SOUND_DRIVER_VSYNC_OFF);
        runFrames(bios, RING_FRAMES);

        const controlWhileOff = bios.bus.read16(IO_ADDRESS.DMA2CNT_H);

        bios.runCall(BIOS_CALL.SOUND_DRIVER_VSYNC_ON);

        expect([controlWhileOff, bios.bus.read16(IO_ADDRESS.DMA2CNT_H)]).toEqual([0, 0xb600]);
    });

    test('calls before SoundDriverInit do nothing', () => {
        const bios = createBios();

        bios.runCall(BIOS_CALL.SOUND_DRIVER_VSYNC_ON);

        expect(bios.bus.read16(IO_ADDRESS.DMA1CNT_H)).toBe(0);
    });
});
