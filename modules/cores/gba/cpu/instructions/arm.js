// Decodes ARM instructions. `getBits(lowBit, bitCount = 1)` gives a field of the opcode: always a number
// within ARM_DECODED_BITS, and possibly an expression elsewhere. docs/gba-core.md lists the methods of `cpu`.
import {add, extendSign, isEqual, or, rotateRight, shiftLeft, subtract} from '../../codegen/expressions.js';
import {REGISTER} from '../registers.js';
import {describeAluOperation, hasLeftOperand} from './alu.js';
import {describeLongMultiply, describeMultiply} from './multiplier.js';
import {SHIFT, describeShift, describeShiftByImmediate, describeShiftByRegister} from './shifter.js';
import {describeCurrentStatus, describeFieldMask, describeSavedStatus, describeSavedStatusWrite, describeStatusWrite} from './status.js';
import {DATA_TYPE, describeBlockTransfer, describeSingleTransfer, describeSwap, getRegisterAfterFetch} from './transfers.js';

const {LR, PC} = REGISTER;
const HALFWORD_DATA_TYPES = [null, DATA_TYPE.HALFWORD, DATA_TYPE.SIGNED_BYTE, DATA_TYPE.SIGNED_HALFWORD];
const BRANCH_EXCHANGE_BITS = 0x12;

export const ARM_DECODED_BITS = 0x0ff000f0;

const describeUndefined = (cpu) => cpu.callSystem('raiseUndefined');

const getImmediateRotation = (getBits) => shiftLeft(getBits(8, 4), 1);

const describeShiftedRegister = (cpu, getBits) => describeShiftByImmediate(cpu, getBits(5, 2), cpu.getRegister(getBits(0, 4)), getBits(7, 5));

const describeSecondOperand = (cpu, getBits) => {
    if (getBits(25)) {
        return describeShift(cpu, SHIFT.ROR, getBits(0, 8), getImmediateRotation(getBits));
    }

    if (getBits(4)) {
        return describeShiftByRegister(cpu, getBits(5, 2), getRegisterAfterFetch(cpu, getBits(0, 4)), getBits(8, 4));
    }

    return describeShiftedRegister(cpu, getBits);
};

const describeDataProcessing = (cpu, getBits) => {
    const operation = getBits(21, 4);
    const destination = getBits(12, 4);
    const setsFlags = getBits(20);
    const shiftsByRegister = !getBits(25) && getBits(4);
    const getLeft = () => (shiftsByRegister ? getRegisterAfterFetch(cpu, getBits(16, 4)) : cpu.getRegister(getBits(16, 4)));
    const operand = describeSecondOperand(cpu, getBits);

    describeAluOperation(cpu, {operation, destination, left: hasLeftOperand(operation) ? getLeft() : 0, operand, setsFlags});
    cpu.callSystemIf(setsFlags && isEqual(destination, PC), 'restoreStatus');
};

/** MRS, MSR and BX take the encodings of the comparisons that would set no flags. */
const describeControlInstruction = (cpu, getBits) => {
    const usesSavedStatus = getBits(22);
    const isImmediate = getBits(25);

    if (getBits(20, 8) === BRANCH_EXCHANGE_BITS && getBits(4, 4) === 1) {
        cpu.exchange(cpu.getRegister(getBits(0, 4)));
    } else if (isImmediate ? !getBits(21) : getBits(4, 4) !== 0) {
        describeUndefined(cpu);
    } else if (getBits(21)) {
        const value = isImmediate ? rotateRight(getBits(0, 8), getImmediateRotation(getBits)) : cpu.getRegister(getBits(0, 4));

        (usesSavedStatus ? describeSavedStatusWrite : describeStatusWrite)(cpu, value, describeFieldMask(getBits(16, 4)));
    } else {
        cpu.setRegister(getBits(12, 4), (usesSavedStatus ? describeSavedStatus : describeCurrentStatus)(cpu));
    }
};

