import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {decodeFileUri} from './fileUri.js';

const {fs} = BlobUtil;

// iOS hands over copies: the picker's in tmp/<bundle id>-Inbox, and those of "Open with" in Documents/Inbox.
const IOS_INBOX_PATTERN = /\/(tmp\/[^/]+-|Documents\/)Inbox\/[^/]+$/;

/** Deleting a temporary copy is best effort: it may be gone already, and a failure must not fail the import. */
export const removeTemporaryCopy = (path) => fs.unlink(path).catch(() => {});

/** `stat` fails on most content URIs, so the size is tested by reading one byte. `slice` rejects when it cannot reach `offset`. */
const hasByteAt = async (location, offset) => {
    const probePath = `${fs.dirs.CacheDir}/size-probe`;

    try {
        await fs.slice(location, probePath, offset, offset + 1);

        return (await fs.stat(probePath)).size > 0;
    } catch {
        return false;
    } finally {
        await removeTemporaryCopy(probePath);
    }
};

/** A source over a file URL or an Android content URI. `size` is null when the platform gave none. */
export const createUriSource = (files, {uri, name, size}) => {
    const location = decodeFileUri(uri);

    return {
        name,

        exceedsSize: async (byteCount) => (size === null ? hasByteAt(location, byteCount) : size > byteCount),

        copyTo: async (path) => {
            // Writing makes the parent directories, and `cp` needs an unused target on iOS.
            await files.writeBytes(path, new Uint8Array());
            await files.remove(path);
            await fs.cp(location, files.getAbsolutePath(path));
        },

        release: async () => {
            if (Platform.OS === 'ios' && IOS_INBOX_PATTERN.test(location)) {
                await removeTemporaryCopy(location);
            }
        },
    };
};

/** Resolves to the `{uri, name, size}` of a URI that came with no metadata. */
export const describeUri = async (uri) => {
    try {
        const {filename, size} = await fs.stat(decodeFileUri(uri));

        return {uri, name: filename, size};
    } catch {
        // A content URI ends either in the file's path or in an opaque id.
        const lastSegment = decodeURIComponent(uri.split('?')[0]).split(/[/:]/).pop();

        return {uri, name: lastSegment.includes('.') ? lastSegment : '', size: null};
    }
};
