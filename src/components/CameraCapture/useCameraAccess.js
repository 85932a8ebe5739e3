import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {PERMISSION} from '../../interfaces/permission.js';
import {gameUpdated, selectGame} from '../../reducers/games.js';

// Neither system announces a change of permission, and Settings can be open beside a running game.
const PERMISSION_POLL_INTERVAL_MS = 1000;

/**
 * Asks for the camera the first time that `isCapturing` is true, and returns `{access, allowGame}`.
 * `access` is prompting, denied, granted, or needsConsent: the app has the permission, but the player gave it for another game.
 */
export const useCameraAccess = (gameId, isCapturing) => {
    const dispatch = useDispatch();
    const {camera, session} = useServices();
    const isGameAllowed = useSelector((state) => selectGame(state, gameId).isCameraAllowed);
    const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
    const [isPrompting, setIsPrompting] = useState(false);

    const subscribeToPermission = useCallback(
        (onChange) => {
            const interval = isCapturing ? setInterval(onChange, PERMISSION_POLL_INTERVAL_MS) : undefined;

            return () => clearInterval(interval);
        },
        [isCapturing],
    );
    const permission = useSyncExternalStore(subscribeToPermission, camera.getPermission);
    const isGranted = permission === PERMISSION.GRANTED;
    const allowGame = useCallback(() => dispatch(gameUpdated({id: gameId, changes: {isCameraAllowed: true}})), [dispatch, gameId]);

    useEffect(() => {
        if (!isCapturing || hasRequestedPermission || permission === PERMISSION.GRANTED) {
            return;
        }

        const finishPrompt = () => {
            setIsPrompting(false);
            // The prompt makes the app inactive, which pauses the game.
            session.send('resume');
        };

        setHasRequestedPermission(true);

        if (permission === PERMISSION.UNDETERMINED) {
            setIsPrompting(true);
            camera.requestPermission().then(finishPrompt, finishPrompt);
        }
    }, [camera, hasRequestedPermission, isCapturing, permission, session]);

    useEffect(() => {
        if (hasRequestedPermission && isGranted) {
            allowGame();
        }
    }, [allowGame, hasRequestedPermission, isGranted]);

    if (!isGranted) {
        return {access: hasRequestedPermission && !isPrompting ? 'denied' : 'prompting', allowGame};
    }

    return {access: hasRequestedPermission || isGameAllowed ? 'granted' : 'needsConsent', allowGame};
};
