import {machine} from './activeMachine.js';
import * as TIME from './fields/time.js';
import {loadWorkingParts, storeWorkingParts} from './machine.js';
import {MIN_TIMESTAMP} from './scheduler.js';
import {NEVER} from './timing.js';

/** Beyond the end of the longest camera capture. */
const MAX_TIMESTAMP = 0x1000000;
const MAX_COUNTER = 0xffff;

/** A snapshot can come from another device, so its times and counters must not be able to send the machine into an endless loop. */
const validateScalars = ({events, oamDma, serial, times, video}, snapshot) => {
    const snapshotView = new DataView(snapshot.buffer, snapshot.byteOffset, snapshot.length);
    const assertRange = (part, min, max, canBeNever) => {
        for (let byteOffset = part.byteOffset; byteOffset < part.byteOffset + part.byteLength; byteOffset += part.BYTES_PER_ELEMENT) {
            const value = snapshotView.getInt32(byteOffset, true);

            if ((value < min || value > max) && !(canBeNever && value === NEVER)) {
                throw new Error(`Snapshot value ${value} at byte ${byteOffset} is out of range`);
            }
        }
    };

    assertRange(times.subarray(TIME.NOW, TIME.NOW + 1), 0, MAX_TIMESTAMP, false);
    assertRange(times, MIN_TIMESTAMP, MAX_TIMESTAMP, true);
    assertRange(events, MIN_TIMESTAMP, MAX_TIMESTAMP, true);
    assertRange(video, 0, MAX_COUNTER, true);
    assertRange(oamDma, 0, MAX_COUNTER, false);
    assertRange(serial, 0, MAX_COUNTER, false);
};

export const saveSnapshot = (target) => {
    storeWorkingParts();

    return machine.state.createSnapshot(target);
};

/** Throws before changing anything if `snapshot` is not a valid state of this machine. */
export const loadSnapshot = (snapshot) => {
    machine.state.validateSnapshot(snapshot);
    validateScalars(machine.state.views, snapshot);
    machine.state.restoreSnapshot(snapshot);
    machine.isOutputOpen = false;
    machine.hasSaveChanged = false;
    machine.screen.writeCount = 0;
    loadWorkingParts();
};
