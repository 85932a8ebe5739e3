// Estimated instruction overheads, without data accesses.
const READ_CYCLES = 8;
const BYTE_WRITE_CYCLES = 7;
const PACKED_WRITE_CYCLES = 14;

/** The source and destination of a decompression call. It packs output into whole bus writes and counts cycles. */
export const createDataStream = (registers, bus) => {
    let source = 0;
    let destination = 0;
    let unitBytes = 1;
    let pendingBits = 0;
    let pendingBitCount = 0;
    let byteReadCycles = 0;
    let destinationCycles = 0;
    let cycles = 0;

    /** Starts reading at r0 and writing at r1, in units of `writeUnitBytes`. */
    const open = (writeUnitBytes) => {
        source = registers[0];
        destination = registers[1];
        unitBytes = writeUnitBytes;
        pendingBits = 0;
        pendingBitCount = 0;
        byteReadCycles = READ_CYCLES + bus.getAccessCycles(source, 1, false);
        destinationCycles = bus.getAccessCycles(destination, unitBytes, false);
        cycles = 0;
    };

    /** Leaves r0 and r1 past the data and returns the cycle count. An incomplete last unit is dropped, as on hardware. */
    const close = () => {
        registers[0] = source;
        registers[1] = destination;

        return cycles;
    };

    const readByteAt = (address) => {
        cycles += byteReadCycles;

        return bus.read8(address);
    };

    const readByte = () => {
        const byte = readByteAt(source);

        source = (source + 1) | 0;

        return byte;
    };

    const readWord = () => {
        const word = bus.read32(source);

        cycles += READ_CYCLES + bus.getAccessCycles(source, 4, false);
        source = (source + 4) | 0;

        return word;
    };

    const skipBytes = (byteCount) => {
        source = (source + byteCount) | 0;
    };

    /** Reads from memory, so a byte that is still waiting for the rest of its unit is not seen, as on hardware. */
    const readEarlierOutput = (distance) => {
        cycles += destinationCycles;

        return bus.read8((destination + (pendingBitCount >> 3) - distance) | 0);
    };

    const flushUnit = () => {
        if (unitBytes === 1) {
            bus.write8(destination, pendingBits);
        } else if (unitBytes === 2) {
            bus.write16(destination, pendingBits);
        } else {
            bus.write32(destination, pendingBits);
        }

        destination = (destination + unitBytes) | 0;
        pendingBits = 0;
        pendingBitCount = 0;
        cycles += destinationCycles;
    };

    const writeBits = (value, bitCount) => {
        pendingBits |= value << pendingBitCount;
        pendingBitCount += bitCount;
        cycles += unitBytes === 1 ? BYTE_WRITE_CYCLES : PACKED_WRITE_CYCLES;

        if (pendingBitCount >= unitBytes * 8) {
            flushUnit();
        }
    };

    return {open, close, readByte, readByteAt, readWord, skipBytes, readEarlierOutput, writeBits, getSourceAddress: () => source};
};
