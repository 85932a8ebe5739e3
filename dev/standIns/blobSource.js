import {MIB} from '../../src/lib/importing/limits.js';

const CHUNK_BYTE_LENGTH = 4 * MIB;

/** A source over a Blob, such as a browser's File. */
export const createBlobSource = (files, name, blob) => ({
    name,

    exceedsSize: async (byteCount) => blob.size > byteCount,

    copyTo: async (path, {signal, onProgress} = {}) => {
        await files.writeBytes(path, new Uint8Array());

        for (let offset = 0; offset < blob.size; offset += CHUNK_BYTE_LENGTH) {
            signal?.throwIfAborted();
            onProgress?.(offset / blob.size);
            await files.appendBytes(path, new Uint8Array(await blob.slice(offset, offset + CHUNK_BYTE_LENGTH).arrayBuffer()));
        }
    },

    // A browser makes no temporary copy.
    release: async () => {},
});
