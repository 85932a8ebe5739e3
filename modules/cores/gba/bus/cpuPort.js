import {defineFields} from '../../shared/machineState.js';
import {add, and, isAtLeast, isEqual, isLessUnsigned, isNotEqual, multiply, or, select, shiftLeft, shiftRight, subtract} from '../codegen/expressions.js';
import {
    addToField,
    branchTo,
    callFunction,
    createLocal,
    createLocals,
    createLoop,
    loadField,
    loadMemory,
    returnValue,
    runAll,
    runFunction,
    runIf,
    setLocal,
    storeField,
    storeMemory,
} from '../codegen/statements.js';
import {CLOCK, IMMEDIATELY} from '../scheduler.js';
import {BUS} from './index.js';
import {BIOS_SIZE, REGION, ROM_PAGE_SIZE} from './memoryMap.js';
import {END_BURST_OPERATION, INTERNAL_OPERATION, getAccessOperation, getFetchOperation, getJumpOperation, getResumeOperation} from './timing.js';

const {NOW, DEADLINE} = CLOCK;
const {STATE} = BUS;
const {UNMAPPED, EWRAM, IO} = REGION;

/** The range of plain memory that code last ran from, which holds no page start. Adding DISTANCE to an address in it gives the workspace offset. */
export const CODE_WINDOW = defineFields(['START', 'LENGTH', 'DISTANCE']);

/** The names of the generated functions, by byte count. */
export const LOAD_FUNCTIONS = {1: 'loadByte', 2: 'loadHalfword', 4: 'loadWord'};
export const STORE_FUNCTIONS = {1: 'storeByte', 2: 'storeHalfword', 4: 'storeWord'};

/** Not a timing variant: it records a load from a misaligned address. The region with this number is never translated. */
export const MISALIGNED_VARIANT = 15;

const describeRegion = (address) => select(shiftRight(address, 28), UNMAPPED, shiftRight(address, 24));
const describePageOffset = (address, byteCount) => and(address, ROM_PAGE_SIZE - byteCount);

/** The operations of consecutive regions are evenly spaced in the timing table. */
const describeOperation = (region, getOperation) => add(multiply(region, getOperation(1) - getOperation(0)), getOperation(0));

