import {BIOS_SIZE, isPageStart, isRomRegion} from '../bus/memoryMap.js';
import {OPEN_BUS_FIELD} from '../bus/openBus.js';
import {END_BURST_OPERATION, INTERNAL_OPERATION, getFetchOperation, getTargetOperation, getTransitionCycles, getTransitionState} from '../bus/timing.js';
import {add, and, extractBits, isAtLeast, isConstant, isEqual, isNotEqual, or, select, subtract} from '../codegen/expressions.js';
import {addToField, loadField, runFunction, runIf, storeField} from '../codegen/statements.js';
import {describeArmInstruction} from '../cpu/instructions/arm.js';
import {describeCondition} from '../cpu/instructions/conditions.js';
import {describeThumbInstruction} from '../cpu/instructions/thumb.js';
import {REGISTER} from '../cpu/registers.js';
import {CLOCK} from '../scheduler.js';
import {createMemoryAccesses, listSetBits} from './memoryAccesses.js';
import {describePollingSkip} from './pollingLoops.js';
import {RECORD} from './profile.js';
import {createRegisterCache} from './registerCache.js';

const {PC, THUMB} = REGISTER;
const {NOW, DEADLINE} = CLOCK;
const MAX_MULTIPLIER_ROUND_COUNT = 4;

/** Each event costs one interpreted block, so long blocks lose more than they gain. */
const MAX_BLOCK_INSTRUCTION_COUNT = 8;

/** The slowest first fetch after a jump. The second fetch must begin before the deadline too. */
const MAX_TARGET_FETCH_CYCLES = 19;

const describeConditionalArmInstruction = (cpu, getBits) => {
    cpu.requireCondition(getBits(28, 4));
    describeArmInstruction(cpu, getBits);
};

/**
 * Returns `translateBlock(start, region)`, which runs the instruction descriptions against a `cpu` that emits statements.
 * A location is `{address, size, busState, variantIndex}`. Since a block starts in a known bus state, its timing is known as it is translated.
 * `region` (see regionBuilder.js) decides how far the block goes and how it is left.
 */
