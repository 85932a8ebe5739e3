import {PAIR, REGISTER} from '../state.js';
import {
    DISABLE_INTERRUPTS,
    ENABLE_INTERRUPTS,
    ENABLE_INTERRUPTS_LATER,
    IDLE,
    IMMEDIATE_BYTE,
    IMMEDIATE_OFFSET,
    IMMEDIATE_WORD,
    emitAddressStep,
    emitJump,
    emitModeChange,
    emitPop,
    emitPush,
    emitRead,
    emitReadHigh,
    emitSteppedRead,
    emitWrite,
    emitWriteHigh,
} from './microOperations.js';

// Each SM83 instruction, as the JavaScript statements that follow the fetch of its opcode and operands.

const [B, C, D, E, H, L, F, A] = [...'BCDEHLFA'].map((name) => `registers[${REGISTER[name]}]`);
const [BC, DE, HL, AF, SP] = ['BC', 'DE', 'HL', 'AF', 'SP'].map((name) => `pairs[${PAIR[name]}]`);
const [ZERO, SUBTRACT, HALF_CARRY, CARRY] = [0x80, 0x40, 0x20, 0x10];

const AT_HL = '[hl]';
const OPERANDS = [B, C, D, E, H, L, AT_HL, A];
const CONDITIONS = [`!(${F} & ${ZERO})`, `${F} & ${ZERO}`, `!(${F} & ${CARRY})`, `${F} & ${CARRY}`];
const CARRY_BIT = `((${F} >> 4) & 1)`;
const ZERO_FLAG = `((((result & 0xff) - 1) >> 8) & ${ZERO})`;

const emitLoad = (operand) => (operand === AT_HL ? emitRead(HL) : `value = ${operand};`);

const emitStore = (operand, source) => (operand === AT_HL ? emitWrite(HL, source) : `${operand} = ${source};`);

/** `carries` has a bit set wherever a carry or borrow entered that bit of an 8-bit sum. */
const emitCarryFlags = (carries) => `(((${carries}) & 0x10) << 1) | (((${carries}) >> 4) & ${CARRY})`;

const emitArithmetic = (expression, flags) => `result = ${expression}; value ^= ${A} ^ result; ${F} = ${ZERO_FLAG} | ${flags} | ${emitCarryFlags('value')};`;

const emitLogic = (operator, flags) => `result = ${A} ${operator} value; ${A} = result; ${F} = ${ZERO_FLAG} | ${flags};`;

const ALU_OPERATIONS = Object.values({
    add: `${emitArithmetic(`${A} + value`, 0)} ${A} = result;`,
    adc: `${emitArithmetic(`${A} + value + ${CARRY_BIT}`, 0)} ${A} = result;`,
    sub: `${emitArithmetic(`${A} - value`, SUBTRACT)} ${A} = result;`,
    sbc: `${emitArithmetic(`${A} - value - ${CARRY_BIT}`, SUBTRACT)} ${A} = result;`,
    and: emitLogic('&', HALF_CARRY),
    xor: emitLogic('^', 0),
    or: emitLogic('|', 0),
    cp: emitArithmetic(`${A} - value`, SUBTRACT),
});

const emitShiftLeft = (incomingBit) => `result = (value << 1) | ${incomingBit}; ${F} = ${ZERO_FLAG} | ((value >> 7) << 4);`;

const emitShiftRight = (incomingBit) => `result = (value >> 1) | (${incomingBit} << 7); ${F} = ${ZERO_FLAG} | ((value & 1) << 4);`;

const SHIFT_OPERATIONS = Object.values({
    rlc: emitShiftLeft('(value >> 7)'),
    rrc: emitShiftRight('(value & 1)'),
    rl: emitShiftLeft(CARRY_BIT),
    rr: emitShiftRight(CARRY_BIT),
    sla: emitShiftLeft('0'),
    sra: emitShiftRight('(value >> 7)'),
    swap: `result = (value << 4) | (value >> 4); ${F} = ${ZERO_FLAG};`,
    srl: emitShiftRight('0'),
});

const emitCount = (operand, step, flags) => `
    ${emitLoad(operand)}
    result = value + ${step};
    ${F} = (${F} & ${CARRY}) | ${ZERO_FLAG} | ${flags} | (((value ^ result) & 0x10) << 1);
    ${emitStore(operand, 'result & 0xff')}`;

