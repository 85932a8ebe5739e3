import {decodeCheats} from '../../src/lib/cheats/decodeCheats.js';
import {describeOperations, isMasterCode, usesCheatButton} from '../../src/lib/cheats/describeCheat.js';

const decodeOperations = (system, format, text) => decodeCheats(system, [{format, lines: text.split('+')}])[0].operations;

test.each([
    ['gb', 'gameshark', '016334C1', ['Keeps the value at C134 set to 99']],
    ['gbc', 'gameshark', '936334D1', ['Keeps the value at D134 in bank 3 set to 99']],
    ['gb', 'gamegenie', 'C92-34E-19E', ["Changes the game's code at 1234 from 3D to C9"]],
    ['gba', 'codebreaker', 'E2000200 FFFF', ['Takes 1 from the value at 02000200 every frame']],
    ['gba', 'codebreaker', '62000200 FFF0', ['Turns off the bits 000F in the value at 02000200']],
    ['gba', 'codebreaker', '42000100 0001+00020010 0004', ['Keeps 16 values from 02000100, 4 bytes apart, set to 1, 3 and so on']],
    ['gba', 'codebreaker', 'D0000020 0204+82000100 270F', ['While Select + L are held:', '  Sets the value at 02000100 to 9,999']],
    ['gba', 'codebreaker', '74000130 03FB+32000100 0063', ['While Select is held:', '  Sets the value at 02000100 to 99']],
    ['gba', 'codebreaker', '93C0FFEE 0102', ['Master code: unlocks the encrypted codes after it']],
    ['gba', 'actionreplay', '42200200 00030063', ['Follows the pointer at 02000200 and sets the value 6 bytes on to 99']],
    [
        'gba',
        'actionreplay',
        '9A200200 0000FFFF+00200100 00000001+00000000 60000000+00200100 00000002',
        ['When the value at 02000200 is below -1:', '  Sets the value at 02000100 to 1', 'Otherwise:', '  Sets the value at 02000100 to 2'],
    ],
])('%s %s %s is described in plain words', (system, format, text, expectedSteps) => {
    const steps = describeOperations(decodeOperations(system, format, text));

    expect(steps.map((step) => '  '.repeat(step.depth) + step.text)).toEqual(expectedSteps);
});

test.each([
    ['00001234 000A+10000204 0007', true],
    ['00001234 000A+32000100 0063', false],
])('isMasterCode of %s is %s', (text, expected) => {
    expect(isMasterCode(decodeOperations('gba', 'codebreaker', text))).toBe(expected);
});

test.each([
    ['D2000200 00001234+82100100 00000063', true],
    ['D2000200 00001234+02000100 00000063', false],
])('usesCheatButton of %s is %s', (text, expected) => {
    expect(usesCheatButton(decodeOperations('gba', 'gameshark', text))).toBe(expected);
});
