export const MAX_POINT_COUNT = 48;

const INITIAL_STEPS_PER_POINT = 25;

/** `totals` holds the reward of each completed run of `stepsPerPoint` steps, from the first step on. */
export const createRewardHistory = () => ({stepsPerPoint: INITIAL_STEPS_PER_POINT, totals: [], pendingTotal: 0, pendingStepCount: 0});

/** A full history merges its points in pairs, so that it covers any amount of training in a fixed size. */
export const recordReward = (history, reward) => {
    history.pendingTotal += reward;

    if (++history.pendingStepCount < history.stepsPerPoint) {
        return;
    }

    history.totals.push(history.pendingTotal);
    history.pendingTotal = 0;
    history.pendingStepCount = 0;

    if (history.totals.length === MAX_POINT_COUNT) {
        history.totals = Array.from({length: MAX_POINT_COUNT / 2}, (_, index) => history.totals[2 * index] + history.totals[2 * index + 1]);
        history.stepsPerPoint *= 2;
    }
};

/** Returns the graph's points: `{stepCount, reward}`, with the reward per 100 steps. */
export const getRewardPoints = ({stepsPerPoint, totals}) =>
    totals.map((total, index) => ({stepCount: (index + 1) * stepsPerPoint, reward: (total * 100) / stepsPerPoint}));
