import * as IO from './constants/io.js';
import * as KEY1 from './constants/key1.js';
import * as TIME from './fields/time.js';
import {clockSerialOnDividerReset, scheduleSerial} from './serial.js';
import {clockTimerOnDividerReset, scheduleTimer} from './timer.js';
import {COLOR_TIMING, DOUBLE_SPEED_TIMING, MONOCHROME_TIMING, convertToDots} from './timing.js';
import {delayVideo} from './video/control.js';

export const isDoubleSpeed = ({io}) => (io[IO.KEY1] & KEY1.DOUBLE_SPEED) !== 0;

export const selectTiming = (machine) => {
    const normalTiming = machine.isColor ? COLOR_TIMING : MONOCHROME_TIMING;

    machine.timing = isDoubleSpeed(machine) ? DOUBLE_SPEED_TIMING : normalTiming;
};

const restartDivider = (machine, time, isStop) => {
    clockTimerOnDividerReset(machine, time, isStop);
    clockSerialOnDividerReset(machine, time);
    machine.times[TIME.DIVIDER_RESET] = time;
    selectTiming(machine);
    scheduleTimer(machine);
    scheduleSerial(machine);
};

export const resetDivider = (machine, time) => {
    restartDivider(machine, time, false);
    machine.sound.resetDivider(convertToDots(time));
};

export const switchSpeed = (machine, time) => {
    machine.io[IO.KEY1] = (machine.io[IO.KEY1] ^ KEY1.DOUBLE_SPEED) & ~KEY1.SWITCH_ARMED;
    restartDivider(machine, time, true);
    machine.sound.switchSpeed(convertToDots(time), isDoubleSpeed(machine));
    delayVideo(machine, machine.timing.speedSwitchVideoShift);
};
