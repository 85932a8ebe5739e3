import {buildGbRom} from '../../dev/cartridges/gb/rom.js';
import {buildGbaRom} from '../../dev/cartridges/gba/rom.js';
import {createCore} from '../../modules/cores/index.js';
import {createCheatMachine} from './cheatMachine.js';

const ORIGINAL_VALUE = 0x3d;
const PATCHED_VALUE = 0xc9;
const WRITTEN_VALUE = 0x63;

// Each program stores an immediate operand to `resultAddress` for ever, and `romPatch` replaces that operand.
const GB_PROGRAM = {
    rom: buildGbRom({colorSupport: 'optional', source: `jp loop\norg $1233\nloop: ld a, ${ORIGINAL_VALUE}\nld [$C000], a\njr loop`}).rom,
    resultAddress: 0xc000,
    romPatch: {format: 'gamegenie', lines: ['C92-34E-19E']},
    writeAddress: 0xc134,
    ramWrite: {format: 'gameshark', lines: ['016334C1']},
};

const GBA_PROGRAM = {
    rom: buildGbaRom({source: `ldr r0, =IWRAM\nldr r2, =loop + 1\nbx r2\npool\norg $08000800\nthumb\nloop: mov r1, #${ORIGINAL_VALUE}\nstrb r1, [r0]\nb loop`})
        .rom,
    resultAddress: 0x03000000,
    romPatch: {format: 'gameshark', lines: ['60000400 000021C9']},
    writeAddress: 0x02000100,
    ramWrite: {format: 'codebreaker', lines: ['32000100 0063']},
};

const startCore = (system, rom) => {
    const core = createCore(system, {now: () => 0});

    core.load(rom);
    core.runFrame();

    return core;
};

const peekAfterFrame = (core, address) => {
    core.runFrame();

    return core.inspect().peek(address);
};

describe.each([
    {system: 'gb', ...GB_PROGRAM},
    {system: 'gbc', ...GB_PROGRAM},
    {system: 'gba', ...GBA_PROGRAM},
])('$system', ({system, rom, resultAddress, romPatch, writeAddress, ramWrite}) => {
    test('a ROM patch changes code that is already running', () => {
        const core = startCore(system, rom);

        core.setCheats([romPatch]);

        expect(peekAfterFrame(core, resultAddress)).toBe(PATCHED_VALUE);
    });

    test('turning a ROM patch off restores the original code', () => {
        const core = startCore(system, rom);

        core.setCheats([romPatch, romPatch]);
        core.runFrame();
        core.setCheats([{...romPatch, enabled: false}]);

        expect(peekAfterFrame(core, resultAddress)).toBe(ORIGINAL_VALUE);
    });

    test("a ROM patch leaves the caller's ROM untouched", () => {
        const romCopy = rom.slice();

        startCore(system, romCopy).setCheats([romPatch]);

        expect(romCopy).toEqual(rom);
    });

    test('a state saved with a patch on does not bring it back', () => {
        const core = startCore(system, rom);

        core.setCheats([romPatch]);
        core.runFrame();

        const state = core.saveState();

        core.setCheats([]);
        core.loadState(state);

        expect(peekAfterFrame(core, resultAddress)).toBe(ORIGINAL_VALUE);
    });

    test('a state saved before the cheats were on does not turn them off', () => {
        const core = startCore(system, rom);
        const state = core.saveState();

        core.setCheats([romPatch, ramWrite]);
        core.loadState(state);

        expect([resultAddress, writeAddress].map((address) => peekAfterFrame(core, address))).toEqual([PATCHED_VALUE, WRITTEN_VALUE]);
    });

    test('cheats stay on when the game is loaded again', () => {
        const core = startCore(system, rom);

        core.setCheats([romPatch, ramWrite]);
        core.load(rom);

        expect([resultAddress, writeAddress].map((address) => peekAfterFrame(core, address))).toEqual([PATCHED_VALUE, WRITTEN_VALUE]);
    });

    test('cheats can be set before the game is loaded', () => {
        const core = createCore(system, {now: () => 0});

        core.setCheats([romPatch]);
        core.load(rom);

        expect(peekAfterFrame(core, resultAddress)).toBe(PATCHED_VALUE);
    });

    test('a new list replaces the earlier one', () => {
        const core = startCore(system, rom);
        const initialValue = core.inspect().peek(writeAddress);

        core.setCheats([ramWrite]);
        core.setCheats([]);

        expect(peekAfterFrame(core, writeAddress)).toBe(initialValue);
    });

    test('cheats run in frames that are not drawn', () => {
        const core = startCore(system, rom);

        core.setCheats([ramWrite]);
        core.runFrame({video: false, audio: false});

        expect(core.inspect().peek(writeAddress)).toBe(WRITTEN_VALUE);
    });
});

describe('a list of GBA cheats', () => {
    const {rom, writeAddress, ramWrite} = GBA_PROGRAM;

    test('is keyed by a master code that is turned off', () => {
        const core = startCore('gba', rom);

        core.setCheats([
            {format: 'codebreaker', lines: ['93C0FFEE 0102'], enabled: false},
            {format: 'codebreaker', lines: ['01C4E19E 8FC8']},
        ]);

        expect(peekAfterFrame(core, writeAddress)).toBe(WRITTEN_VALUE);
    });

    test('ends an open block with its own cheat', () => {
        const core = startCore('gba', rom);

        core.setCheats([{format: 'actionreplay', lines: ['8A200200 00001234', '00200110 00000001']}, ramWrite]);

        expect(peekAfterFrame(core, writeAddress)).toBe(WRITTEN_VALUE);
    });

    test('sees the cheat button for one frame', () => {
        const core = startCore('gba', rom);

        core.setCheats([{format: 'gameshark', lines: ['02000100 00000001', '82100100 00000002']}]);
        core.pressCheatButton();

        expect([peekAfterFrame(core, writeAddress), peekAfterFrame(core, writeAddress)]).toEqual([2, 1]);
    });

    test('stops at the write limit of a frame', () => {
        const core = startCore('gba', rom);

        core.setCheats([{format: 'actionreplay', lines: ['00200000 03FFFF01']}, ramWrite]);

        expect(peekAfterFrame(core, writeAddress)).toBe(1);
    });
});

test('a cheat that holds a value in cartridge RAM marks the battery save as changed only once', () => {
    const {core, engine} = createCheatMachine('gb');

    core.runFrame();
    engine.setCheats([{format: 'gameshark', lines: ['014200A1']}]);

    expect(Array.from({length: 5}, () => core.runFrame().batteryChanged).filter(Boolean)).toHaveLength(1);
});
