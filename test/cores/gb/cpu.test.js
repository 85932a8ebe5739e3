import {loadProgram, runProgram} from './harness.js';

const TIMER_PENDING = 'ld a, 4 / ldh [rIE], a / ldh [rIF], a';

describe('memory boundaries', () => {
    test.each([
        ['across two banks of work RAM', 0xd001],
        ['across work RAM and its echo', 0xe001],
        ['at the start of high RAM', 0xff82],
        ['at the end of high RAM', 0xffff],
        ['across high RAM and IE', 0x0000],
    ])('a word is pushed and popped %s', (name, stackPointer) => {
        const source = `ld a, 3 / ldh [$FF70], a / ld sp, ${stackPointer} / ld bc, $1234 / push bc / pop de / ld a, [${(stackPointer - 1) & 0xffff}]`;

        expect(runProgram(source, {system: 'gbc'})).toMatchObject({a: 0x12, d: 0x12, e: 0x34});
    });

    test('execution continues from the first bank of work RAM into the mapped one', () => {
        const storeIncrementAndReturn = 'ld hl, $D000 / ld [hl], $04 / inc hl / ld [hl], $C9';

        expect(runProgram(`ld a, 3 / ldh [$FF70], a / ${storeIncrementAndReturn} / ld b, 6 / call $CFF0`, {system: 'gbc'}).b).toBe(7);
    });
});

describe('instructions', () => {
    test.each([
        ['ld a, $0F / add $01', {a: 0x10, f: 0x20}],
        ['ld a, $FF / scf / adc $00', {a: 0x00, f: 0xb0}],
        ['ld a, $10 / sub $21', {a: 0xef, f: 0x70}],
        ['ld a, $01 / scf / sbc $00', {a: 0x00, f: 0xc0}],
        ['ld a, $3C / cp $40', {a: 0x3c, f: 0x50}],
        ['ld a, $45 / add $55 / daa', {a: 0x00, f: 0x90}],
        ['ld a, $20 / sub $01 / daa', {a: 0x19, f: 0x40}],
        ['scf / ld b, $10 / dec b', {b: 0x0f, f: 0x70}],
        ['xor a / ld a, $80 / rla', {a: 0x00, f: 0x10}],
        ['xor a / ld c, $80 / rl c', {c: 0x00, f: 0x90}],
        ['ld d, $81 / sra d', {d: 0xc0, f: 0x10}],
        ['ld hl, $C000 / ld [hl], $A5 / swap [hl] / set 0, [hl] / ld e, [hl]', {e: 0x5b}],
        ['xor a / ld hl, $8FFF / ld sp, $7001 / add hl, sp', {h: 0, l: 0, f: 0xb0}],
        ['ld sp, $C0FF / ld hl, sp - 1', {h: 0xc0, l: 0xfe, f: 0x30}],
        ['ld bc, $12FF / push bc / pop af', {a: 0x12, f: 0xf0}],
    ])('%s', (source, expected) => {
        expect(runProgram(source)).toMatchObject(expected);
    });

    test.each([
        ['nop', 1],
        ['ld a, [hl]', 2],
        ['bit 0, [hl]', 3],
        ['res 0, [hl]', 4],
        ['jr nz, @ + 2', 2],
        ['jr z, @ + 2', 3],
        ['push bc', 4],
        ['add sp, 1', 4],
        ['ret nz', 2],
        ['ret z', 5],
        ['call $0150', 6],
    ])('%s takes %i cycles while the zero flag is set', (source, cycleCount) => {
        const core = loadProgram(`xor a / ${source}`);

        while (core.inspect().registers.a !== 0) {
            core.runCycles(1);
        }

        expect(core.runCycles(1).cyclesRun).toBe(cycleCount * 4);
    });

    test('an undefined opcode hangs the processor while frames go on', () => {
        expect(runProgram('ld b, 1 / db $D3 / ld b, 2').b).toBe(1);
    });
});

describe('interrupts', () => {
    test('EI takes effect after one more instruction', () => {
        expect(runProgram(`${TIMER_PENDING} / ld b, 0 / ei / inc b / inc b / onTimer: nop`).b).toBe(1);
    });

    test('the lowest pending bit is served first', () => {
        expect(runProgram('ld a, $0C / ldh [rIE], a / ldh [rIF], a / ei / nop / onSerial: ld b, 8 / jr @ / onTimer: ld b, 4').b).toBe(4);
    });

    test('HALT with a pending but disabled interrupt runs the next opcode twice', () => {
        expect(runProgram(`${TIMER_PENDING} / ld b, 0 / db $76 / inc b`).b).toBe(2);
    });

    test('HALT wakes at vertical blank', () => {
        expect(runProgram('xor a / ldh [rIF], a / inc a / ldh [rIE], a / halt / ldh a, [rLY]').a).toBe(144);
    });
});

describe('double speed', () => {
    const SWITCH_SPEED = 'ld a, 1 / ldh [rKEY1], a / db $10, 0 / ldh a, [rKEY1]';

    test('an armed STOP switches speed', () => {
        expect(runProgram(SWITCH_SPEED, {system: 'gbc'}).a).toBe(0xfe);
    });

    test('a held key does not hang the switch', () => {
        const core = loadProgram(SWITCH_SPEED, {system: 'gbc'});

        core.setInput(0x08);
        core.runFrame();
        core.runFrame();
        expect(core.inspect().registers.a).toBe(0xfe);
    });
});
