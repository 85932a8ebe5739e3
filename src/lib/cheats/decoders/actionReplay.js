import {ACTION_REPLAY_CIPHER} from '../ciphers/tea.js';
import {FORMAT, LINE_SHAPE} from '../formats.js';
import {GBA_MEMORY} from '../memoryMap.js';
import {
    COMPARISON,
    createCondition,
    createMemoryPredicate,
    createModify,
    createPointerWrite,
    DIRECTIVE,
    MODIFIER,
    OPERATION,
    PREDICATE,
} from '../operations.js';
import {checkAddress, createIndexedRomPatch, decodeDirective, decodeMarkerLine, decodeRepeatedWrite, decodeWrite} from './gbaShared.js';
import {LINE_SCORE} from './lineReader.js';

const WRITE_SUBTYPE = {FILL: 0, POINTER: 1, ADD: 2};
const CONDITION_SUBTYPE = {NEXT_LINE: 0, NEXT_TWO_LINES: 1, BLOCK: 2};
const OPCODE = {HOOK: 0xc4, HIGH_HOOK: 0xc5, IO_HALFWORD: 0xc6, IO_WORD: 0xc7};

// A line whose first word is zero has its opcode in the second word.
const SLOWDOWN_OPCODE = 0x08;
const BUTTON_OPCODES = [0x10, 0x12, 0x14];
const ROM_PATCH_OPCODES = [0x18, 0x1a, 0x1c, 0x1e];
const SLIDE_OPCODES = [0x80, 0x82, 0x84];
const BLOCK_MARKER = {END_OF_LIST: 0x00000000, END_IF: 0x40000000, ELSE: 0x60000000};

// "Add 0 to address 0", which follows 32-bit slides to work around a fault in the device.
const FILLER_WORD = 0x80000000;

const BYTE_COUNTS = [1, 2, 4, null];

const CONDITIONS = [
    null,
    {comparison: COMPARISON.EQUAL},
    {comparison: COMPARISON.NOT_EQUAL},
    {comparison: COMPARISON.LESS, isSigned: true},
    {comparison: COMPARISON.GREATER, isSigned: true},
    {comparison: COMPARISON.LESS},
    {comparison: COMPARISON.GREATER},
    {comparison: COMPARISON.ANY_BITS},
];

/** Bits 30-31 are the subtype, 27-29 the condition and 25-26 the size. Digits "abbbbb" pack the address 0a0bbbbb. */
const unpackCommand = (word) => ({
    opcode: word >>> 24,
    subtype: word >>> 30,
    condition: CONDITIONS[(word >>> 27) & 7],
    byteCount: BYTE_COUNTS[(word >>> 25) & 3],
    address: ((word & 0xf00000) << 4) | (word & 0xfffff),
});

/** The bits of `operand` above its value: a fill count, a pointer offset or padding. */
const getUpperBits = (operand, byteCount) => (byteCount === 4 ? 0 : operand >>> (byteCount * 8));

const isBlockMarker = ([left, right]) => left === 0 && Object.values(BLOCK_MARKER).includes(right);

/** Decodes up to and including the next block marker. The end of the cheat also closes a block. */
const decodeBranch = (reader) => {
    const operations = [];

    while (reader.hasNextLine() && !isBlockMarker(reader.peekLine())) {
        operations.push(...reader.readOperations(1));
    }

    return {operations, hasElse: reader.hasNextLine() && reader.readLine()[1] === BLOCK_MARKER.ELSE};
};

const decodePredicate = (reader, {condition, byteCount, address}, operand) => {
    checkAddress(reader, address);

    if (!byteCount) {
        return {type: PREDICATE.NEVER};
    }

    // A negative operand may be sign-extended over the padding.
    reader.checkPadding(condition.isSigned ? 0 : getUpperBits(operand, byteCount));

    return createMemoryPredicate(address, byteCount, condition.comparison, operand, condition.isSigned);
};

const decodeCondition = (reader, command, operand) => {
    const predicate = decodePredicate(reader, command, operand);

    switch (command.subtype) {
        case CONDITION_SUBTYPE.NEXT_LINE:
            return [createCondition(predicate, reader.readOperations(1))];
        case CONDITION_SUBTYPE.NEXT_TWO_LINES:
            return [createCondition(predicate, reader.readOperations(2))];
        case CONDITION_SUBTYPE.BLOCK: {
            reader.expectNextLine();

            const {operations, hasElse} = decodeBranch(reader);

            return [createCondition(predicate, operations, hasElse ? decodeBranch(reader).operations : [])];
        }
        default:
            return [createCondition(predicate, [], [{type: OPERATION.STOP}])];
    }
};

