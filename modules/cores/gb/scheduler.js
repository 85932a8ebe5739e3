import {events, machine, times} from './activeMachine.js';
import {deadline} from './cpu/sharedMemory.js';
import * as TIME from './fields/time.js';
import {NEVER} from './timing.js';

/** Rebasing clamps older timestamps to this value, so that they cannot overflow. */
export const MIN_TIMESTAMP = -0x1000000;
const DIVIDER_PERIOD_TICKS = 0x20000;

/** Makes the interpreter return after the current instruction. */
export const interruptExecution = () => {
    deadline[0] = MIN_TIMESTAMP;
};

/** `machine.nextEventTime` is only a lower bound, which `runEventsBefore` makes exact. */
export const resetNextEventTime = () => {
    machine.nextEventTime = MIN_TIMESTAMP;
};

/** Sets the due time of `event`. NEVER cancels it. */
export const scheduleEvent = (event, time) => {
    events[event] = time;

    if (time < machine.nextEventTime) {
        machine.nextEventTime = time;
        interruptExecution();
    }
};

const shiftTimes = (timestamps, delta) => {
    for (let index = 0; index < timestamps.length; index++) {
        if (timestamps[index] !== NEVER) {
            timestamps[index] = Math.max(timestamps[index] - delta, MIN_TIMESTAMP);
        }
    }
};

/** Subtracts `delta` from every timestamp, so that the clock stays a small integer. */
export const rebaseClock = (delta) => {
    shiftTimes(events, delta);
    shiftTimes(times, delta);
    times[TIME.DIVIDER_RESET] = -(-times[TIME.DIVIDER_RESET] & (DIVIDER_PERIOD_TICKS - 1));
    resetNextEventTime();
};
