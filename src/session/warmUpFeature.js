import {encodeBatteryFile} from '../database/batteryFile.js';
import {BUTTON} from '../lib/controls/buttons.js';
import {runAllSteps} from '../lib/steps/runSteps.js';
import {captureState} from './saves/stateCapture.js';

const MAX_WARM_UP_FRAME_COUNT = 600;
const MAX_WARM_UP_MS = 2500;

// A device that takes longer than this will also have late frames.
const SLOW_WARM_UP_MS = 700;

// The other frames are cheaper, so more of the game's code is reached in the time.
const FRAMES_PER_DRAWN_FRAME = 8;

// These take a game past its title screen, to the code that it plays with.
const BUTTON_CYCLE = [0, BUTTON.START, 0, BUTTON.A];
const FRAMES_PER_BUTTON = 4;

const SILENT_FRAME = {samples: new Int16Array(1600), sampleRate: 48000};
const SILENT_FRAME_COUNT = 8;
const ENCODER_INPUT_BYTE_LENGTH = 32 * 1024;

/** Plays on from the present moment, unseen and unheard, and then returns to it. */
const warmUpCore = (session) => {
    const {core, rewindBuffer} = session.game;
    const {getTime} = session.host;
    const snapshot = core.saveState();
    const shownPixels = session.picture.getCurrent().pixels.slice();
    const startTime = getTime();

    core.setLinkPeer(null);

    for (let frameIndex = 0; frameIndex < MAX_WARM_UP_FRAME_COUNT && getTime() - startTime < MAX_WARM_UP_MS; frameIndex++) {
        const isDrawn = frameIndex % FRAMES_PER_DRAWN_FRAME === 0;

        core.setInput(BUTTON_CYCLE[Math.floor(frameIndex / FRAMES_PER_BUTTON) % BUTTON_CYCLE.length]);

        const {pixels} = core.runFrame({video: isDrawn, audio: isDrawn});

        if (isDrawn) {
            session.picture.presentNextFrame(pixels);
            rewindBuffer.recordFrame();
        }
    }

    if (getTime() - startTime > SLOW_WARM_UP_MS) {
        session.audio.maximizeLatency();
    }

    core.setInput(0);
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
    let areEncodersWarm = false;

    session.on('coreCreate', (core) => core.warmUp?.());

    session.on('gameLoad', () => {
        warmUpAudio(session);
        warmUpCore(session);

        if (!areEncodersWarm) {
            warmUpEncoders(session);
            areEncodersWarm = true;
        }
    });

    return {};
};
