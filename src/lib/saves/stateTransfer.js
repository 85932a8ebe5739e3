import {getSlotKey} from '../../database/saveEntry.js';
import {DAMAGED_SAVE} from '../../database/saveFile.js';
import {STATE_EXPORT_EXTENSION, decodeStateExport, encodeStateExport} from '../../database/stateExport.js';
import {TEMPORARY_DIRECTORY} from '../../interfaces/files.js';

export const STATE_IMPORT_RESULT = {IMPORTED: 'imported', NOT_A_STATE: 'notAState', OTHER_GAME: 'otherGame'};

const MAX_EXPORT_BYTE_LENGTH = 4 * 1024 * 1024;

export const exportState = async ({createId, files, saveStore, share}, game, slot) => {
    const path = `${TEMPORARY_DIRECTORY}/${createId()}`;

    await files.writeBase64(path, encodeStateExport(game.fileHash, await saveStore.readSave(game.id, getSlotKey(slot))));
    await share.shareFile({path, fileName: `${game.title} slot ${slot}.${STATE_EXPORT_EXTENSION}`, mimeType: 'application/octet-stream'});
};

/** Stores the picked file `source` in `slot`, and resolves to a STATE_IMPORT_RESULT. */
export const importState = async ({createId, files, saveStore}, game, slot, source) => {
    const path = `${TEMPORARY_DIRECTORY}/${createId()}`;

    try {
        if (await source.exceedsSize(MAX_EXPORT_BYTE_LENGTH)) {
            return STATE_IMPORT_RESULT.NOT_A_STATE;
        }

        await source.copyTo(path);

        const {fileHash, save} = decodeStateExport(await files.readBase64(path));

        if (fileHash !== game.fileHash) {
            return STATE_IMPORT_RESULT.OTHER_GAME;
        }

        await saveStore.writeSave(game.id, getSlotKey(slot), save);

        return STATE_IMPORT_RESULT.IMPORTED;
    } catch (error) {
        if (error.code !== DAMAGED_SAVE) {
            throw error;
        }

        return STATE_IMPORT_RESULT.NOT_A_STATE;
    } finally {
        await files.remove(path);
        await source.release();
    }
};
