import {defineRadialGradient, defineVerticalGradient, PILL} from '../art/paints.js';

const SHADOW = {offsetY: 3, fill: '#24105A', opacity: 0.45};
const RIM = {inset: 0.75, stroke: defineVerticalGradient([0, '#FFFFFF', 0.9], [1, '#FFFFFF', 0.3]), strokeWidth: 1.5};
const SHINE = {inset: 4, fill: defineVerticalGradient([0, '#FFFFFF', 0.42], [0.36, '#FFFFFF', 0])};
const PRESSED = [{fill: '#FFFFFF', opacity: 0.28}];

const defineGel = (glowColor) => [
    {fill: glowColor, opacity: 0.3},
    {fill: defineRadialGradient({x: 0.5, y: 1.05, radius: 0.7}, [0, glowColor, 0.7], [1, glowColor, 0.08])},
    SHINE,
    RIM,
];

const defineButton = (glowColor) => ({shape: PILL, base: [SHADOW], cap: defineGel(glowColor), pressed: PRESSED, labelColor: '#FFFFFF'});

/** Clear gel over a circuit board. Buttons squash and wobble back. */
export const JELLY = {
    id: 3,
    name: 'Jelly',
    background: [
        {texture: {kind: 'solid'}, fill: defineRadialGradient({x: 0.25, y: 0.25, radius: 1.05}, [0, '#8055E0'], [1, '#351770'])},
        {texture: {kind: 'circuit', spacing: 22}, stroke: '#E4D6FF', strokeWidth: 1.5, opacity: 0.11},
    ],
    press: {travel: 2, scaleX: 1.08, scaleY: 0.86, rotation: 0, release: {durationMs: 320, dampingRatio: 0.3}},
    dpad: {
        ...defineButton('#B99BFF'),
        base: [{...SHADOW, fill: '#3A1C86', opacity: 0.6}],
        cap: [
            ...defineGel('#B99BFF'),
            {shape: {kind: 'cross', armWidth: 60, radius: 20}, inset: 8, fill: '#FFFFFF', opacity: 0.12},
            {inset: 62, fill: '#24105A', opacity: 0.3},
        ],
        pressed: [{fill: defineRadialGradient({x: 0.5, y: 0.05, radius: 0.4}, [0, '#FF9BE0', 0.9], [1, '#FF9BE0', 0])}],
    },
    a: defineButton('#FF8AD8'),
    b: defineButton('#6FE3FF'),
    key: defineButton('#A583F5'),
    activeKey: {cap: [{fill: '#FF9BE0'}, SHINE, RIM], labelColor: '#2A1060'},
};
