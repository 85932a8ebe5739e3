// The first index of each region of `directMemory`.

export const WORK_RAM = 0;
export const IO = 0x8000;

/** Holds an instruction that had to be fetched through the bus. */
export const FETCHED_INSTRUCTION = 0x8100;
export const ROM_CACHE = 0x8200;
