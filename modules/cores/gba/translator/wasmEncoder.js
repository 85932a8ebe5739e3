/* global WebAssembly */
// Encodes statements as a WebAssembly module, using only the instructions of version 1.0.
import {isConstant} from '../cpu/expressions.js';

const MODULE_HEADER = [0x00, 0x61, 0x73, 0x6d, 0x01, 0x00, 0x00, 0x00];
const SECTION = {TYPE: 1, IMPORT: 2, FUNCTION: 3, EXPORT: 7, CODE: 10};
const EXTERNAL = {FUNCTION: 0, TABLE: 1, MEMORY: 2};
const TYPE = {I32: 0x7f, FUNCTION_REFERENCE: 0x70, FUNCTION: 0x60, NONE: 0x40};
const NO_LIMITS = [0, 0];
const PADDED_SIZE_LENGTH = 4;
const INITIAL_CAPACITY = 0x10000;

const OPCODE = {
    UNREACHABLE: 0x00,
    BLOCK: 0x02,
    LOOP: 0x03,
    IF: 0x04,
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

/** Every function takes 32-bit integers and returns one, so a function's type index is its parameter count. */
const PARAMETER_COUNTS = [0, 1, 2, 3, 4, 5];

export const REGION_PARAMETER_COUNT = 1;
const IMPORT_NAMESPACE = 'host';

let output = new Uint8Array(INITIAL_CAPACITY);
let outputLength = 0;
const openLabels = [];

const growOutput = () => {
    const oldOutput = output;

    output = new Uint8Array(oldOutput.length * 2);
    output.set(oldOutput);
};

const writeByte = (byte) => {
    if (outputLength === output.length) {
        growOutput();
    }

    output[outputLength++] = byte;
};

const writeBytes = (bytes) => {
    while (outputLength + bytes.length > output.length) {
        growOutput();
    }

    output.set(bytes, outputLength);
    outputLength += bytes.length;
};

const writeUnsigned = (value) => {
    let remainder = value;

    for (; remainder > 0x7f; remainder >>= 7) {
        writeByte(remainder | 0x80);
    }

    writeByte(remainder);
};

const writeSigned = (value) => {
    let remainder = value | 0;

    for (; remainder > 0x3f || remainder < -0x40; remainder >>= 7) {
        writeByte(remainder | 0x80);
    }

    writeByte(remainder & 0x7f);
};

const writeInstruction = (opcode, immediate) => {
    writeByte(opcode);
    writeUnsigned(immediate);
};

const writeVector = (items, writeItem) => {
    writeUnsigned(items.length);
    items.forEach(writeItem);
};

const writeName = (name) => writeVector([...name], (character) => writeByte(character.charCodeAt(0)));

/** The size is not known until the content is written, so it is padded to a fixed length. */
const writeSized = (writeContent) => {
    const sizeOffset = outputLength;

    writeBytes(new Uint8Array(PADDED_SIZE_LENGTH));
    writeContent();

    const size = outputLength - sizeOffset - PADDED_SIZE_LENGTH;

    for (let index = 0; index < PADDED_SIZE_LENGTH; index++) {
        output[sizeOffset + index] = ((size >> (7 * index)) & 0x7f) | (index < PADDED_SIZE_LENGTH - 1 ? 0x80 : 0);
    }
};

const writeSection = (id, items, writeItem) => {
    writeByte(id);
    writeSized(() => writeVector(items, writeItem));
};

const getLabelDepth = (label) => openLabels.length - 1 - openLabels.lastIndexOf(label);

const writeNodes = (nodes) => {
    for (let index = 0; index < nodes.length; index++) {
        writeNode(nodes[index]);
    }
};

const writeStructure = (opcode, label, statements) => {
    writeInstruction(opcode, TYPE.NONE);
    openLabels.push(label);
    writeNodes(statements);
    openLabels.pop();
    writeByte(OPCODE.END);
};

const writeMemoryInstruction = (opcodes, {byteCount, base}) => {
    writeInstruction(opcodes[byteCount], byteCount >> 1);
    writeUnsigned(base);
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
    local: ({first: index}) => writeInstruction(OPCODE.LOCAL_GET, index),
    setLocal: ({first: index, second: value}) => {
        writeNode(value);
        writeInstruction(OPCODE.LOCAL_SET, index);
    },
    load: ({first: access, second: offset}) => {
        writeNode(offset);
        writeMemoryInstruction(LOAD_OPCODES, access);
    },
    store: ({first: access, second: offset, third: value}) => {
        writeNode(offset);
        writeNode(value);
        writeMemoryInstruction(STORE_OPCODES, access);
    },
    call: ({first: importIndex, second: operands}) => {
        writeNodes(operands);
        writeInstruction(OPCODE.CALL, importIndex);
    },
    callIndirect: ({first: functionIndex, second: label}) => {
        writeNodes([label, functionIndex]);
        writeBytes([OPCODE.CALL_INDIRECT, REGION_PARAMETER_COUNT, 0]);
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
    if: ({first: condition, second: statements}) => {
        writeNode(condition);
        writeStructure(OPCODE.IF, null, statements);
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

const writeImport = ([name, value]) => {
    writeName(IMPORT_NAMESPACE);
    writeName(name);

    if (typeof value === 'function') {
        writeBytes([EXTERNAL.FUNCTION, value.length]);
    } else {
        writeBytes(name === 'table' ? [EXTERNAL.TABLE, TYPE.FUNCTION_REFERENCE, ...NO_LIMITS] : [EXTERNAL.MEMORY, ...NO_LIMITS]);
    }
};

/** Returns one of the `functions` that `compileFunctions` takes. */
export const encodeFunction = ({parameterCount, localCount, statements}) => {
    outputLength = 0;
    writeSized(() => {
        writeInstruction(1, localCount);
        writeByte(TYPE.I32);
        writeNodes(statements);
        writeBytes([OPCODE.UNREACHABLE, OPCODE.END]);
    });

    return {parameterCount, body: output.slice(0, outputLength)};
};

/**
 * `imports` has the functions first, in the order of their import indexes, then `memory` and optionally `table`.
 * Each of `functions` is exported under its index. The next call reuses the result's buffer.
 */
const encodeModule = (imports, functions) => {
    const importedFunctionCount = Object.values(imports).filter((value) => typeof value === 'function').length;

    outputLength = 0;
    writeBytes(MODULE_HEADER);
    writeSection(SECTION.TYPE, PARAMETER_COUNTS, (count) => writeBytes([TYPE.FUNCTION, count, ...new Array(count).fill(TYPE.I32), 1, TYPE.I32]));
    writeSection(SECTION.IMPORT, Object.entries(imports), writeImport);
    writeSection(SECTION.FUNCTION, functions, ({parameterCount}) => writeUnsigned(parameterCount));
    writeSection(SECTION.EXPORT, functions, (_, index) => {
        writeName(String(index));
        writeInstruction(EXTERNAL.FUNCTION, importedFunctionCount + index);
    });
    writeSection(SECTION.CODE, functions, ({body}) => writeBytes(body));

    return output.subarray(0, outputLength);
};

/** Returns the compiled functions, by index. */
export const compileFunctions = (imports, functions) =>
    new WebAssembly.Instance(new WebAssembly.Module(encodeModule(imports, functions)), {[IMPORT_NAMESPACE]: imports}).exports;
