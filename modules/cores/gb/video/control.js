import * as INTERRUPT from '../constants/interrupt.js';
import * as IO from '../constants/io.js';
import * as LCDC from '../constants/lcdc.js';
import {triggerVramDmaOnDisable} from '../dma/vramDma.js';
import * as EVENT from '../fields/event.js';
import * as TIME from '../fields/time.js';
import * as VIDEO from '../fields/video.js';
import {requestInterrupt} from '../interrupts.js';
import {interruptExecution, scheduleEvent} from '../scheduler.js';
import {FRAME_TICKS, LINE_TICKS, NEVER} from '../timing.js';
import {FIRST_LINE_CLOCK, SCREEN_HEIGHT, TRANSFER_START, getNextClockEdge} from './geometry.js';
import {scheduleVramDmaRequest} from './horizontalBlank.js';
import {isLcdOn, startLine, syncLine, syncVideo} from './lineCounter.js';
import {TIMING_SIGNALS, WINDOW_SIGNALS, getLoggedSignals, logLineWrite} from './lineWrites.js';
import {commitScan, skipScan} from './objectScan.js';
import {invalidateMonochromePalette} from './palettes.js';
import {clearPicture, presentPicture} from './screen.js';
import {FIRST_COMPARE, holdCoincidence, scheduleStatEvent, syncStatSignal} from './statInterrupt.js';
import {compareWindowY} from './window.js';

/** No write before this position can reach the transfer late, whatever its delay. */
const FIRST_LATE_POSITION = TRANSFER_START - 24;

/** Enabling the display starts line 0 at this position, which makes that line short. */
const ENABLE_POSITION = 25;
const VIDEO_EVENTS = [EVENT.STAT, EVENT.VRAM_DMA, EVENT.VERTICAL_BLANK];

const endFrame = (machine) => {
    machine.hasFrameEnded = true;
    interruptExecution();
};

export const handleVerticalBlank = (machine, time) => {
    const {video} = machine;

    syncLine(machine, time);

    // The display does not show the first frame after it is enabled.
    if (machine.isDrawing && !video[VIDEO.IS_FIRST_FRAME]) {
        presentPicture(machine.screen);
    }

    video[VIDEO.IS_FIRST_FRAME] = 0;
    video[VIDEO.WINDOW_ROW] = 0;
    requestInterrupt(machine, INTERRUPT.VERTICAL_BLANK);
    scheduleEvent(machine, EVENT.VERTICAL_BLANK, time + FRAME_TICKS);
    endFrame(machine);
};

/** Ends a frame's time with the display off. */
export const handleBlankFrame = (machine, time) => {
    clearPicture(machine.screen);
    scheduleEvent(machine, EVENT.BLANK_FRAME, time + FRAME_TICKS);
    endFrame(machine);
};

/** Predicts both line events again from `time`. An event that is already due keeps its time. */
const rescheduleLineEvents = (machine, time) => {
    if (machine.events[EVENT.STAT] > time) {
        scheduleStatEvent(machine, time + 1);
    }

    if (machine.events[EVENT.VRAM_DMA] > time) {
        scheduleVramDmaRequest(machine, time + 1);
    }
};

const invalidateTransferEnd = (machine, time) => {
    machine.video[VIDEO.TRANSFER_END] = 0;
    rescheduleLineEvents(machine, time);
};

/** Starts the line counter at `line`, whose first tick is at `lineStartTime`. */
export const startVideo = (machine, line, lineStartTime) => {
    const ticksToBlank = (SCREEN_HEIGHT - line) * LINE_TICKS + FIRST_LINE_CLOCK;

    machine.times[TIME.LINE_START] = lineStartTime;
    startLine(machine, line);
    scheduleEvent(machine, EVENT.BLANK_FRAME, NEVER);
    scheduleEvent(machine, EVENT.VERTICAL_BLANK, lineStartTime + ticksToBlank + (line < SCREEN_HEIGHT ? 0 : FRAME_TICKS));
};

