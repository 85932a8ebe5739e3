/**
 * The `camera` service.
 *
 * - `getPermission()` returns a PERMISSION.
 * - `requestPermission()` shows the system's prompt if the permission is undetermined, and resolves to whether it is granted.
 * - `Sensor` is a component that renders nothing. The camera is on while it is mounted.
 *   Its props are `position`, a CAMERA_POSITION, and `onError(error)`.
 * - `grabFrame()` returns the latest picture, upright and not mirrored: one byte a pixel, from 0 (black) to CAMERA_WHITE_LEVEL.
 *   It returns GRAY_CAMERA_FRAME while the camera delivers nothing. Callers must not change the result.
 */
export const CAMERA_FRAME_SIZE = {width: 128, height: 112};

export const CAMERA_WHITE_LEVEL = 3;

export const GRAY_CAMERA_FRAME = new Uint8Array(CAMERA_FRAME_SIZE.width * CAMERA_FRAME_SIZE.height).fill(2);

export const CAMERA_POSITION = {BACK: 'back', FRONT: 'front'};
