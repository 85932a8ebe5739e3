import {defineFieldPart, defineFields} from '../../shared/machineState.js';
import {NEVER} from '../../shared/sound/clock.js';
import {SEQUENCER_PERIOD} from '../../shared/sound/frameSequencer.js';
import {CHANNEL} from '../../shared/sound/registers.js';
import {createStepSynthesizer} from '../../shared/sound/stepSynthesizer.js';
import {createToneGenerator, defineToneStateParts} from '../../shared/sound/toneGenerator.js';
import {WAVE_BANK_BYTE_LENGTH} from '../../shared/sound/waveOscillator.js';
import {MIXER_CONTROL_STATE, MIXER_REGISTER, createMixerControl, getFifoResetMask} from './mixerControl.js';
import {MIXER_REGISTERS_BY_OFFSET, OFFSET, TONE_REGISTERS_BY_OFFSET} from './registerMap.js';
import {ALL_FIFOS, SAMPLE_CHANNEL_STATE_PARTS, createSampleChannels} from './sampleChannels.js';

/** CYCLE_REMAINDER holds the cycles that `rebase` has subtracted and that do not yet make a whole dot. */
const FIELD = defineFields(['CYCLE_REMAINDER']);
const CYCLES_PER_DOT_SHIFT = 2;
const WORD_MASK = ~0;

export const NO_FIFO_REQUEST = NEVER;

export const SOUND_STATE_PARTS = {
    ...defineToneStateParts(2),
    ...SAMPLE_CHANNEL_STATE_PARTS,
    soundMixerControl: MIXER_CONTROL_STATE,
    soundTimeBase: defineFieldPart(FIELD),
};

const getFifoIndex = (offset) => (offset - OFFSET.FIFO_A) >> 2;

/** The sound hardware of the Advance. Times are in processor cycles. */
export const createSound = (views) => {
    const {soundTimeBase: state, soundRegisters: toneRegisters, soundMixerControl: mixerRegisters, soundWaveRam: waveRam} = views;
    const convertToDots = (time) => (time + state[FIELD.CYCLE_REMAINDER]) >> CYCLES_PER_DOT_SHIFT;
    const synthesizer = createStepSynthesizer();
    const control = createMixerControl(mixerRegisters);
    const tones = createToneGenerator(views, synthesizer, control.getToneBaseGain);
    const sampleChannels = createSampleChannels(views, {synthesizer, control, isEnabled: tones.isEnabled, convertToDots});
    const {ramPort} = tones.channels[CHANNEL.WAVE].oscillator;

    const powerOn = (time) => {
        synthesizer.reset();
        control.powerOn();
        sampleChannels.powerOn();
        tones.powerOn(convertToDots(time) + SEQUENCER_PERIOD);
    };

    /** The processor sees the bank that is not selected for playback. */
    const getWaveRamIndex = (offset) => (offset - OFFSET.WAVE_RAM) | (ramPort.getBankOffset() ^ WAVE_BANK_BYTE_LENGTH);

    const readByte = (offset, time) => {
        if (offset >= OFFSET.WAVE_RAM) {
            return waveRam[getWaveRamIndex(offset)];
        }

        if (offset === OFFSET.SOUNDCNT_X) {
            return tones.readStatus(convertToDots(time));
        }

        const toneEntry = TONE_REGISTERS_BY_OFFSET[offset];
        const mixerEntry = MIXER_REGISTERS_BY_OFFSET[offset];

        if (toneEntry) {
            return toneRegisters[toneEntry.register] & toneEntry.readableBits;
        }

        return mixerEntry ? mixerRegisters[mixerEntry.register] : 0;
    };

    const readHalfword = (offset, time) => readByte(offset, time) | (readByte(offset + 1, time) << 8);

    const writeMasterEnable = (value, time) => {
        sampleChannels.advance(time);

        if (tones.writeMasterEnable(value, convertToDots(time))) {
            tones.resetLengthCounters();
            sampleChannels.clearFifos(ALL_FIFOS);
        }
    };

    const writeMixerRegister = ({register, readableBits}, value, time) => {
        tones.advance(convertToDots(time));
        sampleChannels.advance(time);
        mixerRegisters[register] = value & readableBits;
        tones.mixer.updateGains(convertToDots(time));
        sampleChannels.updateGains(time);

        if (register === MIXER_REGISTER.ROUTING) {
            sampleChannels.clearFifos(getFifoResetMask(value));
        }
    };

    const writeRegisterByte = (offset, value, time) => {
        if (offset >= OFFSET.WAVE_RAM) {
            tones.advance(convertToDots(time));
            waveRam[getWaveRamIndex(offset)] = value;
        } else if (offset === OFFSET.SOUNDCNT_X) {
            writeMasterEnable(value, time);
        } else if (TONE_REGISTERS_BY_OFFSET[offset]) {
            tones.writeRegister(TONE_REGISTERS_BY_OFFSET[offset].register, value, convertToDots(time));
        } else if (MIXER_REGISTERS_BY_OFFSET[offset]) {
            writeMixerRegister(MIXER_REGISTERS_BY_OFFSET[offset], value, time);
        }
    };

    const writeBytes = (offset, value, byteCount, time) => {
        if (offset >= OFFSET.FIFO_A) {
            const shift = (offset & 3) * 8;

            sampleChannels.writeFifo(getFifoIndex(offset), value << shift, ((1 << (byteCount * 8)) - 1) << shift, time);

            return;
        }

        for (let index = 0; index < byteCount; index++) {
            writeRegisterByte(offset + index, (value >> (index * 8)) & 0xff, time);
        }
    };

    /** Sound DMA makes nearly every write, so it skips the byte lanes. */
    const writeWord = (offset, value, time) => {
        if (offset >= OFFSET.FIFO_A) {
            sampleChannels.writeFifo(getFifoIndex(offset), value, WORD_MASK, time);
        } else {
            writeBytes(offset, value, 4, time);
        }
    };

    const beginFrame = (time, isAudioEnabled) => {
        tones.beginFrame(convertToDots(time), isAudioEnabled);
        sampleChannels.setConnected(isAudioEnabled);
    };

    const endFrame = (time) => {
        sampleChannels.advance(time);
        sampleChannels.setConnected(false);
        synthesizer.setClippingRange(control.getMinimumOutput(), control.getMaximumOutput());

        return tones.endFrame(convertToDots(time));
    };

    const rebase = (delta) => {
        const dotDelta = convertToDots(delta);

        state[FIELD.CYCLE_REMAINDER] += delta - (dotDelta << CYCLES_PER_DOT_SHIFT);
        tones.rebase(dotDelta);
        sampleChannels.rebase(delta);
    };

    return {
        powerOn,
        readHalfword,
        writeByte: (offset, value, time) => writeBytes(offset, value, 1, time),
        writeHalfword: (offset, value, time) => writeBytes(offset, value, 2, time),
        writeWord,
        setTimer: sampleChannels.setTimer,
        getNextFifoRequestTime: sampleChannels.getNextRequestTime,
        takeFifoRequests: sampleChannels.takeRequests,
        beginFrame,
        endFrame,
        rebase,
    };
};
