import {IMMEDIATELY} from './scheduler.js';

/** Tracks until when everything that the CPU has read since `reset` keeps its value. Idle loops can be skipped up to that time. */
export const createStability = ({stableUntil}) => ({
    getEndTime: () => stableUntil[0],

    reset: (time) => {
        stableUntil[0] = time;
    },

    /** The CPU read a register that next changes at `time`. */
    limitTo: (time) => {
        stableUntil[0] = Math.min(stableUntil[0], time);
    },

    /** The CPU changed something, or read something that can change at any time. */
    markChanged: () => {
        stableUntil[0] = IMMEDIATELY;
    },
});
