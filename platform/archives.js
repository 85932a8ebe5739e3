import BlobUtil from 'react-native-blob-util';
import {cancel, unzip} from 'react-native-zip-archive';

import {isStorageFullError} from '../src/interfaces/files.js';
import {ImportError, throwIfAborted} from '../src/lib/importing/importError.js';
import {SINGLE_ENTRY_NAME, createSingleEntryEnvelope} from '../src/lib/importing/singleEntryZip.js';

const {fs} = BlobUtil;

const POLL_INTERVAL_MS = 50;
const IOS_WRITE_FAILURE_MESSAGE = 'failed to write extracted file';

// On iOS neither library says why a write failed. In app storage the cause is a full disk.
const createStorageFullError = (path) => new Error(`ENOSPC: ${path} was only partly written`);

/**
 * Inflates with the native library, because Hermes has no JIT. The library selects entries by name and writes to that name, so each entry's
 * data is first copied, natively, into a zip of its own: legacy encodings, repeated names and "../" then cannot reach the file system.
 */
export const createArchives = ({files}) => {
    const writeSingleEntryZip = async (archivePath, entry, zipPath) => {
        const {prefix, suffix} = createSingleEntryEnvelope(entry);
        const dataLocation = files.getAbsolutePath(`${zipPath}.data`);

        await files.writeBytes(zipPath, prefix);
        await fs.slice(files.getAbsolutePath(archivePath), dataLocation, entry.dataOffset, entry.dataOffset + entry.compressedSize);
        await fs.appendFile(files.getAbsolutePath(zipPath), dataLocation, 'uri');

        // On iOS `slice` and `appendFile` resolve even if their writes failed.
        if ((await files.getSize(zipPath)) < prefix.length + entry.compressedSize) {
            throw createStorageFullError(zipPath);
        }

        await files.appendBytes(zipPath, suffix);
    };

    // Android's `cancel` only acts between entries. Emptying the zip, which it does in place, ends the read of the current one.
    const stopExtraction = async (zipPath) => {
        await cancel();
        await fs.writeFile(files.getAbsolutePath(zipPath), '', 'utf8');
    };

    /** The library does not stop at the declared size, so the output is measured while it grows. */
    const unzipWithinSize = async ({zipPath, directory, entry, signal, onProgress}) => {
        const extractedPath = `${directory}/${SINGLE_ENTRY_NAME}`;
        const extraction = unzip(files.getAbsolutePath(zipPath), files.getAbsolutePath(directory)).then(
            () => ({error: null}),
            (error) => ({error}),
        );
        let outcome;
        let extractedSize = 0;

        while (!outcome && !signal?.aborted && extractedSize <= entry.size) {
            onProgress?.(extractedSize / Math.max(entry.size, 1));
            outcome = await Promise.race([extraction, new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))]);
            extractedSize = (await files.exists(extractedPath)) ? await files.getSize(extractedPath) : 0;
        }

        if (!outcome) {
            await stopExtraction(zipPath);
            await extraction;
        }

        throwIfAborted(signal);

        if (extractedSize > entry.size) {
            throw new ImportError('zipEntryOverflow', {declaredBytes: entry.size});
        }

        if (outcome.error?.message === IOS_WRITE_FAILURE_MESSAGE) {
            throw createStorageFullError(extractedPath);
        }

        if (outcome.error && isStorageFullError(outcome.error)) {
            throw outcome.error;
        }

        if (outcome.error || extractedSize < entry.size) {
            throw new ImportError('zipCorrupt', {extractedSize, cause: outcome.error?.message});
        }

        return extractedPath;
    };

    return {
        extractEntry: async ({archivePath, entry, outputPath, signal, onProgress}) => {
            const directory = `${outputPath}-parts`;
            const zipPath = `${directory}/single.zip`;

            try {
                await writeSingleEntryZip(archivePath, entry, zipPath);
                throwIfAborted(signal);
                await files.move(await unzipWithinSize({zipPath, directory, entry, signal, onProgress}), outputPath);
            } finally {
                await files.remove(directory);
            }
        },
    };
};
