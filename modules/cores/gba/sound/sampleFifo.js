import {defineArrayPart, defineFieldPart, defineFields} from '../../shared/machineState.js';

/** The low byte of SHIFT_REGISTER is the sample being played, and SHIFT_COUNT more samples follow it. */
const FIELD = defineFields(['READ_INDEX', 'WRITE_INDEX', 'SHIFT_REGISTER', 'SHIFT_COUNT']);

const WORD_CAPACITY = 8;
const INDEX_MASK = WORD_CAPACITY - 1;
const SAMPLES_PER_WORD = 4;

/** A timer overflow that finds fewer words than this in the queue requests DMA. */
const REFILL_THRESHOLD = 4;

export const SAMPLE_CAPACITY = WORD_CAPACITY * SAMPLES_PER_WORD;
export const SAMPLE_FIFO_STATE = defineFieldPart(FIELD);
export const SAMPLE_FIFO_WORDS = defineArrayPart(Int32Array, WORD_CAPACITY);

/** A queue of words that feeds a shift register, which plays one signed byte at each timer overflow. */
export const createSampleFifo = (state, words) => {
    /** The indexes have three bits, so an eighth word makes the queue appear empty. */
    const getWordCount = () => (state[FIELD.WRITE_INDEX] - state[FIELD.READ_INDEX]) & INDEX_MASK;

    const getSample = () => (state[FIELD.SHIFT_REGISTER] << 24) >> 24;

    /** A write of any width queues a whole word. The bits outside `mask` keep the slot's previous contents. */
    const pushWord = (value, mask) => {
        const index = state[FIELD.WRITE_INDEX];

        words[index] = (words[index] & ~mask) | (value & mask);
        state[FIELD.WRITE_INDEX] = (index + 1) & INDEX_MASK;
    };

    const clear = () => {
        state[FIELD.READ_INDEX] = 0;
        state[FIELD.WRITE_INDEX] = 0;
        state[FIELD.SHIFT_COUNT] = 0;
        words.fill(0);
    };

    const getQueuedSampleCount = () => state[FIELD.SHIFT_COUNT] + getWordCount() * SAMPLES_PER_WORD;

    const countOverflowsBeforeRequest = () => {
        const surplusWordCount = getWordCount() - REFILL_THRESHOLD;

        return surplusWordCount < 0 ? 0 : state[FIELD.SHIFT_COUNT] + surplusWordCount * SAMPLES_PER_WORD + 1;
    };

    /** Takes constant time. `sampleCount` is at most `getQueuedSampleCount()`. */
    const consumeSamples = (sampleCount) => {
        const queueSampleIndex = sampleCount - state[FIELD.SHIFT_COUNT] - 1;

        if (queueSampleIndex < 0) {
            state[FIELD.SHIFT_REGISTER] >>= sampleCount * 8;
            state[FIELD.SHIFT_COUNT] -= sampleCount;

            return;
        }

        const wordIndex = (state[FIELD.READ_INDEX] + (queueSampleIndex >> 2)) & INDEX_MASK;
        const byteIndex = queueSampleIndex & (SAMPLES_PER_WORD - 1);

        state[FIELD.SHIFT_REGISTER] = words[wordIndex] >> (byteIndex * 8);
        state[FIELD.SHIFT_COUNT] = SAMPLES_PER_WORD - 1 - byteIndex;
        state[FIELD.READ_INDEX] = (wordIndex + 1) & INDEX_MASK;
    };

    /** Copies the next `sampleCount` samples to the Int8Array `target`, without consuming them. */
    const peekSamples = (target, sampleCount) => {
        let wordIndex = state[FIELD.READ_INDEX];
        let word = state[FIELD.SHIFT_REGISTER] >> 8;
        let remainingCount = state[FIELD.SHIFT_COUNT];

        for (let index = 0; index < sampleCount; index++, remainingCount--, word >>= 8) {
            if (remainingCount === 0) {
                word = words[wordIndex++ & INDEX_MASK];
                remainingCount = SAMPLES_PER_WORD;
            }

            target[index] = word;
        }
    };

    return {peekSamples, getSample, pushWord, clear, getQueuedSampleCount, countOverflowsBeforeRequest, consumeSamples};
};
