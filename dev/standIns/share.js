import sanitizeFileName from 'sanitize-filename';

/** Downloads the file, in place of a share sheet. */
export const createShareStandIn = ({files, document = globalThis.document}) => ({
    shareFile: async ({path, fileName, mimeType}) => {
        const link = document.createElement('a');

        link.href = `data:${mimeType};base64,${await files.readBase64(path)}`;
        link.download = sanitizeFileName(fileName, {replacement: '_'});
        link.click();
    },
});
