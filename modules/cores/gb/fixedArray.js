/** V8 moves a small typed array during garbage collection unless it has an explicit buffer, and then cannot embed its address. */
export const createFixedArray = (ArrayType, length) => new ArrayType(new ArrayBuffer(length * ArrayType.BYTES_PER_ELEMENT));
