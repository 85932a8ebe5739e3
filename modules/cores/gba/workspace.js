/* global WebAssembly */
import {createMachineState} from '../shared/machineState.js';
import {MAX_ROM_SIZE, REGION_COUNT} from './bus/memoryMap.js';
import {TIMING_TABLE_LENGTH} from './bus/timing.js';
import {LAST_READ} from './translator/hostFunctions.js';

const PAGE_SIZE = 0x10000;

export const ENTRY_TABLE_LENGTH = 0x40000;

const roundUpToPage = (byteLength) => Math.ceil(byteLength / PAGE_SIZE) * PAGE_SIZE;

/**
 * Allocates the buffer that translated code can address. Pages that are never touched take no memory.
 * It begins with the machine state, which is followed by what a snapshot leaves out:
 *   timingTable           the bus timing for the current WAITCNT
 *   writtenPages          for each region of video memory, the pages written since the renderer last looked
 *   nextDrawTime          from when a write to video memory must wait for a line to be drawn
 *   codeMap               a nonzero byte for each word of the state that has been translated
 *   lastRead, entryTable  see the translator's hostFunctions.js and dispatcher.js
 *   romSpace              the ROM
 */
export const createWorkspace = (stateParts, usesWebAssembly) => {
    const workspace = {};

    const allocateBuffer = (stateByteLength) => {
        const sections = [
            {name: 'timingTable', ArrayType: Uint16Array, length: TIMING_TABLE_LENGTH},
            {name: 'writtenPages', ArrayType: Int32Array, length: REGION_COUNT},
            {name: 'nextDrawTime', ArrayType: Int32Array, length: 1},
            {name: 'codeMap', ArrayType: Uint8Array, length: stateByteLength / 4},
            {name: 'lastRead', ArrayType: Int32Array, length: Object.keys(LAST_READ).length},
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
