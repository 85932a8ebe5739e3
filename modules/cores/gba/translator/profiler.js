import {add, and, isEqual, isLess, isNotEqual, or, shiftRight} from '../codegen/expressions.js';
import {addToField, createLocals, loadField, runAll, runFunction, runIf, setLocal, storeField} from '../codegen/statements.js';
import {REGISTER} from '../cpu/registers.js';
import {COUNT_SHIFT, HOT_COUNT, PROFILER, RECORD} from './profile.js';

const {IS_JUMP_TARGET, IS_TRANSLATED, IS_QUEUED, IS_EXCLUDED, IS_IDLE_LOOP} = RECORD;
const {SEED_INDEX, SEED_END_ADDRESS, TOTAL_COST, INTERRUPT_RETURN_ADDRESS} = PROFILER;

/** Leaving translated code costs about as much as interpreting this many instructions. */
const MISSING_ENTRY_COST = 8;

/**
 * Describes the code that keeps the profile while instructions are interpreted. The start of each straight run of hot code becomes a seed,
 * through the import `queueSeed(address, needsEntry)`, and is charged with the instructions of the run until it is translated.
 */
export const describeProfiler = (
    {registers},
    {records, jumpTargets, seedCosts, recordMasks, recordBases, profiler: fields, seenVariants},
    {pipeline, describeStep},
) => {
    const getIndex = (address) => {
        const region = shiftRight(address, 24);

        return add(loadField(recordBases, region), shiftRight(and(address, loadField(recordMasks, region)), 1));
    };

    const isCold = (index) => isLess(loadField(records, index), HOT_COUNT << COUNT_SHIFT);
    const hasFlags = (index, flags) => and(loadField(records, index), flags);
    const lacksFlags = (index, flags) => isEqual(hasFlags(index, flags), 0);
    const setFlags = (index, flags) => storeField(records, index, or(loadField(records, index), flags));

    const selectSeed = (address, index, needsEntry) =>
        runAll([runIf(lacksFlags(index, IS_QUEUED), [runFunction('queueSeed', address, needsEntry)]), storeField(fields, SEED_INDEX, index)]);

    const chargeSeed = (cost) => runAll([addToField(seedCosts, loadField(fields, SEED_INDEX), cost), addToField(fields, TOTAL_COST, cost)]);

    const countExecution = (address, index, endAddress) =>
        runIf(
            isCold(index),
            [addToField(records, index, 1 << COUNT_SHIFT)],
            [
                runIf(lacksFlags(index, IS_TRANSLATED | IS_EXCLUDED | IS_IDLE_LOOP), [
                    runIf(isNotEqual(address, loadField(fields, SEED_END_ADDRESS)), [selectSeed(address, index, 0)]),
                    storeField(fields, SEED_END_ADDRESS, endAddress),
                    chargeSeed(1),
                ]),
            ],
        );

    const functions = {
        /** Executes the next instruction, whose `address` has the record at `index`. */
        interpret: (address, index) => {
            const [endAddress, nextAddress] = createLocals(2);

            return [
                setLocal(endAddress, add(address, pipeline.instructionSize)),
                countExecution(address, index, endAddress),
                storeField(seenVariants, 0, 0),
                pipeline.runForCurrentSize((size) => [describeStep(size)]),
                setFlags(index, loadField(seenVariants, 0)),
                setLocal(nextAddress, pipeline.nextAddress),

                // A jump out of the BIOS is an exception return, which can land anywhere and is no reason to split a block.
                runIf(isNotEqual(nextAddress, endAddress), [
                    runIf(shiftRight(address, 24), [
                        storeField(jumpTargets, index, or(nextAddress, loadField(registers, REGISTER.THUMB))),
                        setLocal(index, getIndex(nextAddress)),
                        setFlags(index, IS_JUMP_TARGET),
                    ]),
                ]),
            ];
        },

        /** Translated code has ended at `address`, which has no entry. */
        countMissingEntry: (address, index) => {
            const isHot = and(isEqual(isCold(index), 0), lacksFlags(index, IS_EXCLUDED | IS_IDLE_LOOP));

            return [
                runIf(and(isHot, isNotEqual(address, loadField(fields, INTERRUPT_RETURN_ADDRESS))), [
                    selectSeed(address, index, 1),
                    chargeSeed(MISSING_ENTRY_COST),
                ]),
            ];
        },
    };

    return {functions, getIndex, hasFlags, recordInterruptReturn: (address) => storeField(fields, INTERRUPT_RETURN_ADDRESS, address)};
};
