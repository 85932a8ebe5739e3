import base64Codec from 'base64-js';
import {strFromU8, strToU8} from 'fflate';
import {createNanoEvents} from 'nanoevents';
import {writeFileAtomically} from '../src/database/saveDirectory.js';
import {CLOUD_ERROR, createCloudError} from '../src/interfaces/cloud.js';

// Android's backup rules include only backup/. Over 25 MB, Google backs up nothing at all.
const ESSENTIAL_DIRECTORY = 'backup/essential';
const OPTIONAL_DIRECTORY = 'backup/optional';
export const BACKUP_QUOTA_BYTES = 24_000_000;

/** The `cloud` service on Android: a directory that Google's backup collects about daily. */
export const createBackupDirectory = ({files, createId}) => {
    const emitter = createNanoEvents();
    const sizesByPath = new Map();

    const listPaths = async (directory) => (await files.list(directory)).map((name) => `${directory}/${name}`);

    const getUsedBytes = async () => {
        let usedBytes = 0;

        for (const path of [...(await listPaths(ESSENTIAL_DIRECTORY)), ...(await listPaths(OPTIONAL_DIRECTORY))]) {
            sizesByPath.set(path, sizesByPath.get(path) ?? (await files.getSize(path)));
            usedBytes += sizesByPath.get(path);
        }

        return usedBytes;
    };

    const removePath = async (path) => {
        await files.remove(path);
        sizesByPath.delete(path);
    };

    const remove = async (name) => {
        await removePath(`${ESSENTIAL_DIRECTORY}/${name}`);
        await removePath(`${OPTIONAL_DIRECTORY}/${name}`);
    };

    /** An essential file evicts optional ones until it fits. */
    const put = async (name, text, {isEssential}) => {
        const bytes = strToU8(text);

        await remove(name);

        const evictablePaths = isEssential ? await listPaths(OPTIONAL_DIRECTORY) : [];

        while ((await getUsedBytes()) + bytes.length > BACKUP_QUOTA_BYTES) {
            if (evictablePaths.length === 0) {
                throw createCloudError(CLOUD_ERROR.FULL, `${name} would take the backup past ${BACKUP_QUOTA_BYTES} bytes`);
            }

            await removePath(evictablePaths.pop());
        }

        await writeFileAtomically({files, createId}, `${isEssential ? ESSENTIAL_DIRECTORY : OPTIONAL_DIRECTORY}/${name}`, base64Codec.fromByteArray(bytes));
        emitter.emit('change');
    };

    const get = async (name) => {
        const directory = (await files.exists(`${ESSENTIAL_DIRECTORY}/${name}`)) ? ESSENTIAL_DIRECTORY : OPTIONAL_DIRECTORY;

        return strFromU8(await files.readBytes(`${directory}/${name}`));
    };

    return {
        isBackupOnly: true,
        // Records are not backed up, so a restored install has new game ids and needs no device id of its own.
        getDevice: async () => ({id: 'android', name: 'Android'}),
        // An app cannot ask whether backup is on.
        hasAccount: async () => true,
        list: async () => [...(await files.list(ESSENTIAL_DIRECTORY)), ...(await files.list(OPTIONAL_DIRECTORY))].map((name) => ({name, isUploaded: true})),
        put,
        get,
        remove,
        subscribe: (listener) => emitter.on('change', listener),
    };
};
