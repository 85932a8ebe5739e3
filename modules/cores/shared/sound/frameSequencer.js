import {defineFieldPart, defineFields} from '../machineState.js';
import {CHANNEL} from './registers.js';

const FIELD = defineFields(['NEXT_STEP', 'NEXT_TICK_TIME']);

export const FRAME_SEQUENCER_STATE = defineFieldPart(FIELD);
export const SEQUENCER_PERIOD = 8192;
export const SEQUENCER_STEP_COUNT = 8;

const ENVELOPE_COUNTDOWN_STEP = 6;

/** Divides a 512 Hz clock among the length counters (256 Hz), the sweep (128 Hz) and the envelopes (64 Hz). */
export const createFrameSequencer = (state, channels) => {
    const envelopeChannels = channels.filter(({envelope}) => envelope !== null);
    const sweepChannel = channels[CHANNEL.PULSE_1];
    const {sweep} = sweepChannel;

    const applySweepOverflow = (time) => {
        if (sweep.getOverflowTime() <= time) {
            sweepChannel.stop(sweep.getOverflowTime());
            sweep.clearOverflow();
        }
    };

    const tickLengthCounters = (time) => {
        for (let index = 0; index < channels.length; index++) {
            if (channels[index].lengthCounter.tick()) {
                channels[index].stop(time);
            }
        }
    };

    const tickEnvelopeCountdowns = () => {
        for (let index = 0; index < envelopeChannels.length; index++) {
            envelopeChannels[index].envelope.tickCountdown();
        }
    };

    const stepDueEnvelopes = (time) => {
        for (let index = 0; index < envelopeChannels.length; index++) {
            if (envelopeChannels[index].envelope.isStepDue()) {
                envelopeChannels[index].stepVolume(time);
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

    /** Runs every tick that is due. It must precede any other access to the channels at `time`. */
    const advance = (time) => {
        while (state[FIELD.NEXT_TICK_TIME] <= time) {
            applySweepOverflow(state[FIELD.NEXT_TICK_TIME]);
            tick(state[FIELD.NEXT_TICK_TIME]);
            state[FIELD.NEXT_TICK_TIME] += SEQUENCER_PERIOD;
        }

        applySweepOverflow(time);
    };

    const isLengthClockHigh = () => (state[FIELD.NEXT_STEP] & 1) !== 0;

    const setNextStep = (step) => {
        state[FIELD.NEXT_STEP] = step;
    };

    const getNextTickTime = () => state[FIELD.NEXT_TICK_TIME];

    const setNextTickTime = (time) => {
        state[FIELD.NEXT_TICK_TIME] = time;
    };

    return {tick, advance, isLengthClockHigh, setNextStep, getNextTickTime, setNextTickTime};
};
