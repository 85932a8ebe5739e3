import {events, io, machine, times, video} from '../activeMachine.js';
import * as INTERRUPT from '../constants/interrupt.js';
import * as IO from '../constants/io.js';
import * as STAT from '../constants/stat.js';
import * as EVENT from '../fields/event.js';
import * as TIME from '../fields/time.js';
import * as VIDEO from '../fields/video.js';
import {requestInterrupt} from '../interrupts.js';
import {scheduleEvent} from '../scheduler.js';
import {FRAME_TICKS, LINE_TICKS, NEVER} from '../timing.js';
import {FIRST_LINE_CLOCK, LAST_LINE, LINE_CLOCK_TICKS, LY_CHANGE, SCREEN_HEIGHT, getNextClockEdge} from './geometry.js';
import {hasReachedLastPixel, predictHorizontalBlank} from './horizontalBlank.js';
import {isLcdOn, syncLine} from './lineCounter.js';

// The enabled sources are ORed into one signal, and only its rising edge requests the interrupt.
// Each source is a function of the position, so an event is needed only where an enabled one rises.

/** The coincidence latch settles just before the other sources that share its clock. */
export const FIRST_COMPARE = FIRST_LINE_CLOCK - 1;
const WRAPPED_COMPARE = FIRST_COMPARE + 2 * LINE_CLOCK_TICKS;

/** LY becomes 0 early in the last line. */
const getComparedLine = (position) => {
    const line = video[VIDEO.LINE];

    if (position < FIRST_COMPARE) {
        return Math.max(line - 1, 0);
    }

    return line === LAST_LINE && position >= WRAPPED_COMPARE ? 0 : line;
};

/** The LY = LYC latch. It holds its value from a write to LYC until the next comparison, and while the display is off. */
export const isCoincident = (position) => {
    if (position < times[TIME.COINCIDENCE_HOLD_END] - times[TIME.LINE_START]) {
        return video[VIDEO.HELD_COINCIDENCE] === 1;
    }

    return getComparedLine(position) === io[IO.LYC];
};

export const holdCoincidence = (position, endTime) => {
    video[VIDEO.HELD_COINCIDENCE] = isCoincident(position) ? 1 : 0;
    times[TIME.COINCIDENCE_HOLD_END] = endTime;
};

const isInVerticalBlank = (position) => {
    const line = video[VIDEO.LINE];

    if (line === 0) {
        return position < FIRST_LINE_CLOCK && !video[VIDEO.IS_FIRST_LINE];
    }

    return line > SCREEN_HEIGHT || (line === SCREEN_HEIGHT && position >= FIRST_LINE_CLOCK);
};

const isSignalHigh = (position) => {
    const {timing} = machine;
    const sources = io[IO.STAT];
    const line = video[VIDEO.LINE];

    if (sources & STAT.COINCIDENCE_SOURCE && isCoincident(position)) {
        return true;
    }

    if (!isLcdOn()) {
        return false;
    }

    if (isInVerticalBlank(position)) {
        return (sources & STAT.VERTICAL_BLANK_SOURCE) !== 0;
    }

    // The scan source is a short pulse at the start of the line, not the whole of mode 2.
    if (sources & STAT.OAM_SCAN_SOURCE && position >= LY_CHANGE && position < LY_CHANGE + LINE_CLOCK_TICKS && !video[VIDEO.IS_FIRST_LINE]) {
        return true;
    }

    const isStillBlank = line === SCREEN_HEIGHT || (line > 0 && position < timing.blankSourceEnd);

    return (sources & STAT.HORIZONTAL_BLANK_SOURCE) !== 0 && (isStillBlank || hasReachedLastPixel(position));
};

/** Returns the first occurrence, at or after `position`, of `targetPosition` on `targetLine`. */
const findInFrame = (position, targetLine, targetPosition) => {
    const candidate = (targetLine - video[VIDEO.LINE]) * LINE_TICKS + targetPosition;

    return candidate >= position ? candidate : candidate + FRAME_TICKS;
};

const predictCoincidence = (position) => {
    const compareLine = io[IO.LYC];
    const holdEnd = times[TIME.COINCIDENCE_HOLD_END] - times[TIME.LINE_START];

    if (holdEnd >= position) {
        return holdEnd;
    }

    if (compareLine === 0) {
        return findInFrame(position, LAST_LINE, WRAPPED_COMPARE);
    }

    return compareLine <= LAST_LINE ? findInFrame(position, compareLine, FIRST_COMPARE) : NEVER;
};

const predictScan = (position) => {
    const line = video[VIDEO.LINE];
    const nextLine = position <= (line === 0 ? FIRST_LINE_CLOCK : LY_CHANGE) ? line : line + 1;

    return nextLine === 0 || nextLine > SCREEN_HEIGHT ? findInFrame(position, 0, FIRST_LINE_CLOCK) : findInFrame(position, nextLine, LY_CHANGE);
};

/** Schedules the first possible rise at or after `time`. */
export const scheduleStatEvent = (time) => {
    const sources = io[IO.STAT];
    let risePosition = NEVER;

    if (sources !== 0 && isLcdOn()) {
        const position = time - times[TIME.LINE_START];

        risePosition = Math.min(
            sources & STAT.COINCIDENCE_SOURCE ? predictCoincidence(position) : NEVER,
            sources & STAT.OAM_SCAN_SOURCE ? predictScan(position) : NEVER,
            sources & STAT.VERTICAL_BLANK_SOURCE ? findInFrame(position, SCREEN_HEIGHT, FIRST_LINE_CLOCK) : NEVER,
            sources & STAT.HORIZONTAL_BLANK_SOURCE ? predictHorizontalBlank(position) : NEVER,
        );
    }

    scheduleEvent(EVENT.STAT, risePosition === NEVER ? NEVER : times[TIME.LINE_START] + risePosition);
};

export const handleStatEvent = (time) => {
    const position = syncLine(time);

    if (isSignalHigh(position) && !isSignalHigh(position - 1)) {
        requestInterrupt(INTERRUPT.STAT);
    }

    scheduleStatEvent(time + 1);
};

/** Handles the rises before `time + delay`, and returns the position of that moment. */
export const syncStatSignal = (time, delay) => {
    while (events[EVENT.STAT] < time + delay) {
        handleStatEvent(events[EVENT.STAT]);
    }

    return syncLine(time) + delay;
};

const setSources = (sources, time) => {
    const delay = machine.timing.statWrite;
    const position = syncStatSignal(time, delay) - 1;
    const wasHigh = isSignalHigh(position);

    io[IO.STAT] = sources & STAT.SOURCES;

    if (!wasHigh && isSignalHigh(position)) {
        requestInterrupt(INTERRUPT.STAT);
    }

    scheduleStatEvent(time + delay);
};

/** On monochrome hardware every source is enabled for a moment while the data bus settles. */
export const writeStatSources = (value, time) => {
    if (!machine.isColor) {
        setSources(STAT.SOURCES, time);
    }

    setSources(value, time);
};

export const writeLineCompare = (value, time) => {
    const {lycWrite} = machine.timing;

    if (isLcdOn()) {
        const position = syncStatSignal(time, lycWrite);

        holdCoincidence(position - 1, times[TIME.LINE_START] + getNextClockEdge(position, FIRST_COMPARE));
    }

    io[IO.LYC] = value;
    scheduleStatEvent(time + lycWrite);
};
