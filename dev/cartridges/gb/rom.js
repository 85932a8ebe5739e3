import {assembleSm83} from '../assembler/index.js';
import {writeHeaderText} from '../headerText.js';
import {GB_CONSTANTS} from './hardware.js';

export const CARTRIDGE_TYPE = {ROM_ONLY: 0x00, MBC5_RAM_BATTERY: 0x1b, CAMERA: 0xfc};

const ROM_BYTE_LENGTH = 0x8000;
const ENTRY_POINT = 0x100;
const PROGRAM_ORIGIN = 0x150;
const TITLE_FIELD = {offset: 0x134, length: 15};
const HEADER_OFFSET = {COLOR_FLAG: 0x143, CARTRIDGE_TYPE: 0x147, RAM_SIZE: 0x149, HEADER_CHECKSUM: 0x14d, GLOBAL_CHECKSUM: 0x14e};
const COLOR_FLAGS = {none: 0x00, optional: 0x80, required: 0xc0};
const RAM_SIZE_CODES = {0: 0, 0x2000: 2, 0x8000: 3, 0x10000: 5, 0x20000: 4};
const INTERRUPT_VECTORS = {onVBlank: 0x40, onStat: 0x48, onTimer: 0x50, onSerial: 0x58, onJoypad: 0x60};

const getHeaderCode = (codes, optionName, value) => {
    if (!Object.hasOwn(codes, value)) {
        throw new Error(`${optionName} is ${value}, expected one of ${Object.keys(codes).join(', ')}`);
    }

    return codes[value];
};

const writeVectors = (rom, symbols) => {
    rom.set(assembleSm83(`nop\njp ${PROGRAM_ORIGIN}`).bytes, ENTRY_POINT);

    for (const [handlerName, vector] of Object.entries(INTERRUPT_VECTORS)) {
        rom.set(assembleSm83(handlerName in symbols ? `jp ${symbols[handlerName]}` : 'reti').bytes, vector);
    }
};

const writeChecksums = (rom) => {
    rom[HEADER_OFFSET.HEADER_CHECKSUM] = rom.subarray(TITLE_FIELD.offset, HEADER_OFFSET.HEADER_CHECKSUM).reduce((sum, byte) => sum - byte - 1, 0);

    const globalChecksum = rom.reduce((sum, byte) => sum + byte, 0);

    new DataView(rom.buffer).setUint16(HEADER_OFFSET.GLOBAL_CHECKSUM, globalChecksum);
};

/**
 * Builds a 32 KiB cartridge that starts at the first line of `source`, and returns `{rom, symbols}`.
 * A label named in INTERRUPT_VECTORS handles that interrupt. The header's logo area stays zero.
 */
export const buildGbRom = ({
    source,
    title = 'TEST',
    colorSupport = 'none',
    cartridgeType = CARTRIDGE_TYPE.ROM_ONLY,
    ramByteLength = 0,
    constants,
    binaries,
}) => {
    const {bytes, symbols} = assembleSm83(source, {origin: PROGRAM_ORIGIN, constants: {...GB_CONSTANTS, ...constants}, binaries});
    const rom = new Uint8Array(ROM_BYTE_LENGTH);

    if (PROGRAM_ORIGIN + bytes.length > ROM_BYTE_LENGTH) {
        throw new Error(`Program has ${bytes.length} bytes, but only ${ROM_BYTE_LENGTH - PROGRAM_ORIGIN} fit`);
    }

    rom.set(bytes, PROGRAM_ORIGIN);
    writeVectors(rom, symbols);
    writeHeaderText(rom, TITLE_FIELD, title);
    rom[HEADER_OFFSET.COLOR_FLAG] = getHeaderCode(COLOR_FLAGS, 'colorSupport', colorSupport);
    rom[HEADER_OFFSET.CARTRIDGE_TYPE] = cartridgeType;
    rom[HEADER_OFFSET.RAM_SIZE] = getHeaderCode(RAM_SIZE_CODES, 'ramByteLength', ramByteLength);
    writeChecksums(rom);

    return {rom, symbols};
};
