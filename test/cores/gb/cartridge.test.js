import {HEADER} from '../../../modules/cores/gb/cartridge/header.js';
import {BANK_BYTE_LENGTH, createBankedRom, createBusDriver, loadCore, loadProgram, runFrames} from './harness.js';

const TYPE = {MBC1: 0x03, MBC2: 0x06, MBC3_CLOCK: 0x10, MBC3: 0x13, MBC5: 0x1b, MBC5_RUMBLE: 0x1e, CAMERA: 0xfc, HUC3: 0xfe, HUC1: 0xff};
const RAM_BYTE_LENGTH = 0x2000;
const EPOCH = Date.UTC(2020, 0, 1);
const MINUTE = 60_000;

const emitStores = (...stores) => stores.map(([address, value]) => `ld a, ${value} / ld [${address}], a`).join(' / ');

const ENABLE_RAM = emitStores([0, 0x0a]);

const loadWithRam = (source, cartridgeType, options) => loadProgram(source, {cartridgeType, ramByteLength: RAM_BYTE_LENGTH, ...options});

describe('mappers', () => {
    test.each([
        ['MBC1 maps bank 0 as 1', TYPE.MBC1, 64, {0x2000: 0x20, 0x4000: 1}, 33],
        ['MBC2 selects by address bit 8', TYPE.MBC2, 16, {0x0100: 5, 0x2000: 7}, 5],
        ['MBC3 has seven bank bits', TYPE.MBC3, 128, {0x2000: 0x80}, 1],
        ['MBC30 has eight bank bits', TYPE.MBC3, 256, {0x2000: 0x80}, 128],
        ['MBC5 has a ninth bank bit', TYPE.MBC5, 512, {0x2000: 2, 0x3000: 1}, 258],
        ['HuC1 wraps at the end of ROM', TYPE.HUC1, 8, {0x2000: 11}, 3],
        ['HuC3 can map bank 0', TYPE.HUC3, 8, {0x2000: 0}, 0],
    ])('%s', (name, type, bankCount, writes, expectedBank) => {
        const {read, write} = createBusDriver({type, bankCount});

        Object.entries(writes).forEach(([address, value]) => write(Number(address), value));
        expect(read(0x4000) | (read(0x4001) << 8)).toBe(expectedBank);
    });

    test('a second header marks an MBC1 multicart', () => {
        const rom = createBankedRom({type: TYPE.MBC1, bankCount: 64});

        [0, 16].forEach((bank) => rom.set([1, 2, 3], bank * BANK_BYTE_LENGTH + HEADER.LOGO));

        const {read, write} = createBusDriver({rom});

        write(0x4000, 1);
        expect(read(0x4000)).toBe(17);
    });

    test.each([
        [0x22, 'MBC7'],
        [0x0b, 'MMM01'],
        [0x42, 'type 0x42'],
    ])('type %i is refused by name', (type, name) => {
        expect(() => loadCore(createBankedRom({type}))).toThrow(`Unsupported cartridge type: ${name}`);
    });

    test('rumble is reported for each frame in which the motor ran', () => {
        const core = loadWithRam(emitStores([0x4000, 8], [0x4000, 0]), TYPE.MBC5_RUMBLE);

        expect([core.runFrame().rumble, core.runFrame().rumble]).toEqual([true, false]);
    });
});

describe('battery save', () => {
    const SAVE_FOREVER = `${ENABLE_RAM} / again: ${emitStores([0xa001, 0x42])} / jr again`;

    test('is null without a battery', () => {
        expect(loadProgram('nop').batterySave()).toBeNull();
    });

    test('only a write that changes a byte is reported', () => {
        const core = loadWithRam(SAVE_FOREVER, TYPE.MBC5);

        expect([core.runFrame().batteryChanged, core.runFrame().batteryChanged, core.batterySave()[1]]).toEqual([true, false, 0x42]);
    });

    test('disabled RAM ignores writes', () => {
        expect(loadWithRam(emitStores([0xa000, 1]), TYPE.MBC1).runFrame().batteryChanged).toBe(false);
    });

    test('loading a state with another save is not reported', () => {
        const [saved, fresh] = [loadWithRam(SAVE_FOREVER, TYPE.MBC5), loadWithRam(SAVE_FOREVER, TYPE.MBC5)];

        saved.runFrame();
        fresh.loadState(saved.saveState());
        expect(fresh.runFrame().batteryChanged).toBe(false);
    });

    test.each([3, 0x8000])('a file of %i bytes is fitted to the RAM', (byteLength) => {
        const save = loadWithRam('nop', TYPE.MBC5, {battery: new Uint8Array(byteLength).fill(7)}).batterySave();

        expect([save.length, save[2]]).toEqual([RAM_BYTE_LENGTH, 7]);
    });

    test.each([
        ['packed', Uint8Array.from({length: 256}, () => 0x21)],
        ['unpacked', Uint8Array.from({length: 512}, (_, index) => 1 + (index % 2))],
    ])('MBC2 takes the %s form', (name, battery) => {
        expect([...loadProgram('nop', {cartridgeType: TYPE.MBC2, battery}).batterySave().subarray(510)]).toEqual([0xf1, 0xf2]);
    });
});

