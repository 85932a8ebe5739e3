import {pathToFileURL} from 'node:url';
import {format} from 'node:util';
import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';
import {pick} from '@react-native-documents/picker';
import {act, configure, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {AppRegistry, DeviceEventEmitter, Platform} from 'react-native';
import {App} from '../../../App.js';
import {createPhoneServices} from '../../../platform/createServices.js';
import {RECORDS_DATABASE_NAME} from '../../../src/interfaces/records.js';
import {SESSION_STATE} from '../../../src/session/sessionState.js';
import {buildGbFile} from '../../importing/builders/games.js';
import {startSimulatedPage} from '../../support/sessionHarness.js';
import {createStandInCore} from '../../support/standInCore.js';
import {setUpDevice, writeDeviceFile} from '../doubles/blobUtil.js';
import {createStoreKitDouble} from '../doubles/storeKit.js';
import {webViewCommands, WEB_VIEW_TEST_ID} from '../doubles/webView.js';

jest.mock('@react-native-async-storage/async-storage', () => require('../doubles/asyncStorage.js'));
jest.mock('@react-native-documents/picker', () => ({pick: jest.fn(), errorCodes: {}, types: {}}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('../doubles/expoFileSystem.js'));
jest.mock('expo-splash-screen', () => ({hide: jest.fn(), preventAutoHideAsync: jest.fn()}));
jest.mock('react-native-blob-util', () => require('../doubles/blobUtil.js'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({}));
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => require('../doubles/webView.js').nativeComponentModule);

// These libraries need their native side at import, and these tests do not use their features.
jest.mock('expo-media-library', () => ({}));
jest.mock('react-native-cloud-storage', () => ({
    CloudStorage: {isCloudAvailable: async () => false, getDefaultInstance: () => ({subscribeToCloudAvailability: jest.fn()})},
}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-vision-camera', () => ({VisionCamera: {cameraPermissionStatus: 'not-determined'}}));
jest.mock('react-native-watch-connectivity', () => ({watchEvents: {on: jest.fn()}, getIsPaired: async () => false}));
jest.mock('react-native-zeroconf', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));

// react-native-modal 13.0.2, its latest release, causes this in development builds.
const KNOWN_WARNING_PATTERN = /^InteractionManager has been deprecated/;

const expoModules = globalThis.expo.modules;

expoModules.CloudMetadata = {addListener: () => ({remove: jest.fn()})};
expoModules.WearMessages = {addListener: () => ({remove: jest.fn()})};

const describeOnPlatform = (platformName, defineTests) => Platform.OS === platformName && describe(`only on ${platformName}`, defineTests);

const loadRootComponent = () => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

    require('../../../index.js');

    const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');

    return getComponent();
};

jest.spyOn(Platform, 'isDisableAnimations', 'get').mockReturnValue(true);

// Timers then run only inside `waitFor`, which wraps them in `act`.
jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

const consoleMessages = [];

['warn', 'error'].forEach((methodName) => jest.spyOn(console, methodName).mockImplementation((...values) => consoleMessages.push(format(...values))));

const findButton = (name) => screen.findByRole('button', {name});
const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
const getPlayerWebView = () => screen.getAllByTestId(WEB_VIEW_TEST_ID, {includeHiddenElements: true})[0];
const waitForState = (page, expectedState) => waitFor(() => expect(page.session.getStatus().state).toBe(expectedState));

const pressButton = async (name) => {
    const button = await findButton(name);

    await act(async () => fireEvent.press(button));
};

/** Runs the session page's logic behind the mounted web view. */
const startPage = () => {
    const {onMessage} = getPlayerWebView().props;

    const connect = ({postMessage}) => {
        webViewCommands.postMessage.mockImplementation((_view, text) => queueMicrotask(() => postMessage(text)));

        return {receiveMessage: (data) => onMessage({nativeEvent: {data}})};
    };

    return act(() => startSimulatedPage({connect}, {createCore: createStandInCore}));
};

const importAndPlayGame = async () => {
    const bytes = buildGbFile();

    pick.mockResolvedValue([{uri: pathToFileURL(writeDeviceFile('Downloads/Demo.gb', bytes)).href, name: 'Demo.gb', size: bytes.length}]);
    fireEvent.press((await screen.findAllByRole('button', {name: /^Import/}))[0]);
    await pressButton(/^Play Demo/);
    await waitFor(getPlayerWebView);

    const page = await startPage();

    await waitForState(page, SESSION_STATE.RUNNING);

    return page;
};

const openMenu = async () => {
    const button = await findButton('Menu');

    await act(async () => fireEvent(button, 'accessibilityAction', {nativeEvent: {actionName: 'activate'}}));
    await findButton('Resume');
};

configure({asyncUtilTimeout: 20_000});

let storeKit;

setUpDevice(Platform.OS);

beforeEach(async () => {
    storeKit = createStoreKitDouble();
    expoModules.StoreKitPurchases = storeKit.nativeModule;
    await createAsyncStorage(RECORDS_DATABASE_NAME).clear();
    consoleMessages.length = 0;
});

afterEach(() => {
    expect(consoleMessages.filter((message) => !KNOWN_WARNING_PATTERN.test(message))).toEqual([]);
});

test(`the phone entry on ${Platform.OS} hides the splash screen once the Library shows`, async () => {
    const RootComponent = loadRootComponent();

    render(<RootComponent />);
    await screen.findByText('No games yet');

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('a root that the system remounts does not start a second runtime', async () => {
    const services = createPhoneServices();
    const subscribeToCloud = jest.spyOn(services.cloud, 'subscribe');

    for (let mountCount = 0; mountCount < 2; mountCount++) {
        render(<App services={services} onReady={jest.fn()} />);
        await screen.findByText('No games yet');
        screen.unmount();
    }

    expect(subscribeToCloud).toHaveBeenCalledTimes(1);
});

describe(`the app with the services of ${Platform.OS}`, () => {
    beforeEach(async () => {
        render(<App services={createPhoneServices()} onReady={jest.fn()} />);
        await screen.findByText('No games yet');
    });

    test("shows the store's answer on the paywall", async () => {
        await pressButton(/Pro/);

        expect(await screen.findByText(Platform.select({ios: 'Buy once · £4.99', android: 'The store is unavailable'}))).toBeOnTheScreen();
    });

    test('imports a game and plays it in the web view', async () => {
        await importAndPlayGame();

        expect(await screen.findByRole('button', {name: 'A', disabled: false})).toBeOnTheScreen();
    });

    test.each([
        ['Save state', 'Save states'],
        ['Cheats', 'Cheats'],
        ['Controls', 'Controls'],
        ['Settings', 'Settings'],
    ])('opens %s from the menu without remounting the web view', async (buttonName, expectedTitle) => {
        await importAndPlayGame();

        const webView = getPlayerWebView();

        await openMenu();
        await pressButton(buttonName);
        await screen.findByRole('heading', {name: expectedTitle});

        expect(getPlayerWebView()).toBe(webView);
    });

    describeOnPlatform('ios', () => {
        test.each(['Link', 'Watch', 'AI Play'])('opens %s from the menu after a purchase', async (name) => {
            await act(async () => storeKit.store.approvePurchase());
            await importAndPlayGame();
            await openMenu();
            await pressButton(name);

            expect(await screen.findByRole('heading', {name: new RegExp(`^${name}( play)?$`)})).toBeOnTheScreen();
        });
    });

    describeOnPlatform('android', () => {
        test('Back closes the menu and resumes the game', async () => {
            const page = await importAndPlayGame();

            await openMenu();
            await pressBack();

            await waitForState(page, SESSION_STATE.RUNNING);
        });

        test('Back during play returns to the Library', async () => {
            await importAndPlayGame();
            await pressBack();

            expect(await findButton(/^Play Demo/)).toBeOnTheScreen();
        });
    });
});
