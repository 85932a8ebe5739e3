import {CAMERA_FRAME_SIZE} from '../../../src/interfaces/camera.js';
import {SCREEN_SIZES} from '../../../src/interfaces/core.js';
import {getPixel, paintBitmap} from '../graphics/bitmap.js';
import {createFontTiles} from '../graphics/font.js';
import {TILE_SIZE, buildTileMaps, encodeGbTiles, splitTiles} from '../graphics/tiles.js';

const SHADE = {WHITE: 0, LIGHT: 1, DARK: 2, BLACK: 3};
const {width: WIDTH, height: SCREEN_HEIGHT} = SCREEN_SIZES.gb;
const CARD_HEIGHT = 160;
const CARD_CAPTION_TOP = 141;
const PHOTO_TILE_COUNT = (CAMERA_FRAME_SIZE.width * CAMERA_FRAME_SIZE.height) / TILE_SIZE ** 2;
const HINTS = {viewfinderHint: 'A:SNAP', reviewHint: 'A:PRINT   B:RETAKE', printingHint: 'PRINTING', errorHint: 'PRINTER ERROR!'};

/** The distance of the photo from the left and top edges, on the screen and on the card. */
export const PHOTO_INSET = 16;

/** Returns a bitmap of one centered line, in which 1 is ink. */
const paintTextLine = (font, text) => {
    const columnCount = WIDTH / TILE_SIZE;
    const line = text.padStart((columnCount + text.length) / 2).padEnd(columnCount);

    return paintBitmap(WIDTH, TILE_SIZE, (x, y) => getPixel(font[line.charCodeAt(x / TILE_SIZE) - ' '.charCodeAt(0)], x % TILE_SIZE, y));
};

const getDistanceFromPhoto = (x, y) =>
    Math.max(PHOTO_INSET - x, PHOTO_INSET - y, x + 1 - PHOTO_INSET - CAMERA_FRAME_SIZE.width, y + 1 - PHOTO_INSET - CAMERA_FRAME_SIZE.height);

/** The printed card, without its photo. */
export const paintCard = () => {
    const caption = paintTextLine(createFontTiles(), '* SNAP BOOTH *');

    return paintBitmap(WIDTH, CARD_HEIGHT, (x, y) => {
        if (getPixel(caption, x, y - CARD_CAPTION_TOP) || getDistanceFromPhoto(x, y) <= 2) {
            return SHADE.BLACK;
        }

        const isOnBorder = Math.min(x, y, WIDTH - 1 - x, CARD_HEIGHT - 1 - y) < 5;

        return isOnBorder ? [SHADE.DARK, SHADE.WHITE, SHADE.LIGHT, SHADE.WHITE][Math.floor((x + y) / 5) % 4] : SHADE.WHITE;
    });
};

const paintHint = (line) => paintBitmap(WIDTH, TILE_SIZE, (x, y) => (getPixel(line, x, y) ? SHADE.WHITE : SHADE.BLACK));

/** `isInk` takes coordinates relative to the tile's center. */
const paintSymbol = (shade, isInk) => paintBitmap(TILE_SIZE, TILE_SIZE, (x, y) => (isInk(x - 3, y - 4) ? shade : SHADE.BLACK));

const isInMeterSegment = (x, y) => Math.abs(x) <= 3 && Math.abs(y) <= 1;

const paintInterface = () => {
    const font = createFontTiles();

    return {
        screenMap: paintBitmap(WIDTH, SCREEN_HEIGHT, (x, y) => (getDistanceFromPhoto(x, y) === 3 ? SHADE.LIGHT : SHADE.BLACK)),
        brightnessIcon: paintSymbol(SHADE.WHITE, (x, y) => Math.hypot(x, y) < 3.2 && (x * y === 0 || Math.abs(x) === Math.abs(y))),
        contrastIcon: paintSymbol(SHADE.WHITE, (x, y) => Math.hypot(x, y) < 3.5 && (x <= 0 || Math.hypot(x, y) > 2.5)),
        litSegment: paintSymbol(SHADE.WHITE, isInMeterSegment),
        unlitSegment: paintSymbol(SHADE.DARK, isInMeterSegment),
        ...Object.fromEntries(Object.entries(HINTS).map(([name, text]) => [name, paintHint(paintTextLine(font, text))])),
    };
};

/** Returns `cardTiles`, `interfaceTiles`, and the tile map of each part of the interface. The photo's tiles come first in video RAM. */
export const buildArtBinaries = () => {
    const bitmaps = paintInterface();
    const {tiles, maps} = buildTileMaps(Object.values(bitmaps), 256 - PHOTO_TILE_COUNT);

    return {
        cardTiles: encodeGbTiles(splitTiles(paintCard())),
        interfaceTiles: encodeGbTiles(tiles),
        ...Object.fromEntries(Object.keys(bitmaps).map((name, index) => [name, Uint8Array.from(maps[index], (tileIndex) => PHOTO_TILE_COUNT + tileIndex)])),
    };
};
