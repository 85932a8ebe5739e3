import {defineVerticalGradient} from '../art/paints.js';

const DARKEST = '#1E3A2B';
const DARK = '#4F7443';
const LIGHT = '#A7C672';
const LIGHTEST = '#DCEFB0';

const defineSprite = (shape) => ({
    shape,
    base: [{offsetY: 4, fill: '#6C8E4D'}],
    cap: [{fill: DARKEST}, {inset: 4, fill: '#2C4F38'}],
    pressed: [{inset: 4, fill: DARK}],
    labelColor: LIGHTEST,
});

const FACE_BUTTON = defineSprite({kind: 'stepped', stepCount: 3});

/** Sprites on a green LCD. Buttons jump by one pixel, with no easing. */
export const PIXEL = {
    id: 7,
    name: 'Pixel',
    isPixelated: true,
    background: [
        {texture: {kind: 'solid'}, fill: LIGHT},
        {texture: {kind: 'checker', spacing: 8}, stroke: DARK, strokeWidth: 8, strokeDasharray: [8, 8], opacity: 0.08},
    ],
    press: {travel: 4, scaleX: 1, scaleY: 1, rotation: 0, release: {durationMs: 0}},
    dpad: {
        ...defineSprite({kind: 'steppedCross', armWidth: 54}),
        cap: [...FACE_BUTTON.cap, {shape: {kind: 'stepped', stepCount: 1}, inset: 63, fill: DARKEST}],
        pressed: [{inset: 4, fill: defineVerticalGradient([0.33, DARK], [0.331, DARK, 0])}],
    },
    a: FACE_BUTTON,
    b: FACE_BUTTON,
    key: {...defineSprite({kind: 'stepped', stepCount: 1}), cap: [{fill: DARKEST}]},
    activeKey: {cap: [{fill: DARKEST}, {inset: 3, fill: LIGHTEST}], labelColor: DARKEST},
};
