// Indexes in `vramDma`.

export const SOURCE = 0;
export const DESTINATION = 1;
export const IS_PER_LINE = 2;
export const IS_REQUESTED = 3;
export const WAS_BLANK_AT_HALT = 4;
