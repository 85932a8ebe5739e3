import {getLineCycles} from './timing.js';

// Slices restart short after a transfer, when games watch each other's status lines closely, and then double.
const MIN_SLICE_CYCLES = 64;
const MAX_SLICE_LINES = 4;

// A core receives a value at once but takes up to nine lines to send one, so an answer can start before its recipient listens again.
const MAX_LISTEN_WAIT_LINES = 16;

const TRANSFER = {NONE: 0, NORMAL: 1, MULTIPLAYER: 2};

/**
 * Connects two cores in one process, the host's first, and interleaves them in an order that depends only on what they do.
 *
 * The core that last clocked a transfer leads, and the other follows up to the leader's time. A core that starts a transfer is made to wait
 * until the other has caught up, so transfers arrive with their true spacing whatever the slice length.
 */
export const createLocalCable = (system, cores) => {
    const lineCycles = getLineCycles(system);
    const ends = cores.map((core, index) => ({core, index, port: core.setLinkPeer(null), pendingTransfer: TRANSFER.NONE}));
    let [leader, follower] = ends;
    let leadCycles = 0;
    let sliceCycles = MIN_SLICE_CYCLES;

    /** Returns whether `end` has already waited for this transfer. If not, the transfer becomes pending. */
    const claimTransfer = (end, transfer) => {
        const isDue = end === leader && end.pendingTransfer !== TRANSFER.NONE;

        end.pendingTransfer = isDue ? TRANSFER.NONE : transfer;

        return isDue;
    };

    const isAwaitingListener = () => leader.pendingTransfer === TRANSFER.NORMAL && follower.pendingTransfer === TRANSFER.NONE && !follower.port.isReady();

    const isFollowerNext = () => leadCycles > (isAwaitingListener() ? -MAX_LISTEN_WAIT_LINES * lineCycles : 0);

    const runLeader = (frameOptions) => {
        sliceCycles = leader.pendingTransfer === TRANSFER.NONE ? Math.min(sliceCycles * 2, MAX_SLICE_LINES * lineCycles) : MIN_SLICE_CYCLES;

        const result = leader.core.runCycles(sliceCycles, frameOptions);

        leadCycles += result.cyclesRun;

        return result;
    };

    const runFollower = (frameOptions) => {
        const result = follower.core.runCycles(leadCycles > 0 ? leadCycles : MIN_SLICE_CYCLES, frameOptions);

        leadCycles -= result.cyclesRun;

        if (result.waiting) {
            [leader, follower] = [follower, leader];
            leadCycles = -leadCycles;
        }

        return result;
    };

    for (const end of ends) {
        const otherPort = ends[1 - end.index].port;

        end.core.setLinkPeer({
            ...otherPort,
            isChild: end.index === 1,
            exchange: (value, bitCount) => (claimTransfer(end, TRANSFER.NORMAL) ? otherPort.exchange(value, bitCount) : null),
            exchangeMultiplayer: (value) => (claimTransfer(end, TRANSFER.MULTIPLAYER) ? otherPort.exchangeMultiplayer(value) : null),
        });
    }

    return {
        /** The index of the core that `runSlice` will run. */
        getNextIndex: () => (isFollowerNext() ? follower : leader).index,
        runSlice: (frameOptions) => (isFollowerNext() ? runFollower(frameOptions) : runLeader(frameOptions)),
    };
};
