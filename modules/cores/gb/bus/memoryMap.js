import {io, machine, romOffsets, workRam} from '../activeMachine.js';
import * as ADDRESS from '../constants/address.js';
import * as IO from '../constants/io.js';
import {VIDEO_RAM_BANK_BYTE_LENGTH, WORK_RAM_BANK_BYTE_LENGTH} from '../constants/memory.js';

export const getWorkRamIndex = (address, bank = io[IO.SVBK]) =>
    (address & WORK_RAM_BANK_BYTE_LENGTH ? ((machine.isColorMode && bank & 7) || 1) * WORK_RAM_BANK_BYTE_LENGTH : 0) +
    (address & (WORK_RAM_BANK_BYTE_LENGTH - 1));

export const getVideoRamIndex = (address) => (io[IO.VBK] & 1) * VIDEO_RAM_BANK_BYTE_LENGTH + (address & (VIDEO_RAM_BANK_BYTE_LENGTH - 1));

const readRom = (address) => machine.rom[address + romOffsets[address >> 14]];

/** Reads ROM or any RAM below OAM, regardless of who holds the bus. */
export const readMemory = (address, time) => {
    if (address < ADDRESS.VIDEO_RAM) {
        return readRom(address);
    }

    if (address >= ADDRESS.WORK_RAM) {
        return workRam[getWorkRamIndex(address)];
    }

    return address < ADDRESS.CARTRIDGE_RAM ? machine.videoRam[getVideoRamIndex(address)] : machine.cartridge.mapper.readRam(address, time);
};