const describeIndexedTransfer = (cpu, getBits, dataType, offset) =>
    describeSingleTransfer(cpu, {
        isLoad: getBits(20),
        dataType,
        register: getBits(12, 4),
        baseRegister: getBits(16, 4),
        offset,
        isUp: getBits(23),
        isPreIndexed: getBits(24),
        writesBack: getBits(21),
    });

const describeHalfwordTransfer = (cpu, getBits) => {
    const offset = getBits(22) ? or(shiftLeft(getBits(8, 4), 4), getBits(0, 4)) : cpu.getRegister(getBits(0, 4));

    describeIndexedTransfer(cpu, getBits, HALFWORD_DATA_TYPES[getBits(5, 2)], offset);
};

const getWordOrByteType = (getBits) => (getBits(22) ? DATA_TYPE.BYTE : DATA_TYPE.WORD);

const describeWordOrByteTransfer = (cpu, getBits) =>
    describeIndexedTransfer(cpu, getBits, getWordOrByteType(getBits), getBits(25) ? describeShiftedRegister(cpu, getBits).value : getBits(0, 12));

const describeSwapInstruction = (cpu, getBits) =>
    describeSwap(cpu, {dataType: getWordOrByteType(getBits), destination: getBits(12, 4), source: getBits(0, 4), baseRegister: getBits(16, 4)});

const describeMultiplyInstruction = (cpu, getBits) => {
    const multiplicand = cpu.getRegister(getBits(0, 4));
    const multiplier = cpu.getRegister(getBits(8, 4));
    const lowRegister = getBits(12, 4);
    const highRegister = getBits(16, 4);
    const setsFlags = getBits(20);
    const accumulates = getBits(21);

    if (getBits(23)) {
        describeLongMultiply(cpu, {lowRegister, highRegister, multiplicand, multiplier, isSigned: getBits(22), accumulates, setsFlags});
    } else {
        describeMultiply(cpu, {destination: highRegister, multiplicand, multiplier, addend: accumulates ? cpu.getRegister(lowRegister) : null, setsFlags});
    }
};

const describeMultipleTransfer = (cpu, getBits) =>
    describeBlockTransfer(cpu, {
        isLoad: getBits(20),
        baseRegister: getBits(16, 4),
        list: getBits(0, 16),
        isUp: getBits(23),
        isPreIndexed: getBits(24),
        writesBack: getBits(21),
        hasStatusBit: getBits(22),
    });

const describeBranch = (cpu, getBits) => {
    const programCounter = cpu.getRegister(PC);

    if (getBits(24)) {
        cpu.setRegister(LR, subtract(programCounter, 4));
    }

    cpu.branch(add(programCounter, shiftLeft(extendSign(getBits(0, 24), 24), 2)));
};

const decodeComputation = (getBits) => {
    if (getBits(25) || !getBits(4) || !getBits(7)) {
        return getBits(23, 2) === 0b10 && !getBits(20) ? describeControlInstruction : describeDataProcessing;
    }

    if (getBits(5, 2) !== 0) {
        return describeHalfwordTransfer;
    }

    return getBits(24) ? describeSwapInstruction : describeMultiplyInstruction;
};

const decodeInstruction = (getBits) => {
    switch (getBits(26, 2)) {
        case 0b00:
            return decodeComputation(getBits);
        case 0b01:
            return getBits(25) && getBits(4) ? describeUndefined : describeWordOrByteTransfer;
        case 0b10:
            return getBits(25) ? describeBranch : describeMultipleTransfer;
        default:
            // There is no coprocessor.
            return getBits(24, 2) === 0b11 ? (cpu) => cpu.callSystem('raiseSoftwareInterrupt') : describeUndefined;
    }
};

/** Describes what the instruction does once its condition is met. */
export const describeArmInstruction = (cpu, getBits) => decodeInstruction(getBits)(cpu, getBits);
