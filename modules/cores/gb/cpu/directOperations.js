import * as ADDRESS from '../constants/address.js';
import {PAGE_MASK, PAGE_SHIFT} from '../constants/memory.js';
import {IDLE, SP, emitStore} from './microOperations.js';

// The operations of `busOperations.js` for ROM, work RAM and high RAM, where an access has no side effect.
// At any other address they abandon the instruction, before it has changed anything, and the interpreter runs its bus form.

const USE_BUS = 'break needsBus;';

const emitLookup = (offsets, address) => `
    address = ${address};
    index = (address + ${offsets}[address >> ${PAGE_SHIFT}]) | 0;
    if (index < 0) {${USE_BUS}}`;

/** From high RAM up, the carry selects `HIGH_RAM_PAGE`. The word must end before the last byte of its page, which there is IE. */
const emitStackLookup = (offsets, address) => `
    address = ${address};
    index = (address + ${offsets}[(address >> ${PAGE_SHIFT}) + ((address + ${0x10000 - ADDRESS.HIGH_RAM}) >> 16)]) | 0;
    if ((index | (${PAGE_MASK - 2} - (address & ${PAGE_MASK}))) < 0) {${USE_BUS}}`;

const LOAD = `value = directMemory[index]; ${IDLE}`;

export const emitRead = (address) => emitLookup('readOffsets', address) + LOAD;

export const emitReadBeforeWrite = (address) => emitLookup('writeOffsets', address) + LOAD;

export const emitWriteBack = (value) => emitStore('directMemory[index]', value);

export const emitWrite = (address, value) => emitLookup('writeOffsets', address) + emitWriteBack(value);

export const emitWriteWord = () => USE_BUS;

export const emitSteppedRead = (pair, step) => `${emitRead(pair)} ${pair} = address + ${step};`;

export const emitAddressStep = (pair, step) => `
    address = ${pair};
    if (address >> 8 === ${ADDRESS.OAM >> 8}) {${USE_BUS}}
    ${pair} = address + ${step};
    ${IDLE}`;

export const emitPush = (word) => `
    ${emitStackLookup('writeOffsets', `(${SP} - 2) & 0xffff`)}
    ${SP} = address;
    result = ${word};
    ${IDLE}
    ${emitStore('directMemory[(index + 1) | 0]', 'result >> 8')}
    ${emitStore('directMemory[index]', 'result & 0xff')}`;

export const emitPop = (delay = '') => `
    ${emitStackLookup('readOffsets', SP)}
    ${SP} = address + 2;
    result = directMemory[index] | (directMemory[(index + 1) | 0] << 8);
    ${delay} ${IDLE} ${IDLE}`;
