import {deadline} from './sharedMemory.js';

/** Records that the value just read may differ when it is read `tickCount` ticks later. Events need no such call. */
export const limitStableTicks = (machine, tickCount) => {
    if (tickCount < machine.stableTicks) {
        machine.stableTicks = tickCount;
    }
};

/** Returns the duration of the whole iterations of a polling loop that are certain to repeat the last one. */
export const getSkippableTicks = (machine, iterationTicks, time) => {
    const tickCount = Math.min(machine.stableTicks, deadline[0] - time) - 1;

    return tickCount < iterationTicks ? 0 : tickCount - (tickCount % iterationTicks);
};

export const countSkippableIterations = (machine, maxCount, iterationTicks, time) =>
    Math.max(0, Math.min(maxCount, ((deadline[0] - time) / iterationTicks) | 0));
