import {io, lineObjects, machine, oamDma, video} from '../activeMachine.js';
import * as IO from '../constants/io.js';
import * as LCDC from '../constants/lcdc.js';
import * as OAM_DMA from '../fields/oamDma.js';
import * as VIDEO from '../fields/video.js';
import {TICKS_PER_DOT} from '../timing.js';
import {FETCH_DOTS, FIRST_LINE_TRANSFER_START, LAST_PIXEL, MIN_TRANSFER_DOTS, TRANSFER_START} from './geometry.js';
import {drawLine} from './lineRenderer.js';
import {TIMING_SIGNALS, WINDOW_SIGNALS} from './lineWrites.js';
import {getObjectX, selectLineObjects} from './objectScan.js';
import {runPixelPipeline} from './pixelPipeline.js';
import {hasBackgroundDelayGlitch, hasWindowEdgeCase, isWindowCarriedOver, isWindowOnLine, isWindowRowUsed} from './window.js';

// The transfer is mode 3, in which a line's pixels go to the display. Its length is computed on demand.

export const EARLIEST_TRANSFER_END = TRANSFER_START + MIN_TRANSFER_DOTS * TICKS_PER_DOT;

/** Keeps the window's tile numbers apart from the background's. */
const WINDOW_PIXEL_BASE = 0x100;

export const getTransferStart = () => (video[VIDEO.IS_FIRST_LINE] ? FIRST_LINE_TRANSFER_START : TRANSFER_START);

const storeLength = (lastPixelDot, endDot) => {
    video[VIDEO.LAST_PIXEL_POSITION] = getTransferStart() + lastPixelDot * TICKS_PER_DOT;
    video[VIDEO.TRANSFER_END] = getTransferStart() + endDot * TICKS_PER_DOT;
};

/** Kept as one function, which is too large for engines to inline into each caller of `getTransferEnd`. */
const measureTransfer = () => {
    if (video[VIDEO.WRITTEN_SIGNALS] & TIMING_SIGNALS || hasWindowEdgeCase()) {
        const pipeline = runPixelPipeline(false);

        storeLength(pipeline.lastPixelDot, pipeline.endDot);

        return;
    }

    const fineScroll = io[IO.SCX] & 7;
    const hasWindow = isWindowOnLine();
    const objectCount = machine.isColor || io[IO.LCDC] & LCDC.OBJECT_ENABLE ? selectLineObjects() : 0;
    let endDot = MIN_TRANSFER_DOTS + fineScroll + (hasWindow ? FETCH_DOTS : 0);
    let lastPixelDot = endDot;
    let previousTile = -1;

    // Each object costs a fetch. The first one on a tile also waits for that tile's own fetch to finish.
    for (let index = 0; index < objectCount && getObjectX(lineObjects[index]) <= LAST_PIXEL; index++) {
        const x = getObjectX(lineObjects[index]);
        const backgroundPixel = x === 0 ? 0 : x + fineScroll;
        const layerPixel = hasWindow && x > io[IO.WX] ? WINDOW_PIXEL_BASE + x - io[IO.WX] - 1 : backgroundPixel;

        endDot += FETCH_DOTS + (layerPixel >> 3 === previousTile ? 0 : Math.max(0, FETCH_DOTS - 1 - (layerPixel & 7)));
        previousTile = layerPixel >> 3;

        if (x < LAST_PIXEL) {
            lastPixelDot = endDot;
        }
    }

    storeLength(lastPixelDot, endDot);
};

/** Returns the position at which the current line's transfer ends, if nothing more is written. */
export const getTransferEnd = () => {
    if (video[VIDEO.TRANSFER_END] === 0) {
        measureTransfer();
    }

    return video[VIDEO.TRANSFER_END];
};

/** The pixel counter reaches its last value before any objects at that X are fetched, and that already raises the STAT source. */
export const getLastPixelPosition = () => {
    getTransferEnd();

    return video[VIDEO.LAST_PIXEL_POSITION];
};

export const hasTransferEnded = (position) => position >= EARLIEST_TRANSFER_END && position >= getTransferEnd();

/** Draws the current line, if the frame is shown, and advances the window past it. */
export const completeTransfer = () => {
    const {isDrawing} = machine;

    video[VIDEO.IS_TRANSFER_DONE] = 1;

    if (video[VIDEO.WRITTEN_SIGNALS] & WINDOW_SIGNALS) {
        const {windowRow, isWindowCarried} = runPixelPipeline(isDrawing);

        video[VIDEO.WINDOW_ROW] = windowRow;
        video[VIDEO.IS_WINDOW_CARRIED] = isWindowCarried ? 1 : 0;

        return;
    }

    if (isDrawing) {
        const hasLoggedWrites = video[VIDEO.WRITTEN_SIGNALS] !== 0 || machine.screen.writeCount > 0;

        if (hasLoggedWrites || oamDma[OAM_DMA.IS_ACTIVE] || hasWindowEdgeCase() || hasBackgroundDelayGlitch()) {
            runPixelPipeline(true);
        } else {
            drawLine();
        }
    }

    if (isWindowRowUsed()) {
        video[VIDEO.WINDOW_ROW]++;
    }

    video[VIDEO.IS_WINDOW_CARRIED] = isWindowCarriedOver() ? 1 : 0;
};
