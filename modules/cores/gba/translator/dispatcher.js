import {BUS} from '../bus/index.js';
import {EWRAM_START, ROM_START} from '../bus/memoryMap.js';
import {add, and, extractBits, invert, isAtLeast, isEqual, isLess} from '../codegen/expressions.js';
import {
    addToField,
    branchTo,
    callFromTable,
    callFunction,
    createLocals,
    createLoop,
    loadField,
    returnValue,
    runAll,
    runFunction,
    runIf,
    setLocal,
    storeField,
} from '../codegen/statements.js';
import {createFunctionTable} from '../codegen/wasmModule.js';
import {REGISTER, STATUS} from '../cpu/registers.js';
import {describeInterruptOutputs} from '../interrupts.js';
import {CLOCK, IMMEDIATELY} from '../scheduler.js';
import {BLOCK_CALL_NAMES, LAST_READ, describeBlockCalls} from './blockCalls.js';
import {describeLookup} from './entryTable.js';
import {RECORD} from './profile.js';
import {describeProfiler} from './profiler.js';

const {PC, THUMB, CONTROL} = REGISTER;
const {NOW, DEADLINE} = CLOCK;

export const FUNCTION_TABLE_LENGTH = 12_000;

/** Closer to the deadline than this, entering translated code is not worth its cost. */
const MIN_RUN_CYCLES = 8;

/**
 * How a region ends. After JUMP, PC holds a target whose pipeline refill is still to be paid for.
 * Otherwise it holds the next instruction, which after INTERPRET is one that the region cannot execute.
 */
export const OUTCOME = {JUMP: 0, CONTINUE: 1, INTERPRET: 2};

/** The `[lowBit, bitCount]` of each field of a region's result. SEEN_VARIANTS are those for which the next instruction was translated. */
const RESULT = {BUS_STATE: [0, 8], OUTCOME: [8, 2], CYCLE_COUNT: [10, 6], SEEN_VARIANTS: [16, 16]};
const MAX_RESULT_CYCLE_COUNT = (1 << RESULT.CYCLE_COUNT[1]) - 1;

const packField = ([lowBit], value) => value << lowBit;

/** The statements that end a region. `cycleCount` is still to be added to the clock. */
export const describeRegionEnd = ({registers, clock}, outcome, {address, busState, cycleCount = 0, seenVariants = 0}) => {
    const returnedCycleCount = Math.min(cycleCount, MAX_RESULT_CYCLE_COUNT);
    const result =
        busState | packField(RESULT.OUTCOME, outcome) | packField(RESULT.CYCLE_COUNT, returnedCycleCount) | packField(RESULT.SEEN_VARIANTS, seenVariants);
    const statements = [storeField(registers, PC, address), returnValue(result)];

    return cycleCount > returnedCycleCount ? [addToField(clock, NOW, cycleCount - returnedCycleCount), ...statements] : statements;
};

