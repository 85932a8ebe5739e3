// Writes to video memory are reported as a bit set of pages: 24 of 4 KiB for VRAM, and 16 of 64 bytes for palette RAM and for OAM.
import {REGION} from '../bus/memoryMap.js';

export const VRAM_PAGE_SHIFT = 12;

const SMALL_PAGE_SHIFT = 6;

export const ALL_PAGES = 0xffffff;
export const ALL_SMALL_PAGES = 0xffff;
export const WORDS_PER_SMALL_PAGE = (1 << SMALL_PAGE_SHIFT) >> 2;

export const getPageShift = (region) => (region === REGION.VRAM ? VRAM_PAGE_SHIFT : SMALL_PAGE_SHIFT);

/** The pages that `byteCount` bytes from `offset` touch. */
export const getPages = (offset, byteCount, pageShift) => (2 << ((offset + byteCount - 1) >> pageShift)) - (1 << (offset >> pageShift));
