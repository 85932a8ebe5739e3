import {io, lineWrites, machine, video} from '../activeMachine.js';
import * as IO from '../constants/io.js';
import * as LCDC from '../constants/lcdc.js';
import * as SIGNAL from '../constants/signal.js';
import * as VIDEO from '../fields/video.js';
import {convertToDots} from '../timing.js';
import {MAX_LINE_WRITES} from './geometry.js';
import {getTransferStart} from './transfer.js';

const getPaletteDelay = (timing) => timing.paletteDelay;

const getMixerEnableDelay = (timing) => timing.mixerEnableDelay;

/** The inputs of the pixel pipeline. Each is some bits of a register, and sees a write after a delay of its own. */
const SIGNALS = {
    [SIGNAL.SCROLL_Y]: {port: IO.SCY, mask: 0xff, getDelay: (timing) => timing.scrollYDelay},
    [SIGNAL.SCROLL_X]: {port: IO.SCX, mask: 0xff, getDelay: (timing) => timing.scrollXDelay},
    [SIGNAL.FINE_SCROLL]: {port: IO.SCX, mask: 0x07, getDelay: (timing) => timing.fineScrollDelay},
    [SIGNAL.BACKGROUND_PALETTE]: {port: IO.BGP, mask: 0xff, getDelay: getPaletteDelay},
    [SIGNAL.OBJECT_PALETTE_0]: {port: IO.OBP0, mask: 0xff, getDelay: getPaletteDelay},
    [SIGNAL.OBJECT_PALETTE_1]: {port: IO.OBP1, mask: 0xff, getDelay: getPaletteDelay},
    [SIGNAL.WINDOW_X]: {port: IO.WX, mask: 0xff, getDelay: (timing) => timing.windowXDelay},
    [SIGNAL.WINDOW_ENABLE]: {
        port: IO.LCDC,
        mask: LCDC.WINDOW_ENABLE,
        getDelay: (timing, value) => (value ? timing.windowEnableDelay : timing.windowDisableDelay),
    },
    [SIGNAL.BACKGROUND_ENABLE]: {port: IO.LCDC, mask: LCDC.BACKGROUND_ENABLE, getDelay: getMixerEnableDelay},
    [SIGNAL.OBJECT_MIX]: {port: IO.LCDC, mask: LCDC.OBJECT_ENABLE, getDelay: getMixerEnableDelay},
    [SIGNAL.OBJECT_FETCH]: {port: IO.LCDC, mask: LCDC.OBJECT_ENABLE, getDelay: (timing) => timing.objectFetchDelay},
    [SIGNAL.OBJECT_SIZE]: {port: IO.LCDC, mask: LCDC.TALL_OBJECTS, getDelay: (timing) => timing.objectSizeDelay},
    [SIGNAL.MAPS]: {port: IO.LCDC, mask: LCDC.BACKGROUND_MAP | LCDC.WINDOW_MAP, getDelay: (timing) => timing.mapDelay},
    [SIGNAL.TILE_SELECT]: {port: IO.LCDC, mask: LCDC.UNSIGNED_TILES, getDelay: (timing) => timing.tileSelectDelay},
};

const SIGNAL_LIST = Object.values(SIGNALS);

export const SIGNAL_COUNT = SIGNAL_LIST.length;

const createSignalMask = (signals) => signals.reduce((mask, signal) => mask | (1 << signal), 0);

export const WINDOW_SIGNALS = createSignalMask([SIGNAL.WINDOW_X, SIGNAL.WINDOW_ENABLE]);
export const TIMING_SIGNALS = WINDOW_SIGNALS | createSignalMask([SIGNAL.FINE_SCROLL, SIGNAL.OBJECT_FETCH]);
export const TILE_FETCH_SIGNALS = createSignalMask([SIGNAL.SCROLL_Y, SIGNAL.SCROLL_X, SIGNAL.MAPS, SIGNAL.TILE_SELECT]);
const MIXER_SIGNALS = createSignalMask([
    SIGNAL.BACKGROUND_PALETTE,
    SIGNAL.OBJECT_PALETTE_0,
    SIGNAL.OBJECT_PALETTE_1,
    SIGNAL.BACKGROUND_ENABLE,
    SIGNAL.OBJECT_MIX,
]);
const SIGNAL_MASKS_BY_PORT = Uint16Array.from({length: IO.WX + 1}, (_, port) =>
    createSignalMask([...SIGNAL_LIST.keys()].filter((signal) => SIGNAL_LIST[signal].port === port)),
);

