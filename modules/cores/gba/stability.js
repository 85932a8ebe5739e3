import {IMMEDIATELY} from './scheduler.js';

/** Tracks until when everything that the CPU has read since `reset` keeps its value. Idle loops can be skipped up to that time. */
export const createStability = () => {
    let endTime = IMMEDIATELY;

    return {
        getEndTime: () => endTime,

        reset: (time) => {
            endTime = time;
        },

        /** The CPU read a register that next changes at `time`. */
        limitTo: (time) => {
            endTime = Math.min(endTime, time);
        },

        /** The CPU changed something, or read something that can change at any time. */
        markChanged: () => {
            endTime = IMMEDIATELY;
        },
    };
};
