import {runWithTemporaryPath} from '../../database/temporaryPath.js';
import {getTitleFromFileName} from './fileNames.js';
import {assertGameFileExists, installGame, restoreGameFile} from './gameFiles.js';
import {parseGameHeader} from './gameHeader.js';
import {ImportError} from './importError.js';
import {KIB, MAX_FILE_BYTES} from './limits.js';
import {applyPatch} from './patches/applyPatch.js';
import {installSave, readSaveFile} from './saves/installSave.js';
import {createTimeSlicer} from './timeSlicer.js';
import {createFailureOutcome, walkSources} from './walkSources.js';

// Bytes cross to native code as base64. Chunks bound the time and memory of each conversion.
const CHUNK_BYTE_LENGTH = 768 * KIB;

const PATCH_STAGE = {READ: 0, APPLY: 1, WRITE: 2};
const PATCH_STAGE_COUNT = 3;

const forEachChunk = async (size, {signal, onProgress}, handleChunk) => {
    const slicer = createTimeSlicer(signal);

    for (let offset = 0; offset < size; offset += CHUNK_BYTE_LENGTH) {
        await handleChunk(offset, Math.min(CHUNK_BYTE_LENGTH, size - offset));

        if (slicer.isSliceExpired()) {
            onProgress?.(offset / size);
            await slicer.waitForNextSlice();
        }
    }
};

const readInChunks = async (files, path, options) => {
    const bytes = new Uint8Array(await files.getSize(path));

    await forEachChunk(bytes.length, options, async (offset, length) => bytes.set(await files.readRange(path, offset, length), offset));

    return bytes;
};

const writeInChunks = async (files, path, bytes, options) => {
    await files.writeBytes(path, new Uint8Array());
    await forEachChunk(bytes.length, options, (offset, length) => files.appendBytes(path, bytes.subarray(offset, offset + length)));
};

/** Reads the one file of `kind` that `source` is or holds, passes it to `importContent(bytes, fileName)`, and resolves to a list of one result. */
const importSingleFile = async (context, source, {kind, readFile, importContent}) => {
    const results = await walkSources(context, [source], {
        expectedKind: kind,
        isRelevantEntry: (file) => file.kind === kind,
        visitFile: async (file) => ({bytes: await readFile(file)}),
    });
    const matches = results.filter((result) => result.bytes);

    if (matches.length === 0) {
        return results.slice(0, 1);
    }

    if (matches.length > 1) {
        return [{fileName: source.name, ...createFailureOutcome(new ImportError('zipAmbiguous', {kind}))}];
    }

    const {bytes, ...result} = matches[0];

    return [{...result, ...(await importContent(bytes, result.fileName).catch(createFailureOutcome))}];
};

/** Imports a save, loose or zipped, for `game`. The player chose the file for this purpose, so a loose one may have any name. */
export const importSaveForGame = (context, source, game) =>
    importSingleFile(context, source, {
        kind: 'save',
        readFile: (file) => {
            // A small game has the size of a save.
            if (file.kind === 'game') {
                throw new ImportError('unsupportedSave');
            }

            return readSaveFile(context.files, file);
        },
        importContent: (bytes) => installSave(context, game, bytes),
    });

const installPatchedGame = async (context, game, patch, fileName) => {
    const {files, signal} = context;
    const getStageOptions = (stage) => ({signal, onProgress: (fraction) => context.onProgress({fileName, fraction: (stage + fraction) / PATCH_STAGE_COUNT})});

    await assertGameFileExists(files, game);

    const original = await readInChunks(files, game.filePath, getStageOptions(PATCH_STAGE.READ));
    const patched = await applyPatch(original, patch, getStageOptions(PATCH_STAGE.APPLY));
    const header = parseGameHeader(patched);
    const patchTitle = getTitleFromFileName(fileName);
    const title = patchTitle === '' || patchTitle === game.title ? `${game.title} (patched)` : patchTitle;

    if (!header) {
        throw new ImportError('patchResultInvalid');
    }

    return runWithTemporaryPath(context, async (path) => {
        await writeInChunks(files, path, patched, getStageOptions(PATCH_STAGE.WRITE));

        return installGame(context, {path, size: patched.length, header}, {title, overrides: game.overrides});
    });
};

/** Applies a patch, loose or zipped, to a copy of `game`, and adds the copy to the library as a game with its own saves. */
export const importPatchForGame = (context, source, game) =>
    importSingleFile(context, source, {
        kind: 'patch',
        readFile: (file) => {
            if (file.kind !== 'patch' || file.size > MAX_FILE_BYTES) {
                throw new ImportError('unsupportedPatch');
            }

            return readInChunks(context.files, file.path, {signal: context.signal});
        },
        importContent: (patch, fileName) => installPatchedGame(context, game, patch, fileName),
    });

/** Puts back the missing file of `game` from `source`, which is that file or a zip that holds it. Adds no other game. */
export const repairGame = async (context, source, game) => {
    const visitFile = async (file) => {
        if ((await context.files.hashSha1(file.path)) !== game.fileHash) {
            throw new ImportError(file.kind === 'game' ? 'differentGame' : 'unsupportedFile', {title: game.title});
        }

        return restoreGameFile(context.files, file, game);
    };

    const results = await walkSources(context, [source], {expectedKind: 'game', isRelevantEntry: (file) => file.kind === 'game', visitFile});

    return [results.find((result) => result.status === 'repaired') ?? results[0]];
};
