import {getLowestBitIndex} from '../shared/bits.js';
import {defineFieldPart, defineFields} from '../shared/machineState.js';

/** Events that are due on the same cycle run in this order. */
export const EVENT = defineFields([
    ...['LINE_START', 'HORIZONTAL_BLANK', 'TIMER_OVERFLOW', 'FIFO_REQUEST', 'SERIAL_END'],
    ...['DMA0_START', 'DMA1_START', 'DMA2_START', 'DMA3_START'],
    ...['IRQ_ASSERT', 'WAKE'],
]);

/**
 * NOW counts cycles from the start of the last vertical blank. DMA_REQUESTS has a bit for each channel that wants the bus.
 * Until DEADLINE, nothing happens that the CPU does not cause.
 */
export const CLOCK = defineFields(['NOW', 'DEADLINE', 'DMA_REQUESTS']);

export const NEVER = 0x3fffffff;
export const IMMEDIATELY = -NEVER;

export const SCHEDULER_STATE_PARTS = {clock: defineFieldPart(CLOCK), eventTimes: defineFieldPart(EVENT)};

const {NOW, DEADLINE, DMA_REQUESTS} = CLOCK;
const EVENT_COUNT = Object.keys(EVENT).length;

export const createScheduler = ({clock, eventTimes}) => {
    const handlers = new Array(EVENT_COUNT).fill(null);
    let scheduledEvents = 0;
    let nextEvent = 0;
    let nextEventTime = NEVER;
    let stopTime = NEVER;

    const updateDeadline = () => {
        clock[DEADLINE] = clock[DMA_REQUESTS] === 0 ? Math.min(nextEventTime, stopTime) : IMMEDIATELY;
    };

    const findNextEvent = () => {
        let earliestEvent = 0;
        let earliestTime = NEVER;

        for (let events = scheduledEvents; events !== 0; events &= events - 1) {
            const event = getLowestBitIndex(events);

            if (eventTimes[event] < earliestTime) {
                earliestEvent = event;
                earliestTime = eventTimes[event];
            }
        }

        nextEvent = earliestEvent;
        nextEventTime = earliestTime;
        updateDeadline();
    };

    /** Replaces the event's earlier time, if any. NEVER cancels it. */
    const schedule = (event, time) => {
        eventTimes[event] = time;
        scheduledEvents = time === NEVER ? scheduledEvents & ~(1 << event) : scheduledEvents | (1 << event);

        if (time < nextEventTime || (time === nextEventTime && event <= nextEvent)) {
            nextEvent = event;
            nextEventTime = time;
            updateDeadline();
        } else if (event === nextEvent) {
            findNextEvent();
        }
    };

    const indexEvents = () => {
        scheduledEvents = eventTimes.reduce((events, time, event) => (time === NEVER ? events : events | (1 << event)), 0);
        findNextEvent();
    };

    return {
        schedule,
        updateDeadline,
        handleStateLoaded: indexEvents,
        getNextEventTime: () => nextEventTime,
        isScheduled: (event) => eventTimes[event] !== NEVER,

        /** `handler(time)` gets the cycle on which the event was due, which may be a little before NOW. */
        setHandler: (event, handler) => {
            handlers[event] = handler;
        },

        reset: () => {
            eventTimes.fill(NEVER);
            indexEvents();
        },

        runDueEvents: () => {
            while (nextEventTime <= clock[NOW]) {
                const event = nextEvent;
                const time = nextEventTime;

                eventTimes[event] = NEVER;
                scheduledEvents &= ~(1 << event);
                findNextEvent();
                handlers[event](time);
            }
        },

        /** The machine stops at the first instruction boundary at or after `time`. */
        setStopTime: (time) => {
            stopTime = time;
            updateDeadline();
        },

        hasReachedStopTime: () => clock[NOW] >= stopTime,

        rebase: (cycleCount) => {
            clock[NOW] -= cycleCount;

            for (let event = 0; event < EVENT_COUNT; event++) {
                if (eventTimes[event] !== NEVER) {
                    eventTimes[event] -= cycleCount;
                }
            }

            findNextEvent();
        },
    };
};
