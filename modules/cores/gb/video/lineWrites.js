import {defineFields} from '../../shared/machineState.js';
import {IO, LCDC} from '../registers.js';
import {MAX_LINE_WRITES, VIDEO} from '../state.js';
import {convertToDots} from '../timing.js';
import {getTransferStart} from './geometry.js';

/** The inputs of the pixel pipeline. Each is some bits of a register, and sees a write after a delay of its own. */
const SIGNALS = {
    SCROLL_Y: {port: IO.SCY, mask: 0xff, delayName: 'scrollYDelay'},
    SCROLL_X: {port: IO.SCX, mask: 0xff, delayName: 'scrollXDelay'},
    FINE_SCROLL: {port: IO.SCX, mask: 0x07, delayName: 'fineScrollDelay'},
    BACKGROUND_PALETTE: {port: IO.BGP, mask: 0xff, delayName: 'paletteDelay'},
    OBJECT_PALETTE_0: {port: IO.OBP0, mask: 0xff, delayName: 'paletteDelay'},
    OBJECT_PALETTE_1: {port: IO.OBP1, mask: 0xff, delayName: 'paletteDelay'},
    WINDOW_X: {port: IO.WX, mask: 0xff, delayName: 'windowXDelay'},
    WINDOW_ENABLE: {port: IO.LCDC, mask: LCDC.WINDOW_ENABLE, delayName: 'windowEnableDelay'},
    BACKGROUND_ENABLE: {port: IO.LCDC, mask: LCDC.BACKGROUND_ENABLE, delayName: 'mixerEnableDelay'},
    OBJECT_MIX: {port: IO.LCDC, mask: LCDC.OBJECT_ENABLE, delayName: 'mixerEnableDelay'},
    OBJECT_FETCH: {port: IO.LCDC, mask: LCDC.OBJECT_ENABLE, delayName: 'objectFetchDelay'},
    OBJECT_SIZE: {port: IO.LCDC, mask: LCDC.TALL_OBJECTS, delayName: 'objectSizeDelay'},
    MAPS: {port: IO.LCDC, mask: LCDC.BACKGROUND_MAP | LCDC.WINDOW_MAP, delayName: 'mapDelay'},
    TILE_SELECT: {port: IO.LCDC, mask: LCDC.UNSIGNED_TILES, delayName: 'tileSelectDelay'},
};

const SIGNAL_LIST = Object.values(SIGNALS);

export const SIGNAL = defineFields(Object.keys(SIGNALS));
export const SIGNAL_COUNT = SIGNAL_LIST.length;

const createSignalMask = (names) => names.reduce((mask, name) => mask | (1 << SIGNAL[name]), 0);

export const WINDOW_SIGNALS = createSignalMask(['WINDOW_X', 'WINDOW_ENABLE']);
export const TIMING_SIGNALS = WINDOW_SIGNALS | createSignalMask(['FINE_SCROLL', 'OBJECT_FETCH']);
const MIXER_SIGNALS = createSignalMask(['BACKGROUND_PALETTE', 'OBJECT_PALETTE_0', 'OBJECT_PALETTE_1', 'BACKGROUND_ENABLE', 'OBJECT_MIX']);

// An entry of `machine.lineWrites` packs the dot, the signal, and its values before and after.
export const getWriteDot = (entry) => entry >> 20;
export const getWriteSignal = (entry) => (entry >> 16) & 0x0f;
export const getWriteValue = (entry) => entry & 0xff;
const getPreviousValue = (entry) => (entry >> 8) & 0xff;

const insertWrite = ({lineWrites, video}, dot, signal, previousValue, value) => {
    if (dot <= 0 || video[VIDEO.WRITE_COUNT] === MAX_LINE_WRITES) {
        return;
    }

    let index = video[VIDEO.WRITE_COUNT]++;

    for (; index > 0 && getWriteDot(lineWrites[index - 1]) > dot; index--) {
        lineWrites[index] = lineWrites[index - 1];
    }

    lineWrites[index] = (dot << 20) | (signal << 16) | (previousValue << 8) | value;
    video[VIDEO.WRITTEN_SIGNALS] |= 1 << signal;
};

/** Logs a write that is about to replace the register at `port`, and returns the mask of the signals that it changes. */
export const logLineWrite = (machine, port, value, position) => {
    const previousValue = machine.io[port];
    let changedSignals = 0;

    for (let signal = 0; signal < SIGNAL_COUNT; signal++) {
        const {port: signalPort, mask, delayName} = SIGNAL_LIST[signal];

        if (signalPort === port && (previousValue ^ value) & mask) {
            const delay = signal === SIGNAL.WINDOW_ENABLE && previousValue & mask ? machine.timing.windowDisableDelay : machine.timing[delayName];
            const dot = convertToDots(position + delay - getTransferStart(machine));

            // On monochrome hardware bits rise sooner than they fall, so the mixer sees both values combined for one dot.
            if (!machine.isColor && MIXER_SIGNALS & (1 << signal)) {
                insertWrite(machine, dot, signal, previousValue & mask, (previousValue | value) & mask);
                insertWrite(machine, dot + 1, signal, (previousValue | value) & mask, value & mask);
            } else {
                insertWrite(machine, dot, signal, previousValue & mask, value & mask);
            }

            changedSignals |= 1 << signal;
        }
    }

    return changedSignals;
};

/** Fills `signals` with their values at the start of the transfer, by undoing the logged writes. */
export const loadInitialSignals = ({io, lineWrites, video}, signals) => {
    for (let signal = 0; signal < SIGNAL_COUNT; signal++) {
        signals[signal] = io[SIGNAL_LIST[signal].port] & SIGNAL_LIST[signal].mask;
    }

    for (let index = video[VIDEO.WRITE_COUNT] - 1; index >= 0; index--) {
        signals[getWriteSignal(lineWrites[index])] = getPreviousValue(lineWrites[index]);
    }
};
