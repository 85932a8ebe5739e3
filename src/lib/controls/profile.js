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
    buttonScale: {min: 50, max: 150, step: 5},
    opacity: {min: 20, max: 100, step: 5},
    haptics: {min: HAPTICS_OFF, max: MAX_HAPTIC_STRENGTH, step: 1},
});
