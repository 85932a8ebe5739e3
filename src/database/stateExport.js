import base64Codec from 'base64-js';
import {computeContentId, createDamagedSaveError, decodeSaveFile, encodeSaveFile} from './saveFile.js';

export const STATE_EXPORT_EXTENSION = 'cartwheelstate';

/** Packs a state with its screenshot and the hash of its game, as base64. */
export const encodeStateExport = (fileHash, {base64, screenshotBase64, updatedAt}) =>
    encodeSaveFile(
        {kind: 'stateExport', fileHash, updatedAt},
        {state: base64Codec.toByteArray(base64), screenshot: base64Codec.toByteArray(screenshotBase64 ?? '')},
    );

/** Returns `{fileHash, save}`. */
export const decodeStateExport = (base64) => {
    const {metadata, parts} = decodeSaveFile(base64);

    if (metadata.kind !== 'stateExport') {
        throw createDamagedSaveError(`Save file has kind "${metadata.kind}", expected "stateExport"`);
    }

    return {
        fileHash: metadata.fileHash,
        save: {
            base64: base64Codec.fromByteArray(parts.state),
            screenshotBase64: base64Codec.fromByteArray(parts.screenshot),
            contentId: computeContentId(parts.state),
            updatedAt: metadata.updatedAt,
        },
    };
};
