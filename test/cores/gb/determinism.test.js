import {DEMO_CARTRIDGES} from '../../../dev/cartridges/index.js';
import {HEADER, isColorGame} from '../../../modules/cores/gb/cartridge/header.js';
import * as IO from '../../../modules/cores/gb/constants/io.js';
import {createRandomSource} from '../gba/randomSource.js';
import {createBankedRom, fillRandomly, findFirstDifference, loadCore, loadProgram, runFrames} from './harness.js';

const SILENT = {video: false, audio: false};
const CARTRIDGE_TYPES = [0x00, 0x03, 0x06, 0x10, 0x1e, 0xfc, 0xfe, 0xff];
const SEEDS = Array.from({length: 16}, (_, seed) => seed);
const JUMP_TO_START = [0xc3, HEADER.END & 0xff, HEADER.END >> 8];
const PORTS = Object.values(IO);

const getSystem = (seed) => (seed & 8 ? 'gbc' : 'gb');

const createRandomRom = (seed, fillProgram) => {
    const rom = createBankedRom({type: CARTRIDGE_TYPES[seed % 8], ramSizeCode: 2, isColor: seed % 3 !== 0});

    rom.set(JUMP_TO_START, 0x100);
    fillProgram(rom, createRandomSource(seed));

    return rom;
};

/** Random bytes hang within a few instructions, so this program is made of fragments that keep every device busy. */
const fillWithDeviceAccesses = (rom, nextInteger) => {
    const chooseRandom = (list) => list[nextInteger(list.length)];
    const fragments = [
        () => [0x3e, nextInteger(256), 0xe0, chooseRandom(PORTS.filter((port) => port !== IO.DMA && port !== IO.LCDC))], // write a port
        () => [0x3e, nextInteger(256) | (nextInteger(100) === 0 ? 0 : 0x80), 0xe0, IO.LCDC],
        () => [0x3e, 0x80 + nextInteger(32), 0xe0, IO.DMA],
        () => [0xf0, chooseRandom(PORTS), 0x81, 0x4f], // add a port to C
        () => [0x79, 0xea, nextInteger(256), chooseRandom([0x80, 0x98, 0xa0, 0xd0, 0xfe])], // store C
        () => [0x06, nextInteger(256), 0x05, 0x20, 0xfd], // delay loop
        () => [0xf0, IO.STAT, 0xe6, 0x02, 0x20, 0xfa], // poll for a blank
        () => (nextInteger(40) === 0 ? [0x3e, 0x07, 0xe0, IO.TAC, 0xe0, IO.IE, 0x76, 0x00] : []), // HALT
        () => (nextInteger(40) === 0 && isColorGame(rom) ? [0x3e, 0x01, 0xe0, IO.KEY1, 0x10, 0x00] : []), // switch speed
        () => [chooseRandom([0xf3, 0xfb])], // DI or EI
    ];

    rom.fill(0xd9, 0x40, 0x68); // RETI
    rom.set([...Array.from({length: 300}, () => chooseRandom(fragments)()).flat(), ...JUMP_TO_START], HEADER.END);
};

const runFrameInSlices = (core, getSliceDots) => {
    while (!core.runCycles(getSliceDots(), SILENT).frameEnded) {
        // Each slice continues from the last.
    }
};

const expectSameState = (core, reference) => expect(findFirstDifference(core.saveState(), reference.saveState())).toBe(-1);

