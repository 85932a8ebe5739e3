import {throwIfAborted} from './importError.js';

const SLICE_DURATION_MS = 24;

/** Splits long synchronous work, so that rendering and input run in between. `waitForNextSlice` rejects once `signal` is aborted. */
export const createTimeSlicer = (signal) => {
    let sliceStartMs = Date.now();

    return {
        isSliceExpired: () => Date.now() - sliceStartMs >= SLICE_DURATION_MS,

        waitForNextSlice: async () => {
            await new Promise((resolve) => setTimeout(resolve, 0));
            throwIfAborted(signal);
            sliceStartMs = Date.now();
        },
    };
};
