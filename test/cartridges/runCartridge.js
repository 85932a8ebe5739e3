import {createGbCore} from '../../modules/cores/gb/index.js';
import {createGbaCore} from '../../modules/cores/gba/index.js';
import {createVariableReader} from '../support/variableReader.js';

/** Powers on a built cartridge, and returns functions that play it and read its variables by name. */
export const runCartridge = (system, {rom, symbols}, battery) => {
    const core = system === 'gba' ? createGbaCore() : createGbCore(system);

    core.load(rom, battery);

    /** Returns the last frame. */
    const runFrames = (frameCount, buttonMask = 0) => {
        core.setInput(buttonMask);

        for (let index = 1; index < frameCount; index++) {
            core.runFrame({video: false, audio: false});
        }

        return core.runFrame();
    };

    return {core, runFrames, ...createVariableReader(core, symbols)};
};
