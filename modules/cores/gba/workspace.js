/* global WebAssembly */
import {createMachineState, defineArrayPart, defineFieldPart} from '../shared/machineState.js';
import {CODE_WINDOW} from './bus/cpuPort.js';
import {BIOS_SIZE, MAX_ROM_SIZE, REGION_COUNT} from './bus/memoryMap.js';
import {TIMING_TABLE_LENGTH} from './bus/timing.js';
import {WASM_PAGE_SIZE} from './codegen/wasmModule.js';
import {REGISTER_LOG_CAPACITY} from './display/registerLog.js';
import {ENTRY_TABLE_LENGTH} from './translator/entryTable.js';
import {LAST_READ} from './translator/blockCalls.js';
import {RECORD_COUNT} from './translator/profile.js';

const SECTION_ALIGNMENT = 16;
const ONE_WORD = defineArrayPart(Int32Array, 1);
const WORD_PER_TOP_BYTE = defineArrayPart(Int32Array, 256);

const roundUp = (byteLength, alignment) => Math.ceil(byteLength / alignment) * alignment;

const defineSections = (stateByteLength) => ({
    // See stability.js and bus/cpuPort.js.
    stableUntil: ONE_WORD,
    seenVariants: ONE_WORD,
    codeWindow: defineFieldPart(CODE_WINDOW),

    // For each region of video memory, the pages written since the renderer last looked, and from when a write must wait for a line to be drawn.
    writtenPages: defineArrayPart(Int32Array, REGION_COUNT),
    nextDrawTime: ONE_WORD,

    // See display/registerLog.js.
    loggedWriteCount: ONE_WORD,
    loggedTimes: defineArrayPart(Int32Array, REGISTER_LOG_CAPACITY),
    loggedOffsets: defineArrayPart(Uint8Array, REGISTER_LOG_CAPACITY),
    loggedValues: defineArrayPart(Uint16Array, REGISTER_LOG_CAPACITY),

    // The address decoder's map of plain memory, and the bus timing for the current WAITCNT.
    regionMasks: WORD_PER_TOP_BYTE,
    regionStarts: WORD_PER_TOP_BYTE,
    regionEnds: WORD_PER_TOP_BYTE,
    regionBases: WORD_PER_TOP_BYTE,
    timingTable: defineArrayPart(Uint16Array, TIMING_TABLE_LENGTH),

    // The translator's. `codeMap` has a nonzero byte for each word of the state that has been translated.
    lastRead: defineFieldPart(LAST_READ),
    codeMap: defineArrayPart(Uint8Array, stateByteLength / 4),
    entryTable: defineArrayPart(Int32Array, ENTRY_TABLE_LENGTH),

    // See translator/profile.js and profiler.js.
    interruptReturnAddress: ONE_WORD,
    recordMasks: WORD_PER_TOP_BYTE,
    recordBases: WORD_PER_TOP_BYTE,
    records: defineArrayPart(Int32Array, RECORD_COUNT),
    jumpTargets: defineArrayPart(Int32Array, RECORD_COUNT),
    seedCosts: defineArrayPart(Int32Array, RECORD_COUNT),

    biosWords: defineArrayPart(Int32Array, BIOS_SIZE / 4),
    romSpace: defineArrayPart(Uint8Array, MAX_ROM_SIZE),
});

/**
 * Allocates the buffer that generated code can address. It begins with the machine state, which is followed by the sections
 * that a snapshot leaves out. Pages that are never touched take no memory.
 */
export const createWorkspace = (stateParts, usesWebAssembly) => {
    let workspace = null;

    const allocateBuffer = (stateByteLength) => {
        let byteLength = stateByteLength;

        const sections = Object.entries(defineSections(stateByteLength)).map(([name, {ArrayType, length}]) => {
            const byteOffset = roundUp(byteLength, SECTION_ALIGNMENT);

            byteLength = byteOffset + length * ArrayType.BYTES_PER_ELEMENT;

            return {name, ArrayType, byteOffset, length};
        });
        const pageCount = Math.ceil(byteLength / WASM_PAGE_SIZE);
        const wasmMemory = usesWebAssembly ? new WebAssembly.Memory({initial: pageCount, maximum: pageCount}) : null;
        const buffer = wasmMemory?.buffer ?? new ArrayBuffer(byteLength);
        const sectionViews = sections.map(({name, ArrayType, byteOffset, length}) => [name, new ArrayType(buffer, byteOffset, length)]);

        workspace = {
            wasmMemory,
            bytes: new Uint8Array(buffer),
            halfwords: new Uint16Array(buffer),
            words: new Int32Array(buffer),
            ...Object.fromEntries(sectionViews),
        };

        return buffer;
    };

    return {state: createMachineState('gba', stateParts, allocateBuffer), workspace};
};