const describeDispatcher = (views, workspace, cpuDescriptions) => {
    const {registers, clock} = views;
    const {port, pipeline} = cpuDescriptions;
    const {isHalted, isLineAssertedAt} = describeInterruptOutputs(views);
    const now = loadField(clock, NOW);

    const acceptsInterrupts = isEqual(and(loadField(registers, CONTROL), STATUS.IRQ_DISABLE), 0);
    const runIfInterruptDueAt = (time, statements) => runIf(isLineAssertedAt(time), [runIf(acceptsInterrupts, statements)]);
    const runIfCpuMustYield = (statements) =>
        runAll([runIf(port.hasReachedDeadline, statements), runIf(isHalted, statements), runIfInterruptDueAt(now, statements)]);
    const profiler = describeProfiler(views, workspace, {...cpuDescriptions, runIfCpuMustYield});

    return {
        ...profiler.functions,
        ...describeBlockCalls(views, workspace, runIfInterruptDueAt),

        /** Interprets the instruction at which a region ended, since entering the region again would only repeat the exit. */
        interpretAtExit: (address, index, functionIndex, seenVariants) => [
            runFunction('moveTo', address),
            runIf(port.hasReachedDeadline, [returnValue(0)]),
            runFunction('interpret', address, index),
            runIf(and(profiler.getFlags(index, RECORD.VARIANTS), invert(seenVariants)), [runFunction('countMismatch', functionIndex)]),
        ],

        /** Runs one region after another. Returns 0 if there is none to enter at `address`. */
        runRegions: (address, index) => {
            const [functionIndex, label, result] = createLocals(3);
            const runLabel = {};
            const isInRam = and(isAtLeast(address, EWRAM_START), isLess(address, ROM_START));
            const getResultField = (field) => extractBits(result, ...field);
            const hasOutcome = (outcome) => isEqual(getResultField(RESULT.OUTCOME), outcome);
            const findEntry = () =>
                describeLookup(workspace, {address, thumbBit: loadField(registers, THUMB), busState: loadField(views.bus, BUS.STATE)}, functionIndex, label);

            return [
                runIf(isAtLeast(add(now, MIN_RUN_CYCLES), loadField(clock, DEADLINE)), [returnValue(0)]),
                findEntry(),
                runIf(isLess(functionIndex, 1), [
                    runIf(profiler.getFlags(index, RECORD.HAS_INACTIVE_ENTRY), [returnValue(callFunction('reactivateAt', address))]),
                    returnValue(0),
                ]),
                runIf(isInRam, [runIf(isEqual(callFunction('matchesMemory'), 0), [returnValue(0)])]),
                storeField(workspace.lastRead, LAST_READ.END_TIME, IMMEDIATELY),
                createLoop(runLabel, [
                    setLocal(result, callFromTable('regions', functionIndex, label)),
                    setLocal(address, loadField(registers, PC)),
                    storeField(views.bus, BUS.STATE, getResultField(RESULT.BUS_STATE)),
                    runIf(hasOutcome(OUTCOME.INTERPRET), [
                        addToField(clock, NOW, getResultField(RESULT.CYCLE_COUNT)),
                        runFunction('interpretAtExit', address, profiler.getIndex(address), functionIndex, getResultField(RESULT.SEEN_VARIANTS)),
                        returnValue(1),
                    ]),
                    runIf(hasOutcome(OUTCOME.JUMP), [
                        pipeline.runForCurrentSize((size) => [setLocal(address, and(address, -size)), port.spendRefill(address, size)]),
                    ]),
                    findEntry(),
                    runIf(isLess(0, functionIndex), [branchTo(runLabel)]),
                ]),
                runFunction('moveTo', address),
                runFunction('countMissingEntry', address, profiler.getIndex(address)),
                returnValue(1),
            ];
        },

        /** Executes until the deadline, a halt, an interrupt or a known idle loop. */
        execute: () => {
            const [address, index, hasRun] = createLocals(3);
            const executeLabel = {};

            return [
                createLoop(executeLabel, [
                    setLocal(address, pipeline.nextAddress),
                    setLocal(index, profiler.getIndex(address)),
                    setLocal(hasRun, 0),
                    runIf(profiler.getFlags(index, RECORD.IS_IDLE_LOOP | RECORD.HAS_ENTRY), [
                        runIf(profiler.getFlags(index, RECORD.IS_IDLE_LOOP), [returnValue(0)]),
                        setLocal(hasRun, callFunction('runRegions', address, index)),
                    ]),
                    runIf(isEqual(hasRun, 0), [runFunction('interpret', address, index)]),
                    runIfCpuMustYield([returnValue(0)]),
                    branchTo(executeLabel),
                ]),
            ];
        },
    };
};

/**
 * The loop that chooses between the interpreter and translated code without returning to JavaScript, and the table of the regions' functions.
 * `hostFunctions` is `{queueSeed, reactivateAt, countMismatch}`. `compileCpu(extension)` creates the CPU with these functions in its module.
 */
export const createDispatcher = (views, {compileCpu, workspace, hostFunctions}) => {
    const {registers, clock} = views;
    const regions = createFunctionTable(FUNCTION_TABLE_LENGTH);
    const cpu = compileCpu({
        imports: {...hostFunctions, regions},
        describeFunctions: (cpuDescriptions) => describeDispatcher(views, workspace, cpuDescriptions),
    });

    return {
        cpu,
        execute: cpu.program.execute,
        regionImports: {...Object.fromEntries(BLOCK_CALL_NAMES.map((name) => [name, cpu.program[`${name}InBlock`]])), memory: workspace.wasmMemory},

        /** Engines compile a function at its first call, which is made here rather than in a frame. Past the deadline, a region only sets PC. */
        install: (functionIndex, regionFunction) => {
            const [deadline, programCounter] = [clock[DEADLINE], registers[PC]];

            regions.set(functionIndex, regionFunction);
            clock[DEADLINE] = IMMEDIATELY;
            regionFunction(0);
            clock[DEADLINE] = deadline;
            registers[PC] = programCounter;
        },

        uninstallAll: (functionCount) => {
            for (let functionIndex = 1; functionIndex <= functionCount; functionIndex++) {
                regions.set(functionIndex, null);
            }
        },
    };
};
