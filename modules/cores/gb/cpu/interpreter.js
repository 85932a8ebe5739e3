import {cpu, io, pairs, registerWords, registers, times} from '../activeMachine.js';
import * as ADDRESS from '../constants/address.js';
import * as DIRECT_INDEX from '../constants/directIndex.js';
import {PAGE_MASK, PAGE_SHIFT} from '../constants/memory.js';
import * as CPU from '../fields/cpu.js';
import * as PAIR from '../fields/pair.js';
import * as TIME from '../fields/time.js';
import {NEVER} from '../timing.js';
import {compileFunction} from './compile.js';
import * as directOperations from './directOperations.js';
import {listInstructions} from './instructionSet.js';
import {A, CURRENT_TIME, IDLE, emitCodeByte, emitIdle} from './microOperations.js';
import {getSkippableTicks} from './pollingLoop.js';
import * as sharedMemory from './sharedMemory.js';

const SCOPE = {...sharedMemory, cpu, getSkippableTicks, io, pairs, registerWords, registers, times};

export const DIRECT_INSTRUCTIONS = listInstructions(directOperations);

const OPERAND_LOADS = {1: '', 2: `operand = ${emitCodeByte(1)};`, 3: `operand = ${emitCodeByte(1)} | (${emitCodeByte(2)} << 8);`};
const UPDATE_PC = 'pc = (codeIndex - codeOffset) & 0xffff;';

const emitCase = ({opcodes, byteLength, source}) => `
    ${opcodes.map((opcode) => `case ${opcode}:`).join(' ')}
        ${OPERAND_LOADS[byteLength]}
        codeIndex = (codeIndex + ${byteLength}) | 0;
        ${emitIdle(byteLength)}
        ${/\bpc\b/.test(source) ? UPDATE_PC : ''}
        ${source}
        break;`;

/**
 * A run is a series of consecutive instructions in `directMemory`. It lasts for `cyclesLeft` cycles, which end at `endTime`.
 * PC advances by at most a byte a cycle, so that one count covers both the deadline and the end of the page.
 */
const START_RUN = `
    let codeOffset = pc >= ${ADDRESS.HIGH_RAM} ? ${DIRECT_INDEX.IO - ADDRESS.IO} : readOffsets[pc >> ${PAGE_SHIFT}];
    const byteCount = ${PAGE_MASK - 2} - (pc & ${PAGE_MASK});
    let cyclesLeft = Math.min(byteCount, ((deadline[0] - time - 1) >> cycleShift) + 1);

    if (((pc + codeOffset) | byteCount) < 0 || cpu[${CPU.HAS_PREFETCH}] !== 0) {
        busPaths.fetchInstruction(pc, time);
        codeOffset = ${DIRECT_INDEX.FETCHED_INSTRUCTION} - pc;
        cyclesLeft = 0;
    }

    let codeIndex = (pc + codeOffset) | 0;
    let endTime = (time + (cyclesLeft << cycleShift)) | 0;`;

/** This loop calls nothing, so engines keep its variables in registers. */
const RUN_CONSECUTIVE_INSTRUCTIONS = `
    do {
        let address = 0, index = 0, value = 0, result = 0;

        opcode = directMemory[codeIndex];
        operand = 0;
        switch (opcode) {${DIRECT_INSTRUCTIONS.map(emitCase).join('')}}
    } while (cyclesLeft > 0);
    break runEnded;`;

const RUN_BUS_INSTRUCTION = `
    endTime = busPaths.handlers[opcode](opcode, operand, pc, ${CURRENT_TIME}, cycleShift) | 0;
    cyclesLeft = 0;
    pc = pairs[${PAIR.PC}];`;

/** An iteration that changes no memory and ends with the registers it began with will repeat until one of its inputs changes. */
const SKIP_POLLING_LOOP = `
    time = ${CURRENT_TIME};
    changes |= (registerWords[0] ^ loopStart[0]) | (registerWords[1] ^ loopStart[1]) | (pairs[${PAIR.SP}] ^ loopStart[2]) | (pc ^ loopStart[3]);
    if (changes === 0) {
        endTime = (endTime + getSkippableTicks(time - loopStart[4], time)) | 0;
    }
    loopStart[0] = registerWords[0];
    loopStart[1] = registerWords[1];
    loopStart[2] = pairs[${PAIR.SP}];
    loopStart[3] = pc;
    loopStart[4] = ${CURRENT_TIME};
    changes = 0;
    stableTicks[0] = ${NEVER};`;

/** The ways in which an instruction can end a run: a label to break to, and the source that follows. */
const EXITS = {
    writesPort: `${UPDATE_PC} busPaths.writePort(operand, ${A}, ${CURRENT_TIME}); changes = 1; ${IDLE}`,
    readsPort: `${UPDATE_PC} ${A} = busPaths.readPort(operand, ${CURRENT_TIME}); ${IDLE}`,
    needsBus: UPDATE_PC + RUN_BUS_INSTRUCTION,
    runEnded: UPDATE_PC,
    jumpedBack: SKIP_POLLING_LOOP,
    jumped: '',
};

const INTERPRETER_BODY = `
    cycleShift &= 3;
    let pc = pairs[${PAIR.PC}];
    let time = times[${TIME.NOW}];
    let changes = 1;

    do {
        let opcode = 0, operand = 0;

        ${START_RUN}
        ${Object.entries(EXITS).reduce((inner, [label, source]) => `${label}: {${inner} break jumped;} ${source}`, RUN_CONSECUTIVE_INSTRUCTIONS)}
        time = ${CURRENT_TIME};
    } while (time < deadline[0]);

    pairs[${PAIR.PC}] = pc;
    times[${TIME.NOW}] = time;`;

/**
 * Runs at least one instruction, and continues until the deadline.
 * It is generated so that the instruction set is written once per family, yet runs as one switch.
 */
export const interpret = compileFunction('interpret(busPaths, cycleShift)', INTERPRETER_BODY, SCOPE);
