import {times, video, vramDma} from '../activeMachine.js';
import * as EVENT from '../fields/event.js';
import * as TIME from '../fields/time.js';
import * as VIDEO from '../fields/video.js';
import * as VRAM_DMA from '../fields/vramDma.js';
import {scheduleEvent} from '../scheduler.js';
import {LINE_COUNT, LINE_TICKS, NEVER} from '../timing.js';
import {LY_CHANGE, SCREEN_HEIGHT} from './geometry.js';
import {isLcdOn, syncLine} from './lineCounter.js';
import {EARLIEST_TRANSFER_END, getLastPixelPosition} from './transfer.js';

const DMA_REQUEST_DELAY = 2;

export const hasReachedLastPixel = (position) => video[VIDEO.LINE] < SCREEN_HEIGHT && position >= EARLIEST_TRANSFER_END && position >= getLastPixelPosition();

/**
 * Returns the first position, at or after `position`, at which a horizontal blank could start.
 * For a later line this is a lower bound, which the event that it schedules refines.
 */
export const predictHorizontalBlank = (position) => {
    const line = video[VIDEO.LINE];

    if (line < SCREEN_HEIGHT && !hasReachedLastPixel(position - 1)) {
        return position <= EARLIEST_TRANSFER_END ? EARLIEST_TRANSFER_END : getLastPixelPosition();
    }

    return (line < SCREEN_HEIGHT - 1 ? 1 : LINE_COUNT - line) * LINE_TICKS + EARLIEST_TRANSFER_END;
};

/** The blank signal as VRAM DMA sees it. */
export const isInHorizontalBlank = (time) => {
    if (!isLcdOn()) {
        return false;
    }

    const position = syncLine(time);
    const line = video[VIDEO.LINE];

    return position < LY_CHANGE ? line > 0 && line <= SCREEN_HEIGHT : hasReachedLastPixel(position - DMA_REQUEST_DELAY);
};

/** Schedules the first request at or after `time`. */
export const scheduleVramDmaRequest = (time) => {
    if (!vramDma[VRAM_DMA.IS_PER_LINE] || !isLcdOn()) {
        scheduleEvent(EVENT.VRAM_DMA, NEVER);

        return;
    }

    const position = predictHorizontalBlank(syncLine(time) - DMA_REQUEST_DELAY) + DMA_REQUEST_DELAY;

    scheduleEvent(EVENT.VRAM_DMA, times[TIME.LINE_START] + position);
};
