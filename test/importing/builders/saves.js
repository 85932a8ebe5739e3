import {deflateSync} from 'node:zlib';

import {concatBytes, encodeLittleEndian} from './bytes.js';

const addLengthPrefix = (bytes) => concatBytes(encodeLittleEndian(bytes.length, 4), bytes);

export const buildRzipSave = (save, {chunkSize = 0x20000, declaredSize = save.length} = {}) => {
    const chunks = Array.from({length: Math.ceil(save.length / chunkSize)}, (_, index) => save.subarray(index * chunkSize, (index + 1) * chunkSize));

    return concatBytes(
        '#RZIPv\x01#',
        encodeLittleEndian(chunkSize, 4),
        encodeLittleEndian(declaredSize, 8),
        ...chunks.map((chunk) => addLengthPrefix(deflateSync(chunk))),
    );
};

export const buildSharkPortSave = (save) =>
    concatBytes(
        addLengthPrefix('SharkPortSave'),
        encodeLittleEndian(0x000f0000, 4),
        ...['Title', '1/2/2003', 'Some notes'].map(addLengthPrefix),
        addLengthPrefix(concatBytes(new Uint8Array(0x1c), save)),
        new Uint8Array(4),
    );

export const buildGameSharkSpSave = (save) => concatBytes('ADVSAVEG', new Uint8Array(0x430 - 8), save);
