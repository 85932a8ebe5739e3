import {defineFieldPart, defineFields} from '../../shared/machineState.js';
import {AFFINE_REGISTER_STRIDE, DISPCNT, MODE, REGISTER, SCREEN_HEIGHT, getAffineParameter} from './registers.js';

const FIELD = defineFields(['BG2_X', 'BG2_Y', 'BG3_X', 'BG3_Y', 'WINDOW_0_ACTIVE', 'WINDOW_1_ACTIVE', 'DISPCNT_HISTORY']);

export const VIDEO_STATE_PARTS = {video: defineFieldPart(FIELD)};

/** The internal registers that carry over from line to line. They are the renderer's only machine state. */
export const createLatches = (state, io) => {
    /** `coordinateIndex` is 0-3 for BG2X, BG2Y, BG3X and BG3Y, which are signed 28-bit values. */
    const reloadReferenceCoordinate = (coordinateIndex) => {
        const register = REGISTER.BG2X + (coordinateIndex >> 1) * AFFINE_REGISTER_STRIDE + (coordinateIndex & 1) * 2;

        state[FIELD.BG2_X + coordinateIndex] = ((io[register + 1] << 20) >> 4) | io[register];
    };

    const handleReferencePointWrite = (ioOffset) => {
        const relativeOffset = ioOffset - REGISTER.BG2X * 2;

        reloadReferenceCoordinate(((relativeOffset >> 3) & 2) | ((relativeOffset >> 2) & 1));
    };

    /** DISPCNT as it applies to this line: enabling a layer or ending a forced blank takes two lines, and the reverse is immediate. */
    const getDisplayControl = () => {
        const delayed = state[FIELD.DISPCNT_HISTORY] >>> 16;

        return (io[REGISTER.DISPCNT] & (delayed | ~DISPCNT.LAYERS)) | (delayed & DISPCNT.FORCED_BLANK);
    };

    /** A window's vertical range is a flip-flop, so a bottom edge that is never reached leaves it active into the next frame. */
    const updateWindow = (windowIndex, line) => {
        const edges = io[REGISTER.WIN0V + windowIndex];

        if (line === (edges & 0xff)) {
            state[FIELD.WINDOW_0_ACTIVE + windowIndex] = 0;
        } else if (line === edges >> 8) {
            state[FIELD.WINDOW_0_ACTIVE + windowIndex] = 1;
        }
    };

    const advanceReferencePoint = (affineIndex, displayControl) => {
        if (displayControl & (DISPCNT.BG2 << affineIndex)) {
            state[FIELD.BG2_X + affineIndex * 2] += getAffineParameter(io, REGISTER.BG2PB, affineIndex);
            state[FIELD.BG2_Y + affineIndex * 2] += getAffineParameter(io, REGISTER.BG2PD, affineIndex);
        }
    };

    const startLine = (line) => {
        updateWindow(0, line);
        updateWindow(1, line);
    };

    const finishLine = (line) => {
        const writtenControl = io[REGISTER.DISPCNT];

        if (line === SCREEN_HEIGHT) {
            for (let coordinateIndex = 0; coordinateIndex < 4; coordinateIndex++) {
                reloadReferenceCoordinate(coordinateIndex);
            }
        } else if (line < SCREEN_HEIGHT && (writtenControl & DISPCNT.MODE_MASK) !== MODE.TEXT) {
            const displayControl = getDisplayControl();

            advanceReferencePoint(0, displayControl);
            advanceReferencePoint(1, displayControl);
        }

        state[FIELD.DISPCNT_HISTORY] = (state[FIELD.DISPCNT_HISTORY] << 16) | writtenControl;
    };

    return {
        startLine,
        finishLine,
        handleReferencePointWrite,
        getDisplayControl,
        getReferenceX: (affineIndex) => state[FIELD.BG2_X + affineIndex * 2],
        getReferenceY: (affineIndex) => state[FIELD.BG2_Y + affineIndex * 2],
        isWindowActive: (windowIndex) => state[FIELD.WINDOW_0_ACTIVE + windowIndex] !== 0,
    };
};
