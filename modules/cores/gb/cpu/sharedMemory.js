import * as DIRECT_INDEX from '../constants/directIndex.js';
import {MAX_ROM_BYTE_LENGTH, PAGE_COUNT, UNMAPPED} from '../constants/memory.js';
import {createFixedArray} from '../fixedArray.js';

// The interpreter's arrays that are not machine state.

/** At the last backward jump: the two words of 8-bit registers, SP, PC and the time. */
export const loopStart = createFixedArray(Int32Array, 5);

/** For how long every value that was read since the last backward jump stays the same. */
export const stableTicks = createFixedArray(Int32Array, 1);

/** The time at which the interpreter returns. */
export const deadline = createFixedArray(Int32Array, 1);

/** The memory that needs no bus call. It has room for both ROMs of a linked pair. The host commits only the pages that are written. */
export const directMemory = createFixedArray(Uint8Array, DIRECT_INDEX.ROM_CACHE + 2 * MAX_ROM_BYTE_LENGTH);

/** For each 4 KiB page, what to add to an address to get an index in `directMemory`. */
export const readOffsets = createFixedArray(Int32Array, PAGE_COUNT).fill(UNMAPPED);
export const writeOffsets = createFixedArray(Int32Array, PAGE_COUNT).fill(UNMAPPED);
