import {buildGbRom, CARTRIDGE_TYPE} from '../../dev/cartridges/gb/rom.js';
import {buildGbaRom} from '../../dev/cartridges/gba/rom.js';
import {createCheatEngine} from '../../modules/cores/cheats/index.js';
import {createGbCore} from '../../modules/cores/gb/index.js';
import {createGbaCore} from '../../modules/cores/gba/index.js';

export const GB_BANK_BYTE_LENGTH = 0x4000;
export const NO_OUTPUT = {video: false, audio: false};

const GB_ROM_SIZE_OFFSET = 0x148;
const GB_ROM_SIZE_64_KIB = 1;
const SWI_HALT = 0x20000;
const ARM_STORES = {1: 'strb', 2: 'strh', 4: 'str'};

/** The bytes that the Game Genie vectors compare against. */
const GB_ROM_BYTES = [
    {bank: 0, address: 0x1234, value: 0x3d},
    {bank: 1, address: 0x4567, value: 0x11},
    {bank: 2, address: 0x4567, value: 0x35},
    {bank: 3, address: 0x4567, value: 0x35},
    {bank: 2, address: 0x4600, value: 0x77},
];

const buildGbSetupRom = (system, writes) => {
    const enableRam = {address: 0, value: 0x0a};
    const stores = [enableRam, ...writes].map(({address, value}) => `ld a, ${value}\nld [${address}], a`);
    const rom = new Uint8Array(4 * GB_BANK_BYTE_LENGTH);
    const source = [...stores, 'idle: halt\njr idle'].join('\n');
    const colorSupport = system === 'gbc' ? 'required' : 'none';

    rom.set(buildGbRom({source, colorSupport, cartridgeType: CARTRIDGE_TYPE.MBC5_RAM_BATTERY, ramByteLength: 0x8000}).rom);
    rom[GB_ROM_SIZE_OFFSET] = GB_ROM_SIZE_64_KIB;

    for (const {bank, address, value} of GB_ROM_BYTES) {
        rom[bank * GB_BANK_BYTE_LENGTH + (address % GB_BANK_BYTE_LENGTH)] = value;
    }

    return rom;
};

const buildGbaSetupRom = (writes) => {
    const stores = writes.map(({address, value, byteCount}) => `ldr r0, =${address}\nldr r1, =${value}\n${ARM_STORES[byteCount]} r1, [r0]`);

    return buildGbaRom({source: [...stores, `idle: swi ${SWI_HALT}\nb idle`].join('\n')}).rom;
};

/** A real core with the cheat engine attached. Its ROM makes the `[{address, value, byteCount}]` of `setupWrites`, then idles. */
export const createCheatMachine = (system, setupWrites = []) => {
    const options = {now: () => 0};
    const core = system === 'gba' ? createGbaCore(options) : createGbCore(system, options);
    const engine = createCheatEngine(system, core.cheatTarget);

    core.load(system === 'gba' ? buildGbaSetupRom(setupWrites) : buildGbSetupRom(system, setupWrites));
    engine.handleRomLoaded();

    return {core, engine};
};
