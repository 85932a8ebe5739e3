import {getPixel, paintBitmap, parseBitmaps} from '../graphics/bitmap.js';
import {createFontTiles} from '../graphics/font.js';
import {TILE_SIZE, buildTileMaps} from '../graphics/tiles.js';
import {LAYER_WIDTH} from '../sideScroller/landscape.js';

const SCORE_BAR_HEIGHT = 24;
const MESSAGE_BAR_HEIGHT = 24;
const HERO_SIZE = 16;
const MAP_COLUMN_COUNT = LAYER_WIDTH / TILE_SIZE;
const MESSAGE_LENGTH = 14;
const MAX_TILE_COUNT = 128;

const COLOR = {BAR: 0, TEXT: 1, LIGHT_GROUND: 2, DARK_GROUND: 3};

const [FLOWER] = parseBitmaps(
    `
    ..#..
    .#.#.
    ..#..`,
    '.#',
);

/** Each coin's position, as fractions of the field. The first is as far from one player as from the other. */
const COIN_POSITIONS = [
    [0.5, 0.05],
    [0.5, 0.95],
    [0.1, 0.1],
    [0.9, 0.85],
    [0.3, 0.6],
    [0.95, 0.15],
    [0.05, 0.9],
    [0.7, 0.4],
    [0.5, 0.5],
];

const MESSAGES = {
    startMessage: 'PRESS START',
    unlinkedMessage: 'NO PARTNER',
    playMessage: 'FIRST TO 5',
    firstWinMessage: 'P1 WINS!',
    secondWinMessage: 'P2 WINS!',
};

/** The two heroes, then the coin. */
export const SPRITE_PALETTES = [
    ['#000000', '#ffffff', '#f0484c', '#2c2440'],
    ['#000000', '#f0b878', '#3878f0', '#2c2440'],
    ['#000000', '#fffbd8', '#ffd030', '#b86818'],
];

const centerText = (text) => text.padStart((MESSAGE_LENGTH + text.length) >> 1).padEnd(MESSAGE_LENGTH);

/** Source with each message as a zero-terminated text of the same length, so that one overwrites another. */
export const messages = Object.entries(MESSAGES)
    .map(([label, text]) => `${label}: db "${centerText(text)}", 0`)
    .concat('firstLabel: db "P1", 0', 'secondLabel: db "P2", 0')
    .join('\n');

const paintField = (height) =>
    paintBitmap(LAYER_WIDTH, height, (x, y) => {
        const [column, row] = [x >> 4, (y - SCORE_BAR_HEIGHT) >> 4];

        if (y < SCORE_BAR_HEIGHT || y >= height - MESSAGE_BAR_HEIGHT) {
            return COLOR.BAR;
        }

        if ((column * 3 + row * 5) % 7 === 1 && getPixel(FLOWER, (x & 15) - 2, (y & 15) - 2)) {
            return COLOR.TEXT;
        }

        return (column + row) % 2 === 0 ? COLOR.LIGHT_GROUND : COLOR.DARK_GROUND;
    });

/** Lays the game out on a screen. `tiles` start with the font, positions are of a hero's top left corner, and each `_ENTRY` is an index in `map`. */
export const buildArena = ({width, height}) => {
    const {tiles, maps} = buildTileMaps([paintField(height)], MAX_TILE_COUNT, createFontTiles());
    const [maxX, minY, maxY] = [width - HERO_SIZE, SCORE_BAR_HEIGHT, height - MESSAGE_BAR_HEIGHT - HERO_SIZE];
    const columnCount = width / TILE_SIZE;

    return {
        tiles,
        map: maps[0],
        coinPositions: Uint8Array.from(COIN_POSITIONS.flatMap(([x, y]) => [x * maxX, minY + y * (maxY - minY)])),
        constants: {
            MAX_X: maxX,
            MIN_Y: minY,
            MAX_Y: maxY,
            START_X: HERO_SIZE,
            START_Y: (minY + maxY) / 2,
            COIN_REACH: 10,
            COIN_SPRITE_OFFSET: 4,
            WINNING_SCORE: (COIN_POSITIONS.length + 1) / 2,
            TIMEOUT_FRAMES: 30,
            FIRST_LABEL_ENTRY: MAP_COLUMN_COUNT + 1,
            SECOND_LABEL_ENTRY: MAP_COLUMN_COUNT + columnCount - 5,
            SCORE_ENTRY_OFFSET: 3,
            MESSAGE_ENTRY: (height / TILE_SIZE - 2) * MAP_COLUMN_COUNT + (columnCount - MESSAGE_LENGTH) / 2,
        },
    };
};
