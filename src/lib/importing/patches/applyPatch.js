import {hasSignature} from '../byteReader.js';
import {ImportError} from '../importError.js';
import {createTimeSlicer} from '../timeSlicer.js';
import {BPS_SIGNATURE, applyBpsPatch} from './bps.js';
import {IPS_SIGNATURE, applyIpsPatch} from './ips.js';
import {UPS_SIGNATURE, applyUpsPatch} from './ups.js';

/** Each `createSteps(source, patch)` is a generator that yields after a bounded amount of work, with the completed fraction if known. */
const PATCH_FORMATS = [
    {signature: IPS_SIGNATURE, createSteps: applyIpsPatch},
    {signature: UPS_SIGNATURE, createSteps: applyUpsPatch},
    {signature: BPS_SIGNATURE, createSteps: applyBpsPatch},
];

const findPatchFormat = (bytes) => PATCH_FORMATS.find(({signature}) => hasSignature(bytes, signature));

export const isPatch = (bytes) => findPatchFormat(bytes) !== undefined;

/** Resolves to the patched copy of `source`. The format comes from the signature of `patch`, because patches are often misnamed. */
export const applyPatch = async (source, patch, {signal, onProgress} = {}) => {
    const format = findPatchFormat(patch);

    if (!format) {
        throw new ImportError('unsupportedPatch');
    }

    const slicer = createTimeSlicer(signal);
    const steps = format.createSteps(source, patch);
    let step = steps.next();
    let fraction = 0;

    while (!step.done) {
        fraction = step.value ?? fraction;

        if (slicer.isSliceExpired()) {
            onProgress?.(fraction);
            await slicer.waitForNextSlice();
        }

        step = steps.next();
    }

    return step.value;
};
