/** The places ever found are a bit set indexed by place key, so its size is fixed. Keys that collide count as one place. */
export const PLACE_SET_BYTE_LENGTH = 256 * 1024;

const RECENT_PLACE_LIMIT = 512;
const UNVISITED_REWARD = 1;
const DISCOVERY_REWARD = 0.5;

const addPlace = (placeSet, placeKey) => {
    const byteIndex = (placeKey >>> 3) % PLACE_SET_BYTE_LENGTH;
    const bit = 1 << (placeKey & 7);
    const isNew = (placeSet[byteIndex] & bit) === 0;

    placeSet[byteIndex] |= bit;

    return isNew;
};

/**
 * Records a visit in `placeSet` and in `recentPlaces`, the Set of keys on the way here, and returns `{reward, isDiscovery}`.
 * Most of the reward is for leaving `recentPlaces`: a reward for discoveries alone would vanish wherever the agent has practiced.
 */
export const visitPlace = (placeSet, recentPlaces, placeKey) => {
    if (recentPlaces.has(placeKey)) {
        return {reward: 0, isDiscovery: false};
    }

    const isDiscovery = addPlace(placeSet, placeKey);

    recentPlaces.add(placeKey);

    if (recentPlaces.size > RECENT_PLACE_LIMIT) {
        recentPlaces.delete(recentPlaces.values().next().value);
    }

    return {reward: UNVISITED_REWARD + (isDiscovery ? DISCOVERY_REWARD : 0), isDiscovery};
};
