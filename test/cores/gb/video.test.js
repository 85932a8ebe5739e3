import {io, machine, oam, paletteRam, video} from '../../../modules/cores/gb/activeMachine.js';
import * as ATTRIBUTE from '../../../modules/cores/gb/constants/attribute.js';
import * as INTERRUPT from '../../../modules/cores/gb/constants/interrupt.js';
import * as IO from '../../../modules/cores/gb/constants/io.js';
import * as LCDC from '../../../modules/cores/gb/constants/lcdc.js';
import * as STAT from '../../../modules/cores/gb/constants/stat.js';
import * as VIDEO from '../../../modules/cores/gb/fields/video.js';
import {TRANSFER_START} from '../../../modules/cores/gb/video/geometry.js';
import {startLine} from '../../../modules/cores/gb/video/lineCounter.js';
import {drawLine} from '../../../modules/cores/gb/video/lineRenderer.js';
import {runPixelPipeline} from '../../../modules/cores/gb/video/pixelPipeline.js';
import {getTransferEnd} from '../../../modules/cores/gb/video/transfer.js';
import {hasBackgroundDelayGlitch, hasWindowEdgeCase} from '../../../modules/cores/gb/video/window.js';
import {createRandomSource} from '../gba/randomSource.js';
import {FRAME_DOTS, LINE_CYCLES, createBusDriver, fillRandomly, findFirstDifference, loadProgram, runFrames} from './harness.js';

const [WHITE, BLACK] = [0x7fff, 0];

const waitForMode = ({read}, mode) => {
    let cycleCount = 1;

    while ((read('STAT') & 3) !== mode) {
        cycleCount++;
    }

    return cycleCount;
};

describe('line timing', () => {
    test.each([
        ['a plain line', {}, [], 43],
        ['fine scroll', {SCX: 5}, [], 44],
        ['the window', {LCDC: 0xb1, WX: 50}, [], 44],
        ['an object on a tile boundary', {LCDC: 0x93}, [16, 8], 45],
    ])('mode 3 with %s', (name, registers, objectBytes, cycleCount) => {
        const bus = createBusDriver();

        oam.set(objectBytes);
        bus.writeRegisters(registers);
        waitForMode(bus, 3);
        expect(waitForMode(bus, 0)).toBe(cycleCount);
    });

    test('video RAM is locked only in mode 3', () => {
        const bus = createBusDriver();
        const readInMode = (mode) => {
            waitForMode(bus, mode);

            return bus.read(0x8000);
        };

        expect([2, 3, 0].map(readInMode)).toEqual([0, 0xff, 0]);
    });

    test('a STAT source that is already high blocks the next one', () => {
        const bus = createBusDriver();
        const sampleNextBlank = () => {
            waitForMode(bus, 3);
            bus.write('IF', 0);
            waitForMode(bus, 0);

            return bus.read('IF') & INTERRUPT.STAT;
        };

        bus.writeRegisters({LYC: 0, STAT: STAT.COINCIDENCE_SOURCE | STAT.HORIZONTAL_BLANK_SOURCE});
        expect([sampleNextBlank(), sampleNextBlank()]).toEqual([0, INTERRUPT.STAT]);
    });

    test.each([
        ['gb', INTERRUPT.STAT],
        ['gbc', 0],
    ])('on %s, writing STAT in vertical blank sets the flags to %i', (system, expected) => {
        const {read, writeRegisters} = createBusDriver({system});

        writeRegisters({IF: 0, STAT: 0});
        expect(read('IF') & INTERRUPT.ALL).toBe(expected);
    });
});

describe('picture', () => {
    test('a palette write during the transfer splits the line', () => {
        const bus = createBusDriver();

        machine.isDrawing = true;
        waitForMode(bus, 3);
        bus.wait(20);
        bus.write('BGP', 0xff);
        bus.wait(144 * LINE_CYCLES);

        const {frontPixels} = machine.screen;

        expect([frontPixels[60], frontPixels[100], frontPixels[160 + 60]]).toEqual([WHITE, BLACK, BLACK]);
    });

    test('a display that is off shows white, at the normal frame rate', () => {
        const {pixels, cyclesRun} = runFrames(loadProgram('ld a, $FF / ldh [rBGP], a / xor a / ldh [rLCDC], a / halt'), 3);

        expect([new Set(pixels), cyclesRun]).toEqual([new Set([WHITE]), FRAME_DOTS]);
    });

    test('a monochrome game ignores the bank bit of an object', () => {
        const bus = createBusDriver();

        machine.isDrawing = true;
        machine.videoRam.fill(0xff, 0x0800, 0x0810);
        oam.set([16, 8, 0x80, ATTRIBUTE.BANK]);
        bus.write('LCDC', 0x93);
        bus.wait(154 * LINE_CYCLES);
        expect(machine.screen.frontPixels[0]).toBe(BLACK);
    });

    test('color hardware tints a monochrome game', () => {
        const bus = createBusDriver({system: 'gbc', isColor: false});

        machine.isDrawing = true;
        bus.write('BGP', 0x55);
        bus.wait(154 * LINE_CYCLES);
        expect(machine.screen.frontPixels[0]).toBe(0x1bef);
    });

    test.each([
        ['gb', false],
        ['gbc', false],
        ['gbc', true],
    ])('the whole-line path equals the pixel pipeline on %s, color game: %s', (system, isColor) => {
        const nextInteger = createRandomSource(1);

        for (let scene = 0; scene < 4; scene++) {
            createBusDriver({system, isColor});
            const {screen} = machine;

            [machine.videoRam, oam, paletteRam, io.subarray(IO.BGP, IO.WY)].forEach((bytes) => fillRandomly(bytes, nextInteger));

            for (let line = 0; line < 144; line++) {
                const getPixels = () => screen.backPixels.slice(line * 160, (line + 1) * 160);

                do {
                    [IO.SCX, IO.SCY, IO.WX, IO.LCDC].forEach((port) => io.set([nextInteger(256)], port));
                    io[IO.LCDC] |= LCDC.ENABLE;
                    io[IO.WY] = line;
                    startLine(line);
                    video[VIDEO.WINDOW_ROW] = nextInteger(144);
                } while (hasWindowEdgeCase() || hasBackgroundDelayGlitch());

                drawLine();

                const [wholeLine, transferEnd] = [getPixels(), getTransferEnd()];

                expect(TRANSFER_START + 2 * runPixelPipeline(true).endDot).toBe(transferEnd);
                expect(findFirstDifference(wholeLine, getPixels())).toBe(-1);
            }
        }
    });
});

test('a palette that is written in an undrawn frame colors the next drawn one', () => {
    const core = loadProgram('ld a, $10 / ldh [$FF00], a / wait: ldh a, [$FF00] / rra / jr c, wait / ld a, $FF / ldh [rBGP], a');

    runFrames(core, 2);
    core.setInput(1);
    core.runFrame({video: false});
    expect(core.runFrame().pixels[0]).toBe(BLACK);
});
