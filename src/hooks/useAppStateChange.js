import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `listener(isActive)` when the app enters or leaves the foreground. */
export const useAppStateChange = (listener) => {
    const handleChange = useEffectEvent(listener);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (appState) => handleChange(appState === 'active'));

        return () => subscription.remove();
    }, []);
};
