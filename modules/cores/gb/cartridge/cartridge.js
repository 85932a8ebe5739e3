import {getGbCartridgeType} from '../../../../src/lib/cartridge/gbCartridgeTypes.js';
import {machine, romOffsets} from '../activeMachine.js';
import {mapRomPages} from '../bus/directAccess.js';
import * as ADDRESS from '../constants/address.js';
import {OPEN_BUS, RAM_BANK_BYTE_LENGTH, ROM_BANK_BYTE_LENGTH} from '../constants/memory.js';
import {CAMERA, CAMERA_RAM_BYTE_LENGTH} from './camera.js';
import {HEADER, getLogo} from './header.js';
import {HUC1} from './huc1.js';
import {HUC3} from './huc3.js';
import {MBC1, MBC1_MULTICART} from './mbc1.js';
import {MBC2, MBC2_CELL_COUNT} from './mbc2.js';
import {MBC3} from './mbc3.js';
import {MBC5} from './mbc5.js';
import {ROM_ONLY} from './romOnly.js';

const MAPPERS = {none: ROM_ONLY, mbc1: MBC1, mbc2: MBC2, mbc3: MBC3, mbc5: MBC5, huc1: HUC1, huc3: HUC3, camera: CAMERA};
const FIXED_RAM_BYTE_LENGTHS = {mbc2: MBC2_CELL_COUNT, camera: CAMERA_RAM_BYTE_LENGTH};
const CLOCK_OVERRIDES = {on: true, off: false};
const RAM_BANK_COUNTS = [0, 1, 1, 4, 16, 8];
const MULTICART_BYTE_LENGTH = 0x100000;
const MULTICART_GAME_BYTE_LENGTH = 0x40000;

/** Pads to a power of two, so that a mask wraps bank numbers. The file's size counts, since headers misstate it. */
const copyRom = (source) => {
    const rom = new Uint8Array(Math.max(2 * ROM_BANK_BYTE_LENGTH, 2 ** Math.ceil(Math.log2(source.length))));

    rom.fill(OPEN_BUS, source.length).set(source);

    return rom;
};

/** A multicart has no type code, but its second game has a header with the same logo. */
const isMulticart = (rom) => {
    const logo = getLogo(rom);

    return (
        rom.length === MULTICART_BYTE_LENGTH && new Set(logo).size > 1 && getLogo(rom, MULTICART_GAME_BYTE_LENGTH).every((byte, index) => byte === logo[index])
    );
};

/** A type with RAM whose header gives no size gets one bank, as such homebrew expects. */
const getRamByteLength = (rom, type) =>
    FIXED_RAM_BYTE_LENGTHS[type.mapper] ?? (RAM_BANK_COUNTS[rom[HEADER.RAM_SIZE]] || (type.hasRam ? 1 : 0)) * RAM_BANK_BYTE_LENGTH;

/** Describes the hardware in the cartridge of `source`, with a private copy of its ROM. */
export const createCartridge = (source, overrides) => {
    if (source.length < HEADER.END) {
        throw new Error(`ROM has ${source.length} bytes, too few for a header`);
    }

    const type = getGbCartridgeType(source[HEADER.TYPE]);

    if (type.mapper === null) {
        throw new Error(`Unsupported cartridge type: ${type.name}`);
    }

    const rom = copyRom(source);
    const mapper = type.mapper === 'mbc1' && isMulticart(rom) ? MBC1_MULTICART : MAPPERS[type.mapper];
    const hasClock = mapper === MBC3 ? (CLOCK_OVERRIDES[overrides?.clock] ?? type.hasClock) : type.hasClock;
    const ramByteLength = getRamByteLength(rom, type);

    return {rom, mapper, ramByteLength, hasClock, hasRumble: type.hasRumble, hasSave: hasClock || (type.hasBattery && ramByteLength > 0)};
};

export const updateRomOffsets = () => {
    const {cartridge, rom} = machine;

    romOffsets[0] = (cartridge.mapper.getLowRomBank() * ROM_BANK_BYTE_LENGTH) & (rom.length - 1);
    romOffsets[1] = ((cartridge.mapper.getHighRomBank() * ROM_BANK_BYTE_LENGTH) & (rom.length - 1)) - ADDRESS.BANKED_ROM;
    mapRomPages();
};

export const writeMapperRegister = (address, value, time) => {
    machine.cartridge.mapper.writeRegister(address, value, time);
    updateRomOffsets();
};
