// The inputs of the pixel pipeline. `video/lineWrites.js` maps each to its register bits.

export const SCROLL_Y = 0;
export const SCROLL_X = 1;
export const FINE_SCROLL = 2;
export const BACKGROUND_PALETTE = 3;
export const OBJECT_PALETTE_0 = 4;
export const OBJECT_PALETTE_1 = 5;
export const WINDOW_X = 6;
export const WINDOW_ENABLE = 7;
export const BACKGROUND_ENABLE = 8;
export const OBJECT_MIX = 9;
export const OBJECT_FETCH = 10;
export const OBJECT_SIZE = 11;
export const MAPS = 12;
export const TILE_SELECT = 13;
