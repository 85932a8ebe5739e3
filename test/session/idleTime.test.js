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

    expect(completedStepCount).toBe(6);
});

test('a task advances even when frames leave no idle time', async () => {
    setFrameCost(18);
    addTask(100);
    await player.page.runTicks(1);

    expect(completedStepCount).toBe(1);
});

test('a late tick is extended by a quarter for a task', async () => {
    setFrameCost(38);
    addTask(100);
    await player.page.runTicks(1);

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

test.each([
    [1, false],
    [2, true],
])('at %i× the core optimizes within frames: %s', async (speed, optimize) => {
    await player.session.call('setSpeed', speed);
    await player.page.runTicks(1);

    expect(getCore().runFrame).toHaveBeenLastCalledWith(expect.objectContaining({optimize}));
});
