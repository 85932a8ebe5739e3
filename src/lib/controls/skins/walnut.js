import {defineArmFade, defineDiagonalGradient, defineVerticalGradient, PILL} from '../art/paints.js';

const BRASS = defineDiagonalGradient([0, '#F4DD9E'], [0.45, '#DDB561'], [1, '#B4853A']);
const SHADOW = {offsetY: 3, inset: -0.5, fill: '#140A04', opacity: 0.6};
const INLAID_EBONY = [{fill: defineVerticalGradient([0, '#2F1D12'], [1, '#1E110A'])}, {inset: 3, stroke: BRASS, strokeWidth: 1, opacity: 0.65}];
const BRASS_CAP = [{fill: BRASS}, {inset: 0.6, stroke: '#FFF3CF', strokeWidth: 1.2, opacity: 0.5}];

const defineGlint = (opacity) => [{fill: defineDiagonalGradient([0.2, '#FFF8E0', 0], [0.5, '#FFF8E0', opacity], [0.8, '#FFF8E0', 0])}];

const FACE_BUTTON = {
    shape: {kind: 'rectangle', radius: 26},
    base: [SHADOW],
    cap: [...BRASS_CAP, {inset: 7, stroke: '#7A5519', strokeWidth: 1, opacity: 0.5}],
    pressed: defineGlint(0.75),
    labelColor: '#2F1D0C',
};

/** Wood, ebony and brass. Buttons rock and catch the light. */
export const WALNUT = {
    id: 6,
    name: 'Walnut',
    background: [
        {texture: {kind: 'solid'}, fill: defineDiagonalGradient([0, '#6A4429'], [1, '#4C2F1B'])},
        {texture: {kind: 'grain', spacing: 46, seed: 700}, stroke: '#2E1A0C', strokeWidth: 16, opacity: 0.1},
        {texture: {kind: 'grain', spacing: 8, seed: 0}, stroke: '#2E1A0C', strokeWidth: 1, opacity: 0.26},
        {texture: {kind: 'grain', spacing: 19, seed: 300}, stroke: '#B07D4F', strokeWidth: 2, opacity: 0.12},
    ],
    press: {travel: 2, scaleX: 0.97, scaleY: 0.97, rotation: -5, release: {durationMs: 160}},
    dpad: {
        shape: {kind: 'cross', armWidth: 54, radius: 22},
        base: [SHADOW],
        cap: [...INLAID_EBONY, {shape: PILL, inset: 65, fill: BRASS}],
        pressed: [{fill: defineArmFade('#DDB561', 0.55)}],
        labelColor: '#DDBF7C',
    },
    a: FACE_BUTTON,
    b: FACE_BUTTON,
    key: {shape: PILL, base: [SHADOW], cap: INLAID_EBONY, pressed: defineGlint(0.3), labelColor: '#EFD9A2'},
    activeKey: {cap: BRASS_CAP, labelColor: '#2F1D0C'},
};
