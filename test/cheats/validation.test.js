import {CODE_ERROR, validateCheatCode, validateCheatName} from '../../src/lib/cheats/validateCheat.js';

const validateText = (system, format, text, earlierCheats) => validateCheatCode({system, format, text, earlierCheats});

describe('pasted text', () => {
    test.each([
        ['lower case', '82000100 beef\n32000104 006a'],
        ['missing spaces', '82000100BEEF\n32000104006A'],
        ['no separators at all', '82000100BEEF32000104006A'],
        ['extra spaces and tabs', '  8200 0100   BEEF \n\t32000104\t006A  '],
        ['plus signs', '82000100+BEEF+32000104+006A'],
        ['colons', '82000100:BEEF:32000104:006A'],
        ['typographic dashes', '82000100\u2013BEEF\n32000104 \u2014 006A'],
        ['no-break and zero-width spaces', '\ufeff82000100\u00a0BEEF\n3200\u200b0104\u202f006A'],
        ['blank lines', '\n82000100 BEEF\n\n \n32000104 006A\n'],
        ['Windows line ends', '82000100 BEEF\r\n32000104 006A\r\n'],
        ['full-width digits', '８２０００１００　ＢＥＥＦ\n32000104 006A'],
        ['quotes from a cheat file', '"82000100+BEEF+32000104+006A"'],
        ['a stray character beside complete lines', '82000100+BEEFv32000104+006A'],
    ])('with %s gives the same stored lines', (_, text) => {
        expect(validateText('gba', 'codebreaker', text).lines).toEqual(['82000100 BEEF', '32000104 006A']);
    });

    test.each(['c9234e19e', 'C92 34E 19E', 'C92\u201134E\u221219E', 'C92 - 34E - 19E', 'C92+34E+19E', 'C92-34E 19E'])('%s is stored with dashes', (text) => {
        expect(validateText('gb', 'gamegenie', text).lines).toEqual(['C92-34E-19E']);
    });

    test('four plus-joined 8+4 lines are not regrouped as three 8+8 lines', () => {
        expect(validateText('gba', 'actionreplay', Array(4).fill('82000100+0001').join('+')).lines).toEqual(Array(4).fill('82000100 0001'));
    });
});

describe('formats by system', () => {
    test.each([
        ['gb', 'gamegenie', 'C92-34E-19E'],
        ['gbc', 'gamegenie', 'C92-34E-19E'],
        ['gb', 'gameshark', '016334C1'],
        ['gbc', 'gameshark', '916334C1 01FF10D2'],
        ['gba', 'gameshark', '02000100 00000063'],
        ['gba', 'actionreplay', '00200100 00000063'],
        ['gba', 'actionreplay', '32000100 0063'],
        ['gba', 'codebreaker', '32000100 0063'],
        ['gba', 'codebreaker', '69E24E1F 0BA154FB'],
    ])('%s accepts %s %s', (system, format, text) => {
        expect(validateText(system, format, text)).toMatchObject({error: null, warningMessage: null});
    });

    test.each([
        ['gba', 'gamegenie', 'C92-34E-19E'],
        ['gba', 'gamegenie', ''],
        ['gba', 'gameshark', 'C92-34E-19E'],
        ['gba', 'codebreaker', 'C92-34E+C92-35E'],
        ['gba', 'gameshark', '016334C1'],
        ['gba', 'gameshark', '016334C1+01FF10D2'],
        ['gb', 'actionreplay', '00200100 00000063'],
        ['gbc', 'codebreaker', '32000100 0063'],
        ['gbc', 'gameshark', '32000100 0063'],
        ['gbc', 'gameshark', '02000100 00000063'],
        ['gbc', 'gameshark', '7E7C82BF D7F4FBE5'],
        ['gbc', 'gamegenie', '7E7C82BF D7F4FBE5'],
    ])('%s rejects %s "%s" as the wrong system', (system, format, text) => {
        expect(validateText(system, format, text)).toMatchObject({error: {cause: CODE_ERROR.WRONG_SYSTEM}, suggestedFormat: null});
    });
});

