import {Unzlib} from 'fflate';

import {ByteReader, hasSignature} from '../byteReader.js';
import {ImportError} from '../importError.js';
import {KIB, MAX_SAVE_BYTES} from '../limits.js';

const RZIP_SIZE_OFFSET = 12;
const SHARKPORT_FIRST_TEXT_OFFSET = 21;
const SHARKPORT_TEXT_FIELD_COUNT = 3; // title, date, notes
const SHARKPORT_GAME_INFO_BYTE_LENGTH = 0x1c;
const GAMESHARK_SP_DATA_OFFSET = 0x430;

// Deflate expands at most 1,032 times, so a chunk that exceeds its declared size is caught after about 1 MiB.
const INFLATE_INPUT_BYTE_LENGTH = KIB;

const inflateChunk = (chunk, onData) => {
    const inflater = new Unzlib(onData);

    try {
        for (let offset = 0; offset < chunk.length; offset += INFLATE_INPUT_BYTE_LENGTH) {
            const endOffset = offset + INFLATE_INPUT_BYTE_LENGTH;

            inflater.push(chunk.subarray(offset, endOffset), endOffset >= chunk.length);
        }
    } catch (error) {
        throw new ImportError('saveCorrupt', {cause: error.message});
    }
};

/** RetroArch's compressed saves: the total size, then zlib streams that each follow their length. */
const unwrapRzip = (reader) => {
    reader.skipBytes(RZIP_SIZE_OFFSET);

    const size = reader.readLittleEndian(8);

    if (size > MAX_SAVE_BYTES) {
        throw new ImportError('unsupportedSave', {size});
    }

    const save = new Uint8Array(size);
    let writtenLength = 0;

    // `set` throws a RangeError on data past the declared size.
    const appendData = (data) => {
        save.set(data, writtenLength);
        writtenLength += data.length;
    };

    while (writtenLength < size) {
        inflateChunk(reader.readBytes(reader.readLittleEndian(4)), appendData);
    }

    return save;
};

const unwrapSharkPort = (reader) => {
    reader.skipBytes(SHARKPORT_FIRST_TEXT_OFFSET);

    for (let index = 0; index < SHARKPORT_TEXT_FIELD_COUNT; index++) {
        reader.skipBytes(reader.readLittleEndian(4));
    }

    return reader.readBytes(reader.readLittleEndian(4)).subarray(SHARKPORT_GAME_INFO_BYTE_LENGTH);
};

const unwrapGameSharkSp = (reader) => {
    reader.skipBytes(GAMESHARK_SP_DATA_OFFSET);

    return reader.readBytes(reader.remainingLength);
};

/** A container without `unwrap` is recognised only to be named in the refusal. */
const SAVE_CONTAINERS = [
    {format: 'RetroArch', signature: '#RZIPv\x01#', unwrap: unwrapRzip},
    {format: 'SharkPort', signature: '\x0d\0\0\0SharkPortSave', unwrap: unwrapSharkPort},
    {format: 'GameShark SP', signature: 'ADVSAVEG', unwrap: unwrapGameSharkSp},
    {format: 'Packed No$GBA', signature: 'NocashGbaBackupMediaSavDataFile'},
    {format: 'Goomba', signature: '\xd8\x31\xa7\x57'},
];

const findSaveContainer = (bytes) => SAVE_CONTAINERS.find(({signature}) => hasSignature(bytes, signature));

export const isSaveContainer = (bytes) => findSaveContainer(bytes) !== undefined;

/** Returns the save inside a known container, or `bytes` itself when it is in none. */
export const unwrapSaveContainer = (bytes) => {
    const container = findSaveContainer(bytes);

    if (container && !container.unwrap) {
        throw new ImportError('unsupportedSaveContainer', {format: container.format});
    }

    return container ? container.unwrap(new ByteReader(bytes, 'saveCorrupt')) : bytes;
};
