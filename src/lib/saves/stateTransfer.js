import {getSlotKey} from '../../database/saveEntry.js';
import {DAMAGED_SAVE} from '../../database/saveFile.js';
import {STATE_EXPORT_EXTENSION, decodeStateExport, encodeStateExport} from '../../database/stateExport.js';
import {runWithTemporaryPath} from '../../database/temporaryPath.js';

export const STATE_IMPORT_RESULT = {IMPORTED: 'imported', NOT_A_STATE: 'notAState', OTHER_GAME: 'otherGame'};

const MAX_EXPORT_BYTE_LENGTH = 4 * 1024 * 1024;

export const exportState = (services, game, slot) =>
    runWithTemporaryPath(services, async (path) => {
        const {files, saveStore, share} = services;

        await files.writeBase64(path, encodeStateExport(game.fileHash, await saveStore.readSave(game.id, getSlotKey(slot))));
        await share.shareFile({path, fileName: `${game.title} slot ${slot}.${STATE_EXPORT_EXTENSION}`, mimeType: 'application/octet-stream'});
    });

const readSourceBase64 = (services, source) =>
    runWithTemporaryPath(services, async (path) => {
        await source.copyTo(path);

        return services.files.readBase64(path);
    });

/** Stores the picked file `source` in `slot`, and resolves to a STATE_IMPORT_RESULT. */
export const importState = async (services, game, slot, source) => {
    try {
        if (await source.exceedsSize(MAX_EXPORT_BYTE_LENGTH)) {
            return STATE_IMPORT_RESULT.NOT_A_STATE;
        }

        const {fileHash, save} = decodeStateExport(await readSourceBase64(services, source));

        if (fileHash !== game.fileHash) {
            return STATE_IMPORT_RESULT.OTHER_GAME;
        }

        await services.saveStore.writeSave(game.id, getSlotKey(slot), save);

        return STATE_IMPORT_RESULT.IMPORTED;
    } catch (error) {
        if (error.code !== DAMAGED_SAVE) {
            throw error;
        }

        return STATE_IMPORT_RESULT.NOT_A_STATE;
    } finally {
        await source.release();
    }
};
