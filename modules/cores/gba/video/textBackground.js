import {BGCNT, REGISTER, SCREEN_WIDTH, getMapBaseAddress, getTileBaseAddress} from './registers.js';

const TILE_INDEX_MASK = 0x03ff;
const FLIP_X = 0x0400;
const FLIP_Y = 0x0800;
const BANK_SHIFT = 12;
const ENTRIES_PER_BLOCK = 32 * 32;

// Backgrounds cannot fetch tiles from sprite VRAM, which starts here.
const BACKGROUND_VRAM_WORDS = 0x10000 >> 2;

/** Returns the painter of regular (scrolling, tiled) backgrounds. */
export const createTextBackgroundPainter = ({io, vramHalfwords, vramWords}, {paintRow16Colors, paintRow256Colors}) => {
    /** Columns 32-63 are in the next screen block. */
    const readMapEntry = (mapRowIndex, column) => vramHalfwords[mapRowIndex + (column & 31) + ((column & 32) << 5)];

    const paintTiles16Colors = (start, end, mapRowIndex, firstColumn, columnMask, tileBaseIndex, tileY, pixelMask) => {
        for (let position = start, column = firstColumn; position < end; position += 8, column++) {
            const entry = readMapEntry(mapRowIndex, column & columnMask);
            const rowIndex = tileBaseIndex + ((entry & TILE_INDEX_MASK) << 3) + (entry & FLIP_Y ? tileY ^ 7 : tileY);

            if (rowIndex < BACKGROUND_VRAM_WORDS && vramWords[rowIndex] !== 0) {
                paintRow16Colors(position, rowIndex, (entry & FLIP_X) !== 0, entry >> BANK_SHIFT, pixelMask);
            }
        }
    };

    const paintTiles256Colors = (start, end, mapRowIndex, firstColumn, columnMask, tileBaseIndex, tileY, pixelMask) => {
        for (let position = start, column = firstColumn; position < end; position += 8, column++) {
            const entry = readMapEntry(mapRowIndex, column & columnMask);
            const rowIndex = tileBaseIndex + ((entry & TILE_INDEX_MASK) << 4) + ((entry & FLIP_Y ? tileY ^ 7 : tileY) << 1);

            if (rowIndex < BACKGROUND_VRAM_WORDS && (vramWords[rowIndex] | vramWords[rowIndex + 1]) !== 0) {
                paintRow256Colors(position, rowIndex, (entry & FLIP_X) !== 0, 0, pixelMask);
            }
        }
    };

    return (background, line, target, pixelMask) => {
        const control = io[REGISTER.BG0CNT + background];
        const isWide = (control & BGCNT.WIDE) !== 0;
        const scrollX = io[REGISTER.BG0HOFS + background * 2];
        const y = (line + io[REGISTER.BG0VOFS + background * 2]) & (control & BGCNT.TALL ? 511 : 255);
        const firstBlock = (y >> 8) * (isWide ? 2 : 1);
        const mapRowIndex = (getMapBaseAddress(control) >> 1) + firstBlock * ENTRIES_PER_BLOCK + ((y >> 3) & 31) * 32;
        const tileBaseIndex = getTileBaseAddress(control) >> 2;
        const paintTiles = control & BGCNT.COLORS_256 ? paintTiles256Colors : paintTiles16Colors;

        paintTiles(target - (scrollX & 7), target + SCREEN_WIDTH, mapRowIndex, scrollX >> 3, isWide ? 63 : 31, tileBaseIndex, y & 7, pixelMask);
    };
};
