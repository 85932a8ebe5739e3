import {ENTER_THUMB, getRegisters, runProgram, storeHalfword, storeWord} from './coreHarness.js';

const FAST_ROM = '$0014';
const FAST_ROM_WITH_PREFETCH = '$4014';

describe('the memory map', () => {
    test.each([
        ['IWRAM is mirrored', `${storeWord('$03FF8000', 7)} | mov r1, #IWRAM | ldr r0, [r1]`, 7],
        ['the end of a VRAM mirror repeats the sprite tiles', `${storeWord('$06018000', 7)} | ldr r1, =$06010000 | ldr r0, [r1]`, 7],
        ['a byte written to the palette fills the halfword', 'mov r1, #PALETTE_RAM | mov r2, #$12 | strb r2, [r1] | ldr r0, [r1]', 0x1212],
        ['OAM ignores byte writes', 'mov r1, #OAM | mov r2, #$12 | strb r2, [r1] | ldr r0, [r1]', 0],
        ['unmapped memory reads as the last opcode fetched', 'mov r1, #$10000000 | ldr r0, [r1] | b end | dd $CAFEF00D', 0xcafef00d],
        ['a write-only register reads as the last opcode fetched', 'mov r1, #IO_BASE | ldr r0, [r1, #$10] | b end | dd $CAFEF00D', 0xcafef00d],
        ['the space after the ROM reads as its address', 'ldr r1, =$09002468 | ldr r0, [r1]', 0x12351234],
        ['the BIOS is protected', 'ldr r0, [r1]', 0xe129f000],
        ['a protected read changes after a BIOS call', 'swi $80000 | mov r1, #0 | ldr r0, [r1]', 0xe3a02004],
    ])('%s', (_, source, expected) => {
        expect(getRegisters(runProgram(source)).r0).toBe(expected);
    });
});

describe('timing of Thumb code in ROM', () => {
    const readTimerAfter = (waitControl, source) =>
        getRegisters(
            runProgram(`
                ${storeHalfword('REG_WAITCNT', waitControl)}
                mov r1, #EWRAM | mov r2, #$08000000 | ldr r3, =$01000000
                ${ENTER_THUMB}
                ${storeWord('REG_TM0CNT_L', '$00800000')}
                ${source}
                ${'mov r8, r8\n'.repeat(12)}
                ldrh r0, [r6]`),
        ).r0;

    test.each([
        ['an instruction takes a sequential fetch', 0, 'add r4, #1', 3],
        ['WAITCNT shortens the fetch', FAST_ROM, 'add r4, #1', 2],
        ['a branch refills the pipeline', 0, 'b next | next:', 11],
        ['a load from EWRAM makes the next fetch non-sequential', FAST_ROM, 'ldr r4, [r1]', 11],
        ['the prefetcher hides a load from EWRAM', FAST_ROM_WITH_PREFETCH, 'ldr r4, [r1]', 2],
        ['a load from ROM stops the prefetcher', FAST_ROM_WITH_PREFETCH, 'ldrh r4, [r2]', 9],
        ['a wide multiplier takes four internal cycles', FAST_ROM, 'mul r3, r4', 8],
    ])('%s', (_, waitControl, source, expectedCycles) => {
        expect(readTimerAfter(waitControl, source) - readTimerAfter(waitControl, '')).toBe(expectedCycles);
    });
});

test('the memory control register takes a wait state off each EWRAM halfword', () => {
    const readTimerAfterLoad = (control) =>
        getRegisters(
            runProgram(`${storeWord('$04010800', control)}\n${storeWord('REG_TM0CNT_L', '$00800000')} | mov r1, #EWRAM | ldr r1, [r1] | ldrh r0, [r6]`),
        ).r0;

    expect(readTimerAfterLoad('$0D000020') - readTimerAfterLoad('$0E000020')).toBe(2);
});
