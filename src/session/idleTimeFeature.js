import {FRAME_DURATION_MS} from '../interfaces/core.js';
import {LATE_TICK_MS} from './pacer.js';
import {SESSION_STATE, isPlayingState} from './sessionState.js';

// Idle work stops this far into the display frame, which leaves room for a step that overruns.
const IDLE_DEADLINE_SHARE = 0.8;

// Saves must finish even if no tick has room for them.
const MAX_QUEUE_WAIT_MS = 100;

// Work that cannot wait for idle time extends a tick by this share of its length.
const EXTENSION_SHARE = 0.25;
const MIN_EXTENSION_MS = 0.5;

/** Spends the time between one painted frame and the next on the core's translator, and on the session's idle queue. */
export const createIdleTimeFeature = (session) => {
    const {getTime, yieldToEventLoop} = session.host;
    let queueWaitStartTime = getTime();

    /** Returns whether more is pending. */
    const runOptimizeStep = (options) => isPlayingState(session.getState()) && session.game.core.optimize?.(options);

    const optimizeCore = (deadline) => {
        let isPending = true;

        while (isPending && getTime() < deadline) {
            isPending = runOptimizeStep();
        }
    };

    const runQueue = (deadline) => {
        if (getTime() < deadline) {
            session.idleQueue.runUntil(deadline);
            queueWaitStartTime = getTime();
        }
    };

    /** Fast forward and a late tick have no deadline left to meet. */
    const scheduleIdleWork = (elapsedMs, {displayTime, startTime}) => {
        const idleDeadline = displayTime + Math.min(elapsedMs, FRAME_DURATION_MS) * IDLE_DEADLINE_SHARE;
        const endTime = getTime();
        const busyMs = endTime - startTime;
        const isFastForward = session.getState() === SESSION_STATE.FAST_FORWARD;
        const extendsForCore = isFastForward || busyMs > LATE_TICK_MS;
        const extendsForQueue = isFastForward || endTime - queueWaitStartTime > MAX_QUEUE_WAIT_MS;
        const getDeadline = (isExtended) => Math.max(idleDeadline, isExtended ? getTime() + Math.max(busyMs * EXTENSION_SHARE, MIN_EXTENSION_MS) : 0);

        const runIdleWork = () => {
            optimizeCore(getDeadline(extendsForCore));
            runQueue(getDeadline(extendsForQueue));
        };

        if (endTime < idleDeadline || extendsForCore || extendsForQueue) {
            yieldToEventLoop().then(runIdleWork).catch(session.reportError);
        }
    };

    session.on('tickEnd', (elapsedMs, tickTimes) => {
        if (!session.idleQueue.hasTasks()) {
            queueWaitStartTime = tickTimes.startTime;
        }

        if (runOptimizeStep({onlyIfUrgent: true}) || session.idleQueue.hasTasks()) {
            scheduleIdleWork(elapsedMs, tickTimes);
        }
    });

    // A page that is hidden, or no longer playing, may be destroyed before its next tick.
    session.on('hide', session.idleQueue.flush);
    session.on('gameUnload', session.idleQueue.flush);
    session.on('stateChange', (state) => !isPlayingState(state) && session.idleQueue.flush());

    return {};
};
