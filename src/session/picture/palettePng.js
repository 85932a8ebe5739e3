import {concatBytes} from '@noble/hashes/utils.js';
import CRC32 from 'crc-32';
import {Zlib, strToU8} from 'fflate';
import {compressInSteps} from '../../lib/compression/compressInSteps.js';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const COLOR_TYPE_PALETTE = 3;
const FILTER_UP = 2;
const BIT_DEPTHS = [1, 2, 4, 8];
const ROWS_PER_STEP = 80;

// The least input for which fflate emits a block.
const MIN_STEP_BYTE_LENGTH = 8192;

const encodeUint32 = (value) => Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

const createChunk = (type, data) => {
    const body = concatBytes(strToU8(type), data);

    return concatBytes(encodeUint32(data.length), body, encodeUint32(CRC32.buf(body)));
};

const packRow = (indexes, scale, bitDepth, bytes) => {
    for (let column = 0, bitOffset = 0; column < indexes.length; column++) {
        for (let copyIndex = 0; copyIndex < scale; copyIndex++, bitOffset += bitDepth) {
            bytes[bitOffset >> 3] |= indexes[column] << (8 - bitDepth - (bitOffset & 7));
        }
    }
};

/** A row's first scanline has no filter, since the predicting ones make palette pictures larger. Its copies are zeros under the Up filter. */
function* packScanlinesInSteps({width, height, indexes}, scale, bitDepth) {
    const stride = 1 + Math.ceil((width * scale * bitDepth) / 8);
    const scanlines = new Uint8Array(stride * height * scale);

    for (let row = 0; row < height; row++) {
        packRow(indexes.subarray(row * width, (row + 1) * width), scale, bitDepth, scanlines.subarray(row * scale * stride + 1));

        for (let copyIndex = 1; copyIndex < scale; copyIndex++) {
            scanlines[(row * scale + copyIndex) * stride] = FILTER_UP;
        }

        if ((row + 1) % ROWS_PER_STEP === 0) {
            yield;
        }
    }

    return scanlines;
}

/**
 * Returns the PNG of `{width, height, palette, indexes}`, enlarged by the integer `scale`.
 * The PNG libraries encode in one call, which cannot be spread over display frames.
 */
export function* encodePalettePngInSteps(picture, scale = 1) {
    const {width, height, palette} = picture;
    const bitDepth = BIT_DEPTHS.find((depth) => palette.length <= 1 << depth);
    const scanlines = yield* packScanlinesInSteps(picture, scale, bitDepth);
    const compressedParts = [];
    const compressor = new Zlib({level: 6, mem: 3}, (part) => compressedParts.push(part));

    // Repeated pixels compress quickly.
    yield* compressInSteps(compressor, [scanlines], MIN_STEP_BYTE_LENGTH * scale);

    return concatBytes(
        SIGNATURE,
        createChunk('IHDR', Uint8Array.of(...encodeUint32(width * scale), ...encodeUint32(height * scale), bitDepth, COLOR_TYPE_PALETTE, 0, 0, 0)),
        createChunk('PLTE', Uint8Array.from(palette.flatMap((color) => [color, color >> 8, color >> 16]))),
        createChunk('IDAT', concatBytes(...compressedParts)),
        createChunk('IEND', new Uint8Array(0)),
    );
}
