import {SEQUENCER_PERIOD} from '../../shared/sound/frameSequencer.js';
import {TONE_LEVEL_SCALE} from '../../shared/sound/mixerInput.js';
import {CHANNEL, CHANNEL_COUNT, CHANNEL_REGISTER, CONTROL_TRIGGER, MASTER_ENABLE, REGISTER, REGISTERS_PER_CHANNEL} from '../../shared/sound/registers.js';
import {createStepSynthesizer} from '../../shared/sound/stepSynthesizer.js';
import {createToneGenerator, defineToneStateParts} from '../../shared/sound/toneGenerator.js';
import {SIDE} from '../../shared/sound/toneMixer.js';
import {DIVIDER_CLOCK_STATE, createDividerClock} from './dividerClock.js';
import {createWaveRamBus} from './waveRamBus.js';

export const SOUND_STATE_PARTS = {...defineToneStateParts(1), soundDividerClock: DIVIDER_CLOCK_STATE};

/** Low bytes of addresses in the FF00 page. */
const ADDRESS = Object.freeze({NR10: 0x10, WAVE_RAM: 0x30, PCM12: 0x76, PCM34: 0x77});

/** The bits of NR10-NR52 that are unused or write-only, and read as 1. One row for each channel, then the mixer. */
const UNREADABLE_BITS = Uint8Array.from(
    [
        [0x80, 0x3f, 0x00, 0xff, 0xbf],
        [0xff, 0x3f, 0x00, 0xff, 0xbf],
        [0x7f, 0xff, 0x9f, 0xff, 0xbf],
        [0xff, 0xff, 0x00, 0x00, 0xbf],
        [0x00, 0x00, 0x70],
    ].flat(),
);

/** The registers that the boot ROM's chime leaves set. */
const BOOT_WRITES = [
    [REGISTER.NR11, 0x80],
    [REGISTER.NR12, 0xf3],
    [REGISTER.NR13, 0xc1],
    [REGISTER.NR14, 0x87],
    [REGISTER.NR50, 0x77],
    [REGISTER.NR51, 0xf3],
];

/** Four channels at full volume span 26,880, which leaves headroom for the overshoot of a band-limited step. */
const BASE_GAIN = 7;

/** A DAC's output is zero halfway between digital 0 and 15. */
const DAC_MIDPOINT_LEVEL = (15 * TONE_LEVEL_SCALE) / 2;

/** The sound hardware of the monochrome and color machines. Times are in dots at either processor speed. */
export const createSound = (views, {isColor}) => {
    const {soundRegisters: registers, soundWaveRam: waveRam} = views;
    const synthesizer = createStepSynthesizer();
    const tones = createToneGenerator(views, synthesizer, () => BASE_GAIN);
    const dividerClock = createDividerClock(views.soundDividerClock, tones);
    const waveRamBus = createWaveRamBus(waveRam, tones, isColor);
    const {channels, mixer} = tones;

    /** `dividerCounter` is the 16-bit system counter at `time`. */
    const powerOn = (time, dividerCounter) => {
        tones.powerOn(time + SEQUENCER_PERIOD - (dividerCounter % SEQUENCER_PERIOD));
        tones.writeMasterEnable(MASTER_ENABLE, time);
        BOOT_WRITES.forEach(([register, value]) => tones.writeRegister(register, value, time));
        // The chime has faded out, but its channel is still active.
        channels[CHANNEL.PULSE_1].envelope.stop();
        // The color boot ROM writes this pattern. On the monochrome machine the contents are random, so it is as valid as any other.
        waveRam.set(waveRam.map((_, byteIndex) => (byteIndex & 1 ? 0xff : 0x00)));
    };

    const readOutputs = (lowChannelIndex, time) => {
        tones.advance(time);

        return channels[lowChannelIndex].oscillator.getOutput() | (channels[lowChannelIndex + 1].oscillator.getOutput() << 4);
    };

    const readRegister = (address, time) => {
        const register = address - ADDRESS.NR10;

        if (register <= REGISTER.NR52) {
            return (register === REGISTER.NR52 ? tones.readStatus(time) : registers[register]) | UNREADABLE_BITS[register];
        }

        if (address >= ADDRESS.PCM12) {
            return readOutputs(address === ADDRESS.PCM34 ? CHANNEL.WAVE : CHANNEL.PULSE_1, time);
        }

        return address >= ADDRESS.WAVE_RAM ? waveRamBus.readByte(address - ADDRESS.WAVE_RAM, time) : 0xff;
    };

    const writeMasterEnable = (value, time) => {
        if (tones.writeMasterEnable(value, time) && tones.isEnabled()) {
            dividerClock.handleMasterEnable(time);

            if (isColor) {
                tones.resetLengthCounters();
            }
        }
    };

    const getDacOffset = (side) => {
        let offset = 0;

        for (let index = 0; index < CHANNEL_COUNT; index++) {
            offset -= channels[index].oscillator.isDacEnabled() ? DAC_MIDPOINT_LEVEL * mixer.getGain(index, side) : 0;
        }

        return offset;
    };

    /** Games play speech by scaling the DACs' offset with NR50. The offset is left out elsewhere, where it would only add pops. */
    const writeMasterVolume = (value, time) => {
        const leftOffset = getDacOffset(SIDE.LEFT);
        const rightOffset = getDacOffset(SIDE.RIGHT);

        tones.writeRegister(REGISTER.NR50, value, time);

        if (leftOffset !== 0 || rightOffset !== 0) {
            synthesizer.addStep(time, getDacOffset(SIDE.LEFT) - leftOffset, getDacOffset(SIDE.RIGHT) - rightOffset);
        }
    };

    const writeToneRegister = (register, value, time) => {
        if (register === REGISTER.NR34 && value & CONTROL_TRIGGER) {
            waveRamBus.applyTriggerCorruption(time);
        }

        if (register !== REGISTER.NR50) {
            // The unused bits of these two select features of the Advance.
            const unusedBits = register === REGISTER.NR30 || register === REGISTER.NR32 ? UNREADABLE_BITS[register] : 0;

            tones.writeRegister(register, value & ~unusedBits, time);
        } else if (value !== registers[register]) {
            writeMasterVolume(value, time);
        }
    };

    const writeRegister = (address, value, time) => {
        const register = address - ADDRESS.NR10;

        if (register === REGISTER.NR52) {
            writeMasterEnable(value, time);
        } else if (register < REGISTER.NR52 && tones.isEnabled()) {
            writeToneRegister(register, value, time);
        } else if (address >= ADDRESS.WAVE_RAM && address < ADDRESS.PCM12) {
            waveRamBus.writeByte(address - ADDRESS.WAVE_RAM, value, time);
        } else if (!isColor && register < REGISTER.NR50 && register % REGISTERS_PER_CHANNEL === CHANNEL_REGISTER.LENGTH) {
            // The monochrome machine's length counters stay writable while sound is disabled.
            channels[(register / REGISTERS_PER_CHANNEL) | 0].lengthCounter.load(value);
        }
    };

    const {resetDivider, switchSpeed} = dividerClock;
    const {beginFrame, endFrame, rebase} = tones;

    return {powerOn, readRegister, writeRegister, resetDivider, switchSpeed, beginFrame, endFrame, rebase};
};
