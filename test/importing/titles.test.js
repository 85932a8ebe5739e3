import {getTitleFromFileName} from '../../src/lib/importing/fileNames.js';

describe('getTitleFromFileName', () => {
    it.each([
        ['Meadow Hop (USA, Europe) (Rev 1).gbc', 'Meadow Hop'],
        ['Meadow Hop (Europe) (En,Fr,De) (SGB Enhanced).GB', 'Meadow Hop'],
        ['Meadow Hop (UE) [C][!].gbc', 'Meadow Hop'],
        ['Meadow Hop [USA] (M5) [b1].gba', 'Meadow Hop'],
        ['Meadow Hop (World) (Aftermarket) (Unl).gba', 'Meadow Hop'],
    ])('removes the region and dump tags of %s', (fileName, expectedTitle) => {
        expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
    });

    it.each([
        'Meadow Hop (Hard Mode) [T+Eng]',
        'Meadow Hop (Demo) (v1.2)',
        '星のぼうけん　２（体験版）',
        'Тайна леса',
        'مغامرة',
        'Dr. Fern & Co. - 100% "Done"? #1!',
        'fern_trail_v1.1',
    ])('keeps %s whole', (title) => {
        expect(getTitleFromFileName(`${title}.gba`)).toBe(title);
    });

    it('does not parse a version number as an extension', () => {
        expect(getTitleFromFileName('Snowline v1.1')).toBe('Snowline v1.1');
    });

    it('composes the accents that Apple file systems decompose', () => {
        expect(getTitleFromFileName('E\u0301te\u0301.gb')).toBe('\u00c9t\u00e9');
    });

    it('keeps a name that is only a tag', () => {
        expect(getTitleFromFileName('(Japan).gb')).toBe('(Japan)');
    });
});
