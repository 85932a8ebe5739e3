import {io, machine, times, video} from '../activeMachine.js';
import * as IO from '../constants/io.js';
import * as LCDC from '../constants/lcdc.js';
import * as TIME from '../fields/time.js';
import * as VIDEO from '../fields/video.js';
import {LINE_COUNT, LINE_TICKS} from '../timing.js';
import {LAST_LINE, SCREEN_HEIGHT} from './geometry.js';
import {completeTransfer, hasTransferEnded} from './transfer.js';
import {skipWindowLines, startWindowLine} from './window.js';

export const isLcdOn = () => (io[IO.LCDC] & LCDC.ENABLE) !== 0;

export const startLine = (line) => {
    video[VIDEO.LINE] = line;
    video[VIDEO.IS_FIRST_LINE] = 0;
    video[VIDEO.TRANSFER_END] = 0;
    video[VIDEO.LAST_PIXEL_POSITION] = 0;
    video[VIDEO.WRITE_COUNT] = 0;
    video[VIDEO.WRITTEN_SIGNALS] = 0;
    video[VIDEO.SCAN_INDEX] = 0;
    video[VIDEO.SCAN_COUNT] = 0;
    video[VIDEO.IS_TRANSFER_DONE] = line < SCREEN_HEIGHT ? 0 : 1;
    machine.screen.writeCount = 0;
    startWindowLine(line);
};

/** Kept as one function, which is too large for engines to inline into each caller of `syncLine`. */
const advanceLines = (time) => {
    do {
        if (!video[VIDEO.IS_TRANSFER_DONE]) {
            completeTransfer();
        }

        times[TIME.LINE_START] += LINE_TICKS;
        startLine(video[VIDEO.LINE] === LAST_LINE ? 0 : video[VIDEO.LINE] + 1);

        // Whole lines that had no access and are not drawn are skipped in one step.
        if (time - times[TIME.LINE_START] >= 2 * LINE_TICKS) {
            const isVisible = video[VIDEO.LINE] < SCREEN_HEIGHT;
            const lineCount = Math.min(((time - times[TIME.LINE_START]) / LINE_TICKS) | 0, (isVisible ? SCREEN_HEIGHT : LINE_COUNT) - video[VIDEO.LINE]);

            if (lineCount > 1 && (!isVisible || (!machine.isDrawing && skipWindowLines(lineCount)))) {
                times[TIME.LINE_START] += (lineCount - 1) * LINE_TICKS;
                video[VIDEO.LINE] += lineCount - 1;
                video[VIDEO.IS_TRANSFER_DONE] = 1;
            }
        }
    } while (time - times[TIME.LINE_START] >= LINE_TICKS);
};

/** Completes every line that has ended by `time`, and returns the position of `time` in the current one. */
export const syncLine = (time) => {
    const position = time - times[TIME.LINE_START];

    if (position < LINE_TICKS) {
        return position;
    }

    advanceLines(time);

    return time - times[TIME.LINE_START];
};

/** Like `syncLine`, but also draws the current line if its transfer is over. Call it before changing anything that drawing reads. */
export const syncVideo = (time) => {
    const position = syncLine(time);

    if (!video[VIDEO.IS_TRANSFER_DONE] && hasTransferEnded(position)) {
        completeTransfer();
    }

    return position;
};
