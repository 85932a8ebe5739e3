import {STREAM_STATE} from './protocol.js';

/**
 * Starts a stream of a `system` game in the session page, and relays its messages to and from the watch.
 * A page that replaces a dead one gets a new stream. Returns a function that stops streaming.
 */
export const startWatchRelay = ({session, watch, createId}, system) => {
    let streamId;

    const startStream = () => {
        streamId = createId();
        session.send('startWatchStream', {streamId, system});
    };

    const unsubscribeFunctions = [
        session.on('ready', startStream),
        session.on('watchFrame', watch.sendFrame),
        watch.onInput((input) => session.send('receiveWatchInput', input)),
    ];

    startStream();

    return () => {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        session.send('stopWatchStream');
        watch.sendFrame({streamId, state: STREAM_STATE.STOPPED});
    };
};
