import {clamp} from '../math/clamp.js';
import {CONTROL_DEFINITIONS, getTargetRect, getTargetSize} from './controlDefinitions.js';
import {containsRect, createCenteredRect, doRectsOverlap, getBottom, getCenter, getDistance, getRight} from './geometry.js';

const CONTROL_IDS = Object.keys(CONTROL_DEFINITIONS);

// A stored position is a control's center as a fraction of `controlArea`, so it carries over to other systems and button sizes.
const normalizePoint = ({x, y}, area) => ({x: (x - area.x) / area.width, y: (y - area.y) / area.height});
const denormalizePoint = ({x, y}, area) => ({x: area.x + x * area.width, y: area.y + y * area.height});

/**
 * Returns `control` moved as near to `center` as the bezel and `otherControls` allow, or null when it fits nowhere.
 * On each axis the nearest free position is either the requested one or flush with an obstacle, so only those are tried.
 */
const moveToFreePosition = ({controlArea, bezelRect}, control, center, otherControls) => {
    const size = getTargetSize(control);
    const requested = createCenteredRect(center, size);
    const obstacles = [bezelRect, ...otherControls.map(getTargetRect)];
    const xs = [clamp(requested.x, controlArea.x, getRight(controlArea) - size.width), ...obstacles.flatMap((rect) => [rect.x - size.width, getRight(rect)])];
    const ys = [
        clamp(requested.y, controlArea.y, getBottom(controlArea) - size.height),
        ...obstacles.flatMap((rect) => [rect.y - size.height, getBottom(rect)]),
    ];
    const [nearest] = xs
        .flatMap((x) => ys.map((y) => ({x, y, width: size.width, height: size.height})))
        .filter((candidate) => containsRect(controlArea, candidate) && !obstacles.some((obstacle) => doRectsOverlap(candidate, obstacle)))
        .sort((first, second) => getDistance(first, requested) - getDistance(second, requested));

    return nearest ? {id: control.id, ...createCenteredRect(getCenter(nearest), control)} : null;
};

/** Moves the controls of `layout` to their stored `positions`. When they cannot all fit, `layout` is returned unchanged. */
export const applyCustomPositions = (layout, positions) => {
    const prioritizedControls = [...layout.controls].sort((first, second) => CONTROL_IDS.indexOf(first.id) - CONTROL_IDS.indexOf(second.id));
    const controls = [];

    for (const control of prioritizedControls) {
        const center = positions[control.id] ? denormalizePoint(positions[control.id], layout.controlArea) : getCenter(control);
        const movedControl = moveToFreePosition(layout, control, center, controls);

        if (!movedControl) {
            return layout;
        }

        controls.push(movedControl);
    }

    return {...layout, controls};
};

/** Returns the positions to store after the control `controlId` is dragged by `offset`. No other control moves. */
export const computePositionsAfterDrag = (layout, controlId, offset) => {
    const control = layout.controls.find(({id}) => id === controlId);
    const otherControls = layout.controls.filter(({id}) => id !== controlId);
    const {x, y} = getCenter(control);
    const movedControl = moveToFreePosition(layout, control, {x: x + offset.x, y: y + offset.y}, otherControls) ?? control;

    return Object.fromEntries([...otherControls, movedControl].map((entry) => [entry.id, normalizePoint(getCenter(entry), layout.controlArea)]));
};
