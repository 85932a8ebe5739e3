/**
 * The `photos` service: the device's photo library, which the app can add to and never reads.
 *
 * - `requestPermission()` asks for add-only access where the system needs it, and resolves to whether it is granted.
 * - `addImage(path)` adds the image file at `path` in app storage with its bytes unchanged. It rejects without permission.
 */
