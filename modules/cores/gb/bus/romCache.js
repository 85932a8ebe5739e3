import * as DIRECT_INDEX from '../constants/directIndex.js';
import {MAX_ROM_BYTE_LENGTH} from '../constants/memory.js';
import {directMemory} from '../cpu/sharedMemory.js';

// The interpreter reads ROM from copies in `directMemory`.

let offsetsByRom = new WeakMap();
let usedByteLength = DIRECT_INDEX.ROM_CACHE;

/** Returns the offset of `rom` in the cache, copying it there first if needed. A ROM that does not fit evicts all others. */
export const cacheRom = (rom) => {
    if (!offsetsByRom.has(rom)) {
        const bytes = rom.subarray(0, MAX_ROM_BYTE_LENGTH);

        if (usedByteLength + bytes.length > directMemory.length) {
            offsetsByRom = new WeakMap();
            usedByteLength = DIRECT_INDEX.ROM_CACHE;
        }

        directMemory.set(bytes, usedByteLength);
        offsetsByRom.set(rom, usedByteLength);
        usedByteLength += bytes.length;
    }

    return offsetsByRom.get(rom);
};

/** Call after changing `byteLength` bytes of `rom` at `offset`. */
export const refreshCachedRom = (rom, offset, byteLength) => {
    if (offsetsByRom.has(rom) && offset < MAX_ROM_BYTE_LENGTH) {
        directMemory.set(rom.subarray(offset, Math.min(offset + byteLength, MAX_ROM_BYTE_LENGTH)), offsetsByRom.get(rom) + offset);
    }
};
