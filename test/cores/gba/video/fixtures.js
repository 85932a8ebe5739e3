import {VIDEO_STATE_PARTS, createVideo} from '../../../../modules/cores/gba/video/index.js';
import {REGISTER} from '../../../../modules/cores/gba/video/registers.js';
import {createMachineState} from '../../../../modules/cores/shared/machineState.js';

export const createColor = (red, green, blue) => red | (green << 5) | (blue << 10);

export const RED = createColor(31, 0, 0);
export const GREEN = createColor(0, 31, 0);
export const BLUE = createColor(0, 0, 31);
export const WHITE = createColor(31, 31, 31);
export const BACKDROP = createColor(8, 8, 8);

export const SHOW = Object.freeze({BG0: 0x100, BG1: 0x200, BG2: 0x400, BG3: 0x800, SPRITES: 0x1000, WINDOW_0: 0x2000, WINDOW_1: 0x4000, SPRITE_WINDOW: 0x8000});
export const SPRITE_FLAG = Object.freeze({
    AFFINE: 0x100,
    DOUBLE_SIZE: 0x200,
    DISABLED: 0x200,
    SEMI_TRANSPARENT: 0x400,
    WINDOW: 0x800,
    MOSAIC: 0x1000,
    COLORS_256: 0x2000,
});
export const SPRITE_TILES_ADDRESS = 0x10000;

/** A renderer over its own memories. Colors 1-3 of both palettes are red, green and blue, and every sprite is disabled. */
export const createScene = () => {
    const machineState = createMachineState('gba', VIDEO_STATE_PARTS);
    const io = new Uint16Array(0x30);
    const palette = new Uint16Array(512);
    const vram = new Uint8Array(0x18000);
    const vramHalfwords = new Uint16Array(vram.buffer);
    const oam = new Uint16Array(512).fill(SPRITE_FLAG.DISABLED);
    const video = createVideo({views: machineState.views, io, palette, vram, oam});

    video.reset();
    palette.set([BACKDROP, RED, GREEN, BLUE]);
    palette.set([0, RED, GREEN, BLUE], 256);

    const setRegisters = (values) => Object.entries(values).forEach(([name, value]) => io.set([value], REGISTER[name]));

    const setReferencePoint = (x, y) => {
        io.set([x, x >> 16, y, y >> 16], REGISTER.BG2X);
        video.handleReferencePointWrite(0x28);
        video.handleReferencePointWrite(0x2c);
    };

    /** Makes a regular background one color, with its own tile and screen block. */
    const fillBackground = (background, colorIndex, priority = 0) => {
        const block = 28 + background;

        io[REGISTER.BG0CNT + background] = (block << 8) | priority;
        vram.fill(colorIndex * 0x11, (background + 1) * 32, (background + 2) * 32);
        vramHalfwords.fill(background + 1, block * 1024, (block + 1) * 1024);
    };

    const fillSpriteTiles = (firstTile, tileCount, colorIndex) =>
        vram.fill(colorIndex * 0x11, SPRITE_TILES_ADDRESS + firstTile * 32, SPRITE_TILES_ADDRESS + (firstTile + tileCount) * 32);

    const setSprite = (index, {x = 0, y = 0, flags = 0, flips = 0, shape = 0, size = 0, tile = 0, priority = 0, bank = 0}) => {
        oam.set([(y & 0xff) | flags | (shape << 14), (x & 0x1ff) | (flips << 12) | (size << 14), tile | (priority << 10) | (bank << 12)], index * 4);
        video.handleOamWrite();
    };

    /** Runs from one vertical blank to the next, and returns a function that reads the picture's pixel at (x, y). */
    const runFrame = ({onHorizontalBlank, shouldDraw = true, writtenVramPages} = {}) => {
        video.handleVramWrite(writtenVramPages);

        for (let count = 0; count < 228; count++) {
            const line = (160 + count) % 228;

            video.runLine(line, shouldDraw);
            onHorizontalBlank?.[line]?.();
        }

        const pixels = video.getPixels().slice();

        return (x, y) => pixels[y * 240 + x];
    };

    return {machineState, video, io, palette, vram, vramHalfwords, oam, setRegisters, setReferencePoint, fillBackground, fillSpriteTiles, setSprite, runFrame};
};
