const TIME_SLICE_MS = 3;

/** Runs the generator `steps` to its end and returns its result. */
export const runAllSteps = (steps) => {
    let step = steps.next();

    while (!step.done) {
        step = steps.next();
    }

    return step.value;
};

/** Like `runAllSteps`, but yields to the event loop first, and again every TIME_SLICE_MS. */
export const runStepsInSlices = async (steps, {getTime, yieldToEventLoop}) => {
    let sliceEndTime = getTime();

    for (;;) {
        if (getTime() >= sliceEndTime) {
            await yieldToEventLoop();
            sliceEndTime = getTime() + TIME_SLICE_MS;
        }

        const {done, value} = steps.next();

        if (done) {
            return value;
        }
    }
};
