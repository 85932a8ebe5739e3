import {BUTTON} from '../controls/buttons.js';

// Both maps are keyed by KeyboardEvent.code.
export const KEYBOARD_BUTTONS = {
    ArrowUp: BUTTON.UP,
    ArrowDown: BUTTON.DOWN,
    ArrowLeft: BUTTON.LEFT,
    ArrowRight: BUTTON.RIGHT,
    KeyX: BUTTON.A,
    KeyZ: BUTTON.B,
    KeyA: BUTTON.L,
    KeyS: BUTTON.R,
    Enter: BUTTON.START,
    Backspace: BUTTON.SELECT,
};

export const KEYBOARD_SHORTCUTS = {KeyR: 'rewind', KeyF: 'fastForward', KeyM: 'menu'};
