import {BACKDROP, BLUE, GREEN, RED, SHOW, SPRITE_FLAG, createColor, createScene} from './fixtures.js';

const TARGET = Object.freeze({BG0: 0x01, BG1: 0x02, SPRITES: 0x10, BACKDROP: 0x20});
const BLEND = Object.freeze({ALPHA: 0x40, BRIGHTEN: 0x80, DARKEN: 0xc0});
const WINDOW_EFFECTS = 0x20;
const EQUAL_WEIGHTS = 0x0808;

const createRange = (start, end) => (start << 8) | end;

/** Red BG0 over green BG1, and an 8x8 blue sprite at the origin unless `spriteFlags` disables it. */
const createLayeredScene = (registers, windows = 0, spriteFlags = SPRITE_FLAG.DISABLED) => {
    const scene = createScene();

    scene.fillBackground(0, 1);
    scene.fillBackground(1, 2);
    scene.fillSpriteTiles(0, 1, 3);
    scene.setSprite(0, {flags: spriteFlags});
    scene.setRegisters({DISPCNT: SHOW.BG0 | SHOW.BG1 | SHOW.SPRITES | windows, ...registers});

    return scene;
};

describe('windows', () => {
    const RED_INSIDE_GREEN = {WIN0H: createRange(11, 20), WIN0V: createRange(30, 40), WININ: TARGET.BG0, WINOUT: TARGET.BG1};

    test('a window includes its left and top edges but not its right and bottom', () => {
        const getPixel = createLayeredScene(RED_INSIDE_GREEN, SHOW.WINDOW_0).runFrame();

        expect([10, 11, 19, 20].map((x) => getPixel(x, 30))).toEqual([GREEN, RED, RED, GREEN]);
        expect([29, 30, 39, 40].map((y) => getPixel(11, y))).toEqual([GREEN, RED, RED, GREEN]);
    });

    test('a left edge past the right edge wraps around the line', () => {
        const getPixel = createLayeredScene({...RED_INSIDE_GREEN, WIN0H: createRange(200, 20)}, SHOW.WINDOW_0).runFrame();

        expect([19, 20, 199, 200].map((x) => getPixel(x, 30))).toEqual([RED, GREEN, GREEN, RED]);
    });

    test('a bottom edge past the last line leaves the window open in the next frame', () => {
        const scene = createLayeredScene({...RED_INSIDE_GREEN, WIN0V: createRange(30, 228)}, SHOW.WINDOW_0);

        scene.runFrame({shouldDraw: false});

        expect(scene.runFrame()(11, 0)).toBe(RED);
    });

    test('window 0 takes precedence over window 1', () => {
        const scene = createLayeredScene(RED_INSIDE_GREEN, SHOW.WINDOW_0 | SHOW.WINDOW_1);

        scene.setRegisters({WIN1H: createRange(0, 100), WIN1V: createRange(0, 100)});

        const getPixel = scene.runFrame();

        expect([11, 50, 100].map((x) => getPixel(x, 30))).toEqual([RED, BACKDROP, GREEN]);
    });

    test('the sprite window has the shape of its sprites', () => {
        const getPixel = createLayeredScene({WINOUT: (TARGET.BG0 << 8) | TARGET.BG1}, SHOW.SPRITE_WINDOW, SPRITE_FLAG.WINDOW).runFrame();

        expect([getPixel(7, 7), getPixel(8, 7)]).toEqual([RED, GREEN]);
    });

    test('a window limits color effects', () => {
        const registers = {...RED_INSIDE_GREEN, WINOUT: TARGET.BG0 | WINDOW_EFFECTS, BLDCNT: BLEND.DARKEN | TARGET.BG0, BLDY: 16};
        const getPixel = createLayeredScene(registers, SHOW.WINDOW_0).runFrame();

        expect([getPixel(10, 30), getPixel(11, 30)]).toEqual([0, RED]);
    });
});

describe('color effects', () => {
    test('alpha blending weights both targets', () => {
        const scene = createLayeredScene({BLDCNT: BLEND.ALPHA | TARGET.BG0 | (TARGET.BG1 << 8), BLDALPHA: 0x040c});

        expect(scene.runFrame()(0, 0)).toBe(createColor(23, 7, 0));
    });

    test('alpha blending saturates each channel', () => {
        const scene = createLayeredScene({BLDCNT: BLEND.ALPHA | TARGET.BG0 | (TARGET.BG1 << 8), BLDALPHA: 0x1f1f});

        scene.palette.set([createColor(20, 5, 31), createColor(20, 6, 31)], 1);

        expect(scene.runFrame()(0, 0)).toBe(createColor(31, 11, 31));
    });

    test('a layer between the targets prevents alpha blending', () => {
        const scene = createLayeredScene({BLDCNT: BLEND.ALPHA | TARGET.BG0 | (TARGET.BACKDROP << 8), BLDALPHA: EQUAL_WEIGHTS});

        expect(scene.runFrame()(0, 0)).toBe(RED);
    });

    test('only the top two layers blend', () => {
        const scene = createLayeredScene({BLDCNT: BLEND.ALPHA | 0x3f3f, BLDALPHA: EQUAL_WEIGHTS}, 0, 0);

        expect(scene.runFrame()(0, 0)).toBe(createColor(15, 0, 15));
    });

    test.each([
        ['brightening', BLEND.BRIGHTEN, createColor(31, 15, 15)],
        ['darkening', BLEND.DARKEN, createColor(16, 0, 0)],
    ])('%s changes only its targets', (_, mode, expected) => {
        const getPixel = createLayeredScene({BLDCNT: mode | TARGET.BG0, BLDY: 8}, 0, 0).runFrame();

        expect([getPixel(7, 0), getPixel(8, 0)]).toEqual([BLUE, expected]);
    });

    test('a semi-transparent sprite blends instead of taking the selected effect', () => {
        const registers = {BLDCNT: BLEND.DARKEN | TARGET.SPRITES | TARGET.BG0 | (TARGET.BG0 << 8), BLDALPHA: EQUAL_WEIGHTS, BLDY: 16};

        expect(createLayeredScene(registers, 0, SPRITE_FLAG.SEMI_TRANSPARENT).runFrame()(0, 0)).toBe(createColor(15, 0, 15));
    });
});
