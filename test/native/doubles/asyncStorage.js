// async-storage's own in-memory double, plus the limit that its native store has before Android 12.
import {createAsyncStorage as createMemoryStorage} from '@react-native-async-storage/async-storage/jest';

const SQLITE_MAX_VARIABLE_NUMBER = 999;

const limitKeyCount = (method) => async (keysOrValues) => {
    if (Object.keys(keysOrValues).length > SQLITE_MAX_VARIABLE_NUMBER) {
        throw new Error('too many SQL variables');
    }

    return method(keysOrValues);
};

export const createAsyncStorage = (databaseName) => {
    const {getAllKeys, getMany, setMany, removeMany} = createMemoryStorage(databaseName);

    return {getAllKeys, getMany: limitKeyCount(getMany), setMany: limitKeyCount(setMany), removeMany: limitKeyCount(removeMany)};
};
