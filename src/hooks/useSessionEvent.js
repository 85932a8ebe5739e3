import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../contexts/ServicesContext.js';

/** Calls `listener` for each `eventName` from the Player's session page, while the component is mounted. */
export const useSessionEvent = (eventName, listener) => {
    const {session} = useServices();
    const handleEvent = useEffectEvent(listener);

    useEffect(() => session.on(eventName, (payload) => handleEvent(payload)), [eventName, session]);
};
