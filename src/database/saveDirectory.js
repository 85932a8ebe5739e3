import base64Codec from 'base64-js';
import {createEntry, parseEntries} from './saveEntry.js';
import {verifySaveFile} from './saveFile.js';
import {runWithTemporaryPath} from './temporaryPath.js';

/** Resolves to the save of `entry`: its fields plus `base64` and `screenshotBase64`. Rejects with DAMAGED_SAVE if it is not whole. */
export const readEntry = async (files, entry) => {
    const base64 = await files.readBase64(entry.path);
    const hasScreenshot = entry.screenshotPath !== null && (await files.exists(entry.screenshotPath));

    verifySaveFile(base64);

    return {...entry, base64, screenshotBase64: hasScreenshot ? await files.readBase64(entry.screenshotPath) : null};
};

/** Writes `base64` under a temporary name, then moves it to `path`, which must not exist. */
export const writeFileAtomically = ({files, createId}, path, base64) =>
    runWithTemporaryPath({files, createId}, async (temporaryPath) => {
        await files.writeBase64(temporaryPath, base64);

        const writtenLength = await files.getSize(temporaryPath);
        const expectedLength = base64Codec.byteLength(base64);

        if (writtenLength !== expectedLength) {
            throw new Error(`Wrote ${writtenLength} of ${expectedLength} bytes for ${path}`);
        }

        await files.move(temporaryPath, path);
    });

/** A directory of immutable saves. Callers serialise their calls. */
export const openSaveDirectory = ({files, createId}, directory) => {
    const listEntries = async () => parseEntries(directory, await files.list(directory));

    const createNextEntry = async (fields) => {
        const [newestEntry] = await listEntries();

        return createEntry(directory, {...fields, id: createId(), sequence: (newestEntry?.sequence ?? 0) + 1});
    };

    const removeEntry = async (entry) => {
        await files.remove(entry.path);

        if (entry.screenshotPath) {
            await files.remove(entry.screenshotPath);
        }
    };

    const addEntry = async (save) => {
        const entry = await createNextEntry(save);

        try {
            if (save.screenshotBase64) {
                await files.writeBase64(entry.screenshotPath, save.screenshotBase64);
            }

            await writeFileAtomically({files, createId}, entry.path, save.base64);
        } catch (error) {
            await removeEntry(entry);
            throw error;
        }

        return entry;
    };

    /** Moves an entry of another directory into this one, which needs no free space. */
    const moveEntryIn = async (sourceEntry, reason) => {
        const entry = await createNextEntry({...sourceEntry, reason});

        await files.move(sourceEntry.path, entry.path);

        if (sourceEntry.screenshotPath && (await files.exists(sourceEntry.screenshotPath))) {
            await files.move(sourceEntry.screenshotPath, entry.screenshotPath);
        }

        return entry;
    };

    return {listEntries, addEntry, moveEntryIn, removeEntry};
};
