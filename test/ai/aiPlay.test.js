import {createCore} from '../../modules/cores/index.js';
import {getProgressDirectory} from '../../src/lib/ai/progressFiles.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {AGENT_STATUS, connectAiPlay, loadAgent, resetAgent, selectAiPlay, setTrainingFast, startAgent} from '../../src/reducers/aiPlay.js';
import {selectGame} from '../../src/reducers/games.js';
import {pauseAndSave} from '../../src/reducers/session.js';
import {FRAMES_PER_STEP} from '../../src/session/agent/actions.js';
import {SAVE_DELAY_AFTER_STOP_MS, SAVE_INTERVAL_MS} from '../../src/session/agent/agentFeature.js';
import {GAME_ID, startPlayer} from '../support/playerHarness.js';

const STEP_COUNT = 10;

let player;
let onFrame;

const createObservedCore = (...parameters) => {
    const core = createCore(...parameters);

    const runFrame = (options) => {
        onFrame(core);

        return core.runFrame(options);
    };

    return {...core, runFrame};
};

const dispatch = (action) => player.store.dispatch(action);
const getAiPlay = () => selectAiPlay(player.store.getState());
const getProgressPath = () => selectGame(player.store.getState(), GAME_ID).aiProgressPath;
const getNoticeTitles = () => player.notices.map(({title}) => title);

/** Loading waits for any progress that is being written. */
const openAiPlay = async () => {
    await dispatch(pauseAndSave());
    await dispatch(loadAgent(GAME_ID));
};

const reopenAiPlay = async () => {
    await player.reopenGame();
    await openAiPlay();
};

// The first step only observes.
const runAgent = async () => {
    await dispatch(startAgent());
    await player.page.runTicks((STEP_COUNT + 1) * FRAMES_PER_STEP);
};

const runAndStopAgent = async () => {
    await runAgent();
    await player.session.call('stopAgent');
    await player.page.runTicks(1, SAVE_DELAY_AFTER_STOP_MS);
    await openAiPlay();
};

beforeEach(async () => {
    onFrame = () => {};
    player = await startPlayer({createCore: createObservedCore, extraServices: {flushRecords: async () => {}}});
    dispatch(connectAiPlay());
    await player.page.runTicks(20);
    await openAiPlay();
});

describe('playing', () => {
    test('Start moves the session to aiPlaying, and Stop to paused', async () => {
        await runAgent();
        expect(player.page.session.getState()).toBe('aiPlaying');

        await player.session.call('stopAgent');
        expect(player.page.session.getState()).toBe('paused');
    });

    test("the copy starts from the player's current moment", async () => {
        const snapshots = [];

        onFrame = (core) => snapshots.push(core.saveState());
        await runAgent();

        expect(Buffer.compare(snapshots[0], player.page.session.game.core.saveState())).toBe(0);
    });

    test("the player's machine is unchanged by a run", async () => {
        const snapshot = player.page.session.game.core.saveState();

        await runAndStopAgent();

        expect(Buffer.compare(player.page.session.game.core.saveState(), snapshot)).toBe(0);
    });

    test('a battery save that the copy makes is not stored', async () => {
        const writeSave = jest.spyOn(player.saveStore, 'writeSave');
        const copyBatterySaves = new Set();

        // Holding Right collects a coin, which the game saves.
        onFrame = (core) => {
            core.setInput(BUTTON.RIGHT);
            copyBatterySaves.add(Buffer.from(core.batterySave()).toString('base64'));
        };
        await dispatch(startAgent());
        await player.page.runSeconds(4);
        await player.session.call('stopAgent');
        await dispatch(pauseAndSave());

        expect(copyBatterySaves.size).toBeGreaterThan(1);
        expect(writeSave).not.toHaveBeenCalled();
    });

    test("Stop replaces the agent's picture with the player's", async () => {
        const getPicture = () => player.page.session.picture.getCurrent().pixels.join();
        const playerPicture = getPicture();

        await runAgent();
        expect(getPicture()).not.toBe(playerPicture);

        await player.session.call('stopAgent');
        expect(getPicture()).toBe(playerPicture);
    });

    test('a fast tick ends when its time slice is spent', async () => {
        onFrame = jest.fn(() => player.page.advanceClock(5));
        dispatch(setTrainingFast(true));
        await dispatch(startAgent());
        await player.page.runTicks(1);

        expect(onFrame).toHaveBeenCalledTimes(3);
    });

    test('the agent does not start while linked', async () => {
        player.page.session.updateStatus({isLinked: true});

        await expect(dispatch(startAgent())).rejects.toThrow('not linked');
    });

    test("a failure of the copy leaves the player's game paused", async () => {
        onFrame = () => {
            throw new Error('Core failure');
        };
        await runAgent();

        expect(player.page.session.getState()).toBe('paused');
        expect(getNoticeTitles()).toEqual(["The AI's copy of the game stopped"]);
    });
});

