import {createHash} from 'node:crypto';

import {removeOrphanedGameFiles} from '../../src/lib/importing/gameFiles.js';
import {repairGame} from '../../src/lib/importing/importForGame.js';
import {importSources} from '../../src/lib/importing/importSources.js';
import {MIB} from '../../src/lib/importing/limits.js';
import {areBytesEqual, concatBytes, createFilledBytes, createNoise, replaceBytes} from './builders/bytes.js';
import {CARTRIDGE, buildGbFile, buildGbaFile} from './builders/games.js';
import {buildZip} from './builders/zips.js';
import {createImportHarness} from './importHarness.js';

let harness;

beforeEach(() => {
    harness = createImportHarness();
});

const createTextWithValidChecksum = () => {
    const text = createFilledBytes(1000, 'e'.charCodeAt(0));

    return replaceBytes(text, {0x14d: -25 * (text[0] + 1)});
};

describe('a game file', () => {
    it('gets a record with the SHA-1 and size of its bytes', async () => {
        const bytes = buildGbFile({colorFlag: 0x80});

        await harness.importFiles({'Meadow Hop (USA).gbc': bytes});

        expect(harness.games).toMatchObject([
            {title: 'Meadow Hop', system: 'gbc', fileHash: createHash('sha1').update(bytes).digest('hex'), sizeBytes: bytes.length, lastPlayedAt: null},
        ]);
    });

    it('is copied unchanged into app storage', async () => {
        await harness.importFiles({'a.gba': buildGbaFile()});

        expect(areBytesEqual(await harness.files.readBytes(harness.games[0].filePath), buildGbaFile())).toBe(true);
    });

    it.each([
        ['mono.GBC', 'gb', buildGbFile()],
        ['dual.gb', 'gbc', buildGbFile({colorFlag: 0x80})],
        ['color.gba', 'gbc', buildGbFile({colorFlag: 0xc0})],
        ['advance.gb', 'gba', buildGbaFile()],
        ['advance.zip', 'gba', buildGbaFile()],
        ['advance.bin', 'gba', buildGbaFile()],
        ['no extension', 'gb', buildGbFile()],
    ])('named %s gets the system %s from its content', async (name, system, bytes) => {
        await harness.importFiles({[name]: bytes});

        expect(harness.games).toMatchObject([{system}]);
    });

    it.each([
        ['a hack with a wrong header checksum', replaceBytes(buildGbFile(), {0x104: 0xce, 0x105: 0xed, 0x106: 0x66, 0x107: 0x66, 0x134: 0x58})],
        ['Advance homebrew with an unfixed header', buildGbaFile().fill(0, 0x04, 0xc0)],
        ['a trimmed dump', buildGbaFile({size: 12_345})],
        ['a padded dump', concatBytes(buildGbFile(), createFilledBytes(100_000, 0xff))],
    ])('imports as %s', async (_, bytes) => {
        expect(await harness.importFiles({game: bytes})).toMatchObject([{status: 'imported'}]);
    });

    it.each([
        ['is empty', new Uint8Array()],
        ['is cut inside its header', buildGbFile().subarray(0, 0x14e)],
        ['holds zeros', new Uint8Array(0x8000)],
        ['holds noise', createNoise(0x8000)],
        ['holds text that happens to match the header checksum', createTextWithValidChecksum()],
        ['starts with an ARM branch and has no header', replaceBytes(buildGbaFile(), {0xb2: 0})],
    ])('is refused when it %s', async (_, bytes) => {
        expect(await harness.importFiles({'game.gb': bytes})).toMatchObject([{status: 'failed', summary: 'Not a supported game file'}]);
    });

    it('is refused with the name of an unsupported cartridge type', async () => {
        const [result] = await harness.importFiles({'pet.gb': buildGbFile({cartridgeType: CARTRIDGE.TAMA5})});

        expect(result.advice).toContain('TAMA5');
    });

    it('takes the title in its header when the platform gives no name', async () => {
        await harness.importFiles({'': buildGbFile()});

        expect(harness.games[0].title).toBe('HEADER TITLE');
    });

    it('is a duplicate under any other name', async () => {
        const results = await harness.importFiles({'a.gb': buildGbFile(), 'b.gb': buildGbFile()});

        expect(results[1]).toMatchObject({status: 'duplicate', title: 'a'});
        expect(harness.games).toHaveLength(1);
    });
});

describe('size limits', () => {
    const importSourceOfSize = async (name, size) => {
        const source = {...harness.createSource(name, []), exceedsSize: async (byteCount) => size > byteCount, copyTo: jest.fn()};
        const [result] = await importSources(harness.context, [source]);

        return {result, source};
    };

    it('accept a monochrome game of exactly 8 MiB', async () => {
        expect(await harness.importFiles({'a.gb': buildGbFile({size: 8 * MIB})})).toMatchObject([{status: 'imported'}]);
    });

    it('refuse a monochrome game over 8 MiB', async () => {
        const [result] = await harness.importFiles({'a.gb': buildGbFile({size: 8 * MIB + 1})});

        expect(result.advice).toContain('8 MiB');
    });

    it.each([
        ['a.gba', 32],
        ['a.zip', 256],
    ])('refuse %s over %i MiB without copying it', async (name, limitMib) => {
        const {result, source} = await importSourceOfSize(name, limitMib * MIB + 1);

        expect(result.advice).toContain(`${limitMib} MiB`);
        expect(source.copyTo).not.toHaveBeenCalled();
    });
});

