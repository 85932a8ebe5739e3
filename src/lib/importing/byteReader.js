import {ImportError} from './importError.js';

/** `signature` is a string with one byte per character. */
export const hasSignature = (bytes, signature, offset = 0) => [...signature].every((character, index) => bytes[offset + index] === character.charCodeAt(0));

/** Reads untrusted bytes in sequence. A read past the end throws an ImportError with `errorCode`. */
export class ByteReader {
    constructor(bytes, errorCode) {
        this.bytes = bytes;
        this.errorCode = errorCode;
        this.offset = 0;
    }

    get remainingLength() {
        return this.bytes.length - this.offset;
    }

    skipBytes(length) {
        if (length < 0 || length > this.remainingLength) {
            throw new ImportError(this.errorCode, {offset: this.offset, length});
        }

        this.offset += length;
    }

    readBytes(length) {
        this.skipBytes(length);

        return this.bytes.subarray(this.offset - length, this.offset);
    }

    readByte() {
        this.skipBytes(1);

        return this.bytes[this.offset - 1];
    }

    readLittleEndian(byteCount) {
        return this.readBytes(byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
    }

    readBigEndian(byteCount) {
        return this.readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
    }
}
