import {readFileSync} from 'node:fs';
import path from 'node:path';
import {validateCheatCode} from '../../src/lib/cheats/validateCheat.js';
import {measureChangedBytes, parseChangedBytes} from './effects.js';

const readTable = (fileName) => {
    const [columnNames, ...rows] = readFileSync(path.join(__dirname, fileName), 'utf8')
        .trim()
        .split(/\r?\n/)
        .map((row) => row.split('\t'));

    return rows.map((cells) => Object.fromEntries(columnNames.map((name, index) => [name, cells[index]])));
};

const expectEffect = ({system, format: variant, lines, effect}) => {
    const [format, encryption] = variant.split('-');
    const validation = validateCheatCode({system, format, text: lines});

    expect(validation.error !== null).toBe(effect.endsWith('rejected'));
    expect(validation.decoded?.isEncrypted ?? false).toBe(encryption === 'encrypted');

    for (const [setup, outcome] of effect.split(' | ').map((effectCase) => effectCase.split(' -> '))) {
        const changedBytes = measureChangedBytes(system, [{format, lines: validation.lines ?? [lines]}], setup);

        expect({setup, changedBytes}).toEqual({setup, changedBytes: parseChangedBytes(outcome)});
    }
};

// Made-up codes, with the effect that mGBA (commit afd6f14e) gave them in one frame.
test.each(readTable('vectors.tsv'))('$system $format $lines', expectEffect);

// Made-up codes, with the effect worked out from Pan Docs, GBATEK and docs/cheats.md.
test.each(readTable('documentedCases.tsv'))('$format: $title', expectEffect);
