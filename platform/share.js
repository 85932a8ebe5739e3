import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import sanitizeFileName from 'sanitize-filename';
import {encodeFileUri} from './fileUri.js';

const {fs} = BlobUtil;

export const createShare = ({files}) => ({
    shareFile: async ({path, fileName, mimeType}) => {
        // The library's Android file provider exposes the cache directory, and not app storage.
        const directory = `${fs.dirs.CacheDir}/shared`;
        const sharedPath = `${directory}/${sanitizeFileName(fileName, {replacement: '_'})}`;

        // On Android the receiving app reads the copy after `open` resolves, so each copy stays until the next share.
        if (await fs.exists(directory)) {
            await fs.unlink(directory);
        }

        await fs.mkdir(directory);
        await fs.cp(files.getAbsolutePath(path), sharedPath);
        await Share.open({url: encodeFileUri(sharedPath), type: mimeType, failOnCancel: false});
    },
});
