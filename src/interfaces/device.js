/**
 * The `device` service.
 *
 * - `keepScreenAwake()` stops the screen from sleeping, and returns a function that releases this request.
 * - `openAppSettings()` opens the system's settings page for the app, where permissions are granted.
 */
export const KEEP_AWAKE_TAG_PREFIX = 'cartwheel';
