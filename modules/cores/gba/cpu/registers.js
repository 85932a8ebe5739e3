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

const {R8, SP, LR, SAVED_STATUS, NEGATIVE, NONZERO, CARRY, OVERFLOW, THUMB, CONTROL} = REGISTER;
const CONTROL_MASK = STATUS.MODE | STATUS.FIQ_DISABLE | STATUS.IRQ_DISABLE;
const BANKED_MODES = [MODE.USER, ...EXCEPTION_MODES];
const USER_BANK = 0;
const FIQ_BANK = 1;
const BANK_LENGTH = LR - R8 + 1;
const BANK_BY_MODE = Uint8Array.from({length: STATUS.MODE + 1}, (_, mode) => Math.max(USER_BANK, BANKED_MODES.indexOf(mode)));

export const REGISTER_STATE_PARTS = {
    registers: defineFieldPart(REGISTER),
    bankedRegisters: defineArrayPart(Int32Array, BANKED_MODES.length * BANK_LENGTH),
    savedStatuses: defineArrayPart(Int32Array, BANKED_MODES.length),
};

/** Only FIQ mode has its own r8 to r12. */
const getBankedIndex = (bank, register) => (register >= SP || bank === FIQ_BANK ? bank : USER_BANK) * BANK_LENGTH + register - R8;

/** Writes to the status registers, which switch the register banks. */
export const createStatusWriter = ({registers, bankedRegisters, savedStatuses}) => {
    const getBank = () => BANK_BY_MODE[registers[CONTROL] & STATUS.MODE];

    const switchBank = (oldBank, newBank) => {
        savedStatuses[oldBank] = registers[SAVED_STATUS];
        registers[SAVED_STATUS] = savedStatuses[newBank];

        for (let register = oldBank === FIQ_BANK || newBank === FIQ_BANK ? R8 : SP; register <= LR; register++) {
            bankedRegisters[getBankedIndex(oldBank, register)] = registers[register];
            registers[register] = bankedRegisters[getBankedIndex(newBank, register)];
        }
    };

    /** Sets the mode and the interrupt masks. The ARM7TDMI has no 26-bit modes, so bit 4 is always set. */
    const setControl = (control) => {
        const oldBank = getBank();

        registers[CONTROL] = (control & CONTROL_MASK) | MODE.USER;
        switchBank(oldBank, getBank());
    };

    const setCurrent = (value) => {
        registers[NEGATIVE] = value >> FLAG_BIT.NEGATIVE;
        registers[NONZERO] = (~value >> FLAG_BIT.ZERO) & 1;
        registers[CARRY] = (value >> FLAG_BIT.CARRY) & 1;
        registers[OVERFLOW] = (value >> FLAG_BIT.OVERFLOW) << 31;
        registers[THUMB] = value & STATUS.THUMB ? 1 : 0;
        setControl(value);
    };

    return {
        setControl,
        setCurrent,
        setSaved: (value) => {
            registers[SAVED_STATUS] = value;
        },
        enterUserBank: () => switchBank(getBank(), USER_BANK),
        leaveUserBank: () => switchBank(USER_BANK, getBank()),
    };
};
