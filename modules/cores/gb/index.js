import {createFrameResult} from '../shared/frameResult.js';
import {machine} from './activeMachine.js';
import {refreshCachedRom} from './bus/romCache.js';
import {createBatterySave, loadBatterySave} from './cartridge/batterySave.js';
import {createCartridge} from './cartridge/cartridge.js';
import {warmUpInterpreter} from './cpu/warmUp.js';
import {getRegisters, peekByte, pokeByte} from './debugAccess.js';
import {MAX_RUN_DOTS, runMachine} from './frameLoop.js';
import {setKeys} from './joypad.js';
import {activateMachine, createMachineContext} from './machine.js';
import {powerOn} from './postBoot.js';
import {exchangeWithExternalClock, isAwaitingExternalClock} from './serial.js';
import {loadSnapshot, saveSnapshot} from './snapshot.js';
import {SCREEN_HEIGHT, SCREEN_WIDTH} from './video/geometry.js';

/** Creates the monochrome (`system` 'gb') or color ('gbc') core. */
export const createGbCore = (system, {now = Date.now, cameraFrame = null} = {}) => {
    const result = createFrameResult(SCREEN_WIDTH, SCREEN_HEIGHT);
    let context = null;
    let heldKeys = 0;

    const activate = () => {
        if (context === null) {
            throw new Error('No ROM is loaded');
        }

        activateMachine(context);
    };

    const bindToMachine = (operation) => (first, second, third) => {
        activate();

        return operation(first, second, third);
    };

    /** A callback may use another core, which then is the active one. */
    const wrapHostCallback = (callback) => (argument) => {
        const value = callback(argument);

        activate();

        return value;
    };

    const host = {now: wrapHostCallback(now), cameraFrame: cameraFrame && wrapHostCallback(cameraFrame), exchangeWithPeer: null, verticalBlankHook: null};
    const linkPort = {exchange: bindToMachine(exchangeWithExternalClock), isReady: bindToMachine(isAwaitingExternalClock)};
    const peek = bindToMachine((address) => peekByte(address & 0xffff));

    const runCycles = (count, options) => {
        activate();
        setKeys(heldKeys);

        return runMachine(count, options, result);
    };

    warmUpInterpreter();

    return {
        load: (rom, battery, overrides) => {
            context = createMachineContext(system, createCartridge(rom, overrides), host);
            activate();
            powerOn();

            if (battery) {
                loadBatterySave(battery);
            }
        },
        runFrame: (options) => runCycles(MAX_RUN_DOTS, options),
        runCycles,
        setInput: (mask) => {
            heldKeys = mask;
        },
        saveState: bindToMachine(saveSnapshot),
        loadState: bindToMachine(loadSnapshot),
        splitState: bindToMachine((bytes) => machine.state.splitSnapshot(bytes)),
        joinState: bindToMachine((namedParts) => machine.state.joinSnapshot(namedParts)),
        setLinkPeer: (peer) => {
            host.exchangeWithPeer = peer && wrapHostCallback((value) => peer.exchange(value));

            return linkPort;
        },
        batterySave: bindToMachine(createBatterySave),
        inspect: bindToMachine(() => ({registers: getRegisters(), peek})),
        cheatTarget: {
            readByte: bindToMachine((address, bank) => peekByte(address & 0xffff, bank)),
            writeByte: bindToMachine((address, value, bank) => pokeByte(address & 0xffff, value & 0xff, bank)),
            getRom: bindToMachine(() => machine.rom),
            handleRomChanged: bindToMachine((offset, byteLength) => refreshCachedRom(machine.rom, offset, byteLength)),
            getKeys: () => heldKeys,
            setVerticalBlankHook: (callback) => {
                host.verticalBlankHook = callback && wrapHostCallback(callback);
            },
        },
    };
};
