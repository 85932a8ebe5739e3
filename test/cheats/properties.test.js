import fc from 'fast-check';
import {describeOperations} from '../../src/lib/cheats/describeCheat.js';
import {FORMAT} from '../../src/lib/cheats/formats.js';
import {validateCheatCode} from '../../src/lib/cheats/validateCheat.js';
import {createCheatMachine} from './cheatMachine.js';
import {formatHex} from './encryption.js';

const SEED = 6;

const createHexArbitrary = (digitCount) => fc.string({unit: fc.constantFrom(...'0123456789ABCDEF'), minLength: digitCount, maxLength: digitCount});

const joinArbitraries = (...parts) => fc.tuple(...parts.map((part) => (typeof part === 'string' ? fc.constant(part) : part))).map((texts) => texts.join(''));

// Uniformly random lines almost never decode, so these aim at real memory: `[region digit, five offset digits]`.
const gbaLocation = fc
    .constantFrom(['2', 0x3ffff], ['3', 0x7fff], ['4', 0x3ff], ['4', 0x3ff], ['5', 0x3ff], ['6', 0x17fff], ['7', 0x3ff], ['8', 0xfff], ['E', 0xffff])
    .chain(([region, maxOffset]) => fc.noBias(fc.nat(maxOffset)).map((offset) => [region, formatHex(offset, 5)]));
const fullAddress = gbaLocation.map((parts) => parts.join('0'));
const packedAddress = gbaLocation.map((parts) => parts.join(''));
const word = fc.oneof(createHexArbitrary(8), joinArbitraries('0000', createHexArbitrary(4)), joinArbitraries('000000', createHexArbitrary(2)));
const evenByte = fc.noBias(fc.nat(0x7f)).map((value) => formatHex(value * 2, 2));

const CODE_GENERATORS = [
    {
        system: 'gb',
        format: FORMAT.GAME_GENIE,
        code: joinArbitraries(
            createHexArbitrary(3),
            '-',
            createHexArbitrary(2),
            fc.constantFrom(...'89ABCDEF'),
            '-',
            fc.oneof(createHexArbitrary(3), fc.constant('E6A')),
        ),
    },
    {system: 'gb', format: FORMAT.GAME_SHARK, code: joinArbitraries('01', createHexArbitrary(4), fc.oneof(createHexArbitrary(2), fc.constant('FF')))},
    {
        system: 'gbc',
        format: FORMAT.GAME_SHARK,
        code: joinArbitraries(fc.constantFrom(...'089'), createHexArbitrary(5), fc.oneof(createHexArbitrary(2), fc.constant('FF'))),
    },
    {
        system: 'gba',
        format: FORMAT.GAME_SHARK,
        code: fc.oneof(
            {arbitrary: joinArbitraries(fc.constantFrom(...'012D'), fullAddress, ' ', word), weight: 4},
            joinArbitraries(fc.constantFrom('3000000', '3010000', '3060000', 'E002000'), createHexArbitrary(1), ' 0', fullAddress),
            joinArbitraries('600000', createHexArbitrary(2), ' 0000', createHexArbitrary(4)),
        ),
    },
    {
        system: 'gba',
        format: FORMAT.ACTION_REPLAY,
        code: fc.oneof(
            {arbitrary: joinArbitraries(fc.constantFrom('00', '02', '04', '40', '42', '44', '80', '82', '84'), packedAddress, ' ', word), weight: 3},
            joinArbitraries(evenByte, packedAddress, ' ', word),
            joinArbitraries(
                '00000000 ',
                fc.constantFrom('10', '14', '18', '80', '82', '84'),
                packedAddress,
                '\n',
                word,
                ' ',
                createHexArbitrary(4),
                '000',
                createHexArbitrary(1),
            ),
        ),
    },
    {
        system: 'gba',
        format: FORMAT.CODE_BREAKER,
        code: fc.oneof(
            {arbitrary: joinArbitraries(fc.constantFrom(...'236788ABCEF'), fullAddress, ' ', createHexArbitrary(4)), weight: 4},
            joinArbitraries(
                '4',
                fullAddress,
                ' ',
                createHexArbitrary(4),
                '\n',
                createHexArbitrary(4),
                '00',
                createHexArbitrary(2),
                ' 000',
                createHexArbitrary(1),
            ),
        ),
    },
];

const anySystem = fc.constantFrom('gb', 'gbc', 'gba');
const anyFormat = fc.constantFrom(...Object.values(FORMAT));
const anyCode = fc.oneof(...CODE_GENERATORS.map(({code}) => code), createHexArbitrary(12), createHexArbitrary(16));
const anyText = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: fc.constantFrom(...'0123456789abcdefOXv?$ +:-\u2013\u00a0\r\n'), size: 'medium'}),
    fc.array(fc.oneof(anyCode, fc.constantFrom('\n', '+', ' ', 'X')), {maxLength: 4}).map((parts) => parts.join('')),
);

test('any text gives either an error message or lines that validate to themselves', () => {
    fc.assert(
        fc.property(anySystem, anyFormat, anyText, (system, format, text) => {
            const {error, lines, decoded} = validateCheatCode({system, format, text});
            const shownText = error ? error.message : JSON.stringify(describeOperations(decoded.operations));

            expect(shownText).not.toMatch(/undefined|NaN/);
            expect(lines && validateCheatCode({system, format, text: lines.join('\n')}).lines).toEqual(lines);
        }),
        {seed: SEED, numRuns: 3000},
    );
});

test.each(CODE_GENERATORS)('accepted $format codes let the $system core finish its frames', ({system, format, code}) => {
    const runCount = 25;
    const texts = fc.array(
        fc.array(code, {minLength: 1, maxLength: 4}).map((codes) => codes.join('\n')),
        {minLength: 10, maxLength: 30},
    );
    let runnableCount = 0;

    fc.assert(
        fc.property(texts, (cheatTexts) => {
            const accepted = cheatTexts.map((text) => validateCheatCode({system, format, text})).filter(({error}) => !error);
            const {core, engine} = createCheatMachine(system);

            runnableCount += accepted.filter(({decoded}) => decoded.isRunnable).length;
            engine.setCheats(accepted.map(({lines}) => ({format, lines})));
            engine.pressCheatButton();

            expect(Array.from({length: 3}, () => core.runFrame().frameEnded)).toEqual([true, true, true]);
        }),
        {seed: SEED, numRuns: runCount},
    );

    // Guards against generators whose codes are all skipped as unreadable.
    expect(runnableCount).toBeGreaterThan(runCount * 3);
});
