import {defineArrayPart, defineFieldPart, defineFields} from '../../shared/machineState.js';

/**
 * The visible registers, then the CPSR in the form that is cheapest to update:
 * N is the sign of NEGATIVE, Z is set when NONZERO is 0, C is CARRY (0 or 1) and V is the sign of OVERFLOW.
 * PC is the address of the last opcode fetched, and SAVED_STATUS the current mode's SPSR.
 */
export const REGISTER = defineFields([
    ...Array.from({length: 13}, (_, index) => `R${index}`),
    ...['SP', 'LR', 'PC', 'SAVED_STATUS'],
    ...['NEGATIVE', 'NONZERO', 'CARRY', 'OVERFLOW', 'THUMB', 'CONTROL'],
    ...['DECODED_OPCODE', 'FETCHED_OPCODE'],
]);

export const MODE = {USER: 0x10, FIQ: 0x11, IRQ: 0x12, SUPERVISOR: 0x13, ABORT: 0x17, UNDEFINED: 0x1b, SYSTEM: 0x1f};
export const EXCEPTION_MODES = [MODE.FIQ, MODE.IRQ, MODE.SUPERVISOR, MODE.ABORT, MODE.UNDEFINED];
export const STATUS = {MODE: 0x1f, THUMB: 0x20, FIQ_DISABLE: 0x40, IRQ_DISABLE: 0x80};
export const FLAG_BIT = {NEGATIVE: 31, ZERO: 30, CARRY: 29, OVERFLOW: 28};
export const VECTOR = {UNDEFINED: 0x04, SOFTWARE_INTERRUPT: 0x08, IRQ: 0x18};

/** The index is the mode's bank. System mode and invalid modes use User mode's. */
export const BANKED_MODES = [MODE.USER, ...EXCEPTION_MODES];
export const BANK_LENGTH = REGISTER.LR - REGISTER.R8 + 1;

export const REGISTER_STATE_PARTS = {
    registers: defineFieldPart(REGISTER),
    bankedRegisters: defineArrayPart(Int32Array, BANKED_MODES.length * BANK_LENGTH),
    savedStatuses: defineArrayPart(Int32Array, BANKED_MODES.length),
};
