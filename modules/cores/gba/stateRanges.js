import {BUS} from './bus/index.js';
import {BUS_STATE_COUNT} from './bus/timing.js';
import {REGISTER} from './cpu/registers.js';
import {CLOCK, NEVER} from './scheduler.js';

/** A frame can end late by the longest DMA transfers, but not by this much. */
const MAX_TIME = 2 ** 23;

/** The values on which a frame's running time depends. Without `index`, a range covers the whole part. */
const RANGES = [
    {part: 'clock', index: CLOCK.NOW, max: MAX_TIME},
    {part: 'clock', index: CLOCK.DMA_REQUESTS, max: 0b1111},
    {part: 'eventTimes', max: NEVER},
    {part: 'registers', index: REGISTER.THUMB, max: 1},
    {part: 'bus', index: BUS.STATE, max: BUS_STATE_COUNT - 1},
    {part: 'dmaCounts', max: 0x10000},
    {part: 'dmaSources', max: 0x0fffffff},
    {part: 'dmaDestinations', max: 0x0fffffff},
    {part: 'display', max: MAX_TIME},
    {part: 'timers', max: MAX_TIME},
    {part: 'timerCounters', max: 0xffff},
    {part: 'soundPort', max: MAX_TIME},
];

/** A state can come from a file or another device. Throws if it holds a value with which a frame might never end. */
export const validateStateRanges = (snapshot, views) => {
    const snapshotView = new DataView(snapshot.buffer, snapshot.byteOffset, snapshot.byteLength);

    for (const {part, index: onlyIndex, max} of RANGES) {
        for (let index = onlyIndex ?? 0; index <= (onlyIndex ?? views[part].length - 1); index++) {
            const value = snapshotView.getInt32(views[part].byteOffset + index * 4, true);

            if (value < 0 || value > max) {
                throw new Error(`Snapshot has ${part}[${index}] = ${value}, expected 0 to ${max}`);
            }
        }
    }
};
