/**
 * The `files` service. Paths are relative to app storage, and every call but `getAbsolutePath` is async.
 * Calls that write create the parent directories.
 *
 * - `readBytes(path)`, `readRange(path, offset, length)`, `readBase64(path)`
 * - `readBase64Chunks(path, onChunk)` passes each FILE_CHUNK_BYTE_LENGTH bytes, separately encoded, in order.
 * - `writeBytes(path, bytes)`, `appendBytes(path, bytes)`, `writeBase64(path, base64)`. None is atomic.
 * - `copy(sourcePath, targetPath)`, `move(sourcePath, targetPath)` reject if `targetPath` exists. `move` is atomic.
 * - `remove(path)` is recursive, and resolves if `path` is absent.
 * - `exists(path)`, `getSize(path)`, `hashSha1(path)`
 * - `list(directory)` resolves to the names in `directory`, or to `[]` if it is absent.
 * - `getUri(path)` resolves to a URI that an image component can load.
 * - `getAbsolutePath(path)` is for adapters that hand a file to a native library.
 */
export const FILE_CHUNK_BYTE_LENGTH = 393_216;

/** Emptied at launch. */
export const TEMPORARY_DIRECTORY = 'tmp';

export const GAMES_DIRECTORY = 'games';

/** Holds everything that is kept for a game. */
export const getGameDirectory = (gameId) => `${GAMES_DIRECTORY}/${gameId}`;

/** The platforms report a full disk only in the message: ENOSPC on Android, Cocoa error 640 or just its description on iOS, or SQLite's text. */
export const isStorageFullError = (error) => /ENOSPC|No space left|Code=640|enough space|out of space|disk is full/i.test(error.message);
