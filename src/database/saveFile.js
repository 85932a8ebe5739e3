import {sha1} from '@noble/hashes/legacy.js';
import {bytesToHex, concatBytes} from '@noble/hashes/utils.js';
import base64Codec from 'base64-js';
import CRC32 from 'crc-32';
import {Deflate, inflateSync, strFromU8, strToU8} from 'fflate';
import {compressInSteps} from '../lib/compression/compressInSteps.js';
import {runAllSteps} from '../lib/steps/runSteps.js';

// The container of battery saves, states and AI progress. docs/formats.md describes it.
const SAVE_FILE_VERSION = 1;
export const DAMAGED_SAVE = 'DAMAGED_SAVE';

const MAGIC = 0x56535743; // "CWSV"
const OFFSET = {MAGIC: 0, VERSION: 4, CHECKSUM: 8, MANIFEST_LENGTH: 12, CONTENT_LENGTH: 16, BODY: 20};
const MAX_CONTENT_LENGTH = 16 * 1024 * 1024;
const STEP_BYTE_LENGTH = 16 * 1024;
const CONTENT_ID_BYTE_LENGTH = 8;

export const createDamagedSaveError = (message) => Object.assign(new Error(message), {code: DAMAGED_SAVE});

// Not CRC-32: a save that embeds the CRC-32 of its own data has the same overall CRC-32 whatever that data is.
export function* computeContentIdInSteps(bytes) {
    const hash = sha1.create();

    for (let offset = 0; offset < bytes.length; offset += STEP_BYTE_LENGTH) {
        hash.update(bytes.subarray(offset, offset + STEP_BYTE_LENGTH));
        yield;
    }

    return bytesToHex(hash.digest().subarray(0, CONTENT_ID_BYTE_LENGTH));
}

export const computeContentId = (bytes) => runAllSteps(computeContentIdInSteps(bytes));

/** Returns the file's bytes. It yields after each slice of `parts`, so that the caller can spread the work over several tasks. */
export function* encodeSaveFileInSteps(metadata, parts) {
    const manifest = strToU8(JSON.stringify({metadata, parts: Object.entries(parts).map(([name, bytes]) => [name, bytes.length])}));
    const chunks = [new Uint8Array(OFFSET.BODY)];
    const compressor = new Deflate({level: 3, mem: 3}, (chunk) => chunks.push(chunk));
    const contents = [manifest, ...Object.values(parts)];
    const contentLength = contents.reduce((total, bytes) => total + bytes.length, 0);

    yield* compressInSteps(compressor, contents, STEP_BYTE_LENGTH);

    const file = concatBytes(...chunks);
    const header = new DataView(file.buffer);

    header.setUint32(OFFSET.MAGIC, MAGIC, true);
    header.setUint32(OFFSET.VERSION, SAVE_FILE_VERSION, true);
    header.setUint32(OFFSET.MANIFEST_LENGTH, manifest.length, true);
    header.setUint32(OFFSET.CONTENT_LENGTH, contentLength, true);
    header.setInt32(OFFSET.CHECKSUM, CRC32.buf(file.subarray(OFFSET.MANIFEST_LENGTH)), true);

    return file;
}

/** Returns the file as base64. `metadata` is any JSON value, and `parts` maps a name to a Uint8Array. */
export const encodeSaveFile = (metadata, parts) => base64Codec.fromByteArray(runAllSteps(encodeSaveFileInSteps(metadata, parts)));

/** Throws a DAMAGED_SAVE error unless `base64` is a complete file of a known version. */
export const verifySaveFile = (base64) => {
    const file = base64Codec.toByteArray(base64.slice(0, base64.length - (base64.length % 4)));
    const header = new DataView(file.buffer);

    if (file.length < OFFSET.BODY || header.getUint32(OFFSET.MAGIC, true) !== MAGIC) {
        throw createDamagedSaveError('Save file has no Cartwheel header');
    }

    const version = header.getUint32(OFFSET.VERSION, true);
    const contentLength = header.getUint32(OFFSET.CONTENT_LENGTH, true);

    if (version !== SAVE_FILE_VERSION) {
        throw createDamagedSaveError(`Save file has version ${version}, expected ${SAVE_FILE_VERSION}`);
    }

    if (header.getInt32(OFFSET.CHECKSUM, true) !== CRC32.buf(file.subarray(OFFSET.MANIFEST_LENGTH))) {
        throw createDamagedSaveError('Save file does not match its checksum');
    }

    if (contentLength > MAX_CONTENT_LENGTH) {
        throw createDamagedSaveError(`Save file declares ${contentLength} bytes, over the limit of ${MAX_CONTENT_LENGTH}`);
    }

    return {body: file.subarray(OFFSET.BODY), contentLength, manifestLength: header.getUint32(OFFSET.MANIFEST_LENGTH, true)};
};

/** Inverse of `encodeSaveFile`: returns `{metadata, parts}`. */
export const decodeSaveFile = (base64) => {
    const {body, contentLength, manifestLength} = verifySaveFile(base64);
    const content = inflateSync(body, {out: new Uint8Array(contentLength)});
    const manifest = JSON.parse(strFromU8(content.subarray(0, manifestLength)));
    let endOffset = manifestLength;
    const partEntries = manifest.parts.map(([name, length]) => {
        endOffset += length;

        return [name, content.subarray(endOffset - length, endOffset)];
    });

    return {metadata: manifest.metadata, parts: Object.fromEntries(partEntries)};
};
