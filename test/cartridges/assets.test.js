import {paintBitmap, parseBitmaps} from '../../dev/cartridges/graphics/bitmap.js';
import {encodeColor, encodeGradientColor} from '../../dev/cartridges/graphics/color.js';
import {createFontTiles} from '../../dev/cartridges/graphics/font.js';
import {buildTileMaps, encodeGbTiles, encodeGbaTiles, splitTallTiles, splitTiles} from '../../dev/cartridges/graphics/tiles.js';
import {buildSong} from '../../dev/cartridges/music.js';

describe('text art', () => {
    test('parses bitmaps side by side', () => {
        expect(parseBitmaps('.# o\n#. .', '.o#').map(({pixels}) => [...pixels])).toEqual([
            [0, 2, 2, 0],
            [1, 0],
        ]);
    });

    test.each(['..\n.x', '..\n...'])('names the invalid row of %j', (art) => {
        expect(() => parseBitmaps(art, '.#')).toThrow('Text art row 2');
    });
});

describe('tiles', () => {
    const rampTiles = splitTiles(parseBitmaps('0123', '0123')[0]);
    const stripes = paintBitmap(24, 8, (x) => (x >> 3) & 1);

    test('encodes a GB row as two bit planes', () => {
        expect([...encodeGbTiles(rampTiles).subarray(0, 2)]).toEqual([0b0101_0000, 0b0011_0000]);
    });

    test('encodes a GBA row with the leftmost pixel lowest', () => {
        expect(encodeGbaTiles(rampTiles)[0]).toBe(0x3210);
    });

    test('orders the tiles of tall sprites by column', () => {
        const quadrants = paintBitmap(16, 16, (x, y) => (y >> 3) * 2 + (x >> 3));

        expect(splitTallTiles(quadrants).map(({pixels}) => pixels[0])).toEqual([0, 2, 1, 3]);
    });

    test('stores a repeated tile once, after the initial tiles', () => {
        expect(buildTileMaps([stripes], 3, rampTiles).maps).toEqual([[1, 2, 1]]);
    });

    test('rejects bitmaps that need too many tiles', () => {
        expect(() => buildTileMaps([stripes], 1)).toThrow('need 2 tiles');
    });
});

test('each letter and digit has a distinct glyph', () => {
    const characters = ' 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
    const tiles = createFontTiles();

    expect(new Set(Array.from(characters, (character) => tiles[character.charCodeAt(0) - 32].pixels.join())).size).toBe(characters.length);
});

describe('colors', () => {
    test('puts red in the lowest bits', () => {
        expect(['#ff0000', '#00ff00', '#0000ff'].map(encodeColor)).toEqual([0x001f, 0x03e0, 0x7c00]);
    });

    test('interpolates between neighboring gradient stops', () => {
        expect(encodeGradientColor(['#ffffff', '#000000', '#ff0000'], 0.75)).toBe(16);
    });
});

describe('songs', () => {
    test('encodes 440 Hz for the clock of each channel', () => {
        const {leadTrack, bassTrack} = buildSong({lead: 'A4 .', bass: '. | A4'}).binaries;

        expect([...leadTrack, ...bassTrack]).toEqual([0x8000 | 1750, 0, 0, 0x8000 | 1899]);
    });

    test.each([
        ['H4', 'Invalid note "H4"'],
        ['C1', 'too low'],
        ['C4 C4', 'lead has 2 steps and bass has 1'],
    ])('rejects the lead %j', (lead, message) => {
        expect(() => buildSong({lead, bass: 'C3'})).toThrow(message);
    });
});
