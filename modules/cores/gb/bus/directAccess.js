import {machine, oamDma, romOffsets, times} from '../activeMachine.js';
import * as ADDRESS from '../constants/address.js';
import * as BUS_REASON from '../constants/busReason.js';
import * as DIRECT_INDEX from '../constants/directIndex.js';
import {HIGH_RAM_PAGE, PAGE_SHIFT, UNMAPPED} from '../constants/memory.js';
import {directMemory, readOffsets, writeOffsets} from '../cpu/sharedMemory.js';
import * as OAM_DMA from '../fields/oamDma.js';
import * as TIME from '../fields/time.js';
import {NEVER} from '../timing.js';
import {getWorkRamIndex} from './memoryMap.js';
import {cacheRom} from './romCache.js';

// Maintains the page tables through which the interpreter reaches ROM and work RAM without a bus call.

let cachedRomIndex = 0;

const mapRomBank = (firstPage, romOffset) => {
    const offset = machine.isBusShared ? UNMAPPED : cachedRomIndex + romOffset;

    readOffsets[firstPage] = readOffsets[firstPage + 1] = readOffsets[firstPage + 2] = readOffsets[firstPage + 3] = offset;
};

/** Call after a ROM bank switch. */
export const mapRomPages = () => {
    mapRomBank(0, romOffsets[0]);
    mapRomBank(ADDRESS.BANKED_ROM >> PAGE_SHIFT, romOffsets[1]);
};

const mapRamPage = (page, offset) => {
    readOffsets[page] = writeOffsets[page] = machine.isBusShared ? UNMAPPED : offset;
};

/** Call after a work RAM bank switch. */
export const mapWorkRamPages = () => {
    mapRamPage(ADDRESS.WORK_RAM >> PAGE_SHIFT, DIRECT_INDEX.WORK_RAM - ADDRESS.WORK_RAM);
    mapRamPage(ADDRESS.BANKED_WORK_RAM >> PAGE_SHIFT, DIRECT_INDEX.WORK_RAM + getWorkRamIndex(ADDRESS.BANKED_WORK_RAM) - ADDRESS.BANKED_WORK_RAM);
};

const updateBusReasons = () => {
    directMemory[DIRECT_INDEX.BUS_REASONS] =
        BUS_REASON.ALWAYS | (machine.isBusShared ? BUS_REASON.OAM_DMA : 0) | (machine.isVideoObserved ? BUS_REASON.VIDEO_OBSERVED : 0);
};

/** The video unit is observed if it draws, or if the run is to stop before the end of the frame, where it catches up anyway. */
export const setVideoObserved = (isObserved) => {
    machine.isVideoObserved = isObserved;
    updateBusReasons();
};

/** Opens the direct paths, or closes them while OAM DMA can cause bus conflicts. */
export const updateDirectAccess = () => {
    machine.isBusShared = oamDma[OAM_DMA.IS_ACTIVE] === 1 || times[TIME.OAM_DMA_START] !== NEVER;
    updateBusReasons();
    mapRamPage(HIGH_RAM_PAGE, DIRECT_INDEX.IO - ADDRESS.IO);
    mapRomPages();
    mapWorkRamPages();
};

/** Call after `machine.rom` is replaced, before mapping its pages. */
export const selectRom = () => {
    cachedRomIndex = cacheRom(machine.rom);
};
