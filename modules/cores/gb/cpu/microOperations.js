import * as ADDRESS from '../constants/address.js';
import * as CPU_MODE from '../constants/cpuMode.js';
import * as IO from '../constants/io.js';
import * as CPU from '../fields/cpu.js';
import * as PAIR from '../fields/pair.js';

// The machine cycles from which instructions are built, as JavaScript source for the interpreter's loop.
// `time` is the start of the next cycle. A read leaves its byte in `value`, and any access leaves its address in `address`.
// Writes accumulate changed bits in `changes`, which tells the polling-loop check that an iteration changed memory.

const SP = `pairs[${PAIR.SP}]`;
const DELAY_LOOP_CYCLES = 4;
const EXIT = 'deadline[0] = 0;';

export const JUMP_BACK_IF_NOT_ZERO = 0xfd20;
export const IMMEDIATE_BYTE = '((instruction >> 8) & 0xff)';
export const IMMEDIATE_OFFSET = '((instruction << 16) >> 24)';
export const IMMEDIATE_WORD = '((instruction >> 8) & 0xffff)';

export const IDLE = 'time = (time + cycle) | 0;';
export const DISABLE_INTERRUPTS = `machine.cpu[${CPU.IME}] = 0;`;
export const ENABLE_INTERRUPTS = `machine.cpu[${CPU.IME}] = 1; if (io[${IO.IF}] & io[${IO.IE}]) {${EXIT}}`;
export const ENABLE_INTERRUPTS_LATER = `machine.cpu[${CPU.IS_ENABLE_PENDING}] = 1; ${EXIT}`;

export const emitModeChange = (modeName) => `machine.cpu[${CPU.MODE}] = ${CPU_MODE[modeName]}; ${EXIT}`;

export const emitWorkRamIndex = (address) => `(${address} + workRamOffsets[${address} >> 12]) | 0`;

export const emitRomIndex = (address) => `(${address} + romCacheOffsets[${address} >> 14]) | 0`;

export const emitRead = (address, busFunction = 'readBus') => `
    address = ${address};
    index = ${emitWorkRamIndex('address')};
    if (index >= 0) {
        value = workRam[index];
    } else {
        index = ${emitRomIndex('address')};
        value = index >= 0 ? romCache[index] : calls.${busFunction}(machine, address, time) & 0xff;
    }
    ${IDLE}`;

export const emitWrite = (address, value) => `
    address = ${address};
    value = ${value};
    index = ${emitWorkRamIndex('address')};
    if (index >= 0) {
        changes |= workRam[index] ^ value;
        workRam[index] = value;
    } else {
        changes = 1;
        calls.writeBus(machine, address, value, time);
    }
    ${IDLE}`;

export const emitReadHigh = (lowByte) => `
    index = ${lowByte};
    value = index >= ${IO.HIGH_RAM} ? io[index] : calls.readPort(machine, index, time) | 0;
    ${IDLE}`;

/** Raster effects write ports thousands of times a frame, so this inlines `writePort`. */
export const emitWriteHigh = (lowByte, value) => `
    index = ${lowByte};
    if (index >= ${IO.HIGH_RAM} && index !== ${IO.IE}) {
        changes |= io[index] ^ ${value};
        io[index] = ${value};
    } else {
        changes = 1;
        if (machine.isBusShared) {
            calls.syncOamDma(machine, time);
        }
        machine.ports[index].write(machine, ${value}, time, index);
    }
    ${IDLE}`;

/** A read while the same pair is incremented or decremented, which corrupts OAM in a way of its own. */
export const emitSteppedRead = (pair, step) => `${emitRead(pair, 'readBusWhileStepping')} ${pair} = address + ${step};`;

/** The increment unit drives the address bus, so stepping a pair that points into OAM acts as a write there. */
export const emitAddressStep = (pair, step) => `
    address = ${pair};
    ${pair} = address + ${step};
    if (address >> 8 === ${ADDRESS.OAM >> 8}) {
        changes = 1;
        calls.corruptOamByWrite(machine, time);
    }
    ${IDLE}`;

export const emitPush = (word) => `
    ${emitAddressStep(SP, -2)}
    ${emitWrite('(address - 1) & 0xffff', `${word} >> 8`)}
    ${emitWrite('(address - 1) & 0xffff', `${word} & 0xff`)}`;

/** Leaves the word in `result`. */
export const emitPop = () => `
    ${emitSteppedRead(SP, 2)}
    result = value;
    ${emitRead('(address + 1) & 0xffff')}
    result |= value << 8;`;

/** A backward jump leaves through the polling-loop check. */
export const emitJump = (target) => `
    address = pc;
    pc = ${target};
    ${IDLE}
    if (pc < address) {
        break jumpedBack;
    }`;

/** Skips all but the last iteration of `dec r; jr nz, -3`, the usual delay loop, or as many iterations as fit before the deadline. */
export const emitDelayLoopSkip = (register) => `
    if (${IMMEDIATE_WORD} === ${JUMP_BACK_IF_NOT_ZERO}) {
        value = calls.countSkippableIterations(machine, (${register} - 1) & 0xff, ${DELAY_LOOP_CYCLES} * cycle, time) & 0xff;
        time = (time + value * ${DELAY_LOOP_CYCLES} * cycle) | 0;
        ${register} -= value;
    }`;
