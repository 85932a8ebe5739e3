import {AUTOSAVE_KEY} from '../../src/database/saveEntry.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {MISSING_GAME_FILE} from '../../src/lib/session/loadGame.js';
import {getNextSpeed} from '../../src/session/speeds.js';
import {GAME_ID, startPlayer} from '../support/playerHarness.js';
import {createStandInCore} from '../support/standInCore.js';

let player;

const getSession = () => player.store.getState().session;
const getCore = () => player.page.session.game.core;

beforeEach(async () => {
    player = await startPlayer({createCore: createStandInCore});
});

test('a loaded game is running', () => {
    expect(getSession().state).toBe('running');
});

test('a paused game runs no frame', async () => {
    await player.session.call('pause');
    await player.page.runTicks(10);

    expect(getCore().runFrame).not.toHaveBeenCalled();
});

test('pausing releases every button', async () => {
    await player.session.call('setButtons', 'touch', BUTTON.A);
    await player.session.call('pause');
    await player.session.call('resume');
    await player.page.runTicks(1);

    expect(getCore().setInput).toHaveBeenLastCalledWith(0);
});

test('a press reaches the core on the next frame', async () => {
    await player.session.call('setButtons', 'touch', BUTTON.B);
    await player.page.runTicks(1);

    expect(getCore().setInput).toHaveBeenLastCalledWith(BUTTON.B);
});

test('releasing rewind returns to the earlier speed', async () => {
    await player.session.call('setSpeed', 4);
    await player.session.call('setRewinding', true);
    await player.session.call('setRewinding', false);

    expect(getSession()).toMatchObject({state: 'fastForward', speed: 4});
});

test('taps cycle 1×, 2×, 4×, 8× and 15×', () => {
    expect([1, 2, 4, 8, 15, 5].map(getNextSpeed)).toEqual([2, 4, 8, 15, 1, 8]);
});

test('the speed is capped at 15×', async () => {
    await player.session.call('setSpeed', 99);
    await player.page.runTicks(10);

    expect(getCore().runFrame).toHaveBeenCalledTimes(150);
});

test.each([
    [4, true],
    [5, false],
])('at %i× sound is produced: %s', async (speed, isAudible) => {
    await player.session.call('setSpeed', speed);
    await player.page.runTicks(10);

    expect(player.page.audioChunks.length > 0).toBe(isAudible);
});

test('a slow device ends each fast forward tick on time, and reports the speed that it reaches', async () => {
    const frame = getCore().runFrame();
    const handleReachedSpeed = jest.fn();

    getCore().runFrame.mockImplementation(() => {
        player.page.advanceClock(3);

        return frame;
    });
    player.session.on('reachedSpeed', handleReachedSpeed);
    await player.session.call('setSpeed', 15);
    await player.page.runSeconds(1);

    expect(handleReachedSpeed).toHaveBeenLastCalledWith(expect.closeTo(9, 0));
});

test('performance mode draws about half of the frames', async () => {
    player = await startPlayer({createCore: createStandInCore, settings: {performanceMode: true}});

    const presentNextFrame = jest.spyOn(player.page.session.picture, 'presentNextFrame');

    await player.page.runTicks(60);

    expect(presentNextFrame).toHaveBeenCalledTimes(32);
});

describe('when the core throws', () => {
    beforeEach(async () => {
        await player.page.runTicks(1);
        getCore().runFrame.mockImplementation(() => {
            throw new Error('Core fault');
        });
        await player.page.runTicks(1);
    });

    test('the session is in error, with the cause', () => {
        expect(getSession()).toMatchObject({state: 'error', error: {message: 'Core fault'}});
    });

    test('nothing is autosaved', async () => {
        await player.session.call('autosave');

        expect(await player.saveStore.readSave(GAME_ID, AUTOSAVE_KEY)).toBeNull();
    });
});

test('commands bound to a page never reach its successor', async () => {
    const boundSession = player.session.bindToCurrentPage();

    await player.reopenGame();

    await expect(boundSession.call('pause')).rejects.toThrow('not connected');
});

test('a missing game file has its own error code', async () => {
    await player.files.remove(`games/${GAME_ID}/game.rom`);
    await player.reopenGame();

    expect(getSession().error.code).toBe(MISSING_GAME_FILE);
});
