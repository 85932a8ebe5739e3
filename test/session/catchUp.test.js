import {FRAME_DURATION_MS} from '../../src/interfaces/core.js';
import {startPlayer} from '../support/playerHarness.js';
import {createStandInCore} from '../support/standInCore.js';

let player;
let frameCostMs;

/** Resolves to the number of frames run by a tick that comes `periodCount` display frames after the previous one. */
const runTick = async (periodCount = 1) => {
    const {runFrame} = player.page.session.game.core;

    runFrame.mockClear();
    await player.page.runTicks(1, periodCount * FRAME_DURATION_MS);

    return runFrame.mock.calls.length;
};

const startSlowPlayer = async (settings) => {
    frameCostMs = 7;
    player = await startPlayer({createCore: createStandInCore, settings});
    player.page.session.on('frame', () => player.page.advanceClock(frameCostMs));
};

describe('with no sound', () => {
    beforeEach(() => startSlowPlayer({volume: 0}));

    test('a missed frame waits for a tick with room', async () => {
        const frameCounts = [await runTick(), await runTick(2)];

        frameCostMs = 1;
        frameCounts.push(await runTick(), await runTick(), await runTick());

        expect(frameCounts).toEqual([1, 1, 1, 2, 1]);
    });

    test('a 30 Hz display has room for two frames in each tick', async () => {
        expect([await runTick(2), await runTick(2), await runTick(2)]).toEqual([2, 2, 2]);
    });

    test('fast forward makes up for a slow tick', async () => {
        await player.session.call('setSpeed', 15);

        const slowTickFrameCount = await runTick();

        frameCostMs = 0;

        expect([slowTickFrameCount, await runTick()]).toEqual([4, 26]);
    });

    test('leaving fast forward drops its missed frames', async () => {
        await player.session.call('setSpeed', 15);
        await runTick();
        await player.session.call('setSpeed', 1);

        expect(await runTick()).toBe(1);
    });
});

test('missed frames run at once when the queued sound is running low', async () => {
    await startSlowPlayer();
    await runTick();

    expect(await runTick(4)).toBe(4);
});
