import {buildGbaRom} from '../../../dev/cartridges/gba/rom.js';
import {createGbaCore} from '../../../modules/cores/gba/index.js';

export const SILENT = {video: false, audio: false};
export const FRAME_CYCLES = 280896;

export const HALT = 'swi $20000';
export const ENTER_THUMB = 'adr r7, thumbStart + 1\nbx r7\nthumb\nthumbStart:';

/** Assembly that stores a constant. It uses r6 and r7, and assembles as both ARM and Thumb. */
export const storeWord = (address, value) => `ldr r6, =${address}\nldr r7, =${value}\nstr r7, [r6]`;
export const storeHalfword = (address, value) => `ldr r6, =${address}\nldr r7, =${value}\nstrh r7, [r6]`;

export const loadCore = (rom, options) => {
    const core = createGbaCore({now: () => 0, translate: false, ...options});

    core.load(rom);

    return core;
};

export const runFrames = (core, frameCount) => {
    for (let index = 0; index < frameCount; index++) {
        core.runFrame(SILENT);
    }

    return core;
};

/** `source` ends in an endless loop, which `subroutines` follow. A `|` separates instructions on one line. */
export const buildProgram = (source, subroutines = '') => buildGbaRom({source: `${source}\nend: b end\npool\n${subroutines}`.replaceAll(' | ', '\n')}).rom;

export const runProgram = (source, {subroutines, frameCount = 1} = {}) => runFrames(loadCore(buildProgram(source, subroutines)), frameCount);

export const getRegisters = (core) => core.inspect().registers;

export const readValues = (core, address, count, byteCount = 4) =>
    Array.from({length: count}, (_, index) => core.cheatTarget.read(address + index * byteCount, byteCount));

/** The names of the state's fields and arrays in which the cores differ. */
export const listStateDifferences = (firstCore, secondCore) => {
    const [first, second] = [firstCore, secondCore].map((core) => core.splitState(core.saveState()));
    const listFields = (part) => Object.keys(first.fields[part]).filter((name) => first.fields[part][name] !== second.fields[part][name]);

    return [
        ...Object.keys(first.fields).flatMap((part) => listFields(part).map((name) => `${part}.${name}`)),
        ...Object.keys(first.arrays).filter((part) => Buffer.compare(first.arrays[part], second.arrays[part]) !== 0),
    ];
};

/** An interrupt handler that acknowledges every request, reports it to the BIOS, and counts it in r8. */
export const COUNTING_HANDLER = `
    arm
    handler: ldr r0, =REG_IF | ldrh r1, [r0] | strh r1, [r0]
    ldr r0, =BIOS_IRQ_FLAGS | ldrh r2, [r0] | orr r2, r2, r1 | strh r2, [r0]
    add r8, r8, #1 | bx lr
    pool`;

export const enableInterrupts = (flags) =>
    [storeWord('IRQ_HANDLER_POINTER', 'handler'), storeHalfword('REG_IE', flags), storeHalfword('REG_IME', 1)].join('\n');
