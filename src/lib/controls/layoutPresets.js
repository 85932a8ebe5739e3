// A panel is a list of rows, and a row is a list of blocks that are spread across the panel's width.
const defineRun = (...controlIds) => ({type: 'run', controlIds});
const defineStack = (...controlIds) => ({type: 'stack', controlIds});

const DPAD = defineRun('dpad');
const FACE_BUTTONS = {type: 'diagonal', controlIds: ['b', 'a']};
const COMMANDS = defineRun('rewind', 'menu', 'fastForward');
const SELECT_AND_START = {...defineRun('select', 'start'), gap: 18};
const LEFT_SHOULDER = defineRun('l');
const RIGHT_SHOULDER = defineRun('r');

/**
 * - `scale` multiplies the player's button size.
 * - `rowGap` is the range of space between rows, in points.
 * - `faceOffset` is the distance from B to A, in button diameters.
 * - `verticalAnchor` positions side panels that are shorter than the screen: 0 is the top and 1 the bottom.
 * - `single` is the panel under the picture on a phone; `left` and `right` serve landscape and tablets.
 */
const CLASSIC = {
    scale: 1,
    rowGap: {min: 10, max: 42},
    faceOffset: {x: 1.12, y: 0.78},
    verticalAnchor: 0.62,
    single: [[LEFT_SHOULDER, COMMANDS, RIGHT_SHOULDER], [DPAD, FACE_BUTTONS], [SELECT_AND_START]],
    left: [[defineRun('l', 'rewind')], [DPAD], [defineRun('select')]],
    right: [[defineRun('fastForward', 'r')], [FACE_BUTTONS], [defineRun('start', 'menu')]],
};

const COMPACT = {
    ...CLASSIC,
    scale: 0.82,
    rowGap: {min: 6, max: 14},
    faceOffset: {x: 1.06, y: 0.66},
    verticalAnchor: 1,
    single: [
        [LEFT_SHOULDER, COMMANDS, RIGHT_SHOULDER],
        [DPAD, defineStack('select', 'start'), FACE_BUTTONS],
    ],
};

const SPACIOUS = {
    scale: 1.12,
    rowGap: {min: 20, max: 60},
    faceOffset: {x: 1.14, y: 1.08},
    verticalAnchor: 0.5,
    single: [
        [LEFT_SHOULDER, defineRun('menu'), RIGHT_SHOULDER],
        [DPAD, FACE_BUTTONS],
        [defineRun('rewind'), SELECT_AND_START, defineRun('fastForward')],
    ],
    left: [[LEFT_SHOULDER, defineRun('select')], [DPAD], [defineRun('rewind')]],
    right: [[defineRun('start'), RIGHT_SHOULDER], [FACE_BUTTONS], [defineRun('menu'), defineRun('fastForward')]],
};

/** `side` keeps the single panel against that edge in every orientation, no wider than a thumb reaches. */
const createOneHandedPreset = (side) => ({
    scale: 0.92,
    rowGap: {min: 4, max: 16},
    faceOffset: {x: 0.3, y: 1.14},
    verticalAnchor: 0.75,
    side,
    single: [[COMMANDS], [LEFT_SHOULDER, RIGHT_SHOULDER], side === 'right' ? [DPAD, FACE_BUTTONS] : [FACE_BUTTONS, DPAD], [SELECT_AND_START]],
});

export const CUSTOM_LAYOUT_ID = 'fifth';
export const ONE_HANDED_LAYOUT_ID = 'onehanded';

export const LAYOUT_OPTIONS = Object.freeze([
    {id: 'classic', name: 'Classic', description: 'Everything where you remember it.'},
    {id: 'compact', name: 'Compact', description: 'Smaller buttons, close together, with more room for the game.'},
    {id: 'spacious', name: 'Spacious', description: 'Bigger buttons, further apart.'},
    {id: ONE_HANDED_LAYOUT_ID, name: 'One-Handed', description: 'Every button within reach of one thumb.'},
    {id: CUSTOM_LAYOUT_ID, name: 'Custom', description: 'Drag each button to where you want it.'},
]);

const FIXED_PRESETS = {classic: CLASSIC, compact: COMPACT, spacious: SPACIOUS, [CUSTOM_LAYOUT_ID]: CLASSIC};

export const getLayoutPreset = ({layout, handedness}) => (layout === ONE_HANDED_LAYOUT_ID ? createOneHandedPreset(handedness) : FIXED_PRESETS[layout]);
