// A stop is `[offset, color, opacity = 1]`. Coordinates are fractions of the painted shape's bounds.
export const defineVerticalGradient = (...stops) => ({kind: 'linear', geometry: {x1: 0, y1: 0, x2: 0, y2: 1}, stops});

export const defineDiagonalGradient = (...stops) => ({kind: 'linear', geometry: {x1: 0, y1: 0, x2: 1, y2: 1}, stops});

export const defineRadialGradient = ({x, y, radius}, ...stops) => ({kind: 'radial', geometry: {cx: x, cy: y, fx: x, fy: y, r: radius}, stops});

/** Light that falls from the top left. */
export const defineGloss = (opacity) => defineRadialGradient({x: 0.32, y: 0.24, radius: 0.6}, [0, '#FFFFFF', opacity], [1, '#FFFFFF', 0]);

/** Covers the D-pad's upper arm and fades out before its center. */
export const defineArmFade = (color, opacity) => defineVerticalGradient([0, color, opacity], [0.33, color, 0]);

export const PILL = {kind: 'pill'};
