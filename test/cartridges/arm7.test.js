import {assembleArm, assembleThumb} from '../../dev/cartridges/assembler/index.js';

const assembleWords = (source) => [...new Uint32Array(assembleArm(source).bytes.buffer)];
const assembleHalfwords = (source) => [...new Uint16Array(assembleThumb(source).bytes.buffer)];

// The expected values in both tables come from llvm-mc.
const ARM_ENCODINGS = [
    ['mov r0, #1', 0xe3a00001],
    ['mvn r3, #0xFF000000', 0xe3e034ff],
    ['movs r1, r2, lsr #32', 0xe1b01022],
    ['mov r1, r2, rrx', 0xe1a01062],
    ['addseq r0, r1, r2, lsl r3', 0x00910312],
    ['add r4, #0x3FC', 0xe2844fff],
    ['rsb r0, r1, #0', 0xe2610000],
    ['sbcs r0, r1, r2, asr #3', 0xe0d101c2],
    ['rsc r0, r1, r2', 0xe0e10002],
    ['bichi r9, r10, r11, ror #7', 0x81ca93eb],
    ['bics r1, r2, #3', 0xe3d21003],
    ['teq r0, r1', 0xe1300001],
    ['cmn r0, #4', 0xe3700004],
    ['tst r1, r2, lsl #1', 0xe1110082],
    ['lsls r0, r1, #2', 0xe1b00101],
    ['asr r0, r1, r2', 0xe1a00251],
    ['mul r0, r1, r2', 0xe0000291],
    ['mlas r0, r1, r2, r3', 0xe0303291],
    ['umull r0, r1, r2, r3', 0xe0810392],
    ['umlal r0, r1, r2, r3', 0xe0a10392],
    ['smulls r0, r1, r2, r3', 0xe0d10392],
    ['smlal r4, r5, r6, r7', 0xe0e54796],
    ['ldr r0, [r1]', 0xe5910000],
    ['ldr r0, [r1, #-4]!', 0xe5310004],
    ['strb r0, [r1], #1', 0xe4c10001],
    ['ldrbne r0, [r1, -r2, lsl #2]', 0x17510102],
    ['str r0, [r1], r2, asr #1', 0xe68100c2],
    ['ldrt r0, [r1], #4', 0xe4b10004],
    ['ldrh r0, [r1, #0x32]', 0xe1d103b2],
    ['strh r0, [r1], #-2', 0xe04100b2],
    ['ldrsb r0, [r1, r2]!', 0xe1b100d2],
    ['ldrsh r0, [r1], -r2', 0xe01100f2],
    ['ldrhi r0, [r1]', 0x85910000],
    ['ldrhs r0, [r1]', 0x25910000],
    ['ldrhhi r0, [r1]', 0x81d100b0],
    ['ldmia r0!, {r1-r3, pc}^', 0xe8f0800e],
    ['stmfd sp!, {r4, lr}', 0xe92d4010],
    ['ldmib r0, {r1, r2}', 0xe9900006],
    ['stmda r0, {r1, r2}', 0xe8000006],
    ['push {r4-r7, lr}', 0xe92d40f0],
    ['popeq {r4, pc}', 0x08bd8010],
    ['swp r0, r1, [r2]', 0xe1020091],
    ['swpb r0, r1, [r2]', 0xe1420091],
    ['mrs r0, spsr', 0xe14f0000],
    ['msr cpsr_c, #0x1F', 0xe321f01f],
    ['msr spsr_fsxc, r1', 0xe16ff001],
    ['bxne lr', 0x112fff1e],
    ['svc 0x50000', 0xef050000],
];

