import {createCheatEngine} from './cheats/index.js';
import {createGbCore} from './gb/index.js';
import {createGbaCore} from './gba/index.js';

/** Increase this in each release that changes what a machine computes. Two devices mirror each other's machines only at the same version. */
const CORE_VERSION = 1;

const MACHINE_FACTORIES = new Map([
    ['gb', (options) => createGbCore('gb', options)],
    ['gbc', (options) => createGbCore('gbc', options)],
    ['gba', createGbaCore],
]);

/** Creates the emulator for `system`. `options` is `{now, cameraFrame}`. docs/cores.md describes the interface. */
export const createCore = (system, options = {}) => {
    if (!MACHINE_FACTORIES.has(system)) {
        throw new Error(`Unknown system "${system}", expected one of ${[...MACHINE_FACTORIES.keys()].join(', ')}`);
    }

    const {cheatTarget, ...machine} = MACHINE_FACTORIES.get(system)(options);
    const {handleRomLoaded, setCheats, pressCheatButton} = createCheatEngine(system, cheatTarget);

    const load = (rom, battery, overrides) => {
        machine.load(rom, battery, overrides);
        handleRomLoaded();
    };

    return {...machine, version: CORE_VERSION, load, setCheats, pressCheatButton};
};
