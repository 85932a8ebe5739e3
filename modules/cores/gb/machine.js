import {createMachineState} from '../shared/machineState.js';
import {machine, workingParts} from './activeMachine.js';
import {selectRom, updateDirectAccess} from './bus/directAccess.js';
import {listPorts} from './bus/ports.js';
import {updateRomOffsets} from './cartridge/cartridge.js';
import {isColorGame} from './cartridge/header.js';
import {interruptExecution, resetNextEventTime} from './scheduler.js';
import {createSound} from './sound/index.js';
import {defineStateParts} from './state.js';
import {selectTiming} from './systemClock.js';
import {invalidateObjectBands} from './video/objectBands.js';
import {ALL_PALETTES, invalidatePalettes} from './video/palettes.js';
import {createScreen} from './video/screen.js';

const INITIAL_PROPERTIES = {...machine};

let activeContext = null;

/** Returns a context: all that a machine consists of while another is active. `host` is `{now, cameraFrame, exchangeWithPeer, verticalBlankHook}`. */
export const createMachineContext = (systemName, cartridge, host) => {
    const {rom} = cartridge;
    const isColor = systemName === 'gbc';
    const isColorMode = isColor && isColorGame(rom);
    const state = createMachineState(systemName, defineStateParts(isColor, cartridge));
    const {views} = state;

    state.reset(rom);

    return {
        parts: Array.from(workingParts, ([name, array]) => ({stored: views[name], working: array.subarray(0, views[name].length)})),
        properties: {
            ...INITIAL_PROPERTIES,
            isColor,
            isColorMode,
            host,
            cartridge,
            state,
            rom,
            ports: listPorts(isColor, isColorMode),
            sound: createSound(views, {isColor}),
            screen: createScreen(),
            wallTimes: views.wallTimes,
            mapperMemory: views.mapperMemory,
            videoRam: views.videoRam,
            cartridgeRam: views.cartridgeRam,
        },
    };
};

export const refreshDerivedState = () => {
    selectTiming();
    resetNextEventTime();
    updateRomOffsets();
    updateDirectAccess();
    invalidateObjectBands();
    invalidatePalettes(ALL_PALETTES);
};

/** Brings `machine.state` up to date. */
export const storeWorkingParts = () => {
    for (const {stored, working} of activeContext.parts) {
        stored.set(working);
    }
};

/** Continues from the contents of `machine.state`. */
export const loadWorkingParts = () => {
    for (const {stored, working} of activeContext.parts) {
        working.set(stored);
    }

    refreshDerivedState();
};

export const deactivateMachine = () => {
    if (activeContext !== null) {
        storeWorkingParts();
        Object.assign(activeContext.properties, machine);
        activeContext = null;
    }
};

export const activateMachine = (context) => {
    if (context !== activeContext) {
        deactivateMachine();
        activeContext = context;
        Object.assign(machine, context.properties);
        selectRom();
        loadWorkingParts();

        // A switch from within a host callback has replaced the interpreter's deadline.
        interruptExecution();
    }
};
