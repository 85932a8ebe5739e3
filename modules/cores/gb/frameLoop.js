import {NO_SAMPLES} from '../shared/frameResult.js';
import {machine, mapper, serial, system, times} from './activeMachine.js';
import {setVideoObserved} from './bus/directAccess.js';
import {runCpu} from './cpu/control.js';
import * as MAPPER from './fields/mapper.js';
import * as SERIAL from './fields/serial.js';
import * as SYSTEM from './fields/system.js';
import * as TIME from './fields/time.js';
import * as WALL_TIME from './fields/wallTime.js';
import {rebaseClock} from './scheduler.js';
import {requestPeerReply, syncSerial} from './serial.js';
import {syncTimer} from './timer.js';
import {FRAME_TICKS, TICKS_PER_DOT, convertToDots} from './timing.js';
import {syncVideo} from './video/lineCounter.js';

/** Longer than any frame, even one in which the display is switched on. */
export const MAX_RUN_DOTS = convertToDots(4 * FRAME_TICKS);

/** Devices may lag this far behind the processor, and rebasing by a multiple of it keeps every clock phase. */
const REBASE_TICKS = 16;

const openFrame = () => {
    system[SYSTEM.IS_FRAME_OPEN] = 1;
    times[TIME.FRAME_START] = times[TIME.NOW];

    if (machine.cartridge.hasClock) {
        machine.wallTimes[WALL_TIME.FRAME_START] = machine.host.now();
    }
};

const openOutput = (options) => {
    machine.isOutputOpen = true;
    machine.isDrawing = options?.video ?? true;
    machine.hasMotorRun = mapper[MAPPER.IS_MOTOR_ON] === 1;
    machine.sound.beginFrame(convertToDots(times[TIME.NOW]), options?.audio ?? true);
};

/** Returns the frame's samples. */
const closeFrame = () => {
    const time = times[TIME.NOW];
    const delta = (time - REBASE_TICKS) & -REBASE_TICKS;
    const samples = machine.sound.endFrame(convertToDots(time));

    syncTimer(delta);
    syncSerial(delta);
    rebaseClock(delta);
    machine.sound.rebase(convertToDots(delta));
    system[SYSTEM.IS_FRAME_OPEN] = 0;
    machine.isOutputOpen = false;
    machine.hasFrameEnded = false;
    machine.host.verticalBlankHook?.();

    return samples;
};

/** Runs for `dotCount` dots, to the end of the frame, or until the link peer makes the machine wait, and fills `result`. */
export const runMachine = (dotCount, options, result) => {
    const startTime = times[TIME.NOW];
    const isWholeFrame = dotCount >= MAX_RUN_DOTS;

    if (!system[SYSTEM.IS_FRAME_OPEN]) {
        openFrame();
    }

    if (!machine.isOutputOpen) {
        openOutput(options);
    }

    if (serial[SERIAL.IS_WAITING]) {
        requestPeerReply();
    }

    setVideoObserved(machine.isDrawing || !isWholeFrame);
    runCpu(startTime + Math.ceil(Math.min(dotCount, MAX_RUN_DOTS)) * TICKS_PER_DOT);

    // A wait exposes the state in mid-frame, so the video unit catches up with the last access, drawn or not.
    if (isWholeFrame && serial[SERIAL.IS_WAITING]) {
        syncVideo(times[TIME.NOW] - machine.timing.cycle);
    }

    result.cyclesRun = convertToDots(times[TIME.NOW] - startTime);
    result.frameEnded = machine.hasFrameEnded;
    result.samples = result.frameEnded ? closeFrame() : NO_SAMPLES;
    result.pixels = machine.screen.frontPixels;
    result.rumble = machine.hasMotorRun;
    result.waiting = serial[SERIAL.IS_WAITING] === 1;
    result.batteryChanged = result.frameEnded && machine.hasSaveChanged && machine.cartridge.hasSave;
    machine.hasSaveChanged &&= !result.frameEnded;

    return result;
};
