// Encodes statements as the body of a WebAssembly function.
import {isConstant} from './expressions.js';
import {collectBytes, writeByte, writeBytes, writeSigned, writeSized, writeUnsigned} from './wasmWriter.js';

export const TYPE = {I32: 0x7f, FUNCTION_REFERENCE: 0x70, FUNCTION: 0x60, NONE: 0x40};

export const OPCODE = {
    UNREACHABLE: 0x00,
    BLOCK: 0x02,
    LOOP: 0x03,
    IF: 0x04,
    ELSE: 0x05,
    END: 0x0b,
    BR: 0x0c,
    RETURN: 0x0f,
    CALL: 0x10,
    CALL_INDIRECT: 0x11,
    DROP: 0x1a,
    SELECT: 0x1b,
    LOCAL_GET: 0x20,
    LOCAL_SET: 0x21,
    I32_CONST: 0x41,
    I64_CONST: 0x42,
    I32_POPCNT: 0x69,
    I64_MUL: 0x7e,
    I64_SHR_U: 0x88,
    I32_WRAP_I64: 0xa7,
    I64_EXTEND_I32_S: 0xac,
    I64_EXTEND_I32_U: 0xad,
};

// By byte count.
const LOAD_OPCODES = {1: 0x2d, 2: 0x2f, 4: 0x28};
const STORE_OPCODES = {1: 0x3a, 2: 0x3b, 4: 0x36};

const OPERATOR_OPCODES = {
    isEqual: 0x46,
    isNotEqual: 0x47,
    isLess: 0x48,
    isLessUnsigned: 0x49,
    isAtLeast: 0x4e,
    isAtLeastUnsigned: 0x4f,
    add: 0x6a,
    subtract: 0x6b,
    multiply: 0x6c,
    divideUnsigned: 0x6e,
    and: 0x71,
    or: 0x72,
    xor: 0x73,
    shiftLeft: 0x74,
    shiftRightSigned: 0x75,
    shiftRight: 0x76,
    rotateRight: 0x78,
};

/** A function's type index is its parameter count. */
const TABLE_FUNCTION_TYPE = 1;

const openLabels = [];
let indexesByName = null;

const writeInstruction = (opcode, immediate) => {
    writeByte(opcode);
    writeUnsigned(immediate);
};

const getLabelDepth = (label) => openLabels.length - 1 - openLabels.lastIndexOf(label);

const writeNodes = (nodes) => {
    for (let index = 0; index < nodes.length; index++) {
        writeNode(nodes[index]);
    }
};

const writeStructure = (opcode, label, statements, elseStatements = null) => {
    writeInstruction(opcode, TYPE.NONE);
    openLabels.push(label);
    writeNodes(statements);

    if (elseStatements !== null) {
        writeByte(OPCODE.ELSE);
        writeNodes(elseStatements);
    }

    openLabels.pop();
    writeByte(OPCODE.END);
};

/** A constant offset goes into the instruction instead, because JavaScriptCore spends a register on each distinct address operand. */
const writeAddressOperand = (offset) => writeNode(isConstant(offset) ? 0 : offset);

const writeMemoryInstruction = (opcodes, {byteCount, base}, offset) => {
    writeInstruction(opcodes[byteCount], byteCount >> 1);
    writeUnsigned(isConstant(offset) ? base + offset : base);
};

const createHighProductWriter =
    (extendOpcode) =>
    ({first, second}) => {
        writeNode(first);
        writeByte(extendOpcode);
        writeNode(second);
        writeBytes([extendOpcode, OPCODE.I64_MUL, OPCODE.I64_CONST, 32, OPCODE.I64_SHR_U, OPCODE.I32_WRAP_I64]);
    };

const createOperatorWriter =
    (opcode) =>
    ({first, second}) => {
        writeNode(first);
        writeNode(second);
        writeByte(opcode);
    };

const NODE_WRITERS = {
    ...Object.fromEntries(Object.entries(OPERATOR_OPCODES).map(([kind, opcode]) => [kind, createOperatorWriter(opcode)])),
    multiplyHighSigned: createHighProductWriter(OPCODE.I64_EXTEND_I32_S),
    multiplyHighUnsigned: createHighProductWriter(OPCODE.I64_EXTEND_I32_U),
    select: ({first: condition, second: whenTrue, third: whenFalse}) => {
        writeNodes([whenTrue, whenFalse, condition]);
        writeByte(OPCODE.SELECT);
    },
    countBits: ({first: value}) => {
        writeNode(value);
        writeByte(OPCODE.I32_POPCNT);
    },
    local: ({first: index}) => writeInstruction(OPCODE.LOCAL_GET, index),
    setLocal: ({first: index, second: value}) => {
        writeNode(value);
        writeInstruction(OPCODE.LOCAL_SET, index);
    },
    load: ({first: access, second: offset}) => {
        writeAddressOperand(offset);
        writeMemoryInstruction(LOAD_OPCODES, access, offset);
    },
    store: ({first: access, second: offset, third: value}) => {
        writeAddressOperand(offset);
        writeNode(value);
        writeMemoryInstruction(STORE_OPCODES, access, offset);
    },
    call: ({first: name, second: operands}) => {
        writeNodes(operands);
        writeInstruction(OPCODE.CALL, indexesByName.get(name));
    },
    callIndirect: ({first: tableName, second: index, third: operand}) => {
        writeNodes([operand, index]);
        writeInstruction(OPCODE.CALL_INDIRECT, TABLE_FUNCTION_TYPE);
        writeUnsigned(indexesByName.get(tableName));
    },
    discard: ({first: value}) => {
        writeNode(value);
        writeByte(OPCODE.DROP);
    },
    return: ({first: value}) => {
        writeNode(value);
        writeByte(OPCODE.RETURN);
    },
    sequence: ({first: statements}) => writeNodes(statements),
    if: ({first: condition, second: statements, third: elseStatements}) => {
        writeNode(condition);
        writeStructure(OPCODE.IF, null, statements, elseStatements);
    },
    block: ({first: label, second: statements}) => writeStructure(OPCODE.BLOCK, label, statements),
    loop: ({first: label, second: statements}) => writeStructure(OPCODE.LOOP, label, statements),
    branch: ({first: label}) => writeInstruction(OPCODE.BR, getLabelDepth(label)),
};

const writeNode = (node) => {
    if (isConstant(node)) {
        writeByte(OPCODE.I32_CONST);
        writeSigned(node);
    } else {
        NODE_WRITERS[node.kind](node);
    }
};

/** `moduleIndexesByName` comes from `getIndexesByName`, for the module that the function will be part of. */
export const encodeFunction = ({name, parameterCount, localCount, statements}, moduleIndexesByName) => {
    indexesByName = moduleIndexesByName;

    const body = collectBytes(() =>
        writeSized(() => {
            writeInstruction(1, localCount);
            writeByte(TYPE.I32);
            writeNodes([...statements, 0]);
            writeByte(OPCODE.END);
        }),
    );

    return {name, parameterCount, body};
};
