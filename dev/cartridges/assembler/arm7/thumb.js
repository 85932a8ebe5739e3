import {splitOperands} from '../parser.js';
import {CONDITION_CODES, LR, PC, SP, evaluateImmediate, isRegister, parseRegister, parseRegisterList} from './operands.js';

const ALU_MNEMONICS = ['and', 'eor', 'lsl', 'lsr', 'asr', 'adc', 'sbc', 'ror', 'tst', 'neg', 'cmp', 'cmn', 'orr', 'mul', 'bic', 'mvn'];
const IMMEDIATE_MNEMONICS = ['mov', 'cmp', 'add', 'sub'];
const HIGH_REGISTER_MNEMONICS = ['add', 'cmp', 'mov'];
const REGISTER_OFFSET_MNEMONICS = ['str', 'strh', 'strb', 'ldrsb', 'ldr', 'ldrh', 'ldrb', 'ldrsh'];
const IMMEDIATE_OFFSET_TRANSFERS = [
    {mnemonic: 'str', opcode: 0x6000, step: 4},
    {mnemonic: 'ldr', opcode: 0x6800, step: 4},
    {mnemonic: 'strb', opcode: 0x7000, step: 1},
    {mnemonic: 'ldrb', opcode: 0x7800, step: 1},
    {mnemonic: 'strh', opcode: 0x8000, step: 2},
    {mnemonic: 'ldrh', opcode: 0x8800, step: 2},
];
const REGISTER_SHAPES = ['low', 'high', 'sp', 'pc'];
const FLAGS_SUFFIX = new RegExp(`^(${[...ALU_MNEMONICS, ...IMMEDIATE_MNEMONICS].join('|')})s$`);
const PIPELINE_OFFSET = 4;

const getBranchOffset = (pass, target) => target - (pass.address + PIPELINE_OFFSET);

/** PC-relative loads and additions read the program counter with bit 1 clear. */
const getLiteralOffset = (pass, target) => target - ((pass.address + PIPELINE_OFFSET) & ~2);

const encodeWordOffset = (pass, opcode, rd, offset) => opcode | (rd << 8) | pass.encodeUnsigned(offset, 8, 4);

const encodeStackAdjustment = (pass, offset) => (offset < 0 ? 0xb080 : 0xb000) | pass.encodeUnsigned(Math.abs(offset), 7, 4);

/** `extraMask` is the one high register that the instruction allows, which is encoded as bit 8. */
const encodeRegisterList = (mask, extraMask = 0) => {
    if (mask & ~(0xff | extraMask)) {
        throw new Error('The register list has a high register that this instruction cannot transfer');
    }

    return (mask & 0xff) | (mask & extraMask ? 0x100 : 0);
};

const defineArithmeticForms = (forms) => {
    HIGH_REGISTER_MNEMONICS.forEach((mnemonic, index) => {
        const shapePairs = REGISTER_SHAPES.flatMap((first) => REGISTER_SHAPES.map((second) => `${first},${second}`));

        for (const shapes of shapePairs.filter((pair) => pair !== 'low,low')) {
            forms.set(`${mnemonic} ${shapes}`, (pass, rd, rs) => 0x4400 | (index << 8) | ((rd & 8) << 4) | (rs << 3) | (rd & 7));
        }
    });
    ALU_MNEMONICS.forEach((mnemonic, index) => forms.set(`${mnemonic} low,low`, (pass, rd, rs) => 0x4000 | (index << 6) | (rs << 3) | rd));
    IMMEDIATE_MNEMONICS.forEach((mnemonic, index) =>
        forms.set(`${mnemonic} low,n`, (pass, rd, value) => 0x2000 | (index << 11) | (rd << 8) | pass.encodeUnsigned(value, 8)),
    );

    ['lsl', 'lsr', 'asr'].forEach((mnemonic, index) => {
        const minimum = mnemonic === 'lsl' ? 0 : 1;
        const encode = (pass, rd, rs, amount) => (index << 11) | ((pass.checkRange(amount, minimum, minimum + 31) & 31) << 6) | (rs << 3) | rd;

        forms.set(`${mnemonic} low,low,n`, encode);
        forms.set(`${mnemonic} low,n`, (pass, rd, amount) => encode(pass, rd, rd, amount));
    });

    for (const [mnemonic, opcode, sign] of [
        ['add', 0x1800, 1],
        ['sub', 0x1a00, -1],
    ]) {
        forms.set(`${mnemonic} low,low,low`, (pass, rd, rs, rn) => opcode | (rn << 6) | (rs << 3) | rd);
        forms.set(`${mnemonic} low,low`, (pass, rd, rn) => opcode | (rn << 6) | (rd << 3) | rd);
        forms.set(`${mnemonic} low,low,n`, (pass, rd, rs, value) => opcode | 0x400 | (pass.encodeUnsigned(value, 3) << 6) | (rs << 3) | rd);
        forms.set(`${mnemonic} sp,n`, (pass, sp, offset) => encodeStackAdjustment(pass, sign * offset));
    }

    forms.set('mov low,low', (pass, rd, rs) => 0x1c00 | (rs << 3) | rd);
    forms.set('add low,pc,n', (pass, rd, pc, offset) => encodeWordOffset(pass, 0xa000, rd, offset));
    forms.set('add low,sp,n', (pass, rd, sp, offset) => encodeWordOffset(pass, 0xa800, rd, offset));
    forms.set('adr low,n', (pass, rd, target) => encodeWordOffset(pass, 0xa000, rd, getLiteralOffset(pass, target)));
    forms.set('nop', () => 0x46c0);
};

