/**
 * The device's vibration motor. `strength` is the player's setting, from `HAPTICS_OFF` to `MAX_HAPTIC_STRENGTH`.
 * A device with no motor ignores every call.
 *
 * @typedef {object} Haptics
 * @property {(strength: number) => void} playPress Plays one short tap. `HAPTICS_OFF` plays nothing.
 * @property {(strength: number) => void} setRumble Vibrates until it is called with `HAPTICS_OFF`.
 */

export const HAPTICS_OFF = 0;
export const MAX_HAPTIC_STRENGTH = 3;
