// Indexes in `pairs`, the 16-bit view of the registers.

export const BC = 0;
export const DE = 1;
export const HL = 2;
export const FA = 3;
export const SP = 4;
export const PC = 5;
