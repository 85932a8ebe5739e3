// Indexes in `cpu`.

export const MODE = 0;
export const IME = 1;
export const IS_ENABLE_PENDING = 2;
export const HAS_PREFETCH = 3;
export const PREFETCHED_OPCODE = 4;
