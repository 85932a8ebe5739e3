import {createGbCore} from '../../modules/cores/gb/index.js';
import {createGbaCore} from '../../modules/cores/gba/index.js';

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

    const readBytes = (name, byteLength) => Array.from({length: byteLength}, (_, offset) => core.inspect().peek(symbols[name] + offset));

    const readVariable = (name, byteLength = 1) => readBytes(name, byteLength).reduceRight((value, byte) => value * 256 + byte, 0);

    return {core, runFrames, readBytes, readVariable};
};
