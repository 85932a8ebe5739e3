import {io, machine, workRam} from '../activeMachine.js';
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

const isBlockedByDma = (address, time) => {
    if (!machine.isBusShared) {
        return false;
    }

    limitStableTicks(0);
    syncOamDma(time);

    return hasDmaConflict(address);
};

export const readBus = (address, time) => {
    if (address >= ADDRESS.IO) {
        return address >= ADDRESS.HIGH_RAM ? io[address & 0xff] : readPort(address & 0xff, time);
    }

    if (isBlockedByDma(address, time)) {
        return readDuringDma(address, time);
    }

    if (address >= ADDRESS.OAM) {
        return readOam(address & 0xff, time);
    }

    if (address >= ADDRESS.VIDEO_RAM && address < ADDRESS.CARTRIDGE_RAM && !isVideoRamReadable(time)) {
        return OPEN_BUS;
    }

    return readMemory(address, time);
};

export const readBusWhileStepping = (address, time) => {
    if (address >= ADDRESS.OAM && address < ADDRESS.IO) {
        corruptOamBySteppedRead(time);
    }

    return readBus(address, time);
};

export const writeBus = (address, value, time) => {
    if (address >= ADDRESS.IO) {
        writePort(address & 0xff, value, time);
    } else if (isBlockedByDma(address, time)) {
        writeDuringDma(address, value, time);
    } else if (address < ADDRESS.VIDEO_RAM) {
        writeMapperRegister(address, value, time);
    } else if (address < ADDRESS.CARTRIDGE_RAM) {
        writeVideoRam(address, value, time);
    } else if (address < ADDRESS.WORK_RAM) {
        machine.cartridge.mapper.writeRam(address, value, time);
    } else if (address < ADDRESS.OAM) {
        workRam[getWorkRamIndex(address)] = value;
    } else {
        writeOam(address & 0xff, value, time);
    }
};
