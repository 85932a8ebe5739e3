import {defineFieldPart, defineFields} from '../../shared/machineState.js';
import {SEQUENCER_PERIOD, SEQUENCER_STEP_COUNT} from '../../shared/sound/frameSequencer.js';

const FIELD = defineFields(['TICK_DELAY', 'IS_PHASE_INVERTED']);

export const DIVIDER_CLOCK_STATE = defineFieldPart(FIELD);

const DOUBLE_SPEED_CYCLE = 2;
const MASTER_ENABLE_DELAY = 2;

/** Clocks the frame sequencer from the falling edge of DIV bit 4, or bit 5 in double speed: 512 Hz at either speed. */
export const createDividerClock = (state, {sequencer, isEnabled}) => {
    const getFallingEdgeTime = () => sequencer.getNextTickTime() - state[FIELD.TICK_DELAY];

    const isDividerBitSet = (time) => getFallingEdgeTime() - time <= SEQUENCER_PERIOD / 2;

    const setTickDelay = (delay) => {
        sequencer.setNextTickTime(getFallingEdgeTime() + delay);
        state[FIELD.TICK_DELAY] = delay;
    };

    /** Clearing the divider is a falling edge if its bit was set at `sampleTime`. */
    const clearDivider = (time, sampleTime) => {
        sequencer.advance(time);

        if (isDividerBitSet(sampleTime)) {
            sequencer.tick(time);
        }

        sequencer.setNextTickTime(time + SEQUENCER_PERIOD + state[FIELD.TICK_DELAY]);
    };

    const resetDivider = (time) => clearDivider(time, time);

    /** Each switch to double speed shifts the running sound clock by half a cycle against the divider. */
    const switchSpeed = (time, isDoubleSpeed) => {
        // A switch misses a bit that rises in the same cycle.
        clearDivider(time, time - DOUBLE_SPEED_CYCLE);

        if (isDoubleSpeed && isEnabled()) {
            state[FIELD.IS_PHASE_INVERTED] ^= 1;
        }

        setTickDelay(isDoubleSpeed && state[FIELD.IS_PHASE_INVERTED] ? DOUBLE_SPEED_CYCLE : 0);
    };

    /** If the divider bit is already set when sound is enabled, its falling edge comes before step 0. */
    const handleMasterEnable = (time) => {
        state[FIELD.IS_PHASE_INVERTED] = 0;
        setTickDelay(0);
        sequencer.advance(time);
        sequencer.setNextStep(isDividerBitSet(time + MASTER_ENABLE_DELAY) ? SEQUENCER_STEP_COUNT - 1 : 0);
    };

    return {resetDivider, switchSpeed, handleMasterEnable};
};
