import base64Codec from 'base64-js';
import {File} from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import {FILE_CHUNK_BYTE_LENGTH} from '../src/interfaces/files.js';
import {encodeFileUri} from './fileUri.js';

// The stream has no back-pressure. This pause between chunks lets the JavaScript thread keep up.
const CHUNK_INTERVAL_MS = 4;

export const createFiles = () => {
    const {fs} = BlobUtil;

    const getAbsolutePath = (path) => `${fs.dirs.DocumentDir}/${path}`;
    const getFileUri = (path) => encodeFileUri(getAbsolutePath(path));
    const exists = (path) => fs.exists(getAbsolutePath(path));
    const readBase64 = (path) => fs.readFile(getAbsolutePath(path), 'base64');
    const getSize = async (path) => (await fs.stat(getAbsolutePath(path))).size;

    const writeBase64 = async (path, base64) => {
        await fs.writeFile(getAbsolutePath(path), base64, 'base64');
    };

    // Bulk bytes go through expo-file-system's handles, because blob-util takes only base64, which is slow to convert on Hermes.
    const runWithHandle = (path, operation) => {
        const handle = new File(getFileUri(path)).open();

        try {
            return operation(handle);
        } finally {
            handle.close();
        }
    };

    const readRange = async (path, offset, length) => {
        const readableLength = Math.min(length, (await getSize(path)) - offset);

        if (readableLength <= 0) {
            return new Uint8Array(0);
        }

        return runWithHandle(path, (handle) => {
            handle.offset = offset;

            return handle.readBytes(readableLength);
        });
    };

    const appendBytes = async (path, bytes) => {
        if (!(await exists(path))) {
            await writeBase64(path, '');
        }

        runWithHandle(path, (handle) => {
            handle.offset = handle.size;
            handle.writeBytes(bytes);
        });
    };

    const readBase64Chunks = async (path, onChunk) => {
        const stream = await fs.readStream(getAbsolutePath(path), 'base64', FILE_CHUNK_BYTE_LENGTH, CHUNK_INTERVAL_MS);

        await new Promise((resolve, reject) => {
            stream.onData(onChunk);
            stream.onError(reject);
            stream.onEnd(resolve);
            stream.open();
        });
    };

    /** Without this, Android would delete an existing target first, and neither platform would create its directory. */
    const prepareTarget = async (targetPath) => {
        const absolutePath = getAbsolutePath(targetPath);

        if (await exists(targetPath)) {
            throw new Error(`Target ${targetPath} already exists`);
        }

        try {
            await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
        } catch (error) {
            if (error.code !== 'EEXIST') {
                throw error;
            }
        }

        return absolutePath;
    };

    const remove = async (path) => {
        // Android rejects a path that is absent.
        if (await exists(path)) {
            await fs.unlink(getAbsolutePath(path));
        }
    };

    return {
        getAbsolutePath,
        exists,
        getSize,
        readBase64,
        readBase64Chunks,
        readRange,
        writeBase64,
        appendBytes,
        remove,
        getUri: async (path) => getFileUri(path),
        readBytes: (path) => readRange(path, 0, Infinity),
        writeBytes: (path, bytes) => writeBase64(path, base64Codec.fromByteArray(bytes)),
        copy: async (sourcePath, targetPath) => fs.cp(getAbsolutePath(sourcePath), await prepareTarget(targetPath)),
        move: async (sourcePath, targetPath) => fs.mv(getAbsolutePath(sourcePath), await prepareTarget(targetPath)),
        list: async (directory) => ((await exists(directory)) ? fs.ls(getAbsolutePath(directory)) : []),
        hashSha1: (path) => fs.hash(getAbsolutePath(path), 'sha1'),
    };
};
