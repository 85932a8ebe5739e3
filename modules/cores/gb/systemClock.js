import {io, machine, times} from './activeMachine.js';
import * as IO from './constants/io.js';
import * as KEY1 from './constants/key1.js';
import * as TIME from './fields/time.js';
import {clockSerialOnDividerReset, scheduleSerial} from './serial.js';
import {clockTimerOnDividerReset, scheduleTimer} from './timer.js';
import {COLOR_TIMING, DOUBLE_SPEED_TIMING, MONOCHROME_TIMING, convertToDots} from './timing.js';
import {delayVideo} from './video/control.js';

export const isDoubleSpeed = () => (io[IO.KEY1] & KEY1.DOUBLE_SPEED) !== 0;

export const selectTiming = () => {
    const normalTiming = machine.isColor ? COLOR_TIMING : MONOCHROME_TIMING;

    machine.timing = isDoubleSpeed() ? DOUBLE_SPEED_TIMING : normalTiming;
};

const restartDivider = (time, isStop) => {
    clockTimerOnDividerReset(time, isStop);
    clockSerialOnDividerReset(time);
    times[TIME.DIVIDER_RESET] = time;
    selectTiming();
    scheduleTimer();
    scheduleSerial();
};

export const resetDivider = (time) => {
    restartDivider(time, false);
    machine.sound.resetDivider(convertToDots(time));
};

export const switchSpeed = (time) => {
    io[IO.KEY1] = (io[IO.KEY1] ^ KEY1.DOUBLE_SPEED) & ~KEY1.SWITCH_ARMED;
    restartDivider(time, true);
    machine.sound.switchSpeed(convertToDots(time), isDoubleSpeed());
    delayVideo(machine.timing.speedSwitchVideoShift);
};
