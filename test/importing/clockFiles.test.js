import {createCore} from '../../modules/cores/index.js';
import {describeResult} from '../../src/lib/importing/describeResults.js';
import {importSaveForGame} from '../../src/lib/importing/importForGame.js';
import {KIB} from '../../src/lib/importing/limits.js';
import {concatBytes, createNoise, encodeLittleEndian} from './builders/bytes.js';
import {CARTRIDGE, RAM_SIZE_CODE, buildGbFile, buildGbaFile} from './builders/games.js';
import {buildZip} from './builders/zips.js';
import {createImportHarness} from './importHarness.js';

const GAME = buildGbFile({cartridgeType: CARTRIDGE.MBC3_CLOCK_RAM, ramSizeCode: RAM_SIZE_CODE.KIB_32});
const SAVE = createNoise(32 * KIB, 32);
const NOW_SECONDS = 1_800_000_000;

// Seconds, minutes, hours and days.
const CLOCK_READING = [9, 7, 5, 3];
const BASE_TIME = NOW_SECONDS - (((3 * 24 + 5) * 60 + 7) * 60 + 9);
const BASE_TIME_FILE = concatBytes(encodeLittleEndian(BASE_TIME, 8));
const FOOTER = concatBytes(...CLOCK_READING.map((value) => encodeLittleEndian(value, 4)), new Uint8Array(24), encodeLittleEndian(NOW_SECONDS, 8));

let harness;

const readImportedClock = () => {
    const core = createCore('gb', {now: () => NOW_SECONDS * 1000});

    core.load(GAME, harness.savesByGameId.get(harness.games[0].id));

    return CLOCK_READING.map((_, index) => core.batterySave()[SAVE.length + index * 4]);
};

beforeEach(() => {
    harness = createImportHarness();
});

it.each([
    ['a 64-bit little-endian base time', BASE_TIME_FILE],
    ['a 32-bit big-endian base time', BASE_TIME_FILE.slice(0, 4).reverse()],
    ['a whole footer', FOOTER],
])('an .rtc file with %s sets the clock', async (_, clockFile) => {
    await harness.importFiles({'a.RTC': clockFile, 'a.srm': SAVE, 'a.gb': GAME});

    expect(readImportedClock()).toEqual(CLOCK_READING);
});

it('a save and its .rtc file give one result', async () => {
    await harness.importFiles({'a.gb': GAME});

    expect(await harness.importFiles({'a.srm': SAVE, 'a.rtc': BASE_TIME_FILE})).toMatchObject([{status: 'saveImported', isClockIgnored: false}]);
});

it('Import save takes a zip of both', async () => {
    const zip = buildZip([
        {path: 'b.rtc', bytes: BASE_TIME_FILE},
        {path: 'b.sav', bytes: SAVE},
    ]);

    await harness.importFiles({'a.gb': GAME});
    await importSaveForGame(harness.context, harness.createSource('backup.zip', zip), harness.games[0]);

    expect(readImportedClock()).toEqual(CLOCK_READING);
});

it("a save's own footer takes precedence", async () => {
    await harness.importFiles({'a.gb': GAME, 'a.sav': concatBytes(SAVE, FOOTER), 'a.rtc': new Uint8Array(8)});

    expect(readImportedClock()).toEqual(CLOCK_READING);
});

it.each([
    ['of an unknown size', GAME, createNoise(32)],
    ['of a GBA game', buildGbaFile(), BASE_TIME_FILE],
])('the save imports without an .rtc file %s, and the player is told', async (_, game, clockFile) => {
    const [, result] = await harness.importFiles({'a.bin': game, 'a.sav': SAVE, 'a.rtc': clockFile});

    expect(describeResult(result)).toMatchObject({title: 'Save imported for a', message: expect.stringContaining('.rtc')});
});

it('an .rtc file alone is refused by name', async () => {
    expect(await harness.importFiles({'a.gb': GAME, 'a.rtc': BASE_TIME_FILE})).toMatchObject([{status: 'imported'}, {code: 'clockWithoutSave'}]);
});
