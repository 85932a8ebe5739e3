export const MAX_ARCHIVE_BYTE_LENGTH = 24 * 1024 * 1024;

const ORIGIN_PROBABILITY = 0.5;

/** The moments from which an episode can start: `origin`, and those at which places were found. A checkpoint has a `snapshot`. */
export const createCheckpointArchive = (origin, random) => {
    const capacity = Math.floor(MAX_ARCHIVE_BYTE_LENGTH / origin.snapshot.length);
    const entries = [];

    /** A full archive drops its most used checkpoint, or the oldest of those. */
    const addCheckpoint = (checkpoint) => {
        if (entries.length === capacity) {
            const useCounts = entries.map(({useCount}) => useCount);

            entries.splice(useCounts.indexOf(Math.max(...useCounts)), 1);
        }

        entries.push({checkpoint, useCount: 0});
    };

    /** Prefers the checkpoints that have been used least. */
    const drawCheckpoint = () => {
        if (entries.length === 0 || random.drawFraction() < ORIGIN_PROBABILITY) {
            return origin;
        }

        const entry = entries[random.drawWeightedIndex(entries.map(({useCount}) => 1 / (1 + useCount) ** 2))];

        entry.useCount++;

        return entry.checkpoint;
    };

    return {addCheckpoint, drawCheckpoint};
};
