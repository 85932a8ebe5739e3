// Indexes in `video`.

export const LINE = 0;
export const IS_FIRST_LINE = 1;
export const IS_FIRST_FRAME = 2;
export const IS_TRANSFER_DONE = 3;
export const TRANSFER_END = 4;
export const LAST_PIXEL_POSITION = 5;
export const HELD_COINCIDENCE = 6;
export const WINDOW_ARM_POSITION = 7;
export const WINDOW_ROW = 8;
export const IS_WINDOW_CARRIED = 9;
export const WRITE_COUNT = 10;
export const WRITTEN_SIGNALS = 11;
export const SCAN_INDEX = 12;
export const SCAN_COUNT = 13;
export const SCAN_LATCH = 14;
