import {CLOSE_REASON} from './linkSession.js';
import {MESSAGE, createLinkError, getCloseReason, parseMessage} from './protocol.js';

const HEARTBEAT_INTERVAL_MS = 250;
const MAX_QUEUED_MESSAGE_COUNT = 32;

/** How long a peer may be silent. During the handshake it may be loading a large ROM, and once it has paused it may be in the background. */
const SILENCE_TIMEOUT_MS = {HANDSHAKE: 10_000, PLAYING: 2500, PAUSED: 60_000};

/**
 * Implements the protocol over the `link` service's current connection: validation, heartbeat and closing. `onClose(reason)` is called once.
 * The handshake pulls messages with `receiveMessage`, and `streamMessages` then pushes the rest.
 */
export const openPeerConnection = (link, onClose) => {
    const queuedMessages = [];
    let wakeReceiver = null;
    let streamListener = null;
    let timeoutMs = SILENCE_TIMEOUT_MS.HANDSHAKE;
    let silenceMs = 0;
    let isOpen = true;

    const sendMessage = (message) => {
        if (isOpen) {
            link.send(JSON.stringify(message));
        }
    };

    const close = (reason) => {
        if (!isOpen) {
            return;
        }

        sendMessage({type: MESSAGE.CLOSE, reason});
        isOpen = false;
        clearInterval(heartbeatTimer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
        link.disconnect();
        wakeReceiver?.();
        onClose(reason);
    };

    const assertOpen = () => {
        if (!isOpen) {
            throw new Error('The connection is closed');
        }
    };

    const streamMessage = (message) => {
        if (message.type === MESSAGE.PAUSE) {
            timeoutMs = message.isPaused ? SILENCE_TIMEOUT_MS.PAUSED : SILENCE_TIMEOUT_MS.PLAYING;
        }

        streamListener(message);
    };

    const queueMessage = (message) => {
        queuedMessages.push(message);

        if (queuedMessages.length > MAX_QUEUED_MESSAGE_COUNT) {
            throw new Error(`The peer sent more than ${MAX_QUEUED_MESSAGE_COUNT} messages ahead of the handshake`);
        }

        wakeReceiver?.();
    };

    const handleText = (text) => {
        silenceMs = 0;

        try {
            const message = parseMessage(text);
            const deliverMessage = streamListener ? streamMessage : queueMessage;

            if (message.type === MESSAGE.CLOSE) {
                close(message.reason);
            } else if (message.type !== MESSAGE.HEARTBEAT) {
                deliverMessage(message);
            }
        } catch (error) {
            close(getCloseReason(error));
        }
    };

    // Silence is counted in timer callbacks, not by the clock, so the time that this app spends suspended does not count towards the timeout.
    const handleHeartbeatTimer = () => {
        silenceMs += HEARTBEAT_INTERVAL_MS;

        if (silenceMs > timeoutMs) {
            close(CLOSE_REASON.CONNECTION_LOST);
        } else {
            sendMessage({type: MESSAGE.HEARTBEAT});
        }
    };

    /** Resolves to the next message. Rejects if its type is not `expectedType`, or if the connection closes. */
    const receiveMessage = async (expectedType) => {
        if (isOpen && queuedMessages.length === 0) {
            await new Promise((resolve) => {
                wakeReceiver = resolve;
            });
        }

        assertOpen();

        if (queuedMessages[0].type !== expectedType) {
            throw createLinkError(CLOSE_REASON.INVALID_MESSAGE, `Received ${queuedMessages[0].type}, expected ${expectedType}`);
        }

        return queuedMessages.shift();
    };

    /** Sends `message`, and resolves to the peer's message of the same type. */
    const exchangeMessages = (message) => {
        sendMessage(message);

        return receiveMessage(message.type);
    };

    const streamMessages = (listener) => {
        streamListener = listener;
        timeoutMs = SILENCE_TIMEOUT_MS.PLAYING;
        queuedMessages.splice(0).forEach(streamMessage);
    };

    const heartbeatTimer = setInterval(handleHeartbeatTimer, HEARTBEAT_INTERVAL_MS);
    const subscriptions = [link.onMessage(handleText), link.onDrop(() => close(CLOSE_REASON.CONNECTION_LOST))];

    return {sendMessage, receiveMessage, exchangeMessages, streamMessages, assertOpen, close};
};
