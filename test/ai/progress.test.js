import {isDeepStrictEqual} from 'node:util';
import {DAMAGED_SAVE, decodeSaveFile, encodeSaveFile} from '../../src/database/saveFile.js';
import {formatCompactCount} from '../../src/lib/ai/formatCompactCount.js';
import {AGENT_VERSION, createProgress, decodeProgress, encodeProgress} from '../../src/session/agent/progress.js';
import {createRandom} from '../../src/session/agent/random.js';
import {MAX_POINT_COUNT, createRewardHistory, getRewardPoints, recordReward} from '../../src/session/agent/rewardHistory.js';

const createGbProgress = () => createProgress('gb', createRandom(1));

const expectDamaged = (system, base64) => expect(() => decodeProgress(system, base64)).toThrow(expect.objectContaining({code: DAMAGED_SAVE}));

const recordRewards = (stepCount, getReward) => {
    const history = createRewardHistory();

    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
        recordReward(history, getReward(stepIndex));
    }

    return history;
};

test('progress survives encoding', () => {
    const progress = {...createGbProgress(), stepCount: 60, placeCount: 1, rewardHistory: recordRewards(60, () => 1)};

    progress.placeSet[5] = 16;

    // toEqual takes seconds on arrays of this length.
    expect(isDeepStrictEqual(decodeProgress('gb', encodeProgress(progress)), progress)).toBe(true);
});

test('progress with an incompressible place set stays under 400 KiB', () => {
    const random = createRandom(1);
    const progress = createProgress('gba', random);

    progress.placeSet = progress.placeSet.map(() => random.drawFraction() * 256);

    expect(Buffer.byteLength(encodeProgress(progress), 'base64')).toBeLessThan(400 * 1024);
});

test("progress for another system's network is damaged", () => {
    expectDamaged('gba', encodeProgress(createGbProgress()));
});

test('progress of another agent version is damaged', () => {
    const {metadata, parts} = decodeSaveFile(encodeProgress(createGbProgress()));

    expectDamaged('gb', encodeSaveFile({...metadata, agentVersion: AGENT_VERSION + 1}, parts));
});

test('progress with a parameter that is not finite is damaged', () => {
    const progress = createGbProgress();

    progress.parameters[3] = NaN;

    expectDamaged('gb', encodeProgress(progress));
});

test('the reward history covers a long run in a bounded number of points', () => {
    const points = getRewardPoints(recordRewards(51_200, (stepIndex) => (stepIndex < 25_600 ? 0 : 1)));

    expect(points.length).toBeLessThan(MAX_POINT_COUNT);
    expect([points[0], points.at(-1)]).toEqual([
        {stepCount: 1600, reward: 0},
        {stepCount: 51_200, reward: 100},
    ]);
});

test.each([
    [0, '0'],
    [950, '950'],
    [12_800, '12.8k'],
    [3_276_800, '3.28M'],
])('the axis label of %i is %s', (count, expectedLabel) => {
    expect(formatCompactCount(count)).toBe(expectedLabel);
});
