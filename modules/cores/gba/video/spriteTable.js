import {SCREEN_HEIGHT} from './registers.js';

export const SPRITE_COUNT = 128;
export const SPRITE_MODE = Object.freeze({NORMAL: 0, SEMI_TRANSPARENT: 1, WINDOW: 2, PROHIBITED: 3});

const ATTRIBUTE_0 = Object.freeze({AFFINE: 0x0100, DOUBLE_SIZE: 0x0200, DISABLED: 0x0200, MOSAIC: 0x1000, COLORS_256: 0x2000});
const ATTRIBUTE_1 = Object.freeze({FLIP_X: 0x1000, FLIP_Y: 0x2000});
const PROHIBITED_SHAPE = 3;

// Indexed by shape * 4 + size.
const WIDTHS = [8, 16, 32, 64, 16, 32, 32, 64, 8, 8, 16, 32];
const HEIGHTS = [8, 16, 32, 64, 8, 8, 16, 32, 16, 32, 32, 64];

const createSprite = () => ({
    left: 0,
    top: 0,
    width: 0,
    height: 0,
    // The area covered on screen, which is twice the image for a double-size sprite.
    boxWidth: 0,
    boxHeight: 0,
    mode: SPRITE_MODE.NORMAL,
    priority: 0,
    tileIndex: 0,
    bank: 0,
    has256Colors: false,
    isMosaic: false,
    isAffine: false,
    isFlippedX: false,
    isFlippedY: false,
    pa: 0,
    pb: 0,
    pc: 0,
    pd: 0,
});

/** Decodes OAM into reused records. `invalidateLines(top, bottom)` hears of the lines that a changed entry leaves or enters. */
export const createSpriteTable = (oam, invalidateLines) => {
    const sprites = Array.from({length: SPRITE_COUNT}, createSprite);
    const lastOam = new Uint16Array(oam.length);
    const entryTops = new Int16Array(SPRITE_COUNT);
    const entryBottoms = new Int16Array(SPRITE_COUNT);

    const getChangedBits = (index) => oam[index] ^ lastOam[index];
    const invalidateEntry = (entryIndex) => invalidateLines(entryTops[entryIndex], entryBottoms[entryIndex]);

    const hasEntryChanged = (entryIndex) => {
        const first = entryIndex * 4;
        const matrix = ((oam[first + 1] >> 9) & 31) * 16 + 3;

        if ((getChangedBits(first) | getChangedBits(first + 1) | getChangedBits(first + 2)) !== 0) {
            return true;
        }

        return (
            (oam[first] & ATTRIBUTE_0.AFFINE) !== 0 &&
            (getChangedBits(matrix) | getChangedBits(matrix + 4) | getChangedBits(matrix + 8) | getChangedBits(matrix + 12)) !== 0
        );
    };

    const readMatrixParameter = (matrixIndex, parameterIndex) => (oam[matrixIndex * 16 + parameterIndex * 4 + 3] << 16) >> 16;

    /** Returns false if the entry is disabled or touches no visible line. */
    const decodeEntry = (entryIndex, sprite) => {
        const attribute0 = oam[entryIndex * 4];
        const attribute1 = oam[entryIndex * 4 + 1];
        const attribute2 = oam[entryIndex * 4 + 2];
        const isAffine = (attribute0 & ATTRIBUTE_0.AFFINE) !== 0;
        const shape = attribute0 >> 14;

        if ((!isAffine && attribute0 & ATTRIBUTE_0.DISABLED) || shape === PROHIBITED_SHAPE) {
            return false;
        }

        const sizeIndex = shape * 4 + (attribute1 >> 14);
        const boxScale = attribute0 & ATTRIBUTE_0.DOUBLE_SIZE ? 2 : 1;
        const y = attribute0 & 0xff;
        const top = y + HEIGHTS[sizeIndex] * boxScale > 256 ? y - 256 : y;

        if (top >= SCREEN_HEIGHT) {
            return false;
        }

        sprite.width = WIDTHS[sizeIndex];
        sprite.height = HEIGHTS[sizeIndex];
        sprite.boxWidth = sprite.width * boxScale;
        sprite.boxHeight = sprite.height * boxScale;
        sprite.left = (attribute1 << 23) >> 23;
        sprite.top = top;
        sprite.mode = (attribute0 >> 10) & 3;
        sprite.tileIndex = attribute2 & 0x3ff;
        sprite.priority = (attribute2 >> 10) & 3;
        sprite.bank = attribute2 >> 12;
        sprite.has256Colors = (attribute0 & ATTRIBUTE_0.COLORS_256) !== 0;
        sprite.isMosaic = (attribute0 & ATTRIBUTE_0.MOSAIC) !== 0;
        sprite.isAffine = isAffine;

        if (isAffine) {
            const matrixIndex = (attribute1 >> 9) & 31;

            sprite.pa = readMatrixParameter(matrixIndex, 0);
            sprite.pb = readMatrixParameter(matrixIndex, 1);
            sprite.pc = readMatrixParameter(matrixIndex, 2);
            sprite.pd = readMatrixParameter(matrixIndex, 3);
        } else {
            sprite.isFlippedX = (attribute1 & ATTRIBUTE_1.FLIP_X) !== 0;
            sprite.isFlippedY = (attribute1 & ATTRIBUTE_1.FLIP_Y) !== 0;
        }

        return sprite.mode !== SPRITE_MODE.PROHIBITED;
    };

    /** Fills the start of `sprites` with the displayed entries, in OAM order, and returns their count. */
    const decodeEntries = () => {
        let count = 0;

        for (let entryIndex = 0; entryIndex < SPRITE_COUNT; entryIndex++) {
            const sprite = sprites[count];
            const isDisplayed = decodeEntry(entryIndex, sprite);
            const bottom = isDisplayed ? sprite.top + sprite.boxHeight : 0;

            if (hasEntryChanged(entryIndex)) {
                invalidateEntry(entryIndex);
                invalidateLines(sprite.top, bottom);
            }

            entryTops[entryIndex] = sprite.top;
            entryBottoms[entryIndex] = bottom;
            count += isDisplayed ? 1 : 0;
        }

        lastOam.set(oam);

        return count;
    };

    const invalidateSprites = () => {
        for (let entryIndex = 0; entryIndex < SPRITE_COUNT; entryIndex++) {
            invalidateEntry(entryIndex);
        }
    };

    return {sprites, decodeEntries, invalidateSprites};
};
