// Bits of an object's flags and of a background map attribute.

export const COLOR_PALETTE = 0x07;
export const BANK = 0x08;
export const MONOCHROME_PALETTE = 0x10;
export const FLIP_X = 0x20;
export const FLIP_Y = 0x40;
export const PRIORITY = 0x80;
