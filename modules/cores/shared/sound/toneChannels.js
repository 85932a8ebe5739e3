import {ENVELOPE_STATE, createEnvelope} from './envelope.js';
import {LENGTH_COUNTER_STATE, createLengthCounter} from './lengthCounter.js';
import {createMixerInput} from './mixerInput.js';
import {NOISE_OSCILLATOR_STATE, createNoiseOscillator} from './noiseOscillator.js';
import {PULSE_OSCILLATOR_STATE, createPulseOscillator} from './pulseOscillator.js';
import {CHANNEL, CHANNEL_REGISTER, CONTROL_TRIGGER, REGISTERS_PER_CHANNEL} from './registers.js';
import {SWEEP_STATE, createSweep} from './sweep.js';
import {WAVE_OSCILLATOR_STATE, createWaveOscillator} from './waveOscillator.js';

export const TONE_CHANNEL_STATE_PARTS = {
    soundPulse1: PULSE_OSCILLATOR_STATE,
    soundPulse1Length: LENGTH_COUNTER_STATE,
    soundPulse1Envelope: ENVELOPE_STATE,
    soundPulse1Sweep: SWEEP_STATE,
    soundPulse2: PULSE_OSCILLATOR_STATE,
    soundPulse2Length: LENGTH_COUNTER_STATE,
    soundPulse2Envelope: ENVELOPE_STATE,
    soundWave: WAVE_OSCILLATOR_STATE,
    soundWaveLength: LENGTH_COUNTER_STATE,
    soundNoise: NOISE_OSCILLATOR_STATE,
    soundNoiseLength: LENGTH_COUNTER_STATE,
    soundNoiseEnvelope: ENVELOPE_STATE,
};

/** Wires an oscillator to its length counter and mixer input, and to an envelope and a sweep where their state is given. */
const createToneChannel = (views, synthesizer, {channelIndex, createOscillator, maximumLength, state, lengthState, envelopeState, sweepState}) => {
    const channelRegisters = views.soundRegisters.subarray(channelIndex * REGISTERS_PER_CHANNEL, (channelIndex + 1) * REGISTERS_PER_CHANNEL);
    const mixerInput = createMixerInput(synthesizer);
    const lengthCounter = createLengthCounter(lengthState, channelRegisters, maximumLength);
    const envelope = envelopeState ? createEnvelope(envelopeState, channelRegisters) : null;
    const sweep = sweepState ? createSweep(sweepState, channelRegisters) : null;
    const oscillator = createOscillator({state, channelRegisters, envelope, sweep, waveRam: views.soundWaveRam, mixerInput});

    /** Call after any change of the level that is not a step of the oscillator. */
    const renderLevel = (time) => {
        if (mixerInput.isAudible()) {
            mixerInput.setLevel(time, oscillator.getLevel());
        }
    };

    const stop = (time) => {
        oscillator.advance(time);
        oscillator.stop();
        renderLevel(time);
    };

    const stepVolume = (time) => {
        oscillator.advance(time);
        envelope.stepVolume();
        renderLevel(time);
    };

    const stepFrequency = (time) => {
        oscillator.advance(time);
        sweep.stepFrequency(time);
        oscillator.handleFrequencyChange(time);
        renderLevel(time);
    };

    const writeRegister = (registerIndex, value, time, clockPhase, isLengthClockHigh) => {
        const previousValue = channelRegisters[registerIndex];

        oscillator.advance(time);
        channelRegisters[registerIndex] = value;

        switch (registerIndex) {
            case CHANNEL_REGISTER.MODE:
                sweep?.handleWrite(time);
                break;
            case CHANNEL_REGISTER.LENGTH:
                lengthCounter.load(value);
                break;
            case CHANNEL_REGISTER.VOLUME:
                if (oscillator.isActive()) {
                    envelope?.applyWriteGlitch(previousValue);
                }
                break;
            case CHANNEL_REGISTER.FREQUENCY:
                oscillator.handleFrequencyChange?.(time, clockPhase);
                break;
            case CHANNEL_REGISTER.CONTROL:
                oscillator.handleFrequencyChange?.(time, clockPhase);

                if (lengthCounter.handleControlWrite(previousValue, isLengthClockHigh)) {
                    oscillator.stop();
                } else if (value & CONTROL_TRIGGER) {
                    oscillator.trigger(time, clockPhase);
                }
                break;
        }

        if (!oscillator.isDacEnabled()) {
            oscillator.stop();
        }

        renderLevel(time);
    };

    return {oscillator, lengthCounter, envelope, sweep, mixerInput, renderLevel, stop, stepVolume, stepFrequency, writeRegister};
};

/** The four tone channels, indexed by `CHANNEL`. */
export const createToneChannels = (views, synthesizer) =>
    [
        {
            channelIndex: CHANNEL.PULSE_1,
            createOscillator: createPulseOscillator,
            maximumLength: 64,
            state: views.soundPulse1,
            lengthState: views.soundPulse1Length,
            envelopeState: views.soundPulse1Envelope,
            sweepState: views.soundPulse1Sweep,
        },
        {
            channelIndex: CHANNEL.PULSE_2,
            createOscillator: createPulseOscillator,
            maximumLength: 64,
            state: views.soundPulse2,
            lengthState: views.soundPulse2Length,
            envelopeState: views.soundPulse2Envelope,
        },
        {
            channelIndex: CHANNEL.WAVE,
            createOscillator: createWaveOscillator,
            maximumLength: 256,
            state: views.soundWave,
            lengthState: views.soundWaveLength,
        },
        {
            channelIndex: CHANNEL.NOISE,
            createOscillator: createNoiseOscillator,
            maximumLength: 64,
            state: views.soundNoise,
            lengthState: views.soundNoiseLength,
            envelopeState: views.soundNoiseEnvelope,
        },
    ].map((description) => createToneChannel(views, synthesizer, description));
