import {Unzlib} from 'fflate';

import {inflateInto} from '../../compression/inflateInto.js';
import {ByteReader, hasSignature} from '../byteReader.js';
import {ImportError} from '../importError.js';
import {MAX_SAVE_BYTES} from '../limits.js';

const RZIP_SIZE_OFFSET = 12;
const SHARKPORT_FIRST_TEXT_OFFSET = 21;
const SHARKPORT_TEXT_FIELD_COUNT = 3; // title, date, notes
const SHARKPORT_GAME_INFO_BYTE_LENGTH = 0x1c;
const GAMESHARK_SP_DATA_OFFSET = 0x430;

const inflateChunk = (chunk, output) => {
    try {
        return inflateInto(Unzlib, chunk, output);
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

    while (writtenLength < size) {
        writtenLength += inflateChunk(reader.readBytes(reader.readLittleEndian(4)), save.subarray(writtenLength));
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
