import {importPatchForGame} from '../../src/lib/importing/importForGame.js';
import {MIB} from '../../src/lib/importing/limits.js';
import {applyPatch} from '../../src/lib/importing/patches/applyPatch.js';
import {areBytesEqual, concatBytes, createFilledBytes, createNoise, encodeBigEndian, replaceBytes} from './builders/bytes.js';
import {buildGbFile} from './builders/games.js';
import {buildBpsPatch, buildIpsPatch, buildUpsPatch, encodeSourceCopy, encodeSourceRead, encodeTargetCopy, encodeTargetRead} from './builders/patches.js';
import {buildZip} from './builders/zips.js';
import {createImportHarness} from './importHarness.js';

const SOURCE = concatBytes('abcdefgh');

const applyToText = async (patch) => Buffer.from(await applyPatch(SOURCE, patch)).toString('latin1');

describe('an IPS patch', () => {
    it.each([
        ['replaces bytes', 'PATCH\0\0\x02\0\x02XYEOF', 'abXYefgh'],
        ['fills a run', 'PATCH\0\0\x01\0\0\0\x03-EOF', 'a---efgh'],
        ['grows the file with zeros', 'PATCH\0\0\x0a\0\x01ZEOF', 'abcdefgh\0\0Z'],
        ['truncates the file', 'PATCHEOF\0\0\x03', 'abc'],
        ['may have metadata after its end marker', 'PATCH\0\0\0\0\x01XEOF{"title":"x"}', 'Xbcdefgh'],
    ])('%s', async (_, patch, expectedText) => {
        expect(await applyToText(concatBytes(patch))).toBe(expectedText);
    });

    it.each([[[]], [encodeBigEndian(5 * MIB, 3)]])('writes at the offset that spells EOF, with the trailer %j', async (trailer) => {
        const target = await applyPatch(SOURCE, buildIpsPatch([{offset: 0x454f46, bytes: [7]}], trailer));

        expect(target[0x454f46]).toBe(7);
    });

    it('is refused when it is truncated', async () => {
        await expect(applyToText(concatBytes('PATCH\0\0\x02\0\x02XY'))).rejects.toMatchObject({code: 'patchCorrupt'});
    });
});

describe('a UPS patch', () => {
    it.each([
        ['changes', replaceBytes(createNoise(70_000), {0: 1, 200: 2, 201: 3, 69_999: 4})],
        ['grows', concatBytes(createNoise(70_000), createFilledBytes(200_000, 0xff))],
        ['shrinks', createNoise(1000, 5)],
    ])('%s the file', async (_, target) => {
        const source = createNoise(70_000);

        expect(areBytesEqual(await applyPatch(source, buildUpsPatch({source, target})), target)).toBe(true);
    });
});

describe('a BPS patch', () => {
    it.each([
        ['reads the source and its own bytes', 'abXYef', [encodeSourceRead(2), encodeTargetRead('XY'), encodeSourceRead(2)]],
        ['copies forwards and backwards in the source', 'ghab', [encodeSourceCopy(2, 6), encodeSourceCopy(2, -8)]],
        ['repeats a pattern by an overlapping copy', 'xyzyzyzyzy', [encodeTargetRead('xyz'), encodeTargetCopy(7, 1)]],
    ])('%s', async (_, expectedText, actions) => {
        expect(await applyToText(buildBpsPatch({source: SOURCE, target: concatBytes(expectedText), actions, metadata: '<notes/>'}))).toBe(expectedText);
    });

    it.each([
        ['copies target bytes that do not exist yet', [encodeTargetCopy(4, 0)]],
        ['copies from outside the source', [encodeSourceCopy(4, 6)]],
        ['gives a result with the wrong checksum', [encodeSourceRead(4)]],
    ])('is refused when it %s', async (_, actions) => {
        await expect(applyToText(buildBpsPatch({source: SOURCE, target: concatBytes('wxyz'), actions}))).rejects.toMatchObject({code: 'patchCorrupt'});
    });
});

