import {paintBitmap, parseBitmaps} from '../graphics/bitmap.js';
import {getNoise} from '../noise.js';
import {findMountain, getDitherThreshold, isInCircle, isInPine, sumWaves} from '../sideScroller/landscape.js';

export const SKY_COLORS = ['#3a2870', '#7c4090', '#d8648c', '#ff9878', '#ffbc80', '#ffe0a0'];
/** Continues the gradient above the screen. It slides into view as the sun sets. */
export const NIGHT_COLORS = ['#101038', SKY_COLORS[0]];
export const HORIZON_Y = 96;
export const GROUND_Y = 136;

/** The first index of each color ramp in SCENERY_PALETTE. */
const COLOR = {CLEAR: 0, TEXT: 1, MOUNTAIN: 2, HILL: 6, FOREST: 9, GROUND: 12};

export const SCENERY_PALETTE = [
    ...['#000000', '#fff4e4'],
    ...['#ffb098', '#e8809c', '#c86490', '#b05890'],
    ...['#b068b0', '#804c9c', '#6c4094'],
    ...['#58388c', '#402c74', '#342464'],
    ...['#ff88a8', '#884888', '#241c4c', '#181438'],
];

/** In the order of the *_PALETTE constants in the program. */
export const SPRITE_PALETTES = [
    ['#000000', '#fff8f0', '#f84858', '#20183c'],
    ['#000000', '#fffbd8', '#ffd848', '#c06830'],
    ['#000000', '#ff98b0', '#443078', '#181438'],
    ['#000000', '#fff8dc', '#ffecb8', '#ffe8b0', '#ffc498'],
];

const PEAKS = [
    [78, 80, 0.55],
    [168, 88, 0.45],
    [34, 62, 0.72],
    [112, 72, 0.62],
    [228, 66, 0.7],
];
const HILL_WAVES = [
    [2, 5, 0.6],
    [5, 2.5, 2],
    [11, 0.6, 0],
];
const FOREST_WAVES = [
    [3, 2.5, 1],
    [7, 1, 0],
];
const DISTANT_PINE_COLUMNS = [52, 58, 63, 120, 126, 186, 192, 199];
const PINES = [
    [6, 98],
    [19, 90],
    [31, 104],
    [96, 108],
    [107, 100],
    [148, 110],
    [203, 104],
    [215, 94],
    [228, 107],
];
const STAR_FIELD_HEIGHT = 32;

const [CLOUD] = parseBitmaps(
    `
    ......................########..................................
    ..................###############.....######....................
    ..........######################################................
    ......##############################################............
    ###########+++++++++#########+++++++++++++##############........
    ....++++++++++++++++++++++++++++++++++++++++++++++..............
    ..................................#######################.......
    ............................++++++++++++++++++++++++++++++++++++`,
    '.12+#',
);

const paintMountains = (x, y) => {
    const mountain = findMountain(x, y, PEAKS);

    if (!mountain) {
        return y < HORIZON_Y + 2 ? COLOR.CLEAR : COLOR.MOUNTAIN + 2;
    }

    const isInHaze = (y - 86) / 9 > getDitherThreshold(x, y);

    if (isInHaze) {
        return COLOR.MOUNTAIN + 2;
    }

    return COLOR.MOUNTAIN + (mountain.isRightFace ? Number(mountain.depth >= 1.2) : 2);
};

const getHillY = (x) => Math.round(105 + sumWaves(x, HILL_WAVES));

const paintHills = (x, y) => {
    const depth = y - getHillY(x);

    if (depth <= 0 && DISTANT_PINE_COLUMNS.some((pineX) => isInPine(x, y, [pineX, getHillY(pineX) - 7 - (pineX % 3)], 3))) {
        return COLOR.HILL + 1;
    }

    if (depth <= 0) {
        return depth < 0 ? COLOR.CLEAR : COLOR.HILL;
    }

    return COLOR.HILL + ((depth - 6) / 8 > getDitherThreshold(x, y) ? 2 : 1);
};

const isInForest = (x, y) => y >= 123 + sumWaves(x, FOREST_WAVES) || PINES.some((pine) => isInPine(x, y, pine, 6));

const paintForest = (x, y) => {
    if (!isInForest(x, y)) {
        return COLOR.CLEAR;
    }

    if (!isInForest(x + 1, y - 1)) {
        return COLOR.FOREST;
    }

    return COLOR.FOREST + ((y - 126) / 8 > getDitherThreshold(x, y) ? 2 : 1);
};

const paintStars = (x, y) => {
    const density = 0.012 * (1 - y / STAR_FIELD_HEIGHT);
    const isNearScore = y < 20 && (x < 48 || x > 176);

    if (isNearScore || getNoise(x, y) >= density) {
        return COLOR.CLEAR;
    }

    return x % 3 === 0 ? COLOR.TEXT : COLOR.HILL;
};

/** A stone causeway with tufts of grass. */
const paintGround = (x, y) => {
    const depth = y - GROUND_Y;

    if (depth < 0) {
        return getNoise(x % 64) ** 6 * 4 > -depth ? COLOR.GROUND + 1 : COLOR.CLEAR;
    }

    if (depth < 4) {
        return COLOR.GROUND + Math.min(depth, 1) + Number(x % 16 === 15);
    }

    const course = Math.floor((depth - 4) / 7);
    const isMortar = (depth - 4) % 7 === 0 || (x + course * 8 + 9) % 16 === 0;

    return COLOR.GROUND + (isMortar || (depth - 12) / 14 > getDitherThreshold(x, y) ? 3 : 2);
};

/** BG0 to BG3, from front to back. */
export const LAYER_PAINTERS = [(x, y) => (y < STAR_FIELD_HEIGHT ? paintStars(x, y) : paintGround(x, y)), paintForest, paintHills, paintMountains];

/** Paints concentric discs in consecutive colors from `firstColorIndex`. */
const paintDiscs = (size, radii, firstColorIndex) =>
    paintBitmap(size, size, (x, y) => {
        const discIndex = radii.findIndex((radius) => isInCircle(x + 0.5, y + 0.5, [size / 2, size / 2, radius]));

        return discIndex < 0 ? COLOR.CLEAR : firstColorIndex + discIndex;
    });

export const createSkySpriteFrames = () => ({SUN_TILE: [paintDiscs(32, [14, 16], 1)], GLOW_TILE: [paintDiscs(64, [22, 30], 3)], CLOUD_TILE: [CLOUD]});
