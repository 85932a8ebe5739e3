import {getBottom, getCenter, getDistance, getRight} from '../geometry.js';

const PIXEL_STEP = 4;

export const formatPoint = ({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`;

const convertPairsToPoints = (pairs) => pairs.map(([x, y]) => ({x, y}));

/** Stops at the midpoint, so that neighboring corners never cross. */
const moveToward = (from, to, distance) => {
    const fraction = Math.min(distance / getDistance(from, to), 0.5);

    return {x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction};
};

const createPolygonPath = (points, radius = 0) => {
    const corners = points.map((point, index) => {
        const entry = moveToward(point, points.at(index - 1), radius);
        const exit = moveToward(point, points[(index + 1) % points.length], radius);

        return radius === 0 ? formatPoint(point) : `${formatPoint(entry)}Q${formatPoint(point)} ${formatPoint(exit)}`;
    });

    return `M${corners.join('L')}Z`;
};

/** Repeats `pairs`, given relative to `center`, at each clockwise quarter turn. */
const createQuarterTurns = (center, pairs) =>
    [
        [1, 0],
        [0, 1],
        [-1, 0],
        [0, -1],
    ].map(([cosine, sine]) => pairs.map(([x, y]) => ({x: center.x + x * cosine - y * sine, y: center.y + x * sine + y * cosine})));

export const createPillPath = (rect) => {
    const radius = rect.height / 2;
    const arc = `A${radius} ${radius} 0 0 1`;

    return `M${rect.x + radius} ${rect.y}H${getRight(rect) - radius}${arc} ${getRight(rect) - radius} ${getBottom(rect)}H${rect.x + radius}${arc} ${rect.x + radius} ${rect.y}Z`;
};

const createRectanglePath = (rect, {radius}) => {
    const corners = [
        [rect.x, rect.y],
        [getRight(rect), rect.y],
        [getRight(rect), getBottom(rect)],
        [rect.x, getBottom(rect)],
    ];

    return createPolygonPath(convertPairsToPoints(corners), radius);
};

const createHexagonPath = (rect, {radius}) => {
    const {y} = getCenter(rect);
    const halfHeight = Math.min(rect.height / 2, (rect.width * Math.sqrt(3)) / 4);
    const tipWidth = halfHeight / Math.sqrt(3);
    const corners = [
        [rect.x, y],
        [rect.x + tipWidth, y - halfHeight],
        [getRight(rect) - tipWidth, y - halfHeight],
        [getRight(rect), y],
        [getRight(rect) - tipWidth, y + halfHeight],
        [rect.x + tipWidth, y + halfHeight],
    ];

    return createPolygonPath(convertPairsToPoints(corners), radius);
};

/** Overlapping rectangles whose union has staircase corners. It can be filled but not stroked. */
const createSteppedPath = (rect, {stepCount}) =>
    Array.from({length: stepCount + 1}, (_, index) => {
        const insetX = index * PIXEL_STEP;
        const insetY = (stepCount - index) * PIXEL_STEP;

        return createRectanglePath({x: rect.x + insetX, y: rect.y + insetY, width: rect.width - 2 * insetX, height: rect.height - 2 * insetY}, {radius: 0});
    }).join('');

const createCrossPath = (rect, {radius, armWidth, inset}) => {
    const arm = armWidth / 2 - inset;
    const reach = rect.width / 2;
    const upperArm = [
        [-arm, -arm],
        [-arm, -reach],
        [arm, -reach],
    ];

    return createPolygonPath(createQuarterTurns(getCenter(rect), upperArm).flat(), radius);
};

const createSteppedCrossPath = (rect, {armWidth, inset}) => {
    const {x, y} = getCenter(rect);
    const arm = armWidth / 2 - inset;

    return createSteppedPath({...rect, x: x - arm, width: 2 * arm}, {stepCount: 1}) + createSteppedPath({...rect, y: y - arm, height: 2 * arm}, {stepCount: 1});
};

/** Four separate keys that point at the center. */
const createSplitCrossPath = (rect, {radius, armWidth, inset}) => {
    const arm = armWidth / 2 - inset;
    const reach = rect.width / 2;
    const tip = 6 + inset * Math.SQRT2;
    const upperKey = [
        [0, -tip],
        [-arm, -tip - arm],
        [-arm, -reach],
        [arm, -reach],
        [arm, -tip - arm],
    ];

    return createQuarterTurns(getCenter(rect), upperKey)
        .map((points) => createPolygonPath(points, radius))
        .join('');
};

const SHAPE_BUILDERS = {
    pill: createPillPath,
    rectangle: createRectanglePath,
    hexagon: createHexagonPath,
    stepped: createSteppedPath,
    cross: createCrossPath,
    steppedCross: createSteppedCrossPath,
    splitCross: createSplitCrossPath,
};

/** Returns the SVG path of `shape` filling `width` by `height`, shrunk by `inset` on every side. */
export const createShapePath = ({kind, radius = 0, ...options}, {width, height}, inset = 0) =>
    SHAPE_BUILDERS[kind]({x: inset, y: inset, width: width - 2 * inset, height: height - 2 * inset}, {...options, inset, radius: Math.max(radius - inset, 0)});
