import {defineArrayPart, defineFieldPart, defineFields} from '../../shared/machineState.js';
import {ERASED_BYTE, MAX_SAVE_BYTE_LENGTH, SAVE_BYTE_LENGTHS, SAVE_TYPE, isEepromType, isFlashType} from './saveTypes.js';

const FIELD = defineFields(['TYPE', 'IS_TYPE_CONFIRMED', 'LOADED_FILE_LENGTH', 'LOADED_DATA_LENGTH']);

export const SAVE_STATE_PART = defineFieldPart(FIELD);
export const SAVE_BYTES_PART = defineArrayPart(Uint8Array, MAX_SAVE_BYTE_LENGTH);

const roundUpToChipSize = (byteLength) => Math.min(...SAVE_BYTE_LENGTHS.filter((chipSize) => chipSize >= byteLength));

/** The length of `file` without a trailing run of 0xFF or of 0x00, with which other emulators and flash cartridges pad. */
const getUnpaddedLength = (file) => {
    const paddingByte = file[file.length - 1] === 0 ? 0 : ERASED_BYTE;
    let length = file.length;

    while (length > 0 && file[length - 1] === paddingByte) {
        length--;
    }

    return length;
};

/**
 * The contents of the save chip, and what is known of its type.
 * The type starts as a guess from the ROM's markers and is confirmed by the game's first access. Every type uses the start of `bytes`.
 */
export const createSaveMemory = (state, bytes, onChange) => {
    let isOverridden = false;
    let canBeEeprom = false;
    let mustBeEeprom = false;

    const getType = () => state[FIELD.TYPE];

    const isTypeConfirmed = () => state[FIELD.IS_TYPE_CONFIRMED] !== 0;

    const confirmType = (saveType) => {
        if (!isOverridden || !isTypeConfirmed()) {
            state[FIELD.TYPE] = saveType;
            state[FIELD.IS_TYPE_CONFIRMED] = 1;
        }
    };

    const hasLoadedMoreThan = (saveType) => state[FIELD.LOADED_DATA_LENGTH] > SAVE_BYTE_LENGTHS[saveType];

    const load = (file, markedTypes, overriddenType) => {
        const contents = file.subarray(0, bytes.length);
        const isMarkedOnlyAs = (predicate) => markedTypes.length > 0 && markedTypes.every(predicate);

        bytes.fill(ERASED_BYTE).set(contents);
        state[FIELD.LOADED_FILE_LENGTH] = contents.length;
        state[FIELD.LOADED_DATA_LENGTH] = roundUpToChipSize(getUnpaddedLength(contents));
        state[FIELD.TYPE] = overriddenType ?? markedTypes[0] ?? SAVE_TYPE.NONE;
        isOverridden = overriddenType !== undefined;
        canBeEeprom = markedTypes.length === 0 || markedTypes.some(isEepromType);
        // Some EEPROM games probe for SRAM as copy protection, and must find none.
        mustBeEeprom = isMarkedOnlyAs(isEepromType);

        // A Flash marker alone is not proof, because ROMs patched to use SRAM keep it.
        if (isOverridden || isMarkedOnlyAs((saveType) => saveType === SAVE_TYPE.SRAM) || (isMarkedOnlyAs(isFlashType) && hasLoadedMoreThan(SAVE_TYPE.SRAM))) {
            confirmType(getType());
        }
    };

    /** Settles between SRAM and Flash on the game's first write to their address range. */
    const detectParallelChip = (isFlashCommand) => {
        if (isTypeConfirmed() || mustBeEeprom) {
            return;
        }

        const flashType = getType() === SAVE_TYPE.FLASH_128K || hasLoadedMoreThan(SAVE_TYPE.FLASH_64K) ? SAVE_TYPE.FLASH_128K : SAVE_TYPE.FLASH_64K;

        confirmType(isFlashCommand ? flashType : SAVE_TYPE.SRAM);
    };

    const writeByte = (index, value) => {
        if (bytes[index] !== value) {
            bytes[index] = value;
            onChange();
        }
    };

    /** A view of what belongs in the save file. It drops padding once the type is confirmed, and never any loaded data. */
    const getContents = () => {
        const loadedLength = state[isTypeConfirmed() ? FIELD.LOADED_DATA_LENGTH : FIELD.LOADED_FILE_LENGTH];

        return bytes.subarray(0, Math.max(SAVE_BYTE_LENGTHS[getType()], loadedLength));
    };

    return {
        load,
        getType,
        isTypeConfirmed,
        confirmType,
        detectParallelChip,
        isEepromPossible: () => (isTypeConfirmed() ? isEepromType(getType()) : canBeEeprom),
        readByte: (index) => bytes[index],
        writeByte,
        getContents,
    };
};