const enableLcd = (machine, value, time) => {
    const {times, timing, video} = machine;

    machine.io[IO.LCDC] = value;
    startVideo(machine, 0, time + timing.enableWrite - ENABLE_POSITION);
    skipScan(machine);
    video[VIDEO.IS_FIRST_LINE] = 1;
    video[VIDEO.IS_FIRST_FRAME] = 1;
    times[TIME.COINCIDENCE_HOLD_END] = times[TIME.LINE_START] + getNextClockEdge(ENABLE_POSITION, FIRST_COMPARE);
    rescheduleLineEvents(machine, time);
};

const disableLcd = (machine, value, time) => {
    const {times, video} = machine;

    triggerVramDmaOnDisable(machine, time);
    holdCoincidence(machine, syncStatSignal(machine, time, machine.timing.enableWrite) - 1, NEVER);
    machine.io[IO.LCDC] = value;
    startLine(machine, 0);
    video[VIDEO.IS_TRANSFER_DONE] = 1;
    video[VIDEO.WINDOW_ROW] = 0;
    video[VIDEO.IS_WINDOW_CARRIED] = 0;

    // With no line under way, every position is negative: before any lock, scan or transfer.
    times[TIME.LINE_START] = NEVER;

    for (const event of VIDEO_EVENTS) {
        scheduleEvent(machine, event, NEVER);
    }

    scheduleEvent(machine, EVENT.BLANK_FRAME, Math.max(time, times[TIME.FRAME_START] + FRAME_TICKS));
};

/** A speed switch moves the video clock by `tickCount` ticks against the processor's. */
export const delayVideo = (machine, tickCount) => {
    if (isLcdOn(machine)) {
        machine.times[TIME.LINE_START] += tickCount;

        for (const event of VIDEO_EVENTS) {
            scheduleEvent(machine, event, machine.events[event] === NEVER ? NEVER : machine.events[event] + tickCount);
        }
    }
};

/** Call before the object height or the owner of OAM changes, `delay` ticks after `time`. */
export const prepareScanChange = (machine, time, delay) => {
    const position = syncVideo(machine, time) + delay;

    commitScan(machine, position);

    if (position < TRANSFER_START) {
        machine.video[VIDEO.TRANSFER_END] = 0;
    }
};

const isMidLine = ({video}, position) => position >= FIRST_LATE_POSITION && !video[VIDEO.IS_TRANSFER_DONE];

/** Writes a register that the transfer reads. A write during the transfer is logged, to be replayed at its dot. */
export const writeDrawingRegister = (machine, value, time, port) => {
    if (machine.io[port] === value) {
        return;
    }

    const position = syncVideo(machine, time);
    const changedSignals = getLoggedSignals(machine, port) !== 0 && isMidLine(machine, position) ? logLineWrite(machine, port, value, position) : 0;

    machine.io[port] = value;

    if (changedSignals & TIMING_SIGNALS) {
        invalidateTransferEnd(machine, time);
    }

    if (port >= IO.BGP && port <= IO.OBP1) {
        invalidateMonochromePalette(machine, port);
    }
};

const updateWindowArming = (machine, time) => {
    const position = syncLine(machine, time);

    if (isLcdOn(machine) && compareWindowY(machine, position + machine.timing.windowArmWrite) && isMidLine(machine, position)) {
        machine.video[VIDEO.WRITTEN_SIGNALS] |= WINDOW_SIGNALS;
        invalidateTransferEnd(machine, time);
    }
};

export const writeWindowY = (machine, value, time) => {
    syncVideo(machine, time);
    machine.io[IO.WY] = value;
    updateWindowArming(machine, time);
};

export const writeLcdControl = (machine, value, time) => {
    const changedBits = machine.io[IO.LCDC] ^ value;

    if (changedBits & LCDC.ENABLE) {
        (value & LCDC.ENABLE ? enableLcd : disableLcd)(machine, value, time);

        return;
    }

    if (changedBits & LCDC.TALL_OBJECTS) {
        prepareScanChange(machine, time, machine.timing.scanSizeWrite);
    }

    writeDrawingRegister(machine, value, time, IO.LCDC);

    if (changedBits & LCDC.WINDOW_ENABLE) {
        updateWindowArming(machine, time);
    }
};
