import {defineArrayPart} from '../../shared/machineState.js';
import {NEVER, countDueEvents, rebaseEventTime} from '../../shared/sound/clock.js';
import {createMixerInput} from '../../shared/sound/mixerInput.js';
import {ROUTE_LEFT, ROUTE_RIGHT} from './mixerControl.js';
import {SAMPLE_CAPACITY, SAMPLE_FIFO_STATE, SAMPLE_FIFO_WORDS, createSampleFifo} from './sampleFifo.js';

const FIFO_COUNT = 2;
const TIMER_COUNT = 2;

export const ALL_FIFOS = 0b11;

export const SAMPLE_CHANNEL_STATE_PARTS = {
    soundFifoA: SAMPLE_FIFO_STATE,
    soundFifoAWords: SAMPLE_FIFO_WORDS,
    soundFifoB: SAMPLE_FIFO_STATE,
    soundFifoBWords: SAMPLE_FIFO_WORDS,
    soundFifoRequestTimes: defineArrayPart(Int32Array, FIFO_COUNT),
    soundTimerOverflowTimes: defineArrayPart(Int32Array, TIMER_COUNT),
    soundTimerPeriods: defineArrayPart(Int32Array, TIMER_COUNT),
};

/**
 * Sample channels A and B. They hold the overflow schedule of timers 0 and 1, so the core needs an event
 * for each DMA request and none for each sample. Times are in processor cycles.
 */
export const createSampleChannels = (views, {synthesizer, control, isEnabled, convertToDots}) => {
    const {soundFifoRequestTimes: requestTimes, soundTimerOverflowTimes: overflowTimes, soundTimerPeriods: periods} = views;
    const fifos = [createSampleFifo(views.soundFifoA, views.soundFifoAWords), createSampleFifo(views.soundFifoB, views.soundFifoBWords)];
    const mixerInputs = fifos.map(() => createMixerInput(synthesizer));
    const playedSamples = new Int8Array(SAMPLE_CAPACITY);
    let isConnected = false;

    const powerOn = () => {
        requestTimes.fill(NEVER);
        overflowTimes.fill(NEVER);
    };

    /** An empty FIFO holds its last sample. */
    const playOverflows = (fifoIndex, firstTime, period, overflowCount) => {
        const fifo = fifos[fifoIndex];
        const mixerInput = mixerInputs[fifoIndex];
        const sampleCount = Math.min(overflowCount, fifo.getQueuedSampleCount());

        if (overflowCount > fifo.countOverflowsBeforeRequest()) {
            requestTimes[fifoIndex] = firstTime + (overflowCount - 1) * period;
        }

        if (mixerInput.isAudible()) {
            fifo.peekSamples(playedSamples, sampleCount);

            for (let index = 0; index < sampleCount; index++) {
                mixerInput.setLevel(convertToDots(firstTime + index * period), playedSamples[index]);
            }
        }

        fifo.consumeSamples(sampleCount);
    };

    const advanceTimer = (timerIndex, time) => {
        const firstTime = overflowTimes[timerIndex];
        const period = periods[timerIndex];
        const overflowCount = countDueEvents(firstTime, period, time);

        for (let fifoIndex = 0; fifoIndex < FIFO_COUNT; fifoIndex++) {
            if (isEnabled() && control.getFifoTimerIndex(fifoIndex) === timerIndex) {
                playOverflows(fifoIndex, firstTime, period, overflowCount);
            }
        }

        overflowTimes[timerIndex] = Math.min(firstTime + overflowCount * period, NEVER);
    };

    const advance = (time) => {
        if (overflowTimes[0] <= time) {
            advanceTimer(0, time);
        }

        if (overflowTimes[1] <= time) {
            advanceTimer(1, time);
        }
    };

    /** From `time` on, the timer overflows at `nextOverflowTime + k * period`. A `period` of 0 stops it. */
    const setTimer = (timerIndex, time, nextOverflowTime, period) => {
        advance(time);
        overflowTimes[timerIndex] = period === 0 ? NEVER : Math.min(nextOverflowTime, NEVER);
        periods[timerIndex] = Math.min(period, NEVER);
    };

    const getRequestTime = (fifoIndex) => {
        const timerIndex = control.getFifoTimerIndex(fifoIndex);

        return Math.min(requestTimes[fifoIndex], overflowTimes[timerIndex] + fifos[fifoIndex].countOverflowsBeforeRequest() * periods[timerIndex]);
    };

    /** The time of the earliest pending or future DMA request from the FIFOs in `fifoMask`. */
    const getNextRequestTime = (fifoMask = ALL_FIFOS) =>
        isEnabled() ? Math.min(fifoMask & 1 ? getRequestTime(0) : NEVER, fifoMask & 2 ? getRequestTime(1) : NEVER) : NEVER;

    /** Returns the mask of the FIFOs that have requested DMA since the previous call. */
    const takeRequests = (time) => {
        advance(time);

        const fifoMask = (requestTimes[0] === NEVER ? 0 : 1) | (requestTimes[1] === NEVER ? 0 : 2);

        requestTimes[0] = NEVER;
        requestTimes[1] = NEVER;

        return fifoMask;
    };

    const writeFifo = (fifoIndex, value, mask, time) => {
        advance(time);
        fifos[fifoIndex].pushWord(value, mask);

        // An overflow during a refill must not start a second one, which would overrun the queue.
        if (requestTimes[fifoIndex] !== NEVER && fifos[fifoIndex].countOverflowsBeforeRequest() !== 0) {
            requestTimes[fifoIndex] = NEVER;
        }
    };

    /** The channels must have advanced to the time of the reset. */
    const clearFifos = (fifoMask) => {
        for (let fifoIndex = 0; fifoIndex < FIFO_COUNT; fifoIndex++) {
            if ((fifoMask >> fifoIndex) & 1) {
                fifos[fifoIndex].clear();
                requestTimes[fifoIndex] = NEVER;
            }
        }
    };

    /** Zero while audio is off. */
    const getGain = (fifoIndex, route) => (isConnected ? control.getFifoGain(fifoIndex, route) : 0);

    const setConnected = (isAudioEnabled) => {
        const wasConnected = isConnected;

        isConnected = isAudioEnabled;

        for (let index = 0; (wasConnected || isConnected) && index < FIFO_COUNT; index++) {
            mixerInputs[index].connect(fifos[index].getSample(), getGain(index, ROUTE_LEFT), getGain(index, ROUTE_RIGHT));
        }
    };

    /** The channels must have advanced to `time`. */
    const updateGains = (time) => {
        for (let index = 0; isConnected && index < FIFO_COUNT; index++) {
            mixerInputs[index].setGains(convertToDots(time), fifos[index].getSample(), getGain(index, ROUTE_LEFT), getGain(index, ROUTE_RIGHT));
        }
    };

    const rebase = (delta) => {
        for (let timerIndex = 0; timerIndex < TIMER_COUNT; timerIndex++) {
            overflowTimes[timerIndex] = rebaseEventTime(overflowTimes[timerIndex], delta);
        }

        // A request that nothing takes would otherwise underflow.
        for (let fifoIndex = 0; fifoIndex < FIFO_COUNT; fifoIndex++) {
            requestTimes[fifoIndex] = Math.max(rebaseEventTime(requestTimes[fifoIndex], delta), 0);
        }
    };

    return {powerOn, advance, setTimer, getNextRequestTime, takeRequests, writeFifo, clearFifos, setConnected, updateGains, rebase};
};
