import {defineFieldPart, defineFields} from '../machineState.js';
import {NEVER, SOUND_CYCLE, rebaseEventTime} from './clock.js';
import {CHANNEL_REGISTER, FREQUENCY_LIMIT, readFrequency, writeFrequency} from './registers.js';

const FIELD = defineFields(['IS_ENABLED', 'COUNTDOWN', 'SHADOW_FREQUENCY', 'HAS_SUBTRACTED', 'READY_TIME', 'OVERFLOW_TIME']);

export const SWEEP_STATE = defineFieldPart(FIELD);

const SHIFT_MASK = 0x07;
const SUBTRACT = 0x08;
const IDLE_PACE = 8;

/** The frequency sweep of the first pulse channel, controlled by NR10. The channel must stop at `getOverflowTime()`. */
export const createSweep = (state, channelRegisters) => {
    const getShift = () => channelRegisters[CHANNEL_REGISTER.MODE] & SHIFT_MASK;

    const getPace = () => (channelRegisters[CHANNEL_REGISTER.MODE] >> 4) & 7;

    const isSubtracting = () => (channelRegisters[CHANNEL_REGISTER.MODE] & SUBTRACT) !== 0;

    const isEnabled = () => state[FIELD.IS_ENABLED] !== 0;

    const getOverflowTime = () => state[FIELD.OVERFLOW_TIME];

    const clearOverflow = () => {
        state[FIELD.OVERFLOW_TIME] = NEVER;
    };

    /** The hardware shifts one bit per cycle and then adds, so an overflow takes effect after `startTime`. */
    const calculateFrequency = (startTime) => {
        const shadowFrequency = state[FIELD.SHADOW_FREQUENCY];
        const change = shadowFrequency >> getShift();

        if (isSubtracting()) {
            state[FIELD.HAS_SUBTRACTED] = 1;

            return shadowFrequency - change;
        }

        if (shadowFrequency + change >= FREQUENCY_LIMIT) {
            state[FIELD.OVERFLOW_TIME] = startTime + (getShift() + 1) * SOUND_CYCLE;
        }

        return shadowFrequency + change;
    };

    /** `startTime` is when the channel's frequency timer starts. */
    const trigger = (startTime) => {
        state[FIELD.IS_ENABLED] = getPace() !== 0 || getShift() !== 0 ? 1 : 0;
        state[FIELD.COUNTDOWN] = getPace() || IDLE_PACE;
        state[FIELD.SHADOW_FREQUENCY] = readFrequency(channelRegisters);
        state[FIELD.HAS_SUBTRACTED] = 0;
        state[FIELD.READY_TIME] = startTime + 2 * SOUND_CYCLE;
        clearOverflow();

        if (getShift() !== 0) {
            calculateFrequency(startTime);
        }
    };

    /** Returns true when `stepFrequency` is due. A step is lost while a trigger is still loading the shadow register. */
    const tickCountdown = (time) => {
        if (!isEnabled() || --state[FIELD.COUNTDOWN] !== 0) {
            return false;
        }

        state[FIELD.COUNTDOWN] = getPace() || IDLE_PACE;

        return getPace() !== 0 && time >= state[FIELD.READY_TIME];
    };

    const stepFrequency = (time) => {
        const frequency = calculateFrequency(time);

        if (frequency < FREQUENCY_LIMIT && getShift() !== 0) {
            state[FIELD.SHADOW_FREQUENCY] = frequency;
            writeFrequency(channelRegisters, frequency);
            calculateFrequency(time);
        }
    };

    const handleWrite = (time) => {
        if (state[FIELD.HAS_SUBTRACTED] && !isSubtracting()) {
            // The adder still holds the complemented operand, whose carry now counts as an overflow.
            state[FIELD.OVERFLOW_TIME] = time;
        } else if (getShift() === 0 || isSubtracting()) {
            clearOverflow();
        }
    };

    const reset = () => {
        state.fill(0);
        clearOverflow();
    };

    const rebase = (delta) => {
        state[FIELD.READY_TIME] = Math.max(state[FIELD.READY_TIME] - delta, 0);
        state[FIELD.OVERFLOW_TIME] = rebaseEventTime(state[FIELD.OVERFLOW_TIME], delta);
    };

    return {isEnabled, getOverflowTime, clearOverflow, trigger, tickCountdown, stepFrequency, handleWrite, reset, rebase};
};
