import {getLowestBitIndex} from '../shared/bits.js';
import {defineArrayPart, defineFieldPart, defineFields} from '../shared/machineState.js';
import {INTERRUPT} from './interrupts.js';
import {CLOCK, EVENT, NEVER} from './scheduler.js';

const TIMER_COUNT = 4;
const SOUND_TIMER_COUNT = 2;
const COUNTER_RANGE = 0x10000;
export const TM0CNT_L = 0x100;
const TM3CNT_H = 0x10e;
export const CONTROL = {PRESCALER: 0x03, CASCADE: 0x04, IRQ_ENABLE: 0x40, ENABLE: 0x80};
const PRESCALER_SHIFTS = [0, 6, 8, 10];
const PRESCALER_MASK = 0x3ff;

/** Timer 0 paces the start-up chime, and is left stopped at this count. */
const BOOT_COUNTER = 0xff8b;

/** The counters are valid at SYNC_TIME. STARTING_TIMERS has a bit for each timer that loads its counter on the next cycle. */
const FIELD = defineFields(['SYNC_TIME', 'PRESCALER_PHASE', 'STARTING_TIMERS']);
const {SYNC_TIME, PRESCALER_PHASE, STARTING_TIMERS} = FIELD;
const {NOW} = CLOCK;

export const TIMER_STATE_PARTS = {timers: defineFieldPart(FIELD), timerCounters: defineArrayPart(Int32Array, TIMER_COUNT)};

