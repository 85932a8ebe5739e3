import {ADDRESS, IO} from '../registers.js';
import {OAM_DMA, TIME} from '../state.js';
import {NEVER} from '../timing.js';

const WORK_RAM_BANK_BYTE_LENGTH = 0x1000;
const VIDEO_RAM_BANK_BYTE_LENGTH = 0x2000;

/** An offset that makes every index negative, which sends the access through the bus. */
export const UNMAPPED = -0x10000;

export const getWorkRamIndex = (machine, address, bank = machine.io[IO.SVBK]) =>
    (address & WORK_RAM_BANK_BYTE_LENGTH ? ((machine.isColorMode && bank & 7) || 1) * WORK_RAM_BANK_BYTE_LENGTH : 0) +
    (address & (WORK_RAM_BANK_BYTE_LENGTH - 1));

export const getVideoRamIndex = ({io}, address) => (io[IO.VBK] & 1) * VIDEO_RAM_BANK_BYTE_LENGTH + (address & (VIDEO_RAM_BANK_BYTE_LENGTH - 1));

export const readRom = ({rom, romOffsets}, address) => rom[address + romOffsets[address >> 14]];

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

/** Opens the interpreter's direct paths to ROM and work RAM, or closes them while OAM DMA can cause bus conflicts. */
export const updateDirectAccess = (machine) => {
    const {workRamOffsets} = machine;
    const isBusShared = machine.oamDma[OAM_DMA.IS_ACTIVE] === 1 || machine.times[TIME.OAM_DMA_START] !== NEVER;

    machine.isBusShared = isBusShared;
    machine.directRomEnd = isBusShared ? 0 : ADDRESS.VIDEO_RAM;
    workRamOffsets[ADDRESS.WORK_RAM >> 12] = isBusShared ? UNMAPPED : -ADDRESS.WORK_RAM;
    workRamOffsets[ADDRESS.BANKED_WORK_RAM >> 12] = isBusShared ? UNMAPPED : getWorkRamIndex(machine, ADDRESS.BANKED_WORK_RAM) - ADDRESS.BANKED_WORK_RAM;
};
