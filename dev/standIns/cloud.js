import {createNanoEvents} from 'nanoevents';
import {CLOUD_ERROR, createCloudError} from '../../src/interfaces/cloud.js';
import {createMemoryStore} from './keyValueStores.js';
import {createOptions} from './options.js';

const SLOW_DELAY_MS = 2000;

/** Devices that share `store` share a cloud account. `channel` is a BroadcastChannel that tells the others of changes. */
export const createCloudStandIn = ({store = createMemoryStore(), deviceName = 'Phone', channel} = {}) => {
    const options = createOptions({isOnline: true, isSignedIn: true, isSlow: false, isFull: false, isFailing: false});
    const emitter = createNanoEvents();

    const simulateRequest = async () => {
        if (options.get().isSlow) {
            await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
        }

        if (!options.get().isSignedIn) {
            throw createCloudError(CLOUD_ERROR.SIGNED_OUT, 'No cloud account is signed in');
        }

        if (!options.get().isOnline) {
            throw createCloudError(CLOUD_ERROR.OFFLINE, 'The device is offline');
        }
    };

    const list = async () => {
        await simulateRequest();

        return (await store.getKeys('')).map((name) => ({name, isUploaded: true}));
    };

    /** A failing upload is cut off half-way, and leaves that half behind. */
    const put = async (name, text) => {
        await simulateRequest();

        if (options.get().isFull) {
            throw createCloudError(CLOUD_ERROR.FULL, `No quota is left for ${name}`);
        }

        if (options.get().isFailing) {
            await store.put(name, text.slice(0, text.length / 2));
            throw new Error('The upload was cut off');
        }

        await store.put(name, text);
        emitter.emit('change');
        channel?.postMessage('change');
    };

    const get = async (name) => {
        await simulateRequest();

        const text = await store.get(name);

        if (text === undefined) {
            throw createCloudError(CLOUD_ERROR.NOT_DOWNLOADED, `Cloud file ${name} is not available`);
        }

        return text;
    };

    const remove = async (name) => {
        await simulateRequest();
        await store.delete(name);
    };

    options.subscribe(() => emitter.emit('change'));
    channel?.addEventListener('message', () => emitter.emit('change'));

    return {
        isBackupOnly: false,
        getDevice: async () => ({id: deviceName, name: deviceName}),
        hasAccount: async () => options.get().isSignedIn,
        list,
        put,
        get,
        remove,
        subscribe: (listener) => emitter.on('change', listener),
        options,
    };
};