/** The counters catch up when accessed. Only an overflow that interrupts needs an event. */
export const createTimers = ({timers: fields, timerCounters: counters, io, clock}, {scheduler, interrupts, stability, setSoundTimer}) => {
    const getReload = (timer) => io[(TM0CNT_L >> 1) + timer * 2];
    const getControl = (timer) => io[(TM0CNT_L >> 1) + timer * 2 + 1];
    const getPrescalerShift = (timer) => PRESCALER_SHIFTS[getControl(timer) & CONTROL.PRESCALER];

    /** All timers share one free-running prescaler. */
    const countPrescalerTicks = (timer, time) => (time + fields[PRESCALER_PHASE]) >> getPrescalerShift(timer);

    const getTickTime = (timer, time, tickCount) => ((countPrescalerTicks(timer, time) + tickCount) << getPrescalerShift(timer)) - fields[PRESCALER_PHASE];

    /** Returns the number of overflows. */
    const addTicks = (timer, tickCount, time) => {
        const excessTicks = counters[timer] + tickCount - COUNTER_RANGE;

        if (excessTicks < 0) {
            counters[timer] += tickCount;

            return 0;
        }

        const period = COUNTER_RANGE - getReload(timer);

        counters[timer] = getReload(timer) + (excessTicks % period);

        if (getControl(timer) & CONTROL.IRQ_ENABLE) {
            interrupts.raise(INTERRUPT.TIMER0 << timer, time);
        }

        return 1 + Math.floor(excessTicks / period);
    };

    const advanceCounters = (time) => {
        let overflowCount = 0;

        for (let timer = 0; timer < TIMER_COUNT; timer++) {
            const control = getControl(timer);

            if (control & CONTROL.ENABLE) {
                const tickCount = control & CONTROL.CASCADE ? overflowCount : countPrescalerTicks(timer, time) - countPrescalerTicks(timer, fields[SYNC_TIME]);

                overflowCount = addTicks(timer, tickCount, time);
            } else {
                overflowCount = 0;
            }
        }

        fields[SYNC_TIME] = time;
    };

    const loadStartingTimers = () => {
        for (; fields[STARTING_TIMERS] !== 0; fields[STARTING_TIMERS] &= fields[STARTING_TIMERS] - 1) {
            const timer = getLowestBitIndex(fields[STARTING_TIMERS]);

            counters[timer] = getReload(timer);
        }
    };

    /** A starting timer counts from its old value for one cycle, and can overflow in it. */
    const catchUp = (time) => {
        while (fields[SYNC_TIME] < time) {
            advanceCounters(fields[STARTING_TIMERS] === 0 ? time : fields[SYNC_TIME] + 1);
            loadStartingTimers();
        }
    };

    /** A cascading timer's ticks are the overflows of the one before it, so these times can exceed 32 bits. */
    const scheduleOverflows = (notifiesSound) => {
        let eventTime = NEVER;
        let overflowTime = 0;
        let period = 0;

        for (let timer = 0; timer < TIMER_COUNT; timer++) {
            const control = getControl(timer);
            const startDelay = (fields[STARTING_TIMERS] >> timer) & 1;

            if (!(control & CONTROL.ENABLE)) {
                period = 0;
            } else if (!(control & CONTROL.CASCADE)) {
                period = 1 << getPrescalerShift(timer);
                overflowTime = getTickTime(timer, fields[SYNC_TIME] + startDelay, 1);
            }

            overflowTime += (COUNTER_RANGE - 1 - (startDelay ? getReload(timer) : counters[timer])) * period;
            period *= COUNTER_RANGE - getReload(timer);

            if (period > 0 && control & CONTROL.IRQ_ENABLE) {
                eventTime = Math.min(eventTime, startDelay ? fields[SYNC_TIME] + 1 : overflowTime);
            }

            if (notifiesSound && timer < SOUND_TIMER_COUNT) {
                setSoundTimer(timer, fields[SYNC_TIME], overflowTime, period);
            }
        }

        scheduler.schedule(EVENT.TIMER_OVERFLOW, eventTime | 0);
    };

    const isPrescaled = (timer) => (getControl(timer) & (CONTROL.ENABLE | CONTROL.CASCADE)) === CONTROL.ENABLE;

    /** The counter keeps its value until at least this time. */
    const getNextChangeTime = (timer) => {
        if (!(getControl(timer) & CONTROL.ENABLE)) {
            return NEVER;
        }

        if (isPrescaled(timer)) {
            return getTickTime(timer, fields[SYNC_TIME], 1);
        }

        return isPrescaled(timer - 1) ? getTickTime(timer - 1, fields[SYNC_TIME], COUNTER_RANGE - counters[timer - 1]) : getNextChangeTime(timer - 1);
    };

    const readCounter = (timer) => {
        const count = counters[timer] + countPrescalerTicks(timer, clock[NOW]) - countPrescalerTicks(timer, fields[SYNC_TIME]);

        // Games poll counters, so the common case leaves the other timers alone.
        if (isPrescaled(timer) && fields[STARTING_TIMERS] === 0 && count < COUNTER_RANGE && count >= counters[timer]) {
            stability.limitTo(getTickTime(timer, clock[NOW], 1));

            return count;
        }

        catchUp(clock[NOW]);
        stability.limitTo(fields[STARTING_TIMERS] === 0 ? getNextChangeTime(timer) : clock[NOW]);

        return counters[timer];
    };

    scheduler.setHandler(EVENT.TIMER_OVERFLOW, (time) => {
        catchUp(time);
        scheduleOverflows(false);
    });

    return {
        registerRanges: [[TM0CNT_L, TM3CNT_H]],

        reset: () => {
            counters[0] = BOOT_COUNTER;
        },

        readRegister: (offset) => (offset & 2 ? io[offset >> 1] : readCounter((offset - TM0CNT_L) >> 2)),

        /** A write takes effect after the next cycle. */
        writeRegister: (offset, value) => {
            const timer = (offset - TM0CNT_L) >> 2;

            catchUp(clock[NOW] + 1);

            if (offset & 2) {
                if (value & ~getControl(timer) & CONTROL.ENABLE) {
                    fields[STARTING_TIMERS] |= 1 << timer;
                }

                io[offset >> 1] = value & (CONTROL.PRESCALER | CONTROL.IRQ_ENABLE | CONTROL.ENABLE | (timer > 0 ? CONTROL.CASCADE : 0));
            } else {
                io[offset >> 1] = value;
            }

            scheduleOverflows(timer < SOUND_TIMER_COUNT);
        },

        /** Leaves the same state however often the counters were read. */
        suspend: () => catchUp(clock[NOW]),

        rebase: (cycleCount) => {
            fields[SYNC_TIME] -= cycleCount;
            fields[PRESCALER_PHASE] = (fields[PRESCALER_PHASE] + cycleCount) & PRESCALER_MASK;
        },
    };
};
