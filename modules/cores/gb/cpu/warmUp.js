import {activateMachine} from '../bus/directAccess.js';
import {createCartridge} from '../cartridge/cartridge.js';
import {HEADER} from '../cartridge/header.js';
import * as ADDRESS from '../constants/address.js';
import * as IO from '../constants/io.js';
import * as CPU from '../fields/cpu.js';
import * as PAIR from '../fields/pair.js';
import * as TIME from '../fields/time.js';
import {createMachine} from '../machine.js';
import {powerOn} from '../postBoot.js';
import {INSTRUCTIONS} from './instructionSet.js';
import {createInterpreterCalls, interpret} from './interpreter.js';
import {JUMP_BACK_IF_NOT_ZERO} from './microOperations.js';
import {deadline} from './sharedMemory.js';

/** As addresses these are ROM, OAM and work RAM; as low address bytes, a port and high RAM; as flags, all clear and all set. */
const FILL_BYTES = [0x0f, 0x70, 0xfe, 0xc1];
const CODE_ADDRESSES = [0, ADDRESS.VIDEO_RAM, ADDRESS.WORK_RAM, ADDRESS.HIGH_RAM];
const JUMP_TO_SELF = 0x4000fe18;
const DELAY_LOOP = 0x3d | (JUMP_BACK_IF_NOT_ZERO << 8);
const PREFIXED_INSTRUCTIONS = [0x06, 0x08, 0x10, 0x18, 0x20, 0x28, 0x30, 0x38, 0x40, 0x80].map((operation) => 0xcb | (operation << 8));
const LOOP_TICKS = 72;

let isWarm = false;
let nextInstruction = 0;

const createEmptyCalls = (fetchInstruction, emptyCall) => {
    const calls = createInterpreterCalls();

    for (const name of Object.keys(calls)) {
        calls[name] = name === 'fetchInstruction' ? fetchInstruction : emptyCall;
    }

    return calls;
};

const runEveryPath = (machine) => {
    const firstCalls = createEmptyCalls(
        () => nextInstruction,
        () => 0,
    );
    const secondCalls = createEmptyCalls(
        () => nextInstruction,
        () => 1,
    );
    const runInstruction = (instruction, fillByte, address, tickCount) => {
        for (const calls of [firstCalls, secondCalls]) {
            machine.registers.fill(fillByte);
            machine.io[IO.IE] = fillByte;
            machine.cpu[CPU.HAS_PREFETCH] = fillByte & 1;
            machine.isBusShared = (fillByte & 1) === 1;
            machine.pairs[PAIR.PC] = address;
            machine.times[TIME.NOW] = 0;
            deadline[0] = tickCount;
            nextInstruction = instruction & 0xffffff;
            interpret(machine, calls);
        }
    };

    machine.workRamView.setInt32(0, JUMP_TO_SELF, true);
    machine.ioView.setInt32(ADDRESS.HIGH_RAM & 0xff, JUMP_TO_SELF, true);

    for (const fillByte of FILL_BYTES) {
        const instructions = INSTRUCTIONS.flatMap(({opcodes}) => opcodes.slice(0, 8)).map((opcode) => opcode | (fillByte * 0x10100));

        [...instructions, ...PREFIXED_INSTRUCTIONS, DELAY_LOOP].forEach((instruction) => runInstruction(instruction, fillByte, ADDRESS.VIDEO_RAM, 0));
        CODE_ADDRESSES.forEach((address) => runInstruction(JUMP_TO_SELF, fillByte, address, LOOP_TICKS));
    }
};

/**
 * Runs every path of the interpreter once, on a scratch machine.
 * An engine optimizes only the paths that it has seen, and would recompile the whole switch each time a game reached a new one.
 * Two different callees make each call site polymorphic, which stops it from inlining the devices, whose own new paths would do the same.
 */
export const warmUpInterpreter = () => {
    if (isWarm) {
        return;
    }

    const machine = createMachine('gb', createCartridge(new Uint8Array(HEADER.END)), {});

    new DataView(machine.rom.buffer).setInt32(0, JUMP_TO_SELF, true);
    powerOn(machine);
    activateMachine(machine);

    // Engines record nothing during a function's first calls, so it takes a second round.
    runEveryPath(machine);
    runEveryPath(machine);
    isWarm = true;
};
