import {defineFieldPart, defineFields} from '../machineState.js';
import {CHANNEL_REGISTER} from './registers.js';

const FIELD = defineFields(['VOLUME', 'COUNTDOWN', 'IS_RUNNING']);

export const ENVELOPE_STATE = defineFieldPart(FIELD);

const PACE_MASK = 0x07;
const INCREASE = 0x08;
const DAC_ENABLE_MASK = 0xf8;
const MAX_VOLUME = 15;

/**
 * Writing NRx2 during a note glitches the volume counter's clock ("zombie mode"). A change of direction inverts the volume,
 * and then this offset is added. Rows are the previous mode and columns the new one, as `getMode` numbers them. Measured on a CGB-E.
 */
const WRITE_GLITCH_OFFSETS = [
    [0, -1, 0, 0],
    [0, 0, -1, -1],
    [1, 0, 1, 1],
    [1, 1, 0, 0],
];

/** 0: decrease, held. 1: decrease, paced. 2: increase, held. 3: increase, paced. */
const getMode = (registerValue) => (registerValue & INCREASE ? 2 : 0) + (registerValue & PACE_MASK ? 1 : 0);

/** The volume of a pulse or noise channel, controlled by NRx2. */
export const createEnvelope = (state, channelRegisters) => {
    const getPace = () => channelRegisters[CHANNEL_REGISTER.VOLUME] & PACE_MASK;

    const getVolume = () => state[FIELD.VOLUME];

    const isDacEnabled = () => (channelRegisters[CHANNEL_REGISTER.VOLUME] & DAC_ENABLE_MASK) !== 0;

    const trigger = () => {
        state[FIELD.VOLUME] = channelRegisters[CHANNEL_REGISTER.VOLUME] >> 4;
        state[FIELD.COUNTDOWN] = getPace();
        state[FIELD.IS_RUNNING] = 1;
    };

    const stop = () => {
        state[FIELD.VOLUME] = 0;
        state[FIELD.IS_RUNNING] = 0;
    };

    const isCounting = () => state[FIELD.IS_RUNNING] !== 0 && (state[FIELD.COUNTDOWN] | getPace()) !== 0;

    const tickCountdown = () => {
        if (state[FIELD.COUNTDOWN] !== 0) {
            state[FIELD.COUNTDOWN]--;
        }
    };

    const isStepDue = () => state[FIELD.IS_RUNNING] !== 0 && state[FIELD.COUNTDOWN] === 0 && getPace() !== 0;

    const stepVolume = () => {
        const volume = state[FIELD.VOLUME] + (channelRegisters[CHANNEL_REGISTER.VOLUME] & INCREASE ? 1 : -1);

        state[FIELD.COUNTDOWN] = getPace();

        if (volume < 0 || volume > MAX_VOLUME) {
            state[FIELD.IS_RUNNING] = 0;
        } else {
            state[FIELD.VOLUME] = volume;
        }
    };

    const applyWriteGlitch = (previousValue) => {
        const value = channelRegisters[CHANNEL_REGISTER.VOLUME];
        const inversionMask = (previousValue ^ value) & INCREASE ? MAX_VOLUME : 0;
        const offset = state[FIELD.IS_RUNNING] ? WRITE_GLITCH_OFFSETS[getMode(previousValue)][getMode(value)] : 0;

        state[FIELD.VOLUME] = ((state[FIELD.VOLUME] ^ inversionMask) + offset) & MAX_VOLUME;
    };

    return {getVolume, isDacEnabled, trigger, stop, isCounting, tickCountdown, isStepDue, stepVolume, applyWriteGlitch};
};
