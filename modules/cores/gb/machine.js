import {createMachineState} from '../shared/machineState.js';
import {updateDirectAccess} from './bus/directAccess.js';
import {listPorts} from './bus/ports.js';
import {updateRomOffsets} from './cartridge/cartridge.js';
import {isColorGame} from './cartridge/header.js';
import {createInterpreterCalls} from './cpu/interpreter.js';
import {findNextEvent} from './scheduler.js';
import {createSound} from './sound/index.js';
import {defineStateParts} from './state.js';
import {selectTiming} from './systemClock.js';
import {MONOCHROME_TIMING} from './timing.js';
import {MAX_LINE_OBJECTS} from './video/geometry.js';
import {createObjectBands, invalidateObjectBands} from './video/objectBands.js';
import {ALL_PALETTES} from './video/palettes.js';
import {createScreen} from './video/screen.js';

const createAlias = (ArrayType, {buffer, byteOffset, byteLength}) => new ArrayType(buffer, byteOffset, byteLength / (ArrayType.BYTES_PER_ELEMENT ?? 1));

/**
 * Builds the object that every hardware function takes first. `host` is `{now, cameraFrame, linkPeer, verticalBlankHook}`.
 * The properties are spelled out because engines keep those of a plain literal inside the object, where they are fastest.
 */
export const createMachine = (systemName, cartridge, host) => {
    const isColor = systemName === 'gbc';
    const isColorMode = isColor && isColorGame(cartridge.rom);
    const state = createMachineState(systemName, defineStateParts(isColor, cartridge));
    const {views} = state;

    return {
        isColor,
        isColorMode,
        host,
        cartridge,
        state,
        rom: cartridge.rom,
        ports: listPorts(isColor, isColorMode),
        interpreterCalls: createInterpreterCalls(),
        sound: createSound(views, {isColor}),

        // Machine state.
        registers: views.registers,
        cpu: views.cpu,
        events: views.events,
        times: views.times,
        system: views.system,
        serial: views.serial,
        oamDma: views.oamDma,
        vramDma: views.vramDma,
        video: views.video,
        mapper: views.mapper,
        wallTimes: views.wallTimes,
        scannedObjects: views.scannedObjects,
        lineWrites: views.lineWrites,
        io: views.io,
        oam: views.oam,
        paletteRam: views.paletteRam,
        mapperMemory: views.mapperMemory,
        workRam: views.workRam,
        videoRam: views.videoRam,
        cartridgeRam: views.cartridgeRam,

        // Wider views of the same bytes.
        pairs: createAlias(Uint16Array, views.registers),
        registerWords: createAlias(Int32Array, views.registers),
        paletteColors: createAlias(Uint16Array, views.paletteRam),
        workRamView: createAlias(DataView, views.workRam),
        ioView: createAlias(DataView, views.io),

        // Derived from the state by `refreshDerivedState`.
        timing: MONOCHROME_TIMING,
        nextEvent: 0,
        nextEventTime: 0,
        isBusShared: false,
        objectBands: createObjectBands(),
        romOffsets: new Int32Array(2),

        // Working values and output of the current run.
        stableTicks: 0,
        lineObjects: new Int32Array(MAX_LINE_OBJECTS),
        peekSnapshot: undefined,
        screen: createScreen(),
        isDrawing: false,
        isOutputOpen: false,
        hasFrameEnded: false,
        hasSaveChanged: false,
        hasMotorRun: false,
    };
};

export const refreshDerivedState = (machine) => {
    selectTiming(machine);
    findNextEvent(machine);
    updateDirectAccess(machine);
    updateRomOffsets(machine);
    invalidateObjectBands(machine);
    machine.screen.stalePalettes = ALL_PALETTES;
};
