import {createBirpc} from 'birpc';

// Long messages cross in chunks, between which the receiving thread can handle touches.
export const MAX_CHUNK_LENGTH = 64 * 1024;

const PARTIAL_CHUNK_PREFIX = '+';
const FINAL_CHUNK_PREFIX = '.';
const CALL_TIMEOUT_MS = 30_000;

// birpc carries a thrown error as `e`, and JSON.stringify drops an Error's message.
const serializeMessage = (message) => JSON.stringify(message.e ? {...message, e: {message: message.e.message, code: message.e.code}} : message);

const deserializeMessage = (text) => {
    const message = JSON.parse(text);

    return message.e ? {...message, e: Object.assign(new Error(message.e.message), {code: message.e.code})} : message;
};

/**
 * One end of the string channel between the app and the session page. Arguments and results are JSON values.
 * `remote` calls the other end's `localFunctions`, and `receiveChunk` takes what the other end passed to its `postChunk`.
 */
export const createChannel = (localFunctions, postChunk) => {
    let handleMessage;
    let pendingText = '';

    const postMessage = (text) => {
        for (let offset = 0; offset < text.length; offset += MAX_CHUNK_LENGTH) {
            const endOffset = offset + MAX_CHUNK_LENGTH;

            postChunk((endOffset < text.length ? PARTIAL_CHUNK_PREFIX : FINAL_CHUNK_PREFIX) + text.slice(offset, endOffset));
        }
    };

    const remote = createBirpc(localFunctions, {
        post: postMessage,
        on: (listener) => {
            handleMessage = listener;
        },
        serialize: serializeMessage,
        deserialize: deserializeMessage,
        timeout: CALL_TIMEOUT_MS,
    });

    const receiveChunk = (chunk) => {
        pendingText += chunk.slice(1);

        if (chunk.startsWith(FINAL_CHUNK_PREFIX)) {
            const text = pendingText;

            pendingText = '';
            handleMessage(text);
        }
    };

    return {remote, receiveChunk};
};
