import {cpu, io, machine, pairs, registers} from '../activeMachine.js';
import {readBus, readBusWhileStepping, writeBus} from '../bus/bus.js';
import {readPort, writePort} from '../bus/ports.js';
import * as DIRECT_INDEX from '../constants/directIndex.js';
import * as CPU from '../fields/cpu.js';
import * as PAIR from '../fields/pair.js';
import {corruptOamByWrite} from '../video/oamCorruption.js';
import * as busOperations from './busOperations.js';
import {compileFunction} from './compile.js';
import {listInstructions} from './instructionSet.js';
import {CURRENT_TIME} from './microOperations.js';
import {deadline, directMemory, stableTicks} from './sharedMemory.js';

// The interpreter's slow paths, which are the only ones that reach a device.

const SCOPE = {corruptOamByWrite, cpu, deadline, io, pairs, readBus, readBusWhileStepping, registers, stableTicks, writeBus};
const fetchedWord = new Int32Array(directMemory.buffer, DIRECT_INDEX.FETCHED_INSTRUCTION, 1);
const DEVICE_CALL = /readBus|writeBus|corruptOamByWrite/;
const INSTRUCTIONS = listInstructions(busOperations);
const INDEXES_BY_OPCODE = Array.from({length: 0x100}, (_, opcode) => INSTRUCTIONS.findIndex(({opcodes}) => opcodes.includes(opcode)));
const BYTE_LENGTHS = Uint8Array.from(INDEXES_BY_OPCODE, (index) => INSTRUCTIONS[index].byteLength);

/** `instruction` has the opcode in its low byte. */
export const storeFetchedInstruction = (instruction) => {
    fetchedWord[0] = instruction;
};

/** Reads each byte of the instruction at `pc` on its own cycle, and leaves them where the interpreter can run them. */
const fetchInstruction = (pc, time) => {
    let instruction = cpu[CPU.HAS_PREFETCH] ? cpu[CPU.PREFETCHED_OPCODE] : readBus(pc, time);
    const byteLength = BYTE_LENGTHS[instruction];

    cpu[CPU.HAS_PREFETCH] = 0;

    for (let index = 1; index < byteLength; index++) {
        instruction |= readBus((pc + index) & 0xffff, time + index * machine.timing.cycle) << (index * 8);
    }

    storeFetchedInstruction(instruction);
};

const compileHandler = ({opcodes, source}) => {
    const body = `let address = 0, value = 0, result = 0, cyclesLeft = 0; jumped: {${source}} pairs[${PAIR.PC}] = pc; return ${CURRENT_TIME};`;

    return compileFunction(`runOpcode${opcodes[0].toString(16)}(opcode, operand, pc, endTime, cycleShift)`, body, SCOPE);
};

const HANDLERS = INSTRUCTIONS.map((instruction) => (DEVICE_CALL.test(instruction.source) ? compileHandler(instruction) : null));

/** A handler runs an instruction that has been fetched, stores PC and returns the new time. */
export const createBusPaths = () => ({fetchInstruction, readPort, writePort, handlers: Array.from(INDEXES_BY_OPCODE, (index) => HANDLERS[index])});
