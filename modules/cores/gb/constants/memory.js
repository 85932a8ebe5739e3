export const OAM_BYTE_LENGTH = 160;
export const ROM_BANK_BYTE_LENGTH = 0x4000;
export const RAM_BANK_BYTE_LENGTH = 0x2000;
export const WORK_RAM_BANK_BYTE_LENGTH = 0x1000;
export const VIDEO_RAM_BANK_BYTE_LENGTH = 0x2000;

/** No mapper addresses more. */
export const MAX_ROM_BYTE_LENGTH = 0x800000;

/** The value of a read that no device answers. */
export const OPEN_BUS = 0xff;

/** The interpreter maps the address space in pages of 4 KiB. */
export const PAGE_SHIFT = 12;
export const PAGE_MASK = 0xfff;

/** High RAM shares its page with the ports, so the stack reaches it through an extra one. */
export const HIGH_RAM_PAGE = 16;
export const PAGE_COUNT = 17;

/** A page offset that makes every index negative, which sends the access through the bus. */
export const UNMAPPED = -0x10000;
