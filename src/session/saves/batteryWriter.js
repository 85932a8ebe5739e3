import {encodeBatteryBase64InSteps, encodeBatteryFile, getBatteryContentId} from '../../database/batteryFile.js';
import {BATTERY_KEY, SAVE_REASON} from '../../database/saveEntry.js';
import {runAllSteps} from '../../lib/steps/runSteps.js';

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
    let latestSteps = null;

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

    const takeChangedBytes = () => {
        const bytes = isDirty() ? core.batterySave() : null;

        deadline = Infinity;

        return bytes;
    };

    const writeSave = async (save, archiveReason) => {
        try {
            await storage.writeSave(BATTERY_KEY, save, {archiveReason});
        } catch (error) {
            rollbackReason ??= archiveReason;
            retryTime = getTime() + RETRY_DELAY_MS;
            deadline = retryTime;
            throw error;
        }
    };

    /** The last step starts the write, and returns its promise. */
    function* encodeAndWriteInSteps(bytes, contentId, archiveReason) {
        return writeSave({base64: yield* encodeBatteryBase64InSteps(bytes), contentId}, archiveReason);
    }

    const captureChangedSave = (runSteps) => {
        const bytes = takeChangedBytes();

        if (!bytes) {
            return null;
        }

        const contentId = getBatteryContentId(bytes);

        lineage = [...new Set([contentId, ...lineage.slice(0, MAX_LINEAGE_LENGTH), initialContentId])];
        latestSteps = encodeAndWriteInSteps(bytes, contentId, rollbackReason);
        rollbackReason = undefined;

        return runSteps(latestSteps);
    };

    /**
     * Captures the save synchronously if it has changed, has `runSteps` encode it, and resolves once it is stored.
     * An earlier capture that is still being encoded is finished first, so that writes stay in order.
     */
    const flush = async (runSteps = runAllSteps) => {
        await Promise.all([latestSteps && runAllSteps(latestSteps), captureChangedSave(runSteps)]);
    };

    /** Rewinding stops the game from finishing a save in progress, so a possibly half-written one goes only to the history. */
    const flushBeforeRewind = async () => {
        const unfinishedBytes = getTime() - lastChangeTime < MID_WRITE_WINDOW_MS && takeChangedBytes();

        await (unfinishedBytes ? storage.addHistoryEntry(BATTERY_KEY, encodeBatteryFile(unfinishedBytes), SAVE_REASON.BEFORE_REWIND) : flush());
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
