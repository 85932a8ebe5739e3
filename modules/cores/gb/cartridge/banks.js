import {machine, mapper} from '../activeMachine.js';
import * as ADDRESS from '../constants/address.js';
import {OPEN_BUS, RAM_BANK_BYTE_LENGTH} from '../constants/memory.js';
import * as MAPPER from '../fields/mapper.js';

export const RAM_ENABLE_KEY = 0x0a;

/** Most mappers decode the top address bits into these four registers. */
export const MAPPER_REGISTERS = [MAPPER.RAM_ACCESS, MAPPER.ROM_BANK, MAPPER.RAM_BANK, MAPPER.MODE];

export const isRamEnabled = () => (mapper[MAPPER.RAM_ACCESS] & 0x0f) === RAM_ENABLE_KEY;

/** Banks past the end of RAM wrap, because their address lines are not connected. */
export const getRamIndex = (address, bank = machine.cartridge.mapper.getRamBank()) =>
    (bank * RAM_BANK_BYTE_LENGTH + address - ADDRESS.CARTRIDGE_RAM) & (machine.cartridgeRam.length - 1);

export const loadRamByte = (index) => (machine.cartridgeRam.length > 0 ? machine.cartridgeRam[index] : OPEN_BUS);

export const storeRamByte = (index, value) => {
    if (machine.cartridgeRam.length > 0 && machine.cartridgeRam[index] !== value) {
        machine.cartridgeRam[index] = value;
        machine.hasSaveChanged = true;
    }
};

export const readBankedRam = (address) => (isRamEnabled() ? loadRamByte(getRamIndex(address)) : OPEN_BUS);

export const writeBankedRam = (address, value) => {
    if (isRamEnabled()) {
        storeRamByte(getRamIndex(address), value);
    }
};

export const storeRegister = (address, value) => {
    mapper[MAPPER_REGISTERS[address >> 13]] = value;
};

/** Completes a mapper with the behavior that most of them share. `clock` is `{createFooter, loadFooter}` for the battery save. */
export const defineMapper = (overrides) => ({
    writeRegister: storeRegister,
    getLowRomBank: () => 0,
    getHighRomBank: () => mapper[MAPPER.ROM_BANK],
    getRamBank: () => mapper[MAPPER.RAM_BANK],
    readRam: readBankedRam,
    writeRam: writeBankedRam,
    clock: null,
    ...overrides,
});

/** Splits each byte into two cells, low nibble first. */
export const unpackNibbles = (bytes) => Uint8Array.from({length: bytes.length * 2}, (_, index) => (bytes[index >> 1] >> ((index & 1) * 4)) & 0x0f);
