import CRC32 from 'crc-32';

import {ByteReader} from '../byteReader.js';
import {ImportError} from '../importError.js';
import {KIB, MAX_FILE_BYTES} from '../limits.js';

const SIGNATURE_BYTE_LENGTH = 4;
const FOOTER_BYTE_LENGTH = 12;
const VARINT_LAST_BYTE_BIT = 0x80;
const MAX_VARINT_BYTE_LENGTH = 7;

/** The most bytes that a patch generator processes one at a time between two yields. */
export const STEP_BYTE_LENGTH = 64 * KIB;

/** Seven bits per byte, least significant first. Each continuation adds one, so that a value has a single encoding. */
export const readVarint = (reader) => {
    let value = 0;
    let weight = 1;

    for (let index = 0; index < MAX_VARINT_BYTE_LENGTH; index++) {
        const byte = reader.readByte();

        value += (byte & ~VARINT_LAST_BYTE_BIT) * weight;

        if (byte & VARINT_LAST_BYTE_BIT) {
            return value;
        }

        weight *= VARINT_LAST_BYTE_BIT;
        value += weight;
    }

    throw new ImportError('patchCorrupt', {offset: reader.offset});
};

function* computeCrc32(bytes) {
    let crc32 = 0;

    for (let offset = 0; offset < bytes.length; offset += STEP_BYTE_LENGTH) {
        crc32 = CRC32.buf(bytes.subarray(offset, offset + STEP_BYTE_LENGTH), crc32);
        yield;
    }

    return crc32 >>> 0;
}

/**
 * The envelope that UPS and BPS share: a signature, the source and target sizes, the records, and CRC-32s of source, target and patch.
 * `applyRecords(reader, source, target)` is the generator for the records of one format.
 */
export function* applyChecksummedPatch(source, patch, applyRecords) {
    const footer = new ByteReader(patch.subarray(-FOOTER_BYTE_LENGTH), 'patchCorrupt');
    const expectedCrc32 = {source: footer.readLittleEndian(4), target: footer.readLittleEndian(4), patch: footer.readLittleEndian(4)};

    if ((yield* computeCrc32(patch.subarray(0, -4))) !== expectedCrc32.patch) {
        throw new ImportError('patchCorrupt', {expectedCrc32});
    }

    const reader = new ByteReader(patch.subarray(SIGNATURE_BYTE_LENGTH, -FOOTER_BYTE_LENGTH), 'patchCorrupt');
    const sourceSize = readVarint(reader);
    const targetSize = readVarint(reader);

    if (targetSize > MAX_FILE_BYTES) {
        throw new ImportError('gameTooLarge');
    }

    const sourceCrc32 = yield* computeCrc32(source);

    if (source.length !== sourceSize || sourceCrc32 !== expectedCrc32.source) {
        throw new ImportError(sourceCrc32 === expectedCrc32.target ? 'patchAlreadyApplied' : 'patchWrongBase', {sourceCrc32, expectedCrc32});
    }

    const target = new Uint8Array(targetSize);

    yield* applyRecords(reader, source, target);

    if ((yield* computeCrc32(target)) !== expectedCrc32.target) {
        throw new ImportError('patchCorrupt', {expectedCrc32});
    }

    return target;
}
