import {describeStorageError} from '../../lib/text/describeStorageError.js';
import {showToast} from './showToast.js';

/** Runs `operation`, and shows an error toast with `failureTitle` if it rejects. */
export const runAndReportFailure = async (failureTitle, operation) => {
    try {
        await operation();
    } catch (error) {
        showToast({tone: 'error', title: failureTitle, message: describeStorageError(error)});
    }
};
