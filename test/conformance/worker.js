import {parentPort, workerData} from 'node:worker_threads';
import {createCore} from '../../modules/cores/index.js';
import {FRAME_DURATION_MS} from '../../src/interfaces/core.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {CHECKS, readSuiteScore} from './checks.js';
import {readRom} from './corpus.js';

const START_TIME = Date.UTC(2020, 0, 1);
const DEFAULT_EXTRA_HOLD_FRAMES = 3;
const EARLY_EXIT_CHECKS = ['serial', 'fibonacci'];

/** In the `keys` column, "30:A" is a short press from frame 30, and "30-90:A" a hold. */
const parsePresses = (keys) =>
    [...keys.matchAll(/(\d+)(?:-(\d+))?:(\w+)/g)].map(([, first, last, buttonName]) => ({
        firstFrame: Number(first),
        lastFrame: last ? Number(last) : Number(first) + DEFAULT_EXTRA_HOLD_FRAMES,
        mask: BUTTON[buttonName],
    }));

const getHeldMask = (presses, frameIndex) =>
    presses.filter(({firstFrame, lastFrame}) => frameIndex >= firstFrame && frameIndex <= lastFrame).reduce((heldMask, {mask}) => heldMask | mask, 0);

const runTestRom = (row) => {
    const presses = parsePresses(row.keys);
    const serialBytes = [];
    let frameIndex = 0;
    let frame = null;
    const core = createCore(row.system, {now: () => START_TIME + frameIndex * FRAME_DURATION_MS});

    const isPassing = () => CHECKS[row.check]({core, frame, serialBytes}, row.expect);

    const recordSerialByte = (value) => {
        serialBytes.push(value);

        return 0xff;
    };

    core.load(readRom(row));
    core.setLinkPeer(row.check === 'serial' ? {exchange: recordSerialByte} : null);

    for (; frameIndex < Number(row.frames); frameIndex++) {
        core.setInput(getHeldMask(presses, frameIndex));
        frame = core.runFrame({video: true, audio: false});

        if (EARLY_EXIT_CHECKS.includes(row.check) && isPassing()) {
            break;
        }
    }

    return {...row, isPassing: isPassing(), points: row.check === 'suitescore' ? readSuiteScore(frame) : 0};
};

parentPort.postMessage(workerData.map(runTestRom));
