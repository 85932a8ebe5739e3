import {SCREEN_SIZES} from '../../src/interfaces/core.js';
import {CONTROL_DEFINITIONS, hasControl} from '../../src/lib/controls/controlDefinitions.js';
import {createCenteredRect, getBottom} from '../../src/lib/controls/geometry.js';

/** Lengths are fractions of the screen's width. A control is `[centerX, centerY, width]`, with `centerY` measured up from the bottom edge. */
const SHAPES = {
    round: {
        controlsHeight: 0.43,
        mainControls: {dpad: [0.31, 0.255, 0.34], b: [0.61, 0.195, 0.21], a: [0.81, 0.315, 0.21]},
        extraControls: {l: [0.24, 0.335, 0.26], rewind: [0.5, 0.335, 0.19], r: [0.76, 0.335, 0.26], select: [0.345, 0.165, 0.29], start: [0.655, 0.165, 0.29]},
    },
    square: {
        controlsHeight: 0.44,
        mainControls: {dpad: [0.25, 0.225, 0.41], b: [0.62, 0.15, 0.23], a: [0.85, 0.3, 0.23]},
        extraControls: {l: [0.19, 0.32, 0.3], rewind: [0.5, 0.32, 0.22], r: [0.81, 0.32, 0.3], select: [0.29, 0.115, 0.36], start: [0.71, 0.115, 0.36]},
    },
};

const SQUARE_MARGINS = {top: 0.03, side: 0.06};

// A thumb that overshoots Up must not swap the controls.
const TOGGLE_CLEARANCE = 0.1;

/** The widest picture that ends at `bottom` and whose top corners lie on a round screen's edge. */
const fitWidthInCircle = (radius, bottom, aspectRatio) => {
    const depth = bottom - radius;
    const quadratic = 1 + aspectRatio ** 2 / 4;

    // The positive root of (height * aspectRatio / 2)² + (height - depth)² = radius².
    return (aspectRatio * (depth + Math.sqrt(depth ** 2 + quadratic * (radius ** 2 - depth ** 2)))) / quadratic;
};

const computePictureRect = ({width, isRound}, bottom, system) => {
    const aspectRatio = SCREEN_SIZES[system].width / SCREEN_SIZES[system].height;
    const pictureWidth = Math.floor(
        isRound
            ? fitWidthInCircle(width / 2, bottom, aspectRatio)
            : Math.min(width * (1 - 2 * SQUARE_MARGINS.side), (bottom - width * SQUARE_MARGINS.top) * aspectRatio),
    );
    const pictureHeight = pictureWidth / aspectRatio;

    return {x: (width - pictureWidth) / 2, y: bottom - pictureHeight, width: pictureWidth, height: pictureHeight};
};

/** Returns `{pictureRect, toggleRect, mainControls, extraControls}` for a `screen` of `{width, height, isRound}`. */
export const computeFaceLayout = (screen, system) => {
    const {width, height, isRound} = screen;
    const shape = isRound ? SHAPES.round : SHAPES.square;
    const pictureRect = computePictureRect(screen, Math.floor(height - shape.controlsHeight * width), system);

    const createControl = ([id, [centerX, centerY, widthFraction]]) => {
        const definition = CONTROL_DEFINITIONS[id];
        const controlWidth = Math.round(widthFraction * width);
        const size = {width: controlWidth, height: (controlWidth * definition.height) / definition.width};

        return {id, ...createCenteredRect({x: centerX * width, y: height - centerY * width}, size)};
    };

    const createControls = (positions) =>
        Object.entries(positions)
            .filter(([id]) => hasControl(system, id))
            .map(createControl);

    return {
        pictureRect,
        toggleRect: {x: 0, y: 0, width, height: getBottom(pictureRect) - TOGGLE_CLEARANCE * width},
        mainControls: createControls(shape.mainControls),
        extraControls: createControls(shape.extraControls),
    };
};
