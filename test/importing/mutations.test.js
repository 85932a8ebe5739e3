import fc from 'fast-check';

import {importPatchForGame, importSaveForGame} from '../../src/lib/importing/importForGame.js';
import {concatBytes, createFilledBytes, createNoise, replaceBytes} from './builders/bytes.js';
import {CARTRIDGE, buildGbFile, buildGbaFile} from './builders/games.js';
import {
    appendCrc32,
    buildBpsPatch,
    buildIpsPatch,
    buildUpsPatch,
    encodeSourceCopy,
    encodeSourceRead,
    encodeTargetCopy,
    encodeTargetRead,
} from './builders/patches.js';
import {buildGameSharkSpSave, buildRzipSave, buildSharkPortSave} from './builders/saves.js';
import {ZIP_METHOD, buildZip} from './builders/zips.js';
import {createImportHarness} from './importHarness.js';

const RUN_OPTIONS = {seed: 20270108, numRuns: 200};

// The samples are small, so that most mutations land in a header or a record.
const GB_GAME = buildGbFile({size: 0x200, cartridgeType: CARTRIDGE.MBC2_BATTERY});
const GBA_GAME = buildGbaFile({size: 0x200}).fill(7, 0xc0);
const SAVE = concatBytes(createNoise(16), createFilledBytes(496, 1));

const byteValues = fc.oneof(fc.constantFrom(0, 0x7f, 0x80, 0xff), fc.nat(255));
const offsets = fc.noBias(fc.nat(0xffff));

/** One of `samples` with a few bytes replaced, and sometimes cut short. */
const mutateSamples = (samples) =>
    fc
        .tuple(fc.constantFrom(...samples), fc.array(fc.tuple(offsets, byteValues), {minLength: 1, maxLength: 6}), offsets, fc.nat(4))
        .map(([sample, edits, cutOffset, cutChoice]) => {
            const bytes = replaceBytes(sample, Object.fromEntries(edits.map(([offset, value]) => [offset % sample.length, value])));

            return cutChoice === 4 ? bytes.subarray(0, cutOffset % sample.length) : bytes;
        });

/** An unexpected exception surfaces as 'storageFailed', which in-memory files never cause. */
const assertHandled = (inputs, importInput) =>
    fc.assert(
        fc.asyncProperty(inputs, async (input) => {
            const harness = createImportHarness();
            const results = await importInput(harness, input);

            expect(results.length).toBeGreaterThan(0);
            expect(results.filter(({status, code}) => !status || code === 'storageFailed')).toEqual([]);
            expect(await harness.listOrphanedFiles()).toEqual([]);
        }),
        RUN_OPTIONS,
    );

const createGameImporter = (importForGame, game) => async (harness, bytes) => {
    await harness.importFiles({game});

    return importForGame(harness.context, harness.createSource('input', bytes), harness.games[0]);
};

describe('a mutated file gives a result or a known error, and leaves no orphaned file', () => {
    const importFile = (harness, bytes) => harness.importFiles({input: bytes});

    it('for game headers', () => assertHandled(mutateSamples([GB_GAME, GBA_GAME]), importFile));

    it('for zips', () => {
        const entries = [
            {path: 'a/game.gba', bytes: GBA_GAME},
            {path: 'a/game.sav', bytes: SAVE},
            {path: 'b', bytes: createNoise(8), method: ZIP_METHOD.STORED},
        ];

        return assertHandled(mutateSamples([buildZip(entries), buildZip(entries, {isZip64: true})]), importFile);
    });

    it.each([
        ['monochrome', GB_GAME],
        ['Advance', GBA_GAME],
    ])('for %s saves', (_, game) => {
        const saves = [SAVE, concatBytes(SAVE, createNoise(16)), buildRzipSave(SAVE, {chunkSize: 200}), buildSharkPortSave(SAVE), buildGameSharkSpSave(SAVE)];

        return assertHandled(mutateSamples(saves), createGameImporter(importSaveForGame, game));
    });

    it('for IPS patches', () => {
        const records = [
            {offset: 0x100, bytes: createNoise(20)},
            {offset: 0x300, length: 40, fillValue: 9},
        ];

        return assertHandled(mutateSamples([buildIpsPatch(records, [0, 3, 16])]), createGameImporter(importPatchForGame, GBA_GAME));
    });

    it('for UPS and BPS patches, with the patch checksum made valid again', () => {
        const target = concatBytes(GBA_GAME, 'xyxyxy', GBA_GAME.subarray(16, 32));
        const actions = [encodeSourceRead(0x200), encodeTargetRead('xy'), encodeTargetCopy(4, 0x200), encodeSourceCopy(16, 16)];
        const patches = [buildUpsPatch({source: GBA_GAME, target}), buildBpsPatch({source: GBA_GAME, target, actions})];

        return assertHandled(mutateSamples(patches.map((patch) => patch.subarray(0, -4))).map(appendCrc32), createGameImporter(importPatchForGame, GBA_GAME));
    });
});
