import {buildGbaRom} from '../../../../dev/cartridges/gba/rom.js';
import {createGbaCore} from '../../../../modules/cores/gba/index.js';

// A looped square wave of 32 samples, played at 16,000 samples a second.
const PROGRAM = `
    mov r0, #IWRAM
    swi $1A0000
    adr r0, channel
    ldmia r0, {r1-r5}
    ldr r0, =IWRAM + 20
    stmia r0, {r1-r5}
    ldr r0, =REG_DISPSTAT
    mov r1, #8
    strh r1, [r0]
    ldr r4, =REG_IE
    ldr r5, =$00010001
    nextFrame: str r5, [r4]
    swi $20000
    swi $1D0000
    swi $1C0000
    b nextFrame
    channel: db $80, 0, 255, 255, 255, 0, 255, 0
    dd 0, 16000, wave
    wave: dw 0, $4000
    dd 0, 0, 32
    ds 16, 100
    ds 16, 156
    dd 100
`;

test('a note started through the BIOS sound driver sounds at its pitch without a break', () => {
    const core = createGbaCore({now: () => 0});

    core.load(buildGbaRom({source: PROGRAM}).rom);

    const {sampleRate} = core.runFrame();
    const frames = Array.from({length: 30}, () => [...core.runFrame({video: false}).samples].filter((_, index) => index % 2 === 0));
    const samples = frames.slice(12).flat();
    // Samples near zero are skipped, because the resampler rings there.
    const loudIndexes = [...samples.keys()].filter((index) => Math.abs(samples[index]) > 8000);
    const risingEdges = loudIndexes.filter((index, order) => samples[index] < 0 && samples[loudIndexes[order + 1]] > 0);
    const frequencies = risingEdges.slice(1).map((edge, index) => sampleRate / (edge - risingEdges[index]));

    expect(frequencies.length).toBeGreaterThan(145);
    expect(frequencies.filter((frequency) => Math.abs(frequency - 500) > 30)).toEqual([]);
});
