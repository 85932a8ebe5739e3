import {cpu, io, machine, pairs, registers} from '../activeMachine.js';
import {readBus, readBusWhileStepping, writeBus} from '../bus/bus.js';
import {readPort, writePort} from '../bus/ports.js';
import * as CPU from '../fields/cpu.js';
import * as PAIR from '../fields/pair.js';
import {corruptOamByWrite} from '../video/oamCorruption.js';
import * as busOperations from './busOperations.js';
import {compileFunction} from './compile.js';
import {listInstructions} from './instructionSet.js';
import {deadline, stableTicks} from './sharedMemory.js';

// The interpreter's slow paths, which are the only ones that reach a device.

const SCOPE = {corruptOamByWrite, cpu, deadline, io, pairs, readBus, readBusWhileStepping, registers, stableTicks, writeBus};
const DEVICE_CALL = /readBus|writeBus|corruptOamByWrite/;
const INSTRUCTIONS = listInstructions(busOperations);
const INDEXES_BY_OPCODE = Array.from({length: 0x100}, (_, opcode) => INSTRUCTIONS.findIndex(({opcodes}) => opcodes.includes(opcode)));
const BYTE_LENGTHS = Uint8Array.from(INDEXES_BY_OPCODE, (index) => INSTRUCTIONS[index].byteLength);

/** Returns the opcode in the low byte and its operands above it, each read on its own cycle. */
const fetchInstruction = (pc, time) => {
    let instruction = cpu[CPU.HAS_PREFETCH] ? cpu[CPU.PREFETCHED_OPCODE] : readBus(pc, time);
    const byteLength = BYTE_LENGTHS[instruction];

    cpu[CPU.HAS_PREFETCH] = 0;

    for (let index = 1; index < byteLength; index++) {
        instruction |= readBus((pc + index) & 0xffff, time + index * machine.timing.cycle) << (index * 8);
    }

    return instruction;
};

const compileHandler = ({opcodes, source}) => {
    const body = `let address = 0, value = 0, result = 0; jumped: {${source}} pairs[${PAIR.PC}] = pc; return time;`;

    return compileFunction(`runOpcode${opcodes[0].toString(16)}(instruction, pc, time, cycle)`, body, SCOPE);
};

const HANDLERS = INSTRUCTIONS.map((instruction) => (DEVICE_CALL.test(instruction.source) ? compileHandler(instruction) : null));

/** A handler runs an instruction that has been fetched, stores PC and returns the new time. */
export const createBusPaths = () => ({fetchInstruction, readPort, writePort, handlers: Array.from(INDEXES_BY_OPCODE, (index) => HANDLERS[index])});
