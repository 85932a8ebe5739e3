import {cpu, io, machine, oam, pairs, registers, times, workRam} from './activeMachine.js';
import {getVideoRamIndex, getWorkRamIndex, readMemory} from './bus/memoryMap.js';
import {readPort, writePort} from './bus/ports.js';
import {getRamIndex, loadRamByte, storeRamByte} from './cartridge/banks.js';
import * as ADDRESS from './constants/address.js';
import * as CPU from './fields/cpu.js';
import * as PAIR from './fields/pair.js';
import * as REGISTER from './fields/register.js';
import * as TIME from './fields/time.js';
import {loadWorkingParts, storeWorkingParts} from './machine.js';
import {invalidateObjectBands} from './video/objectBands.js';

// Access from outside the machine, for cheats and tests. It takes no time and ignores locks.

const MAPPED_BANK = -1;

const selectBank = (bank) => (bank === MAPPED_BANK ? undefined : bank);

/** Reading a port makes its device catch up, so the state is put back afterwards. */
const peekPort = (port) => {
    storeWorkingParts();

    const {writeCount} = machine.screen;
    const value = readPort(port, times[TIME.NOW]);

    machine.hasFrameEnded = false;
    machine.screen.writeCount = writeCount;
    loadWorkingParts();

    return value;
};

export const peekByte = (address, bank = MAPPED_BANK) => {
    if (address >= ADDRESS.IO) {
        return address >= ADDRESS.HIGH_RAM ? io[address & 0xff] : peekPort(address & 0xff);
    }

    if (address >= ADDRESS.WORK_RAM) {
        return address >= ADDRESS.OAM ? oam[address & 0xff] : workRam[getWorkRamIndex(address, selectBank(bank))];
    }

    return address >= ADDRESS.CARTRIDGE_RAM ? loadRamByte(getRamIndex(address, selectBank(bank))) : readMemory(address);
};

export const pokeByte = (address, value, bank = MAPPED_BANK) => {
    if (address >= ADDRESS.IO) {
        writePort(address & 0xff, value, times[TIME.NOW]);
    } else if (address >= ADDRESS.OAM) {
        oam[address & 0xff] = value;
        invalidateObjectBands();
    } else if (address >= ADDRESS.WORK_RAM) {
        workRam[getWorkRamIndex(address, selectBank(bank))] = value;
    } else if (address >= ADDRESS.CARTRIDGE_RAM) {
        storeRamByte(getRamIndex(address, selectBank(bank)), value);
    } else if (address >= ADDRESS.VIDEO_RAM) {
        machine.videoRam[getVideoRamIndex(address)] = value;
    }
};

export const getRegisters = () => ({
    ...Object.fromEntries([...'AFBCDEHL'].map((name) => [name.toLowerCase(), registers[REGISTER[name]]])),
    sp: pairs[PAIR.SP],
    pc: pairs[PAIR.PC],
    ime: cpu[CPU.IME],
});
