import {assertGameFileExists, createGameOutcome} from '../gameFiles.js';
import {identifyFile} from '../identifyFile.js';
import {ImportError} from '../importError.js';
import {MAX_SAVE_BYTES} from '../limits.js';
import {convertClockFile} from './clockFile.js';
import {convertSave} from './convertSave.js';

export const readSaveFile = async (files, file) => {
    if (file.size > MAX_SAVE_BYTES) {
        throw new ImportError('unsupportedSave', {size: file.size});
    }

    return files.readBytes(file.path);
};

/** Makes `bytes`, a save in any supported form, the battery save of `game`. `clockBytes` is its .rtc file, if it has one. */
export const installSave = async ({files, library}, game, {bytes, clockBytes}) => {
    await assertGameFileExists(files, game);

    const {header} = await identifyFile(files, game.filePath, '');

    if (!header) {
        throw new ImportError('gameFileMissing', {filePath: game.filePath});
    }

    const clockFooter = clockBytes ? convertClockFile(clockBytes, header) : null;

    await library.importBatterySave(game.id, convertSave(bytes, header, clockFooter));

    return {...createGameOutcome('saveImported', game), isClockIgnored: Boolean(clockBytes) && !clockFooter};
};
