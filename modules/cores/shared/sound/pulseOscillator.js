import {defineFieldPart, defineFields} from '../machineState.js';
import {SOUND_CYCLE, alignToClock, countDueEvents} from './clock.js';
import {TONE_LEVEL_SCALE, ULTRASONIC_PERIOD} from './mixerInput.js';
import {CHANNEL_REGISTER, FREQUENCY_LIMIT, readFrequency} from './registers.js';

const FIELD = defineFields(['IS_ACTIVE', 'DUTY_STEP', 'IS_HIGH', 'LAST_STEP_TIME', 'NEXT_STEP_TIME']);

export const PULSE_OSCILLATOR_STATE = defineFieldPart(FIELD);

const DUTY_STEP_COUNT = 8;

/** Bit n is the output at duty step n. */
const DUTY_PATTERNS = [0b10000000, 0b10000001, 0b11100001, 0b01111110];
const DUTY_HIGH_STEP_COUNTS = [1, 2, 4, 6];

/** A square wave with four duty cycles. `sweep` is null for the second pulse channel. */
export const createPulseOscillator = ({state, channelRegisters, envelope, sweep, mixerInput}) => {
    const getStepPeriod = () => (FREQUENCY_LIMIT - readFrequency(channelRegisters)) * SOUND_CYCLE;

    const getDuty = () => channelRegisters[CHANNEL_REGISTER.LENGTH] >> 6;

    const isUltrasonic = () => getStepPeriod() * DUTY_STEP_COUNT <= ULTRASONIC_PERIOD;

    const isActive = () => state[FIELD.IS_ACTIVE] !== 0;

    const getOutput = () => state[FIELD.IS_HIGH] * envelope.getVolume();

    const getLevel = () =>
        isUltrasonic() ? envelope.getVolume() * DUTY_HIGH_STEP_COUNTS[getDuty()] * (TONE_LEVEL_SCALE / DUTY_STEP_COUNT) : getOutput() * TONE_LEVEL_SCALE;

    const renderSteps = (stepCount, period) => {
        const pattern = DUTY_PATTERNS[getDuty()];
        const highLevel = envelope.getVolume() * TONE_LEVEL_SCALE;
        const firstDutyStep = state[FIELD.DUTY_STEP] + 1;
        const firstTime = state[FIELD.NEXT_STEP_TIME];

        for (let step = 0; step < stepCount; step++) {
            mixerInput.setLevel(firstTime + step * period, ((pattern >> ((firstDutyStep + step) & (DUTY_STEP_COUNT - 1))) & 1) * highLevel);
        }
    };

    const advance = (time) => {
        if (!isActive() || time < state[FIELD.NEXT_STEP_TIME]) {
            return;
        }

        const period = getStepPeriod();
        const stepCount = countDueEvents(state[FIELD.NEXT_STEP_TIME], period, time);

        if (mixerInput.isAudible() && envelope.getVolume() !== 0 && !isUltrasonic()) {
            renderSteps(stepCount, period);
        }

        state[FIELD.DUTY_STEP] = (state[FIELD.DUTY_STEP] + stepCount) & (DUTY_STEP_COUNT - 1);
        // The output is latched, so a new duty cycle applies from the next step.
        state[FIELD.IS_HIGH] = (DUTY_PATTERNS[getDuty()] >> state[FIELD.DUTY_STEP]) & 1;
        state[FIELD.NEXT_STEP_TIME] += stepCount * period;
        state[FIELD.LAST_STEP_TIME] = state[FIELD.NEXT_STEP_TIME] - period;
    };

    /** The duty step survives a trigger, and a stopped channel takes one cycle longer to start. */
    const trigger = (time, clockPhase) => {
        const startTime = alignToClock(time, clockPhase, SOUND_CYCLE) + (isActive() ? 1 : 2) * SOUND_CYCLE;

        state[FIELD.IS_ACTIVE] = 1;
        state[FIELD.LAST_STEP_TIME] = time - SOUND_CYCLE;
        state[FIELD.NEXT_STEP_TIME] = startTime + getStepPeriod();
        envelope.trigger();
        sweep?.trigger(startTime);
    };

    /** The timer reloads throughout the cycle after a step. Any later change waits for the next step. */
    const handleFrequencyChange = (time) => {
        if (isActive() && time - state[FIELD.LAST_STEP_TIME] < SOUND_CYCLE) {
            state[FIELD.NEXT_STEP_TIME] = state[FIELD.LAST_STEP_TIME] + getStepPeriod();
        }
    };

    const stop = () => {
        state[FIELD.IS_ACTIVE] = 0;
        state[FIELD.IS_HIGH] = 0;
        envelope.stop();
    };

    const reset = () => state.fill(0);

    const rebase = (delta) => {
        if (isActive()) {
            state[FIELD.LAST_STEP_TIME] -= delta;
            state[FIELD.NEXT_STEP_TIME] -= delta;
        }
    };

    return {isActive, isDacEnabled: envelope.isDacEnabled, getOutput, getLevel, advance, trigger, handleFrequencyChange, stop, reset, rebase};
};
