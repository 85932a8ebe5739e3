import {REGISTER} from '../../shared/sound/registers.js';
import {MIXER_REGISTER} from './mixerControl.js';

/** Offsets from the start of the I/O region. */
export const OFFSET = Object.freeze({SOUNDCNT_X: 0x84, WAVE_RAM: 0x90, FIFO_A: 0xa0});

/** Converts rows of `[offset, register, readableBits]` to an array indexed by offset, with null for the other offsets. */
const indexByOffset = (rows) => {
    const entries = new Array(OFFSET.WAVE_RAM).fill(null);

    for (const [offset, register, readableBits] of rows) {
        entries[offset] = {register, readableBits};
    }

    return entries;
};

export const TONE_REGISTERS_BY_OFFSET = indexByOffset([
    [0x60, REGISTER.NR10, 0x7f],
    [0x62, REGISTER.NR11, 0xc0],
    [0x63, REGISTER.NR12, 0xff],
    [0x64, REGISTER.NR13, 0x00],
    [0x65, REGISTER.NR14, 0x40],
    [0x68, REGISTER.NR21, 0xc0],
    [0x69, REGISTER.NR22, 0xff],
    [0x6c, REGISTER.NR23, 0x00],
    [0x6d, REGISTER.NR24, 0x40],
    [0x70, REGISTER.NR30, 0xe0],
    [0x72, REGISTER.NR31, 0x00],
    [0x73, REGISTER.NR32, 0xe0],
    [0x74, REGISTER.NR33, 0x00],
    [0x75, REGISTER.NR34, 0x40],
    [0x78, REGISTER.NR41, 0x00],
    [0x79, REGISTER.NR42, 0xff],
    [0x7c, REGISTER.NR43, 0xff],
    [0x7d, REGISTER.NR44, 0x40],
    [0x80, REGISTER.NR50, 0x77],
    [0x81, REGISTER.NR51, 0xff],
]);

export const MIXER_REGISTERS_BY_OFFSET = indexByOffset([
    [0x82, MIXER_REGISTER.VOLUMES, 0x0f],
    [0x83, MIXER_REGISTER.ROUTING, 0x77],
    [0x88, MIXER_REGISTER.BIAS_LOW, 0xfe],
    [0x89, MIXER_REGISTER.BIAS_HIGH, 0xc3],
]);
