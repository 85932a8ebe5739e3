/**
 * Connects one channel to the synthesizer: it turns changes of the channel's level, or of its stereo gains, into steps.
 * Levels and gains are integers. Nothing here is machine state; `connect` restores it from the state at each frame.
 */
export const createMixerInput = (synthesizer) => {
    let level = 0;
    let leftGain = 0;
    let rightGain = 0;

    /** Takes over the values without a step, so the output is continuous after muted frames or a state load. */
    const connect = (currentLevel, currentLeftGain, currentRightGain) => {
        level = currentLevel;
        leftGain = currentLeftGain;
        rightGain = currentRightGain;
    };

    const isAudible = () => (leftGain | rightGain) !== 0;

    const setLevel = (time, newLevel) => {
        const delta = newLevel - level;

        if (delta !== 0) {
            level = newLevel;
            synthesizer.addStep(time, Math.imul(delta, leftGain), Math.imul(delta, rightGain));
        }
    };

    const setNoiseLevel = (time, newLevel) => {
        const delta = newLevel - level;

        level = newLevel;
        synthesizer.addNoiseStep(time, Math.imul(delta, leftGain), Math.imul(delta, rightGain));
    };

    /** `currentLevel` is needed because a channel does not report its level while it is inaudible. */
    const setGains = (time, currentLevel, newLeftGain, newRightGain) => {
        if (newLeftGain !== leftGain || newRightGain !== rightGain) {
            synthesizer.addStep(time, Math.imul(currentLevel, newLeftGain - leftGain), Math.imul(currentLevel, newRightGain - rightGain));
            connect(currentLevel, newLeftGain, newRightGain);
        }
    };

    return {connect, isAudible, setLevel, setNoiseLevel, setGains};
};

/** Level units per step of a tone channel's 4-bit output. The fraction holds the mean of a waveform too fast to render. */
export const TONE_LEVEL_SCALE = 8;

/** A waveform that repeats within this many dots is above 24 kHz, so only its mean is audible. */
export const ULTRASONIC_PERIOD = 174;
