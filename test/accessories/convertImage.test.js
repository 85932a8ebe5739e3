import {paintBitmap} from '../../dev/cartridges/graphics/bitmap.js';
import {convertToCameraFrame} from '../../src/lib/camera/convertImage.js';
import {decodeCameraFrame, encodeCameraFrame} from '../../src/lib/camera/frameTransfer.js';

const convertPainting = (width, height, getLuma, bytesPerRow = width) =>
    convertToCameraFrame({luma: paintBitmap(bytesPerRow, height, getLuma).pixels, width, height, bytesPerRow});

const getLevels = (frame) => [...new Set(frame)].sort();

const getMeanLevel = (frame) => frame.reduce((sum, level) => sum + level, 0) / frame.length;

const paintCheckers = (x, y) => (((x >> 4) + (y >> 4)) % 2) * 255;

const CHECKERED_FRAME = paintBitmap(128, 112, (x, y) => (((x >> 3) + (y >> 3)) % 2) * 3).pixels;

test.each([
    ['wide', 400, 224],
    ['tall', 256, 400],
])('a %s image is cropped around its center, not squeezed', (_name, width, height) => {
    const [left, top] = [(width - 256) / 2, (height - 224) / 2];

    expect(convertPainting(width, height, (x, y) => paintCheckers(x - left, y - top))).toEqual(CHECKERED_FRAME);
});

test('row padding is skipped', () => {
    expect(convertPainting(256, 224, paintCheckers, 300)).toEqual(CHECKERED_FRAME);
});

test.each([
    ['dim', (x) => 5 + x / 5],
    ['washed-out', (x) => 200 + x / 5],
    ['dim with a lamp', (x, y) => (x < 16 && y < 16 ? 255 : 5 + x / 5)],
])('a scene that is %s uses all four levels around mid gray', (_name, getLuma) => {
    const frame = convertPainting(256, 224, getLuma);

    expect(getLevels(frame)).toEqual([0, 1, 2, 3]);
    expect(Math.abs(getMeanLevel(frame) - 1.5)).toBeLessThan(0.15);
});

test.each([
    [0, 0],
    [255, 3],
])('a blank image of luma %i has level %i', (luma, expectedLevel) => {
    expect(getLevels(convertPainting(64, 48, () => luma))).toEqual([expectedLevel]);
});

test('the noise of a covered lens stays dark', () => {
    expect(getMeanLevel(convertPainting(128, 112, (x, y) => (x * 7 + y * 13) % 5))).toBeLessThan(0.5);
});

test('a frame survives its transfer encoding', () => {
    const frame = paintBitmap(128, 112, (x, y) => (x * 7 + y * 3 + (x >> 2)) % 4).pixels;

    expect(decodeCameraFrame(encodeCameraFrame(frame))).toEqual(frame);
});
