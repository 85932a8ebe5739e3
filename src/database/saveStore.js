import {Mutex} from 'async-mutex';
import {createNanoEvents} from 'nanoevents';
import {getGameDirectory} from '../interfaces/files.js';
import {findExpiredEntries} from './historyRetention.js';
import {openSaveDirectory, readEntry} from './saveDirectory.js';
import {AUTOSAVE_KEY, BATTERY_KEY, SAVE_REASON} from './saveEntry.js';
import {DAMAGED_SAVE, createDamagedSaveError} from './saveFile.js';

// Neither platform flushes a write to disk, so automatic saves keep their predecessor against a power cut.
const AUTOMATIC_GENERATION_COUNT = 2;

const openGameSaves = (services, gameId, onDamage) => {
    const current = openSaveDirectory(services, `${getGameDirectory(gameId)}/saves`);
    const history = openSaveDirectory(services, `${getGameDirectory(gameId)}/history`);

    const listGenerations = async (key) => (await current.listEntries()).filter((entry) => entry.key === key);

    const listSaves = async () => (await current.listEntries()).filter((entry, _index, entries) => entry === entries.find(({key}) => key === entry.key));

    /** The previous battery save is still beside the current one, but to the player it is history. */
    const listHistory = async () => {
        const [newestGeneration, ...olderGenerations] = await listGenerations(BATTERY_KEY);
        const previousSaves = olderGenerations.filter(({contentId}) => contentId !== newestGeneration.contentId);

        return [...previousSaves.map((entry) => ({...entry, reason: SAVE_REASON.EARLIER})), ...(await history.listEntries())];
    };

    const readNewestWholeSave = async (generations) => {
        for (const entry of generations) {
            try {
                return await readEntry(services.files, entry);
            } catch (error) {
                if (error.code !== DAMAGED_SAVE) {
                    throw error;
                }

                onDamage(entry);
            }
        }

        return null;
    };

    const readSave = async (key) => {
        const generations = await listGenerations(key);
        const save = await readNewestWholeSave(generations);

        if (!save && generations.length > 0) {
            throw createDamagedSaveError(`No generation of "${key}" is whole`);
        }

        return save;
    };

    const pruneHistory = async () => {
        for (const entry of findExpiredEntries(await history.listEntries())) {
            await history.removeEntry(entry);
        }
    };

    const addHistoryEntry = async (key, save, reason) => {
        const newestEntry = (await history.listEntries()).find((entry) => entry.key === key && entry.reason === reason);

        if (newestEntry?.contentId === save.contentId) {
            return newestEntry;
        }

        const entry = await history.addEntry({updatedAt: services.now(), ...save, key, reason});

        await pruneHistory();

        return entry;
    };

    const archiveSave = async (key, reason) => {
        const save = await readNewestWholeSave(await listGenerations(key));

        return save && addHistoryEntry(key, save, reason);
    };

    /** Moves the oldest first, so that an interruption never leaves an older generation in use. */
    const moveToHistory = async (generations, reason) => {
        let newestEntry = null;

        for (const entry of [...generations].reverse()) {
            newestEntry = await history.moveEntryIn(entry, reason);
            await pruneHistory();
        }

        return newestEntry;
    };

    const writeSave = async (key, save, {archiveReason, isConflict = false} = {}) => {
        const generations = await listGenerations(key);
        const isAutomatic = key === BATTERY_KEY || key === AUTOSAVE_KEY;
        const updatedAt = save.updatedAt ?? (generations[0]?.contentId === save.contentId ? generations[0].updatedAt : services.now());
        const archivedEntry = isAutomatic && archiveReason ? await archiveSave(key, archiveReason) : null;
        const entry = await current.addEntry({...save, key, updatedAt, reason: isConflict ? SAVE_REASON.CONFLICT : SAVE_REASON.CURRENT});

        if (!isAutomatic) {
            return {entry, archivedEntry: await moveToHistory(generations, archiveReason ?? SAVE_REASON.OVERWRITTEN)};
        }

        const expiredGenerations = generations.slice(AUTOMATIC_GENERATION_COUNT - 1);

        if (key === BATTERY_KEY) {
            await moveToHistory(expiredGenerations, SAVE_REASON.EARLIER);
        } else {
            await Promise.all(expiredGenerations.map(current.removeEntry));
        }

        return {entry, archivedEntry};
    };

    const deleteSave = async (key, reason = SAVE_REASON.DELETED) => {
        const generations = await listGenerations(key);

        // Reading reports any damage, so that sync keeps the cloud's whole copy before it passes the deletion on.
        await readNewestWholeSave(generations);

        return moveToHistory(generations, reason);
    };

    return {listSaves, listHistory, readSave, writeSave, deleteSave, archiveSave, addHistoryEntry};
};

/**
 * Battery saves, states and the save history of every game. Each call takes `gameId` first, and calls run one at a time.
 * A `key` is BATTERY_KEY or a slot key. A save is `{base64, contentId, screenshotBase64?, updatedAt?}`.
 *
 * - `listSaves()` and `listHistory()` resolve to entries, newest first.
 * - `readSave(key)` resolves to the newest whole save or null, and rejects with DAMAGED_SAVE if no generation is whole.
 * - `writeSave(key, save, {archiveReason, isConflict})` resolves to `{entry, archivedEntry}`.
 * - `deleteSave(key, reason)` moves a save to the history, and `archiveSave(key, reason)` copies it there.
 *   `addHistoryEntry(key, save, reason)` adds one directly. Each resolves to the history entry or null.
 * - `subscribe(listener)` calls `listener(gameId)` after each change, and `listener(gameId, damagedEntry)` when a read finds damage.
 */
export const createSaveStore = ({files, createId, now = Date.now}) => {
    const mutex = new Mutex();
    const emitter = createNanoEvents();

    const openGame = (gameId) => openGameSaves({files, createId, now}, gameId, (damagedEntry) => emitter.emit('change', gameId, damagedEntry));

    const createQuery =
        (methodName) =>
        (gameId, ...parameters) =>
            mutex.runExclusive(() => openGame(gameId)[methodName](...parameters));

    const createMutation =
        (methodName) =>
        (gameId, ...parameters) =>
            createQuery(methodName)(gameId, ...parameters).finally(() => emitter.emit('change', gameId));

    return {
        listSaves: createQuery('listSaves'),
        listHistory: createQuery('listHistory'),
        readSave: createQuery('readSave'),
        writeSave: createMutation('writeSave'),
        deleteSave: createMutation('deleteSave'),
        archiveSave: createMutation('archiveSave'),
        addHistoryEntry: createMutation('addHistoryEntry'),
        readEntry: (entry) => mutex.runExclusive(() => readEntry(files, entry)),
        subscribe: (listener) => emitter.on('change', listener),
    };
};