describe('cartridge clock', () => {
    const emitHuc3Command = (command) => emitStores([0, 0x0b], [0xa000, command], [0, 0x0d], [0xa000, 0]);
    const SELECT_MINUTES = {
        [TYPE.MBC3_CLOCK]: `${ENABLE_RAM} / ${emitStores([0x4000, 9], [0x6000, 0], [0x6000, 1])}`,
        [TYPE.HUC3]: [...[0x60, 0x40, 0x50, 0x10].map(emitHuc3Command), emitStores([0, 0x0c])].join(' / '),
    };

    const loadClockReader = (type, options) => loadWithRam(`again: ${SELECT_MINUTES[type]} / ld a, [$A000] / and $0F / ld b, a / jr again`, type, options);

    const readMinutes = (core) => {
        runFrames(core, 2);

        return core.inspect().registers.b;
    };

    describe.each([
        ['MBC3', TYPE.MBC3_CLOCK],
        ['HuC3', TYPE.HUC3],
    ])('%s', (name, type) => {
        test('follows wall time, even across a state load', () => {
            let time = EPOCH;
            const core = loadClockReader(type, {now: () => time});
            const earlierState = core.saveState();

            time += 7 * MINUTE;
            expect(readMinutes(core)).toBe(7);
            core.loadState(earlierState);
            expect(readMinutes(core)).toBe(7);
        });

        test('counts the time between sessions', () => {
            const battery = loadClockReader(type, {now: () => EPOCH}).batterySave();

            expect(readMinutes(loadClockReader(type, {battery, now: () => EPOCH + 5 * MINUTE}))).toBe(5);
        });
    });

    test.each([48, 44])('MBC3 reads a footer of %i bytes, and writes 48', (footerByteLength) => {
        const battery = new Uint8Array(RAM_BYTE_LENGTH + footerByteLength);

        battery[RAM_BYTE_LENGTH + 4] = 3;
        new DataView(battery.buffer).setUint32(RAM_BYTE_LENGTH + 40, EPOCH / 1000, true);

        const core = loadClockReader(TYPE.MBC3_CLOCK, {battery, now: () => EPOCH + MINUTE});

        expect([readMinutes(core), core.batterySave().length]).toEqual([4, RAM_BYTE_LENGTH + 48]);
    });

    describe('a HuC3 footer of 17 bytes', () => {
        const CURRENT_TIME_OFFSET = RAM_BYTE_LENGTH + 8;

        const loadShortFooter = ({minute, day, elapsedMinutes}) => {
            const battery = new Uint8Array(RAM_BYTE_LENGTH + 17);
            const footer = new DataView(battery.buffer, RAM_BYTE_LENGTH);

            footer.setUint32(0, EPOCH / 1000, true);
            footer.setUint16(8, minute, true);
            footer.setUint16(10, day, true);

            return loadClockReader(TYPE.HUC3, {battery, now: () => EPOCH + elapsedMinutes * MINUTE});
        };

        test('gives the game its minute plus the time since its timestamp', () => {
            expect(readMinutes(loadShortFooter({minute: 3, day: 0, elapsedMinutes: 2}))).toBe(5);
        });

        test('is saved again as 136 bytes with the same minute and day', () => {
            const save = loadShortFooter({minute: 0x321, day: 0x654, elapsedMinutes: 0}).batterySave();

            expect(save).toHaveLength(RAM_BYTE_LENGTH + 136);
            expect([...save.subarray(CURRENT_TIME_OFFSET, CURRENT_TIME_OFFSET + 3)]).toEqual([0x21, 0x43, 0x65]);
        });
    });
});

describe('camera cartridge', () => {
    const CAPTURE_CYCLES = 32446 + 512;

    const startCapture = ({exposure = 0x0300, thresholds = [0x8c, 0x98, 0xb0], cameraFrame = () => new Uint8Array(128 * 112).fill(2)}) => {
        const bus = createBusDriver({type: TYPE.CAMERA, cameraFrame});

        bus.write(0x4000, 0x10);
        [0, exposure >> 8, exposure & 0xff, 0, 0, ...Array(16).fill(thresholds).flat()].forEach((value, index) => bus.write(0xa001 + index, value));
        bus.write(0xa000, 1);

        return bus;
    };

    const captureColor = (options) => {
        const {read, wait, write} = startCapture(options);

        wait(10 * CAPTURE_CYCLES);
        write(0x4000, 0);

        return (read(0xa100) & 1) | (read(0xa101) & 2);
    };

    test('is busy for a time that depends on the exposure', () => {
        const {read, wait} = startCapture({exposure: 10});

        wait(CAPTURE_CYCLES + 160 - 2);
        expect([read(0xa000), read(0xa000)]).toEqual([1, 0]);
    });

    test('asks the host for one frame for each capture', () => {
        const cameraFrame = jest.fn(() => new Uint8Array(128 * 112));

        captureColor({cameraFrame});
        expect(cameraFrame).toHaveBeenCalledTimes(1);
    });

    test('a longer exposure gives a lighter picture', () => {
        expect([0x0010, 0x0300, 0x2000].map((exposure) => captureColor({exposure}))).toEqual([3, 1, 0]);
    });

    test('higher thresholds give a darker picture', () => {
        expect(captureColor({thresholds: [0xa0, 0xc0, 0xe0]})).toBe(2);
    });
});
