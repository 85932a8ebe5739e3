// Deflate expands at most 1,032 times, so an oversized stream is caught after about 1 MiB.
const INPUT_STEP_BYTE_LENGTH = 1024;

/**
 * Inflates untrusted `input` into `output` with fflate's `Inflate` or `Unzlib`, and returns the inflated length.
 * Throws a RangeError as soon as it overflows, where fflate's one-call functions would work through the whole stream.
 */
export const inflateInto = (Decompressor, input, output) => {
    let outputLength = 0;
    const decompressor = new Decompressor((chunk) => {
        output.set(chunk, outputLength);
        outputLength += chunk.length;
    });

    for (let offset = 0; offset < input.length; offset += INPUT_STEP_BYTE_LENGTH) {
        const endOffset = offset + INPUT_STEP_BYTE_LENGTH;

        decompressor.push(input.subarray(offset, endOffset), endOffset >= input.length);
    }

    return outputLength;
};
