import * as TIME from './fields/time.js';

// The divider is a counter of machine cycles. A "tap" is one of its bits, named by the log2 of its period in cycles.
const DIV_REGISTER_TAP = 6;

const getDividerCycles = (machine, time) => (time - machine.times[TIME.DIVIDER_RESET]) >> machine.timing.cycleShift;

export const readDivider = (machine, time) => (getDividerCycles(machine, time) >> DIV_REGISTER_TAP) & 0xff;

export const isTapHigh = (machine, tap, time) => ((getDividerCycles(machine, time) >> (tap - 1)) & 1) === 1;

/** Counts the falling edges of `tap` after `startTime`, up to and including `endTime`. */
export const countTapEdges = (machine, tap, startTime, endTime) => (getDividerCycles(machine, endTime) >> tap) - (getDividerCycles(machine, startTime) >> tap);

/** Returns the time of the `edgeCount`th falling edge of `tap` after `time`. */
export const getTapEdgeTime = (machine, tap, time, edgeCount) =>
    machine.times[TIME.DIVIDER_RESET] + (((getDividerCycles(machine, time) >> tap) + edgeCount) << (tap + machine.timing.cycleShift));