const THUMB_ENCODINGS = [
    ['lsls r0, r1, #3', 0x00c8],
    ['lsrs r0, r1, #32', 0x0808],
    ['asrs r2, r3, #1', 0x105a],
    ['adds r0, r1, r2', 0x1888],
    ['subs r0, r1, #7', 0x1fc8],
    ['movs r5, #200', 0x25c8],
    ['cmp r5, #1', 0x2d01],
    ['adds r5, #255', 0x35ff],
    ['subs r5, #9', 0x3d09],
    ['ands r0, r1', 0x4008],
    ['lsls r0, r1', 0x4088],
    ['rors r2, r3', 0x41da],
    ['negs r0, r1', 0x4248],
    ['muls r0, r1', 0x4348],
    ['mvns r6, r7', 0x43fe],
    ['cmp r0, r1', 0x4288],
    ['add r0, r8', 0x4440],
    ['mov r9, r1', 0x4689],
    ['cmp r10, r11', 0x45da],
    ['mov pc, lr', 0x46f7],
    ['bx lr', 0x4770],
    ['ldr r0, [pc, #16]', 0x4804],
    ['str r0, [r1, r2]', 0x5088],
    ['ldrsb r0, [r1, r2]', 0x5688],
    ['ldrsh r0, [r1, r2]', 0x5e88],
    ['ldrb r0, [r1, r2]', 0x5c88],
    ['strh r0, [r1, r2]', 0x5288],
    ['ldr r0, [r1, #124]', 0x6fc8],
    ['strb r0, [r1, #31]', 0x77c8],
    ['ldrh r0, [r1, #62]', 0x8fc8],
    ['str r0, [r1]', 0x6008],
    ['str r3, [sp, #1020]', 0x93ff],
    ['ldr r3, [sp]', 0x9b00],
    ['add r0, sp, #8', 0xa802],
    ['add sp, #16', 0xb004],
    ['sub sp, #508', 0xb0ff],
    ['push {r0-r3, lr}', 0xb50f],
    ['pop {r4, pc}', 0xbd10],
    ['stmia r0!, {r1, r2}', 0xc006],
    ['ldmia r7!, {r0}', 0xcf01],
    ['svc 5', 0xdf05],
];

describe('ARM assembler', () => {
    test.each(ARM_ENCODINGS)('encodes %s', (source, expected) => {
        expect(assembleWords(source)).toEqual([expected]);
    });

    test('accepts the condition before or after the suffix', () => {
        expect(assembleWords('addeqs r0, r1, r2\nldrneb r0, [r1]')).toEqual(assembleWords('addseq r0, r1, r2\nldrbne r0, [r1]'));
    });

    test('measures branches from two instructions ahead', () => {
        expect(assembleWords('start: b start\nbl end\nnop\nend:')).toEqual([0xeafffffe, 0xeb000000, 0xe1a00000]);
    });

    test('reads bls and blt as conditional branches without link', () => {
        expect(assembleWords('bls @\nblt @\nbllt @')).toEqual([0x9afffffe, 0xbafffffe, 0xbbfffffe]);
    });

    test('encodes adr as an addition to or a subtraction from pc', () => {
        expect(assembleWords('start: adr r0, start\nadr r1, start + 17')).toEqual([0xe24f0008, 0xe28f1005]);
    });

    test('places each literal in the next pool', () => {
        expect(assembleWords('ldr r0, =$12345678\npool\nldr r1, =-1')).toEqual([0xe51f0004, 0x12345678, 0xe51f1004, 0xffffffff]);
    });

    test.each([
        ['mov r0, #$101', 'not a rotated 8-bit immediate'],
        ['mov r16, #1', 'Expected a register, found "r16"'],
        ['mul r0, r1', 'Expected 3 operands, found 2'],
        ['ldrh r0, [r1, #256]', 'outside 0..255'],
        ['ldrh r0, [r1, r2, lsl #1]', 'cannot be shifted'],
        ['strsb r0, [r1]', 'Unknown ARM instruction "strsb"'],
        ['push {r3-r1}', 'descending'],
    ])('rejects %s', (source, message) => {
        expect(() => assembleArm(source)).toThrow(message);
    });
});

describe('Thumb assembler', () => {
    test.each(THUMB_ENCODINGS)('encodes %s', (source, expected) => {
        expect(assembleHalfwords(source)).toEqual([expected]);
    });

    test('treats the flags suffix as optional', () => {
        expect(assembleHalfwords('add r0, #1\nlsl r1, r2, #3')).toEqual(assembleHalfwords('adds r0, #1\nlsls r1, r2, #3'));
    });

    test('encodes backward branches', () => {
        expect(assembleHalfwords('start: b start\nbeq start\nbl start')).toEqual([0xe7fe, 0xd0fd, 0xf7ff, 0xfffc]);
    });

    test('addresses literals from the word-aligned program counter', () => {
        expect(assembleHalfwords('nop\nldr r2, =$11223344\nnop')).toEqual([0x46c0, 0x4a01, 0x46c0, 0, 0x3344, 0x1122]);
    });

    test('aligns to a word when switching to ARM', () => {
        expect(assembleHalfwords('nop\narm\nbx lr')).toEqual([0x46c0, 0, 0xff1e, 0xe12f]);
    });

    test.each([
        ['mov r8, #1', 'Unknown Thumb instruction "mov high,n"'],
        ['ldr r0, [r1, #2]', 'not a multiple of 4'],
        ['push {r8}', 'high register'],
        ['beq @ + 260', 'outside -256..254'],
    ])('rejects %s', (source, message) => {
        expect(() => assembleThumb(source)).toThrow(message);
    });
});
