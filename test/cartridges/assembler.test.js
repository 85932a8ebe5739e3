import {assembleSm83} from '../../dev/cartridges/assembler/index.js';

const assembleBytes = (source, options) => [...assembleSm83(source, options).bytes];

describe('expressions', () => {
    test.each([
        ['2 + 3 * 4', 14],
        ['(2 + 3) * 4', 20],
        ['10 - 3 - 2', 5],
        ['1 << 4 | 1', 17],
        ['7 / 2 + 7 % 2', 4],
        ['~$0F & 0xFF ^ 0b11', 0xf3],
        ['high($1234) + low($1234)', 0x46],
        ["'A' + 1", 66],
        ['$80000000 >> 28', 8],
        ['-(1 + 2)', -3],
    ])('evaluates %s', (expression, expected) => {
        expect(assembleSm83(`RESULT = ${expression}`).symbols.RESULT).toBe(expected);
    });
});

describe('symbols', () => {
    test('resolves a forward reference from the origin', () => {
        expect(assembleBytes('dw target\ntarget:', {origin: 0x4000})).toEqual([0x02, 0x40]);
    });

    test('scopes a local label to the preceding label', () => {
        expect(assembleBytes('first: db .end\n.end:\nsecond: db .end, first.end\n.end:')).toEqual([1, 3, 1]);
    });

    test('reads constants from the options', () => {
        expect(assembleBytes('db SPEED', {constants: {SPEED: 9}})).toEqual([9]);
    });

    test('allocates variables across ram blocks without emitting bytes', () => {
        const {bytes, symbols} = assembleSm83('ram $C000\nfirst: ds 2\nendram\ncode: nop\nram\nalign 4\nsecond: ds 1\nendram');

        expect(symbols).toEqual({first: 0xc000, code: 0, second: 0xc004});
        expect(bytes).toHaveLength(1);
    });
});

describe('data directives', () => {
    test('emits integers little-endian', () => {
        expect(assembleBytes('db -1\ndw $1234\ndd $89ABCDEF')).toEqual([0xff, 0x34, 0x12, 0xef, 0xcd, 0xab, 0x89]);
    });

    test('keeps commas and semicolons inside quotes', () => {
        expect(assembleBytes('db "a,;", \';\' ; comment')).toEqual([97, 44, 59, 59]);
    });

    test('pads with ds, align and org', () => {
        expect(assembleBytes('ds 2, 7\nalign 4\ndb 1\norg 6\ndb 2')).toEqual([7, 7, 0, 0, 1, 0, 2]);
    });

    test('includes a typed array at its element size', () => {
        expect(assembleBytes('incbin table', {binaries: {table: Uint16Array.of(0x1234, 5)}})).toEqual([0x34, 0x12, 5, 0]);
    });
});

describe('errors', () => {
    test('gives the line number and the text', () => {
        expect(() => assembleSm83('nop\n\n  jp missing ; comment')).toThrow('line 3: Undefined symbol "missing" in "jp missing"');
    });

    test('names the source part', () => {
        expect(() => assembleSm83({main: 'nop\nnop', sound: 'bad'})).toThrow('sound, line 1:');
    });

    test.each([
        ['twice:\ntwice:', 'Duplicate symbol "twice"'],
        ['ds LATER\nLATER = 1', 'must be defined before this line'],
        ['ds 4\norg 2', 'Cannot move the address back by 2 bytes'],
        ['db (1 + 2', 'Invalid expression'],
        ['db 1 2', 'Invalid expression'],
        ['db 12x', 'Invalid number "12x"'],
        ['incbin missing', 'Unknown binary "missing"'],
        ['ram $C000\nnop', 'can only reserve space'],
        ['ram', 'needs an address'],
    ])('rejects %j', (source, message) => {
        expect(() => assembleSm83(source)).toThrow(message);
    });
});
