import {startPlayer} from '../support/playerHarness.js';
import {createStandInCore} from '../support/standInCore.js';

let player;
let completedStepCount;

const getCore = () => player.page.session.game.core;

/** Each step takes 1 ms. */
function* runTimedSteps(stepCount) {
    while (completedStepCount < stepCount) {
        player.page.advanceClock(1);
        completedStepCount++;
        yield;
    }

    return 'result';
}

const addTask = (stepCount) => player.page.session.idleQueue.addTask(runTimedSteps(stepCount));

const setFrameCost = (costMs) => player.page.session.on('frame', () => player.page.advanceClock(costMs));

beforeEach(async () => {
    completedStepCount = 0;
    player = await startPlayer({createCore: (system) => ({...createStandInCore(system), optimize: jest.fn()})});
});

test('a task takes what a frame leaves before the idle deadline', async () => {
    setFrameCost(5);
    addTask(100);
    await player.page.runTicks(1);

    expect(completedStepCount).toBe(9);
});

test('a task waits for a tick with idle time', async () => {
    await player.page.runTicks(1);
    setFrameCost(15);
    addTask(100);
    await player.page.runTicks(1);

    expect(completedStepCount).toBe(0);
});

test('a task finishes even if no tick has idle time', async () => {
    setFrameCost(15);
    addTask(10);
    await player.page.runTicks(30);

    expect(completedStepCount).toBe(10);
});

test('pausing finishes a task with no further tick', async () => {
    const pendingResult = addTask(100);

    await player.session.call('pause');

    await expect(pendingResult).resolves.toBe('result');
});

test('hiding a paused page finishes a task with no further tick', async () => {
    await player.session.call('pause');
    addTask(100);
    player.page.session.emit('hide');

    expect(completedStepCount).toBe(100);
});

test('a task that throws is rejected, and the next one still runs', async () => {
    const failingSteps = {
        next: () => {
            throw new Error('Step fault');
        },
    };
    const pendingOutcomes = Promise.allSettled([player.page.session.idleQueue.addTask(failingSteps), addTask(1)]);

    await player.page.runTicks(1);

    expect(await pendingOutcomes).toMatchObject([{reason: {message: 'Step fault'}}, {value: 'result'}]);
});

test('the core optimizes in idle time until it has nothing pending', async () => {
    getCore().optimize.mockReturnValueOnce(true).mockReturnValueOnce(true).mockReturnValue(false);
    await player.page.runTicks(1);

    expect(getCore().optimize).toHaveBeenCalledTimes(3);
});

test('a tick with no idle time does only urgent optimization', async () => {
    getCore().optimize.mockReturnValue(true);
    setFrameCost(15);
    await player.page.runTicks(1);

    expect(getCore().optimize.mock.calls).toEqual([[{onlyIfUrgent: true}]]);
});

test.each([
    [1, false],
    [2, true],
])('at %i× the core optimizes within frames: %s', async (speed, optimize) => {
    await player.session.call('setSpeed', speed);
    await player.page.runTicks(1);

    expect(getCore().runFrame).toHaveBeenLastCalledWith(expect.objectContaining({optimize}));
});
