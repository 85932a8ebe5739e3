import {defineFieldPart, defineFields} from '../machineState.js';
import {SOUND_CYCLE, alignToClock, countDueEvents} from './clock.js';
import {jumpLfsr, stepLfsr, stepLongLfsr} from './lfsr.js';
import {TONE_LEVEL_SCALE} from './mixerInput.js';
import {CHANNEL_REGISTER} from './registers.js';

const FIELD = defineFields(['IS_ACTIVE', 'LFSR', 'COUNTER', 'LAST_INCREMENT_TIME', 'NEXT_INCREMENT_TIME']);

export const NOISE_OSCILLATOR_STATE = defineFieldPart(FIELD);

const DIVISOR_MASK = 0x07;
const SHORT_MODE = 0x08;
const COUNTER_BITS = 14;

/** One cycle of the prescaler's 512 kHz clock. Divisor 0 bypasses the prescaler. */
const PRESCALER_CYCLE = 2 * SOUND_CYCLE;

/** White noise that steps faster than this is rendered as the mean of each group of steps. */
const GROUP_PERIOD = 64;
const SET_BIT_COUNTS = Uint8Array.from({length: 256}, (_, value) => value.toString(2).replace(/0/g, '').length);

/** A prescaler increments a 14-bit counter, and each rising edge of the counter bit that NR43 selects steps the LFSR. */
export const createNoiseOscillator = ({state, channelRegisters, envelope, mixerInput}) => {
    const getDivisor = () => channelRegisters[CHANNEL_REGISTER.FREQUENCY] & DIVISOR_MASK;

    const getIncrementPeriod = () => getDivisor() * PRESCALER_CYCLE || SOUND_CYCLE;

    const isShort = () => (channelRegisters[CHANNEL_REGISTER.FREQUENCY] & SHORT_MODE) !== 0;

    const isActive = () => state[FIELD.IS_ACTIVE] !== 0;

    const getOutput = () => (state[FIELD.LFSR] & 1) * envelope.getVolume();

    const getLevel = () => getOutput() * TONE_LEVEL_SCALE;

    const renderSteps = (firstTime, stepCount, period) => {
        const highLevel = envelope.getVolume() * TONE_LEVEL_SCALE;
        const lastTime = firstTime + (stepCount - 1) * period;
        const isShortMode = isShort();
        const groupSize = isShortMode ? 0 : (GROUP_PERIOD / period) | 0;
        let lfsr = state[FIELD.LFSR];
        let time = firstTime;

        // The last step is never part of a group, so the rendered level ends equal to getLevel().
        for (; groupSize !== 0 && time + groupSize * period <= lastTime; time += groupSize * period) {
            const highStepCount = SET_BIT_COUNTS[(lfsr >> 1) & ((1 << groupSize) - 1)];

            mixerInput.setNoiseLevel(time, ((highLevel * highStepCount) / groupSize) | 0);
            lfsr = stepLongLfsr(lfsr, groupSize);
        }

        for (; time <= lastTime; time += period) {
            lfsr = stepLfsr(lfsr, isShortMode);
            mixerInput.setLevel(time, (lfsr & 1) * highLevel);
        }
    };

    const advanceLfsr = (time, incrementPeriod, counterBit) => {
        const incrementsPerStep = 2 << counterBit;
        const incrementsBeforeEdge = ((1 << counterBit) - 1 - state[FIELD.COUNTER]) & (incrementsPerStep - 1);
        const firstTime = state[FIELD.NEXT_INCREMENT_TIME] + incrementsBeforeEdge * incrementPeriod;

        if (time < firstTime) {
            return;
        }

        const stepPeriod = incrementsPerStep * incrementPeriod;
        const stepCount = countDueEvents(firstTime, stepPeriod, time);

        if (mixerInput.isAudible() && envelope.getVolume() !== 0) {
            renderSteps(firstTime, stepCount, stepPeriod);
        }

        state[FIELD.LFSR] = jumpLfsr(state[FIELD.LFSR], isShort(), stepCount);
    };

    const advance = (time) => {
        if (!isActive() || time < state[FIELD.NEXT_INCREMENT_TIME]) {
            return;
        }

        const period = getIncrementPeriod();
        const incrementCount = countDueEvents(state[FIELD.NEXT_INCREMENT_TIME], period, time);
        const counterBit = channelRegisters[CHANNEL_REGISTER.FREQUENCY] >> 4;

        if (counterBit < COUNTER_BITS) {
            advanceLfsr(time, period, counterBit);
        }

        state[FIELD.COUNTER] = (state[FIELD.COUNTER] + incrementCount) & ((1 << COUNTER_BITS) - 1);
        state[FIELD.NEXT_INCREMENT_TIME] += incrementCount * period;
        state[FIELD.LAST_INCREMENT_TIME] = state[FIELD.NEXT_INCREMENT_TIME] - period;
    };

    const alignToPrescalerClock = (time, clockPhase) => (getDivisor() === 0 ? time : alignToClock(time, clockPhase + SOUND_CYCLE, PRESCALER_CYCLE));

    const trigger = (time, clockPhase) => {
        const releaseTime = alignToClock(time, clockPhase, SOUND_CYCLE) + (isActive() ? 4 : 2) * SOUND_CYCLE;
        // A prescaler released in the middle of its clock cycle counts that cycle, unless it is already at its terminal count.
        const startTime = alignToPrescalerClock(getDivisor() > 1 ? releaseTime - SOUND_CYCLE : releaseTime, clockPhase);

        state[FIELD.IS_ACTIVE] = 1;
        state[FIELD.LFSR] = 0;
        state[FIELD.COUNTER] = 0;
        state[FIELD.LAST_INCREMENT_TIME] = time - SOUND_CYCLE;
        state[FIELD.NEXT_INCREMENT_TIME] = startTime + getIncrementPeriod();
        envelope.trigger();
    };

    /** The prescaler reloads throughout the cycle after an increment. Any later change waits for the next increment. */
    const handleFrequencyChange = (time, clockPhase) => {
        if (isActive() && time - state[FIELD.LAST_INCREMENT_TIME] < SOUND_CYCLE) {
            state[FIELD.NEXT_INCREMENT_TIME] = alignToPrescalerClock(state[FIELD.LAST_INCREMENT_TIME], clockPhase) + getIncrementPeriod();
        }
    };

    const stop = () => {
        state[FIELD.IS_ACTIVE] = 0;
        envelope.stop();
    };

    const reset = () => state.fill(0);

    const rebase = (delta) => {
        if (isActive()) {
            state[FIELD.LAST_INCREMENT_TIME] -= delta;
            state[FIELD.NEXT_INCREMENT_TIME] -= delta;
        }
    };

    return {isActive, isDacEnabled: envelope.isDacEnabled, getOutput, getLevel, advance, trigger, handleFrequencyChange, stop, reset, rebase};
};
