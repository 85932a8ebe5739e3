import {createLearner} from '../../src/session/agent/learner.js';
import {createNetwork, createParameters} from '../../src/session/agent/network.js';
import {getFeatureCount} from '../../src/session/agent/observation.js';
import {createRandom} from '../../src/session/agent/random.js';

const createFeatures = (random) => new Float32Array(getFeatureCount('gb')).map(() => (random.drawFraction() < 0.05 ? 1 : 0));

test('backpropagation matches the numerical gradient', () => {
    const epsilon = 1e-3;
    const random = createRandom(1);
    const parameters = createParameters('gb', random).map(() => random.drawFraction() - 0.5);
    const network = createNetwork('gb', parameters);
    const features = createFeatures(random);
    const direction = parameters.map(() => random.drawFraction() - 0.5);

    const computeLoss = (distance) => {
        const movedParameters = parameters.map((parameter, index) => parameter + distance * direction[index]);
        const {probabilities, value} = createNetwork('gb', movedParameters).predict(features);

        return value - Math.log(probabilities[0]);
    };

    network.accumulateGradient(features, ({probabilities}) => [probabilities[0] - 1, ...probabilities.slice(1), 1]);

    const derivative = network.gradient.reduce((sum, component, index) => sum + component * direction[index], 0);

    expect(derivative).toBeCloseTo((computeLoss(epsilon) - computeLoss(-epsilon)) / (2 * epsilon), 1);
});

test('the learner finds the rewarded action for each of two inputs', () => {
    const random = createRandom(1);
    const network = createNetwork('gb', createParameters('gb', random));
    const learner = createLearner(network, random);
    const cases = [2, 5].map((rewardedIndex) => ({features: createFeatures(random), rewardedIndex}));

    for (let stepIndex = 0; stepIndex < 3000; stepIndex++) {
        const {features, rewardedIndex} = cases[stepIndex % 2];
        const {probabilities, value} = network.predict(features);
        const actionIndex = random.drawWeightedIndex(probabilities);
        const step = {features, actionIndex, probability: probabilities[actionIndex], value, reward: actionIndex === rewardedIndex ? 1 : 0};

        learner.learnFromStep(step, cases[(stepIndex + 1) % 2].features, false);
    }

    for (const {features, rewardedIndex} of cases) {
        expect(network.predict(features).probabilities[rewardedIndex]).toBeGreaterThan(0.8);
    }
});
