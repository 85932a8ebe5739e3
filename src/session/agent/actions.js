import {BUTTON} from '../../lib/controls/buttons.js';

/** The agent holds each action for this many frames. One action and its outcome are a training step. */
export const FRAMES_PER_STEP = 8;

const {A, B, START, RIGHT, LEFT, UP, DOWN, L, R} = BUTTON;

// No action holds Select, so the reset combination (A, B, Start and Select) cannot occur.
const COMMON_ACTIONS = [0, UP, DOWN, LEFT, RIGHT, A, B, LEFT | A, RIGHT | A, START];

/** The button masks that the agent chooses from. */
export const getActions = (system) => (system === 'gba' ? [...COMMON_ACTIONS, L, R] : COMMON_ACTIONS);

/** The relative frequency of each action before any training. Start is rare, because it pauses most games. */
export const getInitialActionWeights = (system) => getActions(system).map((buttons) => (buttons === START ? 0.2 : 1));
