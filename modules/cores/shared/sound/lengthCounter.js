import {defineFieldPart, defineFields} from '../machineState.js';
import {CHANNEL_REGISTER, CONTROL_LENGTH_ENABLE, CONTROL_TRIGGER} from './registers.js';

const FIELD = defineFields(['REMAINING_TICKS']);

export const LENGTH_COUNTER_STATE = defineFieldPart(FIELD);

/** Counts a note's duration at 256 Hz. `tick` and `handleControlWrite` return true when the channel must stop. */
export const createLengthCounter = (state, channelRegisters, maximumTicks) => {
    const isEnabled = () => (channelRegisters[CHANNEL_REGISTER.CONTROL] & CONTROL_LENGTH_ENABLE) !== 0;

    const load = (registerValue) => {
        state[FIELD.REMAINING_TICKS] = maximumTicks - (registerValue & (maximumTicks - 1));
    };

    const isCounting = () => isEnabled() && state[FIELD.REMAINING_TICKS] !== 0;

    const tick = () => --state[FIELD.REMAINING_TICKS] === 0;

    /** The enable bit gates the 256 Hz clock, so opening the gate while `isClockHigh` makes an extra edge. */
    const handleControlWrite = (previousValue, isClockHigh) => {
        const hasExpired = isClockHigh && (previousValue & CONTROL_LENGTH_ENABLE) === 0 && isCounting() && tick();

        if ((channelRegisters[CHANNEL_REGISTER.CONTROL] & CONTROL_TRIGGER) === 0) {
            return hasExpired;
        }

        if (state[FIELD.REMAINING_TICKS] === 0) {
            state[FIELD.REMAINING_TICKS] = isClockHigh && isEnabled() ? maximumTicks - 1 : maximumTicks;
        }

        return false;
    };

    const reset = () => state.fill(0);

    return {load, isCounting, tick, handleControlWrite, reset};
};
