/**
 * One file outside app storage, from the picker or from another app.
 *
 * @typedef {object} Source
 * @property {string} name The file name, or '' when the platform gives none.
 * @property {(byteCount: number) => Promise<boolean>} exceedsSize Answers without copying the file.
 * @property {(path: string, options?: {signal?: AbortSignal, onProgress?: (fraction: number) => void}) => Promise<void>} copyTo
 *     Copies the file to `path` in app storage, and makes its parent directories. May ignore `options`.
 * @property {() => Promise<void>} release Deletes the platform's own temporary copy, if it made one, and never the player's file. Does not reject.
 */

/**
 * The system document picker. It offers every file type, because content decides what a file is.
 *
 * @typedef {object} Picker
 * @property {(options: {allowMultiple: boolean}) => Promise<Source[]>} pickFiles Resolves to [] when the player cancels.
 */
