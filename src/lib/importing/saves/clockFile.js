import {ByteReader} from '../byteReader.js';

const MBC3_FOOTER_BYTE_LENGTH = 48;
const MBC3_SHORT_FOOTER_BYTE_LENGTH = 44;
const MBC3_TIMESTAMP_OFFSET = 40;
const MAX_TIMESTAMP = 0xffffffff;

/** Gambatte stores only the Unix time at which the clock read zero: 32 bits big-endian, or under RetroArch 64 bits little-endian. */
const readBaseTime = (bytes) => {
    const reader = new ByteReader(bytes, 'saveCorrupt');

    switch (bytes.length) {
        case 4:
            return reader.readBigEndian(4);
        case 8:
            return reader.readLittleEndian(8);
        default:
            return null;
    }
};

/** Converts a separate .rtc file to an MBC3 clock footer. Returns null for any other cartridge, or an unknown form. */
export const convertClockFile = (bytes, {cartridgeType}) => {
    if (cartridgeType?.mapper !== 'mbc3') {
        return null;
    }

    if (bytes.length === MBC3_FOOTER_BYTE_LENGTH || bytes.length === MBC3_SHORT_FOOTER_BYTE_LENGTH) {
        return bytes;
    }

    const baseTime = readBaseTime(bytes);

    if (baseTime === null || baseTime > MAX_TIMESTAMP) {
        return null;
    }

    const footer = new Uint8Array(MBC3_FOOTER_BYTE_LENGTH);

    new DataView(footer.buffer).setUint32(MBC3_TIMESTAMP_OFFSET, baseTime, true);

    return footer;
};
