import {createFrameDecoder, encodeFrame} from '../src/lib/link/framing.js';

const FLUSH_TIMEOUT_MS = 1000;

/** Sends and receives whole messages over a connected react-native-tcp-socket `socket`. Neither listener is called after `close` or a drop. */
export const createFramedSocket = (socket, {onMessage, onDrop}) => {
    const decodeChunk = createFrameDecoder();
    let isOpen = true;
    let pendingWriteCount = 0;
    let flushTimer = null;

    const destroySocket = () => {
        clearTimeout(flushTimer);
        socket.destroy();
    };

    const handleDrop = () => {
        destroySocket();

        if (isOpen) {
            isOpen = false;
            onDrop();
        }
    };

    const handleData = (bytes) => {
        let texts = [];

        try {
            texts = decodeChunk(bytes);
        } catch {
            handleDrop();
        }

        texts.forEach((text) => isOpen && onMessage(text));
    };

    const destroyIfFlushed = () => {
        if (!isOpen && pendingWriteCount === 0) {
            destroySocket();
        }
    };

    const send = (text) => {
        pendingWriteCount++;
        socket.write(encodeFrame(text), undefined, () => {
            pendingWriteCount--;
            destroyIfFlushed();
        });
    };

    // On Android `socket.end()` discards the writes that are still queued, and the last one says why the link closed.
    const close = () => {
        isOpen = false;
        flushTimer = setTimeout(destroySocket, FLUSH_TIMEOUT_MS);
        destroyIfFlushed();
    };

    socket.setNoDelay(true);
    socket.on('data', handleData);
    ['end', 'close', 'error'].forEach((eventName) => socket.on(eventName, handleDrop));

    return {send, close};
};
