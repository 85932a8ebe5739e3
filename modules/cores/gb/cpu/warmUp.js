import {io, pairs, registers, times} from '../activeMachine.js';
import {unmapAllPages} from '../bus/directAccess.js';
import * as ADDRESS from '../constants/address.js';
import * as BUS_REASON from '../constants/busReason.js';
import * as DIRECT_INDEX from '../constants/directIndex.js';
import * as IO from '../constants/io.js';
import {PAGE_SHIFT} from '../constants/memory.js';
import * as PAIR from '../fields/pair.js';
import * as TIME from '../fields/time.js';
import {deactivateMachine} from '../machine.js';
import {MONOCHROME_TIMING} from '../timing.js';
import {createBusPaths, storeFetchedInstruction} from './busPaths.js';
import {DIRECT_INSTRUCTIONS, interpret} from './interpreter.js';
import {JUMP_BACK_IF_NOT_ZERO} from './microOperations.js';
import {deadline, directMemory, readOffsets, writeOffsets} from './sharedMemory.js';

/** As addresses these are unmapped and work RAM; as low address bytes, a port and high RAM; as flags, each is clear in some and set in others. */
const FILL_BYTES = [0x0f, 0x70, 0xfe, 0xc1];
const JUMP_TO_SELF = [0x18, 0xfe];
const DELAY_LOOP = 0x3d | (JUMP_BACK_IF_NOT_ZERO << 8);
const PREFIXED_INSTRUCTIONS = [0x06, 0x08, 0x10, 0x18, 0x20, 0x28, 0x30, 0x38, 0x40, 0x80].map((operation) => 0xcb | (operation << 8));
const LOOP_TICKS = 128;

let isWarm = false;
let nextInstruction = 0;

const createEmptyBusPaths = (fetchInstruction, emptyCall) => {
    const busPaths = createBusPaths();

    busPaths.handlers.fill(emptyCall);

    return Object.assign(busPaths, {fetchInstruction, readPort: emptyCall, writePort: emptyCall});
};

/** Two different callees make each call site polymorphic, which stops engines from inlining the devices. */
const EMPTY_BUS_PATHS = [
    createEmptyBusPaths(
        () => storeFetchedInstruction(nextInstruction),
        () => 0,
    ),
    createEmptyBusPaths(
        () => storeFetchedInstruction(nextInstruction),
        () => 1,
    ),
];

const runFrom = (address, fillByte, tickCount) => {
    for (const busPaths of EMPTY_BUS_PATHS) {
        registers.fill(fillByte);
        io[IO.IF] = io[IO.IE] = fillByte;
        pairs[PAIR.PC] = address;
        times[TIME.NOW] = 0;
        deadline[0] = tickCount;
        interpret(busPaths, MONOCHROME_TIMING.cycleShift);
    }
};

const runEveryPath = () => {
    for (const fillByte of FILL_BYTES) {
        const instructions = DIRECT_INSTRUCTIONS.flatMap(({opcodes}) => opcodes.slice(0, 8)).map((opcode) => opcode | (fillByte * 0x10100));

        for (nextInstruction of [...instructions, ...PREFIXED_INSTRUCTIONS, DELAY_LOOP]) {
            runFrom(ADDRESS.VIDEO_RAM, fillByte, 0);
        }

        io.set(JUMP_TO_SELF, IO.HIGH_RAM);
        runFrom(ADDRESS.HIGH_RAM, fillByte, LOOP_TICKS);
    }
};

/**
 * Runs every path of the interpreter once, with no machine active.
 * An engine optimizes only the paths that it has seen, and would recompile the whole switch each time a game reached a new one.
 */
export const warmUpInterpreter = () => {
    if (isWarm) {
        return;
    }

    deactivateMachine();
    directMemory[DIRECT_INDEX.BUS_REASONS] = BUS_REASON.ALWAYS;
    unmapAllPages();

    for (const offsets of [readOffsets, writeOffsets]) {
        offsets[ADDRESS.WORK_RAM >> PAGE_SHIFT] = DIRECT_INDEX.WORK_RAM - ADDRESS.WORK_RAM;
    }

    // Engines record nothing during a function's first calls, so it takes a second round.
    runEveryPath();
    runEveryPath();
    isWarm = true;
};
