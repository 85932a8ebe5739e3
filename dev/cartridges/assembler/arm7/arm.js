import {splitOperands} from '../parser.js';
import {CONDITION_CODES, PC, evaluateImmediate, isImmediate, isRegister, parseRegister, parseRegisterList} from './operands.js';

const DATA_OPERATIONS = ['and', 'eor', 'sub', 'rsb', 'add', 'adc', 'sbc', 'rsc', 'tst', 'teq', 'cmp', 'cmn', 'orr', 'mov', 'bic', 'mvn'];
const SHIFT_TYPES = ['lsl', 'lsr', 'asr', 'ror'];
const LONG_MULTIPLIES = ['umull', 'umlal', 'smull', 'smlal'];
const HALFWORD_TYPES = {h: 0xb0, sb: 0xd0, sh: 0xf0};
const STATUS_FIELDS = 'cxsf';
const CONDITION_ALWAYS = 14;
const PIPELINE_OFFSET = 8;

const IMMEDIATE_OPERAND = 1 << 25;
const REGISTER_OFFSET = 1 << 25;
const PRE_INDEX = 1 << 24;
const LINK = 1 << 24;
const ADD_OFFSET = 1 << 23;
const BYTE_ACCESS = 1 << 22;
const HALFWORD_IMMEDIATE = 1 << 22;
const USER_BANK = 1 << 22;
const SAVED_STATUS = 1 << 22;
const WRITE_BACK = 1 << 21;
const ACCUMULATE = 1 << 21;
const LOAD = 1 << 20;
const SET_FLAGS = 1 << 20;
const SHIFT_BY_REGISTER = 1 << 4;

const BLOCK_MODES = {da: 0, ia: ADD_OFFSET, db: PRE_INDEX, ib: PRE_INDEX | ADD_OFFSET};
const STACK_MODE_ALIASES = {ldm: {fa: 'da', fd: 'ia', ea: 'db', ed: 'ib'}, stm: {ed: 'da', ea: 'ia', fd: 'db', fa: 'ib'}};

const encodeRotatedImmediate = (pass, value) => {
    for (let rotation = 0; rotation < 32; rotation += 2) {
        const unrotated = ((value << rotation) | (value >>> (32 - rotation))) >>> 0;

        if (unrotated <= 0xff) {
            return IMMEDIATE_OPERAND | (rotation << 7) | unrotated;
        }
    }

    pass.checkValue(false, `Value ${value} is not a rotated 8-bit immediate`);

    return IMMEDIATE_OPERAND;
};

const encodeShift = (pass, text) => {
    if (text.toLowerCase() === 'rrx') {
        return SHIFT_TYPES.indexOf('ror') << 5;
    }

    const name = text.slice(0, 3).toLowerCase();
    const amountText = text.slice(3).trim();

    if (!SHIFT_TYPES.includes(name)) {
        throw new Error(`Expected a shift, found "${text}"`);
    }

    const typeBits = SHIFT_TYPES.indexOf(name) << 5;

    if (isRegister(amountText)) {
        return (parseRegister(amountText) << 8) | typeBits | SHIFT_BY_REGISTER;
    }

    // An amount field of 0 means 32 for lsr and asr, and rrx for ror.
    const amount = pass.checkRange(evaluateImmediate(pass, amountText), 0, name === 'lsr' || name === 'asr' ? 32 : 31);

    return amount === 0 ? 0 : ((amount & 31) << 7) | typeBits;
};

const encodeShifterOperand = (pass, [valueText, shiftText]) => {
    if (isImmediate(valueText) && !shiftText) {
        return encodeRotatedImmediate(pass, evaluateImmediate(pass, valueText));
    }

    return parseRegister(valueText) | (shiftText ? encodeShift(pass, shiftText) : 0);
};

const encodeFlagsSuffix = (suffix) => (suffix === 's' ? SET_FLAGS : 0);

const encodeDataProcessing = (pass, name, suffix, [rd, rn, ...shifterOperand]) =>
    (DATA_OPERATIONS.indexOf(name) << 21) |
    encodeFlagsSuffix(suffix) |
    (parseRegister(rn) << 16) |
    (parseRegister(rd) << 12) |
    encodeShifterOperand(pass, shifterOperand);

/** Expands the shorthand `rd, operand` to `rd, rd, operand`. */
const expandOperands = (operands) => (operands.length === 2 ? [operands[0], ...operands] : operands);

const encodeArithmetic = (pass, name, suffix, operands) => encodeDataProcessing(pass, name, suffix, expandOperands(operands));

const encodeMove = (pass, name, suffix, [rd, ...shifterOperand]) => encodeDataProcessing(pass, name, suffix, [rd, 'r0', ...shifterOperand]);

const encodeComparison = (pass, name, suffix, operands) => encodeDataProcessing(pass, name, 's', ['r0', ...operands]);

