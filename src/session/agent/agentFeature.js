import {FRAME_DURATION_MS} from '../../interfaces/core.js';
import {createPacer} from '../pacer.js';
import {SESSION_STATE} from '../sessionState.js';
import {createAgent} from './agent.js';
import {createProgress, decodeProgress, encodeProgress} from './progress.js';
import {createRandom} from './random.js';
import {getRewardPoints} from './rewardHistory.js';

export const SAVE_INTERVAL_MS = 20_000;

// Encoding blocks the page, so it waits until the screen has answered Stop.
export const SAVE_DELAY_AFTER_STOP_MS = 200;

// The rest of each display tick stays free, so that Stop is read promptly.
const TIME_SLICE_MS = 12;
const MAX_TRAINING_SPEED = 100;
const STEP_REPORT_INTERVAL_MS = 100;
const REWARD_REPORT_INTERVAL_MS = 1000;

/** The copy has no link peer, camera or battery writer, so nothing that it does leaves it. */
const copyMachine = ({game, host}) => {
    const core = host.createCore(game.system, {now: host.getWallTime});

    core.load(game.rom, game.core.batterySave() ?? undefined, game.overrides ?? undefined);
    core.loadState(game.core.saveState());
    core.setCheats(game.cheats);

    return core;
};

/** AI Play: an agent plays a copy of the paused game. Its figures reach the app as `agentReport` events. */
export const createAgentFeature = (session) => {
    const random = createRandom(session.host.getWallTime());
    const pacer = createPacer();
    let progress = null;
    let run = null;
    let isFast = false;
    let msUntilSave = Infinity;

    const reportStep = () =>
        session.notifyApp('agentReport', {stepCount: progress.stepCount, placeCount: progress.placeCount, buttons: run?.agent.getButtons() ?? 0});

    const reportRewards = (reachedSpeed = null) => session.notifyApp('agentReport', {rewardPoints: getRewardPoints(progress.rewardHistory), reachedSpeed});

    const reportProgress = () => {
        reportStep();
        reportRewards();
    };

    const saveProgress = () => {
        msUntilSave = run ? SAVE_INTERVAL_MS : Infinity;
        session.notifyApp('agentProgress', {gameId: session.game.id, base64: encodeProgress(progress)});
    };

    /** Takes up the stored progress, `base64` or null, unless the page holds its own, which is at least as new. Throws DAMAGED_SAVE. */
    const loadAgent = (base64) => {
        const {system} = session.game;

        progress ??= base64 === null ? createProgress(system, random) : decodeProgress(system, base64);
        reportProgress();
    };

    const startAgent = () => {
        if (session.getState() !== SESSION_STATE.PAUSED || session.getStatus().isLinked) {
            throw new Error('The agent can only start while the game is paused and not linked');
        }

        run = {
            agent: createAgent({core: copyMachine(session), system: session.game.system, progress, random}),
            playerPixels: session.picture.getCurrent().pixels.slice(),
            msSinceStepReport: 0,
            msSinceRewardReport: 0,
            framesSinceRewardReport: 0,
        };
        msUntilSave = Math.min(msUntilSave, SAVE_INTERVAL_MS);
        session.updateStatus({isAiPlaying: true});
    };

    const stopAgent = () => {
        if (!run) {
            return;
        }

        // First, because pausing can autosave, with a screenshot of the picture on show.
        session.picture.presentPixels(run.playerPixels);
        run = null;
        msUntilSave = SAVE_DELAY_AFTER_STOP_MS;
        session.updateStatus({isAiPlaying: false, isPaused: true});
        reportProgress();
    };

    const stopAndSaveNow = () => {
        stopAgent();

        if (msUntilSave !== Infinity) {
            saveProgress();
        }
    };

    const resetAgent = () => {
        stopAgent();
        msUntilSave = Infinity;
        progress = createProgress(session.game.system, random);
        reportProgress();
    };

    const setAgentFast = (isFastNow) => {
        isFast = isFastNow;
        session.audio.fadeOut();
    };

    const runDueFrames = (elapsedMs) => {
        const deadline = session.host.getTime() + TIME_SLICE_MS;
        const dueFrameCount = pacer.takeDueFrameCount(elapsedMs, isFast ? MAX_TRAINING_SPEED : 1);
        const frameOptions = {video: !isFast, audio: !isFast && session.settings.volume > 0};
        let frame = null;

        for (let frameIndex = 0; frameIndex < dueFrameCount && session.host.getTime() < deadline; frameIndex++) {
            frame = run.agent.runFrame(frameOptions);
            run.framesSinceRewardReport++;

            if (frameOptions.audio) {
                session.audio.pushSamples(frame.samples, frame.sampleRate);
            }
        }

        if (frame) {
            const present = isFast ? session.picture.presentPixels : session.picture.presentNextFrame;

            present(frame.pixels);
        }
    };

    const runTick = (elapsedMs) => {
        const previousStepCount = progress.stepCount;

        runDueFrames(elapsedMs);
        run.msSinceStepReport += elapsedMs;
        run.msSinceRewardReport += elapsedMs;

        if (progress.stepCount !== previousStepCount && run.msSinceStepReport >= STEP_REPORT_INTERVAL_MS) {
            run.msSinceStepReport = 0;
            reportStep();
        }

        if (run.msSinceRewardReport >= REWARD_REPORT_INTERVAL_MS) {
            reportRewards((run.framesSinceRewardReport * FRAME_DURATION_MS) / run.msSinceRewardReport);
            run.msSinceRewardReport = 0;
            run.framesSinceRewardReport = 0;
        }
    };

    session.on('tickStart', (elapsedMs) => {
        if (!run) {
            return;
        }

        // A failure of the copy must not put the player's own game in the error state.
        try {
            runTick(elapsedMs);
        } catch {
            stopAgent();
            session.notifyApp('agentFailure');
        }
    });

    session.on('tickEnd', (elapsedMs) => {
        msUntilSave -= elapsedMs;

        if (msUntilSave <= 0) {
            saveProgress();
        }
    });

    session.on('hide', stopAndSaveNow);

    session.on('gameUnload', () => {
        stopAndSaveNow();
        progress = null;
    });

    return {loadAgent, resetAgent, startAgent, stopAgent, setAgentFast};
};
