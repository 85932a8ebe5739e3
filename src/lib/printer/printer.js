import {createPacketReader} from './packetReader.js';
import {STRIP_WIDTH, createPaperRoll, renderTiles} from './paper.js';
import {COMMAND, IDENTITY_PALETTE, STATUS, decompressData} from './protocol.js';

const BUFFER_BYTE_LENGTH = 0x2000;
const PRINT_PARAMETER_COUNT = 4;
const NO_ERROR = 0;

// Games wait to see the printing flag rise and then fall, so a sheet takes time, though much less than on the accessory.
const MOTOR_START_FRAME_COUNT = 20;
const ROWS_PER_FRAME = 4;

/** How long a job waits for more data. */
export const JOB_TIMEOUT_FRAME_COUNT = 60;

/** A strip with no closing margin stays open for longer, since the game may be drawing its next part. */
export const OPEN_STRIP_TIMEOUT_FRAME_COUNT = 300;

/**
 * The printer accessory, as a link peer. Call `advanceFrame` once for each emulated frame.
 * `onStrip` is that of `createPaperRoll`. While `hasPaper()` is false, printing reports a paper jam.
 */
export const createPrinter = ({onStrip, hasPaper}) => {
    const paper = createPaperRoll(onStrip);
    let buffer = [];
    let isDataComplete = false;
    let isJammed = false;
    let isCompletionUnreported = false;
    let isJobActive = false;
    let queuedSheets = [];
    let remainingPrintFrameCount = 0;
    let idleFrameCount = 0;

    const getStatus = () =>
        (remainingPrintFrameCount > 0 ? STATUS.PRINTING : 0) |
        (isCompletionUnreported ? STATUS.IMAGE_DATA_FULL : 0) |
        (buffer.length > 0 ? STATUS.UNPROCESSED_DATA : 0) |
        (isJammed ? STATUS.PAPER_JAM : 0);

    const clearBuffer = () => {
        buffer = [];
        isDataComplete = false;
    };

    const initializePrinter = () => {
        clearBuffer();
        isJammed = false;
        isCompletionUnreported = false;

        return NO_ERROR;
    };

    const cancelPrinting = () => {
        queuedSheets = [];
        remainingPrintFrameCount = 0;

        return initializePrinter();
    };

    const receiveData = ({data, isCompressed}) => {
        const bytes = isCompressed ? decompressData(data) : data;

        if (bytes === null || buffer.length + bytes.length > BUFFER_BYTE_LENGTH) {
            return STATUS.PACKET_ERROR;
        }

        buffer.push(...bytes);
        isDataComplete = data.length === 0;

        return NO_ERROR;
    };

    const printNextSheet = () => {
        const {shades, hasMarginBefore, hasMarginAfter} = queuedSheets.shift();

        isJammed = !hasPaper();

        if (isJammed) {
            queuedSheets = [];

            return;
        }

        if (hasMarginBefore) {
            paper.cutStrip();
        }

        paper.appendPart(shades);

        if (hasMarginAfter) {
            paper.cutStrip();
        }

        remainingPrintFrameCount = MOTOR_START_FRAME_COUNT + shades.length / STRIP_WIDTH / ROWS_PER_FRAME;
        isCompletionUnreported = true;
    };

    const startPrinting = ({data}) => {
        if (data.length !== PRINT_PARAMETER_COUNT) {
            return STATUS.PACKET_ERROR;
        }

        // The accessory ignores the command until an empty data packet has ended the image.
        if (buffer.length > 0 && !isDataComplete) {
            return NO_ERROR;
        }

        // A sheet count of 0 only feeds the paper. A palette of 0 selects the default one.
        const [sheetCount, margins, palette] = data;
        const shades = renderTiles(sheetCount > 0 ? buffer : [], palette || IDENTITY_PALETTE);

        queuedSheets = new Array(Math.max(sheetCount, 1)).fill({shades, hasMarginBefore: margins >> 4 > 0, hasMarginAfter: (margins & 0x0f) > 0});
        clearBuffer();
        printNextSheet();

        return NO_ERROR;
    };

    // Each handler returns the error flags of its packet.
    const commandHandlers = {
        [COMMAND.INITIALIZE]: initializePrinter,
        [COMMAND.PRINT]: startPrinting,
        [COMMAND.DATA]: receiveData,
        [COMMAND.CANCEL]: cancelPrinting,
        [COMMAND.STATUS]: () => NO_ERROR,
    };

    /** A reply holds the status from before its command, except that of INITIALIZE. */
    const handlePacket = (packet) => {
        const previousStatus = getStatus();

        if (!packet.isChecksumValid) {
            return previousStatus | STATUS.CHECKSUM_ERROR;
        }

        if (remainingPrintFrameCount === 0) {
            isCompletionUnreported = false;
        }

        const errorFlags = commandHandlers[packet.command]?.(packet) ?? STATUS.PACKET_ERROR;

        return packet.command === COMMAND.INITIALIZE ? getStatus() : previousStatus | errorFlags;
    };

    const reader = createPacketReader(handlePacket);

    const endJob = () => {
        paper.cutStrip();
        isJobActive = false;
    };

    const countIdleFrame = () => {
        idleFrameCount++;

        if (idleFrameCount >= (paper.hasOpenStrip() ? OPEN_STRIP_TIMEOUT_FRAME_COUNT : JOB_TIMEOUT_FRAME_COUNT)) {
            endJob();
        } else if (idleFrameCount === JOB_TIMEOUT_FRAME_COUNT) {
            paper.flushStrip();
        }
    };

    const advanceFrame = () => {
        if (remainingPrintFrameCount > 0 || reader.getIncomingCommand() === COMMAND.DATA) {
            isJobActive = true;
            idleFrameCount = 0;
        } else if (isJobActive) {
            countIdleFrame();
        }

        remainingPrintFrameCount = Math.max(remainingPrintFrameCount - 1, 0);
        reader.advanceFrame();

        if (remainingPrintFrameCount === 0 && queuedSheets.length > 0) {
            printNextSheet();
        }
    };

    /** Abandons the transfer in progress. What is already on paper is kept. */
    const reset = () => {
        reader.reset();
        cancelPrinting();
        endJob();
    };

    return {exchange: reader.exchangeByte, advanceFrame, reset, flushStrip: paper.flushStrip, isJobActive: () => isJobActive};
};
