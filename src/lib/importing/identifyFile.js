import {hasSignature} from './byteReader.js';
import {getExtension, hasSaveExtension} from './fileNames.js';
import {HEADER_BYTE_LENGTH, parseGameHeader} from './gameHeader.js';
import {MAX_SAVE_BYTES} from './limits.js';
import {isPatch} from './patches/applyPatch.js';
import {isSaveContainer} from './saves/saveContainers.js';

const ARCHIVE_SIGNATURES = [
    {format: 'zip', signature: 'PK\x03\x04'},
    {format: 'zip', signature: 'PK\x05\x06'}, // no entries
    {format: 'Split zip', signature: 'PK\x07\x08'},
    {format: '7z', signature: '7z\xbc\xaf\x27\x1c'},
    {format: 'RAR', signature: 'Rar!\x1a\x07'},
    {format: 'Gzip', signature: '\x1f\x8b\x08'},
];

const identifyContent = (leadingBytes, name, size) => {
    const archive = ARCHIVE_SIGNATURES.find(({signature}) => hasSignature(leadingBytes, signature));

    if (archive) {
        return {kind: 'archive', format: archive.format};
    }

    if (isPatch(leadingBytes)) {
        return {kind: 'patch'};
    }

    // A plain save has no signature and may hold anything, even bytes that parse as a header: only its name identifies it.
    if (isSaveContainer(leadingBytes) || (hasSaveExtension(name) && size <= MAX_SAVE_BYTES)) {
        return {kind: 'save'};
    }

    if (getExtension(name) === 'rtc' && size <= MAX_SAVE_BYTES) {
        return {kind: 'clock'};
    }

    const header = parseGameHeader(leadingBytes);

    if (header) {
        return {kind: 'game', header};
    }

    // The last part of a split zip has no leading signature. Reading its directory names the cause.
    return getExtension(name) === 'zip' ? {kind: 'archive', format: 'zip'} : {kind: 'unknown'};
};

/**
 * Reads only the start of the file at `path`, whose original name is `name`.
 * Resolves to `{name, path, size, kind}`, where `kind` is 'game' (with `header`), 'archive' (with `format`), 'save', 'clock', 'patch' or 'unknown'.
 */
export const identifyFile = async (files, path, name) => {
    const size = await files.getSize(path);
    const leadingBytes = await files.readRange(path, 0, HEADER_BYTE_LENGTH);

    return {name, path, size, ...identifyContent(leadingBytes, name, size)};
};
