import {loadCartridge} from './fixtures.js';

const PORT = Object.freeze({DATA: 0x080000c4, DIRECTION: 0x080000c6, CONTROL: 0x080000c8});
const PIN = Object.freeze({CLOCK: 1, DATA: 2, SELECT: 4, RUMBLE: 8});
const COMMAND = Object.freeze({RESET: 0x60, CONTROL: 0x62, DATE_TIME: 0x64, TIME: 0x66});
const HOUR_MS = 3600 * 1000;

// A Thursday, in local time.
const NOW_MS = new Date(2024, 1, 29, 13, 45, 56).getTime();
const NOW_REGISTERS = [0x24, 0x02, 0x29, 4, 0x80 | 0x13, 0x45, 0x56];
const OTHER_REGISTERS = [0x99, 0x06, 0x15, 2, 0x08, 0x30, 0x00];

const sendBit = (cartridge, bit) => {
    cartridge.writeRom(PORT.DATA, PIN.SELECT | (bit << 1));
    cartridge.writeRom(PORT.DATA, PIN.SELECT | (bit << 1) | PIN.CLOCK);
};

const writeClock = (cartridge, command, parameters = []) => {
    cartridge.writeRom(PORT.CONTROL, 1);
    cartridge.writeRom(PORT.DATA, PIN.CLOCK);
    cartridge.writeRom(PORT.DATA, PIN.CLOCK | PIN.SELECT);
    cartridge.writeRom(PORT.DIRECTION, PIN.CLOCK | PIN.DATA | PIN.SELECT);

    for (let index = 7; index >= 0; index--) {
        sendBit(cartridge, (command >> index) & 1);
    }

    for (let index = 0; index < parameters.length * 8; index++) {
        sendBit(cartridge, (parameters[index >> 3] >> (index & 7)) & 1);
    }
};

const readClock = (cartridge, command = COMMAND.DATE_TIME, byteCount = 7) => {
    const bytes = Array(byteCount).fill(0);

    writeClock(cartridge, command | 1);
    cartridge.writeRom(PORT.DIRECTION, PIN.CLOCK | PIN.SELECT);

    for (let index = 0; index < byteCount * 8; index++) {
        sendBit(cartridge, 0);
        bytes[index >> 3] |= ((cartridge.readGpio(PORT.DATA) >> 1) & 1) << (index & 7);
    }

    return bytes;
};

const loadSramCartridge = (options) => loadCartridge({markers: ['SRAM_V113'], nowMs: NOW_MS, ...options});

test('the port is readable only after the game enables it', () => {
    const cartridge = loadCartridge();
    const wasReadable = cartridge.isGpioReadable(PORT.DATA);

    cartridge.writeRom(PORT.CONTROL, 1);

    expect(wasReadable).toBe(false);
    expect([PORT.DATA - 2, PORT.DATA, PORT.CONTROL, PORT.CONTROL + 2].map(cartridge.isGpioReadable)).toEqual([false, true, true, false]);
});

