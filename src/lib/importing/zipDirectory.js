import {ByteReader, hasSignature} from './byteReader.js';
import {ImportError} from './importError.js';
import {MAX_ZIP_ENTRY_COUNT, MIB} from './limits.js';

export const SIGNATURE = {
    LOCAL_HEADER: 'PK\x03\x04',
    CENTRAL_HEADER: 'PK\x01\x02',
    END_RECORD: 'PK\x05\x06',
    ZIP64_END_RECORD: 'PK\x06\x06',
    ZIP64_LOCATOR: 'PK\x06\x07',
};
const BYTE_LENGTH = {SIGNATURE: 4, LOCAL_HEADER: 30, END_RECORD: 22, ZIP64_END_RECORD: 56, ZIP64_LOCATOR: 20, MAX_COMMENT: 0xffff, MAX_DIRECTORY: 2 * MIB};
const EXTRA_FIELD_ID = {ZIP64: 0x0001, UNICODE_PATH: 0x7075};
const ZIP64_PLACEHOLDER = 0xffffffff;
const FLAG_ENCRYPTED = 1;
const SIGNATURE_FIRST_BYTE = 'P'.charCodeAt(0);

export const METHOD = {STORED: 0, DEFLATED: 8};
const UNSUPPORTED_METHOD_NAMES = {9: 'Deflate64', 12: 'BZIP2', 14: 'LZMA', 93: 'Zstandard', 95: 'XZ', 98: 'PPMd'};

const CP437_UPPER_HALF =
    'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

const createZipReader = (bytes) => new ByteReader(bytes, 'zipCorrupt');

const skipSignature = (reader, signature) => {
    if (!hasSignature(reader.readBytes(BYTE_LENGTH.SIGNATURE), signature)) {
        throw new ImportError('zipCorrupt', {offset: reader.offset});
    }
};

const assertRangeInArchive = (archive, offset, length) => {
    if (offset + length > archive.size) {
        throw new ImportError('zipCorrupt', {offset, length});
    }
};

const readArchiveRange = async (files, archive, offset, length) => {
    assertRangeInArchive(archive, offset, length);

    return createZipReader(await files.readRange(archive.path, offset, length));
};

/**
 * The UTF-8 flag is not consulted, because macOS writes UTF-8 without setting it. Any other name is code page 437 by the format's definition,
 * but Windows writes the system's code page and does not record which, so such a name is marked `hasLegacyName`.
 */
const decodeEntryPath = (bytes) => {
    try {
        return {path: new TextDecoder('utf-8', {fatal: true}).decode(bytes), hasLegacyName: false};
    } catch {
        return {path: Array.from(bytes, (byte) => (byte < 0x80 ? String.fromCharCode(byte) : CP437_UPPER_HALF[byte - 0x80])).join(''), hasLegacyName: true};
    }
};

const findEndRecordOffset = (tail) => {
    for (let offset = tail.length - BYTE_LENGTH.END_RECORD; offset >= 0; offset--) {
        if (tail[offset] === SIGNATURE_FIRST_BYTE && hasSignature(tail, SIGNATURE.END_RECORD, offset)) {
            return offset;
        }
    }

    throw new ImportError('zipTruncated');
};

/** The classic and Zip64 end records hold the same fields in the same order, at different widths. */
const parseEndRecordFields = (reader, {diskBytes, countBytes, offsetBytes}) => {
    const diskIndex = reader.readLittleEndian(diskBytes);

    reader.skipBytes(diskBytes + countBytes); // disk of the directory, entries on this disk

    return {
        diskIndex,
        entryCount: reader.readLittleEndian(countBytes),
        directorySize: reader.readLittleEndian(offsetBytes),
        directoryOffset: reader.readLittleEndian(offsetBytes),
    };
};

const readZip64EndRecord = async (files, archive, locator) => {
    locator.skipBytes(BYTE_LENGTH.SIGNATURE + 4); // disk of the record

    const reader = await readArchiveRange(files, archive, locator.readLittleEndian(8), BYTE_LENGTH.ZIP64_END_RECORD);

    skipSignature(reader, SIGNATURE.ZIP64_END_RECORD);
    reader.skipBytes(12); // record size, two versions

    return parseEndRecordFields(reader, {diskBytes: 4, countBytes: 8, offsetBytes: 8});
};

