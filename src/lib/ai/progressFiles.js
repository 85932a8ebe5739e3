import {writeFileAtomically} from '../../database/saveDirectory.js';
import {createDamagedSaveError} from '../../database/saveFile.js';
import {getGameDirectory} from '../../interfaces/files.js';

export const getProgressDirectory = (gameId) => `${getGameDirectory(gameId)}/ai`;

/** Resolves to the game's progress file as base64, or to null if it has none. Rejects with DAMAGED_SAVE if the file has gone. */
export const readProgressFile = async (files, {aiProgressPath}) => {
    if (!aiProgressPath) {
        return null;
    }

    if (!(await files.exists(aiProgressPath))) {
        throw createDamagedSaveError(`AI progress file ${aiProgressPath} is missing`);
    }

    return files.readBase64(aiProgressPath);
};

/** Writes a new file beside the previous one, and resolves to its path. */
export const writeProgressFile = async ({files, createId}, gameId, base64) => {
    const path = `${getProgressDirectory(gameId)}/${createId()}.progress`;

    await writeFileAtomically({files, createId}, path, base64);

    return path;
};

/** Removes the game's progress files other than `keptPath`, which may be null. */
export const removeOtherProgressFiles = async (files, gameId, keptPath) => {
    const directory = getProgressDirectory(gameId);
    const paths = (await files.list(directory)).map((name) => `${directory}/${name}`);

    await Promise.all(paths.filter((path) => path !== keptPath).map((path) => files.remove(path)));
};
