import {strToU8} from 'fflate';
import {computeContentId} from '../../database/saveFile.js';
import {getCloudFileName} from './cloudFile.js';
import {createVersion, isCoveredByVector, mergeVectors} from './versions.js';

/**
 * The ledger has one record for each save. `version` describes the local copy, and `seenVector` covers every cloud file that has been handled.
 * The records whose `syncedAt` is null are the upload queue; `isWritten` is set once `cloud.put` has taken the whole file.
 * `damagedFileName` is the cloud's copy of a save that was found damaged, and `lostAt` is when the save was last found missing.
 */
const UNSYNCED_FIELDS = {version: null, seenVector: {}, isWritten: false, syncedAt: null};
const EMPTY_RECORD = {...UNSYNCED_FIELDS, damagedFileName: null, lostAt: null};

/** This device's copy of the save `key` of `game`: its ledger record, and `cloudFiles`, the versions of it that the cloud lists. */
export const openSaveReplica = (ledger, {device, game, key, cloudFiles}) => {
    const getRecord = () => ledger.getRecords(game.id)[key] ?? EMPTY_RECORD;
    const updateRecord = (changes) => ledger.setRecord(game.id, key, {...getRecord(), ...changes});
    const isUnseen = ({replicaId, counter}) => !isCoveredByVector(getRecord().seenVector, replicaId, counter);

    // A re-imported game and a lost save each get a new id, so that their next version cannot supersede one that it does not descend from.
    const getReplicaId = () => computeContentId(strToU8(`${device.id}${game.id}${getRecord().lostAt ?? ''}`));

    const enqueueVersion = (content, parentVersions) => {
        const seenVector = parentVersions.map(({vector}) => vector).reduce(mergeVectors, getRecord().seenVector);
        const version = createVersion({id: getReplicaId(), deviceName: device.name}, seenVector, content, parentVersions);

        return updateRecord({version, seenVector: version.vector, isWritten: false, syncedAt: null});
    };

    return {
        game,
        key,
        cloudFiles,
        getRecord,
        updateRecord,
        enqueueVersion,
        isUnseen,
        /** Makes every cloud file unseen, so that the save is downloaded as on a new device. */
        resetAfterLoss: (lostAt) => updateRecord({...UNSYNCED_FIELDS, lostAt}),
        getCurrentFileName: () => getCloudFileName(game.fileHash, key, getRecord().version),
        findCloudFile: (fileName) => cloudFiles.find(({name}) => name === fileName),
        isAwaitingUpload: () => getRecord().version !== null && getRecord().syncedAt === null,
        isAwaitingDownload: () => cloudFiles.some(isUnseen),
    };
};
