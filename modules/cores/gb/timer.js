import * as INTERRUPT from './constants/interrupt.js';
import * as IO from './constants/io.js';
import {countTapEdges, getTapEdgeTime, isTapHigh} from './divider.js';
import * as EVENT from './fields/event.js';
import * as TIME from './fields/time.js';
import {requestInterrupt} from './interrupts.js';
import {scheduleEvent} from './scheduler.js';
import {NEVER} from './timing.js';

const TAC_ENABLE = 0x04;
const TAC_UNUSED_BITS = 0xf8;
const TAC_TAPS = [8, 2, 4, 6];

const getTap = ({io}) => TAC_TAPS[io[IO.TAC] & 3];

const isEnabled = ({io}) => (io[IO.TAC] & TAC_ENABLE) !== 0;

const isInputHigh = (machine, time) => isEnabled(machine) && isTapHigh(machine, getTap(machine), time);

const getOverflowTime = (machine) =>
    isEnabled(machine) ? getTapEdgeTime(machine, getTap(machine), machine.times[TIME.TIMER_SYNC], 0x100 - machine.io[IO.TIMA]) : NEVER;

const isReloadPending = ({times}) => times[TIME.TIMER_RELOAD] > times[TIME.TIMER_SYNC];

/** After an overflow TIMA reads 0 for one cycle. The reload and the interrupt come in the next. */
const addToCounter = (machine, count, time) => {
    const sum = machine.io[IO.TIMA] + count;

    machine.io[IO.TIMA] = sum;
    machine.times[TIME.TIMER_SYNC] = time;

    if (sum > 0xff) {
        machine.times[TIME.TIMER_RELOAD] = time + machine.timing.cycle;
    }
};

export const syncTimer = (machine, time) => {
    const {io, times} = machine;

    while (times[TIME.TIMER_SYNC] < time) {
        if (!isReloadPending(machine)) {
            const endTime = Math.min(time, getOverflowTime(machine));

            addToCounter(machine, isEnabled(machine) ? countTapEdges(machine, getTap(machine), times[TIME.TIMER_SYNC], endTime) : 0, endTime);
        } else if (times[TIME.TIMER_RELOAD] <= time) {
            times[TIME.TIMER_SYNC] = times[TIME.TIMER_RELOAD];
            io[IO.TIMA] = io[IO.TMA];
            requestInterrupt(machine, INTERRUPT.TIMER);
        } else {
            return;
        }
    }
};

export const scheduleTimer = (machine) => {
    const nextReloadTime = isEnabled(machine) ? getOverflowTime(machine) + machine.timing.cycle : NEVER;

    scheduleEvent(machine, EVENT.TIMER, isReloadPending(machine) ? machine.times[TIME.TIMER_RELOAD] : nextReloadTime);
};

export const handleTimerEvent = (machine, time) => {
    syncTimer(machine, time);
    scheduleTimer(machine);
};

export const readTimerCounter = (machine, time) => {
    syncTimer(machine, time);

    return machine.io[IO.TIMA];
};

/** A write in the overflow cycle cancels the reload, and one in the reload cycle is lost. */
export const writeTimerCounter = (machine, value, time) => {
    const {io, times} = machine;

    syncTimer(machine, time);

    if (times[TIME.TIMER_RELOAD] !== time) {
        io[IO.TIMA] = value;
        times[TIME.TIMER_RELOAD] = time - 1;
    }

    scheduleTimer(machine);
};

export const writeTimerModulo = (machine, value, time) => {
    syncTimer(machine, time);
    machine.io[IO.TMA] = value;

    if (machine.times[TIME.TIMER_RELOAD] === time) {
        machine.io[IO.TIMA] = value;
    }

    scheduleTimer(machine);
};

/** TIMA counts falling edges of (enable AND tap), so a write that lowers the input also counts. */
export const writeTimerControl = (machine, value, time) => {
    syncTimer(machine, time);

    const wasInputHigh = isInputHigh(machine, time);

    machine.io[IO.TAC] = value | TAC_UNUSED_BITS;

    if (wasInputHigh && !isInputHigh(machine, time)) {
        addToCounter(machine, 1, time);
    }

    scheduleTimer(machine);
};

/** Call just before the divider is cleared, which is a falling edge for a tap that is high. STOP misses the slowest tap if it has only just risen. */
export const clockTimerOnDividerReset = (machine, time, isStop) => {
    syncTimer(machine, time);

    const isMissed = isStop && getTap(machine) === TAC_TAPS[0] && !isInputHigh(machine, time - machine.timing.cycle);

    if (isInputHigh(machine, time) && !isMissed) {
        addToCounter(machine, 1, time);
    }
};
