import {getGbCartridgeType} from '../cartridge/gbCartridgeTypes.js';
import {hasSignature} from './byteReader.js';
import {KIB} from './limits.js';

const GB_OFFSET = {LOGO: 0x104, TITLE: 0x134, COLOR_FLAG: 0x143, CARTRIDGE_TYPE: 0x147, RAM_SIZE: 0x149, HEADER_CHECKSUM: 0x14d, END: 0x150};
const GB_LOGO_PREFIX = '\xce\xed\x66\x66';
const GB_COLOR_BIT = 0x80;
const GB_RAM_BYTES_BY_CODE = [0, 2 * KIB, 8 * KIB, 32 * KIB, 128 * KIB, 64 * KIB];

const GBA_OFFSET = {ENTRY_OPCODE: 0x03, LOGO: 0x04, TITLE: 0xa0, GAME_CODE: 0xac, FIXED_VALUE: 0xb2, END: 0xc0};
const GBA_BRANCH_OPCODE = 0xea;
const GBA_FIXED_VALUE = 0x96;

/** The number of leading bytes that identify any supported file. */
export const HEADER_BYTE_LENGTH = GB_OFFSET.END;

const decodeHeaderTitle = (bytes) => /^[ -~]*/.exec(String.fromCharCode(...bytes))[0].trim();

const hasGbLogo = (bytes) => bytes.length >= GB_OFFSET.END && hasSignature(bytes, GB_LOGO_PREFIX, GB_OFFSET.LOGO);

// One arbitrary file in 256 matches the 8-bit checksum, so the RAM size code must also be one that exists.
const hasValidGbChecksum = (bytes) => {
    const checksum = bytes.subarray(GB_OFFSET.TITLE, GB_OFFSET.HEADER_CHECKSUM).reduce((sum, byte) => (sum - byte - 1) & 0xff, 0);

    return bytes.length >= GB_OFFSET.END && checksum === bytes[GB_OFFSET.HEADER_CHECKSUM] && bytes[GB_OFFSET.RAM_SIZE] < GB_RAM_BYTES_BY_CODE.length;
};

// Homebrew that never went through a header fixer has a zero logo area, and may lack the fixed value.
const isGbaHeader = (bytes) =>
    bytes.length >= GBA_OFFSET.END &&
    bytes[GBA_OFFSET.ENTRY_OPCODE] === GBA_BRANCH_OPCODE &&
    (bytes[GBA_OFFSET.FIXED_VALUE] === GBA_FIXED_VALUE || bytes.subarray(GBA_OFFSET.LOGO, GBA_OFFSET.TITLE).every((byte) => byte === 0));

const parseGbHeader = (bytes) => ({
    system: bytes[GB_OFFSET.COLOR_FLAG] & GB_COLOR_BIT ? 'gbc' : 'gb',
    title: decodeHeaderTitle(bytes.subarray(GB_OFFSET.TITLE, GB_OFFSET.COLOR_FLAG + 1)),
    cartridgeType: getGbCartridgeType(bytes[GB_OFFSET.CARTRIDGE_TYPE]),
    ramBytes: GB_RAM_BYTES_BY_CODE[bytes[GB_OFFSET.RAM_SIZE]] ?? 0,
});

/** Returns `{system, title}`, with `cartridgeType` and `ramBytes` for gb and gbc, or null when `bytes` is not the start of a game. */
export const parseGameHeader = (bytes) => {
    if (hasGbLogo(bytes)) {
        return parseGbHeader(bytes);
    }

    if (isGbaHeader(bytes)) {
        return {system: 'gba', title: decodeHeaderTitle(bytes.subarray(GBA_OFFSET.TITLE, GBA_OFFSET.GAME_CODE))};
    }

    return hasValidGbChecksum(bytes) ? parseGbHeader(bytes) : null;
};
