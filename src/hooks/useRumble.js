import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../contexts/ServicesContext.js';
import {HAPTICS_OFF} from '../interfaces/haptics.js';
import {selectEffectiveProfile} from '../reducers/controlProfile.js';

/** Vibrates at the player's haptic strength while `isRumbling`. */
export const useRumble = (isRumbling) => {
    const {haptics} = useServices();
    const strength = useSelector(selectEffectiveProfile).haptics;

    useEffect(() => {
        haptics.setRumble(isRumbling ? strength : HAPTICS_OFF);

        return () => haptics.setRumble(HAPTICS_OFF);
    }, [haptics, isRumbling, strength]);
};
