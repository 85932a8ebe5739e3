// Indexes in `times`: every timestamp that is not an event, kept together so that the clock can be rebased.

export const NOW = 0;
export const FRAME_START = 1;
export const DIVIDER_RESET = 2;
export const TIMER_SYNC = 3;
export const TIMER_RELOAD = 4;
export const SERIAL_SYNC = 5;
export const LINE_START = 6;
export const COINCIDENCE_HOLD_END = 7;
export const OAM_DMA_START = 8;
export const OAM_DMA_SYNC = 9;
export const HALT_END = 10;
export const CAPTURE_END = 11;
