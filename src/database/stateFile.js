import base64Codec from 'base64-js';
import {computeContentIdInSteps, createDamagedSaveError, decodeSaveFile, encodeSaveFileInSteps} from './saveFile.js';

/** Wraps a snapshot of `core` as a save: `{base64, contentId}`. `batteryLineage` names the battery save that it goes with, then that one's predecessors. */
export function* encodeStateFileInSteps(core, snapshot, batteryLineage) {
    const {arrays, ...machine} = core.splitState(snapshot);

    yield;

    const file = yield* encodeSaveFileInSteps({kind: 'state', batteryLineage, ...machine}, arrays);

    yield;

    const base64 = base64Codec.fromByteArray(file);

    yield;

    return {base64, contentId: yield* computeContentIdInSteps(file)};
}

/** Returns `{snapshot, batteryLineage}`, with a `snapshot` that `core` will accept. Throws DAMAGED_SAVE otherwise. */
export const decodeStateFile = (core, base64) => {
    try {
        const {metadata, parts} = decodeSaveFile(base64);
        // The earliest states of version 1 name only the battery save that they go with.
        const batteryLineage = metadata.batteryLineage ?? [metadata.batteryContentId];

        return {snapshot: core.joinState({...metadata, arrays: parts}), batteryLineage};
    } catch (error) {
        throw createDamagedSaveError(error.message);
    }
};
