import {BUS} from '../bus/index.js';
import {isWorkRam} from '../bus/memoryMap.js';
import {REGISTER} from '../cpu/registers.js';
import {CLOCK} from '../scheduler.js';
import {createDispatcher, getResultExitIndex, getResultFunctionIndex} from './dispatcher.js';
import {createHostFunctions} from './hostFunctions.js';
import {COUNT_SHIFT, HOT_COUNT, RECORD} from './profile.js';
import {createRegionBuilder} from './regionBuilder.js';
import {createRegionCache} from './regionCache.js';
import {createTranslationQueue} from './translationQueue.js';

const {PC, THUMB} = REGISTER;
const {NOW, DEADLINE} = CLOCK;
const {STATE} = BUS;
const {VARIANTS, IS_JUMP_TARGET, IS_TRANSLATED, HAS_ENTRY, IS_QUEUED, IS_EXCLUDED, IS_IDLE_LOOP} = RECORD;

/** Leaving translated code costs about as much as interpreting this many instructions. */
const MISSING_ENTRY_COST = 8;

/** Closer to the deadline than this, entering translated code is not worth its cost. */
const MIN_RUN_CYCLES = 8;

/** A region is translated again after this many exits caused by variants that it does not know. */
const MAX_MISMATCH_COUNT = 256;

/** An opcode that is overwritten this often within a period is left to the interpreter until the period ends. */
const MAX_OVERWRITE_COUNT = 4;
const EXCLUSION_PERIOD_FRAMES = 1800;

/** Interprets code while counting how often it runs, and translates what is hot to WebAssembly. Both leave exactly the same machine state. */
export const createTranslator = (views, {cpu, bus, memory, scheduler, stability, workspace, profile, isInterruptDue, drawPendingLines}) => {
    const {registers, clock, bus: busFields} = views;
    const {pipeline} = cpu;
    const {trace} = bus;
    const {records} = profile;
    const overwriteCounts = new Map();
    const excludedAddresses = [];
    let frameCount = 0;
    let mayTranslateInFrame = false;

    const exclude = (address) => {
        profile.setFlags(address, IS_EXCLUDED);
        excludedAddresses.push(address);
    };

    const clearExclusions = () => {
        excludedAddresses.splice(0).forEach((address) => profile.clearFlags(address, IS_EXCLUDED));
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
    const {entryTable} = cache;
    const regionBuilder = createRegionBuilder(views, {memory, workspace, profile, hasEntry: cache.hasEntry});
    const host = createHostFunctions(views, {cpu, memory, stability, workspace, isInterruptDue, drawPendingLines});
    const dispatcher = createDispatcher(views, workspace, host.functions);
    const {dispatch} = dispatcher;
    const queue = createTranslationQueue({profile, cache, regionBuilder, dispatcher, exclude});

    /** Queues the next instruction for translation. A frame translates one batch at most, so that it is not late. */
    const queueSeed = (address, needsEntry) => {
        if (!(profile.getRecord(address) & IS_QUEUED)) {
            queue.add({address, size: pipeline.getInstructionSize(), busState: busFields[STATE], variantIndex: 0}, needsEntry);
        }

        queue.addCost(needsEntry ? MISSING_ENTRY_COST : 1);

        if (mayTranslateInFrame && queue.hasWork()) {
            mayTranslateInFrame = false;
            queue.finishBatch();
        }
    };

    const interpret = (address) => {
        const index = profile.getIndex(address);
        const sequentialCounter = registers[PC] + pipeline.getInstructionSize();

        if (records[index] >> COUNT_SHIFT < HOT_COUNT) {
            records[index] += 1 << COUNT_SHIFT;
        } else if (!(records[index] & (IS_TRANSLATED | IS_EXCLUDED | IS_IDLE_LOOP))) {
            queueSeed(address, false);
        }

        trace.variants = 0;
        cpu.step();
        records[index] |= trace.variants;

        // An exception return can land anywhere, and is no reason to split a block.
        if (registers[PC] !== sequentialCounter && address >>> 24 !== 0) {
            profile.recordJump(index, pipeline.getNextAddress(), registers[THUMB]);
        }
    };

    const handleMissingEntry = (address) => {
        const record = profile.getRecord(address);

        pipeline.moveTo(address);

        if (record >> COUNT_SHIFT === HOT_COUNT && !(record & (IS_EXCLUDED | IS_IDLE_LOOP)) && !host.isInterruptReturnAddress(address)) {
            queueSeed(address, true);
        }
    };

    /** The instruction is interpreted at once, since entering the region again would only repeat the exit. */
    const handleExit = (region, {address, busState, cycleCount, seenVariants}) => {
        clock[NOW] += cycleCount;
        busFields[STATE] = busState;
        pipeline.moveTo(address);

        if (clock[NOW] < clock[DEADLINE]) {
            interpret(address);

            if (trace.variants & ~seenVariants && ++region.mismatchCount === MAX_MISMATCH_COUNT) {
                cache.retire(region);
            }
        }
    };

    /** Returns false if there is no translated code to enter at `address`. */
    const runTranslatedCode = (address) => {
        const slot = entryTable.findSlot(address, pipeline.getInstructionSize(), busFields[STATE]);

        if (entryTable.getFunctionIndex(slot) <= 0) {
            return cache.reactivateAt(address);
        }

        if (clock[NOW] + MIN_RUN_CYCLES >= clock[DEADLINE] || (isWorkRam(address >>> 24) && !pipeline.matchesMemory())) {
            return false;
        }

        host.forgetLastRead();

        const result = dispatch(entryTable.getFunctionIndex(slot), entryTable.getLabel(slot));
        const region = cache.getRegion(getResultFunctionIndex(result));

        if (region === null) {
            handleMissingEntry(registers[PC]);
        } else {
            handleExit(region, region.exits[getResultExitIndex(result)]);
        }

        scheduler.updateDeadline();

        return true;
    };

    return {
        /** Executes from `address`, the next instruction's, and stops no later than the first instruction boundary after the deadline. */
        execute: (address) => {
            if (!(profile.getRecord(address) & HAS_ENTRY && runTranslatedCode(address))) {
                interpret(address);
            }
        },

        /** Without `mayTranslate`, hot code is only queued for `optimize`. */
        beginFrame: (mayTranslate) => {
            mayTranslateInFrame = mayTranslate;
        },

        optimize: queue.runStep,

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
        execute: cpu.step,
        iterationsPerProbe: 1,
        getRegionCount: () => 0,
        optimize: () => false,
        beginFrame: ignore,
        endFrame: ignore,
        retireRegionsAt: ignore,
        handleCodeWrite: ignore,
        handleWaitSetting: ignore,
        handleStateLoaded: ignore,
        handleRomChanged: ignore,
    };
};
