import {SCREEN_SIZES} from '../../src/interfaces/core.js';
import {containsRect, doRectsOverlap, getCenter, getDistance} from '../../src/lib/controls/geometry.js';
import {computeFaceLayout} from '../../watch/face/faceLayout.js';

const SCREENS = [
    {width: 192, height: 192, isRound: true},
    {width: 240, height: 240, isRound: true},
    {width: 180, height: 180, isRound: false},
    {width: 201, height: 238, isRound: false},
];

const listIds = (controls) => controls.map(({id}) => id);

describe.each(SCREENS.flatMap((screen) => ['gb', 'gba'].map((system) => [system, screen])))('%s on %j', (system, screen) => {
    const {pictureRect, mainControls, extraControls} = computeFaceLayout(screen, system);
    const screenRect = {x: 0, y: 0, ...screen};

    test('the picture keeps its proportions', () => {
        expect(pictureRect.width / pictureRect.height).toBeCloseTo(SCREEN_SIZES[system].width / SCREEN_SIZES[system].height);
    });

    test('no corner of the picture is cut off', () => {
        expect(screen.isRound ? getDistance(pictureRect, getCenter(screenRect)) <= screen.width / 2 : containsRect(screenRect, pictureRect)).toBe(true);
    });

    test('the controls are on the screen and clear of the picture', () => {
        const isMisplaced = (control) => !containsRect(screenRect, control) || doRectsOverlap(control, pictureRect);

        expect(listIds([...mainControls, ...extraControls].filter(isMisplaced))).toEqual([]);
    });
});

test.each([
    ['gbc', ['rewind', 'select', 'start']],
    ['gba', ['l', 'rewind', 'r', 'select', 'start']],
])('the second page of %s has %j', (system, expectedIds) => {
    expect(listIds(computeFaceLayout(SCREENS[0], system).extraControls)).toEqual(expectedIds);
});
