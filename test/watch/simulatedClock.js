import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

/** A clock whose timers fire only during `advanceTo`. */
export const createSimulatedClock = () => {
    const timers = [];
    let time = 0;

    const setTimeout = (callback, delayMs) => {
        timers.push({callback, dueTime: time + delayMs});
        timers.sort((first, second) => first.dueTime - second.dueTime);
    };

    const advanceTo = async (endTime) => {
        while (timers[0]?.dueTime <= endTime) {
            const {callback, dueTime} = timers.shift();

            time = Math.max(time, dueTime);
            callback();
            await yieldToEventLoop();
        }

        time = Math.max(time, endTime);
    };

    /** Time that passes in synchronous work, during which no timer can fire. */
    const addWorkTime = (durationMs) => {
        time += durationMs;
    };

    return {getTime: () => time, setTimeout, advanceTo, addWorkTime};
};
