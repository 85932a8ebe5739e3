const SHARED_BUTTON_NAMES = ['Left stick click', 'Right stick click', 'D-pad up', 'D-pad down', 'D-pad left', 'D-pad right', 'Home'];

/** What is printed on the first ten buttons. `pattern` matches a pad's id by product name or USB vendor id; the first match wins. */
const BUTTON_LEGENDS = [
    {pattern: /xbox|xinput|045e/i, names: ['A', 'B', 'X', 'Y', 'LB', 'RB', 'LT', 'RT', 'View', 'Menu']},
    {pattern: /dualsense|dualshock|054c/i, names: ['Cross', 'Circle', 'Square', 'Triangle', 'L1', 'R1', 'L2', 'R2', 'Share', 'Options']},
    {pattern: /pro controller|joy-con|057e/i, names: ['B', 'A', 'Y', 'X', 'L', 'R', 'ZL', 'ZR', 'Minus', 'Plus']},
];

const POSITIONAL_NAMES = ['Bottom button', 'Right button', 'Left button', 'Top button', 'L1', 'R1', 'L2', 'R2', 'Select', 'Start'];

const AXIS_NAMES = [
    {'-': 'Left stick left', '+': 'Left stick right'},
    {'-': 'Left stick up', '+': 'Left stick down'},
    {'-': 'Right stick left', '+': 'Right stick right'},
    {'-': 'Right stick up', '+': 'Right stick down'},
];

/** Strips the vendor ids and profile names that web views add to a pad's id. */
export const getGamepadName = ({id}) =>
    id.replace(/^[\da-f]{1,4}-[\da-f]{1,4}-|\([^(]*(STANDARD GAMEPAD|Vendor:).*\)|Extended Gamepad$/gi, '').trim() || 'Gamepad';

/** Names `inputId` as it is printed on `gamepad`, or by number when the pad's arrangement is unknown. */
export const getInputLabel = (inputId, gamepad) => {
    const [, kind, index, sign] = inputId.match(/^(button|axis)(\d+)([+-]?)$/);
    const numberedLabel = `${kind === 'axis' ? 'Axis' : 'Button'} ${Number(index) + 1}${sign}`;

    if (!gamepad.isStandard) {
        return numberedLabel;
    }

    const legendNames = BUTTON_LEGENDS.find(({pattern}) => pattern.test(gamepad.id))?.names ?? POSITIONAL_NAMES;
    const printedLabel = kind === 'axis' ? AXIS_NAMES[index]?.[sign] : [...legendNames, ...SHARED_BUTTON_NAMES][index];

    return printedLabel ?? numberedLabel;
};
