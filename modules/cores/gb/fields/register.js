// Indexes in `registers`.
// They are ordered so that a 16-bit view of the same bytes gives the pairs, and so that an opcode's operand field, with its low bit flipped, is an index.

export const C = 0;
export const B = 1;
export const E = 2;
export const D = 3;
export const L = 4;
export const H = 5;
export const A = 6;
export const F = 7;
export const SP_LOW = 8;
export const SP_HIGH = 9;
export const PC_LOW = 10;
export const PC_HIGH = 11;
