import {HAPTICS_OFF} from '../../src/interfaces/haptics.js';

/** Records what a phone would have played. `getStatus()` returns `{pressCount, pressStrength, rumbleStrength}`. */
export const createHapticsStandIn = () => {
    const status = {pressCount: 0, pressStrength: HAPTICS_OFF, rumbleStrength: HAPTICS_OFF};

    const playPress = (strength) => {
        if (strength !== HAPTICS_OFF) {
            status.pressCount += 1;
            status.pressStrength = strength;
        }
    };

    const setRumble = (strength) => {
        status.rumbleStrength = strength;
    };

    return {playPress, setRumble, getStatus: () => ({...status})};
};
