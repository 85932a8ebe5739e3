import {hasSameBaseName} from '../fileNames.js';
import {ImportError, createFailureOutcome} from '../importError.js';

const isClockOfSave = (clock, save) =>
    clock?.kind === 'clock' && save?.kind === 'save' && clock.directory === save.directory && hasSameBaseName(clock.name, save.name);

/** Merges each result whose `pendingFile` is an .rtc file into that of the save beside it, as `clockBytes`. One with no save becomes a failure. */
export const attachClockFiles = (results) => {
    const pendingFiles = results.map(({pendingFile}) => pendingFile);

    return results.flatMap((result) => {
        const {pendingFile, ...fileNames} = result;

        if (pendingFile?.kind === 'clock') {
            const hasSave = pendingFiles.some((file) => isClockOfSave(pendingFile, file));

            return hasSave ? [] : [{...fileNames, ...createFailureOutcome(new ImportError('clockWithoutSave'))}];
        }

        const clockFile = pendingFiles.find((file) => isClockOfSave(file, pendingFile));

        return [clockFile ? {...fileNames, pendingFile: {...pendingFile, clockBytes: clockFile.bytes}} : result];
    });
};
