import {BUTTON, COMMAND} from '../../src/lib/controls/buttons.js';
import {bindInput, GAMEPAD_ACTIONS, getBindings, resolveActions} from '../../src/lib/controls/gamepad/bindings.js';
import {createInputReader} from '../../src/lib/controls/gamepad/inputs.js';
import {getGamepadName, getInputLabel} from '../../src/lib/controls/gamepad/labels.js';

const resolveMask = (heldInputs, gamepadMap = {}) => resolveActions(heldInputs, getBindings(gamepadMap)).mask;

describe('input reader', () => {
    const readAxes = (initialAxes, ...readings) => {
        const readInputs = createInputReader(initialAxes);

        return [initialAxes, ...readings].map((axes) => readInputs({buttons: [], axes}));
    };

    test('ignores stick drift', () => {
        expect(readAxes([0.3, -0.3])).toEqual([[]]);
    });

    test('keeps a stick held while it wavers at the threshold', () => {
        expect(readAxes([0.45, 0], [0.55, 0], [0.45, 0], [0.3, 0])).toEqual([[], ['axis0+'], ['axis0+'], []]);
    });

    test('does not report a trigger axis at rest', () => {
        expect(readAxes([0, 0, -1], [0, 0, 1], [0, 0, -1])).toEqual([[], ['axis2+'], []]);
    });

    test('reads a hat switch as the D-pad', () => {
        expect(readAxes([0, 0, 9 / 7], [0, 0, -1], [0, 0, -1 / 7])).toEqual([[], ['button12'], ['button13', 'button15']]);
    });
});

describe('bindings', () => {
    test('every action has its own default input', () => {
        expect(new Set(Object.values(getBindings({}))).size).toBe(GAMEPAD_ACTIONS.length);
    });

    test('a standard pad works with no setup', () => {
        expect(resolveMask(['button1', 'button9', 'button14', 'button6'])).toBe(BUTTON.A | BUTTON.START | BUTTON.LEFT | COMMAND.REWIND);
    });

    test('the left stick acts as the D-pad', () => {
        expect(resolveMask(['axis0+', 'axis1-'])).toBe(BUTTON.RIGHT | BUTTON.UP);
    });

    test('the stick and the D-pad cannot hold opposite directions', () => {
        expect(resolveMask(['axis0+', 'button14'])).toBe(0);
    });

    test('a stick direction that is bound to a button no longer steers', () => {
        expect(resolveMask(['axis1-'], bindInput({}, 'a', 'axis1-'))).toBe(BUTTON.A);
    });

    test('binding an input that is in use swaps the two actions', () => {
        expect(bindInput({}, 'a', 'button0')).toEqual({a: 'button0', b: 'button1'});
    });

    test('turbo buttons are reported apart from held ones', () => {
        expect(resolveActions(['button3', 'button0'], getBindings({}))).toEqual({mask: BUTTON.B, turboMask: BUTTON.A});
    });
});

describe('labels', () => {
    test.each([
        ['Wireless Controller (STANDARD GAMEPAD Vendor: 054c Product: 09cc)', 'Wireless Controller'],
        ['Backbone One Extended Gamepad', 'Backbone One'],
        ['2dc8-6101-Pocket Pad', 'Pocket Pad'],
        ['', 'Gamepad'],
    ])('the pad "%s" is named "%s"', (id, expectedName) => {
        expect(getGamepadName({id})).toBe(expectedName);
    });

    test.each([
        ['button1', {id: 'Wireless Controller (Vendor: 054c)', isStandard: true}, 'Circle'],
        ['button1', {id: 'Pocket Pad', isStandard: true}, 'Right button'],
        ['axis3-', {id: 'Pocket Pad', isStandard: true}, 'Right stick up'],
        ['button19', {id: 'Pocket Pad', isStandard: true}, 'Button 20'],
        ['button1', {id: 'Pocket Pad', isStandard: false}, 'Button 2'],
    ])('%s of %j is "%s"', (inputId, gamepad, expectedLabel) => {
        expect(getInputLabel(inputId, gamepad)).toBe(expectedLabel);
    });
});
