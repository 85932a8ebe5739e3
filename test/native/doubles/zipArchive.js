// react-native-zip-archive, for a zip with one entry. As in its source, an entry is written whatever size it declares,
// its checksum is verified at the end, and only iOS looks at the cancel flag while it is writing one.
import {appendFileSync, createReadStream, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {PassThrough} from 'node:stream';
import {createInflateRaw} from 'node:zlib';

import CRC32 from 'crc-32';
import {unzipSync} from 'fflate';
import {Platform} from 'react-native';

import {allocateDiskSpace} from './blobUtil.js';

const LOCAL_HEADER = {CRC32_OFFSET: 14, BYTE_LENGTH: 30};

let isCancelled = false;

export const statistics = {writtenByteCount: 0};

const listEntries = (zip) => {
    const entries = [];

    unzipSync(new Uint8Array(zip), {
        filter: (entry) => {
            entries.push(entry);

            return false;
        },
    });

    return entries;
};

export const cancel = async () => {
    isCancelled = true;
};

export const unzip = async (zipPath, directory) => {
    const zip = readFileSync(zipPath);
    const [{name, size: compressedSize, compression}] = listEntries(zip);
    const dataOffset = LOCAL_HEADER.BYTE_LENGTH + name.length;
    const input = createReadStream(zipPath, {start: dataOffset, end: dataOffset + compressedSize - 1, highWaterMark: 4096});
    let crc32 = 0;

    isCancelled = false;
    statistics.writtenByteCount = 0;
    writeFileSync(join(directory, name), '');

    for await (const chunk of input.pipe(compression ? createInflateRaw({chunkSize: 1 << 20, writableHighWaterMark: 1}) : new PassThrough())) {
        if (isCancelled && Platform.OS === 'ios') {
            throw Object.assign(new Error('Operation cancelled'), {code: 'ERR_CANCELLED'});
        }

        appendFileSync(join(directory, name), allocateDiskSpace(chunk, 'failed to write extracted file'));
        statistics.writtenByteCount += chunk.length;
        crc32 = CRC32.buf(chunk, crc32);
    }

    if (crc32 !== zip.readInt32LE(LOCAL_HEADER.CRC32_OFFSET)) {
        throw Object.assign(new Error('Checksum mismatch'), {code: 'ERR_CORRUPT_ARCHIVE'});
    }

    return directory;
};
