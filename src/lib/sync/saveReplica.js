import {BATTERY_KEY, SAVE_REASON} from '../../database/saveEntry.js';
import {createDamagedSaveError} from '../../database/saveFile.js';
import {createCloudError} from '../../interfaces/cloud.js';
import {decodeCloudFile, encodeCloudFile, getCloudFileName} from './cloudFile.js';
import {keepLosingSave} from './keepLosingSave.js';
import {createVersion, isCoveredByVector, isDescendant, mergeVectors, resolveConcurrentVersions} from './versions.js';

/**
 * The ledger has one record for each save. `version` describes the local copy, and `seenVector` covers every cloud file that has been handled.
 * The records whose `syncedAt` is null are the upload queue; `isWritten` is set once `cloud.put` has taken the whole file.
 */
const EMPTY_RECORD = {version: null, seenVector: {}, isWritten: false, syncedAt: null, damagedFileName: null};

/** Reconciles the save `key` of `game` with `cloudFiles`, the versions of it that the cloud lists. */
export const openSaveReplica = (context, {game, replica, key, cloudFiles}) => {
    const {cloud, files, ledger, saveStore, now} = context;

    const getRecord = () => ledger.getRecords(game.id)[key] ?? EMPTY_RECORD;
    const updateRecord = (changes) => ledger.setRecord(game.id, key, {...getRecord(), ...changes});
    const isUnseen = ({replicaId, counter}) => !isCoveredByVector(getRecord().seenVector, replicaId, counter);
    const getCurrentFileName = () => getCloudFileName(game.fileHash, key, getRecord().version);
    const findLocalEntry = async () => (await context.listSaves(game.id)).find((entry) => entry.key === key);

    const enqueueVersion = (content, parentVersions) => {
        const seenVector = parentVersions.map(({vector}) => vector).reduce(mergeVectors, getRecord().seenVector);
        const version = createVersion(replica, seenVector, content, parentVersions);

        return updateRecord({version, seenVector: version.vector, isWritten: false, syncedAt: null});
    };

    /** A deleted slot always goes to the history. A save that is gone with no trace was lost, for instance with its game. */
    const wasDeletedOnPurpose = async () => key !== BATTERY_KEY && (await saveStore.listHistory(game.id)).some((entry) => entry.key === key);

    const recordLocalChange = async () => {
        const entry = await findLocalEntry();
        const {version} = getRecord();
        const parentVersions = version ? [version] : [];

        if (version && context.damagedContentIds.delete(version.contentId)) {
            await updateRecord({damagedFileName: getCurrentFileName()});
        }

        if (entry && entry.contentId !== version?.contentId) {
            await enqueueVersion({...entry, isConflict: entry.reason === SAVE_REASON.CONFLICT}, parentVersions);
        }

        if (!entry && version?.contentId && (await wasDeletedOnPurpose()) && (await files.exists(game.filePath))) {
            await enqueueVersion({contentId: null, updatedAt: now(), isConflict: false}, parentVersions);
        }
    };

    /** Resolves to false if the game is open. The check and the write share one task, so a game that opens later reads the new save. */
    const installRemote = async ({version, save}) => {
        if (context.isGameOpen(game.id)) {
            return false;
        }

        if (!save) {
            await saveStore.deleteSave(game.id, key, SAVE_REASON.BEFORE_SYNC);
        } else if (save.contentId !== getRecord().version?.contentId) {
            await saveStore.writeSave(game.id, key, save, {archiveReason: SAVE_REASON.BEFORE_SYNC, isConflict: version.isConflict});
        }

        return true;
    };

    const resolveConflict = async (remote) => {
        const localVersion = getRecord().version;
        const {winner, loser} = resolveConcurrentVersions(localVersion, remote.version);

        if (loser) {
            const losingSave = loser === localVersion ? await saveStore.readSave(game.id, key) : remote.save;

            context.onConflict({game, key, winner, loser, keptSlot: await keepLosingSave(saveStore, game.id, key, losingSave)});
        }

        if (winner === localVersion || (await installRemote(remote))) {
            await enqueueVersion({...winner, loserContentId: loser?.contentId}, [localVersion, remote.version]);
        }
    };

    const applyRemote = async (remote) => {
        const {version: localVersion, seenVector} = getRecord();
        const mergedVector = mergeVectors(seenVector, remote.version.vector);

        if (!localVersion || isDescendant(remote.version, localVersion)) {
            if (await installRemote(remote)) {
                await updateRecord({version: remote.version, seenVector: mergedVector, isWritten: true, syncedAt: now()});

                if (localVersion?.contentId && localVersion.contentId === remote.version.loserContentId) {
                    context.onConflict({game, key, winner: remote.version, loser: localVersion, keptSlot: null});
                }
            }
        } else if (remote.version.contentId === localVersion.contentId) {
            await updateRecord({seenVector: mergedVector});
        } else if (!context.isGameOpen(game.id)) {
            await resolveConflict(remote);
        }
    };

    const downloadFile = async ({name}) => decodeCloudFile(name, await cloud.get(name));

    const restoreLostSave = async () => {
        const currentFile = getRecord().version?.contentId && cloudFiles.find(({name}) => name === getCurrentFileName());

        if (currentFile && !(await findLocalEntry()) && !(await wasDeletedOnPurpose())) {
            const {save} = await downloadFile(currentFile);

            if ((await files.exists(game.filePath)) && !(await findLocalEntry()) && !context.isGameOpen(game.id)) {
                await saveStore.writeSave(game.id, key, save);
            }
        }
    };

    /** When the local copy turns out to be damaged, the cloud's copy goes to the history before anything can supersede it. */
    const rescueDamagedSave = async () => {
        const file = cloudFiles.find(({name}) => name === getRecord().damagedFileName);

        if (file) {
            await saveStore.addHistoryEntry(game.id, key, (await downloadFile(file)).save, SAVE_REASON.CLOUD_COPY);
            await updateRecord({damagedFileName: null});
        }
    };

    const downloadUnseenFiles = async () => {
        await rescueDamagedSave();
        await restoreLostSave();

        // Later versions go first, since they often make the earlier ones unnecessary.
        for (const file of [...cloudFiles].sort((first, second) => second.counter - first.counter)) {
            if (isUnseen(file) && !context.isGameOpen(game.id)) {
                const remote = await downloadFile(file);

                await recordLocalChange();

                if (await files.exists(game.filePath)) {
                    await applyRemote(remote);
                }
            }
        }
    };

    const writeCurrentVersion = async () => {
        const {version} = getRecord();
        const save = await saveStore.readSave(game.id, key);

        if ((save?.contentId ?? null) === version.contentId) {
            await updateRecord({isWritten: false, syncedAt: null});
            await cloud.put(getCurrentFileName(), encodeCloudFile(getCurrentFileName(), version, save), {isEssential: key === BATTERY_KEY});
            await updateRecord({isWritten: true});
        } else if ((await findLocalEntry())?.contentId === version.contentId) {
            throw createDamagedSaveError(`The newest "${key}" of game ${game.id} is damaged, so it was not uploaded`);
        }
    };

    const removeSupersededFiles = async (currentFile) => {
        for (const file of cloudFiles) {
            if (
                file !== currentFile &&
                file.name !== getRecord().damagedFileName &&
                isCoveredByVector(getRecord().version.vector, file.replicaId, file.counter)
            ) {
                await cloud.remove(file.name);
            }
        }
    };

    /** Earlier versions stay in the cloud until a listing shows that the current one has arrived. */
    const uploadCurrentVersion = async () => {
        const {version, isWritten, syncedAt} = getRecord();

        if (!version) {
            return;
        }

        const currentFile = cloudFiles.find(({name}) => name === getCurrentFileName());

        // Absence never means deletion: unless a successor is on its way, a missing file is uploaded again.
        if (!isWritten || (!currentFile && !cloudFiles.some(isUnseen))) {
            await writeCurrentVersion();
        } else if (currentFile?.errorCode) {
            throw createCloudError(currentFile.errorCode, `Upload of ${currentFile.name} failed`);
        } else if (currentFile?.isUploaded) {
            await removeSupersededFiles(currentFile);

            if (syncedAt === null) {
                await updateRecord({syncedAt: now()});
            }
        }
    };

    return {
        gameId: game.id,
        key,
        recordLocalChange,
        downloadUnseenFiles,
        uploadCurrentVersion,
        isAwaitingUpload: () => getRecord().version !== null && getRecord().syncedAt === null,
        isAwaitingDownload: () => cloudFiles.some(isUnseen),
    };
};
