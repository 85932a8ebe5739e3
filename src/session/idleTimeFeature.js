import {FRAME_DURATION_MS} from '../interfaces/core.js';
import {LATE_TICK_MS} from './pacer.js';
import {SESSION_STATE, isPlayingState} from './sessionState.js';

// Idle work stops this far into the display frame, which leaves room for a step that overruns.
const IDLE_DEADLINE_SHARE = 0.65;

// Saves must finish even if no tick has room for them.
const MIN_QUEUE_SLICE_MS = 0.5;

// A tick with no deadline left to meet, because it is late or in fast forward, is extended by this share of its length for each kind of work.
const EXTENSION_SHARE = 0.25;

/** Spends the time between one painted frame and the next on the core's translator, and on the session's idle queue. */
export const createIdleTimeFeature = (session) => {
    const {getTime, yieldToEventLoop} = session.host;
    let tickStartTime = 0;

    /** Returns whether more is pending. */
    const runOptimizeStep = () => isPlayingState(session.getState()) && session.game.core.optimize?.();

    const optimizeCore = (deadline) => {
        let isPending = true;

        while (isPending && getTime() < deadline) {
            isPending = runOptimizeStep();
        }
    };

    const runIdleWork = (elapsedMs, displayTime) => {
        const idleDeadline = displayTime + Math.min(elapsedMs, FRAME_DURATION_MS) * IDLE_DEADLINE_SHARE;
        const busyMs = getTime() - tickStartTime;
        const extensionMs = busyMs > LATE_TICK_MS || session.getState() === SESSION_STATE.FAST_FORWARD ? busyMs * EXTENSION_SHARE : 0;

        optimizeCore(Math.max(idleDeadline, getTime() + extensionMs));
        session.idleQueue.runUntil(Math.max(idleDeadline, getTime() + Math.max(extensionMs, MIN_QUEUE_SLICE_MS)));
    };

    session.on('tickStart', () => {
        tickStartTime = getTime();
    });

    session.on('tickEnd', (elapsedMs, displayTime) => {
        if (runOptimizeStep() || session.idleQueue.hasTasks()) {
            yieldToEventLoop()
                .then(() => runIdleWork(elapsedMs, displayTime))
                .catch(session.reportError);
        }
    });

    // A page that is hidden, or no longer playing, may be destroyed before its next tick.
    session.on('hide', session.idleQueue.flush);
    session.on('gameUnload', session.idleQueue.flush);
    session.on('stateChange', (state) => !isPlayingState(state) && session.idleQueue.flush());

    return {};
};
