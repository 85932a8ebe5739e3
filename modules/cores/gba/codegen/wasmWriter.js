// Writes the integers of WebAssembly's binary format into one reused buffer.
const PADDED_SIZE_LENGTH = 4;

/** Holds the interpreter's module. Once `growOutput` has run, engines compile it into every writer. */
const INITIAL_CAPACITY = 0x40000;

let output = new Uint8Array(INITIAL_CAPACITY);
let outputLength = 0;

const growOutput = () => {
    const oldOutput = output;

    output = new Uint8Array(oldOutput.length * 2);
    output.set(oldOutput);
};

export const writeByte = (byte) => {
    if (outputLength === output.length) {
        growOutput();
    }

    output[outputLength++] = byte;
};

export const writeBytes = (bytes) => {
    while (outputLength + bytes.length > output.length) {
        growOutput();
    }

    output.set(bytes, outputLength);
    outputLength += bytes.length;
};

export const writeUnsigned = (value) => {
    let remainder = value;

    for (; remainder > 0x7f; remainder >>= 7) {
        writeByte(remainder | 0x80);
    }

    writeByte(remainder);
};

export const writeSigned = (value) => {
    let remainder = value | 0;

    for (; remainder > 0x3f || remainder < -0x40; remainder >>= 7) {
        writeByte(remainder | 0x80);
    }

    writeByte(remainder & 0x7f);
};

/** The size is not known until the content is written, so it is padded to a fixed length. */
export const writeSized = (writeContent) => {
    const sizeOffset = outputLength;

    writeBytes(new Uint8Array(PADDED_SIZE_LENGTH));
    writeContent();

    const size = outputLength - sizeOffset - PADDED_SIZE_LENGTH;

    for (let index = 0; index < PADDED_SIZE_LENGTH; index++) {
        output[sizeOffset + index] = ((size >> (7 * index)) & 0x7f) | (index < PADDED_SIZE_LENGTH - 1 ? 0x80 : 0);
    }
};

/** Returns a copy of what `writeContent()` writes. Calls cannot be nested. */
export const collectBytes = (writeContent) => {
    outputLength = 0;
    writeContent();

    return output.slice(0, outputLength);
};
