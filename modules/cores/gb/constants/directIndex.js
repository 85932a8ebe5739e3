// The first index of each region of `directMemory`.

/** At index 0, the registers share their base address with the memory, which saves the interpreter a processor register. */
export const REGISTERS = 0;

/** Holds an instruction that had to be fetched through the bus. */
export const FETCHED_INSTRUCTION = 12;
export const IO = 0x100;
export const WORK_RAM = 0x200;
export const ROM_CACHE = 0x8200;
