import {defineArmFade, defineGloss, defineVerticalGradient, PILL} from '../art/paints.js';

const WELL = {shape: PILL, inset: -5, offsetY: 2, fill: defineVerticalGradient([0, '#ABA492'], [0.6, '#C9C3B3'], [1, '#EBE6D9'])};
const KEY_SIDE = {offsetY: 4, fill: '#17171B'};
const CHARCOAL = [{fill: defineVerticalGradient([0, '#43434B'], [1, '#2F2F36'])}, {inset: 0.5, stroke: '#FFFFFF', strokeWidth: 1, opacity: 0.12}];
const PRESSED = [{fill: '#000000', opacity: 0.2}];
const RED_CAP = [{fill: '#C43F2A'}, {fill: defineGloss(0.25)}];
const FACE_BUTTON = {shape: PILL, base: [WELL, {offsetY: 4, fill: '#7A2113'}], cap: RED_CAP, pressed: PRESSED, labelColor: '#FFFFFF'};

/** Ribbed plastic with molded wells. Buttons have a long, hard travel. */
export const PUTTY = {
    id: 2,
    name: 'Putty',
    background: [
        {texture: {kind: 'solid'}, fill: defineVerticalGradient([0, '#DFDACD'], [1, '#CFC9BA'])},
        {texture: {kind: 'ribs', spacing: 6}, stroke: '#6B6350', strokeWidth: 1, opacity: 0.1},
        {texture: {kind: 'ribs', spacing: 6, offset: 1}, stroke: '#FFFFFF', strokeWidth: 1, opacity: 0.25},
    ],
    press: {travel: 4, scaleX: 0.98, scaleY: 0.98, rotation: 0, release: {durationMs: 50}},
    dpad: {
        shape: {kind: 'cross', armWidth: 48, radius: 5},
        base: [{...WELL, inset: -8}, KEY_SIDE],
        cap: [...CHARCOAL, {shape: PILL, inset: 59, fill: defineVerticalGradient([0, '#222227'], [1, '#414149'])}],
        pressed: [{fill: defineArmFade('#000000', 0.8)}],
        labelColor: '#BDBAB2',
    },
    a: FACE_BUTTON,
    b: FACE_BUTTON,
    key: {shape: {kind: 'rectangle', radius: 12}, base: [KEY_SIDE], cap: CHARCOAL, pressed: PRESSED, labelColor: '#EDE9DF'},
    activeKey: {cap: RED_CAP, labelColor: '#FFFFFF'},
};
