import {AUTOSAVE_KEY, BATTERY_KEY, SAVE_REASON, getKeySlot} from '../../database/saveEntry.js';

const REASON_TEXTS = {
    [SAVE_REASON.CONFLICT]: 'Older copy from a sync conflict',
    [SAVE_REASON.EARLIER]: 'Earlier save',
    [SAVE_REASON.OVERWRITTEN]: 'Overwritten',
    [SAVE_REASON.DELETED]: 'Deleted',
    [SAVE_REASON.SUPERSEDED]: 'Autosave from before an in-game save',
    [SAVE_REASON.CLOUD_COPY]: "The cloud's copy of a damaged save",
    [SAVE_REASON.BEFORE_LOAD]: 'Before loading a state',
    [SAVE_REASON.BEFORE_REWIND]: 'Before rewinding',
    [SAVE_REASON.BEFORE_RESTART]: 'Before restarting',
    [SAVE_REASON.BEFORE_RESTORE]: 'Before restoring a save',
    [SAVE_REASON.BEFORE_IMPORT]: 'Before importing a save',
    [SAVE_REASON.BEFORE_CHEAT]: 'Before your first cheat',
    [SAVE_REASON.BEFORE_LINK]: 'Before linking',
    [SAVE_REASON.BEFORE_SYNC]: 'Replaced by sync',
};

/** Whether `entry` came from one of the player's numbered slots. */
export const isManualSlotEntry = ({key}) => key !== BATTERY_KEY && key !== AUTOSAVE_KEY;

export const describeHistoryEntry = (entry) =>
    isManualSlotEntry(entry) ? `Slot ${getKeySlot(entry.key)} · ${REASON_TEXTS[entry.reason]}` : REASON_TEXTS[entry.reason];
