const COALESCE_DELAY_MS = 1000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Runs `runPass` soon after each request, never twice at once. `runPass` resolves to whether it succeeded; failures back off exponentially. */
export const createSyncScheduler = (runPass) => {
    let timer = null;
    let isRunning = false;
    let isRequested = false;
    let failureCount = 0;

    const startTimer = () => {
        const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);

        if (timer === null && !isRunning) {
            timer = setTimeout(handleTimer, failureCount > 0 ? retryDelayMs : COALESCE_DELAY_MS);
        }
    };

    const handleTimer = async () => {
        timer = null;
        isRequested = false;
        isRunning = true;
        failureCount = (await runPass()) ? 0 : failureCount + 1;
        isRunning = false;

        if (isRequested || failureCount > 0) {
            startTimer();
        }
    };

    const requestPass = () => {
        isRequested = true;
        startTimer();
    };

    /** For events that may have removed the cause of a failure, such as a reconnection. */
    const requestPassWithoutBackoff = () => {
        if (failureCount > 0) {
            clearTimeout(timer);
            timer = null;
            failureCount = 0;
        }

        requestPass();
    };

    return {requestPass, requestPassWithoutBackoff};
};
