import {buildGbRom} from '../../dev/cartridges/gb/rom.js';
import {GB_RUNTIME} from '../../dev/cartridges/gb/runtime.js';
import {buildGbaRom} from '../../dev/cartridges/gba/rom.js';
import {GBA_RUNTIME} from '../../dev/cartridges/gba/runtime.js';
import {runCartridge} from './runCartridge.js';

const DATA = 'message: db "HI ", 0\nram\noutput: ds 16\nendram';

const getGlyphIndexes = (text) => Array.from(text, (character) => character.charCodeAt(0) - 32);

test('the GB runtime prints text and numbers', () => {
    const main = `
    main:
        ld hl, message
        ld de, output
        call printText
        ld hl, 60951
        ld b, 5
        call printNumber
        jr @`;
    const cartridge = buildGbRom({source: {...GB_RUNTIME, main, data: DATA}});
    const program = runCartridge('gb', cartridge);

    program.runFrames(5);

    expect(program.readBytes('output', 8)).toEqual(getGlyphIndexes('HI 60951').map((index) => cartridge.symbols.FONT_FIRST_TILE + index));
});

test('the GBA runtime prints text and numbers', () => {
    const main = `
    main:
        ldr r0, =message
        ldr r1, =output
        bl printText
        ldr r0, =60951
        mov r2, #5
        bl printNumber
        b @
    arm
    onInterrupt:
        bx lr`;
    const program = runCartridge('gba', buildGbaRom({source: {...GBA_RUNTIME, main, data: DATA}}));

    program.runFrames(1);

    expect(program.readBytes('output', 16)).toEqual(getGlyphIndexes('HI 60951').flatMap((index) => [index, 0]));
});