export const createBlockTranslator = (views, {memory, workspace, profile}) => {
    const {clock} = views;
    let start = null;
    let region = null;
    let statements = [];
    let busState = 0;

    // `cycleCount` is added to the clock when the block is left. Cycles that depend on data are added at once.
    let cycleCount = 0;
    let maxVariableCycleCount = 0;
    let maxCycleCount = 0;

    // The instruction being translated. Its writes are held back, so that the interpreter can still take it over from its start.
    let instruction = null;

    const emit = (statement) => statements.push(statement);
    const cache = createRegisterCache(views.registers, emit);
    const getProgramCounter = () => instruction.address + 2 * instruction.size;
    const getNextState = (operation, state) => getTransitionState(workspace.timingTable[operation + state]);

    const spendCycles = (operation) => {
        cycleCount += getTransitionCycles(workspace.timingTable[operation + busState]);
        maxCycleCount = Math.max(maxCycleCount, cycleCount + maxVariableCycleCount);
        busState = getNextState(operation, busState);
    };

    const spendFetch = (address, size) => {
        if (isPageStart(address)) {
            spendCycles(END_BURST_OPERATION);
        }

        spendCycles(getFetchOperation(size));
    };

    const addVariableCycles = (count, maxCount) => {
        emit(addToField(clock, NOW, count));
        maxVariableCycleCount += maxCount;
    };

    const withCycles = (count, exitStatements) => (count === 0 ? exitStatements : [addToField(clock, NOW, count), ...exitStatements]);

    const leave = (exitStatements) => {
        cache.flush();
        statements.push(...exitStatements);
        instruction.hasLeft = true;
    };

    const continueAt = (address, size) => {
        const isLoop = address === start.address && size === start.size && busState === start.busState && start.variantIndex === 0;
        const skipStatements = isLoop && maxVariableCycleCount === 0 ? describePollingSkip(block, cycleCount, {clock, workspace}) : [];

        leave(withCycles(cycleCount, [...skipStatements, ...region.goTo({address, size, busState, variantIndex: 0})]));
    };

    /** Register writes alone become selects. Any other effect of a conditional instruction opens an `if`. */
    const beginEffects = () => {
        if (instruction.condition !== 1 && instruction.skippedPath === null) {
            cache.flush();
            instruction.skippedPath = {statements, cycleCount, busState, values: cache.save()};
            statements = [];
        }
    };

    const leaveToInterpreter = () => {
        if (!instruction.hasLeft) {
            beginEffects();
            leave(region.exitToInterpreter(instruction));
            instruction.isInterpreted = true;
        }
    };

    const leaveIf = (condition, getExitStatements) => {
        if (condition !== 0) {
            cache.flush();
            emit(runIf(condition, getExitStatements()));
        }
    };

    /** Picks this block's variant of the instruction. On a mismatch, the block of the next variant takes over, and after the last, the interpreter. */
    const selectVariant = (variants, isMismatch) => {
        const {variantIndex} = instruction;
        const mismatch = variantIndex < variants.length ? isMismatch(variants[variantIndex]) : 1;

        if (instruction.hasLeft || mismatch === 1) {
            leaveToInterpreter();

            return null;
        }

        beginEffects();
        leaveIf(mismatch, () =>
            variantIndex + 1 < variants.length
                ? withCycles(instruction.cycleCount, region.goTo({...instruction, variantIndex: variantIndex + 1}))
                : region.exitToInterpreter(instruction),
        );

        return variants[variantIndex];
    };

    const idle = (count) => {
        beginEffects();

        for (let cycle = 0; cycle < count; cycle++) {
            spendCycles(INTERNAL_OPERATION);
        }
    };

    /** While the prefetcher runs, the next bus state depends on the number of rounds. */
    const idleForMultiplier = (roundCount, extraCycleCount) => {
        const idleState = getNextState(INTERNAL_OPERATION, busState);

        if (isConstant(roundCount)) {
            idle(roundCount + extraCycleCount);
        } else if (getNextState(INTERNAL_OPERATION, idleState) === idleState) {
            beginEffects();
            addVariableCycles(subtract(roundCount, 1), MAX_MULTIPLIER_ROUND_COUNT - 1);
            idle(1 + extraCycleCount);
        } else {
            const seenCounts = listSetBits(instruction.seenVariants, MAX_MULTIPLIER_ROUND_COUNT + 1);

            idle((selectVariant(seenCounts, (count) => isNotEqual(roundCount, count)) ?? 0) + extraCycleCount);
        }
    };

    const setRegister = (register, value) => {
        if (register === PC) {
            instruction.target = value;
        } else {
            instruction.writes.push({register, value});
        }
    };

    const interpretIf = (condition) => leaveIf(condition, () => region.exitToInterpreter(instruction));

    const branch = (target) => {
        const continuesPrefetch = isRomRegion(instruction.address >>> 24) ? isEqual(and(target, ~1), getProgramCounter() + instruction.size) : 0;

        instruction.target = target;
        instruction.continuesPrefetch = continuesPrefetch === 1;

        if (!isConstant(continuesPrefetch)) {
            beginEffects();
            interpretIf(continuesPrefetch);
        }
    };

    /** A function that switches modes works on the stored registers, and leaves the cached ones stale, so it ends the block. */
    const callSystem = (name, ...operands) => {
        const isReturn = name === 'restoreStatus';

        if (instruction.hasLeft || (isReturn ? instruction.target === null : name !== 'writeStatus')) {
            leaveToInterpreter();

            return;
        }

        beginEffects();
        instruction.writes.splice(0).forEach(({register, value}) => cache.set(register, value));
        cache.flush();
        block.effects.hasWrites = true;
        instruction.endsBlock = true;
        instruction.targetSize = isReturn ? null : instruction.size;
        emit(runFunction(name, ...operands, cycleCount));
    };

    const block = {
        effects: {hasWrites: false, deviceReadCount: 0},
        cache,
        emit,
        spendCycles,
        selectVariant,
        setRegister,
        getProgramCounter,
        getCycleCount: () => cycleCount,
        getSeenVariants: () => instruction.seenVariants,
        interpretIf,
        endAfterInstruction: () => {
            instruction.endsBlock = true;
        },
    };

    const memoryAccesses = createMemoryAccesses(block, {clock, memory, workspace});

    const cpu = {
        ...memoryAccesses,
        storeLocked: memoryAccesses.store,
        instructionSize: 0,
        evaluate: cache.evaluate,
        getRegister: (register) => (register === PC ? getProgramCounter() : cache.get(register)),
        setRegister,
        idle,
        idleForMultiplier,
        requireCondition: (conditionCode) => {
            instruction.condition = describeCondition(cpu, conditionCode);
        },
        branch,
        exchange: (target) => {
            branch(target);
            instruction.targetSize = isConstant(target) ? 4 >> (target & 1) : null;
            setRegister(THUMB, extractBits(target, 0));
        },
        callSystem,
        callSystemIf: (condition, name) => condition && callSystem(name),
    };

    const jumpToConstant = (address, size, continuesPrefetch) => {
        spendCycles(getTargetOperation(address, size, continuesPrefetch));
        spendFetch(address + size, size);
        continueAt(address, size);
    };

    /** A jump to the target that was last seen, such as a return to a function's only caller, can stay within the region. */
    const predictJump = (target, targetSize, lastTarget) => {
        const size = 4 >> (lastTarget & 1);
        const missedPath = {statements, cycleCount, busState};

        if (size === (targetSize ?? size) && region.canReach(lastTarget & -size, size)) {
            cache.flush();
            statements = [];
            jumpToConstant(lastTarget & -size, size, false);
            missedPath.statements.push(runIf(isEqual(targetSize === 2 ? or(target, 1) : target, lastTarget), statements));
            ({statements, cycleCount, busState} = missedPath);
        }
    };

    const jump = ({address, targetSize, continuesPrefetch}) => {
        const target = cache.evaluate(instruction.target);

        if (address < BIOS_SIZE) {
            emit(storeField(views.openBus, OPEN_BUS_FIELD.BIOS_OPCODE, memory.readOpcode(getProgramCounter(), 4)));
        }

        if (isConstant(target) && targetSize !== null) {
            jumpToConstant(target & -targetSize, targetSize, continuesPrefetch);
        } else {
            if (!instruction.endsBlock) {
                predictJump(target, targetSize, profile.getJumpTarget(address));
            }

            maxCycleCount = Math.max(maxCycleCount, cycleCount + maxVariableCycleCount + MAX_TARGET_FETCH_CYCLES);
            leave(withCycles(cycleCount, region.jumpTo(target, busState)));
        }
    };

    const commitInstruction = () => {
        if (instruction.target !== null) {
            beginEffects();
        }

        const condition = instruction.skippedPath === null ? cache.evaluate(instruction.condition) : 1;

        for (const {register, value} of instruction.writes) {
            cache.set(register, condition === 1 ? value : cache.evaluate(select(condition, value, cache.get(register))));
        }

        if (instruction.target !== null) {
            jump(instruction);
        } else if (instruction.endsBlock || (instruction.skippedPath !== null && instruction.skippedPath.busState !== busState)) {
            continueAt(instruction.address + instruction.size, instruction.size);
        }
    };

    const rejoinSkippedPath = ({skippedPath, condition, hasLeft}) => {
        if (!hasLeft) {
            cache.flush();
            addVariableCycles(cycleCount - skippedPath.cycleCount, cycleCount - skippedPath.cycleCount);
        }

        skippedPath.statements.push(runIf(condition, statements));
        ({statements, cycleCount, busState} = skippedPath);
        cache.restore(skippedPath.values, !hasLeft);
        instruction.hasLeft = false;
        instruction.isInterpreted = false;
    };

    const translateInstruction = (address, size, variantIndex) => {
        const opcode = memory.readOpcode(address, size);

        instruction = {
            address,
            size,
            opcode,
            busState,
            cycleCount,
            variantIndex,
            seenVariants: profile.getRecord(address) & RECORD.VARIANTS,
            condition: 1,
            skippedPath: null,
            writes: [],
            target: null,
            targetSize: size,
            continuesPrefetch: false,
            endsBlock: false,
            hasLeft: false,
            isInterpreted: false,
        };
        region.addInstruction(instruction);
        spendFetch(getProgramCounter(), size);
        (size === 2 ? describeThumbInstruction : describeConditionalArmInstruction)(cpu, (lowBit, bitCount = 1) => (opcode >>> lowBit) & ((1 << bitCount) - 1));

        if (!instruction.hasLeft) {
            commitInstruction();
        }

        if (instruction.skippedPath !== null) {
            rejoinSkippedPath(instruction);
        }

        return instruction;
    };

    return (blockStart, blockRegion) => {
        const {size} = blockStart;

        start = blockStart;
        region = blockRegion;
        block.effects = {hasWrites: false, deviceReadCount: 0};
        statements = [];
        busState = start.busState;
        cycleCount = maxVariableCycleCount = maxCycleCount = 0;
        cpu.instructionSize = size;
        cache.reset();

        const firstInstruction = translateInstruction(start.address, size, start.variantIndex);

        for (let count = 1; !instruction.hasLeft; count++) {
            const address = start.address + count * size;

            if (count < MAX_BLOCK_INSTRUCTION_COUNT && region.canExtendBlock(address, size)) {
                translateInstruction(address, size, 0);
            } else {
                continueAt(address, size);
            }
        }

        // The interpreter runs a block that an event could interrupt.
        const reachesDeadline = isAtLeast(add(loadField(clock, NOW), maxCycleCount), loadField(clock, DEADLINE));

        return {
            statements: [runIf(reachesDeadline, region.exitToInterpreter(firstInstruction)), ...statements],
            localCount: cache.getLocalCount(),
            isEmpty: firstInstruction.isInterpreted,
        };
    };
};