describe('an error names the line and the cause', () => {
    test.each([
        ['gba', 'gamegenie', 'C92-34E-19E', 'Line 1 is a Game Genie code for GB and GBC games. This is a GBA game.'],
        ['gba', 'codebreaker', '32000100 0063\n3200010 0063', 'Line 2 has 11 characters. It needs 12'],
        ['gba', 'codebreaker', '32000100 0063\n820001C4', 'Line 2 has 8 characters. It needs 12'],
        ['gba', 'codebreaker', '820001C4', 'Line 1 has 8 characters. It needs 12'],
        ['gba', 'actionreplay', '32000100 0063\n\n32000100 006', 'Line 3 has 11 characters. It needs 12'],
        ['gb', 'gameshark', '016334C1\n01xx34C1', 'Line 2 still has “XX” to fill in'],
        ['gba', 'codebreaker', '82000100 ????', 'Line 1 still has “????” to fill in'],
        ['gb', 'gameshark', 'O16334C1', 'Line 1 has a letter O. Codes use the digit 0.'],
        ['gb', 'gameshark', '01G334C1', 'Line 1 has “G” in it'],
        ['gb', 'gameshark', 'Max money\n016334C1', 'Line 1 has words in it'],
        ['gb', 'gameshark', '$0D2241A2', 'Line 1 starts with $, so it is an Xploder code'],
        ['gb', 'gamegenie', 'C92-34E', 'Line 1 is a six-character Game Genie code. Only the nine-character form'],
        ['gb', 'gamegenie', 'C92-34E+C92-35E+C92-36E', 'Line 1 is a six-character Game Genie code'],
        ['gb', 'gameshark', '016334C1\nC92-34E-19E', 'Line 2 is a Game Genie code. Add it as a cheat of its own.'],
    ])('%s %s %j', (system, format, text, expectedMessage) => {
        expect(validateText(system, format, text).error.message).toContain(expectedMessage);
    });
});

describe('the line limit', () => {
    test('256 lines are accepted', () => {
        expect(validateText('gb', 'gameshark', '016334C1\n'.repeat(256)).lines).toHaveLength(256);
    });

    test.each([257, 1_000_000])('%i lines are refused with the limit named', (lineCount) => {
        expect(validateText('gb', 'gameshark', '016334C1\n'.repeat(lineCount)).error.message).toContain('up to 256 lines');
    });
});

describe('a code that fits another format', () => {
    test.each([
        ['gb', 'gameshark', 'C92-34E-19E', 'gamegenie'],
        ['gb', 'gamegenie', '016334C1', 'gameshark'],
        ['gbc', 'actionreplay', '016334C1', 'gameshark'],
        ['gba', 'gameshark', '93C0FFEE 0102+746253A3 9D4B+01C4E19E 8FC8', 'codebreaker'],
        ['gba', 'gamegenie', '69E24E1F 0BA154FB', 'actionreplay'],
    ])('%s %s %s is rejected with an offer of %s', (system, format, text, suggestedFormat) => {
        expect(validateText(system, format, text)).toMatchObject({error: {message: expect.any(String)}, suggestedFormat});
    });

    test('is accepted with an offer when only its label is wrong', () => {
        expect(validateText('gba', 'gameshark', '69E24E1F 0BA154FB')).toMatchObject({error: null, suggestedFormat: 'actionreplay'});
    });
});

describe('a well-formed code that cannot run', () => {
    test('is accepted with a warning when its master code is missing', () => {
        expect(validateText('gba', 'codebreaker', '01C4E19E 8FC8')).toMatchObject({error: null, warningMessage: expect.stringContaining('master code')});
    });

    test('has no warning once its master code is above it', () => {
        expect(validateText('gba', 'codebreaker', '01C4E19E 8FC8', [{format: 'codebreaker', lines: ['93C0FFEE 0102']}]).warningMessage).toBeNull();
    });

    test('names the row of a condition that has nothing after it', () => {
        expect(validateText('gba', 'codebreaker', '32000100 0063\n\n72000200 1234').warningMessage).toContain('Line 3 needs more lines after it');
    });
});

describe('names', () => {
    test.each(['', '   ', 'x'.repeat(61)])('%j is rejected', (name) => {
        expect(validateCheatName(name)).toEqual(expect.any(String));
    });

    test('quotes are allowed', () => {
        expect(validateCheatName('Have the "Gold" sword')).toBeNull();
    });
});
