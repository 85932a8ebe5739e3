import {CODE_BREAKER_CIPHER} from '../ciphers/codeBreakerCipher.js';
import {FORMAT, LINE_SHAPE} from '../formats.js';
import {KEY_MASK} from '../memoryMap.js';
import {COMPARISON, createCondition, createDirective, createMemoryPredicate, createModify, DIRECTIVE, MODIFIER, PREDICATE} from '../operations.js';
import {ADDRESS_MASK, checkAddress, decodeDirective, decodeRepeatedWrite, decodeWrite} from './gbaShared.js';
import {LINE_SCORE} from './lineReader.js';

const CODE_TYPE = {GAME_ID: 0x0, HOOK: 0x1, WRITE_BYTE: 0x3, SLIDE: 0x4, DATA_LIST: 0x5, WRITE_HALFWORD: 0x8, KEY_CHANGE: 0x9, KEY_CONDITION: 0xd};
const MODIFIERS_BY_TYPE = {0x2: MODIFIER.OR, 0x6: MODIFIER.AND, 0xe: MODIFIER.ADD};
const COMPARISONS_BY_TYPE = {0x7: COMPARISON.EQUAL, 0xa: COMPARISON.NOT_EQUAL, 0xb: COMPARISON.GREATER, 0xc: COMPARISON.LESS, 0xf: COMPARISON.ANY_BITS};

const KEY_CONDITION_ADDRESS = 0x20;
const HALFWORDS_PER_LINE = 3;

const swapBytes = (halfword) => ((halfword & 0xff) << 8) | ((halfword >>> 8) & 0xff);

/** 4aaaaaaa yyyy, then iiiicccc ssss: value step, count and address step. */
const decodeSlide = (reader, address, value) =>
    reader
        .readParameterLines(1)
        ?.flatMap(([left, addressStep]) => decodeRepeatedWrite(reader, address, 2, value, {count: left & 0xffff, addressStep, valueStep: left >>> 16})) ?? [];

/** 5aaaaaaa cccc, then `halfwordCount` halfwords whose bytes are printed in memory order. */
const decodeDataList = (reader, address, halfwordCount) =>
    (reader.readParameterLines(Math.ceil(halfwordCount / HALFWORDS_PER_LINE)) ?? [])
        .flatMap(([left, right]) => [left >>> 16, left, right])
        .slice(0, halfwordCount)
        .flatMap((halfword, index) => decodeWrite(reader, address + index * 2, 2, swapBytes(halfword)));

const decodeKeyChange = (reader, line) => {
    // Any line that starts with 9 is a valid key, so one wrong decryption in 16 yields one. Published keys are plain.
    reader.addScore(reader.result.isEncrypted ? LINE_SCORE.NEGATIVE : LINE_SCORE.WEAK);
    reader.changeKey(line);

    return [createDirective(DIRECTIVE.KEY_CHANGE)];
};

const decodeKeyCondition = (reader, address, keyMask) => {
    if (address !== KEY_CONDITION_ADDRESS) {
        return reader.rejectLine();
    }

    reader.addScore(LINE_SCORE.STRONG);

    return [createCondition({type: PREDICATE.KEYS, keyMask: keyMask & KEY_MASK}, reader.readOperations(1))];
};

const decodeModifyOrCondition = (reader, type, address, value) => {
    checkAddress(reader, address);

    if (type in MODIFIERS_BY_TYPE) {
        return [createModify(MODIFIERS_BY_TYPE[type], address, 2, value)];
    }

    return [createCondition(createMemoryPredicate(address, 2, COMPARISONS_BY_TYPE[type], value), reader.readOperations(1))];
};

const decodeCode = (reader) => {
    const [left, value] = reader.readLine();
    const type = left >>> 28;
    const address = left & ADDRESS_MASK;

    switch (type) {
        case CODE_TYPE.GAME_ID:
            return address >>> 16 === 0 ? decodeDirective(reader, DIRECTIVE.GAME_ID) : reader.rejectLine();
        case CODE_TYPE.HOOK:
            return value >>> 8 === 0 ? decodeDirective(reader, DIRECTIVE.HOOK) : reader.rejectLine();
        case CODE_TYPE.WRITE_BYTE:
            reader.checkPadding(value >>> 8);

            return decodeWrite(reader, address, 1, value);
        case CODE_TYPE.WRITE_HALFWORD:
            return decodeWrite(reader, address, 2, value);
        case CODE_TYPE.SLIDE:
            checkAddress(reader, address);

            return decodeSlide(reader, address, value);
        case CODE_TYPE.DATA_LIST:
            checkAddress(reader, address);

            return decodeDataList(reader, address, value);
        case CODE_TYPE.KEY_CHANGE:
            return decodeKeyChange(reader, [left, value]);
        case CODE_TYPE.KEY_CONDITION:
            return decodeKeyCondition(reader, address, value);
        default:
            return decodeModifyOrCondition(reader, type, address, value);
    }
};

export const CODE_BREAKER_DECODER = {format: FORMAT.CODE_BREAKER, lineShape: LINE_SHAPE.GBA_SHORT, cipher: CODE_BREAKER_CIPHER, decodeCode};
