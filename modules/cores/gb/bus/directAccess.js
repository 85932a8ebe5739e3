import * as ADDRESS from '../constants/address.js';
import {UNMAPPED} from '../constants/memory.js';
import {romCacheOffsets, workRamOffsets} from '../cpu/sharedMemory.js';
import * as OAM_DMA from '../fields/oamDma.js';
import * as TIME from '../fields/time.js';
import {NEVER} from '../timing.js';
import {getWorkRamIndex} from './memoryMap.js';
import {cacheRom} from './romCache.js';

// Maintains the page tables through which the interpreter reaches ROM and work RAM without a bus call.
// They describe the machine that ran last.

const active = {machine: null, romOffset: 0};

/** Call after a ROM bank switch. */
export const mapRomPages = (machine) => {
    if (machine === active.machine) {
        romCacheOffsets[0] = machine.isBusShared ? UNMAPPED : active.romOffset + machine.romOffsets[0];
        romCacheOffsets[1] = machine.isBusShared ? UNMAPPED : active.romOffset + machine.romOffsets[1];
    }
};

/** Call after a work RAM bank switch. */
export const mapWorkRamPages = (machine) => {
    if (machine === active.machine) {
        workRamOffsets[ADDRESS.WORK_RAM >> 12] = machine.isBusShared ? UNMAPPED : -ADDRESS.WORK_RAM;
        workRamOffsets[ADDRESS.BANKED_WORK_RAM >> 12] = machine.isBusShared
            ? UNMAPPED
            : getWorkRamIndex(machine, ADDRESS.BANKED_WORK_RAM) - ADDRESS.BANKED_WORK_RAM;
    }
};

/** Opens the direct paths, or closes them while OAM DMA can cause bus conflicts. */
export const updateDirectAccess = (machine) => {
    machine.isBusShared = machine.oamDma[OAM_DMA.IS_ACTIVE] === 1 || machine.times[TIME.OAM_DMA_START] !== NEVER;
    mapRomPages(machine);
    mapWorkRamPages(machine);
};

/** Points the page tables at `machine`. Call it before the machine runs. */
export const activateMachine = (machine) => {
    if (machine !== active.machine) {
        active.machine = machine;
        active.romOffset = cacheRom(machine.rom);
        updateDirectAccess(machine);
    }
};
