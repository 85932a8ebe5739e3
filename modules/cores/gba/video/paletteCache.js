import {getLowestBitIndex} from '../../shared/bits.js';
import {WORDS_PER_SMALL_PAGE} from './pages.js';

const BANK_COUNT = 32;
const WORDS_PER_BANK = 8;
const BANKS_PER_PAGE = WORDS_PER_SMALL_PAGE / WORDS_PER_BANK;
const OPAQUE_PAIR = 0x80008000 | 0;

/**
 * Palette RAM in the form that the painters read.
 * `colors` is every entry with bit 15 set. `colorPairs[bank * 256 + byte]` is the two pixels of one byte of a 16-color tile, zero where transparent.
 */
export const createPaletteCache = (paletteWords) => {
    const colorWords = new Int32Array(BANK_COUNT * WORDS_PER_BANK);
    const colors = new Uint16Array(colorWords.buffer);
    const colorPairs = new Int32Array(BANK_COUNT * 256);

    const rebuildPairs = (bank) => {
        const firstPair = bank << 8;

        for (let left = 1; left < 16; left++) {
            colorPairs[firstPair | left] = colors[(bank << 4) | left];
        }

        for (let right = 1; right < 16; right++) {
            const rightPixel = colorPairs[firstPair | right] << 16;

            for (let left = 0; left < 16; left++) {
                colorPairs[firstPair | (right << 4) | left] = rightPixel | colorPairs[firstPair | left];
            }
        }
    };

    /** Returns whether the bank has changed. */
    const refreshBank = (bank) => {
        let difference = 0;

        for (let index = bank * WORDS_PER_BANK; index < (bank + 1) * WORDS_PER_BANK; index++) {
            const word = paletteWords[index] | OPAQUE_PAIR;

            difference |= word ^ colorWords[index];
            colorWords[index] = word;
        }

        if (difference !== 0) {
            rebuildPairs(bank);
        }

        return difference !== 0;
    };

    /** Returns those of `writtenPages` that have changed, since many games copy their whole palette every frame. */
    const refresh = (writtenPages) => {
        let changedPages = 0;

        for (let remaining = writtenPages; remaining !== 0; remaining &= remaining - 1) {
            const page = getLowestBitIndex(remaining);

            for (let bank = page * BANKS_PER_PAGE; bank < (page + 1) * BANKS_PER_PAGE; bank++) {
                changedPages |= refreshBank(bank) ? 1 << page : 0;
            }
        }

        return changedPages;
    };

    return {colors, colorPairs, refresh};
};
