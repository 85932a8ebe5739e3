import {createCore} from '../../modules/cores/index.js';
import {parseGameHeader} from '../../src/lib/importing/gameHeader.js';
import {importSaveForGame} from '../../src/lib/importing/importForGame.js';
import {KIB} from '../../src/lib/importing/limits.js';
import {convertSave} from '../../src/lib/importing/saves/convertSave.js';
import {areBytesEqual, concatBytes, createFilledBytes, createNoise} from './builders/bytes.js';
import {CARTRIDGE, RAM_SIZE_CODE, buildGbFile, buildGbaFile} from './builders/games.js';
import {buildGameSharkSpSave, buildRzipSave, buildSharkPortSave} from './builders/saves.js';
import {buildZip} from './builders/zips.js';
import {createImportHarness} from './importHarness.js';

const HEADER = {
    gb: parseGameHeader(buildGbFile()),
    clock: parseGameHeader(buildGbFile({cartridgeType: CARTRIDGE.MBC3_CLOCK_RAM, ramSizeCode: RAM_SIZE_CODE.KIB_32})),
    clockOnly: parseGameHeader(buildGbFile({cartridgeType: CARTRIDGE.MBC3_CLOCK, ramSizeCode: RAM_SIZE_CODE.NONE})),
    mbc2: parseGameHeader(buildGbFile({cartridgeType: CARTRIDGE.MBC2_BATTERY, ramSizeCode: RAM_SIZE_CODE.NONE})),
    noBattery: parseGameHeader(buildGbFile({cartridgeType: CARTRIDGE.ROM_ONLY})),
    gba: parseGameHeader(buildGbaFile()),
};
const SAVE_8_KIB = createNoise(8 * KIB, 8);
const SAVE_32_KIB = createNoise(32 * KIB, 32);
const SAVE_128_KIB = createNoise(128 * KIB, 128);

const createPadding = (kibCount) => createFilledBytes(kibCount * KIB, 0xff);

describe('convertSave', () => {
    it.each([
        ['a plain monochrome save', HEADER.gb, SAVE_8_KIB],
        ['a 48-byte clock footer', HEADER.clock, concatBytes(SAVE_32_KIB, createNoise(48))],
        ['a 44-byte clock footer', HEADER.clock, concatBytes(SAVE_32_KIB, createNoise(44))],
        ['a footer alone, for a clock cartridge with no RAM', HEADER.clockOnly, createNoise(48)],
        ['one MBC2 cell per byte', HEADER.mbc2, createNoise(512)],
        ['a small EEPROM', HEADER.gba, createNoise(512)],
        ['flash with a 16-byte clock footer', HEADER.gba, concatBytes(SAVE_128_KIB, createNoise(16))],
        ['padded SRAM, which the core cuts', HEADER.gba, concatBytes(SAVE_32_KIB, createPadding(32))],
    ])('keeps %s', (_, header, save) => {
        expect(areBytesEqual(convertSave(save, header), save)).toBe(true);
    });

    it.each([
        ['padding past the cartridge RAM', HEADER.gb, concatBytes(SAVE_8_KIB, createPadding(120)), SAVE_8_KIB],
        ['a clock footer, when the cartridge has no clock', HEADER.gb, concatBytes(SAVE_8_KIB, createNoise(48)), SAVE_8_KIB],
        ['the unused EEPROM of a combined .srm', HEADER.gba, concatBytes(SAVE_128_KIB, createPadding(8)), SAVE_128_KIB],
        ['the unused flash of a combined .srm', HEADER.gba, concatBytes(createPadding(128), SAVE_8_KIB), SAVE_8_KIB],
        ['RetroArch compression in several chunks', HEADER.gba, buildRzipSave(concatBytes(createPadding(128), SAVE_8_KIB)), SAVE_8_KIB],
        ['a SharkPort container', HEADER.gba, buildSharkPortSave(SAVE_32_KIB), SAVE_32_KIB],
        ['a GameShark SP container', HEADER.gba, buildGameSharkSpSave(SAVE_128_KIB), SAVE_128_KIB],
    ])('removes %s', (_, header, save, expectedSave) => {
        expect(areBytesEqual(convertSave(save, header), expectedSave)).toBe(true);
    });

    it('unpacks two MBC2 cells per byte, low half first', () => {
        expect([...convertSave(concatBytes([0x21, 0x43], new Uint8Array(254)), HEADER.mbc2)]).toEqual([1, 2, 3, 4, ...new Array(508).fill(0)]);
    });

    it.each([
        ['a size that no cartridge has', HEADER.gba, createNoise(40_000), 'unsupportedSave'],
        ['a save smaller than the cartridge RAM', HEADER.clock, SAVE_8_KIB, 'unsupportedSave'],
        ['a blank save', HEADER.gb, createPadding(8), 'saveBlank'],
        ['a game with no battery', HEADER.noBattery, SAVE_8_KIB, 'gameWithoutBattery'],
        ['a Goomba container', HEADER.gb, concatBytes('\xd8\x31\xa7\x57', createNoise(64 * KIB - 4)), 'unsupportedSaveContainer'],
        ['a cut container', HEADER.gba, buildRzipSave(SAVE_32_KIB).subarray(0, 1000), 'saveCorrupt'],
        ['a container that inflates past its declared size', HEADER.gba, buildRzipSave(createPadding(128), {declaredSize: 512}), 'saveCorrupt'],
    ])('refuses %s', (_, header, save, code) => {
        expect(() => convertSave(save, header)).toThrow(expect.objectContaining({code}));
    });
});

