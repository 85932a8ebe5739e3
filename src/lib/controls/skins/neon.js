import {defineVerticalGradient} from '../art/paints.js';

const CYAN = '#4DF3FF';
const PINK = '#FF5CD6';
const NIGHT = '#07050F';

// Stacked strokes stand for a blur, which is slow to draw on Android.
const defineGlow = (stroke, opacity) => [15, 12, 9, 7, 5].map((strokeWidth) => ({stroke, strokeWidth, opacity}));

const defineTube = (shape, color, glowOpacity) => ({
    shape,
    base: [],
    cap: [{fill: NIGHT}, ...defineGlow(color, glowOpacity), {stroke: color, strokeWidth: 2.2}, {stroke: '#FFFFFF', strokeWidth: 0.7, opacity: 0.7}],
    pressed: [{fill: color, opacity: 0.35}, ...defineGlow(color, 0.14), {stroke: '#FFFFFF', strokeWidth: 2}],
    labelColor: color,
});

/** Glass tubes at night. Buttons flare, with an afterglow. */
export const NEON = {
    id: 5,
    name: 'Neon',
    background: [
        {texture: {kind: 'solid'}, fill: defineVerticalGradient([0, '#0D0920'], [0.55, '#0D0920'], [1, '#210B38'])},
        {texture: {kind: 'floorGrid', spacing: 26}, stroke: defineVerticalGradient([0, PINK, 0], [1, PINK, 0.32]), strokeWidth: 1},
    ],
    press: {travel: 0, scaleX: 1.04, scaleY: 1.04, rotation: 0, labelColor: '#FFFFFF', release: {durationMs: 320}},
    dpad: {
        ...defineTube({kind: 'splitCross', armWidth: 48, radius: 7}, CYAN, 0.05),
        pressed: [{fill: defineVerticalGradient([0, CYAN, 0.8], [0.34, CYAN, 0])}],
    },
    a: defineTube({kind: 'hexagon', radius: 7}, PINK, 0.07),
    b: defineTube({kind: 'hexagon', radius: 7}, PINK, 0.07),
    key: defineTube({kind: 'hexagon', radius: 4}, CYAN, 0.02),
    activeKey: {cap: [...defineGlow(PINK, 0.08), {fill: PINK}], labelColor: NIGHT},
};
