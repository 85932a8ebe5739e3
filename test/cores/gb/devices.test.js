import {workRam} from '../../../modules/cores/gb/activeMachine.js';
import * as INTERRUPT from '../../../modules/cores/gb/constants/interrupt.js';
import {createBusDriver, loadProgram, runProgram} from './harness.js';

describe('timer', () => {
    /** The next access is in the cycle in which TIMA overflows. */
    const startOverflow = () => {
        const bus = createBusDriver();

        bus.writeRegisters({IF: 0, TMA: 0x42, DIV: 0, TAC: 0x05, TIMA: 0xff});
        bus.wait(1);

        return bus;
    };

    test('reads zero for one cycle before it reloads', () => {
        const {read} = startOverflow();

        expect([read('TIMA'), read('TIMA'), read('IF') & INTERRUPT.TIMER]).toEqual([0, 0x42, INTERRUPT.TIMER]);
    });

    test('a write in the overflow cycle cancels the interrupt', () => {
        const {read, write} = startOverflow();

        write('TIMA', 7);
        expect([read('TIMA'), read('IF') & INTERRUPT.TIMER]).toEqual([7, 0]);
    });

    test('clearing the divider while the selected bit is set counts once', () => {
        const {read, wait, write, writeRegisters} = createBusDriver();

        writeRegisters({DIV: 0, TAC: 0x04, TIMA: 0});
        wait(128);
        write('DIV', 0);
        expect(read('TIMA')).toBe(1);
    });
});

describe('OAM DMA', () => {
    const startTransfer = () => {
        const bus = createBusDriver();

        workRam.set(Array.from({length: 160}, (_, index) => index + 1));
        bus.writeRegisters({LCDC: 0, DMA: 0xc0});

        return bus;
    };

    test('holds OAM for 160 cycles', () => {
        const {read, wait} = startTransfer();

        wait(160);
        expect([read(0xfe9f), read(0xfe9f)]).toEqual([0xff, 160]);
    });

    test('a read on the same bus gets the byte being copied', () => {
        const {read, wait} = startTransfer();

        wait(10);
        expect(read(0x0000)).toBe(10);
    });
});

describe('VRAM DMA', () => {
    const SET_UP = 'ld a, $5A / ld [$C01F], a / ld a, $C0 / ldh [$FF51], a / xor a / ldh [$FF52], a / ldh [$FF53], a / ldh [$FF54], a';

    test('a general transfer is complete before the next instruction', () => {
        expect(runProgram(`${SET_UP} / ld a, 1 / ldh [$FF55], a / ld a, [$801F]`, {system: 'gbc'}).a).toBe(0x5a);
    });

    test('a per-line transfer copies one block in each horizontal blank', () => {
        const source = `${SET_UP} / ld a, $89 / ldh [$FF55], a / poll: ldh a, [$FF55] / inc a / jr nz, poll / ldh a, [rLY]`;

        expect(runProgram(source, {system: 'gbc'}).a).toBe(9);
    });
});

describe('joypad', () => {
    const RIGHT_AND_B = 0x12;

    test.each([
        ['directions', 0x20, 0xee],
        ['buttons', 0x10, 0xdd],
        ['nothing', 0x30, 0xff],
    ])('selecting %s reads only those keys', (name, selection, expected) => {
        const core = loadProgram(`ld a, ${selection} / ldh [rP1], a / ldh a, [rP1]`);

        core.setInput(RIGHT_AND_B);
        core.runFrame();
        expect(core.inspect().registers.a).toBe(expected);
    });

    test('a press ends STOP', () => {
        const core = loadProgram('ld b, 1 / db $10, 0 / ld b, 2');

        core.runFrame();
        expect(core.inspect().registers.b).toBe(1);
        core.setInput(RIGHT_AND_B);
        core.runFrame();
        expect(core.inspect().registers.b).toBe(2);
    });
});
