import {Linking, Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import {createUriSource, describeUri, removeTemporaryCopy} from './uriSource.js';

const {fs} = BlobUtil;

const FILE_URL_PATTERN = /^(file|content):/;

/** Removes the copies that iOS made for an earlier launch, which was killed before it released them. */
const removeStaleInboxFiles = async (receivedUrls) => {
    const directory = `${fs.dirs.DocumentDir}/Inbox`;
    const names = (await fs.exists(directory)) ? await fs.ls(directory) : [];
    const staleNames = names.filter((name) => !receivedUrls.some((url) => decodeURIComponent(url).normalize().endsWith(`/${name.normalize()}`)));

    await Promise.all(staleNames.map((name) => removeTemporaryCopy(`${directory}/${name}`)));
};

/** On Android, MainActivity.kt ensures that each opened file reaches `Linking`, and that a replayed intent does not. */
export const createIncomingFiles = ({files}) => {
    const listeners = new Set();
    const receivedUrls = [];
    const queuedSources = [];

    const deliverQueuedSources = () => {
        if (listeners.size > 0 && queuedSources.length > 0) {
            const sources = queuedSources.splice(0);

            listeners.forEach((listener) => listener(sources));
        }
    };

    const receiveUrl = async (url) => {
        if (url && FILE_URL_PATTERN.test(url)) {
            receivedUrls.push(url);
            queuedSources.push(createUriSource(files, await describeUri(url)));
            deliverQueuedSources();
        }
    };

    const handleLaunch = async () => {
        await receiveUrl(await Linking.getInitialURL());

        if (Platform.OS === 'ios') {
            await removeStaleInboxFiles(receivedUrls);
        }
    };

    // `Linking` drops an event that has no listener, and the app subscribes only once its screens have mounted.
    Linking.addEventListener('url', ({url}) => receiveUrl(url));
    handleLaunch().catch((error) => console.warn(`Reading the launch URL failed: ${error.message}`));

    return {
        subscribe: (listener) => {
            listeners.add(listener);
            deliverQueuedSources();

            return () => {
                listeners.delete(listener);
            };
        },
    };
};
