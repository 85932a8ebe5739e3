import {FRAME_DURATION_MS} from '../interfaces/core.js';
import {LATE_TICK_MS} from './pacer.js';
import {SESSION_STATE, isPlayingState} from './sessionState.js';

// Idle work stops this far into the display frame, which leaves room for a step that overruns.
const IDLE_DEADLINE_SHARE = 0.8;

// Saves must finish even if no tick has room for them.
const MAX_QUEUE_WAIT_MS = 100;

// A tick with no deadline left to meet, because it is late or in fast forward, is extended by this share of its length for each kind of work.
const EXTENSION_SHARE = 0.25;
const MIN_EXTENSION_MS = 0.5;

/** Spends the time between one painted frame and the next on the core's translator, and on the session's idle queue. */
export const createIdleTimeFeature = (session) => {
    const {getTime, yieldToEventLoop} = session.host;
    let lastQueueRunTime = -Infinity;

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
            lastQueueRunTime = getTime();
        }
    };

    const getDeadlines = (elapsedMs, {displayTime, startTime}) => {
        const time = getTime();
        const busyMs = time - startTime;
        const idleDeadline = displayTime + Math.min(elapsedMs, FRAME_DURATION_MS) * IDLE_DEADLINE_SHARE;
        const extendedDeadline = Math.max(idleDeadline, time + Math.max(busyMs * EXTENSION_SHARE, MIN_EXTENSION_MS));
        const isFastForward = session.getState() === SESSION_STATE.FAST_FORWARD;
        const isQueueStarved = session.idleQueue.hasTasks() && time - lastQueueRunTime > MAX_QUEUE_WAIT_MS;

        return {
            coreDeadline: isFastForward || busyMs > LATE_TICK_MS ? extendedDeadline : idleDeadline,
            queueDeadline: isFastForward || isQueueStarved ? extendedDeadline : idleDeadline,
        };
    };

    const hasTimeLeft = ({coreDeadline, queueDeadline}) => getTime() < Math.max(coreDeadline, queueDeadline);

    const runIdleWork = ({coreDeadline, queueDeadline}) => {
        optimizeCore(coreDeadline);
        runQueue(queueDeadline);
    };

    session.on('tickEnd', (elapsedMs, tickTimes) => {
        if ((runOptimizeStep({onlyIfUrgent: true}) || session.idleQueue.hasTasks()) && hasTimeLeft(getDeadlines(elapsedMs, tickTimes))) {
            yieldToEventLoop()
                .then(() => runIdleWork(getDeadlines(elapsedMs, tickTimes)))
                .catch(session.reportError);
        }
    });

    // A page that is hidden, or no longer playing, may be destroyed before its next tick.
    session.on('hide', session.idleQueue.flush);
    session.on('gameUnload', session.idleQueue.flush);
    session.on('stateChange', (state) => !isPlayingState(state) && session.idleQueue.flush());

    return {};
};
