import {useCallback, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectEffectiveProfile} from '../reducers/controlProfile.js';
import {useAppStateChange} from './useAppStateChange.js';

/**
 * Returns the pads that the page behind `client` sees, as `[{id, isStandard}]`.
 * Only a focused web view gets pad input, so `isActive` must turn false while a modal or another screen can take the focus away.
 */
export const useConnectedGamepads = (client, isActive) => {
    const {gamepadMap} = useSelector(selectEffectiveProfile);
    const [gamepads, setGamepads] = useState([]);

    const focusAndConfigurePage = useCallback(() => {
        if (isActive) {
            client.requestFocus();
            client.send('configureGamepad', gamepadMap);
        }
    }, [client, isActive, gamepadMap]);

    useEffect(() => client.on('gamepads', setGamepads), [client]);
    useEffect(() => client.on('disconnect', () => setGamepads([])), [client]);

    useEffect(() => {
        focusAndConfigurePage();

        return client.on('ready', focusAndConfigurePage);
    }, [client, focusAndConfigurePage]);

    useAppStateChange((isInForeground) => isInForeground && focusAndConfigurePage());

    return gamepads;
};
