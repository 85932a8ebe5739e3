import {BUTTON, COMMAND, DIRECTIONS_MASK} from './buttons.js';
import {createCenteredRect, getCenter} from './geometry.js';

const MIN_TARGET_SIZE = 44;

/** Every on-screen control, in order of priority for space. `width` and `height` are points at 100%; `part` names the piece of a skin that draws it. */
export const CONTROL_DEFINITIONS = Object.freeze({
    dpad: {label: 'D-pad', mask: DIRECTIONS_MASK, part: 'dpad', width: 150, height: 150},
    a: {label: 'A', mask: BUTTON.A, part: 'a', width: 72, height: 72, isRound: true, fontSize: 26},
    b: {label: 'B', mask: BUTTON.B, part: 'b', width: 72, height: 72, isRound: true, fontSize: 26},
    select: {label: 'Select', mask: BUTTON.SELECT, part: 'key', width: 72, height: 32, fontSize: 12},
    start: {label: 'Start', mask: BUTTON.START, part: 'key', width: 72, height: 32, fontSize: 12},
    rewind: {label: 'Rewind', mask: COMMAND.REWIND, part: 'key', width: 48, height: 40, icon: 'rewind'},
    menu: {label: 'Menu', mask: COMMAND.MENU, part: 'key', width: 48, height: 40, icon: 'menu'},
    fastForward: {label: 'Fast forward', mask: COMMAND.FAST_FORWARD, part: 'key', width: 48, height: 40, icon: 'fastForward', fontSize: 16},
    l: {label: 'L', mask: BUTTON.L, part: 'key', width: 76, height: 40, fontSize: 16, isShoulder: true},
    r: {label: 'R', mask: BUTTON.R, part: 'key', width: 76, height: 40, fontSize: 16, isShoulder: true},
});

/** The D-pad's arms. `rotation` is clockwise degrees from Up; `column` and `row` index the pad's 3 by 3 grid. */
export const DPAD_DIRECTIONS = Object.freeze([
    {label: 'Up', mask: BUTTON.UP, rotation: 0, column: 1, row: 0},
    {label: 'Right', mask: BUTTON.RIGHT, rotation: 90, column: 2, row: 1},
    {label: 'Down', mask: BUTTON.DOWN, rotation: 180, column: 1, row: 2},
    {label: 'Left', mask: BUTTON.LEFT, rotation: 270, column: 0, row: 1},
]);

export const hasControl = (system, controlId) => system === 'gba' || !CONTROL_DEFINITIONS[controlId].isShoulder;

export const getTargetSize = ({width, height}) => ({width: Math.max(width, MIN_TARGET_SIZE), height: Math.max(height, MIN_TARGET_SIZE)});

/** The area that a control reserves: its art, grown to the minimum touch target. */
export const getTargetRect = (control) => createCenteredRect(getCenter(control), getTargetSize(control));