const readEndRecord = async (files, archive) => {
    const tailLength = Math.min(archive.size, BYTE_LENGTH.ZIP64_LOCATOR + BYTE_LENGTH.END_RECORD + BYTE_LENGTH.MAX_COMMENT);
    const tail = await files.readRange(archive.path, archive.size - tailLength, tailLength);
    const recordOffset = findEndRecordOffset(tail);
    const locatorOffset = recordOffset - BYTE_LENGTH.ZIP64_LOCATOR;

    if (hasSignature(tail, SIGNATURE.ZIP64_LOCATOR, locatorOffset)) {
        return readZip64EndRecord(files, archive, createZipReader(tail.subarray(locatorOffset)));
    }

    return parseEndRecordFields(createZipReader(tail.subarray(recordOffset + BYTE_LENGTH.SIGNATURE)), {diskBytes: 2, countBytes: 2, offsetBytes: 4});
};

const parseExtraFields = (bytes) => {
    const reader = createZipReader(bytes);
    const fieldsById = new Map();

    // Alignment tools pad this area with bytes that are not a whole field.
    while (reader.remainingLength >= 4) {
        const id = reader.readLittleEndian(2);
        const length = reader.readLittleEndian(2);

        fieldsById.set(id, reader.readBytes(Math.min(length, reader.remainingLength)));
    }

    return fieldsById;
};

const parseCentralHeader = (reader) => {
    skipSignature(reader, SIGNATURE.CENTRAL_HEADER);
    reader.skipBytes(4); // two versions

    const flags = reader.readLittleEndian(2);
    const method = reader.readLittleEndian(2);

    reader.skipBytes(4); // time, date

    const crc32 = reader.readLittleEndian(4);
    const compressedSize = reader.readLittleEndian(4);
    const size = reader.readLittleEndian(4);
    const pathLength = reader.readLittleEndian(2);
    const extraLength = reader.readLittleEndian(2);
    const commentLength = reader.readLittleEndian(2);

    reader.skipBytes(8); // disk, attributes

    const headerOffset = reader.readLittleEndian(4);
    const pathBytes = reader.readBytes(pathLength);
    const extraFields = parseExtraFields(reader.readBytes(extraLength));

    reader.skipBytes(commentLength);

    const unicodePathBytes = extraFields.get(EXTRA_FIELD_ID.UNICODE_PATH)?.subarray(5); // after a version and a checksum
    const zip64Reader = createZipReader(extraFields.get(EXTRA_FIELD_ID.ZIP64) ?? new Uint8Array());
    const resolveZip64Value = (value) => (value === ZIP64_PLACEHOLDER ? zip64Reader.readLittleEndian(8) : value);

    return {
        ...decodeEntryPath(unicodePathBytes ?? pathBytes),
        isEncrypted: (flags & FLAG_ENCRYPTED) !== 0,
        method,
        crc32,
        // The Zip64 field lists the values that overflowed, in this order.
        size: resolveZip64Value(size),
        compressedSize: resolveZip64Value(compressedSize),
        headerOffset: resolveZip64Value(headerOffset),
    };
};

/**
 * Lists the entries of `archive` (`{path, size}`) without reading their data.
 * Sizes come from the central directory, because a streamed zip has zeros in its local headers.
 */
export const readZipDirectory = async (files, archive) => {
    const {diskIndex, entryCount, directorySize, directoryOffset} = await readEndRecord(files, archive);

    if (diskIndex !== 0) {
        throw new ImportError('zipSplit', {diskIndex});
    }

    if (entryCount > MAX_ZIP_ENTRY_COUNT) {
        throw new ImportError('zipTooManyEntries', {entryCount});
    }

    const reader = await readArchiveRange(files, archive, directoryOffset, Math.min(directorySize, BYTE_LENGTH.MAX_DIRECTORY));

    return Array.from({length: entryCount}, () => parseCentralHeader(reader));
};

/** Resolves to the `entry` argument of `archives.extractEntry`. Rejects when the data is encrypted, or uses another compression method. */
export const locateEntryData = async (files, archive, {isEncrypted, method, headerOffset, compressedSize, size, crc32}) => {
    if (isEncrypted) {
        throw new ImportError('zipEncrypted');
    }

    if (method !== METHOD.STORED && method !== METHOD.DEFLATED) {
        throw new ImportError('zipUnsupportedMethod', {method: UNSUPPORTED_METHOD_NAMES[method] ?? 'an unknown method'});
    }

    const reader = await readArchiveRange(files, archive, headerOffset, BYTE_LENGTH.LOCAL_HEADER);

    skipSignature(reader, SIGNATURE.LOCAL_HEADER);
    reader.skipBytes(22); // fields that the central directory repeats

    const pathLength = reader.readLittleEndian(2);
    const extraLength = reader.readLittleEndian(2);
    const dataOffset = headerOffset + BYTE_LENGTH.LOCAL_HEADER + pathLength + extraLength;

    assertRangeInArchive(archive, dataOffset, compressedSize);

    return {dataOffset, compressedSize, size, crc32, isDeflated: method === METHOD.DEFLATED};
};
