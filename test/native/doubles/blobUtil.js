// react-native-blob-util over a temporary directory. Where its iOS and Android sources differ, this follows Platform.OS.
import {createHash} from 'node:crypto';
import * as nodeFs from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, dirname, join} from 'node:path';

import {afterEach, beforeEach, jest} from '@jest/globals';
import {Platform} from 'react-native';

const dirs = {};
const pathsByContentUri = new Map();

/** A test lowers `freeByteCount` to make the bulk writes fail. */
export const disk = {freeByteCount: Infinity};

const createError = (code, path) => Object.assign(new Error(`${code}: ${path}`), {code});

const readSource = (location) => nodeFs.readFileSync(pathsByContentUri.get(location) ?? location);

const assertTargetUsable = (path) => {
    if (Platform.OS === 'ios' && nodeFs.existsSync(path)) {
        throw createError('EEXIST', path);
    }
};

/** Returns the part of `bytes` that fits on the disk. A short write throws on Android, and on iOS only from a call that has an `iosMessage`. */
export const allocateDiskSpace = (bytes, iosMessage) => {
    const writtenBytes = bytes.subarray(0, disk.freeByteCount);
    const message = Platform.OS === 'ios' ? iosMessage : 'write failed: ENOSPC (No space left on device)';

    disk.freeByteCount -= writtenBytes.length;

    if (writtenBytes.length < bytes.length && message) {
        throw new Error(message);
    }

    return writtenBytes;
};

const writeWithFlag = (path, data, encoding, flag) => {
    nodeFs.mkdirSync(dirname(path), {recursive: true});
    nodeFs.writeFileSync(path, encoding === 'uri' ? allocateDiskSpace(nodeFs.readFileSync(data)) : Buffer.from(data, encoding), {flag});
};

const fs = {
    dirs,
    exists: async (path) => nodeFs.existsSync(path),
    ls: async (path) => [...nodeFs.readdirSync(path)],
    readFile: async (path, encoding) => readSource(path).toString(encoding),
    appendFile: async (path, data, encoding) => writeWithFlag(path, data, encoding, 'a'),
    hash: async (path, algorithm) => createHash(algorithm).update(readSource(path)).digest('hex'),
    slice: async (location, targetPath, start, end) => nodeFs.writeFileSync(targetPath, allocateDiskSpace(readSource(location).subarray(start, end))),

    // Rejects for a content URI, as it does with any provider that hides the real path.
    stat: async (path) => ({filename: basename(path), size: nodeFs.statSync(path).size}),

    // iOS replaces the file, so an open handle keeps the old contents. Android truncates it in place.
    writeFile: async (path, data, encoding) => {
        if (Platform.OS === 'ios') {
            nodeFs.rmSync(path, {force: true});
        }

        writeWithFlag(path, data, encoding, 'w');
    },

    cp: async (location, targetPath) => {
        assertTargetUsable(targetPath);
        nodeFs.writeFileSync(targetPath, allocateDiskSpace(readSource(location), 'The file couldn’t be saved because there isn’t enough space.'));
    },

    mv: async (path, targetPath) => {
        assertTargetUsable(targetPath);
        nodeFs.renameSync(path, targetPath);
    },

    mkdir: async (path) => {
        if (nodeFs.existsSync(path)) {
            throw createError('EEXIST', path);
        }

        nodeFs.mkdirSync(path, {recursive: true});
    },

    unlink: async (path) => nodeFs.rmSync(path, {recursive: true, force: Platform.OS === 'ios'}),

    readStream: async (path, encoding, chunkByteLength) => {
        const listeners = {};

        return {
            onData: (listener) => (listeners.data = listener),
            onError: (listener) => (listeners.error = listener),
            onEnd: (listener) => (listeners.end = listener),
            open: () =>
                Promise.resolve(path)
                    .then(readSource)
                    .then((bytes) => {
                        for (let offset = 0; offset < bytes.length; offset += chunkByteLength) {
                            listeners.data(bytes.toString(encoding, offset, offset + chunkByteLength));
                        }

                        listeners.end();
                    }, listeners.error),
        };
    },
};

/** Call inside `describe`. Gives each test an empty device of `platformName`, 'ios' or 'android'. */
export const setUpDevice = (platformName) => {
    let replacedPlatform;

    beforeEach(() => {
        const root = nodeFs.mkdtempSync(join(tmpdir(), 'cartwheel-device-'));

        replacedPlatform = jest.replaceProperty(Platform, 'OS', platformName);
        Object.assign(dirs, {DocumentDir: join(root, 'Documents'), CacheDir: join(root, 'Caches')});
        Object.values(dirs).forEach((directory) => nodeFs.mkdirSync(directory));
    });

    afterEach(() => {
        replacedPlatform.restore();
        pathsByContentUri.clear();
        disk.freeByteCount = Infinity;
        nodeFs.rmSync(dirname(dirs.DocumentDir), {recursive: true});
    });
};

/** Writes a file at `relativePath` from the parent of DocumentDir, and returns its absolute path. */
export const writeDeviceFile = (relativePath, bytes) => {
    const path = join(dirname(dirs.DocumentDir), relativePath);

    writeWithFlag(path, bytes, undefined, 'w');

    return path;
};

/** Returns an Android content URI, ending in `documentId`, that opens the file at `path`. */
export const createContentUri = (path, documentId) => {
    const uri = `content://provider/document/${encodeURIComponent(documentId)}`;

    pathsByContentUri.set(uri, path);

    return uri;
};

export default {fs};
