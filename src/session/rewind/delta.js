// A delta is a sequence of runs over 32-bit words. Each run is a header word, then either its words or, for a fill, one word.
const OFFSET_BIT_COUNT = 20;
const OFFSET_MASK = (1 << OFFSET_BIT_COUNT) - 1;
const MAX_RUN_LENGTH = 0x7ff;
const FILL_FLAG = 1 << 31;

/**
 * Returns `takeDelta()`, which makes the Int32Array `older` equal to `newer`, and returns the delta that undoes that.
 * The arrays are fixed, because engines index a constant array twice as fast.
 */
export const createDeltaEncoder = (newer, older) => {
    const {length} = newer;
    const scratch = new Int32Array(length * 2);

    const findDifference = (startIndex) => {
        let index = startIndex | 0;

        // Most of a state is unchanged, so this loop is nearly the whole cost of recording.
        while (
            index + 4 <= length &&
            newer[index] === older[index] &&
            newer[index + 1] === older[index + 1] &&
            newer[index + 2] === older[index + 2] &&
            newer[index + 3] === older[index + 3]
        ) {
            index += 4;
        }

        while (index < length && newer[index] === older[index]) {
            index++;
        }

        return index;
    };

    const isFillStart = (index) =>
        index + 3 < length && older[index] === older[index + 1] && older[index] === older[index + 2] && older[index] === older[index + 3];

    return () => {
        let deltaLength = 0;
        let startIndex = findDifference(0);

        while (startIndex < length) {
            const limitIndex = Math.min(length, startIndex + MAX_RUN_LENGTH);
            const isFill = isFillStart(startIndex);
            const headerIndex = deltaLength++;
            let endIndex = startIndex + 1;

            scratch[deltaLength++] = older[startIndex];

            if (isFill) {
                while (endIndex < limitIndex && older[endIndex] === older[startIndex]) {
                    endIndex++;
                }
            } else {
                while (endIndex < limitIndex && newer[endIndex] !== older[endIndex] && !isFillStart(endIndex)) {
                    scratch[deltaLength++] = older[endIndex++];
                }
            }

            for (let index = startIndex; index < endIndex; index++) {
                older[index] = newer[index];
            }

            scratch[headerIndex] = startIndex | ((endIndex - startIndex) << OFFSET_BIT_COUNT) | (isFill ? FILL_FLAG : 0);
            startIndex = findDifference(endIndex);
        }

        return scratch.slice(0, deltaLength);
    };
};

export const applyDelta = (words, delta) => {
    let deltaIndex = 0;

    while (deltaIndex < delta.length) {
        const header = delta[deltaIndex++];
        const startIndex = header & OFFSET_MASK;
        const endIndex = startIndex + ((header >>> OFFSET_BIT_COUNT) & MAX_RUN_LENGTH);

        if (header & FILL_FLAG) {
            words.fill(delta[deltaIndex++], startIndex, endIndex);
        } else {
            for (let index = startIndex; index < endIndex; index++) {
                words[index] = delta[deltaIndex++];
            }
        }
    }
};
