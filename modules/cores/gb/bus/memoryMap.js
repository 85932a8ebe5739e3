import * as ADDRESS from '../constants/address.js';
import * as IO from '../constants/io.js';
import {VIDEO_RAM_BANK_BYTE_LENGTH, WORK_RAM_BANK_BYTE_LENGTH} from '../constants/memory.js';

export const getWorkRamIndex = (machine, address, bank = machine.io[IO.SVBK]) =>
    (address & WORK_RAM_BANK_BYTE_LENGTH ? ((machine.isColorMode && bank & 7) || 1) * WORK_RAM_BANK_BYTE_LENGTH : 0) +
    (address & (WORK_RAM_BANK_BYTE_LENGTH - 1));

export const getVideoRamIndex = ({io}, address) => (io[IO.VBK] & 1) * VIDEO_RAM_BANK_BYTE_LENGTH + (address & (VIDEO_RAM_BANK_BYTE_LENGTH - 1));

const readRom = ({rom, romOffsets}, address) => rom[address + romOffsets[address >> 14]];

/** Reads ROM or any RAM below OAM, regardless of who holds the bus. */
export const readMemory = (machine, address, time) => {
    if (address < ADDRESS.VIDEO_RAM) {
        return readRom(machine, address);
    }

    if (address >= ADDRESS.WORK_RAM) {
        return machine.workRam[getWorkRamIndex(machine, address)];
    }

    return address < ADDRESS.CARTRIDGE_RAM ? machine.videoRam[getVideoRamIndex(machine, address)] : machine.cartridge.mapper.readRam(machine, address, time);
};