describe.each(DEMO_CARTRIDGES.filter(({system}) => system !== 'gba'))('$title', ({system, build}) => {
    const FRAME_COUNT = 30;
    const RIGHT_AND_A = 0x11;
    const {rom} = build();
    const startGame = () => {
        const core = loadCore(rom, {system});

        core.setInput(RIGHT_AND_A);

        return core;
    };
    const reference = startGame();
    const referencePixels = runFrames(reference, FRAME_COUNT).pixels;

    test('has the same state without picture and sound', () => {
        const core = startGame();

        runFrames(core, FRAME_COUNT, SILENT);
        expectSameState(core, reference);
    });

    test('has the same state when run one instruction at a time, which skips no loop', () => {
        const core = startGame();

        for (let frame = 0; frame < FRAME_COUNT; frame++) {
            runFrameInSlices(core, () => 1);
        }

        expectSameState(core, reference);
    });

    test('has the same state and picture after moving to another core by named parts', () => {
        const [first, second] = [startGame(), startGame()];

        runFrames(first, FRAME_COUNT - 1, SILENT);
        second.loadState(second.joinState(first.splitState(first.saveState())));
        expect(findFirstDifference(second.runFrame().pixels, referencePixels)).toBe(-1);
        expectSameState(second, reference);
    });

    test('is not changed by peeking at every port', () => {
        const core = startGame();

        runFrames(core, FRAME_COUNT, SILENT);
        PORTS.forEach((port) => core.inspect().peek(0xff00 + port));
        expectSameState(core, reference);
    });
});

describe('random programs', () => {
    test.each(SEEDS)('random bytes with seed %i always finish their frames', (seed) => {
        const core = loadCore(
            createRandomRom(seed, (rom, nextInteger) => fillRandomly(rom.subarray(HEADER.END), nextInteger)),
            {system: getSystem(seed)},
        );

        expect(Array.from({length: 4}, () => core.runFrame().frameEnded)).not.toContain(false);
    });

    test.each(SEEDS)('random device accesses with seed %i give one state, whole or silent in reloaded slices', (seed) => {
        const rom = createRandomRom(seed, fillWithDeviceAccesses);
        const [reference, core] = [loadCore(rom, {system: getSystem(seed)}), loadCore(rom, {system: getSystem(seed)})];
        const nextInteger = createRandomSource(seed);
        const reloadAndChooseSlice = () => {
            core.loadState(core.saveState());

            return 1 + nextInteger(2000);
        };

        for (let frame = 0; frame < 4; frame++) {
            expect(reference.runFrame().frameEnded).toBe(true);
            runFrameInSlices(core, reloadAndChooseSlice);
        }

        expectSameState(core, reference);
    });

    test.each(SEEDS)('random device accesses with seed %i give one state in whole frames, drawn or not', (seed) => {
        const rom = createRandomRom(seed, fillWithDeviceAccesses);
        const [reference, core] = [loadCore(rom, {system: getSystem(seed)}), loadCore(rom, {system: getSystem(seed)})];

        runFrames(reference, 2);
        runFrames(core, 2, SILENT);
        expectSameState(core, reference);
    });

    test.each(SEEDS)('random device accesses with seed %i give one state in mid-line, drawn or not', (seed) => {
        const SLICE_COUNT = 20;
        const SLICE_DOTS = 1001;
        const rom = createRandomRom(seed, fillWithDeviceAccesses);
        const [reference, core] = [loadCore(rom, {system: getSystem(seed)}), loadCore(rom, {system: getSystem(seed)})];

        for (let slice = 0; slice < SLICE_COUNT; slice++) {
            reference.runCycles(SLICE_DOTS);
            core.runCycles(SLICE_DOTS, SILENT);
            expectSameState(core, reference);
        }
    });
});

describe('loadState', () => {
    const createStateWithBadClock = () => {
        const core = loadProgram('nop');
        const namedParts = core.splitState(core.saveState());

        namedParts.fields.times.NOW = 0x7fffffff;

        return core.joinState(namedParts);
    };

    test.each([
        ['truncated', () => loadProgram('nop').saveState().subarray(0, 100), /bytes/],
        ['from another game', () => loadProgram('inc a').saveState(), /different ROM/],
        ['from another system', () => loadProgram('nop', {system: 'gbc'}).saveState(), /not from system/],
        ['out of range', createStateWithBadClock, /out of range/],
    ])('refuses a state that is %s, and leaves the machine untouched', (name, createState, message) => {
        const [core, reference] = [loadProgram('nop'), loadProgram('nop')];

        core.runFrame();
        reference.runFrame();
        expect(() => core.loadState(createState())).toThrow(message);
        expectSameState(core, reference);
    });
});
