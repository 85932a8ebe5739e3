import {FRAME_DURATION_MS} from '../interfaces/core.js';
import {isPlayingState} from './sessionState.js';

// Idle work stops this far into the display frame, which leaves room for a step that overruns.
const IDLE_DEADLINE_SHARE = 0.75;

// Idle work must advance in a full tick too, or a game that is slow until it is translated would stay slow. This is a share of the tick's busy time.
const MIN_IDLE_WORK_SHARE = 0.25;

/** Spends the time between one painted frame and the next on the session's idle queue, and then on the core's translator. */
export const createIdleTimeFeature = (session) => {
    const {getTime, yieldToEventLoop} = session.host;
    let tickStartTime = 0;

    const optimizeCore = (deadline) => {
        let isPending = true;

        while (isPending && getTime() < deadline) {
            isPending = session.game.core.optimize?.();
        }
    };

    const runIdleWork = (idleDeadline) => {
        const busyMs = getTime() - tickStartTime;
        const deadline = Math.max(idleDeadline, getTime() + busyMs * MIN_IDLE_WORK_SHARE);

        session.idleQueue.runUntil(deadline);

        if (isPlayingState(session.getState())) {
            optimizeCore(deadline);
        }
    };

    session.on('tickStart', () => {
        tickStartTime = getTime();
    });

    session.on('tickEnd', (elapsedMs) => {
        const idleDeadline = tickStartTime + Math.min(elapsedMs, FRAME_DURATION_MS) * IDLE_DEADLINE_SHARE;

        yieldToEventLoop()
            .then(() => runIdleWork(idleDeadline))
            .catch(session.reportError);
    });

    // A page that is hidden, or no longer playing, may be destroyed before its next tick.
    session.on('hide', session.idleQueue.flush);
    session.on('gameUnload', session.idleQueue.flush);
    session.on('stateChange', (state) => !isPlayingState(state) && session.idleQueue.flush());

    return {};
};
