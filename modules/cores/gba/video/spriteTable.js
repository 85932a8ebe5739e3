import {getLowestBitIndex} from '../../shared/bits.js';
import {WORDS_PER_SMALL_PAGE} from './pages.js';
import {SCREEN_HEIGHT} from './registers.js';

export const SPRITE_COUNT = 128;
export const SPRITE_MODE = Object.freeze({NORMAL: 0, SEMI_TRANSPARENT: 1, WINDOW: 2, PROHIBITED: 3});
export const ATTRIBUTE_0 = Object.freeze({AFFINE: 0x0100, DOUBLE_SIZE: 0x0200, DISABLED: 0x0200, MOSAIC: 0x1000, COLORS_256: 0x2000});

const ATTRIBUTE_1 = Object.freeze({FLIP_X: 0x1000, FLIP_Y: 0x2000});
const PROHIBITED_SHAPE = 3;
const WORDS_PER_ENTRY_SET = SPRITE_COUNT / 32;
const ENTRIES_PER_PAGE = WORDS_PER_SMALL_PAGE / 2;

// Indexed by shape * 4 + size.
const WIDTHS = [8, 16, 32, 64, 16, 32, 32, 64, 8, 8, 16, 32];
const HEIGHTS = [8, 16, 32, 64, 8, 8, 16, 32, 16, 32, 32, 64];

const createSprite = () => ({
    isDisplayed: false,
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
    matrixIndex: 0,
    pa: 0,
    pb: 0,
    pc: 0,
    pd: 0,
});

/**
 * Decodes OAM into `sprites`, a record for each entry. `entrySets` has, for each line, the bit set of the entries that touch it.
 * `invalidateLine(line)` hears of the lines that a changed entry leaves or enters.
 */
export const createSpriteTable = ({oam, oamWords}, invalidateLine) => {
    const sprites = Array.from({length: SPRITE_COUNT}, createSprite);
    const entrySets = new Int32Array(SCREEN_HEIGHT * WORDS_PER_ENTRY_SET);
    const lastWords = oamWords.slice();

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

            sprite.matrixIndex = matrixIndex;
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

    /** Adds a displayed entry to the sets of its lines, or removes it. */
    const toggleEntry = (entryIndex) => {
        const {isDisplayed, top, boxHeight} = sprites[entryIndex];
        const bottom = isDisplayed ? Math.min(top + boxHeight, SCREEN_HEIGHT) : 0;

        for (let line = Math.max(top, 0); line < bottom; line++) {
            entrySets[line * WORDS_PER_ENTRY_SET + (entryIndex >> 5)] ^= 1 << (entryIndex & 31);
            invalidateLine(line);
        }
    };

    const updateEntry = (entryIndex) => {
        toggleEntry(entryIndex);
        sprites[entryIndex].isDisplayed = decodeEntry(entryIndex, sprites[entryIndex]);
        toggleEntry(entryIndex);
    };

    /** Returns the bits that changed. */
    const latchWord = (index) => {
        const difference = oamWords[index] ^ lastWords[index];

        lastWords[index] = oamWords[index];

        return difference;
    };

    /** Decodes the entries that have changed. The last halfword of an entry is a quarter of a matrix. */
    const latchOam = (writtenPages) => {
        let changedMatrices = 0;

        for (let remaining = writtenPages; remaining !== 0; remaining &= remaining - 1) {
            const firstEntry = getLowestBitIndex(remaining) * ENTRIES_PER_PAGE;

            for (let entryIndex = firstEntry; entryIndex < firstEntry + ENTRIES_PER_PAGE; entryIndex++) {
                const firstDifference = latchWord(entryIndex * 2);
                const secondDifference = latchWord(entryIndex * 2 + 1);

                changedMatrices |= secondDifference >> 16 === 0 ? 0 : 1 << (entryIndex >> 2);

                if ((firstDifference | (secondDifference & 0xffff)) !== 0) {
                    updateEntry(entryIndex);
                }
            }
        }

        for (let entryIndex = 0; changedMatrices !== 0 && entryIndex < SPRITE_COUNT; entryIndex++) {
            if (sprites[entryIndex].isAffine && (changedMatrices >> sprites[entryIndex].matrixIndex) & 1) {
                updateEntry(entryIndex);
            }
        }
    };

    const hasSprites = (line) => {
        const first = line * WORDS_PER_ENTRY_SET;

        return (entrySets[first] | entrySets[first + 1] | entrySets[first + 2] | entrySets[first + 3]) !== 0;
    };

    /** Fills the start of `entryIndexes` with the entries that touch `line`, in OAM order, and returns their count. */
    const listEntries = (line, entryIndexes) => {
        let count = 0;

        for (let word = 0; word < WORDS_PER_ENTRY_SET; word++) {
            for (let remaining = entrySets[line * WORDS_PER_ENTRY_SET + word]; remaining !== 0; remaining &= remaining - 1) {
                entryIndexes[count++] = word * 32 + getLowestBitIndex(remaining);
            }
        }

        return count;
    };

    sprites.forEach((_, entryIndex) => updateEntry(entryIndex));

    return {sprites, latchOam, hasSprites, listEntries};
};
