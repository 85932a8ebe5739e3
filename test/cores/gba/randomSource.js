/** Returns a seeded function that gives integers from 0 up to its argument. It fills whole memories far faster than fast-check's arbitraries. */
export const createRandomSource = (seed) => {
    let state = Math.imul(seed, 0x9e3779b1) | 1;

    return (limit) => {
        state ^= state << 13;
        state ^= state >>> 17;
        state ^= state << 5;

        return (state >>> 0) % limit;
    };
};
