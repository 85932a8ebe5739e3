import {defineFieldPart, defineFields} from '../machineState.js';
import {countDueEvents} from './clock.js';
import {TONE_LEVEL_SCALE, ULTRASONIC_PERIOD} from './mixerInput.js';
import {CHANNEL_REGISTER, FREQUENCY_LIMIT, readFrequency} from './registers.js';

const FIELD = defineFields(['IS_ACTIVE', 'SAMPLE_INDEX', 'SAMPLE_BYTE', 'LAST_FETCH_TIME', 'NEXT_FETCH_TIME']);

export const WAVE_OSCILLATOR_STATE = defineFieldPart(FIELD);
export const WAVE_BANK_BYTE_LENGTH = 16;

/** One cycle of the channel's 2 MHz clock. */
const WAVE_CYCLE = 2;
const TRIGGER_DELAY = 3 * WAVE_CYCLE;
const SAMPLES_PER_BANK = WAVE_BANK_BYTE_LENGTH * 2;

const MODE_DAC_ENABLE = 0x80;
const MODE_SECOND_BANK = 0x40;
const MODE_BOTH_BANKS = 0x20;
const VOLUME_THREE_QUARTERS = 0x80;
const VOLUME_QUARTERS = [0, 4, 2, 1];

const decodeSample = (sampleByte, sampleIndex, volumeQuarters) => ((sampleIndex & 1 ? sampleByte & 0x0f : sampleByte >> 4) * volumeQuarters) >> 2;

/** Plays 4-bit samples from `waveRam`. Only the Advance can set the bank bits and the 75% volume bit. */
export const createWaveOscillator = ({state, channelRegisters, waveRam, mixerInput}) => {
    const getFetchPeriod = () => (FREQUENCY_LIMIT - readFrequency(channelRegisters)) * WAVE_CYCLE;

    const getSampleCount = () => (channelRegisters[CHANNEL_REGISTER.MODE] & MODE_BOTH_BANKS ? 2 : 1) * SAMPLES_PER_BANK;

    const getBankOffset = () => (channelRegisters[CHANNEL_REGISTER.MODE] & MODE_SECOND_BANK ? WAVE_BANK_BYTE_LENGTH : 0);

    const getByteIndex = (sampleIndex) => ((sampleIndex & (getSampleCount() - 1)) >> 1) ^ getBankOffset();

    const getVolumeQuarters = () => {
        const value = channelRegisters[CHANNEL_REGISTER.VOLUME];

        return value & VOLUME_THREE_QUARTERS ? 3 : VOLUME_QUARTERS[value >> 5];
    };

    const isUltrasonic = () => getFetchPeriod() * getSampleCount() <= ULTRASONIC_PERIOD;

    const isActive = () => state[FIELD.IS_ACTIVE] !== 0;

    const isDacEnabled = () => (channelRegisters[CHANNEL_REGISTER.MODE] & MODE_DAC_ENABLE) !== 0;

    const getOutput = () => (isActive() ? decodeSample(state[FIELD.SAMPLE_BYTE], state[FIELD.SAMPLE_INDEX], getVolumeQuarters()) : 0);

    const computeMeanLevel = () => {
        const sampleCount = getSampleCount();
        let sum = 0;

        for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
            sum += decodeSample(waveRam[getByteIndex(sampleIndex)], sampleIndex, getVolumeQuarters());
        }

        return ((sum * TONE_LEVEL_SCALE) / sampleCount) | 0;
    };

    const getLevel = () => (isActive() && isUltrasonic() ? computeMeanLevel() : getOutput() * TONE_LEVEL_SCALE);

    const renderFetches = (fetchCount, period) => {
        const volumeQuarters = getVolumeQuarters();
        const firstSampleIndex = state[FIELD.SAMPLE_INDEX] + 1;
        const firstTime = state[FIELD.NEXT_FETCH_TIME];

        for (let fetchIndex = 0; fetchIndex < fetchCount; fetchIndex++) {
            const sampleIndex = firstSampleIndex + fetchIndex;
            const output = decodeSample(waveRam[getByteIndex(sampleIndex)], sampleIndex, volumeQuarters);

            mixerInput.setLevel(firstTime + fetchIndex * period, output * TONE_LEVEL_SCALE);
        }
    };

    const advance = (time) => {
        if (!isActive() || time < state[FIELD.NEXT_FETCH_TIME]) {
            return;
        }

        const period = getFetchPeriod();
        const fetchCount = countDueEvents(state[FIELD.NEXT_FETCH_TIME], period, time);

        if (mixerInput.isAudible() && getVolumeQuarters() !== 0 && !isUltrasonic()) {
            renderFetches(fetchCount, period);
        }

        state[FIELD.SAMPLE_INDEX] = (state[FIELD.SAMPLE_INDEX] + fetchCount) & (getSampleCount() - 1);
        state[FIELD.SAMPLE_BYTE] = waveRam[getByteIndex(state[FIELD.SAMPLE_INDEX])];
        state[FIELD.NEXT_FETCH_TIME] += fetchCount * period;
        state[FIELD.LAST_FETCH_TIME] = state[FIELD.NEXT_FETCH_TIME] - period;
    };

    /** A trigger fetches nothing: the previous byte plays until the fetch of sample 1. */
    const trigger = (time) => {
        state[FIELD.IS_ACTIVE] = 1;
        state[FIELD.SAMPLE_INDEX] = 0;
        state[FIELD.LAST_FETCH_TIME] = time - WAVE_CYCLE;
        state[FIELD.NEXT_FETCH_TIME] = time + TRIGGER_DELAY + getFetchPeriod();
    };

    const stop = () => {
        state[FIELD.IS_ACTIVE] = 0;
    };

    const reset = () => state.fill(0);

    const rebase = (delta) => {
        if (isActive()) {
            state[FIELD.LAST_FETCH_TIME] -= delta;
            state[FIELD.NEXT_FETCH_TIME] -= delta;
        }
    };

    /** The channel's use of wave RAM, with which the processor's accesses collide. */
    const ramPort = {
        getBankOffset,
        getCurrentByteIndex: () => getByteIndex(state[FIELD.SAMPLE_INDEX]),
        getNextByteIndex: () => getByteIndex(state[FIELD.SAMPLE_INDEX] + 1),
        isFetching: (time) => time - state[FIELD.LAST_FETCH_TIME] < WAVE_CYCLE,
        isAboutToFetch: (time) => state[FIELD.NEXT_FETCH_TIME] - time <= WAVE_CYCLE,
    };

    return {isActive, isDacEnabled, getOutput, getLevel, advance, trigger, stop, reset, rebase, ramPort};
};
