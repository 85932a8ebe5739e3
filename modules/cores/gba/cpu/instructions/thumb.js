// Decodes Thumb instructions into the operations that they share with ARM. `getBits` is as in arm.js.
import {add, and, extendSign, extractBits, multiply, or, shiftLeft, subtract} from '../../codegen/expressions.js';
import {REGISTER} from '../registers.js';
import {ALU, describeAluOperation, hasLeftOperand} from './alu.js';
import {CONDITION_ALWAYS} from './conditions.js';
import {describeMultiply} from './multiplier.js';
import {SHIFT, createUnshiftedOperand, describeShiftByImmediate, describeShiftByRegister} from './shifter.js';
import {DATA_TYPE, describeBlockTransfer, describeLoad, describeSingleTransfer} from './transfers.js';

const {SP, LR, PC} = REGISTER;
const {WORD, HALFWORD, BYTE, SIGNED_BYTE, SIGNED_HALFWORD} = DATA_TYPE;
const IMMEDIATE_OPERATIONS = [ALU.MOV, ALU.CMP, ALU.ADD, ALU.SUB];
const HIGH_REGISTER_OPERATIONS = [ALU.ADD, ALU.CMP, ALU.MOV];
const REGISTER_OFFSET_DATA_TYPES = [WORD, HALFWORD, BYTE, SIGNED_BYTE, WORD, HALFWORD, BYTE, SIGNED_HALFWORD];
const FIRST_REGISTER_OFFSET_LOAD = 3;

// Every other register operation has the same code as in ARM.
const SHIFT_BY_OPERATION_CODE = {2: SHIFT.LSL, 3: SHIFT.LSR, 4: SHIFT.ASR, 7: SHIFT.ROR};
const NEGATE_CODE = 9;
const MULTIPLY_CODE = 13;

export const THUMB_DECODED_BITS = 0xffc0;

/** Reads an operand that lies within the decoded bits as if it did not, so that one handler serves all its values. */
const getOperand = (getBits, lowBit, bitCount) => extractBits(getBits(0, 16), lowBit, bitCount);

const getAlignedProgramCounter = (cpu) => and(cpu.getRegister(PC), ~3);

const describeShiftedMove = (cpu, destination, operand) => describeAluOperation(cpu, {operation: ALU.MOV, destination, left: 0, operand, setsFlags: true});

const describeThreeOperands = (cpu, operation, destination, left, right, setsFlags = true) =>
    describeAluOperation(cpu, {operation, destination, left, operand: createUnshiftedOperand(right), setsFlags});

const describeTwoOperands = (cpu, operation, destination, right, setsFlags = true) =>
    describeThreeOperands(cpu, operation, destination, hasLeftOperand(operation) ? cpu.getRegister(destination) : 0, right, setsFlags);

const describeShiftOrAddition = (cpu, getBits) => {
    const source = cpu.getRegister(getBits(3, 3));

    if (getBits(11, 2) === 0b11) {
        describeThreeOperands(
            cpu,
            getBits(9) ? ALU.SUB : ALU.ADD,
            getBits(0, 3),
            source,
            getBits(10) ? getOperand(getBits, 6, 3) : cpu.getRegister(getOperand(getBits, 6, 3)),
        );
    } else {
        describeShiftedMove(cpu, getBits(0, 3), describeShiftByImmediate(cpu, getBits(11, 2), source, getOperand(getBits, 6, 5)));
    }
};

const describeImmediateOperation = (cpu, getBits) => describeTwoOperands(cpu, IMMEDIATE_OPERATIONS[getBits(11, 2)], getOperand(getBits, 8, 3), getBits(0, 8));

const describeRegisterOperation = (cpu, getBits) => {
    const code = getBits(6, 4);
    const destination = getBits(0, 3);
    const source = getBits(3, 3);

    if (code in SHIFT_BY_OPERATION_CODE) {
        describeShiftedMove(cpu, destination, describeShiftByRegister(cpu, SHIFT_BY_OPERATION_CODE[code], cpu.getRegister(destination), source));
    } else if (code === NEGATE_CODE) {
        describeThreeOperands(cpu, ALU.SUB, destination, 0, cpu.getRegister(source));
    } else if (code === MULTIPLY_CODE) {
        describeMultiply(cpu, {destination, multiplicand: cpu.getRegister(source), multiplier: cpu.getRegister(destination), addend: null, setsFlags: true});
    } else {
        describeTwoOperands(cpu, code, destination, cpu.getRegister(source));
    }
};

const describeHighRegisterOperation = (cpu, getBits) => {
    const operation = HIGH_REGISTER_OPERATIONS[getBits(8, 2)];
    const source = cpu.getRegister(getBits(3, 4));

    if (operation === undefined) {
        cpu.exchange(source);
    } else {
        describeTwoOperands(cpu, operation, or(getBits(0, 3), getBits(7) << 3), source, operation === ALU.CMP);
    }
};

