import {createMemoryStore} from './keyValueStores.js';

export const createRecordsStandIn = (store = createMemoryStore()) => ({
    getAllKeys: () => store.getKeys(''),
    getMany: async (keys) => {
        // One request, because a transaction per key makes a large library slow to open.
        const values = await store.getAll();

        return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    },
    setMany: (entries) => Promise.all(Object.entries(entries).map(([key, value]) => store.put(key, value))),
    removeMany: (keys) => Promise.all(keys.map((key) => store.delete(key))),
});
