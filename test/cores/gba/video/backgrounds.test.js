import {BGCNT, DISPCNT, REGISTER} from '../../../../modules/cores/gba/video/registers.js';
import {BACKDROP, BLUE, GREEN, RED, SHOW, WHITE, createColor, createScene} from './fixtures.js';

const MAP_BLOCK_8 = 8 << 8;
const MAP_ADDRESS = 8 * 0x800;

/** BG0, whose only opaque pixel is the top-left one of the tile at map entry `entryIndex`. */
const createDotScene = ({control = 0, entryIndex = 0, entryFlags = 0} = {}) => {
    const scene = createScene();

    scene.setRegisters({DISPCNT: SHOW.BG0, BG0CNT: MAP_BLOCK_8 | control});
    scene.vram[control & BGCNT.COLORS_256 ? 64 : 32] = 1;
    scene.vramHalfwords[MAP_ADDRESS / 2 + entryIndex] = 1 | entryFlags;

    return scene;
};

/** A mode 3 bitmap in which each pixel's red is its x and its green is its y. */
const createCoordinateScene = () => {
    const scene = createScene();

    scene.setRegisters({DISPCNT: 3 | SHOW.BG2});
    scene.vramHalfwords.set(Array.from({length: 240 * 160}, (_, index) => createColor((index % 240) & 31, (index / 240) & 31, 0)));

    return scene;
};

describe('regular backgrounds', () => {
    test('color 0 shows the backdrop', () => {
        const getPixel = createDotScene().runFrame();

        expect([getPixel(0, 0), getPixel(1, 0)]).toEqual([RED, BACKDROP]);
    });

    test.each([
        ['16-color tile horizontally', 0, 0x400, 7, 0],
        ['16-color tile vertically', 0, 0x800, 0, 7],
        ['256-color tile both ways', BGCNT.COLORS_256, 0xc00, 7, 7],
    ])('a map entry flips a %s', (_, control, entryFlags, x, y) => {
        expect(createDotScene({control, entryFlags}).runFrame()(x, y)).toBe(RED);
    });

    test('a map entry selects the palette bank', () => {
        const scene = createDotScene({entryFlags: 0x5000});

        scene.palette[5 * 16 + 1] = BLUE;

        expect(scene.runFrame()(0, 0)).toBe(BLUE);
    });

    test('scrolling wraps around the map', () => {
        const scene = createDotScene();

        scene.setRegisters({BG0HOFS: 253, BG0VOFS: 251});

        expect(scene.runFrame()(3, 5)).toBe(RED);
    });

    test.each([
        ['512x256', BGCNT.WIDE, 1],
        ['256x512', BGCNT.TALL, 1],
        ['512x512', BGCNT.WIDE | BGCNT.TALL, 3],
    ])('a %s map continues in later screen blocks', (_, control, block) => {
        const scene = createDotScene({control, entryIndex: block * 1024});

        scene.setRegisters({BG0HOFS: 256, BG0VOFS: 256});

        expect(scene.runFrame()(0, 0)).toBe(RED);
    });

    test.each([
        ['the lower priority value', 1, GREEN],
        ['the lower-numbered of equal priority', 0, RED],
    ])('%s is in front', (_, firstPriority, expected) => {
        const scene = createScene();

        scene.setRegisters({DISPCNT: SHOW.BG0 | SHOW.BG1});
        scene.fillBackground(0, 1, firstPriority);
        scene.fillBackground(1, 2, 0);

        expect(scene.runFrame()(0, 0)).toBe(expected);
    });

    test('mosaic repeats the top-left pixel of each block', () => {
        const scene = createDotScene({control: BGCNT.MOSAIC});

        scene.setRegisters({MOSAIC: 0x23});

        const getPixel = scene.runFrame();

        expect([getPixel(3, 2), getPixel(4, 2), getPixel(3, 3)]).toEqual([RED, BACKDROP, BACKDROP]);
    });
});

