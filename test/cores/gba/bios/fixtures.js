import {createBiosCalls} from '../../../../modules/cores/gba/bios/calls/index.js';

export const SOURCE = 0x02000000;
export const DESTINATION = 0x02010000;
export const VRAM = 0x06000000;
export const EMPTY_FUNCTION_ADDRESS = 0x200;

const REGION_BYTES = 0x40000;

/** BIOS calls over plain memory, with EWRAM's wait states. VRAM drops byte writes, so a call that needs them fails there. */
export const createBios = () => {
    const memory = Buffer.alloc(16 * REGION_BYTES);
    const registers = new Int32Array(16);
    const getRegion = (address) => (address >> 24) & 15;
    const getOffset = (address, byteCount = 1) => getRegion(address) * REGION_BYTES + (address & (REGION_BYTES - byteCount));
    const bus = {
        read8: (address) => memory[getOffset(address)],
        read16: (address) => memory.readUInt16LE(getOffset(address, 2)),
        read32: (address) => memory.readInt32LE(getOffset(address, 4)),
        write8: (address, value) => getRegion(address) !== getRegion(VRAM) && memory.writeUInt8(value & 0xff, getOffset(address)),
        write16: (address, value) => memory.writeUInt16LE(value & 0xffff, getOffset(address, 2)),
        write32: (address, value) => memory.writeInt32LE(value | 0, getOffset(address, 4)),
        getAccessCycles: (address, byteCount) => (getRegion(address) === getRegion(SOURCE) ? 3 << (byteCount >> 2) : 1),
    };
    const runBiosCall = createBiosCalls({registers, bus, emptyFunctionAddress: EMPTY_FUNCTION_ADDRESS});

    return {
        bus,
        memory,
        registers,
        /** Returns the cycle count. */
        runCall: (number, ...parameters) => {
            registers.set(parameters);

            return runBiosCall(number);
        },
        writeBytes: (address, bytes) => memory.set(bytes, getOffset(address)),
        writeHalfwords: (address, halfwords) => halfwords.forEach((halfword, index) => bus.write16(address + index * 2, halfword)),
        readBytes: (address, count) => [...memory.subarray(getOffset(address), getOffset(address) + count)],
        readSignedHalfwords: (address, count) => Array.from({length: count}, (_, index) => memory.readInt16LE(getOffset(address + index * 2))),
    };
};
