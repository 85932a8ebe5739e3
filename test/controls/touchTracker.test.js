import {BUTTON, COMMAND, removeOppositeDirections} from '../../src/lib/controls/buttons.js';
import {ACTIVATION_MS, createTouchTracker, LONG_PRESS_MS} from '../../src/lib/controls/touchTracker.js';
import {createLayout, getControl, getControlCenter} from './fixtures.js';

const layout = createLayout();

const getPoint = (controlId, offsetX = 0, offsetY = 0) => {
    const {x, y} = getControlCenter(layout, controlId);

    return {x: x + offsetX, y: y + offsetY};
};

/** `degrees` runs counterclockwise from Right. */
const getDpadPoint = (degrees, radius = 55) => getPoint('dpad', radius * Math.cos((degrees * Math.PI) / 180), -radius * Math.sin((degrees * Math.PI) / 180));

const createSubject = ({isFourWay = false} = {}) => {
    const masks = [];
    const listeners = {onCommandPress: jest.fn(), onFastForwardLongPress: jest.fn()};

    return {masks, ...listeners, ...createTouchTracker({controls: layout.controls, isFourWay, onMaskChange: (mask) => masks.push(mask), ...listeners})};
};

beforeEach(() => jest.useFakeTimers());

describe('game buttons', () => {
    test.each(['a', 'b', 'select', 'start', 'l', 'r'])('%s is held from touch to lift', (controlId) => {
        const tracker = createSubject();

        tracker.startTouch(0, getPoint(controlId));
        tracker.endTouch(0);

        expect(tracker.masks).toEqual([BUTTON[controlId.toUpperCase()], 0]);
    });

    test('respond outside their art', () => {
        const tracker = createSubject();

        tracker.startTouch(0, getPoint('a', 0, -getControl(layout, 'a').height / 2 - 15));

        expect(tracker.masks).toEqual([BUTTON.A]);
    });

    test('ignore a touch on the picture', () => {
        const tracker = createSubject();

        tracker.startTouch(0, {x: 195, y: 200});

        expect(tracker.masks).toEqual([]);
    });

    test('track two fingers independently', () => {
        const tracker = createSubject();

        tracker.startTouch(0, getDpadPoint(0));
        tracker.startTouch(1, getPoint('a'));
        tracker.endTouch(0);

        expect(tracker.masks).toEqual([BUTTON.RIGHT, BUTTON.RIGHT | BUTTON.A, BUTTON.A]);
    });

    test('press both A and B while a thumb rolls between them', () => {
        const tracker = createSubject();
        const [from, to] = [getPoint('b'), getPoint('a')];

        tracker.startTouch(0, from);

        for (let step = 1; step <= 20; step++) {
            tracker.moveTouch(0, {x: from.x + ((to.x - from.x) * step) / 20, y: from.y + ((to.y - from.y) * step) / 20});
        }

        expect(tracker.masks).toEqual([BUTTON.B, BUTTON.A | BUTTON.B, BUTTON.A]);
    });
});

describe('D-pad', () => {
    test.each([
        [28, BUTTON.RIGHT],
        [32, BUTTON.RIGHT | BUTTON.UP],
        [58, BUTTON.RIGHT | BUTTON.UP],
        [62, BUTTON.UP],
        [180, BUTTON.LEFT],
        [225, BUTTON.LEFT | BUTTON.DOWN],
    ])('at %i degrees gives mask %i', (degrees, expectedMask) => {
        const tracker = createSubject();

        tracker.startTouch(0, getDpadPoint(degrees));

        expect(tracker.masks).toEqual([expectedMask]);
    });

    test('has no diagonals in four-way mode', () => {
        const tracker = createSubject({isFourWay: true});

        tracker.startTouch(0, getDpadPoint(0));

        for (let degrees = 1; degrees < 300; degrees++) {
            tracker.moveTouch(0, getDpadPoint(degrees));
        }

        expect(tracker.masks).toEqual([BUTTON.RIGHT, BUTTON.UP, BUTTON.LEFT, BUTTON.DOWN]);
    });

    test('is neutral at its center', () => {
        const tracker = createSubject();

        tracker.startTouch(0, getDpadPoint(0, 5));

        expect(tracker.masks).toEqual([]);
    });

    test('keeps steering when the thumb drifts off it', () => {
        const tracker = createSubject();

        tracker.startTouch(0, getDpadPoint(270));
        tracker.moveTouch(0, getDpadPoint(270, 115));

        expect(tracker.masks).toEqual([BUTTON.DOWN]);
    });

    test('hands a sliding finger over to another button', () => {
        const tracker = createSubject();

        tracker.startTouch(0, getDpadPoint(0));
        tracker.moveTouch(0, getPoint('b', -30));

        expect(tracker.masks).toEqual([BUTTON.RIGHT, BUTTON.B]);
    });

    test('never reports opposite directions from two fingers', () => {
        const tracker = createSubject();

        tracker.startTouch(0, getDpadPoint(0));
        tracker.startTouch(1, getDpadPoint(180));

        expect(tracker.masks).toEqual([BUTTON.RIGHT, 0]);
    });

    test('removing an opposite pair keeps the other buttons', () => {
        expect(removeOppositeDirections(BUTTON.UP | BUTTON.DOWN | BUTTON.LEFT | BUTTON.A)).toBe(BUTTON.LEFT | BUTTON.A);
    });
});

describe('commands', () => {
    test.each([
        ['menu', COMMAND.MENU],
        ['fastForward', COMMAND.FAST_FORWARD],
    ])('a tap on %s fires it once', (controlId, expectedCommand) => {
        const tracker = createSubject();

        tracker.startTouch(0, getPoint(controlId));
        tracker.endTouch(0);
        jest.runAllTimers();

        expect(tracker.onCommandPress.mock.calls).toEqual([[expectedCommand]]);
        expect(tracker.onFastForwardLongPress).not.toHaveBeenCalled();
    });

    test('a long press on fast forward replaces the tap', () => {
        const tracker = createSubject();

        tracker.startTouch(0, getPoint('fastForward'));
        jest.advanceTimersByTime(LONG_PRESS_MS);
        tracker.endTouch(0);

        expect(tracker.onFastForwardLongPress).toHaveBeenCalledTimes(1);
        expect(tracker.onCommandPress).not.toHaveBeenCalled();
    });

    test('rewind is held from touch to lift', () => {
        const tracker = createSubject();

        tracker.startTouch(0, getPoint('rewind'));
        tracker.endTouch(0);

        expect(tracker.masks).toEqual([COMMAND.REWIND, 0]);
    });

    test.each([
        ['a', 'menu'],
        ['menu', 'a'],
    ])('a slide from %s to %s does not open the menu', (fromId, toId) => {
        const tracker = createSubject();

        tracker.startTouch(0, getPoint(fromId));
        tracker.moveTouch(0, getPoint(toId));
        tracker.endTouch(0);

        expect(tracker.onCommandPress).not.toHaveBeenCalled();
    });
});

test('releaseAll releases held buttons and ignores the fingers that are still down', () => {
    const tracker = createSubject();

    tracker.startTouch(0, getPoint('a'));
    tracker.releaseAll();
    tracker.moveTouch(0, getPoint('b'));

    expect(tracker.masks).toEqual([BUTTON.A, 0]);
});

test('a screen reader activation presses and then releases a button', () => {
    const tracker = createSubject();

    tracker.activateControl(BUTTON.START);
    jest.advanceTimersByTime(ACTIVATION_MS.button);

    expect(tracker.masks).toEqual([BUTTON.START, 0]);
});
