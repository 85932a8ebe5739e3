import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Linking} from 'react-native';
import {createDeviceStandIn} from '../../dev/standIns/device.js';
import {createDevice} from '../../platform/device.js';

jest.mock('expo-keep-awake', () => ({activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn()}));

const createStandInSubject = () => {
    const device = createDeviceStandIn();

    return {device, isScreenKeptAwake: () => device.options.get().keepAwakeCount > 0, getSettingsOpenCount: () => device.options.get().settingsOpenCount};
};

// On both platforms the library keeps the screen awake while its set of tags is not empty.
const createAdapterSubject = () => {
    const activeTags = new Set();

    activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
    deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
    Linking.openSettings.mockClear();

    return {device: createDevice(), isScreenKeptAwake: () => activeTags.size > 0, getSettingsOpenCount: () => Linking.openSettings.mock.calls.length};
};

describe.each([
    ['stand-in', createStandInSubject],
    ['adapter', createAdapterSubject],
])('device %s', (_name, createSubject) => {
    test('lets the screen sleep once its only request is released', () => {
        const {device, isScreenKeptAwake} = createSubject();
        const releaseRequest = device.keepScreenAwake();

        releaseRequest();

        expect(isScreenKeptAwake()).toBe(false);
    });

    test('keeps the screen awake while a second request remains', () => {
        const {device, isScreenKeptAwake} = createSubject();
        const releaseFirstRequest = device.keepScreenAwake();

        device.keepScreenAwake();
        releaseFirstRequest();

        expect(isScreenKeptAwake()).toBe(true);
    });

    test("opens the app's system settings", async () => {
        const {device, getSettingsOpenCount} = createSubject();

        await device.openAppSettings();

        expect(getSettingsOpenCount()).toBe(1);
    });
});
