import base64Codec from 'base64-js';
import {runAllSteps} from '../lib/steps/runSteps.js';
import {computeContentId, decodeSaveFile, encodeSaveFileInSteps} from './saveFile.js';

// Save memories come in multiples of this size, and every clock footer is shorter.
const MEMORY_SIZE_UNIT = 256;

/** Identifies the contents of a plain .sav. The clock footer is left out, because it changes as time passes. */
export const getBatteryContentId = (bytes) => computeContentId(bytes.subarray(0, bytes.length - (bytes.length % MEMORY_SIZE_UNIT)));

/** Returns the file that holds a plain .sav, as base64. */
export function* encodeBatteryBase64InSteps(bytes) {
    return base64Codec.fromByteArray(yield* encodeSaveFileInSteps({kind: 'battery'}, {battery: bytes}));
}

/** Wraps a plain .sav as a save: `{base64, contentId}`. */
export const encodeBatteryFile = (bytes) => ({base64: runAllSteps(encodeBatteryBase64InSteps(bytes)), contentId: getBatteryContentId(bytes)});

export const decodeBatteryFile = (base64) => decodeSaveFile(base64).parts.battery.slice();
