// The first index of each region of `directMemory`.

/** At index 0, the registers share their base address with the memory, which saves the interpreter a processor register. */
export const REGISTERS = 0;

/** Holds an instruction that had to be fetched through the bus. */
export const FETCHED_INSTRUCTION = 12;

/** The mask of `busReason.js` that holds now, and for each port the mask that applies to reading it and to writing it. */
export const BUS_REASONS = 16;
export const READ_REASONS = 0x100;
export const WRITE_REASONS = 0x200;

export const OAM = 0x300;
export const IO = 0x400;
export const WORK_RAM = 0x500;
export const ROM_CACHE = 0x8500;
