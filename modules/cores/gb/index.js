import {createFrameResult} from '../shared/frameResult.js';
import {refreshCachedRom} from './bus/romCache.js';
import {createBatterySave, loadBatterySave} from './cartridge/batterySave.js';
import {createCartridge} from './cartridge/cartridge.js';
import {warmUpInterpreter} from './cpu/warmUp.js';
import {getRegisters, peekByte, pokeByte} from './debugAccess.js';
import {MAX_RUN_DOTS, runMachine} from './frameLoop.js';
import {setKeys} from './joypad.js';
import {createMachine} from './machine.js';
import {powerOn} from './postBoot.js';
import {exchangeWithExternalClock, isAwaitingExternalClock} from './serial.js';
import {loadSnapshot} from './snapshot.js';
import {SCREEN_HEIGHT, SCREEN_WIDTH} from './video/geometry.js';

/** Creates the monochrome (`system` 'gb') or color ('gbc') core. */
export const createGbCore = (system, {now = Date.now, cameraFrame = null} = {}) => {
    const host = {now, cameraFrame, linkPeer: null, verticalBlankHook: null};
    const result = createFrameResult(SCREEN_WIDTH, SCREEN_HEIGHT);
    let loadedMachine = null;
    let heldKeys = 0;

    const getMachine = () => {
        if (loadedMachine === null) {
            throw new Error('No ROM is loaded');
        }

        return loadedMachine;
    };

    const runCycles = (count, options) => {
        setKeys(getMachine(), heldKeys);

        return runMachine(loadedMachine, count, options, result);
    };

    const linkPort = {
        exchange: (value) => exchangeWithExternalClock(getMachine(), value),
        isReady: () => isAwaitingExternalClock(getMachine()),
    };

    warmUpInterpreter();

    return {
        load: (rom, battery, overrides) => {
            const machine = createMachine(system, createCartridge(rom, overrides), host);

            powerOn(machine);

            if (battery) {
                loadBatterySave(machine, battery);
            }

            loadedMachine = machine;
        },
        runFrame: (options) => runCycles(MAX_RUN_DOTS, options),
        runCycles,
        setInput: (mask) => {
            heldKeys = mask;
        },
        saveState: (target) => getMachine().state.createSnapshot(target),
        loadState: (bytes) => loadSnapshot(getMachine(), bytes),
        splitState: (bytes) => getMachine().state.splitSnapshot(bytes),
        joinState: (namedParts) => getMachine().state.joinSnapshot(namedParts),
        setLinkPeer: (peer) => {
            host.linkPeer = peer;

            return linkPort;
        },
        batterySave: () => createBatterySave(getMachine()),
        inspect: () => ({registers: getRegisters(getMachine()), peek: (address) => peekByte(getMachine(), address & 0xffff)}),
        cheatTarget: {
            readByte: (address, bank) => peekByte(getMachine(), address & 0xffff, bank),
            writeByte: (address, value, bank) => pokeByte(getMachine(), address & 0xffff, value & 0xff, bank),
            getRom: () => getMachine().rom,
            handleRomChanged: (offset, byteLength) => refreshCachedRom(getMachine().rom, offset, byteLength),
            getKeys: () => heldKeys,
            setVerticalBlankHook: (callback) => {
                host.verticalBlankHook = callback;
            },
        },
    };
};
