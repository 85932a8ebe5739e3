import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {createPhotosStandIn} from '../../dev/standIns/photos.js';
import {createFiles} from '../../platform/files.js';
import {createPhotos} from '../../platform/photos.js';
import {PERMISSION} from '../../src/interfaces/permission.js';
import {setUpDevice} from './doubles/blobUtil.js';

jest.mock('expo-file-system', () => require('./doubles/expoFileSystem.js'));
jest.mock('expo-media-library', () => ({Asset: {create: jest.fn()}, requestPermissionsAsync: jest.fn()}));
jest.mock('react-native-blob-util', () => require('./doubles/blobUtil.js'));

const IMAGE_PATH = 'games/1/prints/print.png';
const IMAGE_BASE64 = 'iVBORw0KGgo=';

const files = createFiles();

const createStandInSubject = (isDenied) => {
    const photos = createPhotosStandIn({files});

    photos.options.set({permission: isDenied ? PERMISSION.DENIED : PERMISSION.UNDETERMINED});

    return {photos, getImages: () => photos.options.get().images};
};

const createAdapterSubject = (isDenied) => {
    const images = [];
    let granted = false;

    requestPermissionsAsync.mockImplementation(async (writeOnly = false) => {
        if (!writeOnly) {
            throw new Error('The app declares no permission to read the photo library');
        }

        granted = !isDenied;

        return {granted, status: granted ? 'granted' : 'denied'};
    });
    Asset.create.mockImplementation(async (uri) => {
        if (!granted) {
            throw new Error('Missing write permission');
        }

        images.push(readFileSync(fileURLToPath(uri), 'base64'));
    });

    return {photos: createPhotos({files}), getImages: () => images};
};

describe.each([
    ['stand-in', 'ios', createStandInSubject],
    ['adapter on iOS', 'ios', createAdapterSubject],
    ['adapter on Android 10', 'android', createAdapterSubject],
])('photos %s', (_name, platformName, createSubject) => {
    setUpDevice(platformName);
    beforeEach(() => files.writeBase64(IMAGE_PATH, IMAGE_BASE64));

    test('adds a copy of the file with its bytes unchanged', async () => {
        const {photos, getImages} = createSubject(false);

        expect(await photos.requestPermission()).toBe(true);
        await photos.addImage(IMAGE_PATH);

        expect(getImages()).toEqual([IMAGE_BASE64]);
        expect(await files.exists(IMAGE_PATH)).toBe(true);
    });

    test('adds nothing when the permission is denied', async () => {
        const {photos, getImages} = createSubject(true);

        expect(await photos.requestPermission()).toBe(false);
        await expect(photos.addImage(IMAGE_PATH)).rejects.toThrow();
        expect(getImages()).toEqual([]);
    });

    test('rejects a missing file', async () => {
        const {photos} = createSubject(false);

        await photos.requestPermission();

        await expect(photos.addImage('missing.png')).rejects.toThrow('ENOENT');
    });
});
