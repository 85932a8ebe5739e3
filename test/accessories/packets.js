import {COMMAND, IDENTITY_PALETTE, MAGIC_BYTES} from '../../src/lib/printer/protocol.js';

const BAND_BYTE_LENGTH = 640;

export const buildPacket = (command, data = [], {isCompressed = false, checksumError = 0} = {}) => {
    const body = [command, Number(isCompressed), data.length & 0xff, data.length >> 8, ...data];
    const checksum = body.reduce((sum, byte) => sum + byte, checksumError);

    return [...MAGIC_BYTES, ...body, checksum & 0xff, (checksum >> 8) & 0xff, 0, 0];
};

/** Sixteen rows in which every pixel has `colorIndex`. */
export const buildBand = (colorIndex) => Array.from({length: BAND_BYTE_LENGTH}, (_, offset) => ((colorIndex >> (offset % 2)) & 1) * 0xff);

/** The packets that end the image data and print it. */
export const buildPrintCommand = ({sheetCount = 1, margins = 0x13, palette = IDENTITY_PALETTE} = {}) => [
    ...buildPacket(COMMAND.DATA),
    ...buildPacket(COMMAND.PRINT, [sheetCount, margins, palette, 0x40]),
];

/** Every packet that prints one band of `colorIndex`. */
export const buildPart = (colorIndex, printOptions) => [
    ...buildPacket(COMMAND.INITIALIZE),
    ...buildPacket(COMMAND.DATA, buildBand(colorIndex)),
    ...buildPrintCommand(printOptions),
];
