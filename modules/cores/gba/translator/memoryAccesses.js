import {MISALIGNED_VARIANT} from '../bus/cpuPort.js';
import {MEMORY_CONTROL} from '../bus/io.js';
import {IO_START, REGION, ROM_PAGE_SIZE, getRegion, isRomRegion, isWorkRam} from '../bus/memoryMap.js';
import {getAccessOperation} from '../bus/timing.js';
import {add, and, isAtLeast, isAtLeastUnsigned, isConstant, isEqual, isNotEqual, or, shiftLeft, shiftRight, subtract, xor} from '../codegen/expressions.js';
import {callFunction, discard, loadField, loadMemory, runFunction, runIf, setLocal, storeField, storeMemory} from '../codegen/statements.js';
import {CLOCK} from '../scheduler.js';
import {WAITCNT} from '../systemControl.js';
import {getPageShift} from '../video/pages.js';
import {LAST_READ} from './blockCalls.js';

const {IO, PALETTE, ROM, SAVE} = REGION;
const REGISTER_LIST_BIT_COUNT = 16;
const REGION_MASK = 0xff << 24;

export const listSetBits = (mask, bitCount) => {
    const bits = [];

    for (let bit = 0; bit < bitCount; bit++) {
        if (mask & (1 << bit)) {
            bits.push(bit);
        }
    }

    return bits;
};

const isPlainForLoad = (region) => isWorkRam(region) || (region >= PALETTE && region < SAVE);
const isPlainForStore = (region, byteCount) => isWorkRam(region) || (region >= PALETTE && region < ROM && byteCount > 1);

/**
 * Translates loads and stores. Each is specialized to a region that the interpreter has seen it access, which makes its timing a constant.
 * Plain memory is accessed inline, and anything else through an imported function. `block` is the block being translated.
 */
