import fc from 'fast-check';
import {INTEGER_FUNCTIONS} from '../../../modules/cores/gba/codegen/expressions.js';
import {ENTER_THUMB, getRegisters, runProgram, storeWord} from './coreHarness.js';

const DATA = `${storeWord('IWRAM + 4', '$55667788')}\n${storeWord('IWRAM', '$1122F384')}`;

const runInstructions = (source) => {
    const registers = getRegisters(runProgram(source));
    const flags = [...'NZCV'].filter((_, index) => (registers.cpsr >>> (31 - index)) & 1).join('');

    return {...registers, flags, mode: registers.cpsr & 0x1f};
};

describe('ARM instructions', () => {
    test.each([
        ['ADDS sets V on signed overflow', 'mvn r1, #$80000000 | adds r0, r1, #1', {r0: 0x80000000, flags: 'NV'}],
        ['ADDS sets C on unsigned overflow', 'mvn r1, #0 | adds r0, r1, #1', {r0: 0, flags: 'ZC'}],
        ['SUBS clears C on a borrow', 'mov r1, #1 | subs r0, r1, #2', {r0: 0xffffffff, flags: 'N'}],
        ['ADCS carries out of an all-ones operand', 'cmp r0, #0 | mov r1, #5 | mvn r2, #0 | adcs r0, r1, r2', {r0: 5, flags: 'C'}],
        ['SBC subtracts the borrow', 'cmp r0, #1 | mov r1, #10 | sbc r0, r1, #3', {r0: 6}],
        ['RSC reverses its operands', 'cmp r0, #1 | mov r1, #3 | rsc r0, r1, #10', {r0: 6}],
        ['a rotated immediate sets C', 'movs r0, #$F0000000', {flags: 'NC'}],
        ['LSL by 32 moves bit 0 into C', 'mov r1, #1 | mov r2, #32 | movs r0, r1, lsl r2', {r0: 0, flags: 'ZC'}],
        ['LSR by more than 32 clears C', 'mvn r1, #0 | mov r2, #33 | movs r0, r1, lsr r2', {r0: 0, flags: 'Z'}],
        ['ASR #32 fills with the sign', 'mov r1, #$80000000 | movs r0, r1, asr #32', {r0: 0xffffffff, flags: 'NC'}],
        ['a shift by a zero register keeps C', 'cmp r0, #0 | mov r1, #2 | movs r0, r1, ror r2', {r0: 2, flags: 'C'}],
        ['RRX rotates through C', 'cmp r0, #0 | mov r1, #2 | movs r0, r1, rrx', {r0: 0x80000001, flags: 'N'}],
        ['PC reads 12 ahead with a register shift', 'mov r0, pc, lsl r2', {r0: 0x080000cc}],
        ['signed and unsigned conditions differ', 'mvn r2, #0 | cmp r2, #1 | movhi r0, #1 | movgt r1, #1', {r0: 1, r1: 0}],
        ['MLA adds to the product', 'mov r1, #7 | mvn r2, #2 | mov r3, #100 | mla r0, r1, r2, r3', {r0: 79}],
        ['SMULL extends the sign', 'mvn r2, #1 | mov r3, #3 | smull r0, r1, r2, r3', {r0: 0xfffffffa, r1: 0xffffffff}],
        ['UMLAL carries into the high word', 'mvn r0, #0 | mvn r2, #0 | mov r3, #2 | umlal r0, r1, r2, r3', {r0: 0xfffffffd, r1: 2}],
        ['a misaligned LDR rotates', `${DATA} | ldr r0, [r6, #1]`, {r0: 0x841122f3}],
        ['a misaligned LDRH rotates', `${DATA} | ldrh r0, [r6, #1]`, {r0: 0x840000f3}],
        ['a misaligned LDRSH loads a signed byte', `${DATA} | ldrsh r0, [r6, #1]`, {r0: 0xfffffff3}],
        ['post-indexing loads before it writes back', `${DATA} | ldrsb r0, [r6], #4`, {r0: 0xffffff84, r6: 0x03000004}],
        ['SWP exchanges with memory', `${DATA} | mov r1, #9 | swp r0, r1, [r6] | ldr r2, [r6]`, {r0: 0x1122f384, r2: 9}],
        ['LDM prefers a loaded base to the write-back', `${DATA} | ldmia r6!, {r5, r6}`, {r6: 0x55667788}],
        ['STM stores the new base unless it is first', `${DATA} | stmia r6!, {r5, r6} | ldr r0, [r6, #-4]`, {r0: 0x03000008}],
        ['FIQ mode banks r8', 'mov r8, #1 | msr cpsr_c, #$11 | mov r0, r8 | mov r8, #2 | msr cpsr_c, #$1F', {r0: 0, r8: 1}],
        ['STM with ^ stores User registers', 'mov r6, #IWRAM | msr cpsr_c, #$12 | stmia r6, {sp}^ | ldr r0, [r6]', {r0: 0x03007f00, r13: 0x03007fa0}],
        ['User mode cannot change mode', 'msr cpsr_c, #$10 | msr cpsr_c, #$1F', {mode: 0x10}],
        ['MOVS to PC restores the SPSR', 'msr cpsr_c, #$13 | ldr r0, =$6000001F | msr spsr_fc, r0 | adr lr, end | movs pc, lr', {flags: 'ZC', mode: 0x1f}],
        ['an undefined instruction is skipped', 'dd $E7F000F0 | mov r0, #1', {r0: 1, mode: 0x1f}],
    ])('%s', (_, source, expected) => {
        expect(runInstructions(source)).toMatchObject(expected);
    });

    test('the high word of a product is exact', () => {
        const word = fc.integer();

        fc.assert(
            fc.property(word, word, (left, right) => {
                expect(INTEGER_FUNCTIONS.multiplyHighSigned(left, right)).toBe(Number((BigInt(left) * BigInt(right)) >> 32n));
                expect(INTEGER_FUNCTIONS.multiplyHighUnsigned(left, right)).toBe(Number((BigInt(left >>> 0) * BigInt(right >>> 0)) >> 32n) | 0);
            }),
            {seed: 1, numRuns: 1000},
        );
    });
});

describe('Thumb instructions', () => {
    test.each([
        ['NEG subtracts from zero', 'mov r1, #5 | neg r0, r1', {r0: 0xfffffffb, flags: 'N'}],
        ['LSR sets C to the last bit shifted out', 'mov r1, #6 | lsr r0, r1, #2', {r0: 1, flags: 'C'}],
        ['ADD with a high register keeps the flags', 'mov r1, #5 | mov r8, r1 | mov r0, #0 | add r0, r8', {r0: 5, flags: 'Z'}],
        ['MUL multiplies in place', 'mov r0, #6 | mov r1, #7 | mul r0, r1', {r0: 42}],
        ['LDRH scales its offset', `${DATA} | ldrh r0, [r6, #6]`, {r0: 0x5566}],
        ['POP returns what PUSH stored', 'mov r2, #1 | mov r3, #2 | push {r2, r3} | pop {r0, r1}', {r0: 1, r1: 2, r13: 0x03007f00}],
        ['BL returns to Thumb code', 'bl callee | add r0, #1 | b end | callee: mov r0, #4 | bx lr', {r0: 5}],
        ['a conditional branch loops', 'mov r1, #4 | again: add r0, #3 | sub r1, #1 | bne again', {r0: 12}],
    ])('%s', (_, source, expected) => {
        expect(runInstructions(`${ENTER_THUMB}\n${source}`)).toMatchObject(expected);
    });
});
