/* global WebAssembly */
import {BUS} from '../bus/index.js';
import {isWorkRam} from '../bus/memoryMap.js';
import {REGISTER} from '../cpu/registers.js';
import {CLOCK} from '../scheduler.js';
import {compileDispatcher, getResultExitIndex, getResultFunctionIndex} from './dispatcher.js';
import {createHostFunctions} from './hostFunctions.js';
import {COUNT_SHIFT, HOT_COUNT, RECORD} from './profile.js';
import {createRegionBuilder} from './regionBuilder.js';
import {MAX_REGION_COUNT, createRegionCache} from './regionCache.js';
import {compileFunctions} from './wasmEncoder.js';

const {PC, THUMB} = REGISTER;
const {NOW, DEADLINE} = CLOCK;
const {STATE} = BUS;
const {VARIANTS, IS_JUMP_TARGET, IS_TRANSLATED, HAS_ENTRY, IS_QUEUED, IS_EXCLUDED, IS_IDLE_LOOP} = RECORD;

/** A module has a fixed cost, so queued locations wait until this many hot instructions have been interpreted. */
const BATCH_THRESHOLD = 8192;

/** A frame translates one batch of about this size at most, so that it is not late. */
const BATCH_INSTRUCTION_COUNT = 500;
const RETRY_DELAY_FRAMES = 1800;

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
    const queuedSeeds = [];
    let interpretedCost = 0;
    let frameCount = 0;
    let nextBatchFrame = 0;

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
    const {isTranslatable, buildRegion} = createRegionBuilder(views, {memory, workspace, profile, hasEntry: cache.hasEntry});
    const functionTable = new WebAssembly.Table({element: 'anyfunc', initial: MAX_REGION_COUNT});
    const dispatch = compileDispatcher(views, workspace, functionTable);
    const host = createHostFunctions(views, {cpu, memory, stability, workspace, isInterruptDue, drawPendingLines});
    const imports = {...host.functions, memory: workspace.wasmMemory};

    const clearCache = () => {
        for (let functionIndex = 1; functionIndex <= cache.getRegionCount(); functionIndex++) {
            functionTable.set(functionIndex, null);
        }

        cache.clear();
    };

    /** Returns null if the seed needs no region any more, or cannot have one. */
    const translateSeed = ({location, needsEntry}) => {
        const {address, size} = location;

        profile.clearFlags(address, IS_QUEUED);

        if (cache.hasEntry(location) || (!needsEntry && profile.getRecord(address) & IS_TRANSLATED)) {
            return null;
        }

        const region = isTranslatable(address, size) ? buildRegion(location) : null;

        if (region?.entries.length > 0) {
            return region;
        }

        exclude(address);

        return null;
    };

    /** An engine throws a RangeError if it is out of executable memory, or compiles only tiny modules synchronously, as old web views do. */
    const installFunctions = (functionIndexes, sources) => {
        try {
            const functions = compileFunctions(imports, sources);

            functionIndexes.forEach((functionIndex, index) => functionTable.set(functionIndex, functions[index]));
        } catch (error) {
            if (!(error instanceof RangeError)) {
                throw error;
            }

            clearCache();
            nextBatchFrame = frameCount + RETRY_DELAY_FRAMES;
        }
    };

    const translateBatch = () => {
        const functionIndexes = [];
        const sources = [];

        if (cache.isFull()) {
            clearCache();
        }

        for (let instructionCount = 0; instructionCount < BATCH_INSTRUCTION_COUNT && queuedSeeds.length > 0 && !cache.isFull();) {
            const region = translateSeed(queuedSeeds.shift());

            if (region !== null) {
                functionIndexes.push(cache.add(region));
                sources.push(region.source);
                instructionCount += region.instructions.length;
            }
        }

        interpretedCost = queuedSeeds.length > 0 ? BATCH_THRESHOLD : 0;
        nextBatchFrame = frameCount + 1;

        if (sources.length > 0) {
            installFunctions(functionIndexes, sources);
        }
    };

    /** Queues the next instruction for translation. `needsEntry` asks for an entry there even if it is inside a translated block. */
    const queueSeed = (address, needsEntry) => {
        if (!(profile.getRecord(address) & IS_QUEUED)) {
            profile.setFlags(address, IS_QUEUED);
            queuedSeeds.push({location: {address, size: pipeline.getInstructionSize(), busState: busFields[STATE], variantIndex: 0}, needsEntry});
        }

        interpretedCost += needsEntry ? MISSING_ENTRY_COST : 1;

        if (interpretedCost >= BATCH_THRESHOLD && frameCount >= nextBatchFrame) {
            translateBatch();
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

        if (entryTable.getFunctionIndex(slot) === 0) {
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

        endFrame: () => {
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
        handleRomChanged: clearCache,
    };
};

/** The translator's interface for a machine that only interprets. */
export const createInterpreterOnly = (cpu) => {
    const ignore = () => {};

    return {
        execute: cpu.step,
        iterationsPerProbe: 1,
        getRegionCount: () => 0,
        endFrame: ignore,
        retireRegionsAt: ignore,
        handleCodeWrite: ignore,
        handleWaitSetting: ignore,
        handleStateLoaded: ignore,
        handleRomChanged: ignore,
    };
};
