import {encodeBatteryFile} from '../database/batteryFile.js';
import {runAllSteps} from '../lib/steps/runSteps.js';
import {captureState} from './saves/stateCapture.js';

const MAX_WARM_UP_FRAME_COUNT = 180;
const MAX_WARM_UP_MS = 1000;
const SILENT_FRAME = {samples: new Int16Array(1600), sampleRate: 48000};
const SILENT_FRAME_COUNT = 8;
const ENCODER_INPUT_BYTE_LENGTH = 128 * 1024;

/** Plays on from the present moment, unseen and unheard, and then returns to it. */
const warmUpCore = (session) => {
    const {core, rewindBuffer} = session.game;
    const {getTime} = session.host;
    const snapshot = core.saveState();
    const shownPixels = session.picture.getCurrent().pixels.slice();
    const deadline = getTime() + MAX_WARM_UP_MS;

    core.setLinkPeer(null);

    for (let frameIndex = 0; frameIndex < MAX_WARM_UP_FRAME_COUNT && getTime() < deadline; frameIndex++) {
        session.picture.presentNextFrame(core.runFrame().pixels);
        rewindBuffer.recordFrame();
    }

    core.loadState(snapshot);
    rewindBuffer.reset();
    session.picture.presentPixels(shownPixels);
    session.connectAccessory();
};

/** The first samples also open the audio device. */
const warmUpAudio = ({audio}) => {
    for (let frameIndex = 0; frameIndex < SILENT_FRAME_COUNT; frameIndex++) {
        audio.pushSamples(SILENT_FRAME.samples, SILENT_FRAME.sampleRate);
        audio.fadeOut();
    }
};

const warmUpEncoders = (session) => {
    encodeBatteryFile(session.game.rom.subarray(0, ENCODER_INPUT_BYTE_LENGTH));
    runAllSteps(captureState(session));
};

/** Code is many times slower until the engine has compiled it. Running it while the game loads keeps that cost out of the first frames and the first save. */
export const createWarmUpFeature = (session) => {
    session.on('coreCreate', (core) => core.warmUp?.());

    session.on('gameLoad', () => {
        warmUpAudio(session);
        warmUpCore(session);
        warmUpEncoders(session);
    });

    return {};
};
