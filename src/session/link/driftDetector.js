import CRC32 from 'crc-32';
import {CLOSE_REASON} from '../../lib/link/linkSession.js';
import {MESSAGE, createLinkError} from '../../lib/link/protocol.js';

const MAX_UNMATCHED_COUNT = 8;

/** Both devices checksum the same states in the same order, so the two sequences must match. Either call throws if they do not. */
export const createDriftDetector = (send) => {
    const localChecksums = [];
    const peerChecksums = [];
    const snapshots = new Map();

    const addChecksum = (checksums, value) => {
        if (checksums.push(value) > MAX_UNMATCHED_COUNT) {
            throw new Error(`More than ${MAX_UNMATCHED_COUNT} checksums are unmatched`);
        }

        if (localChecksums.length > 0 && peerChecksums.length > 0 && localChecksums.shift() !== peerChecksums.shift()) {
            throw createLinkError(CLOSE_REASON.STATE_MISMATCH, "A machine's state differs between the two devices");
        }
    };

    const checkCore = (core) => {
        const snapshot = core.saveState(snapshots.get(core));
        const value = CRC32.buf(snapshot) >>> 0;

        snapshots.set(core, snapshot);
        send({type: MESSAGE.CHECKSUM, value});
        addChecksum(localChecksums, value);
    };

    return {checkCore, receiveChecksum: ({value}) => addChecksum(peerChecksums, value)};
};
