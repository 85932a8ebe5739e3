// Bits of the display control register.

export const BACKGROUND_ENABLE = 0x01;
export const OBJECT_ENABLE = 0x02;
export const TALL_OBJECTS = 0x04;
export const BACKGROUND_MAP = 0x08;
export const UNSIGNED_TILES = 0x10;
export const WINDOW_ENABLE = 0x20;
export const WINDOW_MAP = 0x40;
export const ENABLE = 0x80;
