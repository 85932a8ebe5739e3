import {MESSAGE, MULTIPLAYER_BIT_COUNT} from '../../lib/link/protocol.js';
import {LINES_PER_FRAME, getLineCycles} from './timing.js';

/** How far a machine may run past the peer's last reported time. Games count their link timeouts in emulated frames. */
export const MAX_LEAD_FRAMES = 3;

/**
 * Runs only the player's machine, and sends each serial transfer across the network. The machine that clocks a transfer stops until the reply arrives.
 * `runFrame` returns the finished frame, or null while the machine waits for the peer. Times are emulated cycles since the link began.
 */
export const createTransferLink = ({system, isHost, core, takeInputMask, send}) => {
    const lineCycles = getLineCycles(system);
    const frameCycles = lineCycles * LINES_PER_FRAME;
    const maxLeadCycles = MAX_LEAD_FRAMES * frameCycles;
    let cycle = 0;
    let reportedCycle = 0;
    let peerProgress = {cycle: 0, isMultiplayerReady: false, isSerialOutHigh: true};
    let isFrameOpen = false;

    // Local time minus the peer's at the latest transfer. Keeping it gives the game at least the time between transfers that the sender left.
    let offsetCycles = 0;
    let answeredCycle = -Infinity;
    let outgoingTransfer = null;
    let incomingTransfer = null;
    let sentCount = 0;
    let answeredCount = 0;

    // The peer sees the SO line late. Just after a transfer, low would still mean "ready" for that one, so it is held high until the game is ready again.
    const isSerialOutHigh = () => Boolean(port.isSerialOutHigh?.()) || (!port.isReady() && cycle - answeredCycle < frameCycles);

    const sendWithProgress = (message) => {
        reportedCycle = cycle;
        send({...message, cycle, isMultiplayerReady: Boolean(port.isMultiplayerReady?.()), isSerialOutHigh: isSerialOutHigh()});
    };

    const reportProgress = () => {
        if (cycle > reportedCycle) {
            sendWithProgress({type: MESSAGE.PROGRESS});
        }
    };

    /** The core calls this once as the transfer starts, and again when it is run after the reply has arrived. */
    const exchange = (value, bitCount = 8) => {
        const reply = outgoingTransfer?.reply ?? null;

        outgoingTransfer = reply === null ? {sequence: sentCount++, value, bitCount} : null;

        return reply;
    };

    const port = core.setLinkPeer({
        isChild: !isHost,
        exchange,
        exchangeMultiplayer: (value) => exchange(value, MULTIPLAYER_BIT_COUNT),
        isMultiplayerReady: () => peerProgress.isMultiplayerReady,
        isSerialOutHigh: () => peerProgress.isSerialOutHigh,
    });

    const isAwaitingReply = () => outgoingTransfer !== null && outgoingTransfer.reply === undefined;
    const getCyclesToLimit = () => peerProgress.cycle + maxLeadCycles - cycle;
    const getCyclesToTransfer = () => incomingTransfer.cycle + offsetCycles - cycle;

    /**
     * A transfer is held until it is due and the game listens. At the lead limit it is clocked in regardless, as a cable would.
     * When both sides clock at once only the guest answers straight away, which lets the host's game go on to listen.
     */
    const canAnswerTransfer = () => (getCyclesToTransfer() <= 0 && port.isReady()) || getCyclesToLimit() <= 0 || (isAwaitingReply() && !isHost);

    const answerTransferIfDue = () => {
        if (incomingTransfer === null || !canAnswerTransfer()) {
            return;
        }

        const {sequence, value, bitCount} = incomingTransfer;
        const reply = bitCount === MULTIPLAYER_BIT_COUNT ? port.exchangeMultiplayer(value) : port.exchange(value, bitCount);

        offsetCycles = cycle - incomingTransfer.cycle;
        answeredCycle = cycle;
        answeredCount++;
        incomingTransfer = null;
        sendWithProgress({type: MESSAGE.REPLY, sequence, value: reply});
    };

    const getSliceCycles = () => {
        if (incomingTransfer === null) {
            return getCyclesToLimit();
        }

        return Math.min(getCyclesToLimit(), getCyclesToTransfer() > 0 ? getCyclesToTransfer() : lineCycles);
    };

    const runSlice = (frameOptions) => {
        if (!isFrameOpen) {
            core.setInput(takeInputMask());
        }

        const result = core.runCycles(getSliceCycles(), frameOptions);

        cycle += result.cyclesRun;
        isFrameOpen = !result.frameEnded;

        if (result.waiting) {
            sendWithProgress({type: MESSAGE.TRANSFER, ...outgoingTransfer});
        }

        return result;
    };

    const runFrame = (frameOptions) => {
        let result = null;

        while (!result?.frameEnded) {
            answerTransferIfDue();

            if (isAwaitingReply() || getCyclesToLimit() <= 0) {
                break;
            }

            result = runSlice(frameOptions);
        }

        reportProgress();

        return result?.frameEnded ? result : null;
    };

    const receiveProgress = (message) => {
        if (message.cycle < peerProgress.cycle) {
            throw new Error(`The peer's cycle went back from ${peerProgress.cycle} to ${message.cycle}`);
        }

        peerProgress = message;
    };

    const receiveTransfer = (message) => {
        if (incomingTransfer !== null || message.sequence !== answeredCount) {
            throw new Error(`Transfer ${message.sequence} is out of sequence`);
        }

        receiveProgress(message);
        incomingTransfer = message;
        answerTransferIfDue();
    };

    const receiveReply = (message) => {
        if (!isAwaitingReply() || message.sequence !== outgoingTransfer.sequence) {
            throw new Error(`Reply ${message.sequence} matches no transfer`);
        }

        receiveProgress(message);
        outgoingTransfer.reply = message.value;
        offsetCycles = cycle - message.cycle;
    };

    return {runFrame, messageHandlers: {[MESSAGE.PROGRESS]: receiveProgress, [MESSAGE.TRANSFER]: receiveTransfer, [MESSAGE.REPLY]: receiveReply}};
};
