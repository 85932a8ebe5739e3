const REGISTERS = ['b', 'c', 'd', 'e', 'h', 'l', '[hl]', 'a'];
const REGISTER_PAIRS = ['bc', 'de', 'hl', 'sp'];
const STACK_PAIRS = ['bc', 'de', 'hl', 'af'];
const POINTERS = ['[bc]', '[de]', '[hl+]', '[hl-]'];
const CONDITIONS = ['nz', 'z', 'nc', 'c'];
const ALU_MNEMONICS = ['add', 'adc', 'sub', 'sbc', 'and', 'xor', 'or', 'cp'];
const ACCUMULATOR_MNEMONICS = ['rlca', 'rrca', 'rla', 'rra', 'daa', 'cpl', 'scf', 'ccf'];
const SHIFT_MNEMONICS = ['rlc', 'rrc', 'rl', 'rr', 'sla', 'sra', 'swap', 'srl'];
const BIT_OPCODES = {bit: 0x40, res: 0x80, set: 0xc0};
const KEYWORDS = new Set([...REGISTERS, ...REGISTER_PAIRS, ...STACK_PAIRS, ...POINTERS, ...CONDITIONS, '[c]']);
const PREFIX_OPCODE = 0xcb;
const HIGH_PAGE = 0xff00;

const emitByte = (pass, value) => pass.emit(value);
const emitWord = (pass, value) => pass.emit(value, 2);
const emitSignedByte = (pass, value) => pass.emit(pass.encodeSigned(value, 8));
const emitJumpOffset = (pass, target) => emitSignedByte(pass, target - (pass.address + 1));
const emitHighPageOffset = (pass, address) => pass.emit(pass.encodeUnsigned(address >= HIGH_PAGE ? address - HIGH_PAGE : address, 8));

/** Maps each instruction form, with `n` for its expression, to `(pass, value) => void`. */
const createFormTable = () => {
    const forms = new Map();
    const defineForm = (form, opcode, emitOperand) =>
        forms.set(form, (pass, value) => {
            pass.emit(opcode);
            emitOperand?.(pass, value);
        });

    REGISTERS.forEach((register, index) => {
        defineForm(`inc ${register}`, 0x04 | (index << 3));
        defineForm(`dec ${register}`, 0x05 | (index << 3));
        defineForm(`ld ${register},n`, 0x06 | (index << 3), emitByte);
        REGISTERS.forEach((source, sourceIndex) => defineForm(`ld ${register},${source}`, 0x40 | (index << 3) | sourceIndex));
        SHIFT_MNEMONICS.forEach((mnemonic, operation) => defineForm(`${mnemonic} ${register}`, PREFIX_OPCODE, (pass) => pass.emit((operation << 3) | index)));

        for (const [mnemonic, opcode] of Object.entries(BIT_OPCODES)) {
            defineForm(`${mnemonic} n,${register}`, PREFIX_OPCODE, (pass, bit) => pass.emit(opcode | (pass.encodeUnsigned(bit, 3) << 3) | index));
        }
    });
    // Its encoding is that of halt.
    forms.delete('ld [hl],[hl]');

    ALU_MNEMONICS.forEach((mnemonic, operation) => {
        for (const prefix of [`${mnemonic} `, `${mnemonic} a,`]) {
            REGISTERS.forEach((register, index) => defineForm(prefix + register, 0x80 | (operation << 3) | index));
            defineForm(`${prefix}n`, 0xc6 | (operation << 3), emitByte);
        }
    });

    REGISTER_PAIRS.forEach((pair, index) => {
        defineForm(`ld ${pair},n`, 0x01 | (index << 4), emitWord);
        defineForm(`inc ${pair}`, 0x03 | (index << 4));
        defineForm(`add hl,${pair}`, 0x09 | (index << 4));
        defineForm(`dec ${pair}`, 0x0b | (index << 4));
        defineForm(`ld ${POINTERS[index]},a`, 0x02 | (index << 4));
        defineForm(`ld a,${POINTERS[index]}`, 0x0a | (index << 4));
        defineForm(`pop ${STACK_PAIRS[index]}`, 0xc1 | (index << 4));
        defineForm(`push ${STACK_PAIRS[index]}`, 0xc5 | (index << 4));
    });

    CONDITIONS.forEach((condition, index) => {
        defineForm(`jr ${condition},n`, 0x20 | (index << 3), emitJumpOffset);
        defineForm(`ret ${condition}`, 0xc0 | (index << 3));
        defineForm(`jp ${condition},n`, 0xc2 | (index << 3), emitWord);
        defineForm(`call ${condition},n`, 0xc4 | (index << 3), emitWord);
    });

    ACCUMULATOR_MNEMONICS.forEach((mnemonic, index) => defineForm(mnemonic, 0x07 | (index << 3)));
    defineForm('nop', 0x00);
    defineForm('ld [n],sp', 0x08, emitWord);
    defineForm('stop', 0x10, (pass) => pass.emit(0));
    defineForm('jr n', 0x18, emitJumpOffset);
    defineForm('halt', 0x76);
    defineForm('jp n', 0xc3, emitWord);
    defineForm('ret', 0xc9);
    defineForm('call n', 0xcd, emitWord);
    defineForm('reti', 0xd9);
    defineForm('ldh [n],a', 0xe0, emitHighPageOffset);
    defineForm('ldh [c],a', 0xe2);
    defineForm('add sp,n', 0xe8, emitSignedByte);
    defineForm('jp hl', 0xe9);
    defineForm('ld [n],a', 0xea, emitWord);
    defineForm('ldh a,[n]', 0xf0, emitHighPageOffset);
    defineForm('ldh a,[c]', 0xf2);
    defineForm('di', 0xf3);
    defineForm('ld hl,sp+n', 0xf8, emitSignedByte);
    defineForm('ld sp,hl', 0xf9);
    defineForm('ld a,[n]', 0xfa, emitWord);
    defineForm('ei', 0xfb);
    forms.set('rst n', (pass, vector) => pass.emit(0xc7 | (pass.encodeUnsigned(vector, 3, 8) << 3)));

    return forms;
};

const FORMS = createFormTable();

const parseOperand = (text) => {
    const compactText = text.toLowerCase().replace(/\s/g, '');

    if (KEYWORDS.has(compactText)) {
        return {shape: compactText};
    }

    if (/^sp[+-]/.test(compactText)) {
        return {shape: 'sp+n', expression: text.slice('sp'.length)};
    }

    return /^\[.*\]$/.test(text) ? {shape: '[n]', expression: text.slice(1, -1)} : {shape: 'n', expression: text};
};

export const createSm83Backend = (pass) => ({
    emitInstruction: (mnemonic, operandTexts) => {
        const operands = operandTexts.map(parseOperand);
        const form = `${mnemonic} ${operands.map(({shape}) => shape).join(',')}`.trim();
        const expression = operands.find((operand) => 'expression' in operand)?.expression ?? '0';

        if (!FORMS.has(form)) {
            throw new Error(`Unknown SM83 instruction "${form}"`);
        }

        FORMS.get(form)(pass, pass.evaluate(expression));
    },
});
