import {getActions, getInitialActionWeights} from './actions.js';
import {getFeatureCount} from './observation.js';

const HIDDEN_COUNT = 32;
const NEGATIVE_SLOPE = 0.1;

// The outputs are a logit for each action, then the value estimate.
const getOutputCount = (system) => getActions(system).length + 1;

export const getParameterCount = (system) => (getFeatureCount(system) + 1) * HIDDEN_COUNT + (HIDDEN_COUNT + 1) * getOutputCount(system);

/** Views `parameters` as two layers. A layer has a row of weights for each input, then a row of biases. */
const splitLayers = (system, parameters) => {
    const hiddenLength = (getFeatureCount(system) + 1) * HIDDEN_COUNT;

    return {hidden: parameters.subarray(0, hiddenLength), output: parameters.subarray(hiddenLength)};
};

/** Output weights start at zero, so that an untrained network plays by the initial action weights whatever it sees. */
export const createParameters = (system, random) => {
    const parameters = new Float32Array(getParameterCount(system));
    const {hidden, output} = splitLayers(system, parameters);
    const limit = Math.sqrt(3 / getFeatureCount(system));

    hidden.set(hidden.map(() => (random.drawFraction() * 2 - 1) * limit));
    output.set(getInitialActionWeights(system).map(Math.log), HIDDEN_COUNT * getOutputCount(system));

    return parameters;
};

// Both loops skip zero inputs: the background, and whatever did not move.
const applyLayer = (layer, inputs, outputs) => {
    const unitCount = outputs.length;

    outputs.set(layer.subarray(-unitCount));

    for (let index = 0; index < inputs.length; index++) {
        const input = inputs[index];

        if (input !== 0) {
            for (let unit = 0, offset = index * unitCount; unit < unitCount; unit++, offset++) {
                outputs[unit] += input * layer[offset];
            }
        }
    }
};

const addLayerGradient = (layerGradient, inputs, outputGradient) => {
    const unitCount = outputGradient.length;

    for (let index = 0; index <= inputs.length; index++) {
        const input = index < inputs.length ? inputs[index] : 1;

        if (input !== 0) {
            for (let unit = 0, offset = index * unitCount; unit < unitCount; unit++, offset++) {
                layerGradient[offset] += input * outputGradient[unit];
            }
        }
    }
};

const computeSoftmax = (logits) => {
    const maxLogit = Math.max(...logits);
    const exponentials = Array.from(logits, (logit) => Math.exp(logit - maxLogit));
    const total = exponentials.reduce((sum, exponential) => sum + exponential);

    return exponentials.map((exponential) => exponential / total);
};

/** A perceptron with one leaky ReLU layer, a policy head and a value head. It reads `parameters` in place. */
export const createNetwork = (system, parameters) => {
    const gradient = new Float32Array(parameters.length);
    const layers = splitLayers(system, parameters);
    const layerGradients = splitLayers(system, gradient);
    const activations = new Float32Array(HIDDEN_COUNT);
    const hiddenGradient = new Float32Array(HIDDEN_COUNT);
    const outputs = new Float32Array(getOutputCount(system));
    const logits = outputs.subarray(0, -1);

    /** Returns the probability of each action, and the estimated discounted reward. */
    const predict = (features) => {
        applyLayer(layers.hidden, features, activations);

        for (let unit = 0; unit < HIDDEN_COUNT; unit++) {
            activations[unit] *= activations[unit] > 0 ? 1 : NEGATIVE_SLOPE;
        }

        applyLayer(layers.output, activations, outputs);

        return {probabilities: computeSoftmax(logits), value: outputs[logits.length]};
    };

    /** Adds to `gradient` by backpropagation. `getOutputGradient(prediction)` returns the loss's gradient for the logits and the value. */
    const accumulateGradient = (features, getOutputGradient) => {
        const outputGradient = new Float32Array(getOutputGradient(predict(features)));

        for (let unit = 0; unit < HIDDEN_COUNT; unit++) {
            let sum = 0;

            for (let outputIndex = 0; outputIndex < outputs.length; outputIndex++) {
                sum += outputGradient[outputIndex] * layers.output[unit * outputs.length + outputIndex];
            }

            hiddenGradient[unit] = sum * (activations[unit] > 0 ? 1 : NEGATIVE_SLOPE);
        }

        addLayerGradient(layerGradients.output, activations, outputGradient);
        addLayerGradient(layerGradients.hidden, features, hiddenGradient);
    };

    return {parameters, gradient, predict, accumulateGradient};
};
