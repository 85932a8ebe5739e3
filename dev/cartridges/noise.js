/** Hashes two integers to a value from 0 to 1, so that every build has the same bytes. */
export const getNoise = (x, y = 0) => {
    const mixed = Math.imul(x + 1, 0x9e3779b1) ^ Math.imul(y + 1, 0x7f4a7c15);

    return (Math.imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
};