const decodeButtonWrite = (reader, {address, byteCount}, [value]) => [
    createCondition({type: PREDICATE.CHEAT_BUTTON}, decodeWrite(reader, address, byteCount, value)),
];

/** The parameter line is the first value, then vvccaaaa: value step, count, and address step in units of the size. */
const decodeSlide = (reader, {address, byteCount}, [value, steps]) =>
    decodeRepeatedWrite(reader, address, byteCount, value, {count: (steps >>> 16) & 0xff, addressStep: (steps & 0xffff) * byteCount, valueStep: steps >>> 24});

const decodeZeroPrefixedCode = (reader, commandWord) => {
    const command = unpackCommand(commandWord);
    const decodeParameterLine = (decodeLine) => reader.readParameterLines(1)?.flatMap(decodeLine) ?? [];

    reader.addScore(LINE_SCORE.STRONG);

    if (command.opcode === SLOWDOWN_OPCODE) {
        return decodeDirective(reader, DIRECTIVE.SLOWDOWN);
    }

    if (BUTTON_OPCODES.includes(command.opcode)) {
        return decodeParameterLine((line) => decodeButtonWrite(reader, command, line));
    }

    if (ROM_PATCH_OPCODES.includes(command.opcode)) {
        return decodeParameterLine(([value]) => [createIndexedRomPatch(commandWord, value)]);
    }

    if (SLIDE_OPCODES.includes(command.opcode)) {
        return decodeParameterLine((line) => decodeSlide(reader, command, line));
    }

    return isBlockMarker([0, commandWord]) ? [] : reader.rejectLine();
};

const decodeMemoryWrite = (reader, {subtype, byteCount, address}, operand) => {
    const upperBits = getUpperBits(operand, byteCount);

    switch (subtype) {
        case WRITE_SUBTYPE.FILL:
            return decodeRepeatedWrite(reader, address, byteCount, operand, {count: upperBits + 1, addressStep: byteCount, valueStep: 0});
        case WRITE_SUBTYPE.POINTER:
            checkAddress(reader, address);

            return [createPointerWrite(address, upperBits * byteCount, byteCount, operand)];
        case WRITE_SUBTYPE.ADD:
            checkAddress(reader, address);
            reader.checkPadding(upperBits);

            return [createModify(MODIFIER.ADD, address, byteCount, operand)];
        default:
            return reader.rejectLine();
    }
};

const decodeCommandLine = (reader, [left, right]) => {
    const command = unpackCommand(left);
    const ioAddress = GBA_MEMORY.IO.start + (left & 0xffffff);

    if (left === 0) {
        return decodeZeroPrefixedCode(reader, right);
    }

    if (left === FILLER_WORD && right === 0) {
        return [];
    }

    // Bit 24 belongs to the hook and I/O opcodes alone.
    if (command.opcode & 1 && !Object.values(OPCODE).includes(command.opcode)) {
        return reader.rejectLine();
    }

    if (command.condition) {
        return decodeCondition(reader, command, right);
    }

    switch (command.opcode) {
        case OPCODE.HOOK:
        case OPCODE.HIGH_HOOK:
            return right >>> 16 === 0 ? decodeDirective(reader, DIRECTIVE.HOOK) : reader.rejectLine();
        case OPCODE.IO_HALFWORD:
            return decodeWrite(reader, ioAddress, 2, right);
        case OPCODE.IO_WORD:
            return decodeWrite(reader, ioAddress, 4, right);
        default:
            return command.byteCount ? decodeMemoryWrite(reader, command, right) : reader.rejectLine();
    }
};

const decodeCode = (reader) => {
    const line = reader.readLine();

    return decodeMarkerLine(reader, line) ?? decodeCommandLine(reader, line);
};

/** Action Replay v3, also sold as GameShark v3. */
export const ACTION_REPLAY_DECODER = {format: FORMAT.ACTION_REPLAY, lineShape: LINE_SHAPE.GBA_LONG, cipher: ACTION_REPLAY_CIPHER, decodeCode};
