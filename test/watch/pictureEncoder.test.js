import {runAllSteps} from '../../src/lib/steps/runSteps.js';
import {FRAME_HEADER_LENGTH, MAX_MESSAGE_LENGTH} from '../../src/lib/watch/protocol.js';
import {QUALITY_LEVELS, encodeAtLevelInSteps, encodeWithinBudgetInSteps} from '../../src/session/watch/pictureEncoder.js';
import {decodePng} from '../support/decodePng.js';
import {createNoisePicture, createPicture} from './pictures.js';

const COLOR_TYPE_PALETTE = 3;
const WHITE = 0xffffffff;
const SMALL_SIZE = {width: 60, height: 36};

const encodeAtLevel = (picture, level) => decodePng(runAllSteps(encodeAtLevelInSteps(picture, level)).png);
const encodeWithin = (picture, limits) => runAllSteps(encodeWithinBudgetInSteps(picture, {byteBudget: Infinity, displayWidth: Infinity, ...limits}));

test.each([1, 2, 4, 16, 100])('a picture of %i colors survives unchanged as a palette PNG', (colorCount) => {
    const getIndexColor = (index) => ((index % 32) << 3) | ((index >> 5) << 11);
    const picture = createPicture((x, y) => getIndexColor((x * y + x) % colorCount), {width: 157, height: 144});
    const decoded = encodeAtLevel(picture, QUALITY_LEVELS[0]);

    expect(decoded).toMatchObject({width: 157, height: 144, colorType: COLOR_TYPE_PALETTE});
    expect(decoded.rgbaPixels.join()).toBe(picture.rgbaPixels.join());
});

test.each(QUALITY_LEVELS)('level %j keeps to its size and colors', (level) => {
    const {width, height, rgbaPixels} = encodeAtLevel(createNoisePicture(1, SMALL_SIZE), level);

    expect({width, height}).toEqual({width: 60 * level.scale, height: 36 * level.scale});
    expect(new Set(rgbaPixels).size).toBe(level.colorCount);
});

test.each(QUALITY_LEVELS)('level %j keeps every one-pixel stroke', (level) => {
    const strokes = createPicture((x) => (x % 5 === 2 ? 0 : WHITE), SMALL_SIZE);
    const {width, rgbaPixels} = encodeAtLevel(strokes, level);
    const row = [...rgbaPixels.subarray(0, width)];

    expect(row.filter((color, x) => color !== WHITE && row[x - 1] === WHITE)).toHaveLength(12);
});

test('a few pixels of bright text keep their color on a dark gradient', () => {
    const isText = (x, y) => y === 80 && x < 40;
    const picture = createPicture((x, y) => (isText(x, y) ? WHITE : ((x >> 1) << 16) | (y >> 1)));

    expect(encodeAtLevel(picture, {scale: 1, colorCount: 4}).rgbaPixels.filter((color) => color === WHITE)).toHaveLength(40);
});

test('a small byte budget reduces colors before size', () => {
    const encoded = encodeWithin(createNoisePicture(1, {blockSize: 4}), {byteBudget: 4000});

    expect(encoded.png.length).toBeLessThanOrEqual(4000);
    expect(encoded.colorCount).toBeLessThan(QUALITY_LEVELS[0].colorCount);
    expect(encoded.width).toBe(240);
});

test('a budget that nothing fits gives the last level', () => {
    expect(encodeWithin(createNoisePicture(1, SMALL_SIZE), {byteBudget: 0}).levelIndex).toBe(QUALITY_LEVELS.length - 1);
});

test.each([
    [400, 240],
    [200, 240],
    [170, 180],
    [100, 160],
])('a watch that shows %i pixels gets a picture %i wide', (displayWidth, expectedWidth) => {
    const picture = createPicture(() => WHITE);

    expect(encodeWithin(picture, {displayWidth}).width).toBe(expectedWidth);
});

test('full-color noise fits one message', () => {
    expect(encodeWithin(createNoisePicture(1)).png.length + FRAME_HEADER_LENGTH).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH);
});
