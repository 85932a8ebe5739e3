import {io, machine, video} from '../activeMachine.js';
import * as IO from '../constants/io.js';
import * as LCDC from '../constants/lcdc.js';
import * as VIDEO from '../fields/video.js';
import {NEVER} from '../timing.js';
import {FIRST_LINE_CLOCK, LAST_PIXEL, LY_CHANGE, getNextClockEdge} from './geometry.js';

/** The last WX that the pixel counter matches while it still runs. */
const LAST_WINDOW_X = LAST_PIXEL - 1;

const isEnabled = () => (io[IO.LCDC] & LCDC.WINDOW_ENABLE) !== 0;

const isArmed = () => video[VIDEO.WINDOW_ARM_POSITION] !== NEVER;

const matchesLine = (line) => io[IO.WY] === line && isEnabled();

const getFirstCompare = (line) => (line === 0 ? machine.timing.firstWindowCompare : FIRST_LINE_CLOCK);

/** Once WY has matched LY with the window enabled, the window stays armed for the rest of the frame. */
export const startWindowLine = (line) => {
    if (line !== 0 && isArmed()) {
        video[VIDEO.WINDOW_ARM_POSITION] = 0;
    } else {
        video[VIDEO.WINDOW_ARM_POSITION] = matchesLine(line) ? getFirstCompare(line) : NEVER;
    }
};

const predictArmPosition = (position) => {
    const line = video[VIDEO.LINE];
    const nextEdge = getNextClockEdge(position, FIRST_LINE_CLOCK);

    if (nextEdge < LY_CHANGE && matchesLine(line - 1)) {
        return 0;
    }

    return matchesLine(line) ? Math.max(nextEdge, getFirstCompare(line)) : NEVER;
};

/** Repeats the WY comparison after WY or LCDC changed at `position`. Returns whether the result changed. */
export const compareWindowY = (position) => {
    const previousPosition = video[VIDEO.WINDOW_ARM_POSITION];

    if (previousPosition !== 0 && previousPosition >= position) {
        video[VIDEO.WINDOW_ARM_POSITION] = predictArmPosition(position);
    }

    return video[VIDEO.WINDOW_ARM_POSITION] !== previousPosition;
};

/** Returns whether the window starts on a line whose registers do not change. */
export const isWindowOnLine = () => isArmed() && isEnabled() && io[IO.WX] <= LAST_WINDOW_X;

/** Returns whether the window starts at an edge of the line, where only the pixel pipeline gets its timing and pixels right. */
export const hasWindowEdgeCase = () => {
    return video[VIDEO.IS_WINDOW_CARRIED] === 1 || (isWindowOnLine() && (io[IO.WX] === LAST_WINDOW_X || (io[IO.WX] === 0 && (io[IO.SCX] & 7) !== 0)));
};

/** On monochrome hardware, an armed but disabled window that matches on a tile boundary delays the background by a pixel. */
export const hasBackgroundDelayGlitch = () => {
    return !machine.isColor && isArmed() && !isEnabled() && io[IO.WX] <= LAST_WINDOW_X && ((io[IO.WX] + io[IO.SCX]) & 7) === 7;
};

/** Returns whether a line whose window registers did not change shows a row of the window. */
export const isWindowRowUsed = () => isWindowOnLine() || (video[VIDEO.IS_WINDOW_CARRIED] !== 0 && isEnabled());

/** Returns whether such a line leaves the next one starting in the window. */
export const isWindowCarriedOver = () => io[IO.WX] === LAST_WINDOW_X && !machine.isColor && isArmed();

/** Advances the window past `lineCount` unchanged lines at once. Returns false, and does nothing, if they depend on each other. */
export const skipWindowLines = (lineCount) => {
    const unarmedCount = isArmed() ? 0 : io[IO.WY] - video[VIDEO.LINE];

    if (io[IO.WX] === LAST_WINDOW_X || video[VIDEO.IS_WINDOW_CARRIED]) {
        return false;
    }

    if (isEnabled() && unarmedCount >= 0 && unarmedCount < lineCount) {
        video[VIDEO.WINDOW_ARM_POSITION] = 0;
        video[VIDEO.WINDOW_ROW] += isWindowOnLine() ? lineCount - unarmedCount : 0;
    }

    return true;
};
