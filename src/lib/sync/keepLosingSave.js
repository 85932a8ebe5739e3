import {BATTERY_KEY, SAVE_REASON, getSlotKey} from '../../database/saveEntry.js';
import {MANUAL_SLOTS} from '../pro/limits.js';

/** Keeps the loser of a conflict over `key` in the history. A state also goes to the next free slot; resolves to that slot or to null. */
export const keepLosingSave = async (saveStore, gameId, key, save) => {
    await saveStore.addHistoryEntry(gameId, key, save, SAVE_REASON.CONFLICT);

    const entries = await saveStore.listSaves(gameId);
    const otherSlots = key === BATTERY_KEY ? [] : MANUAL_SLOTS.filter((slot) => getSlotKey(slot) !== key);

    const getSlotContentId = (slot) => entries.find((entry) => entry.key === getSlotKey(slot))?.contentId;

    // An interrupted pass, or another device, may have given it a slot already.
    const existingSlot = otherSlots.find((slot) => getSlotContentId(slot) === save.contentId);
    const freeSlot = otherSlots.find((slot) => getSlotContentId(slot) === undefined);

    if (!existingSlot && freeSlot) {
        await saveStore.writeSave(gameId, getSlotKey(freeSlot), save, {isConflict: true});
    }

    return existingSlot ?? freeSlot ?? null;
};
