const LINE_BIT_COUNT = 48;
const SHUFFLE_COUNT = 0x50;
const SHUFFLE_SEED = 0x1111;
const INPUT_MASK_SEED = 0xf254;
const OUTPUT_MASK_SEED = 0x4efad1c3;
const GENERATOR_MULTIPLIER = 0x41c64e6d;
const GENERATOR_INCREMENT = 0x3039;

/** The six bytes of a line, in the order in which they are printed. */
const splitLine = ([left, right]) => Uint8Array.of(left >>> 24, left >>> 16, left >>> 8, left, right >>> 8, right);

const joinLine = (bytes) => [((bytes[0] << 24) | (bytes[1] << 16) | (bytes[2] << 8) | bytes[3]) >>> 0, (bytes[4] << 8) | bytes[5]];

/** The device builds each 32-bit number from three steps of a linear congruential generator. */
const createGenerator = (seed) => {
    let state = seed;
    const advanceState = () => {
        state = (Math.imul(state, GENERATOR_MULTIPLIER) + GENERATOR_INCREMENT) | 0;

        return (state >>> 16) & 0x7fff;
    };

    return () => ((advanceState() << 30) | (advanceState() << 15) | advanceState()) >>> 0;
};

const createBitSwaps = (seed) => {
    const generateNumber = createGenerator(seed);
    const bitSwaps = Array.from({length: LINE_BIT_COUNT}, (_, bitIndex) => bitIndex);

    for (let step = 0; step < SHUFFLE_COUNT; step++) {
        const firstIndex = generateNumber() % LINE_BIT_COUNT;
        const secondIndex = generateNumber() % LINE_BIT_COUNT;

        [bitSwaps[firstIndex], bitSwaps[secondIndex]] = [bitSwaps[secondIndex], bitSwaps[firstIndex]];
    }

    return bitSwaps;
};

const createMask = (seed, reseedCount) => {
    let generateNumber = createGenerator(seed);

    for (let step = 0; step < reseedCount; step++) {
        generateNumber = createGenerator(generateNumber());
    }

    return splitLine([generateNumber(), generateNumber()]);
};

/** Derives the key from a type 9 line. */
const deriveKey = ([left, right]) => ({
    bitSwaps: createBitSwaps(SHUFFLE_SEED ^ (right & 0xff)),
    inputMask: createMask(INPUT_MASK_SEED ^ (right >>> 8), right >>> 8),
    outputMask: createMask(OUTPUT_MASK_SEED, (left >>> 24) & 0xf).map((byte) => byte ^ left),
    firstByteMask: (left >>> 8) & 0xff,
});

const swapBits = (bytes, firstIndex, secondIndex) => {
    const difference = ((bytes[firstIndex >> 3] >> (firstIndex & 7)) ^ (bytes[secondIndex >> 3] >> (secondIndex & 7))) & 1;

    bytes[firstIndex >> 3] ^= difference << (firstIndex & 7);
    bytes[secondIndex >> 3] ^= difference << (secondIndex & 7);
};

const decryptLine = (line, {bitSwaps, inputMask, outputMask, firstByteMask}) => {
    const bytes = splitLine(line);

    for (let bitIndex = LINE_BIT_COUNT - 1; bitIndex >= 0; bitIndex--) {
        swapBits(bytes, bitIndex, bitSwaps[bitIndex]);
    }

    const maskedBytes = bytes.map((byte, index) => byte ^ inputMask[index]);
    // Each output byte is the XOR of its two neighbours, so the row is padded at both ends.
    const paddedBytes = [maskedBytes[0] ^ firstByteMask, ...maskedBytes, 0];

    return joinLine(outputMask.map((maskByte, index) => paddedBytes[index] ^ paddedBytes[index + 2] ^ maskByte));
};

/** CodeBreaker lines are plain until a type 9 line turns encryption on, so there is no default key. */
export const CODE_BREAKER_CIPHER = {defaultKey: null, decryptLine, deriveKey};
