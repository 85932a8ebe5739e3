/** Bits of the mask that the core's `setInput` takes. */
export const BUTTON = Object.freeze({
    A: 1 << 0,
    B: 1 << 1,
    SELECT: 1 << 2,
    START: 1 << 3,
    RIGHT: 1 << 4,
    LEFT: 1 << 5,
    UP: 1 << 6,
    DOWN: 1 << 7,
    R: 1 << 8,
    L: 1 << 9,
});

/** Inputs that the app handles itself. They share a mask with `BUTTON` and never reach the core. */
export const COMMAND = Object.freeze({REWIND: 1 << 10, FAST_FORWARD: 1 << 11, MENU: 1 << 12});

export const ALL_BUTTONS_MASK = (1 << 10) - 1;

const HORIZONTAL_MASK = BUTTON.LEFT | BUTTON.RIGHT;
const VERTICAL_MASK = BUTTON.UP | BUTTON.DOWN;

export const DIRECTIONS_MASK = HORIZONTAL_MASK | VERTICAL_MASK;

const clearIfAllSet = (mask, bits) => ((mask & bits) === bits ? mask & ~bits : mask);

/** Releases both directions of an opposite pair. A real D-pad cannot close both contacts, and some games crash when it does. */
export const removeOppositeDirections = (mask) => clearIfAllSet(clearIfAllSet(mask, HORIZONTAL_MASK), VERTICAL_MASK);