/** Describes the CPU's timed accesses. Each method returns a statement, and leaves what it reads in the local `result`. */
export const describeCpuPort = ({clock, bus: fields}, workspace) => {
    const {timingTable, regionMasks, regionStarts, regionEnds, regionBases, biosWords, codeMap, codeWindow, stableUntil, seenVariants} = workspace;
    const hasReachedDeadline = isAtLeast(loadField(clock, NOW), loadField(clock, DEADLINE));
    const waitForBus = runIf(hasReachedDeadline, [runFunction('waitForBus')]);

    /** Tells the translator what timing has depended on: the region accessed, or the count of multiplier rounds. */
    const recordVariant = (variant) => storeField(seenVariants, 0, or(loadField(seenVariants, 0), shiftLeft(1, variant)));

    const spendCycles = (operation) => {
        const transition = createLocal();

        return runAll([
            setLocal(transition, loadField(timingTable, add(loadField(fields, STATE), operation))),
            addToField(clock, NOW, and(transition, 0xff)),
            storeField(fields, STATE, shiftRight(transition, 8)),
        ]);
    };

    const spendAccess = (address, byteCount, isSequential) => {
        const region = createLocal();
        const continuesBurst = select(isSequential, describePageOffset(address, byteCount), 0);
        const firstOperation = describeOperation(region, (index) => getAccessOperation(index, byteCount, false));
        const burstDistance = getAccessOperation(0, byteCount, true) - getAccessOperation(0, byteCount, false);

        return runAll([
            setLocal(region, describeRegion(address)),
            recordVariant(region),
            spendCycles(add(firstOperation, select(continuesBurst, burstDistance, 0))),
        ]);
    };

    const spendJump = (address, byteCount, continuesPrefetch) => {
        const jumpOperation = describeOperation(describeRegion(address), (index) => getJumpOperation(index, byteCount));

        return spendCycles(select(select(continuesPrefetch, describePageOffset(address, 1), 0), getResumeOperation(byteCount), jumpOperation));
    };

    const endBurstAtPageStart = (address) => runIf(isEqual(describePageOffset(address, 1), 0), [spendCycles(END_BURST_OPERATION)]);

    /** Runs `describePlain(region, offset)` if `address` is in plain memory, where `offset` is that within the region's mirror. */
    const runIfPlain = (address, describePlain, otherStatements) => {
        const [region, offset] = createLocals(2);
        const start = loadField(regionStarts, region);
        const isPlain = isLessUnsigned(subtract(offset, start), subtract(loadField(regionEnds, region), start));

        return runAll([
            setLocal(region, shiftRight(address, 24)),
            setLocal(offset, and(address, loadField(regionMasks, region))),
            runIf(isPlain, describePlain(region, offset), otherStatements),
        ]);
    };

    const isInCodeWindow = (address) => isLessUnsigned(subtract(address, loadField(codeWindow, CODE_WINDOW.START)), loadField(codeWindow, CODE_WINDOW.LENGTH));
    const readCodeWindow = (address, byteCount) => loadMemory(byteCount, 0, and(add(address, loadField(codeWindow, CODE_WINDOW.DISTANCE)), -byteCount));

    /** `address` is at `offset` in a memory whose offsets from `start` to `end` are plain, and which lies at `base` in the workspace. */
    const moveCodeWindow = (address, offset, {start, end, base}) => {
        const [pageOffset, startOffset] = createLocals(2);
        const getMinimum = (left, right) => select(isLessUnsigned(left, right), left, right);

        return [
            setLocal(pageOffset, and(offset, -ROM_PAGE_SIZE)),
            setLocal(startOffset, select(isLessUnsigned(pageOffset, start), start, add(pageOffset, 1))),
            storeField(codeWindow, CODE_WINDOW.START, add(subtract(address, offset), startOffset)),
            storeField(codeWindow, CODE_WINDOW.LENGTH, subtract(getMinimum(end, add(pageOffset, ROM_PAGE_SIZE)), startOffset)),
            storeField(codeWindow, CODE_WINDOW.DISTANCE, subtract(add(base, offset), address)),
        ];
    };

    const readOutsideCodeWindow = (address, byteCount) => {
        const getMapping = (region) => ({start: loadField(regionStarts, region), end: loadField(regionEnds, region), base: loadField(regionBases, region)});

        return [
            runIfPlain(address, (region, offset) => moveCodeWindow(address, offset, getMapping(region)), [
                runIf(isLessUnsigned(address, BIOS_SIZE), moveCodeWindow(address, address, {start: 0, end: BIOS_SIZE, base: biosWords.byteOffset}), [
                    returnValue(callFunction('readBusOpcode', address, byteCount)),
                ]),
            ]),
            returnValue(select(isEqual(byteCount, 2), readCodeWindow(address, 2), readCodeWindow(address, 4))),
        ];
    };

    const readOpcode = (result, address, byteCount) =>
        runIf(
            isInCodeWindow(address),
            [setLocal(result, readCodeWindow(address, byteCount))],
            [setLocal(result, callFunction('readOutsideCodeWindow', address, byteCount))],
        );

    const describeLoad = (byteCount) => (address, isSequential) => {
        const readPlain = (region, offset) => [returnValue(loadMemory(byteCount, 0, add(loadField(regionBases, region), and(offset, -byteCount))))];

        return [
            waitForBus,
            spendAccess(address, byteCount, isSequential),
            runIf(byteCount === 1 ? 0 : and(address, byteCount - 1), [recordVariant(MISALIGNED_VARIANT)]),
            runIfPlain(address, readPlain, [returnValue(callFunction('readDevice', address, byteCount))]),
        ];
    };

    /** Only work RAM that holds no translated code is written without the address decoder. */
    const describeStore = (byteCount) => (address, value, isSequential) => {
        const [region, offset, oldValue] = createLocals(3);

        return [
            waitForBus,
            spendAccess(address, byteCount, isSequential),
            setLocal(region, shiftRight(address, 24)),
            runIf(isLessUnsigned(subtract(region, EWRAM), IO - EWRAM), [
                setLocal(offset, add(loadField(regionBases, region), and(and(address, loadField(regionMasks, region)), -byteCount))),
                runIf(isEqual(loadField(codeMap, shiftRight(offset, 2)), 0), [
                    setLocal(oldValue, loadMemory(byteCount, 0, offset)),
                    storeMemory(byteCount, 0, offset, value),
                    storeField(stableUntil, 0, select(isNotEqual(loadMemory(byteCount, 0, offset), oldValue), IMMEDIATELY, loadField(stableUntil, 0))),
                    returnValue(0),
                ]),
            ]),
            runFunction('writeDevice', address, value, byteCount),
        ];
    };

    return {
        hasReachedDeadline,
        readOpcode,

        functions: {
            readOutsideCodeWindow,
            loadByte: describeLoad(1),
            loadHalfword: describeLoad(2),
            loadWord: describeLoad(4),
            storeByte: describeStore(1),
            storeHalfword: describeStore(2),
            storeWord: describeStore(4),

            /** SWP keeps DMA off the bus between its read and its write. */
            storeLocked: (address, value, byteCount) => [
                runIf(isEqual(byteCount, 4), [spendAccess(address, 4, 0)], [spendAccess(address, 1, 0)]),
                runFunction('writeBus', address, value, byteCount),
            ],

            /** Internal cycles do not need the bus, so they complete while a transfer runs. `cycleCount` is at least 1. */
            idle: (cycleCount) => {
                const cycleLabel = {};

                return [
                    createLoop(cycleLabel, [
                        runIf(hasReachedDeadline, [runIf(callFunction('yieldToDma'), [returnValue(0)])]),
                        spendCycles(INTERNAL_OPERATION),
                        setLocal(cycleCount, subtract(cycleCount, 1)),
                        runIf(cycleCount, [branchTo(cycleLabel)]),
                    ]),
                ];
            },

            idleForMultiplier: (roundCount, extraCycleCount) => [recordVariant(roundCount), runFunction('idle', add(roundCount, extraCycleCount))],
        },

        fetch: (result, address, byteCount) => {
            const spendFetch = runAll([waitForBus, spendCycles(getFetchOperation(byteCount))]);

            return runIf(
                isInCodeWindow(address),
                [spendFetch, setLocal(result, readCodeWindow(address, byteCount))],
                [endBurstAtPageStart(address), spendFetch, setLocal(result, callFunction('readOutsideCodeWindow', address, byteCount))],
            );
        },

        fetchTarget: (result, address, byteCount, continuesPrefetch) =>
            runAll([waitForBus, spendJump(address, byteCount, continuesPrefetch), readOpcode(result, address, byteCount)]),

        /** The cycles of the two fetches after a jump, which must both begin before the deadline. */
        spendRefill: (address, byteCount) =>
            runAll([spendJump(address, byteCount, 0), endBurstAtPageStart(add(address, byteCount)), spendCycles(getFetchOperation(byteCount))]),
    };
};
