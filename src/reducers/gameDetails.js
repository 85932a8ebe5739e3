import {runWithTemporaryPath} from '../database/temporaryPath.js';
import {getGameDirectory} from '../interfaces/files.js';
import {selectGame, updateGame} from './games.js';
import {readBatterySave} from './saves.js';

/** Copies `screenshotPath`, so that the cover outlives its slot. With null, the cover follows the autosave again. */
export const setGameCover =
    (id, screenshotPath) =>
    async (dispatch, getState, {files, createId}) => {
        const previousPath = selectGame(getState(), id).coverPath;
        // Images are cached by path, so each cover gets a new one.
        const coverPath = screenshotPath && `${getGameDirectory(id)}/cover-${createId()}.png`;

        if (coverPath) {
            await files.copy(screenshotPath, coverPath);
        }

        await dispatch(updateGame({id, changes: {coverPath}})).unwrap();

        if (previousPath) {
            await files.remove(previousPath);
        }
    };

export const exportBatterySave = (gameId) => (dispatch, getState, services) =>
    runWithTemporaryPath(services, async (path) => {
        await services.files.writeBytes(path, await dispatch(readBatterySave(gameId)));
        await services.share.shareFile({path, fileName: `${selectGame(getState(), gameId).title}.sav`, mimeType: 'application/octet-stream'});
    });
