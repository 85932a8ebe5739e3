const REGION_MASK = 0x0e000000;

/** The BIOS refuses to copy or decompress from a range that starts or ends in its own address space. */
export const isProtectedRange = (address, byteLength) => (address & REGION_MASK) === 0 || ((address + byteLength) & REGION_MASK) === 0;

export const fillWords = (bus, destination, word, byteLength) => {
    if ((destination & 3) === 0 && bus.fillBlock?.(destination, word, byteLength)) {
        return;
    }

    for (let offset = 0; offset < byteLength; offset += 4) {
        bus.write32((destination + offset) | 0, word);
    }
};

/** Cycles of one 8-word load or store. */
export const getBurstCycles = (bus, address) => bus.getAccessCycles(address, 4, false) + 7 * bus.getAccessCycles(address, 4, true);