describe('clock', () => {
    test('it starts at the local time', () => {
        expect(readClock(loadSramCartridge())).toEqual(NOW_REGISTERS);
    });

    test('it starts in 24-hour mode with no power failure', () => {
        expect(readClock(loadSramCartridge(), COMMAND.CONTROL, 1)).toEqual([0x40]);
    });

    test('12-hour mode wraps the hour', () => {
        const cartridge = loadSramCartridge();

        writeClock(cartridge, COMMAND.CONTROL, [0]);

        expect(readClock(cartridge, COMMAND.TIME, 3)).toEqual([0x81, 0x45, 0x56]);
    });

    test('a time set by the game advances with wall time', () => {
        const cartridge = loadSramCartridge();

        writeClock(cartridge, COMMAND.DATE_TIME, OTHER_REGISTERS);
        cartridge.startFrame(NOW_MS + 25 * HOUR_MS);

        expect(readClock(cartridge)).toEqual([0x99, 0x06, 0x16, 3, 0x09, 0x30, 0x00]);
    });

    test('setting only the time keeps the date', () => {
        const cartridge = loadSramCartridge();

        writeClock(cartridge, COMMAND.TIME, [0x01, 0x02, 0x03]);

        expect(readClock(cartridge)).toEqual([0x24, 0x02, 0x29, 4, 0x01, 0x02, 0x03]);
    });

    test('a reset sets the first day of 2000', () => {
        const cartridge = loadSramCartridge();

        writeClock(cartridge, COMMAND.RESET);

        expect(readClock(cartridge)).toEqual([0, 1, 1, 0, 0, 0, 0]);
    });

    test('loading an earlier state does not move it', () => {
        const cartridge = loadSramCartridge({nowMs: NOW_MS - HOUR_MS});
        const snapshot = cartridge.machineState.createSnapshot();

        cartridge.startFrame(NOW_MS);
        cartridge.machineState.restoreSnapshot(snapshot);

        expect(readClock(cartridge)).toEqual(NOW_REGISTERS);
    });

    test.each([
        ['setting it changes the battery save', (cartridge) => writeClock(cartridge, COMMAND.DATE_TIME, OTHER_REGISTERS), true],
        ['reading it does not', readClock, false],
    ])('%s', (_, access, expected) => {
        const cartridge = loadSramCartridge();

        access(cartridge);

        expect(cartridge.takeBatteryChanged()).toBe(expected);
    });

    test('the override "off" disconnects it', () => {
        expect(readClock(loadSramCartridge({overrides: {clock: 'off'}}))).toEqual(Array(7).fill(0));
    });
});

describe('clock footer', () => {
    test.each([
        ['no sign of a clock', {}, 0],
        ['the library marker', {markers: ['SRAM_V113', 'SIIRTC_V001']}, 16],
        ['the override "on"', {overrides: {clock: 'on'}}, 16],
        ['the marker and the override "off"', {markers: ['SRAM_V113', 'SIIRTC_V001'], overrides: {clock: 'off'}}, 0],
    ])('its length with %s', (_, options, expected) => {
        expect(loadSramCartridge(options).getBatterySave()).toHaveLength(0x8000 + expected);
    });

    test('once the game uses the clock, it holds the registers, the control byte and the Unix time', () => {
        const cartridge = loadSramCartridge();

        readClock(cartridge);

        const footer = Buffer.from(cartridge.getBatterySave().subarray(0x8000));

        expect([...footer.subarray(0, 8)]).toEqual([0x24, 0x02, 0x29, 4, 0x13, 0x45, 0x56, 0x40]);
        expect(Number(footer.readBigInt64LE(8))).toBe(NOW_MS / 1000);
    });

    test('the clock keeps running while the game is closed', () => {
        const cartridge = loadSramCartridge();

        writeClock(cartridge, COMMAND.DATE_TIME, OTHER_REGISTERS);

        const reopened = loadSramCartridge({battery: cartridge.getBatterySave(), nowMs: NOW_MS + 2 * HOUR_MS});

        expect(readClock(reopened)).toEqual([0x99, 0x06, 0x15, 2, 0x10, 0x30, 0x00]);
    });

    test('an afternoon in 12-hour mode survives a reload', () => {
        const cartridge = loadSramCartridge();

        writeClock(cartridge, COMMAND.CONTROL, [0]);

        expect(readClock(loadSramCartridge({battery: cartridge.getBatterySave()}), COMMAND.TIME, 1)).toEqual([0x81]);
    });

    test('an all-zero footer leaves the local time', () => {
        expect(readClock(loadSramCartridge({battery: new Uint8Array(0x8010)}))).toEqual(NOW_REGISTERS);
    });
});

describe('rumble', () => {
    test.each([
        ['a held pin is reported every frame', PIN.RUMBLE, [PIN.RUMBLE], [true, true]],
        ['a pulse within a frame is reported once', PIN.RUMBLE, [PIN.RUMBLE, 0], [true, false]],
        ['an input pin does not drive the motor', 0, [PIN.RUMBLE], [false, false]],
    ])('%s', (_, direction, values, expected) => {
        const cartridge = loadCartridge();

        cartridge.writeRom(PORT.DIRECTION, direction);
        values.forEach((value) => cartridge.writeRom(PORT.DATA, value));

        expect([cartridge.takeRumble(), cartridge.takeRumble()]).toEqual(expected);
    });
});
