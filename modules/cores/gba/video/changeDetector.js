import {getLowestBitIndex} from '../../shared/bits.js';
import {VRAM_PAGE_SHIFT} from './pages.js';

const WORDS_PER_PAGE = (1 << VRAM_PAGE_SHIFT) >> 2;

/** A game that writes to several pages on every line would make comparing cost more than drawing. */
const MAX_COMPARISONS_PER_FRAME = 72;

/** Tells which writes to VRAM changed it, since many games copy the same tiles or map every frame. */
export const createChangeDetector = (words) => {
    const lastWords = new Int32Array(words.length);
    const pageViews = Array.from({length: words.length / WORDS_PER_PAGE}, (_, page) => words.subarray(page * WORDS_PER_PAGE, (page + 1) * WORDS_PER_PAGE));
    let copiedPages = 0;
    let remainingComparisonCount = 0;

    const matchesLastWords = (page) => {
        const end = (page + 1) * WORDS_PER_PAGE;

        for (let index = page * WORDS_PER_PAGE; index < end; index += 2) {
            if (words[index] !== lastWords[index] || words[index + 1] !== lastWords[index + 1]) {
                return false;
            }
        }

        return true;
    };

    return {
        startFrame: () => {
            remainingComparisonCount = MAX_COMPARISONS_PER_FRAME;
        },

        /** Returns those of `writtenPages` that are in `usedPages` and may differ from what they held at the previous call. */
        findChangedPages: (writtenPages, usedPages) => {
            const comparablePages = copiedPages;
            let changedPages = writtenPages & usedPages;

            copiedPages &= ~writtenPages;

            for (let remaining = changedPages; remaining !== 0 && remainingComparisonCount > 0; remaining &= remaining - 1) {
                const page = getLowestBitIndex(remaining);

                remainingComparisonCount--;
                copiedPages |= 1 << page;

                if (comparablePages & (1 << page) && matchesLastWords(page)) {
                    changedPages &= ~(1 << page);
                } else {
                    lastWords.set(pageViews[page], page * WORDS_PER_PAGE);
                }
            }

            return changedPages;
        },
    };
};
