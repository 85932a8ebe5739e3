import {machine, times} from './activeMachine.js';
import * as TIME from './fields/time.js';

// The divider is a counter of machine cycles. A "tap" is one of its bits, named by the log2 of its period in cycles.
const DIV_REGISTER_TAP = 6;

const getDividerCycles = (time) => (time - times[TIME.DIVIDER_RESET]) >> machine.timing.cycleShift;

export const readDivider = (time) => (getDividerCycles(time) >> DIV_REGISTER_TAP) & 0xff;

export const isTapHigh = (tap, time) => ((getDividerCycles(time) >> (tap - 1)) & 1) === 1;

/** Counts the falling edges of `tap` after `startTime`, up to and including `endTime`. */
export const countTapEdges = (tap, startTime, endTime) => (getDividerCycles(endTime) >> tap) - (getDividerCycles(startTime) >> tap);

/** Returns the time of the `edgeCount`th falling edge of `tap` after `time`. */
export const getTapEdgeTime = (tap, time, edgeCount) =>
    times[TIME.DIVIDER_RESET] + (((getDividerCycles(time) >> tap) + edgeCount) << (tap + machine.timing.cycleShift));
