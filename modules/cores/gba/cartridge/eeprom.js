import {defineArrayPart, defineFieldPart, defineFields} from '../../shared/machineState.js';
import {SAVE_BYTE_LENGTHS, SAVE_TYPE} from './saveTypes.js';

// A request is a start bit, a direction bit, a block address, the block's data if it is a write, and a stop bit.
const HEADER_BITS = 2;
const STOP_BITS = 1;
const SHORT_ADDRESS_BITS = 6;
const LONG_ADDRESS_BITS = 14;
const BLOCK_BYTES = 8;
const BLOCK_BITS = BLOCK_BYTES * 8;
const REPLY_BITS = 4 + BLOCK_BITS;
const READY = 1;

const FIELD = defineFields(['REQUEST_LENGTH', 'REPLY_ADDRESS', 'REMAINING_REPLY_BITS']);

export const EEPROM_STATE_PART = defineFieldPart(FIELD);
export const EEPROM_REQUEST_PART = defineArrayPart(Uint8Array, HEADER_BITS + LONG_ADDRESS_BITS + BLOCK_BITS + STOP_BITS);

/** A 512-byte or 8 KiB serial EEPROM. Nothing in a ROM says which, so the size is taken from the length of the game's requests. */
export const createEeprom = (state, requestBits, saveMemory) => {
    const isReadRequest = () => requestBits[1] === 1;

    /** The address width that the request would have if it ended now. */
    const getAddressBitCount = () => state[FIELD.REQUEST_LENGTH] - HEADER_BITS - STOP_BITS - (isReadRequest() ? 0 : BLOCK_BITS);

    const decodeBits = (start, bitCount) => {
        let value = 0;

        for (let index = start; index < start + bitCount; index++) {
            value = (value << 1) | requestBits[index];
        }

        return value;
    };

    const finishRequest = () => {
        const addressBitCount = getAddressBitCount();

        state[FIELD.REQUEST_LENGTH] = 0;

        if (addressBitCount !== SHORT_ADDRESS_BITS && addressBitCount !== LONG_ADDRESS_BITS) {
            return;
        }

        const isLarge = addressBitCount === LONG_ADDRESS_BITS || saveMemory.getType() === SAVE_TYPE.EEPROM_8K;

        saveMemory.confirmType(isLarge ? SAVE_TYPE.EEPROM_8K : SAVE_TYPE.EEPROM_512);

        const address = (decodeBits(HEADER_BITS, addressBitCount) * BLOCK_BYTES) % SAVE_BYTE_LENGTHS[saveMemory.getType()];

        if (isReadRequest()) {
            state[FIELD.REPLY_ADDRESS] = address;
            state[FIELD.REMAINING_REPLY_BITS] = REPLY_BITS;
        } else {
            for (let index = 0; index < BLOCK_BYTES; index++) {
                saveMemory.writeByte(address + index, decodeBits(HEADER_BITS + addressBitCount + index * 8, 8));
            }
        }
    };

    const writeBit = (value) => {
        if (state[FIELD.REQUEST_LENGTH] === 0 && (value & 1) === 0) {
            return;
        }

        requestBits[state[FIELD.REQUEST_LENGTH]++] = value & 1;
        state[FIELD.REMAINING_REPLY_BITS] = 0;

        const isKnownShortWrite = !isReadRequest() && saveMemory.isTypeConfirmed() && saveMemory.getType() === SAVE_TYPE.EEPROM_512;

        if (getAddressBitCount() >= (isKnownShortWrite ? SHORT_ADDRESS_BITS : LONG_ADDRESS_BITS)) {
            finishRequest();
        }
    };

    const readBit = () => {
        // Games read after every request, for the data or for the ready bit, which shows where a short request ended.
        if (state[FIELD.REQUEST_LENGTH] > 0) {
            finishRequest();
        }

        if (state[FIELD.REMAINING_REPLY_BITS] === 0) {
            return READY;
        }

        const bitIndex = BLOCK_BITS - state[FIELD.REMAINING_REPLY_BITS]--;

        return bitIndex < 0 ? 0 : (saveMemory.readByte(state[FIELD.REPLY_ADDRESS] + (bitIndex >> 3)) >> (7 - (bitIndex & 7))) & 1;
    };

    return {readBit, writeBit};
};
