// The beam's position as a function of the clock, which counts from the start of the last vertical blank.
export const LINE_CYCLES = 1232;
export const LINE_COUNT = 228;
export const VISIBLE_LINE_COUNT = 160;
export const FRAME_CYCLES = LINE_CYCLES * LINE_COUNT;

/** The cycle of a line on which the H-blank flag is set. */
export const HORIZONTAL_BLANK_CYCLE = 1007;

const BLANK_LINE_COUNT = LINE_COUNT - VISIBLE_LINE_COUNT;

/** Where the beam is when the BIOS hands over to the cartridge: within line 126. */
export const BOOT_TIME = (BLANK_LINE_COUNT + 126) * LINE_CYCLES + 826;

const countLines = (time) => (time / LINE_CYCLES) | 0;

export const getLine = (time) => (countLines(time) + VISIBLE_LINE_COUNT) % LINE_COUNT;

export const getLineEnd = (time) => (countLines(time) + 1) * LINE_CYCLES;

export const countHorizontalBlanks = (time) => countLines(time + LINE_CYCLES - HORIZONTAL_BLANK_CYCLE);

/** The first time after `time` at which `line` starts. */
export const getNextLineStart = (time, line) => getLineEnd(time) + ((line - getLine(time) - 1 + LINE_COUNT) % LINE_COUNT) * LINE_CYCLES;

export const getNextHorizontalBlank = (time) => countHorizontalBlanks(time) * LINE_CYCLES + HORIZONTAL_BLANK_CYCLE;

export const getNextVisibleHorizontalBlank = (time) => {
    const blankTime = getNextHorizontalBlank(time);

    return getLine(blankTime) < VISIBLE_LINE_COUNT ? blankTime : getNextLineStart(blankTime, 0) + HORIZONTAL_BLANK_CYCLE;
};
