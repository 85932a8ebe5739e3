import {HEADER} from '../../../modules/cores/gb/cartridge/header.js';
import {BANK_BYTE_LENGTH, createBankedRom, loadCore} from './harness.js';

const MBC5 = 0x19;
const MAX_BANK_COUNT = 512;
const ENTRY_POINT = 0x100;
const LOAD_B = 0x06;

const encodeJump = (address) => [0xc3, address & 0xff, address >> 8];

/** The program repeats `ld b, value`. */
const loadConstantProgram = (value, bankCount = 2) => {
    const rom = createBankedRom({type: MBC5, bankCount});

    rom.set(encodeJump(HEADER.END), ENTRY_POINT);
    rom.set([LOAD_B, value, ...encodeJump(HEADER.END)], HEADER.END);

    return loadCore(rom);
};

const runAndReadB = (core) => {
    core.runCycles(100);

    return core.inspect().registers.b;
};

test('interleaved cores each run their own ROM', () => {
    const cores = [1, 2].map((value) => loadConstantProgram(value));

    expect([...cores, ...cores].map(runAndReadB)).toEqual([1, 2, 1, 2]);
});

test('a ROM that was evicted is cached again', () => {
    const cores = [1, 2, 3].map((value) => loadConstantProgram(value, MAX_BANK_COUNT));

    expect([...cores, ...cores].map(runAndReadB)).toEqual([1, 2, 3, 1, 2, 3]);
});

test('a patch reaches a ROM that is already cached', () => {
    const core = loadConstantProgram(1);

    runAndReadB(core);
    core.cheatTarget.getRom()[HEADER.END + 1] = 9;
    core.cheatTarget.handleRomChanged(HEADER.END + 1, 1);
    expect(runAndReadB(core)).toBe(9);
});

test('an instruction at the end of bank 0 takes its operand from the mapped bank', () => {
    const SELECT_BANK_3 = [0x3e, 3, 0xea, 0x00, 0x20];
    const rom = createBankedRom({type: MBC5, bankCount: 4});

    rom.set([...SELECT_BANK_3, ...encodeJump(BANK_BYTE_LENGTH - 1)], ENTRY_POINT);
    rom[BANK_BYTE_LENGTH - 1] = LOAD_B;
    expect(runAndReadB(loadCore(rom))).toBe(3);
});
