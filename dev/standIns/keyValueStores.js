import {openDB} from 'idb';

const STORE_NAME = 'values';

// A store is `{get(key), put(key, value), delete(key), getKeys(prefix), getAll()}`, all async. `getAll` resolves to a Map.
export const createMemoryStore = () => {
    const values = new Map();

    return {
        get: async (key) => values.get(key),
        put: async (key, value) => values.set(key, value),
        delete: async (key) => values.delete(key),
        getKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
        getAll: async () => new Map(values),
    };
};

export const createIndexedDbStore = (databaseName) => {
    const pendingDatabase = openDB(databaseName, 1, {upgrade: (database) => database.createObjectStore(STORE_NAME)});

    return {
        get: async (key) => (await pendingDatabase).get(STORE_NAME, key),
        put: async (key, value) => (await pendingDatabase).put(STORE_NAME, value, key),
        delete: async (key) => (await pendingDatabase).delete(STORE_NAME, key),
        getKeys: async (prefix) => (await pendingDatabase).getAllKeys(STORE_NAME, IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
        getAll: async () => {
            const {store} = (await pendingDatabase).transaction(STORE_NAME);
            const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);

            return new Map(keys.map((key, index) => [key, values[index]]));
        },
    };
};
