import {trigger, triggerPattern} from 'react-native-haptic-feedback';
import {HAPTICS_OFF, MAX_HAPTIC_STRENGTH} from '../src/interfaces/haptics.js';

const IMPACT_TYPES = {1: 'impactLight', 2: 'impactMedium', 3: 'impactHeavy'};
const RUMBLE_PULSE_MS = 80;
const RUMBLE_SHARPNESS = 0.2;

/** @returns {import('../src/interfaces/haptics.js').Haptics} */
export const createHaptics = () => {
    let rumbleStrength = HAPTICS_OFF;
    let isPulsePlaying = false;

    // Rumble is a chain of short pulses that ends by itself. The library's `stop` shuts down the haptic engine on iOS,
    // which is too slow for cartridges that switch their motor many times a second.
    const playNextPulse = () => {
        isPulsePlaying = rumbleStrength !== HAPTICS_OFF;

        if (isPulsePlaying) {
            triggerPattern([
                {time: 0, type: 'continuous', duration: RUMBLE_PULSE_MS, intensity: rumbleStrength / MAX_HAPTIC_STRENGTH, sharpness: RUMBLE_SHARPNESS},
            ]);
            setTimeout(playNextPulse, RUMBLE_PULSE_MS);
        }
    };

    const playPress = (strength) => {
        if (strength !== HAPTICS_OFF) {
            trigger(IMPACT_TYPES[strength]);
        }
    };

    const setRumble = (strength) => {
        rumbleStrength = strength;

        if (!isPulsePlaying) {
            playNextPulse();
        }
    };

    return {playPress, setRumble};
};
