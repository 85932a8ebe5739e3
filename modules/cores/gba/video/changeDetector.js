/** A game that writes on every line would make comparing cost more than drawing. */
const MAX_COMPARISONS_PER_FRAME = 3;

/** Tells whether writes to `words` changed it, since many games copy the same tiles or map every frame. */
export const createChangeDetector = (words) => {
    const lastWords = new Int32Array(words.length);
    let hasLastWords = false;
    let remainingComparisonCount = 0;

    const matchesLastWords = () => {
        for (let index = 0; index < words.length; index += 2) {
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

        /** Whether `words` may differ from what it held at the previous call. */
        hasChanged: () => {
            if (remainingComparisonCount === 0) {
                hasLastWords = false;

                return true;
            }

            remainingComparisonCount--;

            if (hasLastWords && matchesLastWords()) {
                return false;
            }

            lastWords.set(words);
            hasLastWords = true;

            return true;
        },
    };
};
