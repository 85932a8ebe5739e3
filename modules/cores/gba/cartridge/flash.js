import {defineFieldPart, defineFields} from '../../shared/machineState.js';
import {ERASED_BYTE, SAVE_BYTE_LENGTHS, SAVE_TYPE} from './saveTypes.js';

const FIELD = defineFields(['UNLOCK_STEP', 'PENDING_COMMAND', 'IS_IDENTIFYING', 'BANK']);

export const FLASH_STATE_PART = defineFieldPart(FIELD);

const COMMAND = Object.freeze({
    NONE: 0,
    ERASE_CHIP: 0x10,
    ERASE_SECTOR: 0x30,
    PREPARE_ERASE: 0x80,
    IDENTIFY: 0x90,
    PROGRAM: 0xa0,
    SELECT_BANK: 0xb0,
    RESET: 0xf0,
});
const COMMAND_OFFSET = 0x5555;
const UNLOCK_SEQUENCE = [
    {offset: COMMAND_OFFSET, value: 0xaa},
    {offset: 0x2aaa, value: 0x55},
];
const BANK_BYTE_LENGTH = 0x10000;
const SECTOR_BYTE_LENGTH = 0x1000;

// Manufacturer and device codes.
const PANASONIC_64K_ID = [0x32, 0x1b];
const SANYO_128K_ID = [0x62, 0x13];

const isUnlockWrite = (step, offset, value) => offset === UNLOCK_SEQUENCE[step].offset && value === UNLOCK_SEQUENCE[step].value;

/** True for the writes with which a Flash driver can begin. */
export const isFlashCommandStart = (offset, value) => isUnlockWrite(0, offset, value) || (offset === COMMAND_OFFSET && value === COMMAND.RESET);

/** A 64 or 128 KiB Flash chip. Programming and erasing complete at once. */
export const createFlash = (state, saveMemory) => {
    const getMemoryIndex = (offset) => state[FIELD.BANK] * BANK_BYTE_LENGTH + offset;

    const eraseRange = (start, byteLength) => {
        for (let index = start; index < start + byteLength; index++) {
            saveMemory.writeByte(index, ERASED_BYTE);
        }
    };

    const selectBank = (bank) => {
        if (bank === 1) {
            saveMemory.confirmType(SAVE_TYPE.FLASH_128K);
        }

        state[FIELD.BANK] = saveMemory.getType() === SAVE_TYPE.FLASH_128K ? bank : 0;
    };

    const runCommand = (offset, command, isErasePrepared) => {
        if (isErasePrepared && command === COMMAND.ERASE_SECTOR) {
            eraseRange(getMemoryIndex(offset & -SECTOR_BYTE_LENGTH), SECTOR_BYTE_LENGTH);
        } else if (offset !== COMMAND_OFFSET) {
            return;
        } else if (isErasePrepared && command === COMMAND.ERASE_CHIP) {
            eraseRange(0, SAVE_BYTE_LENGTHS[saveMemory.getType()]);
        } else if (command === COMMAND.IDENTIFY) {
            state[FIELD.IS_IDENTIFYING] = 1;
        } else {
            state[FIELD.PENDING_COMMAND] = command;
        }
    };

    const readByte = (offset) => {
        if (state[FIELD.IS_IDENTIFYING] && offset < 2) {
            return (saveMemory.getType() === SAVE_TYPE.FLASH_128K ? SANYO_128K_ID : PANASONIC_64K_ID)[offset];
        }

        return saveMemory.readByte(getMemoryIndex(offset));
    };

    const writeByte = (offset, value) => {
        const step = state[FIELD.UNLOCK_STEP];
        const pendingCommand = state[FIELD.PENDING_COMMAND];

        state[FIELD.UNLOCK_STEP] = 0;
        state[FIELD.PENDING_COMMAND] = COMMAND.NONE;

        if (pendingCommand === COMMAND.PROGRAM) {
            saveMemory.writeByte(getMemoryIndex(offset), value);
        } else if (pendingCommand === COMMAND.SELECT_BANK && offset === 0) {
            selectBank(value & 1);
        } else if (value === COMMAND.RESET) {
            state[FIELD.IS_IDENTIFYING] = 0;
        } else if (step === UNLOCK_SEQUENCE.length) {
            runCommand(offset, value, pendingCommand === COMMAND.PREPARE_ERASE);
        } else if (isUnlockWrite(step, offset, value)) {
            state[FIELD.UNLOCK_STEP] = step + 1;
            state[FIELD.PENDING_COMMAND] = pendingCommand;
        }
    };

    return {readByte, writeByte};
};
