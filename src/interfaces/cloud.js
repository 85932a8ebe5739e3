/**
 * The `cloud` service is a flat directory of text files in the platform's cloud. Calls are async, and may reject with a CLOUD_ERROR code.
 *
 * - `isBackupOnly` is true where the system collects the directory on its own schedule, and restores it only at install.
 * - `getDevice()` resolves to `{id, name}`. The id differs on a device that was restored from another's backup.
 * - `hasAccount()`
 * - `list()` resolves to `[{name, isUploaded, errorCode?}]`. Another device's changes can be listed late and in any order.
 * - `put(name, text, {isEssential})`, `get(name)`, `remove(name)`. Essential files are the last to be left out when space is short.
 * - `subscribe(listener)` reports that the account, the connection or the files may have changed. It returns an unsubscribe function.
 */
export const CLOUD_ERROR = {OFFLINE: 'CLOUD_OFFLINE', SIGNED_OUT: 'CLOUD_SIGNED_OUT', FULL: 'CLOUD_FULL', NOT_DOWNLOADED: 'CLOUD_NOT_DOWNLOADED'};

export const createCloudError = (code, message) => Object.assign(new Error(message), {code});
