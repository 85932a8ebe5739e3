import {getVideoRamIndex, getWorkRamIndex, readMemory} from './bus/memoryMap.js';
import {readPort, writePort} from './bus/ports.js';
import {getRamIndex, loadRamByte, storeRamByte} from './cartridge/banks.js';
import * as ADDRESS from './constants/address.js';
import * as CPU from './fields/cpu.js';
import * as PAIR from './fields/pair.js';
import * as REGISTER from './fields/register.js';
import * as TIME from './fields/time.js';
import {refreshDerivedState} from './machine.js';
import {invalidateObjectBands} from './video/objectBands.js';

// Access from outside the machine, for cheats and tests. It takes no time and ignores locks.

const MAPPED_BANK = -1;

const selectBank = (bank) => (bank === MAPPED_BANK ? undefined : bank);

/** Reading a port makes its device catch up, so the state is put back afterwards. */
const peekPort = (machine, port) => {
    machine.peekSnapshot = machine.state.createSnapshot(machine.peekSnapshot);

    const {writeCount} = machine.screen;
    const value = readPort(machine, port, machine.times[TIME.NOW]);

    machine.state.restoreSnapshot(machine.peekSnapshot);
    machine.hasFrameEnded = false;
    machine.screen.writeCount = writeCount;
    refreshDerivedState(machine);

    return value;
};

export const peekByte = (machine, address, bank = MAPPED_BANK) => {
    if (address >= ADDRESS.IO) {
        return address >= ADDRESS.HIGH_RAM ? machine.io[address & 0xff] : peekPort(machine, address & 0xff);
    }

    if (address >= ADDRESS.WORK_RAM) {
        return address >= ADDRESS.OAM ? machine.oam[address & 0xff] : machine.workRam[getWorkRamIndex(machine, address, selectBank(bank))];
    }

    return address >= ADDRESS.CARTRIDGE_RAM ? loadRamByte(machine, getRamIndex(machine, address, selectBank(bank))) : readMemory(machine, address);
};

export const pokeByte = (machine, address, value, bank = MAPPED_BANK) => {
    if (address >= ADDRESS.IO) {
        writePort(machine, address & 0xff, value, machine.times[TIME.NOW]);
    } else if (address >= ADDRESS.OAM) {
        machine.oam[address & 0xff] = value;
        invalidateObjectBands(machine);
    } else if (address >= ADDRESS.WORK_RAM) {
        machine.workRam[getWorkRamIndex(machine, address, selectBank(bank))] = value;
    } else if (address >= ADDRESS.CARTRIDGE_RAM) {
        storeRamByte(machine, getRamIndex(machine, address, selectBank(bank)), value);
    } else if (address >= ADDRESS.VIDEO_RAM) {
        machine.videoRam[getVideoRamIndex(machine, address)] = value;
    }
};

export const getRegisters = ({cpu, pairs, registers}) => ({
    ...Object.fromEntries([...'AFBCDEHL'].map((name) => [name.toLowerCase(), registers[REGISTER[name]]])),
    sp: pairs[PAIR.SP],
    pc: pairs[PAIR.PC],
    ime: cpu[CPU.IME],
});
