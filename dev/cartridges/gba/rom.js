import {assembleArm} from '../assembler/index.js';
import {writeHeaderText} from '../headerText.js';
import {GBA_CONSTANTS} from './hardware.js';

const ROM_BASE = 0x08000000;
const HEADER_BYTE_LENGTH = 0xc0;
const MINIMUM_ROM_BYTE_LENGTH = 0x8000;
const SAVE_MARKER_BYTE_LENGTH = 16;
const TITLE_FIELD = {offset: 0xa0, length: 12};
const GAME_CODE_FIELD = {offset: 0xac, length: 4};
const HEADER_OFFSET = {FIXED_VALUE: 0xb2, CHECKSUM: 0xbd};
const FIXED_VALUE = 0x96;
const CHECKSUM_SEED = -0x19;

/**
 * Builds a cartridge that starts at the first line of `source` in ARM state, and returns `{rom, symbols}`.
 * `saveMarker`, such as 'SRAM_V113', follows the program on a word boundary. The header's logo area stays zero.
 */
export const buildGbaRom = ({source, title = 'TEST', gameCode = 'CWHL', saveMarker = '', constants, binaries}) => {
    const {bytes, symbols} = assembleArm(source, {origin: ROM_BASE + HEADER_BYTE_LENGTH, constants: {...GBA_CONSTANTS, ...constants}, binaries});
    const markerField = {offset: HEADER_BYTE_LENGTH + Math.ceil(bytes.length / 4) * 4, length: SAVE_MARKER_BYTE_LENGTH};
    const rom = new Uint8Array(Math.max(MINIMUM_ROM_BYTE_LENGTH, 2 ** Math.ceil(Math.log2(markerField.offset + markerField.length))));

    rom.set(assembleArm(`b ${HEADER_BYTE_LENGTH}`).bytes);
    rom.set(bytes, HEADER_BYTE_LENGTH);
    writeHeaderText(rom, TITLE_FIELD, title);
    writeHeaderText(rom, GAME_CODE_FIELD, gameCode);
    writeHeaderText(rom, markerField, saveMarker);
    rom[HEADER_OFFSET.FIXED_VALUE] = FIXED_VALUE;
    rom[HEADER_OFFSET.CHECKSUM] = rom.subarray(TITLE_FIELD.offset, HEADER_OFFSET.CHECKSUM).reduce((sum, byte) => sum - byte, CHECKSUM_SEED);

    return {rom, symbols};
};
