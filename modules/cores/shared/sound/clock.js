/** Every time and period in this directory is in dots. */
export const DOTS_PER_SECOND = 4194304;

/** One cycle of the 1 MHz clock that drives the pulse channels, the sweep and the noise prescaler. */
export const SOUND_CYCLE = 4;

/** The time of an event that is not scheduled. It is the largest integer that no JavaScript engine boxes. */
export const NEVER = 0x3fffffff;

/** The first edge at or after `time` of a clock that has an edge at `phase`. `period` is a power of two. */
export const alignToClock = (time, phase, period) => time + ((phase - time) & (period - 1));

/** How many of the events at `firstTime + k * period` are due at `time`, given that the first one is. */
export const countDueEvents = (firstTime, period, time) => (((time - firstTime) / period) | 0) + 1;

export const rebaseEventTime = (time, delta) => (time === NEVER ? NEVER : time - delta);