const encodeShiftAlias = (pass, name, suffix, operands) => {
    const [rd, rm, amount] = expandOperands(operands);

    return encodeMove(pass, 'mov', suffix, [rd, rm, `${name} ${amount}`]);
};

const getPcOffset = (pass, targetText) => pass.evaluate(targetText) - (pass.address + PIPELINE_OFFSET);

const encodeAddressLoad = (pass, name, suffix, [rd, target]) => {
    const offset = getPcOffset(pass, target);
    const operation = DATA_OPERATIONS.indexOf(offset < 0 ? 'sub' : 'add');

    return (operation << 21) | (PC << 16) | (parseRegister(rd) << 12) | encodeRotatedImmediate(pass, Math.abs(offset));
};

const encodeMultiply = (pass, name, suffix, operands) => {
    const [rd, rm, rs, rn = 0] = operands.map(parseRegister);

    return 0x90 | (name === 'mla' ? ACCUMULATE : 0) | encodeFlagsSuffix(suffix) | (rd << 16) | (rn << 12) | (rs << 8) | rm;
};

const encodeLongMultiply = (pass, name, suffix, operands) => {
    const [rdLow, rdHigh, rm, rs] = operands.map(parseRegister);

    return 0x00800090 | (LONG_MULTIPLIES.indexOf(name) << 21) | encodeFlagsSuffix(suffix) | (rdHigh << 16) | (rdLow << 12) | (rs << 8) | rm;
};

/** Returns `{modeBits, base}` with either a signed `immediate`, or `register`, `isNegative` and `shiftText`. */
const parseAddress = (pass, [addressText, ...postIndexOperands]) => {
    const [, innerText, writeBackMark] = addressText.match(/^\[(.+)\]\s*(!?)$/) ?? [];

    if (!innerText) {
        return {modeBits: PRE_INDEX, base: PC, immediate: getPcOffset(pass, addressText)};
    }

    const [baseText, offsetText = '#0', shiftText] = [...splitOperands(innerText), ...postIndexOperands];
    const modeBits = postIndexOperands.length > 0 ? 0 : PRE_INDEX | (writeBackMark ? WRITE_BACK : 0);
    const base = parseRegister(baseText);

    if (isImmediate(offsetText) && !shiftText) {
        return {modeBits, base, immediate: evaluateImmediate(pass, offsetText)};
    }

    return {modeBits, base, register: parseRegister(offsetText.replace(/^[+-]/, '')), isNegative: offsetText.startsWith('-'), shiftText};
};

const encodeTransferFields = (name, rd, {modeBits, base, immediate, isNegative = immediate < 0}) =>
    modeBits | (isNegative ? 0 : ADD_OFFSET) | (name === 'ldr' ? LOAD : 0) | (base << 16) | (parseRegister(rd) << 12);

const encodeWordTransfer = (pass, name, suffix, [rd, ...addressOperands]) => {
    const address = parseAddress(pass, addressOperands);
    const shiftBits = address.shiftText ? encodeShift(pass, address.shiftText) : 0;

    if (shiftBits & SHIFT_BY_REGISTER) {
        throw new Error('An address offset cannot be shifted by a register');
    }

    const offsetBits = 'register' in address ? REGISTER_OFFSET | shiftBits | address.register : pass.encodeUnsigned(Math.abs(address.immediate), 12);
    const word = 0x04000000 | encodeTransferFields(name, rd, address) | (suffix.startsWith('b') ? BYTE_ACCESS : 0) | offsetBits;

    // A user-mode access is encoded as post-indexed with write-back.
    return suffix.endsWith('t') ? (word & ~PRE_INDEX) | WRITE_BACK : word;
};

const encodeHalfwordTransfer = (pass, name, suffix, [rd, ...addressOperands]) => {
    const address = parseAddress(pass, addressOperands);
    const word = HALFWORD_TYPES[suffix] | encodeTransferFields(name, rd, address);

    if (address.shiftText) {
        throw new Error(`The offset of ${name}${suffix} cannot be shifted`);
    }

    if ('register' in address) {
        return word | address.register;
    }

    const offset = pass.encodeUnsigned(Math.abs(address.immediate), 8);

    return word | HALFWORD_IMMEDIATE | ((offset & 0xf0) << 4) | (offset & 0x0f);
};

const encodeBlockTransfer = (pass, name, suffix, [baseText, listText]) =>
    0x08000000 |
    BLOCK_MODES[STACK_MODE_ALIASES[name][suffix] ?? (suffix || 'ia')] |
    (listText.endsWith('^') ? USER_BANK : 0) |
    (baseText.endsWith('!') ? WRITE_BACK : 0) |
    (name === 'ldm' ? LOAD : 0) |
    (parseRegister(baseText.replace(/\s*!$/, '')) << 16) |
    parseRegisterList(listText.replace(/\s*\^$/, ''));

