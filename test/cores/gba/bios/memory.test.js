import {BIOS_CALL} from '../../../../modules/cores/gba/bios/calls/index.js';
import {IO_ADDRESS} from '../../../../modules/cores/gba/bios/calls/ioAddresses.js';
import {createRandomSource} from '../randomSource.js';
import {DESTINATION, SOURCE, createBios} from './fixtures.js';

const FILL = 1 << 24;
const WORDS = 1 << 26;
const SEQUENCE = Array.from({length: 80}, (_, index) => index + 1);

const repeatBytes = (bytes, count) => Array(count).fill(bytes).flat();

describe('CpuSet and CpuFastSet', () => {
    test.each([
        ['CpuSet copies halfwords', BIOS_CALL.CPU_SET, SOURCE, 3, SEQUENCE.slice(0, 6)],
        ['CpuSet copies words', BIOS_CALL.CPU_SET, SOURCE, WORDS | 3, SEQUENCE.slice(0, 12)],
        ['CpuSet fills halfwords', BIOS_CALL.CPU_SET, SOURCE, FILL | 3, repeatBytes([1, 2], 3)],
        ['CpuSet fills words', BIOS_CALL.CPU_SET, SOURCE, FILL | WORDS | 2, repeatBytes([1, 2, 3, 4], 2)],
        ['CpuSet takes the high bytes from an odd source', BIOS_CALL.CPU_SET, SOURCE + 1, 2, [2, 0, 4, 0]],
        ['CpuSet refuses to read the BIOS', BIOS_CALL.CPU_SET, 0, 4, []],
        ['CpuFastSet rounds up to 8 words', BIOS_CALL.CPU_FAST_SET, SOURCE, 9, SEQUENCE.slice(0, 64)],
        ['CpuFastSet fills', BIOS_CALL.CPU_FAST_SET, SOURCE, FILL | 8, repeatBytes([1, 2, 3, 4], 8)],
        ['CpuFastSet refuses to read the BIOS', BIOS_CALL.CPU_FAST_SET, 0, 8, []],
    ])('%s', (_, number, source, mode, expected) => {
        const bios = createBios();

        bios.writeBytes(source & ~3, SEQUENCE);
        bios.runCall(number, source, DESTINATION, mode);

        expect(bios.readBytes(DESTINATION, expected.length + 1)).toEqual([...expected, 0]);
    });

    test('a destination just above the source repeats the data', () => {
        const bios = createBios();

        bios.writeBytes(SOURCE, SEQUENCE);
        bios.runCall(BIOS_CALL.CPU_SET, SOURCE, SOURCE + 2, 3);

        expect(bios.readBytes(SOURCE, 8)).toEqual(repeatBytes([1, 2], 4));
    });

    test('CpuFastSet of 256 words within EWRAM takes as long as on hardware', () => {
        expect(createBios().runCall(BIOS_CALL.CPU_FAST_SET, SOURCE, DESTINATION, 256)).toBe(3387);
    });
});

describe('RegisterRamReset', () => {
    const runReset = (flags) => {
        const bios = createBios();

        bios.memory.fill(0x55);
        bios.runCall(BIOS_CALL.REGISTER_RAM_RESET, flags);

        return bios.bus;
    };
    const ADDRESS_BY_BIT = [0x0203fffe, 0x03007dfe, 0x050003fe, 0x06017ffe, 0x070003fe, IO_ADDRESS.SIODATA8, IO_ADDRESS.SOUNDCNT_X, IO_ADDRESS.IME];

    test.each([0, 1, 2, 3, 4, 5, 6, 7])('bit %i clears its own area and no other', (bit) => {
        const bus = runReset(1 << bit);

        expect(ADDRESS_BY_BIT.filter((address) => bus.read16(address) === 0)).toEqual([ADDRESS_BY_BIT[bit]]);
    });

    test('the stacks at the end of IWRAM are kept', () => {
        expect(runReset(0xff).read16(0x03007e00)).toBe(0x5555);
    });

    test('the screen is always blanked', () => {
        expect(runReset(0).read16(IO_ADDRESS.DISPCNT)).toBe(0x80);
    });

    test('the affine backgrounds get the identity matrix', () => {
        const bus = runReset(0x80);

        expect([0, 2, 4, 6].map((offset) => bus.read16(IO_ADDRESS.BG3PA + offset))).toEqual([0x100, 0, 0, 0x100]);
    });
});

test('MultiBoot reports failure', () => {
    const bios = createBios();

    bios.runCall(BIOS_CALL.MULTI_BOOT, SOURCE, 1);

    expect(bios.registers[0]).toBe(1);
});

test('every call number returns a bounded cycle count for garbage memory and parameters', () => {
    const getRandom = createRandomSource(1);
    const bios = createBios();
    const garbage = Buffer.from(Array.from({length: 4099}, () => getRandom(256)));

    for (let round = 0; round < 2; round++) {
        for (let number = 0; number < 0x30; number++) {
            bios.memory.fill(garbage);
            bios.runCall(BIOS_CALL.SOUND_DRIVER_INIT, SOURCE);
            bios.writeBytes(SOURCE + 4, garbage.subarray(round));

            const cycles = bios.runCall(number, ...Array.from({length: 4}, () => getRandom(2 ** 32)));

            expect({number, isBounded: Number.isInteger(cycles) && cycles > 0 && cycles < 2 ** 27}).toEqual({number, isBounded: true});
        }
    }
});
