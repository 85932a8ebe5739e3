import * as PAIR from '../fields/pair.js';
import * as REGISTER from '../fields/register.js';
import {
    A,
    DISABLE_INTERRUPTS,
    ENABLE_INTERRUPTS,
    ENABLE_INTERRUPTS_LATER,
    IDLE,
    SP,
    emitDelayLoopSkip,
    emitJump,
    emitLoadHigh,
    emitLoopJump,
    emitModeChange,
    emitStoreHigh,
} from './microOperations.js';

// Each SM83 instruction, as the JavaScript statements that follow the fetch of its opcode and operands.

const [C, F] = [...'CF'].map((name) => `registers[${REGISTER[name]}]`);
const HL = `pairs[${PAIR.HL}]`;
const [ZERO, SUBTRACT, HALF_CARRY, CARRY] = [0x80, 0x40, 0x20, 0x10];

// Operands that are decoded from the instruction as it runs.
const IMMEDIATE = 'operand';
const SIGNED_IMMEDIATE = '((operand << 24) >> 24)';
const SOURCE = 'registers[(opcode ^ 1) & 7]';
const TARGET = 'registers[((opcode >> 3) ^ 1) & 7]';
const PREFIXED_OPERAND = 'registers[(operand ^ 1) & 7]';
const OPERAND_PAIR = 'pairs[(opcode >> 4) & 3]';
const PAIR_STEP = '(1 - ((opcode >> 2) & 2))';
const HL_STEP = '(1 - ((opcode >> 3) & 2))';

/** Bit 3 of a conditional opcode is the value that the flag must have, and bit 4 selects the carry flag. */
const emitCondition = (flagIndex) => `(((${F} >> ${flagIndex}) ^ (opcode >> 3)) & 1) === 0`;

const IS_CONDITION_MET = emitCondition('(7 - ((opcode >> 4) & 1) * 3)');

const CARRY_BIT = `((${F} >> 4) & 1)`;
const ZERO_FLAG = `((((result & 0xff) - 1) >> 8) & ${ZERO})`;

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

/** INC, or DEC if `decrementBit` is 1. */
const emitCount = (decrementBit) => `
    result = value + (1 - 2 * ${decrementBit});
    ${F} = (${F} & ${CARRY}) | ${ZERO_FLAG} | (${decrementBit} << 6) | (((value ^ result) & 0x10) << 1);`;

const emitAddToHl = (pair) => `
    result = ${HL} + ${pair};
    value = (${HL} ^ ${pair} ^ result) >> 8;
    ${F} = (${F} & ${ZERO}) | ${emitCarryFlags('value')};
    ${HL} = result;
    ${IDLE}`;

const OFFSET_STACK_POINTER = `
    result = ${SP} + ${SIGNED_IMMEDIATE};
    value = ${SP} ^ ${SIGNED_IMMEDIATE} ^ result;
    ${F} = ${emitCarryFlags('value')};
    ${IDLE}`;

const DECIMAL_ADJUST = `
    value = ${F} & ${SUBTRACT} ? 0 : ${A};
    value = ((${F} & ${HALF_CARRY}) | ((value & 0x0f) > 9 ? 1 : 0) ? 0x06 : 0) | ((${F} & ${CARRY}) | (value > 0x99 ? 1 : 0) ? 0x60 : 0);
    result = ${F} & ${SUBTRACT} ? ${A} - value : ${A} + value;
    ${A} = result;
    ${F} = ${ZERO_FLAG} | (${F} & ${SUBTRACT}) | (value >= 0x60 ? ${CARRY} : 0);`;

const BIT_INDEX = '((operand >> 3) & 7)';
const IS_PREFIXED_OPERAND_AT_HL = '(operand & 7) === 6';

