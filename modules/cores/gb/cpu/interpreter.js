import {readBus, readBusWhileStepping, writeBus} from '../bus/bus.js';
import {readPort} from '../bus/ports.js';
import * as ADDRESS from '../constants/address.js';
import {syncOamDma} from '../dma/oamDma.js';
import * as CPU from '../fields/cpu.js';
import * as PAIR from '../fields/pair.js';
import * as TIME from '../fields/time.js';
import {NEVER} from '../timing.js';
import {corruptOamByWrite} from '../video/oamCorruption.js';
import {INSTRUCTIONS} from './instructionSet.js';
import {emitRomIndex, emitWorkRamIndex} from './microOperations.js';
import {countSkippableIterations, getSkippableTicks} from './pollingLoop.js';
import * as sharedMemory from './sharedMemory.js';

const BYTE_LENGTHS = Uint8Array.from({length: 0x100}, (_, opcode) => INSTRUCTIONS.find(({opcodes}) => opcodes.includes(opcode)).byteLength);

/** Returns the opcode in the low byte and its operands above it, each read on its own cycle. */
const fetchInstruction = (machine, pc, time) => {
    const {cpu} = machine;
    let instruction = cpu[CPU.HAS_PREFETCH] ? cpu[CPU.PREFETCHED_OPCODE] : readBus(machine, pc, time);
    const byteLength = BYTE_LENGTHS[instruction];

    cpu[CPU.HAS_PREFETCH] = 0;

    for (let index = 1; index < byteLength; index++) {
        instruction |= readBus(machine, (pc + index) & 0xffff, time + index * machine.timing.cycle) << (index * 8);
    }

    return instruction;
};

const emitRegisterCopy = (target, source) => [0, 1, 2].map((index) => `${target}[${index}] = ${source}[${index}];`).join('');

const emitAdvance = (byteCount) => (byteCount === 0 ? '' : `pc = (pc + ${byteCount}) & 0xffff; time = (time + cycle * ${byteCount}) | 0;`);

const emitCase = ({opcodes, byteLength, source}) => `${opcodes.map((opcode) => `case ${opcode}:`).join(' ')} ${emitAdvance(byteLength - 1)} ${source} break;`;

/** An iteration that changes no memory and ends with the registers it began with will repeat until one of its inputs changes. */
const SKIP_POLLING_LOOP = `
    pairs[${PAIR.PC}] = pc;
    if ((changes | (words[0] ^ loopStart[0]) | (words[1] ^ loopStart[1]) | (words[2] ^ loopStart[2])) === 0) {
        time = (time + calls.getSkippableTicks(machine, time - loopStart[3], time)) | 0;
    }
    ${emitRegisterCopy('loopStart', 'words')}
    loopStart[3] = time;
    changes = 0;
    machine.stableTicks = ${NEVER};`;

const FETCH_THROUGH_BUS = 'instruction = calls.fetchInstruction(machine, pc, time) & 0xffffff;';

/** Where fetches have no side effect, one 32-bit load gets the whole instruction, unless that load would cross a page. */
const emitFetch = (fallback) => `
    index = ${emitRomIndex('pc')};
    if (index >= 0 && (pc & 0x3fff) < 0x3ffd) {
        instruction = romCacheView.getInt32(index, true) & 0xffffff;
    } else {
        index = ${emitWorkRamIndex('pc')};
        if (index >= 0 && (pc & 0xfff) < 0xffd) {
            instruction = machine.workRamView.getInt32(index, true) & 0xffffff;
        } else if (pc >= ${ADDRESS.HIGH_RAM} && pc < 0xfffd) {
            instruction = machine.ioView.getInt32(pc & 0xff, true) & 0xffffff;
        } else {
            ${fallback}
        }
    }`;

const INTERPRETER_SOURCE = `
    'use strict';
    return function interpret(machine, calls) {
        const {io, workRam} = machine;
        const cycle = machine.timing.cycle & 0xff;
        ${emitRegisterCopy('words', 'machine.registerWords')}
        let pc = pairs[${PAIR.PC}];
        let time = machine.times[${TIME.NOW}];
        let changes = 1;
        let instruction = 0;

        if (machine.cpu[${CPU.HAS_PREFETCH}]) {${FETCH_THROUGH_BUS}} else {let index = 0; ${emitFetch(FETCH_THROUGH_BUS)}}

        for (;;) {
            let address = 0, index = 0, value = 0, result = 0;

            ${emitAdvance(1)}
            next: {
                jumpedBack: {
                    switch (instruction & 0xff) {${INSTRUCTIONS.map(emitCase).join('\n')}}
                    break next;
                }
                ${SKIP_POLLING_LOOP}
            }
            if (time >= deadline[0]) {
                break;
            }
            // A call here would make engines keep pc and time on the stack, so a bus fetch is left to the next entry.
            ${emitFetch('break;')}
        }

        pairs[${PAIR.PC}] = pc;
        ${emitRegisterCopy('machine.registerWords', 'words')}
        machine.times[${TIME.NOW}] = time;
    };`;

export const createInterpreterCalls = () => ({
    corruptOamByWrite,
    countSkippableIterations,
    fetchInstruction,
    getSkippableTicks,
    readBus,
    readBusWhileStepping,
    readPort,
    syncOamDma,
    writeBus,
});

/**
 * `interpret(machine, calls)` runs at least one instruction, and continues until the deadline.
 * It is generated so that the instruction set is written once per family, yet runs as one switch. No ROM data enters the source.
 */
// eslint-disable-next-line no-new-func
export const interpret = new Function(...Object.keys(sharedMemory), INTERPRETER_SOURCE)(...Object.values(sharedMemory));
