import {DISPCNT} from '../../../../modules/cores/gba/video/registers.js';
import {BACKDROP, BLUE, GREEN, RED, SHOW, SPRITE_FLAG, SPRITE_TILES_ADDRESS, createScene} from './fixtures.js';

const DOT_TILE = 0;
const RED_TILE = 128;
const GREEN_TILE = 512;
const EMPTY_TILE = 256;

const createSpriteScene = (displayControl = DISPCNT.LINEAR_SPRITE_TILES) => {
    const scene = createScene();

    scene.setRegisters({DISPCNT: SHOW.SPRITES | displayControl});
    scene.vram[SPRITE_TILES_ADDRESS] = 1;
    scene.fillSpriteTiles(RED_TILE, 64, 1);
    scene.fillSpriteTiles(GREEN_TILE, 64, 2);

    return scene;
};

const setMatrix = (scene, parameters) => parameters.forEach((parameter, index) => scene.oam.set([parameter], index * 4 + 3));

test.each([
    [0, 3, 64, 64],
    [1, 1, 32, 8],
    [2, 2, 16, 32],
])('shape %i with size %i is %i by %i pixels', (shape, size, width, height) => {
    const scene = createSpriteScene();

    scene.setSprite(0, {shape, size, tile: RED_TILE});

    const getPixel = scene.runFrame();

    expect([getPixel(width - 1, height - 1), getPixel(width, 0), getPixel(0, height)]).toEqual([RED, BACKDROP, BACKDROP]);
});

test('flips mirror the whole sprite', () => {
    const scene = createSpriteScene();

    scene.setSprite(0, {size: 1, flips: 3, tile: DOT_TILE});

    expect(scene.runFrame()(15, 15)).toBe(RED);
});

test('coordinates wrap to the top and left edges', () => {
    const scene = createSpriteScene();

    scene.setSprite(0, {x: -13, y: -14, size: 1, tile: RED_TILE});

    const getPixel = scene.runFrame();

    expect([getPixel(2, 1), getPixel(3, 1), getPixel(2, 2)]).toEqual([RED, BACKDROP, BACKDROP]);
});

test.each([
    ['1D', DISPCNT.LINEAR_SPRITE_TILES, 2],
    ['2D', 0, 32],
])('%s mapping finds the second row of tiles', (_, mapping, tile) => {
    const scene = createSpriteScene(mapping);

    scene.fillSpriteTiles(tile, 1, 3);
    scene.setSprite(0, {size: 1});

    expect(scene.runFrame()(0, 8)).toBe(BLUE);
});

test('bitmap modes hide tiles below 512', () => {
    const scene = createSpriteScene(3);

    scene.setSprite(0, {tile: RED_TILE});
    scene.setSprite(1, {tile: GREEN_TILE});

    expect(scene.runFrame()(0, 0)).toBe(GREEN);
});

test.each([
    ['is clipped to its box', 0, 8],
    ['fills a double-size box', SPRITE_FLAG.DOUBLE_SIZE, 16],
])('a magnified sprite %s', (_, sizeFlag, width) => {
    const scene = createSpriteScene();

    setMatrix(scene, [0x80, 0, 0, 0x80]);
    scene.setSprite(0, {flags: SPRITE_FLAG.AFFINE | sizeFlag, tile: RED_TILE});

    const getPixel = scene.runFrame();

    expect([getPixel(0, 0), getPixel(width - 1, width - 1), getPixel(width, 0)]).toEqual([RED, RED, BACKDROP]);
});

test.each([
    ['the earlier entry at equal priority', 0, RED],
    ['a later entry with a higher priority', 1, GREEN],
])('%s is in front', (_, priority, expected) => {
    const scene = createSpriteScene();

    scene.setSprite(0, {tile: RED_TILE, priority});
    scene.setSprite(1, {tile: GREEN_TILE});

    expect(scene.runFrame()(0, 0)).toBe(expected);
});

test('a transparent pixel of a later sprite lifts an earlier one above a background', () => {
    const scene = createSpriteScene(SHOW.BG0);

    scene.fillBackground(0, 3, 1);
    scene.setSprite(0, {tile: RED_TILE, priority: 2});
    scene.setSprite(1, {x: 4, tile: EMPTY_TILE, priority: 0});

    const getPixel = scene.runFrame();

    expect([getPixel(3, 0), getPixel(4, 0)]).toEqual([BLUE, RED]);
});

test('mosaic blocks are aligned to the screen', () => {
    const scene = createSpriteScene();

    scene.setRegisters({MOSAIC: 0x3300});
    scene.setSprite(0, {x: 2, y: 2, flags: SPRITE_FLAG.MOSAIC, tile: EMPTY_TILE});
    scene.vram[SPRITE_TILES_ADDRESS + EMPTY_TILE * 32 + 2 * 4 + 1] = 1;

    const getPixel = scene.runFrame();

    expect([3, 4, 7, 8].map((position) => getPixel(position, position))).toEqual([BACKDROP, RED, RED, BACKDROP]);
});

test.each([
    ['regular sprites', 0, 0, 18],
    ['regular sprites with the horizontal blank free', DISPCNT.HBLANK_FREE, 0, 14],
    ['affine sprites', 0, SPRITE_FLAG.AFFINE, 8],
])('the cycle limit of a line is reached by 64-pixel %s', (_, displayControl, flags, fittingCount) => {
    const drawAfter = (count) => {
        const scene = createSpriteScene(displayControl);

        for (let index = 0; index < count; index++) {
            scene.setSprite(index, {x: 100, size: 3, flags, tile: EMPTY_TILE});
        }

        scene.setSprite(count, {tile: RED_TILE});

        return scene.runFrame()(0, 0);
    };

    expect([drawAfter(fittingCount), drawAfter(fittingCount + 1)]).toEqual([RED, BACKDROP]);
});

test('an OAM write between lines applies one line late', () => {
    const scene = createSpriteScene();
    const getPixel = scene.runFrame({onHorizontalBlank: {9: () => scene.setSprite(0, {size: 3, tile: RED_TILE})}});

    expect([getPixel(0, 10), getPixel(0, 11)]).toEqual([BACKDROP, RED]);
});
