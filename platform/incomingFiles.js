import {Linking, Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import {createUriSource, describeUri, removeTemporaryCopy} from './uriSource.js';

const {fs} = BlobUtil;

const FILE_URL_PATTERN = /^(file|content):/;

/**
 * Android replays the launch intent when it restores a process that it killed. Importing the same save again would roll back the
 * player's progress, so a launch URL equal to that of the previous launch is dropped.
 */
const getAndroidLaunchUrl = async () => {
    const url = (await Linking.getInitialURL()) ?? '';
    const recordPath = `${fs.dirs.DocumentDir}/last-launch-url`;
    const previousUrl = (await fs.exists(recordPath)) ? await fs.readFile(recordPath, 'utf8') : '';

    if (url === previousUrl) {
        return null;
    }

    await fs.writeFile(recordPath, url, 'utf8');

    return url;
};

/** Removes the copies that iOS made for an earlier launch, which was killed before it released them. */
const removeStaleInboxFiles = async (receivedUrls) => {
    const directory = `${fs.dirs.DocumentDir}/Inbox`;
    const names = (await fs.exists(directory)) ? await fs.ls(directory) : [];
    const staleNames = names.filter((name) => !receivedUrls.some((url) => decodeURIComponent(url).normalize().endsWith(`/${name.normalize()}`)));

    await Promise.all(staleNames.map((name) => removeTemporaryCopy(`${directory}/${name}`)));
};

export const createIncomingFiles = ({files}) => {
    const receivedUrls = [];
    let isLaunchHandled = false;

    const deliverUrl = async (url, listener) => {
        if (url && FILE_URL_PATTERN.test(url)) {
            receivedUrls.push(url);
            listener([createUriSource(files, await describeUri(url))]);
        }
    };

    const handleLaunch = async (listener) => {
        if (Platform.OS === 'android') {
            await deliverUrl(await getAndroidLaunchUrl(), listener);
        } else {
            await deliverUrl(await Linking.getInitialURL(), listener);
            await removeStaleInboxFiles(receivedUrls);
        }
    };

    return {
        subscribe: (listener) => {
            const subscription = Linking.addEventListener('url', ({url}) => deliverUrl(url, listener));

            if (!isLaunchHandled) {
                isLaunchHandled = true;
                handleLaunch(listener).catch((error) => console.warn(`Reading the launch URL failed: ${error.message}`));
            }

            return () => subscription.remove();
        },
    };
};
