// A delta is a sequence of runs over 32-bit words. Each run is a header word, then either its words or, for a fill, one word.
const OFFSET_BIT_COUNT = 20;
const OFFSET_MASK = (1 << OFFSET_BIT_COUNT) - 1;
const MAX_RUN_LENGTH = 0x7ff;
const FILL_FLAG = 1 << 31;

const findDifference = (source, target, startIndex) => {
    const {length} = source;
    let index = startIndex;

    // Most of a state is unchanged, so this loop is nearly the whole cost of recording.
    while (
        index + 4 <= length &&
        source[index] === target[index] &&
        source[index + 1] === target[index + 1] &&
        source[index + 2] === target[index + 2] &&
        source[index + 3] === target[index + 3]
    ) {
        index += 4;
    }

    while (index < length && source[index] === target[index]) {
        index++;
    }

    return index;
};

const isFillStart = (words, index) =>
    index + 3 < words.length && words[index] === words[index + 1] && words[index] === words[index + 2] && words[index] === words[index + 3];

/** Returns the delta that turns the Int32Array `source` into `target`. `scratch` must be twice their length. */
export const encodeDelta = (source, target, scratch) => {
    let deltaLength = 0;
    let startIndex = findDifference(source, target, 0);

    while (startIndex < source.length) {
        const limitIndex = Math.min(source.length, startIndex + MAX_RUN_LENGTH);
        const isFill = isFillStart(target, startIndex);
        const headerIndex = deltaLength++;
        let endIndex = startIndex + 1;

        scratch[deltaLength++] = target[startIndex];

        if (isFill) {
            while (endIndex < limitIndex && target[endIndex] === target[startIndex]) {
                endIndex++;
            }
        } else {
            while (endIndex < limitIndex && source[endIndex] !== target[endIndex] && !isFillStart(target, endIndex)) {
                scratch[deltaLength++] = target[endIndex++];
            }
        }

        scratch[headerIndex] = startIndex | ((endIndex - startIndex) << OFFSET_BIT_COUNT) | (isFill ? FILL_FLAG : 0);
        startIndex = findDifference(source, target, endIndex);
    }

    return scratch.slice(0, deltaLength);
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
