// The file handles of expo-file-system.
import {closeSync, fstatSync, openSync, readSync, writeSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

export class File {
    constructor(uri) {
        this.uri = uri;
    }

    open() {
        const descriptor = openSync(fileURLToPath(this.uri), 'r+');

        return {
            offset: 0,

            get size() {
                return fstatSync(descriptor).size;
            },

            readBytes(length) {
                const bytes = new Uint8Array(length);
                const readLength = readSync(descriptor, bytes, 0, length, this.offset);

                this.offset += readLength;

                return bytes.subarray(0, readLength);
            },

            writeBytes(bytes) {
                this.offset += writeSync(descriptor, bytes, 0, bytes.length, this.offset);
            },

            close: () => closeSync(descriptor),
        };
    }
}