export const createMemoryAccesses = (block, {clock, memory, workspace}) => {
    const {cache, emit} = block;

    /** Also true if `address` has a bit of `alignmentMask` set, which the same comparison tests for free. */
    const isOutsideRegion = (address, region, alignmentMask) => isNotEqual(and(address, REGION_MASK | alignmentMask), region << 24);

    /** `span` is the distance from `address` to the last access. Only a single access has an `alignmentMask`. */
    const isOutsidePlainMemory = (address, region, span, alignmentMask) => {
        const {mask, start, end} = memory.getMapping(region);

        if (span === 0 && end - start > mask) {
            return isOutsideRegion(address, region, alignmentMask);
        }

        const isOutside = isAtLeastUnsigned(subtract(address, ((region << 24) & ~mask) + start), Math.max(0, end - start - span));

        if (alignmentMask !== 0) {
            return or(isOutside, and(address, alignmentMask));
        }

        return span > 0 && isRomRegion(region) ? or(isOutside, isAtLeastUnsigned(and(address, ROM_PAGE_SIZE - 1), ROM_PAGE_SIZE - span)) : isOutside;
    };

    /** Returns null if the instruction is left to the interpreter. That includes the save chip, whose wait states games change often. */
    const selectRegion = (address, span, isPlain, allowsDevices, alignmentMask = 0) => {
        const seenRegions = listSetBits(isConstant(address) ? 1 << getRegion(address) : block.getSeenVariants(), SAVE);

        return block.selectVariant(allowsDevices ? seenRegions : seenRegions.filter(isPlain), (region) =>
            isPlain(region) ? isOutsidePlainMemory(address, region, span, alignmentMask) : isOutsideRegion(address, region, alignmentMask),
        );
    };

    const getOffset = (address, region, byteCount) => and(address, memory.getMapping(region).mask & -byteCount);

    const loadPlain = (region, offset, displacement, byteCount) => {
        const {base} = memory.getMapping(region);

        if (isRomRegion(region) && isConstant(offset)) {
            return memory.readPlain(base + offset + displacement, byteCount);
        }

        return cache.evaluate(loadMemory(byteCount, base + displacement, offset));
    };

    const hasReached = (time) => isAtLeast(add(loadField(clock, CLOCK.NOW), block.getCycleCount()), time);

    /** The interpreter performs any store that would land on translated code. */
    const guardTranslatedCode = (region, offset, wordCount) => {
        const mapBase = workspace.codeMap.byteOffset + memory.getMapping(region).base / 4;
        let codeFlags = 0;

        for (let index = 0; index < wordCount;) {
            const flagCount = [4, 2, 1].find((count) => index + count <= wordCount);

            codeFlags = or(loadMemory(flagCount, mapBase + index, shiftRight(offset, 2)), codeFlags);
            index += flagCount;
        }

        block.interpretIf(codeFlags);
    };

    /** Several words can reach into the next page. */
    const prepareVideoWrite = (region, offset, wordCount) => {
        const pages = shiftLeft(wordCount === 1 ? 0b01 : 0b11, shiftRight(offset, getPageShift(region)));

        emit(runIf(hasReached(loadField(workspace.nextDrawTime, 0)), [runFunction('drawPendingLines', block.getCycleCount())]));
        emit(storeField(workspace.writtenPages, region, or(loadField(workspace.writtenPages, region), pages)));
    };

    const prepareStores = (region, offset, wordCount) => {
        block.effects.hasWrites = true;

        if (isWorkRam(region)) {
            guardTranslatedCode(region, offset, wordCount);
        } else {
            prepareVideoWrite(region, offset, wordCount);
        }
    };

    const storePlain = (region, offset, displacement, value, byteCount) =>
        emit(storeMemory(byteCount, memory.getMapping(region).base + displacement, offset, value));

    const callDevice = (name, ...operands) => callFunction(name, ...operands, block.getProgramCounter(), block.getCycleCount());

    const readDevice = (address, byteCount) => {
        const loadLastRead = (field) => loadField(workspace.lastRead, field);
        const isOtherRead = or(xor(loadLastRead(LAST_READ.PROGRAM_COUNTER), block.getProgramCounter()), xor(loadLastRead(LAST_READ.ADDRESS), address));
        const hasExpired = hasReached(loadLastRead(LAST_READ.END_TIME));
        const value = cache.evaluate(loadLastRead(LAST_READ.VALUE));

        block.effects.deviceReadCount++;
        emit(runIf(or(isOtherRead, hasExpired), [setLocal(value, callDevice('readDevice', address, byteCount))]));

        return value;
    };

    const transferRegisters = (firstAddress, list, isStore, transferRegister) => {
        const listedRegisters = listSetBits(list, REGISTER_LIST_BIT_COUNT);
        const address = cache.evaluate(firstAddress);
        const isPlain = isStore ? (region) => isPlainForStore(region, 4) : isPlainForLoad;
        const region = selectRegion(address, (listedRegisters.length - 1) * 4, isPlain, false);

        if (region === null) {
            return;
        }

        const offset = cache.evaluate(getOffset(address, region, 4));

        if (isStore) {
            prepareStores(region, offset, listedRegisters.length);
        }

        listedRegisters.forEach((register, index) => {
            block.spendCycles(getAccessOperation(region, 4, index > 0));
            transferRegister(register, index, region, offset);
        });
    };

    /** Such a load needs no rotation, and is left to the interpreter if it is misaligned after all. */
    const isLoadAligned = (address) => !isConstant(address) && (block.getSeenVariants() & (1 << MISALIGNED_VARIANT)) === 0;

    return {
        isLoadAligned,

        load: (address, byteCount) => {
            const region = selectRegion(address, 0, isPlainForLoad, true, isLoadAligned(address) ? byteCount - 1 : 0);

            if (region === null) {
                return 0;
            }

            block.spendCycles(getAccessOperation(region, byteCount, false));

            return isPlainForLoad(region) ? loadPlain(region, getOffset(address, region, byteCount), 0, byteCount) : readDevice(address, byteCount);
        },

        store: (address, value, byteCount) => {
            const region = selectRegion(address, 0, (candidate) => isPlainForStore(candidate, byteCount), true);

            if (region === null) {
                return;
            }

            if (region === IO) {
                // New wait states invalidate the running code. Other writes may bring the deadline forward, which the next block checks.
                block.interpretIf(or(isEqual(and(address, ~3), IO_START + WAITCNT), isAtLeast(address, IO_START + MEMORY_CONTROL)));
                block.endAfterInstruction();
            }

            block.spendCycles(getAccessOperation(region, byteCount, false));

            if (isPlainForStore(region, byteCount)) {
                const offset = cache.evaluate(getOffset(address, region, byteCount));

                prepareStores(region, offset, 1);
                storePlain(region, offset, 0, value, byteCount);
            } else {
                block.effects.hasWrites = true;
                emit(discard(callDevice('writeDevice', address, value, byteCount)));
            }
        },

        loadRegisters: (firstAddress, list) =>
            transferRegisters(firstAddress, list, false, (register, index, region, offset) =>
                block.setRegister(register, loadPlain(region, offset, index * 4, 4)),
            ),

        storeRegisters: (firstAddress, list, getValue) =>
            transferRegisters(firstAddress, list, true, (register, index, region, offset) =>
                storePlain(region, offset, index * 4, getValue(register, index), 4),
            ),
    };
};
