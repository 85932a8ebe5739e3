import {assembleSm83} from '../../dev/cartridges/assembler/index.js';

describe('SM83 assembler', () => {
    test.each([
        ['nop', [0x00]],
        ['stop', [0x10, 0x00]],
        ['halt', [0x76]],
        ['daa', [0x27]],
        ['ccf', [0x3f]],
        ['ld d, e', [0x53]],
        ['LD A, [HL]', [0x7e]],
        ['ld [hl], -1', [0x36, 0xff]],
        ['ld sp, $FFFE', [0x31, 0xfe, 0xff]],
        ['ld [hl+], a', [0x22]],
        ['ld a, [hl-]', [0x3a]],
        ['ld a, [de]', [0x1a]],
        ['ld [$C123], a', [0xea, 0x23, 0xc1]],
        ['ld a, [$C123]', [0xfa, 0x23, 0xc1]],
        ['ld [$C123], sp', [0x08, 0x23, 0xc1]],
        ['ldh [$FF40], a', [0xe0, 0x40]],
        ['ldh a, [$44]', [0xf0, 0x44]],
        ['ldh [c], a', [0xe2]],
        ['ld hl, sp - 2', [0xf8, 0xfe]],
        ['ld sp, hl', [0xf9]],
        ['add sp, -128', [0xe8, 0x80]],
        ['add hl, de', [0x19]],
        ['adc a, c', [0x89]],
        ['xor a', [0xaf]],
        ['cp 144', [0xfe, 0x90]],
        ['inc [hl]', [0x34]],
        ['dec bc', [0x0b]],
        ['push af', [0xf5]],
        ['pop de', [0xd1]],
        ['swap a', [0xcb, 0x37]],
        ['srl b', [0xcb, 0x38]],
        ['bit 7, h', [0xcb, 0x7c]],
        ['res 0, [hl]', [0xcb, 0x86]],
        ['set 3, a', [0xcb, 0xdf]],
        ['jr @', [0x18, 0xfe]],
        ['jr c, @ + 129', [0x38, 0x7f]],
        ['jp nz, $150', [0xc2, 0x50, 0x01]],
        ['jp hl', [0xe9]],
        ['call z, $1234', [0xcc, 0x34, 0x12]],
        ['ret nc', [0xd0]],
        ['rst $38', [0xff]],
    ])('encodes %s', (source, expected) => {
        expect([...assembleSm83(source).bytes]).toEqual(expected);
    });

    test.each([
        ['ld [hl], [hl]', 'Unknown SM83 instruction "ld [hl],[hl]"'],
        ['ld b, [$C000]', 'Unknown SM83 instruction "ld b,[n]"'],
        ['ld a, 256', 'outside -128..255'],
        ['jr @ + 130', 'outside -128..127'],
        ['ldh a, [$C000]', 'outside 0..255'],
        ['bit 8, a', 'outside 0..7'],
        ['rst 3', 'not a multiple of 8'],
    ])('rejects %s', (source, message) => {
        expect(() => assembleSm83(source)).toThrow(message);
    });
});
