/**
 * A version is one immutable state of a save: `{replicaId, vector, contentId, updatedAt, isConflict, loserContentId, deviceName, ancestorStamps}`.
 * `vector` is a version vector, so causality never depends on a clock. A null `contentId` is a deletion.
 * `ancestorStamps` identifies the contents that it replaced most recently.
 */
const MAX_ANCESTOR_COUNT = 8;

const getStamp = ({contentId, updatedAt}) => `${contentId}@${updatedAt}`;

export const getCounter = ({replicaId, vector}) => vector[replicaId];

export const isCoveredByVector = (vector, replicaId, counter) => (vector[replicaId] ?? 0) >= counter;

export const mergeVectors = (first, second) =>
    Object.fromEntries(Object.keys({...first, ...second}).map((replicaId) => [replicaId, Math.max(first[replicaId] ?? 0, second[replicaId] ?? 0)]));

/** Returns a version of `content` by `replica` that supersedes everything in `seenVector`. */
export const createVersion = (
    replica,
    seenVector,
    {contentId, updatedAt, isConflict, loserContentId = null, deviceName = replica.deviceName},
    parentVersions,
) => ({
    replicaId: replica.id,
    vector: {...seenVector, [replica.id]: (seenVector[replica.id] ?? 0) + 1},
    contentId,
    updatedAt,
    isConflict,
    loserContentId,
    deviceName,
    ancestorStamps: [...new Set([...parentVersions.map(getStamp), ...parentVersions.flatMap((parent) => parent.ancestorStamps)])].slice(0, MAX_ANCESTOR_COUNT),
});

export const isDescendant = (version, ancestor) => isCoveredByVector(version.vector, ancestor.replicaId, getCounter(ancestor));

/** Decides between concurrent versions with different contents. Every device reaches the same `winner`. `loser` is null if nothing conflicts. */
export const resolveConcurrentVersions = (first, second) => {
    const hasFirstReplacedSecond = first.ancestorStamps.includes(getStamp(second));
    const hasSecondReplacedFirst = second.ancestorStamps.includes(getStamp(first));

    // Two devices can publish the same content independently, and a change to either copy supersedes both.
    if (hasFirstReplacedSecond !== hasSecondReplacedFirst) {
        return {winner: hasFirstReplacedSecond ? first : second, loser: null};
    }

    // A deletion does not apply to progress that its author never saw.
    if (first.contentId === null || second.contentId === null) {
        return {winner: first.contentId === null ? second : first, loser: null};
    }

    const isFirstNewer = first.updatedAt === second.updatedAt ? first.contentId > second.contentId : first.updatedAt > second.updatedAt;

    return isFirstNewer ? {winner: first, loser: second} : {winner: second, loser: first};
};