describe('a batch', () => {
    const MIXED_BATCH = {'a.gb': buildGbFile(), 'notes.txt': createNoise(500), 'copy.gb': buildGbFile(), 'b.gba': buildGbaFile()};

    it('has one result per file, in order', async () => {
        const results = await harness.importFiles(MIXED_BATCH);

        expect(results.map(({fileName, status}) => `${fileName} ${status}`)).toEqual([
            'a.gb imported',
            'notes.txt failed',
            'copy.gb duplicate',
            'b.gba imported',
        ]);
    });

    it('leaves no orphaned file', async () => {
        await harness.importFiles(MIXED_BATCH);

        expect(await harness.listOrphanedFiles()).toEqual([]);
    });

    it('reports progress that never decreases', async () => {
        const fractions = [];

        harness.context.onProgress = ({fraction}) => fractions.push(fraction);
        await harness.importFiles({'pack.zip': buildZip([1, 2].map((seed) => ({path: `${seed}.gb`, bytes: buildGbFile({seed})}))), ...MIXED_BATCH});

        expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
        expect(fractions.at(-1)).toBeGreaterThanOrEqual(0.8);
    });

    it('keeps finished games and cancels the rest', async () => {
        harness.context.onProgress = ({fileName}) => fileName === 'notes.txt' && harness.controller.abort();

        const results = await harness.importFiles(MIXED_BATCH);

        expect(results.map(({status}) => status)).toEqual(['imported', 'cancelled', 'cancelled', 'cancelled']);
        expect(await harness.listOrphanedFiles()).toEqual([]);
    });

    it('releases the sources that a cancel skips', async () => {
        const source = {...harness.createSource('a.gb', buildGbFile()), release: jest.fn()};

        harness.controller.abort();
        await importSources(harness.context, [source]);

        expect(source.release).toHaveBeenCalledTimes(1);
    });

    it('removes the partial copy of a source that fails midway', async () => {
        const copyTo = async (path) => {
            await harness.files.writeBytes(path, createNoise(10));
            throw new Error('Connection lost');
        };
        const results = await importSources(harness.context, [{...harness.createSource('a.gb', []), copyTo}]);

        expect(results).toMatchObject([{code: 'unreadable'}]);
        expect(await harness.listOrphanedFiles()).toEqual([]);
    });

    it('removes the game file when its record cannot be written', async () => {
        harness.context.library.addGame = () => Promise.reject(new Error('Disk full'));

        expect(await harness.importFiles({'a.gb': buildGbFile()})).toMatchObject([{code: 'storageFailed'}]);
        expect(await harness.listOrphanedFiles()).toEqual([]);
    });
});

describe('removeOrphanedGameFiles', () => {
    it('removes the file of an import that was killed before its record was written', async () => {
        await harness.importFiles({'kept.gb': buildGbFile(), 'killed.gba': buildGbaFile()});
        harness.games.pop();
        await removeOrphanedGameFiles(harness.context);

        expect(await harness.files.list('games')).toEqual([harness.games[0].id]);
    });

    it('keeps a directory that has saves and no record', async () => {
        await harness.files.writeBytes('games/lost/game.rom', buildGbFile());
        await harness.files.writeBytes('games/lost/battery/1', createNoise(8192));
        await removeOrphanedGameFiles(harness.context);

        expect(await harness.files.exists('games/lost/battery/1')).toBe(true);
    });
});

describe('a game whose file is missing', () => {
    let game;

    beforeEach(async () => {
        await harness.importFiles({'a.gb': buildGbFile()});
        [game] = harness.games;
        await harness.files.remove(game.filePath);
    });

    it('is repaired by an ordinary import, and keeps its saves', async () => {
        await harness.files.writeBytes(`games/${game.id}/battery/1`, createNoise(8192));

        expect(await harness.importFiles({'renamed.gb': buildGbFile()})).toMatchObject([{status: 'repaired', gameId: game.id}]);
        expect((await harness.files.list(`games/${game.id}`)).sort()).toEqual(['battery', 'game.rom']);
    });

    it('is repaired when a damaged file is in its place', async () => {
        await harness.files.writeBytes(game.filePath, createNoise(100));
        await harness.importFiles({'a.gb': buildGbFile()});

        expect(await harness.files.hashSha1(game.filePath)).toBe(game.fileHash);
    });

    it('is repaired from a zip without adding the other games in it', async () => {
        const zip = buildZip([
            {path: 'other.gba', bytes: buildGbaFile()},
            {path: 'a.gb', bytes: buildGbFile()},
        ]);

        expect(await repairGame(harness.context, harness.createSource('pack.zip', zip), game)).toMatchObject([{status: 'repaired'}]);
        expect(harness.games).toHaveLength(1);
    });

    it('is not repaired with a different game', async () => {
        expect(await repairGame(harness.context, harness.createSource('a.gb', buildGbFile({seed: 2})), game)).toMatchObject([{code: 'differentGame'}]);
        expect(await harness.files.exists(game.filePath)).toBe(false);
    });
});
