import {createCartridge} from '../cartridge/cartridge.js';
import {HEADER} from '../cartridge/header.js';
import {createMachine} from '../machine.js';
import {powerOn} from '../postBoot.js';
import {ADDRESS} from '../registers.js';
import {PAIR, TIME} from '../state.js';
import {createInterpreterCalls, interpret} from './interpreter.js';

/** As addresses these are ROM, OAM and work RAM; as low address bytes, a port and high RAM; as flags, each flag both set and clear. */
const FILL_BYTES = [0x00, 0x70, 0xfe, 0xc1, 0xaa];
const CODE_ADDRESSES = [0, ADDRESS.VIDEO_RAM, ADDRESS.WORK_RAM, ADDRESS.HIGH_RAM];
const PREFIX = 0xcb;
const JUMP_TO_SELF = 0x4000fe18;
const LOOP_TICKS = 200;

let isWarm = false;
let nextInstruction = 0;

const runInstruction = (machine, calls, instruction, tickCount) => {
    machine.times[TIME.NOW] = 0;
    machine.deadline = tickCount;
    nextInstruction = instruction & 0xffffff;
    interpret(machine, calls);
};

const runEveryPath = (machine, fetchInstruction, emptyCall) => {
    const calls = createInterpreterCalls();

    for (const name of Object.keys(calls)) {
        calls[name] = name === 'fetchInstruction' ? fetchInstruction : emptyCall;
    }

    for (const fillByte of FILL_BYTES) {
        for (let opcode = 0; opcode <= 0xff; opcode++) {
            for (const instruction of [opcode | (fillByte * 0x10100), PREFIX | (opcode << 8)]) {
                machine.registers.fill(fillByte);
                machine.pairs[PAIR.PC] = ADDRESS.VIDEO_RAM;
                runInstruction(machine, calls, instruction, 0);
            }
        }
    }

    for (const address of CODE_ADDRESSES) {
        machine.romView.setInt32(0, JUMP_TO_SELF, true);
        machine.workRamView.setInt32(0, JUMP_TO_SELF, true);
        machine.ioView.setInt32(ADDRESS.HIGH_RAM & 0xff, JUMP_TO_SELF, true);
        machine.pairs[PAIR.PC] = address;
        runInstruction(machine, calls, JUMP_TO_SELF, LOOP_TICKS);
    }
};

/**
 * Runs every path of the interpreter once, on a scratch machine.
 * An engine optimizes only the paths that it has seen, and would recompile the whole switch each time a game reached a new one.
 * Showing it two different callees also stops it from inlining the devices, whose own new paths would do the same.
 */
export const warmUpInterpreter = () => {
    if (isWarm) {
        return;
    }

    const machine = createMachine('gb', createCartridge(new Uint8Array(HEADER.END)), {});

    powerOn(machine);
    runEveryPath(
        machine,
        () => nextInstruction,
        () => 0,
    );
    runEveryPath(
        machine,
        () => nextInstruction,
        () => 1,
    );
    isWarm = true;
};
