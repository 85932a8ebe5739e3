import {io, machine, video} from '../activeMachine.js';
import * as IO from '../constants/io.js';
import * as STAT from '../constants/stat.js';
import {limitStableTicks} from '../cpu/pollingLoop.js';
import * as VIDEO from '../fields/video.js';
import {LINE_TICKS} from '../timing.js';
import {LAST_LINE, SCREEN_HEIGHT} from './geometry.js';
import {isLcdOn, syncLine} from './lineCounter.js';
import {isCoincident} from './statInterrupt.js';
import {getTransferEnd, getTransferStart} from './transfer.js';

const MODE = {HORIZONTAL_BLANK: 0, VERTICAL_BLANK: 1, OAM_SCAN: 2, TRANSFER: 3};
const STAT_UNUSED_BIT = 0x80;

/** By this position the mode and the coincidence flag have finished their changes at the start of a line. */
const SETTLED_POSITION = 48;

export const readLine = (time) => {
    if (!isLcdOn()) {
        return 0;
    }

    const {lyRead, lyWrapRead} = machine.timing;
    const position = syncLine(time);
    const line = video[VIDEO.LINE];

    if (position < lyRead) {
        limitStableTicks(lyRead - position);

        return Math.max(line - 1, 0);
    }

    if (line === LAST_LINE && position < lyWrapRead) {
        limitStableTicks(0);

        return line;
    }

    limitStableTicks(LINE_TICKS + lyRead - position);

    return line === LAST_LINE ? 0 : line;
};

const getMode = (position) => {
    const {timing} = machine;
    const line = video[VIDEO.LINE];

    if (line >= SCREEN_HEIGHT) {
        return line === SCREEN_HEIGHT && position < timing.modeRead ? MODE.HORIZONTAL_BLANK : MODE.VERTICAL_BLANK;
    }

    const ticksToTransfer = getTransferStart() + timing.transferRead - position;

    if (ticksToTransfer > 0) {
        limitStableTicks(ticksToTransfer);

        if (video[VIDEO.IS_FIRST_LINE]) {
            return MODE.HORIZONTAL_BLANK;
        }

        if (position >= timing.modeRead) {
            return MODE.OAM_SCAN;
        }

        return line === 0 && position < timing.verticalBlankEndRead ? MODE.VERTICAL_BLANK : MODE.HORIZONTAL_BLANK;
    }

    const ticksToBlank = getTransferEnd() + timing.transferEndRead - position;

    if (ticksToBlank > 0) {
        limitStableTicks(ticksToBlank);

        return MODE.TRANSFER;
    }

    return MODE.HORIZONTAL_BLANK;
};

export const readStatus = (time) => {
    const {timing} = machine;

    if (!isLcdOn()) {
        return STAT_UNUSED_BIT | io[IO.STAT] | (video[VIDEO.HELD_COINCIDENCE] ? STAT.COINCIDENCE : 0);
    }

    const position = syncLine(time);

    // The flag reads as set only if it is set throughout the read.
    const isFlagSet = isCoincident(position + timing.coincidenceEarly) && isCoincident(position + timing.coincidenceLate);

    limitStableTicks(position < SETTLED_POSITION ? 0 : LINE_TICKS - position);

    return STAT_UNUSED_BIT | io[IO.STAT] | (isFlagSet ? STAT.COINCIDENCE : 0) | getMode(position);
};
