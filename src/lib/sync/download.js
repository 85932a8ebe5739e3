import {SAVE_REASON} from '../../database/saveEntry.js';
import {DAMAGED_SAVE} from '../../database/saveFile.js';
import {decodeCloudFile} from './cloudFile.js';
import {keepLosingSave} from './keepLosingSave.js';
import {recordLocalChange} from './recordLocalChange.js';
import {isDescendant, mergeVectors, resolveConcurrentVersions} from './versions.js';

const downloadFile = async (cloud, {name}) => decodeCloudFile(name, await cloud.get(name));

/** Resolves to false if the game is open. The check and the write share one task, so a game that opens later reads the new save. */
const installRemote = async ({saveStore, isGameOpen}, {game, key, getRecord}, {version, save}) => {
    if (isGameOpen(game.id)) {
        return false;
    }

    if (!save) {
        await saveStore.deleteSave(game.id, key, SAVE_REASON.BEFORE_SYNC);
    } else if (save.contentId !== getRecord().version?.contentId) {
        await saveStore.writeSave(game.id, key, save, {archiveReason: SAVE_REASON.BEFORE_SYNC, isConflict: version.isConflict});
    }

    return true;
};

const resolveConflict = async (context, replica, remote) => {
    const {saveStore, onConflict} = context;
    const {game, key} = replica;
    const localVersion = replica.getRecord().version;
    const {winner, loser} = resolveConcurrentVersions(localVersion, remote.version);

    if (loser) {
        const losingSave = loser === localVersion ? await saveStore.readSave(game.id, key) : remote.save;

        onConflict({game, key, winner, loser, keptSlot: await keepLosingSave(saveStore, game.id, key, losingSave)});
    }

    if (winner === localVersion || (await installRemote(context, replica, remote))) {
        await replica.enqueueVersion({...winner, loserContentId: loser?.contentId}, [localVersion, remote.version]);
    }
};

const applyRemote = async (context, replica, remote) => {
    const {game, key} = replica;
    const {version: localVersion, seenVector} = replica.getRecord();
    const mergedVector = mergeVectors(seenVector, remote.version.vector);

    if (!localVersion || isDescendant(remote.version, localVersion)) {
        if (await installRemote(context, replica, remote)) {
            await replica.updateRecord({version: remote.version, seenVector: mergedVector, isWritten: true, syncedAt: context.now()});

            if (localVersion?.contentId && localVersion.contentId === remote.version.loserContentId) {
                context.onConflict({game, key, winner: remote.version, loser: localVersion, keptSlot: null});
            }
        }
    } else if (remote.version.contentId === localVersion.contentId) {
        await replica.updateRecord({seenVector: mergedVector});
    } else if (!context.isGameOpen(game.id)) {
        await resolveConflict(context, replica, remote);
    }
};

/** When the local copy turns out to be damaged, the cloud's copy goes to the history before anything can supersede it. */
const archiveCloudCopyOfDamagedSave = async ({cloud, saveStore}, replica) => {
    const file = replica.findCloudFile(replica.getRecord().damagedFileName);

    if (file) {
        await saveStore.addHistoryEntry(replica.game.id, replica.key, (await downloadFile(cloud, file)).save, SAVE_REASON.CLOUD_COPY);
        await replica.updateRecord({damagedFileName: null});
    }
};

/** A game whose file is missing may be part-way through its deletion. */
const canReceiveSaves = async ({files, isGameOpen}, game) => !isGameOpen(game.id) && files.exists(game.filePath);

const receiveFile = async (context, replica, file) => {
    const remote = await downloadFile(context.cloud, file);

    // The save and the game can both change during a download.
    await recordLocalChange(context, replica);

    if (await canReceiveSaves(context, replica.game)) {
        await applyRemote(context, replica, remote);
    }
};

/** A damaged file is reported after the others have been applied, since the device that wrote it may never replace it. */
export const downloadUnseenFiles = async (context, replica) => {
    let damagedSaveError = null;

    await archiveCloudCopyOfDamagedSave(context, replica);

    // Later versions go first, since they often make the earlier ones unnecessary.
    for (const file of [...replica.cloudFiles].sort((first, second) => second.counter - first.counter)) {
        try {
            if (replica.isUnseen(file) && (await canReceiveSaves(context, replica.game))) {
                await receiveFile(context, replica, file);
            }
        } catch (error) {
            if (error.code !== DAMAGED_SAVE) {
                throw error;
            }

            damagedSaveError = error;
        }
    }

    if (damagedSaveError) {
        throw damagedSaveError;
    }
};
