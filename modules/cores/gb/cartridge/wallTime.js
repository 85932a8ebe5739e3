import {machine, times} from '../activeMachine.js';
import * as TIME from '../fields/time.js';
import * as WALL_TIME from '../fields/wallTime.js';
import {TICKS_PER_MILLISECOND} from '../timing.js';

export const SECOND_MILLISECONDS = 1000;

/** The host's clock is read once a frame. Emulated time supplies the part of a frame that has passed since. */
export const getWallTime = (time) => machine.wallTimes[WALL_TIME.FRAME_START] + (time - times[TIME.FRAME_START]) / TICKS_PER_MILLISECOND;

/** Counts the whole periods from the clock's reference to `time`. A cartridge clock never runs backwards. */
export const countElapsedPeriods = (time, periodMilliseconds) =>
    Math.max(0, Math.floor((getWallTime(time) - machine.wallTimes[WALL_TIME.REFERENCE]) / periodMilliseconds));

export const createFooterView = (footer) => new DataView(footer.buffer, footer.byteOffset, footer.length);

/** Footers hold Unix seconds. The upper half of a 64-bit field stays zero until the year 2106. */
export const writeTimestamp = (view, offset, milliseconds) => view.setUint32(offset, Math.floor(milliseconds / SECOND_MILLISECONDS), true);

/** A timestamp from the future would stop the clock until then, so it counts as the present. */
export const loadTimestamp = (view, offset) => {
    machine.wallTimes[WALL_TIME.REFERENCE] = Math.min(view.getUint32(offset, true) * SECOND_MILLISECONDS, machine.wallTimes[WALL_TIME.FRAME_START]);
};
