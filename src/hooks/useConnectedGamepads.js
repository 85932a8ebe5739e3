import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useSelector} from 'react-redux';
import {selectEffectiveProfile} from '../reducers/controlProfile.js';

/**
 * Returns the pads that the page behind `client` sees, as `[{id, isStandard}]`.
 * Only a focused web view gets pad input, so `isActive` must turn false while a modal or another screen can take the focus away.
 */
export const useConnectedGamepads = (client, isActive) => {
    const {gamepadMap} = useSelector(selectEffectiveProfile);
    const [gamepads, setGamepads] = useState([]);

    useEffect(() => client.on('gamepads', setGamepads), [client]);
    useEffect(() => client.on('disconnect', () => setGamepads([])), [client]);

    useEffect(() => {
        if (!isActive) {
            return undefined;
        }

        const claimGamepads = () => {
            client.requestFocus();
            client.send('configureGamepad', gamepadMap);
        };
        const removeReadyListener = client.on('ready', claimGamepads);
        const appStateSubscription = AppState.addEventListener('change', (appState) => appState === 'active' && claimGamepads());

        claimGamepads();

        return () => {
            removeReadyListener();
            appStateSubscription.remove();
        };
    }, [client, isActive, gamepadMap]);

    return gamepads;
};
