import {encodeStateFileInSteps} from '../../database/stateFile.js';
import {runAllSteps, runStepsInSlices} from '../../lib/steps/runSteps.js';

/**
 * Copies the machine and its picture synchronously, and resolves to them as a save.
 * With `isIncremental` the encoding is spread over many tasks, so that a running game misses no frame.
 */
export const captureState = async (session, {isIncremental = false} = {}) => {
    const {core, batteryWriter} = session.game;
    const stateSteps = encodeStateFileInSteps(core, core.saveState(), batteryWriter.getLineage());
    const screenshotSteps = session.picture.captureScreenshot();

    function* encodeSaveInSteps() {
        return {...(yield* stateSteps), screenshotBase64: yield* screenshotSteps};
    }

    return isIncremental ? runStepsInSlices(encodeSaveInSteps(), session.host) : runAllSteps(encodeSaveInSteps());
};
