import {FRAME_CYCLES} from '../display/timing.js';
import {createDriver} from './driver.js';
import {changePicture, fillVideoMemory} from './picture.js';
import {changeSound} from './sound.js';

/** It does not divide the line count, so steps end at any point of a line. */
const STEPS_PER_FRAME = 37;

const CHANGING = {video: true, audio: true, changesPicture: true};
const STILL = {video: true, audio: true, changesPicture: false};
const SKIPPED = {video: false, audio: false, changesPicture: true};

/** Each kind of frame comes early, before the engine optimizes. The rest make the code hot enough for it to do so. */
const FRAMES = [CHANGING, STILL, STILL, SKIPPED, ...new Array(12).fill(CHANGING)];

/**
 * Drives video, sound, DMA and the timers with seeded random accesses while the CPU is halted, and so replaces any loaded game.
 * An engine optimizes only the paths that it has seen. Without this, a game's first use of each feature costs it several frames.
 * `core` has `load`, `runCycles`, `read` and `write`.
 */
export const warmUpDevices = (core) => {
    const driver = createDriver(core);

    fillVideoMemory(driver);

    for (const frame of FRAMES) {
        do {
            changeSound(driver);

            if (frame.changesPicture) {
                changePicture(driver);
            }
        } while (!core.runCycles(FRAME_CYCLES / STEPS_PER_FRAME, frame).frameEnded);
    }
};