const emitPrefixedInstruction = (memory) => `
    if (${IS_PREFIXED_OPERAND_AT_HL}) {${memory.emitReadBeforeWrite(HL)}} else {value = ${PREFIXED_OPERAND};}
    if ((operand & 0xc0) === 0x40) {
        // BIT
        result = value & (1 << ${BIT_INDEX});
        ${F} = (${F} & ${CARRY}) | ${HALF_CARRY} | ${ZERO_FLAG};
    } else {
        if (operand & 0x80) {
            // RES and SET
            result = (value & ~(1 << ${BIT_INDEX})) | (((operand >> 6) & 1) << ${BIT_INDEX});
        } else {
            switch (${BIT_INDEX}) {${SHIFT_OPERATIONS.map((operation, index) => `case ${index}: ${operation} break;`).join('')}}
        }
        if (${IS_PREFIXED_OPERAND_AT_HL}) {${memory.emitWriteBack('result & 0xff')}} else {${PREFIXED_OPERAND} = result;}
    }`;

/** The unconditional form of a jump differs from the conditional ones in `opcodeBit`, which it has as `expectedBit`. */
const emitBranch = (opcodeBit, expectedBit, source) => `if ((opcode & ${opcodeBit}) === ${expectedBit} || ${IS_CONDITION_MET}) {${source}}`;

const RELATIVE_JUMP = emitLoopJump(`(pc + ${SIGNED_IMMEDIATE}) & 0xffff`);

const toBits = (number) => number.toString(2).padStart(3, '0');

