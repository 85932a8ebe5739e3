import {SAVE_ADDRESS, loadCartridge, programFlash, readEepromBlock, selectFlashBank, sendEepromBits, sendFlashCommand, writeEepromBlock} from './fixtures.js';

const readBytes = (cartridge, offsets) => offsets.map((offset) => cartridge.readSave(SAVE_ADDRESS + offset));

test('SRAM repeats every 32 KiB', () => {
    const cartridge = loadCartridge({markers: ['SRAM_V113']});

    cartridge.writeSave(SAVE_ADDRESS + 5, 0x42);

    expect(readBytes(cartridge, [4, 5, 0x8005, 0x1000005])).toEqual([0xff, 0x42, 0x42, 0x42]);
});

describe('Flash', () => {
    const loadFlash = (marker = 'FLASH1M_V103') => loadCartridge({markers: [marker]});

    test.each([
        ['FLASH512_V131', [0x32, 0x1b]],
        ['FLASH1M_V103', [0x62, 0x13]],
    ])('%s identifies as a chip of its size', (marker, expected) => {
        const cartridge = loadFlash(marker);

        sendFlashCommand(cartridge, 0x90);

        expect(readBytes(cartridge, [0, 1])).toEqual(expected);
    });

    test('the reset command ends identification', () => {
        const cartridge = loadFlash();

        sendFlashCommand(cartridge, 0x90);
        sendFlashCommand(cartridge, 0xf0);

        expect(readBytes(cartridge, [0, 1])).toEqual([0xff, 0xff]);
    });

    test('a program command writes exactly one byte', () => {
        const cartridge = loadFlash();

        programFlash(cartridge, 0x10, 0xf0);
        cartridge.writeSave(SAVE_ADDRESS + 0x11, 0x34);

        expect(readBytes(cartridge, [0x10, 0x11])).toEqual([0xf0, 0xff]);
    });

    test('a sector erase clears 4 KiB', () => {
        const cartridge = loadFlash();
        const offsets = [0x0fff, 0x1000, 0x1fff, 0x2000];

        offsets.forEach((offset) => programFlash(cartridge, offset, 0));
        sendFlashCommand(cartridge, 0x80);
        sendFlashCommand(cartridge, 0x30, 0x1000);

        expect(readBytes(cartridge, offsets)).toEqual([0, 0xff, 0xff, 0]);
    });

    test('a chip erase clears both banks', () => {
        const cartridge = loadFlash();

        programFlash(cartridge, 0, 1);
        selectFlashBank(cartridge, 1);
        programFlash(cartridge, 0, 2);
        sendFlashCommand(cartridge, 0x80);
        sendFlashCommand(cartridge, 0x10);

        expect(cartridge.getBatterySave().every((byte) => byte === 0xff)).toBe(true);
    });

    test('an erase without its preparing command does nothing', () => {
        const cartridge = loadFlash();

        programFlash(cartridge, 0, 1);
        sendFlashCommand(cartridge, 0x10);

        expect(readBytes(cartridge, [0])).toEqual([1]);
    });

    test('bank 1 is the second half of the save file', () => {
        const cartridge = loadFlash();

        selectFlashBank(cartridge, 1);
        programFlash(cartridge, 3, 0x77);

        expect([cartridge.getBatterySave()[3], cartridge.getBatterySave()[0x10003]]).toEqual([0xff, 0x77]);
    });
});

describe.each([
    {byteLength: 512, addressBits: 6},
    {byteLength: 8192, addressBits: 14},
])('EEPROM of $byteLength bytes', ({byteLength, addressBits}) => {
    const BLOCK = [0x80, 0x01, 0x23, 0x45, 0x67, 0x89, 0xab, 0xcd];
    const lastBlock = byteLength / 8 - 1;
    const loadEeprom = () => loadCartridge({markers: ['EEPROM_V124']});

    test('its size is learnt from a first read', () => {
        const cartridge = loadEeprom();

        readEepromBlock(cartridge, addressBits, 0);

        expect(cartridge.getBatterySave()).toHaveLength(byteLength);
    });

    test('a first write reports ready and reaches the save file in the order sent', () => {
        const cartridge = loadEeprom();

        writeEepromBlock(cartridge, addressBits, lastBlock, BLOCK);

        expect(cartridge.readEeprom()).toBe(1);
        expect([...cartridge.getBatterySave().subarray(lastBlock * 8)]).toEqual(BLOCK);
    });

    test('once the size is known, a write needs no ready poll', () => {
        const cartridge = loadEeprom();

        readEepromBlock(cartridge, addressBits, 0);
        writeEepromBlock(cartridge, addressBits, 5, BLOCK);

        expect(readEepromBlock(cartridge, addressBits, 5)).toEqual(BLOCK);
    });

    test('a truncated request does not disturb the next one', () => {
        const cartridge = loadEeprom();

        sendEepromBits(cartridge, '10000');
        cartridge.readEeprom();
        writeEepromBlock(cartridge, addressBits, 1, BLOCK);
        cartridge.readEeprom();

        expect(readEepromBlock(cartridge, addressBits, 1)).toEqual(BLOCK);
    });
});

test.each([
    ['the whole region beside a 16 MiB ROM', 0x1000000, [true, true]],
    ['only the last 256 bytes beside a 32 MiB ROM', 0x2000000, [false, true]],
])('EEPROM takes %s', (_, romLength, expected) => {
    const cartridge = loadCartridge({markers: ['EEPROM_V126'], romLength});

    expect([0x0dfffefe, 0x0dffff00].map(cartridge.isEepromAddress)).toEqual(expected);
});
