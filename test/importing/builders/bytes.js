import {createCipheriv} from 'node:crypto';

/** Joins Uint8Arrays, arrays of byte values, and strings with one byte per character. */
export const concatBytes = (...parts) => new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1'))));

export const encodeLittleEndian = (value, byteCount) => Array.from({length: byteCount}, (_, index) => Math.floor(value / 256 ** index) % 256);

export const encodeBigEndian = (value, byteCount) => encodeLittleEndian(value, byteCount).reverse();

/** Incompressible bytes that depend only on `seed`. */
export const createNoise = (length, seed = 0) => {
    const cipher = createCipheriv('aes-128-ctr', Buffer.from(encodeLittleEndian(seed, 16)), Buffer.alloc(16));

    return new Uint8Array(cipher.update(Buffer.alloc(length)));
};

export const createFilledBytes = (length, value) => new Uint8Array(length).fill(value);

/** Returns a copy of `bytes` with the values of `valuesByOffset`. */
export const replaceBytes = (bytes, valuesByOffset) => Object.assign(new Uint8Array(bytes), valuesByOffset);

/** Jest's own equality takes seconds on large typed arrays. */
export const areBytesEqual = (first, second) => Buffer.compare(first, second) === 0;
