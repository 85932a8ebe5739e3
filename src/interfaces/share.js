/**
 * The system share sheet.
 *
 * @typedef {object} Share
 * @property {(file: {path: string, fileName: string, mimeType: string}) => Promise<boolean>} shareFile
 *     Offers a copy of the file at `path` in app storage, named `fileName` less any character that a file system forbids.
 *     Resolves to false when the player dismisses the sheet. The caller may remove `path` afterwards.
 */
