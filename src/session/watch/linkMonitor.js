import {CONNECTION_TIMEOUT_MS} from '../../lib/watch/protocol.js';

const INITIAL_BYTES_PER_MS = 20;
const MAX_TRACKED_KEEPALIVE_COUNT = 16;

// A shorter transfer is lost in jitter, and would let a small picture suggest an enormous bandwidth.
const MIN_TRANSFER_MS = 8;

const getMedian = (samples) => [...samples].sort((first, second) => first - second)[(samples.length - 1) >> 1];

const getMinimum = (samples) => Math.min(...samples);

/** Applies `summarize` to the last `sampleCount` samples. */
const createEstimate = ({initialValue, sampleCount, summarize}) => {
    let samples = [];
    let value = initialValue;

    const addSample = (sample) => {
        samples = [...samples, sample].slice(-sampleCount);
        value = summarize(samples);
    };

    return {addSample, getValue: () => value};
};

/**
 * Tracks the frames in flight and measures the link from their acknowledgements.
 * A keepalive's round trip is the link's latency. What a picture takes beyond that is its transfer time, which gives the bandwidth.
 */
export const createLinkMonitor = (getTime) => {
    // The minimum, so that time spent in a queue counts against the bandwidth and the queue drains.
    const latencyMs = createEstimate({initialValue: 0, sampleCount: 10, summarize: getMinimum});
    const roundTripMs = createEstimate({initialValue: 0, sampleCount: 5, summarize: getMedian});
    const bytesPerMs = createEstimate({initialValue: INITIAL_BYTES_PER_MS, sampleCount: 5, summarize: getMedian});
    let pictures = [];
    let keepalives = [];
    let ackTime = -Infinity;

    const recordFrame = ({sequence, png}) => {
        if (png) {
            pictures.push({sequence, sendTime: getTime(), byteLength: png.length});
        } else {
            keepalives = [...keepalives, {sequence, sendTime: getTime()}].slice(-MAX_TRACKED_KEEPALIVE_COUNT);
        }
    };

    /** Earlier frames have arrived or are lost, so they are no longer in flight. There is no timeout, which would send more to a stalled link. */
    const recordAck = ({frameSequence, ackDelayMs}) => {
        const frame = [...pictures, ...keepalives].find(({sequence}) => sequence === frameSequence);

        ackTime = getTime();
        pictures = pictures.filter(({sequence}) => sequence > frameSequence);
        keepalives = keepalives.filter(({sequence}) => sequence > frameSequence);

        if (!frame) {
            return;
        }

        const elapsedMs = Math.max(0, ackTime - frame.sendTime - ackDelayMs);

        roundTripMs.addSample(elapsedMs);

        if (frame.byteLength) {
            bytesPerMs.addSample(frame.byteLength / Math.max(MIN_TRANSFER_MS, elapsedMs - latencyMs.getValue()));
        } else {
            latencyMs.addSample(elapsedMs);
        }
    };

    return {
        recordFrame,
        recordAck,
        isConnected: () => getTime() - ackTime <= CONNECTION_TIMEOUT_MS,
        getInFlightPictureCount: () => pictures.length,
        getRoundTripMs: roundTripMs.getValue,
        getBytesPerMs: bytesPerMs.getValue,
    };
};
