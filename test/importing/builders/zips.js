import {constants, deflateRawSync} from 'node:zlib';

import CRC32 from 'crc-32';

import {MIB} from '../../../src/lib/importing/limits.js';
import {concatBytes, encodeLittleEndian} from './bytes.js';

export const ZIP_FLAG = {ENCRYPTED: 1, DATA_DESCRIPTOR: 8};
export const ZIP_METHOD = {STORED: 0, DEFLATED: 8, LZMA: 14};

const encodeFields = (byteCount, ...values) => values.flatMap((value) => encodeLittleEndian(value, byteCount));

/** Deflate data that inflates to `mibCount` MiB of zeros, built from one repeated block. */
export const createDeflateBomb = (mibCount) => {
    const block = deflateRawSync(Buffer.alloc(MIB), {finishFlush: constants.Z_FULL_FLUSH});

    return concatBytes(...new Array(mibCount).fill(block), deflateRawSync(Buffer.alloc(0)));
};

const encodeEntry = (entry, headerOffset, isZip64) => {
    const {path, bytes = new Uint8Array(), method = ZIP_METHOD.DEFLATED, flags = 0, size = bytes.length, crc32 = CRC32.buf(bytes) >>> 0} = entry;
    const data = entry.data ?? (method === ZIP_METHOD.DEFLATED ? deflateRawSync(bytes) : bytes);
    const pathBytes = Buffer.from(path);
    const sizes = encodeFields(4, crc32, data.length, size);
    const isStreamed = flags & ZIP_FLAG.DATA_DESCRIPTOR;
    const extra = isZip64 ? [...encodeFields(2, 1, 24), ...encodeFields(8, size, data.length, headerOffset)] : (entry.extra ?? []);

    return {
        local: concatBytes(
            'PK\x03\x04',
            encodeFields(2, 20, flags, method, 0, 0),
            isStreamed ? new Uint8Array(12) : sizes,
            encodeFields(2, pathBytes.length, 0),
            pathBytes,
            data,
            isStreamed ? sizes : [],
        ),
        central: concatBytes(
            'PK\x01\x02',
            encodeFields(2, 20, 20, flags, method, 0, 0),
            isZip64 ? encodeFields(4, crc32, 0xffffffff, 0xffffffff) : sizes,
            encodeFields(2, pathBytes.length, extra.length, 0, 0, 0),
            encodeFields(4, 0, isZip64 ? 0xffffffff : headerOffset),
            pathBytes,
            extra,
        ),
    };
};

/** Each entry is `{path, bytes}`; `method`, `flags`, `size`, `crc32`, `data` and `extra` replace the correct values. */
export const buildZip = (entries, {comment = '', diskIndex = 0, isZip64 = false} = {}) => {
    let directoryOffset = 0;
    const records = entries.map((entry) => {
        const record = encodeEntry(entry, directoryOffset, isZip64);

        directoryOffset += record.local.length;

        return record;
    });
    const directory = concatBytes(...records.map((record) => record.central));
    const zip64Records = concatBytes(
        'PK\x06\x06',
        encodeFields(8, 44),
        new Uint8Array(12),
        encodeFields(8, entries.length, entries.length, directory.length, directoryOffset),
        'PK\x06\x07',
        encodeFields(4, 0, directoryOffset + directory.length, 0, 1),
    );

    return concatBytes(
        ...records.map((record) => record.local),
        directory,
        isZip64 ? zip64Records : [],
        'PK\x05\x06',
        encodeFields(2, diskIndex, diskIndex, entries.length, entries.length),
        encodeFields(4, directory.length, isZip64 ? 0xffffffff : directoryOffset),
        encodeFields(2, comment.length),
        comment,
    );
};
