import {createOptimizer} from './optimizer.js';

const DISCOUNT = 0.9;
const TRACE_DECAY = 0.8;
const CLIP_RANGE = 0.2;
const ENTROPY_WEIGHT = 0.05;
const VALUE_WEIGHT = 0.25;

const ROLLOUT_LENGTH = 64;
const REPLAY_LENGTH = 512;
const SAMPLES_PER_STEP = 3;
const STEPS_PER_UPDATE = 12;

const getSurprisal = (probability) => -Math.log(Math.max(probability, Number.MIN_VALUE));

/** The gradient of the clipped policy loss, the entropy bonus and the squared value error, for the logits and then the value. */
const computeLossGradient = ({actionIndex, probability: originalProbability, advantage, valueTarget}, {probabilities, value}) => {
    const ratio = probabilities[actionIndex] / originalProbability;
    const isClipped = advantage > 0 ? ratio > 1 + CLIP_RANGE : ratio < 1 - CLIP_RANGE;
    const policyWeight = isClipped ? 0 : advantage * ratio;
    const entropy = probabilities.reduce((sum, probability) => sum + probability * getSurprisal(probability), 0);
    const logitGradient = probabilities.map(
        (probability, index) =>
            policyWeight * (probability - (index === actionIndex ? 1 : 0)) + ENTROPY_WEIGHT * probability * (entropy - getSurprisal(probability)),
    );

    return [...logitGradient, VALUE_WEIGHT * (value - valueTarget)];
};

/** Proximal policy optimization. It trains on a few recent steps after every step, not in epochs, so that no call takes long. */
export const createLearner = (network, random) => {
    const optimizer = createOptimizer(network);
    let rollout = [];
    let samples = [];
    let trainedStepCount = 0;

    /** Turns the pending steps into samples by generalized advantage estimation. `finalValue` estimates the reward after the last one. */
    const finishRollout = (finalValue) => {
        let nextValue = finalValue;
        let advantage = 0;

        for (const {features, actionIndex, probability, value, reward} of rollout.reverse()) {
            advantage = reward + DISCOUNT * nextValue - value + DISCOUNT * TRACE_DECAY * advantage;
            nextValue = value;
            samples.push({features, actionIndex, probability, advantage, valueTarget: value + advantage});
        }

        rollout = [];
        samples = samples.slice(-REPLAY_LENGTH);
    };

    const trainOnSamples = () => {
        for (let sampleIndex = 0; sampleIndex < SAMPLES_PER_STEP; sampleIndex++) {
            const sample = random.drawItem(samples);

            network.accumulateGradient(sample.features, (prediction) => computeLossGradient(sample, prediction));
        }

        if (++trainedStepCount % STEPS_PER_UPDATE === 0) {
            optimizer.applyGradient();
        }
    };

    /** `step` is `{features, actionIndex, probability, value, reward}`, and `nextFeatures` is what it led to. */
    const learnFromStep = (step, nextFeatures, isEpisodeOver) => {
        rollout.push(step);

        if (isEpisodeOver || rollout.length === ROLLOUT_LENGTH) {
            finishRollout(network.predict(nextFeatures).value);
        }

        if (samples.length > 0) {
            trainOnSamples();
        }
    };

    return {learnFromStep};
};
