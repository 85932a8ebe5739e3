import {COUNTING_HANDLER, HALT, enableInterrupts, getRegisters, readValues, runProgram, storeHalfword, storeWord} from './coreHarness.js';

const IWRAM = 0x03000000;
const EWRAM = 0x02000000;
const DMA3CNT_H = 0x040000de;
const CONTROL = {
    DESTINATION_DECREMENT: 0x0020,
    DESTINATION_RELOAD: 0x0060,
    SOURCE_FIXED: 0x0100,
    REPEAT: 0x0200,
    WORDS: 0x0400,
    VERTICAL_BLANK: 0x1000,
    HORIZONTAL_BLANK: 0x2000,
    SPECIAL: 0x3000,
    IRQ: 0x4000,
    ENABLE: 0x8000,
};

/** Fills the first 64 words of EWRAM with 1, 2, 3 and so on. */
const FILL_SOURCE = 'mov r0, #EWRAM | fill: add r1, r1, #1 | str r1, [r0], #4 | cmp r1, #64 | bne fill';
const WAIT_FOR_LINE_200 = 'ldr r0, =REG_VCOUNT | poll: ldrh r1, [r0] | cmp r1, #200 | bne poll';

const startChannel = (channel, {source = EWRAM, destination = IWRAM, count, control}) => `
    ${storeWord(`REG_DMA${channel}SAD`, source)}
    ${storeWord(`REG_DMA${channel}DAD`, destination)}
    ${storeWord(`REG_DMA${channel}CNT_L`, (control | CONTROL.ENABLE) * 0x10000 + count)}`;

const runTransfer = (transfer, frameCount) => runProgram(`${FILL_SOURCE}\n${startChannel(3, transfer)}\n${HALT}`, {frameCount});

const listIntegers = (first, count) => Array.from({length: count}, (_, index) => first + index);

test('an immediate transfer copies exactly its count', () => {
    expect(readValues(runTransfer({count: 40, control: CONTROL.WORDS}), IWRAM, 41)).toEqual([...listIntegers(1, 40), 0]);
});

test('a finished channel clears its enable bit', () => {
    expect(readValues(runTransfer({count: 1, control: CONTROL.WORDS}), DMA3CNT_H, 1, 2)).toEqual([CONTROL.WORDS]);
});

test('a fixed source fills', () => {
    expect(readValues(runTransfer({count: 21, control: CONTROL.SOURCE_FIXED}), IWRAM, 22, 2)).toEqual([...new Array(21).fill(1), 0]);
});

test('a decrementing destination reverses', () => {
    const core = runTransfer({destination: IWRAM + 8, count: 3, control: CONTROL.WORDS | CONTROL.DESTINATION_DECREMENT});

    expect(readValues(core, IWRAM, 3)).toEqual([3, 2, 1]);
});

test('an overlapping copy reads its own output', () => {
    expect(readValues(runTransfer({destination: EWRAM + 8, count: 30, control: CONTROL.WORDS}), EWRAM + 120, 2)).toEqual([1, 2]);
});

test('a transfer from the BIOS repeats the last value read', () => {
    const core = runProgram(`
        ${FILL_SOURCE}
        ${startChannel(3, {count: 20, control: CONTROL.WORDS})}
        ${startChannel(3, {source: 0, count: 1, control: CONTROL.WORDS})}`);

    expect(readValues(core, IWRAM, 1)).toEqual([20]);
});

test('each word from EWRAM to IWRAM stalls the CPU for 7 cycles', () => {
    const measureCycles = (count) =>
        getRegisters(runProgram(`${storeWord('REG_TM0CNT_L', '$00800000')} | mov r5, r6 ${startChannel(3, {count, control: CONTROL.WORDS})} | ldrh r0, [r5]`))
            .r0;

    expect(measureCycles(101) - measureCycles(1)).toBe(700);
});

test('a repeating vertical blank transfer reloads its destination but not its source', () => {
    const control = CONTROL.WORDS | CONTROL.VERTICAL_BLANK | CONTROL.REPEAT | CONTROL.DESTINATION_RELOAD;

    expect(readValues(runTransfer({count: 2, control}, 4), IWRAM, 3)).toEqual([5, 6, 0]);
});

test.each([
    ['horizontal blank', CONTROL.HORIZONTAL_BLANK, 0],
    ['video capture', CONTROL.SPECIAL, 2],
])('%s transfers run on 160 lines', (_, timing, firstLine) => {
    const transfer = {source: 'REG_VCOUNT', count: 1, control: timing | CONTROL.REPEAT | CONTROL.SOURCE_FIXED};
    const core = runProgram(`${WAIT_FOR_LINE_200}\n${startChannel(3, transfer)}`, {frameCount: 3});

    expect(readValues(core, IWRAM, 161, 2)).toEqual([...listIntegers(firstLine, 160), 0]);
});

test('a lower channel interrupts a higher one', () => {
    const core = runProgram(`
        ${startChannel(0, {source: 'REG_VCOUNT', count: 1, control: CONTROL.HORIZONTAL_BLANK | CONTROL.REPEAT | CONTROL.SOURCE_FIXED})}
        ${startChannel(3, {destination: EWRAM + 0x10000, count: 1000, control: CONTROL.WORDS})}`);
    const lines = readValues(core, IWRAM, 20, 2);

    expect(lines).toEqual(listIntegers(lines[0], 20));
});

test('a finished channel raises its interrupt', () => {
    const core = runProgram(`${enableInterrupts('$0800')}\n${startChannel(3, {count: 1, control: CONTROL.IRQ})}`, {subroutines: COUNTING_HANDLER});

    expect(getRegisters(core).r8).toBe(1);
});

test('a sound FIFO is refilled once for every 16 samples', () => {
    const countRefills = (frameCount) =>
        getRegisters(
            runProgram(
                `${enableInterrupts('$0200')}
                ${storeHalfword('REG_SOUNDCNT_X', '$80')}
                ${startChannel(1, {destination: '$040000A0', count: 0, control: CONTROL.SPECIAL | CONTROL.REPEAT | CONTROL.IRQ})}
                ${storeWord('REG_TM0CNT_L', '$00810000 - 924')}`,
                {subroutines: COUNTING_HANDLER, frameCount},
            ),
        ).r8;

    expect(countRefills(3) - countRefills(2)).toBe(304 / 16);
});

test('frames end even if two repeating channels never release the bus', () => {
    const transfer = {destination: EWRAM, count: 400, control: CONTROL.HORIZONTAL_BLANK | CONTROL.REPEAT | CONTROL.SOURCE_FIXED | CONTROL.DESTINATION_RELOAD};
    const core = runProgram(`${startChannel(3, {...transfer, count: 0})}\n${startChannel(0, transfer)}`);

    expect(Array.from({length: 20}, () => core.runFrame().frameEnded)).not.toContain(false);
});
