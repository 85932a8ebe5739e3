import {HAPTICS_OFF, MAX_HAPTIC_STRENGTH} from '../../interfaces/haptics.js';

export const DEFAULT_CONTROL_PROFILE = Object.freeze({
    skinId: 1,
    layout: 'classic',
    buttonScale: 100,
    opacity: 100,
    haptics: 2,
    gamepadMap: {},
    handedness: 'right',
    fourWayDpad: false,
    customPositions: {portrait: {}, landscape: {}},
});

export const PROFILE_RANGES = Object.freeze({
    buttonScale: {minimum: 50, maximum: 150, step: 5},
    opacity: {minimum: 20, maximum: 100, step: 5},
    haptics: {minimum: HAPTICS_OFF, maximum: MAX_HAPTIC_STRENGTH, step: 1},
});
