import {COUNTING_HANDLER, FRAME_CYCLES, HALT, enableInterrupts, getRegisters, runFrames, runProgram, storeHalfword, storeWord} from './coreHarness.js';

const CONTROL = {CASCADE: 0x04, IRQ: 0x40, ENABLE: 0x80};

const startTimer = (timer, control, reload = 0) => storeWord(`REG_TM${timer}CNT_L`, (control | CONTROL.ENABLE) * 0x10000 + reload);
const readCounter = (core, timer) => core.cheatTarget.read(0x04000100 + timer * 4, 2);

/** A halted CPU ends each frame on its exact cycle. */
const countTicks = (source, timer, frameCount) => {
    const core = runProgram(`${source}\n${HALT}`);
    const startCount = readCounter(core, timer);

    return (readCounter(runFrames(core, frameCount), timer) - startCount) & 0xffff;
};

test.each([
    [1, 0],
    [64, 1],
    [256, 2],
    [1024, 3],
])('the prescaler divides by %i', (divisor, setting) => {
    expect(countTicks(startTimer(2, setting), 2, 16)).toBe(((FRAME_CYCLES * 16) / divisor) & 0xffff);
});

test('a cascading timer counts the overflows of the one before it', () => {
    expect(countTicks(`${startTimer(1, CONTROL.CASCADE)}\n${startTimer(0, 0, 0x10000 - 1232)}`, 1, 2)).toBe(2 * 228);
});

test('a stopped timer keeps its count', () => {
    const core = runProgram(`${startTimer(1, 0, 500)}\n${storeHalfword('REG_TM1CNT_H', 0)} | ldrh r0, [r6, #-2]`, {frameCount: 2});

    expect(getRegisters(core).r0).toBeGreaterThan(500);
    expect(readCounter(core, 1)).toBe(getRegisters(core).r0);
});

test('a new reload value waits for the next overflow', () => {
    expect(readCounter(runProgram(`${startTimer(0, 3)}\n${storeHalfword('REG_TM0CNT_L', 0x8000)}`), 0)).toBeLessThan(100);
});

test('a cascading timer interrupts at each overflow', () => {
    const source = `${enableInterrupts('$10')}\n${startTimer(1, CONTROL.CASCADE | CONTROL.IRQ, 0x10000 - 12)}\n${startTimer(0, 0, 0x10000 - 1232)}`;
    const core = runProgram(source, {subroutines: COUNTING_HANDLER});
    const startCount = getRegisters(core).r8;

    expect(getRegisters(runFrames(core, 1)).r8 - startCount).toBe(228 / 12);
});
