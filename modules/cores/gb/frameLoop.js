import {NO_SAMPLES} from '../shared/frameResult.js';
import {activateMachine} from './bus/directAccess.js';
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

/** Longer than any frame, even one in which the display is switched on. */
export const MAX_RUN_DOTS = convertToDots(4 * FRAME_TICKS);

/** Devices may lag this far behind the processor, and rebasing by a multiple of it keeps every clock phase. */
const REBASE_TICKS = 16;

const openFrame = (machine) => {
    machine.system[SYSTEM.IS_FRAME_OPEN] = 1;
    machine.times[TIME.FRAME_START] = machine.times[TIME.NOW];

    if (machine.cartridge.hasClock) {
        machine.wallTimes[WALL_TIME.FRAME_START] = machine.host.now();
    }
};

const openOutput = (machine, options) => {
    machine.isOutputOpen = true;
    machine.isDrawing = options?.video ?? true;
    machine.hasMotorRun = machine.mapper[MAPPER.IS_MOTOR_ON] === 1;
    machine.sound.beginFrame(convertToDots(machine.times[TIME.NOW]), options?.audio ?? true);
};

/** Returns the frame's samples. */
const closeFrame = (machine) => {
    const time = machine.times[TIME.NOW];
    const delta = (time - REBASE_TICKS) & -REBASE_TICKS;
    const samples = machine.sound.endFrame(convertToDots(time));

    syncTimer(machine, delta);
    syncSerial(machine, delta);
    rebaseClock(machine, delta);
    machine.sound.rebase(convertToDots(delta));
    machine.system[SYSTEM.IS_FRAME_OPEN] = 0;
    machine.isOutputOpen = false;
    machine.hasFrameEnded = false;
    machine.host.verticalBlankHook?.();

    return samples;
};

/** Runs for `dotCount` dots, to the end of the frame, or until the link peer makes the machine wait, and fills `result`. */
export const runMachine = (machine, dotCount, options, result) => {
    const {serial, times} = machine;
    const startTime = times[TIME.NOW];

    if (!machine.system[SYSTEM.IS_FRAME_OPEN]) {
        openFrame(machine);
    }

    if (!machine.isOutputOpen) {
        openOutput(machine, options);
    }

    if (serial[SERIAL.IS_WAITING]) {
        requestPeerReply(machine);
    }

    activateMachine(machine);
    runCpu(machine, startTime + Math.ceil(Math.min(dotCount, MAX_RUN_DOTS)) * TICKS_PER_DOT);
    result.cyclesRun = convertToDots(times[TIME.NOW] - startTime);
    result.frameEnded = machine.hasFrameEnded;
    result.samples = result.frameEnded ? closeFrame(machine) : NO_SAMPLES;
    result.pixels = machine.screen.frontPixels;
    result.rumble = machine.hasMotorRun;
    result.waiting = serial[SERIAL.IS_WAITING] === 1;
    result.batteryChanged = result.frameEnded && machine.hasSaveChanged && machine.cartridge.hasSave;
    machine.hasSaveChanged &&= !result.frameEnded;

    return result;
};
