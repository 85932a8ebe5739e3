import {defineGloss, defineRadialGradient, defineVerticalGradient, PILL} from '../art/paints.js';

const RED = '#DC3034';
const YELLOW = '#F7D631';
const COLLAR = {inset: -3, fill: '#000000', stroke: defineVerticalGradient([0, '#8C8C99'], [1, '#2A2A31']), strokeWidth: 1.5};
const LAMP = [{inset: 2, fill: defineRadialGradient({x: 0.5, y: 0.5, radius: 0.55}, [0, '#FFF6C8', 0.6], [1, '#FFF6C8', 0.1])}];

const definePlunger = (color) => ({
    shape: PILL,
    base: [COLLAR],
    cap: [
        {inset: 2, fill: color},
        {inset: 2, fill: defineGloss(0.3)},
        {inset: 9, fill: color},
        {inset: 9, fill: defineVerticalGradient([0, '#000000', 0.28], [0.7, '#000000', 0])},
    ],
    pressed: LAMP,
    labelColor: '#FFFFFF',
});

/** A cabinet's panel. The ball-top stick leans, and plungers drop into their collars and light up. */
export const ARCADE = {
    id: 4,
    name: 'Arcade',
    background: [
        {texture: {kind: 'solid'}, fill: defineVerticalGradient([0, '#202026'], [1, '#141417'])},
        ...[RED, '#F79A24', YELLOW].map((stroke, index) => ({texture: {kind: 'stripe', offset: index * 17}, stroke, strokeWidth: 18})),
    ],
    press: {travel: 0, scaleX: 0.9, scaleY: 0.9, rotation: 0, release: {durationMs: 140}},
    dpad: {
        shape: PILL,
        base: [COLLAR],
        cap: [
            {inset: 2, fill: defineVerticalGradient([0, '#3E3E47'], [1, '#2B2B32'])},
            {inset: 36, fill: '#0B0B0D', stroke: '#4B4B55', strokeWidth: 1},
        ],
        knob: [
            {inset: 45, offsetY: 6, fill: '#000000', opacity: 0.6},
            {inset: 44, fill: defineRadialGradient({x: 0.36, y: 0.28, radius: 0.8}, [0, '#FFB3AA'], [0.25, '#EE4545'], [1, '#8F1218'])},
        ],
        pressed: [{fill: defineRadialGradient({x: 0.5, y: 0.08, radius: 0.3}, [0, YELLOW, 0.7], [1, YELLOW, 0])}],
        labelColor: '#D4D4DA',
    },
    a: definePlunger(RED),
    b: definePlunger('#2470D8'),
    key: {
        shape: PILL,
        base: [{...COLLAR, inset: -1, strokeWidth: 1}],
        cap: [{inset: 2, fill: defineVerticalGradient([0, '#43434C'], [1, '#2E2E35'])}],
        pressed: LAMP,
        labelColor: '#F4F4F6',
    },
    activeKey: {cap: [{inset: 2, fill: YELLOW}], labelColor: '#141417'},
};
