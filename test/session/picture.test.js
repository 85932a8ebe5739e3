import {DEFAULT_SETTINGS} from '../../src/lib/settings/defaults.js';
import {runAllSteps} from '../../src/lib/steps/runSteps.js';
import {createPicture} from '../../src/session/picture/picture.js';
import {encodeScreenshotInSteps} from '../../src/session/picture/screenshot.js';
import {decodePng} from '../support/decodePng.js';

const RED = 0x001f;
const WHITE = 0x7fff;

/** Presents a flat frame of each colour in turn, and returns the RGB that is shown. */
const presentColors = (system, settings, colors, draw = () => {}) => {
    const picture = createPicture({configure: () => {}, draw});

    picture.configure(system, {...DEFAULT_SETTINGS, ...settings});
    colors.forEach((color) => picture.presentNextFrame(new Uint16Array(picture.getCurrent().pixels.length).fill(color)));

    return [...new Uint8Array(picture.getCurrent().rgbaPixels.buffer, 0, 3)];
};

test('colours are unchanged by default', () => {
    expect(presentColors('gba', {}, [RED])).toEqual([255, 0, 0]);
});

test('a frame that equals the one on show is not drawn', () => {
    const drawnColors = [];

    presentColors('gba', {}, [RED, RED, WHITE], ({pixels}) => drawnColors.push(pixels[0]));

    expect(drawnColors).toEqual([0, RED, WHITE]);
});

test('a monochrome game takes the chosen palette', () => {
    expect(presentColors('gb', {monochromePalette: 'paper'}, [WHITE])).toEqual([0xf4, 0xee, 0xdc]);
});

test('colour correction desaturates a primary', () => {
    expect(Math.min(...presentColors('gbc', {colorCorrection: true}, [RED]))).toBeGreaterThan(0);
});

test('colour correction leaves white as it is', () => {
    expect(presentColors('gbc', {colorCorrection: true}, [WHITE])).toEqual([255, 255, 255]);
});

test('frame blending shows the mean of the last two frames', () => {
    expect(presentColors('gbc', {frameBlending: true}, [WHITE, 0])).toEqual([127, 127, 127]);
});

test('performance mode turns frame blending off', () => {
    expect(presentColors('gbc', {frameBlending: true, performanceMode: true}, [WHITE, 0])).toEqual([0, 0, 0]);
});

test('a screenshot keeps 256 colours exactly, each pixel as a 3×3 block', () => {
    const rgbaPixels = Uint32Array.from({length: 256}, (_, index) => 0xff000000 | ((index & 0x0f) << 4) | ((index & 0xf0) << 8));
    const expectedRow = [...rgbaPixels].flatMap((color) => [color, color, color]);
    const screenshot = decodePng(runAllSteps(encodeScreenshotInSteps({width: 256, height: 1, rgbaPixels})));

    expect([...screenshot.rgbaPixels]).toEqual([...expectedRow, ...expectedRow, ...expectedRow]);
});
