import {existsSync} from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';

import {pick} from '@react-native-documents/picker';
import {Linking, Platform} from 'react-native';

import {createIncomingFilesStandIn} from '../../dev/standIns/incomingFiles.js';
import {createPickerStandIn} from '../../dev/standIns/picker.js';
import {createFiles} from '../../platform/files.js';
import {createIncomingFiles} from '../../platform/incomingFiles.js';
import {createPicker} from '../../platform/picker.js';
import {isStorageFullError} from '../../src/interfaces/files.js';
import {createContentUri, disk, setUpDevice, writeDeviceFile} from './doubles/blobUtil.js';

jest.mock('expo-file-system', () => require('./doubles/expoFileSystem.js'));
jest.mock('react-native-blob-util', () => require('./doubles/blobUtil.js'));
jest.mock('@react-native-documents/picker', () => ({
    pick: jest.fn(),
    types: {allFiles: '*/*'},
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS'},
    isErrorWithCode: (error) => 'code' in error,
}));

const FILE = {name: '星 100% #1 (USA).gb', bytes: Uint8Array.from([1, 2, 3])};
const OTHER_FILE = {name: 'other.gba', bytes: Uint8Array.from([4])};

const files = createFiles();

/** The doubles use only promises, so all their work is done after one turn of the event loop. */
const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

const createBrowserFile = ({name, bytes}) => Object.assign(new Blob([bytes]), {name});

/** iOS gives the URL of a copy in `iosDirectory`. Android gives a content URI for the player's own file. */
const createOutsideUri = ({name, bytes}, iosDirectory) =>
    Platform.OS === 'ios'
        ? pathToFileURL(writeDeviceFile(`${iosDirectory}/${name}`, bytes)).href
        : createContentUri(writeDeviceFile(`Download/${name}`, bytes), `primary:Download/${name}`);

const pickWithStandIn = (chosenFiles, options) => {
    const listeners = {};
    const input = {
        addEventListener: (type, listener) => (listeners[type] = listener),
        click: () => {
            input.files = chosenFiles.slice(0, input.multiple ? Infinity : 1).map(createBrowserFile);
            listeners[chosenFiles.length > 0 ? 'change' : 'cancel']();
        },
    };

    return createPickerStandIn({files, document: {createElement: () => input}}).pickFiles(options);
};

const pickWithAdapter = (chosenFiles, options) => {
    pick.mockImplementation(async ({allowMultiSelection}) => {
        if (chosenFiles.length === 0) {
            throw Object.assign(new Error('Canceled'), {code: 'OPERATION_CANCELED'});
        }

        return chosenFiles
            .slice(0, allowMultiSelection ? Infinity : 1)
            .map((file) => ({uri: createOutsideUri(file, 'tmp/app.id-Inbox'), name: file.name, size: file.bytes.length}));
    });

    return createPicker({files}).pickFiles(options);
};

// Each launch function returns `{incomingFiles, openFile(file)}` for an app that was started by `launchFile`, if any.
const launchStandIn = (launchFile) => {
    const listeners = {};
    const incomingFiles = createIncomingFilesStandIn({files, dropTarget: {addEventListener: (type, listener) => (listeners[type] = listener)}});
    const openFile = (file) => listeners.drop({preventDefault: () => {}, dataTransfer: {files: [createBrowserFile(file)]}});

    if (launchFile) {
        incomingFiles.deliver([launchFile]);
    }

    return {incomingFiles, openFile};
};

const launchAdapter = (launchFile) => {
    const listeners = new Set();
    const openUrl = (url) => listeners.forEach((listener) => listener({url}));

    Linking.getInitialURL.mockResolvedValue(launchFile ? createOutsideUri(launchFile, 'Documents/Inbox') : null);
    Linking.addEventListener.mockImplementation((_type, listener) => {
        listeners.add(listener);

        return {remove: () => listeners.delete(listener)};
    });

    return {incomingFiles: createIncomingFiles({files}), openUrl, openFile: (file) => openUrl(createOutsideUri(file, 'Documents/Inbox'))};
};

/** Subscribes, calls `act`, and resolves to the sources that arrived before it unsubscribed. */
const collectSources = async ({incomingFiles}, act) => {
    const sources = [];
    const unsubscribe = incomingFiles.subscribe((batch) => sources.push(...batch));

    act?.();
    await flushPromises();
    unsubscribe();

    return sources;
};

