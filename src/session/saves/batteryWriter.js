import {encodeBatteryFile, getBatteryContentId} from '../../database/batteryFile.js';
import {BATTERY_KEY, SAVE_REASON} from '../../database/saveEntry.js';

const DEBOUNCE_MS = 800;
const MAX_DELAY_MS = 4500;
const RETRY_DELAY_MS = 5000;

// A game that wrote this recently may be part-way through saving.
const MID_WRITE_WINDOW_MS = 150;

const MAX_LINEAGE_LENGTH = 16;

/** Writes the cartridge's battery save shortly after the game changes it. `storage` is `{writeSave, addHistoryEntry}` for this game. */
export const createBatteryWriter = ({core, storage, getTime, initialContentId}) => {
    let lineage = [initialContentId];
    let lastChangeTime = 0;
    let deadline = Infinity;
    let retryTime = 0;
    let rollbackReason;

    const isDirty = () => deadline !== Infinity;

    const markChanged = () => {
        lastChangeTime = getTime();
        deadline = Math.min(deadline, lastChangeTime + MAX_DELAY_MS);
    };

    /**
     * Call after restoring a snapshot. If that changed the cartridge's memory, the stored save is archived before it is next replaced.
     * If the memory now holds the save `intendedContentId`, that save is stored again.
     */
    const markRestored = (reason, intendedContentId) => {
        const bytes = core.batterySave();
        const contentId = bytes && getBatteryContentId(bytes);

        if (contentId && contentId !== lineage[0]) {
            rollbackReason ??= reason;

            if (contentId === intendedContentId) {
                markChanged();
            }
        }
    };

    const takeChangedSave = () => {
        const bytes = isDirty() ? core.batterySave() : null;

        deadline = Infinity;

        return bytes && encodeBatteryFile(bytes);
    };

    /** Captures the save synchronously if it has changed, and resolves once it is stored. */
    const flush = async () => {
        const save = takeChangedSave();
        const archiveReason = rollbackReason;

        if (!save) {
            return;
        }

        lineage = [...new Set([save.contentId, ...lineage.slice(0, MAX_LINEAGE_LENGTH), initialContentId])];
        rollbackReason = undefined;

        try {
            await storage.writeSave(BATTERY_KEY, save, {archiveReason});
        } catch (error) {
            rollbackReason ??= archiveReason;
            retryTime = getTime() + RETRY_DELAY_MS;
            deadline = retryTime;
            throw error;
        }
    };

    /** Rewinding stops the game from finishing a save in progress, so a possibly half-written one goes only to the history. */
    const flushBeforeRewind = async () => {
        const unfinishedSave = getTime() - lastChangeTime < MID_WRITE_WINDOW_MS && takeChangedSave();

        await (unfinishedSave ? storage.addHistoryEntry(BATTERY_KEY, unfinishedSave, SAVE_REASON.BEFORE_REWIND) : flush());
    };

    return {
        markChanged,
        markRestored,
        flush,
        flushBeforeRewind,
        isDue: () => isDirty() && getTime() >= retryTime && getTime() >= Math.min(lastChangeTime + DEBOUNCE_MS, deadline),
        /** The content id of the latest battery save, then those of the saves that it replaced. */
        getLineage: () => lineage,
    };
};
