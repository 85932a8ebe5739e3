import {Mutex} from 'async-mutex';
import {createNanoEvents} from 'nanoevents';
import {createChannel} from './channel.js';

export const PAGE_DISCONNECTED = 'PAGE_DISCONNECTED';

const createDisconnectedError = () => Object.assign(new Error('The session page is not connected'), {code: PAGE_DISCONNECTED});

/**
 * The app's handle on a session page. It outlives the page, so listeners and handlers survive a reload.
 * Besides the page's own events it emits `ready` when a page has started, and `disconnect` when it has gone.
 */
export const createSessionClient = () => {
    const emitter = createNanoEvents();
    const handlers = new Map();
    let connection = null;

    /** Binds a page's view, `{postMessage, requestFocus}`. Returns `{receiveMessage, disconnect}`. */
    const connect = (view) => {
        const handleEvent = (eventName, payload) => {
            // The web view drops messages that are posted before the page's script has run.
            if (eventName === 'ready') {
                connection = {remote, view};
            }

            emitter.emit(eventName, payload);
        };
        const handleRequest = (requestName, payload) => handlers.get(requestName)(payload);
        const {remote, receiveChunk} = createChannel({handleEvent, handleRequest}, view.postMessage);

        const disconnect = () => {
            remote.$close(createDisconnectedError());

            if (connection?.remote === remote) {
                connection = null;
                emitter.emit('disconnect');
            }
        };

        return {receiveMessage: receiveChunk, disconnect};
    };

    const createCommandPort = (getRemote) => ({
        /** Runs a page command and resolves to its result. */
        call: (commandName, ...parameters) => getRemote()?.$call(commandName, ...parameters) ?? Promise.reject(createDisconnectedError()),
        /** Runs a page command with no reply. It is dropped if no page is connected. */
        send: (commandName, ...parameters) => {
            getRemote()?.$callEvent(commandName, ...parameters);
        },
    });

    /** Returns `{call, send}` for the present page only, so that a long operation cannot continue into its successor. */
    const bindToCurrentPage = () => {
        const boundConnection = connection;

        return createCommandPort(() => (connection === boundConnection ? connection?.remote : null));
    };

    return {
        ...createCommandPort(() => connection?.remote),
        connect,
        bindToCurrentPage,
        /** Held while a game is being loaded or reloaded. */
        loadMutex: new Mutex(),
        /** Listens to the page's `notifyApp(eventName, payload)`, and returns an unsubscribe function. */
        on: (eventName, listener) => emitter.on(eventName, listener),
        /** Answers the page's `callApp(requestName, payload)`. */
        setHandler: (requestName, handler) => handlers.set(requestName, handler),
        isConnected: () => connection !== null,
        requestFocus: () => connection?.view.requestFocus(),
    };
};
