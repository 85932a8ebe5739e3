// Indexes in `events`, which holds due times. Of two events at the same time, the one with the lower index runs first.

export const OAM_DMA = 0;
export const STAT = 1;
export const VERTICAL_BLANK = 2;
export const BLANK_FRAME = 3;
export const VRAM_DMA = 4;
export const TIMER = 5;
export const SERIAL = 6;
