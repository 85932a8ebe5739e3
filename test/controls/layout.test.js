import fc from 'fast-check';
import {CONTROL_DEFINITIONS, getTargetRect} from '../../src/lib/controls/controlDefinitions.js';
import {computePositionsAfterDrag} from '../../src/lib/controls/customLayout.js';
import {containsRect, doRectsOverlap, getBottom, getRight} from '../../src/lib/controls/geometry.js';
import {createLayout, getControl, PHONE, PHONE_LANDSCAPE} from './fixtures.js';

/** Short side, long side, notch or status bar, home or navigation bar. */
const DEVICES = [
    [320, 568, 20, 0],
    [320, 1024, 24, 20],
    [360, 640, 24, 48],
    [360, 800, 32, 24],
    [375, 667, 20, 0],
    [390, 844, 47, 34],
    [411.43, 914.29, 51.8, 24],
    [430, 932, 59, 34],
    [600, 960, 24, 48],
    [673, 690, 24, 24],
    [744, 1133, 24, 20],
    [820, 1180, 24, 20],
    [1024, 1366, 24, 20],
];

const SCREENS = DEVICES.flatMap(([shortSide, longSide, notch, bar]) => [
    {width: shortSide, height: longSide, insets: {top: notch, right: 0, bottom: bar, left: 0}},
    {width: longSide, height: shortSide, insets: {top: 24, right: Math.max(notch, bar), bottom: Math.min(bar, 21), left: notch}},
]);

const FORMS = [
    {layout: 'classic'},
    {layout: 'compact'},
    {layout: 'spacious'},
    {layout: 'onehanded', handedness: 'left'},
    {layout: 'onehanded', handedness: 'right'},
    {layout: 'fifth'},
];

const SYSTEMS = ['gb', 'gbc', 'gba'];
const BUTTON_SCALES = Array.from({length: 21}, (_, index) => 50 + index * 5);
const TABLET = {width: 1024, height: 1366, insets: PHONE.insets};

const findViolations = ({controls, pictureRect, statusRect, bezelRect}, {width, height, insets}) => {
    const safeArea = {x: insets.left, y: insets.top, width: width - insets.left - insets.right, height: height - insets.top - insets.bottom};
    const rects = [...controls.map((control) => ({...getTargetRect(control), id: control.id})), {...pictureRect, id: 'picture'}, {...statusRect, id: 'status'}];

    return [
        ...rects.filter((rect) => !containsRect(safeArea, rect)).map(({id}) => `${id} leaves the safe area`),
        ...rects.flatMap((rect, index) => rects.slice(index + 1).flatMap((other) => (doRectsOverlap(rect, other) ? [`${rect.id} overlaps ${other.id}`] : []))),
        ...controls.filter((control) => doRectsOverlap(control, bezelRect)).map(({id}) => `${id} is on the bezel`),
        ...(pictureRect.width < 160 ? [`picture is ${pictureRect.width} wide`] : []),
    ];
};

describe.each(FORMS)('layout %j', (form) => {
    test('keeps every control apart, off the picture and in the safe area', () => {
        const cases = SCREENS.flatMap((screen) => SYSTEMS.flatMap((system) => BUTTON_SCALES.map((buttonScale) => ({screen, system, buttonScale}))));
        const violations = cases.flatMap((options) =>
            findViolations(createLayout({...form, ...options}), options.screen).map((violation) => `${JSON.stringify(options)}: ${violation}`),
        );

        expect(violations.slice(0, 5)).toEqual([]);
    });

    test.each([PHONE, PHONE_LANDSCAPE, TABLET])('has each control once at $width by $height', (screen) => {
        const controlIds = createLayout({...form, screen}).controls.map(({id}) => id);

        expect(controlIds.sort()).toEqual(Object.keys(CONTROL_DEFINITIONS).sort());
    });

    test('grows the buttons with the size setting', () => {
        const [small, normal, large] = [50, 100, 150].map((buttonScale) => getControl(createLayout({...form, buttonScale}), 'a').width);

        expect(small).toBeLessThan(normal);
        expect(large).toBeGreaterThan(normal);
    });
});

