import {BUS} from '../bus/index.js';
import {REGISTER} from '../cpu/registers.js';
import {createDispatcher} from './dispatcher.js';
import {COUNT_SHIFT, HOT_COUNT, RECORD} from './profile.js';
import {createRegionBuilder} from './regionBuilder.js';
import {createRegionCache} from './regionCache.js';
import {createTranslationQueue} from './translationQueue.js';

const {VARIANTS, IS_JUMP_TARGET, IS_EXCLUDED} = RECORD;

/** A region is translated again after this many exits caused by variants that it does not know. */
const MAX_MISMATCH_COUNT = 256;

/** An opcode that is overwritten this often within a period is left to the interpreter until the period ends. */
const MAX_OVERWRITE_COUNT = 4;
const EXCLUSION_PERIOD_FRAMES = 1800;

/** Interprets code while counting how often it runs, and translates what is hot to WebAssembly. Both leave exactly the same machine state. */
export const createTranslator = (views, {compileCpu, memory, scheduler, workspace, profile}) => {
    const overwriteCounts = new Map();
    const excludedAddresses = [];
    let frameCount = 0;

    const exclude = (address) => {
        profile.setFlags(address, IS_EXCLUDED);
        excludedAddresses.push(address);
    };

    const clearExclusions = () => {
        while (excludedAddresses.length > 0) {
            profile.clearFlags(excludedAddresses.pop(), IS_EXCLUDED);
        }

        overwriteCounts.clear();
    };

    const handleOpcodeChanged = (address) => {
        overwriteCounts.set(address, (overwriteCounts.get(address) ?? 0) + 1);
        profile.clearFlags(address, VARIANTS | IS_JUMP_TARGET | (HOT_COUNT << COUNT_SHIFT));

        if (overwriteCounts.get(address) === MAX_OVERWRITE_COUNT) {
            exclude(address);
        }
    };

    const cache = createRegionCache({memory, workspace, profile, handleOpcodeChanged});

    // Generated code expects a number from every call.
    const hostFunctions = {
        queueSeed: (address, needsEntry) => {
            queue.add({address, size: 4 >> views.registers[REGISTER.THUMB], busState: views.bus[BUS.STATE], variantIndex: 0}, needsEntry !== 0);

            return 0;
        },

        reactivateAt: (address) => (cache.reactivateAt(address) ? 1 : 0),

        countMismatch: (functionIndex) => {
            const region = cache.getRegion(functionIndex);

            if (++region.mismatchCount === MAX_MISMATCH_COUNT) {
                cache.retire(region);
            }

            return 0;
        },
    };

    const dispatcher = createDispatcher(views, {compileCpu, workspace, hostFunctions});
    const regionBuilder = createRegionBuilder(views, {memory, workspace, profile, hasEntry: cache.hasEntry});
    const queue = createTranslationQueue({profile, cache, regionBuilder, dispatcher, exclude});

    return {
        cpu: dispatcher.cpu,

        /** Stops no later than the first instruction boundary after the deadline, which translated code may have brought forward. */
        execute: () => {
            dispatcher.execute();
            scheduler.updateDeadline();
        },

        runStep: queue.runStep,
        runFrameSteps: queue.runFrameSteps,
        hasWork: queue.hasWork,
        hasUrgentWork: queue.hasUrgentWork,

        endFrame: () => {
            queue.endFrame();

            if (++frameCount % EXCLUSION_PERIOD_FRAMES === 0) {
                clearExclusions();
            }
        },

        /** How many iterations of a short loop take as long as proving that it is idle. */
        iterationsPerProbe: 200,
        getRegionCount: cache.getActiveRegionCount,
        retireRegionsAt: cache.retireRegionsAt,
        handleCodeWrite: cache.handleWrite,
        handleWaitSetting: cache.setWaitSetting,
        handleStateLoaded: cache.handleStateLoaded,

        /** Literals are compiled in, so any region can depend on any part of the ROM. */
        handleRomChanged: queue.discardTranslations,
    };
};

/** The translator's interface for a machine that only interprets. */
export const createInterpreterOnly = (cpu) => {
    const ignore = () => {};

    return {
        cpu,
        execute: cpu.step,
        iterationsPerProbe: 1,
        getRegionCount: () => 0,
        runStep: () => false,
        runFrameSteps: ignore,
        hasWork: () => false,
        hasUrgentWork: () => false,
        endFrame: ignore,
        retireRegionsAt: ignore,
        handleCodeWrite: ignore,
        handleWaitSetting: ignore,
        handleStateLoaded: ignore,
        handleRomChanged: ignore,
    };
};
