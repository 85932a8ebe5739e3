import {io, machine, times} from './activeMachine.js';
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

const getTap = () => TAC_TAPS[io[IO.TAC] & 3];

const isEnabled = () => (io[IO.TAC] & TAC_ENABLE) !== 0;

const isInputHigh = (time) => isEnabled() && isTapHigh(getTap(), time);

const getOverflowTime = () => (isEnabled() ? getTapEdgeTime(getTap(), times[TIME.TIMER_SYNC], 0x100 - io[IO.TIMA]) : NEVER);

const isReloadPending = () => times[TIME.TIMER_RELOAD] > times[TIME.TIMER_SYNC];

/** After an overflow TIMA reads 0 for one cycle. The reload and the interrupt come in the next. */
const addToCounter = (count, time) => {
    const sum = io[IO.TIMA] + count;

    io[IO.TIMA] = sum;
    times[TIME.TIMER_SYNC] = time;

    if (sum > 0xff) {
        times[TIME.TIMER_RELOAD] = time + machine.timing.cycle;
    }
};

export const syncTimer = (time) => {
    while (times[TIME.TIMER_SYNC] < time) {
        if (!isReloadPending()) {
            const endTime = Math.min(time, getOverflowTime());

            addToCounter(isEnabled() ? countTapEdges(getTap(), times[TIME.TIMER_SYNC], endTime) : 0, endTime);
        } else if (times[TIME.TIMER_RELOAD] <= time) {
            times[TIME.TIMER_SYNC] = times[TIME.TIMER_RELOAD];
            io[IO.TIMA] = io[IO.TMA];
            requestInterrupt(INTERRUPT.TIMER);
        } else {
            return;
        }
    }
};

export const scheduleTimer = () => {
    const nextReloadTime = isEnabled() ? getOverflowTime() + machine.timing.cycle : NEVER;

    scheduleEvent(EVENT.TIMER, isReloadPending() ? times[TIME.TIMER_RELOAD] : nextReloadTime);
};

export const handleTimerEvent = (time) => {
    syncTimer(time);
    scheduleTimer();
};

export const readTimerCounter = (time) => {
    syncTimer(time);

    return io[IO.TIMA];
};

/** A write in the overflow cycle cancels the reload, and one in the reload cycle is lost. */
export const writeTimerCounter = (value, time) => {
    syncTimer(time);

    if (times[TIME.TIMER_RELOAD] !== time) {
        io[IO.TIMA] = value;
        times[TIME.TIMER_RELOAD] = time - 1;
    }

    scheduleTimer();
};

export const writeTimerModulo = (value, time) => {
    syncTimer(time);
    io[IO.TMA] = value;

    if (times[TIME.TIMER_RELOAD] === time) {
        io[IO.TIMA] = value;
    }

    scheduleTimer();
};

/** TIMA counts falling edges of (enable AND tap), so a write that lowers the input also counts. */
export const writeTimerControl = (value, time) => {
    syncTimer(time);

    const wasInputHigh = isInputHigh(time);

    io[IO.TAC] = value | TAC_UNUSED_BITS;

    if (wasInputHigh && !isInputHigh(time)) {
        addToCounter(1, time);
    }

    scheduleTimer();
};

/** Call just before the divider is cleared, which is a falling edge for a tap that is high. STOP misses the slowest tap if it has only just risen. */
export const clockTimerOnDividerReset = (time, isStop) => {
    syncTimer(time);

    const isMissed = isStop && getTap() === TAC_TAPS[0] && !isInputHigh(time - machine.timing.cycle);

    if (isInputHigh(time) && !isMissed) {
        addToCounter(1, time);
    }
};
