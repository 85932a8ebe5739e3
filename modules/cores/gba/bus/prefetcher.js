// The timing of code that runs from the cartridge, as a finite state machine. Each transition returns `[cycleCount, nextState]`.
//   0 to 8      The prefetcher is stopped, with that many halfwords left. A fetch from the empty buffer is non-sequential.
//   BURST       Prefetch is off, and the last bus cycle was a fetch, so the next fetch is sequential.
//   RUNNING + n The prefetcher is n cycles of work ahead of the CPU.

const BUFFER_HALFWORD_COUNT = 8;
const MAX_SEQUENTIAL_CYCLES = 9;
const BURST = BUFFER_HALFWORD_COUNT + 1;
const RUNNING = BURST + 1;

export const PREFETCHER_EMPTY = 0;
export const PREFETCHER_STATE_COUNT = RUNNING + BUFFER_HALFWORD_COUNT * MAX_SEQUENTIAL_CYCLES;

/** `firstCycles` and `nextCycles` are the costs of a non-sequential and a sequential halfword. */
export const createPrefetcher = ({firstCycles, nextCycles}, isEnabled) => {
    /** The cartridge bus is free for `cycleCount` cycles. A full buffer stops the prefetcher until the CPU has drained it. */
    const wait = (state, cycleCount) => {
        if (state < RUNNING) {
            return [cycleCount, state === BURST ? PREFETCHER_EMPTY : state];
        }

        const halfwordCount = Math.min(BUFFER_HALFWORD_COUNT, Math.floor((state - RUNNING + cycleCount) / nextCycles));

        return [cycleCount, halfwordCount === BUFFER_HALFWORD_COUNT || !isEnabled ? halfwordCount : state + cycleCount];
    };

    const startBurst = (halfwordCount) => [firstCycles + (halfwordCount - 1) * nextCycles, isEnabled ? RUNNING : BURST];

    const fetch = (oldState, halfwordCount) => {
        const [, state] = oldState === BURST ? [0, BURST] : wait(oldState, 0);
        const burstCycles = halfwordCount * nextCycles;

        if (state === BURST) {
            return [burstCycles, isEnabled ? RUNNING : BURST];
        }

        if (state < BURST) {
            return state >= halfwordCount ? [1, state - halfwordCount] : startBurst(halfwordCount - state);
        }

        const cycleCount = Math.max(1, burstCycles - (state - RUNNING));

        return [cycleCount, state + cycleCount - burstCycles];
    };

    return {
        wait,
        startBurst,
        fetch,

        /** A branch to the very address that the prefetcher is working on keeps the buffer, unless that work has not begun. */
        resume: (state, halfwordCount) => (state === BURST || state === RUNNING ? startBurst(halfwordCount) : fetch(state, halfwordCount)),

        /** A halfword in its last cycle completes before another access can take the cartridge bus. */
        getAbortCycles: (state) => (state >= RUNNING && (state - RUNNING) % nextCycles === nextCycles - 1 ? 1 : 0),
    };
};
