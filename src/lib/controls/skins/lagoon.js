import {defineArmFade, defineGloss, defineVerticalGradient, PILL} from '../art/paints.js';

const SHADOW = {offsetY: 3, fill: '#03141A', opacity: 0.75};
const RUBBER = [
    {fill: defineVerticalGradient([0, '#24555F'], [1, '#1C4650'])},
    {inset: 0.6, stroke: defineVerticalGradient([0, '#427884'], [1, '#24545F']), strokeWidth: 1.2},
];
const PRESSED = [{fill: '#03141A', opacity: 0.16}];

const defineFaceButton = (color) => ({shape: PILL, base: [SHADOW], cap: [{fill: color}, {fill: defineGloss(0.35)}], pressed: PRESSED, labelColor: '#061C22'});

/** Soft rubber on deep water. Buttons sink. */
export const LAGOON = {
    id: 1,
    name: 'Lagoon',
    background: [
        {texture: {kind: 'solid'}, fill: defineVerticalGradient([0, '#123C47'], [1, '#08222A'])},
        {texture: {kind: 'waves', spacing: 24}, stroke: '#3FD2BF', strokeWidth: 1.2, opacity: 0.05},
    ],
    press: {travel: 3, scaleX: 1, scaleY: 1, rotation: 0, release: {durationMs: 90}},
    dpad: {
        shape: {kind: 'cross', armWidth: 52, radius: 11},
        base: [SHADOW],
        cap: [...RUBBER, {shape: PILL, inset: 61, fill: defineVerticalGradient([0, '#133640'], [1, '#1E4B56'])}],
        pressed: [{fill: defineArmFade('#3FD2BF', 0.55)}],
        labelColor: '#A9C4C6',
    },
    a: defineFaceButton('#FFB43B'),
    b: defineFaceButton('#3FD2BF'),
    key: {shape: PILL, base: [SHADOW], cap: RUBBER, pressed: PRESSED, labelColor: '#CFE0E0'},
    activeKey: {cap: [{fill: '#FFB43B'}], labelColor: '#061C22'},
};
