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
import {A, IDLE} from './microOperations.js';
import {getSkippableTicks} from './pollingLoop.js';
import * as sharedMemory from './sharedMemory.js';

const SCOPE = {...sharedMemory, cpu, getSkippableTicks, io, pairs, registerWords, registers, times};

export const DIRECT_INSTRUCTIONS = listInstructions(directOperations);

/** The mask proves to the engine that the time is a small integer, so a call needs no code to box it. */
const TIME_ARGUMENT = `time & ${NEVER}`;

const emitAdvance = (byteCount) => (byteCount === 0 ? '' : `pc = (pc + ${byteCount}) | 0; time = (time + cycle * ${byteCount}) | 0;`);

const emitCase = ({opcodes, byteLength, source}) => `${opcodes.map((opcode) => `case ${opcode}:`).join(' ')} ${emitAdvance(byteLength - 1)} ${source} break;`;

/**
 * Sets `codeOffset`, which maps PC into `directMemory`, and `endTime`, before which that mapping and the deadline both hold.
 * PC advances by at most a byte a cycle, so no instruction that starts before `endTime` can cross the end of the page.
 */
const START_RUN = `
    let codeOffset = pc >= ${ADDRESS.HIGH_RAM} ? ${DIRECT_INDEX.IO - ADDRESS.IO} : readOffsets[pc >> ${PAGE_SHIFT}];
    const byteCount = ${PAGE_MASK - 1} - (pc & ${PAGE_MASK});
    let endTime = Math.min(deadline[0], (time + byteCount * cycle) | 0);

    if (((pc + codeOffset) | (byteCount - 1) | (0 - cpu[${CPU.HAS_PREFETCH}])) < 0) {
        directView.setInt32(${DIRECT_INDEX.FETCHED_INSTRUCTION}, busPaths.fetchInstruction(pc, ${TIME_ARGUMENT}), true);
        codeOffset = ${DIRECT_INDEX.FETCHED_INSTRUCTION} - pc;
        endTime = 0;
    }`;

/** This loop calls nothing, so engines keep its variables in registers. */
const RUN_CONSECUTIVE_INSTRUCTIONS = `
    do {
        let address = 0, index = 0, value = 0, result = 0;

        instruction = directView.getInt32((pc + codeOffset) | 0, true) & 0xffffff;
        ${emitAdvance(1)}
        switch (instruction & 0xff) {${DIRECT_INSTRUCTIONS.map(emitCase).join('\n')}}
    } while (time < endTime);`;

const RUN_BUS_INSTRUCTION = `
    time = busPaths.handlers[instruction & 0xff](instruction, pc & 0xffff, ${TIME_ARGUMENT}, cycle) | 0;
    pc = pairs[${PAIR.PC}];`;

/** An iteration that changes no memory and ends with the registers it began with will repeat until one of its inputs changes. */
const SKIP_POLLING_LOOP = `
    changes |= (registerWords[0] ^ loopStart[0]) | (registerWords[1] ^ loopStart[1]) | (pairs[${PAIR.SP}] ^ loopStart[2]) | (pc ^ loopStart[3]);
    if (changes === 0) {
        time = (time + getSkippableTicks(time - loopStart[4], time)) | 0;
    }
    loopStart[0] = registerWords[0];
    loopStart[1] = registerWords[1];
    loopStart[2] = pairs[${PAIR.SP}];
    loopStart[3] = pc;
    loopStart[4] = time;
    changes = 0;
    stableTicks[0] = ${NEVER};`;

/** The ways in which an instruction can end a run: a label to break to, and the source that follows. */
const EXITS = {
    writesPort: `busPaths.writePort(port, ${A}, ${TIME_ARGUMENT}); changes = 1; ${IDLE}`,
    readsPort: `${A} = busPaths.readPort(port, ${TIME_ARGUMENT}); ${IDLE}`,
    needsBus: RUN_BUS_INSTRUCTION,
    jumpedBack: SKIP_POLLING_LOOP,
    jumped: '',
};

const INTERPRETER_BODY = `
    const cycle = cycleTicks & 0xff;
    let pc = pairs[${PAIR.PC}];
    let time = times[${TIME.NOW}];
    let changes = 1;

    do {
        let instruction = 0, port = 0;

        ${START_RUN}
        ${Object.entries(EXITS).reduce((inner, [label, source]) => `${label}: {${inner} break jumped;} ${source}`, RUN_CONSECUTIVE_INSTRUCTIONS)}
        pc &= 0xffff;
    } while (time < deadline[0]);

    pairs[${PAIR.PC}] = pc;
    times[${TIME.NOW}] = time;`;

/**
 * Runs at least one instruction, and continues until the deadline.
 * It is generated so that the instruction set is written once per family, yet runs as one switch.
 */
export const interpret = compileFunction('interpret(busPaths, cycleTicks)', INTERPRETER_BODY, SCOPE);
