import {machine, oamDma, romOffsets, times} from '../activeMachine.js';
import * as ADDRESS from '../constants/address.js';
import * as BUS_REASON from '../constants/busReason.js';
import * as DIRECT_INDEX from '../constants/directIndex.js';
import {HIGH_RAM_PAGE, PAGE_COUNT, PAGE_SHIFT, UNMAPPED} from '../constants/memory.js';
import {directMemory, readOffsets, writeOffsets} from '../cpu/sharedMemory.js';
import * as OAM_DMA from '../fields/oamDma.js';
import * as TIME from '../fields/time.js';
import {NEVER} from '../timing.js';
import {getWorkRamIndex} from './memoryMap.js';
import {cacheRom} from './romCache.js';

// Maintains the page tables through which the interpreter reaches ROM and work RAM without a bus call.

/** Makes every index negative, whatever offset it is added to. */
const CLOSED_BIAS = -0x10000000;

let cachedRomIndex = 0;

/** What has been added to every page offset: `CLOSED_BIAS` while OAM DMA can cause bus conflicts, and otherwise 0. */
let pageBias = 0;

export const unmapAllPages = () => {
    readOffsets.fill(UNMAPPED);
    writeOffsets.fill(UNMAPPED);
    pageBias = 0;
};

const mapRomBank = (firstPage, romOffset) => {
    const offset = cachedRomIndex + romOffset + pageBias;

    readOffsets[firstPage] = readOffsets[firstPage + 1] = readOffsets[firstPage + 2] = readOffsets[firstPage + 3] = offset;
};

/** Call after a ROM bank switch. */
export const mapRomPages = () => {
    mapRomBank(0, romOffsets[0]);
    mapRomBank(ADDRESS.BANKED_ROM >> PAGE_SHIFT, romOffsets[1]);
};

const mapRamPage = (page, offset) => {
    readOffsets[page] = writeOffsets[page] = offset + pageBias;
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
export const updateBusSharing = () => {
    machine.isBusShared = oamDma[OAM_DMA.IS_ACTIVE] === 1 || times[TIME.OAM_DMA_START] !== NEVER;
    updateBusReasons();

    const change = (machine.isBusShared ? CLOSED_BIAS : 0) - pageBias;

    for (let page = 0; change !== 0 && page < PAGE_COUNT; page++) {
        readOffsets[page] += change;
        writeOffsets[page] += change;
    }

    pageBias += change;
};

/** Rebuilds the page tables from the state. */
export const updateDirectAccess = () => {
    updateBusSharing();
    mapRamPage(HIGH_RAM_PAGE, DIRECT_INDEX.IO - ADDRESS.IO);
    mapRomPages();
    mapWorkRamPages();
};

/** Call after `machine.rom` is replaced, before mapping its pages. */
export const selectRom = () => {
    cachedRomIndex = cacheRom(machine.rom);
};
