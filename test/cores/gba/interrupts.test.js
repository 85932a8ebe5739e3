import {COUNTING_HANDLER, enableInterrupts, getRegisters, runFrames, runProgram, storeHalfword} from './coreHarness.js';

const BUTTON = {A: 1, B: 2};

const runWithHandler = (source, frameCount = 2) => runProgram(source, {subroutines: COUNTING_HANDLER, frameCount});

const enableDisplayInterrupts = (flags) => `${storeHalfword('REG_DISPSTAT', 0x3200 | (flags << 3))}\n${enableInterrupts(flags)}`;

test.each([
    ['vertical blank', 1, 1],
    ['horizontal blank', 228, 2],
    ['line match', 1, 4],
])('the %s interrupt occurs %i times a frame', (_, expectedCount, flags) => {
    const core = runWithHandler(enableDisplayInterrupts(flags));
    const startCount = getRegisters(core).r8;

    expect(getRegisters(runFrames(core, 1)).r8 - startCount).toBe(expectedCount);
});

test.each([
    ['IME', storeHalfword('REG_IME', 0)],
    ['the CPSR', 'msr cpsr_c, #$9F'],
])('%s masks interrupts', (_, source) => {
    expect(getRegisters(runWithHandler(`${enableDisplayInterrupts(1)}\n${source}`)).r8).toBe(0);
});

test('Halt ends on an enabled request even while IME is off', () => {
    const core = runWithHandler(`${enableDisplayInterrupts(4)}\n${storeHalfword('REG_IME', 0)} | swi $20000 | ldr r0, =REG_VCOUNT | ldrh r0, [r0]`);

    expect(getRegisters(core).r0).toBe(0x32);
});

test('VBlankIntrWait sleeps through other interrupts', () => {
    expect(getRegisters(runWithHandler(`${enableDisplayInterrupts(3)} | wait: swi $50000 | add r4, r4, #1 | b wait`, 5)).r4).toBe(4);
});

test('IntrWait can return at once for an old flag', () => {
    const core = runWithHandler(`${storeHalfword('BIOS_IRQ_FLAGS', 8)} | mov r0, #0 | mov r1, #8 | swi $40000 | mov r4, #1`);

    expect(getRegisters(core).r4).toBe(1);
});

test('interrupts are served during a long BIOS call', () => {
    const core = runWithHandler(`${enableDisplayInterrupts(2)} | mov r0, #EWRAM | mov r1, #VRAM | mov r2, #$2000 | swi $B0000 | mov r4, r8`);

    expect(getRegisters(core).r4).toBeGreaterThan(50);
});

test('a BIOS call preserves r11 and r12', () => {
    expect(getRegisters(runWithHandler('mov r11, #5 | mov r12, #6 | mov r0, #81 | swi $80000'))).toMatchObject({r0: 9, r11: 5, r12: 6});
});

test('SoftReset restarts the program and keeps work RAM', () => {
    const core = runWithHandler('mov r1, #EWRAM | ldr r4, [r1] | add r4, r4, #1 | str r4, [r1] | cmp r4, #3 | swine 0');

    expect(getRegisters(core).r4).toBe(3);
});

test.each([
    ['part of the combination', BUTTON.A, 0],
    ['the whole combination', BUTTON.A | BUTTON.B, 1],
])('with %s held, the keypad ends Stop as KEYCNT says', (_, heldButtons, expectedWakeCount) => {
    const core = runWithHandler(
        `${storeHalfword('REG_DISPSTAT', 8)}\n${storeHalfword('REG_KEYCNT', '$C003')}\n${enableInterrupts('$1001')} | swi $30000 | mov r4, #1`,
    );

    core.setInput(heldButtons);

    expect(getRegisters(runFrames(core, 1)).r4).toBe(expectedWakeCount);
});
