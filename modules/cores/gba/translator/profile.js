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
};

/** The execution count takes the bits above the flags, and stops at HOT_COUNT. */
export const COUNT_SHIFT = 22;
export const HOT_COUNT = 255;

/** ROM addresses this far apart share a record. */
const ROM_WINDOW_SIZE = 0x400000;

export const createProfile = () => {
    const masks = new Int32Array(256);
    const bases = new Int32Array(256);

    // Record 0 stands for every address that cannot hold translated code.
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

    const records = new Int32Array(recordCount);
    const jumpTargets = new Int32Array(recordCount);
    const getIndex = (address) => bases[address >>> 24] + ((address & masks[address >>> 24]) >> 1);

    return {
        records,
        getIndex,
        getRecord: (address) => records[getIndex(address)],

        /** Where the instruction last jumped to, with bit 0 set for Thumb code. */
        getJumpTarget: (address) => jumpTargets[getIndex(address)],

        recordJump: (index, targetAddress, thumbBit) => {
            jumpTargets[index] = targetAddress | thumbBit;
            records[getIndex(targetAddress)] |= RECORD.IS_JUMP_TARGET;
        },

        setFlags: (address, flags) => {
            records[getIndex(address)] |= flags;
        },

        clearFlags: (address, flags) => {
            records[getIndex(address)] &= ~flags;
        },
    };
};
