import {defineArrayPart, defineFieldPart, defineFields} from '../machineState.js';
import {SOUND_CYCLE} from './clock.js';
import {FRAME_SEQUENCER_STATE, createFrameSequencer} from './frameSequencer.js';
import {CHANNEL, CHANNEL_COUNT, MASTER_ENABLE, REGISTER, REGISTERS_PER_CHANNEL, REGISTER_COUNT} from './registers.js';
import {TONE_CHANNEL_STATE_PARTS, createToneChannels} from './toneChannels.js';
import {createToneMixer} from './toneMixer.js';
import {WAVE_BANK_BYTE_LENGTH} from './waveOscillator.js';

/** CLOCK_PHASE is the time of the master enable, which starts the 1 MHz and 512 kHz clocks, modulo the slower one's period. */
const FIELD = defineFields(['CLOCK_PHASE']);
const CLOCK_PHASE_MASK = 2 * SOUND_CYCLE - 1;

export const defineToneStateParts = (waveBankCount) => ({
    soundRegisters: defineArrayPart(Uint8Array, REGISTER_COUNT),
    soundWaveRam: defineArrayPart(Uint8Array, waveBankCount * WAVE_BANK_BYTE_LENGTH),
    soundClock: defineFieldPart(FIELD),
    soundSequencer: FRAME_SEQUENCER_STATE,
    ...TONE_CHANNEL_STATE_PARTS,
});

/** The sound hardware that both machines have: four tone channels, their frame sequencer and their mixer. */
export const createToneGenerator = (views, synthesizer, getBaseGain) => {
    const state = views.soundClock;
    const registers = views.soundRegisters;
    const channels = createToneChannels(views, synthesizer);
    const sequencer = createFrameSequencer(views.soundSequencer, channels);
    const mixer = createToneMixer(registers, channels, getBaseGain);
    const [pulse1, pulse2, wave, noise] = channels.map(({oscillator}) => oscillator);
    const {sweep} = channels[CHANNEL.PULSE_1];

    const isEnabled = () => registers[REGISTER.NR52] !== 0;

    const powerOn = (firstTickTime) => {
        sweep.reset();
        sequencer.setNextTickTime(firstTickTime);
    };

    const advance = (time) => {
        sequencer.advance(time);
        pulse1.advance(time);
        pulse2.advance(time);
        wave.advance(time);
        noise.advance(time);
    };

    /** NR52: the master enable, and one bit for each active channel. */
    const readStatus = (time) => {
        sequencer.advance(time);

        return registers[REGISTER.NR52] | (pulse1.isActive() ? 1 : 0) | (pulse2.isActive() ? 2 : 0) | (wave.isActive() ? 4 : 0) | (noise.isActive() ? 8 : 0);
    };

    const enable = (time) => {
        registers[REGISTER.NR52] = MASTER_ENABLE;
        state[FIELD.CLOCK_PHASE] = time & CLOCK_PHASE_MASK;
        sequencer.setNextStep(0);
    };

    /** Clears everything but wave RAM and the length counters. */
    const disable = (time) => {
        for (let index = 0; index < CHANNEL_COUNT; index++) {
            channels[index].stop(time);
            channels[index].oscillator.reset();
        }

        sweep.reset();
        registers.fill(0);
        mixer.updateGains(time);
    };

    const resetLengthCounters = () => {
        for (let index = 0; index < CHANNEL_COUNT; index++) {
            channels[index].lengthCounter.reset();
        }
    };

    /** Writes NR10-NR51, which ignore writes while the master enable is clear. */
    const writeRegister = (register, value, time) => {
        if (!isEnabled()) {
            return;
        }

        if (register < REGISTER.NR50) {
            const channelIndex = (register / REGISTERS_PER_CHANNEL) | 0;

            sequencer.advance(time);
            sequencer.handleChannelWrite(channelIndex);
            channels[channelIndex].writeRegister(register % REGISTERS_PER_CHANNEL, value, time, state[FIELD.CLOCK_PHASE], sequencer.isLengthClockHigh());
        } else if (value !== registers[register]) {
            advance(time);
            registers[register] = value;
            mixer.updateGains(time);
        }
    };

    /** Writes NR52, and returns true if that changed the master enable. */
    const writeMasterEnable = (value, time) => {
        if ((value & MASTER_ENABLE) === registers[REGISTER.NR52]) {
            return false;
        }

        sequencer.advance(time);

        if (value & MASTER_ENABLE) {
            enable(time);
        } else {
            disable(time);
        }

        return true;
    };

    const beginFrame = (time, isAudioEnabled) => {
        synthesizer.beginFrame(time, isAudioEnabled);
        mixer.setConnected(isAudioEnabled);
    };

    const endFrame = (time) => {
        advance(time);
        mixer.setConnected(false);

        return synthesizer.endFrame(time);
    };

    const rebase = (delta) => {
        state[FIELD.CLOCK_PHASE] = (state[FIELD.CLOCK_PHASE] - delta) & CLOCK_PHASE_MASK;
        sequencer.setNextTickTime(sequencer.getNextTickTime() - delta);
        sweep.rebase(delta);
        pulse1.rebase(delta);
        pulse2.rebase(delta);
        wave.rebase(delta);
        noise.rebase(delta);
    };

    return {
        channels,
        sequencer,
        mixer,
        isEnabled,
        powerOn,
        advance,
        readStatus,
        writeRegister,
        writeMasterEnable,
        resetLengthCounters,
        beginFrame,
        endFrame,
        rebase,
    };
};
