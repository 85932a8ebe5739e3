import {MAX_ROM_BYTE_LENGTH, UNMAPPED} from '../constants/memory.js';

// The arrays that the interpreter uses on every instruction. All machines share them, and none of them is machine state.
// They never change identity, so engines address them with no type check or pointer load.

// V8 moves a small array during garbage collection unless it has an explicit buffer, and then cannot embed its address.
const createWords = (length) => new Int32Array(new ArrayBuffer(length * Int32Array.BYTES_PER_ELEMENT));

/** Three views of the interpreter's copy of the registers. */
export const words = createWords(3);
export const pairs = new Uint16Array(words.buffer);
export const registers = new Uint8Array(words.buffer);

/** The register words at the last backward jump, then its time. */
export const loopStart = createWords(4);

/** The time at which the interpreter returns. */
export const deadline = createWords(1);

/** For each 16 KiB page, what to add to an address to get an index in `romCache`. */
export const romCacheOffsets = createWords(4).fill(UNMAPPED);

/** For each 4 KiB page, what to add to an address to get an index in `machine.workRam`. */
export const workRamOffsets = createWords(16).fill(UNMAPPED);

/** Holds both ROMs of a linked pair. The host commits only the pages that are written. */
export const romCache = new Uint8Array(2 * MAX_ROM_BYTE_LENGTH);
export const romCacheView = new DataView(romCache.buffer);
