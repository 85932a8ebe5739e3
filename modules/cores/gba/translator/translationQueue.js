import {getRegion, isRomRegion} from '../bus/memoryMap.js';
import {encodeFunction} from '../codegen/wasmEncoder.js';
import {compileEncodedModule, getIndexesByName, instantiateModule} from '../codegen/wasmModule.js';
import {RECORD} from './profile.js';

const {IS_TRANSLATED, IS_QUEUED} = RECORD;

/** A module has a fixed cost, so queued locations wait until this many hot instructions have been interpreted. */
const BATCH_THRESHOLD = 32_768;

/** A module takes no new regions beyond this size. One with an urgent region is small, so that it is installed soon. */
const BATCH_INSTRUCTION_COUNT = 500;
const URGENT_BATCH_INSTRUCTION_COUNT = 64;

/** A frame that translates by itself stops after this many steps, so that it is not very late. */
const STEPS_PER_FRAME = 50;
const RETRY_DELAY_FRAMES = 1800;

/** A seed's cost per frame is a moving average, in which the last frame has this weight. */
const LAST_FRAME_WEIGHT = 0.25;

/** Seeds that cost less than this per frame have priority 0. Each further priority begins at a multiple of that cost. */
const URGENT_FRAME_COST = 256;
const PRIORITY_COST_RATIO = 4;

/** Seeds of one priority stay in the order in which they ran, so that a region starts at the head of a loop or function. */
const getPriority = ({frameCost}) => Math.max(0, Math.ceil(Math.log(frameCost / URGENT_FRAME_COST) / Math.log(PRIORITY_COST_RATIO)));

/** Seeds that are cheap one by one are urgent once they cost this much per frame together. */
const URGENT_QUEUE_FRAME_COST = 2048;

const isUrgent = ({frameCost}) => frameCost > URGENT_FRAME_COST;

/**
 * Turns queued locations (seeds) into regions, and each batch of regions into a module. The work is cut into short steps,
 * between which the machine may run or change in any way. `exclude(address)` is called for a seed that cannot be translated.
 */
export const createTranslationQueue = ({profile, cache, regionBuilder: {isTranslatable, buildRegion}, dispatcher, exclude}) => {
    const imports = dispatcher.regionImports;
    const indexesByName = getIndexesByName(imports);
    const seeds = [];
    let batch = null;
    let isBatchUrgent = false;
    let totalCost = 0;
    let retryDelay = 0;

    const clearCache = () => {
        dispatcher.uninstallAll(cache.getRegionCount());
        cache.clear();
    };

    const needsRegion = ({location, needsEntry}) => (needsEntry || !(profile.getRecord(location.address) & IS_TRANSLATED)) && !cache.hasEntry(location);

    /** Only seeds in the ROM share a region, since a change to RAM would set all of its code aside. */
    const canShareRegion = (firstSeed, seed, instructions) => {
        const {address, size} = seed.location;

        return (
            isRomRegion(getRegion(address)) &&
            getRegion(address) === getRegion(firstSeed.location.address) &&
            needsRegion(seed) &&
            getPriority(seed) === getPriority(firstSeed) &&
            isTranslatable(address, size) &&
            instructions.every((instruction) => instruction.address !== address)
        );
    };

    /** Returns null if the seed needs no region any more or cannot have one, or if its code or the wait states change between two steps. */
    function* translateSeed(firstSeed) {
        const {location} = firstSeed;

        profile.clearFlags(location.address, IS_QUEUED);

        if (!needsRegion(firstSeed)) {
            return null;
        }

        const seedAddresses = [location.address];

        const takeExtraSeed = (instructions) => {
            const index = seeds.findIndex((seed) => canShareRegion(firstSeed, seed, instructions));

            if (index < 0) {
                return null;
            }

            const [{location: extraLocation}] = seeds.splice(index, 1);

            profile.clearFlags(extraLocation.address, IS_QUEUED);
            seedAddresses.push(extraLocation.address);

            return extraLocation;
        };

        const waitSetting = cache.getWaitSetting();
        const hasSameTiming = () => cache.getWaitSetting() === waitSetting;
        const region = isTranslatable(location.address, location.size) ? yield* buildRegion(location, hasSameTiming, takeExtraSeed) : {entries: []};

        if (region === null) {
            return null;
        }

        seedAddresses.filter((address) => region.entries.every((entry) => entry.location.address !== address)).forEach((address) => exclude(address));

        return region.entries.length > 0 && cache.matchesMemory(region) ? region : null;
    }

    /** An engine throws a RangeError if it is out of executable memory. */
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

        isBatchUrgent = seeds.some(isUrgent);

        const maxInstructionCount = isBatchUrgent ? URGENT_BATCH_INSTRUCTION_COUNT : BATCH_INSTRUCTION_COUNT;

        for (let instructionCount = 0; instructionCount < maxInstructionCount && seeds.length > 0 && !cache.isFull();) {
            const region = yield* translateSeed(seeds.shift());

            if (region !== null) {
                const cachedRegion = cache.add(region);

                regions.push(cachedRegion);
                instructionCount += region.instructions.length;
                yield;
                encodedFunctions.push(encodeFunction({name: String(cachedRegion.functionIndex), ...region.source}, indexesByName));
                yield;
            }
        }

        if (seeds.length === 0) {
            totalCost = 0;
        }

        if (regions.length > 0) {
            yield* installRegions(regions, encodedFunctions);
        }
    }

    const hasWork = () => batch !== null || (totalCost >= BATCH_THRESHOLD && retryDelay === 0);

    const isQueueUrgent = () => seeds.some(isUrgent) || seeds.reduce((total, {frameCost}) => total + frameCost, 0) > URGENT_QUEUE_FRAME_COST;

    /** Does one step, if there is work, and returns whether more is pending. */
    const runStep = () => {
        if (hasWork() && (batch ??= translateBatch()).next().done) {
            batch = null;
        }

        return hasWork();
    };

    return {
        hasWork,
        hasUrgentWork: () => hasWork() && ((batch !== null && isBatchUrgent) || isQueueUrgent()),
        runStep,

        /** `needsEntry` asks for an entry at `location` even if it is inside a translated block. */
        add: (location, needsEntry) => {
            profile.setFlags(location.address, IS_QUEUED);
            totalCost += profile.takeSeedCost(location.address);
            seeds.push({location, needsEntry, frameCost: 0});
        },

        runFrameSteps: () => {
            for (let stepCount = 0; stepCount < STEPS_PER_FRAME && hasWork(); stepCount++) {
                runStep();
            }
        },

        endFrame: () => {
            retryDelay = Math.max(0, retryDelay - 1);

            for (let index = 0; index < seeds.length; index++) {
                const seed = seeds[index];
                const cost = profile.takeSeedCost(seed.location.address);

                totalCost += cost;
                seed.frameCost += (cost - seed.frameCost) * LAST_FRAME_WEIGHT;
            }
        },

        /** Drops all translated code, finished or not. */
        discardTranslations: () => {
            batch = null;
            clearCache();
        },
    };
};
