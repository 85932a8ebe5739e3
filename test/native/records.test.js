import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {createMemoryStore} from '../../dev/standIns/keyValueStores.js';
import {createRecordsStandIn} from '../../dev/standIns/records.js';
import {createRecords} from '../../platform/records.js';

jest.mock('@react-native-async-storage/async-storage', () => require('./doubles/asyncStorage.js'));

const LARGE_LIBRARY = Object.fromEntries(Array.from({length: 2500}, (_value, index) => [`games/${index}`, String(index)]));

describe.each([
    ['stand-in', (store) => createRecordsStandIn(store)],
    ['adapter', () => createRecords()],
])('records %s', (_name, createSubject) => {
    let store;
    let records;

    beforeEach(async () => {
        clearAllMockStorages();
        store = createMemoryStore();
        records = createSubject(store);
        await records.setMany({settings: 'a', 'games/1': 'b'});
    });

    test('lists every key', async () => {
        expect((await records.getAllKeys()).sort()).toEqual(['games/1', 'settings']);
    });

    test('reads only the requested keys, with null for an absent one', async () => {
        expect(await records.getMany(['settings', 'games/2'])).toEqual({settings: 'a', 'games/2': null});
    });

    test('overwrites only the keys that are set', async () => {
        await records.setMany({settings: 'c'});

        expect(await records.getMany(['settings', 'games/1'])).toEqual({settings: 'c', 'games/1': 'b'});
    });

    test('removes keys, and ignores an absent one', async () => {
        await records.removeMany(['games/1', 'games/2']);

        expect(await records.getAllKeys()).toEqual(['settings']);
    });

    test('writes and reads thousands of keys in one call', async () => {
        await records.setMany(LARGE_LIBRARY);

        expect(await records.getMany(Object.keys(LARGE_LIBRARY))).toEqual(LARGE_LIBRARY);
    });

    test('removes thousands of keys in one call', async () => {
        await records.setMany(LARGE_LIBRARY);
        await records.removeMany(Object.keys(LARGE_LIBRARY));

        expect(await records.getAllKeys()).toEqual(['settings']);
    });

    test('keeps its values for the next launch', async () => {
        expect(await createSubject(store).getMany(['settings'])).toEqual({settings: 'a'});
    });
});