describe('progress', () => {
    test('a new page continues from the stored progress', async () => {
        await runAndStopAgent();
        await reopenAiPlay();
        await runAndStopAgent();

        expect(getAiPlay().stepCount).toBe(2 * STEP_COUNT);
    });

    test('hiding the page stores the progress', async () => {
        await runAgent();
        player.page.session.emit('hide');
        await reopenAiPlay();

        expect(getAiPlay().stepCount).toBe(STEP_COUNT);
    });

    test('a run that is never stopped is stored at intervals', async () => {
        await runAgent();
        await player.page.runTicks(1, SAVE_INTERVAL_MS);
        await reopenAiPlay();

        expect(getAiPlay().stepCount).toBe(STEP_COUNT);
    });

    test('only the file at aiProgressPath is kept', async () => {
        await runAndStopAgent();
        await runAndStopAgent();

        expect(await player.files.list(getProgressDirectory(GAME_ID))).toEqual([getProgressPath().split('/').pop()]);
    });

    test('a failed write keeps the previous file, with a notice', async () => {
        await runAndStopAgent();
        player.files.options.set({isDiskFull: true});
        await runAndStopAgent();
        await reopenAiPlay();

        expect(getAiPlay().stepCount).toBe(STEP_COUNT);
        expect(getNoticeTitles()).toEqual(["The AI's progress couldn't be saved"]);
    });

    test.each([
        ['truncated', async (path) => player.files.writeBytes(path, (await player.files.readBytes(path)).subarray(0, 1000))],
        ['missing', (path) => player.files.remove(path)],
    ])('a %s file starts afresh, with one notice', async (_description, damageFile) => {
        await runAndStopAgent();
        await damageFile(getProgressPath());
        await reopenAiPlay();
        await reopenAiPlay();

        expect(getAiPlay()).toMatchObject({status: AGENT_STATUS.READY, stepCount: 0});
        expect(getNoticeTitles()).toEqual(["The AI's progress can't be read"]);
    });

    test('a failed read keeps the file for another try', async () => {
        await runAndStopAgent();
        await player.reopenGame();
        jest.spyOn(player.files, 'readBase64').mockRejectedValueOnce(new Error('EIO'));
        await openAiPlay();
        expect(getAiPlay().status).toBe(AGENT_STATUS.FAILED);

        await openAiPlay();
        expect(getAiPlay().stepCount).toBe(STEP_COUNT);
    });

    test('a reset during a run clears the counters and deletes the file', async () => {
        await runAgent();
        await dispatch(resetAgent(GAME_ID));
        await player.page.runTicks(1, SAVE_INTERVAL_MS);
        await openAiPlay();

        expect(getAiPlay()).toMatchObject({stepCount: 0, placeCount: 0});
        expect(getProgressPath()).toBeNull();
        expect(await player.files.list(getProgressDirectory(GAME_ID))).toEqual([]);
    });
});
