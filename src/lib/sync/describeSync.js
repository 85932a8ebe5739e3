import {DAMAGED_SAVE} from '../../database/saveFile.js';
import {CLOUD_ERROR} from '../../interfaces/cloud.js';
import {describeStorageError} from '../text/describeStorageError.js';
import {formatCount} from '../text/formatNumber.js';
import {formatDateTime} from '../text/formatTime.js';

export const SIGN_IN_MESSAGE = "Sign in to your device's cloud account";

const ERROR_MESSAGES = {
    [CLOUD_ERROR.OFFLINE]: 'You are offline. Your saves will sync when you reconnect.',
    [CLOUD_ERROR.SIGNED_OUT]: SIGN_IN_MESSAGE,
    [CLOUD_ERROR.FULL]: 'There is no room in the cloud for everything. In-game saves go first.',
    [DAMAGED_SAVE]: 'A save was incomplete, so it was not used. Cartwheel will try again.',
};

export const describeSyncError = (error) => ERROR_MESSAGES[error.code] ?? describeStorageError(error);

/** Returns an empty string when nothing is waiting. */
export const describeWaiting = ({uploadCount, downloadCount, missingGameCount}) =>
    [
        uploadCount > 0 && `${formatCount(uploadCount, 'save')} waiting to upload.`,
        downloadCount > 0 && `${formatCount(downloadCount, 'save')} waiting to download. A game's saves change only while it is closed.`,
        missingGameCount > 0 &&
            `Saves for ${formatCount(missingGameCount, 'more game')} will appear when you import ${missingGameCount === 1 ? 'it' : 'them'}.`,
    ]
        .filter(Boolean)
        .join(' ');

const describeVersion = ({deviceName, updatedAt}) => `${deviceName} (${formatDateTime(updatedAt)})`;

export const createConflictNotice = ({game, winner, loser, keptSlot}) => ({
    tone: 'warning',
    title: `${game.title} changed on two devices`,
    message: `Using the save from ${describeVersion(winner)}. The one from ${describeVersion(loser)} is in ${keptSlot ? `slot ${keptSlot}` : 'Save history'}.`,
});
