import {createMemoryStore} from './keyValueStores.js';

export const createRecordsStandIn = (store = createMemoryStore()) => ({
    getAllKeys: () => store.getKeys(''),
    getMany: async (keys) => Object.fromEntries(await Promise.all(keys.map(async (key) => [key, (await store.get(key)) ?? null]))),
    setMany: (entries) => Promise.all(Object.entries(entries).map(([key, value]) => store.put(key, value))),
    removeMany: (keys) => Promise.all(keys.map((key) => store.delete(key))),
});
