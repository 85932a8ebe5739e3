import {EWRAM_START, ROM_START} from '../../../modules/cores/gba/bus/memoryMap.js';
import {createTranslationQueue} from '../../../modules/cores/gba/translator/translationQueue.js';

/** Queues a seed for each of `frameCosts` at consecutive addresses from `firstAddress`, and runs a frame. */
const runQueue = ({firstAddress = 0, frameCosts, regionBuilder, exclude}) => {
    const queue = createTranslationQueue({
        profile: {getRecord: () => 0, setFlags: jest.fn(), clearFlags: jest.fn(), takeSeedCost: (address) => frameCosts[address - firstAddress]},
        cache: {isFull: () => false, hasEntry: () => false, getWaitSetting: () => 0},
        regionBuilder,
        dispatcher: {regionImports: {}},
        exclude,
    });

    frameCosts.forEach((_, index) => queue.add({address: firstAddress + index, size: 2}, false));
    queue.endFrame();
    queue.runFrameSteps();
};

/** Returns the indexes of `frameCosts` in the order in which the queue takes their seeds up. */
const listTakenSeeds = (frameCosts) => {
    const takenAddresses = [];

    runQueue({frameCosts, regionBuilder: {isTranslatable: () => false}, exclude: (address) => takenAddresses.push(address)});

    return takenAddresses;
};

/** Returns the indexes of the seeds that join another seed's region, if each region asks for one. */
const listExtraSeeds = (firstAddress, frameCosts) => {
    const extraSeeds = [];

    function* buildRegion(seed, canResume, takeExtraSeed) {
        extraSeeds.push(takeExtraSeed([seed]));
        yield;

        return null;
    }

    runQueue({firstAddress, frameCosts, regionBuilder: {isTranslatable: () => true, buildRegion}});

    return extraSeeds.filter((seed) => seed !== null).map(({address}) => address - firstAddress);
};

test('the costliest seed is translated first', () => {
    expect(listTakenSeeds([100, 5000, 90_000])).toEqual([2, 1, 0]);
});

test('seeds of similar cost are translated in the order in which they ran', () => {
    expect(listTakenSeeds([20_000, 30_000, 25_000])).toEqual([0, 1, 2]);
});

test('cheap seeds wait', () => {
    expect(listTakenSeeds([100, 200])).toEqual([]);
});

test('a region in the ROM takes a further seed of the same priority only', () => {
    expect(listExtraSeeds(ROM_START, [900_000, 20_000, 25_000])).toEqual([2]);
});

test('a region in RAM takes no further seed', () => {
    expect(listExtraSeeds(EWRAM_START, [20_000, 25_000])).toEqual([]);
});
