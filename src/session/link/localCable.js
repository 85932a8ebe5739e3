import {getLineCycles} from './timing.js';

// Slices restart short after a transfer, when games watch each other's status lines closely, and then double.
const MIN_SLICE_CYCLES = 64;
const MAX_SLICE_LINES = 4;

// A core receives a value at once but takes up to nine lines to send one, so an answer can start before its recipient listens again.
const MAX_LISTEN_WAIT_LINES = 16;

/**
 * Connects two cores in one process, the host's first, and interleaves them in an order that depends only on what they do.
 *
 * The core that last clocked a transfer leads, and the other follows up to the leader's time. A core that starts a transfer is made to wait
 * until the other has caught up, so transfers arrive with their true spacing whatever the slice length.
 */
export const createLocalCable = (system, cores) => {
    const lineCycles = getLineCycles(system);
    const ports = cores.map((core) => core.setLinkPeer(null));
    let leaderIndex = 0;
    let leadCycles = 0;
    let sliceCycles = MIN_SLICE_CYCLES;
    let isLeaderWaiting = false;
    let needsListener = false;

    /** Returns whether the core at `index` has already waited for this transfer. */
    const claimTransfer = (index, isMultiplayer) => {
        const isDue = index === leaderIndex && isLeaderWaiting;

        isLeaderWaiting = false;
        needsListener = !isDue && !isMultiplayer;

        return isDue;
    };

    const isFollowerNext = () => leadCycles > 0 || (needsListener && !ports[1 - leaderIndex].isReady() && -leadCycles < MAX_LISTEN_WAIT_LINES * lineCycles);

    const runLeader = (frameOptions) => {
        sliceCycles = isLeaderWaiting ? MIN_SLICE_CYCLES : Math.min(sliceCycles * 2, MAX_SLICE_LINES * lineCycles);

        const result = cores[leaderIndex].runCycles(sliceCycles, frameOptions);

        leadCycles += result.cyclesRun;
        isLeaderWaiting = result.waiting;

        return result;
    };

    const runFollower = (frameOptions) => {
        const result = cores[1 - leaderIndex].runCycles(leadCycles > 0 ? leadCycles : MIN_SLICE_CYCLES, frameOptions);

        leadCycles -= result.cyclesRun;

        if (result.waiting) {
            leaderIndex = 1 - leaderIndex;
            leadCycles = -leadCycles;
            isLeaderWaiting = true;
        }

        return result;
    };

    cores.forEach((core, index) => {
        const otherPort = ports[1 - index];

        core.setLinkPeer({
            ...otherPort,
            isChild: index === 1,
            exchange: (value, bitCount) => (claimTransfer(index, false) ? otherPort.exchange(value, bitCount) : null),
            exchangeMultiplayer: (value) => (claimTransfer(index, true) ? otherPort.exchangeMultiplayer(value) : null),
        });
    });

    return {
        /** The index of the core that `runSlice` will run. */
        getNextIndex: () => (isFollowerNext() ? 1 - leaderIndex : leaderIndex),
        runSlice: (frameOptions) => (isFollowerNext() ? runFollower(frameOptions) : runLeader(frameOptions)),
    };
};
