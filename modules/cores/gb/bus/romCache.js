import {MAX_ROM_BYTE_LENGTH} from '../constants/memory.js';
import {romCache} from '../cpu/sharedMemory.js';

// The interpreter reads ROM from copies in `romCache`.

let offsetsByRom = new WeakMap();
let usedByteLength = 0;

/** Returns the offset of `rom` in the cache, copying it there first if needed. A ROM that does not fit evicts all others. */
export const cacheRom = (rom) => {
    if (!offsetsByRom.has(rom)) {
        const bytes = rom.subarray(0, MAX_ROM_BYTE_LENGTH);

        if (usedByteLength + bytes.length > romCache.length) {
            offsetsByRom = new WeakMap();
            usedByteLength = 0;
        }

        romCache.set(bytes, usedByteLength);
        offsetsByRom.set(rom, usedByteLength);
        usedByteLength += bytes.length;
    }

    return offsetsByRom.get(rom);
};

/** Call after changing `byteLength` bytes of `rom` at `offset`. */
export const refreshCachedRom = (rom, offset, byteLength) => {
    if (offsetsByRom.has(rom) && offset < MAX_ROM_BYTE_LENGTH) {
        romCache.set(rom.subarray(offset, Math.min(offset + byteLength, MAX_ROM_BYTE_LENGTH)), offsetsByRom.get(rom) + offset);
    }
};
