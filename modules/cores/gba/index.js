import {NO_SAMPLES, createFrameResult} from '../shared/frameResult.js';
import {NOT_PLAIN} from './bus/memory.js';
import {MAX_ROM_SIZE} from './bus/memoryMap.js';
import {REGISTER} from './cpu/registers.js';
import {warmUpDevices} from './deviceWarmUp/index.js';
import {FRAME_CYCLES} from './display/timing.js';
import {ALL_KEYS} from './keypad.js';
import {createMachine} from './machine.js';
import {SCREEN_HEIGHT, SCREEN_WIDTH} from './video/index.js';

const NO_OPTIONS = {};

/** Returns null without WebAssembly, and on the RangeError of an engine that lacks the memory or compiles only tiny modules synchronously. */
const createTranslatingMachine = () => {
    try {
        return typeof WebAssembly === 'undefined' ? null : createMachine({translate: true});
    } catch (error) {
        if (!(error instanceof RangeError)) {
            throw error;
        }

        return null;
    }
};

/** The Advance core. With `translate` off, or without WebAssembly, every instruction is interpreted by JavaScript: the results are the same, only slower. */
export const createGbaCore = ({now = Date.now, translate = true} = NO_OPTIONS) => {
    const machine = (translate && createTranslatingMachine()) || createMachine({translate: false});
    const {state, cpu, memory, cartridge, soundPort, serial, translator} = machine;
    const result = createFrameResult(SCREEN_WIDTH, SCREEN_HEIGHT);
    let rom = null;
    let heldKeys = 0;
    let verticalBlankHook = null;
    let isFrameOpen = false;
    let isFrameShown = false;

    const beginFrame = (video, audio) => {
        isFrameOpen = true;
        isFrameShown = video;
        cartridge.startFrame(now());
        soundPort.beginFrame(audio);
    };

    const endFrame = () => {
        verticalBlankHook?.();
        isFrameOpen = false;
        result.samples = soundPort.endFrame();
        result.batteryChanged = cartridge.takeBatteryChanged();
        result.rumble = cartridge.takeRumble();
        machine.endFrame();
    };

    const runCycles = (cycleCount, {video = true, audio = true, optimize = true} = NO_OPTIONS) => {
        if (rom === null) {
            throw new Error('No ROM is loaded: call load() first');
        }

        const startTime = machine.getTime();

        if (!isFrameOpen) {
            beginFrame(video, audio);
        }

        machine.keypad.setHeldKeys(heldKeys);
        machine.runUntil(Math.min(FRAME_CYCLES, startTime + Math.ceil(cycleCount)), isFrameShown);

        result.cyclesRun = machine.getTime() - startTime;
        result.waiting = serial.isWaiting();
        result.frameEnded = !result.waiting && machine.getTime() >= FRAME_CYCLES;
        result.pixels = machine.video.getPixels();
        result.samples = NO_SAMPLES;
        result.batteryChanged = false;

        if (result.frameEnded) {
            endFrame();

            if (optimize && translator.hasWork()) {
                translator.runFrameSteps();
            }
        }

        return result;
    };

    /** Reading a device can change it, so the state is put back afterwards. */
    const peek = (address) => {
        const snapshot = memory.locate(address | 0) === NOT_PLAIN ? state.createSnapshot() : null;
        const value = memory.read(address | 0, 1);

        if (snapshot) {
            machine.restoreSnapshot(snapshot);
        }

        return value;
    };

    const getRegisters = () => ({
        ...Object.fromEntries(Array.from(state.views.registers.subarray(0, REGISTER.PC), (value, index) => [`r${index}`, value >>> 0])),
        r15: cpu.pipeline.getNextAddress() >>> 0,
        cpsr: cpu.status.getCurrent() >>> 0,
    });

    const load = (newRom, battery, overrides) => {
        if (newRom.length > MAX_ROM_SIZE) {
            throw new Error(`ROM has ${newRom.length} bytes, and the limit is ${MAX_ROM_SIZE}`);
        }

        rom = machine.powerOn(newRom);
        cartridge.load(rom, battery, overrides, now());
        isFrameOpen = false;
    };

    return {
        warmUp: () => warmUpDevices({load, runCycles, read: memory.read, write: memory.write}),
        load,
        runCycles,
        runFrame: (options) => runCycles(FRAME_CYCLES, options),

        /**
         * Does one short step of the translation that frames run with `optimize: false` have left pending, and returns whether there is more.
         * With `onlyIfUrgent`, it leaves code that costs little to interpret.
         */
        optimize: ({onlyIfUrgent = false} = NO_OPTIONS) => (onlyIfUrgent && !translator.hasUrgentWork() ? translator.hasWork() : translator.runStep()),

        setInput: (mask) => {
            heldKeys = mask & ALL_KEYS;
        },

        saveState: state.createSnapshot,

        loadState: (snapshot) => {
            machine.restoreSnapshot(snapshot);
            cartridge.takeBatteryChanged();
            isFrameOpen = false;
        },

        splitState: state.splitSnapshot,
        joinState: state.joinSnapshot,
        setLinkPeer: serial.setPeer,
        batterySave: cartridge.getBatterySave,
        inspect: () => ({registers: getRegisters(), peek, translatedRegionCount: translator.getRegionCount()}),

        cheatTarget: {
            read: (address, byteCount) => memory.read(address | 0, byteCount) >>> 0,
            write: (address, value, byteCount) => memory.write(address | 0, value | 0, byteCount),
            getRom: () => rom,
            handleRomChanged: translator.handleRomChanged,
            getKeys: () => heldKeys,
            setVerticalBlankHook: (callback) => {
                verticalBlankHook = callback;
            },
        },
    };
};
