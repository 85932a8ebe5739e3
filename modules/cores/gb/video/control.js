import {events, io, machine, times, video} from '../activeMachine.js';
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
import {clearPicture, presentPicture} from './screen.js';
import {FIRST_COMPARE, holdCoincidence, scheduleStatEvent, syncStatSignal} from './statInterrupt.js';
import {compareWindowY} from './window.js';

/** No write before this position can reach the transfer late, whatever its delay. */
const FIRST_LATE_POSITION = TRANSFER_START - 24;

/** Enabling the display starts line 0 at this position, which makes that line short. */
const ENABLE_POSITION = 25;
const VIDEO_EVENTS = [EVENT.STAT, EVENT.VRAM_DMA, EVENT.VERTICAL_BLANK];

const endFrame = () => {
    machine.hasFrameEnded = true;
    interruptExecution();
};

export const handleVerticalBlank = (time) => {
    syncLine(time);

    // The display does not show the first frame after it is enabled.
    if (machine.isDrawing && !video[VIDEO.IS_FIRST_FRAME]) {
        presentPicture(machine.screen);
    }

    video[VIDEO.IS_FIRST_FRAME] = 0;
    video[VIDEO.WINDOW_ROW] = 0;
    requestInterrupt(INTERRUPT.VERTICAL_BLANK);
    scheduleEvent(EVENT.VERTICAL_BLANK, time + FRAME_TICKS);
    endFrame();
};

/** Ends a frame's time with the display off. */
export const handleBlankFrame = (time) => {
    clearPicture(machine.screen);
    scheduleEvent(EVENT.BLANK_FRAME, time + FRAME_TICKS);
    endFrame();
};

/** Predicts both line events again from `time`. An event that is already due keeps its time. */
const rescheduleLineEvents = (time) => {
    if (events[EVENT.STAT] > time) {
        scheduleStatEvent(time + 1);
    }

    if (events[EVENT.VRAM_DMA] > time) {
        scheduleVramDmaRequest(time + 1);
    }
};

const invalidateTransferEnd = (time) => {
    video[VIDEO.TRANSFER_END] = 0;
    rescheduleLineEvents(time);
};

/** Starts the line counter at `line`, whose first tick is at `lineStartTime`. */
export const startVideo = (line, lineStartTime) => {
    const ticksToBlank = (SCREEN_HEIGHT - line) * LINE_TICKS + FIRST_LINE_CLOCK;

    times[TIME.LINE_START] = lineStartTime;
    startLine(line);
    scheduleEvent(EVENT.BLANK_FRAME, NEVER);
    scheduleEvent(EVENT.VERTICAL_BLANK, lineStartTime + ticksToBlank + (line < SCREEN_HEIGHT ? 0 : FRAME_TICKS));
};

const enableLcd = (value, time) => {
    const {timing} = machine;

    io[IO.LCDC] = value;
    startVideo(0, time + timing.enableWrite - ENABLE_POSITION);
    skipScan();
    video[VIDEO.IS_FIRST_LINE] = 1;
    video[VIDEO.IS_FIRST_FRAME] = 1;
    times[TIME.COINCIDENCE_HOLD_END] = times[TIME.LINE_START] + getNextClockEdge(ENABLE_POSITION, FIRST_COMPARE);
    rescheduleLineEvents(time);
};

const disableLcd = (value, time) => {
    triggerVramDmaOnDisable(time);
    holdCoincidence(syncStatSignal(time, machine.timing.enableWrite) - 1, NEVER);
    io[IO.LCDC] = value;
    startLine(0);
    video[VIDEO.IS_TRANSFER_DONE] = 1;
    video[VIDEO.WINDOW_ROW] = 0;
    video[VIDEO.IS_WINDOW_CARRIED] = 0;

    // With no line under way, every position is negative: before any lock, scan or transfer.
    times[TIME.LINE_START] = NEVER;

    for (const event of VIDEO_EVENTS) {
        scheduleEvent(event, NEVER);
    }

    scheduleEvent(EVENT.BLANK_FRAME, Math.max(time, times[TIME.FRAME_START] + FRAME_TICKS));
};

/** A speed switch moves the video clock by `tickCount` ticks against the processor's. */
export const delayVideo = (tickCount) => {
    if (isLcdOn()) {
        times[TIME.LINE_START] += tickCount;

        for (const event of VIDEO_EVENTS) {
            scheduleEvent(event, events[event] === NEVER ? NEVER : events[event] + tickCount);
        }
    }
};

/** Call after `syncVideo`, before the object height or the owner of OAM changes at `position`. */
export const prepareScanChange = (position) => {
    commitScan(position);

    if (position < TRANSFER_START) {
        video[VIDEO.TRANSFER_END] = 0;
    }
};

const isMidLine = (position) => position >= FIRST_LATE_POSITION && !video[VIDEO.IS_TRANSFER_DONE];

/** Writes a register that the transfer reads. A write during the transfer is logged, to be replayed at its dot. */
export const writeDrawingRegister = (value, time, port) => {
    if (io[port] === value) {
        return;
    }

    const position = syncVideo(time);
    const changedSignals = getLoggedSignals(port) !== 0 && isMidLine(position) ? logLineWrite(port, value, position) : 0;

    io[port] = value;

    if (changedSignals & TIMING_SIGNALS) {
        invalidateTransferEnd(time);
    }
};

const updateWindowArming = (time) => {
    const position = syncLine(time);

    if (isLcdOn() && compareWindowY(position + machine.timing.windowArmWrite) && isMidLine(position)) {
        video[VIDEO.WRITTEN_SIGNALS] |= WINDOW_SIGNALS;
        invalidateTransferEnd(time);
    }
};

export const writeWindowY = (value, time) => {
    syncVideo(time);
    io[IO.WY] = value;
    updateWindowArming(time);
};

export const writeLcdControl = (value, time) => {
    const changedBits = io[IO.LCDC] ^ value;

    if (changedBits & LCDC.ENABLE) {
        (value & LCDC.ENABLE ? enableLcd : disableLcd)(value, time);

        return;
    }

    if (changedBits & LCDC.TALL_OBJECTS) {
        prepareScanChange(syncVideo(time) + machine.timing.scanSizeWrite);
    }

    writeDrawingRegister(value, time, IO.LCDC);

    if (changedBits & LCDC.WINDOW_ENABLE) {
        updateWindowArming(time);
    }
};
