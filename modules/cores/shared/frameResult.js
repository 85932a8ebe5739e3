import {SAMPLE_RATE} from './sound/stepSynthesizer.js';

export const NO_SAMPLES = new Int16Array(0);

/** Creates the object that a core's `runFrame` and `runCycles` fill and return on every call. */
export const createFrameResult = (width, height) => ({
    width,
    height,
    pixels: null,
    samples: NO_SAMPLES,
    sampleRate: SAMPLE_RATE,
    batteryChanged: false,
    rumble: false,
    waiting: false,
    frameEnded: false,
    cyclesRun: 0,
});
