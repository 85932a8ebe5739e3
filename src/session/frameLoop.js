import {FRAME_DURATION_MS} from '../interfaces/core.js';
import {createPacer} from './pacer.js';
import {SESSION_STATE} from './sessionState.js';
import {MAX_AUDIBLE_SPEED} from './speeds.js';

// Fast forward leaves part of each display frame free, so that input messages are still read promptly.
const FAST_FORWARD_TIME_SHARE = 0.85;
const MAX_FAST_FORWARD_SLICE_MS = 24;

// Performance mode draws alternate frames. An odd period swaps which ones, so that sprites that flicker stay visible.
const FRAME_SKIP_PERIOD = 15;

// At most this many frames, times the speed, wait for the link peer or for a tick with room.
const MAX_OVERDUE_FRAME_COUNT = 6;

// The rest of a display frame is for the web view's own painting.
const NORMAL_SPEED_TIME_SHARE = 0.7;

/** Runs the frames that are due on each display tick: forwards at the chosen speed, or backwards while rewinding. */
export const createFrameLoop = (session) => {
    const {getTime} = session.host;
    const pacer = createPacer();
    const frameOptions = {video: true, audio: true, optimize: false};
    let drawableFrameIndex = 0;
    let overdueFrameCount = 0;
    let linkWaitFrameCount = 0;
    let frameCostMs = 0;

    const isFrameSkipped = () => session.settings.performanceMode && (drawableFrameIndex++ % FRAME_SKIP_PERIOD) % 2 === 1;

    /** Returns false if the machine is waiting for its link peer. */
    const runFrame = (isDrawn, isAudible) => {
        const {game} = session;

        frameOptions.video = isDrawn;
        frameOptions.audio = isAudible;

        // At normal speed the core optimizes in idle time instead.
        frameOptions.optimize = session.getStatus().speed > 1;

        const frame = session.hooks.runFrame(frameOptions);

        if (frame.waiting) {
            return false;
        }

        game.revision++;
        game.rewindBuffer.recordFrame();

        if (frame.batteryChanged) {
            game.batteryWriter.markChanged();
        }

        if (isAudible) {
            session.audio.pushSamples(frame.samples, frame.sampleRate);
        }

        if (isDrawn) {
            session.picture.presentNextFrame(frame.pixels);
        }

        session.emit('frame', frame);

        return true;
    };

    /** Runs the overdue frames: undrawn ones for as long as `canRunExtraFrame()`, and then those that are shown. */
    const runOverdueFrames = (canRunExtraFrame) => {
        const isAudible = session.getStatus().speed <= MAX_AUDIBLE_SPEED && session.settings.volume > 0;
        const drawnFrameCount = Math.min(overdueFrameCount, session.settings.frameBlending && !session.settings.performanceMode ? 2 : 1);

        if (!isAudible) {
            session.audio.fadeOut();
        }

        overdueFrameCount -= drawnFrameCount;

        while (overdueFrameCount > 0 && canRunExtraFrame()) {
            runFrame(false, isAudible);
            overdueFrameCount--;
        }

        for (let frameIndex = 0; frameIndex < drawnFrameCount; frameIndex++) {
            const startTime = getTime();

            runFrame(!isFrameSkipped(), isAudible);
            frameCostMs = getTime() - startTime;
        }
    };

    /** Catching up at once after a late tick would make the next one late too, so frames wait for a tick with room while the queued sound lasts. */
    const runAtNormalSpeed = (elapsedMs) => {
        const deadline = getTime() + pacer.getTickPeriodMs() * NORMAL_SPEED_TIME_SHARE;

        overdueFrameCount += pacer.takeDueFrameCount(elapsedMs, 1);
        runOverdueFrames(() => getTime() + 2 * frameCostMs < deadline || session.audio.isRunningLow() || overdueFrameCount > MAX_OVERDUE_FRAME_COUNT);
    };

    const runFastForward = (elapsedMs) => {
        const {speed} = session.getStatus();
        const sliceMs = Math.min(Math.max(elapsedMs, FRAME_DURATION_MS) * FAST_FORWARD_TIME_SHARE, MAX_FAST_FORWARD_SLICE_MS);

        // Each tick has a fixed cost to paint, so a device that has fallen behind does fewer and longer ones.
        const deadline = getTime() + (overdueFrameCount > speed ? MAX_FAST_FORWARD_SLICE_MS : sliceMs);

        overdueFrameCount = Math.min(overdueFrameCount, MAX_OVERDUE_FRAME_COUNT * speed) + pacer.takeDueFrameCount(elapsedMs, speed);
        runOverdueFrames(() => getTime() < deadline);
    };

    /** Every frame is drawn, because any of them can be the last before a wait. */
    const runLinked = (dueFrameCount) => {
        let remainingFrameCount = linkWaitFrameCount + dueFrameCount;

        while (remainingFrameCount > 0 && runFrame(true, session.settings.volume > 0)) {
            remainingFrameCount--;
        }

        linkWaitFrameCount = Math.min(remainingFrameCount, MAX_OVERDUE_FRAME_COUNT);
    };

    const runBackwards = (elapsedMs) => {
        const entryCount = pacer.takeDueFrameCount(elapsedMs, 1);
        const snapshot = entryCount > 0 && session.game.rewindBuffer.stepBack(entryCount);

        if (snapshot) {
            session.restoreSnapshot(snapshot);
        }
    };

    const runTick = (elapsedMs) => {
        const state = session.getState();

        if (state === SESSION_STATE.REWINDING) {
            runBackwards(elapsedMs);
        } else if (state === SESSION_STATE.RUNNING && session.getStatus().isLinked) {
            runLinked(pacer.takeDueFrameCount(elapsedMs, 1));
        } else if (state === SESSION_STATE.RUNNING) {
            runAtNormalSpeed(elapsedMs);
        } else if (state === SESSION_STATE.FAST_FORWARD) {
            runFastForward(elapsedMs);
        }
    };

    session.on('linkProgress', () => runTick(0));

    session.on('stateChange', () => {
        overdueFrameCount = 0;
    });

    return {runTick};
};
