import fc from 'fast-check';
import {SAVE_ADDRESS, areBytesEqual, createSaveFile, loadCartridge, programFlash, readEepromBlock, selectFlashBank, sendFlashCommand} from './fixtures.js';

const getSaveLength = (cartridge) => cartridge.getBatterySave()?.length ?? null;

const writeSram = (cartridge) => cartridge.writeSave(SAVE_ADDRESS, 1);

const padFile = (file, length, paddingByte) => Uint8Array.from({length}, (_, index) => file[index] ?? paddingByte);

describe('save type detection', () => {
    test.each([
        ['SRAM_V113', 0x8000],
        ['SRAM_F_V102', 0x8000],
        ['FLASH_V126', 0x10000],
        ['FLASH512_V131', 0x10000],
        ['FLASH1M_V103', 0x20000],
        ['EEPROM_V124', 0x200],
        ['FLASHLIGHT', null],
    ])('the marker %s gives a save of length %s', (marker, expected) => {
        expect(getSaveLength(loadCartridge({markers: [marker]}))).toBe(expected);
    });

    describe.each([
        ['no marker', []],
        ['conflicting markers', ['SRAM_V113', 'FLASH_V126', 'EEPROM_V124']],
    ])('with %s', (_, markers) => {
        test.each([
            ['a plain write selects SRAM', writeSram, 0x8000],
            ['a command selects 64 KiB Flash', (cartridge) => programFlash(cartridge, 0, 1), 0x10000],
            ['a bank switch selects 128 KiB Flash', (cartridge) => selectFlashBank(cartridge, 1), 0x20000],
            ['a serial request selects EEPROM', (cartridge) => readEepromBlock(cartridge, 14, 0), 0x2000],
        ])('%s', (__, access, expected) => {
            const cartridge = loadCartridge({markers});

            access(cartridge);

            expect(getSaveLength(cartridge)).toBe(expected);
        });
    });

    test('a Flash game patched to use SRAM can save', () => {
        const cartridge = loadCartridge({markers: ['FLASH_V126']});

        writeSram(cartridge);

        expect(cartridge.readSave(SAVE_ADDRESS)).toBe(1);
    });

    test('an EEPROM game that probes for SRAM finds none', () => {
        const cartridge = loadCartridge({markers: ['EEPROM_V124']});

        writeSram(cartridge);

        expect(cartridge.readSave(SAVE_ADDRESS)).toBe(0xff);
    });

    test('an SRAM game has no EEPROM', () => {
        expect(loadCartridge({markers: ['SRAM_V113']}).isEepromAddress(0x0dffff00)).toBe(false);
    });

    test('a save with data in bank 1 selects 128 KiB Flash', () => {
        const cartridge = loadCartridge({battery: createSaveFile(0x20000)});

        sendFlashCommand(cartridge, 0x90);

        expect(cartridge.readSave(SAVE_ADDRESS)).toBe(0x62);
    });

    test.each([
        ['none', null],
        ['sram', 0x8000],
        ['flash64', 0x10000],
        ['flash128', 0x20000],
        ['eeprom512', 0x200],
        ['eeprom8k', 0x2000],
        ['auto', 0x20000],
    ])('the override %s gives length %s for a game that behaves as 128 KiB Flash', (saveType, expected) => {
        const cartridge = loadCartridge({markers: ['FLASH1M_V103'], overrides: {saveType}});

        selectFlashBank(cartridge, 1);

        expect(getSaveLength(cartridge)).toBe(expected);
    });
});

describe('loading a save', () => {
    test.each([100, 0x200, 0x2000, 0x8000, 0x10000, 0x20000])('%i bytes are returned unchanged while the type is unknown', (length) => {
        const battery = createSaveFile(length);

        expect(areBytesEqual(loadCartridge({battery}).getBatterySave(), battery)).toBe(true);
    });

    test('it is readable before the type is known', () => {
        expect(loadCartridge({battery: createSaveFile(0x8000)}).readSave(SAVE_ADDRESS + 9)).toBe(10);
    });

    test('data beyond the size of the detected chip is kept', () => {
        const battery = createSaveFile(0x20000);

        expect(areBytesEqual(loadCartridge({battery, overrides: {saveType: 'sram'}}).getBatterySave(), battery)).toBe(true);
    });

    test.each([0x00, 0xff])('padding of %i after SRAM is dropped', (paddingByte) => {
        const file = createSaveFile(0x8000);
        const cartridge = loadCartridge({markers: ['SRAM_V113'], battery: padFile(file, 0x10000, paddingByte)});

        expect(areBytesEqual(cartridge.getBatterySave(), file)).toBe(true);
    });

    test('a 512-byte EEPROM padded to 8 KiB answers short addresses', () => {
        const cartridge = loadCartridge({markers: ['EEPROM_V122'], battery: padFile(createSaveFile(0x200), 0x2000, 0xff)});

        expect(readEepromBlock(cartridge, 6, 1)).toEqual([9, 10, 11, 12, 13, 14, 15, 16]);
    });

    test('a short file is completed with erased bytes', () => {
        const file = createSaveFile(100);

        expect(areBytesEqual(loadCartridge({markers: ['SRAM_V113'], battery: file}).getBatterySave(), padFile(file, 0x8000, 0xff))).toBe(true);
    });

    test('any 16 bytes are accepted as a clock footer', () => {
        fc.assert(
            fc.property(fc.uint8Array({minLength: 16, maxLength: 16}), (footer) => {
                expect(getSaveLength(loadCartridge({battery: Uint8Array.of(...createSaveFile(0x200), ...footer)}))).toBe(0x210);
            }),
            {seed: 1},
        );
    });
});

describe('the change signal', () => {
    const loadWrittenSram = () => {
        const cartridge = loadCartridge({markers: ['SRAM_V113']});
        const erasedSnapshot = cartridge.machineState.createSnapshot();

        writeSram(cartridge);

        return {cartridge, erasedSnapshot};
    };

    test('a write that changes a byte is reported once', () => {
        const {cartridge} = loadWrittenSram();

        expect([cartridge.takeBatteryChanged(), cartridge.takeBatteryChanged()]).toEqual([true, false]);
    });

    test('a write of the same value is not reported', () => {
        const {cartridge} = loadWrittenSram();

        cartridge.takeBatteryChanged();
        writeSram(cartridge);

        expect(cartridge.takeBatteryChanged()).toBe(false);
    });

    test('loading a state restores the contents without reporting a change', () => {
        const {cartridge, erasedSnapshot} = loadWrittenSram();

        cartridge.takeBatteryChanged();
        cartridge.machineState.restoreSnapshot(erasedSnapshot);

        expect([cartridge.readSave(SAVE_ADDRESS), cartridge.takeBatteryChanged()]).toEqual([0xff, false]);
    });
});