describe('a core that loads a converted save', () => {
    const buildMarkedGbaFile = (marker) => concatBytes(buildGbaFile(), marker.padEnd(16, '\0'));
    const clockGame = buildGbFile({cartridgeType: CARTRIDGE.MBC3_CLOCK_RAM, ramSizeCode: RAM_SIZE_CODE.KIB_32});

    it.each([
        ['padded monochrome RAM', buildGbFile(), concatBytes(SAVE_8_KIB, createPadding(24)), SAVE_8_KIB, 0],
        ['RAM with a 44-byte clock footer', clockGame, concatBytes(SAVE_32_KIB, new Uint8Array(44)), SAVE_32_KIB, 48],
        ['padded SRAM', buildMarkedGbaFile('SRAM_V113'), concatBytes(SAVE_32_KIB, createPadding(32)), SAVE_32_KIB, 0],
        ['SRAM in a combined .srm', buildMarkedGbaFile('SRAM_V113'), concatBytes(SAVE_32_KIB, createPadding(104)), SAVE_32_KIB, 0],
        ['EEPROM in a combined .srm', buildMarkedGbaFile('EEPROM_V124'), concatBytes(createPadding(128), SAVE_8_KIB), SAVE_8_KIB, 0],
        ['flash with a clock footer', buildMarkedGbaFile('FLASH1M_V103'), concatBytes(SAVE_128_KIB, new Uint8Array(16)), SAVE_128_KIB, 16],
    ])('holds the memory of %s', (_, rom, save, expectedMemory, footerLength) => {
        const header = parseGameHeader(rom);
        const core = createCore(header.system, {now: () => 0});

        core.load(rom, convertSave(save, header));

        const battery = core.batterySave();

        expect(areBytesEqual(battery.subarray(0, battery.length - footerLength), expectedMemory)).toBe(true);
    });
});

describe('importing a save', () => {
    let harness;

    beforeEach(() => {
        harness = createImportHarness();
    });

    const hasSave = (game, expectedSave) => areBytesEqual(harness.savesByGameId.get(game.id), expectedSave);

    it.each(['Snowline (USA).sav', 'SNOWLINE (USA).SRM', 'Snowline (USA).gba.sav'])('pairs %s with the game that follows it in the batch', async (name) => {
        await harness.importFiles({[name]: SAVE_32_KIB, 'Snowline (USA).gba': buildGbaFile()});

        expect(hasSave(harness.games[0], SAVE_32_KIB)).toBe(true);
    });

    it('prefers the game in the same directory of a zip', async () => {
        const entries = [
            {path: 'first/game.gba', bytes: buildGbaFile({seed: 1})},
            {path: 'second/game.gba', bytes: buildGbaFile({seed: 2})},
            {path: 'second/game.sav', bytes: SAVE_32_KIB},
        ];

        await harness.importFiles({'pack.zip': buildZip(entries)});

        expect([...harness.savesByGameId.keys()]).toEqual([harness.games[1].id]);
    });

    it('pairs a lone save with the library game of that title', async () => {
        await harness.importFiles({'Snowline (USA).gba': buildGbaFile()});

        expect(await harness.importFiles({'Snowline (U) [!].srm': SAVE_32_KIB})).toMatchObject([{status: 'saveImported', title: 'Snowline'}]);
    });

    it('does not guess between two games of the same name', async () => {
        const results = await harness.importFiles({'a.sav': SAVE_8_KIB, 'a.gb': buildGbFile(), 'a.gba': buildGbaFile()});

        expect(results[0].code).toBe('saveAmbiguous');
    });

    it('does not let a second save in the batch replace the first', async () => {
        await harness.importFiles({'a.gba': buildGbaFile(), 'a.sav': SAVE_32_KIB, 'a.srm': SAVE_8_KIB});

        expect(hasSave(harness.games[0], SAVE_32_KIB)).toBe(true);
    });

    it('refuses a save that matches no game', async () => {
        expect(await harness.importFiles({'a.sav': SAVE_8_KIB})).toMatchObject([{code: 'saveWithoutGame'}]);
    });

    describe('for a chosen game', () => {
        const importSave = async (name, bytes) => {
            await harness.importFiles({'a.gba': buildGbaFile()});

            return importSaveForGame(harness.context, harness.createSource(name, bytes), harness.games[0]);
        };

        it.each([
            ['backup.dat', SAVE_32_KIB],
            ['backup.zip', buildZip([{path: 'other name.srm', bytes: SAVE_32_KIB}])],
        ])('takes %s', async (name, bytes) => {
            await importSave(name, bytes);

            expect(hasSave(harness.games[0], SAVE_32_KIB)).toBe(true);
        });

        it('refuses a game that has the size of a save', async () => {
            expect(await importSave('b.gb', buildGbFile())).toMatchObject([{code: 'unsupportedSave'}]);
        });
    });
});
