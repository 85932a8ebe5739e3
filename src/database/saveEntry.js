// An entry describes one stored save. All its fields are in the file's name, so a directory listing is the index
// and one atomic move commits both the save and its record.
export const BATTERY_KEY = 'battery';
export const AUTOSAVE_SLOT = 0;

const FILE_NAME_PATTERN = /^(\d+)_(battery|slot\d+)_(\d+)_([0-9a-f]+)_([\w-]+)_([a-zA-Z]+)\.save$/;

/** Why a save exists. Saves in use are CURRENT or CONFLICT; the history holds CONFLICT and all the others. */
export const SAVE_REASON = {
    CURRENT: 'current',
    CONFLICT: 'conflict',
    EARLIER: 'earlier',
    OVERWRITTEN: 'overwritten',
    DELETED: 'deleted',
    SUPERSEDED: 'superseded',
    CLOUD_COPY: 'cloudCopy',
    BEFORE_LOAD: 'beforeLoad',
    BEFORE_REWIND: 'beforeRewind',
    BEFORE_RESTART: 'beforeRestart',
    BEFORE_RESTORE: 'beforeRestore',
    BEFORE_IMPORT: 'beforeImport',
    BEFORE_CHEAT: 'beforeCheat',
    BEFORE_LINK: 'beforeLink',
    BEFORE_SYNC: 'beforeSync',
};

export const getSlotKey = (slot) => `slot${slot}`;

export const getKeySlot = (key) => Number(key.slice('slot'.length));

export const AUTOSAVE_KEY = getSlotKey(AUTOSAVE_SLOT);

/** `sequence` orders the saves of one directory without relying on the device's clock. */
export const createEntry = (directory, {sequence, key, updatedAt, contentId, id, reason}) => {
    const baseName = [sequence, key, updatedAt, contentId, id, reason].join('_');

    if (!FILE_NAME_PATTERN.test(`${baseName}.save`)) {
        throw new Error(`Save entry fields do not form a valid file name: ${baseName}`);
    }

    return {
        id,
        key,
        sequence,
        updatedAt,
        contentId,
        reason,
        path: `${directory}/${baseName}.save`,
        screenshotPath: key === BATTERY_KEY ? null : `${directory}/${baseName}.png`,
    };
};

/** Returns the entries among `fileNames`, newest first. */
export const parseEntries = (directory, fileNames) =>
    fileNames
        .map((fileName) => FILE_NAME_PATTERN.exec(fileName))
        .filter(Boolean)
        .map(([, sequence, key, updatedAt, contentId, id, reason]) =>
            createEntry(directory, {sequence: Number(sequence), key, updatedAt: Number(updatedAt), contentId, id, reason}),
        )
        .sort((first, second) => second.sequence - first.sequence);
