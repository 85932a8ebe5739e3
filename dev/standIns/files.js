import {sha1} from '@noble/hashes/legacy.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import base64Codec from 'base64-js';
import {FILE_CHUNK_BYTE_LENGTH, TEMPORARY_DIRECTORY} from '../../src/interfaces/files.js';
import {createMemoryStore} from './keyValueStores.js';
import {createOptions} from './options.js';

/** Keeps each file as a Blob in `store`. Temporary files stay in memory, since a launch discards them anyway. */
export const createFilesStandIn = (store = createMemoryStore()) => {
    const options = createOptions({isDiskFull: false});
    const temporaryStore = createMemoryStore();

    const getStore = (path) => (path.split('/')[0] === TEMPORARY_DIRECTORY ? temporaryStore : store);
    const getDescendantPaths = (directory) => getStore(directory).getKeys(`${directory}/`);
    const exists = async (path) => Boolean(await getStore(path).get(path)) || (await getDescendantPaths(path)).length > 0;

    const readBlob = async (path) => {
        const blob = await getStore(path).get(path);

        if (!blob) {
            throw new Error(`ENOENT: no such file ${path}`);
        }

        return blob;
    };

    const writeBlob = async (path, blobParts) => {
        if (options.get().isDiskFull) {
            throw new Error(`ENOSPC: no space left to write ${path}`);
        }

        await getStore(path).put(path, new Blob(blobParts));
    };

    const removeFile = (path) => getStore(path).delete(path);

    const readSourceForTarget = async (sourcePath, targetPath) => {
        if (await getStore(targetPath).get(targetPath)) {
            throw new Error(`Target ${targetPath} already exists`);
        }

        return readBlob(sourcePath);
    };

    const readRange = async (path, offset, length) => {
        const blob = await readBlob(path);

        return new Uint8Array(await blob.slice(offset, Math.min(offset + length, blob.size)).arrayBuffer());
    };

    const readBytes = (path) => readRange(path, 0, Infinity);

    const readChunks = async (path, onChunk) => {
        const blob = await readBlob(path);

        for (let offset = 0; offset < blob.size; offset += FILE_CHUNK_BYTE_LENGTH) {
            onChunk(new Uint8Array(await blob.slice(offset, offset + FILE_CHUNK_BYTE_LENGTH).arrayBuffer()));
        }
    };

    // In chunks, because crypto.subtle.digest holds the interface's thread for the whole of a large game.
    const hashSha1 = async (path) => {
        const hash = sha1.create();

        await readChunks(path, (bytes) => hash.update(bytes));

        return bytesToHex(hash.digest());
    };

    const move = async (sourcePath, targetPath) => {
        await getStore(targetPath).put(targetPath, await readSourceForTarget(sourcePath, targetPath));
        await removeFile(sourcePath);
    };

    const remove = async (path) => {
        await Promise.all([path, ...(await getDescendantPaths(path))].map(removeFile));
    };

    const readBase64 = async (path) => base64Codec.fromByteArray(await readBytes(path));

    return {
        options,
        exists,
        readRange,
        readBytes,
        readBase64Chunks: (path, onChunk) => readChunks(path, (bytes) => onChunk(base64Codec.fromByteArray(bytes))),
        move,
        remove,
        readBase64,
        getUri: async (path) => `data:image/png;base64,${await readBase64(path)}`,
        getAbsolutePath: (path) => `/${path}`,
        getSize: async (path) => (await readBlob(path)).size,
        writeBytes: (path, bytes) => writeBlob(path, [bytes]),
        writeBase64: (path, base64) => writeBlob(path, [base64Codec.toByteArray(base64)]),
        appendBytes: async (path, bytes) => writeBlob(path, [(await getStore(path).get(path)) ?? '', bytes]),
        copy: async (sourcePath, targetPath) => writeBlob(targetPath, [await readSourceForTarget(sourcePath, targetPath)]),
        list: async (directory) => [...new Set((await getDescendantPaths(directory)).map((path) => path.slice(directory.length + 1).split('/')[0]))],
        hashSha1,
    };
};
