export const KIB = 1024;
export const MIB = 1024 * KIB;

export const MAX_GAME_BYTES = Object.freeze({gb: 8 * MIB, gbc: 8 * MIB, gba: 32 * MIB});

/** Bounds any file that is not an archive, before its content is known. */
export const MAX_FILE_BYTES = MAX_GAME_BYTES.gba;

export const MAX_SAVE_BYTES = 512 * KIB;
export const MAX_ZIP_BYTES = 256 * MIB;
export const MAX_ZIP_ENTRY_COUNT = 1000;

/** Bounds the sum of the extracted entries: 1,000 entries that each fit MAX_FILE_BYTES could still fill the device. */
export const MAX_ZIP_EXTRACTED_BYTES = 1024 * MIB;