const testSourceContract = (getSource) => {
    test('gives a source with the name of the file', async () => {
        expect((await getSource()).name).toBe(FILE.name);
    });

    test('gives a source that compares its size', async () => {
        const source = await getSource();

        expect([await source.exceedsSize(2), await source.exceedsSize(3)]).toEqual([true, false]);
    });

    test('gives a source whose copy outlives its release', async () => {
        const source = await getSource();

        await source.copyTo('tmp/new/copy');
        await source.release();

        expect([...(await files.readBytes('tmp/new/copy'))]).toEqual([1, 2, 3]);
    });
};

describe.each([
    ['stand-in', 'ios', pickWithStandIn, launchStandIn],
    ['adapter on iOS', 'ios', pickWithAdapter, launchAdapter],
    ['adapter on Android', 'android', pickWithAdapter, launchAdapter],
])('%s', (_name, platformName, pickFiles, launchApp) => {
    setUpDevice(platformName);

    describe('picker', () => {
        testSourceContract(async () => (await pickFiles([FILE], {allowMultiple: false}))[0]);

        test.each([
            [true, 2],
            [false, 1],
        ])('with allowMultiple %s gives %i of two files', async (allowMultiple, expectedCount) => {
            expect(await pickFiles([FILE, OTHER_FILE], {allowMultiple})).toHaveLength(expectedCount);
        });

        test('gives no source when the player cancels', async () => {
            expect(await pickFiles([], {allowMultiple: true})).toEqual([]);
        });
    });

    describe('incomingFiles', () => {
        testSourceContract(async () => {
            const app = launchApp();

            return (await collectSources(app, () => app.openFile(FILE)))[0];
        });

        test('delivers the file that launched the app to the first subscriber only', async () => {
            const app = launchApp(FILE);

            expect([await collectSources(app), await collectSources(app)]).toMatchObject([[{name: FILE.name}], []]);
        });

        test('delivers a file that also launched the app the time before', async () => {
            await collectSources(launchApp(FILE));

            expect(await collectSources(launchApp(FILE))).toMatchObject([{name: FILE.name}]);
        });

        test('keeps a file that is opened while the app is starting', async () => {
            const app = launchApp();

            app.openFile(FILE);
            await flushPromises();

            expect(await collectSources(app)).toMatchObject([{name: FILE.name}]);
        });

        test('delivers nothing after unsubscribing', async () => {
            const app = launchApp();
            const sources = await collectSources(app);

            app.openFile(FILE);
            await flushPromises();

            expect(sources).toEqual([]);
        });
    });
});

describe.each(['ios', 'android'])('with a full disk on %s', (platformName) => {
    setUpDevice(platformName);

    test('copying a source reports the full disk', async () => {
        const [source] = await pickWithAdapter([FILE], {allowMultiple: false});

        disk.freeByteCount = 0;

        expect(await source.copyTo('tmp/copy').catch(isStorageFullError)).toBe(true);
    });
});

const receiveUrl = (url) => {
    const app = launchAdapter();

    return collectSources(app, () => app.openUrl(url));
};

describe('only on iOS', () => {
    setUpDevice('ios');

    test.each(['tmp/app.id-Inbox', 'Documents/Inbox'])("releasing a source deletes the system's copy in %s", async (directory) => {
        const url = createOutsideUri(FILE, directory);
        const [source] = await receiveUrl(url);

        await source.release();

        expect(existsSync(fileURLToPath(url))).toBe(false);
    });

    test('a launch deletes the inbox files of a killed import', async () => {
        createOutsideUri(OTHER_FILE, 'Documents/Inbox');
        await collectSources(launchAdapter(FILE));

        expect(await files.list('Inbox')).toEqual([FILE.name]);
    });

    test('a link that is not a file is ignored', async () => {
        expect(await receiveUrl('cartwheel://library')).toEqual([]);
    });
});

describe('only on Android', () => {
    setUpDevice('android');

    test("releasing a source never deletes the player's file", async () => {
        const path = writeDeviceFile('Documents/Inbox/game.gb', FILE.bytes);
        const [source] = await receiveUrl(pathToFileURL(path).href);

        await source.release();

        expect(existsSync(path)).toBe(true);
    });

    test('a content URI with an opaque id gives a source with no name', async () => {
        expect(await receiveUrl(createContentUri(writeDeviceFile('Download/game.gb', FILE.bytes), 'msf:1234'))).toMatchObject([{name: ''}]);
    });
});
