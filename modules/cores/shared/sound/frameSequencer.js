import {getLowestBitIndex} from '../bits.js';
import {defineFieldPart, defineFields} from '../machineState.js';
import {countDueEvents} from './clock.js';
import {CHANNEL} from './registers.js';

/** Each mask has a bit for every channel whose unit may be counting. A register write sets it, and a tick that finds the unit idle clears it. */
const FIELD = defineFields(['NEXT_STEP', 'NEXT_TICK_TIME', 'LENGTH_MASK', 'ENVELOPE_MASK']);

export const FRAME_SEQUENCER_STATE = defineFieldPart(FIELD);
export const SEQUENCER_PERIOD = 8192;
export const SEQUENCER_STEP_COUNT = 8;

const ENVELOPE_COUNTDOWN_STEP = 6;

/** Divides a 512 Hz clock among the length counters (256 Hz), the sweep (128 Hz) and the envelopes (64 Hz). */
export const createFrameSequencer = (state, channels) => {
    const sweepChannel = channels[CHANNEL.PULSE_1];
    const {sweep} = sweepChannel;

    const applySweepOverflow = (time) => {
        if (sweep.getOverflowTime() <= time) {
            sweepChannel.stop(sweep.getOverflowTime());
            sweep.clearOverflow();
        }
    };

    const tickLengthCounters = (time) => {
        for (let mask = state[FIELD.LENGTH_MASK]; mask !== 0; mask &= mask - 1) {
            const index = getLowestBitIndex(mask);
            const {lengthCounter, stop} = channels[index];

            if (!lengthCounter.isCounting()) {
                state[FIELD.LENGTH_MASK] &= ~(1 << index);
            } else if (lengthCounter.tick()) {
                stop(time);
            }
        }
    };

    const tickEnvelopeCountdowns = () => {
        for (let mask = state[FIELD.ENVELOPE_MASK]; mask !== 0; mask &= mask - 1) {
            const index = getLowestBitIndex(mask);
            const {envelope} = channels[index];

            if (envelope.isCounting()) {
                envelope.tickCountdown();
            } else {
                state[FIELD.ENVELOPE_MASK] &= ~(1 << index);
            }
        }
    };

    const stepDueEnvelopes = (time) => {
        for (let mask = state[FIELD.ENVELOPE_MASK]; mask !== 0; mask &= mask - 1) {
            const {envelope, stepVolume} = channels[getLowestBitIndex(mask)];

            if (envelope.isStepDue()) {
                stepVolume(time);
            }
        }
    };

    const tick = (time) => {
        const step = state[FIELD.NEXT_STEP];

        state[FIELD.NEXT_STEP] = (step + 1) & (SEQUENCER_STEP_COUNT - 1);

        // An envelope that is enabled during a note has an expired countdown, and so steps before step 7.
        if (step & 1) {
            stepDueEnvelopes(time);

            return;
        }

        tickLengthCounters(time);

        if (step & 2 && sweep.tickCountdown(time)) {
            sweepChannel.stepFrequency(time);
        }

        if (step === ENVELOPE_COUNTDOWN_STEP) {
            tickEnvelopeCountdowns();
        }
    };

    const runTicks = (time) => {
        const firstTime = state[FIELD.NEXT_TICK_TIME];
        const tickCount = countDueEvents(firstTime, SEQUENCER_PERIOD, time);
        const isSweeping = sweep.isEnabled();
        let tickIndex = 0;

        for (; tickIndex < tickCount && (isSweeping || (state[FIELD.LENGTH_MASK] | state[FIELD.ENVELOPE_MASK]) !== 0); tickIndex++) {
            const tickTime = firstTime + tickIndex * SEQUENCER_PERIOD;

            if (isSweeping) {
                applySweepOverflow(tickTime);
            }

            tick(tickTime);
        }

        // With every unit idle, the remaining ticks only advance the step.
        state[FIELD.NEXT_STEP] = (state[FIELD.NEXT_STEP] + tickCount - tickIndex) & (SEQUENCER_STEP_COUNT - 1);
        state[FIELD.NEXT_TICK_TIME] = firstTime + tickCount * SEQUENCER_PERIOD;
    };

    /** Runs every tick that is due. It must precede any other access to the channels at `time`. */
    const advance = (time) => {
        if (state[FIELD.NEXT_TICK_TIME] <= time) {
            runTicks(time);
        }

        applySweepOverflow(time);
    };

    const handleChannelWrite = (channelIndex) => {
        state[FIELD.LENGTH_MASK] |= 1 << channelIndex;
        state[FIELD.ENVELOPE_MASK] |= (1 << channelIndex) & ~(1 << CHANNEL.WAVE);
    };

    const isLengthClockHigh = () => (state[FIELD.NEXT_STEP] & 1) !== 0;

    const setNextStep = (step) => {
        state[FIELD.NEXT_STEP] = step;
    };

    const getNextTickTime = () => state[FIELD.NEXT_TICK_TIME];

    const setNextTickTime = (time) => {
        state[FIELD.NEXT_TICK_TIME] = time;
    };

    return {tick, advance, handleChannelWrite, isLengthClockHigh, setNextStep, getNextTickTime, setNextTickTime};
};
