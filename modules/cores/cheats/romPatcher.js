import {GB_MEMORY, GBA_MEMORY, isInRange} from '../../../src/lib/cheats/memoryMap.js';

const GB_BANK_BYTE_LENGTH = 0x4000;

/** A Game Genie watches the bus and knows nothing of banks, so it patches every bank whose byte equals its compare value. */
const findGbByteChanges = (rom, {address, value, compareValue}) => {
    const endOffset = isInRange(GB_MEMORY.BANKED_ROM, address) ? rom.length : address + 1;
    const byteChanges = [];

    for (let offset = address; offset < endOffset; offset += GB_BANK_BYTE_LENGTH) {
        if (rom[offset] === compareValue) {
            byteChanges.push([offset, value]);
        }
    }

    return byteChanges;
};

const findGbaByteChanges = (rom, {address, byteCount, value}) => {
    const startOffset = (address & -byteCount) - GBA_MEMORY.ROM.start;

    return Array.from({length: byteCount}, (_, index) => [startOffset + index, (value >>> (index * 8)) & 0xff]).filter(([offset]) => offset < rom.length);
};

/** Patches the core's private ROM copy. That copy is no part of a state, so loading or rewinding cannot bring a patch back. */
export const createRomPatcher = (system, cheatTarget) => {
    const findByteChanges = system === 'gba' ? findGbaByteChanges : findGbByteChanges;
    const rom = cheatTarget.getRom();
    let originalBytes = [];

    const writeBytes = (byteChanges) => {
        for (const [offset, value] of byteChanges) {
            rom[offset] = value;
            cheatTarget.handleRomChanged(offset, 1);
        }
    };

    /** Replaces the applied patches with `patches`. */
    const setPatches = (patches) => {
        writeBytes(originalBytes);

        const byteChanges = patches.flatMap((patch) => findByteChanges(rom, patch));

        originalBytes = byteChanges.map(([offset]) => [offset, rom[offset]]);
        writeBytes(byteChanges);
    };

    return {setPatches};
};