// There are two logs, each in order of dots. Writes to timing signals are machine state, in `lineWrites`.
// The others change only the picture, so they are in `screen.lineWrites`, and only in a frame that is drawn.
// An entry packs the dot, the signal, and its values before and after.
export const getWriteDot = (entry) => entry >> 20;
export const getWriteSignal = (entry) => (entry >> 16) & 0x0f;
export const getWriteValue = (entry) => entry & 0xff;
const getPreviousValue = (entry) => (entry >> 8) & 0xff;

/** Inserts `entry` among the first `count` entries of `writes`, after any with the same dot. */
const insertEntry = (writes, count, entry) => {
    let index = count;

    for (; index > 0 && getWriteDot(writes[index - 1]) > getWriteDot(entry); index--) {
        writes[index] = writes[index - 1];
    }

    writes[index] = entry;
};

const insertWrite = (dot, signal, previousValue, value) => {
    if (dot <= 0) {
        return;
    }

    const entry = (dot << 20) | (signal << 16) | (previousValue << 8) | value;
    const isTimingSignal = (TIMING_SIGNALS & (1 << signal)) !== 0;

    if (isTimingSignal && video[VIDEO.WRITE_COUNT] < MAX_LINE_WRITES) {
        insertEntry(lineWrites, video[VIDEO.WRITE_COUNT]++, entry);
        video[VIDEO.WRITTEN_SIGNALS] |= 1 << signal;
    } else if (!isTimingSignal && machine.screen.writeCount < MAX_LINE_WRITES) {
        insertEntry(machine.screen.lineWrites, machine.screen.writeCount++, entry);
    }
};

/** Returns the mask of the signals of `port` whose writes must be logged in the current frame. */
export const getLoggedSignals = (port) => (machine.isDrawing ? SIGNAL_MASKS_BY_PORT[port] : SIGNAL_MASKS_BY_PORT[port] & TIMING_SIGNALS);

/** Logs a write that is about to replace the register at `port`, and returns the mask of the logged signals that it changes. */
export const logLineWrite = (port, value, position) => {
    const previousValue = io[port];
    let changedSignals = 0;

    for (let signals = getLoggedSignals(port); signals !== 0; signals &= signals - 1) {
        const signal = 31 - Math.clz32(signals & -signals);
        const {mask, getDelay} = SIGNAL_LIST[signal];

        if ((previousValue ^ value) & mask) {
            const dot = convertToDots(position + getDelay(machine.timing, value & mask) - getTransferStart());

            // On monochrome hardware bits rise sooner than they fall, so the mixer sees both values combined for one dot.
            if (!machine.isColor && MIXER_SIGNALS & (1 << signal)) {
                insertWrite(dot, signal, previousValue & mask, (previousValue | value) & mask);
                insertWrite(dot + 1, signal, (previousValue | value) & mask, value & mask);
            } else {
                insertWrite(dot, signal, previousValue & mask, value & mask);
            }

            changedSignals |= 1 << signal;
        }
    }

    return changedSignals;
};

/** Merges both logs into `writes`, and returns the number of entries. */
export const mergeLineWrites = (writes) => {
    const timingCount = Math.min(video[VIDEO.WRITE_COUNT], MAX_LINE_WRITES);

    for (let index = 0; index < machine.screen.writeCount; index++) {
        writes[index] = machine.screen.lineWrites[index];
    }

    for (let index = 0; index < timingCount; index++) {
        insertEntry(writes, machine.screen.writeCount + index, lineWrites[index]);
    }

    return machine.screen.writeCount + timingCount;
};

/** Fills `signals` with their values at the start of the transfer, by undoing the first `writeCount` entries of `writes`. */
export const loadInitialSignals = ({signals, writes, writeCount}) => {
    for (let signal = 0; signal < SIGNAL_COUNT; signal++) {
        signals[signal] = io[SIGNAL_LIST[signal].port] & SIGNAL_LIST[signal].mask;
    }

    for (let index = writeCount - 1; index >= 0; index--) {
        signals[getWriteSignal(writes[index])] = getPreviousValue(writes[index]);
    }
};
