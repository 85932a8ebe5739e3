import * as DIRECT_INDEX from './constants/directIndex.js';
import {directMemory} from './cpu/sharedMemory.js';
import {createFixedArray} from './fixedArray.js';
import {defineStateParts} from './state.js';
import {MONOCHROME_TIMING} from './timing.js';
import {MAX_LINE_OBJECTS} from './video/geometry.js';

// Every hardware function works on the active machine, whose registers and memories are the arrays below.
// They never change identity, so engines address them with no type check, length check or pointer load.
// `activateMachine` copies a machine's state into them, after copying out that of the previous one.

const COLOR_PARTS = defineStateParts(true, {ramByteLength: 0});

/** The state parts that have a working copy here, by name. */
export const workingParts = new Map();

const addWorkingPart = (name, array = createFixedArray(COLOR_PARTS[name].ArrayType, COLOR_PARTS[name].length)) => {
    workingParts.set(name, array);

    return array;
};

export const registers = addWorkingPart('registers', directMemory.subarray(DIRECT_INDEX.REGISTERS, DIRECT_INDEX.FETCHED_INSTRUCTION));
export const cpu = addWorkingPart('cpu');
export const events = addWorkingPart('events');
export const times = addWorkingPart('times');
export const system = addWorkingPart('system');
export const serial = addWorkingPart('serial');
export const oamDma = addWorkingPart('oamDma');
export const vramDma = addWorkingPart('vramDma');
export const video = addWorkingPart('video');
export const mapper = addWorkingPart('mapper');
export const scannedObjects = addWorkingPart('scannedObjects');
export const lineWrites = addWorkingPart('lineWrites');
export const paletteRam = addWorkingPart('paletteRam');
export const oam = addWorkingPart('oam', directMemory.subarray(DIRECT_INDEX.OAM, DIRECT_INDEX.IO));
export const workRam = addWorkingPart('workRam', directMemory.subarray(DIRECT_INDEX.WORK_RAM, DIRECT_INDEX.ROM_CACHE));
export const io = addWorkingPart('io', directMemory.subarray(DIRECT_INDEX.IO, DIRECT_INDEX.WORK_RAM));

// Wider views of the same bytes.
export const pairs = new Uint16Array(registers.buffer);
export const registerWords = new Int32Array(registers.buffer);
export const paletteColors = new Uint16Array(paletteRam.buffer);

/** For each half of the ROM area, what to add to an address to get an index in `machine.rom`. Derived from the mapper's registers. */
export const romOffsets = createFixedArray(Int32Array, 2);

/** Scratch memory that `selectLineObjects` fills. */
export const lineObjects = createFixedArray(Int32Array, MAX_LINE_OBJECTS);

/** The active machine's other properties. */
export const machine = {
    isColor: false,
    isColorMode: false,
    host: null,
    cartridge: null,
    state: null,
    rom: null,
    ports: null,
    sound: null,
    screen: null,

    // State parts that are used in place.
    wallTimes: null,
    mapperMemory: null,
    videoRam: null,
    cartridgeRam: null,

    // Derived from the state by `refreshDerivedState`.
    timing: MONOCHROME_TIMING,
    nextEventTime: 0,
    isBusShared: false,

    // Working values and output of the current frame.
    isDrawing: false,
    isVideoObserved: true,
    isOutputOpen: false,
    hasFrameEnded: false,
    hasSaveChanged: false,
    hasMotorRun: false,
};
