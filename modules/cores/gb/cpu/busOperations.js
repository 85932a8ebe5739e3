import * as ADDRESS from '../constants/address.js';
import {CURRENT_TIME, IDLE, SP} from './microOperations.js';

// The machine cycles that access memory, as JavaScript source that works at any address.
// A read leaves its byte in `value`, and a read or write leaves its address in `address`.

/** A loop that writes to a device is never skipped. */
const END_POLLING = 'stableTicks[0] = 0;';

export const emitRead = (address, busFunction = 'readBus') => `address = ${address}; value = ${busFunction}(address, ${CURRENT_TIME}); ${IDLE}`;

/** The read of a read-modify-write, which `emitWriteBack` completes. */
export const emitReadBeforeWrite = emitRead;

export const emitWriteBack = (value) => `writeBus(address, ${value}, ${CURRENT_TIME}); ${END_POLLING} ${IDLE}`;

export const emitWrite = (address, value) => `address = ${address}; ${emitWriteBack(value)}`;

export const emitWriteWord = (address, word) => emitWrite(address, `${word} & 0xff`) + emitWrite('(address + 1) & 0xffff', `${word} >> 8`);

/** A read while the same pair is incremented or decremented, which corrupts OAM in a way of its own. */
export const emitSteppedRead = (pair, step) => `${emitRead(pair, 'readBusWhileStepping')} ${pair} = address + ${step};`;

/** The increment unit drives the address bus, so stepping a pair that points into OAM acts as a write there. */
export const emitAddressStep = (pair, step) => `
    address = ${pair};
    ${pair} = address + ${step};
    if (address >> 8 === ${ADDRESS.OAM >> 8}) {
        corruptOamByWrite(${CURRENT_TIME});
        ${END_POLLING}
    }
    ${IDLE}`;

export const emitPush = (word) => `
    ${emitAddressStep(SP, -2)}
    ${emitWrite('(address - 1) & 0xffff', `${word} >> 8`)}
    ${emitWrite('(address - 1) & 0xffff', `${word} & 0xff`)}`;

/** Leaves the word in `result`. The cycles in `delay` come before the first read. */
export const emitPop = (delay = '') => `
    ${delay}
    ${emitSteppedRead(SP, 2)}
    result = value;
    ${emitRead('(address + 1) & 0xffff')}
    result |= value << 8;`;
