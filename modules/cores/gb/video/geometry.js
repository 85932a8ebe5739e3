export const SCREEN_WIDTH = 160;
export const SCREEN_HEIGHT = 144;
export const LAST_LINE = 153;

// A position is a count of ticks from the start of a line. A line starts 16 ticks before LY changes,
// so that an access which straddles the change is already evaluated on the new line.
export const LY_CHANGE = 16;
export const SCAN_START = 18;

/** The comparators and the vertical blank latch are clocked every four dots from here. */
export const FIRST_LINE_CLOCK = 20;
export const LINE_CLOCK_TICKS = 8;

export const TRANSFER_START = 178;
export const FIRST_LINE_TRANSFER_START = 182;

/** The pixel counter runs from 0 to 167, and reaches the screen at 8. Object X is compared with it directly. */
export const FIRST_VISIBLE_PIXEL = 8;
export const LAST_PIXEL = 167;

export const TILE_WIDTH = 8;

/** The bit of a tile's plane that holds its leftmost pixel. */
export const LEFTMOST_BIT = 7;

export const MAX_LINE_OBJECTS = 10;
export const MAX_LINE_WRITES = 128;

export const FETCH_DOTS = 6;
export const MIN_TRANSFER_DOTS = FETCH_DOTS + LAST_PIXEL;

/** Returns the first edge, at or after `position`, of the four-dot clock that has an edge at `firstEdge`. */
export const getNextClockEdge = (position, firstEdge) => position + ((firstEdge - position) & (LINE_CLOCK_TICKS - 1));
