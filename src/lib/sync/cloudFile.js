import CRC32 from 'crc-32';
import {createDamagedSaveError} from '../../database/saveFile.js';
import {getCounter} from './versions.js';

const CLOUD_FORMAT_VERSION = 1;

// The format version is in the name, so a release neither reads nor removes the files of a later one.
const EXTENSION = `cwsync${CLOUD_FORMAT_VERSION}`;
const FILE_NAME_PATTERN = new RegExp(`^([0-9a-f]{40})_(battery|slot(?:\\d|10))_([0-9a-f]+)_(\\d+)\\.${EXTENSION}$`);

export const getCloudFileName = (fileHash, key, version) => `${fileHash}_${key}_${version.replicaId}_${getCounter(version)}.${EXTENSION}`;

/** Groups a cloud listing by game: a Map from `fileHash` to its files, each with `key`, `replicaId` and `counter` added. */
export const groupCloudFiles = (listing) => {
    const filesByHash = new Map();

    for (const file of listing) {
        const [, fileHash, key, replicaId, counter] = FILE_NAME_PATTERN.exec(file.name) ?? [];

        if (fileHash) {
            filesByHash.set(fileHash, [...(filesByHash.get(fileHash) ?? []), {...file, key, replicaId, counter: Number(counter)}]);
        }
    }

    return filesByHash;
};

/** The file is a checksum line, then JSON. `save` is null for a deletion. */
export const encodeCloudFile = (name, version, save) => {
    const body = JSON.stringify({name, version, base64: save?.base64, screenshotBase64: save?.screenshotBase64});

    return `${CRC32.str(body)}\n${body}`;
};

/** Returns `{version, save}`. Throws DAMAGED_SAVE unless `text` is the whole file that was uploaded as `name`. */
export const decodeCloudFile = (name, text) => {
    const [checksum, body = ''] = text.split('\n');

    if (checksum !== String(CRC32.str(body)) || body === '') {
        throw createDamagedSaveError(`Cloud file ${name} does not match its checksum`);
    }

    const {name: uploadedName, version, base64, screenshotBase64} = JSON.parse(body);

    if (uploadedName !== name) {
        throw createDamagedSaveError(`Cloud file ${name} was uploaded as ${uploadedName}`);
    }

    return {version, save: version.contentId === null ? null : {base64, screenshotBase64, contentId: version.contentId, updatedAt: version.updatedAt}};
};
