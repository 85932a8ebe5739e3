import {useEffect, useState} from 'react';
import {showToast} from '../components/Toast/showToast.js';
import {useConnectedGamepads} from './useConnectedGamepads.js';

const DISCONNECT_NOTICE = {tone: 'warning', icon: 'controller-off', title: 'Gamepad disconnected'};

/** The Player's side of the gamepad. `isPlaying` is false under the menu and other screens; `onResumePress` is the pad's Menu button while paused. */
export const useGamepad = (client, {isPlaying, onResumePress}) => {
    const gamepads = useConnectedGamepads(client, isPlaying);
    const [wasGamepadUsedLast, setWasGamepadUsedLast] = useState(false);

    useEffect(() => client.on('gamepadInput', () => setWasGamepadUsedLast(true)), [client]);
    useEffect(() => client.on('gamepadLost', () => showToast(DISCONNECT_NOTICE)), [client]);
    useEffect(() => client.on('gamepadResume', onResumePress), [client, onResumePress]);

    return {isGamepadInUse: wasGamepadUsedLast && gamepads.length > 0, markTouchInUse: () => setWasGamepadUsedLast(false)};
};
