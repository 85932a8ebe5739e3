import {randomUUID} from 'node:crypto';
import {requireNativeModule} from 'expo';
import {CloudStorage} from 'react-native-cloud-storage';
import {createCloudStandIn} from '../../dev/standIns/cloud.js';
import {BACKUP_QUOTA_BYTES} from '../../platform/backupDirectory.js';
import {createCloud} from '../../platform/cloud.js';
import {createFiles} from '../../platform/files.js';
import {CLOUD_ERROR} from '../../src/interfaces/cloud.js';
import {setUpDevice} from './doubles/blobUtil.js';

jest.mock('expo', () => ({requireNativeModule: jest.fn()}));
jest.mock('expo-file-system', () => require('./doubles/expoFileSystem.js'));
jest.mock('react-native-blob-util', () => require('./doubles/blobUtil.js'));
jest.mock('react-native-cloud-storage', () => ({CloudStorage: {}}));

const ESSENTIAL = {isEssential: true};
const OPTIONAL = {isEssential: false};

let indexedItems;

const createAdapter = () => createCloud({files: createFiles(), createId: randomUUID});

const listNames = async (cloud) => (await cloud.list()).map(({name}) => name);

// The library sees only the local container, and the metadata query only what iCloud has indexed.
beforeEach(() => {
    const container = new Map();

    indexedItems = [];
    requireNativeModule.mockReturnValue({listItems: async () => indexedItems});
    Object.assign(CloudStorage, {
        exists: async (path) => container.has(path),
        readdir: async () => [...container.keys()].map((path) => path.slice(1)),
        readFile: async (path) => container.get(path),
        writeFile: async (path, text) => container.set(path, text),
        unlink: async (path) => container.delete(path) || Promise.reject(new Error('ERR_DELETE_ERROR')),
        triggerSync: jest.fn(),
    });
});

describe.each([
    ['the stand-in', createCloudStandIn, 'ios'],
    ['the iOS adapter', createAdapter, 'ios'],
    ['the Android adapter', createAdapter, 'android'],
])('cloud: %s', (_name, createSubject, platformName) => {
    let cloud;

    setUpDevice(platformName);

    beforeEach(async () => {
        cloud = createSubject();
        await cloud.put('save', 'first', OPTIONAL);
    });

    test('a file is listed as soon as it is put', async () => {
        expect(await listNames(cloud)).toEqual(['save']);
    });

    test('putting a name again replaces its text', async () => {
        await cloud.put('save', 'Zoë', OPTIONAL);

        expect(await cloud.get('save')).toBe('Zoë');
    });

    test('removal can be repeated', async () => {
        await cloud.remove('save');
        await cloud.remove('save');

        expect(await listNames(cloud)).toEqual([]);
    });
});

describe('iCloud', () => {
    setUpDevice('ios');

    test('a file counts as uploaded only once the query says so', async () => {
        const cloud = createAdapter();

        await cloud.put('save', 'text', ESSENTIAL);
        expect(await cloud.list()).toMatchObject([{isUploaded: false}]);

        indexedItems = [{name: 'save', isUploaded: true, uploadErrorCode: 0}];
        expect(await cloud.list()).toMatchObject([{isUploaded: true}]);
    });

    test('a quota error is reported', async () => {
        indexedItems = [{name: 'save', isUploaded: false, uploadErrorCode: 4354}];

        expect(await createAdapter().list()).toMatchObject([{errorCode: CLOUD_ERROR.FULL}]);
    });

    test("getting another device's file starts its download", async () => {
        await expect(createAdapter().get('remote')).rejects.toMatchObject({code: CLOUD_ERROR.NOT_DOWNLOADED});
        expect(CloudStorage.triggerSync).toHaveBeenCalledWith('/remote');
    });
});

describe('a nearly full Android backup', () => {
    let cloud;

    setUpDevice('android');

    beforeEach(async () => {
        await createFiles().appendBytes('backup/optional/state', new Uint8Array(BACKUP_QUOTA_BYTES - 2));
        cloud = createAdapter();
    });

    test('refuses another state', async () => {
        await expect(cloud.put('other', 'text', OPTIONAL)).rejects.toMatchObject({code: CLOUD_ERROR.FULL});
    });

    test('evicts a state for a battery save', async () => {
        await cloud.put('battery', 'text', ESSENTIAL);

        expect(await listNames(cloud)).toEqual(['battery']);
    });
});
