import {BIOS_CALL} from '../../../../modules/cores/gba/bios/calls/index.js';
import {DESTINATION, SOURCE, VRAM, createBios} from './fixtures.js';

const encodeText = (text) => [...Buffer.from(text)];

/** Returns the output and the byte after it. */
const decodeData = (number, destination, type, byteLength, data, source = SOURCE) => {
    const bios = createBios();

    bios.writeBytes(source, [type, byteLength, 0, 0, ...data]);
    bios.runCall(number, source, destination);

    return bios.readBytes(destination, byteLength + 1);
};

describe('LZ77', () => {
    const REPEAT_PREVIOUS_BYTE = [0b01000000, 7, 0x00, 0x00];

    test.each([
        ['WRAM', BIOS_CALL.LZ77_WRAM, DESTINATION],
        ['VRAM', BIOS_CALL.LZ77_VRAM, VRAM],
    ])('the %s form expands literals and an overlapping match', (_, number, destination) => {
        const data = [0b00010000, ...encodeText('abc'), 0x40, 0x02, ...encodeText('defg'), 0, ...encodeText('hi')];

        expect(decodeData(number, destination, 0x10, 16, data)).toEqual(encodeText('abcabcabcadefghi\0'));
    });

    test('the WRAM form can repeat the previous byte', () => {
        expect(decodeData(BIOS_CALL.LZ77_WRAM, DESTINATION, 0x10, 4, REPEAT_PREVIOUS_BYTE)).toEqual([7, 7, 7, 7, 0]);
    });

    test('the VRAM form reads stale memory for a byte that it has not written yet', () => {
        expect(decodeData(BIOS_CALL.LZ77_VRAM, VRAM, 0x10, 4, REPEAT_PREVIOUS_BYTE)).toEqual([7, 0, 0, 0, 0]);
    });

    test('a source in the BIOS is refused', () => {
        expect(decodeData(BIOS_CALL.LZ77_WRAM, DESTINATION, 0x10, 4, REPEAT_PREVIOUS_BYTE, 0x100)).toEqual([0, 0, 0, 0, 0]);
    });
});

test.each([
    ['WRAM', BIOS_CALL.RUN_LENGTH_WRAM, DESTINATION],
    ['VRAM', BIOS_CALL.RUN_LENGTH_VRAM, VRAM],
])('the %s form of run-length decoding expands runs and literals', (_, number, destination) => {
    expect(decodeData(number, destination, 0x30, 8, [0x82, 9, 0x02, 1, 2, 3])).toEqual([9, 9, 9, 9, 9, 1, 2, 3, 0]);
});

describe('Huffman', () => {
    /** The codes 0, 10 and 11. */
    const createTree = (first, second, third) => [3, 0x80, first, 0xc0, second, third, 0, 0];

    test('8-bit symbols are decoded from the high bit of each word', () => {
        const data = [...createTree(...encodeText('obm')), 0, 0, 0, 0b10_0_0_11_00];

        expect(decodeData(BIOS_CALL.HUFFMAN, VRAM, 0x28, 4, data)).toEqual(encodeText('boom\0'));
    });

    test('4-bit symbols fill the low nibble first', () => {
        const data = [...createTree(1, 2, 3), 0, 0, 0b0_11_10_000, 0b0_10_11_0_0_0];

        expect(decodeData(BIOS_CALL.HUFFMAN, VRAM, 0x24, 4, data)).toEqual([0x21, 0x13, 0x11, 0x31, 0]);
    });

    test('a tree with no leaves ends without output', () => {
        expect(decodeData(BIOS_CALL.HUFFMAN, VRAM, 0x28, 4, [])).toEqual([0, 0, 0, 0, 0]);
    });
});

test.each([
    ['8-bit WRAM', BIOS_CALL.DIFF_8_WRAM, DESTINATION, [0xff, 0x00, 0x02, 0x02, 0]],
    ['8-bit VRAM', BIOS_CALL.DIFF_8_VRAM, VRAM, [0xff, 0x00, 0x02, 0x02, 0]],
    ['16-bit', BIOS_CALL.DIFF_16, VRAM, [0xff, 0x01, 0x01, 0x02, 0]],
])('the %s unfilter accumulates differences', (_, number, destination, expected) => {
    expect(decodeData(number, destination, 0x80, 4, [0xff, 0x01, 0x02, 0x00])).toEqual(expected);
});

test.each([
    ['widens 1-bit units to 4', [0b10000101], 1, 4, 0, [0x01, 0x01, 0x00, 0x10]],
    ['adds the offset to non-zero units', [0b11100100], 2, 8, 0x10, [0x00, 0x11, 0x12, 0x13]],
    ['adds the offset to zero units when asked', [0b11100100], 2, 8, 0x80000010, [0x10, 0x11, 0x12, 0x13]],
    ['widens bytes to words', [1, 2], 8, 32, 0x100, [1, 1, 0, 0, 2, 1, 0, 0]],
])('BitUnPack %s', (_, data, sourceWidth, destinationWidth, offset, expected) => {
    const bios = createBios();
    const infoAddress = SOURCE + 0x100;

    bios.writeBytes(SOURCE, data);
    bios.writeBytes(infoAddress, [data.length, 0, sourceWidth, destinationWidth]);
    bios.bus.write32(infoAddress + 4, offset);
    bios.runCall(BIOS_CALL.BIT_UNPACK, SOURCE, VRAM, infoAddress);

    expect(bios.readBytes(VRAM, expected.length + 1)).toEqual([...expected, 0]);
});
