import {createNoise} from './bytes.js';

export const CARTRIDGE = {ROM_ONLY: 0x00, MBC2_BATTERY: 0x06, MBC3_CLOCK: 0x0f, MBC3_CLOCK_RAM: 0x10, MBC5_RAM_BATTERY: 0x1b, TAMA5: 0xfd};
export const RAM_SIZE_CODE = {NONE: 0, KIB_8: 2, KIB_32: 3};

/** Noise with a header that has a correct checksum and a zero logo area. It imports, and does not run. */
export const buildGbFile = ({seed = 1, size = 0x8000, colorFlag = 0, cartridgeType = CARTRIDGE.MBC5_RAM_BATTERY, ramSizeCode = RAM_SIZE_CODE.KIB_8} = {}) => {
    const bytes = createNoise(size, seed).fill(0, 0, 0x150);

    bytes.set(Buffer.from('HEADER TITLE'), 0x134);
    bytes[0x143] = colorFlag;
    bytes[0x147] = cartridgeType;
    bytes[0x149] = ramSizeCode;
    bytes[0x14d] = bytes.subarray(0x134, 0x14d).reduce((sum, byte) => sum - byte - 1, 0);

    return bytes;
};

/** Noise with an entry branch and the fixed value, and so with a wrong checksum. */
export const buildGbaFile = ({seed = 1, size = 0x8000} = {}) => {
    const bytes = createNoise(size, seed);

    bytes[0x03] = 0xea;
    bytes[0xb2] = 0x96;

    return bytes;
};