describe.each([
    ['UPS', buildUpsPatch],
    ['BPS', buildBpsPatch],
])('the checksums of a %s patch', (_, buildPatch) => {
    const target = concatBytes('abcdWXYZ');
    const patch = buildPatch({source: SOURCE, target});

    it.each([
        ['patchWrongBase', concatBytes('Abcdefgh'), patch],
        ['patchAlreadyApplied', target, patch],
        ['patchCorrupt', SOURCE, replaceBytes(patch, {9: patch[9] ^ 1})],
        ['gameTooLarge', SOURCE, buildPatch({source: SOURCE, target, targetSize: 2048 * MIB})],
    ])('lead to the refusal %s', async (code, source, refusedPatch) => {
        await expect(applyPatch(source, refusedPatch)).rejects.toMatchObject({code});
    });
});

describe('importPatchForGame', () => {
    const ORIGINAL = buildGbFile({size: MIB});
    const IPS_PATCH = buildIpsPatch([{offset: 900_000, bytes: [1, 2]}]);
    let harness;

    beforeEach(async () => {
        harness = createImportHarness();
        await harness.importFiles({'Moss Hollow.gb': ORIGINAL});
    });

    afterEach(async () => {
        expect(await harness.listOrphanedFiles()).toEqual([]);
    });

    const importPatch = (name, bytes) => importPatchForGame(harness.context, harness.createSource(name, bytes), harness.games[0]);

    it('adds the patched copy as another game and leaves the original', async () => {
        await importPatch('Moss Hollow Plus.ips', IPS_PATCH);

        const [original, patched] = await Promise.all(harness.games.map((game) => harness.files.readBytes(game.filePath)));

        expect(areBytesEqual(original, ORIGINAL)).toBe(true);
        expect(areBytesEqual(patched, replaceBytes(ORIGINAL, {900_000: 1, 900_001: 2}))).toBe(true);
    });

    it.each([
        ['Moss Hollow Plus.ips', 'Moss Hollow Plus'],
        ['Moss Hollow (USA).ips', 'Moss Hollow (patched)'],
        ['Misnamed.bps', 'Misnamed'],
    ])('names the result of %s "%s"', async (name, title) => {
        expect(await importPatch(name, IPS_PATCH)).toMatchObject([{status: 'imported', title}]);
    });

    it('takes the system from the patched header', async () => {
        await importPatch('DX.bps', buildBpsPatch({source: ORIGINAL, target: buildGbFile({colorFlag: 0xc0})}));

        expect(harness.games[1].system).toBe('gbc');
    });

    it('finds the patch in a zip', async () => {
        const zip = buildZip([
            {path: 'readme.txt', bytes: createNoise(50)},
            {path: 'Plus.ips', bytes: IPS_PATCH},
        ]);

        expect(await importPatch('download.zip', zip)).toMatchObject([{status: 'imported', title: 'Plus'}]);
    });

    it('reports a second application as a duplicate', async () => {
        await importPatch('Plus.ips', IPS_PATCH);

        expect(await importPatch('Plus.ips', IPS_PATCH)).toMatchObject([{status: 'duplicate'}]);
    });

    it.each([
        ['zipAmbiguous', buildZip(['easy.ips', 'hard.ips'].map((path) => ({path, bytes: IPS_PATCH})))],
        ['unsupportedPatch', createNoise(500)],
        ['patchResultInvalid', buildIpsPatch([{offset: 0, length: 0x200, fillValue: 0}])],
    ])('adds no game after the refusal %s', async (code, bytes) => {
        expect(await importPatch('patch', bytes)).toMatchObject([{code}]);
        expect(harness.games).toHaveLength(1);
    });

    it('is where the Library sends a player who imports a patch', async () => {
        const [result] = await harness.importFiles({'Plus.ips': IPS_PATCH});

        expect(result.advice).toContain('Apply patch');
    });
});
