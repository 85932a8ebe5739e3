/**
 * The system share sheet.
 *
 * @typedef {object} Share
 * @property {(file: {path: string, fileName: string, mimeType: string}) => Promise<void>} shareFile
 *     Offers a copy of the file at `path` in app storage, named `fileName` less any character that a file system forbids.
 *     It also resolves when the player dismisses the sheet, which Android cannot tell from sharing. The caller may remove `path` afterwards.
 */
