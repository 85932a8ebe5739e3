import {machine, mapper, times} from '../activeMachine.js';
import * as MAPPER from '../fields/mapper.js';
import * as TIME from '../fields/time.js';
import * as WALL_TIME from '../fields/wallTime.js';
import {unpackNibbles} from './banks.js';
import {countElapsedPeriods, createFooterView, getWallTime, loadTimestamp, writeTimestamp} from './wallTime.js';

// `machine.mapperMemory` holds the clock chip's 256 nibbles. A time is a 12-bit minute of the day, then a 12-bit day.

const COMMAND = {READ: 1, WRITE: 2, WRITE_AND_ADVANCE: 3, SET_INDEX_LOW: 4, SET_INDEX_HIGH: 5, EXTENDED: 6};
const EXTENDED_COMMAND = {GET_TIME: 0, SET_TIME: 1, GET_STATUS: 2};
const LOCATION = {TRANSFER: 0x00, CURRENT_TIME: 0x10};
const COUNTER_NIBBLES = 3;
const TIME_NIBBLES = 2 * COUNTER_NIBBLES;
const DAY_MINUTES = 1440;
const MINUTE_MILLISECONDS = 60000;

const TIMESTAMP_OFFSET = 128;
const FOOTER_BYTE_LENGTH = 136;
const SHORT_FOOTER = {BYTE_LENGTH: 17, TIMESTAMP: 0, MINUTE: 8, DAY: 10};

const readCounter = (memory, index) => memory[index] | (memory[index + 1] << 4) | (memory[index + 2] << 8);

const writeCurrentTime = (memory, minuteCount) => {
    const counters = (minuteCount % DAY_MINUTES) | (Math.floor(minuteCount / DAY_MINUTES) << 12);

    for (let nibble = 0; nibble < TIME_NIBBLES; nibble++) {
        memory[LOCATION.CURRENT_TIME + nibble] = (counters >> (nibble * 4)) & 0x0f;
    }
};

/** Brings the time in `memory` up to `time`, and returns the wall time of its last tick. */
const advanceTime = (memory, time) => {
    const elapsedMinutes = countElapsedPeriods(time, MINUTE_MILLISECONDS);
    const day = readCounter(memory, LOCATION.CURRENT_TIME + COUNTER_NIBBLES);

    writeCurrentTime(memory, day * DAY_MINUTES + readCounter(memory, LOCATION.CURRENT_TIME) + elapsedMinutes);

    return machine.wallTimes[WALL_TIME.REFERENCE] + elapsedMinutes * MINUTE_MILLISECONDS;
};

const executeExtendedCommand = (command, time) => {
    const {mapperMemory, wallTimes} = machine;

    if (command === EXTENDED_COMMAND.GET_TIME) {
        mapperMemory.copyWithin(LOCATION.TRANSFER, LOCATION.CURRENT_TIME, LOCATION.CURRENT_TIME + TIME_NIBBLES);
    } else if (command === EXTENDED_COMMAND.SET_TIME) {
        mapperMemory.copyWithin(LOCATION.CURRENT_TIME, LOCATION.TRANSFER, LOCATION.TRANSFER + TIME_NIBBLES);
        wallTimes[WALL_TIME.REFERENCE] = getWallTime(time);
        machine.hasSaveChanged = true;
    } else if (command === EXTENDED_COMMAND.GET_STATUS) {
        mapper[MAPPER.RESPONSE] = 1;
    }
};

export const executeClockCommand = (time) => {
    const {mapperMemory, wallTimes} = machine;
    const command = mapper[MAPPER.COMMAND] >> 4;
    const argument = mapper[MAPPER.COMMAND] & 0x0f;
    const index = mapper[MAPPER.ACCESS_INDEX];

    wallTimes[WALL_TIME.REFERENCE] = advanceTime(mapperMemory, time);

    switch (command) {
        case COMMAND.READ:
            mapper[MAPPER.RESPONSE] = mapperMemory[index];
            mapper[MAPPER.ACCESS_INDEX] = (index + 1) & 0xff;
            break;
        case COMMAND.WRITE:
        case COMMAND.WRITE_AND_ADVANCE:
            machine.hasSaveChanged ||= mapperMemory[index] !== argument;
            mapperMemory[index] = argument;
            mapper[MAPPER.ACCESS_INDEX] = command === COMMAND.WRITE ? index : (index + 1) & 0xff;
            break;
        case COMMAND.SET_INDEX_LOW:
            mapper[MAPPER.ACCESS_INDEX] = (index & 0xf0) | argument;
            break;
        case COMMAND.SET_INDEX_HIGH:
            mapper[MAPPER.ACCESS_INDEX] = (index & 0x0f) | (argument << 4);
            break;
        case COMMAND.EXTENDED:
            executeExtendedCommand(argument, time);
            break;
    }
};

/** The footer is the chip's memory, two nibbles a byte, then the Unix time. The short form has only the time. */
export const HUC3_CLOCK = {
    footerByteLengths: [FOOTER_BYTE_LENGTH, SHORT_FOOTER.BYTE_LENGTH],
    createFooter: () => {
        const footer = new Uint8Array(FOOTER_BYTE_LENGTH);
        const memory = machine.mapperMemory.slice();

        writeTimestamp(createFooterView(footer), TIMESTAMP_OFFSET, advanceTime(memory, times[TIME.FRAME_START]));
        memory.forEach((nibble, index) => {
            footer[index >> 1] |= nibble << ((index & 1) * 4);
        });

        return footer;
    },
    loadFooter: (footer) => {
        const view = createFooterView(footer);

        if (footer.length === FOOTER_BYTE_LENGTH) {
            machine.mapperMemory.set(unpackNibbles(footer.subarray(0, TIMESTAMP_OFFSET)));
            loadTimestamp(view, TIMESTAMP_OFFSET);
        } else {
            writeCurrentTime(machine.mapperMemory, view.getUint16(SHORT_FOOTER.DAY, true) * DAY_MINUTES + view.getUint16(SHORT_FOOTER.MINUTE, true));
            loadTimestamp(view, SHORT_FOOTER.TIMESTAMP);
        }
    },
};
