import {createTranslationQueue} from '../../../modules/cores/gba/translator/translationQueue.js';

/** Queues a seed at each index of `frameCosts`, runs a frame, and returns the indexes in the order in which the queue takes them up. */
const listTakenSeeds = (frameCosts) => {
    const takenAddresses = [];
    const queue = createTranslationQueue({
        profile: {getRecord: () => 0, setFlags: jest.fn(), clearFlags: jest.fn(), takeSeedCost: (address) => frameCosts[address]},
        cache: {isFull: () => false, hasEntry: () => false, getWaitSetting: () => 0},
        regionBuilder: {isTranslatable: () => false},
        dispatcher: {regionImports: {}},
        exclude: (address) => takenAddresses.push(address),
    });

    frameCosts.forEach((_, address) => queue.add({address, size: 2}, false));
    queue.endFrame();
    queue.runFrameSteps();

    return takenAddresses;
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
