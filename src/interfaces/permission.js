/** UNDETERMINED means that the system would show its prompt. */
export const PERMISSION = {UNDETERMINED: 'undetermined', GRANTED: 'granted', DENIED: 'denied'};
