import {getPixel, paintBitmap, parseBitmaps} from '../graphics/bitmap.js';
import {getNoise} from '../noise.js';
import {findMountain, getDitherThreshold, isInCircle, isInPine, sumWaves} from '../sideScroller/landscape.js';

export const SKY_COLORS = ['#3d9bf0', '#6cc4ff', '#a8e4ff', '#eafaf0'];
export const HORIZON_Y = 72;
export const GROUND_Y = 120;

const CLOUDS = [
    {
        baseY: 17,
        puffs: [
            [14, 16, 5.5],
            [23, 12, 7.5],
            [34, 13, 6.5],
            [43, 16, 4.5],
        ],
    },
    {
        baseY: 23,
        puffs: [
            [88, 22, 4.5],
            [96, 19, 6.5],
            [105, 22, 4.5],
        ],
    },
    {
        baseY: 13,
        puffs: [
            [156, 12, 4.5],
            [164, 9, 6.5],
            [174, 8, 7.5],
            [184, 12, 5.5],
        ],
    },
    {
        baseY: 21,
        puffs: [
            [218, 20, 4.5],
            [225, 18, 5.5],
            [232, 21, 3.5],
        ],
    },
];
const PEAKS = [
    [66, 13, 0.7],
    [150, 12, 0.65],
    [236, 14, 0.6],
    [34, 1, 0.85],
    [104, 6, 0.75],
    [196, 2, 0.8],
];
const FOOTHILL_WAVES = [
    [6, 3, 1],
    [15, 1, 0],
];
const HILL_WAVES = [
    [3, 3.5, 2.2],
    [5, 1.5, 0.5],
];
const HILL_PINE_COLUMNS = [58, 65, 71, 139, 146, 232, 239];
const BUSH_SPACING = 16;

const [FLOWERS] = parseBitmaps(
    `
    ................................................................
    .....o...........................................o..............
    ....o*o....................*....................o*o.............
    .....o....................*o*....................o.......*......
    .....+.........+...........*..........+..........+......*o*.....
    ...+.+.......+.+...........+..........+.+........+.+.....*......
    ....++.+.....+.+.+.......+.+........+.+.+........++......+......
    .....++.......+++.........++.........+++.........+.......+......`,
    '.o*+',
);

const [TURF] = parseBitmaps(
    `
    oooooooooooooooo
    oo+oooooo+oooo+o
    ++++o+++++++o+++
    ++++++++++++++++
    +++##+++++++#+++
    #+####+++##+###+
    ###..#####.###.#
    .#....###...#...`,
    '.o+#',
);

const [SOIL] = parseBitmaps(
    `
    ................................
    ....oo..................+.......
    ...o..+.........................
    ....++.........o................
    ...........................oo...
    ..........+................++...
    ...................oo...........
    ++....++++......+++++.....++++..
    ++++++++++++..++++++++++++++++++
    +++++++..+++++++++++++++++++++++
    +++++++##+++++++++++++..++++++++
    ++++++++++++++++++++++##++++++++
    ++++++++++++++.+++++++++++++++++
    ++###+++++++++++++####++++++++++
    ########+++####++########+++####
    ################################`,
    '.o+#',
);

const repeatBitmap = (bitmap) => (x, y) => getPixel(bitmap, x % bitmap.width, y);

const isInCloud = (x, y) => CLOUDS.some(({baseY, puffs}) => y <= baseY && puffs.some((puff) => isInCircle(x, y, puff)));

const paintClouds = (x, y) => {
    const [SKY, BODY, UNDERSIDE, EDGE] = [0, 1, 2, 3];

    if (!isInCloud(x, y)) {
        return SKY;
    }

    if (!isInCloud(x - 1, y + 2)) {
        return UNDERSIDE;
    }

    return isInCloud(x, y - 1) && isInCloud(x + 1, y) ? BODY : EDGE;
};

const paintMountains = (x, y) => {
    const [SKY, SNOW, LIT, SHADED] = [0, 1, 2, 3];
    const mountain = findMountain(x, y, PEAKS);

    if (!mountain) {
        return y < 29 ? SKY : SHADED;
    }

    if (y < 11 + Math.abs((x % 6) - 3)) {
        return mountain.isRightFace && mountain.depth >= 1 ? SNOW : LIT;
    }

    // The lit faces fade out, because the next band can continue only one color.
    return mountain.isRightFace && (y - 24 + sumWaves(x, FOOTHILL_WAVES)) / 4 < getDitherThreshold(x, y) ? LIT : SHADED;
};

