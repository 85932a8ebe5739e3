import {isStorageFullError} from '../../interfaces/files.js';

/** The cause of a failed write, in the player's words. */
export const describeStorageError = (error) =>
    isStorageFullError(error) ? 'Your device is out of storage. Free some space and try again.' : `Something went wrong: ${error.message}`;
