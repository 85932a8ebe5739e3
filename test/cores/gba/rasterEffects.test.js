import {buildProgram, getRegisters, loadCore, storeHalfword} from './coreHarness.js';

const SCREEN_WIDTH = 240;
const BLACK = 0;
const WHITE = 0x7fff;
const BRIGHTEN_BACKDROP = 0xa0;

describe.each([false, true])('with translate %s', (translate) => {
    /** Brightens a black backdrop fully on the lines that have bit 4 set. `delay` runs between two writes. */
    const drawStripes = (delay) => {
        const setUp = `${storeHalfword('REG_DISPCNT', 0)}\n${storeHalfword('$04000050', BRIGHTEN_BACKDROP)} | mov r6, #$04000000`;
        const core = loadCore(buildProgram(`${setUp} | again: ldrh r0, [r6, #6] | and r0, r0, #16 | strh r0, [r6, #$54] | ${delay} | b again`), {translate});

        core.runFrame();
        core.runFrame();

        const {pixels} = core.runFrame();

        return [0, 15, 16, 31, 32, 159].map((line) => pixels[line * SCREEN_WIDTH]);
    };

    test.each([
        ['a few', 'mov r1, #16 | wait: subs r1, r1, #1 | bne wait'],
        ['more than the log holds', 'mov r1, r1'],
    ])('each line is drawn with the register writes before it, when there are %s', (_, delay) => {
        expect(drawStripes(delay)).toEqual([BLACK, BLACK, WHITE, WHITE, BLACK, WHITE]);
    });

    test('a picture register reads back before its line is drawn', () => {
        const core = loadCore(buildProgram(`${storeHalfword('$04000050', BRIGHTEN_BACKDROP)} | ldrh r0, [r6]`), {translate});

        core.runFrame();

        expect(getRegisters(core).r0).toBe(BRIGHTEN_BACKDROP);
    });
});
