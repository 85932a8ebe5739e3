import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {RECORDS_DATABASE_NAME} from '../src/interfaces/records.js';

// The library binds every key of a call in one statement, and before Android 12 SQLite allows 999 variables.
const MAX_BATCH_SIZE = 999;

const runInBatches = async (items, operation) => {
    const results = [];

    for (let offset = 0; offset < items.length; offset += MAX_BATCH_SIZE) {
        results.push(await operation(items.slice(offset, offset + MAX_BATCH_SIZE)));
    }

    return results;
};

export const createRecords = () => {
    // A named store, because the library's default one is left out of iOS device backups.
    const storage = createAsyncStorage(RECORDS_DATABASE_NAME);

    return {
        getAllKeys: () => storage.getAllKeys(),
        getMany: async (keys) => Object.assign({}, ...(await runInBatches(keys, (batch) => storage.getMany(batch)))),
        setMany: (values) => runInBatches(Object.entries(values), (batch) => storage.setMany(Object.fromEntries(batch))),
        removeMany: (keys) => runInBatches(keys, (batch) => storage.removeMany(batch)),
    };
};
