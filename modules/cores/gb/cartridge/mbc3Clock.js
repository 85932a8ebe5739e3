import {machine, times} from '../activeMachine.js';
import * as TIME from '../fields/time.js';
import * as WALL_TIME from '../fields/wallTime.js';
import {SECOND_MILLISECONDS, countElapsedPeriods, createFooterView, getWallTime, loadTimestamp, writeTimestamp} from './wallTime.js';

// `machine.mapperMemory` holds the five running registers, then their latched copies.

const [SECONDS, MINUTES, HOURS, DAY_LOW, CONTROL] = [0, 1, 2, 3, 4];
const CONTROL_BIT = {DAY_HIGH: 0x01, HALT: 0x40, DAY_OVERFLOW: 0x80};
const REGISTER_MASKS = [0x3f, 0x3f, 0x1f, 0xff, 0xc1];
const DAY_COUNT = 512;

export const CLOCK_REGISTER_COUNT = REGISTER_MASKS.length;

const TIMESTAMP_OFFSET = 40;
const FOOTER_BYTE_LENGTH = 48;
const SHORT_FOOTER_BYTE_LENGTH = 44;

const isHalted = (registers) => (registers[CONTROL] & CONTROL_BIT.HALT) !== 0;

/** Adds `count` and returns the carry. A value at or above `modulus` first wraps at the register's width, with no carry. */
const addToRegister = (registers, index, modulus, count) => {
    const width = REGISTER_MASKS[index] + 1;
    const total = registers[index] - (registers[index] >= modulus ? width : 0) + count;

    registers[index] = total < 0 ? total + width : total % modulus;

    return Math.max(0, Math.floor(total / modulus));
};

const addSeconds = (registers, secondCount) => {
    const minuteCount = addToRegister(registers, SECONDS, 60, secondCount);
    const hourCount = addToRegister(registers, MINUTES, 60, minuteCount);
    const day = addToRegister(registers, HOURS, 24, hourCount) + registers[DAY_LOW] + ((registers[CONTROL] & CONTROL_BIT.DAY_HIGH) << 8);

    registers[DAY_LOW] = day;
    registers[CONTROL] = (registers[CONTROL] & ~CONTROL_BIT.DAY_HIGH) | ((day >> 8) & CONTROL_BIT.DAY_HIGH) | (day >= DAY_COUNT ? CONTROL_BIT.DAY_OVERFLOW : 0);
};

/** Brings `registers` up to `time`, and returns the wall time of their last tick. */
const advanceRegisters = (registers, time) => {
    const secondCount = isHalted(registers) ? 0 : countElapsedPeriods(time, SECOND_MILLISECONDS);

    addSeconds(registers, secondCount);

    return machine.wallTimes[WALL_TIME.REFERENCE] + secondCount * SECOND_MILLISECONDS;
};

const syncClock = (time) => {
    machine.wallTimes[WALL_TIME.REFERENCE] = advanceRegisters(machine.mapperMemory, time);
};

export const latchClock = (time) => {
    syncClock(time);
    machine.mapperMemory.copyWithin(CLOCK_REGISTER_COUNT, 0, CLOCK_REGISTER_COUNT);
};

export const readClockRegister = (index) => machine.mapperMemory[CLOCK_REGISTER_COUNT + index];

/** A halt keeps the fraction of the current second, and a write to the seconds clears it. */
export const writeClockRegister = (index, value, time) => {
    const {mapperMemory, wallTimes} = machine;
    const wallTime = getWallTime(time);

    syncClock(time);

    if (index === SECONDS) {
        wallTimes[WALL_TIME.REFERENCE] = wallTime;
    } else if (isHalted(mapperMemory)) {
        wallTimes[WALL_TIME.REFERENCE] += wallTime - wallTimes[WALL_TIME.HALT_START];
    }

    wallTimes[WALL_TIME.HALT_START] = wallTime;
    machine.hasSaveChanged ||= mapperMemory[index] !== (value & REGISTER_MASKS[index]);
    mapperMemory[index] = value & REGISTER_MASKS[index];
};

/** The common footer: ten 32-bit registers, then the Unix time in 64 or 32 bits. */
export const MBC3_CLOCK = {
    footerByteLengths: [FOOTER_BYTE_LENGTH, SHORT_FOOTER_BYTE_LENGTH],
    createFooter: () => {
        const footer = new Uint8Array(FOOTER_BYTE_LENGTH);
        const view = createFooterView(footer);
        const registers = machine.mapperMemory.slice(0, 2 * CLOCK_REGISTER_COUNT);

        writeTimestamp(view, TIMESTAMP_OFFSET, advanceRegisters(registers, times[TIME.FRAME_START]));
        registers.forEach((value, index) => view.setUint32(index * 4, value, true));

        return footer;
    },
    loadFooter: (footer) => {
        for (let index = 0; index < 2 * CLOCK_REGISTER_COUNT; index++) {
            machine.mapperMemory[index] = footer[index * 4] & REGISTER_MASKS[index % CLOCK_REGISTER_COUNT];
        }

        loadTimestamp(createFooterView(footer), TIMESTAMP_OFFSET);
        machine.wallTimes[WALL_TIME.HALT_START] = machine.wallTimes[WALL_TIME.REFERENCE];
    },
};
