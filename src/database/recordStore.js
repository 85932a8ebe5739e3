import {Mutex} from 'async-mutex';

const RECORD_FORMAT_VERSION = 1;

const serializeRecord = (data) => JSON.stringify({version: RECORD_FORMAT_VERSION, data});

const parseRecord = (key, text) => {
    const {version, data} = JSON.parse(text);

    if (version !== RECORD_FORMAT_VERSION) {
        throw new Error(`Record "${key}" has format version ${version}, expected ${RECORD_FORMAT_VERSION}`);
    }

    return data;
};

/**
 * Mirrors slices of the Redux state in the `records` service.
 * Each of `singletonNames` is one record. Each of `collectionNames` is an object stored as one record per property,
 * which keeps values under Android's size limit and writes only what changed.
 */
export const createRecordStore = (records, {singletonNames, collectionNames}) => {
    const mutex = new Mutex();
    let storedState;

    /** Resolves to `defaultState` overlaid with the stored records. */
    const loadState = async (defaultState) => {
        const state = {...defaultState, ...Object.fromEntries(collectionNames.map((name) => [name, {...defaultState[name]}]))};

        for (const [key, text] of Object.entries(await records.getMany(await records.getAllKeys()))) {
            const [name, id] = key.split('/');

            if (collectionNames.includes(name)) {
                state[name][id] = parseRecord(key, text);
            } else if (singletonNames.includes(name)) {
                state[name] = {...defaultState[name], ...parseRecord(key, text)};
            }
        }

        storedState = state;

        return state;
    };

    const findChanges = (state) => {
        const hasChanged = (name) => state[name] !== storedState[name];
        const updatedEntries = singletonNames.filter(hasChanged).map((name) => [name, serializeRecord(state[name])]);
        const removedKeys = [];

        for (const name of collectionNames.filter(hasChanged)) {
            for (const id of Object.keys({...storedState[name], ...state[name]})) {
                if (!(id in state[name])) {
                    removedKeys.push(`${name}/${id}`);
                } else if (state[name][id] !== storedState[name][id]) {
                    updatedEntries.push([`${name}/${id}`, serializeRecord(state[name][id])]);
                }
            }
        }

        return {updatedEntries, removedKeys};
    };

    /** Writes what differs from the last successful call, so the next call retries a failed one. */
    const saveState = (getState) =>
        mutex.runExclusive(async () => {
            const state = getState();
            const {updatedEntries, removedKeys} = findChanges(state);

            if (updatedEntries.length > 0) {
                await records.setMany(Object.fromEntries(updatedEntries));
            }

            if (removedKeys.length > 0) {
                await records.removeMany(removedKeys);
            }

            storedState = state;
        });

    return {loadState, saveState};
};
