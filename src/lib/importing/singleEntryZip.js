import {METHOD, SIGNATURE} from './zipDirectory.js';

export const SINGLE_ENTRY_NAME = 'entry';

const ZIP_VERSION = 20;
const DOS_DATE_1980_01_01 = 0x21;

const encodeText = (text) => [...text].map((character) => character.charCodeAt(0));
const encodeUint16 = (value) => [value & 0xff, (value >>> 8) & 0xff];
const encodeUint32 = (value) => [...encodeUint16(value), ...encodeUint16(value >>> 16)];

/** Returns the bytes that go before and after the data of `entry` to make a zip with that entry alone, named SINGLE_ENTRY_NAME. */
export const createSingleEntryEnvelope = ({isDeflated, crc32, compressedSize, size}) => {
    const name = encodeText(SINGLE_ENTRY_NAME);
    const commonFields = [
        ...[ZIP_VERSION, 0, isDeflated ? METHOD.DEFLATED : METHOD.STORED, 0, DOS_DATE_1980_01_01].flatMap(encodeUint16), // version, flags, method, time, date
        ...[crc32, compressedSize, size].flatMap(encodeUint32),
        ...[name.length, 0].flatMap(encodeUint16), // lengths of the name and the extra fields
    ];
    const localHeader = [...encodeText(SIGNATURE.LOCAL_HEADER), ...commonFields, ...name];
    const centralHeader = [
        ...encodeText(SIGNATURE.CENTRAL_HEADER),
        ...encodeUint16(ZIP_VERSION),
        ...commonFields,
        ...new Array(14).fill(0), // comment length, disk, attributes, offset of the local header
        ...name,
    ];
    const endRecord = [
        ...encodeText(SIGNATURE.END_RECORD),
        ...[0, 0, 1, 1].flatMap(encodeUint16), // disks, entry counts
        ...[centralHeader.length, localHeader.length + compressedSize].flatMap(encodeUint32),
        ...encodeUint16(0), // comment length
    ];

    return {prefix: Uint8Array.from(localHeader), suffix: Uint8Array.from([...centralHeader, ...endRecord])};
};
