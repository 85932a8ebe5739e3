import {REGISTER, SCREEN_HEIGHT} from './registers.js';

// DISPCNT and the green swap are word 0 of I/O memory. DISPSTAT and VCOUNT, which do not affect the picture, are word 1.
const FIRST_LAYER_WORD = REGISTER.BG0CNT >> 1;
const REGISTER_WORD_COUNT = (REGISTER.BLDY >> 1) + 1;
const STALE = -1;

const getNextVersion = (version) => (version + 1) & 0x1fffffff;

/** Remembers what each line was last drawn from. Most lines of most frames repeat, and need not be drawn again. */
export const createLineCache = (ioWords, latchState) => {
    const inputCount = REGISTER_WORD_COUNT + latchState.length;
    const lineInputs = new Int32Array(SCREEN_HEIGHT * inputCount);
    const lineVersions = new Int32Array(SCREEN_HEIGHT).fill(STALE);
    let version = 0;
    let spriteLineVersion = 0;

    /** Returns the bits that changed. */
    const recordInput = (index, value) => {
        const difference = lineInputs[index] ^ value;

        lineInputs[index] = value;

        return difference;
    };

    return {
        invalidateAll: () => {
            version = getNextVersion(spriteLineVersion);
            spriteLineVersion = version;
        },

        invalidateSpriteLines: () => {
            spriteLineVersion = getNextVersion(spriteLineVersion);
        },

        invalidateLine: (line) => {
            lineVersions[line] = STALE;
        },

        /** Returns whether `line` must be drawn, and from then on takes it as drawn. */
        claimLine: (line, hasSprites) => {
            const currentVersion = hasSprites ? spriteLineVersion : version;
            const firstInput = line * inputCount;
            let difference = (lineVersions[line] ^ currentVersion) | recordInput(firstInput, ioWords[0]);

            for (let index = FIRST_LAYER_WORD; index < REGISTER_WORD_COUNT; index++) {
                difference |= recordInput(firstInput + index, ioWords[index]);
            }

            for (let index = 0; index < latchState.length; index++) {
                difference |= recordInput(firstInput + REGISTER_WORD_COUNT + index, latchState[index]);
            }

            lineVersions[line] = currentVersion;

            return difference !== 0;
        },
    };
};
