import {encodeStateFileInSteps} from '../../database/stateFile.js';

/** Copies the machine and its picture now, and returns a generator whose result is the two as a save. */
export const captureState = (session, snapshot = session.game.core.saveState()) => {
    const {core, batteryWriter} = session.game;
    const stateSteps = encodeStateFileInSteps(core, snapshot, batteryWriter.getLineage());
    const screenshotSteps = session.picture.captureScreenshot();

    function* encodeSaveInSteps() {
        return {...(yield* stateSteps), screenshotBase64: yield* screenshotSteps};
    }

    return encodeSaveInSteps();
};
