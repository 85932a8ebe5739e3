import {writeMapperRegister} from '../cartridge/cartridge.js';
import * as ADDRESS from '../constants/address.js';
import {OPEN_BUS} from '../constants/memory.js';
import {limitStableTicks} from '../cpu/pollingLoop.js';
import {hasDmaConflict, readDuringDma, syncOamDma, writeDuringDma} from '../dma/oamDma.js';
import {isVideoRamReadable, readOam, writeOam, writeVideoRam} from '../video/memoryAccess.js';
import {corruptOamBySteppedRead} from '../video/oamCorruption.js';
import {getWorkRamIndex, readMemory} from './memoryMap.js';
import {readPort, writePort} from './ports.js';

// Here and in every device, `time` is the start of the machine cycle that makes the access.

const isBlockedByDma = (machine, address, time) => {
    if (!machine.isBusShared) {
        return false;
    }

    limitStableTicks(machine, 0);
    syncOamDma(machine, time);

    return hasDmaConflict(machine, address);
};

export const readBus = (machine, address, time) => {
    if (address >= ADDRESS.IO) {
        return address >= ADDRESS.HIGH_RAM ? machine.io[address & 0xff] : readPort(machine, address & 0xff, time);
    }

    if (isBlockedByDma(machine, address, time)) {
        return readDuringDma(machine, address, time);
    }

    if (address >= ADDRESS.OAM) {
        return readOam(machine, address & 0xff, time);
    }

    if (address >= ADDRESS.VIDEO_RAM && address < ADDRESS.CARTRIDGE_RAM && !isVideoRamReadable(machine, time)) {
        return OPEN_BUS;
    }

    return readMemory(machine, address, time);
};

export const readBusWhileStepping = (machine, address, time) => {
    if (address >= ADDRESS.OAM && address < ADDRESS.IO) {
        corruptOamBySteppedRead(machine, time);
    }

    return readBus(machine, address, time);
};

export const writeBus = (machine, address, value, time) => {
    if (address >= ADDRESS.IO) {
        writePort(machine, address & 0xff, value, time);
    } else if (isBlockedByDma(machine, address, time)) {
        writeDuringDma(machine, address, value, time);
    } else if (address < ADDRESS.VIDEO_RAM) {
        writeMapperRegister(machine, address, value, time);
    } else if (address < ADDRESS.CARTRIDGE_RAM) {
        writeVideoRam(machine, address, value, time);
    } else if (address < ADDRESS.WORK_RAM) {
        machine.cartridge.mapper.writeRam(machine, address, value, time);
    } else if (address < ADDRESS.OAM) {
        machine.workRam[getWorkRamIndex(machine, address)] = value;
    } else {
        writeOam(machine, address & 0xff, value, time);
    }
};
