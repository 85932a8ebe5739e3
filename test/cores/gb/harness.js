import {buildGbRom} from '../../../dev/cartridges/gb/rom.js';
import {machine} from '../../../modules/cores/gb/activeMachine.js';
import {readBus, writeBus} from '../../../modules/cores/gb/bus/bus.js';
import {createCartridge} from '../../../modules/cores/gb/cartridge/cartridge.js';
import {HEADER} from '../../../modules/cores/gb/cartridge/header.js';
import * as ADDRESS from '../../../modules/cores/gb/constants/address.js';
import * as IO from '../../../modules/cores/gb/constants/io.js';
import {runEventsBefore} from '../../../modules/cores/gb/events.js';
import {createGbCore} from '../../../modules/cores/gb/index.js';
import {activateMachine, createMachineContext} from '../../../modules/cores/gb/machine.js';
import {powerOn} from '../../../modules/cores/gb/postBoot.js';

export const BANK_BYTE_LENGTH = 0x4000;
export const FRAME_DOTS = 70224;
export const LINE_CYCLES = 114;

export const loadCore = (rom, {system = 'gb', battery, now = () => 0, cameraFrame} = {}) => {
    const core = createGbCore(system, {now, cameraFrame});

    core.load(rom, battery);

    return core;
};

/** Loads a program that ends in an endless loop. In `source`, " / " separates instructions. */
export const loadProgram = (source, {cartridgeType, ramByteLength, ...options} = {}) => {
    const colorSupport = options.system === 'gbc' ? 'required' : 'none';

    return loadCore(buildGbRom({source: `${source.replaceAll(' / ', '\n')}\njr @`, cartridgeType, ramByteLength, colorSupport}).rom, options);
};

export const runFrames = (core, frameCount, options) => Array.from({length: frameCount}, () => core.runFrame(options)).at(-1);

/** Returns the registers after three frames. */
export const runProgram = (source, options) => {
    const core = loadProgram(source, options);

    runFrames(core, 3);

    return core.inspect().registers;
};

/** Each bank starts with its own number, in 16 bits. */
export const createBankedRom = ({type = 0, bankCount = 2, ramSizeCode = 0, isColor = false}) => {
    const rom = new Uint8Array(bankCount * BANK_BYTE_LENGTH);

    for (let bank = 0; bank < bankCount; bank++) {
        rom.set([bank & 0xff, bank >> 8], bank * BANK_BYTE_LENGTH);
    }

    rom[HEADER.TYPE] = type;
    rom[HEADER.RAM_SIZE] = ramSizeCode;
    rom[HEADER.COLOR_FLAG] = isColor ? 0x80 : 0;

    return rom;
};

/** Activates a new machine, and drives its bus in the place of its processor. A target is an address or a register name, and each access takes a cycle. */
export const createBusDriver = ({system = 'gb', cameraFrame, rom, ...romOptions} = {}) => {
    const cartridge = createCartridge(rom ?? createBankedRom({isColor: system === 'gbc', ...romOptions}));
    const getAddress = (target) => (typeof target === 'string' ? ADDRESS.IO + IO[target] : target);
    let time = 0;

    const wait = (cycleCount) => {
        time += cycleCount * machine.timing.cycle;
        runEventsBefore(time);
    };

    const read = (target) => {
        const value = readBus(getAddress(target), time);

        wait(1);

        return value;
    };

    const write = (target, value) => {
        writeBus(getAddress(target), value, time);
        wait(1);
    };

    const writeRegisters = (values) => Object.entries(values).forEach(([name, value]) => write(name, value));

    activateMachine(createMachineContext(system, cartridge, {now: () => 0, cameraFrame}));
    powerOn();

    return {read, write, writeRegisters, wait};
};

export const findFirstDifference = (actual, expected) => actual.findIndex((value, index) => value !== expected[index]);

export const fillRandomly = (bytes, nextInteger) => bytes.set(bytes.map(() => nextInteger(256)));