const parseStatusRegister = (text) => {
    const [, name, fieldNames = 'fc'] = text.toLowerCase().match(/^([cs]psr)(?:_([cxsf]+))?$/) ?? [];

    if (!name) {
        throw new Error(`Expected cpsr or spsr, found "${text}"`);
    }

    return {
        registerBit: name === 'spsr' ? SAVED_STATUS : 0,
        fieldMask: [...fieldNames].reduce((mask, fieldName) => mask | (1 << STATUS_FIELDS.indexOf(fieldName)), 0),
    };
};

const encodeStatusRead = (pass, name, suffix, [rd, statusText]) => 0x010f0000 | parseStatusRegister(statusText).registerBit | (parseRegister(rd) << 12);

const encodeStatusWrite = (pass, name, suffix, [statusText, valueText]) => {
    const {registerBit, fieldMask} = parseStatusRegister(statusText);

    return 0x0120f000 | registerBit | (fieldMask << 16) | encodeShifterOperand(pass, [valueText]);
};

const encodeBranch = (pass, name, suffix, [target]) => 0x0a000000 | (name === 'bl' ? LINK : 0) | pass.encodeSigned(getPcOffset(pass, target), 24, 4);

const CONDITION_PATTERN = [...Object.keys(CONDITION_CODES), 'al'].join('|');

/** The condition may come before the suffix (`ldreqb`) or after it (`ldrbeq`). */
const defineGroup = (names, suffixes, operandCounts, encode) => ({
    patterns: [
        new RegExp(`^(?<name>${names})(?<condition>${CONDITION_PATTERN})?(?<suffix>${suffixes})$`),
        new RegExp(`^(?<name>${names})(?<suffix>${suffixes})(?<condition>${CONDITION_PATTERN})$`),
    ],
    operandCounts,
    encode,
});

const INSTRUCTION_GROUPS = [
    defineGroup('and|eor|sub|rsb|add|adc|sbc|rsc|orr|bic', 's?', [2, 3, 4], encodeArithmetic),
    defineGroup('mov|mvn', 's?', [2, 3], encodeMove),
    defineGroup('tst|teq|cmp|cmn', '', [2, 3], encodeComparison),
    defineGroup(SHIFT_TYPES.join('|'), 's?', [2, 3], encodeShiftAlias),
    defineGroup('adr', '', [2], encodeAddressLoad),
    defineGroup('nop', '', [0], (pass) => encodeMove(pass, 'mov', '', ['r0', 'r0'])),
    defineGroup('mul', 's?', [3], encodeMultiply),
    defineGroup('mla', 's?', [4], encodeMultiply),
    defineGroup(LONG_MULTIPLIES.join('|'), 's?', [4], encodeLongMultiply),
    defineGroup('ldr|str', 'b?t?', [2, 3, 4], encodeWordTransfer),
    defineGroup('ldr|str', 'h', [2, 3], encodeHalfwordTransfer),
    defineGroup('ldr', 'sb|sh', [2, 3], encodeHalfwordTransfer),
    defineGroup('ldm|stm', '[id][ab]|[fe][ad]|', [2], encodeBlockTransfer),
    defineGroup('push', '', [1], (pass, name, suffix, [list]) => encodeBlockTransfer(pass, 'stm', 'db', ['sp!', list])),
    defineGroup('pop', '', [1], (pass, name, suffix, [list]) => encodeBlockTransfer(pass, 'ldm', 'ia', ['sp!', list])),
    defineGroup('swp', 'b?', [3], (pass, name, suffix, [rd, rm, address]) => {
        const rn = parseRegister(address.replace(/^\[\s*|\s*\]$/g, ''));

        return 0x01000090 | (suffix ? BYTE_ACCESS : 0) | (rn << 16) | (parseRegister(rd) << 12) | parseRegister(rm);
    }),
    defineGroup('mrs', '', [2], encodeStatusRead),
    defineGroup('msr', '', [2], encodeStatusWrite),
    defineGroup('b|bl', '', [1], encodeBranch),
    defineGroup('bx', '', [1], (pass, name, suffix, [rm]) => 0x012fff10 | parseRegister(rm)),
    defineGroup('swi|svc', '', [1], (pass, name, suffix, [comment]) => 0x0f000000 | pass.encodeUnsigned(evaluateImmediate(pass, comment), 24)),
];

const parseMnemonic = (mnemonic) => {
    for (const group of INSTRUCTION_GROUPS) {
        const match = group.patterns.map((pattern) => mnemonic.match(pattern)).find(Boolean);

        if (match) {
            return {...group, ...match.groups};
        }
    }

    throw new Error(`Unknown ARM instruction "${mnemonic}"`);
};

export const emitArmInstruction = (pass, mnemonic, operands) => {
    const {name, condition, suffix, operandCounts, encode} = parseMnemonic(mnemonic);

    if (!operandCounts.includes(operands.length)) {
        throw new Error(`Expected ${operandCounts.join(' or ')} operands, found ${operands.length}`);
    }

    pass.emit(((CONDITION_CODES[condition] ?? CONDITION_ALWAYS) << 28) | encode(pass, name, suffix, operands), 4);
};