const describeRegisterOperationOrLiteralLoad = (cpu, getBits) => {
    if (getBits(11)) {
        describeLoad(cpu, WORD, getOperand(getBits, 8, 3), cpu.evaluate(add(getAlignedProgramCounter(cpu), shiftLeft(getBits(0, 8), 2))));
    } else if (getBits(10)) {
        describeHighRegisterOperation(cpu, getBits);
    } else {
        describeRegisterOperation(cpu, getBits);
    }
};

const describeLowRegisterTransfer = (cpu, getBits, isLoad, dataType, offset) =>
    describeSingleTransfer(cpu, {isLoad, dataType, register: getBits(0, 3), baseRegister: getBits(3, 3), offset});

const describeRegisterOffsetTransfer = (cpu, getBits) => {
    const code = getBits(9, 3);

    describeLowRegisterTransfer(cpu, getBits, code >= FIRST_REGISTER_OFFSET_LOAD, REGISTER_OFFSET_DATA_TYPES[code], cpu.getRegister(getOperand(getBits, 6, 3)));
};

const createImmediateOffsetFormat = (dataType) => (cpu, getBits) =>
    describeLowRegisterTransfer(cpu, getBits, getBits(11), dataType, multiply(getOperand(getBits, 6, 5), dataType.byteCount));

const describeStackTransfer = (cpu, getBits) =>
    describeSingleTransfer(cpu, {
        isLoad: getBits(11),
        dataType: WORD,
        register: getOperand(getBits, 8, 3),
        baseRegister: SP,
        offset: shiftLeft(getBits(0, 8), 2),
    });

const describeAddressLoad = (cpu, getBits) =>
    cpu.setRegister(getOperand(getBits, 8, 3), add(getBits(11) ? cpu.getRegister(SP) : getAlignedProgramCounter(cpu), shiftLeft(getBits(0, 8), 2)));

const describeStackOperation = (cpu, getBits) => {
    if (getBits(8, 4) === 0) {
        cpu.setRegister(SP, (getBits(7) ? subtract : add)(cpu.getRegister(SP), shiftLeft(getBits(0, 7), 2)));
    } else if (getBits(9, 2) === 0b10) {
        const isPop = getBits(11);
        const list = or(getBits(0, 8), getBits(8) << (isPop ? PC : LR));

        describeBlockTransfer(cpu, {isLoad: isPop, baseRegister: SP, list, isUp: isPop, isPreIndexed: !isPop});
    } else {
        cpu.callSystem('raiseUndefined');
    }
};

const describeMultipleTransfer = (cpu, getBits) =>
    describeBlockTransfer(cpu, {isLoad: getBits(11), baseRegister: getOperand(getBits, 8, 3), list: getBits(0, 8), isUp: true, isPreIndexed: false});

const describeRelativeBranch = (cpu, getBits, offsetBitCount) =>
    cpu.branch(add(cpu.getRegister(PC), shiftLeft(extendSign(getBits(0, offsetBitCount), offsetBitCount), 1)));

const describeConditionalBranch = (cpu, getBits) => {
    const conditionCode = getBits(8, 4);

    if (conditionCode < CONDITION_ALWAYS) {
        cpu.requireCondition(conditionCode);
        describeRelativeBranch(cpu, getBits, 8);
    } else {
        cpu.callSystem(conditionCode === CONDITION_ALWAYS ? 'raiseUndefined' : 'raiseSoftwareInterrupt');
    }
};

const describeBranch = (cpu, getBits) => (getBits(11) ? cpu.callSystem('raiseUndefined') : describeRelativeBranch(cpu, getBits, 11));

/** BL is two instructions: the first leaves the upper part of the target in LR. */
const describeBranchWithLink = (cpu, getBits) => {
    const programCounter = cpu.getRegister(PC);

    if (getBits(11)) {
        const target = cpu.evaluate(add(cpu.getRegister(LR), shiftLeft(getBits(0, 11), 1)));

        cpu.setRegister(LR, subtract(programCounter, 1));
        cpu.branch(target);
    } else {
        cpu.setRegister(LR, add(programCounter, shiftLeft(extendSign(getBits(0, 11), 11), 12)));
    }
};

/** Indexed by the opcode's top four bits. */
const FORMATS = [
    describeShiftOrAddition,
    describeShiftOrAddition,
    describeImmediateOperation,
    describeImmediateOperation,
    describeRegisterOperationOrLiteralLoad,
    describeRegisterOffsetTransfer,
    createImmediateOffsetFormat(WORD),
    createImmediateOffsetFormat(BYTE),
    createImmediateOffsetFormat(HALFWORD),
    describeStackTransfer,
    describeAddressLoad,
    describeStackOperation,
    describeMultipleTransfer,
    describeConditionalBranch,
    describeBranch,
    describeBranchWithLink,
];

export const describeThumbInstruction = (cpu, getBits) => FORMATS[getBits(12, 4)](cpu, getBits);
