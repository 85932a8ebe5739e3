import {BIOS_SIZE, REGION, getRegion, isRomRegion, isWorkRam} from '../bus/memoryMap.js';
import {isLess} from '../codegen/expressions.js';
import {branchTo, createBlock, createLoop, getLocal, runAll, runIf, setLocal} from '../codegen/statements.js';
import {VECTOR} from '../cpu/registers.js';
import {createBlockTranslator} from './blockTranslator.js';
import {OUTCOME, describeRegionEnd} from './dispatcher.js';
import {COUNT_SHIFT, RECORD} from './profile.js';
import {REGION_PARAMETER_COUNT} from './registerCache.js';

/** Code joins a region once it has run this many times. */
const WARM_COUNT = 16;

/** A region takes no new blocks beyond this size, which is about 200 instructions. It bounds the steps that encode and compile the region. */
const FULL_STATEMENT_COUNT = 850;

/** The blocks for an instruction's other timing variants are always added. Beyond this size they are not extended, so that they cannot multiply. */
const OVERFULL_STATEMENT_COUNT = 1100;
const STEP_STATEMENT_COUNT = 64;

/** A function has a fixed cost in each of an engine's compilers, so a region below this size takes further seeds. */
const SMALL_STATEMENT_COUNT = 150;

const LABEL_PARAMETER = getLocal(0);

const getLocationKey = ({address, size, busState, variantIndex}) => ((address + (size >> 2)) * 256 + busState) * 16 + variantIndex;

/** Processors predict a binary search better than a jump table. */
const describeLabelSearch = (blocks) => {
    const middle = blocks.length >> 1;

    if (middle === 0) {
        return [branchTo(blocks[0])];
    }

    return [runIf(isLess(LABEL_PARAMETER, blocks[middle].label), describeLabelSearch(blocks.slice(0, middle))), ...describeLabelSearch(blocks.slice(middle))];
};

/** Lays the blocks out in address order. A forward branch is direct, and a backward one goes through the search at the function's start. */
const linkBlocks = (blocks) => {
    const dispatchLabel = {};

    blocks.sort((left, right) => left.start.address - right.start.address || left.start.variantIndex - right.start.variantIndex);
    blocks.forEach((block, label) => {
        block.label = label;
    });

    let statements = describeLabelSearch(blocks);

    for (const block of blocks) {
        const isLoop = block.links.some(({target}) => target === block);

        for (const {target, linkStatements} of block.links) {
            linkStatements.push(...(target.label >= block.label ? [branchTo(target)] : [setLocal(LABEL_PARAMETER, target.label), branchTo(dispatchLabel)]));
        }

        statements = [createBlock(block, statements), isLoop ? createLoop(block, block.code.statements) : runAll(block.code.statements)];
    }

    return [createLoop(dispatchLabel, statements)];
};

/**
 * A region is one function: the blocks that have run and that its seeds reach by direct branches and predicted jumps.
 * `hasEntry(location)` says whether another region already has a block for a location.
 */
export const createRegionBuilder = (views, {memory, workspace, profile, hasEntry}) => {
    const translateBlock = createBlockTranslator(views, {memory, workspace, profile});

    /** The instruction and the two that are fetched behind it must be in memory whose changes are tracked. */
    const isTranslatable = (address, size) => {
        const region = getRegion(address);

        if (profile.getRecord(address) & (RECORD.IS_EXCLUDED | RECORD.IS_IDLE_LOOP)) {
            return false;
        }

        if (region === REGION.BIOS) {
            return address + 3 * size <= BIOS_SIZE;
        }

        return (isWorkRam(region) || isRomRegion(region)) && memory.getPlainLength(address) >= 3 * size;
    };

    const isWarm = (address, size) => profile.getRecord(address) >> COUNT_SHIFT >= WARM_COUNT && isTranslatable(address, size);

    /** Yields between blocks, and returns null if `canResume()` is false afterwards. `takeExtraSeed(instructions)` gives a location outside those, or null. */
    function* buildRegion(seed, canResume, takeExtraSeed) {
        const blocksByKey = new Map();
        const instructions = [];
        let statementCount = 0;
        let translatedBlockCount = 0;
        let stepEndCount = STEP_STATEMENT_COUNT;
        let currentBlock = null;

        const addBlock = ({address, size, busState, variantIndex}) => {
            const block = {start: {address, size, busState, variantIndex}, links: [], code: null, label: 0};

            blocksByKey.set(getLocationKey(block.start), block);

            return block;
        };

        // An interrupt can come on every line and cross five regions each time, so the one at its vector takes its own copy of the game's handler.
        const isInterruptPath = seed.address === VECTOR.IRQ;
        const canInclude = (address, size, isInOtherRegion) =>
            statementCount < FULL_STATEMENT_COUNT &&
            (isInterruptPath || (getRegion(address) === getRegion(seed.address) && !isInOtherRegion)) &&
            isWarm(address, size);
        const canAddBlock = (location) => location.variantIndex > 0 || canInclude(location.address, location.size, hasEntry(location));

        const region = {
            addInstruction: ({address, size, opcode}) => instructions.push({address, size, opcode}),
            canExtendBlock: (address, size) =>
                statementCount < OVERFULL_STATEMENT_COUNT && isWarm(address, size) && !(profile.getRecord(address) & RECORD.IS_JUMP_TARGET),
            canReach: (address, size) => canInclude(address, size, (profile.getRecord(address) & RECORD.IS_TRANSLATED) !== 0),
            jumpTo: (target, busState) => describeRegionEnd(views, OUTCOME.JUMP, {address: target, busState}),
            exitToInterpreter: (instruction) => describeRegionEnd(views, OUTCOME.INTERPRET, instruction),

            goTo: (location) => {
                const target = blocksByKey.get(getLocationKey(location)) ?? (canAddBlock(location) ? addBlock(location) : null);
                const linkStatements = [];

                if (target === null) {
                    return describeRegionEnd(views, OUTCOME.CONTINUE, location);
                }

                currentBlock.links.push({target, linkStatements});

                return [runAll(linkStatements)];
            },
        };

        addBlock(seed);

        // Iterating over a Map also visits the blocks that are added meanwhile.
        for (currentBlock of blocksByKey.values()) {
            if (statementCount >= stepEndCount) {
                stepEndCount = statementCount + STEP_STATEMENT_COUNT;
                yield;

                if (!canResume()) {
                    return null;
                }
            }

            currentBlock.code = translateBlock(currentBlock.start, region);
            statementCount += currentBlock.code.statements.length;
            translatedBlockCount++;

            const hasEndedSmall = translatedBlockCount === blocksByKey.size && statementCount < SMALL_STATEMENT_COUNT;
            const extraSeed = hasEndedSmall ? takeExtraSeed(instructions) : null;

            if (extraSeed !== null) {
                addBlock(extraSeed);
            }
        }

        const blocks = [...blocksByKey.values()];
        const statements = linkBlocks(blocks);
        const localCount = Math.max(...blocks.map(({code}) => code.localCount));
        const entries = blocks.filter(({start, code}) => start.variantIndex === 0 && !code.isEmpty).map(({start, label}) => ({location: start, label}));

        return {instructions, entries, source: {parameterCount: REGION_PARAMETER_COUNT, localCount, statements}};
    }

    return {isTranslatable, buildRegion};
};
