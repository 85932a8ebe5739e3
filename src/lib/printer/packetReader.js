import {ACKNOWLEDGEMENT, MAGIC_BYTES} from './protocol.js';

const OFFSET = {COMMAND: 2, COMPRESSION: 3, DATA_LENGTH: 4, DATA: 6};
const CHECKSUM_LENGTH = 2;

/** The printer abandons a packet after 100 ms with no byte. */
const TIMEOUT_FRAME_COUNT = 6;

/** What an empty link port reads as. Games that never print must not mistake the printer for a link partner. */
const UNPLUGGED_REPLY = 0xff;

/** Assembles link bytes into packets. `handlePacket({command, isCompressed, data, isChecksumValid})` returns the status byte to reply with. */
export const createPacketReader = (handlePacket) => {
    const bytes = [];
    let silentFrameCount = 0;

    const reset = () => {
        bytes.length = 0;
    };

    const readUint16 = (offset) => bytes[offset] | (bytes[offset + 1] << 8);

    const takePacket = (dataEnd) => {
        const checksum = bytes.slice(OFFSET.COMMAND, dataEnd).reduce((sum, byte) => sum + byte, 0) & 0xffff;
        const packet = {
            command: bytes[OFFSET.COMMAND],
            isCompressed: (bytes[OFFSET.COMPRESSION] & 1) !== 0,
            data: bytes.slice(OFFSET.DATA, dataEnd),
            isChecksumValid: checksum === readUint16(dataEnd),
        };

        reset();

        return packet;
    };

    /** Returns the byte that the printer shifts out while `byte` shifts in. */
    const exchangeByte = (byte) => {
        silentFrameCount = 0;

        if (bytes.length === 1 && byte !== MAGIC_BYTES[1]) {
            reset();
        }

        if (bytes.length === 0 && byte !== MAGIC_BYTES[0]) {
            return UNPLUGGED_REPLY;
        }

        bytes.push(byte);

        const dataEnd = bytes.length < OFFSET.DATA ? Infinity : OFFSET.DATA + readUint16(OFFSET.DATA_LENGTH);
        const trailerLength = bytes.length - dataEnd - CHECKSUM_LENGTH;

        if (trailerLength <= 0) {
            return 0;
        }

        return trailerLength === 1 ? ACKNOWLEDGEMENT : handlePacket(takePacket(dataEnd));
    };

    const advanceFrame = () => {
        silentFrameCount++;

        if (silentFrameCount > TIMEOUT_FRAME_COUNT) {
            reset();
        }
    };

    return {exchangeByte, advanceFrame, reset, getIncomingCommand: () => bytes[OFFSET.COMMAND]};
};
