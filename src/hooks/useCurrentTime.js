import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns a timestamp that is refreshed when the screen gains focus, and each minute while it has focus. */
export const useCurrentTime = () => {
    const [now, setNow] = useState(Date.now);

    useFocusEffect(
        useCallback(() => {
            const intervalId = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);

            setNow(Date.now());

            return () => clearInterval(intervalId);
        }, []),
    );

    return now;
};
