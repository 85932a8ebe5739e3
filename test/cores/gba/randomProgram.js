import {COUNTING_HANDLER, buildProgram, enableInterrupts, storeHalfword, storeWord} from './coreHarness.js';
import {createRandomSource} from './randomSource.js';

const BODY_INSTRUCTION_COUNT = 40;
const MAX_SKIPPED_COUNT = 4;
const CODE_ADDRESSES = ['body', 'body', '$03002000', '$02002000'];
const ROM_PAGE_END = 0x08020000;

/** Plain memory, the edges of mirrors, registers that change by themselves, and addresses at which nothing answers. */
const POINTERS = [
    ...[0x03001000, 0x03001200, 0x03ff9000, 0x02001000, 0x0203fff0, 0x05000100, 0x06000400, 0x06017ff0, 0x07000100],
    ...[0x08000100, 0x0801fff0, 0x0c000100, 0x09000000, 0x04000058, 0x04000108, 0x00000100, 0x10000000, 0x0e000000],
];

// In the body, r0 to r3 hold data and r4 to r7 hold pointers.
const createArmGenerators = (random) => {
    const data = () => random(4);
    const pointer = () => 4 + random(4);
    const aluOperation = () => {
        const operation = random(16);

        return (operation << 21) | ((operation >> 2 === 2 ? 1 : random(2)) << 20) | (random(16) << 16) | (data() << 12);
    };
    const transfer = () => (random(4) << 23) | (random(4) << 20) | (pointer() << 16) | (data() << 12);

    return [
        () => 0x02000000 | aluOperation() | random(0x1000),
        () => aluOperation() | (random(0x1000) & ~0x10),
        () => aluOperation() | (random(0x1000) & ~0x80) | 0x10,
        () => 0x00000090 | (random(16) << 20) | (data() << 16) | (data() << 12) | (random(8) << 8) | random(8),
        () => 0x04000000 | transfer() | (random(2) << 22) | random(32),
        () => 0x00400090 | transfer() | ((1 + random(3)) << 5) | random(16),
        () => 0x08000000 | (random(32) << 20) | (pointer() << 16) | (1 + random(15)),
        () => 0x01000090 | (random(2) << 22) | (pointer() << 16) | (data() << 12) | data(),
        () => 0x0a000000 | ((random(MAX_SKIPPED_COUNT) - 1) & 0xffffff),
        () => [0x010f0000 | (data() << 12), 0x0128f000 | data(), 0x0321f01f | (random(2) << 7)][random(3)],
    ].map((generate) => () => (generate() | ((random(3) ? 14 : random(16)) << 28)) >>> 0);
};

const createThumbGenerators = (random) => {
    const data = () => random(4);
    const pointer = () => 4 + random(4);

    return [
        () => (random(0x400) << 3) | data(),
        () => 0x2000 | (random(4) << 11) | (data() << 8) | random(256),
        () => 0x4000 | (random(128) << 3) | data(),
        () => 0x4340 | (random(8) << 3) | data(),
        () => 0x4400 | (random(3) << 8) | (random(16) << 3) | data(),
        () => [0x4800, 0x9000, 0x9800, 0xa000][random(4)] | (data() << 8) | random(8),
        () => (0x6000 + (random(6) << 11)) | (random(8) << 6) | (pointer() << 3) | data(),
        () => 0x5600 + (random(5) << 9) + (random(8) << 6) + (pointer() << 3) + data(),
        () => 0xc000 | (random(2) << 11) | (pointer() << 8) | (1 + random(15)),
        () => 0xd000 | (random(14) << 8) | ((random(MAX_SKIPPED_COUNT) - 1) & 0xff),
    ];
};

/** A loop of random instructions in random memory, with random wait states, under timer interrupts and horizontal blank DMA. */
export const buildRandomProgram = (seed) => {
    const random = createRandomSource(seed);
    const pick = (items) => items[random(items.length)];
    const isThumb = seed % 2 === 1;
    const generators = (isThumb ? createThumbGenerators : createArmGenerators)(random);
    const body = Array.from({length: BODY_INSTRUCTION_COUNT}, () => `${isThumb ? 'dw' : 'dd'} ${pick(generators)()}`);

    return buildProgram(
        `${storeHalfword('REG_WAITCNT', random(0x800) | (random(4) ? 0x4000 : 0))}
        ldr r9, =${pick(CODE_ADDRESSES)} | ldr r0, =body | mov r1, r9 | mov r2, #64 | swi $C0000
        ${storeWord('REG_DMA1SAD', pick(POINTERS))}
        ${storeWord('REG_DMA1DAD', POINTERS[0])}
        ${storeWord('REG_DMA1CNT_L', 0xa3600001 + random(4))}
        ${enableInterrupts(8)}
        ${storeWord('REG_TM0CNT_L', 0x00c0f000 + random(0x800))}
        iterate: add r10, r10, #1 | and r11, r10, #$30 | ldr r12, =pointers | add r12, r12, r11, lsr #2 | ldmia r12, {r4-r7}
        add r0, r0, r10 | eor r1, r1, r0, ror #7
        add r12, r9, #${isThumb ? 1 : 0} | mov lr, pc | bx r12 | b iterate`,
        `${COUNTING_HANDLER}
        pointers: dd ${Array.from({length: 7}, () => pick(POINTERS))}
        org ${ROM_PAGE_END - 4 * random(60)}
        body: ${body.join('\n')}
        ${isThumb ? 'thumb' : 'arm'}
        ${'bx lr\n'.repeat(MAX_SKIPPED_COUNT)}
        ds 256`,
    );
};
