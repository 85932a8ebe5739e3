import {useState} from 'react';
import {useSessionEvent} from './useSessionEvent.js';

/** The boolean that the session page last sent as `eventName`, or false once the page has gone. */
export const useSessionFlag = (eventName) => {
    const [value, setValue] = useState(false);

    useSessionEvent(eventName, setValue);
    useSessionEvent('disconnect', () => setValue(false));

    return value;
};
