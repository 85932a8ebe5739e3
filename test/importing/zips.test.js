import {zipSync} from 'fflate';

import {describeResult} from '../../src/lib/importing/describeResults.js';
import {MIB} from '../../src/lib/importing/limits.js';
import {areBytesEqual, concatBytes, createNoise, encodeLittleEndian} from './builders/bytes.js';
import {buildGbFile, buildGbaFile} from './builders/games.js';
import {ZIP_FLAG, ZIP_METHOD, buildZip, createDeflateBomb} from './builders/zips.js';
import {createImportHarness} from './importHarness.js';

const GAME = buildGbFile();
const GAME_ENTRY = {path: 'Moss Hollow.gb', bytes: GAME};
const OTHER_GAME_ENTRY = {path: 'Snowline.gba', bytes: buildGbaFile()};

let harness;

beforeEach(() => {
    harness = createImportHarness();
});

afterEach(async () => {
    expect(await harness.listOrphanedFiles()).toEqual([]);
});

const importZip = (entries, options) => harness.importFiles({'pack.zip': buildZip(entries, options)});

describe('a zip', () => {
    it.each([
        ['deflated', buildZip([GAME_ENTRY])],
        ['stored', buildZip([{...GAME_ENTRY, method: ZIP_METHOD.STORED}])],
        ['streamed, with zeros in its local header', buildZip([{...GAME_ENTRY, flags: ZIP_FLAG.DATA_DESCRIPTOR}])],
        ['followed by a comment', buildZip([GAME_ENTRY], {comment: 'x'.repeat(60_000)})],
        ['in the Zip64 format', buildZip([GAME_ENTRY], {isZip64: true})],
        ['written by another library', zipSync({roms: {[GAME_ENTRY.path]: GAME}})],
    ])("gives the game's bytes when %s", async (_, zip) => {
        await harness.importFiles({'pack.ZIP': zip});

        expect(areBytesEqual(await harness.files.readBytes(harness.games[0].filePath), GAME)).toBe(true);
    });

    it('gives every game in nested directories', async () => {
        const results = await importZip([{path: 'a/'}, {...GAME_ENTRY, path: 'a/b/Moss Hollow.gb'}, {...OTHER_GAME_ENTRY, path: 'c\\Snowline.bin'}]);

        expect(results).toMatchObject([
            {status: 'imported', title: 'Moss Hollow', archiveName: 'pack.zip'},
            {status: 'imported', title: 'Snowline', archiveName: 'pack.zip'},
        ]);
    });

    it('has no result for macOS metadata and documents', async () => {
        const paths = ['__MACOSX/roms/._Moss Hollow.gb', '._Moss Hollow.gb', '.DS_Store', 'README.txt', 'LICENSE', 'manual.pdf'];

        expect(await importZip([...paths.map((path) => ({path, bytes: createNoise(400)})), GAME_ENTRY])).toMatchObject([{status: 'imported'}]);
    });

    it('holds a duplicate of the loose game', async () => {
        await harness.importFiles({'loose.gb': GAME});

        expect(await importZip([GAME_ENTRY])).toMatchObject([{status: 'duplicate'}]);
    });

    it('writes nothing at an entry path that leaves its directory', async () => {
        const writeBytes = jest.spyOn(harness.files, 'writeBytes');

        await importZip([{...GAME_ENTRY, path: '../../escape.gb'}]);

        expect(writeBytes.mock.calls.map(([path]) => path).join()).not.toContain('escape');
    });

    it.each([
        ['UTF-8', {path: '星のぼうけん.gb'}, '星のぼうけん'],
        ['code page 437', {path: concatBytes('Caf\x82.gb')}, 'Café'],
        ['a Unicode extra field', {path: '___.gb', extra: concatBytes('up', encodeLittleEndian(14, 2), [1, 0, 0, 0, 0], Buffer.from('Лес.gb'))}, 'Лес'],
    ])('decodes an entry name in %s', async (_, entry, title) => {
        expect(await importZip([{...GAME_ENTRY, ...entry}])).toMatchObject([{title}]);
    });

    it('imports an entry with a Shift JIS name, and says why its title may look wrong', async () => {
        // The second byte of the first character is that of a backslash.
        const [result] = await importZip([{...GAME_ENTRY, path: concatBytes('\x83\x5c\x83\x89.gb')}]);

        expect(describeResult(result)).toMatchObject({tone: 'success', message: expect.stringContaining('old text encoding')});
    });

    it('says nothing about a UTF-8 name', async () => {
        const [result] = await importZip([{...GAME_ENTRY, path: 'ソラ.gb'}]);

        expect(describeResult(result)).toEqual({tone: 'success', title: 'Added ソラ'});
    });

    it('still gives its other games when one entry is damaged', async () => {
        expect(await importZip([{...GAME_ENTRY, crc32: 1}, OTHER_GAME_ENTRY])).toMatchObject([{code: 'zipCorrupt'}, {status: 'imported'}]);
    });

    it('stops at a cancel between entries', async () => {
        harness.context.onProgress = ({fileName}) => fileName === OTHER_GAME_ENTRY.path && harness.controller.abort();

        expect(await importZip([GAME_ENTRY, OTHER_GAME_ENTRY])).toMatchObject([{status: 'imported'}, {status: 'cancelled', fileName: 'pack.zip'}]);
    });
});

describe('the refusal of an archive', () => {
    const createEntries = (count, fields) => Array.from({length: count}, (_, index) => ({path: `${index}.gba`, ...fields}));

    it.each([
        ['7z', concatBytes('7z\xbc\xaf\x27\x1c', createNoise(500))],
        ['RAR', concatBytes('Rar!\x1a\x07\x01\x00', createNoise(500))],
        ['password', buildZip([{...GAME_ENTRY, flags: ZIP_FLAG.ENCRYPTED}])],
        ['cut off', buildZip([GAME_ENTRY]).subarray(0, 20_000)],
        ['LZMA', buildZip([{...GAME_ENTRY, method: ZIP_METHOD.LZMA}])],
        ['split', buildZip([GAME_ENTRY], {diskIndex: 1}).subarray(1000)],
        ['damaged', buildZip([{...GAME_ENTRY, data: new Uint8Array(100).fill(0xff)}])],
        ['archive inside a zip', buildZip([{path: 'inner.zip', bytes: buildZip([GAME_ENTRY])}])],
        ['No game in this zip', buildZip([{path: 'readme.txt', bytes: createNoise(10)}])],
        ['No game', buildZip([])],
        ['1,000 files', buildZip(createEntries(1001))],
        ['32 MiB', buildZip([{...GAME_ENTRY, size: 2048 * MIB}])],
        ['1 GiB', buildZip(createEntries(64, {size: 32 * MIB}))],
    ])('says "%s"', async (expectedText, archive) => {
        const results = await harness.importFiles({'pack.zip': archive});

        expect(results.map(({summary, advice}) => `${summary} ${advice}`)).toEqual([expect.stringContaining(expectedText)]);
    });

    it('does not come at exactly 1,000 entries', async () => {
        expect(await importZip([...createEntries(999, {path: 'readme.txt'}), GAME_ENTRY])).toMatchObject([{status: 'imported'}]);
    });

    it('comes at the first entry that inflates past its declared size', async () => {
        expect(await importZip([{...GAME_ENTRY, data: createDeflateBomb(2048)}, OTHER_GAME_ENTRY])).toMatchObject([{code: 'zipEntryOverflow'}]);
    });
});
