import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {refreshWatchStatus} from '../../reducers/watch.js';

const POLL_INTERVAL_MS = 1000;

/** Polls, because Wear OS has no event for a watch without the app, and the events of watchOS can be stale. */
export const useWatchStatusPolling = (isEnabled) => {
    const dispatch = useDispatch();

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }

        const refreshStatus = () => dispatch(refreshWatchStatus());
        const timer = setInterval(refreshStatus, POLL_INTERVAL_MS);

        refreshStatus();

        return () => clearInterval(timer);
    }, [dispatch, isEnabled]);
};
