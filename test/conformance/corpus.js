import {existsSync, readFileSync} from 'node:fs';
import {homedir} from 'node:os';
import {join} from 'node:path';

// The ROMs belong to their authors, so they live outside the repository.
export const ROM_DIRECTORY = process.env.CARTWHEEL_ROMS ?? join(homedir(), '.cache', 'cartwheel', 'roms');

const readList = (fileName) => {
    const [headerLine, ...lines] = readFileSync(new URL(fileName, import.meta.url), 'utf8')
        .trimEnd()
        .split('\n');
    const columnNames = headerLine.split('\t');

    return lines.map((line) => Object.fromEntries(line.split('\t').map((value, index) => [columnNames[index], value])));
};

export const listTestRoms = () => readList('tests.tsv').map((row) => ({...row, romPath: join(ROM_DIRECTORY, 'tests', row.blob)}));

/** The public homebrew games, each `{name, system, romPath}`. */
export const listGames = () => readList('games.tsv').map((row) => ({...row, romPath: join(ROM_DIRECTORY, 'games', `${row.name}.${row.system}`)}));

/** The games called `names`, or all of them if there are none. */
export const selectGames = (names) => listGames().filter(({name}) => names.length === 0 || names.includes(name));

export const isRomPresent = ({romPath}) => existsSync(romPath);

export const readRom = (row) => {
    if (!isRomPresent(row)) {
        throw new Error(`ROM ${row.romPath} is missing. "npm run conformance" explains how to get it.`);
    }

    return new Uint8Array(readFileSync(row.romPath));
};
