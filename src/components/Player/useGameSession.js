import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useAppStateChange} from '../../hooks/useAppStateChange.js';
import {useSessionEvent} from '../../hooks/useSessionEvent.js';
import {selectGameCheats} from '../../reducers/cheats.js';
import {openGame, sessionClosed, sessionOpened} from '../../reducers/session.js';
import {selectSettings} from '../../reducers/settings.js';

/** Opens `gameId` in each page that starts, and keeps the page's settings and cheats up to date. */
export const useGameSession = (gameId, initialEntry) => {
    const dispatch = useDispatch();
    const {notify, session} = useServices();
    const settings = useSelector(selectSettings);
    const cheats = useSelector((state) => selectGameCheats(state, gameId));
    const hasOpenedRef = useRef(false);

    useEffect(() => {
        dispatch(sessionOpened(gameId));

        return () => dispatch(sessionClosed());
    }, [dispatch, gameId]);

    useSessionEvent('ready', () => {
        const isRecovery = hasOpenedRef.current;

        hasOpenedRef.current = true;
        dispatch(openGame(gameId, isRecovery ? {startsPaused: true} : {initialEntry}));

        if (isRecovery) {
            notify({tone: 'warning', title: 'The game was interrupted', message: 'It is back at your last save.'});
        }
    });

    useEffect(() => session.send('applySettings', settings), [session, settings]);
    useEffect(() => session.send('setCheats', cheats), [cheats, session]);

    // iOS reports `inactive` while the page can still run, which gives the autosave a head start.
    useAppStateChange((isActive) => !isActive && session.send('pause'));
};
