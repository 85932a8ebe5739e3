import {requireNativeModule} from 'expo';
import {CloudStorage} from 'react-native-cloud-storage';
import {CLOUD_ERROR, createCloudError} from '../src/interfaces/cloud.js';

// NSUbiquitousFileNotUploadedDueToQuotaError and NSUbiquitousFileUbiquityServerNotAvailable.
const UPLOAD_ERROR_CODES = {4354: CLOUD_ERROR.FULL, 4355: CLOUD_ERROR.OFFLINE};

/**
 * Files in the root of the iCloud container. A write reaches only the local container, and the system uploads it when it can.
 * Only the metadata query knows of that upload, or of another device's files.
 */
export const createICloud = () => {
    const metadataQuery = requireNativeModule('CloudMetadata');

    const list = async () => {
        const localFiles = (await CloudStorage.readdir('/')).map((name) => ({name, isUploaded: false}));
        const indexedFiles = (await metadataQuery.listItems()).map(({name, isUploaded, uploadErrorCode}) => ({
            name,
            isUploaded,
            errorCode: UPLOAD_ERROR_CODES[uploadErrorCode],
        }));

        return [...new Map([...localFiles, ...indexedFiles].map((file) => [file.name, file])).values()];
    };

    const get = async (name) => {
        if (await CloudStorage.exists(`/${name}`)) {
            return CloudStorage.readFile(`/${name}`);
        }

        // This only starts the download. The query reports a change when it has finished.
        await CloudStorage.triggerSync(`/${name}`);
        throw createCloudError(CLOUD_ERROR.NOT_DOWNLOADED, `Cloud file ${name} is not downloaded yet`);
    };

    /** A file that was never downloaded here is left for a device that holds it. */
    const remove = async (name) => {
        if (await CloudStorage.exists(`/${name}`)) {
            await CloudStorage.unlink(`/${name}`);
        }
    };

    const subscribe = (listener) => {
        const subscription = metadataQuery.addListener('onItemsChange', listener);

        CloudStorage.getDefaultInstance().subscribeToCloudAvailability(listener);

        return () => {
            subscription.remove();
            CloudStorage.getDefaultInstance().unsubscribeFromCloudAvailability(listener);
        };
    };

    return {
        isBackupOnly: false,
        getDevice: () => metadataQuery.getDevice(),
        hasAccount: () => CloudStorage.isCloudAvailable(),
        list,
        put: (name, text) => CloudStorage.writeFile(`/${name}`, text),
        get,
        remove,
        subscribe,
    };
};
