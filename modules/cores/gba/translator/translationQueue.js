import {encodeFunction} from '../codegen/wasmEncoder.js';
import {compileEncodedModule, getIndexesByName, instantiateModule} from '../codegen/wasmModule.js';
import {RECORD} from './profile.js';

const {IS_TRANSLATED, IS_QUEUED} = RECORD;

/** A module has a fixed cost, so queued locations wait until this many hot instructions have been interpreted. */
const BATCH_THRESHOLD = 8192;

/** A module takes no new regions beyond this size. */
const BATCH_INSTRUCTION_COUNT = 500;
const RETRY_DELAY_FRAMES = 1800;

/**
 * Turns queued locations (seeds) into regions, and each batch of regions into a module. The work is cut into short steps,
 * between which the machine may run or change in any way. `exclude(address)` is called for a seed that cannot be translated.
 */
export const createTranslationQueue = ({profile, cache, regionBuilder: {isTranslatable, buildRegion}, dispatcher, imports, exclude}) => {
    const indexesByName = getIndexesByName(imports);
    const seeds = [];
    let batch = null;
    let retryDelay = 0;

    /** Seeds of similar cost stay in the order in which they ran, so that a region starts at the head of a loop or function. */
    const getPriority = ({location}) => -(Math.clz32(profile.getSeedCost(location.address)) >> 2);

    const clearCache = () => {
        dispatcher.uninstallAll(cache.getRegionCount());
        cache.clear();
    };

    /** Returns null if the seed needs no region any more or cannot have one, or if its code or the wait states change between two steps. */
    function* translateSeed({location, needsEntry}) {
        const {address, size} = location;

        profile.clearFlags(address, IS_QUEUED);

        if (cache.hasEntry(location) || (!needsEntry && profile.getRecord(address) & IS_TRANSLATED)) {
            return null;
        }

        const waitSetting = cache.getWaitSetting();
        const hasSameTiming = () => cache.getWaitSetting() === waitSetting;
        const region = isTranslatable(address, size) ? yield* buildRegion(location, hasSameTiming) : {entries: []};

        if (region?.entries.length === 0) {
            exclude(address);

            return null;
        }

        return region !== null && cache.matchesMemory(region) ? region : null;
    }

    /** An engine throws a RangeError if it is out of executable memory, or compiles only tiny modules synchronously, as old web views do. */
    function* installRegions(regions, encodedFunctions) {
        try {
            const module = compileEncodedModule(imports, encodedFunctions);

            yield;

            const functions = instantiateModule(module, imports);

            for (const region of regions) {
                yield;
                dispatcher.install(region.functionIndex, functions[region.functionIndex]);
                cache.markInstalled(region);
            }
        } catch (error) {
            if (!(error instanceof RangeError)) {
                throw error;
            }

            clearCache();
            retryDelay = RETRY_DELAY_FRAMES;
        }
    }

    function* translateBatch() {
        const regions = [];
        const encodedFunctions = [];

        if (cache.isFull()) {
            clearCache();
        }

        seeds.sort((left, right) => getPriority(right) - getPriority(left));

        for (let instructionCount = 0; instructionCount < BATCH_INSTRUCTION_COUNT && seeds.length > 0 && !cache.isFull();) {
            const region = yield* translateSeed(seeds.shift());

            if (region !== null) {
                regions.push(cache.add(region));
                instructionCount += region.instructions.length;
                yield;
                encodedFunctions.push(encodeFunction({name: String(regions.at(-1).functionIndex), ...region.source}, indexesByName));
                yield;
            }
        }

        if (seeds.length === 0) {
            profile.resetTotalCost();
        }

        if (regions.length > 0) {
            yield* installRegions(regions, encodedFunctions);
        }
    }

    const hasWork = () => batch !== null || (profile.getTotalCost() >= BATCH_THRESHOLD && retryDelay === 0);

    /** Does one step, if there is work, and returns whether more is pending. */
    const runStep = () => {
        if (hasWork() && (batch ??= translateBatch()).next().done) {
            batch = null;
        }

        return hasWork();
    };

    return {
        hasWork,
        runStep,

        /** `needsEntry` asks for an entry at `location` even if it is inside a translated block. */
        add: (location, needsEntry) => {
            profile.setFlags(location.address, IS_QUEUED);
            profile.resetSeedCost(location.address);
            seeds.push({location, needsEntry});
        },

        finishBatch: () => {
            do {
                runStep();
            } while (batch !== null);
        },

        endFrame: () => {
            retryDelay = Math.max(0, retryDelay - 1);
        },

        /** Drops all translated code, finished or not. */
        discardTranslations: () => {
            batch = null;
            clearCache();
        },
    };
};
