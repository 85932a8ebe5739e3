import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';

import {Platform} from 'react-native';
import Share from 'react-native-share';

import {createShareStandIn} from '../../dev/standIns/share.js';
import {createFiles} from '../../platform/files.js';
import {createShare} from '../../platform/share.js';
import BlobUtil, {setUpDevice} from './doubles/blobUtil.js';

jest.mock('expo-file-system', () => require('./doubles/expoFileSystem.js'));
jest.mock('react-native-blob-util', () => require('./doubles/blobUtil.js'));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const files = createFiles();

// Each subject calls `onReceive({name, readBytes})` for a shared file. The receiver may read it at any later time.
const createStandInSubject = (onReceive) => {
    const link = {click: () => onReceive({name: link.download, readBytes: () => Buffer.from(link.href.split(',')[1], 'base64')})};

    return createShareStandIn({files, document: {createElement: () => link}});
};

const createAdapterSubject = (onReceive) => {
    Share.open.mockImplementation(async ({url}) => {
        const path = fileURLToPath(url);

        if (Platform.OS === 'android' && !path.startsWith(BlobUtil.fs.dirs.CacheDir)) {
            throw new Error(`The file provider has no root that contains ${path}`);
        }

        onReceive({name: basename(path), readBytes: () => readFileSync(path)});

        // Android reports the receiving activity's result, which most leave as cancelled.
        return {success: Platform.OS === 'ios'};
    });

    return createShare({files});
};

const shareBytes = async (share, fileName, byteValues) => {
    await files.writeBytes('tmp/export', Uint8Array.from(byteValues));

    return share.shareFile({path: 'tmp/export', fileName, mimeType: 'application/octet-stream'}).finally(() => files.remove('tmp/export'));
};

describe.each([
    ['stand-in', 'ios', createStandInSubject],
    ['adapter on iOS', 'ios', createAdapterSubject],
    ['adapter on Android', 'android', createAdapterSubject],
])('share %s', (_name, platformName, createSubject) => {
    let share;
    let receivedFile;

    setUpDevice(platformName);

    beforeEach(() => {
        share = createSubject((file) => (receivedFile = file));
    });

    test('shares the latest bytes under a name used before, after the original is removed', async () => {
        await shareBytes(share, 'a.sav', [1]);
        await shareBytes(share, 'a.sav', [2, 3]);

        expect([...receivedFile.readBytes()]).toEqual([2, 3]);
    });

    test('replaces only the characters that a file name cannot have', async () => {
        await shareBytes(share, '星 100% #1: A/B.sav', [1]);

        expect(receivedFile.name).toBe('星 100% #1_ A_B.sav');
    });
});

describe('share adapter', () => {
    setUpDevice('ios');

    test('does not reject when the sheet is dismissed', async () => {
        Share.open.mockImplementation(async ({failOnCancel = true}) => (failOnCancel ? Promise.reject(new Error('User did not share')) : {success: false}));

        await expect(shareBytes(createShare({files}), 'a.sav', [1])).resolves.toBeUndefined();
    });
});
