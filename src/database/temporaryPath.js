import {TEMPORARY_DIRECTORY} from '../interfaces/files.js';

/** Runs `task(path)` with an unused temporary path, and removes whatever is at that path afterwards. */
export const runWithTemporaryPath = async ({files, createId}, task) => {
    const path = `${TEMPORARY_DIRECTORY}/${createId()}`;

    try {
        return await task(path);
    } finally {
        await files.remove(path);
    }
};
