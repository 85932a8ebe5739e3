import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {RECORDS_DATABASE_NAME} from '../src/interfaces/records.js';

// A named store, because the library's default one is left out of iOS device backups.
export const createRecords = () => createAsyncStorage(RECORDS_DATABASE_NAME);