test('omits L and R on systems that lack them', () => {
    expect(createLayout({system: 'gbc'}).controls.filter(({id}) => id === 'l' || id === 'r')).toEqual([]);
});

test.each([
    ['gb', 160 / 144],
    ['gba', 240 / 160],
])('keeps the proportions of the %s picture', (system, expectedRatio) => {
    for (const screen of SCREENS) {
        const {pictureRect} = createLayout({screen, system});

        expect(pictureRect.width / pictureRect.height).toBeCloseTo(expectedRatio, 10);
    }
});

test('puts controls below the picture in portrait', () => {
    const {controls, pictureRect} = createLayout();

    expect(Math.min(...controls.map(({y}) => y))).toBeGreaterThan(getBottom(pictureRect));
});

test('puts the D-pad and A on opposite sides of the picture in landscape', () => {
    const layout = createLayout({screen: PHONE_LANDSCAPE});

    expect(getRight(getControl(layout, 'dpad'))).toBeLessThan(layout.pictureRect.x);
    expect(getControl(layout, 'a').x).toBeGreaterThan(getRight(layout.pictureRect));
});

test('keeps tablet controls within 240 points of a side edge', () => {
    const reaches = createLayout({screen: TABLET}).controls.map((control) => Math.min(getRight(control), TABLET.width - control.x));

    expect(Math.max(...reaches)).toBeLessThanOrEqual(240);
});

test.each([
    ['left', (control) => getRight(control)],
    ['right', (control) => PHONE.width - control.x],
])('keeps One-Handed controls within 260 points of the %s edge', (handedness, getReach) => {
    expect(Math.max(...createLayout({layout: 'onehanded', handedness}).controls.map(getReach))).toBeLessThanOrEqual(260);
});

describe('Custom layout', () => {
    const initialLayout = createLayout({layout: 'fifth'});
    const dragControl = (controlId, offset, options) =>
        createLayout({layout: 'fifth', customPositions: {portrait: computePositionsAfterDrag(initialLayout, controlId, offset), landscape: {}}, ...options});

    test('starts as Classic', () => {
        expect(initialLayout.controls).toEqual(expect.arrayContaining(createLayout().controls));
    });

    test('moves a control by the dragged distance', () => {
        const {x, y} = getControl(initialLayout, 'start');

        expect(getControl(dragControl('start', {x: 70, y: 9}), 'start')).toMatchObject({x: x + 70, y: y + 9});
    });

    test('moves no other control when one is dropped on them', () => {
        const otherControls = initialLayout.controls.filter(({id}) => id !== 'dpad');

        expect(dragControl('dpad', {x: 170, y: 0}).controls).toEqual(expect.arrayContaining(otherControls));
    });

    test('keeps portrait positions out of landscape', () => {
        expect(dragControl('start', {x: 70, y: 9}, {screen: PHONE_LANDSCAPE})).toEqual(createLayout({layout: 'fifth', screen: PHONE_LANDSCAPE}));
    });

    test('is valid for any stored positions on any screen', () => {
        const fraction = fc.double({min: -0.2, max: 1.2, noNaN: true});
        const options = fc.record({screen: fc.constantFrom(...SCREENS), system: fc.constantFrom(...SYSTEMS), buttonScale: fc.constantFrom(...BUTTON_SCALES)});
        const storedPositions = fc.dictionary(fc.constantFrom(...Object.keys(CONTROL_DEFINITIONS)), fc.record({x: fraction, y: fraction}));

        fc.assert(
            fc.property(options, storedPositions, (option, positions) => {
                const layout = createLayout({...option, layout: 'fifth', customPositions: {portrait: positions, landscape: positions}});

                expect(findViolations(layout, option.screen)).toEqual([]);
            }),
            {seed: 10, numRuns: 600},
        );
    });
});
