/* global WebAssembly */
import {createMachineState} from '../shared/machineState.js';
import {MAX_ROM_SIZE, REGION_COUNT} from './bus/memoryMap.js';
import {TIMING_TABLE_LENGTH} from './bus/timing.js';

const PAGE_SIZE = 0x10000;

export const ENTRY_TABLE_LENGTH = 0x40000;

const roundUpToPage = (byteLength) => Math.ceil(byteLength / PAGE_SIZE) * PAGE_SIZE;

/**
 * Allocates the buffer that translated code can address. It begins with the machine state, which is followed by what a snapshot leaves out:
 * `timingTable` for the current WAITCNT, `writtenRegions` with a flag that tells the renderer of a write, `codeMap` with a nonzero
 * byte for each word of state that has been translated, the translator's `entryTable`, and `romSpace`. Pages that are never touched take no memory.
 */
export const createWorkspace = (stateParts, usesWebAssembly) => {
    const workspace = {};

    const allocateBuffer = (stateByteLength) => {
        const sections = [
            {name: 'timingTable', ArrayType: Uint16Array, length: TIMING_TABLE_LENGTH},
            {name: 'writtenRegions', ArrayType: Uint8Array, length: REGION_COUNT},
            {name: 'codeMap', ArrayType: Uint8Array, length: stateByteLength / 4},
            {name: 'entryTable', ArrayType: Int32Array, length: ENTRY_TABLE_LENGTH},
            {name: 'romSpace', ArrayType: Uint8Array, length: MAX_ROM_SIZE},
        ];
        let byteLength = roundUpToPage(stateByteLength);

        for (const section of sections) {
            section.byteOffset = byteLength;
            byteLength += roundUpToPage(section.length * section.ArrayType.BYTES_PER_ELEMENT);
        }

        const pageCount = byteLength / PAGE_SIZE;
        const wasmMemory = usesWebAssembly ? new WebAssembly.Memory({initial: pageCount, maximum: pageCount}) : null;
        const buffer = wasmMemory?.buffer ?? new ArrayBuffer(byteLength);

        Object.assign(workspace, {wasmMemory, bytes: new Uint8Array(buffer), halfwords: new Uint16Array(buffer), words: new Int32Array(buffer)});

        for (const {name, ArrayType, byteOffset, length} of sections) {
            workspace[name] = new ArrayType(buffer, byteOffset, length);
        }

        return buffer;
    };

    return {state: createMachineState('gba', stateParts, allocateBuffer), workspace};
};
