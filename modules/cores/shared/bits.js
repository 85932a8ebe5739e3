/** `bits` is not 0. */
export const getLowestBitIndex = (bits) => 31 - Math.clz32(bits ^ (bits - 1));