const emitAddToHl = (pair) => `
    result = ${HL} + ${pair};
    value = (${HL} ^ ${pair} ^ result) >> 8;
    ${F} = (${F} & ${ZERO}) | ${emitCarryFlags('value')};
    ${HL} = result;
    ${IDLE}`;

const OFFSET_STACK_POINTER = `
    result = ${SP} + ${IMMEDIATE_OFFSET};
    value = ${SP} ^ ${IMMEDIATE_OFFSET} ^ result;
    ${F} = ${emitCarryFlags('value')};
    ${IDLE}`;

const DECIMAL_ADJUST = `
    value = ${F} & ${SUBTRACT} ? 0 : ${A};
    value = ((${F} & ${HALF_CARRY}) | ((value & 0x0f) > 9 ? 1 : 0) ? 0x06 : 0) | ((${F} & ${CARRY}) | (value > 0x99 ? 1 : 0) ? 0x60 : 0);
    result = ${F} & ${SUBTRACT} ? ${A} - value : ${A} + value;
    ${A} = result;
    ${F} = ${ZERO_FLAG} | (${F} & ${SUBTRACT}) | (value >= 0x60 ? ${CARRY} : 0);`;

const RETURN = `${emitPop()} pc = result; ${IDLE}`;
const JUMP_RELATIVE = emitJump(`(pc + ${IMMEDIATE_OFFSET}) & 0xffff`);

const emitCall = (target) => `${emitPush('pc')} pc = ${target};`;

export const emitSwitch = (selector, bodies) => `switch (${selector}) {${bodies.map((body, index) => `case ${index}: ${body} break;`).join('\n')}}`;

const BIT_INDEX = '((instruction >> 11) & 7)';
const PREFIXED_OPERAND = '(instruction >> 8) & 7';
const PREFIXED_GROUP = '((instruction >> 14) & 3)';
const BIT_TEST_GROUP = 1;

const PREFIXED_OPERATIONS = Object.values({
    shift: emitSwitch(BIT_INDEX, SHIFT_OPERATIONS),
    bit: `result = value & (1 << ${BIT_INDEX}); ${F} = (${F} & ${CARRY}) | ${HALF_CARRY} | ${ZERO_FLAG};`,
    res: `result = value & ~(1 << ${BIT_INDEX});`,
    set: `result = value | (1 << ${BIT_INDEX});`,
});

const PREFIXED_STORES = OPERANDS.map((operand) => emitStore(operand, 'result & 0xff'));

const PREFIXED_INSTRUCTION = `
    ${emitSwitch(PREFIXED_OPERAND, OPERANDS.map(emitLoad))}
    ${emitSwitch(PREFIXED_GROUP, PREFIXED_OPERATIONS)}
    if (${PREFIXED_GROUP} !== ${BIT_TEST_GROUP}) {${emitSwitch(PREFIXED_OPERAND, PREFIXED_STORES)}}`;

const defineLoads = (define) => {
    OPERANDS.forEach((target, row) => {
        OPERANDS.forEach((source, column) => define(0x40 + row * 8 + column, 1, emitLoad(source) + emitStore(target, 'value')));
        define(0x06 + row * 8, 2, emitStore(target, IMMEDIATE_BYTE));
    });
    [BC, DE].forEach((pair, row) => {
        define(0x02 + row * 16, 1, emitWrite(pair, A));
        define(0x0a + row * 16, 1, `${emitRead(pair)} ${A} = value;`);
    });
    [1, -1].forEach((step, row) => {
        define(0x22 + row * 16, 1, `${emitWrite(HL, A)} ${HL} = address + ${step};`);
        define(0x2a + row * 16, 1, `${emitSteppedRead(HL, step)} ${A} = value;`);
    });
    [BC, DE, HL, SP].forEach((pair, row) => define(0x01 + row * 16, 3, `${pair} = ${IMMEDIATE_WORD};`));
    [BC, DE, HL, AF].forEach((pair, row) => {
        define(0xc1 + row * 16, 1, `${emitPop()} ${pair} = result & ${pair === AF ? 0xfff0 : 0xffff};`);
        define(0xc5 + row * 16, 1, emitPush(pair));
    });
    define(0x08, 3, emitWrite(IMMEDIATE_WORD, `${SP} & 0xff`) + emitWrite('(address + 1) & 0xffff', `${SP} >> 8`));
    define(0xe0, 2, emitWriteHigh(IMMEDIATE_BYTE, A));
    define(0xe2, 1, emitWriteHigh(C, A));
    define(0xea, 3, emitWrite(IMMEDIATE_WORD, A));
    define(0xf0, 2, `${emitReadHigh(IMMEDIATE_BYTE)} ${A} = value;`);
    define(0xf2, 1, `${emitReadHigh(C)} ${A} = value;`);
    define(0xfa, 3, `${emitRead(IMMEDIATE_WORD)} ${A} = value;`);
    define(0xf8, 2, `${OFFSET_STACK_POINTER} ${HL} = result;`);
    define(0xf9, 1, `${SP} = ${HL}; ${IDLE}`);
};

