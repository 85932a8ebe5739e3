import {buildProgram, loadCore, storeHalfword, storeWord} from '../coreHarness.js';

const BITMAP_MODE = 0x0403;
const PAGE_END_ADDRESS = 0x06005000;
const FIRST_PIXEL_OF_NEXT_PAGE = 0x5000 / 2;
const DMA_FILL_WORDS = 0x85000000;
const FRAME_COUNT = 5;

/** Each writes r0 to the first word after PAGE_END_ADDRESS. */
const WRITES = {
    'a store': `ldr r1, =${PAGE_END_ADDRESS} | str r0, [r1]`,
    'a multiple store that crosses a page': `ldr r1, =${PAGE_END_ADDRESS - 4} | mov r2, r0 | stmia r1, {r0, r2}`,
    'a DMA fill that crosses a page': [
        'ldr r1, =$02000000 | str r0, [r1]',
        storeWord('REG_DMA3SAD', 0x02000000),
        storeWord('REG_DMA3SAD + 4', PAGE_END_ADDRESS - 32),
        storeWord('REG_DMA3SAD + 8', DMA_FILL_WORDS + 16),
    ].join('\n'),
};

describe.each([
    ['interpreted', false],
    ['translated', true],
])('in %s code', (_, translate) => {
    test.each(Object.keys(WRITES))('%s changes the next picture', (name) => {
        const source = `${storeHalfword('REG_DISPCNT', BITMAP_MODE)}\nrepeat: ldr r0, =REG_KEYINPUT | ldrh r0, [r0]\n${WRITES[name]}\nadd r3, r3, #1 | b repeat`;
        const core = loadCore(buildProgram(source), {translate});

        for (let index = 0; index < FRAME_COUNT; index++) {
            core.runFrame();
        }

        core.setInput(1);

        expect(core.runFrame().pixels[FIRST_PIXEL_OF_NEXT_PAGE]).toBe(0x3fe);
    });
});
