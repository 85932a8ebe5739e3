import fc from 'fast-check';
import {ACTION_REPLAY_CIPHER, GAME_SHARK_CIPHER} from '../../src/lib/cheats/ciphers/tea.js';
import {decodeCheats, findInsertionIndex} from '../../src/lib/cheats/decodeCheats.js';
import {createWrite} from '../../src/lib/cheats/operations.js';
import {encryptLine, formatHex} from './encryption.js';

const BYTE_WRITE = createWrite(0x02000100, 1, 0x63);
const MASTER_CODE = {format: 'codebreaker', lines: ['93C0FFEE 0102']};
const ENCRYPTED_CHEAT = {format: 'codebreaker', lines: ['01C4E19E 8FC8']};
const RAW_CHEAT = {format: 'codebreaker', lines: ['32000100 0063']};

const decodeLastCheat = (...cheats) => decodeCheats('gba', cheats).pop();

describe.each([
    {format: 'gameshark', cipher: GAME_SHARK_CIPHER, byteWriteLine: '02000100 00000063', halfwordWriteBase: 0x12000000},
    {format: 'actionreplay', cipher: ACTION_REPLAY_CIPHER, byteWriteLine: '00200100 00000063', halfwordWriteBase: 0x02200000},
])('$format', ({format, cipher, byteWriteLine, halfwordWriteBase}) => {
    const keyLine = encryptLine('DEADFACE 0000FEFD', cipher.defaultKey);
    const rekeyedLine = encryptLine(byteWriteLine, cipher.deriveKey([0xdeadface, 0xfefd]));

    test('a key change applies to the following lines', () => {
        expect(decodeLastCheat({format, lines: [keyLine, rekeyedLine]}).operations).toContainEqual(BYTE_WRITE);
    });

    test('a key change in its own entry applies to the following entries', () => {
        expect(decodeLastCheat({format, lines: [keyLine]}, RAW_CHEAT, {format, lines: [rekeyedLine]}).operations).toEqual([BYTE_WRITE]);
    });

    test('a raw listing stays raw after its key change', () => {
        expect(decodeLastCheat({format, lines: ['DEADFACE 0000FEFD', byteWriteLine]}).operations).toContainEqual(BYTE_WRITE);
    });

    test('raw and encrypted writes are told apart under either label', () => {
        const writes = fc.array(fc.record({offset: fc.nat(0x3fffe), value: fc.nat(0xffff)}), {minLength: 1, maxLength: 4});

        fc.assert(
            fc.property(writes, fc.boolean(), fc.constantFrom('gameshark', 'actionreplay'), (entries, isEncrypted, label) => {
                const rawLines = entries.map(({offset, value}) => `${formatHex(halfwordWriteBase + offset)} ${formatHex(value)}`);
                const lines = isEncrypted ? rawLines.map((line) => encryptLine(line, cipher.defaultKey)) : rawLines;
                const operations = entries.map(({offset, value}) => createWrite(0x02000000 + offset, 2, value));

                expect(decodeLastCheat({format: label, lines})).toMatchObject({operations, isEncrypted, detectedFormat: format});
            }),
            {seed: 6, numRuns: 1000},
        );
    });

    test('the chosen format decides a line that is valid in both', () => {
        expect(decodeLastCheat({format, lines: ['82200200 00000101']}).detectedFormat).toBe(format);
    });
});

describe('a CodeBreaker master code', () => {
    test('keys the entries after it', () => {
        expect(decodeLastCheat(MASTER_CODE, ENCRYPTED_CHEAT).operations).toEqual([BYTE_WRITE]);
    });

    test('does not key the entries before it', () => {
        expect(decodeCheats('gba', [ENCRYPTED_CHEAT, MASTER_CODE])[0].isRunnable).toBe(false);
    });

    test('leaves raw entries after it working', () => {
        expect(decodeLastCheat(MASTER_CODE, RAW_CHEAT).operations).toEqual([BYTE_WRITE]);
    });

    test('is not displaced by an unrelated line that decodes as a key', () => {
        expect(decodeLastCheat(MASTER_CODE, {format: 'codebreaker', lines: ['9ABCDEF1 2345']}, ENCRYPTED_CHEAT).operations).toEqual([BYTE_WRITE]);
    });

    test('is inserted above the first entry that needs it', () => {
        expect(findInsertionIndex('gba', [RAW_CHEAT, ENCRYPTED_CHEAT, ENCRYPTED_CHEAT], MASTER_CODE)).toBe(1);
    });
});

test('an ordinary cheat is inserted at the end', () => {
    expect(findInsertionIndex('gba', [ENCRYPTED_CHEAT, RAW_CHEAT], RAW_CHEAT)).toBe(2);
});

test('a cheat with one unreadable line has no operations', () => {
    expect(decodeLastCheat({format: 'codebreaker', lines: ['71000200 1234', '32000100 0063']})).toMatchObject({operations: [], warning: {lineIndex: 0}});
});

test.each([
    {format: 'gamegenie', lines: ['C92-34E-19E']},
    {format: 'unknown', lines: ['32000100 0063']},
    {format: 'codebreaker', lines: []},
])('the invalid entry %j does not affect its neighbours', (cheat) => {
    expect(decodeCheats('gba', [cheat, RAW_CHEAT]).map(({operations}) => operations)).toEqual([[], [BYTE_WRITE]]);
});
