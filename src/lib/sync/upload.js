import {BATTERY_KEY} from '../../database/saveEntry.js';
import {createDamagedSaveError} from '../../database/saveFile.js';
import {createCloudError} from '../../interfaces/cloud.js';
import {encodeCloudFile} from './cloudFile.js';
import {isCoveredByVector} from './versions.js';

const writeCurrentVersion = async ({cloud, saveStore, findLocalEntry}, replica) => {
    const {game, key} = replica;
    const {version} = replica.getRecord();
    const fileName = replica.getCurrentFileName();
    const save = await saveStore.readSave(game.id, key);

    if ((save?.contentId ?? null) === version.contentId) {
        await replica.updateRecord({isWritten: false, syncedAt: null});
        await cloud.put(fileName, encodeCloudFile(fileName, version, save), {isEssential: key === BATTERY_KEY});
        await replica.updateRecord({isWritten: true});
    } else if ((await findLocalEntry(replica))?.contentId === version.contentId) {
        throw createDamagedSaveError(`The newest "${key}" of game ${game.id} is damaged, so it was not uploaded`);
    }
};

const removeSupersededFiles = async (cloud, replica, currentFile) => {
    const {version, damagedFileName} = replica.getRecord();

    for (const file of replica.cloudFiles) {
        if (file !== currentFile && file.name !== damagedFileName && isCoveredByVector(version.vector, file.replicaId, file.counter)) {
            await cloud.remove(file.name);
        }
    }
};

/** Earlier versions stay in the cloud until a listing shows that the current one has arrived. */
export const uploadCurrentVersion = async (context, replica) => {
    const {version, isWritten, syncedAt} = replica.getRecord();

    if (!version) {
        return;
    }

    const currentFile = replica.findCloudFile(replica.getCurrentFileName());

    // Absence never means deletion: unless a successor is on its way, a missing file is uploaded again.
    if (!isWritten || (!currentFile && !replica.isAwaitingDownload())) {
        await writeCurrentVersion(context, replica);
    } else if (currentFile?.errorCode) {
        throw createCloudError(currentFile.errorCode, `Upload of ${currentFile.name} failed`);
    } else if (currentFile?.isUploaded) {
        await removeSupersededFiles(context.cloud, replica, currentFile);

        if (syncedAt === null) {
            await replica.updateRecord({syncedAt: context.now()});
        }
    }
};
