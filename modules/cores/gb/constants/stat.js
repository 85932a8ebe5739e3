// Bits of the display status register.

export const COINCIDENCE = 0x04;
export const HORIZONTAL_BLANK_SOURCE = 0x08;
export const VERTICAL_BLANK_SOURCE = 0x10;
export const OAM_SCAN_SOURCE = 0x20;
export const COINCIDENCE_SOURCE = 0x40;
export const SOURCES = 0x78;
