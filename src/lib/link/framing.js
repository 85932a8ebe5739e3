import {strFromU8, strToU8} from 'fflate';
import {MAX_MESSAGE_BYTE_LENGTH} from '../../interfaces/link.js';

const HEADER_BYTE_LENGTH = 4;

/** A frame is a 32-bit big-endian length, then that many bytes of UTF-8. */
export const encodeFrame = (text) => {
    const payload = strToU8(text);
    const frame = new Uint8Array(HEADER_BYTE_LENGTH + payload.length);

    new DataView(frame.buffer).setUint32(0, payload.length);
    frame.set(payload, HEADER_BYTE_LENGTH);

    return frame;
};

const readPayloadLength = (header) => {
    const byteLength = new DataView(header.buffer).getUint32(0);

    if (byteLength === 0 || byteLength > MAX_MESSAGE_BYTE_LENGTH) {
        throw new Error(`Frame declares ${byteLength} bytes, expected 1 to ${MAX_MESSAGE_BYTE_LENGTH}`);
    }

    return byteLength;
};

/** Returns `decodeChunk(bytes)`, which returns the texts of the frames that `bytes` completes. It throws on a length that is out of range. */
export const createFrameDecoder = () => {
    const header = new Uint8Array(HEADER_BYTE_LENGTH);
    let buffer = header;
    let filledLength = 0;

    return (bytes) => {
        const texts = [];
        let offset = 0;

        while (offset < bytes.length) {
            const part = bytes.subarray(offset, offset + buffer.length - filledLength);

            buffer.set(part, filledLength);
            filledLength += part.length;
            offset += part.length;

            if (filledLength < buffer.length) {
                break;
            }

            filledLength = 0;

            if (buffer === header) {
                buffer = new Uint8Array(readPayloadLength(header));
            } else {
                texts.push(strFromU8(buffer));
                buffer = header;
            }
        }

        return texts;
    };
};
