import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {isRomPresent, listGames, listTestRoms} from './corpus.js';

const MAX_ROM_BYTE_LENGTH = 64 * 1024 * 1024;

const listMissingRoms = () => [...listTestRoms(), ...listGames()].filter((row) => !isRomPresent(row));

export const getCollectInstructions = () =>
    [
        'To get them, clone these repositories into one directory outside this project:',
        ...new Set(listMissingRoms().map(({repo}) => `  git clone --no-checkout https://github.com/${repo}`)),
        'Then run: npm run conformance -- --collect <that directory>',
    ].join('\n');

/** Copies each listed ROM, by its git blob id, out of the clones in `cloneDirectory`. */
export const collectRoms = (cloneDirectory) => {
    for (const {repo, blob, romPath} of listMissingRoms()) {
        const rom = execFileSync('git', ['-C', join(cloneDirectory, basename(repo)), 'cat-file', 'blob', blob], {maxBuffer: MAX_ROM_BYTE_LENGTH});

        mkdirSync(dirname(romPath), {recursive: true});
        writeFileSync(romPath, rom);
    }
};
