import fc from 'fast-check';
import {applyDelta, createDeltaEncoder} from '../../src/session/rewind/delta.js';
import {startPlayer} from '../support/playerHarness.js';
import {createStandInCore} from '../support/standInCore.js';

const getEntryCount = (player) => player.page.session.game.rewindBuffer.getUsage().entryCount;

describe('taking a delta', () => {
    const runs = fc.array(fc.record({newer: fc.integer({min: -1, max: 1}), older: fc.integer({min: -1, max: 1}), length: fc.constantFrom(1, 1, 2, 5, 2100)}), {
        maxLength: 12,
    });

    const createWords = (runList, side) => Int32Array.from(runList.flatMap((run) => Array(run.length).fill(run[side])));

    /** Asserts that `operate(older, delta)` leaves the older words equal to the original ones of `expectedSide`. */
    const expectWords = (expectedSide, operate) => {
        const property = fc.property(runs, (runList) => {
            const older = createWords(runList, 'older');

            operate(older, createDeltaEncoder(createWords(runList, 'newer'), older)());

            expect(older.join()).toBe(createWords(runList, expectedSide).join());
        });

        fc.assert(property, {seed: 1});
    };

    test('brings the older words up to date', () => expectWords('newer', () => {}));

    test('is undone by applying it', () => expectWords('older', applyDelta));
});

test.each([
    [false, 75],
    [true, 37],
])('with performance mode %s, five seconds of history is %i entries', async (performanceMode, expectedCount) => {
    const player = await startPlayer({createCore: createStandInCore, settings: {rewindSeconds: 5, performanceMode}});

    await player.page.runSeconds(8);

    expect(getEntryCount(player)).toBe(expectedCount);
});

test('history is recorded during fast forward', async () => {
    const player = await startPlayer({createCore: createStandInCore});

    await player.session.call('setSpeed', 8);
    await player.page.runTicks(10);

    expect(getEntryCount(player)).toBe(20);
});

describe.each(['moss-hollow', 'dusk-runner'])('in %s', (cartridgeId) => {
    let player;

    const getStateBytes = () => Buffer.from(player.page.session.game.core.saveState());

    const rewindForTicks = async (tickCount) => {
        await player.session.call('setRewinding', true);
        await player.page.runTicks(tickCount);
        await player.session.call('setRewinding', false);
    };

    beforeEach(async () => {
        player = await startPlayer({cartridgeId});
    });

    test('each frame of rewind goes back exactly four frames', async () => {
        await player.page.runTicks(20);

        const expectedState = getStateBytes();

        await player.page.runTicks(20);
        await rewindForTicks(5);

        expect(getStateBytes().equals(expectedState)).toBe(true);
    });

    test('rewind stops at the oldest entry', async () => {
        const expectedState = getStateBytes();

        await player.page.runTicks(18);
        await rewindForTicks(30);

        expect(getStateBytes().equals(expectedState)).toBe(true);
    });
});
