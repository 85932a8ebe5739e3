import {encodeBatteryFile, getBatteryContentId} from '../../database/batteryFile.js';
import {BATTERY_KEY} from '../../database/saveEntry.js';

const DEBOUNCE_MS = 800;
const MAX_DELAY_MS = 4500;
const RETRY_DELAY_MS = 5000;

/** Writes the cartridge's battery save shortly after the game changes it. `storeSave(key, save, options)` does the writing. */
export const createBatteryWriter = ({core, storeSave, getTime, initialContentId}) => {
    let storedContentId = initialContentId;
    let debounceDeadline = Infinity;
    let finalDeadline = Infinity;
    let rollbackReason;

    const markChanged = () => {
        debounceDeadline = getTime() + DEBOUNCE_MS;
        finalDeadline = Math.min(finalDeadline, getTime() + MAX_DELAY_MS);
    };

    /** Call after restoring a snapshot. If that changed the cartridge's memory, the stored save is archived before it is next replaced. */
    const markRestored = (reason) => {
        const bytes = core.batterySave();

        if (bytes && getBatteryContentId(bytes) !== storedContentId) {
            rollbackReason ??= reason;
        }
    };

    /** Captures the save synchronously if it has changed, and resolves once it is stored. */
    const flush = async () => {
        const bytes = finalDeadline === Infinity ? null : core.batterySave();

        debounceDeadline = finalDeadline = Infinity;

        if (!bytes) {
            return;
        }

        const save = encodeBatteryFile(bytes);
        const previous = {contentId: storedContentId, rollbackReason};

        storedContentId = save.contentId;
        rollbackReason = undefined;

        try {
            await storeSave(BATTERY_KEY, save, {archiveReason: previous.rollbackReason});
        } catch (error) {
            storedContentId = storedContentId === save.contentId ? previous.contentId : storedContentId;
            rollbackReason ??= previous.rollbackReason;
            finalDeadline = Math.min(finalDeadline, getTime() + RETRY_DELAY_MS);
            throw error;
        }
    };

    return {markChanged, markRestored, flush, isDue: () => getTime() >= Math.min(debounceDeadline, finalDeadline), getStoredContentId: () => storedContentId};
};
