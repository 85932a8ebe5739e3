import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Linking} from 'react-native';
import {KEEP_AWAKE_TAG_PREFIX} from '../src/interfaces/device.js';

// Android rejects both calls when there is no activity, and then there is no screen to keep awake.
const ignoreMissingActivity = () => {};

export const createDevice = () => {
    let requestCount = 0;

    const keepScreenAwake = () => {
        const tag = `${KEEP_AWAKE_TAG_PREFIX}-${requestCount++}`;

        activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);

        return () => {
            deactivateKeepAwake(tag).catch(ignoreMissingActivity);
        };
    };

    return {keepScreenAwake, openAppSettings: () => Linking.openSettings()};
};
