const CELL_SIZE = 8;

/**
 * Each 'o' is a coin and each '====' a platform. The last row stands on the ground, and the level repeats sideways.
 * A GB line shows ten sprites and the hero takes two, so any 21 columns of a row hold at most eight.
 */
const LEVEL_ROWS = [
    '........................................................oo............................................o.o.......................',
    '................................................................................................................................',
    '...............oo.................................oo...====...oo...................................oo......oo...................',
    '................................................................................................................................',
    '........oo....====..................o............====........====.................o...............====....====..................',
    '................................................................................................................................',
    '.......====.......................o...o....====....................====.........o...o.......====................................',
    '................................................................................................................................',
    '....o.........o.o........o.o.o........................o.o.o.................o.o.......o.o...........................o.o.o.......',
    '................................................................................................................................',
];

/** Distances are in pixels, and vertical speeds in 1/256 pixel for each frame. */
const LEVEL_CONSTANTS = {
    // A power of two, so that a mask wraps a position.
    LEVEL_WIDTH: LEVEL_ROWS[0].length * CELL_SIZE,
    // The start of the level, far enough from 0 that walking left does not wrap the 16-bit position.
    PLAYER_START_X: 0x4000,
    HERO_SIZE: 16,
    COIN_SIZE: 8,
    PLATFORM_WIDTH: 32,
    JUMP_SPEED: 0x440,
    GRAVITY: 0x30,
    SPARKLE_FRAME_COUNT: 16,
};

const findPositions = (pattern, groundY) =>
    LEVEL_ROWS.flatMap((row, rowIndex) =>
        [...row.matchAll(pattern)].map(({index}) => [index * CELL_SIZE, groundY - (LEVEL_ROWS.length - rowIndex) * CELL_SIZE]),
    );

/** Each entry of the returned tables is the 16-bit level x and screen y of an object's top left corner. */
export const buildLevel = (groundY) => {
    const coins = findPositions(/o/g, groundY);
    const platforms = findPositions(/[=]{4}/g, groundY);

    return {
        constants: {...LEVEL_CONSTANTS, GROUND_Y: groundY, COIN_COUNT: coins.length, PLATFORM_COUNT: platforms.length},
        binaries: {coinTable: Uint16Array.from(coins.flat()), platformTable: Uint16Array.from(platforms.flat())},
    };
};
