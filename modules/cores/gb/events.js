import {events, machine} from './activeMachine.js';
import {syncOamDma} from './dma/oamDma.js';
import {handleVramDmaEvent} from './dma/vramDma.js';
import * as EVENT from './fields/event.js';
import {scheduleEvent} from './scheduler.js';
import {handleSerialEvent} from './serial.js';
import {handleTimerEvent} from './timer.js';
import {NEVER} from './timing.js';
import {handleBlankFrame, handleVerticalBlank} from './video/control.js';
import {handleStatEvent} from './video/statInterrupt.js';

/** Each handler reschedules or cancels its event. */
const HANDLERS = Object.values({
    [EVENT.OAM_DMA]: syncOamDma,
    [EVENT.STAT]: handleStatEvent,
    [EVENT.VERTICAL_BLANK]: handleVerticalBlank,
    [EVENT.BLANK_FRAME]: handleBlankFrame,
    [EVENT.VRAM_DMA]: handleVramDmaEvent,
    [EVENT.TIMER]: handleTimerEvent,
    [EVENT.SERIAL]: handleSerialEvent,
});

const runDueEvents = (endTime) => {
    for (;;) {
        let event = 0;

        for (let candidate = 1; candidate < events.length; candidate++) {
            if (events[candidate] < events[event]) {
                event = candidate;
            }
        }

        const time = events[event];

        machine.nextEventTime = time;

        if (time >= endTime) {
            return;
        }

        HANDLERS[event](time);

        // Only a corrupt snapshot leaves an event due, and it must not hang the host.
        if (events[event] <= time) {
            scheduleEvent(event, NEVER);
        }
    }
};

/** Runs, in order, every event that is due before `endTime`. */
export const runEventsBefore = (endTime) => {
    if (machine.nextEventTime < endTime) {
        runDueEvents(endTime);
    }
};
