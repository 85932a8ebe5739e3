import {defineFields} from '../../shared/machineState.js';
import {IO, LCDC} from '../registers.js';
import {MAX_LINE_WRITES, VIDEO} from '../state.js';
import {convertToDots} from '../timing.js';
import {getTransferStart} from './geometry.js';

const getPaletteDelay = (timing) => timing.paletteDelay;

const getMixerEnableDelay = (timing) => timing.mixerEnableDelay;

/** The inputs of the pixel pipeline. Each is some bits of a register, and sees a write after a delay of its own. */
const SIGNALS = {
    SCROLL_Y: {port: IO.SCY, mask: 0xff, getDelay: (timing) => timing.scrollYDelay},
    SCROLL_X: {port: IO.SCX, mask: 0xff, getDelay: (timing) => timing.scrollXDelay},
    FINE_SCROLL: {port: IO.SCX, mask: 0x07, getDelay: (timing) => timing.fineScrollDelay},
    BACKGROUND_PALETTE: {port: IO.BGP, mask: 0xff, getDelay: getPaletteDelay},
    OBJECT_PALETTE_0: {port: IO.OBP0, mask: 0xff, getDelay: getPaletteDelay},
    OBJECT_PALETTE_1: {port: IO.OBP1, mask: 0xff, getDelay: getPaletteDelay},
    WINDOW_X: {port: IO.WX, mask: 0xff, getDelay: (timing) => timing.windowXDelay},
    WINDOW_ENABLE: {port: IO.LCDC, mask: LCDC.WINDOW_ENABLE, getDelay: (timing, value) => (value ? timing.windowEnableDelay : timing.windowDisableDelay)},
    BACKGROUND_ENABLE: {port: IO.LCDC, mask: LCDC.BACKGROUND_ENABLE, getDelay: getMixerEnableDelay},
    OBJECT_MIX: {port: IO.LCDC, mask: LCDC.OBJECT_ENABLE, getDelay: getMixerEnableDelay},
    OBJECT_FETCH: {port: IO.LCDC, mask: LCDC.OBJECT_ENABLE, getDelay: (timing) => timing.objectFetchDelay},
    OBJECT_SIZE: {port: IO.LCDC, mask: LCDC.TALL_OBJECTS, getDelay: (timing) => timing.objectSizeDelay},
    MAPS: {port: IO.LCDC, mask: LCDC.BACKGROUND_MAP | LCDC.WINDOW_MAP, getDelay: (timing) => timing.mapDelay},
    TILE_SELECT: {port: IO.LCDC, mask: LCDC.UNSIGNED_TILES, getDelay: (timing) => timing.tileSelectDelay},
};

const SIGNAL_LIST = Object.values(SIGNALS).map(({port, mask, getDelay}, signal) => ({signal, port, mask, getDelay}));
const SIGNALS_BY_PORT = Array.from({length: IO.WX + 1}, (_, port) => SIGNAL_LIST.filter((entry) => entry.port === port));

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
    const portSignals = SIGNALS_BY_PORT[port];
    let changedSignals = 0;

    for (let index = 0; index < portSignals.length; index++) {
        const {signal, mask, getDelay} = portSignals[index];

        if ((previousValue ^ value) & mask) {
            const dot = convertToDots(position + getDelay(machine.timing, value & mask) - getTransferStart(machine));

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
