/** Reads the variables of the cartridge in `core` by their names in `symbols`. `readVariable` is little-endian. */
export const createVariableReader = (core, symbols) => {
    const readBytes = (name, byteLength) => Array.from({length: byteLength}, (_, offset) => core.inspect().peek(symbols[name] + offset));

    const readVariable = (name, byteLength = 1) => readBytes(name, byteLength).reduceRight((value, byte) => value * 256 + byte, 0);

    return {readBytes, readVariable};
};
