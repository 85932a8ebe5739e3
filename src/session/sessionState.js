export const SESSION_STATE = {
    LOADING: 'loading',
    RUNNING: 'running',
    PAUSED: 'paused',
    REWINDING: 'rewinding',
    FAST_FORWARD: 'fastForward',
    AI_PLAYING: 'aiPlaying',
    ERROR: 'error',
};

/** Whether the player's own game is moving, in either direction. */
export const isPlayingState = (state) => state === SESSION_STATE.RUNNING || state === SESSION_STATE.FAST_FORWARD || state === SESSION_STATE.REWINDING;

export const deriveSessionState = ({error, isLoaded, isAiPlaying, isPaused, isRewinding, speed}) => {
    if (error) {
        return SESSION_STATE.ERROR;
    }

    if (!isLoaded) {
        return SESSION_STATE.LOADING;
    }

    if (isAiPlaying) {
        return SESSION_STATE.AI_PLAYING;
    }

    if (isPaused) {
        return SESSION_STATE.PAUSED;
    }

    if (isRewinding) {
        return SESSION_STATE.REWINDING;
    }

    return speed > 1 ? SESSION_STATE.FAST_FORWARD : SESSION_STATE.RUNNING;
};

/** How a game started. All but RESUMED boot from the battery save. */
export const BOOT_RESULT = {COLD: 'cold', RESUMED: 'resumed', AUTOSAVE_OUTDATED: 'autosaveOutdated', AUTOSAVE_DAMAGED: 'autosaveDamaged'};