const defineArithmetic = (define) => {
    ALU_OPERATIONS.forEach((operation, row) => {
        OPERANDS.forEach((source, column) => define(0x80 + row * 8 + column, 1, emitLoad(source) + operation));
        define(0xc6 + row * 8, 2, emitLoad(IMMEDIATE_BYTE) + operation);
    });
    OPERANDS.forEach((operand, row) => {
        define(0x04 + row * 8, 1, emitCount(operand, 1, 0));
        define(0x05 + row * 8, 1, emitCount(operand, -1, SUBTRACT));
    });
    [BC, DE, HL, SP].forEach((pair, row) => {
        define(0x03 + row * 16, 1, emitAddressStep(pair, 1));
        define(0x0b + row * 16, 1, emitAddressStep(pair, -1));
        define(0x09 + row * 16, 1, emitAddToHl(pair));
    });
    SHIFT_OPERATIONS.slice(0, 4).forEach((rotation, row) => define(0x07 + row * 8, 1, `value = ${A}; ${rotation} ${A} = result; ${F} &= ${CARRY};`));
    define(0x27, 1, DECIMAL_ADJUST);
    define(0x2f, 1, `${A} ^= 0xff; ${F} |= ${SUBTRACT | HALF_CARRY};`);
    define(0x37, 1, `${F} = (${F} & ${ZERO}) | ${CARRY};`);
    define(0x3f, 1, `${F} = (${F} & ${ZERO | CARRY}) ^ ${CARRY};`);
    define(0xcb, 2, PREFIXED_INSTRUCTION);
    define(0xe8, 2, `${OFFSET_STACK_POINTER} ${SP} = result; ${IDLE}`);
};

const defineControlFlow = (define) => {
    CONDITIONS.forEach((condition, row) => {
        define(0x20 + row * 8, 2, `if (${condition}) {${JUMP_RELATIVE}}`);
        define(0xc0 + row * 8, 1, `${IDLE} if (${condition}) {${RETURN}}`);
        define(0xc2 + row * 8, 3, `if (${condition}) {${emitJump(IMMEDIATE_WORD)}}`);
        define(0xc4 + row * 8, 3, `if (${condition}) {${emitCall(IMMEDIATE_WORD)}}`);
    });

    for (let vector = 0; vector < 0x40; vector += 8) {
        define(0xc7 + vector, 1, emitCall(vector));
    }

    define(0x00, 1, '');
    define(0x10, 1, emitModeChange('ENTERING_STOP'));
    define(0x18, 2, JUMP_RELATIVE);
    define(0x76, 1, emitModeChange('ENTERING_HALT'));
    define(0xc3, 3, emitJump(IMMEDIATE_WORD));
    define(0xc9, 1, RETURN);
    define(0xcd, 3, emitCall(IMMEDIATE_WORD));
    define(0xd9, 1, RETURN + ENABLE_INTERRUPTS);
    define(0xe9, 1, `pc = ${HL};`);
    define(0xf3, 1, DISABLE_INTERRUPTS);
    define(0xfb, 1, ENABLE_INTERRUPTS_LATER);
};

const defineInstructions = () => {
    // The eleven opcodes that stay undefined hang the processor.
    const instructions = Array(0x100).fill({byteLength: 1, source: emitModeChange('LOCKED')});
    const define = (opcode, byteLength, source) => {
        instructions[opcode] = {byteLength, source};
    };

    defineLoads(define);
    defineArithmetic(define);
    defineControlFlow(define);

    return instructions;
};

/** `{byteLength, source}` by opcode. */
export const INSTRUCTIONS = defineInstructions();
