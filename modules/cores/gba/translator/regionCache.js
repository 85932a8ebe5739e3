import {getRegion, isWorkRam} from '../bus/memoryMap.js';
import {FUNCTION_TABLE_LENGTH} from './dispatcher.js';
import {ENTRY_SLOT_COUNT, createEntryTable} from './entryTable.js';
import {RECORD} from './profile.js';

/** Reaching any of these limits empties the cache. */
const MAX_REGION_COUNT = FUNCTION_TABLE_LENGTH;
const MAX_INSTRUCTION_COUNT = 250_000;
const MAX_USED_SLOT_COUNT = ENTRY_SLOT_COUNT * 0.6;

/** How many inactive regions are kept for one entry address, as when overlays take turns in the same RAM. */
const MAX_INACTIVE_REGIONS_PER_ENTRY = 4;

/** A store to an opcode that is already in the pipeline must not take effect, so the two after each instruction are watched too. */
const WATCHED_OPCODE_COUNT = 3;

const hasValueInRange = (sortedValues, minimum, maximum) => {
    let index = 0;

    if (sortedValues[sortedValues.length - 1] < minimum) {
        return false;
    }

    while (sortedValues[index] < minimum) {
        index++;
    }

    return sortedValues[index] <= maximum;
};

/**
 * The translated regions. A region is active, and has entries, only while memory holds its opcodes and the wait states are those it was made for.
 * Otherwise it is kept inactive until that is so again. `handleOpcodeChanged(address)` hears of the changes that first deactivate a region.
 */
