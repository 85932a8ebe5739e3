import {ByteReader} from '../byteReader.js';

export const IPS_SIGNATURE = 'PATCH';

const END_MARKER = 0x454f46; // "EOF"
const OFFSET_BYTE_LENGTH = 3;

const parseRecord = (reader) => {
    const length = reader.readBigEndian(2);

    return length > 0 ? {length, bytes: reader.readBytes(length)} : {length: reader.readBigEndian(2), fillValue: reader.readByte()};
};

/**
 * "EOF" is also a valid offset, 4.3 MiB into an Advance game. It starts a record when the patch has another end marker at its very end;
 * otherwise whatever follows it is a truncation length, or metadata that some tools append.
 */
const findFinalMarkerOffset = (patch) =>
    [patch.length - OFFSET_BYTE_LENGTH, patch.length - 2 * OFFSET_BYTE_LENGTH].find(
        (offset) => ((patch[offset] << 16) | (patch[offset + 1] << 8) | patch[offset + 2]) === END_MARKER,
    ) ?? 0;

export function* applyIpsPatch(source, patch) {
    const reader = new ByteReader(patch, 'patchCorrupt');
    const finalMarkerOffset = findFinalMarkerOffset(patch);
    let target = new Uint8Array(source);
    let targetSize = source.length;

    reader.skipBytes(IPS_SIGNATURE.length);

    let offset = reader.readBigEndian(OFFSET_BYTE_LENGTH);

    while (offset !== END_MARKER || reader.offset <= finalMarkerOffset) {
        const {length, bytes, fillValue} = parseRecord(reader);

        targetSize = Math.max(targetSize, offset + length);

        if (targetSize > target.length) {
            const resizedTarget = new Uint8Array(targetSize * 2);

            resizedTarget.set(target);
            target = resizedTarget;
        }

        if (bytes) {
            target.set(bytes, offset);
        } else {
            target.fill(fillValue, offset, offset + length);
        }

        yield reader.offset / patch.length;
        offset = reader.readBigEndian(OFFSET_BYTE_LENGTH);
    }

    const truncatedSize = reader.remainingLength === OFFSET_BYTE_LENGTH ? reader.readBigEndian(OFFSET_BYTE_LENGTH) : targetSize;

    return target.subarray(0, Math.min(targetSize, truncatedSize));
}
