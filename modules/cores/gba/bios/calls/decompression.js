import {createDataStream} from './dataStream.js';
import {isProtectedRange} from './memoryAccess.js';

// The size of the largest writable memory. A longer output is garbage, and is cut to bound the work.
const MAX_OUTPUT_BYTES = 0x40000;
const MAX_HUFFMAN_INPUT_WORDS = MAX_OUTPUT_BYTES / 2;

const LZ77_MIN_MATCH = 3;
const RUN_FLAG = 0x80;
const RUN_MIN_LENGTH = 3;
const HUFFMAN_OFFSET_MASK = 0x3f;
const HUFFMAN_FIRST_CHILD_IS_LEAF = 0x80;
const UNPACK_INFO = Object.freeze({SOURCE_LENGTH: 0, SOURCE_WIDTH: 2, DESTINATION_WIDTH: 3, OFFSET: 4});
const UNPACK_OFFSET_MASK = 0x7fffffff;

const decodeLz77 = (stream, byteLength) => {
    let remaining = byteLength;

    while (remaining > 0) {
        const flags = stream.readByte();

        for (let flag = 0x80; flag !== 0 && remaining > 0; flag >>= 1) {
            if (flags & flag) {
                const match = (stream.readByte() << 8) | stream.readByte();
                const length = (match >> 12) + LZ77_MIN_MATCH;

                // A match is copied whole even if it runs past `byteLength`, as on hardware.
                for (let index = 0; index < length; index++) {
                    stream.writeBits(stream.readEarlierOutput((match & 0xfff) + 1), 8);
                }

                remaining -= length;
            } else {
                stream.writeBits(stream.readByte(), 8);
                remaining--;
            }
        }
    }
};

const decodeRunLength = (stream, byteLength) => {
    for (let remaining = byteLength; remaining > 0;) {
        const flags = stream.readByte();
        const isRun = (flags & RUN_FLAG) !== 0;
        const length = (flags & ~RUN_FLAG) + (isRun ? RUN_MIN_LENGTH : 1);
        const repeatedByte = isRun ? stream.readByte() : 0;

        for (let index = 0; index < length; index++) {
            stream.writeBits(isRun ? repeatedByte : stream.readByte(), 8);
        }

        remaining -= length;
    }
};

const decodeHuffman = (stream, byteLength, symbolBits) => {
    const treeByteLength = stream.readByte() * 2 + 1;
    const rootAddress = stream.getSourceAddress();
    let nodeAddress = rootAddress;
    let remainingBits = Math.ceil(byteLength / 4) * 32;

    stream.skipBytes(treeByteLength);

    for (let wordCount = 0; remainingBits > 0 && wordCount < MAX_HUFFMAN_INPUT_WORDS; wordCount++) {
        const word = stream.readWord();

        for (let bitIndex = 31; bitIndex >= 0 && remainingBits > 0; bitIndex--) {
            const branch = (word >> bitIndex) & 1;
            const node = stream.readByteAt(nodeAddress);

            nodeAddress = ((nodeAddress & ~1) + (node & HUFFMAN_OFFSET_MASK) * 2 + 2 + branch) | 0;

            if (node & (HUFFMAN_FIRST_CHILD_IS_LEAF >> branch)) {
                stream.writeBits(stream.readByteAt(nodeAddress) & ((1 << symbolBits) - 1), symbolBits);
                remainingBits -= symbolBits;
                nodeAddress = rootAddress;
            }
        }
    }
};

const createDifferenceDecoder = (sampleBytes) => (stream, byteLength) => {
    const sampleBits = sampleBytes * 8;
    let sample = 0;

    for (let offset = 0; offset < byteLength; offset += sampleBytes) {
        const difference = sampleBytes === 1 ? stream.readByte() : stream.readByte() | (stream.readByte() << 8);

        sample = (sample + difference) & ((1 << sampleBits) - 1);
        stream.writeBits(sample, sampleBits);
    }
};

/** BitUnPack, the decompressors and the unfilters: r0 is the source and r1 the destination. The VRAM forms write halfwords. */
export const createDecompressionCalls = (registers, bus) => {
    const stream = createDataStream(registers, bus);

    /** The header word has a parameter in bits 0-3 and the output length in bits 8-31. The BIOS does not check its type field. */
    const createCall = (decode, writeUnitBytes) => () => {
        stream.open(writeUnitBytes);

        const header = stream.readWord();
        const byteLength = Math.min(header >>> 8, MAX_OUTPUT_BYTES);

        if (!isProtectedRange(registers[0], byteLength)) {
            decode(stream, byteLength, header & 15);
        }

        return stream.close();
    };

    /** r2 points to the length, the widths and the offset. Bit 31 of the offset adds it to zero units too. */
    const unpackBits = () => {
        const byteLength = bus.read16((registers[2] + UNPACK_INFO.SOURCE_LENGTH) | 0);
        const sourceWidth = bus.read8((registers[2] + UNPACK_INFO.SOURCE_WIDTH) | 0);
        const destinationWidth = bus.read8((registers[2] + UNPACK_INFO.DESTINATION_WIDTH) | 0);
        const offsetWord = bus.read32((registers[2] + UNPACK_INFO.OFFSET) | 0);
        const shouldOffsetZero = (offsetWord & ~UNPACK_OFFSET_MASK) !== 0;

        if (sourceWidth === 0 || isProtectedRange(registers[0], byteLength)) {
            return 0;
        }

        stream.open(4);

        for (let index = 0; index < byteLength; index++) {
            const byte = stream.readByte();

            for (let shift = 0; shift < 8; shift += sourceWidth) {
                const unit = (byte >> shift) & ((1 << sourceWidth) - 1);

                stream.writeBits(unit !== 0 || shouldOffsetZero ? unit + (offsetWord & UNPACK_OFFSET_MASK) : 0, destinationWidth);
            }
        }

        return stream.close();
    };

    return {
        unpackBits,
        decompressLz77: createCall(decodeLz77, 1),
        decompressLz77ToVram: createCall(decodeLz77, 2),
        decompressHuffman: createCall(decodeHuffman, 4),
        decompressRunLength: createCall(decodeRunLength, 1),
        decompressRunLengthToVram: createCall(decodeRunLength, 2),
        unfilterBytes: createCall(createDifferenceDecoder(1), 1),
        unfilterBytesToVram: createCall(createDifferenceDecoder(1), 2),
        unfilterHalfwords: createCall(createDifferenceDecoder(2), 2),
    };
};
