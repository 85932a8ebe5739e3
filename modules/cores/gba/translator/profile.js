import {BIOS_SIZE, EWRAM_SIZE, IWRAM_SIZE, REGION} from '../bus/memoryMap.js';

/** What is known about one instruction address. It guides what gets translated, and never affects the emulated machine. */
export const RECORD = {
    /** The timing variants seen so far, as bus/cpuPort.js records them. */
    VARIANTS: 0xffff,
    IS_JUMP_TARGET: 1 << 16,
    IS_TRANSLATED: 1 << 17,
    HAS_ENTRY: 1 << 18,
    IS_QUEUED: 1 << 19,
    IS_EXCLUDED: 1 << 20,
    IS_IDLE_LOOP: 1 << 21,
    HAS_INACTIVE_ENTRY: 1 << 22,

    /** Marks the record after a memory's last one, where the interpreter must look the next record up again. */
    IS_BOUNDARY: 1 << 23,
};

/** The execution count takes the bits above the flags, and stops at HOT_COUNT. */
export const COUNT_SHIFT = 24;
export const HOT_COUNT = 127;

/** ROM addresses this far apart share a record. */
const ROM_WINDOW_SIZE = 0x400000;

const MEMORIES = [
    // One word's records stand for every address that cannot hold translated code.
    {firstRegion: 0, endRegion: 256, size: 4},
    {firstRegion: REGION.BIOS, endRegion: REGION.UNMAPPED, size: BIOS_SIZE},
    {firstRegion: REGION.EWRAM, endRegion: REGION.IWRAM, size: EWRAM_SIZE},
    {firstRegion: REGION.IWRAM, endRegion: REGION.IO, size: IWRAM_SIZE},
    {firstRegion: REGION.ROM, endRegion: REGION.SAVE, size: ROM_WINDOW_SIZE},
];

export const RECORD_COUNT = MEMORIES.reduce((count, {size}) => count + size / 2 + 1, 0);

export const createProfile = ({records, jumpTargets, seedCosts, recordMasks: masks, recordBases: bases}) => {
    let recordCount = 0;

    for (const {firstRegion, endRegion, size} of MEMORIES) {
        masks.fill(size - 1, firstRegion, endRegion);
        bases.fill(recordCount, firstRegion, endRegion);
        recordCount += size / 2;
        records[recordCount++] = RECORD.IS_BOUNDARY;
    }

    const getIndex = (address) => bases[address >>> 24] + ((address & masks[address >>> 24]) >> 1);

    return {
        getRecord: (address) => records[getIndex(address)],

        /** Where the instruction last jumped to, with bit 0 set for Thumb code. */
        getJumpTarget: (address) => jumpTargets[getIndex(address)],

        /** Returns what a seed has been charged since the last call, in interpreted instructions. */
        takeSeedCost: (address) => {
            const cost = seedCosts[getIndex(address)];

            seedCosts[getIndex(address)] = 0;

            return cost;
        },

        setFlags: (address, flags) => {
            records[getIndex(address)] |= flags;
        },

        clearFlags: (address, flags) => {
            records[getIndex(address)] &= ~flags;
        },
    };
};
