import {defineFields} from '../../shared/machineState.js';
import {BIOS_SIZE, EWRAM_SIZE, IWRAM_SIZE, REGION} from '../bus/memoryMap.js';

/** What is known about one instruction address. It guides what gets translated, and never affects the emulated machine. */
export const RECORD = {
    /** The timing variants seen so far, as in the bus's trace. */
    VARIANTS: 0xffff,
    IS_JUMP_TARGET: 1 << 16,
    IS_TRANSLATED: 1 << 17,
    HAS_ENTRY: 1 << 18,
    IS_QUEUED: 1 << 19,
    IS_EXCLUDED: 1 << 20,
    IS_IDLE_LOOP: 1 << 21,
    HAS_INACTIVE_ENTRY: 1 << 22,
};

/** The execution count takes the bits above the flags, and stops at HOT_COUNT. */
export const COUNT_SHIFT = 23;
export const HOT_COUNT = 255;

/** ROM addresses this far apart share a record. */
const ROM_WINDOW_SIZE = 0x400000;

/** Record 0 stands for every address that cannot hold translated code. */
export const RECORD_COUNT = 1 + (BIOS_SIZE + EWRAM_SIZE + IWRAM_SIZE + ROM_WINDOW_SIZE) / 2;

/**
 * The variables of profiler.js. SEED_INDEX is the record of the seed that is being charged, whose run has reached SEED_END_ADDRESS.
 * TOTAL_COST is the sum of all charges, in interpreted instructions.
 */
export const PROFILER = defineFields(['SEED_INDEX', 'SEED_END_ADDRESS', 'TOTAL_COST', 'INTERRUPT_RETURN_ADDRESS']);

export const createProfile = ({records, jumpTargets, seedCosts, recordMasks: masks, recordBases: bases, profiler}) => {
    let recordCount = 1;

    const mapRegions = (firstRegion, endRegion, size) => {
        masks.fill(size - 1, firstRegion, endRegion);
        bases.fill(recordCount, firstRegion, endRegion);
        recordCount += size / 2;
    };

    mapRegions(REGION.BIOS, REGION.UNMAPPED, BIOS_SIZE);
    mapRegions(REGION.EWRAM, REGION.IWRAM, EWRAM_SIZE);
    mapRegions(REGION.IWRAM, REGION.IO, IWRAM_SIZE);
    mapRegions(REGION.ROM, REGION.SAVE, ROM_WINDOW_SIZE);

    const getIndex = (address) => bases[address >>> 24] + ((address & masks[address >>> 24]) >> 1);

    return {
        getRecord: (address) => records[getIndex(address)],

        /** Where the instruction last jumped to, with bit 0 set for Thumb code. */
        getJumpTarget: (address) => jumpTargets[getIndex(address)],

        getSeedCost: (address) => seedCosts[getIndex(address)] >>> 0,
        getTotalCost: () => profiler[PROFILER.TOTAL_COST] >>> 0,

        resetSeedCost: (address) => {
            seedCosts[getIndex(address)] = 0;
        },

        resetTotalCost: () => {
            profiler[PROFILER.TOTAL_COST] = 0;
        },

        setFlags: (address, flags) => {
            records[getIndex(address)] |= flags;
        },

        clearFlags: (address, flags) => {
            records[getIndex(address)] &= ~flags;
        },
    };
};
