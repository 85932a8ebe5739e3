import {buildDemo} from '../support/demoCartridges.js';
import {runCartridge} from './runCartridge.js';

const STARTUP_FRAME_COUNT = 15;
const JUMP_FRAME_COUNT = 50;

const startGame = (system, cartridge, battery) => {
    const game = runCartridge(system, cartridge, battery);

    game.runFrames(STARTUP_FRAME_COUNT);

    return game;
};

const getCoinDigitPixels = ({pixels, width}) => Array.from({length: 8}, (_, row) => [...pixels.subarray((8 + row) * width + 16, (8 + row) * width + 40)]);

describe.each([
    ['meadow-hop', 'gbc'],
    ['meadow-hop', 'gb'],
    ['moss-hollow', 'gb'],
    ['moss-hollow', 'gbc'],
    ['dusk-runner', 'gba'],
])('output of %s on %s', (id, system) => {
    const cartridge = buildDemo(id);
    const {PAD_RIGHT} = cartridge.symbols;

    test('music plays without input', () => {
        const {samples} = startGame(system, cartridge).runFrames(1);

        expect(Math.max(...samples) - Math.min(...samples)).toBeGreaterThan(1000);
    });

    test('the first coin changes the score on screen', () => {
        const game = startGame(system, cartridge);
        const initialDigits = getCoinDigitPixels(game.runFrames(1));

        expect(getCoinDigitPixels(game.runFrames(10, PAD_RIGHT))).toEqual(initialDigits);
        expect(getCoinDigitPixels(game.runFrames(20, PAD_RIGHT))).not.toEqual(initialDigits);
        expect(game.readVariable('coins')).toBe(1);
    });
});

// Moss Hollow runs the same program as Meadow Hop.
describe.each([
    ['meadow-hop', 'gbc'],
    ['dusk-runner', 'gba'],
])('play in %s', (id, system) => {
    const cartridge = buildDemo(id);
    const {PAD_A, PAD_LEFT, PAD_RIGHT, PAD_START, PAD_UP, PLAYER_START_X, GROUND_Y, LEVEL_WIDTH} = cartridge.symbols;

    test.each([
        ['Right', PAD_RIGHT, 10],
        ['Left', PAD_LEFT, -10],
    ])('%s moves the hero one pixel a frame', (name, buttonMask, expectedDistance) => {
        const game = startGame(system, cartridge);

        game.runFrames(10, buttonMask);

        expect(game.readVariable('playerX', 2)).toBe(PLAYER_START_X + expectedDistance);
    });

    test('holding A makes one jump, which ends on the ground', () => {
        const game = startGame(system, cartridge);

        game.runFrames(20, PAD_A);
        expect(game.readVariable('playerY')).toBeLessThan(GROUND_Y - 40);
        game.runFrames(JUMP_FRAME_COUNT, PAD_A);

        expect([game.readVariable('playerY'), game.readVariable('jumpCount')]).toEqual([GROUND_Y, 1]);
    });

    test('the hero lands on a platform', () => {
        const game = startGame(system, cartridge);

        game.runFrames(60, PAD_RIGHT);
        game.runFrames(JUMP_FRAME_COUNT, PAD_A);

        expect(game.readVariable('playerY')).toBe(GROUND_Y - 32);
    });

    test('joypad holds the input mask', () => {
        const game = startGame(system, cartridge);

        game.runFrames(1, PAD_START | PAD_UP);

        expect(game.readVariable('joypad')).toBe(0b0100_1000);
    });

    test('no frame is dropped on a lap of the level', () => {
        const game = startGame(system, cartridge);
        const startCount = game.readVariable('frameCount', 4);

        game.runFrames(LEVEL_WIDTH, PAD_RIGHT);

        expect(game.readVariable('frameCount', 4)).toBe(startCount + LEVEL_WIDTH);
    });

    test('the total continues from the battery save', () => {
        const firstGame = startGame(system, cartridge);

        firstGame.runFrames(30, PAD_RIGHT);

        const secondGame = startGame(system, cartridge, firstGame.core.batterySave());

        secondGame.runFrames(30, PAD_RIGHT);

        expect([secondGame.readVariable('coins'), secondGame.readVariable('savedTotal', 2)]).toEqual([1, 2]);
    });
});

describe('dusk-runner shoulder buttons', () => {
    const cartridge = buildDemo('dusk-runner');
    const {PAD_L, PAD_R, PLAYER_START_X} = cartridge.symbols;
    const sumRed = ({pixels}) => pixels.reduce((sum, pixel) => sum + (pixel & 31), 0);

    test('L darkens the picture', () => {
        const game = startGame('gba', cartridge);
        const initialRed = sumRed(game.runFrames(1));

        expect(sumRed(game.runFrames(45, PAD_L))).toBeLessThan(initialRed * 0.6);
    });

    test('R dashes three pixels a frame', () => {
        const game = startGame('gba', cartridge);

        game.runFrames(10, PAD_R);

        expect(game.readVariable('playerX', 2)).toBe(PLAYER_START_X + 30);
    });
});
