/** The top byte of an address. Each of the three ROM wait states spans two regions, and so does the save chip. */
export const REGION = {BIOS: 0, UNMAPPED: 1, EWRAM: 2, IWRAM: 3, IO: 4, PALETTE: 5, VRAM: 6, OAM: 7, ROM: 8, EEPROM: 13, SAVE: 14};
export const REGION_COUNT = 16;

export const BIOS_SIZE = 0x4000;
export const EWRAM_SIZE = 0x40000;
export const IWRAM_SIZE = 0x8000;
export const IO_SIZE = 0x804;
export const PALETTE_SIZE = 0x400;
export const VRAM_SIZE = 0x18000;
export const OAM_SIZE = 0x400;
export const MAX_ROM_SIZE = 0x2000000;

export const EWRAM_START = REGION.EWRAM << 24;
export const IO_START = REGION.IO << 24;
export const ROM_START = REGION.ROM << 24;

/** The cartridge counts only the low 16 bits of a halfword address by itself, so a burst cannot cross a page. */
export const ROM_PAGE_SIZE = 0x20000;

export const isPageStart = (address) => (address & (ROM_PAGE_SIZE - 1)) === 0;

const {UNMAPPED, EWRAM, IWRAM, ROM, SAVE} = REGION;

export const getRegion = (address) => (address >>> 28 === 0 ? address >>> 24 : UNMAPPED);

export const isWorkRam = (region) => region === EWRAM || region === IWRAM;

export const isRomRegion = (region) => region >= ROM && region < SAVE;

/** Which of the ROM's three mirrors, each with its own wait states, `region` belongs to. */
export const getRomMirror = (region) => (region - ROM) >> 1;
