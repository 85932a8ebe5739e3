import {clamp} from '../lib/math/clamp.js';

export const MAX_SPEED = 15;
export const MAX_AUDIBLE_SPEED = 4;

const SPEED_STEPS = [2, 4, 8, MAX_SPEED];

/** The speed after a tap on the fast forward button. */
export const getNextSpeed = (speed) => SPEED_STEPS.find((step) => step > speed) ?? 1;

export const clampSpeed = (speed) => clamp(Math.round(speed), 1, MAX_SPEED);
