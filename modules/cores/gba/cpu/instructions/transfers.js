import {
    add,
    and,
    countBits,
    extendSign,
    extractBits,
    isEqual,
    isNotEqual,
    rotateRight,
    select,
    shiftLeft,
    shiftRightSigned,
    subtract,
} from '../../codegen/expressions.js';
import {REGISTER} from '../registers.js';

const {PC} = REGISTER;
const EMPTY_LIST_BYTE_COUNT = 64;

const getOddByteShift = (address) => shiftLeft(and(address, 1), 3);

/** The bus ignores the low address bits. `extend` turns what it returns into the register's value, rotated if misaligned. */
export const DATA_TYPE = {
    WORD: {byteCount: 4, extend: (value, address) => rotateRight(value, and(shiftLeft(address, 3), 31))},
    HALFWORD: {byteCount: 2, extend: (value, address) => rotateRight(value, getOddByteShift(address))},
    BYTE: {byteCount: 1, extend: (value) => value},
    SIGNED_HALFWORD: {byteCount: 2, extend: (value, address) => shiftRightSigned(extendSign(value, 16), getOddByteShift(address))},
    SIGNED_BYTE: {byteCount: 1, extend: (value) => extendSign(value, 8)},
};

/** Reads a register after the instruction's first cycle, when PC has advanced once more. */
export const getRegisterAfterFetch = (cpu, register) => cpu.evaluate(add(cpu.getRegister(register), select(isEqual(register, PC), cpu.instructionSize, 0)));

export const describeLoad = (cpu, dataType, register, address) => {
    const value = cpu.load(address, dataType.byteCount);

    cpu.idle(1);
    cpu.setRegister(register, dataType.extend(value, cpu.isLoadAligned(address) ? 0 : address));
};

export const describeSingleTransfer = (cpu, {isLoad, dataType, register, baseRegister, offset, isUp = true, isPreIndexed = true, writesBack = false}) => {
    const base = cpu.getRegister(baseRegister);
    const indexedBase = cpu.evaluate((isUp ? add : subtract)(base, offset));
    const address = isPreIndexed ? indexedBase : base;

    if (!isLoad) {
        cpu.store(address, getRegisterAfterFetch(cpu, register), dataType.byteCount);
    }

    if (writesBack || !isPreIndexed) {
        cpu.setRegister(baseRegister, indexedBase);
    }

    if (isLoad) {
        describeLoad(cpu, dataType, register, address);
    }
};

export const describeSwap = (cpu, {dataType, destination, source, baseRegister}) => {
    const address = cpu.getRegister(baseRegister);
    const value = cpu.load(address, dataType.byteCount);

    cpu.storeLocked(address, getRegisterAfterFetch(cpu, source), dataType.byteCount);
    cpu.idle(1);
    cpu.setRegister(destination, dataType.extend(value, address));
};

/** LDM and STM. An empty `list` transfers PC, and moves the base as if all 16 registers had been listed. */
export const describeBlockTransfer = (cpu, {isLoad, baseRegister, list, isUp, isPreIndexed, writesBack = true, hasStatusBit = false}) => {
    const isEmpty = isEqual(list, 0);
    const transferList = cpu.evaluate(select(isEmpty, 1 << PC, list));
    const byteCount = select(isEmpty, EMPTY_LIST_BYTE_COUNT, shiftLeft(countBits(list), 2));
    const base = cpu.getRegister(baseRegister);
    const finalBase = cpu.evaluate((isUp ? add : subtract)(base, byteCount));
    const firstAddress = add(isUp ? base : finalBase, Boolean(isUp) === Boolean(isPreIndexed) ? 4 : 0);
    const restoresStatus = hasStatusBit && isLoad ? extractBits(transferList, PC) : 0;
    const usesUserBank = hasStatusBit ? isEqual(restoresStatus, 0) : 0;

    // The base is written back after the first transfer, so STM stores the old base only if it comes first.
    const getStoredValue = (register, index) =>
        select(writesBack ? and(isEqual(register, baseRegister), isNotEqual(index, 0)) : 0, finalBase, getRegisterAfterFetch(cpu, register));

    if (writesBack && isLoad) {
        cpu.setRegister(baseRegister, finalBase);
    }

    cpu.callSystemIf(usesUserBank, 'enterUserBank');

    if (isLoad) {
        cpu.loadRegisters(firstAddress, transferList);
        cpu.idle(1);
    } else {
        cpu.storeRegisters(firstAddress, transferList, getStoredValue);
    }

    cpu.callSystemIf(usesUserBank, 'leaveUserBank');
    cpu.callSystemIf(restoresStatus, 'restoreStatus');

    if (writesBack && !isLoad) {
        cpu.setRegister(baseRegister, finalBase);
    }
};
