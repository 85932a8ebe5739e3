import {FRAME_DURATION_MS} from '../../interfaces/core.js';
import {FRAME_HEADER_LENGTH, KEEPALIVE_INTERVAL_MS} from '../../lib/watch/protocol.js';
import {arePixelsEqual} from '../picture/arePixelsEqual.js';
import {createLinkMonitor} from './linkMonitor.js';
import {encodeWithinBudgetInSteps} from './pictureEncoder.js';
import {MIN_PICTURE_INTERVAL_MS, getByteBudget, getPictureIntervalMs} from './ratePolicy.js';

export const MAX_IN_FLIGHT_PICTURE_COUNT = 3;

/** A picture counts as still when the link has been idle for this long. */
const STILL_DELAY_MS = 250;
const UPGRADE_INTERVAL_MS = 500;

// Limits how long a bandwidth estimate that a stall has distorted can silence the stream.
const MAX_TRANSFER_MS = 1000;

/**
 * Decides when to send a picture, and at what quality. A picture is captured only when it can be sent, so none ever queues.
 * `getPicture()` returns `{width, height, rgbaPixels}` or null, and `sendFrame` takes `{sequence, png}`, with no `png` in a keepalive.
 */
export const createStreamer = ({getTime, getPicture, sendFrame}) => {
    const link = createLinkMonitor(getTime);
    const schedule = {captureTime: -Infinity, pictureIntervalMs: 0, keepaliveTime: 0, upgradeTime: 0, linkIdleTime: 0};
    let sequence = 0;
    let displayWidth = Infinity;
    let encodingSteps = null;
    let lastCapture = null;
    let lastSent = null;
    let isLastSentLost = false;
    let shownSequence = 0;
    let shownCount = 0;

    const sendNextFrame = (png) => {
        const frame = {sequence: ++sequence, png};

        link.recordFrame(frame);
        sendFrame(frame);
    };

    const sendKeepaliveIfDue = () => {
        if (getTime() >= schedule.keepaliveTime) {
            schedule.keepaliveTime = getTime() + KEEPALIVE_INTERVAL_MS;
            sendNextFrame();
        }
    };

    const sendPicture = (encoded) => {
        const byteLength = encoded.png.length + FRAME_HEADER_LENGTH;
        const bytesPerMs = Math.max(link.getBytesPerMs(), byteLength / MAX_TRANSFER_MS);

        // A keepalive measures latency, so it must not wait behind the picture.
        sendKeepaliveIfDue();
        sendNextFrame(encoded.png);
        lastSent = {...encoded, sequence};
        isLastSentLost = false;
        schedule.linkIdleTime = getTime() + byteLength / bytesPerMs;
        schedule.pictureIntervalMs = getPictureIntervalMs(byteLength, bytesPerMs);
    };

    const chooseFirstLevelIndex = (isStill) => {
        if (isStill || !lastSent) {
            return 0;
        }

        return getTime() >= schedule.upgradeTime ? Math.max(0, lastSent.levelIndex - 1) : lastSent.levelIndex;
    };

    function* encodeAndSendInSteps(picture) {
        const firstLevelIndex = chooseFirstLevelIndex(picture.isStill);
        const byteBudget = getByteBudget(link.getBytesPerMs(), picture.isStill);
        const encoded = yield* encodeWithinBudgetInSteps(picture, {byteBudget, displayWidth, firstLevelIndex, currentLevelIndex: lastSent?.levelIndex});

        if (encoded.levelIndex > firstLevelIndex) {
            schedule.upgradeTime = getTime() + UPGRADE_INTERVAL_MS;
        }

        if (isLastSentLost || encoded.png !== lastSent?.png) {
            sendPicture(encoded);
        }
    }

    // Once every picture is acknowledged the link is known to be free, whatever the bandwidth estimate says.
    const getCaptureDueTime = () => schedule.captureTime + (link.getInFlightPictureCount() === 0 ? MIN_PICTURE_INTERVAL_MS : schedule.pictureIntervalMs);

    const canSendPicture = () => getTime() >= getCaptureDueTime() && link.isConnected() && link.getInFlightPictureCount() < MAX_IN_FLIGHT_PICTURE_COUNT;

    const capturePictureIfNeeded = () => {
        const picture = getPicture();

        if (!picture) {
            return;
        }

        const {width, height, rgbaPixels} = picture;
        const isStill = link.getInFlightPictureCount() === 0 && getTime() - schedule.linkIdleTime >= STILL_DELAY_MS;
        const canRefine = isStill && lastSent?.levelIndex > 0 && !lastCapture.isStill;

        if (!lastCapture || isLastSentLost || canRefine || !arePixelsEqual(rgbaPixels, lastCapture.rgbaPixels)) {
            lastCapture = {width, height, rgbaPixels: rgbaPixels.slice(), isStill};
            encodingSteps = encodeAndSendInSteps(lastCapture);
            // Up to a tick of lateness is carried over, so that rounding to ticks does not lower the rate.
            schedule.captureTime = Math.max(getCaptureDueTime(), getTime() - FRAME_DURATION_MS);
        }
    };

    /** Encodes until `deadline`, and for at least one step. */
    const runTick = (deadline) => {
        if (getTime() >= schedule.linkIdleTime) {
            sendKeepaliveIfDue();
        }

        if (!encodingSteps && canSendPicture()) {
            capturePictureIfNeeded();
        }

        do {
            if (encodingSteps?.next().done) {
                encodingSteps = null;
            }
        } while (encodingSteps && getTime() < deadline);
    };

    const receiveAck = (input) => {
        link.recordAck(input);
        displayWidth = input.pictureWidth;

        if (lastSent && input.frameSequence >= lastSent.sequence) {
            isLastSentLost = input.pictureSequence !== lastSent.sequence;
        }

        if (input.pictureSequence > shownSequence) {
            shownSequence = input.pictureSequence;
            shownCount++;
        }
    };

    const getStatistics = () => ({
        shownCount,
        roundTripMs: Math.round(link.getRoundTripMs()),
        picture: lastSent && {width: lastSent.width, height: lastSent.height, colorCount: lastSent.colorCount},
    });

    return {runTick, receiveAck, isConnected: link.isConnected, getStatistics};
};
