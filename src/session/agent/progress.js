import {createDamagedSaveError, decodeSaveFile, encodeSaveFile} from '../../database/saveFile.js';
import {createParameters, getParameterCount} from './network.js';
import {PLACE_SET_BYTE_LENGTH} from './novelty.js';
import {createRewardHistory} from './rewardHistory.js';

// Raise it when the features, the actions, the network's shape or the place key change.
export const AGENT_VERSION = 1;

/** All that the agent keeps between runs. Training changes it in place. */
export const createProgress = (system, random) => ({
    stepCount: 0,
    placeCount: 0,
    rewardHistory: createRewardHistory(),
    parameters: createParameters(system, random),
    placeSet: new Uint8Array(PLACE_SET_BYTE_LENGTH),
});

/** Returns the progress file as base64. */
export const encodeProgress = ({parameters, placeSet, ...statistics}) =>
    encodeSaveFile({kind: 'aiProgress', agentVersion: AGENT_VERSION, statistics}, {parameters: new Uint8Array(parameters.buffer), placeSet});

/** Throws a DAMAGED_SAVE error unless `base64` is a whole progress file for `system`. */
export const decodeProgress = (system, base64) => {
    const {metadata, parts} = decodeSaveFile(base64);

    if (metadata.agentVersion !== AGENT_VERSION) {
        throw createDamagedSaveError(`AI progress has agentVersion ${metadata.agentVersion}, expected ${AGENT_VERSION}`);
    }

    const parameters = new Float32Array(parts.parameters.slice().buffer);

    if (parameters.length !== getParameterCount(system) || !parameters.every(Number.isFinite)) {
        throw createDamagedSaveError(`AI progress does not hold ${getParameterCount(system)} finite parameters`);
    }

    return {...metadata.statistics, parameters, placeSet: parts.placeSet.slice()};
};
