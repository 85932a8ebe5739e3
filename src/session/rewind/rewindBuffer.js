import {applyDelta, createDeltaEncoder} from './delta.js';

const NORMAL_INTERVAL_FRAMES = 4;
const PERFORMANCE_INTERVAL_FRAMES = 8;
const NOMINAL_FRAMES_PER_SECOND = 60;

const createSnapshotBuffer = (byteLength) => {
    const words = new Int32Array(Math.ceil(byteLength / 4));

    return {words, bytes: new Uint8Array(words.buffer, 0, byteLength)};
};

/** The recent history of `core`: the newest snapshot whole, and each earlier one as a delta from its successor. */
export const createRewindBuffer = (core) => {
    const byteLength = core.saveState().length;
    const newest = createSnapshotBuffer(byteLength);
    const incoming = createSnapshotBuffer(byteLength);
    const takeDelta = createDeltaEncoder(incoming.words, newest.words);
    const deltas = [];
    let intervalFrames = NORMAL_INTERVAL_FRAMES;
    let capacity = 0;
    let framesSinceSnapshot = 0;

    const dropExcessEntries = () => {
        while (deltas.length > capacity) {
            deltas.shift();
        }
    };

    const configure = ({rewindSeconds, performanceMode}) => {
        intervalFrames = performanceMode ? PERFORMANCE_INTERVAL_FRAMES : NORMAL_INTERVAL_FRAMES;
        capacity = Math.floor((rewindSeconds * NOMINAL_FRAMES_PER_SECOND) / intervalFrames);
        dropExcessEntries();
    };

    /** Makes the core's present state the oldest entry. */
    const reset = () => {
        deltas.length = 0;
        framesSinceSnapshot = 0;
        core.saveState(newest.bytes);
    };

    const recordFrame = () => {
        if (++framesSinceSnapshot < intervalFrames) {
            return;
        }

        framesSinceSnapshot = 0;
        core.saveState(incoming.bytes);
        deltas.push(takeDelta());
        dropExcessEntries();
    };

    /** Returns the snapshot `entryCount` entries back, or the oldest. Returns null if the core is already at the oldest. */
    const stepBack = (entryCount) => {
        if (framesSinceSnapshot === 0 && deltas.length === 0) {
            return null;
        }

        // When the core has run on from the newest snapshot, that snapshot is itself the first step.
        const deltaCount = Math.min(deltas.length, framesSinceSnapshot > 0 ? entryCount - 1 : entryCount);

        for (let index = 0; index < deltaCount; index++) {
            applyDelta(newest.words, deltas.pop());
        }

        framesSinceSnapshot = 0;

        return newest.bytes;
    };

    const getUsage = () => ({
        entryCount: deltas.length,
        seconds: (deltas.length * intervalFrames) / NOMINAL_FRAMES_PER_SECOND,
        byteLength: deltas.reduce((total, delta) => total + delta.byteLength, byteLength),
    });

    reset();

    return {configure, reset, recordFrame, stepBack, getUsage};
};