export const createRegionCache = ({memory, workspace, profile, handleOpcodeChanged}) => {
    const {codeMap} = workspace;
    const codeMapWords = new Int32Array(codeMap.buffer, codeMap.byteOffset, Math.ceil(codeMap.length / 4));
    const watcherCounts = new Uint16Array(codeMap.length);
    const entryTable = createEntryTable(workspace);
    const activeRegions = new Set();
    const activeRamRegions = new Set();
    const inactiveRegionsByAddress = new Map();

    // Indexed by function index, in which 0 means none.
    let regions = [null];
    let instructionCount = 0;
    let waitSetting = 0;

    const getFunctionIndex = (location) => Math.abs(entryTable.getFunctionIndex(location));
    const isUnchanged = ({address, size, opcode}) => memory.readOpcode(address, size) === opcode;
    const matchesMemory = ({instructions}) => instructions.every(isUnchanged);

    /** The sorted workspace words of RAM that hold `opcodeCount` opcodes from each instruction on. */
    const listRamWords = (instructions, opcodeCount) => {
        const words = new Set();

        for (const {address, size} of instructions.filter((instruction) => isWorkRam(getRegion(instruction.address)))) {
            for (let index = 0; index < opcodeCount; index++) {
                words.add(memory.locate(address + index * size) >> 2);
            }
        }

        return Int32Array.from(words).sort();
    };

    const addWatchers = ({watchedWords}, change) => {
        for (const word of watchedWords) {
            watcherCounts[word] += change;
            codeMap[word] = watcherCounts[word] > 0 ? 1 : 0;
        }
    };

    const addEntries = ({entries, functionIndex, isInstalled}) => {
        for (const {location, label} of entries) {
            entryTable.set(location, isInstalled ? functionIndex : -functionIndex, label);
            profile.setFlags(location.address, RECORD.HAS_ENTRY);
        }
    };

    const activate = (region) => {
        activeRegions.add(region);

        if (region.watchedWords.length > 0) {
            activeRamRegions.add(region);
        }

        addWatchers(region, 1);
        region.instructions.forEach(({address}) => profile.setFlags(address, RECORD.IS_TRANSLATED));
        addEntries(region);
    };

    const discard = (region) => {
        if (!activeRegions.delete(region)) {
            return;
        }

        activeRamRegions.delete(region);
        addWatchers(region, -1);
        region.instructions.forEach(({address}) => profile.clearFlags(address, RECORD.IS_TRANSLATED));

        for (const {location} of region.entries) {
            if (getFunctionIndex(location) === region.functionIndex) {
                entryTable.set(location, 0, 0);
            }
        }
    };

    const deactivate = (region) => {
        discard(region);

        for (const {location} of region.entries) {
            const otherRegions = inactiveRegionsByAddress.get(location.address)?.filter((other) => other !== region) ?? [];

            inactiveRegionsByAddress.set(location.address, [region, ...otherRegions].slice(0, MAX_INACTIVE_REGIONS_PER_ENTRY));
            profile.setFlags(location.address, RECORD.HAS_INACTIVE_ENTRY);
        }
    };

    const hasCode = (offset, byteCount) => {
        for (let index = offset >> 4; index <= (offset + byteCount - 1) >> 4; index++) {
            if (codeMapWords[index] !== 0) {
                return true;
            }
        }

        return false;
    };

    const deactivateOverwrittenRegions = (firstWord, lastWord) => {
        for (const region of activeRamRegions) {
            const {opcodeWords, instructions} = region;

            if (hasValueInRange(opcodeWords, firstWord, lastWord) && !matchesMemory(region)) {
                deactivate(region);

                if (!region.wasOverwritten) {
                    region.wasOverwritten = true;
                    new Set(instructions.filter((instruction) => !isUnchanged(instruction)).map(({address}) => address)).forEach(handleOpcodeChanged);
                }
            }
        }
    };

    /** Discarding for good, unlike deactivating. */
    const retire = (region) => {
        region.isRetired = true;
        discard(region);
    };

    return {
        retire,
        matchesMemory,
        getWaitSetting: () => waitSetting,
        hasEntry: (location) => getFunctionIndex(location) !== 0,
        getRegion: (functionIndex) => regions[functionIndex],
        getRegionCount: () => regions.length - 1,
        getActiveRegionCount: () => activeRegions.size,
        isFull: () => regions.length >= MAX_REGION_COUNT || instructionCount >= MAX_INSTRUCTION_COUNT || entryTable.getUsedSlotCount() >= MAX_USED_SLOT_COUNT,

        /** Returns the cache's record of the region. It follows changes to memory from now on, but is not entered before `markInstalled`. */
        add: ({instructions, entries}) => {
            const region = {
                functionIndex: regions.length,
                instructions,
                entries,
                opcodeWords: listRamWords(instructions, 1),
                watchedWords: listRamWords(instructions, WATCHED_OPCODE_COUNT),
                waitSetting,
                mismatchCount: 0,
                isInstalled: false,
                wasOverwritten: false,
                isRetired: false,
            };

            regions.push(region);
            instructionCount += instructions.length;
            activate(region);

            return region;
        },

        markInstalled: (region) => {
            region.isInstalled = true;

            if (activeRegions.has(region)) {
                addEntries(region);
            }
        },

        /** Activates a region with an entry at `address` that has become valid again, and returns whether there was one. */
        reactivateAt: (address) => {
            const region = inactiveRegionsByAddress
                .get(address)
                ?.find((other) => !other.isRetired && !activeRegions.has(other) && other.waitSetting === waitSetting && matchesMemory(other));

            if (region) {
                activate(region);
            }

            return region !== undefined;
        },

        retireRegionsAt: (address) => regions.filter((region) => region?.instructions.some((instruction) => instruction.address === address)).forEach(retire),

        handleWrite: (offset, byteCount) => {
            if (hasCode(offset, byteCount)) {
                deactivateOverwrittenRegions(offset >> 2, (offset + byteCount - 1) >> 2);
            }
        },

        handleStateLoaded: () => {
            for (const region of activeRamRegions) {
                if (!matchesMemory(region)) {
                    deactivate(region);
                }
            }
        },

        setWaitSetting: (newWaitSetting) => {
            if (newWaitSetting !== waitSetting) {
                waitSetting = newWaitSetting;
                activeRegions.forEach(deactivate);
            }
        },

        clear: () => {
            activeRegions.forEach(discard);
            inactiveRegionsByAddress.clear();
            entryTable.clear();
            regions = [null];
            instructionCount = 0;
        },
    };
};
