import {io, system} from './activeMachine.js';
import * as INTERRUPT from './constants/interrupt.js';
import * as IO from './constants/io.js';
import * as SYSTEM from './fields/system.js';
import {requestInterrupt} from './interrupts.js';

const JOYP = {LINES: 0x0f, DESELECT_DIRECTIONS: 0x10, DESELECT_BUTTONS: 0x20, UNUSED_BITS: 0xc0};

/** The four input lines are active low. Any line that falls requests the interrupt. */
export const writeJoypad = (value) => {
    const keys = system[SYSTEM.KEYS];
    const heldLines = (value & JOYP.DESELECT_BUTTONS ? 0 : keys & JOYP.LINES) | (value & JOYP.DESELECT_DIRECTIONS ? 0 : keys >> 4);

    if (io[IO.JOYP] & heldLines) {
        requestInterrupt(INTERRUPT.JOYPAD);
    }

    io[IO.JOYP] = (value | JOYP.UNUSED_BITS | JOYP.LINES) & ~heldLines;
};

export const setKeys = (keys) => {
    system[SYSTEM.KEYS] = keys & 0xff;
    writeJoypad(io[IO.JOYP]);
};

export const isSelectedKeyHeld = () => (io[IO.JOYP] & JOYP.LINES) !== JOYP.LINES;