describe('affine backgrounds and bitmaps', () => {
    test.each([
        ['is transparent', 0, BACKDROP],
        ['repeats if it wraps', BGCNT.WRAP, RED],
    ])('outside its area a tile map %s', (_, control, expected) => {
        const scene = createScene();

        scene.setRegisters({DISPCNT: 2 | SHOW.BG3});
        scene.io[REGISTER.BG0CNT + 3] = MAP_BLOCK_8 | control;
        scene.vram[MAP_ADDRESS] = 1;
        scene.vram[64] = 1;

        const getPixel = scene.runFrame();

        expect([getPixel(0, 0), getPixel(128, 128)]).toEqual([RED, expected]);
    });

    test('the matrix maps screen to texture coordinates', () => {
        const scene = createCoordinateScene();

        scene.setRegisters({BG2PA: 0, BG2PB: 0x200, BG2PC: 0x80, BG2PD: 0});

        expect(scene.runFrame()(10, 3)).toBe(createColor(6, 5, 0));
    });

    test('a reference point written between lines is the origin of the next line', () => {
        const scene = createCoordinateScene();
        const getPixel = scene.runFrame({onHorizontalBlank: {49: () => scene.setReferencePoint(0x300, 0x700)}});

        expect([getPixel(0, 50), getPixel(0, 51)]).toEqual([createColor(3, 7, 0), createColor(3, 8, 0)]);
    });

    test('the reference point is reloaded for each frame', () => {
        const scene = createCoordinateScene();

        scene.setReferencePoint(-0x200, 0);
        scene.runFrame({shouldDraw: false});

        expect(scene.runFrame()(5, 1)).toBe(createColor(3, 1, 0));
    });

    test('mode 4 shows the selected frame through the palette', () => {
        const scene = createScene();

        scene.setRegisters({DISPCNT: 4 | SHOW.BG2 | DISPCNT.SECOND_FRAME});
        scene.vram[241] = 1;
        scene.vram[0xa000 + 241] = 3;

        expect(scene.runFrame()(1, 1)).toBe(BLUE);
    });

    test('mode 5 is 160 by 128 pixels', () => {
        const scene = createScene();

        scene.setRegisters({DISPCNT: 5 | SHOW.BG2});
        scene.vram.fill(0xff);

        const getPixel = scene.runFrame();

        expect([getPixel(159, 127), getPixel(160, 127), getPixel(159, 128)]).toEqual([WHITE, BACKDROP, BACKDROP]);
    });
});

describe('display control', () => {
    const createRedScene = (displayControl) => {
        const scene = createScene();

        scene.fillBackground(0, 1);
        scene.setRegisters({DISPCNT: displayControl});

        return scene;
    };

    test.each([
        ['enabling a layer takes two lines', 0, SHOW.BG0, [BACKDROP, BACKDROP, BACKDROP, RED]],
        ['disabling a layer is immediate', SHOW.BG0, 0, [RED, BACKDROP, BACKDROP, BACKDROP]],
        ['forced blank starts immediately', SHOW.BG0, SHOW.BG0 | DISPCNT.FORCED_BLANK, [RED, WHITE, WHITE, WHITE]],
        ['ending forced blank takes two lines', SHOW.BG0 | DISPCNT.FORCED_BLANK, SHOW.BG0, [WHITE, WHITE, WHITE, RED]],
    ])('%s', (_, before, after, expected) => {
        const scene = createRedScene(before);
        const getPixel = scene.runFrame({onHorizontalBlank: {9: () => scene.setRegisters({DISPCNT: after})}});

        expect([9, 10, 11, 12].map((y) => getPixel(0, y))).toEqual(expected);
    });

    test('a palette write between lines applies to the next line', () => {
        const scene = createRedScene(SHOW.BG0);
        const writePalette = () => {
            scene.palette[1] = BLUE;
            scene.video.handlePaletteWrite();
        };
        const getPixel = scene.runFrame({onHorizontalBlank: {9: writePalette}});

        expect([getPixel(0, 9), getPixel(0, 10)]).toEqual([RED, BLUE]);
    });

    test('green swap exchanges green within each pair of pixels', () => {
        const scene = createScene();

        scene.setRegisters({DISPCNT: 3 | SHOW.BG2, GREENSWAP: 1});
        scene.vramHalfwords.set([createColor(1, 2, 3), createColor(4, 5, 6)]);

        const getPixel = scene.runFrame();

        expect([getPixel(0, 0), getPixel(1, 0)]).toEqual([createColor(1, 5, 3), createColor(4, 2, 6)]);
    });

    test('a partly drawn frame does not replace the last complete picture', () => {
        const scene = createRedScene(SHOW.BG0);

        scene.runFrame();
        scene.setRegisters({DISPCNT: 0});
        scene.video.runLine(0, true);

        expect(scene.video.getPixels()[0]).toBe(RED);
    });
});
