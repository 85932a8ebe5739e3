import {createNanoEvents} from 'nanoevents';
import {getIsPaired, getIsWatchAppInstalled, getReachability, sendMessage, watchEvents} from 'react-native-watch-connectivity';
import {WATCH_STATUS} from '../src/interfaces/watch.js';
import {createPhoneEndpoint} from '../src/lib/watch/protocol.js';

// To the protocol, a failed send is one more lost message.
const ignoreSendError = () => {};

const pair = async () => {
    if (!(await getIsPaired())) {
        return WATCH_STATUS.NO_WATCH;
    }

    if (!(await getIsWatchAppInstalled())) {
        return WATCH_STATUS.NOT_INSTALLED;
    }

    return (await getReachability()) ? WATCH_STATUS.PAIRED : WATCH_STATUS.OUT_OF_REACH;
};

export const createAppleWatch = () => {
    const emitter = createNanoEvents();
    const emitMessage = (message) => emitter.emit('text', message.text);

    // Never unsubscribed: the library replays every event that it has ever buffered whenever it gains a first listener.
    watchEvents.on('message', emitMessage);

    // The library always asks for a reply, so the watch uses it to acknowledge the frame.
    const send = (text) => sendMessage({text}, emitMessage, ignoreSendError);

    return {pair, ...createPhoneEndpoint({send, subscribe: (listener) => emitter.on('text', listener)})};
};
