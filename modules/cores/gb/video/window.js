import {IO, LCDC} from '../registers.js';
import {VIDEO} from '../state.js';
import {LINE_TICKS, NEVER} from '../timing.js';
import {LAST_PIXEL} from './geometry.js';

const COMPARE_PERIOD_TICKS = 8;

/** The last WX that the pixel counter matches while it still runs. */
export const LAST_WINDOW_X = LAST_PIXEL - 1;

const isEnabled = ({io}) => (io[IO.LCDC] & LCDC.WINDOW_ENABLE) !== 0;

const isArmed = ({video}) => video[VIDEO.WINDOW_ARM_POSITION] !== NEVER;

const matchesLine = (machine) => machine.io[IO.WY] === machine.video[VIDEO.LINE] && isEnabled(machine);

const getFirstCompare = ({timing, video}) => (video[VIDEO.LINE] === 0 ? timing.windowArmFirstEdge : timing.windowArmEdge);

/** Returns the first position, at or after `position`, at which a comparator that is clocked every four dots from `firstEdge` samples. */
export const getNextCompare = (position, firstEdge) => position + ((firstEdge - position) & (COMPARE_PERIOD_TICKS - 1));

/** Once WY has matched LY with the window enabled, the window stays armed for the rest of the frame. */
export const startWindowLine = (machine, line) => {
    if (line !== 0 && isArmed(machine)) {
        machine.video[VIDEO.WINDOW_ARM_POSITION] = 0;
    } else {
        machine.video[VIDEO.WINDOW_ARM_POSITION] = matchesLine(machine) ? getFirstCompare(machine) : NEVER;
    }
};

/** Repeats the WY comparison after WY or LCDC changed at `position`. Returns whether the result changed. */
export const compareWindowY = (machine, position) => {
    const {video} = machine;
    const previousPosition = video[VIDEO.WINDOW_ARM_POSITION];

    if (previousPosition !== 0 && previousPosition >= position) {
        const firstCompare = getFirstCompare(machine);
        const nextCompare = Math.max(getNextCompare(position, machine.timing.windowArmEdge), firstCompare);

        video[VIDEO.WINDOW_ARM_POSITION] = matchesLine(machine) && nextCompare < LINE_TICKS + machine.timing.windowArmEnd ? nextCompare : NEVER;

        // LY still holds the previous line's number at the start of a line.
        if (
            getNextCompare(position, machine.timing.windowArmEdge) < machine.timing.windowArmEnd &&
            machine.io[IO.WY] === video[VIDEO.LINE] - 1 &&
            isEnabled(machine)
        ) {
            video[VIDEO.WINDOW_ARM_POSITION] = 0;
        }
    }

    return video[VIDEO.WINDOW_ARM_POSITION] !== previousPosition;
};

/** Says whether the window starts on a line whose registers do not change. */
export const isWindowOnLine = (machine) => isArmed(machine) && isEnabled(machine) && machine.io[IO.WX] <= LAST_WINDOW_X;

/** Says whether the window starts at an edge of the line, where only the pixel pipeline gets its timing and pixels right. */
export const hasWindowEdgeCase = (machine) => {
    const {io, video} = machine;

    return video[VIDEO.IS_WINDOW_CARRIED] === 1 || (isWindowOnLine(machine) && (io[IO.WX] === LAST_WINDOW_X || (io[IO.WX] === 0 && (io[IO.SCX] & 7) !== 0)));
};

/** On monochrome hardware, an armed but disabled window that matches on a tile boundary delays the background by a pixel. */
export const hasBackgroundSlip = (machine) => {
    const {io} = machine;

    return !machine.isColor && isArmed(machine) && !isEnabled(machine) && io[IO.WX] <= LAST_WINDOW_X && ((io[IO.WX] + io[IO.SCX]) & 7) === 7;
};

/** Advances the window past a line whose window registers did not change. */
export const finishWindowLine = (machine) => {
    const {io, video} = machine;

    if (isWindowOnLine(machine) || (video[VIDEO.IS_WINDOW_CARRIED] && isEnabled(machine))) {
        video[VIDEO.WINDOW_ROW]++;
    }

    video[VIDEO.IS_WINDOW_CARRIED] = io[IO.WX] === LAST_WINDOW_X && !machine.isColor && isArmed(machine) ? 1 : 0;
};
