import * as CPU_MODE from '../constants/cpuMode.js';
import * as DIRECT_INDEX from '../constants/directIndex.js';
import * as IO from '../constants/io.js';
import * as CPU from '../fields/cpu.js';
import * as PAIR from '../fields/pair.js';
import * as REGISTER from '../fields/register.js';
import {NEVER} from '../timing.js';

// The machine cycles from which instructions are built, as JavaScript source. Each takes one from `cyclesLeft`.
// Those that access memory have two forms, in `directOperations.js` and `busOperations.js`.
// A `break` with a label takes one of the exits in `interpreter.js`.

const DELAY_LOOP_CYCLES = 4;
const HIGH_BYTE = `directMemory[${DIRECT_INDEX.IO} + operand]`;
const EXIT = 'deadline[0] = 0; break runEnded;';

export const A = `registers[${REGISTER.A}]`;
export const SP = `pairs[${PAIR.SP}]`;
export const JUMP_BACK_IF_NOT_ZERO = 0xfd20;

/** The start of the next cycle. The mask proves to the engine that it is a small integer, which needs no boxing. */
export const CURRENT_TIME = `((endTime - (cyclesLeft << cycleShift)) & ${NEVER})`;

export const emitIdle = (cycleCount) => `cyclesLeft = (cyclesLeft - ${cycleCount}) | 0;`;

export const emitCodeByte = (offset) => `directMemory[(codeIndex + ${offset}) | 0]`;

export const IDLE = emitIdle(1);
export const DISABLE_INTERRUPTS = `cpu[${CPU.IME}] = 0;`;
export const ENABLE_INTERRUPTS_LATER = `cpu[${CPU.IS_ENABLE_PENDING}] = 1; ${EXIT}`;

/** A jump must follow, which makes the interpreter read the deadline again. */
export const ENABLE_INTERRUPTS = `cpu[${CPU.IME}] = 1; if (io[${IO.IF}] & io[${IO.IE}]) {deadline[0] = 0;}`;

export const emitModeChange = (modeName) => `cpu[${CPU.MODE}] = ${CPU_MODE[modeName]}; ${EXIT}`;

/** Accumulates the changed bits in `changes`, which tells the polling-loop check that an iteration changed memory. */
export const emitStore = (target, value) => `value = ${value}; changes |= ${target} ^ value; ${target} = value; ${IDLE}`;

const emitBusCheck = (tableIndex) => `directMemory[${tableIndex} + operand] & directMemory[${DIRECT_INDEX.BUS_REASONS}]`;

export const emitLoadHigh = (lowByte) =>
    `operand = ${lowByte}; if (${emitBusCheck(DIRECT_INDEX.READ_REASONS)}) {break readsPort;} ${A} = ${HIGH_BYTE}; ${IDLE}`;

export const emitStoreHigh = (lowByte) =>
    `operand = ${lowByte}; if (${emitBusCheck(DIRECT_INDEX.WRITE_REASONS)}) {break writesPort;} ${emitStore(HIGH_BYTE, A)}`;

/** Leaves the run of consecutive instructions. */
export const emitJump = (target) => `pc = ${target}; break jumped;`;

/** A backward jump leaves through the polling-loop check. */
export const emitLoopJump = (target) => `
    address = pc;
    pc = ${target};
    ${IDLE}
    if (pc < address) {
        break jumpedBack;
    }
    break jumped;`;

/** Skips all but the last iteration of `dec r; jr nz, -3`, the usual delay loop, or as many iterations as fit before the deadline. */
export const emitDelayLoopSkip = (register) => `
    if ((${emitCodeByte(0)} | (${emitCodeByte(1)} << 8)) === ${JUMP_BACK_IF_NOT_ZERO}) {
        value = Math.max(0, Math.min((${register} - 1) & 0xff, (((deadline[0] - ${CURRENT_TIME}) >> cycleShift) / ${DELAY_LOOP_CYCLES}) | 0));
        ${emitIdle(`value * ${DELAY_LOOP_CYCLES}`)}
        ${register} -= value;
    }`;
