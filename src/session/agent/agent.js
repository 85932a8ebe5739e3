import {FRAMES_PER_STEP, getActions} from './actions.js';
import {createCheckpointArchive} from './checkpointArchive.js';
import {createLearner} from './learner.js';
import {createNetwork} from './network.js';
import {visitPlace} from './novelty.js';
import {observePicture} from './observation.js';
import {recordReward} from './rewardHistory.js';

// An episode lasts while it finds places quickly. A low discovery rate does not extend it, or the agent would learn to revisit known places.
const BASE_EPISODE_STEPS = 192;
const EXTRA_STEPS_PER_DISCOVERY = 3;

const MIN_STEPS_BETWEEN_CHECKPOINTS = 32;
const NO_BUTTONS_ACTION_INDEX = 0;

/** Plays `core` from its current state and trains `progress` in place. It reads nothing from the machine but its picture. */
export const createAgent = ({core, system, progress, random}) => {
    const actions = getActions(system);
    const network = createNetwork(system, progress.parameters);
    const learner = createLearner(network, random);
    const origin = {snapshot: core.saveState(), observation: null, recentPlaces: []};
    const archive = createCheckpointArchive(origin, random);
    let episode;
    let decision;
    let frameCount = 0;

    /** A snapshot holds no picture, so from the origin the agent first waits for a step to get an `observation`. */
    const decideAction = (observation) => {
        if (!observation) {
            return {observation, actionIndex: NO_BUTTONS_ACTION_INDEX};
        }

        const {probabilities, value} = network.predict(observation.features);
        const actionIndex = random.drawWeightedIndex(probabilities);

        return {observation, actionIndex, probability: probabilities[actionIndex], value};
    };

    const startEpisode = ({snapshot, observation, recentPlaces}) => {
        core.loadState(snapshot);
        episode = {recentPlaces: new Set(recentPlaces), stepCount: 0, stepLimit: BASE_EPISODE_STEPS, lastCheckpointStep: 0};
        decision = decideAction(observation);
    };

    const recordDiscovery = (observation) => {
        progress.placeCount++;
        episode.stepLimit = Math.min(episode.stepLimit + EXTRA_STEPS_PER_DISCOVERY, episode.stepCount + BASE_EPISODE_STEPS);

        if (episode.stepCount - episode.lastCheckpointStep >= MIN_STEPS_BETWEEN_CHECKPOINTS) {
            episode.lastCheckpointStep = episode.stepCount;
            archive.addCheckpoint({snapshot: core.saveState(), observation, recentPlaces: [...episode.recentPlaces]});
        }
    };

    const isEpisodeOver = () => episode.stepCount >= episode.stepLimit;

    const learnFromOutcome = (observation) => {
        const {actionIndex, probability, value} = decision;
        const {reward, isDiscovery} = visitPlace(progress.placeSet, episode.recentPlaces, observation.placeKey);

        progress.stepCount++;
        episode.stepCount++;
        recordReward(progress.rewardHistory, reward);

        if (isDiscovery) {
            recordDiscovery(observation);
        }

        learner.learnFromStep({features: decision.observation.features, actionIndex, probability, value, reward}, observation.features, isEpisodeOver());
    };

    const finishStep = (pixels) => {
        const observation = observePicture(system, pixels, decision.observation, decision.actionIndex);

        if (decision.observation) {
            learnFromOutcome(observation);
        }

        if (isEpisodeOver()) {
            startEpisode(archive.drawCheckpoint());
        } else {
            decision = decideAction(observation);
        }
    };

    const getButtons = () => actions[decision.actionIndex];

    /** Runs and returns one frame. The last frame of a step is drawn even without `video`. */
    const runFrame = ({video = false, audio = false} = {}) => {
        const isStepEnd = ++frameCount % FRAMES_PER_STEP === 0;

        core.setInput(getButtons());

        const frame = core.runFrame({video: video || isStepEnd, audio});

        if (isStepEnd) {
            finishStep(frame.pixels);
        }

        return frame;
    };

    startEpisode(origin);

    return {runFrame, getButtons};
};
