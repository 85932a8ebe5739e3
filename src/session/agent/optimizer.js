const LEARNING_RATE = 0.001;
const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.999;
const EPSILON = 1e-4;

/** The Adam optimizer. `applyGradient` updates the network's parameters and clears its gradient. */
export const createOptimizer = ({parameters, gradient}) => {
    const means = new Float64Array(parameters.length);
    const variances = new Float64Array(parameters.length);
    let updateCount = 0;

    const applyGradient = () => {
        updateCount++;

        const stepSize = (LEARNING_RATE * Math.sqrt(1 - VARIANCE_DECAY ** updateCount)) / (1 - MEAN_DECAY ** updateCount);

        for (let index = 0; index < parameters.length; index++) {
            means[index] = MEAN_DECAY * means[index] + (1 - MEAN_DECAY) * gradient[index];
            variances[index] = VARIANCE_DECAY * variances[index] + (1 - VARIANCE_DECAY) * gradient[index] * gradient[index];
            parameters[index] -= (stepSize * means[index]) / (Math.sqrt(variances[index]) + EPSILON);
        }

        gradient.fill(0);
    };

    return {applyGradient};
};
