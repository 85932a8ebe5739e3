import {CHANNEL_COUNT, REGISTER} from './registers.js';

/** The shift of each side's bits in NR50 and NR51. */
export const SIDE = Object.freeze({LEFT: 4, RIGHT: 0});

/** Panning (NR51) and master volume (NR50). `getBaseGain()` is the machine's gain at the lowest master volume. */
export const createToneMixer = (registers, channels, getBaseGain) => {
    let isConnected = false;

    /** Zero while audio is off. */
    const getGain = (channelIndex, side) => {
        const isRouted = isConnected && ((registers[REGISTER.NR51] >> (side + channelIndex)) & 1) !== 0;

        return isRouted ? (((registers[REGISTER.NR50] >> side) & 7) + 1) * getBaseGain() : 0;
    };

    const setConnected = (isAudioEnabled) => {
        if (!isConnected && !isAudioEnabled) {
            return;
        }

        isConnected = isAudioEnabled;

        for (let index = 0; index < CHANNEL_COUNT; index++) {
            const {mixerInput, oscillator} = channels[index];

            mixerInput.connect(isConnected ? oscillator.getLevel() : 0, getGain(index, SIDE.LEFT), getGain(index, SIDE.RIGHT));
        }
    };

    /** Every oscillator must have advanced to `time`. */
    const updateGains = (time) => {
        for (let index = 0; isConnected && index < CHANNEL_COUNT; index++) {
            channels[index].mixerInput.setGains(time, channels[index].oscillator.getLevel(), getGain(index, SIDE.LEFT), getGain(index, SIDE.RIGHT));
        }
    };

    return {getGain, setConnected, updateGains};
};
