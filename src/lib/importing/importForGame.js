import {restoreGameFile} from './gameFiles.js';
import {ImportError, createFailureOutcome} from './importError.js';
import {installPatchedGame, readPatchFile} from './patches/installPatch.js';
import {attachClockFiles} from './saves/attachClockFiles.js';
import {installSave, readSaveFile} from './saves/installSave.js';
import {walkSources} from './walkSources.js';

/** Passes the only `pendingFile` among `results`, the files of `source`, to `installFile`. Resolves to a list of one result. */
const installSingleFile = async (source, results, installFile) => {
    const matches = results.filter((result) => result.pendingFile);

    if (matches.length === 0) {
        return results.slice(0, 1);
    }

    const {pendingFile, ...result} = matches[0];

    if (matches.length > 1) {
        return [{fileName: source.name, ...createFailureOutcome(new ImportError('zipAmbiguous', {kind: pendingFile.kind}))}];
    }

    return [{...result, ...(await installFile(pendingFile).catch(createFailureOutcome))}];
};

/** Imports a save, loose or zipped, for `game`. The player chose the file for this purpose, so a loose one may have any name. */
export const importSaveForGame = async (context, source, game) => {
    const visitFile = async (file) => {
        // A small game has the size of a save.
        if (file.kind === 'game') {
            throw new ImportError('unsupportedSave');
        }

        return {pendingFile: {...file, bytes: await readSaveFile(context.files, file)}};
    };

    const results = await walkSources(context, [source], {expectedKind: 'save', isRelevantEntry: ({kind}) => kind === 'save' || kind === 'clock', visitFile});

    return installSingleFile(source, attachClockFiles(results), (save) => installSave(context, game, save));
};

/** Imports a patch, loose or zipped, for `game`. */
export const importPatchForGame = async (context, source, game) => {
    const visitFile = async (file) => ({pendingFile: {...file, bytes: await readPatchFile(context, file)}});
    const results = await walkSources(context, [source], {expectedKind: 'patch', isRelevantEntry: ({kind}) => kind === 'patch', visitFile});

    return installSingleFile(source, results, ({bytes, name}) => installPatchedGame(context, game, bytes, name));
};

/** Puts back the missing file of `game` from `source`, which is that file or a zip that holds it. Adds no other game. */
export const repairGame = async (context, source, game) => {
    const visitFile = async (file) => {
        if ((await context.files.hashSha1(file.path)) !== game.fileHash) {
            throw new ImportError(file.kind === 'game' ? 'differentGame' : 'unsupportedFile', {title: game.title});
        }

        return restoreGameFile(context.files, file, game);
    };

    const results = await walkSources(context, [source], {expectedKind: 'game', isRelevantEntry: (file) => file.kind === 'game', visitFile});

    return [results.find((result) => result.status === 'repaired') ?? results[0]];
};
