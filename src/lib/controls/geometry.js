import {clamp} from '../math/clamp.js';

export const getRight = (rect) => rect.x + rect.width;

export const getBottom = (rect) => rect.y + rect.height;

export const getCenter = (rect) => ({x: rect.x + rect.width / 2, y: rect.y + rect.height / 2});

export const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

/** Returns a rect of `size` around `center`, on whole points. */
export const createCenteredRect = (center, {width, height}) => ({x: Math.round(center.x - width / 2), y: Math.round(center.y - height / 2), width, height});

export const createRectFromEdges = ({left, top, right, bottom}) => ({x: left, y: top, width: right - left, height: bottom - top});

/** Rects that only share an edge do not overlap. */
export const doRectsOverlap = (first, second) =>
    first.x < getRight(second) && second.x < getRight(first) && first.y < getBottom(second) && second.y < getBottom(first);

export const containsRect = (outer, inner) =>
    inner.x >= outer.x && inner.y >= outer.y && getRight(inner) <= getRight(outer) && getBottom(inner) <= getBottom(outer);

/** Returns 0 for a `point` inside `rect`. */
export const getDistanceToRect = (point, rect) => getDistance(point, {x: clamp(point.x, rect.x, getRight(rect)), y: clamp(point.y, rect.y, getBottom(rect))});

/** Converts `rect` to the style of an absolutely positioned view. */
export const getFrameStyle = ({x, y, width, height}) => ({position: 'absolute', left: x, top: y, width, height});
