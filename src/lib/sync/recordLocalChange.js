import {BATTERY_KEY, SAVE_REASON} from '../../database/saveEntry.js';

/** Deleting a slot moves it to the history, which then holds the recorded version or a later one. A battery save is never deleted. */
const wasExplicitlyDeleted = async (saveStore, {game, key, getRecord}) => {
    const {contentId, updatedAt} = getRecord().version;
    const isDeletedEntry = (entry) => entry.key === key && (entry.contentId === contentId || entry.updatedAt > updatedAt);

    return key !== BATTERY_KEY && (await saveStore.listHistory(game.id)).some(isDeletedEntry);
};

/** Brings the ledger record of `replica` up to date with the save store: a save may have been written, damaged, deleted or lost. */
export const recordLocalChange = async ({files, saveStore, damagedContentIds, findLocalEntry, now}, replica) => {
    const entry = await findLocalEntry(replica);
    const {version} = replica.getRecord();

    if (version && damagedContentIds.delete(version.contentId)) {
        await replica.updateRecord({damagedFileName: replica.getCurrentFileName()});
    }

    if (entry && entry.contentId !== version?.contentId) {
        await replica.enqueueVersion({...entry, isConflict: entry.reason === SAVE_REASON.CONFLICT}, version ? [version] : []);
    }

    if (entry || !version?.contentId) {
        return;
    }

    if (!(await wasExplicitlyDeleted(saveStore, replica))) {
        await replica.resetAfterLoss(now());
    } else if (await files.exists(replica.game.filePath)) {
        await replica.enqueueVersion({contentId: null, updatedAt: now(), isConflict: false}, [version]);
    }
};
