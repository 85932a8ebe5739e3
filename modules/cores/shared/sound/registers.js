/** Indexes into the tone registers, which are in the order of the monochrome machine's FF10-FF26. */
export const REGISTER = Object.freeze({
    NR10: 0x00,
    NR11: 0x01,
    NR12: 0x02,
    NR13: 0x03,
    NR14: 0x04,
    NR21: 0x06,
    NR22: 0x07,
    NR23: 0x08,
    NR24: 0x09,
    NR30: 0x0a,
    NR31: 0x0b,
    NR32: 0x0c,
    NR33: 0x0d,
    NR34: 0x0e,
    NR41: 0x10,
    NR42: 0x11,
    NR43: 0x12,
    NR44: 0x13,
    NR50: 0x14,
    NR51: 0x15,
    NR52: 0x16,
});
export const REGISTER_COUNT = REGISTER.NR52 + 1;

export const CHANNEL = Object.freeze({PULSE_1: 0, PULSE_2: 1, WAVE: 2, NOISE: 3});
export const CHANNEL_COUNT = 4;

/** Indexes into the registers of one channel, NRx0-NRx4. */
export const CHANNEL_REGISTER = Object.freeze({MODE: 0, LENGTH: 1, VOLUME: 2, FREQUENCY: 3, CONTROL: 4});
export const REGISTERS_PER_CHANNEL = 5;

export const CONTROL_TRIGGER = 0x80;
export const CONTROL_LENGTH_ENABLE = 0x40;
const CONTROL_FREQUENCY_MASK = 0x07;
export const MASTER_ENABLE = 0x80;

/** A frequency timer counts up from the 11-bit register value and overflows at this one. */
export const FREQUENCY_LIMIT = 2048;

export const readFrequency = (channelRegisters) =>
    ((channelRegisters[CHANNEL_REGISTER.CONTROL] & CONTROL_FREQUENCY_MASK) << 8) | channelRegisters[CHANNEL_REGISTER.FREQUENCY];

export const writeFrequency = (channelRegisters, frequency) => {
    channelRegisters[CHANNEL_REGISTER.FREQUENCY] = frequency;
    channelRegisters[CHANNEL_REGISTER.CONTROL] = (channelRegisters[CHANNEL_REGISTER.CONTROL] & ~CONTROL_FREQUENCY_MASK) | (frequency >> 8);
};
