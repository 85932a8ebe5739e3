import {GAME_SHARK_CIPHER} from '../ciphers/tea.js';
import {FORMAT, LINE_SHAPE} from '../formats.js';
import {COMPARISON, createCondition, createMemoryPredicate, createModify, DIRECTIVE, MODIFIER, PREDICATE, truncateValue} from '../operations.js';
import {ADDRESS_MASK, checkAddress, createIndexedRomPatch, decodeDirective, decodeMarkerLine, decodeWrite} from './gbaShared.js';
import {LINE_SCORE} from './lineReader.js';

const CODE_TYPE = {
    WRITE_BYTE: 0x0,
    WRITE_HALFWORD: 0x1,
    WRITE_WORD: 0x2,
    LIST_OR_ARITHMETIC: 0x3,
    ROM_PATCH: 0x6,
    BUTTON: 0x8,
    CONDITION: 0xd,
    MULTILINE_CONDITION: 0xe,
    HOOK: 0xf,
};

const ADDRESS_LIST_PREFIX = 0x3000;
const SLOWDOWN_WORD = 0x80f00000;
const COMPARISONS = [COMPARISON.EQUAL, COMPARISON.NOT_EQUAL, COMPARISON.LESS_OR_EQUAL, COMPARISON.GREATER_OR_EQUAL];

const ARITHMETIC_BY_PREFIX = {
    0x3010: {byteCount: 1, sign: 1},
    0x3020: {byteCount: 1, sign: -1},
    0x3030: {byteCount: 2, sign: 1},
    0x3040: {byteCount: 2, sign: -1},
    0x3050: {byteCount: 4, sign: 1},
    0x3060: {byteCount: 4, sign: -1},
};

const decodePaddedWrite = (reader, address, byteCount, value) => {
    reader.checkPadding(value - truncateValue(value, byteCount));

    return decodeWrite(reader, address, byteCount, value);
};

/** 3000cccc xxxxxxxx, then two addresses a line. The count includes the value word, and a zero address is padding. */
const decodeAddressList = (reader, left, value) => {
    const addresses = reader.readParameterLines((left & 0xffff) >> 1)?.flat() ?? [];

    return addresses.filter((address) => address !== 0).flatMap((address) => decodeWrite(reader, address, 4, value));
};

/** 30t0xxxx aaaaaaaa. A 32-bit amount is on the next line. */
const decodeArithmetic = (reader, left, address) => {
    const arithmetic = ARITHMETIC_BY_PREFIX[left >>> 16];

    if (!arithmetic) {
        return reader.rejectLine();
    }

    checkAddress(reader, address);

    const amount = arithmetic.byteCount === 4 ? (reader.readParameterLines(1)?.[0][0] ?? 0) : left & 0xffff;

    return [createModify(MODIFIER.ADD, address, arithmetic.byteCount, amount * arithmetic.sign)];
};

/** 60aaaaaa y000xxxx. Digit y only says when the device installs the patch. */
const decodeRomPatch = (reader, left, right) => {
    if (right & 0x0fff0000) {
        return reader.rejectLine();
    }

    reader.addScore(LINE_SCORE.STRONG);

    return [createIndexedRomPatch(left, right)];
};

/** 8asaaaaa 0000xxxx, where s is the size in bytes. */
const decodeButtonCode = (reader, left, right) => {
    const byteCount = (left >>> 20) & 0xf;

    if (left === SLOWDOWN_WORD) {
        return decodeDirective(reader, DIRECTIVE.SLOWDOWN);
    }

    if (byteCount !== 1 && byteCount !== 2) {
        return reader.rejectLine();
    }

    return [createCondition({type: PREDICATE.CHEAT_BUTTON}, decodePaddedWrite(reader, left & 0x0f0fffff, byteCount, right))];
};

const decodeCondition = (reader, {address, comparisonIndex, value, lineCount}) => {
    if (comparisonIndex >= COMPARISONS.length) {
        return reader.rejectLine();
    }

    checkAddress(reader, address);

    return [createCondition(createMemoryPredicate(address, 2, COMPARISONS[comparisonIndex], value), reader.readOperations(lineCount))];
};

const decodeTypedLine = (reader, [left, right]) => {
    const address = left & ADDRESS_MASK;

    switch (left >>> 28) {
        case CODE_TYPE.WRITE_BYTE:
            return decodePaddedWrite(reader, address, 1, right);
        case CODE_TYPE.WRITE_HALFWORD:
            return decodePaddedWrite(reader, address, 2, right);
        case CODE_TYPE.WRITE_WORD:
            return decodeWrite(reader, address, 4, right);
        case CODE_TYPE.LIST_OR_ARITHMETIC:
            return left >>> 16 === ADDRESS_LIST_PREFIX ? decodeAddressList(reader, left, right) : decodeArithmetic(reader, left, right);
        case CODE_TYPE.ROM_PATCH:
            return decodeRomPatch(reader, left, right);
        case CODE_TYPE.BUTTON:
            return decodeButtonCode(reader, left, right);
        case CODE_TYPE.CONDITION:
            // Daaaaaaa 00c0xxxx
            return decodeCondition(reader, {address, comparisonIndex: right >>> 20, value: right, lineCount: 1});
        case CODE_TYPE.MULTILINE_CONDITION:
            // E0nnxxxx caaaaaaa
            return decodeCondition(reader, {address: right & ADDRESS_MASK, comparisonIndex: right >>> 28, value: left, lineCount: (left >>> 16) & 0xff});
        case CODE_TYPE.HOOK:
            return right >>> 16 === 0 ? decodeDirective(reader, DIRECTIVE.HOOK) : reader.rejectLine();
        default:
            return reader.rejectLine();
    }
};

const decodeCode = (reader) => {
    const line = reader.readLine();

    return decodeMarkerLine(reader, line) ?? decodeTypedLine(reader, line);
};

/** GameShark v1 and v2, also sold as Action Replay v1 and v2. */
export const GBA_GAME_SHARK_DECODER = {format: FORMAT.GAME_SHARK, lineShape: LINE_SHAPE.GBA_LONG, cipher: GAME_SHARK_CIPHER, decodeCode};
