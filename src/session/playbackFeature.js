import {FRAME_DURATION_MS} from '../interfaces/core.js';
import {SESSION_STATE} from './sessionState.js';
import {clampSpeed} from './speeds.js';

const SPEED_REPORT_INTERVAL_MS = 500;
const REWIND_REPORT_INTERVAL_MS = 100;

// Games vary the motor's strength by pulsing it, and the app needs only the envelope.
const RUMBLE_HOLD_MS = 60;

/** Pause, speed and rewind commands, and the figures that the Player's indicators show. */
export const createPlaybackFeature = (session) => {
    let windowMs = 0;
    let windowFrameCount = 0;
    let remainingRumbleMs = 0;
    let isRumbling = false;

    const resetWindow = () => {
        windowMs = 0;
        windowFrameCount = 0;
    };

    const reportRewindHistory = () => session.notifyApp('rewindHistory', session.game.rewindBuffer.getUsage().seconds);

    session.on('frame', (frame) => {
        windowFrameCount++;
        remainingRumbleMs = frame.rumble ? RUMBLE_HOLD_MS : remainingRumbleMs;
    });

    session.on('tickEnd', (elapsedMs) => {
        const state = session.getState();

        windowMs += elapsedMs;

        if (state === SESSION_STATE.FAST_FORWARD && windowMs >= SPEED_REPORT_INTERVAL_MS) {
            session.notifyApp('reachedSpeed', (windowFrameCount * FRAME_DURATION_MS) / windowMs);
            resetWindow();
        } else if (state === SESSION_STATE.REWINDING && windowMs >= REWIND_REPORT_INTERVAL_MS) {
            reportRewindHistory();
            resetWindow();
        }

        if (isRumbling !== remainingRumbleMs > 0) {
            isRumbling = !isRumbling;
            session.notifyApp('rumble', isRumbling);
        }

        remainingRumbleMs -= elapsedMs;
    });

    session.on('stateChange', (state) => {
        resetWindow();

        if (state === SESSION_STATE.REWINDING) {
            reportRewindHistory();
        }
    });

    const setSpeed = (speed) => {
        resetWindow();
        session.updateStatus({speed: session.getStatus().isLinked ? 1 : clampSpeed(Math.min(speed, session.settings.fastForwardMax))});
    };

    return {
        setSpeed,
        pause: () => session.updateStatus({isPaused: true, isRewinding: false}),
        resume: () => session.updateStatus({isPaused: session.host.isHidden()}),
        setRewinding: (isRewinding) => session.updateStatus({isRewinding: isRewinding && !session.getStatus().isLinked && !session.getStatus().isPaused}),
        setButtons: session.input.setButtons,
        applySettings: session.applySettings,
    };
};
