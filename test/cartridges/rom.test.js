import {CARTRIDGE_TYPE, buildGbRom} from '../../dev/cartridges/gb/rom.js';
import {buildGbaRom} from '../../dev/cartridges/gba/rom.js';

const sumBytes = (bytes) => bytes.reduce((sum, byte) => sum + byte, 0);
const readText = (rom, offset, length) => String.fromCharCode(...rom.subarray(offset, offset + length));

describe('buildGbRom', () => {
    const {rom} = buildGbRom({
        source: 'jr @\nonTimer: reti',
        title: 'SAMPLE',
        colorSupport: 'optional',
        cartridgeType: CARTRIDGE_TYPE.MBC5_RAM_BATTERY,
        ramByteLength: 0x2000,
    });

    test('describes the cartridge in the header', () => {
        expect([readText(rom, 0x134, 6), rom[0x143], rom[0x147], rom[0x149]]).toEqual(['SAMPLE', 0x80, 0x1b, 2]);
    });

    test('writes the header checksum', () => {
        expect((sumBytes(rom.subarray(0x134, 0x14e)) + 25) & 0xff).toBe(0);
    });

    test('writes the global checksum big-endian', () => {
        expect((rom[0x14e] << 8) | rom[0x14f]).toBe(sumBytes(rom) - rom[0x14e] - rom[0x14f]);
    });

    test('leaves the logo area zero', () => {
        expect(sumBytes(rom.subarray(0x104, 0x134))).toBe(0);
    });

    test('jumps to a defined interrupt handler and returns from the others', () => {
        expect([rom[0x40], ...rom.subarray(0x50, 0x53)]).toEqual([0xd9, 0xc3, 0x52, 0x01]);
    });

    test.each([
        [{source: 'ds $8000'}, 'only 32432 fit'],
        [{source: '', ramByteLength: 100}, 'ramByteLength is 100'],
        [{source: '', title: 'A TITLE THAT IS TOO LONG'}, 'longer than 15 characters'],
    ])('rejects %j', (options, message) => {
        expect(() => buildGbRom(options)).toThrow(message);
    });
});

describe('buildGbaRom', () => {
    const {rom} = buildGbaRom({source: 'b @\ndb 1', title: 'SAMPLE', saveMarker: 'SRAM_V113'});

    test('branches over the header', () => {
        expect([...rom.subarray(0, 4)]).toEqual([0x2e, 0, 0, 0xea]);
    });

    test('describes the cartridge in the header', () => {
        expect([readText(rom, 0xa0, 6), readText(rom, 0xac, 4), rom[0xb2]]).toEqual(['SAMPLE', 'CWHL', 0x96]);
    });

    test('writes the header checksum', () => {
        expect((sumBytes(rom.subarray(0xa0, 0xbe)) + 0x19) & 0xff).toBe(0);
    });

    test('leaves the logo area zero', () => {
        expect(sumBytes(rom.subarray(4, 0xa0))).toBe(0);
    });

    test('puts the save marker on a word boundary', () => {
        expect(readText(rom, 0xc8, 9)).toBe('SRAM_V113');
    });
});
