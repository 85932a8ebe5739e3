/** Pushes the Uint8Arrays `parts` through fflate's `Deflate` or `Zlib` and ends the stream, yielding after each `stepByteLength` bytes or less. */
export function* compressInSteps(compressor, parts, stepByteLength) {
    let isFirstStep = true;

    for (const bytes of parts) {
        for (let offset = 0; offset < bytes.length; offset += stepByteLength) {
            compressor.push(bytes.subarray(offset, offset + stepByteLength));

            // Until its first block, fflate gathers 96 KiB of input, which it would then compress in one long step.
            if (isFirstStep) {
                compressor.flush();
                isFirstStep = false;
            }

            yield;
        }
    }

    compressor.push(new Uint8Array(0), true);
}
