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

    const connect = () => {
        isConnected = true;

        for (let index = 0; index < CHANNEL_COUNT; index++) {
            channels[index].mixerInput.connect(channels[index].oscillator.getLevel(), getGain(index, SIDE.LEFT), getGain(index, SIDE.RIGHT));
        }
    };

    const disconnect = () => {
        for (let index = 0; isConnected && index < CHANNEL_COUNT; index++) {
            channels[index].mixerInput.disconnect();
        }

        isConnected = false;
    };

    /** Every oscillator must have advanced to `time`. */
    const updateGains = (time) => {
        for (let index = 0; isConnected && index < CHANNEL_COUNT; index++) {
            channels[index].mixerInput.setGains(time, channels[index].oscillator.getLevel(), getGain(index, SIDE.LEFT), getGain(index, SIDE.RIGHT));
        }
    };

    return {getGain, connect, disconnect, updateGains};
};
