import {runWithTemporaryPath} from '../../../database/temporaryPath.js';
import {getTitleFromFileName} from '../fileNames.js';
import {assertGameFileExists, installGame} from '../gameFiles.js';
import {parseGameHeader} from '../gameHeader.js';
import {ImportError} from '../importError.js';
import {KIB, MAX_FILE_BYTES} from '../limits.js';
import {createTimeSlicer} from '../timeSlicer.js';
import {applyPatch} from './applyPatch.js';

// Bounds the time and memory of each call to native code.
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

export const readPatchFile = async ({files, signal}, file) => {
    if (file.kind !== 'patch' || file.size > MAX_FILE_BYTES) {
        throw new ImportError('unsupportedPatch');
    }

    return readInChunks(files, file.path, {signal});
};

/** Applies `patch` to a copy of `game`, and adds the copy to the library as a game with its own saves, titled after `fileName`. */
export const installPatchedGame = async (context, game, patch, fileName) => {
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
