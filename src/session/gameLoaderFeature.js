import base64Codec from 'base64-js';
import {decodeBatteryFile} from '../database/batteryFile.js';
import {SAVE_REASON} from '../database/saveEntry.js';
import {decodeStateFile} from '../database/stateFile.js';
import {createRewindBuffer} from './rewind/rewindBuffer.js';
import {createBatteryWriter} from './saves/batteryWriter.js';
import {BOOT_RESULT} from './sessionState.js';

/** The commands that bring a ROM and its saves into the session. */
export const createGameLoaderFeature = (session) => {
    const coresBySystem = {};
    let rom = null;
    let receivedLength = 0;

    /** V8 specialises a core's closures only while there is one of its kind, so a restart reuses it. */
    const getCore = (system) => {
        if (!coresBySystem[system]) {
            coresBySystem[system] = session.host.createCore(system, {
                now: () => session.hooks.getWallTime(),
                cameraFrame: () => session.hooks.getCameraFrame(),
            });
            session.emit('coreCreate', coresBySystem[system]);
        }

        return coresBySystem[system];
    };

    const beginRom = (byteLength) => {
        rom = new Uint8Array(byteLength);
        receivedLength = 0;
    };

    const appendRom = (base64) => {
        const bytes = base64Codec.toByteArray(base64);

        rom.set(bytes, receivedLength);
        receivedLength += bytes.length;
    };

    /** Returns the ROM that `beginRom` and `appendRom` delivered. */
    const takeRom = () => {
        const receivedRom = rom;

        if (receivedLength !== rom.length) {
            throw new Error(`Received ${receivedLength} of ${rom.length} ROM bytes`);
        }

        rom = null;

        return receivedRom;
    };

    const resumeFromAutosave = (base64) => {
        const {core, batteryWriter, rewindBuffer} = session.game;
        let autosave;

        try {
            autosave = decodeStateFile(core, base64);
        } catch {
            return BOOT_RESULT.AUTOSAVE_DAMAGED;
        }

        const [storedContentId] = batteryWriter.getLineage();

        // A state carries the cartridge's memory, so resuming it would hide a battery save that was written since.
        if (storedContentId !== null && !autosave.batteryLineage.includes(storedContentId)) {
            return BOOT_RESULT.AUTOSAVE_OUTDATED;
        }

        session.restoreSnapshot(autosave.snapshot);
        batteryWriter.markRestored(SAVE_REASON.BEFORE_LOAD, autosave.batteryLineage[0]);
        rewindBuffer.reset();

        return BOOT_RESULT.RESUMED;
    };

    /** Returns a BOOT_RESULT. `battery` is a save or null. */
    const loadGame = ({gameId, system, overrides, cheats, battery, autosaveBase64, startsPaused}) => {
        const gameRom = takeRom();
        const core = getCore(system);
        const storage = {
            writeSave: (key, save, options) => session.callApp('writeSave', {gameId, key, save, options}),
            addHistoryEntry: (key, save, reason) => session.callApp('addHistoryEntry', {gameId, key, save, reason}),
        };

        core.load(gameRom, battery ? decodeBatteryFile(battery.base64) : undefined, overrides ?? undefined);
        core.setCheats(cheats);
        session.setGame({
            id: gameId,
            system,
            rom: gameRom,
            overrides,
            cheats,
            core,
            storage,
            revision: 0,
            rewindBuffer: createRewindBuffer(core),
            batteryWriter: createBatteryWriter({core, storage, getTime: session.host.getTime, initialContentId: battery?.contentId ?? null}),
        });

        const bootResult = autosaveBase64 ? resumeFromAutosave(autosaveBase64) : BOOT_RESULT.COLD;

        session.emit('gameLoad');
        session.updateStatus({isLoaded: true, isPaused: startsPaused || session.host.isHidden()});

        return bootResult;
    };

    const setCheats = (cheats) => {
        if (session.game) {
            session.game.cheats = cheats;
            session.applyCheats();
        }
    };

    return {
        beginRom,
        appendRom,
        takeRom,
        loadGame,
        unloadGame: () => session.setGame(null),
        setCheats,
        pressCheatButton: () => session.game.core.pressCheatButton(),
    };
};
