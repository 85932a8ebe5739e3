/** Runs the generator `steps` to its end and returns its result. */
export const runAllSteps = (steps) => {
    let step = steps.next();

    while (!step.done) {
        step = steps.next();
    }

    return step.value;
};
