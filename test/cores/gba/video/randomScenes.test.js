import CRC32 from 'crc-32';
import {REGION} from '../../../../modules/cores/gba/bus/memoryMap.js';
import {getPageShift, getPages} from '../../../../modules/cores/gba/video/pages.js';
import {REGISTER} from '../../../../modules/cores/gba/video/registers.js';
import {createRandomSource} from '../randomSource.js';
import {SPRITE_FLAG, createScene} from './fixtures.js';
import {computeReferencePixel} from './referenceRenderer.js';

const SCENE_COUNT = 120;
const LINES_PER_SCENE = 3;

const createRandomScene = (getRandom) => {
    const scene = createScene();
    const {io, oam, palette, vram} = scene;
    const vramWords = new Int32Array(vram.buffer);
    const createRange = (limit) => (getRandom(limit) << 8) | getRandom(limit);

    // Rows are empty, opaque or mixed, since each kind takes its own path.
    for (let index = 0; index < vramWords.length; index++) {
        const word = (getRandom(0x10000) << 16) | getRandom(0x10000);

        vramWords[index] = [0, 0, word | 0x11111111, word & 0xf0ff000f, word][getRandom(5)];
    }

    palette.set(palette.map(() => getRandom(0x10000)));
    io.set(io.map(() => getRandom(0x10000)));

    for (const first of [REGISTER.BG2PA, REGISTER.BG2PA + 8]) {
        const matrix = Array.from({length: 4}, () => getRandom(500) - 150);

        io.set(getRandom(3) === 0 ? [0x100, 0, 0, 0x100, 0, 0, 0, 0] : [...matrix, getRandom(0x4000), 0, getRandom(0x4000), 0], first);
    }

    scene.setRegisters({
        DISPCNT: [0, 0, 0, 1, 1, 2, 3, 4, 5][getRandom(9)] | ((getRandom(0x10000) | (getRandom(32) << 8)) & (getRandom(2) ? 0xff70 : 0x1f70)),
        GREENSWAP: 0,
        WIN0V: createRange(228),
        WIN1V: createRange(228),
        WIN0H: getRandom(4) === 0 ? 240 : createRange(256),
        MOSAIC: getRandom(3) === 0 ? getRandom(0x100) : 0,
        BLDALPHA: getRandom(8) === 0 ? 16 : createRange(19),
        BLDY: getRandom(19),
    });

    for (let index = 3; index < oam.length; index += 4) {
        oam[index] = getRandom(800) - 400;
    }

    const sprites = Array.from({length: getRandom(9)}, (_, index) => {
        const affineFlags = index < 2 ? getRandom(4) << 8 : 0;
        const flags = affineFlags | (getRandom(3) << 10) | (getRandom(2) * SPRITE_FLAG.COLORS_256);
        const [flips, size, priority] = [getRandom(4), 1 + getRandom(3), getRandom(4)];

        scene.setSprite(index, {
            x: getRandom(280) - 40,
            y: 60 + getRandom(8),
            flags,
            flips,
            shape: getRandom(3),
            size,
            tile: 512 + getRandom(256),
            priority,
            bank: getRandom(16),
        });

        return [...oam.subarray(index * 4, index * 4 + 3)];
    });

    return {scene, sprites};
};

test('random scenes match a renderer that decides each pixel on its own', () => {
    for (let seed = 1; seed <= SCENE_COUNT; seed++) {
        const getRandom = createRandomSource(seed);
        const {scene, sprites} = createRandomScene(getRandom);

        // A window that wraps past the last line is opened during the frame before.
        scene.runFrame({shouldDraw: false});

        const getPixel = scene.runFrame();

        for (let count = 0; count < LINES_PER_SCENE; count++) {
            const y = count === 0 ? getRandom(160) : 64 + getRandom(24);
            const firstWrongColumn = [...Array(240).keys()].find((x) => getPixel(x, y) !== computeReferencePixel(scene, sprites, x, y));

            expect({seed, y, firstWrongColumn}).toEqual({seed, y, firstWrongColumn: undefined});
        }
    }
});

test('state after each line is the same whether or not the frame is drawn', () => {
    const recordStates = (seed, shouldDraw) => {
        const getRandom = createRandomSource(seed);
        const {scene} = createRandomScene(getRandom);
        const states = [];
        const recordAndChange = () => {
            states.push(scene.machineState.createSnapshot().join());
            scene.io[getRandom(scene.io.length)] = getRandom(0x10000);
        };

        scene.runFrame({shouldDraw, onHorizontalBlank: Array(228).fill(recordAndChange)});

        return states;
    };

    for (let seed = 1; seed <= 5; seed++) {
        expect(recordStates(seed, false)).toEqual(recordStates(seed, true));
    }
});

test('garbage in every register and in OAM leaves nothing behind for the next frame', () => {
    for (let seed = 1; seed <= 10; seed++) {
        const getRandom = createRandomSource(seed);
        const {scene} = createRandomScene(getRandom);
        const drawWith = (io, oam) => {
            scene.io.set(io);
            scene.oam.set(oam);
            scene.video.handleOamWrite();
            scene.runFrame({shouldDraw: false});
            scene.runFrame();

            return scene.video.getPixels().join();
        };
        const memories = [scene.io.slice(), scene.oam.slice()];
        const expected = drawWith(...memories);

        drawWith(...memories.map((memory) => memory.map(() => getRandom(0x10000))));

        expect(drawWith(...memories) === expected).toBe(true);
    }
});

test('reusing unchanged lines gives the same pictures as drawing every line', () => {
    const recordPictures = (seed, drawsEveryLine) => {
        const getRandom = createRandomSource(seed);
        const {io, palette, vram, oam, video, runFrame} = createRandomScene(getRandom).scene;
        const fillRandomly = (memory, length, region) => {
            const start = getRandom(memory.length / length) * length;

            memory.fill(getRandom(0x10000), start, start + length);

            return getPages(start * memory.BYTES_PER_ELEMENT, length * memory.BYTES_PER_ELEMENT, getPageShift(region));
        };
        const changes = [
            () => fillRandomly(io.subarray(REGISTER.BG0CNT), 1, REGION.IO),
            () => video.handlePaletteWrite(fillRandomly(palette, 128, REGION.PALETTE)),
            () => video.handleVramWrite(fillRandomly(vram, 0x2000, REGION.VRAM)),
            () => video.handleOamWrite(fillRandomly(oam.subarray(0, 32), 1, REGION.OAM)),
        ];
        const changeSomething = () => changes[getRandom(changes.length)]();

        return Array.from({length: 12}, (_, frameIndex) => {
            // The halfword after MOSAIC is unused, but the cache compares it.
            io[REGISTER.MOSAIC + 1] = drawsEveryLine ? frameIndex : 0;
            runFrame({onHorizontalBlank: {[getRandom(228)]: changeSomething}, shouldDraw: getRandom(5) !== 0, writtenVramPages: 0});

            return CRC32.buf(new Uint8Array(video.getPixels().buffer));
        });
    };

    for (let seed = 1; seed <= 20; seed++) {
        expect(recordPictures(seed, false)).toEqual(recordPictures(seed, true));
    }
});
