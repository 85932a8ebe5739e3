import {BUTTON} from './buttons.js';
import {CONTROL_DEFINITIONS} from './controlDefinitions.js';
import {getCenter, getDistance, getDistanceToRect} from './geometry.js';

/** How far outside its art a control still responds, in points. */
export const HIT_SLOP = 20;

/** Radius of the D-pad's neutral center, as a fraction of its width. */
const DPAD_DEAD_ZONE = 0.08;

/** A diagonal spans 30 degrees and a straight direction 60, so a slightly crooked thumb still goes straight. */
const DIAGONAL_MIN_SLOPE = Math.tan(Math.PI / 6);

/** In button diameters: how far the A+B zone reaches onto each button, and the widest gap that a thumb bridges. */
const ROLL_OVERLAP = 0.1;
const MAX_ROLL_GAP = 0.75;

export const getDistanceToControl = (point, control) =>
    CONTROL_DEFINITIONS[control.id].isRound ? Math.max(0, getDistance(point, getCenter(control)) - control.width / 2) : getDistanceToRect(point, control);

/** Returns the control nearest to `point`, or null when none is within `maxDistance`. */
export const findNearestControl = (controls, point, maxDistance = HIT_SLOP) => {
    let nearestControl = null;
    let nearestDistance = maxDistance;

    for (const control of controls) {
        const distance = getDistanceToControl(point, control);

        if (distance <= nearestDistance) {
            nearestControl = control;
            nearestDistance = distance;
        }
    }

    return nearestControl;
};

export const getDpadMask = (dpad, point, isFourWay) => {
    const center = getCenter(dpad);

    if (getDistance(point, center) < dpad.width * DPAD_DEAD_ZONE) {
        return 0;
    }

    const distanceX = Math.abs(point.x - center.x);
    const distanceY = Math.abs(point.y - center.y);
    const horizontalMask = point.x < center.x ? BUTTON.LEFT : BUTTON.RIGHT;
    const verticalMask = point.y < center.y ? BUTTON.UP : BUTTON.DOWN;

    if (!isFourWay && Math.min(distanceX, distanceY) > Math.max(distanceX, distanceY) * DIAGONAL_MIN_SLOPE) {
        return horizontalMask | verticalMask;
    }

    return distanceX > distanceY ? horizontalMask : verticalMask;
};

/** Whether a thumb at `point` rests on both A and B. */
export const isBetweenFaceButtons = (controls, point) => {
    const [first, second] = controls.filter(({id}) => id === 'a' || id === 'b');

    if (!second) {
        return false;
    }

    const firstCenter = getCenter(first);
    const secondCenter = getCenter(second);
    const gap = getDistance(firstCenter, secondCenter) - first.width;
    const midpoint = {x: (firstCenter.x + secondCenter.x) / 2, y: (firstCenter.y + secondCenter.y) / 2};

    return gap <= Math.max(first.width * MAX_ROLL_GAP, 2 * HIT_SLOP) && getDistance(point, midpoint) <= gap / 2 + first.width * ROLL_OVERLAP;
};
