import {add, and, isAtLeast, isEqual, isLess, isNotEqual, or, shiftLeft, shiftRight, subtract, xor} from '../codegen/expressions.js';
import {
    addToField,
    branchTo,
    createBlock,
    createLocals,
    createLoop,
    loadField,
    runAll,
    runFunction,
    runIf,
    setLocal,
    storeField,
} from '../codegen/statements.js';
import {REGISTER} from '../cpu/registers.js';
import {COUNT_SHIFT, HOT_COUNT, RECORD} from './profile.js';

const {PC, THUMB} = REGISTER;
const {IS_JUMP_TARGET, IS_TRANSLATED, HAS_ENTRY, IS_QUEUED, IS_EXCLUDED, IS_IDLE_LOOP, IS_BOUNDARY} = RECORD;

/** Leaving translated code costs about as much as interpreting this many instructions. */
const MISSING_ENTRY_COST = 8;

/** Translating even a small region costs more than interpreting this many instructions, so a cheaper seed is not queued yet. */
const MIN_SEED_COST = 2048;

/**
 * Describes the code that keeps the profile while instructions are interpreted. The start of a straight run of hot code is a seed. It is charged
 * with the run's instructions, and handed to the import `queueSeed(address, needsEntry)`. `runIfCpuMustYield(statements)` tests for the end of any run.
 */
export const describeProfiler = ({registers}, workspace, {pipeline, describeStep, runIfCpuMustYield}) => {
    const {records, jumpTargets, seedCosts, recordMasks, recordBases, seenVariants, interruptReturnAddress} = workspace;
    const thumbBit = loadField(registers, THUMB);

    const getIndex = (address) => {
        const region = shiftRight(address, 24);

        return add(loadField(recordBases, region), shiftRight(and(address, loadField(recordMasks, region)), 1));
    };

    const isHot = (index) => isAtLeast(loadField(records, index), HOT_COUNT << COUNT_SHIFT);
    const getFlags = (index, flags) => and(loadField(records, index), flags);
    const lacksFlags = (index, flags) => isEqual(getFlags(index, flags), 0);

    const queueIfCostly = (address, index, needsEntry) =>
        runIf(and(isAtLeast(loadField(seedCosts, index), MIN_SEED_COST), lacksFlags(index, IS_QUEUED)), [runFunction('queueSeed', address, needsEntry)]);

    /** A jump from the BIOS may be an exception return, which can land anywhere and is no reason to split a block. */
    const recordJump = (address, index) => {
        const [target, targetIndex] = createLocals(2);

        return runAll([
            setLocal(target, pipeline.nextAddress),
            setLocal(targetIndex, getIndex(target)),
            storeField(jumpTargets, index, or(target, thumbBit)),
            runIf(shiftRight(address, 24), [storeField(records, targetIndex, or(loadField(records, targetIndex), IS_JUMP_TARGET))]),
        ]);
    };

    const describeRun = (address, firstIndex, size) => {
        const [index, programCounter, record, runFlags, isSeed] = createLocals(5);
        const [stepLabel, endLabel] = [{}, {}];
        const indexStep = size / 2;
        const hasJumped = or(xor(loadField(registers, PC), programCounter), xor(thumbBit, size === 2 ? 1 : 0));

        const step = [
            storeField(seenVariants, 0, 0),
            describeStep(size),
            setLocal(record, or(loadField(records, index), loadField(seenVariants, 0))),
            storeField(records, index, add(record, shiftLeft(isLess(record, HOT_COUNT << COUNT_SHIFT), COUNT_SHIFT))),
            setLocal(index, add(index, indexStep)),
            setLocal(programCounter, add(programCounter, size)),
            runIf(hasJumped, [recordJump(address, subtract(index, indexStep)), branchTo(endLabel)]),
            runIfCpuMustYield([branchTo(endLabel)]),
            runIf(isEqual(getFlags(index, IS_TRANSLATED | IS_EXCLUDED | HAS_ENTRY | IS_IDLE_LOOP | IS_BOUNDARY), runFlags), [branchTo(stepLabel)]),
        ];

        return [
            setLocal(index, firstIndex),
            setLocal(programCounter, add(address, size)),
            setLocal(runFlags, getFlags(index, IS_TRANSLATED | IS_EXCLUDED)),
            setLocal(isSeed, and(isHot(index), isEqual(runFlags, 0))),
            runIf(isSeed, [queueIfCostly(address, index, 0)]),
            createBlock(endLabel, [createLoop(stepLabel, step)]),
            runIf(isSeed, [addToField(seedCosts, firstIndex, shiftRight(subtract(index, firstIndex), indexStep - 1))]),
        ];
    };

    const functions = {
        /** Executes one run, from the next instruction, whose `address` has the record at `index`. It ends at a jump, and where the records' flags change. */
        interpret: (address, index) => [pipeline.runForCurrentSize((size) => describeRun(address, index, size))],

        /** Translated code has ended at `address`, which has no entry. */
        countMissingEntry: (address, index) => [
            runIf(and(and(isHot(index), lacksFlags(index, IS_EXCLUDED | IS_IDLE_LOOP)), isNotEqual(address, loadField(interruptReturnAddress, 0))), [
                queueIfCostly(address, index, 1),
                addToField(seedCosts, index, MISSING_ENTRY_COST),
            ]),
        ],
    };

    return {functions, getIndex, getFlags};
};