const getHillY = (x) => Math.round(7 + sumWaves(x, HILL_WAVES));

const paintHills = (x, y) => {
    const [MOUNTAIN, CREST, GRASS, PINE] = [0, 1, 2, 3];
    const depth = y - getHillY(x);

    if (HILL_PINE_COLUMNS.some((pineX) => y <= getHillY(pineX) + 2 && isInPine(x, y, [pineX, Math.max(0, getHillY(pineX) - 6)], 3))) {
        return PINE;
    }

    if (depth < 0) {
        return MOUNTAIN;
    }

    return depth < 1 || y < getHillY(x - 8) + 2 ? CREST : GRASS;
};

/** The front row comes first. */
const BUSHES = [17, 10].flatMap((centerY, row) =>
    Array.from({length: 16}, (_, index) => [(index + row / 2) * BUSH_SPACING, centerY + Math.floor(getNoise(index % 8, row) * 6), 10.4]),
);

const paintBushes = (x, y) => {
    const [HILL, LIT, LEAVES, SHADED] = [0, 1, 2, 3];
    const bushIndex = BUSHES.findIndex((bush) => isInCircle(x, Math.min(y, bush[1]), bush));

    if (bushIndex < 0) {
        return HILL;
    }

    if (bushIndex < BUSHES.length / 2) {
        return SHADED;
    }

    const bush = BUSHES[bushIndex];
    const isRim = y < bush[1] - 3 && !isInCircle(x + 1, y - 2 - ((x + y) & 1), bush);

    return isRim ? LIT : LEAVES;
};

/**
 * The horizontal bands of the picture, from the top. Each has its own palette, and `shades` gives its four colors on monochrome.
 * `scroll` names the variable that holds its scroll position. Above the horizon, color 0 is replaced by the sky gradient.
 */
export const BANDS = [
    {height: 16, scroll: 'scoreScroll', colors: ['#000000', '#ffffff'], shades: [0, 3, 3, 3]},
    {height: 24, scroll: 'cloudScroll', colors: ['#000000', '#ffffff', '#d2ecff', '#ffffff'], shades: [0, 0, 1, 1], paint: paintClouds},
    {height: 32, scroll: 'mountainScroll', colors: ['#000000', '#ffffff', '#a3c8ee', '#7fa8dc'], shades: [0, 0, 1, 1], paint: paintMountains},
    {height: 16, scroll: 'hillScroll', colors: ['#7fa8dc', '#c6f08c', '#8ed970', '#3f9f6c'], shades: [1, 0, 0, 2], paint: paintHills},
    {height: 24, scroll: 'bushScroll', colors: ['#8ed970', '#62c468', '#41a562', '#2a7d5a'], shades: [0, 1, 1, 2], paint: paintBushes},
    {height: 8, scroll: 'groundScroll', colors: ['#2a7d5a', '#fff8e8', '#ff9ec0', '#62c468'], shades: [2, 0, 1, 3], paint: repeatBitmap(FLOWERS)},
    {height: 8, scroll: 'groundScroll', colors: ['#a86c44', '#c6f068', '#6cc84c', '#5c3c30'], shades: [2, 0, 1, 3], paint: repeatBitmap(TURF)},
    {height: 16, scroll: 'groundScroll', colors: ['#a86c44', '#d49c64', '#845238', '#5c3c30'], shades: [2, 1, 3, 3], paint: repeatBitmap(SOIL)},
];

/** In the order of the *_PALETTE constants in the program. */
export const SPRITE_PALETTES = [
    ['#000000', '#ffffff', '#f0484c', '#2c2440'],
    ['#000000', '#fffbd8', '#ffd030', '#b86818'],
    ['#000000', '#a4e45c', '#b87848', '#4c3430'],
    ['#000000', '#ffe878', '#fff8c8', '#c8ecf8'],
];

/** A disc, its rim and a dithered glow. */
export const paintSun = () =>
    paintBitmap(32, 32, (x, y) => [9.5, 11.5, (x + y) & 1 ? 15 : 0].findIndex((radius) => isInCircle(x, y, [15.5, 15.5, radius])) + 1);
