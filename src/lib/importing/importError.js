import {describeStorageError} from '../text/describeStorageError.js';
import {formatByteCount} from '../text/formatNumber.js';
import {MAX_FILE_BYTES, MAX_GAME_BYTES, MAX_ZIP_BYTES, MAX_ZIP_ENTRY_COUNT, MAX_ZIP_EXTRACTED_BYTES} from './limits.js';

/** Maps each error code to the `[summary, advice]` that the player reads. */
const USER_MESSAGES = {
    cancelled: () => ['Import cancelled', null],
    unreadable: () => ["Couldn't read this file", 'Check that it has finished downloading, then try again.'],
    fileTooLarge: () => [
        'This file is too large',
        `The limit is ${formatByteCount(MAX_ZIP_BYTES)} for a zip and ${formatByteCount(MAX_FILE_BYTES)} for a game.`,
    ],
    storageFailed: ({error}) => ["Couldn't store this file", describeStorageError(error)],

    unsupportedFile: () => ['Not a supported game file', 'Cartwheel plays .gb, .gbc and .gba files, loose or in a zip.'],
    unsupportedCartridge: ({name}) => ['Cartridge type not supported', `This game needs a cartridge that Cartwheel doesn't emulate: ${name}.`],
    gameTooLarge: () => [
        'Too large to be a game',
        `The limit is ${formatByteCount(MAX_GAME_BYTES.gba)} for GBA, and ${formatByteCount(MAX_GAME_BYTES.gb)} for GB and GBC.`,
    ],
    differentGame: ({title}) => ["That's a different game", `The saves of ${title} need the very same file that you first imported.`],
    gameFileMissing: () => ["The game's file is missing or damaged", 'Re-import the game, then try again.'],

    unsupportedArchive: ({format}) => [`${format} archives aren't supported`, 'Unpack it first, or pack it again as a zip.'],
    nestedArchive: () => ['An archive inside a zip', 'Unpack the outer zip, then import this one.'],
    zipTooManyEntries: () => ['This zip holds too many files', `The limit is ${MAX_ZIP_ENTRY_COUNT.toLocaleString('en')} files in one zip.`],
    zipExtractsTooLarge: () => ['This zip unpacks to too much', `The limit is ${formatByteCount(MAX_ZIP_EXTRACTED_BYTES)} from one zip.`],
    zipEntryOverflow: ({declaredBytes}) => [
        'This zip unpacks to more than it says',
        `A file in it went past its stated ${formatByteCount(declaredBytes)}, so the import stopped there.`,
    ],
    zipTruncated: () => ['This zip is cut off', 'Its end is missing. Download or copy it again.'],
    zipSplit: () => ['This is one part of a split zip', 'Join and unpack the parts first.'],
    zipCorrupt: () => ['This zip is damaged', 'Download or copy it again.'],
    zipEncrypted: () => ['Protected by a password', 'Unpack the zip with its password first.'],
    zipUnsupportedMethod: ({method}) => [`Packed with ${method}`, 'Unpack it first, or pack it again as a standard zip.'],
    zipWithoutMatch: ({kind}) => [`No ${kind} in this zip`, "Check that it's the file you meant."],
    zipAmbiguous: ({kind}) => [`More than one ${kind} in this zip`, 'Unpack it, then choose the one you want.'],

    unsupportedSave: () => ['Not a save for this game', "Choose the game's .sav or .srm file. Save states from other emulators can't be imported."],
    unsupportedSaveContainer: ({format}) => [`${format} saves aren't supported`, 'Export it from there as a plain .sav first.'],
    saveCorrupt: () => ['This save is damaged', 'Copy it again from the other emulator.'],
    saveBlank: () => ['This save is empty', 'It holds no progress, so your current save was kept.'],
    gameWithoutBattery: () => ["This game doesn't keep a save", 'Its cartridge has no battery. Save states still work.'],
    saveWithoutGame: () => ['No game with the same name', "Open the game's details and choose Import save."],
    saveAmbiguous: () => ['Several games have this name', "Open the right game's details and choose Import save."],
    saveRepeated: () => ['A second save for the same game', "To use this one instead, open the game's details and choose Import save."],
    clockWithoutSave: () => ["This file holds only a game's clock", 'Choose it together with the save of the same name, from Import in the Library.'],

    unsupportedPatch: () => ['Not a supported patch', 'Cartwheel applies IPS, UPS and BPS patches.'],
    patchCorrupt: () => ['This patch is damaged', 'Download or copy it again.'],
    patchWrongBase: () => ['This patch is for a different game', 'It may need another region or revision of this one. Its readme should say which.'],
    patchAlreadyApplied: () => ['This game already has the patch', 'Apply it to the original game instead.'],
    patchResultInvalid: () => ["The patched file isn't a game", 'The patch is probably for a different game.'],
    patchWithoutGame: () => ['This is a patch', "Open the original game's details and choose Apply patch."],
};

/** A refusal with a known cause. `code` is a key of USER_MESSAGES, and `details` holds the values that its message names. */
export class ImportError extends Error {
    constructor(code, details = {}) {
        super(`Import rejected with code ${code}: ${JSON.stringify(details)}`);
        this.name = 'ImportError';
        this.code = code;
        this.details = details;
    }
}

/** Returns `{status, code, summary, advice}`. Any error other than an ImportError comes from the file system or the database. */
export const createFailureOutcome = (error) => {
    const {code, details} = error instanceof ImportError ? error : {code: 'storageFailed', details: {error}};
    const [summary, advice] = USER_MESSAGES[code](details);

    return {status: code === 'cancelled' ? 'cancelled' : 'failed', code, summary, advice};
};

/** React Native's AbortSignal has no `throwIfAborted`. */
export const throwIfAborted = (signal) => {
    if (signal?.aborted) {
        throw new ImportError('cancelled');
    }
};
