import {getSpanEnd, getSpanStart} from './affineSpan.js';
import {
    AFFINE_ONE,
    BGCNT,
    DISPCNT,
    LAYER,
    MODE,
    REGISTER,
    SCREEN_HEIGHT,
    SCREEN_WIDTH,
    getAffineParameter,
    getFrameAddress,
    getMapBaseAddress,
    getTileBaseAddress,
} from './registers.js';

const OPAQUE = 0x8000;
const OPAQUE_PAIR = OPAQUE | (OPAQUE << 16);
const MIN_MAP_SIZE = 128;
const SMALL_BITMAP_WIDTH = 160;
const SMALL_BITMAP_HEIGHT = 128;

// From a coordinate to a tile: 8 fraction bits, then 3 bits within the tile.
const TILE_SHIFT = 11;

/** True if the line shows one row of a bitmap as it is stored, which can then be read a word at a time. */
const isWholeRow = (startX, startY, stepX, stepY, height) => stepX === AFFINE_ONE && stepY === 0 && startX >> 8 === 0 && startY >>> 8 < height;

/** Returns the painter of rotated and scaled backgrounds: the tile maps of modes 1 and 2, and the bitmaps of modes 3-5. Coordinates have 8 fraction bits. */
export const createAffineBackgroundPainter = ({io, vramBytes, vramHalfwords, vramWords}, latches, {pixels, pairs}, {colors}, {paintRow256Colors}) => {
    // Each loop variable starts with `| 0`. One that starts as a bare parameter is boxed on every iteration, which can halve the speed in Chromium.
    const paintRotatedTiles = (start, end, mapAddress, columnMask, tileAddress, startX, startY, stepX, stepY, pixelMask) => {
        const columnCount = columnMask + 1;

        for (let position = start | 0, x = startX | 0, y = startY | 0; position < end; position++, x = (x + stepX) | 0, y = (y + stepY) | 0) {
            const tile = vramBytes[(mapAddress + Math.imul((y >> TILE_SHIFT) & columnMask, columnCount) + ((x >> TILE_SHIFT) & columnMask)) | 0];
            const colorIndex = vramBytes[tileAddress | (tile << 6) | ((y >> 5) & 0x38) | ((x >> 8) & 7)];

            if (colorIndex !== 0) {
                pixels[position] = colors[colorIndex] & pixelMask;
            }
        }
    };

    const paintScaledTiles = (start, end, mapRowAddress, columnMask, tileRowAddress, startX, stepX, pixelMask) => {
        for (let position = start | 0, x = startX | 0; position < end; position++, x = (x + stepX) | 0) {
            const colorIndex = vramBytes[tileRowAddress | (vramBytes[mapRowAddress | ((x >> TILE_SHIFT) & columnMask)] << 6) | ((x >> 8) & 7)];

            if (colorIndex !== 0) {
                pixels[position] = colors[colorIndex] & pixelMask;
            }
        }
    };

    const paintTileMap = (control, startX, startY, stepX, stepY, target, pixelMask) => {
        const size = MIN_MAP_SIZE << (control >> 14);
        const columnMask = (size >> 3) - 1;
        const left = control & BGCNT.WRAP ? 0 : Math.max(getSpanStart(startX, stepX, size), getSpanStart(startY, stepY, size));
        const right = control & BGCNT.WRAP ? SCREEN_WIDTH : Math.min(getSpanEnd(startX, stepX, size), getSpanEnd(startY, stepY, size));
        const x = (startX + Math.imul(left, stepX)) | 0;
        const y = (startY + Math.imul(left, stepY)) | 0;
        const mapAddress = getMapBaseAddress(control);
        const tileAddress = getTileBaseAddress(control);

        if (stepY === 0) {
            const mapRowAddress = mapAddress + ((y >> TILE_SHIFT) & columnMask) * (columnMask + 1);

            paintScaledTiles(target + left, target + right, mapRowAddress, columnMask, tileAddress | ((y >> 5) & 0x38), x, stepX, pixelMask);
        } else {
            paintRotatedTiles(target + left, target + right, mapAddress, columnMask, tileAddress, x, y, stepX, stepY, pixelMask);
        }
    };

    const paintIndexedBitmap = (frameAddress, startX, startY, stepX, stepY, target, pixelMask) => {
        const width = SCREEN_WIDTH;
        const height = SCREEN_HEIGHT;
        const end = target + width;

        if (isWholeRow(startX, startY, stepX, stepY, height)) {
            for (let position = target | 0, rowIndex = (frameAddress + (startY >> 8) * width) >> 2; position < end; position += 8, rowIndex += 2) {
                paintRow256Colors(position, rowIndex, false, 0, pixelMask);
            }

            return;
        }

        for (let position = target | 0, x = startX | 0, y = startY | 0; position < end; position++, x = (x + stepX) | 0, y = (y + stepY) | 0) {
            if (x >>> 8 < width && y >>> 8 < height) {
                const colorIndex = vramBytes[frameAddress + Math.imul(y >> 8, width) + (x >> 8)];

                if (colorIndex !== 0) {
                    pixels[position] = colors[colorIndex] & pixelMask;
                }
            }
        }
    };

    const paintDirectBitmap = (frameAddress, width, height, startX, startY, stepX, stepY, target, pixelMask) => {
        const frameIndex = frameAddress >> 1;
        const end = target + SCREEN_WIDTH;

        if (isWholeRow(startX, startY, stepX, stepY, height)) {
            const rowIndex = (frameIndex + (startY >> 8) * width) >> 1;
            const pairMask = pixelMask | (pixelMask << 16);

            for (let index = 0; index < width >> 1; index++) {
                pairs[(target >> 1) + index] = (vramWords[rowIndex + index] | OPAQUE_PAIR) & pairMask;
            }

            return;
        }

        for (let position = target | 0, x = startX | 0, y = startY | 0; position < end; position++, x = (x + stepX) | 0, y = (y + stepY) | 0) {
            if (x >>> 8 < width && y >>> 8 < height) {
                pixels[position] = (vramHalfwords[frameIndex + Math.imul(y >> 8, width) + (x >> 8)] | OPAQUE) & pixelMask;
            }
        }
    };

    /** `mosaicRow` is the number of lines since the top of the mosaic block, whose reference point is reused. */
    return (background, mosaicRow, target, pixelMask) => {
        const affineIndex = background - LAYER.BG2;
        const x = latches.getReferenceX(affineIndex) - Math.imul(mosaicRow, getAffineParameter(io, REGISTER.BG2PB, affineIndex));
        const y = latches.getReferenceY(affineIndex) - Math.imul(mosaicRow, getAffineParameter(io, REGISTER.BG2PD, affineIndex));
        const stepX = getAffineParameter(io, REGISTER.BG2PA, affineIndex);
        const stepY = getAffineParameter(io, REGISTER.BG2PC, affineIndex);
        const frameAddress = getFrameAddress(io[REGISTER.DISPCNT]);

        switch (io[REGISTER.DISPCNT] & DISPCNT.MODE_MASK) {
            case MODE.BITMAP:
                paintDirectBitmap(0, SCREEN_WIDTH, SCREEN_HEIGHT, x, y, stepX, stepY, target, pixelMask);
                break;
            case MODE.INDEXED_BITMAP:
                paintIndexedBitmap(frameAddress, x, y, stepX, stepY, target, pixelMask);
                break;
            case MODE.SMALL_BITMAP:
                paintDirectBitmap(frameAddress, SMALL_BITMAP_WIDTH, SMALL_BITMAP_HEIGHT, x, y, stepX, stepY, target, pixelMask);
                break;
            default:
                paintTileMap(io[REGISTER.BG0CNT + background], x, y, stepX, stepY, target, pixelMask);
        }
    };
};
