import CRC32 from 'crc-32';

import {concatBytes, encodeBigEndian, encodeLittleEndian} from './bytes.js';

/** Each record is `{offset, bytes}` or `{offset, length, fillValue}`. */
export const buildIpsPatch = (records, trailer = []) =>
    concatBytes(
        'PATCH',
        ...records.map(({offset, bytes, length, fillValue}) =>
            bytes
                ? concatBytes(encodeBigEndian(offset, 3), encodeBigEndian(bytes.length, 2), bytes)
                : concatBytes(encodeBigEndian(offset, 3), [0, 0], encodeBigEndian(length, 2), [fillValue]),
        ),
        'EOF',
        trailer,
    );

const encodeVarint = (value) => (value < 0x80 ? [value | 0x80] : [value % 0x80, ...encodeVarint(Math.floor(value / 0x80) - 1)]);

const encodeSignedVarint = (value) => encodeVarint(Math.abs(value) * 2 + (value < 0 ? 1 : 0));

const encodeCrc32 = (bytes) => encodeLittleEndian(CRC32.buf(bytes) >>> 0, 4);

export const appendCrc32 = (bytes) => concatBytes(bytes, encodeCrc32(bytes));

const buildChecksummedPatch = (signature, {source, target, targetSize = target.length}, records) =>
    appendCrc32(
        concatBytes(signature, encodeVarint(source.length), encodeVarint(targetSize), Buffer.concat(records), encodeCrc32(source), encodeCrc32(target)),
    );

export const buildUpsPatch = ({source, target, targetSize}) => {
    const difference = new Uint8Array(Math.max(source.length, target.length) + 1).map((_, index) => source[index] ^ target[index]);
    const records = [];
    let previousEnd = 0;

    for (let start = 0; start < difference.length; start++) {
        if (start >= previousEnd && difference[start] !== 0) {
            const end = difference.indexOf(0, start) + 1;

            records.push(concatBytes(encodeVarint(start - previousEnd), difference.subarray(start, end)));
            previousEnd = end;
        }
    }

    return buildChecksummedPatch('UPS1', {source, target, targetSize}, records);
};

const encodeBpsAction = (actionCode, length, operand = []) => concatBytes(encodeVarint((length - 1) * 4 + actionCode), operand);

export const encodeSourceRead = (length) => encodeBpsAction(0, length);
export const encodeTargetRead = (bytes) => encodeBpsAction(1, bytes.length, bytes);
export const encodeSourceCopy = (length, relativeOffset) => encodeBpsAction(2, length, encodeSignedVarint(relativeOffset));
export const encodeTargetCopy = (length, relativeOffset) => encodeBpsAction(3, length, encodeSignedVarint(relativeOffset));

export const buildBpsPatch = ({source, target, targetSize, actions = [encodeTargetRead(target)], metadata = ''}) =>
    buildChecksummedPatch('BPS1', {source, target, targetSize}, [concatBytes(encodeVarint(metadata.length), metadata), ...actions]);