/** [opcode patterns, byte length, source]. In a pattern, x is any bit. An opcode belongs to the first row that matches it. */
const createInstructionTable = (memory) => [
    ['00000000', 1, ''], // nop
    ['00010000', 1, emitModeChange('ENTERING_STOP')], // stop
    ['01110110', 1, emitModeChange('ENTERING_HALT')], // halt
    ['11110011', 1, DISABLE_INTERRUPTS], // di
    ['11111011', 1, ENABLE_INTERRUPTS_LATER], // ei

    ['01110xxx', 1, memory.emitWrite(HL, SOURCE)], // ld [hl], r
    ['01xxx110', 1, `${memory.emitRead(HL)} ${TARGET} = value;`], // ld r, [hl]
    ['01xxxxxx', 1, `${TARGET} = ${SOURCE};`], // ld r, r
    ['00110110', 2, memory.emitWrite(HL, IMMEDIATE)], // ld [hl], n
    ['00xxx110', 2, `${TARGET} = ${IMMEDIATE};`], // ld r, n
    ['000x0010', 1, memory.emitWrite(OPERAND_PAIR, A)], // ld [rr], a
    ['000x1010', 1, `${memory.emitRead(OPERAND_PAIR)} ${A} = value;`], // ld a, [rr]
    ['001x0010', 1, `${memory.emitWrite(HL, A)} ${HL} = address + ${HL_STEP};`], // ld [hl+], a and ld [hl-], a
    ['001x1010', 1, `${memory.emitSteppedRead(HL, HL_STEP)} ${A} = value;`], // ld a, [hl+] and ld a, [hl-]
    ['11100000', 2, emitStoreHigh(IMMEDIATE)], // ldh [n], a
    ['11100010', 1, emitStoreHigh(C)], // ldh [c], a
    ['11101010', 3, memory.emitWrite(IMMEDIATE, A)], // ld [nn], a
    ['11110000', 2, emitLoadHigh(IMMEDIATE)], // ldh a, [n]
    ['11110010', 1, emitLoadHigh(C)], // ldh a, [c]
    ['11111010', 3, `${memory.emitRead(IMMEDIATE)} ${A} = value;`], // ld a, [nn]

    ['00001000', 3, memory.emitWriteWord(IMMEDIATE, SP)], // ld [nn], sp
    ['11111000', 2, `${OFFSET_STACK_POINTER} ${HL} = result;`], // ld hl, sp + e
    ['11111001', 1, `${SP} = ${HL}; ${IDLE}`], // ld sp, hl
    ['11110001', 1, `${memory.emitPop()} ${A} = result >> 8; ${F} = result & 0xf0;`], // pop af
    ['11xx0001', 1, `${memory.emitPop()} ${OPERAND_PAIR} = result;`], // pop rr
    ['11110101', 1, memory.emitPush(`((${A} << 8) | ${F})`)], // push af
    ['11xx0101', 1, memory.emitPush(OPERAND_PAIR)], // push rr

    ...ALU_OPERATIONS.flatMap((operation, index) => [
        [`10${toBits(index)}110`, 1, memory.emitRead(HL) + operation],
        [`10${toBits(index)}xxx`, 1, `value = ${SOURCE}; ${operation}`],
        [`11${toBits(index)}110`, 2, `value = ${IMMEDIATE}; ${operation}`],
    ]),
    ['0011010x', 1, memory.emitReadBeforeWrite(HL) + emitCount('(opcode & 1)') + memory.emitWriteBack('result & 0xff')], // inc [hl] and dec [hl]
    ['00xxx100', 1, `value = ${TARGET}; ${emitCount(0)} ${TARGET} = result;`], // inc r
    ['00xxx101', 1, `${emitDelayLoopSkip(TARGET)} value = ${TARGET}; ${emitCount(1)} ${TARGET} = result;`], // dec r
    ['00100111', 1, DECIMAL_ADJUST], // daa
    ['00101111', 1, `${A} ^= 0xff; ${F} |= ${SUBTRACT | HALF_CARRY};`], // cpl
    ['00110111', 1, `${F} = (${F} & ${ZERO}) | ${CARRY};`], // scf
    ['00111111', 1, `${F} = (${F} & ${ZERO | CARRY}) ^ ${CARRY};`], // ccf
    ...Object.entries({11: SP, xx: OPERAND_PAIR}).flatMap(([bits, pair]) => [
        [`00${bits}0001`, 3, `${pair} = ${IMMEDIATE};`], // ld rr, nn
        [`00${bits}x011`, 1, memory.emitAddressStep(pair, PAIR_STEP)], // inc rr and dec rr
        [`00${bits}1001`, 1, emitAddToHl(pair)], // add hl, rr
    ]),
    ['11101000', 2, `${OFFSET_STACK_POINTER} ${SP} = result; ${IDLE}`], // add sp, e
    ...SHIFT_OPERATIONS.slice(0, 4).map((rotation, index) => [`00${toBits(index)}111`, 1, `value = ${A}; ${rotation} ${A} = result; ${F} &= ${CARRY};`]),
    ['11001011', 2, emitPrefixedInstruction(memory)],

    ['00011000', 2, RELATIVE_JUMP], // jr
    ['0010x000', 2, `if (${emitCondition(Math.log2(ZERO))}) {${RELATIVE_JUMP}}`], // jr nz and jr z
    ['0011x000', 2, `if (${emitCondition(Math.log2(CARRY))}) {${RELATIVE_JUMP}}`], // jr nc and jr c
    ['11000011 110xx010', 3, emitBranch(0x01, 1, emitLoopJump(IMMEDIATE))], // jp
    ['11101001', 1, emitJump(HL)], // jp hl
    ['11001101 110xx100', 3, emitBranch(0x01, 1, `${memory.emitPush('pc')} ${emitJump(IMMEDIATE)}`)], // call
    ['11xxx111', 1, `${memory.emitPush('pc')} ${emitJump('opcode & 0x38')}`], // rst
    ['110xx000', 1, `if (${IS_CONDITION_MET}) {${memory.emitPop(IDLE)} ${IDLE} ${emitJump('result')}} ${IDLE}`], // ret cc
    ['110x1001', 1, `${memory.emitPop()} ${IDLE} if (opcode & 0x10) {${ENABLE_INTERRUPTS}} ${emitJump('result')}`], // ret and reti

    // The eleven opcodes that remain hang the processor.
    ['xxxxxxxx', 1, emitModeChange('LOCKED')],
];

/** Returns a list of `{opcodes, byteLength, source}`. `memory` is `directOperations.js` or `busOperations.js`. */
export const listInstructions = (memory) => {
    const table = createInstructionTable(memory);
    const instructions = table.map(([, byteLength, source]) => ({opcodes: [], byteLength, source}));
    const matchers = table.map(([patterns]) => new RegExp(patterns.replace(/x/g, '.').replace(' ', '|')));

    for (let opcode = 0; opcode <= 0xff; opcode++) {
        const bits = opcode.toString(2).padStart(8, '0');

        instructions[matchers.findIndex((matcher) => matcher.test(bits))].opcodes.push(opcode);
    }

    return instructions;
};
