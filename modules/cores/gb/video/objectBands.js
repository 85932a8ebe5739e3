import {oam} from '../activeMachine.js';
import {createFixedArray} from '../fixedArray.js';

// An index of OAM for the scan: for each band of eight values of Y, the objects that could overlap it.

export const OBJECT_COUNT = 40;

/** Bands 0 and 1 are above the screen, so the first is free to list every object. */
export const ALL_OBJECTS_BAND = 0;
const FIRST_VISIBLE_BAND = 2;
const BAND_COUNT = 20;
const MAX_OBJECT_HEIGHT = 16;

export const bandCounts = createFixedArray(Uint8Array, BAND_COUNT).fill(OBJECT_COUNT);
export const bandIndexes = Uint8Array.from({length: BAND_COUNT * OBJECT_COUNT}, (_, slot) => slot % OBJECT_COUNT);

let isStale = true;

/** Call after any change to OAM. */
export const invalidateObjectBands = () => {
    isStale = true;
};

export const refreshObjectBands = () => {
    if (!isStale) {
        return;
    }

    bandCounts.fill(0, FIRST_VISIBLE_BAND);
    isStale = false;

    for (let index = 0; index < OBJECT_COUNT; index++) {
        const lastBand = Math.min((oam[index * 4] + MAX_OBJECT_HEIGHT - 1) >> 3, BAND_COUNT - 1);

        for (let band = Math.max(oam[index * 4] >> 3, FIRST_VISIBLE_BAND); band <= lastBand; band++) {
            bandIndexes[band * OBJECT_COUNT + bandCounts[band]++] = index;
        }
    }
};
