import CRC32 from 'crc-32';
import {Inflate} from 'fflate';

import {ImportError, throwIfAborted} from '../../src/lib/importing/importError.js';
import {KIB, MIB} from '../../src/lib/importing/limits.js';
import {createTimeSlicer} from '../../src/lib/importing/timeSlicer.js';

const READ_BYTE_LENGTH = 2 * MIB;
const WRITE_BYTE_LENGTH = 2 * MIB;

// Deflate expands at most 1,032 times, so one push produces about 1 MiB at most.
const PUSH_BYTE_LENGTH = KIB;

/** Returns a function from each consecutive piece of entry data to the bytes that it extracts to. */
const createDecoder = (isDeflated) => {
    if (!isDeflated) {
        return (input) => input;
    }

    let output;
    const inflater = new Inflate((data) => {
        output = data;
    });

    return (input) => {
        try {
            inflater.push(input);
        } catch (error) {
            throw new ImportError('zipCorrupt', {cause: error.message});
        }

        return output;
    };
};

const createBufferedWriter = (files, path) => {
    const buffer = new Uint8Array(WRITE_BYTE_LENGTH);
    let bufferedLength = 0;

    const flush = async () => {
        await files.appendBytes(path, buffer.subarray(0, bufferedLength));
        bufferedLength = 0;
    };

    const write = async (bytes) => {
        for (let offset = 0; offset < bytes.length;) {
            const part = bytes.subarray(offset, offset + buffer.length - bufferedLength);

            buffer.set(part, bufferedLength);
            bufferedLength += part.length;
            offset += part.length;

            if (bufferedLength === buffer.length) {
                await flush();
            }
        }
    };

    return {write, flush};
};

/** Inflates in JavaScript, which is fast enough where there is a JIT. */
export const createArchivesStandIn = ({files}) => ({
    extractEntry: async ({archivePath, entry, outputPath, signal, onProgress}) => {
        const decodeChunk = createDecoder(entry.isDeflated);
        const writer = createBufferedWriter(files, outputPath);
        const slicer = createTimeSlicer(signal);
        let outputLength = 0;
        let crc32 = 0;

        throwIfAborted(signal);
        await files.writeBytes(outputPath, new Uint8Array());

        for (let readOffset = 0; readOffset < entry.compressedSize; readOffset += READ_BYTE_LENGTH) {
            const input = await files.readRange(archivePath, entry.dataOffset + readOffset, Math.min(READ_BYTE_LENGTH, entry.compressedSize - readOffset));

            for (let offset = 0; offset < input.length; offset += PUSH_BYTE_LENGTH) {
                const output = decodeChunk(input.subarray(offset, offset + PUSH_BYTE_LENGTH));

                outputLength += output.length;

                if (outputLength > entry.size) {
                    throw new ImportError('zipEntryOverflow', {declaredBytes: entry.size});
                }

                crc32 = CRC32.buf(output, crc32);
                await writer.write(output);

                if (slicer.isSliceExpired()) {
                    onProgress?.(outputLength / entry.size);
                    await slicer.waitForNextSlice();
                }
            }
        }

        if (outputLength !== entry.size || crc32 >>> 0 !== entry.crc32) {
            throw new ImportError('zipCorrupt', {outputLength});
        }

        await writer.flush();
    },
});
