import {getSpanEnd, getSpanStart} from './affineSpan.js';
import {DISPCNT, MOSAIC_FIELD, REGISTER, SPRITE_VRAM_ADDRESS, getLowestSpriteAddress, getMosaicSize} from './registers.js';

const SPRITE_VRAM_MASK = 0x7fff;
const TILE_GRID_ROW_BYTES = 32 * 32;
const FIRST_SPRITE_COLOR = 256;
const FIRST_SPRITE_BANK = 16;

/** The address `columnOffset` bytes along the tile row at `rowOffset`. Only the bits of `wrapMask` carry, so a 2D mapping wraps within its grid row. */
const getTileAddress = (rowOffset, columnOffset, wrapMask) =>
    SPRITE_VRAM_ADDRESS | (rowOffset & SPRITE_VRAM_MASK & ~wrapMask) | ((rowOffset + columnOffset) & wrapMask);

/** Returns the function that paints one line of one sprite, up to screen column `right`. */
export const createSpritePainter = ({io, vramBytes}, {pixels}, {colors}, {paintRow16Colors, paintRow256Colors}) => {
    const paintRegular = (sprite, row, right, firstOffset, rowStride, wrapMask, lowestAddress, target, pixelMask) => {
        const {left, has256Colors, isFlippedX} = sprite;
        const depthShift = has256Colors ? 1 : 0;
        const y = sprite.isFlippedY ? sprite.height - 1 - row : row;
        const rowOffset = firstOffset + (y >> 3) * rowStride + ((y & 7) << (2 + depthShift));
        const flipMask = isFlippedX ? (sprite.width >> 3) - 1 : 0;

        for (let column = left < 0 ? -left >> 3 : 0, x = left + column * 8; x < right; column++, x += 8) {
            const address = getTileAddress(rowOffset, (column ^ flipMask) << (5 + depthShift), wrapMask);

            if (address < lowestAddress) {
                continue;
            }

            if (has256Colors) {
                paintRow256Colors(target + x, address >> 2, isFlippedX, FIRST_SPRITE_COLOR, pixelMask);
            } else {
                paintRow16Colors(target + x, address >> 2, isFlippedX, FIRST_SPRITE_BANK + sprite.bank, pixelMask);
            }
        }
    };

    const paintAffine = (sprite, row, right, firstOffset, rowStride, wrapMask, lowestAddress, target, pixelMask) => {
        const {width, height, pa, pc, has256Colors} = sprite;
        const depthShift = has256Colors ? 1 : 0;
        const indexMask = has256Colors ? 0xff : 0x0f;
        const firstColor = FIRST_SPRITE_COLOR + (has256Colors ? 0 : sprite.bank * 16);
        const left = Math.max(sprite.left, 0);
        const fromCenterX = left - sprite.left - (sprite.boxWidth >> 1);
        const fromCenterY = row - (sprite.boxHeight >> 1);
        const leftX = Math.imul(pa, fromCenterX) + Math.imul(sprite.pb, fromCenterY) + (width << 7);
        const leftY = Math.imul(pc, fromCenterX) + Math.imul(sprite.pd, fromCenterY) + (height << 7);
        const skippedCount = Math.max(getSpanStart(leftX, pa, width), getSpanStart(leftY, pc, height));
        const end = target + Math.min(right, left + getSpanEnd(leftX, pa, width), left + getSpanEnd(leftY, pc, height));
        let x = (leftX + Math.imul(skippedCount, pa)) | 0;
        let y = (leftY + Math.imul(skippedCount, pc)) | 0;

        for (let position = target + left + skippedCount; position < end; position++, x = (x + pa) | 0, y = (y + pc) | 0) {
            const nibbleOffset = (((x >> 11) << 6) | ((y >> 5) & 0x38) | ((x >> 8) & 7)) << depthShift;
            const address = getTileAddress((firstOffset + Math.imul(y >> 11, rowStride)) | 0, nibbleOffset >> 1, wrapMask);
            const colorIndex = (vramBytes[address] >> ((nibbleOffset & 1) << 2)) & indexMask;

            if (colorIndex !== 0 && address >= lowestAddress) {
                pixels[position] = colors[firstColor | colorIndex] & pixelMask;
            }
        }
    };

    return (sprite, line, right, target, pixelMask) => {
        const displayControl = io[REGISTER.DISPCNT];
        const isLinear = (displayControl & DISPCNT.LINEAR_SPRITE_TILES) !== 0;
        const mosaicRow = sprite.isMosaic ? line % getMosaicSize(io, MOSAIC_FIELD.SPRITE_HEIGHT) : 0;
        const row = Math.max(line - mosaicRow - sprite.top, 0);
        const firstOffset = (sprite.has256Colors && !isLinear ? sprite.tileIndex & ~1 : sprite.tileIndex) << 5;
        const rowStride = isLinear ? sprite.width * (sprite.has256Colors ? 8 : 4) : TILE_GRID_ROW_BYTES;
        const wrapMask = isLinear ? SPRITE_VRAM_MASK : TILE_GRID_ROW_BYTES - 1;
        const lowestAddress = getLowestSpriteAddress(displayControl);
        const paintRow = sprite.isAffine ? paintAffine : paintRegular;

        paintRow(sprite, row, right, firstOffset, rowStride, wrapMask, lowestAddress, target, pixelMask);
    };
};