const defineTransferForms = (forms) => {
    REGISTER_OFFSET_MNEMONICS.forEach((mnemonic, index) =>
        forms.set(`${mnemonic} low,[low,low]`, (pass, rd, base, offset) => 0x5000 | (index << 9) | (offset << 6) | (base << 3) | rd),
    );

    for (const {mnemonic, opcode, step} of IMMEDIATE_OFFSET_TRANSFERS) {
        forms.set(`${mnemonic} low,[low,n]`, (pass, rd, base, offset) => opcode | (pass.encodeUnsigned(offset, 5, step) << 6) | (base << 3) | rd);
    }

    forms.set('ldr low,[pc,n]', (pass, rd, pc, offset) => encodeWordOffset(pass, 0x4800, rd, offset));
    forms.set('ldr low,n', (pass, rd, target) => encodeWordOffset(pass, 0x4800, rd, getLiteralOffset(pass, target)));
    forms.set('str low,[sp,n]', (pass, rd, sp, offset) => encodeWordOffset(pass, 0x9000, rd, offset));
    forms.set('ldr low,[sp,n]', (pass, rd, sp, offset) => encodeWordOffset(pass, 0x9800, rd, offset));
    forms.set('push {list}', (pass, mask) => 0xb400 | encodeRegisterList(mask, 1 << LR));
    forms.set('pop {list}', (pass, mask) => 0xbc00 | encodeRegisterList(mask, 1 << PC));
    forms.set('stmia low!,{list}', (pass, base, mask) => 0xc000 | (base << 8) | encodeRegisterList(mask));
    forms.set('ldmia low!,{list}', (pass, base, mask) => 0xc800 | (base << 8) | encodeRegisterList(mask));
};

const defineBranchForms = (forms) => {
    for (const [condition, code] of Object.entries(CONDITION_CODES)) {
        forms.set(`b${condition} n`, (pass, target) => 0xd000 | (code << 8) | pass.encodeSigned(getBranchOffset(pass, target), 8, 2));
    }

    REGISTER_SHAPES.forEach((shape) => forms.set(`bx ${shape}`, (pass, rs) => 0x4700 | (rs << 3)));
    ['swi', 'svc'].forEach((mnemonic) => forms.set(`${mnemonic} n`, (pass, comment) => 0xdf00 | pass.encodeUnsigned(comment, 8)));
    forms.set('b n', (pass, target) => 0xe000 | pass.encodeSigned(getBranchOffset(pass, target), 11, 2));
    forms.set('bl n', (pass, target) => {
        const offset = pass.encodeSigned(getBranchOffset(pass, target), 22, 2);

        return [0xf000 | (offset >> 11), 0xf800 | (offset & 0x7ff)];
    });
};

/** Maps each instruction form to `(pass, ...operandValues)`, which returns one halfword or a list of them. */
const FORMS = new Map();

defineArithmeticForms(FORMS);
defineTransferForms(FORMS);
defineBranchForms(FORMS);

const parseRegisterOperand = (text) => {
    const index = parseRegister(text);

    return {shape: {[SP]: 'sp', [PC]: 'pc'}[index] ?? (index < 8 ? 'low' : 'high'), values: [index]};
};

const joinOperands = (operands) => ({shape: operands.map(({shape}) => shape).join(','), values: operands.flatMap(({values}) => values)});

const parseOperand = (pass, text) => {
    if (isRegister(text)) {
        return parseRegisterOperand(text);
    }

    if (text.endsWith('!')) {
        const {shape, values} = parseRegisterOperand(text.slice(0, -1));

        return {shape: `${shape}!`, values};
    }

    if (text.startsWith('{')) {
        return {shape: '{list}', values: [parseRegisterList(text)]};
    }

    if (/^\[.+\]$/.test(text)) {
        const parts = splitOperands(text.slice(1, -1));
        const {shape, values} = joinOperands((parts.length === 1 ? [...parts, '#0'] : parts).map((part) => parseOperand(pass, part)));

        return {shape: `[${shape}]`, values};
    }

    return {shape: 'n', values: [evaluateImmediate(pass, text)]};
};

export const emitThumbInstruction = (pass, mnemonic, operandTexts) => {
    const {shape, values} = joinOperands(operandTexts.map((text) => parseOperand(pass, text)));
    const form = `${mnemonic.replace(FLAGS_SUFFIX, '$1')} ${shape}`.trim();

    if (!FORMS.has(form)) {
        throw new Error(`Unknown Thumb instruction "${form}"`);
    }

    [FORMS.get(form)(pass, ...values)].flat().forEach((halfword) => pass.emit(halfword, 2));
};
