import {SCREEN_SIZES} from '../../src/interfaces/core.js';

const FIXED_STATE = Uint8Array.of(1, 2, 3, 4);

/** A core with a blank frame and a fixed state, for tests of what surrounds the core. */
export const createStandInCore = (system) => {
    const {width, height} = SCREEN_SIZES[system];
    const frame = {
        width,
        height,
        pixels: new Uint16Array(width * height),
        samples: new Int16Array(1608),
        sampleRate: 48000,
        batteryChanged: false,
        rumble: false,
        waiting: false,
    };

    const saveState = (target = new Uint8Array(FIXED_STATE.length)) => {
        target.set(FIXED_STATE);

        return target;
    };

    return {
        load: jest.fn(),
        runFrame: jest.fn(() => frame),
        setInput: jest.fn(),
        setCheats: jest.fn(),
        setLinkPeer: jest.fn(),
        saveState,
        loadState: jest.fn(),
        splitState: (snapshot) => ({arrays: {memory: snapshot}}),
        joinState: ({arrays}) => arrays.memory,
        batterySave: () => null,
        inspect: () => ({registers: {}, peek: () => 0}),
    };
};
