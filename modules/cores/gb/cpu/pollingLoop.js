import {deadline, stableTicks} from './sharedMemory.js';

/** Records that the value just read may differ when it is read `tickCount` ticks later. Events need no such call. */
export const limitStableTicks = (tickCount) => {
    stableTicks[0] = Math.min(stableTicks[0], tickCount);
};

/** Returns the duration of the whole iterations of a polling loop that are certain to repeat the last one. */
export const getSkippableTicks = (iterationTicks, time) => {
    const tickCount = Math.min(stableTicks[0], deadline[0] - time) - 1;

    return tickCount < iterationTicks ? 0 : tickCount - (tickCount % iterationTicks);
};
