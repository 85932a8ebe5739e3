/** These values are stored in save states. */
export const SAVE_TYPE = Object.freeze({NONE: 0, SRAM: 1, FLASH_64K: 2, FLASH_128K: 3, EEPROM_512: 4, EEPROM_8K: 5});

/** Indexed by save type. */
export const SAVE_BYTE_LENGTHS = Object.freeze([0, 0x8000, 0x10000, 0x20000, 0x200, 0x2000]);

export const MAX_SAVE_BYTE_LENGTH = Math.max(...SAVE_BYTE_LENGTHS);
export const ERASED_BYTE = 0xff;

export const SAVE_TYPE_BY_OVERRIDE = new Map([
    ['none', SAVE_TYPE.NONE],
    ['sram', SAVE_TYPE.SRAM],
    ['flash64', SAVE_TYPE.FLASH_64K],
    ['flash128', SAVE_TYPE.FLASH_128K],
    ['eeprom512', SAVE_TYPE.EEPROM_512],
    ['eeprom8k', SAVE_TYPE.EEPROM_8K],
]);

export const isFlashType = (saveType) => saveType === SAVE_TYPE.FLASH_64K || saveType === SAVE_TYPE.FLASH_128K;

export const isEepromType = (saveType) => saveType === SAVE_TYPE.EEPROM_512 || saveType === SAVE_TYPE.EEPROM_8K;
